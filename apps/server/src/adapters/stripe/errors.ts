import Stripe from 'stripe';
import { ProcessorRejectionError, type FailureCause } from '../../interfaces/payment-processor';

const PROCESSOR_ERROR_CODES = [
  'account_invalid',
  'capability_not_active',
  // These two are the association's own weekly and per-payment limits on bank debits.
  'charge_exceeds_source_limit',
  'charge_exceeds_transaction_limit',
  'payment_method_not_available',
  'payment_method_provider_timeout',
  'payment_method_unactivated',
  'processing_error',
];

/** Values of an error's `code` or `decline_code`. */
const UNUSABLE_METHOD_CODES = [
  'account_closed',
  'bank_account_restricted',
  'bank_account_unusable',
  'debit_not_authorized',
  'expired_card',
  'expired_payment_method',
  'incorrect_number',
  'invalid_account',
  'lost_card',
  'no_account',
  'payment_intent_mandate_invalid',
  'payment_method_bank_account_blocked',
  'payment_method_unexpected_state',
  'pickup_card',
  'revocation_of_all_authorizations',
  'revocation_of_authorization',
  'stolen_card',
  'stop_payment_order',
];

/** Returns undefined when the codes of `error` name no cause. */
export function findFailureCause(error: { code?: string; decline_code?: string }): FailureCause | undefined {
  const codes = [error.code, error.decline_code];
  if (UNUSABLE_METHOD_CODES.some((code) => codes.includes(code))) {
    return 'unusable_method';
  }
  return PROCESSOR_ERROR_CODES.some((code) => codes.includes(code)) ? 'processor' : undefined;
}

/** True when Stripe refused the request. A timeout, a rate limit or a 5xx says nothing about the outcome. */
export function isRejection(error: unknown): error is Error & { code?: string } {
  return (
    error instanceof Stripe.errors.StripeCardError ||
    error instanceof Stripe.errors.StripeInvalidRequestError ||
    error instanceof Stripe.errors.StripePermissionError
  );
}

export function throwProcessorError(error: unknown): never {
  throw isRejection(error) ? new ProcessorRejectionError(error.message, { cause: error }) : error;
}

/** The SDK resolves any JSON body that has no `error` field, such as a gateway's reply, whatever its status. */
export function assertSuccessfulResponse({ lastResponse }: Stripe.Response<object>): void {
  if (lastResponse.statusCode >= 300) {
    throw new Error(`Stripe request failed without an error object: statusCode=${lastResponse.statusCode}`);
  }
}
