import { endpoints, FUNDS } from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createCharge, createCommunityWithUnit, recordCheck, setClock } from '../../support';
import {
  createAccountingFixture,
  createExpense,
  insertClosedMonth,
  sendExpenseVoid,
} from '../journal/support';
import { getNoonInstant } from '../ledger/support';
import {
  createExampleFixture,
  getAmounts,
  getBalanceSheet,
  getIncomeStatement,
  listRows,
  MARCH,
} from './support';

/** Reads pages of two items, and returns their sum with the total that the last page states. */
async function sumPages(board, endpoint, request) {
  let page = await board.call(endpoint, { ...request, limit: 2 });
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await board.call(endpoint, { ...request, limit: 2, cursor: page.nextCursor });
    items.push(...page.items);
  }
  return [sumBy(items, (item) => item.amountCents), page.totalCents];
}

test('a report before set-up says what to do', async () => {
  const { board } = await createCommunityWithUnit();

  const response = await board.send(endpoints.getBalanceSheet);

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'accounting_not_set_up' } });
});

describe('the balance sheet', () => {
  test('shows each fund, with owners who owe apart from those who prepaid', async () => {
    const { community } = await createExampleFixture();

    expect(getAmounts(await getBalanceSheet(community, '2027-03-31'))).toEqual({
      Operating: [1017390, 0],
      Reserves: [0, 4919167],
      'Owed by owners': [37500, 0],
      'Total assets': [1054890, 4919167],
      'Prepaid by owners': [20000, 0],
      'Total liabilities': [20000, 0],
      'Assets less liabilities': [1034890, 4919167],
    });
  });

  test.each([
    ['2027-03-03', { processorBalanceCents: 19390, undepositedCents: 0 }],
    ['2027-03-07', { processorBalanceCents: 0, undepositedCents: 40000 }],
  ])('shows the money on its way to the bank on %s', async (date, expected) => {
    const { community } = await createExampleFixture();

    expect(await getBalanceSheet(community, date)).toMatchObject(expected);
  });

  test('counts money toward a charge that is not due yet as prepaid', async () => {
    const { community, unit } = await createAccountingFixture();
    await createCharge(unit, { amountCents: 20000, dueDate: '2027-04-01' });
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-05' });

    expect(await getBalanceSheet(community)).toMatchObject({ receivableCents: 0, prepaidCents: 20000 });
  });

  test('says so for a date before the books', async () => {
    const { community } = await createAccountingFixture();

    expect(await getBalanceSheet(community, '2026-12-31')).toMatchObject({
      bankCents: 0,
      note: 'The books start on March 1, 2027.',
    });
  });
});

describe('the income statement', () => {
  test('leads from one fund balance to the next, with the transfer as no expense', async () => {
    const { community } = await createExampleFixture();

    expect(getAmounts(await getIncomeStatement(community))).toEqual({
      Dues: [60000, 0],
      Interest: [0, 4167],
      'Late fees': [2500, 0],
      'Total income': [62500, 4167],
      'Major repairs': [0, 100000],
      Landscaping: [18000, 0],
      Insurance: [9000, 0],
      'Processing fees': [610, 0],
      'Total expenses': [27610, 100000],
      'Balance on Feb 28, 2027': [1015000, 5000000],
      'Income less expenses': [34890, -95833],
      'Moved between funds': [-15000, 15000],
      'Balance on Mar 31, 2027': [1034890, 4919167],
    });
  });

  test('for the year includes the totals from before a mid-year start', async () => {
    const { community, board, getCategoryId } = await createAccountingFixture();
    const categoryTotals = [{ glAccountId: getCategoryId('Dues'), fund: 'operating', amountCents: 120000 }];
    await board.call(endpoints.updateAccountingSetup, { categoryTotals });

    expect(getAmounts(await getIncomeStatement(community, { endDate: '2027-03-31' }))).toMatchObject({
      'Starting balance': [880000, 5000000],
      'Total income': [120000, 0],
      'Balance on Mar 31, 2027': [1000000, 5000000],
    });
  });

  test('shows a late change to what owners owed at the start as an adjustment', async () => {
    const { server, community, unit } = await createAccountingFixture();
    setClock(server, getNoonInstant('2027-04-02'));
    await insertClosedMonth(community, '2027-03-01');
    await createCharge(unit, { type: 'other', amountCents: 15000, dueDate: '2027-02-15' });

    expect(getAmounts(await getIncomeStatement(community, { startDate: '2027-04-01' }))).toMatchObject({
      'Total income': [0, 0],
      'Adjustments to starting balances': [15000, 0],
    });
  });

  test('refuses dates in the wrong order', async () => {
    const { board } = await createAccountingFixture();

    const { body } = await board.send(endpoints.getIncomeStatement, {
      startDate: '2027-03-02',
      endDate: '2027-03-01',
    });

    expect(body.fieldErrors).toEqual({ endDate: "The end date can't be before the start date." });
  });
});

