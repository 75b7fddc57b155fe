import {
  formatBalance,
  formatCents,
  formatDate,
  formatUnitName,
  isSameText,
  LIMITS,
  normalizeText,
  sumCents,
  UNIT_LIMIT_MESSAGE,
  type CalendarDate,
  type RosterPreview,
  type RosterTotals,
  type RosterUnit,
} from '@hoa/contract';
import { differenceWith, partition, sortBy, sumBy } from 'es-toolkit';
import { matchResidents, type MatchedRow, type ResidentChanges } from './match-residents';
import { matchUnits } from './match-units';
import type { ParsedRoster } from './parse-roster';
import { planShares } from './plan-shares';
import type { ExistingUnit } from './queries';
import { addMessage, resolveDecision, resolveOverwrite } from './report';
import type { FileUnit } from './rows/read-unit';

export interface PlannedUnit extends RosterUnit {
  rowNumber: number;
  existing: ExistingUnit | undefined;
  residentChanges: ResidentChanges;
}

/** A share depends on those of the other rows, so it is planned last. */
type UnitWithoutShare = Omit<PlannedUnit, 'assessmentShare'> & Pick<FileUnit, 'share'>;

export type ImportPlan = Omit<RosterPreview, 'units' | 'unbilledDues' | 'previewHash'> & {
  units: PlannedUnit[];
  asOfDate: CalendarDate;
};

function planNewUnit({ balanceCents, ...unit }: FileUnit): UnitWithoutShare {
  return {
    ...unit,
    isNew: true,
    duesCents: unit.duesCents ?? 0,
    openingBalanceCents: balanceCents ?? 0,
    shouldPostBalance: Boolean(balanceCents),
    existing: undefined,
    residentChanges: { added: unit.residents, matched: [] },
  };
}

function confirmBalance(row: MatchedRow, cents: number, asOfDate: CalendarDate): boolean {
  const { openingBalanceCents, voidBalanceCents, firstEntryDate } = row.existing;
  if (cents === 0 || cents === openingBalanceCents) {
    return false;
  }
  if (firstEntryDate !== null && (firstEntryDate <= asOfDate || openingBalanceCents !== null)) {
    const remedy =
      openingBalanceCents === null
        ? `Use a balance from before ${formatDate(firstEntryDate, 'medium')}, when its ledger starts.`
        : `To replace its opening balance of ${formatBalance(openingBalanceCents)}, void that first.`;
    addMessage(row, 'warnings', `This balance is left out, so that nothing is counted twice. ${remedy}`);
    return false;
  }
  const title = `${row.unitName} · Opening balance of ${formatBalance(cents)}`;
  const question = { kind: 'addition' as const, title, message: 'Its earlier opening balance was voided.' };
  const proposedAnswer = cents !== voidBalanceCents;
  return voidBalanceCents === null || resolveDecision(row, { ...question, proposedAnswer });
}

function planExistingUnit(row: MatchedRow, unit: FileUnit, asOfDate: CalendarDate): UnitWithoutShare {
  const { existing, unitName } = row;
  const streetAddress = resolveOverwrite(row, `${unitName} · Street address`, {
    currentValue: existing.streetAddress,
    fileValue: unit.streetAddress,
    isEdited: existing.editedColumns.includes('street_address'),
  });
  const fileDuesCents = unit.duesCents ?? existing.duesCents;
  const duesText = resolveOverwrite(row, `${unitName} · Dues`, {
    currentValue: formatCents(existing.duesCents),
    fileValue: formatCents(fileDuesCents),
    isEdited: existing.editedColumns.includes('dues_cents'),
  });
  const residentChanges = matchResidents(row, unit.residents);
  return {
    ...planNewUnit(unit),
    label: existing.label,
    isNew: false,
    streetAddress,
    duesCents: duesText === formatCents(fileDuesCents) ? fileDuesCents : existing.duesCents,
    shouldPostBalance: confirmBalance(row, unit.balanceCents ?? 0, asOfDate),
    residents: [...residentChanges.matched, ...residentChanges.added],
    notes: differenceWith(unit.notes, existing.notes, isSameText).filter((message) =>
      resolveDecision(row, { kind: 'addition', title: `${unitName} · Note`, message, proposedAnswer: true }),
    ),
    existing,
    residentChanges,
  };
}

function calculateTotals(units: PlannedUnit[]): RosterTotals {
  const balancesCents = units.flatMap((unit) => (unit.shouldPostBalance ? unit.openingBalanceCents : []));
  const residents = units.flatMap((unit) => unit.residents);
  return {
    unitCount: units.length,
    newUnitCount: units.filter((unit) => unit.isNew).length,
    residentCount: residents.length,
    tenantCount: residents.filter((resident) => resident.residentType === 'tenant').length,
    noteCount: sumBy(units, (unit) => unit.notes.length),
    duesCents: sumBy(units, (unit) => unit.duesCents),
    owedCents: sumCents(balancesCents.filter((cents) => cents > 0)),
    creditCents: Math.abs(sumCents(balancesCents.filter((cents) => cents < 0))),
  };
}

/** Decides what importing `roster` would change, adding to its report. The preview shows the plan that is applied. */
export function planImport(roster: ParsedRoster, existingUnits: ExistingUnit[]): ImportPlan {
  const { table, report, asOfDate } = roster;
  const [archivedUnits, activeUnits] = partition(existingUnits, (unit) => unit.archivedOn !== null);
  const archivedLabels = new Set(archivedUnits.map((unit) => normalizeText(unit.label)));
  const matches = matchUnits(roster, activeUnits);
  const hasDues = roster.units.some((unit) => unit.duesCents !== null);
  const importedUnits = roster.units.flatMap((unit) => {
    const existing = matches.get(unit);
    const row = { rowNumber: unit.rowNumber, report, unitName: formatUnitName((existing ?? unit).label) };
    if (existing?.isSold) {
      addMessage(row, 'skippedRows', `${row.unitName} has been sold, so the file may list the seller.`);
      return [];
    }
    if (existing === undefined && archivedLabels.has(normalizeText(unit.label))) {
      addMessage(row, 'skippedRows', `${row.unitName} is archived. Restore it first to import this row.`);
      return [];
    }
    if (existing === undefined && hasDues && unit.duesCents === null) {
      addMessage(row, 'warnings', "This row has no dues. The unit isn't billed until you set them.");
    }
    return existing ? planExistingUnit({ ...row, existing }, unit, asOfDate) : planNewUnit(unit);
  });
  const { units, shares } = planShares(roster, importedUnits, activeUnits);
  const firstExcessUnit = units.filter((unit) => unit.isNew)[LIMITS.unitCount - existingUnits.length];
  if (firstExcessUnit !== undefined) {
    report.errors.unshift({ rowNumber: firstExcessUnit.rowNumber, message: UNIT_LIMIT_MESSAGE });
  }
  return {
    ...table,
    asOfDate,
    units,
    totals: calculateTotals(units),
    shares,
    errors: report.errors,
    warnings: sortBy(report.warnings, ['rowNumber']),
    skippedRows: sortBy(report.skippedRows, ['rowNumber']),
    decisions: sortBy(report.decisions, ['rowNumber']),
  };
}
