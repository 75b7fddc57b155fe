import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { createCharge, createResident, getBalanceCents, getSentEmails, sellUnit } from '../../support';
import { createUnitFixture, voidEntry } from '../ledger/support';

const MARCH_DUES = { type: 'dues', amountCents: 20000, dueDate: '2027-03-01' };

test('refuses a second dues charge in a period', async () => {
  const { board, unit } = await createUnitFixture();
  await createCharge(unit, MARCH_DUES);

  const response = await board.send(endpoints.createCharge, {
    ...MARCH_DUES,
    unitId: unit.id,
    dueDate: '2027-03-31',
  });

  expect(response).toMatchObject({
    statusCode: 409,
    body: { fieldErrors: { dueDate: 'March dues are already posted' } },
  });
});

test('accepts one of two concurrent dues charges for a period', async () => {
  const { board, unit } = await createUnitFixture();
  const postDues = () => board.send(endpoints.createCharge, { ...MARCH_DUES, unitId: unit.id });

  const responses = await Promise.all([postDues(), postDues()]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
});

test('accepts dues that replace void ones', async () => {
  const { unit } = await createUnitFixture();
  await voidEntry(unit, await createCharge(unit, MARCH_DUES));

  await createCharge(unit, { ...MARCH_DUES, amountCents: 17500 });

  expect(await getBalanceCents(unit)).toBe(17500);
});

test('returns the first charge for a repeated id', async () => {
  const { unit } = await createUnitFixture();
  const charge = await createCharge(unit, { ...MARCH_DUES, id: randomUUID() });

  expect(await createCharge(unit, { ...MARCH_DUES, id: charge.id })).toEqual(charge);
});

test.each([
  ['amountCents', 0],
  ['amountCents', 200.5],
  ['amountCents', 100_000_000],
  ['dueDate', '2027-02-30'],
  ['type', 'tip'],
  ['memo', 'NUL \0'],
])('rejects a charge whose %s is %j', async (fieldName, value) => {
  const { board, unit } = await createUnitFixture();

  const response = await board.send(endpoints.createCharge, {
    ...MARCH_DUES,
    unitId: unit.id,
    [fieldName]: value,
  });

  expect(response).toMatchObject({
    statusCode: 400,
    body: { fieldErrors: { [fieldName]: expect.any(String) } },
  });
});

test.each([
  ['2027-04-01', 1],
  ['2027-03-01', 0],
])('on March 10, dues posted by hand for %s send %i e-mails', async (dueDate, expectedCount) => {
  const { server, unit } = await createUnitFixture({ today: '2027-03-10' });
  await createResident(unit);

  await createCharge(unit, { type: 'dues', dueDate });

  expect(await getSentEmails(server)).toHaveLength(expectedCount);
});

test.each([
  ['2027-03-01', '2027-03-01'],
  ['2027-03-02', '2027-04-01'],
])('on %s, proposes dues for %s', async (today, dueDate) => {
  const { board, unit } = await createUnitFixture({ today });

  expect(await board.call(endpoints.getDuesProposal, { unitId: unit.id })).toMatchObject({ dueDate });
});

test('proposes the period after one that is already billed', async () => {
  const { board, unit } = await createUnitFixture({ today: '2027-03-10' });
  await createCharge(unit, { dueDate: '2027-04-01' });

  const proposal = await board.call(endpoints.getDuesProposal, { unitId: unit.id });

  expect(proposal.dueDate).toBe('2027-05-01');
});

test('e-mails the owner about a single charge that is not dues', async () => {
  const { server, unit } = await createUnitFixture();
  await createResident(unit);

  await createCharge(unit, { type: 'other', memo: 'Pool key', amountCents: 1500, dueDate: '2027-04-01' });

  expect((await getSentEmails(server)).map(({ subject }) => subject)).toContain('Pool key for Unit 4B');
});

test("a charge with a former owner's ownershipId goes on that ledger", async () => {
  const { board, unit } = await createUnitFixture({ today: '2027-03-10' });
  const { id: unitId, ownershipId } = unit;
  await sellUnit(unit, '2027-03-10');

  await createCharge(unit, { ownershipId, type: 'other', amountCents: 10000, dueDate: '2027-03-10' });

  expect((await board.call(endpoints.getLedger, { unitId, ownershipId })).balanceCents).toBe(10000);
});

test('refuses dues for a former owner', async () => {
  const { board, unit } = await createUnitFixture({ today: '2027-03-10' });
  const { id: unitId, ownershipId } = unit;
  await sellUnit(unit, '2027-03-10');

  const { body } = await board.send(endpoints.createCharge, { ...MARCH_DUES, unitId, ownershipId });

  expect(body.fieldErrors).toEqual({ type: "Dues go to the home's current owner. Choose another type." });
});

test('tells an autopay payer that autopay does not take a charge other than dues', async () => {
  const { server, unit } = await createUnitFixture({ today: '2027-03-10' });
  await enrollInAutopay(unit, await createResident(unit));

  await createCharge(unit, { type: 'other', memo: 'Pool key', dueDate: '2027-04-01' });

  const { text } = (await getSentEmails(server)).find(({ subject }) => subject.startsWith('Pool key'));
  expect(text).toContain('Autopay takes only dues');
});