describe('the records behind a figure', () => {
  test('add up to it, in each fund', async () => {
    const { community, board } = await createExampleFixture();
    const statements = [
      await getBalanceSheet(community, '2027-03-03'),
      await getIncomeStatement(community),
      await getIncomeStatement(community, {}),
    ];

    for (const row of statements.flatMap(listRows).filter(({ ownerBalanceFilter }) => !ownerBalanceFilter)) {
      for (const fund of FUNDS) {
        const expectedCents = row[`${fund}Cents`];
        const sums = await sumPages(board, endpoints.listReportLines, { ...row.lineFilter, fund });
        expect(sums, `${row.label}, ${fund}`).toEqual([expectedCents, expectedCents]);
      }
    }
  });

  test.each([
    ['receivable', { unitLabel: 'C', ownerNames: ['Carl Carter'], amountCents: 37500 }],
    ['prepaid', { unitLabel: 'B', amountCents: 20000 }],
  ])('are owners for the %s total', async (balanceType, expected) => {
    const { board } = await createExampleFixture();

    const { items } = await board.call(endpoints.listOwnerBalances, { date: '2027-03-31', balanceType });

    expect(items).toMatchObject([expected]);
  });

  test('list the largest balance first, and equal ones by unit', async () => {
    const { board } = await createExampleFixture();

    const { items } = await board.call(endpoints.listOwnerBalances, {
      date: '2027-03-01',
      balanceType: 'receivable',
    });

    expect(items.map(({ unitLabel }) => unitLabel)).toEqual(['C', 'A', 'B']);
  });

  test('page through owners with equal balances', async () => {
    const { board } = await createExampleFixture();

    const sums = await sumPages(board, endpoints.listOwnerBalances, {
      date: '2027-03-01',
      balanceType: 'receivable',
    });

    expect(sums).toEqual([75000, 75000]);
  });

  test('leave out a void record', async () => {
    const { board, accounting } = await createAccountingFixture();
    await sendExpenseVoid(board, await createExpense(accounting));

    const { items } = await board.call(endpoints.listReportLines, { ...MARCH, group: 'expenses' });

    expect(items).toEqual([]);
  });
});

test.each([MARCH, { startDate: '2027-03-16', endDate: '2027-04-02' }])(
  'the general ledger from $startDate opens and closes with equal debits and credits',
  async (range) => {
    const { board } = await createExampleFixture();

    const { glAccounts } = await board.call(endpoints.getGeneralLedger, range);

    const getSign = ({ type }) => (['asset', 'expense'].includes(type) ? 1 : -1);
    expect(glAccounts[0]).toMatchObject({ name: 'Operating', closingCents: 1017390 });
    expect(sumBy(glAccounts, (glAccount) => getSign(glAccount) * glAccount.openingCents)).toBe(0);
    expect(sumBy(glAccounts, (glAccount) => getSign(glAccount) * glAccount.closingCents)).toBe(0);
  },
);
