import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createLetter } from '../../../dev/letter-factories';
import { createCommunityWithUnit, listResidents, sellUnit } from '../../support';
import {
  createCommunityWithOwner,
  createPaperUnit,
  getLetter,
  listNumbersToMail,
  mailLetters,
  setDate,
} from './support';

async function createTwoPaperLetters() {
  const fixture = await createCommunityWithOwner();
  const otherUnit = await createPaperUnit(fixture.community, '5A');
  return { ...fixture, letters: [await createLetter(fixture.unit), await createLetter(otherUnit)] };
}

test('To mail lists certified letters first', async () => {
  const { board, unit } = await createTwoPaperLetters();

  await createLetter(unit, { paperRule: 'certified' });

  expect(await listNumbersToMail(board)).toEqual([3, 1, 2]);
});

test.each([
  [true, [2]],
  [false, [1]],
])('the list with needsMailing=%s has the letters %j', async (needsMailing, expectedNumbers) => {
  const { board, letters } = await createTwoPaperLetters();
  await mailLetters(board, [letters[0]]);

  const { items } = await board.call(endpoints.listLetters, { needsMailing });

  expect(items.map(({ number }) => number)).toEqual(expectedNumbers);
});

test('one record empties To mail', async () => {
  const { board, letters } = await createTwoPaperLetters();

  await mailLetters(board, letters);

  expect(await listNumbersToMail(board)).toEqual([]);
});

test('two board members who record the same batch make one record', async () => {
  const { board, letters } = await createTwoPaperLetters();

  await Promise.all([mailLetters(board, letters), mailLetters(board, letters.toReversed())]);

  expect((await board.call(endpoints.listMailings)).items).toMatchObject([{ letterCount: 2 }]);
});

test('mailings are listed by their date, whenever they were recorded', async () => {
  const { server, board, letters } = await createTwoPaperLetters();
  setDate(server, '2027-03-20');
  await mailLetters(board, [letters[0]], { mailedOn: '2027-03-18' });

  await mailLetters(board, [letters[1]], { mailedOn: '2027-03-12' });

  const { items } = await board.call(endpoints.listMailings);
  expect(items.map(({ mailedOn }) => mailedOn)).toEqual(['2027-03-18', '2027-03-12']);
});

test('a batch with an unknown letter records nothing', async () => {
  const { board, letters } = await createTwoPaperLetters();

  await expect(mailLetters(board, [...letters, { id: randomUUID() }])).rejects.toThrow('statusCode=404');

  expect(await listNumbersToMail(board)).toEqual([1, 2]);
});

test("refuses a date before the issue of the batch's newest letter", async () => {
  const { server, board, unit, letters } = await createTwoPaperLetters();
  setDate(server, '2027-03-12');
  const laterLetter = await createLetter(unit);

  const result = mailLetters(board, [...letters, laterLetter], { mailedOn: '2027-03-11' });

  await expect(result).rejects.toThrow('Choose a date from March 12, 2027 to today.');
});

describe('correcting a record', () => {
  async function createMailing() {
    const fixture = await createTwoPaperLetters();
    setDate(fixture.server, '2027-03-15');
    const { id: mailingId } = await mailLetters(fixture.board, fixture.letters, { mailedOn: '2027-03-15' });
    return { ...fixture, mailingId };
  }

  test('moves deliveredOn, and keeps both dates in the history', async () => {
    const { board, letters, mailingId } = await createMailing();

    await board.call(endpoints.updateMailing, { mailingId, mailedOn: '2027-03-12', method: 'first_class' });

    expect(await getLetter(board, letters[0])).toMatchObject({
      deliveredOn: '2027-03-12',
      history: [
        { kind: 'mailed', detail: 'Letter 1 · First-class mail on Mar 15, 2027' },
        { kind: 'mailing_corrected', detail: 'Letter 1 · First-class mail on Mar 12, 2027' },
      ],
    });
  });

  test('by deleting it returns its letters to To mail', async () => {
    const { board, mailingId } = await createMailing();

    await board.call(endpoints.deleteMailing, { mailingId });

    expect(await listNumbersToMail(board)).toEqual([1, 2]);
  });

  test('by taking one letter out returns only that letter', async () => {
    const { board, letters, mailingId } = await createMailing();

    await board.call(endpoints.deleteMailingLetter, { mailingId, letterId: letters[1].id });

    expect(await listNumbersToMail(board)).toEqual([2]);
  });
});

