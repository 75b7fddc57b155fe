import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import { getViolation } from '../../src/modules/property/violations/detail';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';
const [ID, REQUESTED_ID, ESCALATED_ID, FINED_ID] = [1, 2, 3, 4].map(
  (digit) => `00000000-0000-4000-8000-00000000000${digit}`,
);
const BOARD_MEMBER = {
  communityId: ID,
  role: 'board',
  ownershipIds: [],
  rentedOwnershipIds: [],
  today: '2027-03-20',
  now: '2027-03-20T17:00:00.000Z',
};

/** Each violation has an opened notice of March 2. The owner asked for a hearing on all but `ESCALATED_ID`. */
const RELEASED_ROWS = `
  insert into users (id, name, email, created_at) values ('${ID}', 'Dana Reyes', 'dana@example.com', now());
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', now());
  insert into units (id, community_id, label, dues_cents, added_on) values ('${ID}', '${ID}', '4B', 20000, '2027-01-01');
  insert into ownerships (id, community_id, unit_id, opened_on) values ('${ID}', '${ID}', '${ID}', '2027-01-01');
  insert into violations (id, community_id, unit_id, ownership_id, status, category, observed_on, cure_by, created_at)
    select id::uuid, '${ID}', '${ID}', '${ID}', status::violation_status, 'Trash bins', '2027-03-01', '2027-03-09', now()
    from (values ('${REQUESTED_ID}', 'noticed'), ('${ESCALATED_ID}', 'escalated'), ('${FINED_ID}', 'escalated')) as samples (id, status);
  insert into files (id, community_id, path, content_type, size_bytes, width, height, created_at)
    select id, '${ID}', id || '.pdf', 'application/pdf', 100, 0, 0, now() from violations;
  insert into notices (id, community_id, violation_id, ownership_id, number, category, observed_on, cure_by, recipients,
      sections, file_id, issued_on, needs_mailing, created_at)
    select id, '${ID}', id, '${ID}', sequence_number, category, observed_on, cure_by,
      '[{"name": "Dana Reyes", "isOnApp": true, "hasEmail": true}]', '[]', id, '2027-03-02', false, now()
    from violations;
  insert into violation_events (community_id, violation_id, kind, detail, created_at)
    select '${ID}', id, 'read', 'Notice ' || number, '2027-03-03T17:00:00Z' from notices;
  insert into notice_responses (id, community_id, notice_id, text, created_by, created_at)
    select gen_random_uuid(), '${ID}', id, 'Not mine. I request a hearing.', '${ID}', sent_at
    from notices, unnest('{2027-03-05T02:00:00Z, 2027-03-08T17:00:00Z}'::timestamptz[]) as sent_at
    where id <> '${ESCALATED_ID}' order by sent_at;
  insert into violation_events (community_id, violation_id, kind, detail, created_at)
    values ('${ID}', '${FINED_ID}', 'escalated', '', '2027-03-10T17:00:00Z'), ('${ID}', '${FINED_ID}', 'fined', '$250.00', '2027-03-10T17:00:00Z');
  insert into ledger_entries (id, community_id, unit_id, ownership_id, violation_id, kind, type, amount_cents,
      outstanding_cents, posted_on, due_date, is_automatic, created_at)
    values ('${ID}', '${ID}', '${ID}', '${ID}', '${FINED_ID}', 'charge', 'fine', 25000, 25000, '2027-03-10', '2027-04-09', false, now());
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

test('an upgrade keeps the fine and the history of a violation that was fined early', async () => {
  expect(await getViolation(database, BOARD_MEMBER, FINED_ID)).toMatchObject({
    status: 'escalated',
    stage: 'fined',
    fine: { amountCents: 25000, dueDate: '2027-04-09' },
    history: [{ kind: 'read' }, { kind: 'escalated' }, { kind: 'fined' }],
    facts: { hearing: null },
  });
});

test("an upgrade turns an owner's first written request into a pending hearing, dated in the community", async () => {
  const { facts } = await getViolation(database, BOARD_MEMBER, REQUESTED_ID);

  expect(facts.hearing).toMatchObject({
    request: { date: '2027-03-04', authorName: 'Dana Reyes' },
    schedule: null,
  });
});

test('after an upgrade, an escalated violation waits for the 30 days that its notice promised', async () => {
  const { nextStep } = await getViolation(database, BOARD_MEMBER, ESCALATED_ID);

  expect(nextStep).toMatchObject({ title: 'No fine before Apr 2.', status: 'waiting' });
});
