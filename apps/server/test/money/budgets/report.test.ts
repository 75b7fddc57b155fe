import { endpoints } from '@hoa/contract';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { closeOpenMonth } from '../../../dev/closing-factories';
import { extractPdfText } from '../../support/pdf';
import { createExampleFixture } from '../financial-reports/support';
import { setDate, updateBillingSettings } from '../ledger/support';
import { adoptBudget, createBudgetFixture, findByName, getReport, saveBudget } from './support';

/** The worked example, with $2,400 of landscaping and $1,200 for reserves. */
async function createBudgetedExample() {
  const fixture = await createExampleFixture();
  await saveBudget(fixture.accounting);
  return fixture;
}

test("compares the operating fund's year to date, also where nothing was budgeted", async () => {
  const { board } = await createBudgetedExample();

  const { rows } = await getReport(board);

  expect(rows.map(({ name, budgetCents, actualCents }) => [name, budgetCents, actualCents])).toEqual([
    ['Dues', 90000, 60000],
    ['Late fees', 0, 2500],
    ['Landscaping', 60000, 18000],
    ['Insurance', 0, 9000],
    ['Processing fees', 0, 610],
  ]);
});

test('takes the transfer to reserves from what is left over, and not as an expense', async () => {
  const { board } = await createBudgetedExample();

  expect(await getReport(board)).toMatchObject({
    income: { actualCents: 62500 },
    expenses: { actualCents: 27610 },
    reserveContribution: { budgetCents: 30000, actualCents: 15000 },
    leftOver: { budgetCents: 0, actualCents: 19890 },
  });
});

test('shows what reserves earned and paid apart', async () => {
  const { board } = await createBudgetedExample();

  expect((await getReport(board)).reserveFund).toEqual({
    startingCents: 5000000,
    incomeCents: 4167,
    expenseCents: 100000,
    balanceCents: 4919167,
  });
});

test('plans an amount only in its months', async () => {
  const { board, accounting } = await createBudgetFixture();
  await saveBudget(accounting, { amounts: { 'Snow removal': { amountCents: 300000, months: [1, 2, 12] } } });

  expect(findByName((await getReport(board)).rows, 'Snow removal').budgetCents).toBe(200000);
});

test('plans quarterly dues on their due dates', async () => {
  const { board, accounting } = await createBudgetFixture();
  await updateBillingSettings(board, { billingPeriodMonths: 3 });
  await saveBudget(accounting, { amounts: { Dues: 400000 } });

  const { rows } = await getReport(board, { endMonth: '2027-04' });

  expect(findByName(rows, 'Dues').budgetCents).toBe(200000);
});

test('planned waivers reduce income', async () => {
  const { board, accounting } = await createBudgetFixture();
  await saveBudget(accounting, { amounts: { Dues: 120000, 'Waivers and write-offs': 12000 } });

  expect((await getReport(board)).income).toMatchObject({ budgetCents: 27000, annualBudgetCents: 108000 });
});

test.each([
  ['2027-03-10', '2027-03-31'],
  ['2027-05-31', '2027-04-30'],
  ['2028-01-15', '2028-01-31'],
])('on %s it runs through %s by default', async (today, endDate) => {
  const { server, board } = await createBudgetFixture();
  setDate(server, today);

  expect(await getReport(board, {})).toMatchObject({ endDate });
});

test('refuses a month of another year', async () => {
  const { board } = await createBudgetFixture();

  const { body } = await board.send(endpoints.getBudgetReport, { fiscalYear: 2027, endMonth: '2028-01' });

  expect(body.fieldErrors).toEqual({ endMonth: 'Choose a month from January 2027 to December 2027.' });
});

test('says when the months before accounting started are missing', async () => {
  const { board } = await createBudgetFixture();

  expect((await getReport(board)).hasMissingMonths).toBe(true);
});

describe('its files', () => {
  const REQUEST = { fiscalYear: 2027, endMonth: '2027-03' };

  test.each([
    ['the transfer against its budget', 'Transfer to reserves $150.00 $300.00 −$150.00 $1,200.00'],
    ['the transfer in both funds, with no total', 'Transfer to reserves −$150.00 $150.00 –'],
    ["the income statement's change in each fund", 'Change in the funds $198.90 −$808.33 −$609.43'],
  ])('the PDF has %s', async (_description, expectedText) => {
    const { board } = await createBudgetedExample();

    const { bytes } = await board.send(endpoints.downloadBudgetReportPdf, REQUEST);

    expect(await extractPdfText(bytes)).toContain(expectedText);
  });

  test('the CSV has amounts as numbers', async () => {
    const { board } = await createBudgetedExample();

    const { bytes } = await board.send(endpoints.downloadBudgetReportCsv, REQUEST);

    expect(Papa.parse(bytes.toString(), { header: true }).data).toContainEqual(
      expect.objectContaining({
        Line: 'Landscaping',
        Actual: '180',
        Budget: '600',
        Difference: '-420',
        'Full year': '2400',
      }),
    );
  });

  test.each(['downloadTreasurerReport', 'downloadOwnerReport'])('%s has the adopted budget', async (name) => {
    const { board, accounting } = await createBudgetedExample();
    await adoptBudget(accounting);
    const { id: closedMonthId } = await closeOpenMonth(accounting);

    const { bytes } = await board.send(endpoints[name], { closedMonthId });

    expect(await extractPdfText(bytes)).toContain('Landscaping $180.00 $600.00 −$420.00 $2,400.00');
  });

  test("the owners' report has no draft", async () => {
    const { ownerA, accounting } = await createBudgetedExample();
    const { id: closedMonthId } = await closeOpenMonth(accounting);

    const { bytes } = await ownerA.send(endpoints.downloadOwnerReport, { closedMonthId });

    expect(await extractPdfText(bytes)).not.toContain('Budget');
  });
});
