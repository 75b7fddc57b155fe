/** Screens lower in the stack stay in the DOM, so text and label locators must skip hidden elements. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** A string `name` must equal the button's whole name. Use a regular expression for a row. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first();
}

export function tapButton(page, name) {
  return getButton(page, name).click();
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Opens a bottom tab, a filter chip or a segment. `names` is one name, or several to open in turn. */
export async function openTab(page, names) {
  for (const name of [names].flat()) {
    await page.getByRole('tab', { name, exact: true }).click();
  }
}

/** Opens the tab `tabName` and taps each of `buttonNames` in turn. */
export async function openFromTab(page, tabName, ...buttonNames) {
  await openTab(page, tabName);
  for (const name of buttonNames) {
    await tapButton(page, name);
  }
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

/** `value` is `YYYY-MM-DD` for a date field and `HH:mm` for a time field. */
export async function pickDateTime(page, label, value) {
  await tapButton(page, new RegExp(`^${label},`));
  await getField(page, label).fill(value);
}

export function tapBackButton(page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).click();
}
