import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { addRosterOwner, createCharge, createResident, setClock } from '../../support';
import {
  addElection,
  CLOSING_TIME,
  createElectionFixture,
  createVotingCommunity,
  finishElection,
  getElection,
  getVoteCounts,
  listRecipients,
  sendBallot,
  sendPaperBallot,
} from './support';

describe('a ballot is refused', () => {
  test('with more choices than the question allows', async () => {
    const fixture = await createElectionFixture();

    const response = await sendBallot(fixture, fixture.homes[0], ['Ruth', 'Omar']);

    expect(response).toMatchObject({
      statusCode: 400,
      body: { message: 'You can choose only one for “Director”' },
    });
    expect((await getElection(fixture)).votedCount).toBe(0);
  });

  test('with two votes for one choice', async () => {
    const questions = [
      { text: 'Directors', maxChoiceCount: 2, choices: [{ text: 'Ruth' }, { text: 'Omar' }] },
    ];
    const fixture = await createElectionFixture({ questions });
    const [{ id: questionId, choices }] = fixture.election.questions;

    const { body } = await sendBallot(fixture, fixture.homes[0], [], {
      answers: [{ questionId, choiceIds: [choices[0].id, choices[0].id] }],
    });

    expect(body.message).toBe('You can give each choice only one vote.');
  });

  test('at the closing time', async () => {
    const fixture = await createElectionFixture();
    setClock(fixture.server, CLOSING_TIME);

    const response = await sendBallot(fixture, fixture.homes[0], ['Ruth']);

    expect(response).toMatchObject({
      statusCode: 409,
      body: { message: 'Voting closed on Wednesday, March 31, 2027 at 1:00 PM.' },
    });
  });

  test('from a tenant', async () => {
    const community = await createVotingCommunity();
    const { unit } = community.homes[0];
    const tenant = await createResident(unit, { residentType: 'tenant' });

    const response = await sendBallot(await addElection(community), { unit, owner: tenant }, ['Ruth']);

    expect(response).toMatchObject({
      statusCode: 403,
      body: { message: "Tenants can't vote. Only the home's owner can." },
    });
  });

  test('from a board member who linked the unit after the roll was made', async () => {
    const fixture = await createElectionFixture();
    const { unit } = fixture.homes[0];
    await fixture.board.call(endpoints.linkMyUnit, { unitId: unit.id });

    const { statusCode } = await sendBallot(fixture, { unit, owner: fixture.board }, ['Ruth']);

    expect(statusCode).toBe(403);
  });

  test.each(['CA', 'FL'])('in the app for a secret election in %s', async (stateCode) => {
    const fixture = await createElectionFixture({}, { stateCode });

    expect((await sendBallot(fixture, fixture.homes[0], ['Ruth'])).body.code).toBe('paper_only');
  });
});

test('an owner who is in debt can vote', async () => {
  const community = await createVotingCommunity();
  await createCharge(community.homes[0].unit, { dueDate: '2026-06-01' });

  expect((await sendBallot(await addElection(community), community.homes[0], ['Ruth'])).statusCode).toBe(200);
});

test('an owner who joins the app with their address on the roll can vote', async () => {
  const community = await createVotingCommunity();
  const { unit } = community.homes[0];
  await addRosterOwner(unit, { email: 'marco@example.com' });
  const fixture = await addElection(community);
  const owner = await createResident(unit, { name: 'Marco Reyes', email: 'marco@example.com' });

  expect((await sendBallot(fixture, { unit, owner }, ['Ruth'])).statusCode).toBe(200);
});

test('every co-owner is told that the unit voted', async () => {
  const community = await createVotingCommunity();
  await addRosterOwner(community.homes[0].unit, { email: 'marco@example.com' });

  await sendBallot(await addElection(community), community.homes[0], ['Ruth']);

  expect(await listRecipients(community, 'Your home has voted')).toEqual([
    'marco@example.com',
    'owner1@example.com',
  ]);
});

