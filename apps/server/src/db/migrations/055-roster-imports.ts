import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- Lets an import recognize a renamed unit.
  alter table units add column former_labels text[] not null default '{}';

  -- An aged debt has one opening charge for each due date.
  drop index ledger_entries_opening_balance_key;
  create unique index ledger_entries_opening_balance_key on ledger_entries (ownership_id, posted_on)
    where is_opening_balance and voided_at is null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
