import { sumCents } from '../amounts';
import { addCalendarDays, countMonthsBetween, type CalendarDate } from '../calendar-dates';
import { CHARGE_TYPES, type ChargeType } from './ledger-entries';

const MONTHLY_DUES_PRIORITY_DAYS = 10;
const LONGER_DUES_PRIORITY_DAYS = 30;

interface ChargeDates {
  dueDate: CalendarDate | null;
  periodStart?: CalendarDate | null;
  periodEnd?: CalendarDate | null;
}

interface AllocatableCharge extends ChargeDates {
  id: string;
  type: ChargeType;
  dueDate: CalendarDate;
  outstandingCents: number;
}

interface AllocationInput<Charge> {
  amountCents: number;
  /** In posting order, which breaks ties. */
  charges: Charge[];
  today: CalendarDate;
  /** The date of the money. Defaults to `today`. */
  receivedOn?: CalendarDate;
  selectedChargeIds?: string[];
  /** The result of `getPaymentOrder`. It can be omitted to learn only how much is left for later charges. */
  paymentOrder?: readonly ChargeType[];
  /** The filing date, for a payment that was received during a bankruptcy. */
  bankruptcyDate?: CalendarDate | null;
}

interface PlannedAllocation<Charge> {
  charge: Charge;
  amountCents: number;
}

interface OpenLedger {
  openCharges: AllocatableCharge[];
  /** One period's dues. */
  duesCents: number;
  today: CalendarDate;
}

/** Returns the date from which money is taken to be meant for dues, or null for any other charge. */
export function getDuesPriorityDate({ dueDate, periodStart, periodEnd }: ChargeDates): CalendarDate | null {
  if (!dueDate || !periodStart || !periodEnd) {
    return null;
  }
  const isMonthly = countMonthsBetween(periodStart, periodEnd) === 1;
  return addCalendarDays(dueDate, isMonthly ? -MONTHLY_DUES_PRIORITY_DAYS : -LONGER_DUES_PRIORITY_DAYS);
}

export function isBeforeBankruptcy(
  { dueDate }: { dueDate: CalendarDate },
  bankruptcyDate: CalendarDate | null = null,
): boolean {
  return bankruptcyDate !== null && dueDate < bankruptcyDate;
}

/** Unless the payer selects it, money pays no charge from before a bankruptcy, and only dues before they are due. */
export function isPayableWithoutSelection(
  charge: AllocatableCharge,
  today: CalendarDate,
  bankruptcyDate?: CalendarDate | null,
): boolean {
  return (charge.dueDate <= today || charge.type === 'dues') && !isBeforeBankruptcy(charge, bankruptcyDate);
}

/**
 * Splits `amountCents` over `charges`: selected charges first; within each group, due charges by type and age,
 * then future charges by due date. Money that is recorded late first pays what it could have been meant for.
 */
export function planAllocations<Charge extends AllocatableCharge>(
  input: AllocationInput<Charge>,
): PlannedAllocation<Charge>[] {
  const { today, receivedOn = today, paymentOrder = CHARGE_TYPES, bankruptcyDate } = input;
  const selectedChargeIds = new Set(input.selectedChargeIds);
  const getSelectionRank = (charge: Charge): number => (selectedChargeIds.has(charge.id) ? 0 : 1);
  const getDateRank = (charge: Charge): number =>
    charge.dueDate <= today && (getDuesPriorityDate(charge) ?? charge.dueDate) <= receivedOn ? 0 : 1;
  const getTypeRank = (charge: Charge): number =>
    charge.dueDate <= today ? paymentOrder.indexOf(charge.type) : paymentOrder.length;
  const orderedCharges = input.charges
    .filter(
      (charge) =>
        selectedChargeIds.has(charge.id) || isPayableWithoutSelection(charge, today, bankruptcyDate),
    )
    .sort(
      (first, second) =>
        getSelectionRank(first) - getSelectionRank(second) ||
        getDateRank(first) - getDateRank(second) ||
        getTypeRank(first) - getTypeRank(second) ||
        first.dueDate.localeCompare(second.dueDate),
    );

  const allocations: PlannedAllocation<Charge>[] = [];
  let remainingCents = input.amountCents;
  for (const charge of orderedCharges) {
    const amountCents = Math.min(remainingCents, charge.outstandingCents);
    if (amountCents > 0) {
      allocations.push({ charge, amountCents });
      remainingCents -= amountCents;
    }
  }
  return allocations;
}

function getPayableCents({ openCharges, today }: OpenLedger): number {
  const payableCharges = openCharges.filter((charge) => isPayableWithoutSelection(charge, today));
  return sumCents(payableCharges.map((charge) => charge.outstandingCents));
}

/** The likely amount of a check: what is owed now, or else one period's dues. */
export function proposePaymentCents(ledger: OpenLedger): number {
  return getPayableCents(ledger) || ledger.duesCents;
}

/** Selects a charge that is not due yet when `amountCents` equals it, alone or with what is owed now. */
export function proposeSelectedChargeIds(ledger: OpenLedger, amountCents: number): string[] {
  const payableCents = getPayableCents(ledger);
  if (amountCents === ledger.duesCents || amountCents === payableCents) {
    return [];
  }
  const charge = ledger.openCharges
    .filter((openCharge) => !isPayableWithoutSelection(openCharge, ledger.today))
    .find(({ outstandingCents }) =>
      [outstandingCents, outstandingCents + payableCents].includes(amountCents),
    );
  return charge === undefined ? [] : [charge.id];
}

/** A refund or return of `amountCents` uses up the credit left of `entry`. Returns the rest, which had paid charges. */
export function getReopenedCents(entry: { outstandingCents: number }, amountCents: number): number {
  return Math.max(0, amountCents - entry.outstandingCents);
}
