import { StripeErrorResponse } from './state';

/** Returns a handler for each Stripe endpoint that the adapter calls. Form fields keep their bracketed names. */
export function createStripeRoutes(state) {
  function getObject({ id, account }) {
    const object = state.objects.get(id);
    if (object === undefined || object.account !== account) {
      throw new StripeErrorResponse(404, { code: 'resource_missing' });
    }
    return object;
  }

  function createIntent(prefix, { account, fields }, intentFields) {
    const customer = fields.customer ? getObject({ id: fields.customer, account }).id : null;
    const intent = state.createObject(prefix, {
      account,
      customer,
      status: 'requires_payment_method',
      ...intentFields,
    });
    return Object.assign(intent, { client_secret: `${intent.id}_secret` });
  }

  function getPage(type, { fields, account }) {
    const paymentRef = fields.payment_intent && getObject({ id: fields.payment_intent, account }).id;
    const objects = state
      .listObjects(type)
      .filter((object) => object.account === account && object.created >= Number(fields['created[gte]'] ?? 0))
      .filter((object) => paymentRef === undefined || object.payment_intent === paymentRef)
      .reverse();
    const startIndex = objects.findIndex(({ id }) => id === fields.starting_after) + 1;
    const endIndex = startIndex + Number(fields.limit);
    return { object: 'list', has_more: endIndex < objects.length, data: objects.slice(startIndex, endIndex) };
  }

  return {
    'POST /v2/core/accounts': () =>
      state.setCapabilityStatus(state.createObject('acct', { object: 'v2.core.account' }).id, 'restricted'),
    'GET /v2/core/accounts/:id': getObject,
    'POST /v2/core/account_links': ({ fields }) => {
      const link = state.createObject('link', { object: 'v2.core.account_link', use_case: fields.use_case });
      return Object.assign(link, { url: `https://connect.stripe.example/${link.id}` });
    },
    'POST /v1/customers': ({ account }) => state.createObject('cus', { object: 'customer', account }),
    'POST /v1/customers/:id': (request) => Object.assign(getObject(request), { email: request.fields.email }),
    'POST /v1/setup_intents': (request) =>
      createIntent('seti', request, {
        object: 'setup_intent',
        payment_method: null,
        mandate: null,
        last_setup_error: null,
      }),
    'GET /v1/setup_intents/:id': getObject,
    'POST /v1/payment_methods/:id': (request) =>
      Object.assign(getObject(request), {
        billing_details: { email: request.fields['billing_details[email]'] },
      }),
    'POST /v1/payment_methods/:id/detach': (request) => state.detachMethod(getObject(request).id),
    'POST /v1/payment_intents': (request) =>
      createIntent('pi', request, {
        object: 'payment_intent',
        amount: Number(request.fields.amount),
        metadata: {
          ownership_id: request.fields['metadata[ownership_id]'],
          autopay_period_start: request.fields['metadata[autopay_period_start]'],
        },
        latest_charge: null,
        last_payment_error: null,
      }),
    'GET /v1/payment_intents': (request) => getPage('payment_intent', request),
    'GET /v1/payment_intents/:id': getObject,
    'POST /v1/payment_intents/:id/cancel': (request) => state.cancelPayment(getObject(request).id),
    'POST /v1/payment_intents/:id/confirm': (request) => {
      const method = getObject({ ...request, id: request.fields.payment_method });
      if (method.customer !== getObject(request).customer) {
        throw new StripeErrorResponse(400, { code: 'payment_method_unexpected_state' });
      }
      if (state.findMandate(method.id)?.status === 'inactive') {
        throw new StripeErrorResponse(400, { code: 'payment_intent_mandate_invalid' });
      }
      const intent = Object.assign(state.confirmPayment(request.id, method.testNumber), {
        payment_method: method.id,
      });
      if (intent.last_payment_error !== null) {
        throw new StripeErrorResponse(402, { ...intent.last_payment_error, payment_intent: intent });
      }
      return intent;
    },
    'POST /v1/checkout/sessions': ({ account, fields }) => {
      const session = state.createObject('cs', {
        object: 'checkout.session',
        account,
        status: 'open',
        payment_status: 'unpaid',
        payment_intent: null,
        amount_total: Number(fields['line_items[0][price_data][unit_amount]']),
        success_url: fields.success_url,
        intentMetadata: { ownership_id: fields['payment_intent_data[metadata][ownership_id]'] },
      });
      return Object.assign(session, { url: `https://checkout.stripe.example/${session.id}` });
    },
    'GET /v1/checkout/sessions': (request) => getPage('checkout.session', request),
    'GET /v1/checkout/sessions/:id': getObject,
    'POST /v1/checkout/sessions/:id/expire': (request) => state.expireCheckout(getObject(request).id),
    'POST /v1/refunds': ({ fields, account }) =>
      state.createRefund(getObject({ id: fields.payment_intent, account }).id, Number(fields.amount), {
        idempotency_key: fields['metadata[idempotency_key]'],
      }),
    'GET /v1/refunds': (request) => getPage('refund', request),
    'GET /v1/disputes': (request) => getPage('dispute', request),
    'GET /v1/balance_transactions': (request) => getPage('balance_transaction', request),
  };
}
