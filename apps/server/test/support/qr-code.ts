import jsQR from 'jsqr';
import sharp from 'sharp';
import { renderPageAsImage } from 'unpdf';

/** 144 dots an inch, which is coarser than any printer. */
const RENDER_SCALE = 2;

// PDF.js shortens a font's buffer with this method, which Node 20 lacks.
ArrayBuffer.prototype.transferToFixedLength ??= function copyPrefix(byteLength) {
  return this.slice(0, byteLength);
};

/** Renders the first page of the PDF `content`, and returns the text of its QR code or undefined. */
export async function decodeQrCode(content) {
  const png = await renderPageAsImage(new Uint8Array(content), 1, {
    scale: RENDER_SCALE,
    canvasImport: () => import('@napi-rs/canvas'),
  });
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
