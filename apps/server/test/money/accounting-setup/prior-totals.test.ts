import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createAccountingFixture, createExpense, getBalances, insertClosedMonth } from '../journal/support';
import { OPENING_DATE } from './support';

test('the totals so far post on the day before the start, against the fund balance', async () => {
  const { board, community, getCategoryId } = await createAccountingFixture();
  const buildTotal = (name, amountCents) => ({
    glAccountId: getCategoryId(name),
    fund: 'operating',
    amountCents,
  });

  await board.call(endpoints.updateAccountingSetup, {
    categoryTotals: [
      buildTotal('Dues', 120000),
      buildTotal('Waivers and write-offs', 1000),
      buildTotal('Landscaping', 36000),
    ],
    reserveTransferCents: 30000,
  });

  expect(await getBalances(community, OPENING_DATE)).toEqual({
    'Bank accounts': 1000000,
    Dues: -120000,
    'Waivers and write-offs': 1000,
    Landscaping: 36000,
    Transfers: 30000,
    'Fund balance': -947000,
  });
});

test("a vendor's total so far counts toward what it was paid this year", async () => {
  const { accounting, board } = await createAccountingFixture();
  const { vendorId } = await createExpense(accounting, { payeeName: 'GreenLine Lawn', amountCents: 18000 });

  await board.call(endpoints.updateAccountingSetup, {
    vendorTotals: [{ payeeName: 'greenline lawn', amountCents: 36000 }],
  });

  expect(await board.call(endpoints.getVendor, { vendorId })).toMatchObject({ paidThisYearCents: 54000 });
});

describe('once the fiscal year of the totals so far is closed', () => {
  /** The fiscal year ends with March. */
  async function createClosedYear() {
    const { board, community, getCategoryId } = await createAccountingFixture();
    const categoryTotals = ['Dues', 'Insurance'].map((name) => ({
      glAccountId: getCategoryId(name),
      fund: 'operating',
      amountCents: 10000,
    }));
    await board.call(endpoints.updateCommunity, { fiscalYearStartMonth: 4 });
    await board.call(endpoints.updateAccountingSetup, { categoryTotals });
    await insertClosedMonth(community, '2027-03-01');
    return { board, categoryTotals };
  }

  test.each([{ categoryTotals: [] }, { reserveTransferCents: 30000 }])(
    'the change %o is refused',
    async (changes) => {
      const { board } = await createClosedYear();

      const { body } = await board.send(endpoints.updateAccountingSetup, changes);

      expect(body.code).toBe('fiscal_year_closed');
    },
  );

  test("a vendor's total is saved beside the same totals in another order", async () => {
    const { board, categoryTotals } = await createClosedYear();
    const vendorTotals = [{ payeeName: 'GreenLine Lawn', amountCents: 36000 }];

    const setup = await board.call(endpoints.updateAccountingSetup, {
      categoryTotals: categoryTotals.toReversed(),
      vendorTotals,
    });

    expect(setup.vendorTotals).toEqual(vendorTotals);
  });
});
