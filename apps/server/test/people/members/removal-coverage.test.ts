import { expect, test } from 'vitest';
import { createTestServer } from '../../support';

/** What `endMembership` does about each table of a community that points at a member, other than as an author. */
const REMOVAL_RULES = {
  audit_events: 'Kept: the log never changes',
  deadlines: 'Unassigned',
  join_outcomes: 'Kept, to tell a late caller who decided',
  join_requests: 'Deleted',
  letter_reads: 'Kept as proof of delivery',
  memberships: 'Marked as removed',
  notification_deliveries: 'Kept as proof of delivery',
  notification_preferences: 'Kept, in case they join again',
  residents: 'Unlinked',
  rsvps: 'Deleted',
};

test('every table that points at a member has a rule for their removal', async () => {
  const { context } = await createTestServer();
  const tables = await context.database.introspection.getTables();

  const tableNames = tables
    .filter(({ columns }) => columns.some(({ name }) => name === 'community_id'))
    .filter(({ columns }) => columns.some(({ name }) => /(user|membership)_ids?$/.test(name)))
    .map(({ name }) => name);

  expect(Object.keys(REMOVAL_RULES).sort()).toEqual(tableNames.sort());
});
