import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createSpecialAssessment, recordCheck } from '../../support';
import { extractPdfText } from '../../support/pdf';
import { createBankTransfer, createDeposit, insertClosedMonth } from '../journal/support';
import { setDate } from '../ledger/support';
import { createBudgetFixture, getReport } from './support';

function createWithdrawal(accounting, fields) {
  const { reserveId, operatingId } = accounting;
  return createBankTransfer(accounting, {
    fromBankAccountId: reserveId,
    toBankAccountId: operatingId,
    ...fields,
  });
}

/** $150 was moved to reserves, and $400 taken out. */
async function createTransfers() {
  const fixture = await createBudgetFixture();
  const contribution = await createBankTransfer(fixture.accounting, { amountCents: 15000 });
  return {
    ...fixture,
    contribution,
    withdrawal: await createWithdrawal(fixture.accounting, { amountCents: 40000 }),
  };
}

async function getTransferCents(board, request) {
  const { reserveContribution, reserveWithdrawalCents } = await getReport(board, request);
  return [reserveContribution.actualCents, reserveWithdrawalCents];
}

test('a withdrawal does not reduce the contribution', async () => {
  const { board } = await createTransfers();

  expect(await getTransferCents(board)).toEqual([15000, 40000]);
});

test.each([
  ['contribution', [0, 40000]],
  ['withdrawal', [15000, 0]],
])('voiding a %s of a closed month reduces its own figure', async (recordName, expectedCents) => {
  const fixture = await createTransfers();
  const { server, board, community } = fixture;
  setDate(server, '2027-04-05');
  await insertClosedMonth(community, '2027-03-01');

  await board.call(endpoints.voidBankTransfer, { bankTransferId: fixture[recordName].id, reason: 'Mistake' });

  expect(await getTransferCents(board, { endMonth: '2027-04' })).toEqual(expectedCents);
});

test.each([
  ['contribution', { fund: 'reserve', isReserveWithdrawal: false }, 15000],
  ['withdrawal', { fund: 'operating', isReserveWithdrawal: true }, 40000],
])('the %s opens only its own records', async (recordName, filter, amountCents) => {
  const fixture = await createTransfers();

  const page = await fixture.board.call(endpoints.listReportLines, {
    ...filter,
    group: 'transfers',
    endDate: '2027-03-31',
  });

  expect(page).toMatchObject({
    totalCents: amountCents,
    items: [{ recordId: fixture[recordName].id, amountCents }],
  });
});

test('a check that is deposited into reserves is a contribution', async () => {
  const { board, unit, accounting, reserveId } = await createBudgetFixture();

  await createDeposit(
    accounting,
    [await recordCheck(unit, { amountCents: 7000, receivedOn: '2027-03-10' })],
    {
      bankAccountId: reserveId,
    },
  );

  expect(await getTransferCents(board)).toEqual([7000, 0]);
});

test('the transfers typed at set-up are a contribution', async () => {
  const { board } = await createBudgetFixture();

  await board.call(endpoints.updateAccountingSetup, { reserveTransferCents: 30000 });

  expect(await getTransferCents(board)).toEqual([30000, 0]);
});

test('a transfer between two reserve accounts is neither', async () => {
  const { board, accounting, reserveId } = await createBudgetFixture();
  const { id } = await board.call(endpoints.createBankAccount, { name: 'CD', fund: 'reserve', type: 'cd' });

  await createBankTransfer(accounting, { fromBankAccountId: reserveId, toBankAccountId: id });

  expect(await getTransferCents(board)).toEqual([0, 0]);
});

describe('an assessment of $3,000', () => {
  /** $1,000 of it has been moved to reserves. */
  async function createAssessment(isForReserves = true) {
    const fixture = await createBudgetFixture();
    const { id: specialAssessmentId } = await createSpecialAssessment(fixture.community, {
      memo: 'Balcony of 4B',
      dueDates: ['2027-03-20'],
      isForReserves,
    });
    await createBankTransfer(fixture.accounting, { amountCents: 100000, specialAssessmentId });
    return { ...fixture, specialAssessmentId };
  }

  test('for reserves shows apart, with what is still to be moved', async () => {
    const { board } = await createAssessment();

    expect(await getReport(board)).toMatchObject({
      rows: [],
      reserveContribution: { actualCents: 0 },
      reserveAssessments: [{ incomeCents: 300000, movedCents: 100000, remainingCents: 200000 }],
    });
  });

  test('not for reserves counts in the budget', async () => {
    const { board } = await createAssessment(false);

    expect(await getReport(board)).toMatchObject({
      income: { actualCents: 300000 },
      reserveContribution: { actualCents: 100000 },
      reserveAssessments: [],
    });
  });

  test('that is moved back changes neither the contribution nor the withdrawals', async () => {
    const { board, accounting, specialAssessmentId } = await createAssessment();

    await createWithdrawal(accounting, { amountCents: 30000, specialAssessmentId });

    expect(await getTransferCents(board)).toEqual([0, 0]);
  });

  test('is not named in the PDF, which owners get too', async () => {
    const { board } = await createAssessment();

    const text = await extractPdfText((await board.send(endpoints.downloadBudgetReportPdf)).bytes);

    expect(text).toContain('$2,000.00 of special assessments is still to be moved');
    expect(text).not.toContain('4B');
  });
});
