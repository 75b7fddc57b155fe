import {
  addCalendarDays,
  addCalendarMonths,
  endpoints,
  getMonthStart,
  type CalendarDate,
} from '@hoa/contract';
import { runAutopayJob } from '../../src/modules/money/autopay';
import { runDuesJob, runLateFeeJob } from '../../src/modules/money/dues';
import { getBalanceCents, recordCheck, type UnitHandle } from '../factories';
import { TEST_NUMBERS } from '../fakes/test-payment-methods';
import { enrollInAutopay, payOnline, submitPayment } from '../payment-factories';
import { HISTORY_MONTH_COUNT, type Demo } from './demo';
import { DEMO_HOUSEHOLDS } from './roster';

/** How many of the latest months each delinquent unit has left unpaid. */
const UNPAID_MONTH_COUNTS: Record<string, number> = { '12C': 4, '7A': 2, '4B': 1, '9D': 2, '6B': 1, '3C': 1 };
/** The units that paid after their late fee, by the age of the month. */
const LATE_LABELS_BY_MONTH_AGE: Record<number, string[]> = {
  1: ['4B'],
  2: ['6B', '8C'],
  4: ['7A'],
  5: ['12C'],
};
const PREPAID_UNIT_LABEL = '2A';
const PREPAID_MONTH_COUNT = 3;
const ON_TIME_PAYMENT_DAY_COUNT = 7;
const LATE_FEE_DAY_OFFSET = 16;
const LATE_PAYMENT_DAY_OFFSET = 19;
const FIRST_CHECK_NUMBER = 1040;
/** The association took only checks until this many months ago. */
const ONLINE_MONTH_COUNT = 4;
const AUTOPAY_LABELS = ['1A', '1D', '3A', '3D', '5C', '6A', '7D', '12A'];
const BANK_PAYER_LABELS = ['8B', '8D', '9A', '9C', '12B'];
const BANK_SETTLEMENT_DAY_COUNT = 4;

/** These units share an assessment that is not due yet. */
const ASSESSED_UNIT_LABELS = ['8B', '8C', '8D'];
const ASSESSMENT_CENTS = 150000;
const ASSESSMENT_NOTICE_MONTH_COUNT = 4;

async function payByCheck(
  demo: Demo,
  unit: UnitHandle,
  receivedOn: CalendarDate,
  monthAge: number,
): Promise<void> {
  const checkNumber = String(FIRST_CHECK_NUMBER + demo.units.indexOf(unit) * HISTORY_MONTH_COUNT - monthAge);
  await recordCheck(unit, { amountCents: await getBalanceCents(unit), receivedOn, checkNumber });
}

async function payByBank(demo: Demo, unit: UnitHandle, startedOn: CalendarDate): Promise<void> {
  const owner = demo.getOwner(unit.label);
  demo.setClock(startedOn);
  const paymentRef = await submitPayment(unit, owner, { testNumber: TEST_NUMBERS.approvedBank });
  demo.setClock(addCalendarDays(startedOn, BANK_SETTLEMENT_DAY_COUNT), '21:00');
  await owner.call(endpoints.confirmPayment, { paymentRef });
}

async function payBalance(demo: Demo, unit: UnitHandle, date: CalendarDate, monthAge: number): Promise<void> {
  const isOnApp = DEMO_HOUSEHOLDS.some((household) => household.label === unit.label && household.isOnApp);
  demo.setClock(date, '18:30');
  if (!isOnApp || monthAge >= ONLINE_MONTH_COUNT) {
    await payByCheck(demo, unit, date, monthAge);
  } else if (BANK_PAYER_LABELS.includes(unit.label)) {
    await payByBank(demo, unit, getMonthStart(date));
  } else if (!AUTOPAY_LABELS.includes(unit.label)) {
    await payOnline(unit, demo.getOwner(unit.label));
  }
}

async function enrollAutopayUnits(demo: Demo, firstDueDate: CalendarDate): Promise<void> {
  for (const [index, label] of AUTOPAY_LABELS.entries()) {
    demo.setClock(addCalendarDays(firstDueDate, index - AUTOPAY_LABELS.length));
    await enrollInAutopay(demo.getUnit(label), demo.getOwner(label));
  }
}

async function seedMonth(demo: Demo, monthAge: number): Promise<void> {
  const dueDate = addCalendarMonths(getMonthStart(demo.today), -monthAge);
  const lateLabels = LATE_LABELS_BY_MONTH_AGE[monthAge] ?? [];
  const nonDelinquentUnits = demo.units.filter(
    ({ label }) => monthAge >= (UNPAID_MONTH_COUNTS[label] ?? 0) && !lateLabels.includes(label),
  );

  if (monthAge === ONLINE_MONTH_COUNT - 1) {
    await enrollAutopayUnits(demo, dueDate);
  }
  demo.setClock(dueDate, '00:05');
  await runDuesJob(demo.server.context);
  await runAutopayJob(demo.server.context);
  for (const [index, unit] of nonDelinquentUnits.entries()) {
    const date = addCalendarDays(
      dueDate,
      Math.floor((index * ON_TIME_PAYMENT_DAY_COUNT) / nonDelinquentUnits.length),
    );
    await payBalance(demo, unit, date < demo.today ? date : demo.today, monthAge);
  }
  demo.setClock(addCalendarDays(dueDate, LATE_FEE_DAY_OFFSET), '00:05');
  await runLateFeeJob(demo.server.context);
  for (const label of lateLabels) {
    await payBalance(demo, demo.getUnit(label), addCalendarDays(dueDate, LATE_PAYMENT_DAY_OFFSET), monthAge);
  }
}

export async function seedLedgerHistory(demo: Demo): Promise<void> {
  for (let monthAge = HISTORY_MONTH_COUNT - 1; monthAge >= 0; monthAge -= 1) {
    await seedMonth(demo, monthAge);
  }
  const prepaidUnit = demo.getUnit(PREPAID_UNIT_LABEL);
  demo.setClock(demo.today);
  await recordCheck(prepaidUnit, {
    amountCents: prepaidUnit.duesCents * PREPAID_MONTH_COUNT,
    receivedOn: demo.today,
  });
  await demo.community.board.call(endpoints.createBulkCharge, {
    selection: { type: 'units', unitIds: ASSESSED_UNIT_LABELS.map((label) => demo.getUnit(label).id) },
    type: 'special_assessment',
    memo: 'Balcony repair',
    amountCents: ASSESSMENT_CENTS,
    dueDate: addCalendarMonths(getMonthStart(demo.today), ASSESSMENT_NOTICE_MONTH_COUNT),
  });
  // Delivering eight months of receipts would only slow the seed down.
  await demo.server.context.jobQueue.deleteAllJobs();
}
