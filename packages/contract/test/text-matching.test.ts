import * as v from 'valibot';
import { expect, test } from 'vitest';
import { emailField, isSameText, isSearchMatch } from '../src';

test.each([
  ['Muñoz', 'MUNOZ'],
  ['Muñoz', 'Mun\u0303oz'],
  ['O’Dell', "o'dell"],
  ['Smith–Jones', 'smith-jones'],
  ['“Bud” Łaski', '"bud" laski'],
  ['Ana\u00A0 Ortiz\u200B', 'Ana Ortiz'],
])('%s is the same text as %s', (firstText, secondText) => {
  expect(isSameText(firstText, secondText)).toBe(true);
});

test.each([
  ['Ana Ortiz', 'Anna Ortiz'],
  ['1-2', '12'],
])('%s differs from %s', (firstText, secondText) => {
  expect(isSameText(firstText, secondText)).toBe(false);
});

test.each([
  ['Charged $1,250.00', '1250', true],
  ['Walter Boyd', 'boyd walt', true],
  ['Walter Boyd', 'boyd ana', false],
])('searching %s for %s gives %s', (text, search, isMatch) => {
  expect(isSearchMatch(text, search)).toBe(isMatch);
});

test('a pasted e-mail address loses invisible characters and gets a straight apostrophe', () => {
  expect(v.parse(emailField, '\u200BPat.O’Day@example.com\u200E')).toBe("pat.o'day@example.com");
});
