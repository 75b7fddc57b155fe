import { Linking } from 'react-native';
import { links } from '../../src/adapters/links';
import { createDevice, getCurrentRoute, launchApp, restartApp, testOnAndroid } from '../support';

const INVITATION_URL = 'https://hoa.example.com/open/join/K7MP4XQD';
const INVITATION_ROUTE = { name: 'JoinCommunity', params: { inviteCode: 'K7MP4XQD' } };

async function launchWithUrl(url) {
  const device = createDevice({ role: 'resident' });
  device.services.links = links;
  Linking.getInitialURL.mockResolvedValue(url);
  await launchApp(device);
  return device;
}

test.each([
  INVITATION_URL,
  `${INVITATION_URL}?utm_source=mail`,
  'hoaboard://open/join/K7MP4XQD',
  'hoaboard-dev://open/join/K7MP4XQD',
])('%s opens the invitation', async (url) => {
  await launchWithUrl(url);

  expect(getCurrentRoute()).toEqual(INVITATION_ROUTE);
});

// `MainActivity` clears the link of a replayed intent: see `phone-build/prebuild.test.ts`.
testOnAndroid('a recreated activity does not reopen the link of the previous one', async () => {
  const device = await launchWithUrl(INVITATION_URL);
  Linking.getInitialURL.mockResolvedValue(null);

  await restartApp(device);

  expect(getCurrentRoute().name).toBe('HomeTab');
});

testOnAndroid('a second tap on a link opens it in the new activity', async () => {
  const device = await launchWithUrl(INVITATION_URL);

  await restartApp(device);

  expect(getCurrentRoute()).toEqual(INVITATION_ROUTE);
});
