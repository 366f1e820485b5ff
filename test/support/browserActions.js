// Playwright actions on the preview. The last match is the topmost.

export function tapControl(page, name, role = 'button') {
  return page
    .getByRole(role, { name, exact: typeof name === 'string' })
    .last()
    .click();
}

export function tapText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last().click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Rejects unless `text` reaches `state` within the page's timeout. */
export function waitForText(page, text, state = 'visible') {
  return page.getByText(text).filter({ visible: true }).first().waitFor({ state });
}
