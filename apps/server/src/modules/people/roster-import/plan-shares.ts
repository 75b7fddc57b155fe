import {
  formatShare,
  formatUnitName,
  getShareWarning,
  resolveShares,
  summarizeShares,
  type RosterUnit,
  type ShareSummary,
} from '@hoa/contract';
import type { ParsedRoster } from './parse-roster';
import type { ExistingUnit } from './queries';
import { addMessage, resolveOverwrite, type ImportReport } from './report';
import type { FileUnit } from './rows/read-unit';

interface UnitWithShare extends Pick<FileUnit, 'rowNumber' | 'label' | 'share'> {
  existing: ExistingUnit | undefined;
}

function resolveShareOverwrite(
  report: ImportReport,
  unit: UnitWithShare,
  fileShare: string | null,
): string | null {
  const { rowNumber, label, existing } = unit;
  if (existing === undefined) {
    return fileShare;
  }
  const currentValue = existing.assessmentShare && formatShare(existing.assessmentShare);
  const shareText = resolveOverwrite({ rowNumber, report }, `${formatUnitName(label)} · Share`, {
    currentValue,
    fileValue: fileShare && formatShare(fileShare),
    isEdited: existing.editedColumns.includes('assessment_share'),
  });
  return shareText === currentValue ? existing.assessmentShare : fileShare;
}

/** Gives each of `units` its share, and warns when those of the whole community then need a look. */
export function planShares<Unit extends UnitWithShare>(
  { report, table }: ParsedRoster,
  units: Unit[],
  activeUnits: ExistingUnit[],
): { units: (Unit & Pick<RosterUnit, 'assessmentShare'>)[]; shares: ShareSummary | null } {
  const listedIds = new Set(units.map((unit) => unit.existing?.unitId));
  const otherShares = activeUnits
    .filter(({ unitId }) => !listedIds.has(unitId))
    .map((unit) => unit.assessmentShare);
  const fileShares = resolveShares(
    units.map((unit) => unit.share),
    summarizeShares(otherShares),
  );
  const plannedUnits = units.map((unit, index) => ({
    ...unit,
    assessmentShare: resolveShareOverwrite(report, unit, fileShares[index] ?? null),
  }));
  if (fileShares.every((share) => share === null)) {
    return { units: plannedUnits, shares: null };
  }
  const shares = summarizeShares([...otherShares, ...plannedUnits.map((unit) => unit.assessmentShare)]);
  const warning = getShareWarning(shares);
  if (warning !== null) {
    addMessage(
      { rowNumber: table.headerRowNumber, report },
      'warnings',
      `${warning.title} ${warning.message}`,
    );
  }
  return { units: plannedUnits, shares };
}
