import { DEMO_SETTINGS } from '../../../dev/seed/people.js';
import { generatePhoneNumber } from '../../support/factories.js';
import { generateUpiReference, getDateFromToday } from '../../support/feeFactories.js';
import { defineStep } from './fixture.js';

export function defineEnrolmentSteps({ admin, teacher, student, classmateName, courseTitle, batchName }) {
  defineStep("the admin signs in from the dev panel and enters the institute's details", async () => {
    await admin.tapText('Dev');
    await admin.tapText(admin.name);
    await admin.openDrawerLink('Institute settings');
    // These values leave the demo institute unchanged.
    const { address, phone, upiId } = DEMO_SETTINGS;
    await admin.fillFields({ Address: address, 'Office phone': phone, 'UPI ID': upiId });
    await admin.tapButtons('Save');

    await admin.waitForText('Settings saved');
  });

  defineStep('the admin creates a course and a batch with two instalments', async () => {
    await admin.tapTab('Console');
    await admin.tapButtons(/^Courses and batches/, 'New course');
    await admin.fillFields({ 'Course title': courseTitle });
    await admin.tapButtons('Save course', 'New batch');
    await admin.fillFields({ 'Batch name': batchName, 'Total fee': '5000' });
    // A batch that has already started is not announced to the demo's students.
    await admin.pickDate('Start date', getDateFromToday(-7));
    await admin.tapButtons('Save batch', `Manage ${batchName}`, /^Fee plan/, 'Add an instalment', 'Save fee plan');

    await admin.waitForText('In 2 instalments');
  });

  defineStep("the admin imports a roster from the batch's empty student list", async () => {
    const buffer = Buffer.from(`Name,Mobile,Fees paid\n${classmateName},${generatePhoneNumber()},1000\n`);
    await admin.tapButtons(new RegExp(`^${batchName}`), 'Students', 'Add students', /^Import roster/);
    await admin.pickFile('Choose file', { name: 'roster.csv', mimeType: 'text/csv', buffer });
    await admin.tapButtons('Import 1 student', 'Done');

    await admin.waitForButton(classmateName);
  });

  defineStep('a teacher who signs in before having a batch is told what to do', async () => {
    for (let screenCount = 4; screenCount > 0; screenCount -= 1) {
      await admin.navigateBack();
    }
    await admin.tapButtons(/^Add a person/);
    await admin.pickOption('Teacher');
    await admin.fillFields({ 'Full name': teacher.name, 'Mobile number': teacher.phone });
    await admin.tapButtons('Add teacher');
    await admin.waitForText('Add them to a batch');
    await teacher.signIn();

    await teacher.waitForText('Ask an admin to add you to a batch.');
  });

  defineStep("the admin adds the teacher to the batch from the teacher's page", async () => {
    await admin.tapButtons(/^Add to a batch/);
    await admin.pickOption(batchName);

    await teacher.waitForText('Schedule a class');
  });

  defineStep('a new student signs up, enrols and pays the first instalment by UPI', async () => {
    await student.signUp('Student');
    await student.tapButtons('Browse courses', new RegExp(`^${batchName}`));
    await student.waitForText('Enrol to unlock');
    await student.tapButtons('Enrol and pay');
    await student.pickOption(/^UPI app or QR code/);
    await student.tapButtons('Pay ₹2,500');
    await student.fillFields({ 'UPI reference number': generateUpiReference() });
    await student.tapButtons('Send for confirmation');

    await student.waitForButton('View payment');
  });

  defineStep("the admin's confirmation of the payment unlocks the batch", async () => {
    await student.navigateBack();
    await student.tapTab('Home');
    await student.waitForText('You’re nearly in');
    await admin.navigateBack();
    await admin.tapTab('Approvals');
    const confirmButton = admin.page.getByRole('button', { name: /^Confirm/ });
    const claimCard = admin.page.locator('div').filter({ hasText: student.name, has: confirmButton }).last();
    await claimCard.locator(confirmButton).click();
    await admin.fillFields({ 'Amount received': '2500' });
    await admin.tapButtons('Confirm and issue receipt');

    await student.waitForText('You’re all caught up');
  });
}
