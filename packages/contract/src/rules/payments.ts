import { LIMITS } from './limits';
import { formatCents } from './money';
import { formatUnitName } from './text';

export const MIN_ONLINE_PAYMENT_CENTS = 100;
export const PAYMENT_PENDING_MESSAGE = 'Payment pending';

export const ONLINE_PAYMENT_METHODS = ['card', 'bank'] as const;
export type OnlinePaymentMethod = (typeof ONLINE_PAYMENT_METHODS)[number];

/** Returns the reason why `amountCents` cannot be paid online, or null when it can. */
export function getPaymentAmountError(amountCents: number, openCents: number): string | null {
  if (amountCents < MIN_ONLINE_PAYMENT_CENTS) {
    return `The minimum payment is ${formatCents(MIN_ONLINE_PAYMENT_CENTS)}.`;
  }
  const maxCents = Math.min(openCents, LIMITS.amountCents);
  return amountCents > maxCents ? `The most you can pay is ${formatCents(maxCents)}.` : null;
}

/** Describes what a payment was for. A payment that paid no charge is credit. */
export function formatPaidCharges(chargeTitles: string[]): string {
  return chargeTitles.length === 0 ? 'Credit toward future dues' : [...new Set(chargeTitles)].join(', ');
}

interface DuesSchedule {
  duesCents: number;
  billingPeriodMonths: number;
}

/** Formats `$200.00 a month` or `$600.00 every 3 months`. */
export function formatDuesSchedule({ duesCents, billingPeriodMonths }: DuesSchedule): string {
  const frequency = billingPeriodMonths === 1 ? 'a month' : `every ${billingPeriodMonths} months`;
  return `${formatCents(duesCents)} ${frequency}`;
}

export function getAutopayConsentText(
  terms: DuesSchedule & { communityName: string; unitLabel: string; dueDay: number },
): string {
  return [
    `I authorize ${terms.communityName} to charge my card or debit my bank account for the dues of ${formatUnitName(terms.unitLabel)} on each due date, or soon after.`,
    `Dues are now ${formatDuesSchedule(terms)}, due on day ${terms.dueDay} of the month.`,
    'If they change, I will get an e-mail and autopay will follow. I can turn it off in the app at any time.',
  ].join(' ');
}
