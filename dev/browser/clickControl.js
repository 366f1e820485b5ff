/** Clicks the topmost control whose name contains the string `name`, or matches the RegExp `name`. */
export function clickControl(page, name, role = 'button') {
  return page.getByRole(role, { name }).last().click();
}
