import type Stripe from 'stripe';
import type { AccountOperations, AccountStatus } from '../../interfaces/payment-processor';
import { assertSuccessfulResponse, throwProcessorError } from './errors';

const STATUS_BY_CAPABILITY_STATUS: Record<string, AccountStatus> = { active: 'active', pending: 'in_review' };

export function createAccountOperations(stripe: Stripe): AccountOperations {
  return {
    async createAccount({ name, contactEmail }) {
      const account = await stripe.v2.core.accounts
        .create({
          display_name: name,
          contact_email: contactEmail,
          dashboard: 'full',
          identity: { country: 'us' },
          defaults: {
            currency: 'usd',
            responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' },
          },
          configuration: {
            merchant: {
              capabilities: { card_payments: { requested: true }, ach_debit_payments: { requested: true } },
            },
          },
        })
        .catch(throwProcessorError);
      return account.id;
    },

    async getAccountState(accountRef) {
      const account = await stripe.v2.core.accounts
        .retrieve(accountRef, { include: ['configuration.merchant'] })
        .catch(throwProcessorError);
      assertSuccessfulResponse(account);
      const capabilities = account.configuration?.merchant?.capabilities;
      return {
        status: STATUS_BY_CAPABILITY_STATUS[capabilities?.card_payments?.status ?? ''] ?? 'incomplete',
        acceptsBankPayments: capabilities?.ach_debit_payments?.status === 'active',
      };
    },

    async createOnboardingUrl({ accountRef, returnUrl, refreshUrl }) {
      const link = await stripe.v2.core.accountLinks
        .create({
          account: accountRef,
          use_case: {
            type: 'account_onboarding',
            account_onboarding: { return_url: returnUrl, refresh_url: refreshUrl },
          },
        })
        .catch(throwProcessorError);
      return link.url;
    },
  };
}
