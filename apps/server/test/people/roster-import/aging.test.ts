import { countDaysBetween } from '@hoa/contract';
import { expect, test } from 'vitest';
import { matchRowMessage, parseFirstUnit, parseLines } from './support';

const AS_OF_DATE = '2027-03-10';

/** Returns the cents of each opening charge by its age in days. */
async function parseCentsByAge(headers, values) {
  const unit = await parseFirstUnit([`Unit,Owner,${headers}`, `1,Ana Silva,${values}`], {
    asOfDate: AS_OF_DATE,
  });
  return Object.fromEntries(
    unit.openingCharges.map(({ dueDate, amountCents }) => [
      countDaysBetween(dueDate, AS_OF_DATE),
      amountCents,
    ]),
  );
}

test.each([
  'Current,31 - 60,61 - 90,91 and over',
  'Current,30 Days,60 Days,90 Days',
  '0-30,31-60,61-90,> 90',
  'Under 30,Over 30,Over 60,Over 90',
  'Current,31–60 days past due,61–90 days past due,90+ past due',
])('gives each bucket of %j its lowest age', async (headers) => {
  expect(await parseCentsByAge(`${headers},Total`, '1,2,3,4,10')).toEqual({
    0: 100,
    31: 200,
    61: 300,
    91: 400,
  });
});

test('sums the buckets of a report without a total', async () => {
  expect(await parseFirstUnit(['Unit,1-30,31-60', '1,20,30'])).toMatchObject({ balanceCents: 5000 });
});

test('applies a negative bucket to the oldest debt', async () => {
  expect(await parseCentsByAge('Current,1-30,31-60,Total', '-50,200,200,350')).toEqual({
    1: 20000,
    31: 15000,
  });
});

test('dates the part of a balance outside the buckets at the as-of date', async () => {
  expect(await parseCentsByAge('Balance,Over 90 days', '500,300')).toEqual({ 0: 20000, 91: 30000 });
});

test("reads the buckets that follow a tenant's column", async () => {
  expect(await parseCentsByAge('Tenant,Current,31-60', 'Bo Lund,1,2')).toEqual({ 0: 100, 31: 200 });
});

test('ignores the age in a row without a debt', async () => {
  expect((await parseLines(['Unit,Balance,Days late', '1,0,Paid up'])).errors).toEqual([]);
});

test('gives a credit no charges', async () => {
  expect(await parseCentsByAge('Current,31-60,Total', '-75,25,-50')).toEqual({});
});

test.each([
  ['Days late', '99'],
  ['Days Past Due', '99 days'],
  ['Past due since', '12/1/2026'],
  ['Delinquent since', '12/1/26'],
  ['Owing since', '2026-12-01'],
  ['Unpaid since', '"Dec 1, 2026"'],
  ['Late since', 'December 2026'],
  ['Oldest due date', '1-Dec-26'],
])('reads %j of %j as 99 days', async (header, value) => {
  expect(await parseCentsByAge(`Balance,${header}`, `600,${value}`)).toEqual({ 99: 60000 });
});

test.each(['last fall', '3/11/2027', '31/12/2026', '46000'])(
  'reports a debt that is late since %j',
  async (value) => {
    const { errors } = await parseLines(['Unit,Balance,Late since', `1,600,${value}`], {
      asOfDate: AS_OF_DATE,
    });

    expect(errors).toEqual([matchRowMessage(2, value)]);
  },
);
