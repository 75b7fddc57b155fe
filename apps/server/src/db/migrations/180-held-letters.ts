import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table letters
    -- The days for which the daily e-mail limit kept the letter from every owner. Null while it still does.
    add column held_day_count integer default 0 check (held_day_count >= 0),
    drop delivered_on,
    drop needs_mailing_from;

  alter table letters
    add column delivered_on date generated always as (
      case
        when paper_need is null and held_day_count = 0 then issued_on
        when paper_need is null then least(issued_on + held_day_count, mailed_on, opened_on)
        when paper_need = 'unreachable' then coalesce(mailed_on, opened_on)
        else mailed_on
      end
    ) stored,
    -- The letter is in To mail from this date.
    add column needs_mailing_from date generated always as (
      case
        when mailed_on is not null or is_replaced or is_mailing_canceled then null
        when matter_status = 'paid' or matter_status = 'closed' then null
        when paper_need = 'required' or paper_need = 'preferred' then issued_on
        when opened_on is not null then null
        when paper_need = 'unreachable' then issued_on
        when matter_status = 'fixed' or open_by is null then null
        when held_day_count is null then issued_on
        else open_by
      end
    ) stored;
  create index on letters (community_id, needs_mailing_from) where needs_mailing_from is not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
