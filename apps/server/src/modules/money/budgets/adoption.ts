import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatDate,
  getBudgetTitle,
  getBudgetTotals,
  getFiscalYearRange,
  getMonthStart,
  groupProposedDues,
  proposeDues,
  type BudgetUnit,
  type CalendarDate,
  type DuesAllocationMethod,
  type DuesProposal,
  type EndpointRequest,
  type EndpointResponse,
} from '@hoa/contract';
import type { Actor, Context, Member } from '../../../context';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, NotFoundError, ValidationError } from '../../../errors';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { completeBudgetDeadline, reopenBudgetDeadline } from '../../governance/deadlines';
import { assertDuesWithinLimit, getCommunity } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { buildBatchPreview } from '../../platform/letters';
import {
  cancelDuesChange,
  getEffectiveDueDate,
  planDuesChange,
  scheduleDuesChange,
  type DuesChangeInput,
} from '../dues';
import { readSnapshot, type ReportScope } from '../financial-reports';
import { assertSharesUsable } from '../shares';
import { assertNotAdopted, describeBudgetTotals, lockBudgets } from './drafts';
import { buildBudgetLetterSections } from './plan-documents';
import { findBudget, listUnitsBefore, resolveAllocationMethod, type SavedBudget } from './queries';

type AdoptionRequest = EndpointRequest<typeof endpoints.previewBudgetAdoption>;

interface DuesPlan extends Omit<DuesProposal, 'letter'> {
  change: DuesChangeInput;
  billedDuesCents: number | null;
}

interface AdoptionPlan {
  budget: SavedBudget;
  adoptedOn: CalendarDate;
  dues: DuesPlan | null;
  previewHash: string;
}

function assertDuesSplittable(units: BudgetUnit[], allocationMethod: DuesAllocationMethod): void {
  if (units.length === 0) {
    throw new ConflictError('no_units', 'Add your units before you set their dues.');
  }
  if (allocationMethod === 'share') {
    assertSharesUsable(units);
  }
  if (allocationMethod === 'dues' && units.every((unit) => unit.duesCents === 0)) {
    throw new ConflictError(
      'no_dues',
      'No unit pays dues now. Edit the budget, and choose another way to split them.',
    );
  }
}

async function planDues(
  scope: ReportScope,
  { today }: Actor,
  budget: SavedBudget,
  request: Required<AdoptionRequest>,
): Promise<DuesPlan> {
  const community = await getCommunity(scope.database, scope.communityId);
  const effectiveDate = await getEffectiveDueDate(scope.database, community, request.effectiveDate, today);
  if (effectiveDate < budget.startDate || effectiveDate > budget.endDate) {
    throw new ValidationError({
      effectiveDate: `The new dues would start on ${formatDate(effectiveDate, 'long')}, outside this budget's year.`,
    });
  }
  const units = await listUnitsBefore(scope, effectiveDate);
  const allocationMethod = resolveAllocationMethod(budget.allocationMethod, units);
  assertDuesSplittable(units, allocationMethod);

  const { units: proposedUnits, billedDuesCents } = proposeDues(
    { ...community, units },
    { ...budget, allocationMethod },
  );
  assertDuesWithinLimit(proposedUnits);
  const firstMonth = getMonthStart(effectiveDate);
  const scheduledMonths = units.flatMap((unit) => unit.scheduledChanges.map((change) => change.firstMonth));
  return {
    effectiveDate,
    billedDuesCents,
    groups: groupProposedDues(proposedUnits),
    replacesScheduledDues: scheduledMonths.includes(firstMonth),
    hasLaterScheduledDues: scheduledMonths.some((month) => month > firstMonth),
    change: {
      effectiveDate,
      note: request.note,
      units: proposedUnits.map(({ unitId, newDuesCents }) => ({ unitId, duesCents: newDuesCents })),
      wording: {
        title: `${getBudgetTitle(budget.fiscalYear)} and dues`,
        introduction: `The board adopted the ${getBudgetTitle(budget.fiscalYear)} on ${formatDate(request.adoptedOn, 'long')}.`,
        closingSections: buildBudgetLetterSections({ ...budget, billedDuesCents }),
      },
    },
  };
}

