import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- All migrations share a transaction, in which a later one can name this value only as text.
  alter type charge_type add value 'special_assessment' after 'dues';

  alter table ledger_entries
    -- For void dues, true when their period is to be billed normally, and false when it is forgiven.
    add column is_period_billable boolean not null default false,
    -- For a reversal, the charges that its money had paid.
    add column reopened_charge_ids uuid[] not null default '{}',
    -- For a payment that restores a failed refund or a won dispute, the type of the reversal that it undoes.
    add column reinstated_type reversal_type,
    -- For such a payment and for a late fee, the date that replaces posted_on when late fees are decided.
    add column effective_on date;

  update ledger_entries
  set reinstated_type = case when memo = 'Refund failed' then 'refund' else 'return' end::reversal_type
  where kind = 'payment' and payment_ref like '%:%';

  alter table refund_requests add column is_still_owed boolean not null default true;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
