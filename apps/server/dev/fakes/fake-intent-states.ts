import { addSecondsToInstant, type Instant } from '@hoa/contract';
import type {
  ConfirmedPayment,
  PaymentState,
  ProcessorReversal,
  SetupState,
} from '../../src/interfaces/payment-processor';
import type { FakeIntent } from './fake-intent-store';
import { describeTestNumber, TEST_NUMBERS } from './test-payment-methods';

const SECONDS_PER_DAY = 24 * 60 * 60;
const BANK_SETTLEMENT_SECONDS = 4 * SECONDS_PER_DAY;
const BANK_RETURN_SECONDS = 7 * SECONDS_PER_DAY;
const CARD_DECLINE_MESSAGE = 'Your card was declined.';

export function getFakePaymentState({ isCanceled, confirmation }: FakeIntent, now: Instant): PaymentState {
  if (isCanceled || confirmation === null) {
    return { status: isCanceled ? 'canceled' : 'unconfirmed' };
  }
  const { testNumber, confirmedAt } = confirmation;
  const method = describeTestNumber(testNumber);
  if (method.paymentMethod === 'bank' && now < addSecondsToInstant(confirmedAt, BANK_SETTLEMENT_SECONDS)) {
    return { status: 'processing' };
  }
  switch (testNumber) {
    case TEST_NUMBERS.declinedCard:
    case TEST_NUMBERS.unchargeableCard:
      return { status: 'declined', message: CARD_DECLINE_MESSAGE, isBankDebit: false };
    case TEST_NUMBERS.failingBank:
      return { status: 'declined', message: 'Your bank account has insufficient funds.', isBankDebit: true };
    default:
      return { status: 'succeeded', ...method };
  }
}

/** Returns null unless `intent` is processing or has succeeded. */
export function toConfirmedPayment(
  paymentRef: string,
  intent: FakeIntent,
  now: Instant,
): ConfirmedPayment | null {
  const { confirmation, amountCents, customerRef } = intent;
  if (
    confirmation === null ||
    !['processing', 'succeeded'].includes(getFakePaymentState(intent, now).status)
  ) {
    return null;
  }
  return {
    paymentRef,
    amountCents,
    createdAt: confirmation.confirmedAt,
    isAutopay: customerRef !== undefined,
  };
}

/** A saved method's reference is its test number. */
export function getFakeSetupState({ confirmation }: FakeIntent): SetupState {
  if (confirmation === null) {
    return { status: 'incomplete' };
  }
  const { testNumber } = confirmation;
  return testNumber === TEST_NUMBERS.declinedCard
    ? { status: 'incomplete', message: CARD_DECLINE_MESSAGE }
    : { status: 'succeeded', methodRef: testNumber, ...describeTestNumber(testNumber) };
}

export function listFakeReversals(paymentRef: string, intent: FakeIntent, now: Instant): ProcessorReversal[] {
  const { confirmation, amountCents, reversals } = intent;
  const isReturned =
    confirmation?.testNumber === TEST_NUMBERS.returnedBank &&
    addSecondsToInstant(confirmation.confirmedAt, BANK_RETURN_SECONDS) <= now;
  return isReturned
    ? [
        ...reversals,
        { reversalRef: `return_${paymentRef}`, type: 'return', amountCents, isReinstated: false },
      ]
    : reversals;
}
