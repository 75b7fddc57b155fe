import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { listLabels, matchRowMessage, parseFirstUnit, parseLines } from './support';

const HEADERS_BY_FIELD = {
  owner_name: ['OWNER(S)', 'Homeowner', 'owner_name', 'Co-Owner', 'Name (Last, First)', 'Owner #2'],
  first_name: ['First Name', 'First', 'Owner1FirstName'],
  last_name: ['Surname', 'Last'],
  email: ['E-mail', 'Email Address', 'Spouse email', 'Login email'],
  phone: ['Phone #', 'Cell', 'Home Phone'],
  street_address: ['Address', 'Property Address'],
  mailing_address: ['Mailing Address', 'Owner address', 'Billing City'],
  dues: ['2027 Monthly Dues ($)', 'HOA Fee', 'Assessment'],
  balance: [
    'Balance as of 12/31/2026',
    'Amount Due',
    'Dues owed',
    'Past due',
    'Balance (Credit)',
    'Amount Owed (Credit)',
    'Starting Bal',
  ],
  credit: ['Prepaid', 'Credit balance'],
  notes: ['Notes', 'Comments', 'Board remarks'],
  ignored: ['Unit Type', 'Email opt-in', 'Late Fee', 'Special Assessment', 'Dues Paid', 'Due Date'],
};

test.each(
  Object.entries(HEADERS_BY_FIELD).flatMap(([field, headers]) => headers.map((header) => [header, field])),
)('maps %j to %s', async (header, expectedField) => {
  expect((await parseLines([`Lot No.,"${header}"`, '1,'])).columns[1].field).toBe(expectedField);
});

test('takes the resident for the owner beside a spouse', async () => {
  const roster = await parseLines(['Unit,Resident,Spouse', '1,Ana Silva,Bo Silva']);

  expect(roster.units[0].residents).toMatchObject([{ name: 'Ana Silva' }, { name: 'Bo Silva' }]);
});

test.each([
  ['Contact', 'ana@example.com', 'email'],
  ['Contact', '(603) 555-0110', 'phone'],
  ['Co-owner?', 'No', 'ignored'],
])('maps %j with the value %j to %s', async (header, value, expectedField) => {
  expect((await parseLines([`Unit,${header}`, `1,${value}`])).columns[1].field).toBe(expectedField);
});

test('refuses a column of cents', async () => {
  expect((await parseLines(['unit,dues_cents', '1,20000'])).errors).toEqual([
    matchRowMessage(1, 'is in cents'),
  ]);
});

test('applies a manual mapping to unknown headers', async () => {
  const roster = await parseLines(['Casa,Cuota', '7,200'], { columnFields: ['label', 'dues'] });

  expect(roster.units).toMatchObject([{ label: '7', duesCents: 20000 }]);
});

describe('label', () => {
  test.each([
    ['the unit', ['Address,Unit', '5 Elm St,1', '7 Elm St,2'], ['1', '2']],
    [
      'the address without units',
      ['Account,Address', '81,5 Elm St', '82,7 Elm St'],
      ['5 Elm St', '7 Elm St'],
    ],
    [
      'the address when units are blank',
      ['Unit,Address,Dues', ',5 Elm St,1', ',7 Elm St,1'],
      ['5 Elm St', '7 Elm St'],
    ],
    ['the house number and street', ['House #,Street', '5,Elm St', '5,Oak St'], ['5 Elm St', '5 Oak St']],
    ['a plain number and the street', ['No.,Street', '5,Elm St', '7,Elm St'], ['5 Elm St', '7 Elm St']],
    [
      'the street without a row counter',
      ['No.,Street', '1,5 Elm St', '2,7 Elm St'],
      ['5 Elm St', '7 Elm St'],
    ],
    ['the phase and lot', ['Phase,Lot', 'I,1', 'II,1'], ['I 1', 'II 1']],
    ['the building and unit', ['Unit,Bldg', '1,A', '1,B'], ['A 1', 'B 1']],
    [
      'the address and unit',
      ['Unit,Address', 'A,5 Elm', 'B,5 Elm', 'A,7 Elm'],
      ['5 Elm A', '5 Elm B', '7 Elm A'],
    ],
    [
      'the unit and its merged building',
      ['Bldg,Unit', 'A,1', ',2', 'B,1', ',2'],
      ['A 1', 'A 2', 'B 1', 'B 2'],
    ],
    [
      'the house number and its merged street',
      ['House #,Street', '5,Elm St', '7,'],
      ['5 Elm St', '7 Elm St'],
    ],
    ['the account as a last resort', ['Account #,Dues', '81,200'], ['81']],
  ])('is %s', async (_source, lines, expectedLabels) => {
    expect(listLabels(await parseLines(lines))).toEqual(expectedLabels);
  });

  test('includes the building when only one unit number repeats', async () => {
    const lines = ['Bldg,Unit', ...range(1, 13).map((unitNumber) => `A,${unitNumber}`), 'B,1'];

    expect(listLabels(await parseLines(lines))).toContain('B 1');
  });

  test("is not the association's name", async () => {
    expect((await parseLines(['Property,Owner', 'Elm Park,Ana Silva', 'Elm Park,Bo Lund'])).errors).toEqual([
      matchRowMessage(1, 'Choose the column'),
    ]);
  });

  test('must be chosen when no column tells homes apart', async () => {
    expect((await parseLines(['Owner,Dues', 'Ana Silva,200'])).errors).toEqual([
      matchRowMessage(1, 'Choose the column'),
    ]);
  });
});

describe('dues', () => {
  test.each([
    [1, 10000],
    [3, 30000],
    [6, 60000],
    [12, 120000],
  ])('come from the column for a period of %i months', async (billingPeriodMonths, expectedCents) => {
    const lines = ['Unit,Annual Dues,Semi-annual Dues,Quarterly Dues,Monthly Dues', '1,1200,600,300,100'];

    expect((await parseFirstUnit(lines, { billingPeriodMonths })).duesCents).toBe(expectedCents);
  });

  test('are not taken from a column for another period', async () => {
    expect((await parseLines(['Unit,Annual Dues', '1,1200'])).errors).toEqual([
      matchRowMessage(1, 'bills every month'),
    ]);
  });

  test('may name the billing period after the amount', async () => {
    expect(await parseLines(['Unit,Dues', '1,$85/mo'])).toMatchObject({
      units: [{ duesCents: 8500 }],
      errors: [],
    });
  });

  test.each(['1,600,Quarterly', '1,600 per quarter,'])(
    'are refused for another period in %j',
    async (line) => {
      expect((await parseLines(['Unit,Dues,Frequency', line])).errors).toEqual([
        matchRowMessage(2, 'bills every month'),
      ]);
    },
  );

  test('must be chosen between equally likely columns', async () => {
    expect((await parseLines(['Unit,2026 Dues,2027 Dues', '1,190,200'])).errors).toEqual([
      matchRowMessage(1, '“2026 Dues” and “2027 Dues”'),
    ]);
  });
});
