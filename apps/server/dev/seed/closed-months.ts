import {
  addCalendarDays,
  addCalendarMonths,
  endpoints,
  getMonthRange,
  getMonthStart,
  toCalendarMonth,
  type BankLine,
  type CalendarDate,
  type DateRange,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { runProcessorSyncJob } from '../../src/modules/money/processor-transactions';
import {
  createBankTransfer,
  createDeposit,
  createExpense,
  createOtherIncome,
  type AccountingHandle,
} from '../accounting-factories';
import { acceptAllSuggestions, reconcileAllRecords } from '../bank-file-factories';
import {
  createDemoBankFile,
  DEMO_BANK_FILE_NAMES,
  describeBankDebit,
  getDemoBankFilePath,
} from './bank-files';
import { listCheckBills, listDebitedBills } from './vendor-bills';
import { HISTORY_MONTH_COUNT, type Demo } from './demo';

/** Twelve closed months, and last month, which is open. */
export const ACCOUNTING_MONTH_COUNT = 13;

/** Last month's unrecorded check. Each month has two before it. */
const LAST_CHECK_NUMBER = 1040;
const CHECKS_PER_MONTH = 2;
const DEPOSIT_DAY_OFFSETS = [8, 21];
const INTEREST_DAY_OFFSET = 27;
const INTEREST_CENTS = 29640;
const CLOSING_DELAY_DAYS = 6;
const ROOF_REPAIR_MONTH_AGE = 5;
const LAST_CLOSED_MONTH_AGE = 2;
const REVIEWER_UNIT_LABEL = '2B';

function getRange({ today }: Demo, monthAge: number): DateRange {
  return getMonthRange(toCalendarMonth(addCalendarMonths(getMonthStart(today), -monthAge)));
}

/** Sets the clock to that day of the month, and returns it. */
function advanceToDay(demo: Demo, monthAge: number, dayOffset: number): CalendarDate {
  const date = addCalendarDays(getRange(demo, monthAge).startDate, dayOffset);
  demo.setClock(date);
  return date;
}

/** The owners' ledgers start later than the books, so the dues before them are other income. */
async function seedDues(demo: Demo, accounting: AccountingHandle, monthAge: number): Promise<void> {
  if (monthAge >= HISTORY_MONTH_COUNT) {
    await createOtherIncome(accounting, {
      bankAccountId: accounting.operatingId,
      receivedOn: advanceToDay(demo, monthAge, 0),
      glAccountId: accounting.getCategoryId('Dues'),
      amountCents: sumBy(demo.units, (unit) => unit.duesCents),
      payerName: 'All owners',
    });
    return;
  }
  for (const dayOffset of DEPOSIT_DAY_OFFSETS) {
    const depositedOn = advanceToDay(demo, monthAge, dayOffset);
    const { items } = await demo.community.board.call(endpoints.listUndepositedPayments);
    const payments = items.filter(({ receivedOn }) => receivedOn <= depositedOn);
    if (payments.length > 0) {
      await createDeposit(accounting, payments, { depositedOn });
    }
  }
}

/** What the treasurer records as it happens. */
async function seedTypedRecords(demo: Demo, accounting: AccountingHandle, monthAge: number): Promise<void> {
  await seedDues(demo, accounting, monthAge);
  await createBankTransfer(accounting, {
    transferredOn: advanceToDay(demo, monthAge, 9),
    amountCents: 100000,
  });
  for (const [index, { dayOffset, ...bill }] of listCheckBills(
    getRange(demo, monthAge).startDate,
  ).entries()) {
    const checkNumber = String(LAST_CHECK_NUMBER - monthAge * CHECKS_PER_MONTH + index);
    await createExpense(accounting, {
      ...bill,
      paidOn: advanceToDay(demo, monthAge, dayOffset),
      checkNumber,
    });
  }
  if (monthAge === LAST_CLOSED_MONTH_AGE) {
    const stamps = { payeeName: 'Grace Kim', categoryName: 'Office and postage', amountCents: 8420 };
    const paidOn = advanceToDay(demo, monthAge, 12);
    await createExpense(accounting, { ...stamps, paidOn, paymentMethod: 'bank', purpose: 'reimbursement' });
  }
  if (monthAge === ROOF_REPAIR_MONTH_AGE) {
    const repair = { payeeName: 'Summit Roofing', categoryName: 'Major repairs', amountCents: 1860000 };
    const payment = { bankAccountId: accounting.reserveId, paidOn: advanceToDay(demo, monthAge, 20) };
    await createExpense(accounting, { ...repair, ...payment, paymentMethod: 'bank' });
  }
}

async function seedBankRecords(demo: Demo, accounting: AccountingHandle, monthAge: number): Promise<void> {
  for (const { dayOffset, ...bill } of listDebitedBills(getRange(demo, monthAge).startDate)) {
    await createExpense(accounting, {
      ...bill,
      paidOn: advanceToDay(demo, monthAge, dayOffset),
      paymentMethod: 'bank',
    });
  }
  const receivedOn = advanceToDay(demo, monthAge, INTEREST_DAY_OFFSET);
  await createOtherIncome(accounting, { receivedOn, amountCents: INTEREST_CENTS });
}

/** The matches of this file are where the open month's suggestions come from. */
async function reconcileOperatingFile(accounting: AccountingHandle, range: DateRange): Promise<void> {
  const { board } = accounting.community;
  const bankAccountId = accounting.operatingId;
  const statement = { bankAccountId, statementDate: range.endDate };
  const file = await createDemoBankFile(accounting, bankAccountId, range);
  const { addedCount, matchedCount } = await board.call(endpoints.importBankFile, { bankAccountId, file });
  // Payouts of equal amounts are only suggested.
  if (matchedCount < addedCount) {
    await acceptAllSuggestions(accounting);
  }
  const { clearedBalanceCents } = await board.call(endpoints.getReconciliationProposal, statement);
  await board.call(endpoints.createReconciliation, {
    ...statement,
    statementBalanceCents: clearedBalanceCents,
  });
}

async function seedClosedMonth(demo: Demo, accounting: AccountingHandle, monthAge: number): Promise<void> {
  const range = getRange(demo, monthAge);
  await seedTypedRecords(demo, accounting, monthAge);
  await seedBankRecords(demo, accounting, monthAge);
  demo.setClock(addCalendarDays(range.endDate, CLOSING_DELAY_DAYS));
  await (monthAge === LAST_CLOSED_MONTH_AGE
    ? reconcileOperatingFile(accounting, range)
    : reconcileAllRecords(accounting, range.endDate));
  await reconcileAllRecords(accounting, range.endDate, accounting.reserveId);
  const month = toCalendarMonth(range.startDate);
  const { id: closedMonthId } = await demo.community.board.call(endpoints.closeMonth, { month });
  demo.setClock(addCalendarDays(range.endDate, CLOSING_DELAY_DAYS + 2));
  await demo.getOwner(REVIEWER_UNIT_LABEL).call(endpoints.reviewClosedMonth, { closedMonthId });
}

/** Leaves the debited bills, the interest and one check for the bank's files, which the dev page offers. */
async function seedOpenMonth(demo: Demo, accounting: AccountingHandle): Promise<void> {
  const { fileStore } = demo.server.context;
  const range = getRange(demo, 1);
  await seedTypedRecords(demo, accounting, 1);

  function buildLine(dayOffset: number, amountCents: number, description: string): BankLine {
    return {
      postedOn: addCalendarDays(range.startDate, dayOffset),
      amountCents,
      description,
      checkNumber: null,
    };
  }

  const debits = listDebitedBills(range.startDate).map((bill) =>
    buildLine(bill.dayOffset, -bill.amountCents, describeBankDebit(bill.payeeName)),
  );
  const check = {
    ...buildLine(INTEREST_DAY_OFFSET, -18500, `CHECK ${LAST_CHECK_NUMBER}`),
    checkNumber: String(LAST_CHECK_NUMBER),
  };
  const interest = buildLine(INTEREST_DAY_OFFSET, INTEREST_CENTS, 'INTEREST PAYMENT');
  const files = {
    [DEMO_BANK_FILE_NAMES.operating]: await createDemoBankFile(accounting, accounting.operatingId, range, [
      ...debits,
      check,
    ]),
    [DEMO_BANK_FILE_NAMES.reserve]: await createDemoBankFile(accounting, accounting.reserveId, range, [
      interest,
    ]),
  };
  for (const [fileName, file] of Object.entries(files)) {
    await fileStore.writeFile(getDemoBankFilePath(fileName), Buffer.from(await file.arrayBuffer()), demo.now);
    await fileStore.confirmFile(getDemoBankFilePath(fileName));
  }
}

export async function seedAccountingMonths(demo: Demo, accounting: AccountingHandle): Promise<void> {
  demo.server.context.clock.freezeAt(demo.now);
  await runProcessorSyncJob(demo.server.context);
  for (let monthAge = ACCOUNTING_MONTH_COUNT; monthAge > 1; monthAge -= 1) {
    await seedClosedMonth(demo, accounting, monthAge);
  }
  await seedOpenMonth(demo, accounting);
  // Delivering a year of requests for a review would only slow the seed down.
  await demo.server.context.jobQueue.deleteAllJobs();
}
