import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createUnit, getSentEmails, runJob, setClock } from '../../support';
import {
  addElection,
  CLOSING_TIME,
  createElection,
  createElectionFixture,
  createMeetingFixture,
  createVotingCommunity,
  finishElection,
  getElection,
  listRecipients,
  sendBallot,
} from './support';

describe('a draft', () => {
  test.each([
    [null, 'secret'],
    ['TX', 'signed'],
    ['AZ', 'signed'],
  ])('in the state %s is %s by default', async (stateCode, expectedType) => {
    const { community } = await createVotingCommunity({ unitCount: 0, stateCode });

    expect((await createElection(community, { ballotType: undefined })).ballotType).toBe(expectedType);
  });

  test.each([
    [{ voteWeighting: 'share' }, "A secret ballot can't count by share"],
    [{ quorumPercent: null }, 'Enter the quorum from your bylaws.'],
    [{ closesAt: '2027-03-01T00:00:00Z' }, 'The closing time has passed.'],
    [
      { questions: [{ text: 'Director', choices: [{ text: 'José' }, { text: 'jose' }] }] },
      'Two choices are the same.',
    ],
  ])('with %j is refused', async (fields, expectedMessage) => {
    const { community } = await createVotingCommunity({ unitCount: 0 });

    await expect(createElection(community, fields)).rejects.toThrow(expectedMessage);
  });

  test('is hidden from owners', async () => {
    const { community, homes } = await createVotingCommunity({ unitCount: 1 });
    const { id: electionId } = await createElection(community);

    expect((await homes[0].owner.call(endpoints.listElections)).items).toEqual([]);
    expect((await homes[0].owner.send(endpoints.getElection, { electionId })).statusCode).toBe(404);
  });

  test('cannot open by share while a unit has no share', async () => {
    const fixture = await createVotingCommunity({ shares: ['1'] });

    await expect(addElection(fixture, { ballotType: 'signed', voteWeighting: 'share' })).rejects.toThrow(
      'Unit 2 has no share.',
    );
  });
});

describe('an open election', () => {
  test('keeps its questions', async () => {
    const { board, election, electionId } = await createElectionFixture();

    const { body } = await board.send(endpoints.updateElection, { ...election, electionId, title: 'Other' });

    expect(body.code).toBe('election_opened');
  });

  test('sends each ballot link once when it is opened twice', async () => {
    const fixture = await createElectionFixture();

    await fixture.board.call(endpoints.openElection, { electionId: fixture.electionId });

    expect(await listRecipients(fixture, 'Your ballot')).toEqual([
      'owner1@example.com',
      'owner2@example.com',
    ]);
  });

  test('puts the ballot of a unit without e-mail in To mail', async () => {
    const fixture = await createVotingCommunity({ unitCount: 1 });
    const unit = await createUnit(fixture.community, { label: '8A' });

    await addElection(fixture);

    await getSentEmails(fixture.server);
    const { items } = await fixture.board.call(endpoints.listLetters, { needsMailing: true });
    expect(items).toMatchObject([{ kind: 'ballot', unitId: unit.id }]);
  });

  test('reminds the units that have not voted, once a day', async () => {
    const fixture = await createElectionFixture();
    const { board, electionId, homes } = fixture;
    await sendBallot(fixture, homes[0], ['Ruth']);

    await board.call(endpoints.remindVoters, { electionId });
    await board.call(endpoints.remindVoters, { electionId });

    expect(await listRecipients(fixture, 'Remember to vote')).toEqual(['owner2@example.com']);
  });

  test.each([
    ['extendElection', { closesAt: '2027-04-07T17:00:00Z' }, 'More time to vote'],
    ['cancelElection', { reason: 'A candidate is missing' }, 'Vote canceled'],
  ])('tells everyone of %s', async (endpointName, fields, subjectStart) => {
    const fixture = await createElectionFixture();
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);

    await fixture.board.call(endpoints[endpointName], { electionId: fixture.electionId, ...fields });

    expect(await listRecipients(fixture, subjectStart)).toEqual(['owner1@example.com', 'owner2@example.com']);
  });

  test('cannot be shortened', async () => {
    const { board, electionId } = await createElectionFixture();

    expect(
      (await board.send(endpoints.extendElection, { electionId, closesAt: '2027-03-11T00:00:00Z' }))
        .statusCode,
    ).toBe(400);
  });

  test('loses its ballots when it is canceled', async () => {
    const fixture = await createElectionFixture();
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);

    await fixture.board.call(endpoints.cancelElection, { electionId: fixture.electionId, reason: 'A typo' });

    expect(await fixture.database.selectFrom('ballotBoxes').selectAll().execute()).toEqual([]);
  });
});

describe('closing', () => {
  test.each([
    [1, 409],
    [2, 200],
  ])('early with %i of 2 ballots gets the status %i', async (ballotCount, expectedStatusCode) => {
    const fixture = await createElectionFixture();
    await Promise.all(fixture.homes.slice(0, ballotCount).map((home) => sendBallot(fixture, home, ['Ruth'])));

    const { statusCode } = await fixture.board.send(endpoints.closeElection, {
      electionId: fixture.electionId,
    });

    expect(statusCode).toBe(expectedStatusCode);
  });

  test('early is allowed once the meeting has begun', async () => {
    const { board, electionId } = await createMeetingFixture();

    expect((await board.call(endpoints.closeElection, { electionId })).status).toBe('closed');
  });

  test('is done once by the job, which tells every owner', async () => {
    const fixture = await createElectionFixture();

    await runJob(fixture.server, 'elections', CLOSING_TIME);
    await runJob(fixture.server, 'elections');

    expect(await listRecipients(fixture, 'The result is in')).toEqual([
      'owner1@example.com',
      'owner2@example.com',
    ]);
  });

  test('does not wait for the job when the election is read', async () => {
    const fixture = await createElectionFixture({ quorumPercent: 50 });
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);
    setClock(fixture.server, CLOSING_TIME);

    const election = await getElection(fixture);

    expect(election).toMatchObject({ eligibleCount: 2, votedCount: 1, hasQuorum: true });
    expect(election.results).toContainEqual({ choiceId: election.questions[0].choices[0].id, voteCount: 1 });
  });

  test.each(['openElection', 'extendElection', 'cancelElection'])(
    'is not undone by %s',
    async (endpointName) => {
      const fixture = await createElectionFixture();
      await finishElection(fixture);
      const input = { electionId: fixture.electionId, closesAt: '2027-05-01T00:00:00Z', reason: 'We lost' };

      expect((await fixture.board.send(endpoints[endpointName], input)).body.code).toBe('election_closed');
    },
  );
});
