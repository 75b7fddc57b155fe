// The stored changes of dues that have an effective date. `dues` schedules and cancels them.

export {
  isScheduledChange,
  listUnitDuesAmounts,
  listUnitDuesSteps,
  listHistoricalDues,
  selectPeriodDuesCents,
  selectScheduledChanges,
  type UnitWithDues,
} from './queries';
export { applyDuesChanges, convertScheduledDues, insertDuesChange, markDuesChangeCanceled } from './writes';
