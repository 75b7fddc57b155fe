import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { createViolation } from '../../../dev/violation-factories';
import { createUnitFixture, voidEntry } from '../../money/ledger/support';
import { listAuditEvents } from '../../platform/audit-log/support';
import {
  addRosterOwner,
  createCharge,
  createResident,
  createUnit,
  getSentEmails,
  recordCheck,
  sellUnit,
} from '../../support';
import { canReadLedger, createApplicant, joinUnit } from '../members/support';
import { previewRemoval, removeUnit } from './support';

test('deletes a unit without records, which frees its label', async () => {
  const { community, board, unit } = await createUnitFixture();
  await addRosterOwner(unit);

  await removeUnit(unit);

  expect((await board.send(endpoints.getUnit, { unitId: unit.id })).statusCode).toBe(404);
  expect(await createUnit(community, { label: '4B' })).toMatchObject({ label: '4B' });
});

test('deletes a unit that an announcement failed to reach', async () => {
  const { server, board, unit } = await createUnitFixture();
  await board.call(endpoints.createAnnouncement, { title: 'Paving', text: 'On Monday.' });
  await getSentEmails(server);

  expect(await removeUnit(unit)).toEqual({ outcome: 'deleted' });
});

test.each([
  ['a void charge', async (unit) => voidEntry(unit, await createCharge(unit))],
  ['a former owner', (unit) => sellUnit(unit, '2027-03-10')],
  [
    'a note',
    ({ id, community }) => community.board.call(endpoints.createUnitNote, { unitId: id, text: 'Shed' }),
  ],
])('archives a unit with %s', async (_description, createRecord) => {
  const { unit } = await createUnitFixture();
  await createRecord(unit);

  expect(await removeUnit(unit)).toEqual({ outcome: 'archived' });
});

test('logs the removal with its reason', async () => {
  const { community, unit } = await createUnitFixture();

  await removeUnit(unit, { reason: 'Entered twice' });

  expect((await listAuditEvents(community))[0].summary).toBe('Deleted Unit 4B: Entered twice');
});

test('previews who loses the unit, and deletes nothing', async () => {
  const { unit } = await createUnitFixture();
  const resident = await createResident(unit, { name: 'Dana Reyes' });
  await addRosterOwner(unit, { name: 'Marco Reyes' });

  const preview = await previewRemoval(unit);

  expect(preview).toMatchObject({
    outcome: 'deleted',
    residentNames: ['Dana Reyes', 'Marco Reyes'],
    memberNames: ['Dana Reyes'],
  });
  expect(await canReadLedger(resident, unit)).toBe(true);
});

test('refuses a removal when someone joined after its preview', async () => {
  const { unit } = await createUnitFixture();
  const { previewHash } = await previewRemoval(unit);
  await createResident(unit);

  await expect(removeUnit(unit, { previewHash })).rejects.toThrow('preview_outdated');
});

async function createSellerDebt(unit) {
  await createCharge(unit);
  await sellUnit(unit, '2027-03-10');
}

async function createProcessingPayment(unit) {
  const charge = await createCharge(unit);
  await payOnline(unit, await createResident(unit), { testNumber: TEST_NUMBERS.approvedBank });
  await voidEntry(unit, charge);
}

function createOpenRequest({ id, community }) {
  return community.board.call(endpoints.createRequest, { unitId: id, title: 'Leak', category: 'plumbing' });
}

test.each([
  ['a debt', 'balance', (unit) => createCharge(unit)],
  ['a credit', 'balance', (unit) => recordCheck(unit, { amountCents: 100, receivedOn: '2027-03-10' })],
  ["a former owner's debt", 'balance', createSellerDebt],
  ['a processing payment', 'unsettled_payment', createProcessingPayment],
  ['an open request', 'request', createOpenRequest],
  ['an open violation', 'violation', (unit) => createViolation(unit, { photos: [] })],
])('refuses to remove a unit with %s', async (_description, expectedType, createBlocker) => {
  const { unit } = await createUnitFixture();
  await createBlocker(unit);

  await expect(removeUnit(unit)).rejects.toThrow('unit_not_removable');

  expect((await previewRemoval(unit)).blockers).toMatchObject([{ type: expectedType }]);
});

test('ends the membership of a resident who has no other unit, and tells them', async () => {
  const { server, unit } = await createUnitFixture();
  const resident = await createResident(unit);

  await removeUnit(unit);

  expect((await resident.call(endpoints.getMe)).memberships).toEqual([]);
  expect(await getSentEmails(server)).toMatchObject([
    { subject: 'Maple Court: Your access to Unit 4B has ended' },
  ]);
});

test('declines a request to join the unit', async () => {
  const { community, unit } = await createUnitFixture();
  await addRosterOwner(unit);
  const applicant = await createApplicant(community);
  await joinUnit(applicant, unit);

  await removeUnit(unit);

  expect((await applicant.call(endpoints.getMe)).memberships).toEqual([]);
});
