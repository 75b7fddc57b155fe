import {
  formatNames,
  formatUnitName,
  sumCents,
  type DuesGroup,
  type Unit,
  type UnitSelection,
} from '@hoa/contract';

/** Like `UnitSelection`, but it holds the chosen units themselves, whose dues a preview needs. */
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

function groupUnitsByDues(units: Unit[]): DuesGroup[] {
  return [...new Set(units.map((unit) => unit.duesCents))].map((duesCents) => ({
    duesCents,
    unitCount: units.filter((unit) => unit.duesCents === duesCents).length,
  }));
}

export function listChosenGroups(choice: UnitChoice, allGroups: DuesGroup[]): DuesGroup[] {
  switch (choice.type) {
    case 'all':
      return allGroups;
    case 'dues':
      return allGroups.filter((group) => group.duesCents === choice.duesCents);
    case 'units':
      return groupUnitsByDues(choice.units);
  }
}

export function countUnits(groups: DuesGroup[]): number {
  return groups.reduce((unitCount, group) => unitCount + group.unitCount, 0);
}

export function sumDuesCents(groups: DuesGroup[], getDuesCents: (duesCents: number) => number): number {
  return sumCents(groups.map((group) => getDuesCents(group.duesCents) * group.unitCount));
}
