import {
  endpoints,
  formatCents,
  formatDuesTitle,
  formatUnitName,
  type CalendarDate,
  type EndpointRequest,
  type UnitRestorationPreview,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { addPreviewHash, assertPreviewCurrent, runAndRollBack } from '../../../previews';
import { postMissedDues } from '../../money/dues';
import { notifyOfCharges, postCharges, type NewCharge } from '../../money/ledger';
import { planMissedInstallments } from '../../money/special-assessments';
import { recordAuditEvent } from '../../platform/audit-log';
import { getCommunity, markUnitRestored, type Ownership } from '../communities';
import { restoreAccess } from '../members';
import { listResidentLinks, lockUnit } from './queries';

async function buildPreview(
  transaction: Transaction,
  member: Member,
  ownership: Ownership,
): Promise<UnitRestorationPreview> {
  const { unitLabel, duesCents, archivedOn } = ownership;
  const { nextDueDate } = await getCommunity(transaction, member.communityId);
  const charges =
    archivedOn === null
      ? []
      : await runAndRollBack(transaction, () => postMissedDues(transaction, member, ownership, archivedOn));
  const installments = archivedOn === null ? [] : await planMissedInstallments(transaction, ownership);
  const missedDues = [
    ...charges.map(({ period, amountCents }) => ({ title: formatDuesTitle(period), amountCents })),
    ...installments.map(({ memo, amountCents }) => ({ title: memo, amountCents })),
  ];
  const residents = await listResidentLinks(transaction, ownership.ownershipId);
  const memberNames = residents
    .filter((resident) => resident.formerMembershipId !== null)
    .map(({ name }) => name);
  return addPreviewHash({ unitLabel, duesCents, nextDueDate, missedDues, memberNames });
}

export function previewUnitRestoration(
  database: Database,
  member: Member,
  unitId: string,
): Promise<UnitRestorationPreview> {
  return database.transaction().execute(async (transaction) => {
    const ownership = await lockUnit(transaction, member, unitId);
    return buildPreview(transaction, member, ownership);
  });
}

async function restoreUnitAccess(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  ownership: Ownership,
): Promise<void> {
  const residents = await listResidentLinks(transaction, ownership.ownershipId);
  for (const { residentId, formerMembershipId: membershipId } of residents) {
    if (membershipId !== null) {
      await restoreAccess(transaction, jobQueue, member, { membershipId, residentId, ownership });
    }
  }
}

async function postMissedCharges(
  transaction: Transaction,
  member: Member,
  ownership: Ownership,
  archivedOn: CalendarDate,
): Promise<(NewCharge & { id: string })[]> {
  const dues = await postMissedDues(transaction, member, ownership, archivedOn);
  const installments = await planMissedInstallments(transaction, ownership);
  await postCharges(transaction, member, installments);
  return [...dues, ...installments];
}

function describeRestoration(unitName: string, charges: NewCharge[]): string {
  const total = formatCents(sumBy(charges, (charge) => charge.amountCents));
  return charges.length === 0
    ? `Restored ${unitName}`
    : `Restored ${unitName} and billed ${total} of missed dues`;
}

export function restoreUnit(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
  { shouldBillMissedDues, previewHash }: EndpointRequest<typeof endpoints.restoreUnit>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const ownership = await lockUnit(transaction, member, unitId);
    const { archivedOn } = ownership;
    const unitName = formatUnitName(ownership.unitLabel);
    if (archivedOn === null) {
      throw new ConflictError('unit_not_archived', `${unitName} is already back on the list.`);
    }
    assertPreviewCurrent(await buildPreview(transaction, member, ownership), previewHash);

    await restoreUnitAccess(transaction, jobQueue, member, ownership);
    await markUnitRestored(transaction, ownership);
    const charges = shouldBillMissedDues
      ? await postMissedCharges(transaction, member, ownership, archivedOn)
      : [];
    const chargeIds = charges.map((charge) => charge.id);
    await notifyOfCharges(transaction, jobQueue, member, chargeIds);
    await recordAuditEvent(transaction, member, 'settings', describeRestoration(unitName, charges), {
      type: 'unit',
      id: unitId,
    });
  });
}
