import { buffer } from 'node:stream/consumers';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { createTaskPool } from '../../src/concurrency/task-pool';
import { concatenatePdfs } from '../../src/pdf';
import { drawPdf } from '../../src/pdf/draw-pdf';
import { extractPdfPages } from '../support/pdf';

const context = { taskPool: createTaskPool() };

async function* drawParts(textLists) {
  for (const texts of textLists) {
    const sender = { name: 'Maple Court', address: '' };
    const letters = texts.map((text) => ({ sender, footer: '', blocks: [{ type: 'paragraph', text }] }));
    yield drawPdf({ title: 'Part', createdAt: '2027-03-10T17:00:00.000Z', letters });
  }
}

function concatenateParts(textLists, { title = 'Statements', signal } = {}) {
  return buffer(
    concatenatePdfs(context, { communityId: 'maple-court', signal }, { title, pdfs: drawParts(textLists) }),
  );
}

test('keeps the pages of every part in order, each with its own glyphs', async () => {
  const pages = await extractPdfPages(await concatenateParts([['Dana', 'Ольга'], [], ['Ζωή']]));

  expect(pages).toEqual(['Dana', 'Ольга', 'Ζωή'].map((name) => expect.stringContaining(name)));
});

test('keeps a title with brackets and accents', async () => {
  const document = await getDocumentProxy(
    new Uint8Array(await concatenateParts([['Dana']], { title: 'Peña :)' })),
  );

  expect((await document.getMetadata()).info.Title).toBe('Peña :)');
});

test('lists the offset of every object in its cross-reference table', async () => {
  const text = (await concatenateParts([['Dana'], ['Sam']])).toString('latin1');

  const table = text.slice(Number(text.match(/startxref\n(\d+)/)[1]));
  const objectNumbers = table
    .match(/^\d{10}(?= 00000 n $)/gm)
    .map((offset) => parseInt(text.slice(Number(offset))));
  expect(objectNumbers).toEqual(text.match(/^\d+ 0 obj$/gm).map((_, index) => index + 1));
});

test('fails without finishing the file when its client has left', async () => {
  const signal = AbortSignal.abort(new Error('Disconnected'));

  await expect(concatenateParts([['Dana']], { signal })).rejects.toThrow('Disconnected');
});
