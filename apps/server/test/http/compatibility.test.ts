import { expect, test } from 'vitest';
import { createPopulatedCommunity } from '../access/support/community';
import { createIsolatedRunner } from '../access/support/isolated-runner';
import { createSharedServer } from '../access/support/shared-server';

// Installed apps depend on these paths and fields. They are literals, so that a rename in the contract fails here.

const server = await createSharedServer();
const { callers, records } = await createPopulatedCommunity(server);
const runIsolated = await createIsolatedRunner(server);

/** `path` is relative to the community. Each `:name` in it is replaced by the record id of that name. */
async function sendRequest(callerName, method, path, payload) {
  const url = `/communities/:communityId${path}`.replace(/:(\w+)/g, (_match, name) => records[name]);
  const headers = { authorization: `Bearer ${callers[callerName].accessToken}` };
  const { body } = await runIsolated(() => server.app.inject({ method, url, headers, payload }));
  return JSON.parse(body);
}

test.each([
  ['/members', 'board', ['id', 'userId', 'name', 'role']],
  ['/units', 'board', ['id', 'label', 'duesCents', 'balanceCents', 'residents']],
  [
    '/units/:unitId/ledger',
    'buyer',
    [
      'id',
      'kind',
      'type',
      'status',
      'amountCents',
      'outstandingCents',
      'dueDate',
      'paymentRef',
      'runningBalanceCents',
    ],
  ],
  ['/announcements', 'buyer', ['title', 'text']],
  ['/requests', 'buyer', ['id', 'title', 'status', 'photos']],
  ['/violations', 'board', ['id', 'status']],
  ['/notices', 'buyer', ['id', 'pdfUrl', 'acknowledgedAt']],
  ['/documents', 'buyer', ['id', 'title', 'category', 'url']],
  ['/events', 'buyer', ['id', 'attendeeCount']],
])('GET %s gives the %s items with %j', async (path, callerName, fieldNames) => {
  const { items } = await sendRequest(callerName, 'GET', path);

  expect(Object.keys(items[0])).toEqual(expect.arrayContaining(fieldNames));
});

test.each([
  ['/units', 'board', ['id'], { label: '20A', duesCents: 20000 }],
  ['/units/:unitId/charges', 'board', ['id'], { type: 'fine', amountCents: 5000, dueDate: '2027-04-01' }],
  [
    '/units/:unitId/offline-payments',
    'board',
    ['id'],
    { amountCents: 5000, receivedOn: '2027-03-01', paymentMethod: 'cash' },
  ],
  ['/units/:unitId/payments', 'buyer', ['paymentRef', 'amountCents'], { chargeIds: [records.chargeId] }],
  ['/payments/:paymentRef/confirm', 'buyer', ['status'], undefined],
  ['/units/:unitId/autopay/setups', 'buyer', ['setupRef'], undefined],
  ['/requests', 'buyer', ['id'], { title: 'Gate', category: 'common_area', location: '', description: '' }],
  ['/violations', 'board', ['id', 'status'], { unitId: records.unitId, category: 'Parking' }],
  ['/violations/:violationId/notices', 'board', ['id', 'pdfUrl'], undefined],
  ['/notices/:noticeId/acknowledge', 'buyer', ['acknowledgedAt'], undefined],
  ['/meetings', 'board', ['id', 'agendaItems'], { date: '2027-04-01' }],
  ['/meetings/:meetingId/publish', 'board', ['documentId'], undefined],
  ['/daily-reports', 'board', ['date', 'items'], undefined],
])('POST %s with only its required fields gives the %s %j', async (path, callerName, fieldNames, payload) => {
  const body = await sendRequest(callerName, 'POST', path, payload);

  expect(Object.keys(body)).toEqual(expect.arrayContaining(fieldNames));
});
