export const FORMER_MEMBER_NAME = 'Former member';

const SHORT_UNIT_LABEL_LENGTH = 4;

/** Formats `1,200`. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Formats `1 unit` or `1,200 units`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins `names` as `Ana`, `Ana and Tom` or `Ana, Tom and Lee`. */
export function formatNames(names: string[]): string {
  return [names.slice(0, -1).join(', '), ...names.slice(-1)].filter(Boolean).join(' and ');
}

/** Joins `details` as `Unit 4B · Mar 10`, without the empty ones. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function isShortUnitLabel(label: string): boolean {
  return label.length <= SHORT_UNIT_LABEL_LENGTH;
}

/** Formats `4B` as `Unit 4B`. A longer label, such as a street address, stands alone. */
export function formatUnitName(label: string): string {
  return isShortUnitLabel(label) ? `Unit ${label}` : label;
}
