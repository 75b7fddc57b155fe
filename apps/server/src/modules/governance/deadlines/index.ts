export { completeBudgetDeadline, reopenBudgetDeadline } from './completion';
export { listDueDeadlines, selectDueDeadlines, type DueDeadline } from './queries';
export { unassignDeadlines } from './service';
