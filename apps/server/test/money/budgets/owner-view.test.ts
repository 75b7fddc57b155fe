import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createResident, createUnit } from '../../support';
import { extractPdfText } from '../../support/pdf';
import { createOwnedUnit } from '../bills/support';
import { createExpense, insertClosedMonth, setUpAccounting } from '../journal/support';
import { adoptBudget, createBudgetFixture, saveBudget, sendUndo } from './support';

const NO_BUDGETS = { breakdown: null, adoptedBudgets: [] };

async function createAdoptedBudget(fields) {
  const fixture = await createBudgetFixture();
  await saveBudget(fixture.accounting);
  return { ...fixture, adoption: await adoptBudget(fixture.accounting, fields) };
}

async function getBreakdown(owner) {
  return (await owner.call(endpoints.getOwnerBudgets)).breakdown;
}

test("has the adopted budget's parts, and only the caller's own dues", async () => {
  const { community } = await createAdoptedBudget();
  const neighbor = await createResident(await createUnit(community, { label: '7A', duesCents: 17500 }));

  expect(await getBreakdown(neighbor)).toMatchObject({
    parts: [
      { label: 'Reserves', annualCents: 120000 },
      { label: 'Landscaping', annualCents: 240000 },
    ],
    duesCents: 17500,
  });
});

test("has the budget's dues with their date until they start", async () => {
  const { owner } = await createAdoptedBudget({ effectiveDate: '2027-05-01' });

  expect(await getBreakdown(owner)).toMatchObject({ duesCents: 30000, effectiveDate: '2027-05-01' });
});

test("goes by this year's budget until next year's starts", async () => {
  const { owner, accounting } = await createAdoptedBudget();
  await saveBudget(accounting, { fiscalYear: '2028' });
  await adoptBudget(accounting, { fiscalYear: '2028', effectiveDate: '2028-01-01' });

  expect(await getBreakdown(owner)).toMatchObject({ fiscalYear: 2027, duesCents: 20000 });
});

test('has nothing once the adoption is undone', async () => {
  const { owner, board, adoption } = await createAdoptedBudget();

  await sendUndo(board, adoption);

  expect(await owner.call(endpoints.getOwnerBudgets)).toEqual(NO_BUDGETS);
});

test('has nothing without accounting', async () => {
  const { resident } = await createOwnedUnit();

  expect(await resident.call(endpoints.getOwnerBudgets)).toEqual(NO_BUDGETS);
});

describe('spending', () => {
  /** Accounting starts in January, and $100 was spent in each of January and February. */
  async function createTwoMonths() {
    const fixture = await createOwnedUnit();
    const accounting = await setUpAccounting(fixture.community, { startDate: '2027-01-01' });
    await saveBudget(accounting);
    await adoptBudget(accounting);
    await createExpense(accounting, { paidOn: '2027-01-10', amountCents: 10000 });
    await createExpense(accounting, { paidOn: '2027-02-10', amountCents: 10000 });
    return fixture;
  }

  test('counts only closed months', async () => {
    const { community, resident } = await createTwoMonths();
    await insertClosedMonth(community, '2027-01-01');

    expect((await getBreakdown(resident)).spending).toEqual({
      endDate: '2027-01-31',
      budgetCents: 20000,
      actualCents: 10000,
    });
  });

  test('is absent until a month is closed', async () => {
    const { resident } = await createTwoMonths();

    expect((await getBreakdown(resident)).spending).toBeNull();
  });

  test('is absent when the books lack the first months', async () => {
    const { community, owner } = await createAdoptedBudget();
    await insertClosedMonth(community, '2027-03-01');

    expect((await getBreakdown(owner)).spending).toBeNull();
  });
});

test('an owner can download the adopted budget', async () => {
  const { owner } = await createAdoptedBudget();

  const { bytes } = await owner.send(endpoints.downloadBudget, { fiscalYear: 2027 });

  expect(await extractPdfText(bytes)).toContain('Transfer to reserves $100.00 $1,200.00');
});

test.each([
  ['owner', 404],
  ['board', 200],
])('the %s gets %i for the PDF of a draft', async (callerName, statusCode) => {
  const fixture = await createBudgetFixture();
  await saveBudget(fixture.accounting);

  expect(await fixture[callerName].send(endpoints.downloadBudget, { fiscalYear: 2027 })).toMatchObject({
    statusCode,
  });
});
