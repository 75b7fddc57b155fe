import jsQR from 'jsqr';
import sharp from 'sharp';
import { renderPdfPages } from './pdf-images';

/** 144 dots an inch, which is coarser than any printer. */
const RENDER_SCALE = 2;

/** Renders the first page of the PDF `content`, and returns the text of its QR code or undefined. */
export async function decodeQrCode(content) {
  const [png] = await renderPdfPages(content, { maxPageCount: 1, scale: RENDER_SCALE });
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
