import type { IncomingHttpHeaders } from 'node:http';
import type {
  CalendarDate,
  Instant,
  OnlinePaymentMethod,
  ProcessorTransactionType,
  ReversalType,
} from '@hoa/contract';

/** The processor refused a call and did nothing. After any other error the outcome is unknown. */
export class ProcessorRejectionError extends Error {}

export type AccountStatus = 'incomplete' | 'in_review' | 'active';

export interface AccountState {
  /** `active` once the account can take cards. */
  status: AccountStatus;
  acceptsBankPayments: boolean;
}

export interface PaymentKey {
  accountRef: string;
  paymentRef: string;
  /** Identifies the hosted page on which the payment is made, if it is. */
  hostedRef?: string | null;
}

export interface MethodDescription {
  paymentMethod: OnlinePaymentMethod;
  /** A label such as `Visa 4242`. */
  paymentDetail: string;
}

export interface SavedMethodKey {
  accountRef: string;
  setupRef: string;
  methodRef: string;
}

export interface ProcessorPayer {
  accountRef: string;
  customerRef: string;
  /** Null when no saved method is in use. */
  methodRef: string | null;
  email: string;
}

/**
 * `payer`: the payer's bank refused this payment. `unusable_method`: it will refuse every later one too.
 * `processor`: the fault is the processor's or the association's, so the same payment can succeed later.
 */
export type FailureCause = 'payer' | 'unusable_method' | 'processor';

/** An `unconfirmed` or `declined` payment can still succeed until it is canceled. */
export type PaymentState = (
  | { status: 'unconfirmed' | 'processing' | 'canceled' }
  | { status: 'declined'; cause: FailureCause; message: string; isBankDebit: boolean }
  | ({ status: 'succeeded' } & MethodDescription)
) & {
  /** The payment that a hosted page has created. It has none until the payer first confirms. */
  paymentRef?: string;
};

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
  | { type: 'saved_method'; accountRef: string; methodRef: string }
  | { type: 'ignored' }
  | { type: 'invalid_signature' };

/** Marks a payment as an autopay debit. */
export interface DebitReference {
  /** The owner of the saved method. */
  customerRef: string;
  autopayPeriodStart: CalendarDate;
}

export interface NewProcessorPayment {
  accountRef: string;
  /** Stored with the payment, for `listConfirmedPayments`. */
  ownershipId: string;
  amountCents: number;
  description: string;
  paymentMethods: readonly OnlinePaymentMethod[];
  /** Required for `chargeSavedMethod`. */
  debit?: DebitReference;
}

export interface NewHostedPayment extends Omit<NewProcessorPayment, 'debit'> {
  /** Where the page sends a payer who has paid. They may never arrive. */
  successUrl: string;
  cancelUrl: string;
  expiresAt: Instant;
}

/** A payment that is processing or has succeeded. A debit by an earlier version lacks `autopayPeriodStart`. */
export interface ConfirmedPayment extends Partial<DebitReference> {
  paymentRef: string;
  ownershipId: string;
  amountCents: number;
  createdAt: Instant;
}

export interface ActivityFilter {
  accountRef: string;
  since: Instant;
}

export interface AccountOperations {
  createAccount(account: { name: string; contactEmail: string }): Promise<string>;
  getAccountState(accountRef: string): Promise<AccountState>;
  createOnboardingUrl(link: { accountRef: string; returnUrl: string; refreshUrl: string }): Promise<string>;
}

export interface PaymentOperations {
  /** Moves no money. The payment sheet, or `chargeSavedMethod`, confirms the payment. */
  createPayment(payment: NewProcessorPayment): Promise<{ paymentRef: string; clientSecret: string }>;
  getClientSecret(key: PaymentKey): Promise<string>;
  getPaymentState(key: PaymentKey): Promise<PaymentState>;
  /** Returns the resulting state, which is `processing` or `succeeded` when a confirmation came first. */
  cancelPayment(key: PaymentKey): Promise<PaymentState>;
  chargeSavedMethod(key: PaymentKey, method: SavedMethodKey): Promise<PaymentState>;
  /** Those that this app created, on a hosted page too, at or after `since`, oldest first. */
  listConfirmedPayments(filter: ActivityFilter): Promise<ConfirmedPayment[]>;
}

/** The processor's own payment page. With a `hostedRef` in the key, `PaymentOperations` read and cancel its payment. */
export interface HostedPaymentOperations {
  /** Moves no money. */
  createHostedPayment(payment: NewHostedPayment): Promise<{ hostedRef: string; url: string }>;
  /** Returns null once the page takes no payment. */
  findHostedUrl(key: { accountRef: string; hostedRef: string }): Promise<string | null>;
  /** Returns null for a payment that no hosted page created. */
  findHostedRef(key: PaymentKey): Promise<string | null>;
}

export interface SetupOperations {
  createSetup(payer: {
    accountRef: string;
    name: string;
    email: string;
    paymentMethods: readonly OnlinePaymentMethod[];
  }): Promise<{ setupRef: string; customerRef: string; clientSecret: string }>;
  getSetupState(key: { accountRef: string; setupRef: string }): Promise<SetupState>;
  /** False once the method is detached or blocked, or its mandate has ended. */
  isSavedMethodUsable(method: SavedMethodKey): Promise<boolean>;
  /** Permanent: it also cancels a bank mandate. */
  detachSavedMethod(method: SavedMethodKey): Promise<void>;
  updatePayerEmail(payer: ProcessorPayer): Promise<void>;
}

export interface ReversalOperations {
  createRefund(key: PaymentKey, refund: { amountCents: number; idempotencyKey: string }): Promise<void>;
  /** Oldest first. */
  listReversals(key: PaymentKey): Promise<ProcessorReversal[]>;
  /** Includes every payment that was refunded or disputed at or after `since`. */
  listReversedPaymentRefs(filter: ActivityFilter): Promise<string[]>;
}

/** One change of the money that the processor holds for an association. */
export interface BalanceTransaction {
  transactionRef: string;
  /** `payment` covers every payment on the account, also one that this app did not start. */
  type: ProcessorTransactionType;
  /** The payment or the payout that it belongs to. */
  sourceRef: string | null;
  createdAt: Instant;
  /** For a payout and its failure, the day on which the payout is due at the bank. */
  arrivalDate?: CalendarDate;
  /** The balance changes by `amountCents` less `feeCents`. Either can be negative. */
  amountCents: number;
  feeCents: number;
  description: string;
}

export interface BalanceOperations {
  /** Those created at or after `since`, oldest first. `communityId` selects its part of the default account. */
  listBalanceTransactions(filter: ActivityFilter & { communityId: string }): Promise<BalanceTransaction[]>;
}

/** Never call these inside a transaction: a slow processor would hold every pooled connection. */
export interface PaymentProcessor
  extends
    AccountOperations,
    PaymentOperations,
    HostedPaymentOperations,
    SetupOperations,
    ReversalOperations,
    BalanceOperations {
  publishableKey: string;
  /** The account of a community that has connected none; null when the processor requires onboarding. */
  defaultAccountRef: string | null;
  parseWebhook(body: Buffer, headers: IncomingHttpHeaders): WebhookEvent;
}
