import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { listAuditEvents } from '../../platform/audit-log/support';
import { createAccountingFixture, createExpense, createOtherIncome, getTotals } from '../journal/support';

test("interest is income of its bank account's fund", async () => {
  const { accounting, community, reserveId } = await createAccountingFixture();

  await createOtherIncome(accounting, { bankAccountId: reserveId, amountCents: 4167 });

  expect(await getTotals(community, { fund: 'reserve' })).toEqual({ 'Bank accounts': 4167, Interest: -4167 });
});

test("a vendor's refund lowers the category of the expense", async () => {
  const { accounting, community, operatingId, getCategoryId } = await createAccountingFixture();
  await createExpense(accounting, { categoryName: 'Landscaping', amountCents: 18000 });

  await createOtherIncome(accounting, {
    bankAccountId: operatingId,
    glAccountId: getCategoryId('Landscaping'),
    amountCents: 3000,
  });

  expect(await getTotals(community)).toMatchObject({ Landscaping: 15000 });
});

test('Activity has both amounts of an edit', async () => {
  const { accounting, board, community } = await createAccountingFixture();
  const income = await createOtherIncome(accounting, { amountCents: 4167 });

  await board.call(endpoints.updateOtherIncome, { ...income, otherIncomeId: income.id, amountCents: 4176 });

  expect((await listAuditEvents(community))[0].summary).toBe(
    'Changed $41.67 received on Mar 10, 2027 (Interest) to $41.76 received on Mar 10, 2027 (Interest)',
  );
});
