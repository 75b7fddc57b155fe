import { expect, test } from 'vitest';
import {
  addCalendarDays,
  countDaysBetween,
  formatInstant,
  formatRecentDate,
  getCalendarDate,
  getZonedInstant,
  isCalendarDate,
  isTimeZone,
} from '../src';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-3-1', false],
  ['0001-01-01', false],
])('isCalendarDate(%j) is %j', (text, isValid) => {
  expect(isCalendarDate(text)).toBe(isValid);
});

test.each([
  ['America/Indiana/Knox', true],
  ['UTC', true],
  ['America/Nowhere', false],
  ['+05:00', false],
])('isTimeZone(%j) is %j', (name, isValid) => {
  expect(isTimeZone(name)).toBe(isValid);
});

test.each([
  ['America/Denver', '2027-01-31'],
  ['Asia/Tokyo', '2027-02-01'],
])('reads the date of an instant in %s', (timeZone, expectedDate) => {
  expect(getCalendarDate('2027-02-01T06:30:00Z', timeZone)).toBe(expectedDate);
});

test.each([
  ['2027-03-13', '2027-03-13T12:00:00.000Z'],
  ['2027-03-14', '2027-03-14T11:00:00.000Z'],
])('applies daylight saving to 07:00 in New York on %s', (date, expectedInstant) => {
  expect(getZonedInstant(date, '07:00', 'America/New_York')).toBe(expectedInstant);
});

test('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-15', 16)).toBe('2028-03-02');
});

test('counts the days between two dates', () => {
  expect(countDaysBetween('2027-01-01', '2027-03-05')).toBe(63);
});

test.each([
  ['2026-12-02', 'Dec 2'],
  ['2026-03-02', 'Mar 2, 2026'],
])('formats %s as %j in March 2027', (date, expectedText) => {
  expect(formatRecentDate(date, '2027-03-10')).toBe(expectedText);
});

test('formats an instant in the given time zone', () => {
  expect(formatInstant('2027-02-01T06:30:00Z', 'America/Denver', 'dateTime')).toBe('Jan 31, 2027, 11:30 PM');
});
