import type { AmountDue, DueItem, PayableCharge } from '../../endpoints/money/ledger';
import { addCalendarDays, addCalendarMonths, getLatestDate, type CalendarDate } from '../calendar-dates';
import { isBeforeBankruptcy, isPayableWithoutSelection, proposeSelectedChargeIds } from './allocation';
import { countDaysOverdue } from './ledger-entries';
import { applyPaymentPlan, isPlanInstallment, type PlanTerms } from './payment-plans';
import { sumOutstandingCents } from './payments';

export interface PayableLedger {
  /** The open charges and any billed dues, earliest due date first. */
  charges: PayableCharge[];
  /** Money that waits for one of `charges` to fall due. */
  creditCents: number;
  /** The active plan. */
  paymentPlan?: PlanTerms | null;
  /** The filing date, during a hold for bankruptcy. */
  bankruptcyDate?: CalendarDate | null;
}

/** Returns what the owner is asked to pay, now or later. A bankruptcy also suspends a plan. */
export function listDueItems(
  { charges, paymentPlan, bankruptcyDate }: PayableLedger,
  today: CalendarDate,
): DueItem[] {
  return paymentPlan && !bankruptcyDate
    ? applyPaymentPlan(charges, paymentPlan, today)
    : charges.filter((charge) => !isBeforeBankruptcy(charge, bankruptcyDate));
}

/** An installment is asked for together with the dues that precede it by less than a month. */
function isBilledWithDues(item: DueItem, duesDates: CalendarDate[]): boolean {
  return (
    isPlanInstallment(item) && duesDates.some((duesDate) => item.dueDate < addCalendarMonths(duesDate, 1))
  );
}

/**
 * Returns what bills, reminders, Home and the pay forms ask for, or null when that is nothing: all that falls due by
 * the latest dues, or by today. With nothing due by then, it is what falls due next.
 */
export function getAmountDue(ledger: PayableLedger, today: CalendarDate): AmountDue | null {
  const allItems = listDueItems(ledger, today);
  const [firstItem] = allItems;
  if (firstItem === undefined) {
    return null;
  }
  const duesDates = allItems.filter(({ type }) => type === 'dues').map(({ dueDate }) => dueDate);
  const cutoffDate = getLatestDate(today, firstItem.dueDate, ...duesDates);
  const items = allItems.filter((item) => item.dueDate <= cutoffDate || isBilledWithDues(item, duesDates));
  const amountCents = sumOutstandingCents(items) - ledger.creditCents;
  if (amountCents <= 0) {
    return null;
  }
  const [firstOverdueDate] = items.flatMap(({ overdueOn }) => overdueOn ?? []).sort();
  return {
    amountCents,
    items,
    overdueCents: sumOutstandingCents(items.filter((item) => countDaysOverdue(item, today) > 0)),
    dueDate: firstItem.dueDate,
    lastOnTimeDate:
      firstOverdueDate === undefined ? firstItem.dueDate : addCalendarDays(firstOverdueDate, -1),
  };
}

/** Returns the charges that a payment of `items` selects. The money for an installment goes in the usual order. */
export function listChargeIds(items: DueItem[]): string[] {
  return items.filter((item) => !isPlanInstallment(item)).map(({ id }) => id);
}

/** Chooses the charges for a payer who names only `amountCents`. An empty result pays them in the usual order. */
export function selectChargesForAmount(
  ledger: PayableLedger,
  amountCents: number,
  today: CalendarDate,
): string[] {
  const amountDue = getAmountDue(ledger, today);
  if (amountCents === amountDue?.amountCents) {
    return listChargeIds(amountDue.items);
  }
  const charges = ledger.charges.filter((charge) => !isBeforeBankruptcy(charge, ledger.bankruptcyDate));
  const duesCents = charges.find(({ type }) => type === 'dues')?.amountCents ?? 0;
  const matchingIds = proposeSelectedChargeIds({ openCharges: charges, duesCents, today }, amountCents);
  const payableCents = sumOutstandingCents(
    charges.filter((charge) => isPayableWithoutSelection(charge, today)),
  );
  return matchingIds.length === 0 && amountCents > payableCents ? charges.map(({ id }) => id) : matchingIds;
}
