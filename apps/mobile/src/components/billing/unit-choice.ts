import {
  formatNames,
  formatUnitName,
  NO_UNITS_SELECTED_MESSAGE,
  sumCents,
  type DuesGroup,
  type Unit,
  type UnitSelection,
} from '@hoa/contract';

/** Like `UnitSelection`, but it holds the chosen units themselves, which the review names. */
export type UnitChoice = Exclude<UnitSelection, { type: 'units' }> | { type: 'units'; units: Unit[] };

export function toUnitSelection(choice: UnitChoice): UnitSelection {
  return choice.type === 'units' ? { type: 'units', unitIds: choice.units.map((unit) => unit.id) } : choice;
}

/** Names the units that were chosen one by one. Returns undefined for any other choice. */
export function formatChosenUnits(choice: UnitChoice): string | undefined {
  return choice.type === 'units'
    ? formatNames(choice.units.map((unit) => formatUnitName(unit.label)))
    : undefined;
}

export function getChoiceError(choice: UnitChoice): string | undefined {
  return choice.type === 'units' && choice.units.length === 0 ? NO_UNITS_SELECTED_MESSAGE : undefined;
}

export function countUnits(groups: DuesGroup[]): number {
  return groups.reduce((unitCount, group) => unitCount + group.unitCount, 0);
}

export function sumDuesCents(groups: DuesGroup[], getDuesCents: (duesCents: number) => number): number {
  return sumCents(groups.map((group) => getDuesCents(group.duesCents) * group.unitCount));
}
