import { randomUUID } from 'node:crypto';
import {
  canActAsOwner,
  canManageCommunity,
  endpoints,
  formatDate,
  getActionRefusal,
  getPendingHearing,
  joinDetails,
  VIOLATION_PROCESS,
  type EndpointRequest,
  type Hearing,
  type HearingRequest,
  type LetterResponse,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context, Member } from '../../../../context';
import type { Transaction } from '../../../../db/connection';
import { isRepeatedCreate } from '../../../../db/idempotency';
import { ConflictError, ForbiddenError, ValidationError } from '../../../../errors';
import type { JobQueue } from '../../../../jobs/job-queue';
import { recordAuditEvent } from '../../../platform/audit-log';
import {
  createLetterResponse,
  recordResponse,
  type LetterActor,
  type LetterRecord,
  type ResponseAuthor,
} from '../../../platform/letters';
import { recordViolationEvent } from '../history';
import { getAccessibleNotice } from '../notices/queries';
import {
  assertActionAllowed,
  describeViolation,
  getViolationRecord,
  lockViolation,
  type ViolationRecord,
} from '../record';

const HEARING_REQUEST_TEXT = 'I request a hearing.';

interface NewRequest extends Pick<HearingRequest, 'date' | 'source'> {
  id: string;
  /** The board's note of how the owner asked. */
  note?: string;
}

function isHearingRequested({ facts }: ViolationRecord): boolean {
  return Boolean(getPendingHearing(facts)?.request);
}

/** The first request stands. One for a hearing that the board has already set is added to that hearing. */
async function saveRequest(
  transaction: Transaction,
  actor: LetterActor,
  violation: ViolationRecord,
  { id, date, source, note }: NewRequest,
): Promise<void> {
  if (isHearingRequested(violation)) {
    return;
  }
  const { communityId, id: violationId } = violation;
  const request = { requestedOn: date, requestSource: source, createdBy: actor.userId };
  const scheduledHearing = getPendingHearing(violation.facts);
  if (scheduledHearing === null) {
    await transaction
      .insertInto('hearings')
      .values({ ...request, id, communityId, violationId, status: 'requested' })
      .execute();
  } else {
    await transaction.updateTable('hearings').set(request).where('id', '=', scheduledHearing.id).execute();
  }
  const detail = joinDetails([
    source === 'board' && `The owner asked on ${formatDate(date, 'medium')}`,
    note,
  ]);
  await recordViolationEvent(transaction, actor, { violationId, kind: 'hearing_requested', detail });
}

/** The caller holds the lock of `violation`, and has checked that `author` is a recipient of `letter`. */
export async function recordOwnerRequest(
  transaction: Transaction,
  jobQueue: JobQueue,
  author: ResponseAuthor,
  { violation, letter }: { violation: ViolationRecord; letter: LetterRecord },
  { id, text }: { id: string; text: string },
): Promise<void> {
  assertActionAllowed(violation, 'request_hearing');
  if (text !== '' || !isHearingRequested(violation)) {
    await recordResponse(transaction, jobQueue, author, letter, {
      id,
      text: compact([HEARING_REQUEST_TEXT, text]).join('\n'),
      actionText: 'asked for a hearing',
    });
  }
  await saveRequest(transaction, author, violation, {
    id,
    date: author.today,
    source: author.isByLink ? 'link' : 'app',
  });
}

async function recordBoardRequest(
  transaction: Transaction,
  member: Member,
  violation: ViolationRecord,
  request: Omit<NewRequest, 'source'>,
): Promise<void> {
  assertActionAllowed(violation, 'request_hearing');
  if (request.date < violation.observedOn || request.date > member.today) {
    throw new ValidationError({
      requestedOn: `Choose a date from ${formatDate(violation.observedOn, 'long')} to today.`,
    });
  }
  if (!isHearingRequested(violation)) {
    await saveRequest(transaction, member, violation, { ...request, source: 'board' });
    await recordAuditEvent(
      transaction,
      member,
      'notices',
      `Recorded a hearing request from ${describeViolation(violation)}`,
      { type: 'violation', id: violation.id },
    );
  }
}

export function requestHearing(
  { database, jobQueue }: Context,
  member: Member,
  noticeId: string,
  input: EndpointRequest<typeof endpoints.requestHearing>,
): Promise<Hearing> {
  const { id = randomUUID(), text, requestedOn = member.today } = input;
  return database.transaction().execute(async (transaction) => {
    const isRepeat =
      (await isRepeatedCreate(transaction, member, 'hearings', input.id)) ||
      (await isRepeatedCreate(transaction, member, 'letterResponses', input.id));
    const letter = await getAccessibleNotice(transaction, member, noticeId);
    const isOwner = canActAsOwner(member, letter.ownershipId);
    if (!isOwner && !canManageCommunity(member)) {
      throw new ForbiddenError();
    }
    const violation = await lockViolation(transaction, member, letter.matterId);
    if (!isRepeat) {
      await (isOwner
        ? recordOwnerRequest(transaction, jobQueue, member, { violation, letter }, { id, text })
        : recordBoardRequest(transaction, member, violation, { id, date: requestedOn, note: text }));
    }
    const { hearing } = (await getViolationRecord(transaction, member, violation.id)).facts;
    if (hearing === null) {
      throw new ConflictError('hearing_ended', 'That request arrived earlier, and has been canceled since.');
    }
    return hearing;
  });
}

/** Version 1.0 of the app asks for a hearing by adding `HEARING_REQUEST_TEXT` to a response. */
export async function createNoticeResponse(
  context: Context,
  member: Member,
  noticeId: string,
  input: EndpointRequest<typeof endpoints.createNoticeResponse>,
): Promise<LetterResponse> {
  const { violationId } = await getAccessibleNotice(context.database, member, noticeId);
  const response = await createLetterResponse(context, member, noticeId, input);
  if (response.text.includes(HEARING_REQUEST_TEXT) && response.letterId === noticeId) {
    await context.database.transaction().execute(async (transaction) => {
      const violation = await lockViolation(transaction, member, violationId);
      if (getActionRefusal(VIOLATION_PROCESS, violation.facts, 'request_hearing') === null) {
        await saveRequest(transaction, member, violation, {
          id: randomUUID(),
          date: member.today,
          source: 'app',
        });
      }
    });
  }
  return response;
}
