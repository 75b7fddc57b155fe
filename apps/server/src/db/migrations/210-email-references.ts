import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- The membership that the row had until its unit was sold or archived.
  alter table residents rename column archived_membership_id to former_membership_id;

  -- True from a change of the payer's e-mail address until the processor has the new one.
  alter table autopay_enrollments add column is_payer_email_outdated boolean not null default false;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