async function planAdoption(
  scope: ReportScope,
  actor: Actor,
  fiscalYear: number,
  { adoptedOn = actor.today, effectiveDate, note }: AdoptionRequest,
): Promise<AdoptionPlan> {
  const budget = await findBudget(scope, fiscalYear);
  if (budget === undefined) {
    throw new NotFoundError();
  }
  assertNotAdopted(budget);
  if (adoptedOn > actor.today) {
    throw new ValidationError({ adoptedOn: "The date can't be in the future." });
  }
  const { expenseCents, reserveContributionCents } = getBudgetTotals(budget);
  if (expenseCents + reserveContributionCents === 0) {
    throw new ConflictError('budget_empty', 'This budget has no spending yet. Edit it first.');
  }
  const dues =
    effectiveDate === undefined
      ? null
      : await planDues(scope, actor, budget, { adoptedOn, effectiveDate, note });
  return addPreviewHash({ budget, adoptedOn, dues });
}

export async function previewBudgetAdoption(
  context: Context,
  member: Member,
  fiscalYear: number,
  request: AdoptionRequest,
): Promise<EndpointResponse<typeof endpoints.previewBudgetAdoption>> {
  const { database } = context;
  const { budget, dues, previewHash } = await readSnapshot(database, member, (scope) =>
    planAdoption(scope, member, fiscalYear, request),
  );
  const totals = getBudgetTotals({ ...budget, billedDuesCents: dues?.billedDuesCents });
  if (dues === null) {
    return { totals, dues, previewHash };
  }
  const { drafts } = await planDuesChange(database, member, dues.change);
  const letter = await buildBatchPreview(database, context, member, drafts, {});
  return { totals, dues: { ...dues, letter }, previewHash };
}

export function adoptBudget(
  { database, jobQueue }: Context,
  member: Member,
  fiscalYear: number,
  input: EndpointRequest<typeof endpoints.adoptBudget>,
): Promise<{ id: string }> {
  const { id = randomUUID() } = input;
  const { communityId, userId: createdBy, now: createdAt } = member;
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'budgetAdoptions', input.id)) {
      return { id };
    }
    const scope = await lockBudgets(transaction, member);
    const plan = await planAdoption(scope, member, fiscalYear, input);
    assertPreviewCurrent(plan, input.previewHash);

    const { budget, adoptedOn, dues } = plan;
    const duesChange = dues && (await scheduleDuesChange(transaction, jobQueue, member, dues.change));
    await transaction
      .insertInto('budgetAdoptions')
      .values({
        id,
        communityId,
        budgetId: budget.id,
        adoptedOn,
        startMonth: scope.fiscalYearStartMonth,
        duesChangeId: duesChange?.id,
        billedDuesCents: dues?.billedDuesCents,
        createdBy,
        createdAt,
      })
      .execute();
    const totalsText = describeBudgetTotals({ ...budget, billedDuesCents: dues?.billedDuesCents ?? null });
    const summary = `Adopted the ${getBudgetTitle(fiscalYear)}: ${totalsText}`;
    await recordAuditEvent(transaction, member, 'money', summary, { type: 'budget', id: String(fiscalYear) });
    await completeBudgetDeadline(transaction, member, budget.startDate);
    return { id };
  });
}

/** A repeat does nothing, and so leaves alone a later adoption of the same budget. */
export function undoBudgetAdoption(
  { database, jobQueue }: Context,
  member: Member,
  id: string,
  { reason, shouldCancelDues }: EndpointRequest<typeof endpoints.undoBudgetAdoption>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockBudgets(transaction, member);
    const adoption = await transaction
      .selectFrom('budgetAdoptions')
      .innerJoin('budgets', 'budgets.id', 'budgetId')
      .leftJoin('duesChanges', 'duesChanges.id', 'duesChangeId')
      .select(['fiscalYear', 'startMonth', 'undoneAt', 'duesChangeId'])
      .select('duesChanges.status as duesChangeStatus')
      .where('budgetAdoptions.communityId', '=', member.communityId)
      .where('budgetAdoptions.id', '=', id)
      .executeTakeFirstOrThrow(() => new NotFoundError());
    if (adoption.undoneAt !== null) {
      return;
    }
    if (shouldCancelDues && adoption.duesChangeId !== null && adoption.duesChangeStatus !== 'canceled') {
      await cancelDuesChange(transaction, jobQueue, member, { id: adoption.duesChangeId, reason });
    }
    await transaction
      .updateTable('budgetAdoptions')
      .set({ undoneAt: member.now, undoReason: reason })
      .where('id', '=', id)
      .execute();
    const summary = `Undid the adoption of the ${getBudgetTitle(adoption.fiscalYear)}: ${reason}`;
    await recordAuditEvent(transaction, member, 'money', summary, {
      type: 'budget',
      id: String(adoption.fiscalYear),
    });
    const { startDate } = getFiscalYearRange(adoption.fiscalYear, adoption.startMonth);
    await reopenBudgetDeadline(transaction, member, startDate);
  });
}
