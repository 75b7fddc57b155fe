import { readFile } from 'node:fs/promises';
import { instantField } from '@hoa/contract';
import { delay, noop } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import { HttpError, NotFoundError } from '../../src/errors';
import { parseRequest } from '../../src/http/validation';
import { createSchedulerContext, scheduledJobs } from '../../src/jobs/schedule';
import { letterWorkers } from '../../src/modules/platform/letters';
import { drainQueues, type DevContext } from '../context';
import { sendFile } from '../../src/http/file-transfer';
import { describeDemo } from '../seed';
import { DEMO_BANK_FILE_NAMES, getDemoBankFilePath } from '../seed/bank-files';
import { registerCheckoutPage } from './checkout-page';
import { registerPaymentControlRoutes } from './payment-routes';

const POLL_INTERVAL_MS = 50;

/** A job only queues its letters. This issues those that wait, and waits for those that a worker has taken. */
async function issueQueuedLetters(context: DevContext): Promise<void> {
  await drainQueues(context, letterWorkers);
  const activeJobs = sql`select from pgboss.job where name = 'letters' and state = 'active' limit 1`;
  while ((await activeJobs.execute(context.database)).rows.length > 0) {
    await delay(POLL_INTERVAL_MS);
  }
}

export function registerControlRoutes(app: FastifyInstance, context: DevContext): void {
  app.get('/dev', async (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(await readFile(new URL('page.html', import.meta.url))),
  );

  app.get('/dev/status', async () => ({
    now: context.clock.getNow(),
    jobNames: [...scheduledJobs.keys()],
    demo: await describeDemo(context.database),
  }));

  app.put('/dev/clock', (request) => {
    const { now } = parseRequest(v.object({ now: instantField }), request.body);
    context.clock.runFrom(now);
    return { now };
  });

  app.post<{ Params: { jobName: string } }>('/dev/jobs/:jobName', async (request, reply) => {
    // A job for thousands of communities outlasts the idle timeout.
    reply.raw.setTimeout(0, noop);
    const runJob = scheduledJobs.get(request.params.jobName);
    if (runJob === undefined) {
      throw new NotFoundError();
    }
    await runJob(createSchedulerContext(context));
    await issueQueuedLetters(context);
    return { jobName: request.params.jobName };
  });

  app.get<{ Params: { fileName: string } }>('/dev/bank-files/:fileName', async (request, reply) => {
    const { fileName } = request.params;
    if (!Object.values(DEMO_BANK_FILE_NAMES).includes(fileName)) {
      throw new NotFoundError();
    }
    const content = await context.fileStore.readFile(getDemoBankFilePath(fileName)).catch(() => {
      throw new HttpError(404, 'not_found', 'This database has no demo with bank files.');
    });
    return sendFile(reply, { content, contentType: 'text/plain', fileName });
  });

  app.get('/dev/emails', () => ({
    items: context.mailer.sentEmails.map(({ to, replyTo = null, subject, text, html, attachments = [] }) => ({
      to,
      replyTo,
      subject,
      text,
      html,
      attachmentNames: attachments.map((attachment) => attachment.fileName),
    })),
  }));

  app.get('/dev/pushes', () => ({ items: context.pushSender.sentMessages }));

  registerPaymentControlRoutes(app, context);
  registerCheckoutPage(app, context);
}