test('Home lists a ballot only until it is cast', async () => {
  const fixture = await createElectionFixture();
  const [home, otherHome] = fixture.homes;

  await sendBallot(fixture, home, ['Ruth']);

  expect((await home.owner.call(endpoints.getResidentDashboard)).pendingBallots).toEqual([]);
  expect((await otherHome.owner.call(endpoints.getResidentDashboard)).pendingBallots).toMatchObject([
    { electionId: fixture.electionId, unitLabel: '2' },
  ]);
});

describe('a secret ballot', () => {
  test('cannot be changed', async () => {
    const fixture = await createElectionFixture();
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);

    const { body } = await sendBallot(fixture, fixture.homes[0], ['Omar']);

    expect(body.code).toBe('already_voted');
    expect(getVoteCounts(await finishElection(fixture))).toEqual({ Ruth: 1, Omar: 0, Mai: 0 });
  });

  test('is counted once when its request is repeated', async () => {
    const fixture = await createElectionFixture();
    const fields = { id: randomUUID() };
    await sendBallot(fixture, fixture.homes[0], ['Ruth'], fields);

    const { statusCode } = await sendBallot(fixture, fixture.homes[0], ['Ruth'], fields);

    expect(statusCode).toBe(200);
    expect(getVoteCounts(await finishElection(fixture)).Ruth).toBe(1);
  });

  test('can be cast once a wrong paper mark is removed', async () => {
    const fixture = await createElectionFixture();
    const { body: vote } = await sendPaperBallot(fixture, fixture.homes[0]);

    await fixture.board.call(endpoints.deletePaperBallot, {
      electionId: fixture.electionId,
      voteId: vote.id,
    });

    expect((await sendBallot(fixture, fixture.homes[0], ['Ruth'])).statusCode).toBe(200);
  });

  test('cannot be removed as if it were paper', async () => {
    const fixture = await createElectionFixture();
    const { body: vote } = await sendBallot(fixture, fixture.homes[0], ['Ruth']);

    await fixture.board.call(endpoints.deletePaperBallot, {
      electionId: fixture.electionId,
      voteId: vote.id,
    });

    expect((await getElection(fixture)).votedCount).toBe(1);
  });
});

describe('a signed ballot', () => {
  test.each([
    ['the owner', sendBallot],
    ['paper', sendPaperBallot],
  ])('is replaced by a later one from %s', async (_source, sendLaterBallot) => {
    const fixture = await createElectionFixture({ ballotType: 'signed' });
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);

    await sendLaterBallot(fixture, fixture.homes[0], ['Omar']);

    expect(getVoteCounts(await finishElection(fixture))).toEqual({ Ruth: 0, Omar: 1, Mai: 0 });
  });

  test('counts again once the paper that replaced it is removed', async () => {
    const fixture = await createElectionFixture({ ballotType: 'signed' });
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);
    const { body: vote } = await sendPaperBallot(fixture, fixture.homes[0], ['Omar']);

    await fixture.board.call(endpoints.deletePaperBallot, {
      electionId: fixture.electionId,
      voteId: vote.id,
    });

    expect(getVoteCounts(await finishElection(fixture))).toEqual({ Ruth: 1, Omar: 0, Mai: 0 });
  });

  test('can be weighted by share', async () => {
    const fixture = await createElectionFixture(
      { ballotType: 'signed', voteWeighting: 'share' },
      { unitCount: 3, shares: ['0.6', '0.1', '0.3'] },
    );
    for (const [index, choiceText] of ['Ruth', 'Omar', 'Omar'].entries()) {
      await sendBallot(fixture, fixture.homes[index], [choiceText]);
    }

    const { result } = await finishElection(fixture);

    expect(result.questions[0]).toMatchObject({
      summary: 'Ruth won.',
      choices: [{ sharePercent: 60 }, { sharePercent: 40 }, { sharePercent: 0 }],
    });
  });
});
