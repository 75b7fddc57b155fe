import { randomUUID } from 'node:crypto';
import { endpoints, formatInviteCode } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  addRosterOwner,
  createCommunity,
  createCommunityWithUnit,
  createResident,
  createUnit,
  getSentEmails,
  listResidents,
} from '../../support';
import { createApplicant, EMAIL } from '../members/support';

test('a code in lower case with a space lists labels only, in natural order', async () => {
  const { community, unit } = await createCommunityWithUnit();
  const secondUnit = await createUnit(community, { label: '12A' });
  const user = await createApplicant(community);

  const invite = await user.call(endpoints.getInvite, {
    inviteCode: formatInviteCode(community.inviteCode).toLowerCase(),
  });

  expect(invite).toEqual({
    communityName: 'Maple Court',
    units: [
      { id: unit.id, label: '4B' },
      { id: secondUnit.id, label: '12A' },
    ],
  });
});

test('rotating the code replaces the old one', async () => {
  const { community, board } = await createCommunityWithUnit();

  const { inviteCode } = await board.call(endpoints.rotateInviteCode);

  expect(await board.send(endpoints.getInvite, { inviteCode })).toMatchObject({ statusCode: 200 });
  expect(await board.send(endpoints.getInvite, { inviteCode: community.inviteCode })).toMatchObject({
    statusCode: 404,
  });
});

test('a user who has tried 20 codes is refused even the correct one', async () => {
  const { community, unit } = await createCommunityWithUnit();
  const user = await createApplicant(community);
  await Promise.all(range(20).map(() => user.send(endpoints.getInvite, { inviteCode: '00000000' })));

  const response = await user.send(endpoints.joinCommunity, {
    inviteCode: community.inviteCode,
    unitId: unit.id,
  });

  expect(response.statusCode).toBe(429);
});

test("a code does not join another community's unit", async () => {
  const { server, community, unit } = await createCommunityWithUnit();
  const { inviteCode } = await createCommunity(server);
  const user = await createApplicant(community);

  expect(await user.send(endpoints.joinCommunity, { inviteCode, unitId: unit.id })).toMatchObject({
    statusCode: 404,
  });
});

test('inviting everyone e-mails each address that is not on the app once', async () => {
  const { server, board, unit } = await createCommunityWithUnit();
  await createResident(unit);
  await addRosterOwner(unit, { name: 'Ana Ortiz', email: EMAIL });
  await addRosterOwner(unit, { name: 'Tom Ortiz', email: EMAIL });
  await addRosterOwner(unit, { name: 'Walter Boyd' });

  expect(await board.call(endpoints.sendInvitations)).toEqual({ sentCount: 1, heldCount: 0 });
  expect(await getSentEmails(server)).toMatchObject([{ to: EMAIL }]);
});

test('concurrent repeats of an invitation id send one e-mail', async () => {
  const { server, board, unit } = await createCommunityWithUnit();
  await addRosterOwner(unit, { email: EMAIL });
  const id = randomUUID();

  const responses = await Promise.all(range(2).map(() => board.call(endpoints.sendInvitations, { id })));

  expect(responses).toEqual([
    { sentCount: 1, heldCount: 0 },
    { sentCount: 1, heldCount: 0 },
  ]);
  expect(await getSentEmails(server)).toHaveLength(1);
});

test('an invitation with a new id e-mails the resident again', async () => {
  const { server, board, unit } = await createCommunityWithUnit();
  await addRosterOwner(unit, { email: EMAIL });
  await board.call(endpoints.sendInvitations, { id: randomUUID() });

  await board.call(endpoints.sendInvitations, { id: randomUUID() });

  expect(await getSentEmails(server)).toHaveLength(2);
});

test('inviting one resident sends them the join link', async () => {
  const { server, community, board, unit } = await createCommunityWithUnit();
  await addRosterOwner(unit, { email: 'marco@example.com' });
  const resident = await addRosterOwner(unit, { email: EMAIL });

  await board.call(endpoints.sendInvitations, { residentIds: [resident.id] });

  expect(await getSentEmails(server)).toMatchObject([
    { to: EMAIL, text: expect.stringContaining(`/open/join/${community.inviteCode}`) },
  ]);
});

test("another community's resident is not invited", async () => {
  const { server, unit } = await createCommunityWithUnit();
  const resident = await addRosterOwner(unit, { email: EMAIL });
  const { board } = await createCommunity(server);

  expect(await board.call(endpoints.sendInvitations, { residentIds: [resident.id] })).toEqual({
    sentCount: 0,
    heldCount: 0,
  });
});

test('a removed member is not invited', async () => {
  const { board, unit } = await createCommunityWithUnit();
  const { membershipId } = await createResident(unit);
  await board.call(endpoints.removeMember, { membershipId });

  expect(await board.call(endpoints.sendInvitations)).toEqual({ sentCount: 0, heldCount: 0 });
});

test("a former member's row is invited once the board gives it another address", async () => {
  const { board, unit } = await createCommunityWithUnit();
  const { membershipId } = await createResident(unit);
  await board.call(endpoints.removeMember, { membershipId });
  const [{ id: residentId, name }] = await listResidents(unit);

  await board.call(endpoints.updateResident, { residentId, name, email: EMAIL });

  expect(await board.call(endpoints.sendInvitations)).toEqual({ sentCount: 1, heldCount: 0 });
});
