import { addSecondsToInstant, type Instant } from '@hoa/contract';
import type {
  ConfirmedPayment,
  FailureCause,
  PaymentState,
  SetupState,
} from '../../src/interfaces/payment-processor';
import type { FakeIntent, FakeReversal } from './fake-intent-store';
import { describeTestNumber, TEST_NUMBERS } from './test-payment-methods';

const SECONDS_PER_DAY = 24 * 60 * 60;
export const BANK_SETTLEMENT_SECONDS = 4 * SECONDS_PER_DAY;
export const BANK_RETURN_SECONDS = 7 * SECONDS_PER_DAY;
const CARD_DECLINE_MESSAGE = 'Your card was declined.';

const DECLINES: Record<string, { cause: FailureCause; message: string }> = {
  [TEST_NUMBERS.declinedCard]: { cause: 'payer', message: CARD_DECLINE_MESSAGE },
  [TEST_NUMBERS.unchargeableCard]: { cause: 'payer', message: CARD_DECLINE_MESSAGE },
  [TEST_NUMBERS.expiredCard]: { cause: 'unusable_method', message: 'Your card has expired.' },
  [TEST_NUMBERS.failingBank]: { cause: 'payer', message: 'Your bank account has insufficient funds.' },
  [TEST_NUMBERS.overLimitBank]: { cause: 'processor', message: 'This charge exceeds your weekly limit.' },
};

export function getFakePaymentState({ isCanceled, confirmation }: FakeIntent, now: Instant): PaymentState {
  if (isCanceled || confirmation === null) {
    return { status: isCanceled ? 'canceled' : 'unconfirmed' };
  }
  const { testNumber, confirmedAt } = confirmation;
  const method = describeTestNumber(testNumber);
  const isBankDebit = method.paymentMethod === 'bank';
  const decline = DECLINES[testNumber];
  const isSentToBank = isBankDebit && decline?.cause !== 'processor';
  if (isSentToBank && now < addSecondsToInstant(confirmedAt, BANK_SETTLEMENT_SECONDS)) {
    return { status: 'processing' };
  }
  return decline ? { status: 'declined', ...decline, isBankDebit } : { status: 'succeeded', ...method };
}

/** Returns null unless `intent` is a payment that is processing or has succeeded. */
export function toConfirmedPayment(
  paymentRef: string,
  intent: FakeIntent,
  now: Instant,
): ConfirmedPayment | null {
  const { confirmation, ownershipId, amountCents, customerRef, autopayPeriodStart } = intent;
  if (
    confirmation === null ||
    ownershipId === undefined ||
    !['processing', 'succeeded'].includes(getFakePaymentState(intent, now).status)
  ) {
    return null;
  }
  return {
    paymentRef,
    ownershipId,
    amountCents,
    createdAt: confirmation.confirmedAt,
    customerRef,
    autopayPeriodStart,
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

export function isFakeMethodUsable(
  { isCanceled, confirmation, firstChargedAt }: FakeIntent,
  now: Instant,
): boolean {
  const hasEndedMandate =
    confirmation?.testNumber === TEST_NUMBERS.returnedBank &&
    firstChargedAt !== undefined &&
    addSecondsToInstant(firstChargedAt, BANK_RETURN_SECONDS) <= now;
  return !isCanceled && !hasEndedMandate;
}

export function listFakeReversals(paymentRef: string, intent: FakeIntent, now: Instant): FakeReversal[] {
  const { confirmation, amountCents, reversals } = intent;
  if (confirmation?.testNumber !== TEST_NUMBERS.returnedBank) {
    return reversals;
  }
  const createdAt = addSecondsToInstant(confirmation.confirmedAt, BANK_RETURN_SECONDS);
  return createdAt <= now
    ? [
        ...reversals,
        { reversalRef: `return_${paymentRef}`, type: 'return', amountCents, isReinstated: false, createdAt },
      ]
    : reversals;
}
