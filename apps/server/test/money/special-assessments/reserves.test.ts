import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createBankTransfer, createDeposit, setUpAccounting } from '../../../dev/accounting-factories';
import { listReserveAssessmentTotals } from '../../../src/modules/money/special-assessments';
import { recordCheck } from '../../support';
import { cancelAssessment, createAssessedCondominium, getAssessment } from './support';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

/** The two units owe $1,500 together on March 10, and again on April 1. */
async function createReserveAssessment(fields) {
  const fixture = await createAssessedCondominium({
    dueDates: ['2027-03-10', '2027-04-01'],
    isForReserves: true,
    ...fields,
  });
  return { ...fixture, accounting: await setUpAccounting(fixture.community) };
}

function listTotals({ server, community }, range = MARCH) {
  return listReserveAssessmentTotals(server.context.database, community.id, range);
}

function moveToReserves({ accounting, specialAssessmentId }, amountCents) {
  return createBankTransfer(accounting, { specialAssessmentId, amountCents });
}

test('counts an installment as income in the month in which it is due', async () => {
  const fixture = await createReserveAssessment();
  const glAccountId = fixture.accounting.getCategoryId('Special assessments');

  expect(await listTotals(fixture)).toMatchObject([
    { memo: 'New roof', incomeCents: 150000, incomeLines: [{ glAccountId, amountCents: 150000 }] },
  ]);
});

test('counts only the transfers that name the assessment', async () => {
  const fixture = await createReserveAssessment();
  await createBankTransfer(fixture.accounting, { amountCents: 15000 });

  await moveToReserves(fixture, 100000);

  expect(await listTotals(fixture)).toMatchObject([{ movedCents: 100000, remainingCents: 50000 }]);
});

test('carries what is still to be moved into a later range', async () => {
  const fixture = await createReserveAssessment();
  await moveToReserves(fixture, 100000);

  const totals = await listTotals(fixture, { startDate: '2027-04-01', endDate: '2027-04-30' });

  expect(totals).toMatchObject([{ incomeCents: 150000, movedCents: 0, remainingCents: 200000 }]);
});

test('leaves out a void transfer', async () => {
  const fixture = await createReserveAssessment();
  const { id: bankTransferId } = await moveToReserves(fixture, 100000);

  await fixture.board.call(endpoints.voidBankTransfer, { bankTransferId, reason: 'Entered twice' });

  expect(await listTotals(fixture)).toMatchObject([{ movedCents: 0 }]);
});

test('counts a check that is deposited straight into reserves as moved', async () => {
  const fixture = await createReserveAssessment();
  const check = await recordCheck(fixture.unit, { amountCents: 75000, receivedOn: '2027-03-10' });

  await createDeposit(fixture.accounting, [check], { bankAccountId: fixture.accounting.reserveId });

  expect(await listTotals(fixture)).toMatchObject([{ movedCents: 75000 }]);
});

test('leaves out an assessment that was voided', async () => {
  const fixture = await createReserveAssessment();

  await cancelAssessment(fixture, { shouldVoidPosted: true });

  expect(await listTotals(fixture)).toEqual([]);
});

test.each([true, false])('follows a later change to isForReserves=%s', async (isForReserves) => {
  const fixture = await createReserveAssessment({ isForReserves: !isForReserves });
  const { board, specialAssessmentId } = fixture;

  await board.call(endpoints.updateSpecialAssessment, { specialAssessmentId, isForReserves });

  expect(await listTotals(fixture)).toHaveLength(isForReserves ? 1 : 0);
});

test('shows the board what was collected, without credits, and what was moved', async () => {
  const fixture = await createReserveAssessment();
  await recordCheck(fixture.unit, { amountCents: 75000, receivedOn: '2027-03-10' });
  await fixture.board.call(endpoints.createCredit, {
    unitId: fixture.otherUnit.id,
    amountCents: 5000,
    reason: 'Hardship',
  });

  await moveToReserves(fixture, 20000);

  expect((await getAssessment(fixture)).reserves).toEqual({ collectedCents: 75000, movedCents: 20000 });
});
