import { sql } from 'kysely';
import { expect } from 'vitest';

async function countBlockedQueries(database) {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

export async function waitForBlockedQueries(database, expectedCount) {
  await expect.poll(() => countBlockedQueries(database)).toBe(expectedCount);
}
