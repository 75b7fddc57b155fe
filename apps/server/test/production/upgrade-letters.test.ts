import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import { getNotice } from '../../src/modules/property/violations/notices/queries';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';
const ID_PREFIX = '00000000-0000-4000-8000-00000000000';
const ID = `${ID_PREFIX}0`;
const BOARD_MEMBER = {
  communityId: ID,
  userId: ID,
  membershipId: ID,
  role: 'board',
  ownershipIds: [],
  rentedOwnershipIds: [],
  today: '2027-03-10',
};

/** Six notices of February 1, each with an id that ends in its number. Notices 5 and 6 share a violation. */
const RELEASED_ROWS = `
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', now());
  insert into units (id, community_id, label, dues_cents, added_on) values ('${ID}', '${ID}', '4B', 20000, '2027-01-01');
  insert into ownerships (id, community_id, unit_id, opened_on) values ('${ID}', '${ID}', '${ID}', '2027-01-01');
  insert into files (id, community_id, path, content_type, size_bytes, width, height, created_at)
    values ('${ID}', '${ID}', 'notice.pdf', 'application/pdf', 100, 0, 0, now());
  insert into violations (id, community_id, unit_id, ownership_id, status, category, observed_on, cure_by, created_at)
    select ('${ID_PREFIX}' || number)::uuid, '${ID}', '${ID}', '${ID}',
      case number when 4 then 'cured' else 'noticed' end::violation_status, 'Trash bins', '2027-01-30', '2027-02-16', now()
    from generate_series(1, 5) as number;
  insert into notices (id, community_id, violation_id, ownership_id, number, category, observed_on, cure_by,
      recipients, sections, file_id, issued_on, needs_mailing, created_at)
    select ('${ID_PREFIX}' || number)::uuid, '${ID}', ('${ID_PREFIX}' || least(number, 5))::uuid, '${ID}', number,
      'Trash bins', '2027-01-30', '2027-02-16',
      jsonb_build_array(jsonb_build_object('name', 'Doris', 'isOnApp', false, 'hasEmail', has_email)),
      '[]', '${ID}', '2027-02-01', needs_mailing, now()
    from (values (1, true, false), (2, false, true), (3, false, false), (4, true, false), (5, false, true), (6, false, true))
      as samples (number, has_email, needs_mailing);
  insert into notice_mailings (id, community_id, notice_id, mailed_on, method, tracking_number)
    values ('${ID}', '${ID}', '${ID_PREFIX}3', '2027-02-17', 'certified', '9407');
  insert into violation_events (community_id, violation_id, kind, detail, created_at)
    values ('${ID}', '${ID_PREFIX}4', 'read', 'Notice 4', '2027-02-03T02:00:00Z');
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

test.each([
  ['e-mailed and never opened', 1, { needsMailing: false, deliveredOn: '2027-02-01', cureBy: '2027-02-16' }],
  ['waiting to be mailed', 2, { needsMailing: true, deliveredOn: null }],
  [
    'mailed late',
    3,
    {
      needsMailing: false,
      cureBy: '2027-03-04',
      mailings: [{ id: ID, mailedOn: '2027-02-17', trackingNumber: '9407' }],
    },
  ],
  ['opened and fixed', 4, { openedOn: '2027-02-02', violationStatus: 'cured' }],
  ['followed by another', 5, { isReplaced: true, needsMailing: false }],
  ['the latest of two', 6, { isReplaced: false, needsMailing: true }],
])('an upgrade converts a notice that was %s', async (_description, number, expectedFields) => {
  expect(await getNotice(database, BOARD_MEMBER, ID_PREFIX + number)).toMatchObject(expectedFields);
});
