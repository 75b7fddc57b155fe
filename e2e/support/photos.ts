import { renderDemoPhoto } from '../../apps/server/dev/seed/photos';
import { tapButton } from './actions';

async function renderFilePayload(sceneName) {
  const file = await renderDemoPhoto(sceneName);
  return { name: file.name, mimeType: file.type, buffer: Buffer.from(await file.arrayBuffer()) };
}

/** Taps "Choose from library" and picks the demo scenes with `sceneNames`. */
export async function choosePhotos(page, sceneNames) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  await (await fileChooser).setFiles(await Promise.all(sceneNames.map(renderFilePayload)));
  await page.getByRole('button', { name: `Open photo ${sceneNames.length}`, exact: true }).waitFor();
}
