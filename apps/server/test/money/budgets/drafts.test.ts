import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createDuesChange, createUnit } from '../../support';
import { createBankTransfer, createExpense, createOtherIncome } from '../journal/support';
import { createUnitFixture, setDate } from '../ledger/support';
import { adoptBudget, createBudgetFixture, getBudget, saveBudget } from './support';

describe('a new budget', () => {
  test('starts from the last twelve full months', async () => {
    const { server, board, accounting } = await createBudgetFixture();
    setDate(server, '2028-04-10');
    for (const paidOn of ['2027-03-31', '2027-04-01', '2028-03-31', '2028-04-01']) {
      await createExpense(accounting, { paidOn, amountCents: 10020 });
    }
    await createBankTransfer(accounting, { transferredOn: '2027-09-01', amountCents: 15000 });

    expect(await getBudget(board, 2029)).toMatchObject({
      status: 'new',
      lines: [{ name: 'Landscaping', amountCents: 20000 }],
      reserveContributionCents: 15000,
    });
  });

  test('scales a shorter history up to a year', async () => {
    const { server, board, accounting } = await createBudgetFixture();
    await createExpense(accounting, { amountCents: 30000 });
    setDate(server, '2027-06-10');

    expect(await getBudget(board)).toMatchObject({
      history: { monthCount: 3 },
      lines: [{ amountCents: 120000 }],
    });
  });

  test("keeps the previous budget's amount for a category that a shorter history lacks", async () => {
    const { server, board, accounting } = await createBudgetFixture();
    await saveBudget(accounting, { amounts: { Insurance: 1800000 } });
    setDate(server, '2027-06-10');

    expect((await getBudget(board, 2028)).lines).toMatchObject([{ name: 'Insurance', amountCents: 1800000 }]);
  });

  test('counts the months of the totals typed at set-up', async () => {
    const { board, getCategoryId } = await createBudgetFixture();
    await board.call(endpoints.updateAccountingSetup, {
      categoryTotals: [{ glAccountId: getCategoryId('Insurance'), fund: 'operating', amountCents: 20000 }],
    });

    expect(await getBudget(board)).toMatchObject({
      history: { monthCount: 2 },
      lines: [{ amountCents: 120000 }],
    });
  });

  test('leaves out what reserves paid for', async () => {
    const { server, board, accounting, reserveId } = await createBudgetFixture();
    await createExpense(accounting, { bankAccountId: reserveId });
    setDate(server, '2027-04-10');

    expect((await getBudget(board)).lines).toEqual([]);
  });

  test('does not expect a special assessment again', async () => {
    const { server, board, accounting, operatingId, getCategoryId } = await createBudgetFixture();
    await createOtherIncome(accounting, {
      bankAccountId: operatingId,
      glAccountId: getCategoryId('Special assessments'),
    });
    setDate(server, '2027-04-10');

    expect((await getBudget(board)).lines).toEqual([]);
  });

  test('keeps the months of the budget before it', async () => {
    const { server, board, accounting } = await createBudgetFixture();
    await saveBudget(accounting, { amounts: { Landscaping: { amountCents: 100, months: [5, 3] } } });
    await createExpense(accounting);
    setDate(server, '2027-04-10');

    expect((await getBudget(board, 2028)).lines).toMatchObject([{ months: [3, 5] }]);
  });

  test('compares with the dues that units will have when its year starts', async () => {
    const { board, community } = await createBudgetFixture();
    await createDuesChange(community, { duesCents: 22000, effectiveDate: '2027-06-01' });

    expect((await getBudget(board, 2028)).units).toMatchObject([{ duesCents: 22000 }]);
  });

  test.each([
    ['equal', { duesCents: 20000 }],
    ['dues', { duesCents: 17500 }],
    ['share', { assessmentShare: '40' }],
  ])('splits dues by %s beside a unit with %o', async (allocationMethod, unitFields) => {
    const { board, community } = await createBudgetFixture();
    await createUnit(community, { label: '7A', ...unitFields });

    expect(await getBudget(board)).toMatchObject({ allocationMethod });
  });
});

test('saving replaces the lines', async () => {
  const { accounting } = await createBudgetFixture();
  await saveBudget(accounting, { amounts: { Landscaping: 100 } });

  const budget = await saveBudget(accounting, { amounts: { Insurance: 200 } });

  expect(budget).toMatchObject({ status: 'draft', lines: [{ name: 'Insurance', amountCents: 200 }] });
});

test.each([
  ['a category twice', [{ amountCents: 100 }, { amountCents: 200 }], 'List each category only once.'],
  ['a line without a month', [{ amountCents: 100, months: [] }], 'Choose at least one month.'],
  ['a negative amount', [{ amountCents: -100 }], "The amount can't be negative."],
])('refuses %s', async (_description, amounts, message) => {
  const { board, getCategoryId } = await createBudgetFixture();
  const lines = amounts.map((amount) => ({ ...amount, glAccountId: getCategoryId('Insurance') }));

  const response = await board.send(endpoints.saveBudget, { fiscalYear: 2027, lines });

  expect(response).toMatchObject({ statusCode: 400, body: { message } });
});

test('needs accounting', async () => {
  const { board } = await createUnitFixture();

  const { body } = await board.send(endpoints.saveBudget, { fiscalYear: 2027, lines: [] });

  expect(body.code).toBe('accounting_not_set_up');
});

test('deleting a draft starts the year over', async () => {
  const { board, accounting } = await createBudgetFixture();
  await saveBudget(accounting);

  await board.call(endpoints.deleteBudget, { fiscalYear: 2027 });

  expect(await getBudget(board)).toMatchObject({ status: 'new', lines: [] });
});

test.each(['saveBudget', 'deleteBudget'])('%s refuses an adopted budget', async (name) => {
  const { board, accounting } = await createBudgetFixture();
  await saveBudget(accounting);
  await adoptBudget(accounting);

  const { body } = await board.send(endpoints[name], { fiscalYear: 2027, lines: [] });

  expect(body.code).toBe('budget_adopted');
});
