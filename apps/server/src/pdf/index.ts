import { defineTask } from '../concurrency/task-pool';
import type { drawImagePdf, drawPdf } from './draw-pdf';
import type { findUnprintableCharacters } from './unprintable-characters';

// Only worker threads load pdfkit and the fonts, so this file imports only types from the files that use them.

export { concatenatePdfs, type RepeatedPdf, type UploadedPdf } from './concatenation';
export type { Block, Chart, Detail, Letter, QrCodeBlock, TableColumn, TableRow } from './letter';

export const PDF_CONTENT_TYPE = 'application/pdf';

export const renderPdf = defineTask<typeof drawPdf>(new URL('draw-pdf.ts', import.meta.url), 'drawPdf');

export const renderImagePdf = defineTask<typeof drawImagePdf>(
  new URL('draw-pdf.ts', import.meta.url),
  'drawImagePdf',
);

export const listUnprintableCharacters = defineTask<typeof findUnprintableCharacters>(
  new URL('unprintable-characters.ts', import.meta.url),
  'findUnprintableCharacters',
);
