import { endpoints, NOTIFICATION_KIND_LABELS } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { launchWithMeeting } from '../governance/meetings/support';
import {
  createDevice,
  flushPendingWork,
  getSwitchValue,
  launchApp,
  pressButton,
  setSwitch,
  testOnAndroid,
} from '../support';

testOnAndroid('a menu runs its action without waiting for a dismissal event', async () => {
  const documentId = '00000000-0000-4000-8000-0000000000d2';
  await launchWithMeeting('Meeting', { status: 'published', documentId });
  await pressButton('Manage meeting');

  await pressButton(/^Withdraw/);

  expect(await screen.findByLabelText('What was wrong?')).toBeOnTheScreen();
});

test('a switch shows its new value', async () => {
  const device = createDevice({ role: 'board' });
  const preferences = [{ kind: 'dues', channel: 'push', isEnabled: true }];
  device.server.setResponse(endpoints.getNotificationPreferences, { preferences });
  device.server.setNoResponse(endpoints.setNotificationPreference);
  await launchApp(device, 'NotificationSettings');
  await flushPendingWork();

  await setSwitch(NOTIFICATION_KIND_LABELS.dues, false);

  expect(getSwitchValue(NOTIFICATION_KIND_LABELS.dues)).toBe(false);
});
