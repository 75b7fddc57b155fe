import { countBy, groupBy } from 'es-toolkit';
import type { ExistingUnit } from './queries';
import type { FileUnit } from './rows/read-unit';

/** Gives "unit 7" for "7", "Unit 7", "#7" and "007". A spreadsheet program drops leading zeros when it saves. */
function normalizeLabel({ label }: { label: string }): string {
  return `unit ${label.toLowerCase().replace(/^(unit )?(# ?)?0*/, '')}`;
}

/** Matches labels in any letter case, or else normalized, provided that only one unit on each side fits. */
export function matchUnits(
  existingUnits: ExistingUnit[],
  fileUnits: FileUnit[],
): { unit: FileUnit; existing: ExistingUnit | undefined }[] {
  const existingByLabel = groupBy(existingUnits, normalizeLabel);
  const fileCountsByLabel = countBy(fileUnits, normalizeLabel);
  return fileUnits.map((unit) => {
    const normalizedLabel = normalizeLabel(unit);
    const candidates = existingByLabel[normalizedLabel] ?? [];
    const isOnlyPair = candidates.length === 1 && fileCountsByLabel[normalizedLabel] === 1;
    const existing = candidates.find(
      ({ label }) => isOnlyPair || label.toLowerCase() === unit.label.toLowerCase(),
    );
    return { unit, existing };
  });
}
