import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildAnswers, createOpenElection } from '../../dev/election-factories';

/** The marks with which the server stores a ballot for each choice. */
const MARKS_BY_CHOICE = { Ruth: '100', Omar: '010' };

/** What the database holds of every election, in the format of `expected.records`. */
export const VOTING_RECORDS_QUERY = sql`
  select 'ballot: ' || title || ' ' || unnest(ballots) from ballot_boxes join elections on id = election_id
  union all select 'vote: ' || title || ' ' || unit_id
    from votes join voters on voters.id = voter_id join elections on elections.id = election_id
  union all select 'quorum: ' || title || ' ' || (final_quorum ->> 'presentCount') from elections
`;

/** Sends two different secret ballots for one unit at once. Exactly one must be accepted. */
async function castCompetingBallots(election, { unit, resident }, expected) {
  const choiceTexts = Object.keys(MARKS_BY_CHOICE);
  const responses = await Promise.all(
    choiceTexts.map((choiceText) =>
      resident.send(endpoints.castBallot, {
        id: randomUUID(),
        electionId: election.id,
        unitId: unit.id,
        answers: buildAnswers(election, [choiceText]),
      }),
    ),
  );
  const statusCodes = responses.map(({ statusCode }) => statusCode);
  expect(statusCodes.toSorted()).toEqual([200, 409]);
  const marks = MARKS_BY_CHOICE[choiceTexts[statusCodes.indexOf(200)]];
  expected.records.push(`ballot: ${election.title} ${marks}`, `vote: ${election.title} ${unit.id}`);
  expected.emails.push(`${resident.user.email}: Your home has voted: ${election.title} (Unit ${unit.label})`);
}

export async function runSecretElection({ board, unit, households, label, expected }) {
  const election = await createOpenElection(unit.community, { id: randomUUID(), title: label });
  await Promise.all(households.map((household) => castCompetingBallots(election, household, expected)));
  await board.call(endpoints.closeElection, { electionId: election.id });
  expected.records.push(`quorum: ${label} ${households.length}`);
}
