import path from 'node:path';
import sharp from 'sharp';

/** Each scene is an SVG file in `scenes/`, drawn over one of two backgrounds. */
const BACKGROUNDS_BY_SCENE = {
  bins: 'yard',
  branch: 'yard',
  fence: 'yard',
  'hallway-light': 'room',
  lawn: 'yard',
  'pool-gate': 'yard',
  puddle: 'yard',
  sink: 'room',
  sprinkler: 'yard',
  trailer: 'yard',
} as const;

export type DemoPhotoName = keyof typeof BACKGROUNDS_BY_SCENE;

function getSvgPath(name: string): string {
  return path.join(import.meta.dirname, 'scenes', `${name}.svg`);
}

export async function renderDemoPhoto(name: DemoPhotoName): Promise<File> {
  const bytes = await sharp(getSvgPath(BACKGROUNDS_BY_SCENE[name]))
    .composite([{ input: getSvgPath(name) }])
    .jpeg({ quality: 90 })
    .toBuffer();
  return new File([new Uint8Array(bytes)], `${name}.jpg`, { type: 'image/jpeg' });
}
