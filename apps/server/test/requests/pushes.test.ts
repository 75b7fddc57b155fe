import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { getSentPushes } from '../support';
import { createHouseholdWithRequest, createRequest, sendStatus } from './support';

/** The devices register after the first request's notification has been delivered. */
async function createHouseholdWithDevices() {
  const household = await createHouseholdWithRequest();
  await getSentPushes(household.server);
  await household.board.call(endpoints.registerDeviceToken, { token: 'board-token' });
  await household.resident.call(endpoints.registerDeviceToken, { token: 'resident-token' });
  return household;
}

test('pushes a new request to the board once, although it is sent twice', async () => {
  const { server, resident } = await createHouseholdWithDevices();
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
  const household = await createHouseholdWithDevices();
  const { server, requestId } = household;

  await sendStatus(household[role], requestId, status);

  expect(await getSentPushes(server)).toMatchObject([
    { to, title, data: { kind: 'request', refId: requestId } },
  ]);
});

test.each([
  ['board', 'resident-token'],
  ['resident', 'board-token'],
])('pushes a comment of the %s to %s without its text', async (role, to) => {
  const household = await createHouseholdWithDevices();
  const { server, requestId } = household;

  await household[role].call(endpoints.createRequestComment, { requestId, text: 'The door code is 4417.' });

  expect(await getSentPushes(server)).toMatchObject([
    { to, title: 'New comment', body: 'Sprinkler leak', data: { kind: 'comment' } },
  ]);
});
