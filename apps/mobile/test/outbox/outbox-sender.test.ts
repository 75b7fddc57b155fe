import { createNetworkError, createResponseError } from '../../src/api/errors';
import { createOutboxSender } from '../../src/outbox/outbox-sender';
import { createOutboxStore } from '../../src/outbox/outbox-store';
import { createDeferred } from '../support';
import { createFakeServer } from '../support/fake-server';
import { createFakeServices } from '../support/fake-services';

const COMMON_FIELDS = { communityId: 'community', recordTitle: 'Leak', queuedAt: '2027-03-10T17:00:00Z' };

function buildRequestItem(id) {
  return {
    ...COMMON_FIELDS,
    type: 'request',
    id,
    recordId: id,
    unitId: null,
    category: 'other',
    location: '',
    description: '',
  };
}

function buildCommentItem(id, recordId) {
  return { ...COMMON_FIELDS, type: 'comment', id, recordType: 'request', recordId, text: 'Any news?' };
}

function createOutbox(items) {
  const services = createFakeServices(createFakeServer());
  const store = createOutboxStore(services, 'user-1');
  store.addItems(items);
  const sendItem = jest.fn(async () => undefined);
  const { isOnline } = services.networkMonitor;
  const sender = createOutboxSender(store, { sendItem, onRejection: jest.fn(), isOnline });
  return {
    services,
    store,
    sender,
    sendItem,
    getSentIds: () => sendItem.mock.calls.map(([item]) => item.id),
  };
}

async function runSender(sender, durationMs) {
  sender.start();
  await jest.advanceTimersByTimeAsync(durationMs);
  sender.stop();
}

test('waits for one item before it sends the next', async () => {
  const { sender, sendItem, getSentIds } = createOutbox([
    buildRequestItem('first'),
    buildRequestItem('second'),
  ]);
  sendItem.mockReturnValueOnce(new Promise(() => undefined));
  sender.start();

  sender.flushQueues();

  await jest.advanceTimersByTimeAsync(10_000);
  expect(getSentIds()).toEqual(['first']);
});

test.each([
  ['a network error', createNetworkError()],
  ['status 408', createResponseError(408, '')],
  ['status 429', createResponseError(429, '')],
  ['status 503', createResponseError(503, '')],
  ["a captive portal's page", new SyntaxError('Unexpected token <')],
])('retries in order after %s', async (_name, error) => {
  const { sender, sendItem, getSentIds } = createOutbox([
    buildRequestItem('first'),
    buildRequestItem('second'),
  ]);
  sendItem.mockRejectedValueOnce(error);

  await runSender(sender, 2000);

  expect(getSentIds()).toEqual(['first', 'first', 'second']);
});

test('doubles the delay between retries', async () => {
  const { sender, sendItem } = createOutbox([buildRequestItem('first')]);
  sendItem.mockRejectedValue(createNetworkError());

  await runSender(sender, 2000 + 4000 + 8000);

  expect(sendItem).toHaveBeenCalledTimes(4);
});

test('pauses after status 401 and keeps the items unchanged', async () => {
  const items = [buildRequestItem('first'), buildRequestItem('second')];
  const { store, sender, sendItem, getSentIds } = createOutbox(items);
  sendItem.mockRejectedValueOnce(createResponseError(401, ''));

  await runSender(sender, 600_000);

  expect(getSentIds()).toEqual(['first']);
  expect(store.getItems()).toEqual(items);
});

test('skips only the dependents of a request that a 4xx rejects in the middle of the queue', async () => {
  const { store, sender, sendItem, getSentIds } = createOutbox([
    buildRequestItem('first'),
    buildRequestItem('rejected'),
    buildCommentItem('dependent', 'rejected'),
    buildCommentItem('independent', 'first'),
  ]);
  sendItem.mockResolvedValueOnce().mockRejectedValueOnce(createResponseError(403, ''));

  await runSender(sender, 600_000);

  expect(getSentIds()).toEqual(['first', 'rejected', 'independent']);
  expect(store.getItems()).toMatchObject([{ id: 'rejected' }, { id: 'dependent' }]);
});

test("does not change the next session's items when a response arrives after it has stopped", async () => {
  const { services, sender, sendItem } = createOutbox([buildRequestItem('first')]);
  const response = createDeferred();
  sendItem.mockReturnValueOnce(response.promise);
  await runSender(sender, 0);
  createOutboxStore(services, 'user-1').addItems([buildRequestItem('second')]);

  response.resolve();

  await jest.advanceTimersByTimeAsync(0);
  expect(createOutboxStore(services, 'user-1').getItems()).toMatchObject([{ id: 'first' }, { id: 'second' }]);
});

test('queues an id once', () => {
  const { store } = createOutbox([buildRequestItem('first')]);

  store.addItems([buildRequestItem('first')]);

  expect(store.getItems()).toHaveLength(1);
});
