import type { BoardDashboard } from '@hoa/contract';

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
  ];
  return counts.some((count) => count > 0);
}

export function hasCollections({ collections }: BoardDashboard): boolean {
  return collections.some((month) => month.billedCents !== 0 || month.collectedCents !== 0);
}
