import type { PaymentSheet } from '../interfaces/payment-sheet';

export function createPaymentSheet(): PaymentSheet {
  return {};
}
