export { enqueueDeliveries } from './dispatch';
export type { Audience, EmailRejection, Notification } from './notification';
export { enqueueNotification, enqueueNotifications, notificationWorkers } from './queue';
export { findUnreachableOwnerships } from './reachability';
export { listRecipients, type Recipient } from './recipients';
export { notificationRoutes } from './routes';
