import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { archiveUnit, createUnit, sellUnit, setClock } from '../../support';
import {
  createElectionFixture,
  createMeetingFixture,
  createVotingCommunity,
  findLinkPath,
  finishElection,
  getElection,
  getQuorum,
  listRecipients,
  postBallotForm,
  sendBallot,
  sendProxy,
  setCheckIn,
} from '../elections/support';

const BUYER = { name: 'Ines Duarte', email: 'ines@example.com' };

function getVoter({ board, rollId }, { unit }) {
  return board.call(endpoints.getVoter, { rollId, unitId: unit.id });
}

function sendCorrection({ board, rollId }, { unit }) {
  return board.send(endpoints.correctVoter, { rollId, unitId: unit.id, reason: 'A typo' });
}

async function correctAddress(fixture, home) {
  await fixture.board.call(endpoints.updateResident, {
    residentId: home.owner.residentId,
    name: 'Owner 1',
    email: 'new@example.com',
  });
  return sendCorrection(fixture, home);
}

test('the tenants count as confirmed once the board confirms them', async () => {
  const { board } = await createVotingCommunity({ unitCount: 0 });
  expect((await board.call(endpoints.getVotingRules)).isTenantListConfirmed).toBe(false);

  await board.call(endpoints.confirmTenants);

  expect((await board.call(endpoints.getVotingRules)).isTenantListConfirmed).toBe(true);
});

describe('check-in', () => {
  test('is refused before the day of the meeting', async () => {
    const fixture = await createMeetingFixture();
    setClock(fixture.server, '2027-03-29T17:00:00Z');

    expect((await setCheckIn(fixture, fixture.homes[0])).body.message).toBe(
      'Check-in opens on March 30, 2027.',
    );
  });

  test('is refused once the minutes are published', async () => {
    const fixture = await createMeetingFixture();
    await fixture.board.call(endpoints.publishMeeting, { meetingId: fixture.meetingId });

    expect((await setCheckIn(fixture, fixture.homes[0])).body.code).toBe('meeting_published');
  });

  test('adds shares exactly', async () => {
    const fixture = await createMeetingFixture({
      unitCount: 3,
      shares: ['0.1', '0.2', '0.3'],
      meetingFields: { voteWeighting: 'share', quorumPercent: 50.01 },
      electionFields: { ballotType: 'signed' },
    });

    await Promise.all(fixture.homes.slice(0, 2).map((home) => setCheckIn(fixture, home)));

    expect(await getQuorum(fixture)).toMatchObject({ presentPercent: 50, hasQuorum: false });
  });

  test.each([
    ['unit 2', ['2']],
    ['OWNER 1', ['1']],
    ['pena', ['2']],
  ])('finds "%s" in the units %j', async (search, expectedLabels) => {
    const fixture = await createMeetingFixture();
    await sendProxy(fixture, fixture.homes[1], 'Luis Peña');

    const { items } = await fixture.board.call(endpoints.listVoters, { rollId: fixture.rollId, search });

    expect(items.map(({ unitLabel }) => unitLabel)).toEqual(expectedLabels);
  });
});

describe('a correction', () => {
  test('ends the old link and sends a new one', async () => {
    const fixture = await createElectionFixture();

    await correctAddress(fixture, fixture.homes[0]);

    const oldResponse = await postBallotForm(fixture, await findLinkPath(fixture, 'owner1@example.com'), [
      'Ruth',
    ]);
    const newResponse = await postBallotForm(fixture, await findLinkPath(fixture, 'new@example.com'), [
      'Ruth',
    ]);
    expect([oldResponse.statusCode, newResponse.statusCode]).toEqual([410, 303]);
  });

  test('ends the proxy and tells the old address', async () => {
    const fixture = await createMeetingFixture();
    await sendProxy(fixture, fixture.homes[0], 'Ann Holder');

    await correctAddress(fixture, fixture.homes[0]);

    expect((await getVoter(fixture, fixture.homes[0])).proxy).toBeNull();
    expect(await listRecipients(fixture, 'The voter list changed')).toEqual(['owner1@example.com']);
  });

  test('is listed with the result', async () => {
    const fixture = await createElectionFixture();
    await correctAddress(fixture, fixture.homes[0]);
    await finishElection(fixture);

    const { items } = await fixture.homes[1].owner.call(endpoints.listElectionRecords, {
      electionId: fixture.electionId,
    });

    expect(items).toMatchObject([
      { summary: 'Corrected Unit 1 on the voter list: A typo', authorName: 'Grace Kim' },
    ]);
  });

  test('is refused once the unit has voted', async () => {
    const fixture = await createElectionFixture();
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);

    expect((await correctAddress(fixture, fixture.homes[0])).body.code).toBe('already_voted');
  });

  test('adds a unit that the roll lacks', async () => {
    const fixture = await createElectionFixture();

    await sendCorrection(fixture, { unit: await createUnit(fixture.community) });

    expect((await getElection(fixture)).eligibleCount).toBe(3);
  });

  test('removes an archived unit', async () => {
    const fixture = await createElectionFixture();
    await archiveUnit(fixture.homes[0].unit);

    await sendCorrection(fixture, fixture.homes[0]);

    expect((await getElection(fixture)).eligibleCount).toBe(1);
  });
});

describe('a sale', () => {
  test('gives the buyer the ballot of a unit that has not voted', async () => {
    const fixture = await createElectionFixture();

    await sellUnit(fixture.homes[0].unit, '2027-03-10', { buyer: BUYER });

    expect(
      (await postBallotForm(fixture, await findLinkPath(fixture, BUYER.email), ['Ruth'])).statusCode,
    ).toBe(303);
  });

  test('leaves the row of a unit that has voted with the seller', async () => {
    const fixture = await createElectionFixture();
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);

    await sellUnit(fixture.homes[0].unit, '2027-03-10', { buyer: BUYER });

    expect((await getVoter(fixture, fixture.homes[0])).ownerNames).toEqual(['Owner 1']);
  });

  test('leaves a finished roll as it was', async () => {
    const fixture = await createElectionFixture();
    await finishElection(fixture);

    await sellUnit(fixture.homes[0].unit, '2027-03-10', { buyer: BUYER });

    expect((await getVoter(fixture, fixture.homes[0])).ownerNames).toEqual(['Owner 1']);
  });

  test('that is undone gives the seller their ballot back', async () => {
    const fixture = await createElectionFixture();
    const { id: transferId } = await sellUnit(fixture.homes[0].unit, '2027-03-10', { buyer: BUYER });

    await fixture.board.call(endpoints.undoSale, { transferId, reason: 'Wrong unit' });

    expect((await sendBallot(fixture, fixture.homes[0], ['Ruth'])).statusCode).toBe(200);
  });

  test('cannot be undone once the buyer has voted', async () => {
    const fixture = await createElectionFixture();
    const { id: transferId } = await sellUnit(fixture.homes[0].unit, '2027-03-10', { buyer: BUYER });
    await postBallotForm(fixture, await findLinkPath(fixture, BUYER.email), ['Ruth']);

    const { body } = await fixture.board.send(endpoints.undoSale, { transferId, reason: 'Wrong unit' });

    expect(body.message).toMatch(/^The buyer has voted\./);
  });
});
