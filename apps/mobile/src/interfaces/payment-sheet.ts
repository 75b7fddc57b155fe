export type PaymentSheet = object;
