import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';

/**
 * Units 1 and 2, whose ownerships share their ids. Ownership 3 is the buyer of Unit 2.
 * Feb 10: an import, with February dues. Mar 1: the dues job. Mar 2: a charge to both units.
 * Mar 3: the same charge to one unit, and April dues, by hand. Mar 5: the sale, which moves March dues.
 */
const RELEASED_ROWS = `
  create function pg_temp.to_id(number integer) returns uuid language sql
    as $$ select ('00000000-0000-4000-8000-' || lpad(number::text, 12, '0'))::uuid $$;
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values (pg_temp.to_id(0), 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', '2027-01-01');
  insert into units (id, community_id, label, dues_cents, added_on)
    select pg_temp.to_id(number), pg_temp.to_id(0), number, 20000, '2027-02-10' from generate_series(1, 2) as number;
  insert into ownerships (id, community_id, unit_id, opened_on, closed_on) values
    (pg_temp.to_id(1), pg_temp.to_id(0), pg_temp.to_id(1), '2027-02-10', null),
    (pg_temp.to_id(2), pg_temp.to_id(0), pg_temp.to_id(2), '2027-02-10', '2027-02-25'),
    (pg_temp.to_id(3), pg_temp.to_id(0), pg_temp.to_id(2), '2027-02-25', null);

  insert into ledger_entries (id, community_id, unit_id, ownership_id, kind, type, memo, amount_cents, outstanding_cents,
      posted_on, due_date, period_start, period_end, is_opening_balance, is_automatic, created_at, voided_at)
    select pg_temp.to_id(number), pg_temp.to_id(0), pg_temp.to_id(least(ownership, 2)), pg_temp.to_id(ownership),
      kind::ledger_entry_kind, type::charge_type, memo, amount_cents, 0,
      date::date, case when kind = 'charge' then date::date end,
      case when type = 'dues' then date::date end, case when type = 'dues' then date::date + interval '1 month' end,
      date = '2027-01-31', created_at = '2027-03-01', created_at::timestamptz,
      case when number = 32 then timestamptz '2027-03-05' end
    from (values
      (11, 1, 'charge', 'other', '', 9000, '2027-01-31', '2027-02-10'),
      (12, 2, 'credit', 'other', '', 4000, '2027-01-31', '2027-02-10'),
      (21, 1, 'charge', 'dues', '', 20000, '2027-02-01', '2027-02-10'),
      (22, 2, 'charge', 'dues', '', 20000, '2027-02-01', '2027-02-10'),
      (31, 1, 'charge', 'dues', '', 20000, '2027-03-01', '2027-03-01'),
      (32, 2, 'charge', 'dues', '', 20000, '2027-03-01', '2027-03-01'),
      (41, 1, 'charge', 'other', 'Roof (50%)', 150000, '2027-03-02', '2027-03-02'),
      (42, 2, 'charge', 'other', 'Roof (50%)', 150000, '2027-03-02', '2027-03-02'),
      (51, 1, 'charge', 'other', 'Roof (50%)', 150000, '2027-03-02', '2027-03-03'),
      (61, 1, 'charge', 'dues', '', 20000, '2027-04-01', '2027-03-03'),
      (33, 3, 'charge', 'dues', '', 20000, '2027-03-01', '2027-03-05')
    ) as entries (number, ownership, kind, type, memo, amount_cents, date, created_at);
  update ledger_entries set void_reason = 'Fell due after the unit was sold' where id = pg_temp.to_id(32);
  insert into audit_events (community_id, category, summary, created_at) values
    (pg_temp.to_id(0), 'money', 'Imported 2 units (2 new) with opening balances of $50.00 and $400.00 of past dues', '2027-02-10'),
    (pg_temp.to_id(0), 'money', 'Charged 2 units $1,500.00 each: Roof (50%)', '2027-03-02'),
    (pg_temp.to_id(0), 'money', 'Charged Unit 1 $1,500.00: Roof (50%)', '2027-03-03');
`;

let databaseUrl;
let database;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  database = await connectDatabase(databaseUrl, createLogger('error'));
  await createMigrator(database).migrateTo(RELEASED_SCHEMA_VERSION);
  await runScript(database, RELEASED_ROWS);
  await migrateDatabase(database);
});

afterAll(async () => {
  await database.destroy();
  await dropDatabase(databaseUrl);
});

test('an upgrade groups the entries of each earlier import, dues run and charge to many units', async () => {
  const { rows } = await sql`
    select *, array(
      select right(id::text, 2)::integer from ledger_entries where bulk_charge_id = bulk_charges.id order by id
    ) as entry_numbers
    from bulk_charges order by sequence_number
  `.execute(database);

  expect(rows).toMatchObject([
    {
      kind: 'opening_balances',
      date: '2027-01-31',
      totalCents: 5000,
      notifiesOwners: false,
      entryNumbers: [11, 12],
    },
    { kind: 'dues', date: '2027-02-01', totalCents: 40000, notifiesOwners: false, entryNumbers: [21, 22] },
    { kind: 'dues', date: '2027-03-01', unitCount: 2, notifiesOwners: true, entryNumbers: [31, 32, 33] },
    { kind: 'charge', memo: 'Roof (50%)', totalCents: 300000, notifiesOwners: true, entryNumbers: [41, 42] },
  ]);
});
