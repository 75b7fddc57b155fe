import { createPdfFile } from '../../apps/server/dev/sample-files';
import { openTab, tapButton } from './actions';

export async function openDocuments(page) {
  await openTab(page, 'More');
  await tapButton(page, /^Documents/);
}

/** Picks a PDF called `name` in the open upload form. */
export async function choosePdf(page, name, sizeBytes = 86_016) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^File,/);
  const buffer = Buffer.from(await createPdfFile(sizeBytes).arrayBuffer());
  await (await fileChooser).setFiles({ name, mimeType: 'application/pdf', buffer });
  await page.getByRole('button', { name: `File, ${name}` }).waitFor();
}
