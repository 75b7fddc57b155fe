import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import { listAuditEvents } from '../../src/modules/platform/audit-log/queries';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';

function formatId(number) {
  return `00000000-0000-4000-8000-00000000000${number}`;
}

const COMMUNITY_ID = formatId(0);
const UNIT_ID = formatId(1);
const RENAMED_UNIT_ID = formatId(2);
const CHARGE_ID = formatId(3);
const VOID_CHARGE_ID = formatId(4);
const VIOLATION_ID = formatId(5);
const NOTICE_ID = formatId(6);
const ANNOUNCEMENT_ID = formatId(7);
const UNIT = { id: UNIT_ID, label: '4B' };
const RENAMED_UNIT = { id: RENAMED_UNIT_ID, label: '12 Elm Street' };

/** Unit 4B shares its id with its ownership. Until Feb 2, the other unit had the label 4B. */
const RELEASED_ROWS = `
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${COMMUNITY_ID}', 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', '2027-01-01');
  insert into units (id, community_id, label, dues_cents, added_on) values
    ('${UNIT_ID}', '${COMMUNITY_ID}', '4B', 20000, '2027-02-03'),
    ('${RENAMED_UNIT_ID}', '${COMMUNITY_ID}', '12 Elm Street', 20000, '2027-01-01');
  insert into ownerships (id, community_id, unit_id, opened_on) values ('${UNIT_ID}', '${COMMUNITY_ID}', '${UNIT_ID}', '2027-02-03');
  insert into residents (id, community_id, ownership_id, name) values ('${UNIT_ID}', '${COMMUNITY_ID}', '${UNIT_ID}', 'Dana Reyes');
  insert into ledger_entries (id, community_id, unit_id, ownership_id, kind, type, memo, amount_cents, outstanding_cents,
      posted_on, due_date, is_automatic, created_at, voided_at, void_reason)
    select id::uuid, '${COMMUNITY_ID}', '${UNIT_ID}', '${UNIT_ID}', 'charge', 'other', 'Key', amount_cents, 0,
      '2027-03-01', '2027-03-01', false, '2027-03-01', voided_at::timestamptz, void_reason
    from (values ('${CHARGE_ID}', 150000, null, ''), ('${VOID_CHARGE_ID}', 1000, '2027-03-02', 'Mistake'))
      as entries (id, amount_cents, voided_at, void_reason);
  insert into files (id, community_id, path, content_type, size_bytes, width, height, created_at)
    values ('${NOTICE_ID}', '${COMMUNITY_ID}', 'notice.pdf', 'application/pdf', 100, 0, 0, '2027-03-03');
  insert into violations (id, community_id, unit_id, ownership_id, status, category, observed_on, cure_by, created_at)
    values ('${VIOLATION_ID}', '${COMMUNITY_ID}', '${UNIT_ID}', '${UNIT_ID}', 'cured', 'Bins', '2027-03-03', '2027-03-20', '2027-03-03');
  insert into notices (id, community_id, violation_id, ownership_id, number, category, observed_on, cure_by,
      recipients, sections, file_id, issued_on, needs_mailing, created_at)
    values ('${NOTICE_ID}', '${COMMUNITY_ID}', '${VIOLATION_ID}', '${UNIT_ID}', 3, 'Bins', '2027-03-03', '2027-03-20',
      '[]', '[]', '${NOTICE_ID}', '2027-03-03', false, '2027-03-03');
  insert into violation_events (community_id, violation_id, kind, detail, created_at)
    values ('${COMMUNITY_ID}', '${VIOLATION_ID}', 'cured', '', '2027-03-05');
  insert into announcements (id, community_id, title, text, created_at)
    values ('${ANNOUNCEMENT_ID}', '${COMMUNITY_ID}', 'Pool', 'It opens in May.', '2027-03-07');
`;

/** The summary and time of each released event, and its expected record. */
const EVENTS = [
  ['Joined Unit 4B', '2027-02-01', null],
  [
    'Renamed Unit 4B to 12 Elm Street',
    '2027-02-02',
    { type: 'unit', id: RENAMED_UNIT_ID, unit: RENAMED_UNIT },
  ],
  ['Added Dana Reyes to Unit 4B', '2027-02-03', { type: 'unit', id: UNIT_ID, unit: UNIT }],
  ['Changed the contact details of Dana Reyes', '2027-02-04', { type: 'unit', id: UNIT_ID, unit: UNIT }],
  [
    'Charged Unit 4B $1,500.00: Key to 12 Elm Street',
    '2027-03-01',
    { type: 'ledger_entry', id: CHARGE_ID, unit: UNIT },
  ],
  [
    'Voided Key ($10.00) for Unit 4B: Mistake',
    '2027-03-02',
    { type: 'ledger_entry', id: VOID_CHARGE_ID, unit: UNIT },
  ],
  ['Acknowledged notice 3', '2027-03-04', { type: 'letter', id: NOTICE_ID, unit: UNIT }],
  [
    'Marked as fixed a violation at Unit 4B: Bins',
    '2027-03-05',
    { type: 'violation', id: VIOLATION_ID, unit: UNIT },
  ],
  ['Posted the announcement “Since deleted”', '2027-03-06', null],
  ['Posted the announcement “Pool”', '2027-03-07', { type: 'announcement', id: ANNOUNCEMENT_ID, unit: null }],
  ['Added the rule “Bins”', '2027-03-08', { type: 'saved_rules', id: COMMUNITY_ID, unit: null }],
];

let databaseUrl;
let database;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  database = await connectDatabase(databaseUrl, createLogger('error'));
  await createMigrator(database).migrateTo(RELEASED_SCHEMA_VERSION);
  await runScript(database, RELEASED_ROWS);
  const rows = EVENTS.map(([summary, createdAt]) => ({
    communityId: COMMUNITY_ID,
    category: 'money',
    summary,
    createdAt,
  }));
  await database.insertInto('auditEvents').values(rows).execute();
  await migrateDatabase(database);
});

afterAll(async () => {
  await database.destroy();
  await dropDatabase(databaseUrl);
});

test.each(EVENTS)(
  'an upgrade gives "%s" of %s the record %j',
  async (summary, _createdAt, expectedRecord) => {
    const { items } = await listAuditEvents(database, COMMUNITY_ID, { search: '', limit: 50 });

    expect(items.find((event) => event.summary === summary).record).toEqual(expectedRecord);
  },
);
