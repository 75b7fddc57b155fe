import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- Until billing has started, the board edits next_due_date as the first month.
  call track_revisions('communities', 'name, mailing_address, time_zone, check_instructions,
    due_day, billing_period_months, late_fee_cents, grace_period_days, next_due_date');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
