import { chunk } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { fromKysely, PgBoss } from 'pg-boss';
import { SLICE_LENGTH } from '../concurrency/slices';
import type { Context } from '../context';
import type { Database } from '../db/connection';

export type JobQueue = PgBoss;

const POOL_SIZE = 3;
/** The jobs of one queue that a process runs at once. Two groups with a backlog still leave a worker idle. */
const WORKER_CONCURRENCY = 5;
/** The most of those that one group gets. It is below the mailer's connection count, for sign-in e-mails. */
const GROUP_CONCURRENCY = 2;
const BATCH_SIZE = 10;
/** A new job wakes a worker through NOTIFY. A retried or delayed job is found only by polling. */
const POLLING_INTERVAL_SECONDS = 10;
/** How often to look for the jobs of a process that has died. */
const SUPERVISION_INTERVAL_SECONDS = 15;

/** With backoff capped at an hour, 80 retries span about three days of an outage. */
const QUEUE_OPTIONS = {
  notify: true,
  heartbeatSeconds: 30,
  retryLimit: 80,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 3600,
};

export const MAX_RETRY_PERIOD_SECONDS = QUEUE_OPTIONS.retryLimit * QUEUE_OPTIONS.retryDelayMax;

/** A job that an earlier version queued has the priority 0 and no group. */
export const JOB_PRIORITIES = { high: 1, normal: 0, bulk: -1 };
export type JobPriority = keyof typeof JOB_PRIORITIES;

export interface JobScheduling {
  /** Whose job it is, usually a community's id. Workers skip the backlog of a group that is at its concurrency. */
  groupId: string;
  /** Defaults to `normal`. */
  priority?: JobPriority;
}

export interface Worker {
  queueName: string;
  /** Processes jobs in the background until the job queue stops. */
  start(context: Context): Promise<void>;
  /** Processes one batch at once, delayed jobs included, and returns its size. A handler's error propagates. */
  processBatch(context: Context): Promise<number>;
}

interface Queue<Payload> extends Worker {
  /** The jobs commit or roll back with `transaction`. Payloads are kept for 7 days: put no token in them. */
  enqueue(
    transaction: Database,
    jobQueue: JobQueue,
    payloads: Payload[],
    delaySeconds?: number,
  ): Promise<void>;
}

export function scheduleByCommunity({ communityId }: { communityId: string }): JobScheduling {
  return { groupId: communityId };
}

/** A job whose handler throws is retried, so `handleJob` must be safe to repeat. */
export function defineQueue<Payload extends object>(
  queueName: string,
  handleJob: (context: Context, payload: Payload) => Promise<void>,
  getScheduling: (payload: Payload) => JobScheduling,
): Queue<Payload> {
  return {
    queueName,

    async enqueue(transaction, jobQueue, payloads, delaySeconds) {
      for (const slice of chunk(payloads, SLICE_LENGTH)) {
        const jobs = slice.map((data) => {
          const { groupId, priority = 'normal' } = getScheduling(data);
          return {
            data,
            group: { id: groupId },
            priority: JOB_PRIORITIES[priority],
            startAfter: delaySeconds,
          };
        });
        await jobQueue.insert(queueName, jobs, { db: fromKysely(transaction) });
      }
    },

    async start(context) {
      const options = {
        // With larger batches, the jobs of one group could occupy every worker.
        batchSize: 1,
        burstWhenBatchFull: true,
        notifyPollingIntervalSeconds: POLLING_INTERVAL_SECONDS,
        perJobResults: true,
        localConcurrency: WORKER_CONCURRENCY,
        localGroupConcurrency: GROUP_CONCURRENCY,
      } as const;
      await context.jobQueue.work<Payload, unknown, typeof options>(queueName, options, (jobs) =>
        Promise.all(
          jobs.map(async ({ id, data, groupId }) => {
            // A group's jobs in all queues use one share, which is apart from that of the community's requests.
            const database = context.getDatabaseShare(`jobs:${groupId ?? queueName}`);
            try {
              await handleJob({ ...context, database }, data);
              return { id, status: 'completed' as const };
            } catch (error) {
              context.logger.warn({ err: error, queueName, jobId: id }, 'Queued job failed');
              return { id, status: 'failed' as const };
            }
          }),
        ),
      );
    },

    async processBatch(context) {
      const jobs = await context.jobQueue.fetch<Payload>(queueName, {
        batchSize: BATCH_SIZE,
        ignoreStartAfter: true,
      });
      for (const job of jobs) {
        await handleJob(context, job.data);
        await context.jobQueue.complete(queueName, job.id);
      }
      return jobs.length;
    },
  };
}

export async function startJobQueue(
  databaseUrl: string,
  queueNames: string[],
  logger: FastifyBaseLogger,
): Promise<JobQueue> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  await jobQueue.start();
  for (const queueName of queueNames) {
    await jobQueue.createQueue(queueName, QUEUE_OPTIONS);
  }
  return jobQueue;
}
