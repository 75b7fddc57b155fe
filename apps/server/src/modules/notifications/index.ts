export type { Audience, Notification } from './notification';
export { enqueueNotification, enqueueNotifications, notificationWorkers } from './queue';
export { notificationRoutes } from './routes';
