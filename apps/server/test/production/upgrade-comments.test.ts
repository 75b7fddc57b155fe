import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import { getRequestDetail } from '../../src/modules/property/requests/detail';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';
const ID = '00000000-0000-4000-8000-000000000001';
const BOARD_MEMBER = { communityId: ID, userId: ID, role: 'board', ownershipIds: [] };

const RELEASED_ROWS = `
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', now());
  insert into requests (id, community_id, title, category, location, description, status, created_at, updated_at)
    values ('${ID}', '${ID}', 'Gate', 'common_area', '', '', 'submitted', now(), now());
  insert into request_comments (community_id, request_id, text, is_from_board, created_at)
    values ('${ID}', '${ID}', 'Booked for Thursday.', true, '2027-03-10T17:00:00Z');
`;

test("an upgrade keeps a request's comments", async () => {
  const databaseUrl = await createTemporaryDatabase();
  const database = await connectDatabase(databaseUrl, createLogger('error'));
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  await createMigrator(database).migrateTo(RELEASED_SCHEMA_VERSION);
  await runScript(database, RELEASED_ROWS);

  await migrateDatabase(database);

  expect((await getRequestDetail(database, BOARD_MEMBER, ID)).comments).toMatchObject([
    { text: 'Booked for Thursday.', isFromBoard: true, createdAt: '2027-03-10T17:00:00.000Z' },
  ]);
});
