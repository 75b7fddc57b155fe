import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import { listAuditEvents } from '../../src/modules/platform/audit-log/queries';
import { listRequests } from '../../src/modules/property/requests/lists';
import { listViolations } from '../../src/modules/property/violations/lists';

const OLD_SCHEMA_VERSION = '021-meetings';
const ID = '00000000-0000-4000-8000-000000000001';
const BOARD_MEMBER = { communityId: ID, role: 'board', today: '2027-03-10' };

/** One community, unit and ownership, all with `ID`, and four $200 payments that were each reversed in part. */
const OLD_ROWS = `
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', now());
  insert into units (id, community_id, label, dues_cents, added_on) values ('${ID}', '${ID}', '4B', 20000, '2027-01-01');
  insert into ownerships (id, community_id, unit_id, opened_on) values ('${ID}', '${ID}', '${ID}', '2027-01-01');
  insert into requests (community_id, title, category, location, description, status, created_at, updated_at)
    values ('${ID}', 'Broken gate', 'other', 'Pool', 'The latch is loose.', 'submitted', now(), now());
  insert into violations (id, community_id, unit_id, ownership_id, category, observed_on, created_at)
    values ('${ID}', '${ID}', '${ID}', '${ID}', 'Trash bins', '2027-03-01', now());
  insert into audit_events (community_id, category, summary, created_at) values ('${ID}', 'money', 'Posted March dues', now());

  create temporary table samples as select gen_random_uuid() as payment_id, * from (values
    (1, null, false, 'Bounced'),
    (2, 're_1', false, 'Paid twice'),
    (3, 're_2', true, 'Refunded in Stripe'),
    (4, 'dp_1', true, 'Taken back by the bank')
  ) as samples (receipt_number, reversal_ref, is_automatic, reason);
  insert into ledger_entries (id, community_id, unit_id, ownership_id, kind, amount_cents, outstanding_cents,
      posted_on, created_at, is_automatic, reversed_cents, receipt_number)
    select payment_id, '${ID}', '${ID}', '${ID}', 'payment', 20000, 0, '2027-03-01', now(), false, 5000, receipt_number
    from samples;
  insert into ledger_entries (id, community_id, unit_id, ownership_id, kind, amount_cents, outstanding_cents,
      posted_on, created_at, is_automatic, reversed_payment_id, payment_ref, memo)
    select gen_random_uuid(), '${ID}', '${ID}', '${ID}', 'reversal', 5000, 0, '2027-03-02', now(), is_automatic,
      payment_id, reversal_ref, reason
    from samples;
`;
const ALTERED_TABLES = ['ledgerEntries', 'requests', 'violations', 'auditEvents'];

let databaseUrl;
let database;
const oldRowsByTable = {};

async function listRows(table) {
  const { rows } = await sql`
    select to_jsonb(records) - 'search_vector' as columns from ${sql.table(table)} as records order by id
  `.execute(database);
  return rows;
}

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  database = await connectDatabase(databaseUrl, createLogger('error'));
  await createMigrator(database).migrateTo(OLD_SCHEMA_VERSION);
  await runScript(database, OLD_ROWS);
  for (const table of ALTERED_TABLES) {
    oldRowsByTable[table] = await listRows(table);
  }
  await migrateDatabase(database);
});

afterAll(async () => {
  await database.destroy();
  await dropDatabase(databaseUrl);
});

test.each(ALTERED_TABLES)('an upgrade keeps every stored value of %s', async (table) => {
  expect(await listRows(table)).toMatchObject(oldRowsByTable[table]);
});

test.each([
  ['Bounced', 'return'],
  ['Paid twice', 'refund'],
  ['Refunded in Stripe', 'refund'],
  ['Taken back by the bank', 'return'],
])('an upgrade marks the reversal %j and its payment as a %s', async (memo, expectedType) => {
  const types = await database
    .selectFrom('ledgerEntries as reversals')
    .innerJoin('ledgerEntries as payments', 'payments.id', 'reversals.reversedPaymentId')
    .select(['reversals.reversalType as reversal', 'payments.reversalType as payment'])
    .where('reversals.memo', '=', memo)
    .executeTakeFirst();

  expect(types).toEqual({ reversal: expectedType, payment: expectedType });
});

test.each([
  ['latch', (request) => listRequests(database, BOARD_MEMBER, request)],
  ['trash', (request) => listViolations(database, BOARD_MEMBER, request)],
  ['march', (request) => listAuditEvents(database, ID, request)],
])('a search for %j finds the record from before an upgrade', async (search, listRecords) => {
  expect((await listRecords({ search, limit: 50 })).items).toHaveLength(1);
});
