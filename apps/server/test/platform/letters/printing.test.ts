import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createLetter } from '../../../dev/letter-factories';
import {
  getClearance,
  getWindowBounds,
  isOverlapping,
  joinText,
  listTextBoxes,
  MAX_SHIFT,
  REQUIRED_CLEARANCE,
} from '../../support/envelope';
import { extractPdfPages } from '../../support/pdf';
import { createCommunityWithOwner, createPaperUnit, mailLetters } from './support';

const TWO_PAGE_SECTIONS = [{ heading: '', text: 'No glass at the pool.\n'.repeat(40) }];

async function printLetters(board, input) {
  return (await board.send(endpoints.downloadLettersToMail, input)).bytes;
}

/** Returns the name in the footer of each page, such as `Letter 1`, or null for a blank page. */
async function listPageNames(board, input) {
  const pages = await extractPdfPages(await printLetters(board, input));
  return pages.map((text) => /(Letter \d+|Proxy form) · Unit/.exec(text)?.[1] ?? null);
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
