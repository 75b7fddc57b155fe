import type { FastifyBaseLogger } from 'fastify';
import { openConnectionPool, type ConnectionPool } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { startJobQueue, type JobQueue } from './jobs/job-queue';
import { workers } from './jobs/workers';

export interface Storage extends ConnectionPool {
  jobQueue: JobQueue;
  close(): Promise<void>;
}

/** Connects to `databaseUrl` and brings the tables and job queues up to date. Processes may do so concurrently. */
export async function openStorage(databaseUrl: string, logger: FastifyBaseLogger): Promise<Storage> {
  const { database, getDatabaseShare } = await openConnectionPool(databaseUrl, logger);
  await migrateDatabase(database);
  const queueNames = workers.map((worker) => worker.queueName);
  const jobQueue = await startJobQueue(databaseUrl, queueNames, logger);
  return {
    database,
    getDatabaseShare,
    jobQueue,
    async close() {
      await jobQueue.stop();
      await database.destroy();
    },
  };
}
