import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import { getNextNumber } from '../../src/modules/people/communities';
import { acknowledgeLetter } from '../../src/modules/platform/letters';
import { getRequestDetail } from '../../src/modules/property/requests/detail';
import { getViolation } from '../../src/modules/property/violations/detail';
import { getNotice } from '../../src/modules/property/violations/notices/queries';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';
const [ID, CLOSED_ID, UNMAILED_ID, FIRST_PHOTO_ID, SECOND_PHOTO_ID, VIOLATION_PHOTO_ID] = [
  1, 2, 3, 6, 5, 4,
].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);
const OWNER_ON_BOARD = {
  communityId: ID,
  userId: ID,
  membershipId: ID,
  role: 'board',
  ownershipIds: [ID],
  rentedOwnershipIds: [],
  today: '2027-03-10',
  now: '2027-03-10T17:00:00.000Z',
};

/**
 * Each of three violations has a notice and a PDF with its own id. That of `ID` was mailed, read and answered.
 * The closed violation has a photo with the same id as one of the request's.
 */
const RELEASED_ROWS = `
  insert into users (id, name, email, created_at) values ('${ID}', 'Dana Reyes', 'dana@example.com', now());
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', now());
  insert into units (id, community_id, label, dues_cents, added_on) values ('${ID}', '${ID}', '4B', 20000, '2027-01-01');
  insert into ownerships (id, community_id, unit_id, opened_on) values ('${ID}', '${ID}', '${ID}', '2027-01-01');
  insert into files (id, community_id, path, content_type, size_bytes, width, height, created_at)
    select id, '${ID}', id || '.pdf', 'application/pdf', 100, 0, 0, now()
    from unnest('{${ID}, ${CLOSED_ID}, ${UNMAILED_ID}}'::uuid[]) as id;
  insert into files (id, community_id, path, content_type, size_bytes, width, height, created_at)
    select id, '${ID}', id || '.jpg', 'image/jpeg', 100, 800, 600, now()
    from unnest('{${FIRST_PHOTO_ID}, ${SECOND_PHOTO_ID}, ${VIOLATION_PHOTO_ID}}'::uuid[]) as id;

  insert into requests (id, community_id, ownership_id, title, category, location, description, status, created_at, updated_at)
    values ('${ID}', '${ID}', '${ID}', 'Leak', 'plumbing', '', '', 'submitted', now(), now());
  insert into request_photos (id, community_id, request_id, file_id)
    values ('${FIRST_PHOTO_ID}', '${ID}', '${ID}', '${FIRST_PHOTO_ID}'), ('${SECOND_PHOTO_ID}', '${ID}', '${ID}', '${SECOND_PHOTO_ID}');

  insert into violations (id, community_id, unit_id, ownership_id, status, category, observed_on, cure_by, created_at)
    select id::uuid, '${ID}', '${ID}', '${ID}', status::violation_status, 'Edited later', '2027-02-01', '2027-04-30', now()
    from (values ('${ID}', 'noticed'), ('${CLOSED_ID}', 'closed'), ('${UNMAILED_ID}', 'noticed')) as samples (id, status);
  insert into violation_photos (id, community_id, violation_id, file_id)
    values ('${VIOLATION_PHOTO_ID}', '${ID}', '${ID}', '${VIOLATION_PHOTO_ID}'), ('${FIRST_PHOTO_ID}', '${ID}', '${CLOSED_ID}', '${FIRST_PHOTO_ID}');
  insert into violation_events (community_id, violation_id, kind, created_at)
    select '${ID}', id, 'noticed', '${OWNER_ON_BOARD.now}' from violations;

  insert into notices (id, community_id, violation_id, ownership_id, number, category, observed_on, cure_by, recipients,
      mailing_address, sections, file_id, issued_on, needs_mailing, created_at)
    select id, '${ID}', id, '${ID}', sequence_number, 'Trash bins', '2027-03-01', '2027-03-22',
      '[{"name": "Dana Reyes", "isOnApp": false, "hasEmail": false}]', 'PO Box 7',
      '[{"heading": "The rule", "text": "Store bins out of sight."}]', id, '2027-03-02', id = '${UNMAILED_ID}', now()
    from violations;
  insert into community_counters (community_id, name, value) values ('${ID}', 'notice', 3);
  insert into notice_photos (community_id, notice_id, position, file_id) values ('${ID}', '${ID}', 0, '${VIOLATION_PHOTO_ID}');
  insert into notice_reads (community_id, notice_id, user_id) values ('${ID}', '${ID}', '${ID}');
  insert into notice_responses (id, community_id, notice_id, text, created_by, created_at)
    values ('${ID}', '${ID}', '${ID}', 'Moved them.', '${ID}', now());
  insert into notice_mailings (id, community_id, notice_id, mailed_on, method, tracking_number)
    values ('${ID}', '${ID}', '${ID}', '2027-03-03', 'certified', '9400');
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

test("an upgrade keeps the ids and order of a request's photos", async () => {
  const { photos } = await getRequestDetail(database, OWNER_ON_BOARD, ID);

  expect(photos).toMatchObject([{ id: FIRST_PHOTO_ID }, { id: SECOND_PHOTO_ID }]);
});

test("an upgrade keeps a violation's photos and notices", async () => {
  expect(await getViolation(database, OWNER_ON_BOARD, ID)).toMatchObject({
    photos: [{ id: VIOLATION_PHOTO_ID }],
    notices: [{ id: ID }],
  });
});

test("an upgrade keeps a violation's photo that has the id of a request's photo", async () => {
  const { photos } = await getViolation(database, OWNER_ON_BOARD, CLOSED_ID);

  expect(photos).toHaveLength(1);
});

test('an upgrade keeps a notice as it was issued', async () => {
  expect(await getNotice(database, OWNER_ON_BOARD, ID)).toMatchObject({
    number: 1,
    category: 'Trash bins',
    observedOn: '2027-03-01',
    deadline: { label: 'Fix by', printedDate: '2027-03-22' },
    details: [{ label: 'Observed', value: 'March 1, 2027' }],
    recipients: [{ name: 'Dana Reyes' }],
    mailingAddress: 'PO Box 7',
    sections: [{ heading: 'The rule', text: 'Store bins out of sight.' }],
    photos: [{ id: VIOLATION_PHOTO_ID }],
  });
});

test('an upgrade keeps that a notice was mailed, read and answered', async () => {
  expect(await getNotice(database, OWNER_ON_BOARD, ID)).toMatchObject({
    mailings: [{ mailedOn: '2027-03-03', method: 'certified', trackingNumber: '9400' }],
    isUnread: false,
    responses: [{ text: 'Moved them.' }],
  });
});

test('an upgrade keeps a notice waiting to be mailed', async () => {
  expect(await getViolation(database, OWNER_ON_BOARD, UNMAILED_ID)).toMatchObject({ needsMailing: true });
});

test("an upgrade cancels the mailing of only a closed violation's notice", async () => {
  const letters = await database
    .selectFrom('letters')
    .select('id')
    .where('matterStatus', '=', 'closed')
    .execute();

  expect(letters).toEqual([{ id: CLOSED_ID }]);
});

test('letter numbers continue from the last notice before an upgrade', async () => {
  expect(await getNextNumber(database, ID, 'letter')).toBe(4);
});

test("a letter's event follows the events from before an upgrade in a violation's history", async () => {
  await acknowledgeLetter(database, OWNER_ON_BOARD, CLOSED_ID);

  const { history } = await getViolation(database, OWNER_ON_BOARD, CLOSED_ID);
  expect(history.map(({ kind }) => kind)).toEqual(['noticed', 'read', 'acknowledged']);
});
