import { formatNumber, LIMITS } from '@hoa/contract';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type JpegOptions, type Metadata, type Sharp } from 'sharp';
import { HttpError } from '../../../errors';

export async function detectMimeType(bytes: Buffer): Promise<string> {
  // file-type parses into archives and containers, and rejects when one is cut short.
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  return fileType?.mime ?? 'application/octet-stream';
}

const DECODABLE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
const THUMBNAIL_EDGE_PIXELS = 480;
const PHOTO_OPTIONS = { quality: 82 };
/** Optimized coding would hold all of a full-size image in memory. */
const DOCUMENT_OPTIONS = { quality: 90, optimizeCoding: false };
const PIXELS_PER_MEGAPIXEL = 1_000_000;
const MAX_BUFFERED_BYTES = 200_000_000;
/** libvips holds a few hundred rows even of an image that it streams. */
const MAX_WIDTH_PIXELS = 20_000;
/** WebP and GIF decoders hold up to three frames of four channels. */
const FRAME_BYTES_PER_PIXEL = 12;
const JPEG_COEFFICIENT_BYTES = 2;

// No image is decoded twice, so libvips's operation cache would only hold memory.
sharp.cache(false);

interface EncodedImage {
  content: Buffer;
  contentType: 'image/jpeg' | 'image/png';
  width: number;
  height: number;
}

export interface EncodedPhoto extends EncodedImage {
  thumbnail: Buffer;
}

function throwDamagedImageError(): never {
  throw new HttpError(422, 'damaged_image', "This image is damaged and can't be opened. Choose another.");
}

/** Identifies `bytes` before sharp sees them, because sharp would also render SVG. */
async function identifyImage(bytes: Buffer, wrongTypeMessage: string): Promise<string> {
  const mimeType = await detectMimeType(bytes);
  if (/^image\/hei[cf]/.test(mimeType)) {
    throw new HttpError(415, 'heic_not_supported', "HEIC images can't be used. Save it as a JPEG first.");
  }
  if (!DECODABLE_TYPES.includes(mimeType)) {
    throw new HttpError(415, 'unsupported_file_type', wrongTypeMessage);
  }
  return mimeType;
}

/** Returns 0 for an image that is decoded a few rows at a time. */
function getBufferedBytesPerPixel({
  format,
  channels,
  depth,
  isProgressive,
  orientation = 1,
}: Metadata): number {
  const pixelBytes = depth === 'ushort' ? 2 * channels : channels;
  const rotationBytes = orientation === 1 ? 0 : pixelBytes;
  switch (format) {
    case 'jpeg':
      return rotationBytes + (isProgressive ? JPEG_COEFFICIENT_BYTES * channels : 0);
    case 'png':
      return rotationBytes + (isProgressive ? pixelBytes : 0);
    default:
      return rotationBytes + FRAME_BYTES_PER_PIXEL;
  }
}

function createImageTooLargeError(limit: string): HttpError {
  return new HttpError(413, 'image_too_large', `This image is too large. The limit is ${limit}.`);
}

function assertDecodableSize(metadata: Metadata): void {
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > LIMITS.imagePixels) {
    throw createImageTooLargeError(`${LIMITS.imagePixels / PIXELS_PER_MEGAPIXEL} megapixels`);
  }
  if (metadata.width > MAX_WIDTH_PIXELS) {
    throw createImageTooLargeError(`${formatNumber(MAX_WIDTH_PIXELS)} pixels across`);
  }
  const bytesPerPixel = getBufferedBytesPerPixel(metadata);
  if (pixelCount * bytesPerPixel > MAX_BUFFERED_BYTES) {
    const megapixels = Math.floor(MAX_BUFFERED_BYTES / bytesPerPixel / PIXELS_PER_MEGAPIXEL);
    throw createImageTooLargeError(`${megapixels} megapixels for an image that is saved this way`);
  }
}

/** Reads only the header, so an image that would expand past a limit is never decoded. */
async function openUprightImage(bytes: Buffer): Promise<Sharp> {
  // The default, `warning`, refuses valid photos from some phone cameras.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  assertDecodableSize(await image.metadata().catch(throwDamagedImageError));
  return image;
}

/** sharp writes no metadata unless asked to. */
async function encodeImage(image: Sharp): Promise<EncodedImage> {
  const { data, info } = await image.toBuffer({ resolveWithObject: true }).catch(throwDamagedImageError);
  const contentType = info.format === 'png' ? 'image/png' : 'image/jpeg';
  return { content: data, contentType, width: info.width, height: info.height };
}

function encodeJpeg(image: Sharp, options: JpegOptions): Promise<EncodedImage> {
  return encodeImage(image.flatten({ background: 'white' }).jpeg(options));
}

function resizeImage(image: Sharp, edgePixels: number): Sharp {
  return image.resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
}

export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  await identifyImage(bytes, "This file isn't a photo. Choose a JPEG or PNG image.");
  const image = await openUprightImage(bytes);
  const photo = await encodeJpeg(resizeImage(image, LIMITS.photoEdgePixels), PHOTO_OPTIONS);
  const thumbnail = await encodeJpeg(resizeImage(sharp(photo.content), THUMBNAIL_EDGE_PIXELS), PHOTO_OPTIONS);
  return { ...photo, thumbnail: thumbnail.content };
}

/** Keeps the full resolution, and keeps a PNG lossless, so that the small print of a scan stays legible. */
export async function encodeDocumentImage(bytes: Buffer): Promise<EncodedImage> {
  const mimeType = await identifyImage(
    bytes,
    "This kind of file can't be added. Choose a PDF, image, Word, Excel or CSV file.",
  );
  const image = await openUprightImage(bytes);
  return mimeType === 'image/png' ? encodeImage(image.png()) : encodeJpeg(image, DOCUMENT_OPTIONS);
}
