import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table unit_transfers
    -- What an undo needs to know about the sale: a SaleChanges.
    add column changes jsonb,
    add column statement_file_id uuid unique,
    add foreign key (community_id, statement_file_id) references files (community_id, id);

  -- An earlier sale voided the seller's dues with their fees, and posted the buyer's, at one instant.
  update unit_transfers as sales set changes = jsonb_build_object(
    'charges', (
      select coalesce(jsonb_agg(
        jsonb_build_object('originalId', originals.id, 'copyId', copies.id, 'lateFeeId', fees.id)
        order by originals.due_date
      ), '[]')
      from ledger_entries as originals
      join ledger_entries as copies on copies.ownership_id = sales.buyer_ownership_id
        and copies.period_start = originals.period_start and copies.created_at = sales.created_at
      left join ledger_entries as fees on fees.dues_charge_id = originals.id and fees.voided_at = sales.created_at
      where originals.ownership_id = sales.seller_ownership_id and originals.voided_at = sales.created_at
    )
  ) || '{"paymentIds": [], "residents": [], "requests": [], "violations": [], "wasAutopayEnrolled": false}';
  alter table unit_transfers alter column changes set not null;

  -- An undo deletes the buyer's ownership, and with it these logs.
  alter table latest_reminders
    drop constraint latest_reminders_community_id_ownership_id_fkey,
    add foreign key (community_id, ownership_id) references ownerships (community_id, id) on delete cascade;
  alter table daily_report_items
    drop constraint daily_report_items_community_id_ownership_id_fkey,
    add foreign key (community_id, ownership_id) references ownerships (community_id, id) on delete cascade;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
