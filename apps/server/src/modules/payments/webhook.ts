import type { Context } from '../../context';
import { HttpError } from '../../errors';
import type { Route } from '../../http/route';
import type { PaymentKey, WebhookEvent } from '../../interfaces/payment-processor';
import { findAccount, refreshAccountStatus } from './accounts';
import { selectAttempts, type Attempt } from './attempts';
import { reconcilePayment } from './reconciliation';
import { reconcileReversals } from './reversals';

/** Returns undefined for a payment that the association took outside this app. */
async function reconcileKnownPayment(context: Context, key: PaymentKey): Promise<Attempt | undefined> {
  const attempt = await selectAttempts(context.database)
    .where('paymentRef', '=', key.paymentRef)
    .where('accountRef', '=', key.accountRef)
    .executeTakeFirst();
  return attempt && reconcilePayment(context, attempt);
}

async function handleEvent(context: Context, event: WebhookEvent): Promise<void> {
  switch (event.type) {
    case 'invalid_signature':
      throw new HttpError(400, 'invalid_signature', "We couldn't verify that request.");
    case 'ignored':
      return;
    case 'account':
      if (await findAccount(context.database, { accountRef: event.accountRef })) {
        await refreshAccountStatus(context, event.accountRef);
      }
      return;
    case 'payment':
      await reconcileKnownPayment(context, event);
      return;
    case 'reversal': {
      // The event of a refund can arrive before the event of its payment.
      const attempt = await reconcileKnownPayment(context, event);
      if (attempt?.status === 'succeeded') {
        await reconcileReversals(context, attempt);
      }
    }
  }
}

/** Responds after the commit, so the processor delivers the event again after any failure. */
export const webhookRoute: Route = (app, context) => {
  app.register((scope, _options, done) => {
    // The signature covers the exact bytes of the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) =>
      onParsed(null, body),
    );
    scope.post<{ Body: Buffer | undefined }>('/webhooks/payments', async ({ body, headers }, reply) => {
      await handleEvent(context, context.paymentProcessor.parseWebhook(body ?? Buffer.alloc(0), headers));
      return reply.status(204).send();
    });
    done();
  });
};
