import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  addRosterOwner,
  createCommunityWithResident,
  createCommunityWithUnit,
  createUnit,
  sellUnit,
  setClock,
} from '../../support';
import { changeEmail } from '../../people/email-changes/support';
import { importLines } from '../../people/roster-import/support';
import { createLinkToken, createOwnerWithLink, getLinkStatusCode } from './support';

test.each([
  { now: '2027-09-06T16:59:59Z', statusCode: 200 },
  { now: '2027-09-06T17:00:00Z', statusCode: 410 },
])('a link lasts 180 days: $statusCode at $now', async ({ now, statusCode }) => {
  const { server, token } = await createOwnerWithLink({ now: '2027-03-10T17:00:00Z' });

  setClock(server, now);

  expect(await getLinkStatusCode(server, token)).toBe(statusCode);
});

test('a token is invalid for another purpose', async () => {
  const { server, token } = await createOwnerWithLink();

  expect(await getLinkStatusCode(server, token, 'letter')).toBe(404);
});

test('a token is invalid once any of its characters is altered', async () => {
  const { server, token } = await createOwnerWithLink();
  const alteredTokens = [...token].map(
    (character, index) =>
      token.slice(0, index) + String.fromCharCode(character.charCodeAt(0) + 1) + token.slice(index + 1),
  );

  const statusCodes = await Promise.all(alteredTokens.map((altered) => getLinkStatusCode(server, altered)));

  expect(new Set(statusCodes)).toEqual(new Set([404]));
});

test('a sale ends the links of the seller', async () => {
  const { server, unit, token } = await createOwnerWithLink();

  await sellUnit(unit, '2027-03-10');

  expect(await getLinkStatusCode(server, token)).toBe(410);
});

test('taking an owner off the roster ends the links', async () => {
  const { server, board, owner, token } = await createOwnerWithLink();

  await board.call(endpoints.deleteResident, { residentId: owner.id });

  expect(await getLinkStatusCode(server, token)).toBe(410);
});

test.each([
  { changes: { email: 'marco.reyes@example.org' }, statusCode: 410 },
  { changes: { email: null }, statusCode: 410 },
  { changes: { residentType: 'tenant' }, statusCode: 410 },
  { changes: { phone: '614-555-0142' }, statusCode: 200 },
])('after changing an owner with $changes, a link gets $statusCode', async ({ changes, statusCode }) => {
  const { server, board, owner, token } = await createOwnerWithLink();

  await board.call(endpoints.updateResident, { ...owner, residentId: owner.id, ...changes });

  expect(await getLinkStatusCode(server, token)).toBe(statusCode);
});

test("an import that changes an owner's address ends the links", async () => {
  const { server, community, token } = await createOwnerWithLink();

  await importLines(community, ['4B,Marco Reyes,marco.reyes@example.org,200,0']);

  expect(await getLinkStatusCode(server, token)).toBe(410);
});

test("an owner's first e-mail address keeps the link on their paper bill", async () => {
  const { server, board, unit } = await createCommunityWithUnit();
  const owner = await addRosterOwner(unit);
  const token = await createLinkToken(unit);

  await board.call(endpoints.updateResident, { ...owner, residentId: owner.id, email: 'marco@example.com' });

  expect(await getLinkStatusCode(server, token)).toBe(200);
});

test('taking a tenant off the roster keeps the links', async () => {
  const { server, board, unit, token } = await createOwnerWithLink();
  const tenant = await addRosterOwner(unit, { name: 'Lee Tran', residentType: 'tenant' });

  await board.call(endpoints.deleteResident, { residentId: tenant.id });

  expect(await getLinkStatusCode(server, token)).toBe(200);
});

test("ending one unit's links keeps those of another", async () => {
  const { server, community, board, owner } = await createOwnerWithLink();
  const otherToken = await createLinkToken(await createUnit(community, { label: '7A' }));

  await board.call(endpoints.deleteResident, { residentId: owner.id });

  expect(await getLinkStatusCode(server, otherToken)).toBe(200);
});

test('removing a member who owns the unit ends the links', async () => {
  const { server, board, unit, resident } = await createCommunityWithResident();
  const token = await createLinkToken(unit);

  await board.call(endpoints.removeMember, { membershipId: resident.membershipId });

  expect(await getLinkStatusCode(server, token)).toBe(410);
});

test.each(['dana@example.com', null])(
  'an owner who changes their sign-in address ends the links, with %s on the roster',
  async (email) => {
    const { server, board, unit, resident } = await createCommunityWithResident();
    await board.call(endpoints.updateResident, {
      residentId: resident.residentId,
      name: 'Dana Reyes',
      email,
    });
    const token = await createLinkToken(unit);

    await changeEmail(server, resident);

    expect(await getLinkStatusCode(server, token)).toBe(410);
  },
);

test('a link that is signed after the others have ended works', async () => {
  const { server, board, unit, owner } = await createOwnerWithLink();
  await board.call(endpoints.updateResident, {
    ...owner,
    residentId: owner.id,
    email: 'marco.reyes@example.org',
  });

  const token = await createLinkToken(unit);

  expect(await getLinkStatusCode(server, token)).toBe(200);
});
