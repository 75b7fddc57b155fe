import { randomUUID } from 'node:crypto';
import { endpoints, getMonthRange, type CalendarMonth, type ClosedMonth } from '@hoa/contract';
import type { AccountingHandle } from './accounting-factories';
import { reconcileAllRecords } from './bank-file-factories';

/** Reconciles each bank account that is not yet reconciled through the first open month. Returns that month. */
export async function reconcileOpenMonth(accounting: AccountingHandle): Promise<CalendarMonth> {
  const { month, steps } = await accounting.community.board.call(endpoints.getOpenMonth);
  for (const { id } of steps.filter(({ step }) => step !== 'done')) {
    await reconcileAllRecords(accounting, getMonthRange(month).endDate, id);
  }
  return month;
}

/** Like `reconcileOpenMonth`, with statements that have no record, so that every record can still change. */
export async function reconcileWithoutRecords({
  community: { board },
}: AccountingHandle): Promise<CalendarMonth> {
  const { month, steps } = await board.call(endpoints.getOpenMonth);
  for (const { id: bankAccountId } of steps.filter(({ step }) => step !== 'done')) {
    const statement = { bankAccountId, statementDate: getMonthRange(month).endDate };
    const { previous } = await board.call(endpoints.getReconciliationProposal, statement);
    await board.call(endpoints.createReconciliation, {
      ...statement,
      id: randomUUID(),
      statementBalanceCents: previous.balanceCents,
    });
  }
  return month;
}

export async function closeOpenMonth(accounting: AccountingHandle): Promise<ClosedMonth> {
  return accounting.community.board.call(endpoints.closeMonth, {
    month: await reconcileOpenMonth(accounting),
  });
}
