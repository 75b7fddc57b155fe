import { randomUUID } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { describeTestNumber, TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { createStripeBalance } from './balance';

const DISPUTE_FEE_CENTS = 1500;
const CARD_ERROR = { type: 'card_error', code: 'card_declined', message: 'Your card was declined.' };
const BANK_ERROR = {
  type: 'card_error',
  code: 'insufficient_funds',
  message: 'The account has insufficient funds.',
};
const ERRORS_BY_TEST_NUMBER = {
  [TEST_NUMBERS.declinedCard]: CARD_ERROR,
  [TEST_NUMBERS.unchargeableCard]: CARD_ERROR,
  [TEST_NUMBERS.expiredCard]: { type: 'card_error', code: 'expired_card', message: 'Your card has expired.' },
  [TEST_NUMBERS.overLimitBank]: {
    type: 'invalid_request_error',
    code: 'charge_exceeds_source_limit',
    message: 'This charge would exceed your rolling-window processing limit.',
  },
};

export class StripeErrorResponse extends Error {
  constructor(statusCode, fields) {
    super(fields.code);
    this.statusCode = statusCode;
    this.body = { error: { type: 'invalid_request_error', message: fields.code, ...fields } };
  }
}

function buildMethodDetails(testNumber) {
  const last4 = testNumber.slice(-4);
  return describeTestNumber(testNumber).paymentMethod === 'card'
    ? { type: 'card', card: { brand: 'visa', last4 } }
    : { type: 'us_bank_account', us_bank_account: { bank_name: 'STRIPE TEST BANK', last4 } };
}

function assertOpen(intent) {
  if (intent.status !== 'requires_payment_method') {
    throw new StripeErrorResponse(400, { code: 'payment_intent_unexpected_state' });
  }
}

/** Stripe's objects and their transitions. Each transition appends a webhook event to `events`. */
export function createStripeState(getNow) {
  const objects = new Map();
  const events = [];

  const listObjects = (type) => [...objects.values()].filter(({ object }) => object === type);

  function createObject(prefix, fields) {
    const id = `${prefix}_${randomUUID().replaceAll('-', '')}`;
    // Each object is a second newer than the last, so that their order shows under a frozen clock.
    objects.set(id, { id, created: getUnixTime(getNow()) + objects.size, ...fields });
    return objects.get(id);
  }

  const balance = createStripeBalance({ objects, createObject, listObjects });

  function updateObject(id, eventType, changes = {}) {
    const object = Object.assign(objects.get(id), changes);
    const data = { object: structuredClone(object) };
    events.push({
      id: `evt_${events.length}`,
      type: eventType,
      account: object.account ?? id,
      livemode: false,
      data,
    });
    return object;
  }

  function failPayment(paymentRef, error) {
    const changes = { status: 'requires_payment_method', last_payment_error: error };
    return updateObject(paymentRef, 'payment_intent.payment_failed', changes);
  }

  const findSession = (paymentRef) =>
    listObjects('checkout.session').find((session) => session.payment_intent === paymentRef);

  function getOpenSession(sessionRef) {
    const session = objects.get(sessionRef);
    if (session.status !== 'open') {
      throw new StripeErrorResponse(400, { code: 'checkout_session_not_open' });
    }
    return session;
  }

  function advancePayment(paymentRef, status) {
    const session = findSession(paymentRef);
    if (session !== undefined) {
      const eventName = session.status === 'open' ? 'completed' : 'async_payment_succeeded';
      const changes = {
        status: 'complete',
        payment_status: status === 'succeeded' ? 'paid' : 'unpaid',
        url: null,
      };
      updateObject(session.id, `checkout.session.${eventName}`, changes);
    }
    return updateObject(paymentRef, `payment_intent.${status}`, { status, last_payment_error: null });
  }

  /** Does what the payment sheet does. */
  function confirmPayment(paymentRef, testNumber = TEST_NUMBERS.approvedCard) {
    const intent = objects.get(paymentRef);
    assertOpen(intent);
    const details = buildMethodDetails(testNumber);
    intent.latest_charge = createObject('ch', { object: 'charge', payment_method_details: details }).id;
    if (testNumber in ERRORS_BY_TEST_NUMBER) {
      return failPayment(paymentRef, ERRORS_BY_TEST_NUMBER[testNumber]);
    }
    balance.addCharge(intent);
    return advancePayment(paymentRef, details.type === 'card' ? 'succeeded' : 'processing');
  }

  const findMandate = (methodRef) =>
    listObjects('mandate').find((mandate) => mandate.payment_method === methodRef);

  function endMandate(methodRef) {
    const mandate = findMandate(methodRef);
    if (mandate?.status === 'active') {
      updateObject(mandate.id, 'mandate.updated', { status: 'inactive' });
    }
  }

  return {
    ...balance,
    objects,
    events,
    createObject,
    listObjects,
    listCapturedPayments: () => listObjects('payment_intent').filter(({ status }) => status === 'succeeded'),

    setCapabilityStatus: (accountRef, status, bankStatus = status) =>
      updateObject(accountRef, 'account.updated', {
        configuration: {
          merchant: {
            capabilities: { card_payments: { status }, ach_debit_payments: { status: bankStatus } },
          },
        },
      }),

    confirmPayment,
    /** Does what the hosted page does, which creates the intent at the first confirmation. Returns the intent. */
    confirmCheckout(sessionRef, testNumber) {
      const session = getOpenSession(sessionRef);
      session.payment_intent ??= createObject('pi', {
        object: 'payment_intent',
        account: session.account,
        status: 'requires_payment_method',
        amount: session.amount_total,
        metadata: session.intentMetadata,
        customer: null,
        last_payment_error: null,
      }).id;
      return confirmPayment(session.payment_intent, testNumber);
    },
    expireCheckout: (sessionRef) =>
      updateObject(getOpenSession(sessionRef).id, 'checkout.session.expired', {
        status: 'expired',
        url: null,
      }),
    settleBankDebit: (paymentRef) => advancePayment(paymentRef, 'succeeded'),
    failBankDebit(paymentRef, errorFields) {
      balance.addChargeFailure(objects.get(paymentRef));
      return failPayment(paymentRef, { ...BANK_ERROR, ...errorFields });
    },
    cancelPayment(paymentRef) {
      if (findSession(paymentRef) !== undefined) {
        throw new StripeErrorResponse(400, { code: 'payment_intent_created_by_checkout' });
      }
      assertOpen(objects.get(paymentRef));
      return advancePayment(paymentRef, 'canceled');
    },

    confirmSetup(setupRef, testNumber = TEST_NUMBERS.approvedCard) {
      const { account, customer } = objects.get(setupRef);
      const fields = {
        object: 'payment_method',
        account,
        customer,
        testNumber,
        ...buildMethodDetails(testNumber),
      };
      const method = createObject('pm', fields);
      const mandateFields = { object: 'mandate', account, payment_method: method.id, status: 'active' };
      return updateObject(setupRef, 'setup_intent.succeeded', {
        status: 'succeeded',
        payment_method: method.id,
        mandate: method.type === 'card' ? null : createObject('mandate', mandateFields).id,
      });
    },
    findMandate,
    detachMethod(methodRef) {
      if (objects.get(methodRef).customer === null) {
        throw new StripeErrorResponse(400, { code: 'payment_method_unexpected_state' });
      }
      endMandate(methodRef);
      return updateObject(methodRef, 'payment_method.detached', { customer: null });
    },

    createRefund(paymentRef, amount, metadata = {}) {
      const intent = objects.get(paymentRef);
      const refundedAmount = listObjects('refund')
        .filter((refund) => refund.payment_intent === paymentRef && refund.status !== 'failed')
        .reduce((total, refund) => total + refund.amount, 0);
      if (intent.status !== 'succeeded' || refundedAmount + amount > intent.amount) {
        throw new StripeErrorResponse(400, { code: 'charge_already_refunded' });
      }
      const fields = {
        account: intent.account,
        payment_intent: paymentRef,
        amount,
        metadata,
        status: 'succeeded',
      };
      const refund = createObject('re', { object: 'refund', ...fields });
      balance.addBalanceTransaction(refund, 'refund', -amount);
      return updateObject(refund.id, 'refund.created');
    },
    failRefund(refundRef) {
      const refund = updateObject(refundRef, 'refund.failed', { status: 'failed' });
      balance.addBalanceTransaction(refund, 'refund_failure', refund.amount);
      return refund;
    },

    createDispute(paymentRef, { isInquiry = false } = {}) {
      const { account, amount, payment_method: methodRef } = objects.get(paymentRef);
      endMandate(methodRef);
      const dispute = createObject('du', { object: 'dispute', account, amount, payment_intent: paymentRef });
      const changes = {
        balance_transactions: isInquiry
          ? []
          : [balance.addBalanceTransaction(dispute, 'dispute', -amount, { fee: DISPUTE_FEE_CENTS })],
      };
      return updateObject(dispute.id, 'charge.dispute.created', changes);
    },
    winDispute(disputeRef) {
      const dispute = objects.get(disputeRef);
      const reinstatement = balance.addBalanceTransaction(dispute, 'dispute_reversal', dispute.amount);
      const changes = { balance_transactions: [...dispute.balance_transactions, reinstatement] };
      return updateObject(disputeRef, 'charge.dispute.funds_reinstated', changes);
    },
  };
}
