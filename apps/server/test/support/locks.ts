import { sql } from 'kysely';
import { expect } from 'vitest';

const LOCK_WAIT_TIMEOUT_MS = 20_000;

async function countBlockedQueries(database) {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

export async function waitForBlockedQueries(database, expectedCount) {
  await expect
    .poll(() => countBlockedQueries(database), { timeout: LOCK_WAIT_TIMEOUT_MS })
    .toBe(expectedCount);
}
