import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { requestEmailChange } from '../../../dev/sign-in-links';
import { enqueueTestNotification } from '../../platform/notifications/support';
import {
  addRosterOwner,
  createCommunityWithResident,
  createCommunityWithUnit,
  createResident,
  createUnit,
  getSentEmails,
  listResidents,
} from '../../support';
import { canReadLedger, createApplicant, joinUnit, queueOnCommunityLock } from '../members/support';
import { changeEmail, MISTYPED_EMAIL, NEW_EMAIL, OLD_EMAIL } from './support';

/** Returns the e-mails of one new announcement by the board. */
async function sendAnnouncement(community) {
  const earlierEmailCount = (await getSentEmails(community.server)).length;
  await enqueueTestNotification(community, { excludedUserId: community.board.user.id });
  return (await getSentEmails(community.server)).slice(earlierEmailCount);
}

function postUnsubscribeForm(server, { unsubscribeUrl }) {
  return server.app.inject({ method: 'POST', url: unsubscribeUrl });
}

describe('the roster', () => {
  test('sends later e-mails to the new address only', async () => {
    const { server, community, resident } = await createCommunityWithResident();

    await changeEmail(server, resident);

    expect(await sendAnnouncement(community)).toMatchObject([{ to: NEW_EMAIL }]);
  });

  test('keeps another address that the board chose', async () => {
    const { server, board, resident, unit } = await createCommunityWithResident();
    const [{ id: residentId, name }] = await listResidents(unit);
    await board.call(endpoints.updateResident, { residentId, name, email: 'bills@example.com' });

    await changeEmail(server, resident);

    expect(await listResidents(unit)).toMatchObject([{ email: 'bills@example.com' }]);
  });

  test('keeps the old address for a co-owner who shares it', async () => {
    const { server, resident, unit } = await createCommunityWithResident();
    await addRosterOwner(unit, { name: 'Lee Reyes', email: OLD_EMAIL });

    await changeEmail(server, resident);

    expect(await listResidents(unit)).toMatchObject([{ email: NEW_EMAIL }, { email: OLD_EMAIL }]);
  });

  test('lets in a waiting user whose corrected address it lists', async () => {
    const { server, community, unit } = await createCommunityWithUnit();
    await addRosterOwner(unit, { email: NEW_EMAIL });
    const applicant = await createApplicant(community, { email: MISTYPED_EMAIL, isEmailVerified: false });
    await joinUnit(applicant, unit);

    await changeEmail(server, applicant);

    expect(await canReadLedger(applicant, unit)).toBe(true);
  });

  test('has the change in Activity', async () => {
    const { server, board, resident } = await createCommunityWithResident();

    await changeEmail(server, resident);

    expect((await board.call(endpoints.listAuditEvents)).items[0]).toMatchObject({
      authorName: 'Dana Reyes',
      summary: `Changed their e-mail address from ${OLD_EMAIL} to ${NEW_EMAIL}`,
    });
  });
});

describe('a removal', () => {
  async function createRemovedUserWithNewEmail() {
    const fixture = await createCommunityWithResident();
    await fixture.board.call(endpoints.removeMember, { membershipId: fixture.resident.membershipId });
    await changeEmail(fixture.server, fixture.resident);
    return { ...fixture, unusedUnit: await createUnit(fixture.community, { label: '5A' }) };
  }

  test('follows the user to the new address', async () => {
    const { resident, unusedUnit } = await createRemovedUserWithNewEmail();

    expect(await joinUnit(resident, unusedUnit)).toBe('pending');
  });

  test.each([OLD_EMAIL, NEW_EMAIL])('holds for a later account with %s', async (email) => {
    const { community, resident, unusedUnit } = await createRemovedUserWithNewEmail();
    await resident.call(endpoints.deleteAccount);

    expect(await joinUnit(await createApplicant(community, { email }), unusedUnit)).toBe('pending');
  });

  test('follows the user when it commits during the change', async () => {
    const { server, community, board, resident } = await createCommunityWithResident();
    const confirmation = await requestEmailChange(server, resident, NEW_EMAIL);

    const responses = await queueOnCommunityLock(community, [
      () => board.send(endpoints.removeMember, { membershipId: resident.membershipId }),
      () => resident.send(endpoints.confirmEmailChange, confirmation),
    ]);

    expect(responses).toMatchObject([{ statusCode: 204 }, { statusCode: 200 }]);
    expect(await joinUnit(resident, await createUnit(community, { label: '5A' }))).toBe('pending');
  });
});

describe('notification choices', () => {
  test('made in the app follow the user', async () => {
    const { server, community, resident } = await createCommunityWithResident();
    await resident.call(endpoints.setNotificationPreference, {
      kind: 'announcement',
      channel: 'email',
      isEnabled: false,
    });

    await changeEmail(server, resident);

    expect(await sendAnnouncement(community)).toEqual([]);
  });

  test('made by link follow the user, and stay for a co-owner who shares the address', async () => {
    const { server, community, resident, unit } = await createCommunityWithResident();
    await addRosterOwner(unit, { name: 'Lee Reyes', email: OLD_EMAIL });
    const [email] = await sendAnnouncement(community);
    await postUnsubscribeForm(server, email);

    await changeEmail(server, resident);

    expect(await sendAnnouncement(community)).toEqual([]);
  });

  test('can be made by a link that was sent before the change', async () => {
    const { server, community, resident } = await createCommunityWithResident();
    const [email] = await sendAnnouncement(community);
    await changeEmail(server, resident);

    await postUnsubscribeForm(server, email);

    expect(await sendAnnouncement(community)).toEqual([]);
  });

  test('cannot be made for the user by a link that went to a mistyped address', async () => {
    const { server, community, unit } = await createCommunityWithUnit();
    const resident = await createResident(unit, { email: MISTYPED_EMAIL, isEmailVerified: false });
    const [email] = await sendAnnouncement(community);
    await changeEmail(server, resident);

    await postUnsubscribeForm(server, email);

    expect(await sendAnnouncement(community)).toMatchObject([{ to: NEW_EMAIL }]);
  });
});
