import {
  endpoints,
  formatUnitName,
  type EndpointRequest,
  type RemovalBlocker,
  type RemovalOutcome,
  type UnitRemovalPreview,
} from '@hoa/contract';
import { sumBy, upperFirst } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isForeignKeyViolation } from '../../../db/failures';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { addPreviewHash, assertPreviewCurrent, runAndRollBack } from '../../../previews';
import { listUpcomingInstallments } from '../../money/special-assessments';
import { recordAuditEvent } from '../../platform/audit-log';
import { deleteUnit, getActiveMember, markUnitArchived, type Ownership } from '../communities';
import { declineJoinRequestsOfUnit } from '../join-requests';
import { revokeAccess } from '../members';
import { listBlockers, listResidentLinks, lockUnit } from './queries';

const BLOCKER_DESCRIPTIONS: Record<RemovalBlocker['type'], string> = {
  balance: 'a balance. Bring it to $0.00 first',
  unsettled_payment: 'a payment or refund on its way. Wait for that first',
  request: 'an open request. Close it first',
  application: 'an open application. Decide or withdraw it first',
  violation: 'an open violation. Close it first',
};

/** The foreign keys decide, so that a table which is added later counts without being listed here. */
function hasRecords(transaction: Transaction, ownership: Ownership): Promise<boolean> {
  return runAndRollBack(transaction, async () => {
    try {
      await deleteUnit(transaction, ownership);
      return false;
    } catch (error) {
      if (!isForeignKeyViolation(error)) {
        throw error;
      }
      return true;
    }
  });
}

async function buildPreview(
  transaction: Transaction,
  member: Member,
  ownership: Ownership,
): Promise<UnitRemovalPreview> {
  const residents = await listResidentLinks(transaction, ownership.ownershipId);
  const outcome: RemovalOutcome = (await hasRecords(transaction, ownership)) ? 'archived' : 'deleted';
  const installments = await listUpcomingInstallments(transaction, ownership.unitId);
  return addPreviewHash({
    unitLabel: ownership.unitLabel,
    outcome,
    blockers: await listBlockers(transaction, member, ownership.unitId),
    skippedAssessmentCents: sumBy(installments, ({ amountCents }) => amountCents),
    residentNames: residents.map(({ name }) => name),
    memberNames: residents.filter(({ membershipId }) => membershipId !== null).map(({ name }) => name),
  });
}

export function previewUnitRemoval(
  database: Database,
  member: Member,
  unitId: string,
): Promise<UnitRemovalPreview> {
  return database.transaction().execute(async (transaction) => {
    const ownership = await lockUnit(transaction, member, unitId);
    return buildPreview(transaction, member, ownership);
  });
}

function assertRemovable({ unitLabel, archivedOn }: Ownership, [blocker]: RemovalBlocker[]): void {
  const unitName = formatUnitName(unitLabel);
  if (archivedOn !== null) {
    throw new ConflictError('unit_archived', `${unitName} is already archived.`);
  }
  if (blocker !== undefined) {
    throw new ConflictError('unit_not_removable', `${unitName} has ${BLOCKER_DESCRIPTIONS[blocker.type]}.`);
  }
}

async function revokeUnitAccess(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  ownership: Ownership,
): Promise<void> {
  await declineJoinRequestsOfUnit(transaction, jobQueue, member, ownership.unitId);
  const residents = await listResidentLinks(transaction, ownership.ownershipId);
  for (const membershipId of residents.flatMap((resident) => resident.membershipId ?? [])) {
    const target = await getActiveMember(transaction, member.communityId, membershipId);
    await revokeAccess(transaction, jobQueue, member, { target, reason: 'archived', ownership });
  }
}

export function removeUnit(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
  { reason, previewHash }: EndpointRequest<typeof endpoints.removeUnit>,
): Promise<{ outcome: RemovalOutcome }> {
  return database.transaction().execute(async (transaction) => {
    const ownership = await lockUnit(transaction, member, unitId);
    const preview = await buildPreview(transaction, member, ownership);
    const { outcome } = preview;
    assertRemovable(ownership, preview.blockers);
    assertPreviewCurrent(preview, previewHash);

    if (outcome === 'deleted') {
      await revokeUnitAccess(transaction, jobQueue, member, ownership);
      await deleteUnit(transaction, ownership);
    } else {
      await markUnitArchived(transaction, unitId, { archivedOn: member.today, archiveReason: reason });
      await revokeUnitAccess(transaction, jobQueue, member, ownership);
    }
    const summary = `${upperFirst(outcome)} ${formatUnitName(ownership.unitLabel)}: ${reason}`;
    await recordAuditEvent(transaction, member, 'settings', summary, { type: 'unit', id: unitId });
    return { outcome };
  });
}
