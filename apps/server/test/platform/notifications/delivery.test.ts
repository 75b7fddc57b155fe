import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { endpoints } from '@hoa/contract';
import { expect, test, vi } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { EmailRejectedError } from '../../../src/interfaces/mailer';
import { createUser, getSentEmails, getSentPushes } from '../../support';
import {
  createNotifiedResident,
  DANA_TOKEN,
  enqueueTestNotification,
  getEmailedAddresses,
  getPushedTokens,
  processQueue,
  requeueCompletedJobs,
} from './support';

function listStoredTokens(server) {
  return server.context.database.selectFrom('deviceTokens').select(['token', 'userId']).execute();
}

function mockNextTicket(server, ticket) {
  vi.spyOn(server.context.pushSender, 'sendPushes').mockResolvedValueOnce(new Map([[DANA_TOKEN, ticket]]));
}

test('keeps a queued push when the same session registers its token again', async () => {
  const { server, community, resident } = await createNotifiedResident();
  await enqueueTestNotification(community);
  await processQueue(server, 'notifications');

  await resident.call(endpoints.registerDeviceToken, { token: DANA_TOKEN });

  expect(await getPushedTokens(server)).toEqual([DANA_TOKEN]);
});

test('deletes a token with its session', async () => {
  const { server, resident } = await createNotifiedResident();

  await resident.call(endpoints.signOut, { refreshToken: resident.refreshToken });

  expect(await listStoredTokens(server)).toEqual([]);
});

test('moves a token to the next user of the phone', async () => {
  const { server } = await createNotifiedResident();
  const nextUser = await createUser(server);

  await nextUser.call(endpoints.registerDeviceToken, { token: DANA_TOKEN });

  expect(await listStoredTokens(server)).toEqual([{ token: DANA_TOKEN, userId: nextUser.user.id }]);
});

test("drops a push that was queued for the phone's previous user", async () => {
  const { server, community } = await createNotifiedResident();
  await enqueueTestNotification(community);
  await processQueue(server, 'notifications');
  const nextUser = await createUser(server);

  await nextUser.call(endpoints.registerDeviceToken, { token: DANA_TOKEN });

  expect(await getPushedTokens(server)).toEqual([]);
});

test.each([
  ['empty', ''],
  ['too long', 'a'.repeat(501)],
  ['not text', 7],
])('rejects a token that is %s', async (_description, token) => {
  const { resident } = await createNotifiedResident();

  const response = await resident.send(endpoints.registerDeviceToken, { token });

  expect(response.statusCode).toBe(400);
});

test('deletes a token that a ticket reports as unregistered', async () => {
  const { server, community } = await createNotifiedResident();
  mockNextTicket(server, { status: 'unregistered' });
  await enqueueTestNotification(community);

  await drainQueues(server.context);

  expect(await listStoredTokens(server)).toEqual([]);
});

test('deletes a token that a receipt reports as unregistered', async () => {
  const { server, community } = await createNotifiedResident();
  vi.spyOn(server.context.pushSender, 'getReceipts').mockImplementation(
    async ([receiptId]) => new Map([[receiptId, { status: 'unregistered' }]]),
  );
  await enqueueTestNotification(community);

  await drainQueues(server.context);

  expect(await listStoredTokens(server)).toEqual([]);
});

test('keeps a token whose push was rejected for another reason', async () => {
  const { server, community } = await createNotifiedResident();
  mockNextTicket(server, { status: 'rejected', errorCode: 'InvalidCredentials' });
  await enqueueTestNotification(community);

  await drainQueues(server.context);

  expect(await listStoredTokens(server)).toHaveLength(1);
});

test('sends a deferred push again', async () => {
  const { server, community } = await createNotifiedResident();
  mockNextTicket(server, { status: 'deferred' });

  await enqueueTestNotification(community);

  expect(await getPushedTokens(server)).toEqual([DANA_TOKEN]);
});

test('sends to at most 100 devices a request', async () => {
  const { server, community, resident } = await createNotifiedResident();
  for (let index = 0; index < 100; index += 1) {
    await resident.call(endpoints.registerDeviceToken, { token: `ExponentPushToken[${index}]` });
  }
  const sendPushes = vi.spyOn(server.context.pushSender, 'sendPushes');
  await enqueueTestNotification(community);

  await drainQueues(server.context);

  expect(sendPushes.mock.calls.map(([messages]) => messages.length).sort()).toEqual([1, 100]);
});

test('shortens a long push to under 4,096 bytes', async () => {
  const { server, community } = await createNotifiedResident();

  await enqueueTestNotification(community, { push: { title: '🏠'.repeat(5000), body: '🏠'.repeat(5000) } });

  const [push] = await getSentPushes(server);
  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
});

test('sends nothing twice when the fan-out job runs again', async () => {
  const { server, community } = await createNotifiedResident();
  await enqueueTestNotification(community);
  await processQueue(server, 'notifications');
  await requeueCompletedJobs(server, 'notifications');

  const repeatedJobCount = await processQueue(server, 'notifications');

  expect(repeatedJobCount).toBe(1);
  expect(await getEmailedAddresses(server)).toEqual(['dana@example.com', 'grace@example.com']);
});

test('continues with other addresses after a permanent rejection', async () => {
  const { server, community } = await createNotifiedResident();
  vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValueOnce(new EmailRejectedError());

  await enqueueTestNotification(community);

  expect(await getEmailedAddresses(server)).toHaveLength(1);
});

test('attaches a stored file', async () => {
  const { server, community } = await createNotifiedResident();
  await writeFile(path.join(server.mediaDirectory, 'notice.pdf'), '%PDF-1.7');
  const attachments = [{ fileName: 'Notice 1.pdf', filePath: 'notice.pdf' }];

  await enqueueTestNotification(community, {
    email: { subject: 'Notice', heading: 'Notice', paragraphs: [], attachments },
  });

  const [email] = await getSentEmails(server);
  expect(email.attachments).toEqual([{ fileName: 'Notice 1.pdf', content: Buffer.from('%PDF-1.7') }]);
});

test('stores neither a device token nor an unsubscribe token in a job', async () => {
  const { server, community } = await createNotifiedResident();
  await enqueueTestNotification(community);

  await drainQueues(server.context);

  const jobs = await server.context.database.selectFrom('pgboss.job').select('data').execute();
  expect(JSON.stringify(jobs)).not.toMatch(/ExponentPushToken|token=/);
});

test('an e-mail about revoked access has no link into the app', async () => {
  const { server, community, resident } = await createNotifiedResident();
  const audience = { type: 'users', userIds: [resident.user.id] };

  await enqueueTestNotification(community, { kind: 'access_revoked', audience });

  expect(await getSentEmails(server)).toMatchObject([
    { text: expect.not.stringContaining('Open in HOA Board') },
  ]);
});
