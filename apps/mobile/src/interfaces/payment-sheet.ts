import type { SheetCredentials } from '@hoa/contract';

export interface PaymentSheetRequest {
  /** A `setup` saves a card or bank account for autopay and charges nothing. */
  intent: { type: 'payment'; amountCents: number } | { type: 'setup' };
  credentials: SheetCredentials;
  merchantName: string;
  payer: { name: string; email: string };
}

/** Only the server knows whether money moved: ask it after any result. */
export type PaymentSheetResult = { status: 'completed' | 'canceled' } | { status: 'failed'; message: string };

/** Collects card or bank details and sends them straight to the processor. */
export interface PaymentSheet {
  /** Rejects when the sheet cannot be opened, in which case no money moved. */
  presentSheet(request: PaymentSheetRequest): Promise<PaymentSheetResult>;
}
