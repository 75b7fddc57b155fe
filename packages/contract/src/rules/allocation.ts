import type { CalendarDate } from './calendar-dates';
import { CHARGE_TYPES, type ChargeType } from './ledger-entries';

interface AllocatableCharge {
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
  selectedChargeIds?: string[];
}

interface PlannedAllocation<Charge> {
  charge: Charge;
  amountCents: number;
}

/**
 * Splits `amountCents` over `charges`: selected charges first; within each group, due charges by type and age,
 * then future charges by due date. An amount beyond the open total stays unallocated.
 */
export function planAllocations<Charge extends AllocatableCharge>(
  input: AllocationInput<Charge>,
): PlannedAllocation<Charge>[] {
  const selectedChargeIds = new Set(input.selectedChargeIds);
  const getSelectionRank = (charge: Charge): number => (selectedChargeIds.has(charge.id) ? 0 : 1);
  const getTypeRank = (charge: Charge): number =>
    charge.dueDate <= input.today ? CHARGE_TYPES.indexOf(charge.type) : CHARGE_TYPES.length;
  const orderedCharges = [...input.charges].sort(
    (first, second) =>
      getSelectionRank(first) - getSelectionRank(second) ||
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
