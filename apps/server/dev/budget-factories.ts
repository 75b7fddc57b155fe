import { endpoints, type Budget, type EndpointInput } from '@hoa/contract';
import type { AccountingHandle } from './accounting-factories';

/** Maps a category's name to its amount for the year, alone or with its months. */
export type BudgetAmounts = Record<string, number | { amountCents: number; months: number[] }>;

/** By default, 2027 with $2,400 of landscaping and $1,200 for reserves. `lines` replaces `amounts`. */
export function saveBudget(
  { community, getCategoryId }: AccountingHandle,
  {
    amounts = { Landscaping: 240000 },
    ...fields
  }: Partial<EndpointInput<typeof endpoints.saveBudget>> & { amounts?: BudgetAmounts } = {},
): Promise<Budget> {
  return community.board.call(endpoints.saveBudget, {
    fiscalYear: '2027',
    lines: Object.entries(amounts).map(([name, amount]) => ({
      glAccountId: getCategoryId(name),
      ...(typeof amount === 'number' ? { amountCents: amount } : amount),
    })),
    reserveContributionCents: 120000,
    ...fields,
  });
}

/** By default, adopts the budget of 2027 and leaves the dues as they are. */
export function adoptBudget(
  { community }: AccountingHandle,
  fields: Partial<EndpointInput<typeof endpoints.adoptBudget>> = {},
): Promise<{ id: string }> {
  return community.board.call(endpoints.adoptBudget, { fiscalYear: '2027', ...fields });
}
