export {
  getCombinedStatus,
  listDeliveries,
  selectDestinationCount,
  selectFailedOwnerships,
} from './deliveries';
export { enqueueDeliveries } from './dispatch';
export { restoreEmailLimit } from './email-limit';
export { liftEmailLimit, releaseEmailsOfBoardMember, runHeldEmailJob } from './email-release';
export { cancelHeldEmails, findHeldEmailSummary } from './held-emails';
export {
  type Audience,
  type EmailRejection,
  type EmailRelease,
  type IdentifiedNotification,
  type Notification,
  type NotificationEmail,
} from './notification';
export { copyPreferences } from './preferences';
export { enqueueNotification, enqueueNotifications, notificationWorkers } from './queue';
export { findUnreachableOwnerships, listRecipients, type Recipient } from './recipients';
