import { formatNames, formatRecentDate, formatUnitName, type CalendarDate, type Unit } from '@hoa/contract';

export function listOwnerNames({ residents }: Pick<Unit, 'residents'>): string[] {
  return residents.filter(({ residentType }) => residentType === 'owner').map(({ name }) => name);
}

/** Shortens a couple with one surname to "Tom and Ana Ortiz". */
export function formatOwnerNames(ownerNames: string[]): string {
  const [firstOwner = [], secondOwner = []] = ownerNames.map((name) => name.split(' '));
  const isCouple = ownerNames.length === 2 && firstOwner.length === 2 && secondOwner.length === 2;
  if (isCouple && firstOwner[1] === secondOwner[1]) {
    return `${firstOwner[0]} and ${ownerNames[1]}`;
  }
  return formatNames(ownerNames) || 'No owner listed';
}

export function describeLastPayment({ lastPaidOn }: Unit, today: CalendarDate): string {
  return lastPaidOn === null ? 'No payments yet' : `Last paid ${formatRecentDate(lastPaidOn, today)}`;
}

export function formatUnitWithOwners(unit: Unit): string {
  return `${formatUnitName(unit.label)} · ${formatOwnerNames(listOwnerNames(unit))}`;
}
