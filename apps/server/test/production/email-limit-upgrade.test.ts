import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';

const OLD_SCHEMA_VERSION = '023-search-indexes';
const FOUNDER_ID = '00000000-0000-4000-8000-000000000001';

/** Two communities of one founder, each named after the status of its processor account. */
const OLD_ROWS = `
  insert into users (id, name, email, created_at) values ('${FOUNDER_ID}', 'Grace Kim', 'grace@example.com', now());
  insert into communities (name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_by, created_at)
    select name, 'America/New_York', 1, '2027-04-01', 2500, 15, name, '${FOUNDER_ID}', now()
    from unnest(array['active', 'incomplete']) as name;
  insert into payment_accounts (community_id, account_ref, status)
    select id, name, name::payment_account_status from communities;
`;

let databaseUrl;
let database;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  database = await connectDatabase(databaseUrl, createLogger('error'));
  await createMigrator(database).migrateTo(OLD_SCHEMA_VERSION);
  await runScript(database, OLD_ROWS);
  await migrateDatabase(database);
});

afterAll(async () => {
  await database.destroy();
  await dropDatabase(databaseUrl);
});

test('an upgrade exempts only the community that has passed onboarding', async () => {
  const exemptCommunities = await database
    .selectFrom('emailLimitExemptions')
    .innerJoin('communities', 'communities.id', 'communityId')
    .select('name')
    .execute();

  expect(exemptCommunities).toEqual([{ name: 'active' }]);
});

test('an upgrade gives the communities of one founder one allowance', async () => {
  const communities = await database.selectFrom('communities').select('founderId').execute();

  expect(communities).toEqual([{ founderId: FOUNDER_ID }, { founderId: FOUNDER_ID }]);
});
