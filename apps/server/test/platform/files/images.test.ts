import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { encodeDocumentImage, encodePhoto } from '../../../src/modules/platform/files/images';
import { createImage } from '../../support/files';

const ROTATE_CLOCKWISE = 6;
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>');

/** Returns a small JPEG whose start-of-frame segment declares `width` and `height`. */
async function createJpegDeclaringSize(width, height, { progressive = false } = {}) {
  const bytes = await createImage().jpeg({ progressive }).toBuffer();
  const frameOffset = bytes.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

describe.each([
  ['a photo', encodePhoto],
  ['a document image', encodeDocumentImage],
])('%s', (_, encodeImage) => {
  test('is turned upright', async () => {
    const image = createImage({ width: 800, height: 600 }).withMetadata({ orientation: ROTATE_CLOCKWISE });

    expect(await encodeImage(await image.jpeg().toBuffer())).toMatchObject({ width: 600, height: 800 });
  });

  test('loses its location metadata', async () => {
    const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 57/1 40/1' } });

    const { content } = await encodeImage(await image.jpeg().toBuffer());

    expect((await sharp(content).metadata()).exif).toBeUndefined();
  });

  test.each(['jpeg', 'png'])('is refused as a truncated %s', async (format) => {
    const bytes = await createImage().toFormat(format).toBuffer();

    await expect(encodeImage(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
      code: 'damaged_image',
    });
  });

  test('is refused over 100 megapixels', async () => {
    const bytes = await createJpegDeclaringSize(10_001, 10_000);

    await expect(encodeImage(bytes)).rejects.toThrow('The limit is 100 megapixels.');
  });

  test('is refused over 33 megapixels as a progressive JPEG, which is decoded whole', async () => {
    const bytes = await createJpegDeclaringSize(6000, 6000, { progressive: true });

    await expect(encodeImage(bytes)).rejects.toThrow('The limit is 33 megapixels');
  });

  test('is refused over 20,000 pixels wide', async () => {
    const bytes = await createJpegDeclaringSize(20_001, 600);

    await expect(encodeImage(bytes)).rejects.toThrow('The limit is 20,000 pixels across.');
  });

  test('is refused as HEIC, with what to do', async () => {
    await expect(encodeImage(HEIC_HEADER)).rejects.toThrow('Save it as a JPEG first.');
  });

  test('is refused as SVG', async () => {
    await expect(encodeImage(SVG)).rejects.toMatchObject({ code: 'unsupported_file_type' });
  });
});

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 1000, height: 3200 },
    { width: 500, height: 1600 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])('fits a photo of %o within 1600 px', async (size, expectedSize) => {
  expect(await encodePhoto(await createImage(size).jpeg().toBuffer())).toMatchObject(expectedSize);
});

test('gives a photo a JPEG thumbnail of 480 px', async () => {
  const { thumbnail } = await encodePhoto(await createImage({ width: 800, height: 600 }).webp().toBuffer());

  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 360 });
});

test('puts a transparent photo on white', async () => {
  const { content } = await encodePhoto(await createImage({ background: 'transparent' }).png().toBuffer());

  const pixels = await sharp(content).raw().toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('keeps a scanned PNG document lossless and at full size', async () => {
  const scan = await encodeDocumentImage(await createImage({ width: 2550, height: 1650 }).png().toBuffer());

  expect(scan).toMatchObject({ contentType: 'image/png', width: 2550, height: 1650 });
});
