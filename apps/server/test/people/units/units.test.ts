import { randomUUID } from 'node:crypto';
import { endpoints, LIMITS } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createUnitFixture } from '../../money/ledger/support';
import { createResident, createUnit, listResidents } from '../../support';

function buildUnits(labels) {
  return labels.map((label) => ({ label, duesCents: 20000 }));
}

async function countUnits(board) {
  return (await board.call(endpoints.listUnits)).summary.counts.all;
}

test('refuses a label that differs from another only in case', async () => {
  const { board } = await createUnitFixture();

  const response = await board.send(endpoints.createUnit, { label: ' 4b ', duesCents: 20000 });

  expect(response.body.fieldErrors).toEqual({ label: 'Unit 4b is already on the list.' });
});

test.each([[['7A', '4B']], [['7A', '7a']]])('adds none of the batch %j', async (labels) => {
  const { board } = await createUnitFixture();

  const response = await board.send(endpoints.createUnits, { units: buildUnits(labels) });

  expect(response.body.code).toBe('label_in_use');
  expect(await countUnits(board)).toBe(1);
});

test('adds a repeated batch once', async () => {
  const { board } = await createUnitFixture();
  const units = buildUnits(['7A', '7B']).map((unit) => ({ ...unit, id: randomUUID() }));
  await board.call(endpoints.createUnits, { units });

  await board.call(endpoints.createUnits, { units });

  expect(await countUnits(board)).toBe(3);
});

test('refuses a batch in which two units share an id', async () => {
  const { board } = await createUnitFixture();
  const id = randomUUID();
  const units = buildUnits(['7A', '7B']).map((unit) => ({ ...unit, id }));

  const response = await board.send(endpoints.createUnits, { units });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'id_in_use' } });
});

test('refuses a batch that takes the community past the unit limit', async () => {
  const { board } = await createUnitFixture();
  const labels = Array.from({ length: LIMITS.unitCount }, (_, index) => String(index));

  const response = await board.send(endpoints.createUnits, { units: buildUnits(labels) });

  expect(response.body.message).toBe('A community can have at most 10,000 units.');
});

test('changes only the given fields of a unit', async () => {
  const { community, board } = await createUnitFixture();
  const unit = await createUnit(community, { label: '7A', duesCents: 17500, streetAddress: '12 Oak Lane' });

  const updatedUnit = await board.call(endpoints.updateUnit, { unitId: unit.id, label: '7a' });

  expect(updatedUnit).toMatchObject({ label: '7a', duesCents: 17500, streetAddress: '12 Oak Lane' });
});

test("refuses to rename a unit to another's label", async () => {
  const { community, board, unit } = await createUnitFixture();
  await createUnit(community, { label: '7A' });

  const response = await board.send(endpoints.updateUnit, { unitId: unit.id, label: '7a' });

  expect(response.body.code).toBe('label_in_use');
});

test('keeps two residents who share an e-mail address', async () => {
  const { board, unit } = await createUnitFixture();
  await board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Tom Ortiz',
    email: 'ortiz@example.com',
  });

  await board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Ana Ortiz',
    email: 'Ortiz@Example.com',
  });

  expect(await listResidents(unit)).toMatchObject([
    { name: 'Tom Ortiz', email: 'ortiz@example.com' },
    { name: 'Ana Ortiz', email: 'ortiz@example.com' },
  ]);
});

test("clears a resident's blank phone number", async () => {
  const { board, unit } = await createUnitFixture();
  const { id } = await board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Tom',
    phone: '555-0100',
  });

  await board.call(endpoints.updateResident, { residentId: id, name: 'Tom', phone: ' ' });

  expect(await listResidents(unit)).toMatchObject([{ phone: null }]);
});

test('deletes a resident who is not on the app', async () => {
  const { board, unit } = await createUnitFixture();
  const { id } = await board.call(endpoints.createResident, { unitId: unit.id, name: 'Tom Ortiz' });

  await board.call(endpoints.deleteResident, { residentId: id });

  expect(await listResidents(unit)).toEqual([]);
});

test('refuses to delete a resident who is a member', async () => {
  const { board, unit } = await createUnitFixture();
  await createResident(unit);
  const [resident] = await listResidents(unit);

  const response = await board.send(endpoints.deleteResident, { residentId: resident.id });

  expect(response.body.code).toBe('resident_is_member');
});

test('adds a board member once to the unit that they link twice', async () => {
  const { board, unit } = await createUnitFixture();
  await board.call(endpoints.linkMyUnit, { unitId: unit.id });

  await board.call(endpoints.linkMyUnit, { unitId: unit.id });

  expect(await listResidents(unit)).toMatchObject([{ name: 'Grace Kim', membershipId: expect.any(String) }]);
});
