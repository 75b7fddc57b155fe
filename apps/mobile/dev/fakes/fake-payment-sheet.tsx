import type { ComponentType } from 'react';
import type { PaymentSheet } from '../../src/interfaces/payment-sheet';

export function createFakePaymentSheet(_apiUrl: string): {
  paymentSheet: PaymentSheet;
  PaymentSheetHost: ComponentType;
} {
  return { paymentSheet: {}, PaymentSheetHost: () => null };
}
