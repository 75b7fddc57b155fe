import Stripe from 'stripe';
import type { PaymentProcessor } from '../../interfaces/payment-processor';
import { createAccountOperations } from './accounts';
import { createBalanceOperations } from './balance-transactions';
import { createHostedPaymentOperations } from './checkout';
import { createPaymentOperations } from './payments';
import { createReversalOperations } from './reversals';
import { createSetupOperations } from './setups';
import { parseWebhook } from './webhooks';

const REQUEST_TIMEOUT_MS = 20_000;

interface StripeOptions {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  clientConfig?: Stripe.StripeConfig;
}

export function createStripePaymentProcessor(options: StripeOptions): PaymentProcessor {
  const { secretKey, publishableKey, webhookSecret, clientConfig } = options;
  const stripe = new Stripe(secretKey, { timeout: REQUEST_TIMEOUT_MS, telemetry: false, ...clientConfig });
  const isLiveMode = publishableKey.startsWith('pk_live_');
  return {
    publishableKey,
    defaultAccountRef: null,
    ...createAccountOperations(stripe),
    ...createPaymentOperations(stripe),
    ...createHostedPaymentOperations(stripe),
    ...createSetupOperations(stripe),
    ...createReversalOperations(stripe),
    ...createBalanceOperations(stripe),
    parseWebhook: (body, headers) => parseWebhook(body, headers, { webhookSecret, isLiveMode }),
  };
}
