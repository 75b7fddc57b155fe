import type Stripe from 'stripe';
import type { SetupOperations } from '../../interfaces/payment-processor';
import { assertSuccessfulResponse, throwProcessorError } from './errors';
import { buildPaymentMethodParameters, describeMethod, getClientSecret, getExpanded } from './objects';

export function createSetupOperations({
  customers,
  paymentMethods: savedMethods,
  setupIntents,
}: Stripe): SetupOperations {
  return {
    async createSetup({ accountRef, name, email, paymentMethods }) {
      const customer = await customers
        .create({ name, email }, { stripeAccount: accountRef })
        .catch(throwProcessorError);
      const intent = await setupIntents
        .create(
          { customer: customer.id, usage: 'off_session', ...buildPaymentMethodParameters(paymentMethods) },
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

    async isSavedMethodUsable({ accountRef, setupRef }) {
      const intent = await setupIntents
        .retrieve(setupRef, { expand: ['payment_method', 'mandate'] }, { stripeAccount: accountRef })
        .catch(throwProcessorError);
      assertSuccessfulResponse(intent);
      const method = getExpanded(intent.payment_method);
      const isAttached = method !== null && method.customer !== null;
      const isBlocked = method?.us_bank_account?.status_details?.blocked !== undefined;
      return isAttached && !isBlocked && getExpanded(intent.mandate)?.status !== 'inactive';
    },

    async detachSavedMethod({ accountRef, methodRef }) {
      const method = await savedMethods
        .detach(methodRef, {}, { stripeAccount: accountRef })
        .catch(throwProcessorError);
      assertSuccessfulResponse(method);
    },

    // Stripe sends receipts to the customer's address, and mandate notices to the payment method's.
    async updatePayerEmail({ accountRef, customerRef, methodRef, email }) {
      const customer = await customers
        .update(customerRef, { email }, { stripeAccount: accountRef })
        .catch(throwProcessorError);
      assertSuccessfulResponse(customer);
      if (methodRef !== null) {
        const method = await savedMethods
          .update(methodRef, { billing_details: { email } }, { stripeAccount: accountRef })
          .catch(throwProcessorError);
        assertSuccessfulResponse(method);
      }
    },
  };
}
