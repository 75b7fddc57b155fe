import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  drop index ledger_entries_open_by_community_index;
  alter table ledger_entries
    drop column overdue_on,
    -- For a charge, true while a payment that covers it has not cleared. It is not overdue meanwhile.
    add column is_payment_processing boolean not null default false;
  alter table ledger_entries add column overdue_on date generated always as (
    case when not is_payment_processing then coalesce(late_fee_date, due_date + 1) end
  ) stored;
  create index ledger_entries_open_by_community_index on ledger_entries (community_id, ownership_id)
    include (kind, due_date, overdue_on, outstanding_cents) where outstanding_cents > 0;

  with selected_charges as (
    select charges.id, attempts.amount_cents >= sum(charges.outstanding_cents) over (
      partition by attempts.id order by charges.type, charges.due_date, charges.sequence_number
    ) as is_covered
    from payment_attempts as attempts
    join ledger_entries as charges on charges.ownership_id = attempts.ownership_id
    where attempts.status = 'processing' and charges.kind = 'charge' and charges.outstanding_cents > 0
      and (attempts.charge_ids = '{}' or charges.id = any(attempts.charge_ids))
  )
  update ledger_entries set is_payment_processing = true
  where id in (select id from selected_charges where is_covered);

  create index on payment_attempts (ownership_id, created_at) where status in ('processing', 'failed');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
