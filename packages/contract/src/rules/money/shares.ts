import { splitCents } from '../amounts';
import { formatCount } from '../text';

// A unit's share is a decimal string, usually a percentage. A split uses only the proportions between shares.

const WHOLE_PERCENT = 100;
const MAX_SHARE = 1_000_000;
/** Enough that a fraction such as 1/12 splits the largest total to the cent. */
const SHARE_DECIMAL_COUNT = 10;

const PERCENT_SUFFIX_PATTERN = /\s*(%|percent|pct\.?)$/i;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?([\d.,]+)\s*[/⁄]\s*([\d.,]+)(?:st|nd|rd|th)?s?$/i;

const storageFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: SHARE_DECIMAL_COUNT,
  useGrouping: false,
});
const displayFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

export const SHARE_MESSAGE = 'Enter a share like 8.33% or 1/12.';

export const ALLOCATION_METHODS = ['equal', 'share'] as const;
export type AllocationMethod = (typeof ALLOCATION_METHODS)[number];

/** A share as it was typed. Without `isPercentage`, a `value` of 0.0833 can also mean 8.33%. */
export interface TypedShare {
  value: number;
  isPercentage: boolean;
}

export interface ShareSummary {
  total: number;
  unitCount: number;
  /** Those of `unitCount` that have no share. */
  missingCount: number;
}

/** Accepts a decimal comma. Returns NaN for other text. */
function parseDecimal(text: string, { canHaveGroups }: { canHaveGroups: boolean }): number {
  const digits =
    canHaveGroups && GROUPED_PATTERN.test(text) ? text.replaceAll(',', '') : text.replace(',', '.');
  return DECIMAL_PATTERN.test(digits) ? Number(digits) : NaN;
}

/** Parses `1/12` or `8 1/3`. Returns null for text without a slash. */
function parseFraction(text: string): number | null {
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  if (numerator === undefined || denominator === undefined) {
    return null;
  }
  const options = { canHaveGroups: true };
  return Number(whole) + parseDecimal(numerator, options) / parseDecimal(denominator, options);
}

/** Parses `8.33%`, `8 1/3%`, `1/12`, `0.0833` or `850`. Returns null for other text. */
export function parseShare(text: string): TypedShare | null {
  const numberText = text.trim().replace(PERCENT_SUFFIX_PATTERN, '');
  const hasPercentSign = numberText !== text.trim();
  const fraction = parseFraction(numberText);
  const isFractionOfWhole = fraction !== null && fraction <= 1 && !hasPercentSign;
  const value = isFractionOfWhole
    ? fraction * WHOLE_PERCENT
    : (fraction ?? parseDecimal(numberText, { canHaveGroups: !hasPercentSign }));
  const isPercentage = hasPercentSign || fraction !== null;
  return value <= (isPercentage ? WHOLE_PERCENT : MAX_SHARE) ? { value, isPercentage } : null;
}

export function toShare(value: number): string {
  return storageFormat.format(value);
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function summarizeShares(shares: (string | null)[]): ShareSummary {
  return {
    total: sumValues(shares.map(Number)),
    unitCount: shares.length,
    missingCount: shares.filter((share) => share === null).length,
  };
}

/**
 * Returns the shares to store for `typedShares`. Plain numbers that are all below 1 are fractions of the whole when
 * that brings the community's total closer to 100%. `others` covers the community's remaining units.
 */
export function resolveShares(typedShares: (TypedShare | null)[], others: ShareSummary): (string | null)[] {
  const shares = typedShares.filter((share) => share !== null);
  const plainValues = shares.filter((share) => !share.isPercentage).map((share) => share.value);
  const filledCount = shares.length + others.unitCount - others.missingCount;
  const expectedTotal = (WHOLE_PERCENT * filledCount) / (typedShares.length + others.unitCount);
  const getDeviation = (total: number): number => Math.abs(Math.log(total / expectedTotal));

  const typedTotal = others.total + sumValues(shares.map((share) => share.value));
  const scaledTotal = typedTotal + sumValues(plainValues) * (WHOLE_PERCENT - 1);
  const areFractions =
    plainValues.every((value) => value < 1) && getDeviation(scaledTotal) < getDeviation(typedTotal);
  return typedShares.map(
    (share) =>
      share && toShare(areFractions && !share.isPercentage ? share.value * WHOLE_PERCENT : share.value),
  );
}

/** Returns `share` as an integer weight for `splitCents`. */
function toShareWeight(share: string): bigint {
  const [whole = '', decimals = ''] = share.split('.');
  return BigInt(whole + decimals.padEnd(SHARE_DECIMAL_COUNT, '0').slice(0, SHARE_DECIMAL_COUNT));
}

/** Formats `8.33%`. A share above 100 is an area or a number of points, so it gets no sign. */
export function formatShare(share: string): string {
  const value = Number(share);
  return value > WHOLE_PERCENT ? displayFormat.format(value) : `${displayFormat.format(value)}%`;
}

function roundTotal(total: number): number {
  return Number(total.toFixed(2));
}

/** Formats `99.96%`, or `12,400` for shares that cannot be percentages. */
export function formatShareTotal({ total, unitCount, missingCount }: ShareSummary): string {
  const text = displayFormat.format(roundTotal(total));
  return total > WHOLE_PERCENT * (unitCount - missingCount) ? text : `${text}%`;
}

export function isShareTotalWhole({ total }: ShareSummary): boolean {
  return roundTotal(total) === WHOLE_PERCENT;
}

/** Returns null when the shares total 100% and every unit has one, and when no unit has one. */
export function getShareWarning(summary: ShareSummary): { title: string; message: string } | null {
  const { unitCount, missingCount } = summary;
  if (missingCount === unitCount || (missingCount === 0 && isShareTotalWhole(summary))) {
    return null;
  }
  const totalText = `Shares add up to ${formatShareTotal(summary)}`;
  return missingCount > 0
    ? {
        title: `${formatCount(missingCount, 'unit has', 'units have')} no share.`,
        message: `${totalText} so far.`,
      }
    : { title: `${totalText}, not 100%.`, message: 'A total is still split in full, in proportion to them.' };
}

/** Splits `totalCents` among `units`, in their order. For `share`, at least one of them must have a share above 0. */
export function splitAmongUnits(
  totalCents: number,
  allocationMethod: AllocationMethod,
  units: { assessmentShare: string | null }[],
): number[] {
  const weights = units.map(({ assessmentShare }) =>
    allocationMethod === 'equal' ? 1 : toShareWeight(assessmentShare ?? '0'),
  );
  return splitCents(totalCents, weights);
}

/** The earlier installments take the leftover cents. */
export function splitIntoInstallments(amountCents: number, installmentCount: number): number[] {
  return splitCents(amountCents, new Array<number>(installmentCount).fill(1));
}
