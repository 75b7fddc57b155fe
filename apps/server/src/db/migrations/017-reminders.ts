import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create table late_fee_reminders (
    dues_charge_id uuid primary key,
    community_id uuid not null,
    foreign key (community_id, dues_charge_id) references ledger_entries (community_id, id)
  );

  create table latest_reminders (
    ownership_id uuid primary key,
    community_id uuid not null,
    reminded_on date not null,
    foreign key (community_id, ownership_id) references ownerships (community_id, id)
  );
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
