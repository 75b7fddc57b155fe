export type { Block, Detail, Letter, TableColumn } from './letter';
export { PDF_CONTENT_TYPE, renderPdf } from './render-pdf';
export { listUnprintableCharacters } from './unprintable-characters';
