import { formatUnitName, normalizeText } from '@hoa/contract';
import { compact, difference } from 'es-toolkit';
import type { ParsedRoster } from './parse-roster';
import type { ExistingUnit } from './queries';
import { resolveDecision, type Question } from './report';
import type { FileUnit } from './rows/read-unit';

type Unit = Pick<FileUnit, 'label' | 'streetAddress' | 'residents'> & { formerLabels?: string[] };

/** "Unit 7", "Lot #7" and "007" all give "7". */
function listLabelKeys({ label, formerLabels = [] }: Unit): string[] {
  return [label, ...formerLabels].map((text) => normalizeText(text).replace(/^(unit|lot|apt)?[ .#]*0*/, ''));
}

function listDetailKeys({ label, streetAddress, residents }: Unit): string[] {
  return [streetAddress ?? label, ...residents.map(({ name }) => name)].map(normalizeText);
}

/** What suggests that two labels name one home, strongest first. Two homes can share an address or an owner. */
const SIMILARITIES = [
  { listKeys: listLabelKeys, reason: 'has or had this number', proposedAnswer: true },
  { listKeys: listDetailKeys, reason: 'has the same address or people', proposedAnswer: false },
];

/** Matches equal labels, and then asks about each similar pair among the remaining units. */
export function matchUnits(
  roster: ParsedRoster,
  existingUnits: ExistingUnit[],
): Map<FileUnit, ExistingUnit | undefined> {
  const existingByLabel = new Map(existingUnits.map((existing) => [normalizeText(existing.label), existing]));
  const matches = new Map(roster.units.map((unit) => [unit, existingByLabel.get(normalizeText(unit.label))]));
  const candidates = new Set(difference(existingUnits, compact([...matches.values()])));
  const unmatchedUnits = new Set(roster.units.filter((unit) => matches.get(unit) === undefined));
  for (const { listKeys, reason, proposedAnswer } of SIMILARITIES) {
    const entries = [...candidates].flatMap((unit) => listKeys(unit).map((key) => [key, unit] as const));
    const candidatesByKey = new Map(entries);
    for (const unit of unmatchedUnits) {
      const [existing] = listKeys(unit).flatMap((key) => candidatesByKey.get(key) ?? []);
      if (existing !== undefined && candidates.has(existing)) {
        candidates.delete(existing);
        unmatchedUnits.delete(unit);
        const title = formatUnitName(unit.label);
        const message = `You already have “${existing.label}”, which ${reason}.`;
        const question: Question = { kind: 'unit_match', title, message, proposedAnswer };
        const isSameUnit = resolveDecision({ rowNumber: unit.rowNumber, report: roster.report }, question);
        matches.set(unit, isSameUnit ? existing : undefined);
      }
    }
  }
  return matches;
}
