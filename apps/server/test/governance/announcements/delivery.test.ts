import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { downloadCsvRows } from '../../platform/exports/support';
import {
  createNotifiedResident,
  DANA_TOKEN,
  getEmailedAddresses,
  getPushedTokens,
  processQueuesDuringMailOutage,
  rejectAllEmails,
  requeueCompletedJobs,
} from '../../platform/notifications/support';
import { addRosterOwner, createResident, createUnit, getSentEmails, getSentPushes } from '../../support';
import { ANNOUNCEMENT_FIELDS, postAnnouncement } from './support';

async function deliverAnnouncement(community) {
  const { id } = await postAnnouncement(community);
  await drainQueues(community.server.context);
  return community.board.call(endpoints.getAnnouncement, { announcementId: id });
}

test('sends a separate e-mail to each address', async () => {
  const { server, community, unit } = await createNotifiedResident();
  await addRosterOwner(unit, { name: 'Tom Okafor', email: 'tom@example.com' });

  await postAnnouncement(community);

  expect(await getEmailedAddresses(server)).toEqual([
    'dana@example.com',
    'grace@example.com',
    'tom@example.com',
  ]);
});

test('puts the message and an unsubscribe link in the e-mail', async () => {
  const { server, community } = await createNotifiedResident();

  await postAnnouncement(community, { title: 'Pool opens', text: 'Bring a towel.' });

  const [email] = await getSentEmails(server);
  expect(email).toMatchObject({
    subject: 'Pool opens',
    text: expect.stringMatching(/Bring a towel.*\/unsubscribe\?token=/s),
  });
});

test('pushes to everyone but the author', async () => {
  const { server, community } = await createNotifiedResident();
  await community.board.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[grace]' });

  const { id } = await postAnnouncement(community);

  expect(await getSentPushes(server)).toMatchObject([
    { to: DANA_TOKEN, data: { kind: 'announcement', refId: id } },
  ]);
});

test('sends once for two concurrent posts with one id', async () => {
  const { server, community } = await createNotifiedResident();
  const id = randomUUID();

  await Promise.all([postAnnouncement(community, { id }), postAnnouncement(community, { id })]);

  expect(await getPushedTokens(server)).toEqual([DANA_TOKEN]);
});

test('sends once when the job runs again', async () => {
  const { server, community } = await createNotifiedResident();
  await deliverAnnouncement(community);

  await requeueCompletedJobs(server, 'announcements');

  expect(await getPushedTokens(server)).toEqual([DANA_TOKEN]);
});

test('sends nothing again after an edit', async () => {
  const { server, community } = await createNotifiedResident();
  const { id } = await deliverAnnouncement(community);

  await community.board.call(endpoints.updateAnnouncement, {
    ...ANNOUNCEMENT_FIELDS,
    announcementId: id,
    text: 'Sunday.',
  });

  expect(await getPushedTokens(server)).toEqual([DANA_TOKEN]);
});

test('sends nothing for an announcement that was deleted before the worker ran', async () => {
  const { server, community } = await createNotifiedResident();
  const { id } = await postAnnouncement(community);

  await community.board.call(endpoints.deleteAnnouncement, { announcementId: id });

  expect(await getEmailedAddresses(server)).toEqual([]);
});

test('shows the board how many it went to', async () => {
  const { community } = await createNotifiedResident();

  const { delivery } = await deliverAnnouncement(community);

  expect(delivery).toEqual({
    emailCount: 2,
    deviceCount: 1,
    sendingEmailCount: 0,
    sendingDeviceCount: 0,
    heldEmailCount: 0,
    failedEmailCount: 0,
    toMailCount: 0,
    mailedCount: 0,
    unreachedUnitCount: 0,
    unreachedUnits: [],
  });
});

test('counts no e-mail as sent while mail is down', async () => {
  const { server, community, board } = await createNotifiedResident();
  const { id: announcementId } = await postAnnouncement(community);

  await processQueuesDuringMailOutage(server);

  const { delivery } = await board.call(endpoints.getAnnouncement, { announcementId });
  expect(delivery).toMatchObject({ emailCount: 0, sendingEmailCount: 2, deviceCount: 1 });
});

test('exports no e-mail as sent while mail is down', async () => {
  const { server, community } = await createNotifiedResident();
  await postAnnouncement(community);

  await processQueuesDuringMailOutage(server);

  const rows = await downloadCsvRows(community, 'Announcements/Announcements.csv');
  expect(rows).toMatchObject([{ 'Sent by e-mail': '0', 'Sent to phones': '1' }]);
});

test('keeps the counts of an announcement from before deliveries were recorded', async () => {
  const { database, community, board } = await createNotifiedResident();
  const { id: announcementId } = await deliverAnnouncement(community);

  await database.deleteFrom('notificationDeliveries').execute();

  const { delivery } = await board.call(endpoints.getAnnouncement, { announcementId });
  expect(delivery).toMatchObject({ emailCount: 2, deviceCount: 1, sendingEmailCount: 0 });
});

test('shows the board each unit whose only address was refused', async () => {
  const { server, community } = await createNotifiedResident();
  await addRosterOwner(await createUnit(community, { label: '8A' }), { email: 'tom@example.com' });
  await addRosterOwner(await createUnit(community, { label: '9D' }), { email: 'tom@example.com' });
  rejectAllEmails(server);

  const { delivery } = await deliverAnnouncement(community);

  expect(delivery).toMatchObject({
    heldEmailCount: 0,
    failedEmailCount: 3,
    unreachedUnits: [
      { label: '8A', reason: 'failed' },
      { label: '9D', reason: 'failed' },
    ],
  });
});

test('shows the board the units that have no address', async () => {
  const { community } = await createNotifiedResident();
  await addRosterOwner(await createUnit(community, { label: '9D' }), { name: 'Tom Okafor', email: null });
  await createUnit(community, { label: '12D' });

  const { delivery } = await deliverAnnouncement(community);

  expect(delivery.unreachedUnits).toMatchObject([
    { label: '9D', ownerNames: ['Tom Okafor'], reason: 'no_address' },
    { label: '12D', ownerNames: [], reason: 'no_address' },
  ]);
});

test('shows the board a unit that has unsubscribed', async () => {
  const { community } = await createNotifiedResident();
  const owner = await createResident(await createUnit(community, { label: '7A' }));
  await owner.call(endpoints.setNotificationPreference, {
    kind: 'announcement',
    channel: 'email',
    isEnabled: false,
  });

  const { delivery } = await deliverAnnouncement(community);

  expect(delivery.unreachedUnits).toMatchObject([{ label: '7A', reason: 'unsubscribed' }]);
});

test('pages the unreached units in natural order', async () => {
  const { community } = await createNotifiedResident();
  await createUnit(community, { label: '10' });
  await createUnit(community, { label: '9' });
  const { id: announcementId } = await deliverAnnouncement(community);
  const firstPage = await community.board.call(endpoints.listUnreachedUnits, { announcementId, limit: 1 });

  const secondPage = await community.board.call(endpoints.listUnreachedUnits, {
    announcementId,
    cursor: firstPage.nextCursor,
  });

  expect(secondPage).toMatchObject({ items: [{ label: '10' }], nextCursor: null });
});

test('hides the delivery from a resident', async () => {
  const { community, resident } = await createNotifiedResident();
  const { id } = await deliverAnnouncement(community);

  const announcement = await resident.call(endpoints.getAnnouncement, { announcementId: id });

  expect(announcement).toMatchObject({ ...ANNOUNCEMENT_FIELDS, delivery: null });
});
