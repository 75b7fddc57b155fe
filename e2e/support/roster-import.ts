import { openFromTab, tapButton } from './actions';

export function openRosterImport(page) {
  return openFromTab(page, 'Money', 'Manage dues', 'Add or import units', /^Import a spreadsheet/);
}

export async function chooseRosterFile(page, lines, name = 'Owners 2027.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}
