import { formatUnitName, normalizeText, parseCents } from '@hoa/contract';

interface ListedUnit {
  label: string;
  /** Absent when the unit's line names no amount. */
  duesCents?: number;
}

/** `units` is empty whenever `errorMessage` is set. */
interface ParsedUnitList {
  units: ListedUnit[];
  errorMessage?: string;
}

const OUTER_SEPARATORS = /^[\s,;]+|[\s,;]+$/g;
const HEADER_LINE = /^units?:?([\s,;]+dues)?$/i;
/** Labels, then an amount that a dollar sign or cents mark as one. */
const LINE_WITH_MARKED_AMOUNT = /^(.+?)(?:\s[-–])?[\s,;:]+(\$.*|[\d,]+\.\d\d)$/;

/** Spaces separate labels only where every word has a digit: `1A 1B` is two units, and `12 Oak Lane` is one. */
function splitLabels(text: string): string[] {
  return text.split(/[,;:\t]/).flatMap((cell) => {
    const words = cell.split(/\s+/).filter(Boolean);
    return words.every((word) => /\d/.test(word)) ? words : words.join(' ');
  });
}

function parseLineWithMarkedAmount(labelText: string, amountText: string): ParsedUnitList {
  const duesCents = parseCents(amountText);
  if (duesCents === null) {
    return { units: [], errorMessage: `“${amountText}” isn't an amount. End a line with one, like $200.` };
  }
  return { units: splitLabels(labelText).map((label) => ({ label, duesCents })) };
}

function parseLine(line: string): ParsedUnitList {
  const [, labelText, amountText] = LINE_WITH_MARKED_AMOUNT.exec(line) ?? [];
  if (labelText !== undefined && amountText !== undefined) {
    return parseLineWithMarkedAmount(labelText, amountText);
  }
  const labels = splitLabels(line);
  const [firstLabel = '', ...otherLabels] = labels;
  // The split cuts an amount at its thousands separators, which have no space after them.
  const trailingText = otherLabels.join(',');
  const duesCents = line.endsWith(trailingText) ? parseCents(trailingText) : null;
  // A tab marks columns pasted from a spreadsheet. Otherwise only a label with a letter differs from an amount.
  const isTwoColumns = line.split('\t').length === 2;
  if (duesCents !== null && (isTwoColumns || /\D/.test(firstLabel))) {
    return { units: [{ label: firstLabel, duesCents }] };
  }
  if (duesCents !== null && labels.length === 2) {
    const errorMessage = `Is “${line}” two units, or a unit and its dues? Put a $ before dues, or each unit on its own line.`;
    return { units: [], errorMessage };
  }
  return { units: labels.map((label) => ({ label })) };
}

function findRepeatedLabel(units: ListedUnit[]): string | undefined {
  const lastIndexes = new Map(units.map(({ label }, index) => [normalizeText(label), index]));
  return units.find(({ label }, index) => lastIndexes.get(normalizeText(label)) !== index)?.label;
}

/** Reads typed or pasted units. A line holds one or more labels and can end with their dues. */
export function parseUnitList(text: string): ParsedUnitList {
  const parsedLines = text
    .split(/[\r\n]+/)
    .map((line) => line.replace(OUTER_SEPARATORS, ''))
    .filter((line) => !HEADER_LINE.test(line))
    .map(parseLine);
  const invalidLine = parsedLines.find((line) => line.errorMessage !== undefined);
  if (invalidLine !== undefined) {
    return invalidLine;
  }
  const units = parsedLines.flatMap((line) => line.units);
  const repeatedLabel = findRepeatedLabel(units);
  if (repeatedLabel !== undefined) {
    return { units: [], errorMessage: `${formatUnitName(repeatedLabel)} is on the list twice.` };
  }
  return units.length > 0 ? { units } : { units, errorMessage: 'Enter at least one unit.' };
}
