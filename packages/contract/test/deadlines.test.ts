import { describe, expect, test } from 'vitest';
import { buildUsualDeadlines, getNextOccurrenceDate } from '../src';

test.each([
  ['2027-04-15', 15, 12, '2028-04-15'],
  ['2027-01-31', 31, 1, '2027-02-28'],
  ['2027-02-28', 31, 1, '2027-03-31'],
  ['2027-02-28', 28, 1, '2027-03-28'],
  ['2028-02-29', 29, 12, '2029-02-28'],
  ['2027-04-15', 15, 0, null],
  ['2199-04-15', 15, 12, null],
])('after %s, day %i of every %i months is %s', (dueOn, dueDay, recurrenceMonths, expectedDate) => {
  expect(getNextOccurrenceDate({ dueOn, dueDay, recurrenceMonths })).toBe(expectedDate);
});

describe('the usual deadlines', () => {
  function findDeadline(kind, calendar) {
    return buildUsualDeadlines({ today: '2027-03-10', fiscalYearStartMonth: 1, ...calendar }).find(
      (deadline) => deadline.kind === kind,
    );
  }

  test.each([
    ['tax_return', { fiscalYearStartMonth: 1 }, '2027-04-15'],
    ['tax_return', { fiscalYearStartMonth: 7 }, '2027-10-15'],
    ['tax_return', { fiscalYearStartMonth: 10 }, '2028-01-15'],
    ['tax_return', { today: '2027-04-15' }, '2027-04-15'],
    ['tax_return', { today: '2027-04-16' }, '2028-04-15'],
    ['forms_1099', { fiscalYearStartMonth: 7 }, '2028-01-31'],
    ['budget', { fiscalYearStartMonth: 1 }, '2027-11-15'],
    ['budget', { fiscalYearStartMonth: 7 }, '2027-05-15'],
    ['insurance', { fiscalYearStartMonth: 7 }, '2027-07-01'],
    ['meeting_notice', { annualMeetingDate: '2027-11-18' }, '2027-11-04'],
    ['meeting_notice', { annualMeetingDate: '2025-05-20' }, '2027-05-06'],
    ['annual_report', { annualMeetingDate: '2027-11-18' }, '2027-12-18'],
  ])('%s with %j is due on %s', (kind, calendar, expectedDate) => {
    expect(findDeadline(kind, calendar).dueOn).toBe(expectedDate);
  });

  test('the notice is an estimate without an annual meeting', () => {
    expect(findDeadline('meeting_notice').isEstimate).toBe(true);
  });
});
