import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createLetter } from '../../../dev/letter-factories';
import {
  addRosterOwner,
  createBoardMember,
  createCommunity,
  createCommunityWithResident,
  createTestServer,
  createUnit,
  getSentEmails,
} from '../../support';

async function getReplyAddress(server) {
  return (await getSentEmails(server)).find(({ to }) => to === 'dana@example.com').replyTo;
}

test("replies go to the community's contact address", async () => {
  const { server, board, unit } = await createCommunityWithResident();
  await board.call(endpoints.updateCommunity, { contactEmail: ' Board@MapleCourt.org ' });

  await createLetter(unit);

  expect(await getReplyAddress(server)).toBe('board@maplecourt.org');
});

test('without a contact address, replies go to the founder', async () => {
  const { server, unit } = await createCommunityWithResident();

  await createLetter(unit);

  expect(await getReplyAddress(server)).toBe('grace@example.com');
});

describe('when the founder has not verified their address', () => {
  async function createUnverifiedCommunity() {
    const server = await createTestServer();
    const founder = { email: 'grace@example.com', isEmailVerified: false };
    const unit = await createUnit(await createCommunity(server, { founder }));
    await addRosterOwner(unit, { email: 'dana@example.com' });
    return { server, unit };
  }

  test('replies go to them, and not to the server', async () => {
    const { server, unit } = await createUnverifiedCommunity();

    await createLetter(unit);

    expect(await getReplyAddress(server)).toBe('grace@example.com');
  });

  test('replies go to a board member who has verified theirs', async () => {
    const { server, unit } = await createUnverifiedCommunity();
    await createBoardMember(unit, { name: 'Sam Okafor', email: 'sam@example.com' });

    await createLetter(unit);

    expect(await getReplyAddress(server)).toBe('sam@example.com');
  });
});

test('replies do not go to a founder who has left the board', async () => {
  const { server, board, unit } = await createCommunityWithResident();
  const successor = await createBoardMember(unit, { name: 'Sam Okafor', email: 'sam@example.com' });
  const { memberships } = await board.call(endpoints.getMe);
  await successor.call(endpoints.updateMember, { membershipId: memberships[0].id, role: 'resident' });

  await successor.call(endpoints.createAnnouncement, { title: 'Paving', text: 'On Monday.' });

  expect(await getReplyAddress(server)).toBe('sam@example.com');
});

test('an e-mail with hasNoReplyTo has no Reply-To', async () => {
  const { server, unit } = await createCommunityWithResident();

  await createLetter(unit, {
    email: { subject: 'Ballot', heading: 'Ballot', paragraphs: [], hasNoReplyTo: true },
  });

  expect(await getReplyAddress(server)).toBeUndefined();
});
