import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { DANA_TOKEN } from '../../platform/notifications/support';
import {
  createBoardMember,
  createCommunityWithUnit,
  createResident,
  getSentEmails,
  getSentPushes,
} from '../../support';
import { EMAIL } from './support';

const MEMBER_FACTORIES = {
  owner: (unit) => createResident(unit, { email: EMAIL }),
  tenant: (unit) => createResident(unit, { email: EMAIL, residentType: 'tenant' }),
  'board member': (unit) => createBoardMember(unit, { email: EMAIL }),
};

async function createNotifiedMember(memberType) {
  const fixture = await createCommunityWithUnit();
  const member = await MEMBER_FACTORIES[memberType](fixture.unit);
  await member.call(endpoints.registerDeviceToken, { token: DANA_TOKEN });
  const { membershipId, residentId } = member;
  return { ...fixture, member, ids: { membershipId, residentId, unitId: fixture.unit.id } };
}

test.each([
  ['owner', "You're now on the board", 'access_granted', 'updateMember', { role: 'board' }],
  ['board member', "You're no longer on the board", 'access_revoked', 'updateMember', { role: 'resident' }],
  ['owner', 'Your access to this community has ended', 'access_revoked', 'removeMember', {}],
  ['owner', 'Your access to Unit 4B has ended', 'access_revoked', 'unlinkUnit', {}],
  [
    'owner',
    "You're now listed as a tenant of Unit 4B",
    'access_revoked',
    'updateResident',
    { name: 'Dana', residentType: 'tenant' },
  ],
  [
    'tenant',
    "You're now listed as an owner of Unit 4B",
    'access_granted',
    'updateResident',
    { name: 'Dana', residentType: 'owner' },
  ],
])('tells the %s "%s"', async (memberType, headline, kind, endpointName, fields) => {
  const { server, community, board, ids } = await createNotifiedMember(memberType);

  await board.call(endpoints[endpointName], { ...ids, ...fields });

  expect(await getSentPushes(server)).toMatchObject([
    { to: DANA_TOKEN, body: headline, data: { kind, communityId: community.id } },
  ]);
  expect(await getSentEmails(server)).toMatchObject([{ to: EMAIL, subject: `Maple Court: ${headline}` }]);
});

test('a member who leaves gets the push for their other phones, and no e-mail', async () => {
  const { server, member, ids } = await createNotifiedMember('owner');

  await member.call(endpoints.removeMember, ids);

  expect(await getSentPushes(server)).toMatchObject([{ data: { kind: 'access_revoked' } }]);
  expect(await getSentEmails(server)).toEqual([]);
});

test('a member who archives the community gets the push for their other phones', async () => {
  const { server, community, board } = await createCommunityWithUnit();
  await board.call(endpoints.registerDeviceToken, { token: DANA_TOKEN });

  await board.call(endpoints.archiveCommunity);

  expect(await getSentPushes(server)).toMatchObject([
    { data: { kind: 'access_revoked', communityId: community.id } },
  ]);
});

test('setting the role that a member already has tells nobody', async () => {
  const { server, board, ids } = await createNotifiedMember('owner');

  await board.call(endpoints.updateMember, { ...ids, role: 'resident' });

  expect(await getSentPushes(server)).toEqual([]);
});
