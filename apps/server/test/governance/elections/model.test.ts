import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sellUnit } from '../../support';
import {
  applyOperation,
  CHOICE_TEXTS,
  countPresentUnits,
  countVotes,
  createModel,
  HOLDER_NAMES,
  listCountedBallots,
  OPERATIONS,
  UNIT_COUNT,
} from './model';
import {
  buildPaperTotals,
  findLinkPath,
  getElection,
  getQuorum,
  getVoteCounts,
  postBallotForm,
  sendBallot,
  sendPaperBallot,
  sendProxy,
  setCheckIn,
  setHolderCheckIn,
} from './support';

const SEEDS = range(1, Number(process.env.VOTING_SEED_COUNT ?? 4) + 1);
const OPERATION_COUNT = 60;

const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  unitIndex: fc.nat(UNIT_COUNT - 1),
  ballotType: fc.constantFrom('secret', 'signed'),
  choiceText: fc.constantFrom(...CHOICE_TEXTS),
  holderName: fc.constantFrom(...HOLDER_NAMES),
  index: fc.nat(1),
});

/** Closes the election, enters the count of the secret ones of `ballots` that are on paper, and returns the election. */
async function countElection(fixture, ballots) {
  const { board, election, electionId } = fixture;
  const { status } = await board.call(endpoints.closeElection, { electionId });
  const paperBallots = ballots.filter(({ paperId }) => paperId !== undefined);
  if (status === 'counting') {
    const totals = buildPaperTotals(election, countVotes(paperBallots));
    await board.call(endpoints.createPaperCount, {
      electionId,
      ballotCount: paperBallots.length,
      totals,
      witnessName: 'Ben Feldman',
    });
  }
  return getElection(fixture);
}

function expectResult(election, ballots) {
  expect(election).toMatchObject({
    eligibleCount: UNIT_COUNT,
    votedCount: ballots.length,
    result: { differenceNote: null },
  });
  expect(getVoteCounts(election)).toEqual(countVotes(ballots));
}

test.each(SEEDS)('the quorum and the totals equal an independent count, with seed %i', async (seed) => {
  const model = await createModel();

  for (const operation of fc.sample(operationArbitrary, {
    seed,
    numRuns: OPERATION_COUNT,
    unbiased: true,
  })) {
    await applyOperation(model, operation);
    expect(await getQuorum(model), operation.name).toMatchObject({
      eligibleCount: UNIT_COUNT,
      presentCount: countPresentUnits(model),
    });
  }

  for (const [ballotType, fixture] of Object.entries(model.fixtures)) {
    const ballots = listCountedBallots(model, ballotType);
    expectResult(await countElection(fixture, ballots), ballots);
  }
});

/** Returns one request for each way in which a unit can take part. Each resolves to the secret ballots that it cast. */
async function listCompetingRequests(model, { unit, households: [{ email, accounts }] }) {
  const linkPath = await findLinkPath(model, email, { subjectPart: 'secret' });
  const listAccepted = ({ statusCode }, ballot) => {
    expect(statusCode).toBeLessThan(500);
    return statusCode < 400 && ballot !== undefined ? [{ unitLabel: unit.label, ...ballot }] : [];
  };
  return [
    async () =>
      listAccepted(await sendBallot(model, { unit, owner: accounts[0] }, ['Ruth']), { choiceText: 'Ruth' }),
    async () =>
      listAccepted(await sendBallot(model, { unit, owner: accounts[1] }, ['Omar']), { choiceText: 'Omar' }),
    async () => listAccepted(await postBallotForm(model, linkPath, ['Mai']), { choiceText: 'Mai' }),
    async () =>
      listAccepted(await sendPaperBallot(model, { unit }), { choiceText: 'Ruth', paperId: unit.id }),
    async () => listAccepted(await sendProxy(model, { unit, owner: accounts[0] }, HOLDER_NAMES[0])),
    async () => listAccepted(await setHolderCheckIn(model, HOLDER_NAMES[0])),
    async () => listAccepted(await setCheckIn(model, { unit })),
    () => sellUnit(unit, '2027-03-30').then(() => []),
  ];
}

test.each(SEEDS)(
  'each unit votes once and counts once when all requests are concurrent, with seed %i',
  async (seed) => {
    const model = await createModel();
    const requests = [];
    for (const state of model.units) {
      requests.push(...(await listCompetingRequests(model, state)));
    }
    const [shuffledRequests] = fc.sample(fc.shuffledSubarray(requests, { minLength: requests.length }), {
      seed,
      numRuns: 1,
    });

    const ballots = (await Promise.all(shuffledRequests.map((sendRequest) => sendRequest()))).flat();

    expect(ballots.map(({ unitLabel }) => unitLabel).sort()).toEqual(
      model.units.map(({ unit }) => unit.label),
    );
    expect((await getQuorum(model)).presentCount).toBe(UNIT_COUNT);
    expectResult(await countElection(model, ballots), ballots);
  },
);
