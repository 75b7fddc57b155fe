import { APP_URL_SCHEME } from '@hoa/contract';
import { createDiskFileStore } from '../src/adapters/disk-file-store';
import { createTaskPool } from '../src/concurrency/task-pool';
import type { Context, Settings } from '../src/context';
import type { Worker } from '../src/jobs/job-queue';
import { workers } from '../src/jobs/workers';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from '../src/modules/people/auth';
import type { Storage } from '../src/storage';
import { createAdjustableClock, type AdjustableClock } from './fakes/adjustable-clock';
import { createFakePaymentProcessor, type FakePaymentProcessor } from './fakes/fake-payment-processor';
import { createRecordingMailer, type RecordingMailer } from './fakes/recording-mailer';
import { createRecordingPushSender, type RecordingPushSender } from './fakes/recording-push-sender';

export interface DevContext extends Context {
  clock: AdjustableClock;
  mailer: RecordingMailer;
  pushSender: RecordingPushSender;
  paymentProcessor: FakePaymentProcessor;
}

interface DevContextOptions {
  storage: Storage;
  logger: Context['logger'];
  mediaDirectory: string;
  settings?: Partial<Settings>;
}

const DEV_SETTINGS: Settings = {
  publicUrl: 'http://localhost:3000',
  tokenSecret: 'development-secret-that-protects-no-real-data',
  accessTokenLifetimeSeconds: ACCESS_TOKEN_LIFETIME_SECONDS,
  attemptsPerAddress: 1_000_000,
  dailyEmailLimit: 1_000_000,
  verifiedDailyEmailLimit: 1_000_000,
  dailyUploadLimitBytes: Infinity,
  storageLimitBytes: Infinity,
  trustedProxies: [],
  appUrlScheme: `${APP_URL_SCHEME}-dev`,
  operatorName: 'Example Hosting',
  operatorEmail: 'privacy@example.com',
  appStoreUrl: 'https://example.com/app-store',
  playStoreUrl: 'https://example.com/google-play',
};

/** All the servers of a test process share these threads, which take long to start. */
const taskPool = createTaskPool();

export function createDevContext({
  storage,
  logger,
  mediaDirectory,
  settings,
}: DevContextOptions): DevContext {
  const clock = createAdjustableClock();
  return {
    settings: { ...DEV_SETTINGS, ...settings },
    logger,
    database: storage.database,
    getDatabaseShare: storage.getDatabaseShare,
    jobQueue: storage.jobQueue,
    taskPool,
    clock,
    mailer: createRecordingMailer(),
    pushSender: createRecordingPushSender(),
    paymentProcessor: createFakePaymentProcessor(clock, storage.database),
    fileStore: createDiskFileStore(mediaDirectory),
  };
}

/** Runs queued jobs, and the jobs that they enqueue, until every queue is empty. */
export async function drainQueues(context: Context, queueWorkers: Worker[] = workers): Promise<void> {
  let processedCount: number;
  do {
    processedCount = 0;
    for (const worker of queueWorkers) {
      processedCount += await worker.processBatch(context);
    }
  } while (processedCount > 0);
}
