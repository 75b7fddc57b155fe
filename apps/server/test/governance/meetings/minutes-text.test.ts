import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFixtureWithMeeting, getMeeting, sendMinutes } from './support';

test('stores the text as typed, with its revision and editor', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();

  await sendMinutes(board, { meetingId, text: 'Called to order.\n\nThe ' });

  expect(await getMeeting(board, meetingId)).toMatchObject({
    minutesText: 'Called to order.\n\nThe ',
    minutesRevision: 1,
    minutesEditorName: 'Grace Kim',
  });
});

test('accepts a new draft that is based on the current revision', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();
  await sendMinutes(board, { meetingId, text: 'First', baseRevision: 0 });

  const response = await sendMinutes(board, { meetingId, text: 'Second', baseRevision: 1 });

  expect(response.body).toEqual({ minutesRevision: 2 });
});

test("refuses a save over another draft's newer text", async () => {
  const { board, meetingId } = await createFixtureWithMeeting();
  await sendMinutes(board, { meetingId, text: 'Newer', baseRevision: 0 });

  const response = await sendMinutes(board, { meetingId, text: 'Outdated', baseRevision: 0 });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'minutes_conflict' } });
  expect((await getMeeting(board, meetingId)).minutesText).toBe('Newer');
});

test('accepts one of two concurrent drafts', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();

  const responses = await Promise.all(['One', 'Two'].map((text) => sendMinutes(board, { meetingId, text })));

  expect(responses.map((response) => response.statusCode).toSorted()).toEqual([200, 409]);
});

test('reports no conflict when an outdated draft has the stored text', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();
  await sendMinutes(board, { meetingId, text: 'Same', baseRevision: 0 });

  const response = await sendMinutes(board, { meetingId, text: 'Same', baseRevision: 0 });

  expect(response.body).toEqual({ minutesRevision: 1 });
});

test('accepts a later edit of a draft whose first response was lost', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();
  const draft = { meetingId, draftId: randomUUID(), baseRevision: 0 };
  await sendMinutes(board, { ...draft, editNumber: 1, text: 'Called' });

  await sendMinutes(board, { ...draft, editNumber: 2, text: 'Called to order' });

  expect((await getMeeting(board, meetingId)).minutesText).toBe('Called to order');
});

test('ignores an edit that arrives after a later one', async () => {
  const { board, meetingId } = await createFixtureWithMeeting();
  const draft = { meetingId, draftId: randomUUID(), baseRevision: 0 };
  await sendMinutes(board, { ...draft, editNumber: 2, text: 'Called to order' });

  await sendMinutes(board, { ...draft, editNumber: 1, text: 'Called' });

  expect((await getMeeting(board, meetingId)).minutesText).toBe('Called to order');
});

test.each([
  ['100,001 characters', 'x'.repeat(100_001), 'Use at most 100,000 characters.'],
  ['a NUL character', 'Called\0', "This has a character that can't be saved."],
])('refuses text with %s', async (_description, text, message) => {
  const { board, meetingId } = await createFixtureWithMeeting();

  expect(await sendMinutes(board, { meetingId, text })).toMatchObject({ statusCode: 400, body: { message } });
});
