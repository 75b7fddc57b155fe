import {
  canViewBoardRecords,
  counterField,
  describeQuorum,
  endpoints,
  formatAnswer,
  formatCount,
  type ElectionRecord,
  type ElectionResult,
  type EndpointResponse,
  type Page,
  type PageRequest,
  type PublicMinutes,
} from '@hoa/contract';
import type { SelectQueryBuilder } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Actor, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor, listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { ForbiddenError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { areBallotsWithheld, decodeBallot, listCountedBallots } from './ballot-boxes';
import {
  getRollId,
  getStoredElection,
  getVisibleElection,
  selectStoredElections,
  type StoredElection,
} from './record';
import { buildQuestionResult } from './tally';

async function describeDifference(
  database: Database,
  electionId: string,
  ballotCount: number,
): Promise<string | null> {
  const { votedCount } = await database
    .selectFrom('votes')
    .select(({ fn }) => fn.countAll<number>().as('votedCount'))
    .where((builder) => builder.and({ electionId, isCurrent: true }))
    .executeTakeFirstOrThrow();
  return ballotCount === votedCount
    ? null
    : `${formatCount(ballotCount, 'ballot was', 'ballots were')} counted, but ${formatCount(votedCount, 'home is', 'homes are')} marked as having voted.`;
}

/** Returns null until `election` is closed and its paper ballots are counted. */
export async function findElectionResult(
  database: Database,
  election: StoredElection,
): Promise<ElectionResult | null> {
  const { id, questions, finalQuorum, finalRollWeight, voteWeighting } = election;
  if (election.status !== 'closed' || finalQuorum === null || finalRollWeight === null) {
    return null;
  }
  const ballots = await mapInSlices(await listCountedBallots(database, election), ({ marks, weight }) => ({
    answers: decodeBallot(questions, marks),
    weight: BigInt(weight),
  }));
  const paperCount = await database
    .selectFrom('paperCounts')
    .select(['ballotCount', 'totals'])
    .where((builder) => builder.and({ electionId: id, isConfirmed: true }))
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirst();
  const input = {
    ballots,
    paperCount,
    voteWeighting,
    hasQuorum: finalQuorum.hasQuorum,
    rollWeight: BigInt(finalRollWeight),
  };
  return {
    quorumSummary: describeQuorum(finalQuorum),
    differenceNote: await describeDifference(database, id, ballots.length + (paperCount?.ballotCount ?? 0)),
    questions: questions.map((question) => buildQuestionResult(question, input)),
  };
}

/** Lists the meeting's elections that were opened and not canceled, for its minutes. */
export async function listMeetingResults(
  database: Database,
  actor: Actor,
  meetingId: string,
): Promise<PublicMinutes['elections']> {
  const elections = await selectStoredElections(database, actor).where('meetingId', '=', meetingId).execute();
  const results = [];
  for (const election of elections.filter(({ status }) => status !== 'draft' && status !== 'canceled')) {
    results.push({
      id: election.id,
      title: election.title,
      result: await findElectionResult(database, election),
    });
  }
  return results;
}

export async function listRecountBallots(
  database: Database,
  member: Member,
  electionId: string,
  { cursor, limit }: PageRequest,
): Promise<EndpointResponse<typeof endpoints.listRecountBallots>> {
  const election = await getStoredElection(database, member, electionId);
  const { questions } = election;
  const offset = decodeCursor(counterField, cursor) ?? 0;
  const ballots = await listCountedBallots(database, election);
  if (await areBallotsWithheld(database, electionId)) {
    return { items: [], nextCursor: null, isWithheld: true };
  }
  const rows = ballots.slice(offset, offset + limit + 1).map(({ marks, unitLabel }, index) => {
    const answers = decodeBallot(questions, marks);
    return {
      id: String(offset + index + 1),
      unitLabel,
      answers: questions.map((question) => ({
        question: question.text,
        answer: formatAnswer(question, answers),
      })),
    };
  });
  return { ...createPage(rows, limit, () => offset + limit), isWithheld: false };
}

export function selectElectionRecords(
  database: Database,
  election: StoredElection,
): SelectQueryBuilder<DB, 'voterRollEvents', ElectionRecord & { sequenceNumber: number }> {
  return database
    .selectFrom('voterRollEvents')
    .select(['id', 'sequenceNumber', 'summary', 'createdAt'])
    .select(selectAuthorName('voterRollEvents.createdBy').as('authorName'))
    .where('rollId', '=', getRollId(election))
    .where((builder) => builder('electionId', 'is', null).or('electionId', '=', election.id));
}

/** Until the result is in, owners see the turnout only. */
export async function listElectionRecords(
  database: Database,
  member: Member,
  electionId: string,
  pageRequest: PageRequest,
): Promise<Page<ElectionRecord>> {
  const election = await getVisibleElection(database, member, electionId);
  if (election.status !== 'closed' && !canViewBoardRecords(member)) {
    throw new ForbiddenError();
  }
  return listPage(database, selectElectionRecords(database, election), pageRequest, {
    direction: 'asc',
    columns: { sequenceNumber: sequenceNumberKey },
  });
}
