import { scheduledJobs } from '../../apps/server/src/jobs/schedule';
import { openFromTab } from './actions';

/** Moves the clock to noon on `date`, and runs the jobs that bill and post. */
export async function runBillingJobs({ context }, date) {
  context.clock.runFrom(`${date}T17:00:00Z`);
  for (const jobName of ['dues', 'late-fees', 'bills']) {
    await scheduledJobs.get(jobName)(context);
  }
}

export function openCollections(page, ...buttonNames) {
  return openFromTab(page, 'Money', 'Manage dues', 'Collections and plans', ...buttonNames);
}
