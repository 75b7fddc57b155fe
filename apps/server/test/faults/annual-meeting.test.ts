import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  buildAnswers,
  buildPaperTotals,
  createAnnualMeeting,
  createOpenElection,
} from '../../dev/election-factories';
import { createCommunity, createResident, createUnit } from '../../dev/factories';
import { startCluster } from './cluster';

const UNIT_COUNT = 10;
/** The choices of a unit's two co-owners, and then that of its paper ballot. */
const CHOICE_TEXTS = ['Ruth', 'Omar', 'Mai'];

async function startMeeting(cluster) {
  const community = await createCommunity(cluster);
  const homes = [];
  for (const number of range(1, UNIT_COUNT + 1)) {
    const unit = await createUnit(community, { label: String(number) });
    homes.push({ unitId: unit.id, owners: [await createResident(unit), await createResident(unit)] });
  }
  const { id: meetingId } = await createAnnualMeeting(community, { date: cluster.context.clock.getNow() });
  const election = await createOpenElection(community, { meetingId });
  return { board: community.board, homes, meetingId, election };
}

/** Sends a unit's three ballots, proxy and check-in at once. Returns the choice of each ballot that was accepted. */
async function sendCompetingRequests({ board, meetingId, election }, { unitId, owners }) {
  const buildBallot = (fields) => ({ id: randomUUID(), electionId: election.id, unitId, ...fields });
  const responses = await Promise.all([
    ...owners.map((owner, index) =>
      owner.send(
        endpoints.castBallot,
        buildBallot({ answers: buildAnswers(election, [CHOICE_TEXTS[index]]) }),
      ),
    ),
    board.send(endpoints.recordPaperBallot, buildBallot()),
    board.send(endpoints.recordPaperProxy, { meetingId, unitId, holderName: 'Ann', isHolderCheckedIn: true }),
    board.send(endpoints.setCheckIn, { rollId: election.rollId, unitId, isCheckedIn: true }),
  ]);
  expect(responses.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);
  return CHOICE_TEXTS.filter((_text, index) => responses[index].statusCode === 200);
}

async function countElection({ board, election }, paperBallotCount) {
  const electionId = election.id;
  await board.call(endpoints.closeElection, { electionId });
  await board.call(endpoints.createPaperCount, {
    electionId,
    ballotCount: paperBallotCount,
    totals: buildPaperTotals(election, { Mai: paperBallotCount }),
    witnessName: 'Ben Feldman',
  });
  return board.call(endpoints.getElection, { electionId });
}

test('each unit votes once and counts once when a process is killed with ballots in flight', async () => {
  const cluster = await startCluster();
  const fixture = await startMeeting(cluster);

  const pendingUnits = fixture.homes.map((home) => sendCompetingRequests(fixture, home));
  await Promise.race(pendingUnits);
  await cluster.killAndReplaceProcess();

  const acceptedChoices = await Promise.all(pendingUnits);
  expect(acceptedChoices.map(({ length }) => length)).toEqual(fixture.homes.map(() => 1));
  const expectedCounts = { Ruth: 0, Omar: 0, Mai: 0, ...countBy(acceptedChoices, ([text]) => text) };
  expect(await countElection(fixture, expectedCounts.Mai)).toMatchObject({
    votedCount: UNIT_COUNT,
    quorum: { presentCount: UNIT_COUNT },
    results: CHOICE_TEXTS.map((text) => ({ voteCount: expectedCounts[text] })),
    result: { differenceNote: null },
  });
});
