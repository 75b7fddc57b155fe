export { runAutopayJob } from './autopay-job';
export { notifyAutopayDuesChanges } from './dues-changes';
export {
  countAutopayEnrollments,
  endAutopayOfOwnership,
  endAutopayOfUser,
  selectIsAutopayEnrolled,
} from './enrollments';
export { restartGraceOfDelayedDebits } from './exceptions';
export { type Debit } from './debit-plan';
export { getAutopayForecast, listPlannedDebits } from './overview';
export { checkSavedMethod } from './saved-methods';
