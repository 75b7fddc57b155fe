export { reminderWorkers } from './queue';
export { runReminderJob } from './reminder-job';
