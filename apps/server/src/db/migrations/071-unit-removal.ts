import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table units add column archived_on date, add column archive_reason text not null default '';
  create index units_archived_index on units (community_id, id) where archived_on is not null;

  -- While the resident's unit is archived, the membership that gets its access back when the unit is restored.
  alter table residents add column archived_membership_id uuid,
    add foreign key (community_id, archived_membership_id) references memberships (community_id, id)
      on delete set null (archived_membership_id);
  create index on residents (archived_membership_id) where archived_membership_id is not null;

  -- A row whose foreign key does not cascade is a record of its unit, which is then archived instead of deleted.
  alter table unit_notes drop constraint unit_notes_community_id_unit_id_fkey,
    add foreign key (community_id, unit_id) references units (community_id, id);
  alter table unreached_ownerships drop constraint unreached_ownerships_community_id_ownership_id_fkey,
    add foreign key (community_id, ownership_id) references ownerships (community_id, id) on delete cascade;

  -- Without these, deleting a unit would scan each table for references.
  drop index ledger_entries_period_index;
  create index ledger_entries_period_index on ledger_entries (unit_id, period_end);
  create index on agenda_items (ownership_id) where ownership_id is not null;
  create index on daily_report_items (ownership_id) where ownership_id is not null;
  create index on unreached_ownerships (ownership_id);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
