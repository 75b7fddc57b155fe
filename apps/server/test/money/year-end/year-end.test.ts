import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { extractPdfPages } from '../../support/pdf';
import { adoptBudget, saveBudget, setFiscalYearStart } from '../budgets/support';
import {
  createAccountingFixture,
  createBankTransfer,
  createExpense,
  createOtherIncome,
  insertClosedMonth,
  sendExpenseVoid,
} from '../journal/support';
import { setDate } from '../ledger/support';

function getYearEndReport(board, fiscalYear = 2027) {
  return board.call(endpoints.getYearEndReport, { fiscalYear });
}

describe('the 1120-H worksheet', () => {
  test("deducts a category that the board marks as connected with the reserves' interest", async () => {
    const { board, accounting, getCategoryId } = await createAccountingFixture();
    await createOtherIncome(accounting, { amountCents: 135800 });
    await createExpense(accounting, { categoryName: 'Legal and accounting', amountCents: 75600 });

    await board.call(endpoints.updateGlAccount, {
      glAccountId: getCategoryId('Legal and accounting'),
      taxClass: 'connected_expense',
    });

    expect((await getYearEndReport(board)).form1120H).toMatchObject({
      taxableIncomeCents: 50200,
      taxCents: 15060,
    });
  });

  test('counts what reserves paid as spending, and no transfer', async () => {
    const { board, accounting, reserveId } = await createAccountingFixture();
    await createBankTransfer(accounting, { amountCents: 500000 });
    await createExpense(accounting, { bankAccountId: reserveId, amountCents: 90000 });
    await createExpense(accounting, { categoryName: 'Social events', amountCents: 10000 });

    expect((await getYearEndReport(board)).form1120H.spendingTest).toMatchObject({
      partCents: 90000,
      totalCents: 100000,
    });
  });
});

describe('the 1099 list', () => {
  async function listVendors(board, fiscalYear) {
    return (await getYearEndReport(board, fiscalYear)).form1099.vendors;
  }

  test.each([
    [200000, { hasW9: true }, [{ needs1099: true }]],
    [199999, { hasW9: true }, []],
    [199999, { hasW9: false }, [{ needs1099: false }]],
    [200000, { businessType: 'corporation' }, []],
    [200000, { businessType: 'law_firm' }, [{ needs1099: true }]],
  ])('for %i cents to a vendor with %o is %o', async (amountCents, vendorFields, expectedVendors) => {
    const { board, accounting } = await createAccountingFixture();
    const { vendorId } = await createExpense(accounting, { amountCents });

    await board.call(endpoints.updateVendor, { vendorId, ...vendorFields });

    expect(await listVendors(board)).toMatchObject(expectedVendors);
  });

  test.each([{ paymentMethod: 'card' }, { purpose: 'goods' }, { purpose: 'reimbursement' }])(
    'leaves out an expense with %o',
    async (fields) => {
      const { board, accounting } = await createAccountingFixture();
      await createExpense(accounting, { amountCents: 300000, ...fields });

      expect(await listVendors(board)).toEqual([]);
    },
  );

  test('leaves out a void expense', async () => {
    const { board, accounting } = await createAccountingFixture();
    await sendExpenseVoid(board, await createExpense(accounting, { amountCents: 300000 }));

    expect(await listVendors(board)).toEqual([]);
  });

  test.each([
    [2027, [{ paidCents: 200000 }]],
    [2028, []],
  ])('counts the total typed at set-up in %i as %o', async (fiscalYear, expectedVendors) => {
    const { server, board, accounting } = await createAccountingFixture();
    await createExpense(accounting, { payeeName: 'GreenLine Lawn', amountCents: 50000 });
    await board.call(endpoints.updateAccountingSetup, {
      vendorTotals: [{ payeeName: 'GreenLine Lawn', amountCents: 150000 }],
    });
    setDate(server, '2028-02-01');

    expect(await listVendors(board, fiscalYear)).toMatchObject(expectedVendors);
  });

  test('goes by the calendar year when the fiscal year is another', async () => {
    const { server, board, accounting } = await createAccountingFixture();
    await setFiscalYearStart(board, 7);
    setDate(server, '2028-02-01');
    await createExpense(accounting, { paidOn: '2027-03-10', amountCents: 30000 });
    await createExpense(accounting, { paidOn: '2028-01-01', amountCents: 500 });

    expect(await listVendors(board, 2027)).toMatchObject([{ paidCents: 30000 }]);
  });
});

test.each([
  ['2027-12-31', { fiscalYear: 2027, status: 'in_progress' }],
  ['2028-01-01', { fiscalYear: 2027, status: 'open', fiscalYears: [2028, 2027] }],
])('on %s the default report is %o', async (today, expectedFields) => {
  const { server, board } = await createAccountingFixture();
  setDate(server, today);

  expect(await board.call(endpoints.getYearEndReport)).toMatchObject(expectedFields);
});

test('a year is closed with its last month', async () => {
  const { server, board, community } = await createAccountingFixture();
  setDate(server, '2028-01-10');

  await insertClosedMonth(community, '2027-12-01');

  expect((await getYearEndReport(board)).status).toBe('closed');
});

test('the PDF has the worksheet on one page, and then one for each other part', async () => {
  const { server, board, accounting } = await createAccountingFixture();
  await createExpense(accounting, { categoryName: 'Social events' });
  await saveBudget(accounting);
  await adoptBudget(accounting);
  setDate(server, '2028-01-10');

  const { bytes } = await board.send(endpoints.downloadYearEndReport);

  expect(await extractPdfPages(bytes)).toEqual(
    [
      'Tax at 30%',
      'Categories by tax class',
      'GreenLine Lawn',
      'Balance sheet',
      'Income statement',
      'Budget against actual',
    ].map((text) => expect.stringContaining(text)),
  );
});
