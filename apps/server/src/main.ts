import { createDiskFileStore } from './adapters/disk-file-store';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createStripePaymentProcessor } from './adapters/stripe';
import { systemClock } from './adapters/system-clock';
import { createApp } from './app';
import { parseConfiguration, productionSettingsSchema } from './configuration';
import type { Context } from './context';
import { startScheduler } from './jobs/schedule';
import { startWorkers } from './jobs/workers';
import { createLogger } from './logger';
import { ACCESS_TOKEN_LIFETIME_SECONDS, ATTEMPTS_PER_ADDRESS } from './modules/auth';
import { runProcess, type RunningServer } from './run-process';
import { openStorage } from './storage';

async function startProductionServer(): Promise<RunningServer> {
  const configuration = parseConfiguration(productionSettingsSchema, process.env);
  const logger = createLogger(configuration.LOG_LEVEL);
  const storage = await openStorage(configuration.DATABASE_URL, logger);
  const context: Context = {
    settings: {
      publicUrl: configuration.PUBLIC_URL,
      tokenSecret: configuration.TOKEN_SECRET,
      accessTokenLifetimeSeconds: ACCESS_TOKEN_LIFETIME_SECONDS,
      attemptsPerAddress: ATTEMPTS_PER_ADDRESS,
      trustedProxies: configuration.TRUSTED_PROXIES,
    },
    logger,
    database: storage.database,
    jobQueue: storage.jobQueue,
    clock: systemClock,
    mailer: createSmtpMailer({
      host: configuration.SMTP_HOST,
      port: configuration.SMTP_PORT,
      user: configuration.SMTP_USER,
      password: configuration.SMTP_PASSWORD,
      from: configuration.MAIL_FROM,
    }),
    pushSender: createExpoPushSender({ accessToken: configuration.EXPO_ACCESS_TOKEN }),
    paymentProcessor: createStripePaymentProcessor({
      secretKey: configuration.STRIPE_SECRET_KEY,
      publishableKey: configuration.STRIPE_PUBLISHABLE_KEY,
      webhookSecret: configuration.STRIPE_WEBHOOK_SECRET,
    }),
    fileStore: createDiskFileStore(configuration.MEDIA_DIRECTORY),
  };

  const app = await createApp(context);
  await startWorkers(context);
  await startScheduler(context);
  await app.listen({ host: configuration.HOST, port: configuration.PORT });
  return {
    async stop() {
      await app.close();
      await storage.close();
    },
  };
}

await runProcess(startProductionServer);
