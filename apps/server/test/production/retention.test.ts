import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createTestServer, createUser, runJob } from '../support';

const SEVEN_DAYS_SECONDS = 7 * 24 * 60 * 60;
const TOKEN_TABLES = ['sessions', 'refreshTokens', 'emailCodes', 'rateLimits'];

async function createServerWithTokens() {
  const server = await createTestServer({ now: '2027-03-10T17:00:00Z' });
  const { user } = await createUser(server);
  await server.anonymous.call(endpoints.requestSignInLink, { email: user.email });
  return server;
}

function listRows(server, table) {
  return server.context.database.selectFrom(table).selectAll().execute();
}

test.each(TOKEN_TABLES)('deletes expired %s', async (table) => {
  const server = await createServerWithTokens();

  await runJob(server, 'expired-tokens', '2027-06-08T17:00:00Z');

  expect(await listRows(server, table)).toEqual([]);
});

test.each(TOKEN_TABLES)('keeps %s that have not expired', async (table) => {
  const server = await createServerWithTokens();

  await runJob(server, 'expired-tokens', '2027-03-10T17:05:00Z');

  expect(await listRows(server, table)).not.toEqual([]);
});

test('configures every queue to delete its finished jobs after 7 days', async () => {
  const server = await createTestServer();

  const queues = await server.context.jobQueue.getQueues();

  expect(new Set(queues.map((queue) => queue.deleteAfterSeconds))).toEqual(new Set([SEVEN_DAYS_SECONDS]));
});
