import { createOverdueRepair } from '../../apps/server/dev/collection-factories';
import { scheduledJobs } from '../../apps/server/src/jobs/schedule';
import { createCommunity, createResident, createUnit, openFromTab } from '.';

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

/** Unit 4B owes $900.00 for a repair, which is 120 days overdue. */
export async function createDebtor(server) {
  const unit = await createUnit(await createCommunity(server), { streetAddress: '40 Maple Court, Unit 4B' });
  const resident = await createResident(unit);
  await createOverdueRepair(unit, 120);
  return { unit, resident, board: unit.community.board };
}
