import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { vi } from 'vitest';
import { EmailRejectedError } from '../../../src/interfaces/mailer';
import { workers } from '../../../src/jobs/workers';
import { enqueueNotification } from '../../../src/modules/platform/notifications';
import { createCommunityWithResident, getSentEmails, getSentPushes } from '../../support';

export const DANA_TOKEN = 'ExponentPushToken[dana]';

/** Like `createCommunityWithResident`, with `DANA_TOKEN` registered for the resident. */
export async function createNotifiedResident(serverOptions) {
  const fixture = await createCommunityWithResident(serverOptions);
  await fixture.resident.call(endpoints.registerDeviceToken, { token: DANA_TOKEN });
  return fixture;
}

export const LOW_EMAIL_LIMITS = { dailyEmailLimit: 2, verifiedDailyEmailLimit: 4 };

/** Returns `count` addresses that belong to no member, in alphabetical order up to 10. */
export function buildAddresses(count, prefix = 'owner') {
  return range(count).map((index) => `${prefix}${index}@example.org`);
}

/** Queues an e-mail to `count` non-members. */
export function enqueueMailing(community, count, { prefix, ...fields } = {}) {
  const audience = { type: 'addresses', emails: buildAddresses(count, prefix) };
  return enqueueTestNotification(community, { audience, ...fields });
}

export async function listEmailedNonMembers(server) {
  return (await getEmailedAddresses(server)).filter((address) => address.endsWith('@example.org'));
}

export function enqueueTestNotification(community, fields = {}) {
  const { database, jobQueue } = community.server.context;
  return database.transaction().execute((transaction) =>
    enqueueNotification(transaction, jobQueue, {
      communityId: community.id,
      kind: 'announcement',
      refId: 'record-1',
      audience: { type: 'community' },
      push: { title: 'Maple Court', body: 'Pool opens Saturday' },
      email: { subject: 'Pool opens', heading: 'Pool opens', paragraphs: ['Bring a towel.'] },
      ...fields,
    }),
  );
}

export function processQueue(server, queueName) {
  return workers.find((worker) => worker.queueName === queueName).processBatch(server.context);
}

/** Makes the mail server refuse every address permanently. */
export function rejectAllEmails(server) {
  vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValue(new EmailRejectedError());
}

/** Processes one batch of each queue while the mail server is unreachable. */
export async function processQueuesDuringMailOutage(server) {
  const outageError = new Error('Connection refused');
  const sendEmail = vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValue(outageError);
  for (const worker of workers) {
    await worker.processBatch(server.context).catch((error) => {
      if (error !== outageError) {
        throw error;
      }
    });
  }
  sendEmail.mockRestore();
}

export async function getEmailedAddresses(server) {
  return (await getSentEmails(server)).map((email) => email.to).sort();
}

export async function getPushedTokens(server) {
  return (await getSentPushes(server)).map((push) => push.to).sort();
}

/** Returns a completed job of `queueName` to the queue, as when a process dies before acknowledging it. */
export function requeueCompletedJobs(server, queueName) {
  return sql`update pgboss.job set state = 'retry' where name = ${queueName}`.execute(
    server.context.database,
  );
}
