import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { getSentPushes } from '../support';
import { createFixtureWithRequest, createRequest, sendStatus } from './support';

/** The devices register after the first request's notification has been delivered. */
async function createFixtureWithDevices() {
  const fixture = await createFixtureWithRequest();
  await getSentPushes(fixture.server);
  await fixture.board.call(endpoints.registerDeviceToken, { token: 'board-token' });
  await fixture.resident.call(endpoints.registerDeviceToken, { token: 'resident-token' });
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
