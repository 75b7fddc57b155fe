export { reminderWorkers } from './queue';
export { runReminderJob } from './reminder-job';
export { reminderRoutes } from './routes';
