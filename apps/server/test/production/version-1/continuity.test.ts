import { hash } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { FACTORY_PASSWORD } from '../../../dev/factories';
import { runScheduledJobs } from '../../../src/jobs/schedule';
import { setClock } from '../../support';
import { manifest, recordedResponses, setUpUpgradedDatabase } from './support';

const RELEASED_QUEUE_COUNT = 7;
/** It is in Unit 6's balance, but enters the books only on its due date. */
const JUNE_CHARGE_CENTS = 4000;

const { startUpgradedServer } = setUpUpgradedDatabase();

async function createServer() {
  const server = await startUpgradedServer();
  onTestFinished(server.stop);
  return server;
}

/** Also finishes the jobs that version 1 queued, and forgets what they sent. */
async function createDrainedServer() {
  const server = await createServer();
  await drainQueues(server.context);
  server.context.mailer.sentEmails.length = 0;
  server.context.pushSender.sentMessages.length = 0;
  return server;
}

async function runScheduler(server, now = manifest.now) {
  setClock(server, now);
  await runScheduledJobs(server.context);
  await drainQueues(server.context);
  expect(server.errorLogLines).toEqual([]);
}

function listSentMessages({ context }) {
  return {
    emails: context.mailer.sentEmails.map(({ to, subject }) => `${to}: ${subject}`).sort(),
    pushes: context.pushSender.sentMessages.map(({ to, body }) => `${to}: ${body}`).sort(),
  };
}

describe('the jobs that version 1 queued', () => {
  test('all finish', async () => {
    const { context } = await createServer();
    const unfinishedQueues = context.database
      .selectFrom('pgboss.job')
      .select('name')
      .distinct()
      .where('state', '<>', 'completed');
    expect(await unfinishedQueues.execute()).toHaveLength(RELEASED_QUEUE_COUNT);

    await drainQueues(context);

    expect(await unfinishedQueues.execute()).toEqual([]);
  });

  test('send what version 1 would have sent', async () => {
    const server = await createServer();

    await drainQueues(server.context);

    expect(listSentMessages(server)).toEqual({
      emails: manifest.queuedEmails,
      pushes: manifest.queuedPushes,
    });
  });

  test("add Unit 3's notice, whose e-mail was refused, to Unit 4's in To mail", async () => {
    const { callers } = await createDrainedServer();

    const { items } = await callers.grace.call(endpoints.listLetters, { needsMailing: true });

    expect(items.map(({ unitLabel }) => unitLabel).sort()).toEqual(['3', '4']);
  });
});

describe('the first scheduler run', () => {
  test('posts only the card payment and the refund that were in progress', async () => {
    const server = await createDrainedServer();

    await runScheduler(server);

    const newEntries = await server.context.database
      .selectFrom('ledgerEntries')
      .select(['kind', 'amountCents'])
      .where((builder) =>
        builder.or([builder('createdAt', '=', manifest.now), builder('voidedAt', '=', manifest.now)]),
      )
      .orderBy('amountCents', 'desc')
      .execute();
    expect(newEntries).toEqual([
      { kind: 'payment', amountCents: 22500 },
      { kind: 'reversal', amountCents: 1000 },
    ]);
  });

  test('sends messages about nothing but that payment and that refund', async () => {
    const server = await createDrainedServer();

    await runScheduler(server);

    expect(listSentMessages(server)).toEqual({
      emails: [
        'bea@example.com: Receipt for your $225.00 payment',
        'dana@example.com: Payment refunded for Unit 2',
        'omar@example.com: Payment refunded for Unit 2',
      ],
      pushes: [
        'ExponentPushToken[dana]: See the details for Unit 2.',
        'ExponentPushToken[omar]: See the details for Unit 2.',
      ],
    });
  });

  test('issues no letter and adds none to To mail', async () => {
    const server = await createDrainedServer();
    const previousLetters = await server.callers.grace.call(endpoints.listLetters);

    await runScheduler(server);

    expect(await server.callers.grace.call(endpoints.listLetters)).toEqual(previousLetters);
  });
});

describe('later scheduler runs', () => {
  test("reach version 1's balances after the bank payment, May dues, autopay and late fees", async () => {
    const server = await createDrainedServer();

    for (const date of ['2027-04-28', '2027-05-01', '2027-05-17']) {
      await runScheduler(server, `${date}T17:00:00Z`);
    }

    const { items } = await server.callers.grace.call(endpoints.listUnits);
    expect(Object.fromEntries(items.map((unit) => [unit.label, unit.balanceCents]))).toEqual(
      manifest.balanceCentsByUnitOnMay17,
    );
  });

  test('delete no stored file as an orphan', async () => {
    const server = await createDrainedServer();

    await runScheduler(server, '2027-05-17T17:00:00Z');
    await runScheduler(server, '2027-05-19T17:00:00Z');

    for (const { caller, path, sha256 } of recordedResponses.filter((response) => response.sha256)) {
      const { bytes } = await server.callers[caller].download(path);
      expect(hash('sha256', bytes), path).toBe(sha256);
    }
  });
});

test.each([
  ['password', endpoints.signIn, { email: 'dana@example.com', password: FACTORY_PASSWORD }],
  ['refresh token', endpoints.refreshSession, { refreshToken: manifest.refreshToken }],
  ['sign-in link', endpoints.verifySignInLink, { token: manifest.signInLink.token }],
  ['sign-in code', endpoints.verifySignInLink, { email: 'dana@example.com', code: manifest.signInLink.code }],
])('a %s from version 1 signs in', async (_description, endpoint, input) => {
  const { anonymous } = await createServer();

  const { user } = await anonymous.call(endpoint, input);

  expect(user.name).toBe('Dana Reyes');
});

test('an unsubscribe link from version 1 works', async () => {
  const { app } = await createServer();

  const response = await app.inject({
    method: 'POST',
    url: manifest.unsubscribePath,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: 'List-Unsubscribe=One-Click',
  });

  expect(response.statusCode).toBe(200);
});

test("books that start before the upgrade agree with the owners' ledgers", async () => {
  const { grace } = (await createServer()).callers;

  await grace.call(endpoints.createAccountingSetup, {
    startDate: '2027-01-01',
    bankAccounts: [{ name: 'Checking', fund: 'operating', openingBalanceCents: 100000 }],
  });

  const { receivableCents, prepaidCents } = await grace.call(endpoints.getBalanceSheet, {
    date: '2027-04-20',
  });
  const { totals } = recordedResponses.find(({ operationId }) => operationId === 'getAgingReport').body;
  expect(receivableCents - prepaidCents).toBe(totals.balanceCents - JUNE_CHARGE_CENTS);
});
