import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import { getDocument } from '../../src/modules/governance/documents/queries';
import { getMeeting } from '../../src/modules/governance/meetings/queries';
import { withdrawMinutes } from '../../src/modules/governance/meetings/withdrawal';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';
const [ID, BOARD_REQUEST_ID, DRAFT_ID, PUBLISHED_ID, WITHDRAWN_ID] = [1, 2, 3, 4, 5].map(
  (digit) => `00000000-0000-4000-8000-00000000000${digit}`,
);
const BOARD_MEMBER = { communityId: ID, userId: null, role: 'board', now: '2027-03-10T17:00:00.000Z' };

/** Three meetings with the same public items. Two are published, each with a document and a file of its own id. */
const RELEASED_ROWS = `
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', now());
  insert into units (id, community_id, label, dues_cents, added_on) values ('${ID}', '${ID}', '4B', 20000, '2027-01-01');
  insert into ownerships (id, community_id, unit_id, opened_on) values ('${ID}', '${ID}', '${ID}', '2027-01-01');
  insert into requests (id, community_id, ownership_id, title, category, location, description, status, created_at, updated_at)
    values ('${ID}', '${ID}', '${ID}', 'Dog', 'common_area', '', '', 'submitted', now(), now()),
      ('${BOARD_REQUEST_ID}', '${ID}', null, 'Gate', 'common_area', '', '', 'submitted', now(), now());
  insert into files (id, community_id, path, content_type, size_bytes, width, height, created_at)
    select id, '${ID}', id || '.pdf', 'application/pdf', 100, 0, 0, now()
    from unnest('{${PUBLISHED_ID}, ${WITHDRAWN_ID}}'::uuid[]) as id;
  insert into documents (id, community_id, file_id, title, category, visibility, is_read_only, created_at)
    select id, '${ID}', id, 'Minutes', 'minutes', 'all', true, now() from files;
  insert into meetings (id, community_id, date, location, agenda_built_at, document_id, created_at)
    select id, community_id, now(), '', now(), id, now() from documents
    union all values ('${DRAFT_ID}'::uuid, '${ID}'::uuid, now(), '', now(), null::uuid, now());
  insert into agenda_items (id, community_id, meeting_id, kind, ref_id, summary)
    select gen_random_uuid(), '${ID}', meetings.id, kind::agenda_item_kind, ref_id::uuid, summary from meetings, (values
      ('request', '${ID}', 'Resident request'),
      ('request', '${BOARD_REQUEST_ID}', 'Board request'),
      ('event', '${ID}', 'Draft event'),
      ('custom', null, 'Budget')
    ) as items (kind, ref_id, summary);
`;

let databaseUrl;
let database;

function listConfidentialSummaries({ agendaItems }) {
  return agendaItems.filter((item) => item.isConfidential).map((item) => item.summary);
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

test("an upgrade makes a draft meeting's draft events and residents' requests confidential", async () => {
  const meeting = await getMeeting(database, BOARD_MEMBER, DRAFT_ID);

  expect(listConfidentialSummaries(meeting)).toEqual(['Resident request', 'Draft event']);
});

test('an upgrade leaves a published agenda as it was published', async () => {
  const meeting = await getMeeting(database, BOARD_MEMBER, PUBLISHED_ID);

  expect(listConfidentialSummaries(meeting)).toEqual([]);
});

test('withdrawing minutes from before an upgrade makes their unreviewed items confidential', async () => {
  const meeting = await withdrawMinutes(database, BOARD_MEMBER, WITHDRAWN_ID, { reason: 'Names a neighbor' });

  expect(listConfidentialSummaries(meeting)).toEqual(['Resident request', 'Draft event']);
});

test("an upgrade keeps a document's content type", async () => {
  expect(await getDocument(database, BOARD_MEMBER, PUBLISHED_ID)).toMatchObject({
    contentType: 'application/pdf',
  });
});
