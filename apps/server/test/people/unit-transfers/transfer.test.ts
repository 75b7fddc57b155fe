import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { selectIsAutopayEnrolled } from '../../../src/modules/money/autopay';
import {
  createCharge,
  createCommunity,
  createResident,
  createTestServer,
  createUnit,
  getBalanceCents,
  getLedger,
  recordCheck,
  runJob,
} from '../../support';

async function createUnitForSale(now = '2027-03-20T17:00:00Z') {
  return createUnit(await createCommunity(await createTestServer({ now }), { lateFeeCents: 2500 }));
}

function sendSale(unit, fields = {}) {
  const sale = { unitId: unit.id, closingDate: '2027-02-15', buyer: { name: 'Ines Duarte' }, ...fields };
  return unit.community.board.send(endpoints.transferUnit, sale);
}

function getUnitDetail(unit) {
  return unit.community.board.call(endpoints.getUnit, { unitId: unit.id });
}

test('makes the buyer the only resident', async () => {
  const unit = await createUnitForSale();
  await createResident(unit, { name: 'Dana Reyes' });

  await sendSale(unit, { buyer: { name: 'Ines Duarte', email: 'Ines@example.com' } });

  expect((await getUnitDetail(unit)).residents).toMatchObject([
    { name: 'Ines Duarte', email: 'ines@example.com' },
  ]);
});

test('moves only the dues that fell due after closing', async () => {
  const unit = await createUnitForSale();
  await createCharge(unit, { amountCents: 19000, dueDate: '2027-02-01' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  await createCharge(unit, { type: 'fine', amountCents: 5000, dueDate: '2027-03-05' });

  const response = await sendSale(unit, { closingDate: '2027-02-01' });

  expect(response.body).toMatchObject({ sellerBalanceCents: 24000, buyerBalanceCents: 20000 });
});

test("keeps the period and due date of the buyer's dues", async () => {
  const unit = await createUnitForSale();
  await createCharge(unit, { dueDate: '2027-03-01' });

  await sendSale(unit, { closingDate: '2027-02-15' });

  expect((await getLedger(unit)).items).toMatchObject([{ title: 'March dues', dueDate: '2027-03-01' }]);
});

test('leaves the seller a credit for moved dues that they paid', async () => {
  const unit = await createUnitForSale();
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-01' });

  const response = await sendSale(unit, { closingDate: '2027-02-15' });

  expect(response.body).toMatchObject({ sellerBalanceCents: -20000, buyerBalanceCents: 20000 });
});

test('voids the late fee of moved dues', async () => {
  const unit = await createUnitForSale('2027-03-20T17:00:00Z');
  await createCharge(unit, { dueDate: '2027-03-01' });
  await runJob(unit.community.server, 'late-fees');

  await sendSale(unit, { closingDate: '2027-02-15' });

  const { items } = await unit.community.board.call(endpoints.getLedger, {
    unitId: unit.id,
    ownershipId: unit.ownershipId,
  });
  expect(items).toMatchObject([
    { type: 'late_fee', status: 'void' },
    { type: 'dues', status: 'void' },
  ]);
});

test.each([
  { now: '2027-04-04T17:00:00Z', expectedCents: 20000 },
  { now: '2027-04-05T17:00:00Z', expectedCents: 22500 },
])(
  "counts the buyer's grace period from the day the sale is recorded: $now",
  async ({ now, expectedCents }) => {
    const unit = await createUnitForSale('2027-03-20T17:00:00Z');
    await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
    await sendSale(unit, { closingDate: '2027-02-15' });

    await runJob(unit.community.server, 'late-fees', now);

    expect(await getBalanceCents(unit)).toBe(expectedCents);
  },
);

test('bills the next dues to the buyer', async () => {
  const unit = await createUnitForSale('2027-03-20T17:00:00Z');
  await sendSale(unit);

  await runJob(unit.community.server, 'dues', '2027-04-01T17:00:00Z');

  expect(await getUnitDetail(unit)).toMatchObject({
    balanceCents: 20000,
    formerOwnerships: [{ balanceCents: 0 }],
  });
});

test('previews the amounts of a sale', async () => {
  const unit = await createUnitForSale('2027-03-20T17:00:00Z');
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-02-01' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  await runJob(unit.community.server, 'late-fees');

  const preview = await unit.community.board.call(endpoints.previewUnitTransfer, {
    unitId: unit.id,
    closingDate: '2027-02-15',
  });

  expect(preview).toEqual({ movedDuesCents: 20000, voidedLateFeeCents: 2500, sellerBalanceCents: 22500 });
});

test("ends the seller's access to the unit", async () => {
  const unit = await createUnitForSale();
  const seller = await createResident(unit);

  await sendSale(unit);

  expect((await seller.send(endpoints.getLedger, { unitId: unit.id })).statusCode).toBe(403);
});

test("ends the seller's autopay", async () => {
  const unit = await createUnitForSale();
  await enrollInAutopay(unit, await createResident(unit));

  await sendSale(unit);

  const { database } = unit.community.server.context;
  const enrolledOwnerships = database
    .selectFrom('ownerships')
    .select('id')
    .where(selectIsAutopayEnrolled('ownerships.id'));
  expect(await enrolledOwnerships.execute()).toEqual([]);
});

test('refuses a closing date in the future', async () => {
  const unit = await createUnitForSale('2027-03-21T02:00:00Z');

  const response = await sendSale(unit, { closingDate: '2027-03-21' });

  expect(response.body.fieldErrors).toEqual({ closingDate: "The closing date can't be in the future." });
});

test('refuses a closing date before the previous sale', async () => {
  const unit = await createUnitForSale();
  await sendSale(unit, { closingDate: '2027-02-15' });

  const response = await sendSale(unit, { closingDate: '2027-02-14' });

  expect(response.body.fieldErrors.closingDate).toContain('February 15, 2027');
});

test('records a concurrently repeated sale once', async () => {
  const unit = await createUnitForSale();
  const id = randomUUID();

  const responses = await Promise.all([sendSale(unit, { id }), sendSale(unit, { id })]);

  expect(responses.map((response) => response.statusCode)).toEqual([200, 200]);
  expect((await getUnitDetail(unit)).formerOwnerships).toHaveLength(1);
});

test('refuses a second sale by the same seller', async () => {
  const unit = await createUnitForSale();
  await sendSale(unit, { sellerOwnershipId: unit.ownershipId });

  const response = await sendSale(unit, { sellerOwnershipId: unit.ownershipId });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'already_sold' } });
});
