import {
  formatBalance,
  formatCents,
  formatDate,
  formatUnitName,
  LIMITS,
  sumCents,
  UNIT_LIMIT_MESSAGE,
  type CalendarDate,
  type RosterPreview,
  type RosterTotals,
  type RosterUnit,
  type RowMessage,
} from '@hoa/contract';
import { partition, sumBy } from 'es-toolkit';
import { matchResidents, type ResidentChanges } from './match-residents';
import { matchUnits } from './match-units';
import type { ExistingUnit } from './queries';
import type { FileRoster } from './rows/read-rows';
import type { FileUnit } from './rows/read-unit';

export interface PlannedUnit extends RosterUnit {
  rowNumber: number;
  existing: ExistingUnit | undefined;
  residentChanges: ResidentChanges;
  warnings: string[];
}

export interface ImportPlan extends Pick<RosterPreview, 'totals' | 'errors' | 'warnings' | 'skippedRows'> {
  units: PlannedUnit[];
}

/** Returns why the balance in the file cannot be posted to `existing`, or null if it can. */
function getBalanceConflict(existing: ExistingUnit, asOfDate: CalendarDate): string | null {
  const unitName = formatUnitName(existing.label);
  if (existing.openingBalanceCents !== null) {
    return `${unitName} already got an opening balance of ${formatBalance(existing.openingBalanceCents)}. To correct it, add a charge or credit to its ledger.`;
  }
  if (existing.firstEntryDate !== null && existing.firstEntryDate <= asOfDate) {
    return `The balance of ${unitName} is left out, so that nothing is counted twice. Its ledger starts on ${formatDate(existing.firstEntryDate, 'medium')}; use a balance from before then.`;
  }
  return null;
}

function planUnit(unit: FileUnit, existing: ExistingUnit | undefined, asOfDate: CalendarDate): PlannedUnit {
  const unitName = formatUnitName(unit.label);
  const duesCents = unit.duesCents ?? existing?.duesCents ?? 0;
  const residentChanges = matchResidents(existing?.residents ?? [], unit.residents);
  const isBalanceNew =
    unit.balanceCents !== null && unit.balanceCents !== (existing?.openingBalanceCents ?? 0);
  const balanceConflict = isBalanceNew && existing ? getBalanceConflict(existing, asOfDate) : null;

  const warnings = balanceConflict === null ? [] : [balanceConflict];
  if (existing && existing.duesCents !== duesCents) {
    warnings.push(
      `The dues of ${unitName} change from ${formatCents(existing.duesCents)} to ${formatCents(duesCents)}.`,
    );
  }
  if (residentChanges.added.length > 0) {
    for (const { name } of residentChanges.unlisted) {
      warnings.push(
        `${name} isn't in the file but stays on ${unitName}. If the home was sold, record the sale instead.`,
      );
    }
  }
  return {
    rowNumber: unit.rowNumber,
    label: existing?.label ?? unit.label,
    isNew: existing === undefined,
    streetAddress: unit.streetAddress ?? existing?.streetAddress ?? null,
    duesCents,
    openingBalanceCents: unit.balanceCents ?? 0,
    shouldPostBalance: isBalanceNew && balanceConflict === null,
    residents: unit.residents,
    existing,
    residentChanges,
    warnings,
  };
}

function calculateTotals(units: PlannedUnit[]): RosterTotals {
  const balancesCents = units
    .filter((unit) => unit.shouldPostBalance)
    .map((unit) => unit.openingBalanceCents);
  return {
    unitCount: units.length,
    newUnitCount: units.filter((unit) => unit.isNew).length,
    residentCount: sumBy(units, (unit) => unit.residents.length),
    duesCents: sumBy(units, (unit) => unit.duesCents),
    owedCents: sumCents(balancesCents.filter((cents) => cents > 0)),
    creditCents: Math.abs(sumCents(balancesCents.filter((cents) => cents < 0))),
  };
}

function sortByRow(messages: RowMessage[]): RowMessage[] {
  return messages.toSorted((first, second) => first.rowNumber - second.rowNumber);
}

/** Decides what importing `roster` would change. The preview shows this plan and the import applies it. */
export function planImport(
  roster: FileRoster,
  existingUnits: ExistingUnit[],
  asOfDate: CalendarDate,
): ImportPlan {
  const matches = matchUnits(existingUnits, roster.units);
  const [soldMatches, unsoldMatches] = partition(matches, ({ existing }) => existing?.isSold === true);
  const units = unsoldMatches.map(({ unit, existing }) => planUnit(unit, existing, asOfDate));

  const soldRows = soldMatches.map(({ unit: { rowNumber, label } }) => ({
    rowNumber,
    message: `${formatUnitName(label)} has been sold, so the file may list its former owner.`,
  }));
  const unitWarnings = units.flatMap(({ rowNumber, warnings }) =>
    warnings.map((message) => ({ rowNumber, message })),
  );
  const firstExcessUnit = units.filter((unit) => unit.isNew)[LIMITS.unitCount - existingUnits.length];
  const limitErrors = firstExcessUnit
    ? [{ rowNumber: firstExcessUnit.rowNumber, message: UNIT_LIMIT_MESSAGE }]
    : [];
  return {
    units,
    totals: calculateTotals(units),
    errors: [...limitErrors, ...roster.errors],
    warnings: sortByRow([...roster.warnings, ...unitWarnings]),
    skippedRows: sortByRow([...roster.skippedRows, ...soldRows]),
  };
}
