import { delay, range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { acceptMessages, startExpoServer } from '../support/expo';

const DANA_TOKEN = 'ExponentPushToken[dana]';
const TOM_TOKEN = 'ExponentPushToken[tom]';

const handleRequest = vi.fn();
let expoServer;
let createExpoPushSender;

beforeAll(async () => {
  expoServer = await startExpoServer(handleRequest);
  // The SDK reads this variable when it is imported.
  vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${expoServer.port}`);
  ({ createExpoPushSender } = await import('../../src/adapters/expo-push-sender'));
});

beforeEach(() => {
  handleRequest.mockReset();
});

afterAll(() => expoServer.close());

function buildMessage(to) {
  return {
    to,
    title: 'New notice',
    body: 'Open it.',
    data: { kind: 'notice', refId: 'notice-1', communityId: 'community-1' },
  };
}

function buildError(errorCode) {
  return { status: 'error', message: `Failed for ${DANA_TOKEN}`, details: { error: errorCode } };
}

test('sends a message with the access token', async () => {
  handleRequest.mockImplementation(acceptMessages);

  await createExpoPushSender({ accessToken: 'secret' }).sendPushes([buildMessage(DANA_TOKEN)]);

  expect(handleRequest.mock.calls[0][0]).toMatchObject({
    url: '/--/api/v2/push/send',
    headers: { authorization: 'Bearer secret' },
    body: [buildMessage(DANA_TOKEN)],
  });
});

test('repeats a revocation as data alone, which wakes the app', async () => {
  handleRequest.mockImplementation(acceptMessages);
  const data = { kind: 'access_revoked', refId: 'community-1', communityId: 'community-1' };

  await createExpoPushSender({}).sendPushes([{ ...buildMessage(DANA_TOKEN), data }]);

  expect(handleRequest.mock.calls[1][0].body).toEqual([{ to: DANA_TOKEN, data, contentAvailable: true }]);
});

test.each([
  ['notice', { sound: 'default', channelId: 'default' }],
  ['dues', { sound: undefined, channelId: 'silent' }],
])('sends a %s push with %o', async (kind, expectedOptions) => {
  handleRequest.mockImplementation(acceptMessages);

  await createExpoPushSender({}).sendPushes([{ ...buildMessage(DANA_TOKEN), data: { kind } }]);

  const [{ sound, channelId }] = handleRequest.mock.calls[0][0].body;
  expect({ sound, channelId }).toEqual(expectedOptions);
});

test('matches each ticket of a full batch to its token', async () => {
  handleRequest.mockImplementation(acceptMessages);
  const tokens = Array.from({ length: 100 }, (_, index) => `ExponentPushToken[${index}]`);

  const tickets = await createExpoPushSender({}).sendPushes(tokens.map(buildMessage));

  expect([...tickets]).toEqual(
    tokens.map((token) => [token, { status: 'accepted', receiptId: `receipt:${token}` }]),
  );
});

test.each([
  ['DeviceNotRegistered', { status: 'unregistered' }],
  ['MessageRateExceeded', { status: 'deferred' }],
  ['InvalidCredentials', { status: 'rejected', errorCode: 'InvalidCredentials' }],
])('maps a ticket with %s', async (errorCode, expectedTicket) => {
  handleRequest.mockReturnValue({ body: { data: [buildError(errorCode)] } });

  const tickets = await createExpoPushSender({}).sendPushes([buildMessage(DANA_TOKEN)]);

  expect(tickets.get(DANA_TOKEN)).toEqual(expectedTicket);
});

test('reports a malformed token as unregistered without sending it', async () => {
  const tickets = await createExpoPushSender({}).sendPushes([buildMessage('malformed')]);

  expect(tickets.get('malformed')).toEqual({ status: 'unregistered' });
  expect(handleRequest).not.toHaveBeenCalled();
});

test('splits a batch whose tokens belong to several projects', async () => {
  const details = { '@hoa/release': [DANA_TOKEN], '@hoa/preview': [TOM_TOKEN] };
  const errors = [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed projects', details }];
  handleRequest.mockReturnValueOnce({ statusCode: 400, body: { errors } }).mockImplementation(acceptMessages);

  const tickets = await createExpoPushSender({}).sendPushes([DANA_TOKEN, TOM_TOKEN].map(buildMessage));

  expect([...tickets.values()].map(({ status }) => status)).toEqual(['accepted', 'accepted']);
});

test('throws when the service fails', async () => {
  handleRequest.mockReturnValue({ statusCode: 503, body: 'Unavailable' });

  await expect(createExpoPushSender({}).sendPushes([buildMessage(DANA_TOKEN)])).rejects.toMatchObject({
    statusCode: 503,
  });
});

test('times out when the service does not respond', async () => {
  handleRequest.mockReturnValue(new Promise(() => undefined));

  await expect(
    createExpoPushSender({ timeoutMs: 300 }).sendPushes([buildMessage(DANA_TOKEN)]),
  ).rejects.toThrow(/timed out/);
});

test('maps the receipts that are available', async () => {
  handleRequest.mockReturnValue({
    body: { data: { first: { status: 'ok' }, second: buildError('DeviceNotRegistered') } },
  });

  const receipts = await createExpoPushSender({}).getReceipts(['first', 'second', 'third']);

  expect(Object.fromEntries(receipts)).toEqual({
    first: { status: 'delivered' },
    second: { status: 'unregistered' },
  });
});

test.each([{}, { data: [] }])('throws on the empty reply %j', async (body) => {
  handleRequest.mockReturnValue({ body });

  await expect(createExpoPushSender({}).sendPushes([buildMessage(DANA_TOKEN)])).rejects.toThrow();
});

test('keeps at most six requests open', async () => {
  const responseLatencyMs = 50;
  const openRequests = new Set();
  const openCounts = [];
  handleRequest.mockImplementation(async (request) => {
    openCounts.push(openRequests.add(request).size);
    await delay(responseLatencyMs);
    openRequests.delete(request);
    return acceptMessages(request);
  });
  const sender = createExpoPushSender({});

  await Promise.all(range(20).map(() => sender.sendPushes([buildMessage(DANA_TOKEN)])));

  expect(Math.max(...openCounts)).toBeLessThanOrEqual(6);
});
