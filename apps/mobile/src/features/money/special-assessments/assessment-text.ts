import { formatCents, formatDate, type AllocationMethod, type CalendarDate } from '@hoa/contract';

export const SPLIT_LABELS: Record<AllocationMethod, string> = {
  equal: 'Split equally',
  share: 'Split by share',
};

/** Formats `Due Apr 1, 2027` or `3 payments from Apr 1, 2027`. */
export function describeDueDates(dueDates: CalendarDate[]): string {
  const [firstDate] = dueDates.map((date) => formatDate(date, 'medium'));
  return dueDates.length === 1 ? `Due ${firstDate}` : `${dueDates.length} payments from ${firstDate}`;
}

/** Formats `3 × $200.00`, or `$200.01, then 2 × $200.00`. A unit's installments have at most two amounts. */
export function describeInstallments(installmentsCents: number[]): string {
  const texts = [...new Set(installmentsCents)].map((amountCents) => {
    const count = installmentsCents.filter((cents) => cents === amountCents).length;
    return count === 1 ? formatCents(amountCents) : `${count}\u00A0×\u00A0${formatCents(amountCents)}`;
  });
  return texts.join(', then ');
}
