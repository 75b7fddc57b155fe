import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { parseRequest } from '../../src/http/validation';
import type { DevContext } from '../context';
import { TEST_NUMBERS } from '../fakes/test-payment-methods';

const confirmationSchema = v.object({
  cardNumber: v.pipe(
    v.string(),
    v.transform((text) => text.replace(/[\s-]/g, '')),
    v.picklist(Object.values(TEST_NUMBERS), 'Use one of the test numbers.'),
  ),
});

export function registerPaymentControlRoutes(app: FastifyInstance, { paymentProcessor }: DevContext): void {
  app.post<{ Params: { processorRef: string } }>('/dev/payments/:processorRef/confirm', async (request) => {
    const { cardNumber } = parseRequest(confirmationSchema, request.body);
    const state = await paymentProcessor.confirmIntent(request.params.processorRef, cardNumber);
    if (state.status === 'succeeded' || state.status === 'processing') {
      return { status: 'completed' };
    }
    return { status: 'failed', message: 'message' in state ? state.message : 'This payment was canceled.' };
  });
}
