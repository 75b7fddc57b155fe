import { access, constants, mkdir } from 'node:fs/promises';
import { createDiskFileStore } from './adapters/disk-file-store';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createStripePaymentProcessor } from './adapters/stripe';
import { systemClock } from './adapters/system-clock';
import { parseConfiguration, productionSettingsSchema, type ProductionConfiguration } from './configuration';
import { ConfigurationError } from './errors';
import type { PaymentProcessor } from './interfaces/payment-processor';
import { runProcess, type RunningServer } from './run-process';
import { startServer } from './start-server';

async function prepareMediaDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await access(directory, constants.W_OK);
}

function createPaymentProcessor({
  STRIPE_SECRET_KEY: secretKey,
  STRIPE_PUBLISHABLE_KEY: publishableKey,
  STRIPE_WEBHOOK_SECRET: webhookSecret,
}: ProductionConfiguration): PaymentProcessor | null {
  if (secretKey === undefined || publishableKey === undefined || webhookSecret === undefined) {
    return null;
  }
  return createStripePaymentProcessor({ secretKey, publishableKey, webhookSecret });
}

async function startProductionServer(): Promise<RunningServer> {
  const configuration = parseConfiguration(productionSettingsSchema, process.env);
  await prepareMediaDirectory(configuration.MEDIA_DIRECTORY).catch((error: Error) => {
    throw new ConfigurationError(`Cannot write to MEDIA_DIRECTORY: ${error.message}`);
  });
  return startServer(configuration, {
    clock: systemClock,
    mailer: createSmtpMailer({
      host: configuration.SMTP_HOST,
      port: configuration.SMTP_PORT,
      user: configuration.SMTP_USER,
      password: configuration.SMTP_PASSWORD,
      from: configuration.MAIL_FROM,
    }),
    pushSender: createExpoPushSender({ accessToken: configuration.EXPO_ACCESS_TOKEN }),
    paymentProcessor: createPaymentProcessor(configuration),
    fileStore: createDiskFileStore(configuration.MEDIA_DIRECTORY),
  });
}

await runProcess(startProductionServer);
