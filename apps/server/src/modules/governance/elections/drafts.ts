import { randomUUID } from 'node:crypto';
import {
  endpoints,
  isOwnerMeeting,
  MEETING_PUBLISHED_CODE,
  QUORUM_REQUIRED_MESSAGE,
  type Election,
  type EndpointRequest,
  type Instant,
  type MeetingType,
  type Question,
  type QuestionRequest,
} from '@hoa/contract';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { toJsonb } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import type { DB } from '../../../db/schema';
import { ConflictError, NotFoundError, ValidationError } from '../../../errors';
import { getVotingRules } from '../voter-rolls';
import { getElection } from './queries';
import { getStoredElection, selectStoredElections, type StoredElection } from './record';

type ElectionRequest = Omit<EndpointRequest<typeof endpoints.updateElection>, 'baseRevision'>;

export type ElectionMeeting = Pick<
  Selectable<DB['meetings']>,
  'id' | 'date' | 'quorumPercent' | 'voteWeighting' | 'documentId'
>;

type DraftFields = Pick<StoredElection, keyof ElectionRequest>;

const YES_NO_CHOICES = [
  { text: 'Yes', description: '' },
  { text: 'No', description: '' },
];

export const WEIGHTED_SECRET_MESSAGE =
  "A secret ballot can't count by share, because the share would give away its home.";

export function selectElectionMeeting(
  database: Database,
  { communityId }: Actor,
  meetingId: string | null,
): SelectQueryBuilder<DB, 'meetings', ElectionMeeting & { type: MeetingType }> {
  return database
    .selectFrom('meetings')
    .select(['id', 'type', 'date', 'quorumPercent', 'voteWeighting', 'documentId'])
    .where('communityId', '=', communityId)
    .where('id', '=', meetingId);
}

/** Returns undefined for an election that stands alone. */
async function lockOwnerMeeting(
  transaction: Transaction,
  actor: Actor,
  meetingId: string | null,
): Promise<ElectionMeeting | undefined> {
  if (meetingId === null) {
    return undefined;
  }
  const meeting = await selectElectionMeeting(transaction, actor, meetingId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError());
  if (!isOwnerMeeting(meeting)) {
    throw new ConflictError('board_meeting', 'Owners vote only at an annual or special meeting.');
  }
  return meeting;
}

/** Takes the locks for editing or opening an election. It may no longer be a draft. */
export async function lockElectionRow(
  transaction: Transaction,
  actor: Actor,
  electionId: string,
): Promise<{ election: StoredElection; meeting: ElectionMeeting | undefined }> {
  const { meetingId } = await getStoredElection(transaction, actor, electionId);
  const meeting = await lockOwnerMeeting(transaction, actor, meetingId);
  const election = await selectStoredElections(transaction, actor)
    .where('id', '=', electionId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return { election, meeting };
}

function assertDraft({ status }: StoredElection): void {
  if (status !== 'draft') {
    throw new ConflictError('election_opened', "Voting has opened, so this vote can't be changed.");
  }
}

/** Ids stay with their positions, so that a repeated update stores the same value. */
function buildQuestion(request: QuestionRequest, previousQuestion: Question | undefined): Question {
  const isYesNo = request.kind === 'yes_no';
  return {
    ...request,
    id: previousQuestion?.id ?? randomUUID(),
    maxChoiceCount: isYesNo ? 1 : request.maxChoiceCount,
    passPercent: request.passRule === 'most_votes' ? null : request.passPercent,
    choices: (isYesNo ? YES_NO_CHOICES : request.choices).map((choice, index) => ({
      ...choice,
      id: previousQuestion?.choices[index]?.id ?? randomUUID(),
    })),
  };
}

export function findClosingTimeProblem(
  closesAt: Instant,
  meeting: ElectionMeeting | undefined,
  now: Instant,
): string | null {
  if (closesAt <= now) {
    return 'The closing time has passed. Choose a later one.';
  }
  return meeting !== undefined && closesAt <= meeting.date
    ? 'Voting must close after the meeting starts.'
    : null;
}

async function buildDraftFields(
  database: Database,
  member: Member,
  request: ElectionRequest,
  { meeting, election }: { meeting: ElectionMeeting | undefined; election?: StoredElection },
): Promise<DraftFields> {
  const { title, closesAt, quorumPercent } = request;
  const { voteWeighting } = meeting ?? request;
  const { defaultBallotType } = await getVotingRules(database, member.communityId);
  const ballotType = request.ballotType ?? (voteWeighting === 'share' ? 'signed' : defaultBallotType);
  const closingTimeProblem = findClosingTimeProblem(closesAt, meeting, member.now);
  if (ballotType === 'secret' && voteWeighting === 'share') {
    throw new ValidationError({ ballotType: WEIGHTED_SECRET_MESSAGE });
  }
  if (closingTimeProblem !== null) {
    throw new ValidationError({ closesAt: closingTimeProblem });
  }
  if (meeting === undefined && quorumPercent === null) {
    throw new ValidationError({ quorumPercent: QUORUM_REQUIRED_MESSAGE });
  }
  const questions = request.questions.map((question, index) =>
    buildQuestion(question, election?.questions[index]),
  );
  return { title, closesAt, quorumPercent, voteWeighting, ballotType, questions };
}

export function createElection(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.createElection>,
): Promise<Election> {
  const { id = randomUUID(), meetingId } = input;
  const { communityId, userId: createdBy, now: createdAt } = member;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'elections', input.id))) {
      const meeting = await lockOwnerMeeting(transaction, member, meetingId);
      if (meeting?.documentId) {
        throw new ConflictError(MEETING_PUBLISHED_CODE, "This meeting's minutes are already published.");
      }
      const fields = await buildDraftFields(transaction, member, input, { meeting });
      await transaction
        .insertInto('elections')
        .values({
          ...fields,
          questions: toJsonb(fields.questions),
          id,
          meetingId,
          communityId,
          createdBy,
          createdAt,
        })
        .execute();
    }
    return getElection(transaction, member, id);
  });
}

export function updateElection(
  database: Database,
  member: Member,
  electionId: string,
  { baseRevision, ...request }: EndpointRequest<typeof endpoints.updateElection>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const lockedRows = await lockElectionRow(transaction, member, electionId);
    assertDraft(lockedRows.election);
    const changes = await buildDraftFields(transaction, member, request, lockedRows);
    await assertNoEditConflict(transaction, 'elections', { id: electionId, baseRevision, changes });
    await transaction
      .updateTable('elections')
      .set({ ...changes, questions: toJsonb(changes.questions) })
      .where('id', '=', electionId)
      .execute();
  });
}

export function deleteElection(database: Database, member: Member, electionId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    assertDraft((await lockElectionRow(transaction, member, electionId)).election);
    await transaction.deleteFrom('elections').where('id', '=', electionId).execute();
  });
}
