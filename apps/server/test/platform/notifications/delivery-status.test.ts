import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { createNotice } from '../../../dev/violation-factories';
import { listDeliveries } from '../../../src/modules/platform/notifications';
import { addRosterOwner, createCharge, createCommunityWithUnit, setClock } from '../../support';
import {
  createNotifiedResident,
  DANA_TOKEN,
  enqueueTestNotification,
  getEmailedAddresses,
  getPushedTokens,
  processQueue,
  processQueuesDuringMailOutage,
  rejectAllEmails,
  requeueCompletedJobs,
} from './support';

/** Queues a push and an e-mail to Dana Reyes. */
async function createQueuedNotification() {
  const fixture = await createNotifiedResident({ now: '2027-03-10T17:00:00Z' });
  const { database, community, unit } = fixture;
  const id = randomUUID();
  await enqueueTestNotification(community, {
    id,
    audience: { type: 'ownership', ownershipId: unit.ownershipId },
  });
  async function findDelivery(channel) {
    return (await listDeliveries(database, community.id, [id])).find(
      (delivery) => delivery.channel === channel,
    );
  }
  return { ...fixture, findDelivery };
}

describe('an e-mail', () => {
  test('is recorded with the time at which the mail server accepted it', async () => {
    const { server, unit, findDelivery } = await createQueuedNotification();
    await processQueuesDuringMailOutage(server);
    setClock(server, '2027-03-11T09:00:00Z');

    await requeueCompletedJobs(server, 'emails');
    await drainQueues(server.context);

    expect(await findDelivery('email')).toMatchObject({
      ownershipId: unit.ownershipId,
      destination: 'dana@example.com',
      status: 'sent',
      sentAt: '2027-03-11T09:00:00.000Z',
    });
  });

  test('has failed once its retries have run out', async () => {
    const { server, community, findDelivery } = await createQueuedNotification();
    await processQueuesDuringMailOutage(server);
    setClock(server, '2027-03-14T17:00:00Z');

    await enqueueTestNotification(community);
    await processQueue(server, 'notifications');

    expect(await findDelivery('email')).toMatchObject({ status: 'failed' });
  });

  test("to an owner stays recorded after the owner's account is deleted", async () => {
    const { server, database, resident, findDelivery } = await createQueuedNotification();
    await drainQueues(server.context);

    await database.deleteFrom('users').where('id', '=', resident.user.id).execute();

    expect(await findDelivery('email')).toMatchObject({ status: 'sent' });
  });
});

describe('a push', () => {
  test.each([
    [{ status: 'accepted', receiptId: 'receipt-1' }, 'sent'],
    [{ status: 'deferred' }, 'sending'],
    [{ status: 'unregistered' }, 'failed'],
  ])('with the ticket %j has the status %s', async (ticket, status) => {
    const { server, findDelivery } = await createQueuedNotification();
    vi.spyOn(server.context.pushSender, 'sendPushes').mockResolvedValue(new Map([[DANA_TOKEN, ticket]]));
    await processQueue(server, 'notifications');

    await processQueue(server, 'pushes');

    expect(await findDelivery('push')).toMatchObject({ status });
  });

  test('has failed when its receipt reports an unregistered device', async () => {
    const { server, findDelivery } = await createQueuedNotification();
    vi.spyOn(server.context.pushSender, 'getReceipts').mockImplementation(
      async ([receiptId]) => new Map([[receiptId, { status: 'unregistered' }]]),
    );

    await drainQueues(server.context);

    expect(await findDelivery('push')).toMatchObject({ status: 'failed', sentAt: null });
  });

  test('has failed when the user signs out before it is sent', async () => {
    const { server, resident, findDelivery } = await createQueuedNotification();
    await processQueue(server, 'notifications');
    await resident.call(endpoints.signOut, { refreshToken: resident.refreshToken });

    await drainQueues(server.context);

    expect(await findDelivery('push')).toMatchObject({ status: 'failed' });
  });
});

test('a job without a notificationId, as an earlier version queued it, is delivered', async () => {
  const { server, database } = await createQueuedNotification();
  await processQueue(server, 'notifications');

  await sql`update pgboss.job set data = data - 'notificationId'`.execute(database);

  expect(await getEmailedAddresses(server)).toEqual(['dana@example.com']);
  expect(await getPushedTokens(server)).toEqual([DANA_TOKEN]);
});

/** Each sends a message to the unit's only owner, and returns a function that reads its status as the board. */
const MESSAGE_SENDERS = {
  async 'an invitation'({ board }) {
    await board.call(endpoints.sendInvitations);
    return async () =>
      (await board.call(endpoints.listPeople, { search: 'marco' })).items[0].invitationStatus;
  },
  async 'a reminder'({ board, unit }) {
    await board.call(endpoints.remindUnit, { unitId: unit.id });
    return async () => (await board.call(endpoints.listReminderAccounts)).items[0].deliveryStatus;
  },
  async 'a notice'({ board, unit }) {
    const { id: noticeId } = await createNotice(unit);
    return async () => (await board.call(endpoints.getNotice, { noticeId })).recipients[0].emailStatus;
  },
};

describe.each(Object.entries(MESSAGE_SENDERS))('%s', (_name, sendMessage) => {
  async function createQueuedMessage() {
    const fixture = await createCommunityWithUnit();
    await createCharge(fixture.unit, { dueDate: '2027-02-01' });
    await drainQueues(fixture.server.context);
    await addRosterOwner(fixture.unit, { name: 'Marco Reyes', email: 'marco@example.com' });
    return { server: fixture.server, getStatus: await sendMessage(fixture) };
  }

  test('is sending while mail is down', async () => {
    const { server, getStatus } = await createQueuedMessage();

    await processQueuesDuringMailOutage(server);

    expect(await getStatus()).toBe('sending');
  });

  test('is sent once the mail server accepts it', async () => {
    const { server, getStatus } = await createQueuedMessage();

    await drainQueues(server.context);

    expect(await getStatus()).toBe('sent');
  });

  test('has failed when the mail server refuses the address', async () => {
    const { server, getStatus } = await createQueuedMessage();
    rejectAllEmails(server);

    await drainQueues(server.context);

    expect(await getStatus()).toBe('failed');
  });
});

test('an invitation is sending before any worker has run', async () => {
  const { board, unit } = await createCommunityWithUnit();
  const { id: personId } = await addRosterOwner(unit, { email: 'marco@example.com' });

  await board.call(endpoints.sendInvitations);

  expect((await board.call(endpoints.getPerson, { personId })).invitationStatus).toBe('sending');
});
