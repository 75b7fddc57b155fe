import { randomUUID } from 'node:crypto';
import { addCalendarDays, endpoints } from '@hoa/contract';
import { DEMO_HOUSEHOLDS } from '../../apps/server/dev/seed/roster';
import { createCommunity, openFromTab, START_TIME } from '../support';
import { captureLongList, test } from '../support/screenshots';

const ROW_COUNT = 1000;
const NAME_PARTS = DEMO_HOUSEHOLDS.flatMap(({ ownerNames }) => ownerNames).map((name) => name.split(' '));

function getInstant(dayOffset, utcTime = '23:00') {
  return `${addCalendarDays('2027-03-10', dayOffset)}T${utcTime}:00Z`;
}

function generateName(index) {
  const [firstName] = NAME_PARTS[index % NAME_PARTS.length];
  const [, lastName] = NAME_PARTS[Math.floor(index / NAME_PARTS.length)];
  return `${firstName} ${lastName}`;
}

async function insertRows({ server }, tableName, buildRow) {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => buildRow(index));
  await server.context.database.insertInto(tableName).values(rows).execute();
  return rows;
}

function insertRecords(community, tableName, buildFields) {
  const commonFields = { communityId: community.id, createdAt: START_TIME };
  return insertRows(community, tableName, (index) => ({
    ...commonFields,
    id: randomUUID(),
    ...buildFields(index),
  }));
}

function insertAnnouncements(community) {
  return insertRecords(community, 'announcements', (index) => ({
    title: `Weekly update ${index + 1}`,
    text: 'The landscapers come on Tuesday. Please keep the walkways clear and bring your bins in.',
    createdAt: getInstant(7 * (index - ROW_COUNT)),
  }));
}

async function insertDocuments(community) {
  const fileFields = { contentType: 'application/pdf', sizeBytes: 86_016, width: 0, height: 0 };
  const files = await insertRecords(community, 'files', () => ({ ...fileFields, path: randomUUID() }));
  await insertRecords(community, 'documents', (index) => ({
    fileId: files[index].id,
    title: `Invoice ${index + 1}`,
    category: 'financial',
    visibility: 'board',
    createdAt: getInstant(index - ROW_COUNT),
  }));
}

function insertEvents(community) {
  return insertRecords(community, 'events', (index) => ({
    title: 'Water aerobics',
    startsAt: getInstant(index + 1, '14:00'),
    endsAt: getInstant(index + 1, '15:00'),
    location: 'Pool',
    description: '',
    capacity: 12,
    published: true,
  }));
}

async function insertRsvps(community) {
  const times = { start: getInstant(7, '21:00'), end: getInstant(7) };
  const event = await community.board.call(endpoints.createEvent, { ...times, title: 'Block party' });
  const users = await insertRows(community, 'users', (index) => ({
    id: randomUUID(),
    name: generateName(index),
    email: `${randomUUID()}@example.com`,
    createdAt: START_TIME,
  }));
  await insertRecords(community, 'memberships', (index) => ({
    userId: users[index].id,
    role: 'resident',
    status: 'active',
  }));
  await insertRows(community, 'rsvps', (index) => ({
    communityId: community.id,
    eventId: event.id,
    userId: users[index].id,
    answer: 'yes',
  }));
}

function insertMeetings(community) {
  return insertRecords(community, 'meetings', (index) => ({
    date: getInstant(-14 * index),
    location: index < 100 ? 'Clubhouse' : 'Library',
    agendaBuiltAt: START_TIME,
  }));
}

async function insertUnreachedUnits({ board }) {
  const units = Array.from({ length: ROW_COUNT }, (_, index) => ({ label: `${index + 1}`, duesCents: 0 }));
  await board.call(endpoints.createUnits, { units });
  await board.call(endpoints.createAnnouncement, { title: 'Pool opens', text: 'Bring a towel.' });
}

for (const [routeName, insertData, expectedText, ...buttonNames] of [
  ['Announcements', insertAnnouncements, /^Weekly update 8\d\d$/, /^Announcements/],
  ['DocumentCategory', insertDocuments, /^Invoice 8\d\d$/, /^Documents/, /^Financial/],
  ['Events', insertEvents, /^(Jul|Aug)$/, /^Events/],
  ['EventRsvps', insertRsvps, /^[H-J]\w+ [A-Z]\w+$/, /^Events/, /Block party/, /1,000 going/],
  ['Meetings', insertMeetings, /Library/, /^Meetings/],
  ['UnreachedUnits', insertUnreachedUnits, /^1[2-9]\d$/, /^Announcements/, /^Pool opens/, 'See all'],
]) {
  test(`${routeName} with 1,000 rows`, async ({ openApp, server }) => {
    const community = await createCommunity(server);
    await insertData(community);
    const page = await openApp(community.board);
    await openFromTab(page, 'More', ...buttonNames);
    await captureLongList(page, routeName, expectedText);
  });
}
