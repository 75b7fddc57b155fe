import type { ApplicationSummary, BoardDashboard } from '@hoa/contract';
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

/** Returns the board member's own applications that wait for their answer. */
export function listApplicationsToAnswer({ openApplications }: BoardDashboard): ApplicationSummary[] {
  return openApplications.filter(({ nextStep }) => nextStep?.status === 'due');
}

/** Unlike `hasOpenItems`, this includes the board member's own units. */
export function needsAttention(dashboard: BoardDashboard): boolean {
  return (
    hasOpenItems(dashboard) ||
    !isPaidUp(dashboard.balances) ||
    dashboard.unreadLetters.length > 0 ||
    listApplicationsToAnswer(dashboard).length > 0 ||
    dashboard.ownViolations.length > 0
  );
}

export function hasCollections({ collections }: BoardDashboard): boolean {
  return collections.some((month) => month.billedCents !== 0 || month.collectedCents !== 0);
}
