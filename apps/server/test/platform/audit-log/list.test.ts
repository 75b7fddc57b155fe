import { endpoints } from '@hoa/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  createBoardMember,
  createCharge,
  createCommunity,
  createCommunityWithResident,
  createUnit,
  runJob,
  setClock,
} from '../../support';
import { listAuditEvents } from './support';

test('shows who made a change and when', async () => {
  const { community, board } = await createCommunityWithResident({ now: '2027-03-10T17:00:00Z' });

  await board.call(endpoints.rotateInviteCode);

  expect((await listAuditEvents(community))[0]).toMatchObject({
    summary: 'Replaced the invite code',
    authorName: 'Grace Kim',
    createdAt: '2027-03-10T17:00:00.000Z',
  });
});

test("gives a job's change no author", async () => {
  const { server, community } = await createCommunityWithResident();

  await runJob(server, 'dues', '2027-04-01T12:00:00Z');

  expect(await listAuditEvents(community, { category: 'money' })).toMatchObject([{ authorName: null }]);
});

test('keeps the name of a deleted account', async () => {
  const { community, resident } = await createCommunityWithResident();

  await resident.call(endpoints.deleteAccount);

  expect((await listAuditEvents(community))[0].authorName).toBe('Dana Reyes');
});

test('keeps the name under which a board member changed dues, through a rename and account deletion', async () => {
  const { community, unit } = await createCommunityWithResident();
  const treasurer = await createBoardMember(unit, { name: 'Sam Okafor' });
  await treasurer.call(endpoints.updateUnit, { unitId: unit.id, duesCents: 21000 });

  await treasurer.call(endpoints.updateMe, { name: 'Someone Else' });
  await treasurer.call(endpoints.deleteAccount);

  expect(await listAuditEvents(community, { category: 'money' })).toMatchObject([
    { authorName: 'Sam Okafor' },
  ]);
});

test('pages by time, newest first, also through events with the same time', async () => {
  const { server, community, board } = await createCommunityWithResident({ now: '2027-03-10T17:00:00Z' });
  await createUnit(community, { label: '5A' });
  await createUnit(community, { label: '6A' });
  setClock(server, '2027-03-10T16:59:59Z');
  await createUnit(community, { label: '7A' });

  const firstPage = await board.call(endpoints.listAuditEvents, { limit: 2 });
  const secondPage = await board.call(endpoints.listAuditEvents, { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map((event) => event.summary)).toEqual(
    ['6A', '5A', '4B', '7A'].map((label) => expect.stringContaining(label)),
  );
});

test.each([
  { input: { category: 'money' }, expectedCategories: ['money'] },
  { input: { search: '$75.00' }, expectedCategories: ['money'] },
  { input: { search: 'grace' }, expectedCategories: ['money', 'settings'] },
  { input: { search: 'grace', category: 'settings' }, expectedCategories: ['settings'] },
  { input: { search: 'CHARGED' }, expectedCategories: ['money'] },
  { input: { search: '%' }, expectedCategories: [] },
])('filters by $input', async ({ input, expectedCategories }) => {
  const { community, unit } = await createCommunityWithResident();
  await createCharge(unit, { amountCents: 7500 });

  const events = await listAuditEvents(community, input);

  expect(events.map((event) => event.category)).toEqual(expectedCategories);
});

test.each(['Grace Kim', 'Dana Reyes'])('finds the events of %s among several authors', async (search) => {
  const { community, resident } = await createCommunityWithResident();
  await resident.call(endpoints.deleteAccount);

  expect(await listAuditEvents(community, { search })).toMatchObject([{ authorName: search }]);
});

test("omits another community's events", async () => {
  const { server } = await createCommunityWithResident();

  expect(await listAuditEvents(await createCommunity(server))).toEqual([]);
});

test.each(["update audit_events set summary = ''", 'delete from audit_events'])(
  'is append-only: PostgreSQL rejects "%s"',
  async (statement) => {
    const { server } = await createCommunityWithResident();

    await expect(sql.raw(statement).execute(server.context.database)).rejects.toThrow('append-only');
  },
);
