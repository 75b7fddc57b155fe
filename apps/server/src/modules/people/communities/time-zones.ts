import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../../../db/connection';
import { ValidationError } from '../../../errors';

const INVALID_PARAMETER_VALUE = '22023';

/** Node accepts legacy names that PostgreSQL may lack. One such name would fail the jobs' queries for everyone. */
export async function assertTimeZoneSupported(database: Database, timeZone: string): Promise<void> {
  try {
    await sql`select timestamptz 'epoch' at time zone ${timeZone}::text`.execute(database);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE) {
      throw new ValidationError({ timeZone: "We can't use that time zone. Choose another." });
    }
    throw error;
  }
}
