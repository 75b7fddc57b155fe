import { duesEndpoints, endpoints, ledgerEndpoints, unitEndpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCharge, createCommunity, createResident, createUnit, recordCheck, sellUnit } from '../support';
import { createUnitFixture } from './support';

const RESIDENT_ENDPOINT_NAMES = ['getLedger', 'getLedgerEntry'];
const ENDPOINT_NAMES = Object.keys({ ...unitEndpoints, ...ledgerEndpoints, ...duesEndpoints });
const BOARD_ENDPOINT_NAMES = ENDPOINT_NAMES.filter((name) => !RESIDENT_ENDPOINT_NAMES.includes(name));
const RECORD_ENDPOINT_NAMES = ENDPOINT_NAMES.filter((name) =>
  /:(unit|entry|resident)Id/.test(endpoints[name].url),
);

/** Returns one input that is valid for each of `RECORD_ENDPOINT_NAMES`. */
async function createRecordInput(unit) {
  const payment = { amountCents: 100, receivedOn: '2027-03-10', paymentMethod: 'check' };
  const { id: entryId } = await recordCheck(unit, payment);
  const { id: residentId } = await unit.community.board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Tom',
  });
  return {
    ...payment,
    unitId: unit.id,
    entryId,
    residentId,
    name: 'Tom',
    reason: 'Test',
    type: 'other',
    dueDate: '2027-03-10',
  };
}

async function createSoldUnit() {
  const { unit } = await createUnitFixture();
  const seller = await createResident(unit);
  const sellerCharge = await createCharge(unit, { dueDate: '2027-03-01' });
  const { buyerOwnershipId } = await sellUnit(unit, '2027-03-05');
  return {
    unit,
    seller,
    sellerCharge,
    buyer: await createResident({ ...unit, ownershipId: buyerOwnershipId }),
  };
}

test.each(BOARD_ENDPOINT_NAMES)('%s refuses a resident of the unit', async (endpointName) => {
  const { unit } = await createUnitFixture();
  const resident = await createResident(unit);

  const response = await resident.send(endpoints[endpointName], await createRecordInput(unit));

  expect(response.statusCode).toBe(403);
});

test.each(RECORD_ENDPOINT_NAMES)("%s does not find another community's record", async (endpointName) => {
  const { server, unit } = await createUnitFixture();
  const otherCommunity = await createCommunity(server);

  const response = await otherCommunity.board.send(endpoints[endpointName], await createRecordInput(unit));

  expect(response.statusCode).toBe(404);
});

test("refuses a resident a neighbor's entry", async () => {
  const { community, unit } = await createUnitFixture();
  const charge = await createCharge(unit);
  const neighbor = await createResident(await createUnit(community, { label: '7A' }));

  const response = await neighbor.send(endpoints.getLedgerEntry, { entryId: charge.id });

  expect(response.statusCode).toBe(403);
});

test("refuses a buyer the seller's entry", async () => {
  const { buyer, sellerCharge } = await createSoldUnit();

  const response = await buyer.send(endpoints.getLedgerEntry, { entryId: sellerCharge.id });

  expect(response.statusCode).toBe(403);
});

test("refuses a buyer the seller's ledger", async () => {
  const { unit, buyer } = await createSoldUnit();

  const response = await buyer.send(endpoints.getLedger, { unitId: unit.id, ownershipId: unit.ownershipId });

  expect(response.statusCode).toBe(403);
});

test("refuses a seller the buyer's ledger", async () => {
  const { unit, seller } = await createSoldUnit();

  const response = await seller.send(endpoints.getLedger, { unitId: unit.id });

  expect(response.statusCode).toBe(403);
});
