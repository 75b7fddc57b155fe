// Each test runs two elections that differ only in their ballots. Whatever differs between them reveals those ballots.

import { endpoints } from '@hoa/contract';
import { isEqual, mapValues, omit } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createLogger } from '../../../src/logger';
import { getSentEmails, getSentPushes, setClock } from '../../support';
import { extractPdfText } from '../../support/pdf';
import {
  addElection,
  addMeeting,
  createElectionFixture,
  createVotingCommunity,
  findLinkPath,
  MEETING_DATE,
  postBallotForm,
  sendBallot,
  sendPaperBallot,
  sendPaperCount,
} from './support';

/** The ids and tokens that differ in every run. The ids of choices and of units are replaced by their names first. */
const RANDOM_VALUE_PATTERN =
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|eyJ[\w.-]+|"previewHash":"\w+"|"id":"\d+"/g;

/** Opens an election of three units at a meeting that has begun, with pushes and logging on. */
async function createObservedElection(ballotType) {
  const logLines = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(JSON.parse(line)) });
  const fixture = await addElection(await addMeeting(await createVotingCommunity({ unitCount: 3, logger })), {
    ballotType,
  });
  const { server, homes } = fixture;
  for (const { owner, unit } of homes) {
    await owner.call(endpoints.registerDeviceToken, { token: `ExponentPushToken[${unit.label}]` });
  }
  const linkPath = await findLinkPath(fixture, 'owner3@example.com');
  setClock(server, MEETING_DATE);
  return { ...fixture, logLines, linkPath };
}

/** Units 1 and 2 vote in the app, and Unit 3 by its link. */
async function runOnlineElection(ballotType, choiceTexts) {
  const fixture = await createObservedElection(ballotType);
  const { homes, linkPath } = fixture;
  await sendBallot(fixture, homes[0], [choiceTexts[0]]);
  await sendBallot(fixture, homes[1], [choiceTexts[1]]);
  await postBallotForm(fixture, linkPath, [choiceTexts[2]], { action: 'review' });
  await postBallotForm(fixture, linkPath, [choiceTexts[2]]);
  return fixture;
}

async function readResponse({ statusCode, headers, bytes }) {
  switch (headers['content-type']) {
    case 'application/pdf':
      return extractPdfText(bytes);
    case 'application/zip':
      return Buffer.concat(Object.values(unzipSync(bytes))).toString();
    default:
      return `${statusCode} ${bytes}`;
  }
}

/** Calls every read for which the community has the records, as the board and as an owner, and for each unit. */
async function readEndpoints({ community, board, homes, electionId, meetingId, rollId }) {
  const outputs = {};
  for (const [name, endpoint] of Object.entries(endpoints).filter(([, { method }]) => method === 'GET')) {
    const parameterNames = endpoint.url.match(/(?<=:)\w+/g) ?? [];
    for (const { unit, owner } of parameterNames.includes('unitId') ? homes : homes.slice(0, 1)) {
      const ids = { communityId: community.id, electionId, meetingId, rollId, unitId: unit.id };
      if (parameterNames.every((parameterName) => parameterName in ids)) {
        outputs[`${name} as the board, unit ${unit.label}`] = await readResponse(
          await board.send(endpoint, ids),
        );
        outputs[`${name} as an owner, unit ${unit.label}`] = await readResponse(
          await owner.send(endpoint, ids),
        );
      }
    }
  }
  return outputs;
}

function createNormalizer({ community, election, homes }) {
  const namesByValue = [
    [community.inviteCode, 'invite code'],
    ...election.questions[0].choices.map(({ id, text }) => [id, text]),
    ...homes.flatMap(({ unit, owner }) =>
      [unit.id, unit.ownershipId, owner.user.id].map((id) => [id, `unit ${unit.label}`]),
    ),
  ];
  return (text) =>
    namesByValue
      .reduce((result, [value, name]) => result.replaceAll(value, name), text)
      .replace(RANDOM_VALUE_PATTERN, 'random');
}

/** Returns everything that the server has shown, sent, logged or queued, by its source. */
async function collectOutputs(fixture) {
  const { server, database, logLines, linkPath } = fixture;
  const normalizeText = createNormalizer(fixture);
  const serializeRecords = (records) => records.map((record) => normalizeText(JSON.stringify(record))).sort();
  const emails = await getSentEmails(server);
  const jobs = await sql`select name, data from pgboss.job`.execute(database);
  return {
    emails: serializeRecords(emails),
    pushes: serializeRecords(await getSentPushes(server)),
    jobs: serializeRecords(jobs.rows),
    log: serializeRecords(logLines.map((line) => omit(line, ['time', 'responseTime']))),
    ballotPage: normalizeText((await server.app.inject(linkPath)).body),
    ...mapValues(await readEndpoints(fixture), normalizeText),
  };
}

