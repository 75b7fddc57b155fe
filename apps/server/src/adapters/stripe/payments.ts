import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import { sortBy } from 'es-toolkit';
import type Stripe from 'stripe';
import type {
  ConfirmedPayment,
  PaymentKey,
  PaymentOperations,
  PaymentState,
} from '../../interfaces/payment-processor';
import { assertSuccessfulResponse, isRejection, throwProcessorError } from './errors';
import {
  describeMethod,
  getClientSecret,
  getExpanded,
  MAX_PAGE_SIZE,
  PAYMENT_METHOD_PARAMETERS,
} from './objects';

const EXPAND_CHARGE = { expand: ['latest_charge'] };
const DEFAULT_DECLINE_MESSAGE = "Your card or bank account couldn't be charged.";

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
            message: intent.last_payment_error.message ?? DEFAULT_DECLINE_MESSAGE,
            isBankDebit: method.paymentMethod === 'bank',
          };
  }
}

function toConfirmedPayment({ id, amount, created, customer }: Stripe.PaymentIntent): ConfirmedPayment {
  const createdAt = fromUnixTime(created).toISOString();
  return { paymentRef: id, amountCents: amount, createdAt, isAutopay: customer !== null };
}

export function createPaymentOperations({ paymentIntents }: Stripe): PaymentOperations {
  function retrieveIntent({ accountRef, paymentRef }: PaymentKey): Promise<Stripe.PaymentIntent> {
    return paymentIntents.retrieve(paymentRef, EXPAND_CHARGE, { stripeAccount: accountRef });
  }

  async function getStateAfterRejection(key: PaymentKey, error: unknown): Promise<PaymentState> {
    if (!isRejection(error)) {
      throw error;
    }
    return toPaymentState(await retrieveIntent(key));
  }

  return {
    async createPayment({ accountRef, ownershipId, amountCents, description, customerRef }) {
      const parameters = {
        amount: amountCents,
        currency: 'usd',
        description,
        customer: customerRef,
        metadata: { ownership_id: ownershipId },
      };
      const intent = await paymentIntents
        .create({ ...parameters, ...PAYMENT_METHOD_PARAMETERS }, { stripeAccount: accountRef })
        .catch(throwProcessorError);
      return { paymentRef: intent.id, clientSecret: getClientSecret(intent) };
    },

    getClientSecret: async (key) => getClientSecret(await retrieveIntent(key)),

    getPaymentState: async (key) => toPaymentState(await retrieveIntent(key)),

    async cancelPayment(key) {
      try {
        const intent = await paymentIntents.cancel(key.paymentRef, {}, { stripeAccount: key.accountRef });
        assertSuccessfulResponse(intent);
        return { status: 'canceled' };
      } catch (error) {
        const state = await getStateAfterRejection(key, error);
        if (state.status === 'unconfirmed' || state.status === 'declined') {
          throw error;
        }
        return state;
      }
    },

    async chargeSavedMethod(key, methodRef) {
      const parameters = { payment_method: methodRef, off_session: true, ...EXPAND_CHARGE };
      try {
        return toPaymentState(
          await paymentIntents.confirm(key.paymentRef, parameters, { stripeAccount: key.accountRef }),
        );
      } catch (error) {
        const state = await getStateAfterRejection(key, error);
        // A detached or blocked method is refused without leaving an error on the intent.
        return state.status === 'unconfirmed'
          ? { status: 'declined', message: DEFAULT_DECLINE_MESSAGE, isBankDebit: false }
          : state;
      }
    },

    async listConfirmedPayments({ accountRef, ownershipId, since }) {
      const query = `metadata['ownership_id']:'${ownershipId}' AND created>=${getUnixTime(since)}`;
      const { data } = await paymentIntents
        .search({ query, limit: MAX_PAGE_SIZE }, { stripeAccount: accountRef })
        .catch(throwProcessorError);
      const intents = data.filter(({ status }) => status === 'processing' || status === 'succeeded');
      return sortBy(intents, ['created']).map(toConfirmedPayment);
    },
  };
}
