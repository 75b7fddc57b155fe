import { sql, type Kysely } from 'kysely';

/** Runs several SQL statements. A prepared statement holds one command, so `script` goes in a DO block. */
export async function runScript(database: Kysely<unknown>, script: string): Promise<void> {
  await sql.raw(`do $script$ begin ${script} end $script$`).execute(database);
}
