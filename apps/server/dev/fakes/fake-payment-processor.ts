import { randomUUID } from 'node:crypto';
import { sumCents } from '@hoa/contract';
import { sortBy } from 'es-toolkit';
import type { Database } from '../../src/db/connection';
import type { Clock } from '../../src/interfaces/clock';
import {
  ProcessorRejectionError,
  type AccountStatus,
  type PaymentProcessor,
  type PaymentState,
  type SetupState,
} from '../../src/interfaces/payment-processor';
import {
  getFakePaymentState,
  getFakeSetupState,
  isFakeMethodUsable,
  listFakeReversals,
  toConfirmedPayment,
} from './fake-intent-states';
import { createFakeIntentStore, type FakeIntent } from './fake-intent-store';

const SETUP_PREFIX = 'setup_';

export interface FakePaymentProcessor extends PaymentProcessor {
  /** The status of every connected account. To require onboarding, set `defaultAccountRef` to null. */
  accountStatus: AccountStatus;
  /** Does what the payment sheet does, for a payment or a setup. It does not tell the app's server. */
  confirmIntent(processorRef: string, testNumber: string): Promise<PaymentState | SetupState>;
}

function addRefund(
  intent: FakeIntent,
  { amountCents, idempotencyKey }: { amountCents: number; idempotencyKey: string },
): Partial<FakeIntent> {
  if (intent.reversals.some((reversal) => reversal.idempotencyKey === idempotencyKey)) {
    return {};
  }
  const refundableCents = intent.amountCents - sumCents(intent.reversals.map((refund) => refund.amountCents));
  if (amountCents > refundableCents) {
    throw new ProcessorRejectionError(
      `Refund exceeds the payment: amountCents=${amountCents}, refundableCents=${refundableCents}`,
    );
  }
  const refund = { reversalRef: `refund_${randomUUID()}`, amountCents, idempotencyKey, isReinstated: false };
  return { reversals: [...intent.reversals, { ...refund, type: 'refund' }] };
}

/** An intent's client secret is its reference. The fake sends no webhooks: the reconciliation job reads its outcomes. */
export function createFakePaymentProcessor(clock: Clock, database: Database): FakePaymentProcessor {
  const store = createFakeIntentStore(database);
  const getState = (intent: FakeIntent): PaymentState => getFakePaymentState(intent, clock.getNow());

  function updateOpenIntent(ref: string, changes: Partial<FakeIntent>): Promise<FakeIntent> {
    return store.updateIntent(ref, (intent) =>
      ['unconfirmed', 'declined'].includes(getState(intent).status) ? changes : {},
    );
  }

  function storeConfirmation(ref: string, testNumber: string): Promise<FakeIntent> {
    const confirmedAt = clock.getNow();
    return updateOpenIntent(ref, { confirmation: { testNumber, confirmedAt }, lastActiveAt: confirmedAt });
  }

  const processor: FakePaymentProcessor = {
    publishableKey: 'fake_publishable_key',
    defaultAccountRef: 'account_default',
    accountStatus: 'active',
    createAccount: () => Promise.resolve(`account_${randomUUID()}`),
    getAccountState: () => Promise.resolve({ status: processor.accountStatus, acceptsBankPayments: true }),
    createOnboardingUrl: ({ returnUrl }) => Promise.resolve(returnUrl),

    async createPayment({ accountRef, amountCents, ownershipId, debit }) {
      const paymentRef = `payment_${randomUUID()}`;
      await store.insertIntent(paymentRef, { accountRef, amountCents, ownershipId, ...debit });
      return { paymentRef, clientSecret: paymentRef };
    },
    getClientSecret: ({ paymentRef }) => Promise.resolve(paymentRef),
    getPaymentState: async ({ paymentRef }) => getState(await store.getIntent(paymentRef)),
    cancelPayment: async ({ paymentRef }) =>
      getState(await updateOpenIntent(paymentRef, { isCanceled: true })),
    async chargeSavedMethod({ paymentRef }, { setupRef, methodRef }) {
      await store.updateIntent(setupRef, (setup) => ({
        firstChargedAt: setup.firstChargedAt ?? clock.getNow(),
      }));
      return getState(await storeConfirmation(paymentRef, methodRef));
    },
    async listConfirmedPayments(filter) {
      const rows = await store.listActiveIntents(filter);
      const payments = rows.flatMap(
        ({ ref, intent }) => toConfirmedPayment(ref, intent, clock.getNow()) ?? [],
      );
      return sortBy(payments, ['createdAt']).filter((payment) => payment.createdAt >= filter.since);
    },

    async createSetup() {
      const setupRef = `${SETUP_PREFIX}${randomUUID()}`;
      await store.insertIntent(setupRef, { amountCents: 0 });
      return { setupRef, customerRef: `customer_${randomUUID()}`, clientSecret: setupRef };
    },
    getSetupState: async ({ setupRef }) => getFakeSetupState(await store.getIntent(setupRef)),
    isSavedMethodUsable: async ({ setupRef }) =>
      isFakeMethodUsable(await store.getIntent(setupRef), clock.getNow()),
    async detachSavedMethod({ setupRef }) {
      await store.updateIntent(setupRef, () => ({ isCanceled: true }));
    },

    async createRefund({ paymentRef }, refund) {
      await store.updateIntent(paymentRef, (intent) => ({
        ...addRefund(intent, refund),
        lastActiveAt: clock.getNow(),
      }));
    },
    listReversals: async ({ paymentRef }) =>
      listFakeReversals(paymentRef, await store.getIntent(paymentRef), clock.getNow()),
    async listReversedPaymentRefs(filter) {
      const rows = await store.listActiveIntents(filter);
      return rows.filter(({ intent }) => intent.reversals.length > 0).map(({ ref }) => ref);
    },

    parseWebhook: () => ({ type: 'invalid_signature' }),

    async confirmIntent(processorRef, testNumber) {
      const intent = await storeConfirmation(processorRef, testNumber);
      return processorRef.startsWith(SETUP_PREFIX) ? getFakeSetupState(intent) : getState(intent);
    },
  };
  return processor;
}
