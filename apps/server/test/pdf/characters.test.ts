import { getDocumentProxy } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { drawPdf } from '../../src/pdf/draw-pdf';
import { findFontFamily, openFont } from '../../src/pdf/fonts';
import { findUnprintableCharacters } from '../../src/pdf/unprintable-characters';
import { extractPdfText } from '../support/pdf';

function buildLetter(block) {
  return { sender: { name: '', address: '' }, footer: '', blocks: [block] };
}

function renderParagraph(text) {
  const letters = [buildLetter({ type: 'paragraph', text })];
  return drawPdf({ title: 'Letter', createdAt: '2027-03-10T17:00:00.000Z', letters });
}

/** Returns the pieces in which the one-line `text` is drawn, from the left edge of the page to the right. */
async function listDrawnRuns(text) {
  const document = await getDocumentProxy(new Uint8Array(await renderParagraph(text)));
  const { items } = await (await document.getPage(1)).getTextContent();
  return items
    .filter(({ str }) => str.trim() !== '' && str !== 'Page 1 of 1')
    .toSorted((first, second) => first.transform[4] - second.transform[4])
    .map(({ str }) => str.trim());
}

describe('printing', () => {
  test.each([
    'Trần Thị Hường',
    'Łucja Dvořák',
    'Ольга Ζωή',
    '王秀英',
    '김민준',
    'さくら',
    'Łucja 王 김',
    'بثينة',
    'پژمان',
    'שרה',
    'สมศักดิ์ ใจดี',
    '➢ ✅ ❌',
    '✓ ✗ ☐ ☑ ★ ⚠ → ⇒ ≤ ≥ ½ © ①',
    '👍🏽',
  ])('keeps every character of %s', async (text) => {
    expect(await extractPdfText(await renderParagraph(text))).toContain(text);
  });

  test.each([
    ['\uF0B7\tRoof', '• Roof'],
    ['\uF0A7\tRoof', '▪ Roof'],
    ['\uF0D8\tRoof', '➢ Roof'],
  ])('prints the Word bullet in %j as %s', async (text, expectedText) => {
    expect(await extractPdfText(await renderParagraph(text))).toContain(expectedText);
  });

  test('joins Arabic letters, with a different form at the start, middle and end of a word', () => {
    const { glyphs } = openFont(findFontFamily('ه'), 'regular').layout('ههه');

    expect(new Set(glyphs.map(({ id }) => id)).size).toBe(3);
  });

  test('embeds only the fonts that the text needs', async () => {
    const content = (await renderParagraph('Dear שרה')).toString('latin1');

    expect(content.match(/(?<=\/FontName \/\w+\+)\S+/g)).toEqual([
      'NotoSans-Regular',
      'NotoSansHebrew-Regular',
    ]);
  });
});

describe('text without a place to break', () => {
  /** CPU time, unlike elapsed time, depends little on the machine's load. */
  const MAX_CPU_SECONDS = 5;

  test.each([
    ['one accent', '\u0301'],
    ['accents that normalization reorders', '\u0301\u0316'],
    ['accents between joiners', '\u0301\u200D'],
    ['accents between invisible spaces', '\u0301\u200B'],
  ])('prints 100,000 characters of %s in linear time', async (_description, characters) => {
    const initialUsage = process.cpuUsage();

    await renderParagraph('x'.padEnd(100_000, characters));

    expect(process.cpuUsage(initialUsage).user / 1e6).toBeLessThan(MAX_CPU_SECONDS);
  });
});

describe('direction', () => {
  const [GIVEN_NAME, FAMILY_NAME] = ['محمد', 'حداد'];
  const NAME = `${GIVEN_NAME} ${FAMILY_NAME}`;
  const HEBREW_WORD = 'שלום';

  test.each([
    ['a name alone', NAME, [FAMILY_NAME, GIVEN_NAME]],
    ['a name inside English', `Dear ${NAME}, hello`, ['Dear', FAMILY_NAME, GIVEN_NAME, ', hello']],
    ['English that starts with a name', `${NAME} seconded.`, [FAMILY_NAME, GIVEN_NAME, 'seconded.']],
    ['an amount after a name', `Paid: ${GIVEN_NAME} $200.00`, ['Paid:', GIVEN_NAME, '$200.00']],
    ['a Hebrew sentence with a number', `${HEBREW_WORD} 12!`, ['!12', HEBREW_WORD]],
    ['Hebrew in brackets', `(${HEBREW_WORD})`, ['(', HEBREW_WORD, ')']],
  ])('orders %s', async (_description, text, expectedRuns) => {
    expect(await listDrawnRuns(text)).toEqual(expectedRuns);
  });
});

describe('unprintable characters', () => {
  test.each([
    ['symbols and pasted bullets', '\uF0B7 ➢ ✅ ❌ 🗑️ 1️⃣ 👨‍👩‍👧', []],
    ['Arabic, Hebrew and Thai with their marks', 'مُحَمَّد שָׂרָה น้ำทิพย์', []],
    ['invisible characters', 'a\u200Eb\u00ADc\uFEFF\td\u2066', []],
    ['a repeated Ethiopic letter', 'ሰላም ሰ', ['ሰ', 'ላ', 'ም']],
    ['an unknown private-use character', 'Roof \uE123', ['\uE123']],
  ])('%s', (_description, text, expectedCharacters) => {
    expect(findUnprintableCharacters(buildLetter({ type: 'paragraph', text }))).toEqual(expectedCharacters);
  });

  test.each([
    { type: 'title', text: 'Notice', subtitle: 'ሰ' },
    { type: 'list', items: [{ text: 'Roof', note: 'ሰ' }] },
    { type: 'address', lines: ['ሰ'], details: [] },
    { type: 'details', details: [{ label: 'Owner', value: 'ሰ' }] },
    { type: 'table', columns: [{ label: 'Motion' }], rows: [['ሰ']] },
  ])('finds one in a $type block', (block) => {
    expect(findUnprintableCharacters(buildLetter(block))).toEqual(['ሰ']);
  });
});
