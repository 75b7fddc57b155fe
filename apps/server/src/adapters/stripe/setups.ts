import type Stripe from 'stripe';
import type { SetupOperations } from '../../interfaces/payment-processor';
import { throwProcessorError } from './errors';
import { describeMethod, getClientSecret, getExpanded, PAYMENT_METHOD_PARAMETERS } from './objects';

export function createSetupOperations({ customers, setupIntents }: Stripe): SetupOperations {
  return {
    async createSetup({ accountRef, name, email }) {
      const customer = await customers
        .create({ name, email }, { stripeAccount: accountRef })
        .catch(throwProcessorError);
      const intent = await setupIntents
        .create(
          { customer: customer.id, usage: 'off_session', ...PAYMENT_METHOD_PARAMETERS },
          { stripeAccount: accountRef },
        )
        .catch(throwProcessorError);
      return { setupRef: intent.id, customerRef: customer.id, clientSecret: getClientSecret(intent) };
    },

    async getSetupState({ accountRef, setupRef }) {
      const intent = await setupIntents.retrieve(
        setupRef,
        { expand: ['payment_method'] },
        { stripeAccount: accountRef },
      );
      const method = getExpanded(intent.payment_method);
      return intent.status === 'succeeded' && method !== null
        ? { status: 'succeeded', methodRef: method.id, ...describeMethod(method) }
        : { status: 'incomplete', message: intent.last_setup_error?.message };
    },
  };
}
