import type { MethodDescription } from '../../src/interfaces/payment-processor';

/** The numbers that Stripe's test mode uses for the same outcomes. */
export const TEST_NUMBERS = {
  approvedCard: '4242424242424242',
  declinedCard: '4000000000000002',
  /** Can be saved for autopay, but every charge is declined. */
  unchargeableCard: '4000000000000341',
  /** Can be saved for autopay, and has expired by its first charge. */
  expiredCard: '4000000000000069',
  approvedBank: '000123456789',
  failingBank: '000222222227',
  /** Clears, and is then returned, which ends its mandate. */
  returnedBank: '000555555559',
  /** Every debit exceeds the association's weekly limit. */
  overLimitBank: '000777777771',
};

const CARD_NUMBER_LENGTH = 16;
const VISIBLE_DIGIT_COUNT = 4;

export function describeTestNumber(testNumber: string): MethodDescription {
  const lastDigits = testNumber.slice(-VISIBLE_DIGIT_COUNT);
  return testNumber.length === CARD_NUMBER_LENGTH
    ? { paymentMethod: 'card', paymentDetail: `Visa ${lastDigits}` }
    : { paymentMethod: 'bank', paymentDetail: `Checking ${lastDigits}` };
}
