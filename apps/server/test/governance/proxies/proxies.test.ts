import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { postForm } from '../../support/pages';
import {
  addMeeting,
  createMeetingFixture,
  createVotingCommunity,
  findLinkPath,
  getElection,
  getQuorum,
  sendPaperBallot,
  sendProxy,
  setCheckIn,
  setHolderCheckIn,
} from '../elections/support';

/** Unit 1 has named Ann Holder. */
async function createProxyFixture(options) {
  const fixture = await createMeetingFixture(options);
  await sendProxy(fixture, fixture.homes[0], 'Ann Holder');
  return fixture;
}

function sendRevocation({ meetingId }, { unit, owner }) {
  return owner.send(endpoints.revokeProxy, { meetingId, unitId: unit.id });
}

async function getHolderName({ owner }) {
  return (await owner.call(endpoints.listOwnProxies)).meetings[0].units[0].holderName;
}

async function createLinkFixture() {
  const fixture = await addMeeting(await createVotingCommunity({ unitCount: 1 }));
  await fixture.board.call(endpoints.sendMeetingNotice, { meetingId: fixture.meetingId });
  return {
    ...fixture,
    linkPath: await findLinkPath(fixture, 'owner1@example.com', { directory: 'proxies' }),
  };
}

test('a proxy does not count until its holder checks in', async () => {
  expect(await getQuorum(await createProxyFixture())).toMatchObject({
    presentCount: 0,
    pendingProxyCount: 1,
  });
});

test("a holder's check-in counts every unit that named them, however it was typed", async () => {
  const fixture = await createProxyFixture();
  await sendProxy(fixture, fixture.homes[1], ' ann  HOLDER');

  await setHolderCheckIn(fixture, 'Ann Holder');

  expect((await getQuorum(fixture)).proxyCount).toBe(2);
});

test("an owner's check-in offers the proxies that they hold", async () => {
  const fixture = await createMeetingFixture();
  await sendProxy(fixture, fixture.homes[0], 'Owner 2');

  const { body } = await setCheckIn(fixture, fixture.homes[1]);

  expect(body.pendingHolders).toEqual([{ holderName: 'Owner 2', unitLabels: ['1'] }]);
});

test('a second holder is refused', async () => {
  const fixture = await createProxyFixture();

  expect((await sendProxy(fixture, fixture.homes[0], 'Bo Holder')).body.message).toBe(
    'Unit 1 already named Ann Holder. Revoke that proxy first.',
  );
});

test('an owner can revoke a proxy', async () => {
  const fixture = await createProxyFixture();

  await sendRevocation(fixture, fixture.homes[0]);

  expect(await getHolderName(fixture.homes[0])).toBeNull();
});

test('an owner cannot revoke a proxy that is in use', async () => {
  const fixture = await createProxyFixture();
  await setHolderCheckIn(fixture, 'Ann Holder');

  expect((await sendRevocation(fixture, fixture.homes[0])).statusCode).toBe(409);
});

test("the holder cannot vote after the owner's check-in", async () => {
  const fixture = await createProxyFixture();
  await setHolderCheckIn(fixture, 'Ann Holder');

  await setCheckIn(fixture, fixture.homes[0]);

  expect((await sendPaperBallot(fixture, fixture.homes[0], [], { isByProxy: true })).body.code).toBe(
    'proxy_unavailable',
  );
});

test('Arizona has no proxies', async () => {
  const fixture = await createMeetingFixture({ stateCode: 'AZ' });

  expect((await sendProxy(fixture, fixture.homes[0], 'Ann Holder')).body.message).toBe(
    "Your state doesn't allow proxies.",
  );
});

test('in a Florida condominium, a proxy counts for the meeting and not for its election', async () => {
  const fixture = await createProxyFixture({ stateCode: 'FL', associationType: 'condominium' });

  await setHolderCheckIn(fixture, 'Ann Holder');

  expect((await getQuorum(fixture)).presentCount).toBe(1);
  expect((await getElection(fixture)).quorum.presentCount).toBe(0);
  expect((await sendPaperBallot(fixture, fixture.homes[0], [], { isByProxy: true })).statusCode).toBe(409);
});

test('a link names a proxy', async () => {
  const { server, linkPath, homes } = await createLinkFixture();

  await postForm(server, linkPath, { holderName: 'Ann Holder' });

  expect(await getHolderName(homes[0])).toBe('Ann Holder');
});

test('a link asks again for a blank name', async () => {
  const { server, linkPath } = await createLinkFixture();

  expect(await postForm(server, linkPath, { holderName: ' ' })).toMatchObject({
    statusCode: 400,
    body: expect.stringContaining('Enter their full name.'),
  });
});
