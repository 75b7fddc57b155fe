import { addCalendarDays, addSecondsToInstant, getCalendarDate, type Instant } from '@hoa/contract';
import { secondsInDay } from 'date-fns/constants';
import { groupBy, sortBy, sumBy } from 'es-toolkit';
import type { BalanceTransaction } from '../../src/interfaces/payment-processor';
import {
  BANK_RETURN_SECONDS,
  BANK_SETTLEMENT_SECONDS,
  getFakePaymentState,
  listFakeReversals,
} from './fake-intent-states';
import type { FakeIntent } from './fake-intent-store';

const CARD_FEE = { rate: 0.029, fixedCents: 30 };
const BANK_FEE = { rate: 0.008, maxCents: 500 };
const PAYOUT_DELAY_DAYS = 2;

/** An intent affects a payout for at most this long after it was last active. */
export const BALANCE_EFFECT_SECONDS = BANK_RETURN_SECONDS + (PAYOUT_DELAY_DAYS + 1) * secondsInDay;

export function getProcessingFeeCents(amountCents: number, isBankDebit: boolean): number {
  return isBankDebit
    ? Math.min(Math.round(amountCents * BANK_FEE.rate), BANK_FEE.maxCents)
    : Math.round(amountCents * CARD_FEE.rate) + CARD_FEE.fixedCents;
}

function listPaymentTransactions(paymentRef: string, intent: FakeIntent, now: Instant): BalanceTransaction[] {
  const { confirmation, amountCents } = intent;
  const state = getFakePaymentState(intent, now);
  if (confirmation === null || state.status !== 'succeeded') {
    return [];
  }
  const isBankDebit = state.paymentMethod === 'bank';
  const charge: BalanceTransaction = {
    transactionRef: paymentRef,
    type: 'payment',
    sourceRef: paymentRef,
    createdAt: addSecondsToInstant(confirmation.confirmedAt, isBankDebit ? BANK_SETTLEMENT_SECONDS : 0),
    amountCents,
    feeCents: getProcessingFeeCents(amountCents, isBankDebit),
    description: '',
  };
  const reversals = listFakeReversals(paymentRef, intent, now).map((reversal) => ({
    ...charge,
    transactionRef: reversal.reversalRef,
    createdAt: reversal.createdAt ?? charge.createdAt,
    amountCents: -reversal.amountCents,
    feeCents: 0,
  }));
  return [charge, ...reversals];
}

/** Pays out the total of each UTC day. A negative total is taken from the bank account. */
function listPayouts(transactions: BalanceTransaction[]): BalanceTransaction[] {
  const transactionsByDate = groupBy(transactions, ({ createdAt }) => getCalendarDate(createdAt, 'UTC'));
  return Object.entries(transactionsByDate).map(([date, dayTransactions]) => {
    const arrivalDate = addCalendarDays(date, PAYOUT_DELAY_DAYS);
    return {
      transactionRef: `payout_${date}`,
      type: 'payout',
      sourceRef: `payout_${date}`,
      createdAt: `${arrivalDate}T00:00:00.000Z`,
      arrivalDate,
      amountCents: sumBy(dayTransactions, ({ amountCents, feeCents }) => feeCents - amountCents),
      feeCents: 0,
      description: '',
    };
  });
}

/** Returns what `intents` have done to the balance by `now`, oldest first. */
export function listFakeBalanceTransactions(
  intents: { ref: string; intent: FakeIntent }[],
  now: Instant,
): BalanceTransaction[] {
  const transactions = intents.flatMap(({ ref, intent }) => listPaymentTransactions(ref, intent, now));
  return sortBy([...transactions, ...listPayouts(transactions)], ['createdAt']).filter(
    ({ createdAt, amountCents }) => createdAt <= now && amountCents !== 0,
  );
}
