import { endpoints } from '@hoa/contract';
import {
  createBankTransfer,
  createDeposit,
  createExpense,
  createOtherIncome,
  setUpAccounting,
} from '../../../dev/accounting-factories';
import { adoptBudget, saveBudget } from '../../../dev/budget-factories';
import { reconcileWithoutRecords } from '../../../dev/closing-factories';
import { recordCheck, runJob } from '../../support';
import { createBankFileRecords } from './bank-file-records';
import { getToday, PHOTO_FILE } from './records';

export const ACCOUNTING_SETUP = {
  startDate: '2026-12-01',
  bankAccounts: [
    { name: 'Operating', fund: 'operating', lastFourDigits: '4821', openingBalanceCents: 1000000 },
    { name: 'Reserves', fund: 'reserve', openingBalanceCents: 5000000 },
  ],
};

async function createReturn(unit, reason) {
  const check = await recordCheck(unit, { amountCents: 700, receivedOn: '2027-02-01' });
  return unit.community.board.call(endpoints.reversePayment, { entryId: check.id, reason });
}

async function getPayoutId({ server, board }) {
  await runJob(server, 'processor-sync');
  return (await board.call(endpoints.listProcessorTransactions, { filter: 'payouts' })).items[0].id;
}

/** Closes December and January, and leaves February ready to close. Returns January's id. */
async function createClosedMonths(accounting) {
  const closeMonth = async () =>
    accounting.community.board.call(endpoints.closeMonth, {
      month: await reconcileWithoutRecords(accounting),
    });
  await closeMonth();
  const { id } = await closeMonth();
  await reconcileWithoutRecords(accounting);
  return id;
}

/** Adopts a budget for 2026, and leaves a draft for 2027. Returns the adoption's id. */
async function createBudgets(accounting) {
  await saveBudget(accounting, { fiscalYear: '2026' });
  await saveBudget(accounting, { fiscalYear: '2027' });
  return (await adoptBudget(accounting, { fiscalYear: '2026' })).id;
}

/** Sets up accounting, and creates each of its records with the text `memo`. Every list gets two items. */
export async function createAccountingRecords(unit, memo) {
  const { board, server } = unit.community;
  const today = getToday(server);
  // The fiscal year ends with February, which stays open, so the set-up's totals can still change.
  await board.call(endpoints.updateCommunity, { fiscalYearStartMonth: 3 });
  const accounting = await setUpAccounting(unit.community, ACCOUNTING_SETUP);
  const createCheck = () => recordCheck(unit, { amountCents: 700, receivedOn: today });
  const attachment = await board.call(endpoints.createAttachment, { file: PHOTO_FILE });
  const expense = await createExpense(accounting, {
    paidOn: today,
    payeeName: memo,
    attachmentIds: [attachment.id],
  });
  await createExpense(accounting, { paidOn: today });
  await createCheck();
  return {
    ...(await createBankFileRecords(accounting, today, memo)),
    closedMonthId: await createClosedMonths(accounting),
    budgetAdoptionId: await createBudgets(accounting),
    bankAccountId: accounting.operatingId,
    reserveBankAccountId: accounting.reserveId,
    glAccountId: accounting.getCategoryId('Landscaping'),
    vendorId: expense.vendorId,
    expenseId: expense.id,
    expenseAttachmentId: attachment.id,
    otherIncomeId: (await createOtherIncome(accounting, { receivedOn: today, memo })).id,
    bankTransferId: (await createBankTransfer(accounting, { transferredOn: today, memo })).id,
    depositId: (await createDeposit(accounting, [await createCheck()], { depositedOn: today, memo })).id,
    undepositedPaymentId: (await createCheck()).id,
    processorTransactionId: await getPayoutId(unit.community),
    returnId: (await createReturn(unit, memo)).id,
  };
}
