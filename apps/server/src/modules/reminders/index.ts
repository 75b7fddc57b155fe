export { reminderRoutes } from './routes';
export { runReminderJob } from './reminder-job';
