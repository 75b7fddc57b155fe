import type { ApplicationSummary, BoardDashboard, DailyReportItem } from '@hoa/contract';
import { isPaidUp } from './balances';

export function countOpenRequests({ openRequestCounts }: BoardDashboard): number {
  return openRequestCounts.submitted + openRequestCounts.inProgress;
}

export function hasOpenItems(dashboard: BoardDashboard): boolean {
  const { overdue, violationsAwaitingAction, joinRequestCount } = dashboard;
  const counts = [
    overdue.accountCount,
    countOpenRequests(dashboard),
    dashboard.openApplicationCount,
    violationsAwaitingAction.count,
    joinRequestCount,
    dashboard.heldEmails?.heldCount ?? 0,
  ];
  return counts.some((count) => count > 0);
}

function listPendingReportItems({ dailyReport }: BoardDashboard): DailyReportItem[] {
  return dailyReport?.items.filter(({ isDone }) => !isDone) ?? [];
}

/** True when the daily report's card already has a row for the record with `recordId`. */
export function isOnReportCard(dashboard: BoardDashboard, recordId: string): boolean {
  return listPendingReportItems(dashboard).some(({ refId }) => refId === recordId);
}

export function hasJoinRequestsOffReportCard(dashboard: BoardDashboard): boolean {
  const reportedItems = listPendingReportItems(dashboard).filter(({ kind }) => kind === 'join_request');
  return dashboard.joinRequestCount > reportedItems.length;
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
    dashboard.pendingBallots.length > 0 ||
    dashboard.unreadLetters.length > 0 ||
    listApplicationsToAnswer(dashboard).length > 0 ||
    dashboard.ownViolations.length > 0
  );
}

export function hasCollections({ collections }: BoardDashboard): boolean {
  return collections.some((month) => month.billedCents !== 0);
}
