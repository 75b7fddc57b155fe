import type { Context } from '../../../context';
import type { PaymentState } from '../../../interfaces/payment-processor';
import { setPaymentRef, type Attempt } from './attempts';
import { PROCESSOR_FAILURE_MESSAGE } from './failures';
import { recordOutcome } from './outcomes';
import { getPaymentProcessor } from './processor-accounts';

export const CANCELED_MESSAGE = 'This payment was canceled.';

type Decline = Extract<PaymentState, { status: 'declined' }>;

async function applyDecline(context: Context, attempt: Attempt, decline: Decline): Promise<Attempt> {
  const { cause, isBankDebit } = decline;
  const message = cause === 'processor' ? PROCESSOR_FAILURE_MESSAGE : decline.message;
  if (attempt.status === 'unconfirmed' && attempt.autopayPeriodStart === null && !isBankDebit) {
    // The sheet lets the payer try another card on the same payment, so the attempt stays active.
    return { ...attempt, failureMessage: message };
  }
  const state = await getPaymentProcessor(context).cancelPayment(attempt);
  return state.status === 'canceled'
    ? recordOutcome(context, attempt, { status: 'failed', cause, message })
    : applyPaymentState(context, attempt, state);
}

/** Brings `storedAttempt` and the ledger up to the processor's `state`, and returns the updated attempt. */
export async function applyPaymentState(
  context: Context,
  storedAttempt: Attempt,
  state: PaymentState,
): Promise<Attempt> {
  const attempt = await setPaymentRef(
    context.database,
    storedAttempt,
    state.paymentRef ?? storedAttempt.paymentRef,
  );
  switch (state.status) {
    case 'unconfirmed':
      return attempt;
    case 'declined':
      return applyDecline(context, attempt, state);
    case 'processing':
      return recordOutcome(context, attempt, { status: 'processing' });
    case 'succeeded':
      return recordOutcome(context, attempt, state);
    case 'canceled':
      return recordOutcome(
        context,
        attempt,
        attempt.status === 'processing'
          ? { status: 'failed', cause: 'payer', message: CANCELED_MESSAGE }
          : { status: 'canceled' },
      );
  }
}

/** Asks the processor for the outcome and records it once. The app, the webhook and the job all call this. */
export async function reconcilePayment(context: Context, attempt: Attempt): Promise<Attempt> {
  if (attempt.status === 'succeeded') {
    return attempt;
  }
  return applyPaymentState(context, attempt, await getPaymentProcessor(context).getPaymentState(attempt));
}

/** Ends `attempt` so that another can start. Returns false when it is processing or has just succeeded. */
export async function cancelAttempt(context: Context, attempt: Attempt): Promise<boolean> {
  let current = await reconcilePayment(context, attempt);
  if (current.status === 'unconfirmed') {
    current = await applyPaymentState(
      context,
      current,
      await getPaymentProcessor(context).cancelPayment(current),
    );
  }
  return current.status === 'canceled' || current.status === 'failed';
}
