import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';
const ID = '00000000-0000-4000-8000-000000000001';

/** Dana's join linked both rows that the board entered with her address. Ivy joined by mistake and left. */
const RELEASED_ROWS = `
  insert into users (id, name, email, created_at) values ('${ID}', 'Dana Reyes', 'reyes@example.com', now());
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', now());
  insert into memberships (id, community_id, user_id, role, status, created_at)
    values ('${ID}', '${ID}', '${ID}', 'board', 'active', now());
  insert into units (id, community_id, label, dues_cents, added_on) values ('${ID}', '${ID}', '4B', 20000, '2027-01-01');
  insert into ownerships (id, community_id, unit_id, opened_on) values ('${ID}', '${ID}', '${ID}', '2027-01-01');
  insert into residents (community_id, ownership_id, name, email, membership_id, created_by, removed_at) values
    ('${ID}', '${ID}', 'Marco Reyes', 'reyes@example.com', '${ID}', '${ID}', null),
    ('${ID}', '${ID}', 'Dana Reyes', 'reyes@example.com', '${ID}', '${ID}', null),
    ('${ID}', '${ID}', 'Ivy Lund', 'ivy@example.com', null, null, now());
`;

let databaseUrl;
let database;

function listResidents() {
  return database.selectFrom('residents').selectAll().orderBy('sequenceNumber').execute();
}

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

test("an upgrade keeps every row, and links only the one with the member's name", async () => {
  expect(await listResidents()).toMatchObject([
    { name: 'Marco Reyes', membershipId: null, removedAt: null },
    { name: 'Dana Reyes', membershipId: ID },
    { name: 'Ivy Lund', membershipId: null },
  ]);
});

test('an upgrade marks only the row that a join created', async () => {
  const residents = await listResidents();

  expect(residents.filter(({ isCreatedByJoin }) => isCreatedByJoin)).toMatchObject([{ name: 'Ivy Lund' }]);
});
