export type PaymentProcessor = object;
