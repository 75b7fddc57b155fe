import { defineTask } from '../concurrency/task-pool';
import type { drawPdf } from './draw-pdf';
import type { findUnprintableCharacters } from './unprintable-characters';

// Only worker threads load pdfkit and the fonts, so this file imports only types from the files that use them.

export { concatenatePdfs, type RepeatedPdf, type UploadedPdf } from './concatenation';
export type { Block, Chart, Detail, Letter, QrCodeBlock, TableColumn, TableRow } from './letter';
export { readUploadAsPdf } from './uploads';

export const PDF_CONTENT_TYPE = 'application/pdf';

export const renderPdf = defineTask<typeof drawPdf>(new URL('draw-pdf.ts', import.meta.url), 'drawPdf');

export const listUnprintableCharacters = defineTask<typeof findUnprintableCharacters>(
  new URL('unprintable-characters.ts', import.meta.url),
  'findUnprintableCharacters',
);
