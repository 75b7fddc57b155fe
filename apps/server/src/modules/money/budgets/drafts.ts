import {
  endpoints,
  formatCents,
  getBudgetTitle,
  getBudgetTotals,
  type Budget,
  type EndpointRequest,
} from '@hoa/contract';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { toJsonb } from '../../../db/expressions';
import { ConflictError } from '../../../errors';
import { lockCommunity } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { getReportScope, type ReportScope } from '../financial-reports';
import { assertCategoriesExist } from '../gl-accounts';
import { getBudget } from './detail';
import { findBudget, isAdopted, type BudgetPlan, type SavedBudget } from './queries';

/** The community lock serializes every change to a budget or its adoption. Throws until accounting is set up. */
export async function lockBudgets(transaction: Transaction, { communityId }: Actor): Promise<ReportScope> {
  await lockCommunity(transaction, communityId);
  return getReportScope(transaction, communityId);
}

export function assertNotAdopted(budget: SavedBudget | undefined): void {
  if (budget !== undefined && isAdopted(budget)) {
    throw new ConflictError(
      'budget_adopted',
      `The ${getBudgetTitle(budget.fiscalYear)} is already adopted. To change it, undo the adoption first.`,
    );
  }
}

export function describeBudgetTotals(plan: BudgetPlan): string {
  const { expenseCents, reserveContributionCents, duesCents } = getBudgetTotals(plan);
  return `${formatCents(expenseCents)} of spending, ${formatCents(reserveContributionCents)} to reserves, ${formatCents(duesCents)} of dues`;
}

export function saveBudget(
  database: Database,
  member: Member,
  fiscalYear: number,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.saveBudget>,
): Promise<Budget> {
  const { communityId } = member;
  return database.transaction().execute(async (transaction) => {
    const scope = await lockBudgets(transaction, member);
    const previous = await findBudget(scope, fiscalYear);
    assertNotAdopted(previous);
    await assertCategoriesExist(transaction, communityId, changes.lines);
    // A new budget starts as an empty row, so that two people's first saves conflict like any later ones.
    const { id, revision } =
      previous ??
      (await transaction
        .insertInto('budgets')
        .values({ communityId, fiscalYear })
        .returning(['id', 'revision'])
        .executeTakeFirstOrThrow());
    await assertNoEditConflict(transaction, 'budgets', { id, baseRevision, changes });
    await transaction
      .updateTable('budgets')
      .set({ ...changes, lines: toJsonb(changes.lines) })
      .where('id', '=', id)
      .execute();

    const budget = await getBudget(scope, fiscalYear, member.today);
    if (budget.revision !== revision) {
      const summary = `Saved a draft of the ${getBudgetTitle(fiscalYear)}: ${describeBudgetTotals(budget)}`;
      await recordAuditEvent(transaction, member, 'money', summary, {
        type: 'budget',
        id: String(fiscalYear),
      });
    }
    return budget;
  });
}

/** Does nothing for a year without a budget. */
export function deleteBudget(database: Database, member: Member, fiscalYear: number): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const budget = await findBudget(await lockBudgets(transaction, member), fiscalYear);
    assertNotAdopted(budget);
    if (budget !== undefined) {
      await transaction.deleteFrom('budgets').where('id', '=', budget.id).execute();
      const summary = `Deleted the draft of the ${getBudgetTitle(fiscalYear)}: ${describeBudgetTotals(budget)}`;
      await recordAuditEvent(transaction, member, 'money', summary);
    }
  });
}