async function collectAfterClosing(ballotType, choiceTexts) {
  const fixture = await runOnlineElection(ballotType, choiceTexts);
  const election = await fixture.board.call(endpoints.closeElection, { electionId: fixture.electionId });
  expect(election).toMatchObject({ status: 'closed', votedCount: 3 });
  return collectOutputs(fixture);
}

test('after a secret election, no output depends on which unit cast which ballot', async () => {
  const outputs = await collectAfterClosing('secret', ['Ruth', 'Omar', 'Mai']);

  expect(await collectAfterClosing('secret', ['Mai', 'Ruth', 'Omar'])).toEqual(outputs);
});

test('after a signed election, only the recount and the export do', async () => {
  const outputs = await collectAfterClosing('signed', ['Ruth', 'Omar', 'Mai']);

  const otherOutputs = await collectAfterClosing('signed', ['Mai', 'Ruth', 'Omar']);

  const differingSources = Object.keys(outputs).filter(
    (source) => !isEqual(outputs[source], otherOutputs[source]),
  );
  expect(differingSources.sort()).toEqual([
    'exportCommunity as the board, unit 1',
    'listRecountBallots as the board, unit 1',
  ]);
});

/** Unit 1 votes in the app, and Unit 2 on paper. */
async function collectAfterPaperCount({ onlineChoice, paperChoice }) {
  const fixture = await createObservedElection('secret');
  await sendBallot(fixture, fixture.homes[0], [onlineChoice]);
  await sendPaperBallot(fixture, fixture.homes[1]);
  await fixture.board.call(endpoints.closeElection, { electionId: fixture.electionId });
  const { body } = await sendPaperCount(fixture, { [paperChoice]: 1 }, { witnessName: 'Ben Feldman' });
  expect(body.isConfirmed).toBe(true);
  return collectOutputs(fixture);
}

test('no output depends on which of two secret ballots was on paper', async () => {
  const outputs = await collectAfterPaperCount({ onlineChoice: 'Ruth', paperChoice: 'Omar' });

  expect(await collectAfterPaperCount({ onlineChoice: 'Omar', paperChoice: 'Ruth' })).toEqual(outputs);
});

test.each(['secret', 'signed'])(
  'before a %s election closes, no output depends on its totals',
  async (ballotType) => {
    const outputs = await collectOutputs(await runOnlineElection(ballotType, ['Ruth', 'Ruth', 'Ruth']));

    expect(await collectOutputs(await runOnlineElection(ballotType, ['Omar', 'Omar', 'Mai']))).toEqual(
      outputs,
    );
  },
);

async function castSecretBallots(choiceTexts) {
  const fixture = await createElectionFixture({}, { unitCount: choiceTexts.length });
  for (const [index, choiceText] of choiceTexts.entries()) {
    await sendBallot(fixture, fixture.homes[index], [choiceText]);
  }
  return fixture;
}

/** Joins every table to `votes` on `xmin`. Returns each row that a vote's transaction wrote, with the vote's user. */
async function listRowsWrittenWithVotes(fixture) {
  const tables = await fixture.database.introspection.getTables();
  const lines = [];
  for (const { name } of tables.filter(({ schema, isView }) => schema === 'public' && !isView)) {
    const { rows } = await sql`
      select votes.created_by || ' ' || (to_jsonb(written) - 'sequence_number')::text as line
      from votes join ${sql.table(name)} as written on written.xmin = votes.xmin
    `.execute(fixture.database);
    lines.push(...rows.map(({ line }) => `${name} ${line}`));
  }
  return lines.map(createNormalizer(fixture)).sort();
}

test('a join on xmin gives the same rows, whichever unit cast which secret ballot', async () => {
  const rows = await listRowsWrittenWithVotes(await castSecretBallots(['Ruth', 'Omar', 'Mai']));

  expect(rows).toContainEqual(expect.stringMatching(/^ballot_boxes /));
  expect(await listRowsWrittenWithVotes(await castSecretBallots(['Mai', 'Ruth', 'Omar']))).toEqual(rows);
});

test('in ctid order, the secret ballots are one row that is sorted by content', async () => {
  const { database } = await castSecretBallots(['Omar', 'Mai', 'Ruth']);

  const { rows } = await sql`select ballots from ballot_boxes order by ctid`.execute(database);

  expect(rows).toEqual([{ ballots: ['100', '010', '001'] }]);
});
