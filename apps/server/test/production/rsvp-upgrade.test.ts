import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';

const OLD_SCHEMA_VERSION = '023-search-indexes';
const ID = '00000000-0000-4000-8000-000000000001';

/** One event, and two members who are each named after their answer. */
const OLD_ROWS = `
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', now());
  insert into events (id, community_id, title, starts_at, ends_at, location, description, published, created_at)
    values ('${ID}', '${ID}', 'Picnic', '2027-06-05 12:00', '2027-06-05 15:00', '', '', true, now());
  insert into users (name, email, created_at) values ('yes', 'yes@example.com', now()), ('no', 'no@example.com', now());
  insert into memberships (community_id, user_id, role, status, created_at)
    select '${ID}', id, 'resident', 'active', now() from users;
  insert into rsvps (community_id, event_id, user_id, answer) select '${ID}', '${ID}', id, name::rsvp_answer from users;
`;

test('an upgrade counts an earlier yes as one person, and a no as none', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const database = await connectDatabase(databaseUrl, createLogger('error'));
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  await createMigrator(database).migrateTo(OLD_SCHEMA_VERSION);
  await runScript(database, OLD_ROWS);

  await migrateDatabase(database);

  expect(
    await database.selectFrom('rsvps').select(['answer', 'headCount']).orderBy('answer').execute(),
  ).toEqual([
    { answer: 'yes', headCount: 1 },
    { answer: 'no', headCount: 0 },
  ]);
});
