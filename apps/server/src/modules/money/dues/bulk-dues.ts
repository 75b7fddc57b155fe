import {
  addCalendarDays,
  applyDuesChange,
  formatCents,
  formatCount,
  formatPercentage,
  getLatestDate,
  getUpcomingDueDate,
  type BulkResult,
  type DuesChange,
  type EndpointRequest,
  type EndpointResponse,
  type endpoints,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import {
  getCommunity,
  listDuesGroups,
  planDuesChanges,
  updateUnitDues,
  type UnitDuesChange,
} from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { notifyAutopayDuesChanges } from '../autopay';
import { findBilledPeriod } from '../billed-dues';
import { listSelectedOwnerships, runBulkOperation } from './bulk-operations';
import { postScheduledDues } from './dues-job';

type DuesChangePreview = EndpointResponse<typeof endpoints.previewBulkDuesChange>;

function describeChange(change: DuesChange, unitCount: number): string {
  const units = formatCount(unitCount, 'unit');
  return change.type === 'amount'
    ? `Changed the dues of ${units} to ${formatCents(change.duesCents)}`
    : `Raised the dues of ${units} by ${formatPercentage(change.basisPoints)}`;
}

async function buildPreview(
  database: Database,
  { communityId, today }: Member,
  unitChanges: UnitDuesChange[],
): Promise<DuesChangePreview> {
  const community = await getCommunity(database, communityId);
  const unitIds = unitChanges.map((unitChange) => unitChange.unitId);
  const billedPeriod = await findBilledPeriod(database, communityId);
  const lastFixedDate = billedPeriod ? addCalendarDays(billedPeriod.periodEnd, -1) : today;
  return addPreviewHash({
    unitChanges,
    duesGroups: await listDuesGroups(database, communityId, unitIds),
    billingPeriodMonths: community.billingPeriodMonths,
    nextDueDate: getUpcomingDueDate(community, getLatestDate(today, lastFixedDate)),
  });
}

export async function previewBulkDuesChange(
  database: Database,
  member: Member,
  { selection, change }: EndpointRequest<typeof endpoints.previewBulkDuesChange>,
): Promise<DuesChangePreview> {
  const ownerships = await listSelectedOwnerships(database, member.communityId, selection);
  const unitChanges = planDuesChanges(ownerships, (duesCents) => applyDuesChange(duesCents, change));
  return buildPreview(database, member, unitChanges);
}

export function createBulkDuesChange(
  { database, jobQueue }: Context,
  member: Member,
  input: EndpointRequest<typeof endpoints.createBulkDuesChange>,
): Promise<BulkResult> {
  const { change } = input;
  return runBulkOperation(database, member, input, async (transaction, ownerships) => {
    const unitChanges = planDuesChanges(ownerships, (duesCents) => applyDuesChange(duesCents, change));
    assertPreviewCurrent(await buildPreview(transaction, member, unitChanges), input.previewHash);
    // Dues that fell due before the change keep the previous amounts.
    await postScheduledDues(transaction, jobQueue, { ...member, userId: null });
    await updateUnitDues(transaction, member, unitChanges);
    await notifyAutopayDuesChanges(transaction, jobQueue, member);
    await recordAuditEvent(transaction, member, 'money', describeChange(change, ownerships.length));
  });
}
