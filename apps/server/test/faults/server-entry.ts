import { createDiskFileStore } from '../../src/adapters/disk-file-store';
import { createExpoPushSender } from '../../src/adapters/expo-push-sender';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer';
import { createStripePaymentProcessor } from '../../src/adapters/stripe';
import { systemClock } from '../../src/adapters/system-clock';
import { parseConfiguration, productionSettingsSchema } from '../../src/configuration';
import { runProcess } from '../../src/run-process';
import { startServer } from '../../src/start-server';

// The production server, except that the Stripe client takes its address from STRIPE_OPTIONS.

const configuration = parseConfiguration(productionSettingsSchema, process.env);
const { SMTP_HOST, SMTP_PORT, MAIL_FROM, MEDIA_DIRECTORY } = configuration;

await runProcess(() =>
  startServer(configuration, {
    clock: systemClock,
    mailer: createSmtpMailer({ host: SMTP_HOST, port: SMTP_PORT, from: MAIL_FROM }),
    pushSender: createExpoPushSender({}),
    paymentProcessor: createStripePaymentProcessor(JSON.parse(process.env.STRIPE_OPTIONS)),
    fileStore: createDiskFileStore(MEDIA_DIRECTORY),
  }),
);
