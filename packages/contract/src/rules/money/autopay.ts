import { formatCents } from '../amounts';
import { formatDueDay } from '../date-formats';
import { formatUnitName } from '../text';

/** The notice that a payer gets before autopay takes more than was announced, or takes it earlier. */
export const DEBIT_NOTICE_DAYS = 10;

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
    `Dues are now ${formatDuesSchedule(terms)}, due on the ${formatDueDay(terms.dueDay)}.`,
    `If they change, I will get an e-mail at least ${DEBIT_NOTICE_DAYS} days before autopay takes more or takes it earlier.`,
    'I can turn it off in the app at any time.',
  ].join(' ');
}