describe('a letter that the board takes out of To mail', () => {
  async function createCanceledLetter() {
    const { board, unit } = await createCommunityWithOwner();
    const letter = await createLetter(unit);
    await board.call(endpoints.setMailingCanceled, { letterIds: [letter.id], isCanceled: true });
    return { board, letter };
  }

  test('is not delivered', async () => {
    const { board, letter } = await createCanceledLetter();

    expect(await getLetter(board, letter)).toMatchObject({ needsMailing: false, deliveredOn: null });
  });

  test('can be put back', async () => {
    const { board, letter } = await createCanceledLetter();

    await board.call(endpoints.setMailingCanceled, { letterIds: [letter.id], isCanceled: false });

    expect(await listNumbersToMail(board)).toEqual([1]);
  });
});

test('To mail says which letters have been printed', async () => {
  const { board, letters } = await createTwoPaperLetters();

  await board.call(endpoints.markLettersPrinted, { letterIds: [letters[0].id] });

  expect((await board.call(endpoints.listLettersToMail)).letters).toMatchObject([
    { isPrinted: true },
    { isPrinted: false },
  ]);
});

test("after a sale, a seller's letter no longer goes to the unit", async () => {
  const { board, unit } = await createCommunityWithOwner({ mailingAddress: null });
  await board.call(endpoints.updateUnit, { unitId: unit.id, streetAddress: '40 Maple Court' });
  await createLetter(unit);

  await sellUnit(unit, '2027-03-10');

  expect((await board.call(endpoints.listLettersToMail)).letters).toMatchObject([{ mailingAddress: null }]);
});

test.each([
  ['10422 Maple Court', '10422 Maple Court\nDublin, OH 43017'],
  ['40 Maple Court, Powell, OH 43065', '40 Maple Court, Powell, OH 43065'],
])('with a unitLocality, paper to a unit at %j goes to %j', async (streetAddress, mailingAddress) => {
  const { board, unit } = await createCommunityWithOwner({ mailingAddress: null });
  await board.call(endpoints.updateUnit, { unitId: unit.id, streetAddress });
  await createLetter(unit);

  await board.call(endpoints.updateCommunity, { unitLocality: 'Dublin, OH 43017' });

  expect((await board.call(endpoints.listLettersToMail)).letters).toMatchObject([{ mailingAddress }]);
});

describe('adding a missing address', () => {
  test('saves it on the owner', async () => {
    const { board, unit } = await createCommunityWithOwner({ mailingAddress: null, phone: '555 0100' });

    await board.call(endpoints.addMailingAddress, { unitId: unit.id, mailingAddress: 'PO Box 9' });

    expect(await listResidents(unit)).toMatchObject([{ mailingAddress: 'PO Box 9', phone: '555 0100' }]);
  });

  test('saves it on a unit without an owner', async () => {
    const { board, unit } = await createCommunityWithUnit();

    await board.call(endpoints.addMailingAddress, { unitId: unit.id, mailingAddress: '40 Maple Court' });

    expect((await board.call(endpoints.getUnit, { unitId: unit.id })).streetAddress).toBe('40 Maple Court');
  });

  test('does not overwrite one that someone else has added', async () => {
    const { board, unit } = await createCommunityWithOwner();

    const { body } = await board.send(endpoints.addMailingAddress, {
      unitId: unit.id,
      mailingAddress: 'PO Box 9',
    });

    expect(body.code).toBe('address_exists');
  });
});

describe('the daily report', () => {
  test('has one item for all letters to mail', async () => {
    const { board } = await createTwoPaperLetters();

    const { items } = await board.call(endpoints.rebuildDailyReport);

    expect(items).toMatchObject([{ kind: 'letters_to_mail', title: '2 letters to mail' }]);
  });

  test('marks that item as done once they are mailed', async () => {
    const { board, letters } = await createTwoPaperLetters();
    const { id: reportId } = await board.call(endpoints.rebuildDailyReport);

    await mailLetters(board, letters);

    expect((await board.call(endpoints.getDailyReport, { reportId })).items).toMatchObject([
      { isDone: true },
    ]);
  });
});
