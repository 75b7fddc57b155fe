import { isViolationOpen, type MatterStatus, type Violation, type ViolationStatus } from '@hoa/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError, NotFoundError } from '../../../errors';
import { selectOwnerNames } from '../../people/communities';
import { setMatterStatus, type CommunityDate } from '../../platform/letters';
import { selectViolationSummaries } from './lists';

export interface ViolationRecord extends Omit<
  Violation,
  'photos' | 'notices' | 'responses' | 'history' | 'earlierViolations' | 'today'
> {
  communityId: string;
  ownershipId: string;
  sequenceNumber: number;
  streetAddress: string | null;
  photos: { id: string; fileId: string; path: string }[];
}

const MATTER_STATUSES_BY_STATUS: Record<ViolationStatus, MatterStatus> = {
  draft: 'open',
  noticed: 'open',
  escalated: 'escalated',
  cured: 'fixed',
  closed: 'closed',
};

export function getViolationRecord(
  database: Database,
  scope: CommunityDate,
  violationId: string,
): Promise<ViolationRecord> {
  const photos = database
    .selectFrom('attachments')
    .innerJoin('files', 'files.id', 'attachments.fileId')
    .select(['attachments.id', 'fileId', 'path'])
    .where('violationId', '=', violationId)
    .orderBy('attachments.sequenceNumber');
  const fine = database
    .selectFrom('ledgerEntries')
    .select(['ledgerEntries.id as entryId', 'amountCents', 'outstandingCents'])
    .where('violationId', '=', violationId)
    .where('voidedAt', 'is', null);
  const isFormerOwner = sql<boolean>`(
    select closed_on is not null from ownerships where ownerships.id = violations.ownership_id
  )`;
  return selectViolationSummaries(database, scope)
    .select(['violations.communityId', 'ownershipId', 'streetAddress'])
    .select(['bylawRef', 'ruleText', 'correctiveAction', 'description', 'violations.revision'])
    .select([
      selectOwnerNames('violations.ownershipId').as('ownerNames'),
      isFormerOwner.as('isFormerOwner'),
      jsonArrayFrom(photos).as('photos'),
      jsonObjectFrom(fine).as('fine'),
    ])
    .where('violations.id', '=', violationId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/**
 * Serializes every change to a violation. Take this lock before the ownership's.
 * The record is read by a second statement, so that it includes what the previous holder committed.
 */
export async function lockViolation(
  transaction: Transaction,
  scope: CommunityDate,
  violationId: string,
): Promise<ViolationRecord> {
  await transaction
    .selectFrom('violations')
    .select('id')
    .where((builder) => builder.and({ communityId: scope.communityId, id: violationId }))
    .forNoKeyUpdate()
    .execute();
  return getViolationRecord(transaction, scope, violationId);
}

/** The violation's letters show the status too. */
export async function saveViolationStatus(
  transaction: Transaction,
  violationId: string,
  status: ViolationStatus,
): Promise<void> {
  const matter = await transaction
    .updateTable('violations')
    .set({ status })
    .where('id', '=', violationId)
    .returning(['communityId', 'id as matterId'])
    .executeTakeFirstOrThrow();
  await setMatterStatus(transaction, matter, MATTER_STATUSES_BY_STATUS[status]);
}

export function assertViolationOpen({ status }: ViolationRecord): void {
  if (!isViolationOpen(status)) {
    const state = status === 'cured' ? 'marked as fixed' : 'closed';
    throw new ConflictError('violation_finished', `This violation is already ${state}.`);
  }
}
