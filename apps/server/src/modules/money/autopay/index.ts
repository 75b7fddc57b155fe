export { runAutopayJob } from './autopay-job';
export { notifyAutopayDuesChanges } from './dues-changes';
export {
  countAutopayEnrollments,
  endAutopayOfOwnership,
  endAutopayOfUser,
  hasUsedAutopay,
  selectIsAutopayEnrolled,
} from './enrollments';
export { restartGraceOfDelayedDebits } from './exceptions';
export { type Debit } from './debit-plan';
export { getAutopayForecast, listPlannedDebits } from './overview';
export { markPayerEmailOutdated } from './payer-emails';
export { checkSavedMethod } from './saved-methods';
