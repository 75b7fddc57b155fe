import { endpoints, getAppSchemeUrl } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { getRecordRoute } from '../../../src/features/platform/notifications/record-routes';
import { buildAnnouncement } from '../../governance/announcements/builders';
import { setAccount } from '../../people/auth/support';
import {
  buildMembership,
  buildPage,
  COMMUNITY_ID,
  createDevice,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  restartApp,
  setOnline,
} from '../../support';
import { DEVICE_TOKEN } from '../../support/fakes/push-notifications';

const OTHER_COMMUNITY_ID = '00000000-0000-4000-8000-0000000000c2';
const ANNOUNCEMENT_PUSH = { kind: 'announcement', refId: 'announcement-1', communityId: COMMUNITY_ID };

function createPushDevice({ role = 'resident', permission = 'granted', ...membershipFields } = {}) {
  const device = createDevice({ role, ...membershipFields });
  device.services.pushNotifications.setPermission(permission);
  device.server.setResponse(endpoints.registerDeviceToken);
  device.server.setResponse(endpoints.getAnnouncement, buildAnnouncement({ text: 'Bring a towel.' }));
  return device;
}

function addOtherMembership(device) {
  const memberships = [
    buildMembership(),
    buildMembership({ id: 'membership-2', communityId: OTHER_COMMUNITY_ID }),
  ];
  setAccount(device, { memberships });
}

async function tapPush(device, data) {
  await act(() => device.services.pushNotifications.tapPush(data));
  await flushPendingWork();
}

