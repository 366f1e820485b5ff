import { disableHotReload, PREVIEW_URL, previewEnvironment, VIEWPORTS } from '../../../dev/browser/previewPage.js';
import { requestJson } from '../../../dev/requestJson.js';
import { fillField, tapControl, tapText, waitForText } from '../../support/browserActions.js';
import { generatePhoneNumber } from '../../support/factories.js';

// A screen can take up to 30 seconds to notice that an opening time has passed.
const ACTION_TIMEOUT_MS = 60_000;
const PAGE_LOAD_TIMEOUT_MS = 180_000;

/** One user with their own browser context. A string must equal a control's name, and a RegExp must match it. */
class Person {
  constructor(page, name) {
    this.page = page;
    this.name = name;
    this.phone = generatePhoneNumber();
  }

  async tapButtons(...names) {
    for (const name of names) {
      await tapControl(this.page, name);
    }
  }

  tapTab(name) {
    return tapControl(this.page, name, 'tab');
  }

  tapText(text) {
    return tapText(this.page, text);
  }

  pickOption(name, role = 'radio') {
    return tapControl(this.page, name, role);
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await fillField(this.page, label, text);
    }
  }

  async pickDate(label, localDate) {
    await this.tapButtons(label);
    await this.page.locator('input[type="date"]').fill(localDate);
    await this.tapButtons('Done');
  }

  async pickFile(buttonName, file) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButtons(buttonName)]);
    await fileChooser.setFiles(file);
  }

  async openDrawerLink(name) {
    await this.tapButtons('Open menu');
    await tapControl(this.page, name, 'link');
  }

  /** Waits until the screen has closed, so that a second call does not tap the same button. */
  async navigateBack() {
    const button = await this.page.getByRole('button', { name: 'Back', exact: true }).last().elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
  }

  waitForText(text) {
    return waitForText(this.page, text);
  }

  /** Unlike text, a button cannot be matched by a toast or by a screen below the current one. */
  waitForButton(namePart) {
    return this.page.getByRole('button', { name: namePart }).first().waitFor();
  }

  async signIn() {
    await this.fillFields({ 'Mobile number': this.phone });
    await this.tapButtons('Get code');
    await this.waitForText('Enter your code');
    const query = new URLSearchParams({ phone: this.phone });
    const { code } = await requestJson(`http://127.0.0.1:${previewEnvironment.ports.standIns}/sms/latest?${query}`);
    await this.waitForText(`Last OTP ${code}`);
    await this.fillFields({ '6-digit code': code });
  }

  async signUp(roleName) {
    await this.signIn();
    await this.fillFields({ 'Full name': this.name });
    await this.pickOption(new RegExp(`^${roleName}`));
    await this.tapButtons('Continue');
  }
}

export async function openPerson(browser, name) {
  const page = await browser.newPage({ viewport: VIEWPORTS.regular, reducedMotion: 'reduce' });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await disableHotReload(page);
  await page.goto(PREVIEW_URL, { timeout: PAGE_LOAD_TIMEOUT_MS });
  return new Person(page, name);
}
