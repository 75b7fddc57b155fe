import Stripe from 'stripe';
import { ProcessorRejectionError } from '../../interfaces/payment-processor';

/** True when Stripe refused the request. A timeout, a rate limit or a 5xx says nothing about the outcome. */
export function isRejection(error: unknown): error is Error {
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
