import { expect, test, vi } from 'vitest';
import { startWorkers } from '../../../src/jobs/workers';
import { createNotifiedResident, enqueueTestNotification } from './support';

// The workers run until the job queue stops, so no other test can share this file's database.
test('retries a failed e-mail without resending the others', async () => {
  const { server, community } = await createNotifiedResident();
  const { mailer } = server.context;
  vi.spyOn(mailer, 'sendEmail').mockRejectedValueOnce(new Error('Connection refused'));
  await enqueueTestNotification(community);

  await startWorkers(server.context);

  await expect
    .poll(() => mailer.sentEmails.map((email) => email.to).sort())
    .toEqual(['dana@example.com', 'grace@example.com']);
});
