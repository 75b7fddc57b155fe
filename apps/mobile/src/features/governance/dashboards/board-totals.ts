import type { BoardDashboard } from '@hoa/contract';
import { isPaidUp } from './empty-dashboard';

export function countOpenRequests({ openRequestCounts }: BoardDashboard): number {
  return openRequestCounts.submitted + openRequestCounts.inProgress;
}

export function hasOpenItems(dashboard: BoardDashboard): boolean {
  const { overdue, violationsAwaitingAction, joinRequestCount } = dashboard;
  const counts = [
    overdue.accountCount,
    countOpenRequests(dashboard),
    violationsAwaitingAction.count,
    joinRequestCount,
    dashboard.heldEmails?.heldCount ?? 0,
  ];
  return counts.some((count) => count > 0);
}

/** Unlike `hasOpenItems`, this includes the board member's own units. */
export function needsAttention(dashboard: BoardDashboard): boolean {
  return hasOpenItems(dashboard) || !isPaidUp(dashboard.balances) || dashboard.unreadLetters.length > 0;
}

export function hasCollections({ collections }: BoardDashboard): boolean {
  return collections.some((month) => month.billedCents !== 0 || month.collectedCents !== 0);
}
