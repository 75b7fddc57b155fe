import { APP_URL_SCHEME } from '@hoa/contract';
import { sql } from 'kysely';
import { createApp } from './app';
import { createTaskPool } from './concurrency/task-pool';
import { getLimitSettings, type ProductionConfiguration } from './configuration';
import type { Context } from './context';
import type { Database } from './db/connection';
import { ConfigurationError } from './errors';
import { startScheduler } from './jobs/schedule';
import { startWorkers } from './jobs/workers';
import { createLogger } from './logger';
import { ACCESS_TOKEN_LIFETIME_SECONDS, ATTEMPTS_PER_ADDRESS } from './modules/people/auth';
import type { RunningServer } from './run-process';
import { openStorage } from './storage';

type Adapters = Pick<Context, 'clock' | 'mailer' | 'pushSender' | 'paymentProcessor' | 'fileStore'>;

/** Without this check, a server that lost its Stripe keys would skip every debit and then add late fees. */
async function assertProcessorUnused(database: Database): Promise<void> {
  const { isInUse } = await database
    .selectNoFrom(
      sql<boolean>`
        exists (select from autopay_enrollments where status = 'active')
        or exists (select from payment_attempts where status in ('unconfirmed', 'processing'))
        or exists (select from refund_requests where recorded_at is null)
      `.as('isInUse'),
    )
    .executeTakeFirstOrThrow();
  if (isInUse) {
    throw new ConfigurationError(
      'STRIPE_SECRET_KEY is not set, but an owner has autopay on or an online payment or refund under way',
    );
  }
}

/** Migrates the database, then starts the HTTP listener, the queue workers and the scheduler. */
export async function startServer(
  configuration: ProductionConfiguration,
  adapters: Adapters,
): Promise<RunningServer> {
  const logger = createLogger(configuration.LOG_LEVEL);
  const storage = await openStorage(configuration.DATABASE_URL, logger);
  if (adapters.paymentProcessor === null) {
    await assertProcessorUnused(storage.database);
  }
  const context: Context = {
    ...adapters,
    settings: {
      publicUrl: configuration.PUBLIC_URL,
      tokenSecret: configuration.TOKEN_SECRET,
      accessTokenLifetimeSeconds: ACCESS_TOKEN_LIFETIME_SECONDS,
      attemptsPerAddress: ATTEMPTS_PER_ADDRESS,
      ...getLimitSettings(configuration),
      trustedProxies: configuration.TRUSTED_PROXIES,
      appUrlScheme: APP_URL_SCHEME,
      operatorName: configuration.OPERATOR_NAME,
      operatorEmail: configuration.OPERATOR_EMAIL,
      appStoreUrl: configuration.APP_STORE_URL,
      playStoreUrl: configuration.PLAY_STORE_URL,
      iosAppId: configuration.IOS_APP_ID,
      androidPackageName: configuration.ANDROID_PACKAGE_NAME,
      androidCertificateFingerprints: configuration.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    logger,
    database: storage.database,
    getDatabaseShare: storage.getDatabaseShare,
    jobQueue: storage.jobQueue,
    taskPool: createTaskPool(),
  };

  const app = await createApp(context);
  await app.listen({ host: configuration.HOST, port: configuration.PORT }).catch((error: Error) => {
    throw new ConfigurationError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  await startWorkers(context);
  await startScheduler(context);
  return {
    async stop() {
      await app.close();
      await storage.close();
    },
  };
}
