import { expect, test } from 'vitest';
import {
  addRosterOwner,
  createCommunity,
  createUnit,
  createUser,
  getSentEmails,
  getSentPushes,
} from '../../support';
import {
  createNotifiedResident,
  DANA_TOKEN,
  enqueueTestNotification,
  getEmailedAddresses,
  getPushedTokens,
} from './support';

function createOwnershipAudience(unit) {
  return { type: 'ownership', ownershipId: unit.ownershipId };
}

function closeOwnerships(server) {
  return server.context.database.updateTable('ownerships').set({ closedOn: '2027-03-09' }).execute();
}

test('sends a push that identifies its record', async () => {
  const { server, community } = await createNotifiedResident();

  await enqueueTestNotification(community);

  expect(await getSentPushes(server)).toEqual([
    {
      to: DANA_TOKEN,
      title: 'Maple Court',
      body: 'Pool opens Saturday',
      data: { kind: 'announcement', refId: 'record-1', communityId: community.id },
    },
  ]);
});

test('reaches owners who are not on the app and board members without a unit', async () => {
  const { server, community, unit } = await createNotifiedResident();
  await addRosterOwner(unit, { email: 'tom@example.com' });

  await enqueueTestNotification(community, { audience: { type: 'community' } });

  expect(await getEmailedAddresses(server)).toEqual([
    'dana@example.com',
    'grace@example.com',
    'tom@example.com',
  ]);
});

test('sends one e-mail to an address that two residents share', async () => {
  const { server, community, unit } = await createNotifiedResident();
  await addRosterOwner(unit, { email: 'dana@example.com' });

  await enqueueTestNotification(community, { audience: createOwnershipAudience(unit) });

  expect(await getEmailedAddresses(server)).toEqual(['dana@example.com']);
});

test('sends a board notification to no resident', async () => {
  const { server, community } = await createNotifiedResident();

  await enqueueTestNotification(community, { audience: { type: 'board' } });

  expect(await getEmailedAddresses(server)).toEqual(['grace@example.com']);
});

test("sends an ownership's notification to no neighbor", async () => {
  const { server, community } = await createNotifiedResident();
  const neighborUnit = await createUnit(community, { label: '7A' });
  await addRosterOwner(neighborUnit, { email: 'tom@example.com' });

  await enqueueTestNotification(community, { audience: createOwnershipAudience(neighborUnit) });

  expect(await getEmailedAddresses(server)).toEqual(['tom@example.com']);
});

test('sends nothing to a user of another community', async () => {
  const { server, resident } = await createNotifiedResident();
  const otherCommunity = await createCommunity(server);

  await enqueueTestNotification(otherCommunity, { audience: { type: 'users', userIds: [resident.user.id] } });

  expect(await getPushedTokens(server)).toEqual([]);
});

test('sends a join decision to a user without a membership', async () => {
  const { server, community } = await createNotifiedResident();
  const { user } = await createUser(server, { email: 'lee@example.com' });

  await enqueueTestNotification(community, {
    kind: 'join_decision',
    audience: { type: 'users', userIds: [user.id] },
  });

  expect(await getEmailedAddresses(server)).toEqual(['lee@example.com']);
});

test('skips the author of the change', async () => {
  const { server, community, resident } = await createNotifiedResident();

  await enqueueTestNotification(community, { excludedUserId: resident.user.id });

  expect(await getEmailedAddresses(server)).toEqual(['grace@example.com']);
});

test('skips a resident who was removed after the notification was queued', async () => {
  const { server, community, unit } = await createNotifiedResident();
  await enqueueTestNotification(community, { kind: 'notice', audience: createOwnershipAudience(unit) });

  await server.context.database.updateTable('residents').set({ removedAt: '2027-03-10T17:00:00Z' }).execute();

  expect(await getEmailedAddresses(server)).toEqual([]);
});

test('leaves a seller out of the community audience', async () => {
  const { server, community, unit } = await createNotifiedResident();
  await addRosterOwner(unit, { email: 'tom@example.com' });
  await closeOwnerships(server);

  await enqueueTestNotification(community, { audience: { type: 'community' } });

  expect(await getEmailedAddresses(server)).not.toContain('tom@example.com');
});

test("sends a seller's receipt by e-mail only", async () => {
  const { server, community, unit } = await createNotifiedResident();
  await closeOwnerships(server);

  await enqueueTestNotification(community, { kind: 'receipt', audience: createOwnershipAudience(unit) });

  expect(await getEmailedAddresses(server)).toEqual(['dana@example.com']);
  expect(await getPushedTokens(server)).toEqual([]);
});

test('links to the record only for a recipient who is on the app', async () => {
  const { server, community, unit } = await createNotifiedResident();
  await addRosterOwner(unit, { email: 'tom@example.com' });

  await enqueueTestNotification(community, { audience: createOwnershipAudience(unit) });

  const recordUrl = `http://localhost:3000/open/record/${community.id}/announcement/record-1`;
  const linkedEmails = (await getSentEmails(server)).filter((email) => email.text.includes(recordUrl));
  expect(linkedEmails.map((email) => email.to)).toEqual(['dana@example.com']);
});
