import Fastify from 'fastify';
import Stripe from 'stripe';
import { createStripeRoutes } from './routes';
import { createStripeState, StripeErrorResponse } from './state';

const KEYS = {
  secretKey: 'sk_test_loopback',
  publishableKey: 'pk_test_loopback',
  webhookSecret: 'whsec_loopback',
};
const SERVER_ERROR = { statusCode: 500, body: { error: { type: 'api_error', message: 'Injected failure' } } };

/** Replaces each id along a path of field names with a copy of its object. `data` stands for each item of a list. */
function expandField(state, object, [fieldName, ...nestedNames]) {
  if (fieldName === 'data') {
    object.data.forEach((item) => expandField(state, item, nestedNames));
  } else if (object[fieldName]) {
    object[fieldName] = structuredClone(state.objects.get(object[fieldName]));
    expandField(state, object[fieldName], nestedNames);
  }
}

function runHandler(state, handler, request) {
  try {
    const body = structuredClone(handler(request));
    for (const [name, fieldPath] of Object.entries(request.fields)) {
      if (name.startsWith('expand[')) {
        expandField(state, body, fieldPath.split('.'));
      }
    }
    return { statusCode: 200, body };
  } catch (error) {
    if (error instanceof StripeErrorResponse) {
      return error;
    }
    throw error;
  }
}

/** Returns the request with which Stripe would deliver `event`. Pass it to a `Transport`. */
export function buildWebhookRequest(event, secret = KEYS.webhookSecret) {
  const body = JSON.stringify(event, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload: body, secret });
  const headers = { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature };
  return { method: 'POST', path: '/webhooks/payments', headers, body };
}

/**
 * Starts a stateful stand-in for Stripe's API on loopback. `processorOptions` is plain JSON for
 * `createStripePaymentProcessor`, so other processes can use it. The caller delivers `events`, in any order.
 */
export async function startStripeServer(getNow = () => new Date().toISOString()) {
  const state = createStripeState(getNow);
  const requests = [];
  const responsesByIdempotencyKey = new Map();
  const interceptors = new Map();
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => Object.fromEntries(new URLSearchParams(body)),
  );

  for (const [route, handler] of Object.entries(createStripeRoutes(state))) {
    const [method, url] = route.split(' ');
    app.route({
      method,
      url,
      async handler({ headers, params, query, body }, reply) {
        const request = {
          route,
          id: params.id,
          account: headers['stripe-account'],
          fields: { ...query, ...body },
        };
        requests.push(request);
        function getResponse() {
          const key = headers['idempotency-key'] ?? request;
          if (!responsesByIdempotencyKey.has(key)) {
            responsesByIdempotencyKey.set(key, runHandler(state, handler, request));
          }
          return responsesByIdempotencyKey.get(key);
        }
        const response = await (interceptors.get(route) ?? getResponse)(getResponse);
        return reply.status(response.statusCode).send(response.body);
      },
    });
  }
  await app.listen({ host: '127.0.0.1', port: 0 });

  /** Answers the next request to `route` with the result of `intercept(getResponse)`. */
  function interceptNext(route, intercept) {
    interceptors.set(route, (getResponse) => {
      interceptors.delete(route);
      return intercept(getResponse);
    });
  }

  const clientConfig = {
    host: '127.0.0.1',
    port: app.server.address().port,
    protocol: 'http',
    maxNetworkRetries: 0,
  };
  return {
    ...state,
    processorOptions: { ...KEYS, clientConfig },
    getRequests: (route) => requests.filter((request) => request.route === route),
    interceptAll: (route, intercept) => interceptors.set(route, intercept),
    interceptNext,
    failNextRequest: (route) => interceptNext(route, () => SERVER_ERROR),
    /** The request takes effect, but its caller gets an error. */
    dropNextResponse: (route) => interceptNext(route, (getResponse) => getResponse() && SERVER_ERROR),
    expireIdempotencyKeys: () => responsesByIdempotencyKey.clear(),
    close: () => app.close(),
  };
}
