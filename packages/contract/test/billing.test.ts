import { expect, test } from 'vitest';
import {
  applyDuesChange,
  formatBillingPeriod,
  getBillingPeriod,
  getFirstDueDateAfter,
  getFollowingDueDate,
  getLateFeeDate,
  getNextScheduledDues,
  getRescheduledDueDate,
  getUpcomingDueDate,
  listUnbilledPeriods,
  prorateDuesCents,
} from '../src';

function buildPeriod(startMonth, endMonth) {
  return { periodStart: `${startMonth}-01`, periodEnd: `${endMonth}-01` };
}

test.each([
  ['2027-03-14', '2027-03-15'],
  ['2027-03-15', '2027-04-15'],
  ['2027-12-31', '2028-01-15'],
])('the first 15th after %s is %s', (date, expectedDate) => {
  expect(getFirstDueDateAfter(date, 15)).toBe(expectedDate);
});

test.each([
  ['2027-03-31', buildPeriod('2027-01', '2027-04')],
  ['2027-04-01', buildPeriod('2027-04', '2027-07')],
  ['2027-12-31', buildPeriod('2027-10', '2028-01')],
])('finds the quarter that contains %s', (date, expectedPeriod) => {
  expect(getBillingPeriod({ nextDueDate: '2027-04-15', billingPeriodMonths: 3 }, date)).toEqual(
    expectedPeriod,
  );
});

test.each([
  ['March', buildPeriod('2027-03', '2027-04')],
  ['Jan–Mar', buildPeriod('2027-01', '2027-04')],
  ['2027', buildPeriod('2027-01', '2028-01')],
  ['2027–2028', buildPeriod('2027-07', '2028-07')],
])('names the period %s', (expectedName, period) => {
  expect(formatBillingPeriod(period)).toBe(expectedName);
});

test('dates the late fee on the day after the grace period', () => {
  expect(getLateFeeDate('2027-03-01', 15)).toBe('2027-03-17');
});

test('moves to the current due day after a due date on the previous one', () => {
  const schedule = { nextDueDate: '2027-03-15', dueDay: 5, billingPeriodMonths: 1 };

  expect(getFollowingDueDate(schedule, '2027-03-15')).toBe('2027-04-05');
});

test('advances a stale due date past today', () => {
  const schedule = { nextDueDate: '2027-01-01', dueDay: 1, billingPeriodMonths: 3 };

  expect(getUpcomingDueDate(schedule, '2027-04-01')).toBe('2027-07-01');
});

test.each([
  [{ dueDay: 20 }, '2027-03-20'],
  [{ dueDay: 10 }, '2027-03-15'],
  [{ dueDay: 1, firstDueMonth: '2027-07-01' }, '2027-07-01'],
])('on March 10, %j reschedules March 15 to %s', (change, expectedDate) => {
  expect(getRescheduledDueDate('2027-03-15', change, '2027-03-10')).toBe(expectedDate);
});

test.each([
  [18, '2027-01-28'],
  [19, '2027-01-19'],
])('on January 9, a move to day %i reschedules January 28 to %s', (dueDay, expectedDate) => {
  expect(getRescheduledDueDate('2027-01-28', { dueDay }, '2027-01-09')).toBe(expectedDate);
});

test.each([
  ['April', buildPeriod('2027-04', '2027-05'), { dueDate: '2027-05-15', amountCents: 40000 }],
  ['the quarter', buildPeriod('2027-04', '2027-07'), { dueDate: '2027-07-15', amountCents: 60000 }],
  ['a later quarter', buildPeriod('2027-10', '2028-01'), { dueDate: '2027-04-15', amountCents: 60000 }],
])('finds the next quarterly dues after %s was billed by hand', (_, billedPeriod, expectedDues) => {
  const schedule = { nextDueDate: '2027-04-15', dueDay: 15, billingPeriodMonths: 3, duesCents: 60000 };

  const dues = getNextScheduledDues({
    ...schedule,
    scheduledChanges: [],
    billedPeriods: [billedPeriod],
    pendingBill: null,
  });

  expect(dues).toMatchObject(expectedDues);
});

test.each([
  ['nothing', [], [buildPeriod('2027-04', '2027-07')]],
  ['its first month', [buildPeriod('2027-04', '2027-05')], [buildPeriod('2027-05', '2027-07')]],
  [
    'its second month',
    [buildPeriod('2027-05', '2027-06')],
    [buildPeriod('2027-04', '2027-05'), buildPeriod('2027-06', '2027-07')],
  ],
  ['a month and its year', [buildPeriod('2027-05', '2027-06'), buildPeriod('2027-01', '2028-01')], []],
])('lists the unbilled parts of a quarter after billing %s', (_, billedPeriods, expectedPeriods) => {
  expect(listUnbilledPeriods(buildPeriod('2027-04', '2027-07'), billedPeriods)).toEqual(expectedPeriods);
});

test('prorates dues to the nearest cent', () => {
  expect(prorateDuesCents(50000, 3, 1)).toBe(16667);
});

test('rounds a percentage increase to the nearest cent', () => {
  expect(applyDuesChange(17533, { type: 'increase', basisPoints: 350 })).toBe(18147);
});
