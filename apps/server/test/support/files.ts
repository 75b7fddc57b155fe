import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export { createPdfFile } from '../../dev/sample-files';

export function createImage({ width = 800, height = 600, background = 'green' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createPhotoFile(imageOptions = {}) {
  return new File([await createImage(imageOptions).jpeg().toBuffer()], 'photo.jpg');
}

/** Returns the sorted paths of all files under `communities/`, partial ones included. */
export async function listStoredFiles({ mediaDirectory }) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)))
    .filter((filePath) => filePath.startsWith('communities'))
    .sort();
}
