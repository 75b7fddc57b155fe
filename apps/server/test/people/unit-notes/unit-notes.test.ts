import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { downloadCsvRows } from '../../platform/exports/support';
import { createCommunityWithUnit, createUnit, sellUnit } from '../../support';

function createNote(unit, text, fields) {
  return unit.community.board.call(endpoints.createUnitNote, { unitId: unit.id, text, ...fields });
}

async function listNoteTexts(unit, input) {
  const { items } = await unit.community.board.call(endpoints.listUnitNotes, { unitId: unit.id, ...input });
  return items.map(({ text }) => text);
}

test('a note has its author and date', async () => {
  const { unit } = await createCommunityWithUnit({ now: '2027-03-10T17:00:00Z' });

  expect(await createNote(unit, 'Has a dog')).toMatchObject({
    authorName: 'Grace Kim',
    createdAt: '2027-03-10T17:00:00.000Z',
  });
});

test("lists only the unit's own notes, newest first", async () => {
  const { community, unit } = await createCommunityWithUnit();
  await createNote(unit, 'Older');
  await createNote(await createUnit(community, { label: '7A' }), 'Elsewhere');
  await createNote(unit, 'Newer');

  expect(await listNoteTexts(unit)).toEqual(['Newer', 'Older']);
});

test('the list continues after a page', async () => {
  const { board, unit } = await createCommunityWithUnit();
  await createNote(unit, 'Older');
  await createNote(unit, 'Newer');
  const { nextCursor } = await board.call(endpoints.listUnitNotes, { unitId: unit.id, limit: 1 });

  expect(await listNoteTexts(unit, { cursor: nextCursor })).toEqual(['Older']);
});

test('a repeated create adds one note', async () => {
  const { unit } = await createCommunityWithUnit();
  const id = randomUUID();
  await createNote(unit, 'Has a dog', { id });

  await createNote(unit, 'Has a dog', { id });

  expect(await listNoteTexts(unit)).toEqual(['Has a dog']);
});

test.each([
  ['updateUnitNote', ['Has two dogs']],
  ['deleteUnitNote', []],
])('%s leaves %j', async (endpointName, expectedTexts) => {
  const { board, unit } = await createCommunityWithUnit();
  const { id: noteId } = await createNote(unit, 'Has a dog');

  await board.call(endpoints[endpointName], { noteId, text: 'Has two dogs' });

  expect(await listNoteTexts(unit)).toEqual(expectedTexts);
});

test('notes stay with a unit that is sold', async () => {
  const { unit } = await createCommunityWithUnit();
  await createNote(unit, 'Shutoff valve is in the garage');

  await sellUnit(unit, '2027-03-10');

  expect(await listNoteTexts(unit)).toEqual(['Shutoff valve is in the garage']);
});

test('notes are in the export', async () => {
  const { community, unit } = await createCommunityWithUnit();
  await createNote(unit, 'Has a dog');

  expect(await downloadCsvRows(community, 'Units and owners/Unit notes.csv')).toMatchObject([
    { Unit: '4B', Note: 'Has a dog', 'Written by': 'Grace Kim' },
  ]);
});
