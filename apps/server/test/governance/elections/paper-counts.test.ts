import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createBoardMember } from '../../support';
import { extractPdfText } from '../../support/pdf';
import {
  buildPaperTotals,
  createElectionFixture,
  finishElection,
  getElection,
  getVoteCounts,
  sendBallot,
  sendPaperBallot,
} from './support';

/** Closes a secret election in which Unit 1 chose Ruth in the app, and Unit 2 voted on paper. */
async function createCountingFixture() {
  const fixture = await createElectionFixture();
  await sendBallot(fixture, fixture.homes[0], ['Ruth']);
  await sendPaperBallot(fixture, fixture.homes[1]);
  await finishElection(fixture);
  return fixture;
}

function sendPaperCount({ board, election, electionId }, voteCountsByText, fields) {
  return board.send(endpoints.createPaperCount, {
    electionId,
    ballotCount: 1,
    totals: buildPaperTotals(election, voteCountsByText),
    ...fields,
  });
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

  expect(items).toMatchObject([{ kind: 'election', detail: 'Count the paper ballots' }]);
});

test('its author cannot confirm a count', async () => {
  const fixture = await createCountingFixture();
  const { body: paperCount } = await sendPaperCount(fixture, { Omar: 1 });

  const { body } = await fixture.board.send(endpoints.confirmPaperCount, {
    electionId: fixture.electionId,
    paperCountId: paperCount.id,
  });

  expect(body.code).toBe('own_paper_count');
});

test('its author cannot be the witness of a count', async () => {
  const { body } = await sendPaperCount(
    await createCountingFixture(),
    { Omar: 1 },
    { witnessName: 'grace kim' },
  );

  expect(body.fieldErrors).toEqual({ witnessName: 'The witness must be someone else.' });
});

test("a second board member's confirmation adds the paper totals", async () => {
  const fixture = await createCountingFixture();
  const treasurer = await createBoardMember(fixture.homes[0].unit);
  const { body: paperCount } = await sendPaperCount(fixture, { Ruth: 1 });

  await treasurer.call(endpoints.confirmPaperCount, {
    electionId: fixture.electionId,
    paperCountId: paperCount.id,
  });

  expect(getVoteCounts(await getElection(fixture))).toEqual({ Ruth: 2, Omar: 0, Mai: 0 });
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
