import {
  formatCents,
  formatCount,
  formatDuesSchedule,
  formatMonthNumber,
  formatPercentage,
  formatUnitName,
  listFiscalMonths,
  MONTHS_PER_YEAR,
  sumCents,
  type BudgetStatus,
  type DuesAllocationMethod,
  type ProposedDuesGroup,
} from '@hoa/contract';
import type { BadgeProps, ChoiceOption } from '../../../ui';
import { getChangeBasisPoints, type DuesRule } from './budget-values';

export const DUES_RULE_OPTIONS: ChoiceOption<DuesRule['type']>[] = [
  { value: 'balanced', label: 'Cover the budget' },
  { value: 'unchanged', label: 'Stay the same' },
  { value: 'increase', label: 'Go up by %' },
  { value: 'total', label: 'Bring in a total' },
];

export const ALLOCATION_METHOD_LABELS: Record<DuesAllocationMethod, string> = {
  equal: 'Equally',
  share: 'By share',
  dues: "Like today's dues",
};

export const BUDGET_STATUS_BADGES: Record<BudgetStatus, BadgeProps> = {
  new: { label: 'Not started' },
  draft: { label: 'Draft', tone: 'warning' },
  adopted: { label: 'Adopted', tone: 'primary' },
};

/** Formats `All year`, `Jan`, `Nov–Mar`, or `4 months` for months that don't follow each other. */
export function formatSpread(months: number[]): string {
  if (months.length === MONTHS_PER_YEAR) {
    return 'All year';
  }
  const consecutiveMonths = months
    .map((month) => listFiscalMonths(month).slice(0, months.length))
    .find((candidate) => candidate.every((month) => months.includes(month)));
  if (consecutiveMonths === undefined) {
    return formatCount(months.length, 'month');
  }
  const [firstName, ...laterNames] = consecutiveMonths.map((month) => formatMonthNumber(month, 'shortMonth'));
  return [firstName, ...laterNames.slice(-1)].join('–');
}

/** Formats `up 6.2%`, `down 1%` or `no change`. */
function formatDuesChange(groups: ProposedDuesGroup[]): string {
  const duesCents = sumCents(groups.map((group) => group.duesCents * group.unitLabels.length));
  const newDuesCents = sumCents(groups.map((group) => group.newDuesCents * group.unitLabels.length));
  if (newDuesCents === duesCents) {
    return 'no change';
  }
  const basisPoints = duesCents === 0 ? 0 : Math.abs(getChangeBasisPoints(duesCents, newDuesCents));
  const size =
    basisPoints === 0 ? formatCents(Math.abs(newDuesCents - duesCents)) : formatPercentage(basisPoints);
  return `${newDuesCents > duesCents ? 'up' : 'down'} ${size}`;
}

/** Formats `Unit 4B` or `30 homes`. */
export function formatGroupName({ unitLabels }: Pick<ProposedDuesGroup, 'unitLabels'>): string {
  const [onlyLabel = ''] = unitLabels;
  return unitLabels.length === 1 ? formatUnitName(onlyLabel) : formatCount(unitLabels.length, 'home');
}

/** Formats `30 homes: $210.00 a month, up 5%`, or `$180.00 to $240.00 a month, up 5% in all`. Undefined without dues. */
export function describeProposedDues(
  groups: ProposedDuesGroup[],
  billingPeriodMonths: number,
): string | undefined {
  if (groups.every((group) => group.newDuesCents === 0)) {
    return undefined;
  }
  const amounts = groups.map((group) => group.newDuesCents);
  const [minCents, maxCents] = [Math.min(...amounts), Math.max(...amounts)];
  const text = `${formatDuesSchedule({ duesCents: maxCents, billingPeriodMonths })}, ${formatDuesChange(groups)}`;
  return minCents === maxCents
    ? `${formatGroupName({ unitLabels: groups.flatMap((group) => group.unitLabels) })}: ${text}`
    : `${formatCents(minCents)} to ${text} in all`;
}
