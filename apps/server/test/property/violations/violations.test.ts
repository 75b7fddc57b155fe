import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import { createCommunityWithResident, createUnit, sellUnit } from '../../support';
import { createPhotoFile } from '../../support/files';

function updateViolation(board, violation, changes) {
  return board.send(endpoints.updateViolation, { ...violation, violationId: violation.id, ...changes });
}

async function createNoticedViolation(unit, fields) {
  const { violationId } = await createNotice(unit, fields);
  return unit.community.board.call(endpoints.getViolation, { violationId });
}

test('logs a draft from only a unit and a category', async () => {
  const { board, unit } = await createCommunityWithResident();

  const violation = await board.call(endpoints.createViolation, { unitId: unit.id, category: 'Parking' });

  expect(violation).toMatchObject({ status: 'draft', observedOn: '2027-03-10', cureBy: null });
});

test('creates one violation when a request is repeated', async () => {
  const { board, unit } = await createCommunityWithResident();
  const input = { id: randomUUID(), unitId: unit.id, category: 'Parking' };

  await Promise.all([input, input].map((request) => board.call(endpoints.createViolation, request)));

  expect((await board.call(endpoints.listViolations)).items).toHaveLength(1);
});

test.each([
  ['category', '  '],
  ['observedOn', '2027-03-11'],
  ['cureBy', '2027-02-31'],
  ['description', 'a\0b'],
])('refuses an invalid %s', async (fieldName, value) => {
  const { board, unit } = await createCommunityWithResident();

  const { body } = await board.send(endpoints.createViolation, {
    unitId: unit.id,
    category: 'Parking',
    [fieldName]: value,
  });

  expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
});

test('records who changed which fields', async () => {
  const { board, unit } = await createCommunityWithResident();
  const violation = await createViolation(unit);

  const { body } = await updateViolation(board, violation, { category: 'Parking', cureBy: '2027-05-01' });

  expect(body.history.at(-1)).toMatchObject({
    kind: 'edited',
    authorName: 'Grace Kim',
    detail: 'Changed the category and the fix-by date',
  });
});

test('moves a draft to the owner of another unit', async () => {
  const { board, community, unit } = await createCommunityWithResident();
  const violation = await createViolation(await createUnit(community, { label: '7A' }));

  const { body } = await updateViolation(board, violation, { unitId: unit.id });

  expect(body).toMatchObject({ unitLabel: '4B', ownerNames: ['Dana Reyes'] });
});

test('refuses to move a violation to another unit after its notice', async () => {
  const { board, community, unit } = await createCommunityWithResident();
  const violation = await createNoticedViolation(await createUnit(community, { label: '7A' }));

  const { body } = await updateViolation(board, violation, { unitId: unit.id });

  expect(body.code).toBe('notice_issued');
});

test.each([
  ['2027-03-30', 400],
  [null, 400],
  ['2027-04-15', 200],
])('answers a change of a noticed March 31 cure date to %s with %i', async (cureBy, expectedStatusCode) => {
  const { board, unit } = await createCommunityWithResident();
  const violation = await createNoticedViolation(unit, { cureBy: '2027-03-31' });

  const { statusCode } = await updateViolation(board, violation, { cureBy });

  expect(statusCode).toBe(expectedStatusCode);
});

test("lists the same owner's earlier violations", async () => {
  const { community, unit } = await createCommunityWithResident();
  await createViolation(unit, { category: 'Lawn care' });
  await createViolation(await createUnit(community, { label: '7A' }), { category: 'Fence repair' });

  const violation = await createViolation(unit);

  expect(violation.earlierViolations).toMatchObject([{ category: 'Lawn care' }]);
});

test("does not count the seller's violations against the buyer", async () => {
  const { unit } = await createCommunityWithResident();
  await createViolation(unit);
  await sellUnit(unit, '2027-03-10');

  const violation = await createViolation(unit);

  expect(violation.earlierViolations).toEqual([]);
});

test('accepts 10 of 11 concurrent photo uploads', async () => {
  const { board, unit } = await createCommunityWithResident();
  const violation = await createViolation(unit, { photos: [] });
  const input = { violationId: violation.id, file: await createPhotoFile() };

  const responses = await Promise.all(
    Array.from({ length: 11 }, () => board.send(endpoints.uploadViolationPhoto, input)),
  );

  expect(responses.flatMap(({ body }) => body.message ?? [])).toEqual([
    'A violation can have at most 10 photos.',
  ]);
});

test('stores one photo when an upload is repeated', async () => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId } = await createViolation(unit, { photos: [] });
  const input = { id: randomUUID(), violationId, file: await createPhotoFile() };
  await board.call(endpoints.uploadViolationPhoto, input);

  await board.call(endpoints.uploadViolationPhoto, input);

  expect((await board.call(endpoints.getViolation, { violationId })).photos).toMatchObject([
    { id: input.id },
  ]);
});

test('stops serving a deleted photo', async () => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId, photos } = await createViolation(unit);

  await board.call(endpoints.deleteViolationPhoto, { violationId, photoId: photos[0].id });

  expect((await board.download(photos[0].url)).statusCode).toBe(404);
});

test('records the removal of a photo after the notice', async () => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId, photos } = await createNoticedViolation(unit);

  await board.call(endpoints.deleteViolationPhoto, { violationId, photoId: photos[0].id });

  const { history } = await board.call(endpoints.getViolation, { violationId });
  expect(history.at(-1).detail).toBe('Removed a photo');
});
