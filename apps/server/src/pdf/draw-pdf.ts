import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import type { Instant } from '@hoa/contract';
import PDFDocument from 'pdfkit';
import { layOutAddressPanel } from './address-window';
import { layOutBlock } from './blocks';
import { drawBoxes } from './boxes';
import type { Letter } from './letter';
import { drawFooter, layOutLetterhead } from './letterhead';
import { paginateBoxes } from './pagination';
import type { Document } from './text';
import { CONTENT_WIDTH, PAGE } from './theme';

interface PdfInput {
  /** Shown by PDF viewers in place of the file name. */
  title: string;
  createdAt: Instant;
  letters: Letter[];
  /** Like the option of `concatenatePdfs`, for letters that share one file and so one copy of the fonts. */
  isDuplex?: boolean;
}

const PAGE_OPTIONS = { size: [PAGE.width, PAGE.height], margin: 0 };

function drawLetter(document: Document, letter: Letter, isDuplex: boolean): void {
  const { sender, recipient } = letter;
  const pages = paginateBoxes([
    ...(recipient ? layOutAddressPanel(document, sender, recipient) : layOutLetterhead(document, sender)),
    ...letter.blocks.flatMap((block) => layOutBlock(document, block)),
  ]);
  for (const [pageIndex, boxes] of pages.entries()) {
    document.addPage(PAGE_OPTIONS);
    drawBoxes(boxes, PAGE.top);
    drawFooter(document, letter.footer, `Page ${pageIndex + 1} of ${pages.length}`);
  }
  if (isDuplex && pages.length % 2 === 1) {
    document.addPage(PAGE_OPTIONS);
  }
}

export async function drawPdf({ title, createdAt, letters, isDuplex = false }: PdfInput): Promise<Buffer> {
  const document = new PDFDocument({
    autoFirstPage: false,
    // An empty name keeps pdfkit from loading Helvetica, which no letter uses.
    font: '',
    lang: 'en-US',
    displayTitle: true,
    info: { Title: title, CreationDate: new Date(createdAt) },
  });
  const chunks: Buffer[] = [];
  document.on('data', (chunk: Buffer) => chunks.push(chunk));
  for (const letter of letters) {
    drawLetter(document, letter, isDuplex);
  }
  document.end();
  await finished(document);
  return Buffer.concat(chunks);
}

/** Returns one page that `jpeg` fills. */
export function drawImagePdf(jpeg: Buffer): Promise<Buffer> {
  const document = new PDFDocument({ size: [PAGE.width, PAGE.height], font: '' });
  const fit: [number, number] = [CONTENT_WIDTH, PAGE.height - 2 * PAGE.top];
  document.image(jpeg, PAGE.left, PAGE.top, { fit, align: 'center', valign: 'center' }).end();
  return buffer(document);
}
