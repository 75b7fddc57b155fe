import type { IncomingHttpHeaders } from 'node:http';
import type { Instant, OnlinePaymentMethod, ReversalType } from '@hoa/contract';

/** The processor refused a call and did nothing. After any other error the outcome is unknown. */
export class ProcessorRejectionError extends Error {}

export type AccountStatus = 'incomplete' | 'in_review' | 'active';

export interface PaymentKey {
  accountRef: string;
  paymentRef: string;
}

export interface MethodDescription {
  paymentMethod: OnlinePaymentMethod;
  /** A label such as `Visa 4242`. */
  paymentDetail: string;
}

/** An `unconfirmed` or `declined` payment can still succeed until it is canceled. */
export type PaymentState =
  | { status: 'unconfirmed' | 'processing' | 'canceled' }
  | { status: 'declined'; message: string; isBankDebit: boolean }
  | ({ status: 'succeeded' } & MethodDescription);

export type SetupState =
  | { status: 'incomplete'; message?: string }
  | ({ status: 'succeeded'; methodRef: string } & MethodDescription);

/** Money that left the association's account after a payment succeeded. */
export interface ProcessorReversal {
  reversalRef: string;
  type: ReversalType;
  amountCents: number;
  /** The money came back: the refund failed, or the association won the dispute. */
  isReinstated: boolean;
  /** The key given to `createRefund`; absent when the reversal started at the processor. */
  idempotencyKey?: string;
}

/** Names what changed but not how: events arrive unordered, so the receiver reads the current state. */
export type WebhookEvent =
  | ({ type: 'payment' | 'reversal' } & PaymentKey)
  | { type: 'account'; accountRef: string }
  | { type: 'ignored' }
  | { type: 'invalid_signature' };

export interface NewProcessorPayment {
  accountRef: string;
  /** Stored with the payment, for `listConfirmedPayments`. */
  ownershipId: string;
  amountCents: number;
  description: string;
  /** Required for `chargeSavedMethod`. */
  customerRef?: string;
}

/** A payment that is processing or has succeeded. */
export interface ConfirmedPayment {
  paymentRef: string;
  amountCents: number;
  createdAt: Instant;
  isAutopay: boolean;
}

export interface AccountOperations {
  createAccount(account: { name: string; contactEmail: string }): Promise<string>;
  getAccountStatus(accountRef: string): Promise<AccountStatus>;
  createOnboardingUrl(link: { accountRef: string; returnUrl: string; refreshUrl: string }): Promise<string>;
}

export interface PaymentOperations {
  /** Moves no money. The payment sheet, or `chargeSavedMethod`, confirms the payment. */
  createPayment(payment: NewProcessorPayment): Promise<{ paymentRef: string; clientSecret: string }>;
  getClientSecret(key: PaymentKey): Promise<string>;
  getPaymentState(key: PaymentKey): Promise<PaymentState>;
  /** Returns the resulting state, which is `processing` or `succeeded` when a confirmation came first. */
  cancelPayment(key: PaymentKey): Promise<PaymentState>;
  chargeSavedMethod(key: PaymentKey, methodRef: string): Promise<PaymentState>;
  /** Oldest first. The result can omit the payments of the last minute. */
  listConfirmedPayments(filter: {
    accountRef: string;
    ownershipId: string;
    since: Instant;
  }): Promise<ConfirmedPayment[]>;
}

export interface SetupOperations {
  createSetup(payer: {
    accountRef: string;
    name: string;
    email: string;
  }): Promise<{ setupRef: string; customerRef: string; clientSecret: string }>;
  getSetupState(key: { accountRef: string; setupRef: string }): Promise<SetupState>;
}

export interface ReversalOperations {
  createRefund(key: PaymentKey, refund: { amountCents: number; idempotencyKey: string }): Promise<void>;
  /** Oldest first. */
  listReversals(key: PaymentKey): Promise<ProcessorReversal[]>;
}

/** Never call these inside a transaction: a slow processor would hold every pooled connection. */
export interface PaymentProcessor
  extends AccountOperations, PaymentOperations, SetupOperations, ReversalOperations {
  publishableKey: string;
  /** The account of a community that has connected none; null when the processor requires onboarding. */
  defaultAccountRef: string | null;
  parseWebhook(body: Buffer, headers: IncomingHttpHeaders): WebhookEvent;
}
