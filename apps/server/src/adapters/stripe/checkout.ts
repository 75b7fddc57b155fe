import { getUnixTime } from 'date-fns/getUnixTime';
import type Stripe from 'stripe';
import type { HostedPaymentOperations } from '../../interfaces/payment-processor';
import { throwProcessorError } from './errors';
import { buildPaymentMethodParameters } from './objects';

export function createHostedPaymentOperations({ checkout: { sessions } }: Stripe): HostedPaymentOperations {
  return {
    async createHostedPayment(payment) {
      const { accountRef, ownershipId, amountCents, description } = payment;
      const price = { currency: 'usd', unit_amount: amountCents, product_data: { name: description } };
      const session = await sessions
        .create(
          {
            mode: 'payment',
            submit_type: 'pay',
            line_items: [{ price_data: price, quantity: 1 }],
            // The ledger is in dollars, so a payer abroad is not offered their own currency.
            adaptive_pricing: { enabled: false },
            payment_intent_data: { description, metadata: { ownership_id: ownershipId } },
            success_url: payment.successUrl,
            cancel_url: payment.cancelUrl,
            expires_at: getUnixTime(payment.expiresAt),
            ...buildPaymentMethodParameters(payment.paymentMethods),
          },
          { stripeAccount: accountRef },
        )
        .catch(throwProcessorError);
      if (!session.url) {
        throw new Error(`Stripe returned a Checkout Session without url: id=${session.id}`);
      }
      return { hostedRef: session.id, url: session.url };
    },

    async findHostedUrl({ accountRef, hostedRef }) {
      const session = await sessions.retrieve(hostedRef, {}, { stripeAccount: accountRef });
      return session.status === 'open' ? session.url : null;
    },

    async findHostedRef({ accountRef, paymentRef }) {
      const page = await sessions.list(
        { payment_intent: paymentRef, limit: 1 },
        { stripeAccount: accountRef },
      );
      return page.data[0]?.id ?? null;
    },
  };
}
