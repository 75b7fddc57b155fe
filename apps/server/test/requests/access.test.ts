import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCommunity, createResident, createUnit } from '../support';
import { createPhotoFile } from '../support/files';
import {
  buildRequestInput,
  createHousehold,
  createHouseholdWithRequest,
  createRequest,
  listTitles,
  sendStatus,
} from './support';

function sellUnit({ board, unit }) {
  return board.call(endpoints.transferUnit, {
    unitId: unit.id,
    closingDate: '2027-03-10',
    buyer: { name: 'Lee Park' },
  });
}

const OUTSIDER_FACTORIES = {
  'a neighbor': async ({ community }) => createResident(await createUnit(community, { label: '7A' })),
  "another community's board": async ({ server }) => (await createCommunity(server)).board,
  'the seller': (household) => sellUnit(household).then(() => household.resident),
  'the buyer': (household) =>
    sellUnit(household).then(async () => {
      const unit = await household.board.call(endpoints.getUnit, { unitId: household.unit.id });
      return createResident({ ...unit, community: household.community });
    }),
};

test.each(Object.entries(OUTSIDER_FACTORIES))('hides a request from %s', async (_name, createOutsider) => {
  const household = await createHouseholdWithRequest();
  const { requestId } = household;
  const upload = { requestId, file: await createPhotoFile() };
  const photo = await household.resident.call(endpoints.uploadRequestPhoto, upload);
  const outsider = await createOutsider(household);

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
  const { board, unit, resident } = await createHousehold();

  await createRequest(board, { unitId: unit.id, title: 'Loose gutter' });

  expect(await listTitles(resident)).toEqual(['Loose gutter']);
});

test('shows a request without a unit to the board alone', async () => {
  const { board, resident } = await createHousehold();

  await createRequest(board, { title: 'Pool gate' });

  expect(await listTitles(board)).toEqual(['Pool gate']);
  expect(await listTitles(resident)).toEqual([]);
});

test("refuses a resident's request for a neighbor's unit", async () => {
  const { community, resident } = await createHousehold();
  const { id: unitId } = await createUnit(community, { label: '7A' });

  const response = await resident.send(endpoints.createRequest, buildRequestInput({ unitId }));

  expect(response.statusCode).toBe(403);
});

test('refuses a request from a seller who has no unit left', async () => {
  const household = await createHousehold();
  await sellUnit(household);

  const response = await household.resident.send(endpoints.createRequest, buildRequestInput());

  expect(response.statusCode).toBe(403);
});

test('refuses an assignment by a resident', async () => {
  const { resident, requestId } = await createHouseholdWithRequest();

  const response = await resident.send(endpoints.assignRequest, { requestId, assignee: 'Oakline Fence' });

  expect(response.statusCode).toBe(403);
});
