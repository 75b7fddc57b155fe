import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createBoardMember, createCommunityWithResident, createResident } from '../../support';

async function createFixtureWithTreasurer() {
  const fixture = await createCommunityWithResident();
  const { membershipId } = await createBoardMember(fixture.unit, { name: 'Sam Okafor' });
  await fixture.board.call(endpoints.updateBoardMember, {
    membershipId,
    office: 'Treasurer',
    termEndsOn: '2028-03-31',
  });
  return { ...fixture, membershipId };
}

test('a tenant sees the officers first, with their terms', async () => {
  const { unit } = await createFixtureWithTreasurer();
  const tenant = await createResident(unit, { name: 'Jordan Ellis', residentType: 'tenant' });

  expect((await tenant.call(endpoints.getBoard)).members).toMatchObject([
    { name: 'Sam Okafor', office: 'Treasurer', termEndsOn: '2028-03-31' },
    { name: 'Grace Kim', office: '', termEndsOn: null },
  ]);
});

test('a resident gets the contact e-mail', async () => {
  const { board, resident } = await createCommunityWithResident();
  await board.call(endpoints.updateCommunity, { contactEmail: 'board@example.com' });

  expect((await resident.call(endpoints.getBoard)).contactEmail).toBe('board@example.com');
});

test("without a contact e-mail, a resident gets no board member's address", async () => {
  const { resident } = await createFixtureWithTreasurer();

  expect(JSON.stringify(await resident.call(endpoints.getBoard))).not.toContain('@');
});

test('a member who returns to the board has no office or term', async () => {
  const { board, membershipId } = await createFixtureWithTreasurer();
  await board.call(endpoints.updateMember, { membershipId, role: 'resident' });

  await board.call(endpoints.updateMember, { membershipId, role: 'board' });

  expect((await board.call(endpoints.getBoard)).members[1]).toMatchObject({
    name: 'Sam Okafor',
    office: '',
    termEndsOn: null,
  });
});

test('a removed officer is not listed', async () => {
  const { board, membershipId } = await createFixtureWithTreasurer();

  await board.call(endpoints.removeMember, { membershipId });

  expect((await board.call(endpoints.getBoard)).members).toMatchObject([{ name: 'Grace Kim' }]);
});

test('refuses an office for a member who is not on the board', async () => {
  const { board, resident } = await createCommunityWithResident();

  const { body } = await board.send(endpoints.updateBoardMember, {
    membershipId: resident.membershipId,
    office: 'Secretary',
    termEndsOn: null,
  });

  expect(body.code).toBe('not_on_board');
});

test('the audit log has the office and the term', async () => {
  const { board } = await createFixtureWithTreasurer();

  const { items } = await board.call(endpoints.listAuditEvents, { search: 'Sam Okafor' });

  expect(items.map(({ summary }) => summary)).toEqual([
    'Set the end of the term of Sam Okafor to Mar 31, 2028',
    'Set the office of Sam Okafor to Treasurer',
  ]);
});
