import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import {
  buildAnswers,
  buildPaperTotals,
  createAnnualMeeting,
  createOpenElection,
} from '../../../dev/election-factories';
import {
  createCommunity,
  createResident,
  createTestServer,
  createUnit,
  getSentEmails,
  setClock,
} from '../../support';
import { postForm } from '../../support/pages';

export * from '../../../dev/election-factories';

/** The defaults of the factories, on a server with its default clock. */
export const MEETING_DATE = '2027-03-30T17:00:00.000Z';
export const CLOSING_TIME = '2027-03-31T17:00:00.000Z';

/** Creates the units 1 to `unitCount`. Each has one owner on the app, such as Owner 1 (owner1@example.com). */
export async function createVotingCommunity({
  unitCount = 2,
  shares = [],
  stateCode = null,
  associationType = null,
  ...serverOptions
} = {}) {
  const server = await createTestServer(serverOptions);
  const { database } = server.context;
  const community = await createCommunity(server, {
    stateCode,
    associationType,
    founder: { email: 'grace@example.com' },
  });
  const homes = [];
  for (const number of range(1, unitCount + 1)) {
    const unit = await createUnit(community, { label: String(number), assessmentShare: shares[number - 1] });
    homes.push({
      unit,
      owner: await createResident(unit, { name: `Owner ${number}`, email: `owner${number}@example.com` }),
    });
  }
  return { server, database, community, board: community.board, homes };
}

export async function createElectionFixture(electionFields, communityOptions) {
  const fixture = await createVotingCommunity(communityOptions);
  return addElection(fixture, electionFields);
}

export async function addElection(fixture, electionFields) {
  const election = await createOpenElection(fixture.community, {
    meetingId: fixture.meetingId,
    ...electionFields,
  });
  return { ...fixture, election, electionId: election.id, rollId: election.rollId };
}

export async function addMeeting(fixture, meetingFields) {
  return { ...fixture, meetingId: (await createAnnualMeeting(fixture.community, meetingFields)).id };
}

/** Creates an annual meeting with an open election, and moves the clock to its start. */
export async function createMeetingFixture({ meetingFields, electionFields, ...communityOptions } = {}) {
  const fixture = await addElection(
    await addMeeting(await createVotingCommunity(communityOptions), meetingFields),
    electionFields,
  );
  setClock(fixture.server, MEETING_DATE);
  return fixture;
}

export function sendBallot({ election }, { unit, owner }, choiceTexts, fields) {
  const answers = buildAnswers(election, choiceTexts);
  return owner.send(endpoints.castBallot, { electionId: election.id, unitId: unit.id, answers, ...fields });
}

/** `choiceTexts` is ignored for a secret election. */
export function sendPaperBallot({ board, election }, { unit }, choiceTexts, fields) {
  const answers = election.ballotType === 'signed' ? buildAnswers(election, choiceTexts) : undefined;
  return board.send(endpoints.recordPaperBallot, {
    electionId: election.id,
    unitId: unit.id,
    answers,
    ...fields,
  });
}

export function postBallotForm({ server, election }, linkPath, choiceTexts, fields) {
  const choiceFields = buildAnswers(election, choiceTexts).flatMap(({ questionId, choiceIds }) =>
    choiceIds.map((choiceId) => [questionId, choiceId]),
  );
  return postForm(server, linkPath, [
    ...choiceFields,
    ...Object.entries({ action: 'cast', voteId: randomUUID(), ...fields }),
  ]);
}

export function sendPaperCount({ board, election, electionId }, voteCountsByText, fields) {
  return board.send(endpoints.createPaperCount, {
    electionId,
    ballotCount: 1,
    totals: buildPaperTotals(election, voteCountsByText),
    ...fields,
  });
}

export function getElection({ board, electionId }) {
  return board.call(endpoints.getElection, { electionId });
}

/** Moves the clock to the closing time, and closes the election. */
export function finishElection({ server, board, electionId }) {
  setClock(server, CLOSING_TIME);
  return board.call(endpoints.closeElection, { electionId });
}

export function getVoteCounts({ result }) {
  return Object.fromEntries(
    result.questions.flatMap(({ choices }) => choices.map(({ text, voteCount }) => [text, voteCount])),
  );
}

export async function getQuorum({ board, meetingId }) {
  return (await board.call(endpoints.getMeeting, { meetingId })).quorum;
}

export function setCheckIn({ board, rollId }, { unit }, isCheckedIn = true) {
  return board.send(endpoints.setCheckIn, { rollId, unitId: unit.id, isCheckedIn });
}

export function setHolderCheckIn({ board, rollId }, holderName, isCheckedIn = true) {
  return board.send(endpoints.setHolderCheckIn, { rollId, holderName, isCheckedIn });
}

export function sendProxy({ meetingId }, { unit, owner }, holderName) {
  return owner.send(endpoints.createProxy, { meetingId, unitId: unit.id, holderName });
}

export async function listEmails({ server }, subjectStart) {
  return (await getSentEmails(server)).filter(({ subject }) => subject.startsWith(subjectStart));
}

export async function listRecipients(fixture, subjectStart) {
  return (await listEmails(fixture, subjectStart)).map(({ to }) => to).sort();
}

/** Returns the path of the latest link under `directory` that `address` was sent with `subjectPart` in the subject. */
export async function findLinkPath({ server }, address, { directory = 'ballots', subjectPart = '' } = {}) {
  const pattern = new RegExp(`/${directory}/[\\w.-]+`);
  const emails = (await getSentEmails(server)).filter(
    ({ to, subject }) => to === address && subject.includes(subjectPart),
  );
  return emails.flatMap(({ text }) => text.match(pattern) ?? []).at(-1);
}
