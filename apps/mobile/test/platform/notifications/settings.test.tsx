import {
  endpoints,
  isNotificationOptional,
  NOTIFICATION_KIND_LABELS,
  NOTIFICATION_KINDS,
} from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  createDeferred,
  createDevice,
  ErrorResponse,
  flushPendingWork,
  getSwitchValue,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  selectTab,
  setSwitch,
} from '../../support';

const DUES_PUSH = { kind: 'dues', channel: 'push', isEnabled: true };

async function openSettings({ preferences = [DUES_PUSH], permission = 'granted' } = {}) {
  const device = createDevice({ role: 'board' });
  device.services.dialogs.requestConfirmation.mockResolvedValue(false);
  device.services.pushNotifications.setPermission(permission);
  device.server.setResponse(endpoints.getNotificationPreferences, { preferences });
  device.server.setNoResponse(endpoints.setNotificationPreference);
  await launchApp(device, 'NotificationSettings');
  await flushPendingWork();
  return device;
}

test('has a switch for every optional push', async () => {
  const kinds = NOTIFICATION_KINDS.filter((kind) => isNotificationOptional(kind, 'push'));

  await openSettings({ preferences: kinds.map((kind) => ({ ...DUES_PUSH, kind })) });

  expect(kinds.filter((kind) => !screen.queryByLabelText(NOTIFICATION_KIND_LABELS[kind]))).toEqual([]);
});

test('saves a choice for the selected channel', async () => {
  const reportEmail = { kind: 'daily_report', channel: 'email', isEnabled: false };
  const { server } = await openSettings({ preferences: [DUES_PUSH, reportEmail] });
  await selectTab('By e-mail');

  await setSwitch('Daily reports', true);

  expect(server.getRequests(endpoints.setNotificationPreference)).toMatchObject([
    { ...reportEmail, isEnabled: true },
  ]);
});

test('moves the switch before the server responds', async () => {
  await openSettings();

  await setSwitch('Bills and charges', false);

  expect(getSwitchValue('Bills and charges')).toBe(false);
});

test('moves both switches back when two overlapping saves fail', async () => {
  const { server } = await openSettings({ preferences: [DUES_PUSH, { ...DUES_PUSH, kind: 'receipt' }] });
  const response = createDeferred();
  server.setNetworkError(endpoints.getNotificationPreferences);
  server.setResponse(endpoints.setNotificationPreference, () => response.promise);
  await setSwitch('Bills and charges', false);
  await setSwitch('Receipts', false);

  response.resolve(Promise.reject(new ErrorResponse(500)));

  await flushPendingWork();
  expect(['Bills and charges', 'Receipts'].map(getSwitchValue)).toEqual([true, true]);
});

test('links to the system settings when notifications are blocked', async () => {
  const { services } = await openSettings({ permission: 'blocked' });

  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('hides the warning once the user allows notifications', async () => {
  await openSettings({ permission: 'requestable' });

  await pressButtonAndFlush('Turn on');

  expect(screen.queryByText('Notifications are off on this phone.')).toBeNull();
});
