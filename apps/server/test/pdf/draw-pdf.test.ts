import { range } from 'es-toolkit';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { drawPdf } from '../../src/pdf/draw-pdf';
import { getQrCodeBounds, isCrossedByFold } from '../support/envelope';
import { extractPdfPages, extractPdfText } from '../support/pdf';

function renderLetters(...blockLists) {
  const sender = { name: 'Maple Court', address: 'PO Box 12' };
  const letters = blockLists.map((blocks) => ({ sender, footer: 'Footer', blocks }));
  return drawPdf({ title: 'Letter', createdAt: '2027-03-10T17:00:00.000Z', letters });
}

function renderParagraph(text) {
  return renderLetters([{ type: 'paragraph', text }]);
}

function buildTable(rowCount) {
  return {
    type: 'table',
    columns: [{ label: 'Description' }, { label: 'Amount', width: 80, align: 'right' }],
    rows: range(rowCount).map((index) => [`Entry ${index}`, '$1.00']),
  };
}

async function buildFullPageTable() {
  const [fullPage] = await extractPdfPages(await renderLetters([buildTable(40)]));
  return buildTable(fullPage.match(/Entry/g).length);
}

test('uses US Letter pages', async () => {
  const document = await getDocumentProxy(new Uint8Array(await renderParagraph('Hello')));

  expect((await document.getPage(1)).view).toEqual([0, 0, 612, 792]);
});

test('keeps every word of a paragraph that spans pages', async () => {
  const words = range(2000).map((index) => `word${index}`);

  const text = await extractPdfText(await renderParagraph(words.join(' ')));

  expect(text.match(/word\d+/g)).toEqual(words);
});

test('renders the same bytes again from cached glyph layouts', async () => {
  const firstPdf = await renderParagraph('Wisteria overhangs the walkway');

  expect(await renderParagraph('Wisteria overhangs the walkway')).toEqual(firstPdf);
});

test('wraps a word that is wider than the page', async () => {
  const text = await extractPdfText(await renderParagraph('W'.repeat(500)));

  expect(text.match(/W/g)).toHaveLength(500);
});

test.each([2, 7, 20, 25])('keeps a QR code that follows %i lines clear of the folds', async (lineCount) => {
  const pdf = await renderLetters([
    { type: 'paragraph', text: range(lineCount).join('\n') },
    { type: 'qrCode', url: 'https://hoa.example.org/pay', sections: [] },
  ]);

  expect(isCrossedByFold(await getQrCodeBounds(pdf))).toBe(false);
});

test('repeats the header of a table on each page', async () => {
  const pages = await extractPdfPages(await renderLetters([buildTable(70)]));

  expect(pages.map((page) => page.match(/Description Amount/g).length)).toEqual([1, 1, 1]);
});

test('keeps the total of a table on the page of its last row', async () => {
  const table = { ...(await buildFullPageTable()), totalRow: ['Total', '$9.00'] };

  const pages = await extractPdfPages(await renderLetters([table, buildTable(10)]));

  expect(pages[1]).toMatch(/Entry.*Total/);
});

test('tightens a page rather than print its last line on another', async () => {
  const signature = { type: 'paragraph', text: 'Issued by Grace Kim' };

  const pages = await extractPdfPages(await renderLetters([await buildFullPageTable(), signature]));

  expect(pages).toEqual([expect.stringContaining(signature.text)]);
});

test('numbers the pages of each letter separately', async () => {
  const pages = await extractPdfPages(await renderLetters([buildTable(40)], [buildTable(1)]));

  expect(pages.map((page) => page.match(/Page \d of \d/)[0])).toEqual([
    'Page 1 of 2',
    'Page 2 of 2',
    'Page 1 of 1',
  ]);
});
