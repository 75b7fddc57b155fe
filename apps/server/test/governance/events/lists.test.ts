import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { listUpcomingEvents } from '../../../src/modules/governance/events';
import { createCommunityWithResident } from '../../support';
import { createEventId, NOW } from './support';

const getTitles = (events) => events.map(({ title }) => title);

function createEventOn(board, date) {
  return createEventId(board, { title: date, start: `${date}T14:00:00Z`, end: `${date}T20:00:00Z` });
}

function listUpcomingAsResident({ database, community, resident }, filter) {
  const actor = { communityId: community.id, userId: resident.user.id, now: NOW, today: '2027-03-10' };
  return listUpcomingEvents(database, actor, filter);
}

test.each([
  ['upcoming', ['2027-03-10', '2027-03-20'], ['2027-04-03']],
  ['past', ['2027-03-09', '2027-02-01'], ['2027-01-05']],
  [undefined, ['2027-04-03', '2027-03-20'], ['2027-03-10', '2027-03-09']],
])('pages through the period %s in order', async (period, expectedFirstPage, expectedSecondPage) => {
  const { board } = await createCommunityWithResident();
  for (const date of ['2027-03-20', '2027-01-05', '2027-03-10', '2027-03-09', '2027-04-03', '2027-02-01']) {
    await createEventOn(board, date);
  }

  const firstPage = await board.call(endpoints.listEvents, { period, limit: 2 });
  const secondPage = await board.call(endpoints.listEvents, {
    period,
    limit: 2,
    cursor: firstPage.nextCursor,
  });

  expect(getTitles(firstPage.items)).toEqual(expectedFirstPage);
  expect(getTitles(secondPage.items)).toEqual(expectedSecondPage);
});

test('lists a draft for the board only', async () => {
  const { board, resident } = await createCommunityWithResident();

  await createEventId(board, { published: false });

  expect((await board.call(endpoints.listEvents)).items).toMatchObject([{ status: 'draft' }]);
  expect((await resident.call(endpoints.listEvents)).items).toEqual([]);
});

test.each([
  ['scheduled', ['Published']],
  ['draft', ['Draft']],
  ['any', ['Published', 'Draft']],
])('lists the upcoming events with the status %s', async (status, expectedTitles) => {
  const fixture = await createCommunityWithResident();
  const { board } = fixture;
  await createEventId(board, { title: 'Published', start: '2027-03-13T14:00:00Z' });
  await createEventId(board, { title: 'Draft', start: '2027-03-13T15:00:00Z', published: false });
  await board.call(endpoints.cancelEvent, { eventId: await createEventId(board, { title: 'Canceled' }) });
  await createEventOn(board, '2027-03-09');

  expect(getTitles(await listUpcomingAsResident(fixture, { status }))).toEqual(expectedTitles);
});

test("counts the next 7 days in the community's time zone", async () => {
  const fixture = await createCommunityWithResident();
  const end = '2027-03-18T06:00:00-04:00';
  await createEventId(fixture.board, { title: 'Late on day 7', start: '2027-03-17T23:30:00-04:00', end });
  await createEventId(fixture.board, { title: 'Early on day 8', start: '2027-03-18T00:00:00-04:00', end });

  const events = await listUpcomingAsResident(fixture, { status: 'any', withinDayCount: 7 });

  expect(getTitles(events)).toEqual(['Late on day 7']);
});

test('limits upcoming events to the soonest', async () => {
  const fixture = await createCommunityWithResident();
  await createEventOn(fixture.board, '2027-04-03');
  await createEventOn(fixture.board, '2027-03-20');

  expect(getTitles(await listUpcomingAsResident(fixture, { status: 'scheduled', limit: 1 }))).toEqual([
    '2027-03-20',
  ]);
});
