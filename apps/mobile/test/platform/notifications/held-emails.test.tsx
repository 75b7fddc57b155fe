import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildAnnouncement, buildDelivery } from '../../governance/announcements/builders';
import { buildDashboard } from '../../governance/dashboards/support';
import {
  buildPerson,
  createDevice,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pressButtonAndFlush,
} from '../../support';

const HELD_EMAILS = {
  heldCount: 35,
  dailyLimit: 25,
  verifiedDailyLimit: 500,
  exhaustedUntil: '2027-03-11T14:15:00.000Z',
  reachedMemberLimit: null,
  kinds: [{ kind: 'invitation', heldCount: 35 }],
  operatorName: 'Example Hosting',
  operatorEmail: 'help@example.com',
};
const VERIFIED = { dailyLimit: 500, verifiedDailyLimit: null };

async function openWithResponse(endpoint, response, routeName, params) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoint, response);
  await launchApp(device, routeName, params);
  await flushPendingWork();
  return device;
}

function openToday(fields) {
  return openWithResponse(
    endpoints.getBoardDashboard,
    buildDashboard({ heldEmails: { ...HELD_EMAILS, ...fields } }),
  );
}

function openHeldEmails(fields) {
  return openWithResponse(endpoints.getHeldEmails, { ...HELD_EMAILS, ...fields }, 'HeldEmails');
}

test.each([
  [{}, 'Verify your e-mail address to send more now, or wait until Thu 9:15 AM'],
  [VERIFIED, 'More go out Thu 9:15 AM, or have the daily limit lifted'],
  [{ exhaustedUntil: null }, 'More are about to go out'],
])('with %j, Today says "%s"', async (fields, expectedText) => {
  await openToday(fields);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("Today's row opens the held e-mails", async () => {
  await openToday();

  await pressButtonAndFlush(/35 e-mails are on hold/);

  expect(getCurrentRoute().name).toBe('HeldEmails');
});

test('verifying starts with an e-mailed code', async () => {
  const { server } = await openHeldEmails();
  server.setResponse(endpoints.requestSignInLink);

  await pressButtonAndFlush(/Verify your e-mail address/);

  expect(server.getRequests(endpoints.requestSignInLink)).toHaveLength(1);
});

test('offers no verification once a board member has verified', async () => {
  await openHeldEmails(VERIFIED);

  expect(screen.getByText(/500 e-mails a day/)).toBeVisible();
  expect(screen.queryByText('Verify your e-mail address')).toBeNull();
});

test('says so when nothing is held', async () => {
  await openHeldEmails({ heldCount: 0, kinds: [] });

  expect(screen.getByText('No e-mails are on hold.')).toBeVisible();
});

test('an announcement with held e-mails is not called sent', async () => {
  const announcement = {
    ...buildAnnouncement(),
    delivery: buildDelivery({ emailCount: 25, heldEmailCount: 35 }),
  };

  await openWithResponse(endpoints.getAnnouncement, announcement, 'Announcement', {
    announcementId: announcement.id,
  });

  expect(screen.getByText('25 of 60 addresses')).toBeVisible();
  expect(screen.queryByText(/Sent to|It went to every unit/)).toBeNull();
});

test.each([
  [{ sentCount: 1, heldCount: 1 }, '1 invitation is on hold. Open Today to see why.'],
  [{ sentCount: 60, heldCount: 35 }, 'Sending 25 invitations, with 35 on hold. Open Today to see why.'],
])('reports the invitation result %j', async (result, expectedText) => {
  const person = buildPerson({ member: null, isInvitable: true, invitedAt: null });
  const { server } = await openWithResponse(endpoints.getPerson, person, 'Person', { personId: person.id });
  server.setResponse(endpoints.sendInvitations, result);

  await pressButtonAndFlush('E-mail an invitation');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
