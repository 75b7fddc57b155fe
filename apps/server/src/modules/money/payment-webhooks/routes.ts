import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../context';
import { HttpError } from '../../../errors';
import type { WebhookEvent } from '../../../interfaces/payment-processor';
import { checkSavedMethod } from '../autopay';
import {
  findProcessorAccount,
  getPaymentProcessor,
  reconcilePaymentEvent,
  refreshProcessorAccount,
} from '../payments';

async function handleEvent(context: Context, event: WebhookEvent): Promise<void> {
  switch (event.type) {
    case 'invalid_signature':
      throw new HttpError(400, 'invalid_signature', "We couldn't verify that request.");
    case 'ignored':
      return;
    case 'account':
      if (await findProcessorAccount(context.database, { accountRef: event.accountRef })) {
        await refreshProcessorAccount(context, event.accountRef);
      }
      return;
    case 'saved_method':
      return checkSavedMethod(context, event);
    case 'payment':
    case 'reversal':
      return reconcilePaymentEvent(context, event);
  }
}

/** Responds after the commit, so the processor delivers the event again after any failure. */
export function registerWebhookRoute(app: FastifyInstance, context: Context): void {
  app.register((scope, _options, done) => {
    // The signature covers the exact bytes of the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) =>
      onParsed(null, body),
    );
    scope.post<{ Body: Buffer | undefined }>('/webhooks/payments', async ({ body, headers, ip }, reply) => {
      const event = getPaymentProcessor(context).parseWebhook(body ?? Buffer.alloc(0), headers);
      await handleEvent({ ...context, database: context.getDatabaseShare(ip) }, event);
      return reply.status(204).send();
    });
    done();
  });
}
