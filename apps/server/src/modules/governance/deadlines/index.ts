export { listDueDeadlines, selectDueDeadlines, type DueDeadline } from './queries';
export { unassignDeadlines } from './service';
