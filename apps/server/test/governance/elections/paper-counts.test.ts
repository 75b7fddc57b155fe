import { endpoints } from '@hoa/contract';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createBoardMember } from '../../support';
import { extractPdfText } from '../../support/pdf';
import {
  createElectionFixture,
  finishElection,
  getElection,
  getVoteCounts,
  sendBallot,
  sendPaperBallot,
  sendPaperCount,
} from './support';

/** Closes a secret election in which Unit 1 chose Ruth in the app, and Unit 2 voted on paper. */
async function createCountingFixture() {
  const fixture = await createElectionFixture();
  await sendBallot(fixture, fixture.homes[0], ['Ruth']);
  await sendPaperBallot(fixture, fixture.homes[1]);
  await finishElection(fixture);
  return fixture;
}

/** Returns `fixture` with another board member as its `board`. */
async function addSecondCounter(fixture) {
  return { ...fixture, board: await createBoardMember(fixture.homes[0].unit) };
}

test('an unconfirmed count reveals no total and no ballot', async () => {
  const fixture = await createCountingFixture();

  await sendPaperCount(fixture, { Omar: 1 });

  expect(await getElection(fixture)).toMatchObject({ status: 'counting', results: null, result: null });
  expect(
    (await fixture.board.send(endpoints.listRecountBallots, { electionId: fixture.electionId })).statusCode,
  ).toBe(409);
});

test('Today asks for the count', async () => {
  const { board } = await createCountingFixture();

  const { items } = await board.call(endpoints.rebuildDailyReport);

  expect(items).toMatchObject([{ kind: 'election', detail: 'Finish the paper count' }]);
});

test('its author cannot confirm a count by repeating it', async () => {
  const fixture = await createCountingFixture();
  await sendPaperCount(fixture, { Omar: 1 });

  await sendPaperCount(fixture, { Omar: 1 });

  expect(await getElection(fixture)).toMatchObject({
    status: 'counting',
    pendingPaperCount: { authorName: 'Grace Kim', isOwn: true, hasMismatch: false },
  });
});

test('its author cannot be the witness of a count', async () => {
  const { body } = await sendPaperCount(
    await createCountingFixture(),
    { Omar: 1 },
    { witnessName: 'grace kim' },
  );

  expect(body.fieldErrors).toEqual({ witnessName: 'The witness must be someone else.' });
});

test("a second board member's equal count adds the paper totals", async () => {
  const fixture = await createCountingFixture();
  await sendPaperCount(fixture, { Ruth: 1 });

  await sendPaperCount(await addSecondCounter(fixture), { Ruth: 1 });

  expect(getVoteCounts(await getElection(fixture))).toEqual({ Ruth: 2, Omar: 0, Mai: 0 });
});

test("a second board member's different count gives no result", async () => {
  const fixture = await createCountingFixture();
  await sendPaperCount(fixture, { Ruth: 1 });

  await sendPaperCount(await addSecondCounter(fixture), { Omar: 1 });

  expect(await getElection(fixture)).toMatchObject({
    result: null,
    pendingPaperCount: { isOwn: false, hasMismatch: true },
  });
});

test('a second board member can correct a count that differed', async () => {
  const fixture = await createCountingFixture();
  const secondCounter = await addSecondCounter(fixture);
  await sendPaperCount(fixture, { Ruth: 1 });
  await sendPaperCount(secondCounter, { Omar: 1 });

  const { body } = await sendPaperCount(secondCounter, { Ruth: 1 });

  expect(body.isConfirmed).toBe(true);
});

test('a count from before the result does not confirm a recount', async () => {
  const fixture = await createCountingFixture();
  await sendPaperCount(await addSecondCounter(fixture), { Omar: 1 });
  await sendPaperCount(fixture, { Ruth: 1 }, { witnessName: 'Ben Feldman' });

  const { body } = await sendPaperCount(fixture, { Omar: 1 });

  expect(body.isConfirmed).toBe(false);
});

test.each([
  [4, 5, 0],
  [5, 4, 0],
  [5, 5, 5],
  [2, 0, 2],
])(
  'with %i secret ballots online and %i on paper, the recount lists %i',
  async (onlineCount, ballotCount, expectedCount) => {
    const fixture = await createElectionFixture({}, { unitCount: onlineCount });
    for (const home of fixture.homes) {
      await sendBallot(fixture, home, ['Ruth']);
    }
    await finishElection(fixture);
    await sendPaperCount(fixture, { Omar: ballotCount }, { ballotCount, witnessName: 'Ben Feldman' });

    const { items } = await fixture.board.call(endpoints.listRecountBallots, {
      electionId: fixture.electionId,
    });

    expect(items).toHaveLength(expectedCount);
  },
);

test('the export has the combined totals of ballots that it leaves out', async () => {
  const fixture = await createCountingFixture();
  await sendPaperCount(fixture, { Omar: 1 }, { witnessName: 'Ben Feldman' });

  const { bytes } = await fixture.board.send(endpoints.exportCommunity);

  expect(strFromU8(unzipSync(bytes)['Votes/Votes.csv'])).toContain('Director: Ruth (1), Omar (1), Mai (0)');
});

test('totals that the ballots cannot hold are refused', async () => {
  const { body } = await sendPaperCount(await createCountingFixture(), { Ruth: 1, Omar: 1 });

  expect(body.message).toBe('“Director” has more votes than 1 ballot can hold. Count again.');
});

test('a witnessed recount replaces the earlier count', async () => {
  const fixture = await createCountingFixture();
  await sendPaperCount(fixture, { Omar: 1 }, { witnessName: 'Ben Feldman' });

  await sendPaperCount(fixture, { Mai: 1 }, { witnessName: 'Ben Feldman' });

  expect(getVoteCounts(await getElection(fixture))).toEqual({ Ruth: 1, Omar: 0, Mai: 1 });
});

test('the result reports more ballots than units that voted', async () => {
  const fixture = await createCountingFixture();

  await sendPaperCount(fixture, { Omar: 2 }, { ballotCount: 2, witnessName: 'Ben Feldman' });

  expect((await getElection(fixture)).result.differenceNote).toBe(
    '3 ballots were counted, but 2 homes are marked as having voted.',
  );
});

test("an owner's PDF of the result lists each paper entry with its author", async () => {
  const fixture = await createCountingFixture();
  await sendPaperCount(fixture, { Omar: 1 }, { witnessName: 'Ben Feldman' });

  const { bytes } = await fixture.homes[0].owner.send(endpoints.downloadElectionResult, {
    electionId: fixture.electionId,
  });

  const text = await extractPdfText(bytes);
  expect(text).toContain('Ruth and Omar are tied.');
  expect(text).toContain('Entered a paper ballot for Unit 2 Grace Kim');
});
