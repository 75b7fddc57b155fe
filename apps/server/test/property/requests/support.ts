import { endpoints } from '@hoa/contract';
import { createCommunityWithResident, createResident, getSentPushes } from '../../support';

export function buildRequestInput(fields = {}) {
  return { title: 'Sprinkler leak', category: 'landscaping', location: '', description: '', ...fields };
}

export function createRequest(user, fields = {}) {
  return user.call(endpoints.createRequest, buildRequestInput(fields));
}

export function sendStatus(user, requestId, status, reason) {
  return user.send(endpoints.changeRequestStatus, { requestId, status, reason });
}

export function declineRequest(user, requestId, reason = 'This is inside the home.') {
  return user.send(endpoints.changeRequestStatus, { requestId, status: 'closed', action: 'decline', reason });
}

export function createTenant(unit, fields) {
  return createResident(unit, { name: 'Theo Park', residentType: 'tenant', ...fields });
}

/** Delivers the earlier notifications, then gives each user the device token `<key>-token`. */
export async function registerDevices(server, usersByKey) {
  await getSentPushes(server);
  for (const [key, user] of Object.entries(usersByKey)) {
    await user.call(endpoints.registerDeviceToken, { token: `${key}-token` });
  }
}

/** Creates a resident who has one request, advanced to `status` along the usual path. */
export async function createFixtureWithRequest({ status = 'submitted', ...serverOptions } = {}) {
  const fixture = await createCommunityWithResident(serverOptions);
  const { board, resident } = fixture;
  const { id: requestId } = await createRequest(resident);
  const laterStatuses = ['in_progress', 'resolved', 'closed'];
  for (const nextStatus of laterStatuses.slice(0, laterStatuses.indexOf(status) + 1)) {
    const user = nextStatus === 'closed' ? resident : board;
    await user.call(endpoints.changeRequestStatus, { requestId, status: nextStatus });
  }
  return { ...fixture, requestId, getRequest: () => board.call(endpoints.getRequest, { requestId }) };
}

export async function listTitles(user, input = {}) {
  const { items } = await user.call(endpoints.listRequests, input);
  return items.map((request) => request.title);
}
