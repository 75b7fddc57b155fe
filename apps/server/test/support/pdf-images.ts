import { range } from 'es-toolkit';
import { createIsomorphicCanvasFactory, getDocumentProxy, renderPageAsImage } from 'unpdf';

// PDF.js shortens a font's buffer with this method, which Node 20 lacks.
ArrayBuffer.prototype.transferToFixedLength ??= function copyPrefix(byteLength) {
  return this.slice(0, byteLength);
};

/** Returns a PNG of each of the first `maxPageCount` pages of `content`. A `scale` of 1 is 72 dots an inch. */
export async function renderPdfPages(content, { maxPageCount, scale }) {
  const canvasImport = () => import('@napi-rs/canvas');
  const CanvasFactory = await createIsomorphicCanvasFactory(canvasImport);
  const document = await getDocumentProxy(new Uint8Array(content), { CanvasFactory });
  const images = [];
  for (const pageIndex of range(Math.min(document.numPages, maxPageCount))) {
    images.push(Buffer.from(await renderPageAsImage(document, pageIndex + 1, { scale, canvasImport })));
  }
  return images;
}
