import { parseUnitList } from '../../../src/features/people/units/parse-unit-list';

test.each(['1A\n1B', '1A, 1B,', '1A;1B', '1A 1B', '\r\n 1A \r\n\r\n1B\r\n', 'Units:\n1A\t1B'])(
  'reads %j as two units',
  (text) => {
    expect(parseUnitList(text)).toEqual({ units: [{ label: '1A' }, { label: '1B' }] });
  },
);

test.each([
  '1A $1,250',
  '1A, 1,250.00',
  '1A,1250',
  '1A; 1,250',
  '1A\t1250',
  '1A 1250',
  '1A - $1250',
  '1A: 1250',
  'UNIT, Dues\n1A, 1250',
])('reads %j as a unit with its dues', (text) => {
  expect(parseUnitList(text)).toEqual({ units: [{ label: '1A', duesCents: 125000 }] });
});

test.each([
  ['12  Oak Lane', [{ label: '12 Oak Lane' }]],
  ['Lot 200', [{ label: 'Lot 200' }]],
  ['101,102,103', [{ label: '101' }, { label: '102' }, { label: '103' }]],
  ['PH, 101, 102', [{ label: 'PH' }, { label: '101' }, { label: '102' }]],
  ['007\t200', [{ label: '007', duesCents: 20000 }]],
  [
    '101, 102 $175',
    [
      { label: '101', duesCents: 17500 },
      { label: '102', duesCents: 17500 },
    ],
  ],
])('reads %j as %j', (text, expectedUnits) => {
  expect(parseUnitList(text).units).toEqual(expectedUnits);
});

test.each([
  [' \n,\n', 'Enter at least one unit.'],
  ['101, 200', 'Is “101, 200” two units, or a unit and its dues?'],
  ['1A $2oo', "“$2oo” isn't an amount."],
])('refuses %j with %j', (text, expectedMessage) => {
  expect(parseUnitList(text).errorMessage).toContain(expectedMessage);
});
