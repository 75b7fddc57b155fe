import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';
const [ID, BUYER_ID, DUES_ID, FEE_ID, COPY_ID] = [1, 2, 3, 4, 5].map(
  (digit) => `00000000-0000-4000-8000-00000000000${digit}`,
);
const SOLD_AT = '2027-03-20T17:00:00Z';

/** A sale voided the seller's March dues with their late fee, and posted the dues to the buyer. */
const RELEASED_ROWS = `
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', now());
  insert into units (id, community_id, label, dues_cents, added_on) values ('${ID}', '${ID}', '4B', 20000, '2027-01-01');
  insert into ownerships (id, community_id, unit_id, opened_on, closed_on) values
    ('${ID}', '${ID}', '${ID}', '2027-01-01', '2027-02-15'),
    ('${BUYER_ID}', '${ID}', '${ID}', '2027-02-15', null);
  insert into ledger_entries (
    id, community_id, unit_id, ownership_id, kind, type, amount_cents, outstanding_cents, posted_on, due_date,
    period_start, period_end, dues_charge_id, is_automatic, created_at, voided_at
  ) values
    ('${DUES_ID}', '${ID}', '${ID}', '${ID}', 'charge', 'dues', 20000, 0, '2027-03-01', '2027-03-01',
      '2027-03-01', '2027-04-01', null, true, '2027-03-01', '${SOLD_AT}'),
    ('${FEE_ID}', '${ID}', '${ID}', '${ID}', 'charge', 'late_fee', 2500, 0, '2027-03-17', '2027-03-17',
      null, null, '${DUES_ID}', true, '2027-03-17', '${SOLD_AT}'),
    ('${COPY_ID}', '${ID}', '${ID}', '${BUYER_ID}', 'charge', 'dues', 20000, 20000, '2027-03-01', '2027-03-01',
      '2027-03-01', '2027-04-01', null, false, '${SOLD_AT}', null);
  insert into unit_transfers (id, community_id, seller_ownership_id, buyer_ownership_id, created_at)
    values ('${ID}', '${ID}', '${ID}', '${BUYER_ID}', '${SOLD_AT}');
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

test('an upgrade records the charges that an earlier sale moved, so that it can be undone', async () => {
  const { changes } = await database.selectFrom('unitTransfers').select('changes').executeTakeFirstOrThrow();

  expect(changes).toEqual({
    charges: [{ originalId: DUES_ID, copyId: COPY_ID, lateFeeId: FEE_ID }],
    paymentIds: [],
    residents: [],
    requests: [],
    violations: [],
    wasAutopayEnrolled: false,
  });
});
