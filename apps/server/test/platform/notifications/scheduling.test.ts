import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { startWorkers, workers } from '../../../src/jobs/workers';
import { createCommunity, getSentEmails } from '../../support';
import {
  createNotifiedResident,
  DANA_TOKEN,
  enqueueMailing,
  enqueueTestNotification,
  processQueue,
} from './support';

const BUSY_COMMUNITY_NAME = 'Oak Row';

/** Runs the workers until the test ends. The mail and push services never answer for `BUSY_COMMUNITY_NAME`. */
async function startStalledWorkers({ context }) {
  const { mailer, pushSender, jobQueue } = context;
  const { sendEmail } = mailer;
  const { sendPushes } = pushSender;
  let endStall;
  const stall = new Promise((resolve) => (endStall = resolve));
  mailer.sendEmail = (email) => (email.senderName === BUSY_COMMUNITY_NAME ? stall : sendEmail(email));
  pushSender.sendPushes = (messages) =>
    messages[0].title === BUSY_COMMUNITY_NAME ? stall.then(() => new Map()) : sendPushes(messages);
  onTestFinished(async () => {
    const stops = workers.map(({ queueName }) => jobQueue.offWork(queueName));
    endStall();
    await Promise.all(stops);
  });
  await startWorkers(context);
}

function listRecipients(messages) {
  return messages.map(({ to }) => to);
}

test('sends a receipt, then a letter, ahead of earlier bulk mail', async () => {
  const { server, community } = await createNotifiedResident();
  await enqueueMailing(community, 30, { kind: 'announcement' });
  await processQueue(server, 'notifications');
  await enqueueMailing(community, 10, { kind: 'notice', prefix: 'notice' });
  await enqueueMailing(community, 10, { kind: 'receipt', prefix: 'receipt' });

  const recipients = listRecipients(await getSentEmails(server));

  expect(recipients.slice(0, 20).map((address) => address.replace(/\d.*/, ''))).toEqual([
    ...Array(10).fill('receipt'),
    ...Array(10).fill('notice'),
  ]);
});

test.each(['announcement', 'notice', 'receipt'])(
  "a backlog of %s e-mails does not hold up another community's bulk mail",
  async (kind) => {
    const { server, community } = await createNotifiedResident();
    await enqueueMailing(await createCommunity(server, { name: BUSY_COMMUNITY_NAME }), 50, { kind });
    await processQueue(server, 'notifications');
    await startStalledWorkers(server);

    await enqueueTestNotification(community, { kind: 'announcement' });

    await expect.poll(() => listRecipients(server.context.mailer.sentEmails)).toContain('dana@example.com');
  },
);

test("a backlog of pushes does not hold up another community's push", async () => {
  const { server, community } = await createNotifiedResident();
  const busyCommunity = await createCommunity(server);
  await busyCommunity.board.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[busy]' });
  const push = { title: BUSY_COMMUNITY_NAME, body: 'Pool opens' };
  await Promise.all(range(30).map(() => enqueueTestNotification(busyCommunity, { push })));
  await Promise.all(range(3).map(() => processQueue(server, 'notifications')));
  await startStalledWorkers(server);

  await enqueueTestNotification(community);

  await expect.poll(() => listRecipients(server.context.pushSender.sentMessages)).toEqual([DANA_TOKEN]);
});

test('delivers the jobs of version 1, which have no group, priority or delivery record', async () => {
  const { server, database, community, board } = await createNotifiedResident();
  const { jobQueue, mailer, pushSender } = server.context;
  const { id: announcementId } = await board.call(endpoints.createAnnouncement, {
    title: 'Announcement',
    text: 'Hello.',
  });
  await jobQueue.deleteQueuedJobs('announcements');
  const record = { kind: 'receipt', refId: 'record-1', communityId: community.id };
  const buildEmail = (subject) => ({ subject, heading: subject, paragraphs: [] });
  const deviceToken = await database.selectFrom('deviceTokens').select('id').executeTakeFirstOrThrow();
  await jobQueue.send('announcements', { announcementId });
  await jobQueue.send('notifications', {
    ...record,
    id: randomUUID(),
    audience: { type: 'community' },
    email: buildEmail('Notification'),
  });
  await jobQueue.send('emails', {
    record,
    communityName: 'Maple Court',
    recipient: { to: 'dana@example.com', subscriberEmail: 'dana@example.com', isOnApp: true },
    content: buildEmail('E-mail'),
  });
  await jobQueue.send('pushes', {
    content: { title: 'Maple Court', body: 'Push', data: record },
    deviceTokenIds: [deviceToken.id],
    deferralCount: 0,
  });

  await startStalledWorkers(server);

  const listMessages = () => ({
    subjects: mailer.sentEmails
      .filter(({ to }) => to === 'dana@example.com')
      .map(({ subject }) => subject)
      .sort(),
    pushBodies: pushSender.sentMessages.map(({ body }) => body).sort(),
  });
  await expect.poll(listMessages).toEqual({
    subjects: ['Announcement', 'E-mail', 'Notification'],
    pushBodies: ['Announcement', 'Push'],
  });
});
