import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCommunityWithResident, getSentPushes, sellUnit } from '../../support';
import {
  createFixtureWithRequest,
  createRequest,
  declineRequest,
  registerDevices,
  sendStatus,
} from './support';

async function createFixtureWithDevices() {
  const fixture = await createFixtureWithRequest();
  const { server, board, resident } = fixture;
  await registerDevices(server, { board, resident });
  return fixture;
}

test('pushes a new request to the board once, although it is sent twice', async () => {
  const { server, resident } = await createFixtureWithDevices();
  const { id } = await createRequest(resident, { title: 'Pool gate' });

  await createRequest(resident, { id, title: 'Pool gate' });

  expect(await getSentPushes(server)).toMatchObject([
    { to: 'board-token', body: 'Pool gate', data: { kind: 'new_request', refId: id } },
  ]);
});

test.each([
  ['board', 'in_progress', 'resident-token', 'Request in progress'],
  ['resident', 'closed', 'board-token', 'Request withdrawn'],
])('pushes the change of the %s to %s to %s', async (role, status, to, title) => {
  const fixture = await createFixtureWithDevices();
  const { server, requestId } = fixture;

  await sendStatus(fixture[role], requestId, status);

  expect(await getSentPushes(server)).toMatchObject([
    { to, title, data: { kind: 'request', refId: requestId } },
  ]);
});

test.each([
  ['board', 'resident-token'],
  ['resident', 'board-token'],
])('pushes a comment of the %s to %s without its text', async (role, to) => {
  const fixture = await createFixtureWithDevices();
  const { server, requestId } = fixture;

  await fixture[role].call(endpoints.createRequestComment, { requestId, text: 'The door code is 4417.' });

  expect(await getSentPushes(server)).toMatchObject([
    { to, title: 'New comment', body: 'Sprinkler leak', data: { kind: 'comment' } },
  ]);
});

test('pushes a decline without its reason', async () => {
  const { server, board, requestId } = await createFixtureWithDevices();

  await declineRequest(board, requestId, 'This is inside the home.');

  expect(await getSentPushes(server)).toMatchObject([
    { to: 'resident-token', title: 'Request declined', body: 'Sprinkler leak' },
  ]);
});

test('pushes an assignment once, although it is sent twice', async () => {
  const { server, board, requestId } = await createFixtureWithDevices();
  await board.call(endpoints.assignRequest, { requestId, assignee: 'Oakline' });

  await board.call(endpoints.assignRequest, { requestId, assignee: 'Oakline' });

  expect(await getSentPushes(server)).toMatchObject([
    { to: 'resident-token', title: 'Contractor assigned', data: { kind: 'request', refId: requestId } },
  ]);
});

test('pushes a request that the board files to the owners of its unit', async () => {
  const { server, board, unit } = await createFixtureWithDevices();

  const { id } = await createRequest(board, { unitId: unit.id, title: 'Loose gutter' });

  expect(await getSentPushes(server)).toMatchObject([
    { to: 'resident-token', title: 'New request for your unit', data: { kind: 'request', refId: id } },
  ]);
});

test('pushes the resolution of a request that the board filed to the owners', async () => {
  const { server, board, unit, resident } = await createCommunityWithResident();
  const { id } = await createRequest(board, { unitId: unit.id });
  await sendStatus(board, id, 'in_progress');
  await registerDevices(server, { resident });

  await sendStatus(board, id, 'resolved');

  expect(await getSentPushes(server)).toMatchObject([{ to: 'resident-token', title: 'Request resolved' }]);
});

test('pushes nothing to a seller', async () => {
  const { server, board, unit, resident, requestId } = await createFixtureWithRequest();
  await registerDevices(server, { resident });
  await sellUnit(unit, '2027-03-10');

  await board.call(endpoints.createRequestComment, { requestId, text: 'Booked.' });

  expect((await getSentPushes(server)).filter(({ data }) => data.kind === 'comment')).toEqual([]);
});
