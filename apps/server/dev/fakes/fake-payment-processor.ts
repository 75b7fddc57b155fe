import type { Clock } from '../../src/interfaces/clock';
import type { PaymentProcessor } from '../../src/interfaces/payment-processor';

export type FakePaymentProcessor = PaymentProcessor;

export function createFakePaymentProcessor(_clock: Clock): FakePaymentProcessor {
  return {};
}