describe('registration', () => {
  test.each(['active', 'pending'])(
    'registers the token of a member who is %s and allows notifications',
    async (status) => {
      const device = createPushDevice({ permission: 'requestable', status });

      await launchApp(device);
      await flushPendingWork();

      expect(device.server.getRequests(endpoints.registerDeviceToken)).toEqual([{ token: DEVICE_TOKEN }]);
    },
  );

  test('does not ask for permission before the user has joined', async () => {
    const device = createPushDevice({ permission: 'requestable' });
    setAccount(device, { memberships: [] });

    await launchApp(device);

    expect(device.services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  test('does not ask again after "Not now"', async () => {
    const device = createPushDevice({ permission: 'requestable' });
    device.services.dialogs.requestConfirmation.mockResolvedValue(false);
    await launchApp(device);

    await restartApp(device);

    expect(device.services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  test('retries a failed registration after a reconnect', async () => {
    const device = createPushDevice();
    device.server.setNetworkError(endpoints.registerDeviceToken);
    await launchApp(device);

    await setOnline(device, false);
    await setOnline(device, true);

    await flushPendingWork();
    expect(device.server.getRequests(endpoints.registerDeviceToken)).toHaveLength(2);
  });

  test('unregisters the phone when the session ends', async () => {
    const device = createPushDevice();
    await launchApp(device);
    device.server.setError(endpoints.getMe, 401, { code: 'session_expired' });
    device.server.setError(endpoints.refreshSession, 401, { code: 'session_expired' });

    await act(() => device.services.pushNotifications.receivePush());

    await flushPendingWork();
    expect(device.services.pushNotifications.unregisterDevice).toHaveBeenCalledTimes(1);
  });
});

test('refreshes the open screen when a push arrives', async () => {
  const device = createPushDevice();
  device.server.setResponse(endpoints.listAnnouncements, buildPage([]));
  await launchApp(device, 'Announcements');
  await screen.findByText('No announcements yet.');
  device.server.setResponse(
    endpoints.listAnnouncements,
    buildPage([buildAnnouncement({ title: 'Pool opens' })]),
  );

  await act(() => device.services.pushNotifications.receivePush());

  expect(await screen.findByRole('button', { name: /Pool opens/ })).toBeOnTheScreen();
});

describe('opening a record', () => {
  test.each([
    ['notice', 'Letter', { letterId: 'record-1' }],
    ['notice_response', 'Violation', { violationId: 'record-1' }],
    ['request', 'Request', { requestId: 'record-1' }],
    ['new_request', 'Request', { requestId: 'record-1' }],
    ['comment', 'Request', { requestId: 'record-1' }],
    ['daily_report', 'DailyReport', { reportId: 'record-1' }],
    ['join', 'Members', undefined],
    ['dues', 'Ledger', { unitId: 'record-1' }],
    ['reminder', 'Ledger', { unitId: 'record-1' }],
    ['payment_problem', 'Ledger', { unitId: 'record-1' }],
    ['payment_reversal', 'LedgerEntry', { entryId: 'record-1' }],
    ['receipt', 'Receipt', { entryId: 'record-1' }],
    ['autopay', 'Autopay', { unitId: 'record-1' }],
    ['event', 'Event', { eventId: 'record-1' }],
  ])('a %s push leads to %s', (kind, name, params) => {
    expect(getRecordRoute({ kind, refId: 'record-1' })).toEqual({ name, params });
  });

  test('opens a push that is tapped while the app runs', async () => {
    const device = createPushDevice();
    await launchApp(device);

    await tapPush(device, ANNOUNCEMENT_PUSH);

    expect(await screen.findByText('Bring a towel.')).toBeVisible();
  });

  test('opens the push that launched the app', async () => {
    const device = createPushDevice();
    device.services.pushNotifications.tapPush(ANNOUNCEMENT_PUSH);

    await launchApp(device);

    expect(await screen.findByText('Bring a towel.')).toBeVisible();
  });

  test('opens the e-mail link that launched the app', async () => {
    const device = createPushDevice();
    device.services.links.setOpenedUrl(getAppSchemeUrl({ type: 'record', ...ANNOUNCEMENT_PUSH }));

    await launchApp(device);

    expect(await screen.findByText('Bring a towel.')).toBeVisible();
  });

  test("switches to the record's community", async () => {
    const device = createPushDevice();
    addOtherMembership(device);
    await launchApp(device);

    await tapPush(device, { ...ANNOUNCEMENT_PUSH, communityId: OTHER_COMMUNITY_ID });

    expect(device.server.getRequests(endpoints.getAnnouncement)[0].communityId).toBe(OTHER_COMMUNITY_ID);
  });

  test('switches to a community that the cached account does not list yet', async () => {
    const device = createPushDevice();
    await launchApp(device);
    addOtherMembership(device);

    await tapPush(device, { ...ANNOUNCEMENT_PUSH, communityId: OTHER_COMMUNITY_ID });

    expect(await screen.findByText('Bring a towel.')).toBeVisible();
  });

  test("says so when the user is not a member of the record's community", async () => {
    const device = createPushDevice();
    await launchApp(device);

    await tapPush(device, { ...ANNOUNCEMENT_PUSH, communityId: OTHER_COMMUNITY_ID });

    expect(screen.getByText("You don't have access.")).toBeOnTheScreen();
  });

  test('shows the answer when another community declines a request to join', async () => {
    const device = createPushDevice();
    await launchApp(device);
    setAccount(device, { declinedJoins: [{ communityId: OTHER_COMMUNITY_ID, communityName: 'Oak Ridge' }] });

    await tapPush(device, {
      kind: 'join_decision',
      refId: OTHER_COMMUNITY_ID,
      communityId: OTHER_COMMUNITY_ID,
    });

    expect(await screen.findByText("Oak Ridge didn't approve your request.")).toBeVisible();
  });

  test('keeps an edited form open when the user declines to discard it', async () => {
    const device = createPushDevice({ role: 'board' });
    device.services.dialogs.requestConfirmation.mockResolvedValue(false);
    await launchApp(device, 'NewAnnouncement');
    await fillField('Title', 'Pool opens');

    await tapPush(device, ANNOUNCEMENT_PUSH);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pool opens');
  });

  test('ignores a push of an unknown kind', async () => {
    const device = createPushDevice();
    await launchApp(device, 'Announcements');

    await tapPush(device, { ...ANNOUNCEMENT_PUSH, kind: 'unknown_kind' });

    expect(getCurrentRoute().name).toBe('Announcements');
  });
});
