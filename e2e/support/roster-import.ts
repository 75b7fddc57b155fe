import { openTab, tapButton } from './actions';

export async function openRosterImport(page) {
  await openTab(page, 'Money');
  await tapButton(page, 'Manage dues');
  await page.getByRole('dialog').getByRole('button', { name: 'Import a spreadsheet' }).click();
}

export async function chooseRosterFile(page, lines, name = 'Owners 2027.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}
