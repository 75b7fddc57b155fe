import { endpoints } from '@hoa/contract';
import { getDocumentProxy } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { createLetter } from '../../../dev/letter-factories';
import { extractPdfPages } from '../../support/pdf';
import { createCommunityWithOwner, createPaperUnit, mailLetters } from './support';

const POINTS_PER_INCH = 72;
const PAGE_HEIGHT = 11;
/** A #10 window envelope and a letter page folded in thirds, in inches. */
const WINDOW = { left: 7 / 8, bottom: 1 / 2, width: 4.5, height: 9 / 8 };
const FOLDED_HEIGHT = PAGE_HEIGHT / 3;
const MAX_SHIFT = { right: 9.5 - 8.5, up: 4.125 - FOLDED_HEIGHT };
const REQUIRED_CLEARANCE = 1 / 8;

const TWO_PAGE_SECTIONS = [{ heading: '', text: 'No glass at the pool.\n'.repeat(40) }];

async function printLetters(board, input) {
  return (await board.send(endpoints.downloadLettersToMail, input)).bytes;
}

/** Returns the name in the footer of each page, such as `Letter 1`, or null for a blank page. */
async function listPageNames(board, input) {
  const pages = await extractPdfPages(await printLetters(board, input));
  return pages.map((text) => /(Letter \d+|Proxy form) · Unit/.exec(text)?.[1] ?? null);
}

/** Returns the text of the first page with its bounds, in inches from the top left. */
async function listTextBoxes(bytes) {
  const page = await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1);
  const { items } = await page.getTextContent();
  return items
    .filter(({ str }) => str.trim() !== '')
    .map(({ str: text, transform, width, height }) => {
      const left = transform[4] / POINTS_PER_INCH;
      const baseline = PAGE_HEIGHT - transform[5] / POINTS_PER_INCH;
      const fontSize = height / POINTS_PER_INCH;
      return {
        text,
        left,
        right: left + width / POINTS_PER_INCH,
        top: baseline - 0.8 * fontSize,
        bottom: baseline + 0.25 * fontSize,
      };
    });
}

/** Returns the part of the page behind the window, after the page has slid by `shift` from the bottom left corner. */
function getWindowBounds(shift) {
  const left = WINDOW.left - shift.right;
  const bottom = FOLDED_HEIGHT - WINDOW.bottom + shift.up;
  return { left, right: left + WINDOW.width, top: bottom - WINDOW.height, bottom };
}

function getClearance(box, bounds) {
  return Math.min(
    box.left - bounds.left,
    bounds.right - box.right,
    box.top - bounds.top,
    bounds.bottom - box.bottom,
  );
}

function isOverlapping(box, bounds) {
  return (
    box.left < bounds.right && box.right > bounds.left && box.top < bounds.bottom && box.bottom > bounds.top
  );
}

function joinText(boxes) {
  return boxes.map(({ text }) => text).join(' ');
}

describe.each([
  ['an ordinary address', 'Maple Court', 'Doris Vance', '8 Elm Street\nColumbus, OH 43215'],
  [
    'long names and a six-line address',
    'The Homeowners Association of Maple Court '.repeat(4).trim(),
    'The Doris Wilhelmina Vance-Abernathy Revocable Living Trust',
    'c/o Harbor Trust Company\nSuite 2200\n1428 North Willow Creek Drive\nToronto, Ontario\nM5V 2T6\nCanada',
  ],
])('in a #10 envelope, with %s', (_description, communityName, name, mailingAddress) => {
  const expectedText = `${name} ${mailingAddress.replaceAll('\n', ' ')}`;

  async function printFirstPage() {
    const { board, unit } = await createCommunityWithOwner({ name, mailingAddress });
    await board.call(endpoints.updateCommunity, { name: communityName, mailingAddress });
    await createLetter(unit);
    return listTextBoxes(await printLetters(board));
  }

  test.each([0, MAX_SHIFT.right])(
    'the address clears the window when the page slides %d inch',
    async (right) => {
      const bounds = getWindowBounds({ right, up: 0 });

      const boxes = await printFirstPage();

      expect(joinText(boxes.filter((box) => getClearance(box, bounds) >= REQUIRED_CLEARANCE))).toBe(
        expectedText,
      );
    },
  );

  test('the window shows nothing else, wherever the page slides', async () => {
    const cornerBounds = [0, MAX_SHIFT.right].flatMap((right) =>
      [0, MAX_SHIFT.up].map((up) => getWindowBounds({ right, up })),
    );

    const boxes = await printFirstPage();

    expect(joinText(boxes.filter((box) => cornerBounds.some((bounds) => isOverlapping(box, bounds))))).toBe(
      expectedText,
    );
  });
});

describe('a run of a letter with a form, a two-page letter and a one-page letter', () => {
  async function createPrintRun() {
    const { board, community, unit } = await createCommunityWithOwner();
    const firstLetter = await createLetter(unit, { forms: [{ name: 'Proxy form', blocks: [] }] });
    await createLetter(await createPaperUnit(community, '5A'), { sections: TWO_PAGE_SECTIONS });
    await createLetter(await createPaperUnit(community, '6C'));
    return { board, firstLetter };
  }

  test.each([
    [{}, ['Letter 1', null, 'Proxy form', null, 'Letter 2', 'Letter 2', 'Letter 3', null]],
    [{ isOneSided: true }, ['Letter 1', 'Proxy form', 'Letter 2', 'Letter 2', 'Letter 3']],
    [{ numbers: '2,3' }, ['Letter 2', 'Letter 2', 'Letter 3', null]],
  ])('prints with %j as %j', async (input, expectedPages) => {
    const { board } = await createPrintRun();

    expect(await listPageNames(board, input)).toEqual(expectedPages);
  });

  test('leaves out what has been mailed', async () => {
    const { board, firstLetter } = await createPrintRun();

    await mailLetters(board, [firstLetter]);

    expect(await listPageNames(board)).toEqual(['Letter 2', 'Letter 2', 'Letter 3', null]);
  });
});

test('an address that was added after the issue prints on a sheet in front of the letter', async () => {
  const { board, unit } = await createCommunityWithOwner({ mailingAddress: null });
  await createLetter(unit);
  await board.call(endpoints.addMailingAddress, { unitId: unit.id, mailingAddress: 'PO Box 9' });

  const pages = await extractPdfPages(await printLetters(board));

  expect(pages).toEqual([
    expect.stringContaining('Doris Vance PO Box 9'),
    '',
    expect.stringContaining('No glass at the pool.'),
    '',
  ]);
});
