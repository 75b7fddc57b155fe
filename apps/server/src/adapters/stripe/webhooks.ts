import type { IncomingHttpHeaders } from 'node:http';
import Stripe from 'stripe';
import type { WebhookEvent } from '../../interfaces/payment-processor';

function toWebhookEvent(event: Stripe.Event, accountRef: string): WebhookEvent {
  switch (event.type) {
    case 'account.updated':
      return { type: 'account', accountRef };
    case 'payment_intent.succeeded':
    case 'payment_intent.processing':
    case 'payment_intent.payment_failed':
    case 'payment_intent.canceled':
      return { type: 'payment', accountRef, paymentRef: event.data.object.id };
    case 'payment_method.detached':
    case 'payment_method.automatically_updated':
      return { type: 'saved_method', accountRef, methodRef: event.data.object.id };
    case 'mandate.updated': {
      const method = event.data.object.payment_method;
      return { type: 'saved_method', accountRef, methodRef: typeof method === 'string' ? method : method.id };
    }
    case 'charge.refunded':
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
    case 'charge.dispute.created':
    case 'charge.dispute.funds_withdrawn':
    case 'charge.dispute.funds_reinstated': {
      const paymentRef = event.data.object.payment_intent;
      return typeof paymentRef === 'string'
        ? { type: 'reversal', accountRef, paymentRef }
        : { type: 'ignored' };
    }
    default:
      return { type: 'ignored' };
  }
}

export function parseWebhook(
  body: Buffer,
  headers: IncomingHttpHeaders,
  { webhookSecret, isLiveMode }: { webhookSecret: string; isLiveMode: boolean },
): WebhookEvent {
  try {
    const event = Stripe.webhooks.constructEvent(body, headers['stripe-signature'] ?? '', webhookSecret);
    // A live Connect endpoint also receives the test events of its connected accounts.
    return event.account === undefined || event.livemode !== isLiveMode
      ? { type: 'ignored' }
      : toWebhookEvent(event, event.account);
  } catch (error) {
    if (error instanceof Stripe.errors.StripeSignatureVerificationError) {
      return { type: 'invalid_signature' };
    }
    throw error;
  }
}
