export const FORMER_MEMBER_NAME = 'Former member';

const SHORT_UNIT_LABEL_LENGTH = 4;

/** Formats `1 unit` or `1,200 units`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins `names` as `Ana`, `Ana and Tom` or `Ana, Tom and Lee`. */
export function formatNames(names: string[]): string {
  return [names.slice(0, -1).join(', '), ...names.slice(-1)].filter(Boolean).join(' and ');
}

export function isShortUnitLabel(label: string): boolean {
  return label.length <= SHORT_UNIT_LABEL_LENGTH;
}

/** Formats `4B` as `Unit 4B`. A longer label, such as a street address, stands alone. */
export function formatUnitName(label: string): string {
  return isShortUnitLabel(label) ? `Unit ${label}` : label;
}
