import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { extractPdfText } from '../../support/pdf';
import { createFixtureWithMeeting, getMeeting, publishPdf } from './support';

const VOTE = {
  moverName: 'Sam Okafor',
  seconderName: 'Imani Brooks',
  yesCount: 3,
  noCount: 0,
  abstainCount: 1,
};

async function createFixtureWithMotion(fields = {}) {
  const fixture = await createFixtureWithMeeting();
  const { id: motionId } = await fixture.board.call(endpoints.createMotion, {
    meetingId: fixture.meetingId,
    text: 'Repave the lot',
    result: 'passed',
    ...VOTE,
    ...fields,
  });
  return { ...fixture, motionId };
}

test.each(['Moved by Sam Okafor, seconded by Imani Brooks', '3 for, 0 against, 1 abstained'])(
  'the PDF says "%s"',
  async (expectedText) => {
    const fixture = await createFixtureWithMotion();

    expect(await extractPdfText(await publishPdf(fixture))).toContain(expectedText);
  },
);

test('the PDF leaves out the vote on a confidential motion', async () => {
  const fixture = await createFixtureWithMotion({ isConfidential: true });

  expect(await extractPdfText(await publishPdf(fixture))).not.toMatch(/Okafor|abstained/);
});

test('an update without the optional fields keeps them', async () => {
  const { board, meetingId, motionId } = await createFixtureWithMotion();

  await board.call(endpoints.updateMotion, {
    meetingId,
    motionId,
    text: 'Repave both lots',
    result: 'passed',
  });

  expect((await getMeeting(board, meetingId)).motions).toMatchObject([VOTE]);
});

test('refuses to overwrite a count that changed after baseRevision', async () => {
  const { board, meetingId, motionId } = await createFixtureWithMotion();
  const input = { meetingId, motionId, text: 'Repave the lot', result: 'passed', baseRevision: 0 };
  await board.call(endpoints.updateMotion, { ...input, yesCount: 4 });

  const { body } = await board.send(endpoints.updateMotion, { ...input, yesCount: null });

  expect(body.code).toBe('edit_conflict');
});
