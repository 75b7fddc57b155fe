import type { PaymentProcessor } from '../../interfaces/payment-processor';

export function createStripePaymentProcessor(_options: {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
}): PaymentProcessor {
  return {};
}
