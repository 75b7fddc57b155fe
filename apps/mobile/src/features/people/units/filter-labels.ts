import type { UnitFilter } from '@hoa/contract';

export const FILTER_LABELS: Record<UnitFilter, string> = {
  all: 'All',
  overdue: 'Overdue',
  paid_up: 'Paid up',
  credit: 'Credit',
  archived: 'Archived',
};
