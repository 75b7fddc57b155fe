import { calendarDateField, idField } from '@hoa/contract';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import { sortBy } from 'es-toolkit';
import type Stripe from 'stripe';
import * as v from 'valibot';
import type {
  ConfirmedPayment,
  FailureCause,
  PaymentKey,
  PaymentOperations,
  PaymentState,
} from '../../interfaces/payment-processor';
import { assertSuccessfulResponse, findFailureCause, isRejection, throwProcessorError } from './errors';
import {
  buildPaymentMethodParameters,
  describeMethod,
  getClientSecret,
  getExpanded,
  listAllObjects,
  MAX_PAGE_SIZE,
} from './objects';

const EXPAND_CHARGE = { expand: ['latest_charge'] };
const EXPAND_INTENT = { expand: ['payment_intent.latest_charge'] };
const DEFAULT_DECLINE_MESSAGE = "Your card or bank account couldn't be charged.";

/** An association can edit a payment's metadata in its dashboard, and take payments outside this app. */
const metadataSchema = v.object({
  ownership_id: idField,
  autopay_period_start: v.fallback(v.optional(calendarDateField), undefined),
});

function getDeclineCause(error: Stripe.PaymentIntent.LastPaymentError): FailureCause {
  return findFailureCause(error) ?? (error.type === 'api_error' ? 'processor' : 'payer');
}

function toPaymentState(intent: Stripe.PaymentIntent): PaymentState {
  const method = describeMethod(getExpanded(intent.latest_charge)?.payment_method_details);
  switch (intent.status) {
    case 'succeeded':
      return { status: 'succeeded', ...method };
    case 'processing':
      return { status: 'processing' };
    case 'canceled':
      return { status: 'canceled' };
    default:
      return intent.last_payment_error === null
        ? { status: 'unconfirmed' }
        : {
            status: 'declined',
            cause: getDeclineCause(intent.last_payment_error),
            message: intent.last_payment_error.message ?? DEFAULT_DECLINE_MESSAGE,
            isBankDebit: method.paymentMethod === 'bank',
          };
  }
}

function isOpenState({ status }: PaymentState): boolean {
  return status === 'unconfirmed' || status === 'declined';
}

/** The intent decides: a session is `complete` and `unpaid` both while a bank debit is processing and after it fails. */
function toHostedPaymentState(session: Stripe.Checkout.Session): PaymentState {
  const intent = getExpanded(session.payment_intent);
  const state: PaymentState = intent ? toPaymentState(intent) : { status: 'unconfirmed' };
  return session.status === 'expired' && isOpenState(state)
    ? { status: 'canceled' }
    : { ...state, paymentRef: intent?.id };
}

/** Returns null unless `intent` is this app's, and is processing or has succeeded. */
function toConfirmedPayment(intent: Stripe.PaymentIntent): ConfirmedPayment | null {
  const metadata = v.safeParse(metadataSchema, intent.metadata);
  if (!metadata.success || (intent.status !== 'processing' && intent.status !== 'succeeded')) {
    return null;
  }
  return {
    paymentRef: intent.id,
    ownershipId: metadata.output.ownership_id,
    amountCents: intent.amount,
    createdAt: fromUnixTime(intent.created).toISOString(),
    customerRef: typeof intent.customer === 'string' ? intent.customer : undefined,
    autopayPeriodStart: metadata.output.autopay_period_start,
  };
}

export function createPaymentOperations({ paymentIntents, checkout }: Stripe): PaymentOperations {
  function retrieveIntent({ accountRef, paymentRef }: PaymentKey): Promise<Stripe.PaymentIntent> {
    return paymentIntents.retrieve(paymentRef, EXPAND_CHARGE, { stripeAccount: accountRef });
  }

  function retrieveSession(accountRef: string, hostedRef: string): Promise<Stripe.Checkout.Session> {
    return checkout.sessions.retrieve(hostedRef, EXPAND_INTENT, { stripeAccount: accountRef });
  }

  async function getPaymentState(key: PaymentKey): Promise<PaymentState> {
    return key.hostedRef
      ? toHostedPaymentState(await retrieveSession(key.accountRef, key.hostedRef))
      : toPaymentState(await retrieveIntent(key));
  }

  /** Stripe refuses to cancel the intent of a session, and expires only a session that is open. */
  async function expireSession(accountRef: string, hostedRef: string): Promise<PaymentState> {
    try {
      assertSuccessfulResponse(await checkout.sessions.expire(hostedRef, {}, { stripeAccount: accountRef }));
      return { status: 'canceled' };
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      const session = await retrieveSession(accountRef, hostedRef);
      const state = toHostedPaymentState(session);
      // Nobody can confirm the intent of a complete session again after its bank debit has failed.
      if (session.status === 'complete' && state.status === 'declined') {
        return { status: 'canceled' };
      }
      if (isOpenState(state)) {
        throw error;
      }
      return state;
    }
  }

  return {
    async createPayment({ accountRef, ownershipId, amountCents, description, paymentMethods, debit }) {
      const parameters = {
        amount: amountCents,
        currency: 'usd',
        description,
        customer: debit?.customerRef,
        metadata: {
          ownership_id: ownershipId,
          ...(debit && { autopay_period_start: debit.autopayPeriodStart }),
        },
        ...buildPaymentMethodParameters(paymentMethods),
      };
      const intent = await paymentIntents
        .create(parameters, { stripeAccount: accountRef })
        .catch(throwProcessorError);
      return { paymentRef: intent.id, clientSecret: getClientSecret(intent) };
    },

    getClientSecret: async (key) => getClientSecret(await retrieveIntent(key)),

    getPaymentState,

    async cancelPayment(key) {
      if (key.hostedRef) {
        return expireSession(key.accountRef, key.hostedRef);
      }
      try {
        const intent = await paymentIntents.cancel(key.paymentRef, {}, { stripeAccount: key.accountRef });
        assertSuccessfulResponse(intent);
        return { status: 'canceled' };
      } catch (error) {
        if (!isRejection(error)) {
          throw error;
        }
        const state = await getPaymentState(key);
        if (isOpenState(state)) {
          throw error;
        }
        return state;
      }
    },

    async chargeSavedMethod(key, { methodRef }) {
      const parameters = { payment_method: methodRef, off_session: true, ...EXPAND_CHARGE };
      try {
        return toPaymentState(
          await paymentIntents.confirm(key.paymentRef, parameters, { stripeAccount: key.accountRef }),
        );
      } catch (error) {
        if (!isRejection(error)) {
          throw error;
        }
        const state = await getPaymentState(key);
        // A refusal that leaves no error on the intent never reached the payer's bank.
        const cause = findFailureCause(error) ?? 'processor';
        return state.status === 'unconfirmed'
          ? { status: 'declined', cause, message: DEFAULT_DECLINE_MESSAGE, isBankDebit: false }
          : state;
      }
    },

    async listConfirmedPayments({ accountRef, since }) {
      const filter = { created: { gte: getUnixTime(since) }, limit: MAX_PAGE_SIZE };
      const intents = await listAllObjects(paymentIntents.list(filter, { stripeAccount: accountRef }));
      return sortBy(intents, ['created']).flatMap((intent) => toConfirmedPayment(intent) ?? []);
    },
  };
}
