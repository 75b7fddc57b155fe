import { addCalendarDays, addCalendarMonths, getMonthStart, type CalendarDate } from '@hoa/contract';
import { runDuesJob, runLateFeeJob } from '../../src/modules/dues';
import { getBalanceCents, recordCheck, type UnitHandle } from '../factories';
import { HISTORY_MONTH_COUNT, type Demo } from './demo';

/** How many of the latest months each delinquent unit has left unpaid. */
const UNPAID_MONTH_COUNTS: Record<string, number> = { '12C': 4, '7A': 2, '4B': 1, '9D': 1, '6B': 1, '3C': 1 };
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

async function payBalance(
  demo: Demo,
  unit: UnitHandle,
  receivedOn: CalendarDate,
  monthAge: number,
): Promise<void> {
  demo.setClock(receivedOn, '18:30');
  const checkNumber = String(FIRST_CHECK_NUMBER + demo.units.indexOf(unit) * HISTORY_MONTH_COUNT - monthAge);
  await recordCheck(unit, { amountCents: await getBalanceCents(unit), receivedOn, checkNumber });
}

async function seedMonth(demo: Demo, monthAge: number): Promise<void> {
  const dueDate = addCalendarMonths(getMonthStart(demo.today), -monthAge);
  const lateLabels = LATE_LABELS_BY_MONTH_AGE[monthAge] ?? [];
  const punctualUnits = demo.units.filter(
    ({ label }) => monthAge >= (UNPAID_MONTH_COUNTS[label] ?? 0) && !lateLabels.includes(label),
  );

  demo.setClock(dueDate, '00:05');
  await runDuesJob(demo.server.context);
  for (const [index, unit] of punctualUnits.entries()) {
    const date = addCalendarDays(
      dueDate,
      Math.floor((index * ON_TIME_PAYMENT_DAY_COUNT) / punctualUnits.length),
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
  // Delivering eight months of receipts would only slow the seed down.
  await demo.server.context.jobQueue.deleteAllJobs();
}
