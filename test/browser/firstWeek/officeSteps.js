import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { defineStep } from './fixture.js';

export function defineOfficeSteps({ admin, classmateName, batchName }) {
  defineStep("the admin records the imported student's balance in cash", async () => {
    await admin.tapTab('People');
    await admin.page.getByLabel('Search by name or number').fill(classmateName);
    await admin.tapButtons(new RegExp(classmateName), 'Record a payment', 'Save and issue receipt');

    await admin.waitForText(/₹5,000\s*paid of ₹5,000/);
  });

  defineStep('the admin adds a charge', async () => {
    await admin.tapButtons(`Manage ${batchName}`, 'Add a charge');
    await admin.fillFields({ 'Amount to charge': '300' });
    await admin.tapButtons('Add to fees');

    await admin.waitForText(/₹5,000\s*paid of ₹5,300/);
  });

  defineStep('the audit log shows that the student was removed from the batch', async () => {
    await admin.tapButtons(`Manage ${batchName}`, 'Remove from batch', 'Yes, remove');
    await admin.waitForText('Not enrolled');
    await admin.navigateBack();
    await admin.tapTab('Console');
    await admin.tapButtons(/^Audit log/);

    await admin.waitForText(`Removed ${classmateName} from ${batchName}, with ₹300 unpaid`);
  });

  defineStep("the fees export has the batch's four paid invoices", async () => {
    await admin.navigateBack();
    await admin.tapButtons(/^Exports/);
    const [download] = await Promise.all([admin.page.waitForEvent('download'), admin.tapButtons('Export CSV')]);

    const rows = (await readFile(await download.path(), 'utf8')).split('\n');
    assert.equal(rows.filter((row) => row.includes(batchName)).length, 4);
  });
}
