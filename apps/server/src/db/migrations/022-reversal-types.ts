import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type reversal_type as enum ('refund', 'return');

  -- For a reversal, its own type. For a payment, the type of its latest reversal.
  alter table ledger_entries add column reversal_type reversal_type;

  update ledger_entries set reversal_type = case
    when payment_ref is null or (is_automatic and memo = 'Taken back by the bank') then 'return'::reversal_type
    else 'refund'::reversal_type
  end
  where kind = 'reversal';

  update ledger_entries as payments set reversal_type = (
    select reversal_type from ledger_entries
    where reversed_payment_id = payments.id order by sequence_number desc limit 1
  )
  where reversed_cents > 0;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
