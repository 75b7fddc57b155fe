import { randomUUID } from 'node:crypto';
import {
  addCalendarMonths,
  applyDuesChange,
  endpoints,
  formatCents,
  formatCount,
  formatPercentage,
  getFirstDueDateFrom,
  getMonthStart,
  getPeriodDuesCents,
  type BulkResult,
  type CalendarDate,
  type DuesChange,
  type DuesGroup,
  type EndpointRequest,
  type EndpointResponse,
} from '@hoa/contract';
import { countBy, orderBy, uniq } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import {
  getCommunity,
  planDuesChanges,
  updateUnitDues,
  type Ownership,
  type UnitDuesChange,
} from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { buildBatchPreview } from '../../platform/letters';
import { notifyAutopayDuesChanges } from '../autopay';
import { listUnitDuesAmounts, type UnitWithDues } from '../scheduled-dues';
import { listSelectedOwnerships, runBulkOperation } from './bulk-operations';
import {
  applyOverdueDuesChanges,
  getEffectiveDueDate,
  planDuesChange,
  scheduleDuesChange,
  type DuesChangeInput,
} from './changes/scheduling';
import { postScheduledDues } from './dues-job';

type ChangeRequest = EndpointRequest<typeof endpoints.previewBulkDuesChange>;
type ChangePreview = EndpointResponse<typeof endpoints.previewBulkDuesChange>;

interface ChangePlan extends Omit<ChangePreview, 'letter'> {
  /** Only the units whose dues it changes. */
  unitChanges: UnitDuesChange[];
}

function describeChange(change: DuesChange, unitCount: number): string {
  const units = formatCount(unitCount, 'unit');
  return change.type === 'amount'
    ? `Changed the dues of ${units} to ${formatCents(change.duesCents)}`
    : `Raised the dues of ${units} by ${formatPercentage(change.basisPoints)}`;
}

function groupByDues(units: { duesCents: number }[]): DuesGroup[] {
  const unitCounts = countBy(units, (unit) => unit.duesCents);
  const groups = Object.entries(unitCounts).map(([duesCents, unitCount]) => ({
    duesCents: Number(duesCents),
    unitCount,
  }));
  return orderBy(groups, ['unitCount', 'duesCents'], ['desc', 'desc']);
}

/** A percentage applies to the dues before the change starts, so a second raise for one date does not compound. */
async function planChange(
  database: Database,
  { communityId, today }: Member,
  ownerships: Ownership[],
  { change, effectiveDate }: ChangeRequest,
): Promise<ChangePlan> {
  const community = await getCommunity(database, communityId);
  const nextDueDate = await getEffectiveDueDate(database, community, effectiveDate ?? today, today);
  const firstMonth = getMonthStart(nextDueDate);
  const previousMonth = addCalendarMonths(firstMonth, -1);
  const getDuesCents = (unit: UnitWithDues, month: CalendarDate): number =>
    effectiveDate === undefined ? unit.duesCents : getPeriodDuesCents(unit, month);

  const units = await listUnitDuesAmounts(
    database,
    communityId,
    ownerships.map((ownership) => ownership.unitId),
  );
  const baseUnits = units.map((unit) => ({
    ...unit,
    duesCents: getDuesCents(unit, previousMonth),
    replacedDuesCents: getDuesCents(unit, firstMonth),
  }));
  const changedUnits = baseUnits.filter(
    (unit) => applyDuesChange(unit.duesCents, change) !== unit.replacedDuesCents,
  );
  const scheduledMonths = units.flatMap((unit) =>
    uniq(unit.scheduledChanges.map((other) => other.firstMonth)),
  );
  const [laterMonth] = scheduledMonths.filter((month) => month > firstMonth).sort();
  return addPreviewHash({
    unitChanges: planDuesChanges(changedUnits, (duesCents) => applyDuesChange(duesCents, change)),
    duesGroups: groupByDues(baseUnits),
    billingPeriodMonths: community.billingPeriodMonths,
    nextDueDate,
    sameDateUnitCount: scheduledMonths.filter((month) => month === firstMonth).length,
    laterChangeDate: laterMonth === undefined ? null : getFirstDueDateFrom(community, laterMonth),
  });
}

function toScheduledChange(
  { unitChanges }: ChangePlan,
  effectiveDate: CalendarDate,
  note: string,
): DuesChangeInput {
  if (unitChanges.length === 0) {
    throw new ConflictError(
      'dues_unchanged',
      'That is what these units will pay anyway, so there is nothing to change.',
    );
  }
  const units = unitChanges.map(({ unitId, newDuesCents }) => ({ unitId, duesCents: newDuesCents }));
  return { effectiveDate, note, units };
}

export async function previewBulkDuesChange(
  context: Context,
  member: Member,
  input: ChangeRequest,
): Promise<ChangePreview> {
  const { database } = context;
  const { selection, effectiveDate, note } = input;
  await applyOverdueDuesChanges(context, member);
  const ownerships = await listSelectedOwnerships(database, member.communityId, selection);
  const plan = await planChange(database, member, ownerships, input);
  if (effectiveDate === undefined) {
    return { ...plan, letter: null };
  }
  const { drafts } = await planDuesChange(database, member, toScheduledChange(plan, effectiveDate, note));
  return { ...plan, letter: await buildBatchPreview(database, context, member, drafts, {}) };
}

export async function createBulkDuesChange(
  context: Context,
  member: Member,
  input: EndpointRequest<typeof endpoints.createBulkDuesChange>,
): Promise<BulkResult> {
  const { database, jobQueue } = context;
  const { id = randomUUID(), change, effectiveDate, note } = input;
  await applyOverdueDuesChanges(context, member);
  return runBulkOperation(database, member, { ...input, id }, async (transaction, ownerships) => {
    const plan = await planChange(transaction, member, ownerships, input);
    assertPreviewCurrent(plan, input.previewHash);
    if (effectiveDate !== undefined) {
      await scheduleDuesChange(transaction, jobQueue, member, {
        ...toScheduledChange(plan, effectiveDate, note),
        id,
      });
      return;
    }
    // Dues that fell due before the change keep the previous amounts.
    await postScheduledDues(transaction, jobQueue, { ...member, userId: null });
    await updateUnitDues(transaction, member, plan.unitChanges);
    await notifyAutopayDuesChanges(transaction, jobQueue, member);
    await recordAuditEvent(transaction, member, 'money', describeChange(change, ownerships.length));
  });
}
