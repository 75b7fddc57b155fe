import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { addRosterOwner, createCommunity, createUnit } from '../../support';
import {
  createNotifiedResident,
  DANA_TOKEN,
  enqueueTestNotification,
  getEmailedAddresses,
  getPushedTokens,
} from './support';

function disableNotification(member, kind, channel) {
  return member.send(endpoints.setNotificationPreference, { kind, channel, isEnabled: false });
}

test('sends no push of a kind that is turned off', async () => {
  const { server, community, resident } = await createNotifiedResident();
  await disableNotification(resident, 'announcement', 'push');

  await enqueueTestNotification(community, { kind: 'announcement' });

  expect(await getPushedTokens(server)).toEqual([]);
});

test('sends no e-mail of a kind that is turned off', async () => {
  const { server, community, resident } = await createNotifiedResident();
  await disableNotification(resident, 'announcement', 'email');

  await enqueueTestNotification(community, { kind: 'announcement' });

  expect(await getEmailedAddresses(server)).toEqual(['grace@example.com']);
});

test.each([
  ['announcement', 'email'],
  ['dues', 'push'],
])('still pushes announcements when the %s %s is turned off', async (kind, channel) => {
  const { server, community, resident } = await createNotifiedResident();
  await disableNotification(resident, kind, channel);

  await enqueueTestNotification(community, { kind: 'announcement' });

  expect(await getPushedTokens(server)).toEqual([DANA_TOKEN]);
});

test("applies a member's choice to their other address on the roster", async () => {
  const { server, community, resident } = await createNotifiedResident();
  await disableNotification(resident, 'announcement', 'email');
  await server.context.database.updateTable('residents').set({ email: 'dana@work.example.com' }).execute();

  await enqueueTestNotification(community, { kind: 'announcement' });

  expect(await getEmailedAddresses(server)).toEqual(['grace@example.com']);
});

test('applies a choice to one community only', async () => {
  const { server, resident } = await createNotifiedResident();
  await disableNotification(resident, 'announcement', 'email');
  const otherCommunity = await createCommunity(server);
  await addRosterOwner(await createUnit(otherCommunity), { email: 'dana@example.com' });

  await enqueueTestNotification(otherCommunity, { kind: 'announcement' });

  expect(await getEmailedAddresses(server)).toContain('dana@example.com');
});

test.each(['notice', 'receipt'])('refuses to turn off %s e-mails', async (kind) => {
  const { resident } = await createNotifiedResident();

  const response = await disableNotification(resident, kind, 'email');

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'notification_not_optional' } });
});

test('does not e-mail the daily report by default', async () => {
  const { server, community } = await createNotifiedResident();

  await enqueueTestNotification(community, { kind: 'daily_report', audience: { type: 'board' } });

  expect(await getEmailedAddresses(server)).toEqual([]);
});

test('e-mails the daily report to a board member who turned it on', async () => {
  const { server, community } = await createNotifiedResident();
  await community.board.call(endpoints.setNotificationPreference, {
    kind: 'daily_report',
    channel: 'email',
    isEnabled: true,
  });

  await enqueueTestNotification(community, { kind: 'daily_report', audience: { type: 'board' } });

  expect(await getEmailedAddresses(server)).toEqual(['grace@example.com']);
});

test('lists a saved choice', async () => {
  const { resident } = await createNotifiedResident();
  await disableNotification(resident, 'dues', 'push');

  const { preferences } = await resident.call(endpoints.getNotificationPreferences);

  expect(preferences.filter(({ isEnabled }) => !isEnabled)).toEqual([
    { kind: 'dues', channel: 'push', isEnabled: false },
  ]);
});

test("omits the board's kinds from a resident's list", async () => {
  const { resident } = await createNotifiedResident();

  const { preferences } = await resident.call(endpoints.getNotificationPreferences);

  expect(preferences.map(({ kind }) => kind)).not.toContain('daily_report');
});
