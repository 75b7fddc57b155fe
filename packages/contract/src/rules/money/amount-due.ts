import type { PayableCharge } from '../../endpoints/money/ledger';
import { addCalendarDays, getLatestDate, type CalendarDate } from '../calendar-dates';
import { isPayableWithoutSelection, proposeSelectedChargeIds } from './allocation';
import { countDaysOverdue } from './ledger-entries';
import { sumOutstandingCents } from './payments';

export interface PayableLedger {
  /** The open charges and any billed dues, earliest due date first. */
  charges: PayableCharge[];
  /** Money that waits for one of `charges` to fall due. */
  creditCents: number;
}

export interface AmountDue {
  amountCents: number;
  /** The charges that make up `amountCents`. */
  chargeIds: string[];
  overdueCents: number;
  /** The earliest among the charges. */
  dueDate: CalendarDate;
  /** The last day on which none of the charges is late. */
  lastOnTimeDate: CalendarDate;
}

/**
 * Returns what a bill and the pay page ask for, or null when nothing is owed: all that falls due by the latest dues,
 * or by today. With nothing due by then, it is the charges that fall due next.
 */
export function getAmountDue({ charges, creditCents }: PayableLedger, today: CalendarDate): AmountDue | null {
  const [firstCharge] = charges;
  if (firstCharge === undefined) {
    return null;
  }
  const duesDates = charges.filter(({ type }) => type === 'dues').map(({ dueDate }) => dueDate);
  const cutoffDate = getLatestDate(today, firstCharge.dueDate, ...duesDates);
  const dueCharges = charges.filter(({ dueDate }) => dueDate <= cutoffDate);
  const amountCents = sumOutstandingCents(dueCharges) - creditCents;
  if (amountCents <= 0) {
    return null;
  }
  const [firstOverdueDate] = dueCharges.flatMap(({ overdueOn }) => overdueOn ?? []).sort();
  return {
    amountCents,
    chargeIds: dueCharges.map(({ id }) => id),
    overdueCents: sumOutstandingCents(dueCharges.filter((charge) => countDaysOverdue(charge, today) > 0)),
    dueDate: firstCharge.dueDate,
    lastOnTimeDate:
      firstOverdueDate === undefined ? firstCharge.dueDate : addCalendarDays(firstOverdueDate, -1),
  };
}

/** Chooses the charges for a payer who names only `amountCents`. An empty result pays them in the usual order. */
export function selectChargesForAmount(
  ledger: PayableLedger,
  amountCents: number,
  today: CalendarDate,
): string[] {
  const amountDue = getAmountDue(ledger, today);
  if (amountCents === amountDue?.amountCents) {
    return amountDue.chargeIds;
  }
  const { charges } = ledger;
  const duesCents = charges.find(({ type }) => type === 'dues')?.amountCents ?? 0;
  const matchingIds = proposeSelectedChargeIds({ openCharges: charges, duesCents, today }, amountCents);
  const payableCents = sumOutstandingCents(
    charges.filter((charge) => isPayableWithoutSelection(charge, today)),
  );
  return matchingIds.length === 0 && amountCents > payableCents ? charges.map(({ id }) => id) : matchingIds;
}
