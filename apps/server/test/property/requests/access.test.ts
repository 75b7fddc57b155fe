import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  createCommunity,
  createCommunityWithResident,
  createResident,
  createUnit,
  sellUnit,
} from '../../support';
import { createPhotoFile } from '../../support/files';
import {
  buildRequestInput,
  createFixtureWithRequest,
  createRequest,
  createTenant,
  listTitles,
  sendStatus,
} from './support';

const OUTSIDER_FACTORIES = {
  'a neighbor': async ({ community }) => createResident(await createUnit(community, { label: '7A' })),
  "another community's board": async ({ server }) => (await createCommunity(server)).board,
  "the unit's tenant": ({ unit }) => createTenant(unit),
  'a seller who has another unit': async ({ community, unit, resident }) => {
    const otherUnit = await createUnit(community, { label: '7A' });
    await resident.call(endpoints.joinCommunity, { inviteCode: community.inviteCode, unitId: otherUnit.id });
    await sellUnit(unit, '2027-03-10');
    return resident;
  },
  'the buyer': async ({ unit }) => {
    const { buyerOwnershipId } = await sellUnit(unit, '2027-03-10');
    return createResident({ ...unit, ownershipId: buyerOwnershipId });
  },
};

test.each(Object.entries(OUTSIDER_FACTORIES))('hides a request from %s', async (_name, createOutsider) => {
  const fixture = await createFixtureWithRequest();
  const { requestId } = fixture;
  const upload = { requestId, file: await createPhotoFile() };
  const photo = await fixture.resident.call(endpoints.uploadRequestPhoto, upload);
  const outsider = await createOutsider(fixture);

  const responses = await Promise.all([
    outsider.send(endpoints.getRequest, { requestId }),
    outsider.send(endpoints.createRequestComment, { requestId, text: 'Hello' }),
    outsider.send(endpoints.uploadRequestPhoto, upload),
    outsider.send(endpoints.downloadRequestPhoto, { requestId, photoId: photo.id }),
    sendStatus(outsider, requestId, 'closed', 'A reason'),
  ]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404, 404, 404]);
  expect(await outsider.call(endpoints.listRequests)).toMatchObject({ items: [], counts: { open: 0 } });
});

test('shows a resident the request that the board filed for their unit', async () => {
  const { board, unit, resident } = await createCommunityWithResident();

  await createRequest(board, { unitId: unit.id, title: 'Loose gutter' });

  expect(await listTitles(resident)).toEqual(['Loose gutter']);
});

test('shows a request without a unit to the board alone', async () => {
  const { board, resident } = await createCommunityWithResident();

  await createRequest(board, { title: 'Pool gate' });

  expect(await listTitles(board)).toEqual(['Pool gate']);
  expect(await listTitles(resident)).toEqual([]);
});

test("refuses a resident's request for a neighbor's unit", async () => {
  const { community, resident } = await createCommunityWithResident();
  const { id: unitId } = await createUnit(community, { label: '7A' });

  const response = await resident.send(endpoints.createRequest, buildRequestInput({ unitId }));

  expect(response.statusCode).toBe(403);
});

test('refuses a request from a seller who has no unit left', async () => {
  const fixture = await createCommunityWithResident();
  await sellUnit(fixture.unit, '2027-03-10');

  const response = await fixture.resident.send(endpoints.createRequest, buildRequestInput());

  expect(response.statusCode).toBe(403);
});
