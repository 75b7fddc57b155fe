import {
  formatUnitName,
  getActionRefusal,
  getViolationNextStep,
  getViolationStage,
  isViolationOpen,
  VIOLATION_PROCESS,
  type CalendarDate,
  type MatterStatus,
  type Violation,
  type ViolationAction,
  type ViolationStatus,
} from '@hoa/contract';
import { pick } from 'es-toolkit';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoRefusal, ConflictError, NotFoundError } from '../../../errors';
import { assertCanDecideMatter, selectOwnerNames } from '../../people/communities';
import { setMatterStatus } from '../../platform/letters';
import { promisedCureDate, selectStoredFacts, toViolationFacts, type ViolationScope } from './facts';
import { selectViolationRows } from './lists';

type RelatedRecordKey = 'notices' | 'letters' | 'responses' | 'fixReports' | 'history' | 'earlierViolations';

export interface ViolationRecord extends Omit<Violation, RelatedRecordKey | 'photos' | 'canDecide'> {
  communityId: string;
  ownershipId: string;
  sequenceNumber: number;
  streetAddress: string | null;
  promisedCureBy: CalendarDate | null;
  photos: { id: string; fileId: string; path: string }[];
}

const MATTER_STATUSES_BY_STATUS: Record<ViolationStatus, MatterStatus> = {
  draft: 'open',
  noticed: 'open',
  escalated: 'escalated',
  cured: 'fixed',
  closed: 'closed',
};

export async function getViolationRecord(
  database: Database,
  scope: ViolationScope,
  violationId: string,
): Promise<ViolationRecord> {
  const photos = database
    .selectFrom('attachments')
    .innerJoin('files', 'files.id', 'attachments.fileId')
    .select(['attachments.id', 'fileId', 'path'])
    .where('violationId', '=', violationId)
    .orderBy('attachments.sequenceNumber');
  const { storedFacts, ...row } = await selectViolationRows(database, scope)
    .select(['violations.communityId', 'ownershipId', 'streetAddress'])
    .select(['bylawRef', 'ruleText', 'correctiveAction', 'description', 'violations.revision'])
    .select([
      selectOwnerNames('violations.ownershipId').as('ownerNames'),
      promisedCureDate.as('promisedCureBy'),
      jsonArrayFrom(photos).as('photos'),
      selectStoredFacts(scope).as('storedFacts'),
    ])
    .where('violations.id', '=', violationId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const facts = toViolationFacts(row, storedFacts, scope.today);
  return {
    ...row,
    ...pick(storedFacts, ['isFormerOwner', 'fine', 'limitSettings']),
    facts,
    stage: getViolationStage(facts),
    nextStep: getViolationNextStep(facts, 'board'),
    today: scope.today,
  };
}

/**
 * Serializes every change to a violation. Take this lock before the ownership's.
 * The record is read by a second statement, so that it includes what the previous holder committed.
 */
export async function lockViolation(
  transaction: Transaction,
  scope: ViolationScope,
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

/** The violation's notices show the status too. A decision or a fine stands, and is mailed, whatever follows. */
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
  await setMatterStatus(
    transaction,
    { ...matter, kind: 'violation_notice' },
    MATTER_STATUSES_BY_STATUS[status],
  );
}

export function assertViolationOpen({ status }: ViolationRecord): void {
  if (!isViolationOpen(status)) {
    throw new ConflictError('violation_finished', VIOLATION_PROCESS.stageMessages[status]);
  }
}

export function assertActionAllowed({ facts }: ViolationRecord, action: ViolationAction): void {
  assertNoRefusal(getActionRefusal(VIOLATION_PROCESS, facts, action));
}

/** Like `assertActionAllowed`, for an action that a board member cannot take for their own unit. */
export async function assertDecisionAllowed(
  database: Database,
  member: Member,
  violation: ViolationRecord,
  action: ViolationAction,
): Promise<void> {
  assertActionAllowed(violation, action);
  await assertCanDecideMatter(database, member, violation.ownershipId);
}

/** Formats `Unit 4B: Trash bins`, which ends a line of Activity. */
export function describeViolation({ unitLabel, category }: ViolationRecord): string {
  return `${formatUnitName(unitLabel)}: ${category}`;
}
