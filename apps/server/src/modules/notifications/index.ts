export { notificationRoutes } from './routes';
export type { Audience, Notification } from './notification';
export { enqueueNotification, enqueueNotifications, notificationWorkers } from './queue';
