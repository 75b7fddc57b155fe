import { randomUUID } from 'node:crypto';
import { addSecondsToInstant, sumCents, type Instant } from '@hoa/contract';
import { pick, sortBy } from 'es-toolkit';
import type { Database } from '../../src/db/connection';
import type { Clock } from '../../src/interfaces/clock';
import {
  ProcessorRejectionError,
  type AccountStatus,
  type PaymentProcessor,
  type PaymentState,
  type SetupState,
} from '../../src/interfaces/payment-processor';
import { BALANCE_EFFECT_SECONDS, listFakeBalanceTransactions } from './fake-balance';
import {
  getFakePaymentState,
  getFakeSetupState,
  isFakeMethodUsable,
  listFakeReversals,
  toConfirmedPayment,
} from './fake-intent-states';
import { createFakeIntentStore, type FakeIntent } from './fake-intent-store';
import { describeTestNumber } from './test-payment-methods';

const SETUP_PREFIX = 'setup_';
const HOSTED_PREFIX = 'checkout_';

export interface FakePaymentProcessor extends PaymentProcessor {
  /** The status of every connected account. To require onboarding, set `defaultAccountRef` to null. */
  accountStatus: AccountStatus;
  getIntent(processorRef: string): Promise<FakeIntent>;
  /** Does what the payment sheet does, for a payment or a setup. It does not tell the app's server. */
  confirmIntent(processorRef: string, testNumber: string): Promise<PaymentState | SetupState>;
}

function addRefund(
  intent: FakeIntent,
  { amountCents, idempotencyKey }: { amountCents: number; idempotencyKey: string },
  createdAt: Instant,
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
  return { reversals: [...intent.reversals, { ...refund, type: 'refund', createdAt }] };
}

function getHostedUrl(hostedRef: string, cancelUrl: string): string {
  return new URL(`/dev/checkout/${hostedRef}`, cancelUrl).href;
}

/** An intent's client secret is its reference. The fake sends no webhooks: the reconciliation job reads its outcomes. */
export function createFakePaymentProcessor(clock: Clock, database: Database): FakePaymentProcessor {
  const store = createFakeIntentStore(database);
  const getState = (intent: FakeIntent): PaymentState => getFakePaymentState(intent, clock.getNow());

  const isOpen = (intent: FakeIntent): boolean =>
    ['unconfirmed', 'declined'].includes(getState(intent).status);

  function updateOpenIntent(ref: string, changes: Partial<FakeIntent>): Promise<FakeIntent> {
    return store.updateIntent(ref, (intent) => (isOpen(intent) ? changes : {}));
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

    async createPayment({ accountRef, amountCents, ownershipId, paymentMethods, debit }) {
      const paymentRef = `payment_${randomUUID()}`;
      await store.insertIntent(paymentRef, {
        accountRef,
        amountCents,
        ownershipId,
        paymentMethods,
        ...debit,
      });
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

    async createHostedPayment(payment) {
      const hostedRef = `${HOSTED_PREFIX}${randomUUID()}`;
      await store.insertIntent(hostedRef, {
        ...pick(payment, ['accountRef', 'amountCents', 'ownershipId', 'paymentMethods']),
        hostedPage: pick(payment, ['description', 'successUrl', 'cancelUrl']),
      });
      return { hostedRef, url: getHostedUrl(hostedRef, payment.cancelUrl) };
    },
    async findHostedUrl({ hostedRef }) {
      const intent = await store.getIntent(hostedRef);
      return intent.hostedPage && isOpen(intent)
        ? getHostedUrl(hostedRef, intent.hostedPage.cancelUrl)
        : null;
    },
    findHostedRef: ({ paymentRef }) =>
      Promise.resolve(paymentRef.startsWith(HOSTED_PREFIX) ? paymentRef : null),

    async createSetup({ paymentMethods }) {
      const setupRef = `${SETUP_PREFIX}${randomUUID()}`;
      await store.insertIntent(setupRef, { amountCents: 0, paymentMethods });
      return { setupRef, customerRef: `customer_${randomUUID()}`, clientSecret: setupRef };
    },
    getSetupState: async ({ setupRef }) => getFakeSetupState(await store.getIntent(setupRef)),
    isSavedMethodUsable: async ({ setupRef }) =>
      isFakeMethodUsable(await store.getIntent(setupRef), clock.getNow()),
    async detachSavedMethod({ setupRef }) {
      await store.updateIntent(setupRef, () => ({ isCanceled: true }));
    },
    // The fake stores no address.
    updatePayerEmail: () => Promise.resolve(),

    async createRefund({ paymentRef }, refund) {
      await store.updateIntent(paymentRef, (intent) => ({
        ...addRefund(intent, refund, clock.getNow()),
        lastActiveAt: clock.getNow(),
      }));
    },
    listReversals: async ({ paymentRef }) =>
      listFakeReversals(paymentRef, await store.getIntent(paymentRef), clock.getNow()),
    async listReversedPaymentRefs(filter) {
      const rows = await store.listActiveIntents(filter);
      return rows.filter(({ intent }) => intent.reversals.length > 0).map(({ ref }) => ref);
    },

    async listBalanceTransactions(filter) {
      const since = addSecondsToInstant(filter.since, -BALANCE_EFFECT_SECONDS);
      const intents = await store.listActiveIntents({ ...filter, since });
      return listFakeBalanceTransactions(intents, clock.getNow()).filter(
        (item) => item.createdAt >= filter.since,
      );
    },

    parseWebhook: () => ({ type: 'invalid_signature' }),

    getIntent: (processorRef) => store.getIntent(processorRef),
    async confirmIntent(processorRef, testNumber) {
      const { paymentMethods } = await store.getIntent(processorRef);
      const { paymentMethod } = describeTestNumber(testNumber);
      if (paymentMethods?.includes(paymentMethod) === false) {
        const methodName = paymentMethod === 'card' ? 'cards' : 'bank accounts';
        return { status: 'incomplete', message: `The association doesn't take ${methodName}.` };
      }
      const intent = await storeConfirmation(processorRef, testNumber);
      return processorRef.startsWith(SETUP_PREFIX) ? getFakeSetupState(intent) : getState(intent);
    },
  };
  return processor;
}
