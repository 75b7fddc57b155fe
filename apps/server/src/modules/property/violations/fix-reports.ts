import { randomUUID } from 'node:crypto';
import { endpoints, type EndpointRequest, type PathParameters, type PhotoSize } from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { NotFoundError, ValidationError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import type { JobQueue } from '../../../jobs/job-queue';
import { assertOwnershipAccess } from '../../people/communities';
import { listAttachments, openAttachment, setAttachments } from '../../platform/attachments';
import {
  getReceivedLetter,
  recordReply,
  recordResponse,
  type LetterRecord,
  type ResponseAuthor,
} from '../../platform/letters';
import { recordViolationEvent } from './history';
import { assertActionAllowed, assertDecisionAllowed, lockViolation, type ViolationRecord } from './record';

const FIX_REPORT_TEXT = 'I fixed it.';

interface StoredFixReport {
  sequenceNumber: number;
  violationId: string;
  ownershipId: string;
  letterId: string;
}

/** The caller holds the lock of `violation`, and has checked that `author` is a recipient of `letter`. */
export async function recordFixReport(
  transaction: Transaction,
  jobQueue: JobQueue,
  author: ResponseAuthor,
  { violation, letter }: { violation: ViolationRecord; letter: LetterRecord },
  { id, text }: { id: string; text: string },
): Promise<void> {
  const { communityId, id: violationId } = violation;
  assertActionAllowed(violation, 'report_fix');
  await recordResponse(transaction, jobQueue, author, letter, {
    id,
    text: compact([FIX_REPORT_TEXT, text]).join('\n'),
    actionText: 'reported a fix',
  });
  await transaction
    .insertInto('fixReports')
    .values({ id, communityId, violationId, reportedOn: author.today })
    .execute();
  await recordViolationEvent(transaction, author, { violationId, kind: 'fix_reported' });
}

export async function reportFix(
  { database, jobQueue }: Context,
  member: Member,
  letterId: string,
  input: EndpointRequest<typeof endpoints.reportFix>,
): Promise<{ id: string }> {
  const { id = randomUUID(), text, attachmentIds } = input;
  await database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'letterResponses', input.id)) {
      return;
    }
    const letter = await getReceivedLetter(transaction, member, letterId);
    const violation = await lockViolation(transaction, member, letter.matterId);
    await recordFixReport(transaction, jobQueue, member, { violation, letter }, { id, text });
    const parent = { column: 'fixReportId', id } as const;
    await setAttachments(transaction, member, parent, attachmentIds);
    const attachments = await listAttachments(transaction, parent);
    if (attachments.some(({ contentType }) => !contentType.startsWith('image/'))) {
      throw new ValidationError({ attachmentIds: 'Only photos can be added here.' });
    }
  });
  return { id };
}

function getFixReport(
  database: Database,
  communityId: string,
  fixReportId: string,
): Promise<StoredFixReport> {
  return database
    .selectFrom('fixReports')
    .innerJoin('letterResponses', 'letterResponses.id', 'fixReports.id')
    .innerJoin('violations', 'violations.id', 'fixReports.violationId')
    .select(['fixReports.sequenceNumber', 'violationId', 'ownershipId', 'letterId'])
    .where('fixReports.communityId', '=', communityId)
    .where('fixReports.id', '=', fixReportId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export async function downloadFixPhoto(
  context: Context,
  member: Member,
  { fixReportId, photoId }: PathParameters<typeof endpoints.downloadFixPhoto>,
  size: PhotoSize,
): Promise<FileResponse> {
  const { ownershipId } = await getFixReport(context.database, member.communityId, fixReportId);
  assertOwnershipAccess(member, ownershipId);
  return openAttachment(context, { column: 'fixReportId', id: fixReportId }, photoId, size);
}

/** Answers that report and the earlier ones. A later report still waits, and a repeat sends nothing. */
export function rejectFixReport(
  { database, jobQueue }: Context,
  member: Member,
  fixReportId: string,
  reason: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { sequenceNumber, violationId, letterId } = await getFixReport(
      transaction,
      member.communityId,
      fixReportId,
    );
    await assertDecisionAllowed(
      transaction,
      member,
      await lockViolation(transaction, member, violationId),
      'reject_fix',
    );
    const { numUpdatedRows } = await transaction
      .updateTable('fixReports')
      .set({ rejectedOn: member.today })
      .where('violationId', '=', violationId)
      .where('sequenceNumber', '<=', sequenceNumber)
      .where('rejectedOn', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      const text = `Thank you for telling us. The board has checked, and this isn't fixed yet.\n${reason}`;
      await recordViolationEvent(transaction, member, { violationId, kind: 'fix_rejected', detail: reason });
      await recordReply(transaction, jobQueue, member, letterId, { id: randomUUID(), text });
    }
  });
}
