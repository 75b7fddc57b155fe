import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { listDashboardAnnouncements } from '../../../src/modules/governance/announcements';
import { createCommunity, createTestServer, setClock } from '../../support';
import { postAnnouncement, ANNOUNCEMENT_FIELDS } from './support';

async function listTitles(member, limit) {
  const titles = [];
  let cursor;
  do {
    const page = await member.call(endpoints.listAnnouncements, { cursor, limit });
    titles.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return titles;
}

test.each([1, 2, 3, 50])('lists pinned first, then newest first, in pages of %i', async (limit) => {
  const community = await createCommunity(await createTestServer());
  await postAnnouncement(community, { title: 'Pinned 1', pinnedUntil: '2027-03-20' });
  await postAnnouncement(community, { title: 'Unpinned 1' });
  await postAnnouncement(community, { title: 'Pinned 2', pinnedUntil: '2027-03-15' });
  await postAnnouncement(community, { title: 'Unpinned 2' });

  const titles = await listTitles(community.board, limit);

  expect(titles).toEqual(['Pinned 2', 'Pinned 1', 'Unpinned 2', 'Unpinned 1']);
});

test.each([
  ['2027-03-13T04:59:00Z', '2027-03-12'],
  ['2027-03-13T05:00:00Z', null],
])('at %s, a pin until March 12 in New York is %s', async (now, expectedPinnedUntil) => {
  const community = await createCommunity(await createTestServer());
  const { id } = await postAnnouncement(community, { pinnedUntil: '2027-03-12' });
  setClock(community.server, now);

  const announcement = await community.board.call(endpoints.getAnnouncement, { announcementId: id });

  expect(announcement.pinnedUntil).toBe(expectedPinnedUntil);
});

test('gives the dashboard the pinned announcements and those of the last 14 days', async () => {
  const server = await createTestServer({ now: '2027-02-20T17:00:00Z' });
  const community = await createCommunity(server);
  await postAnnouncement(community, { title: 'Pinned', pinnedUntil: '2027-03-31' });
  await postAnnouncement(community, { title: 'Old' });
  setClock(server, '2027-03-01T17:00:00Z');
  await postAnnouncement(community, { title: 'Recent' });
  const actor = { communityId: community.id, now: '2027-03-10T17:00:00.000Z', today: '2027-03-10' };

  const announcements = await listDashboardAnnouncements(server.context.database, actor);

  expect(announcements.map(({ title }) => title)).toEqual(['Pinned', 'Recent']);
});

test.each([
  [{ text: 'Sunday.' }, '2027-03-10T17:00:00.000Z'],
  [{ pinnedUntil: '2027-03-20' }, null],
])('after the change %o, editedAt is %s', async (changes, editedAt) => {
  const community = await createCommunity(await createTestServer());
  const { id } = await postAnnouncement(community);

  const announcement = await community.board.call(endpoints.updateAnnouncement, {
    ...ANNOUNCEMENT_FIELDS,
    ...changes,
    announcementId: id,
  });

  expect(announcement).toMatchObject({ ...changes, editedAt });
});

test('removes a deleted announcement from the list', async () => {
  const community = await createCommunity(await createTestServer());
  const { id } = await postAnnouncement(community);

  await community.board.call(endpoints.deleteAnnouncement, { announcementId: id });

  expect(await listTitles(community.board)).toEqual([]);
});

test.each([
  ['a blank title', { title: '  ' }],
  ['a title past the limit', { title: 'a'.repeat(201) }],
  ['a NUL character', { text: 'a\0b' }],
  ['an impossible date', { pinnedUntil: '2027-04-31' }],
  ['a past date', { pinnedUntil: '2027-03-09' }],
])('rejects %s and names the field', async (_description, fields) => {
  const community = await createCommunity(await createTestServer());

  const response = await community.board.send(endpoints.createAnnouncement, {
    ...ANNOUNCEMENT_FIELDS,
    ...fields,
  });

  expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(fields));
});
