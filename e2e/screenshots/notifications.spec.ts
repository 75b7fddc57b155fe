import { endpoints } from '@hoa/contract';
import { createCommunity, createResident, createUnit, getText, openFromTab, openTab } from '../support';
import {
  captureExtremeContent,
  captureQueryStates,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

function openSettings(page) {
  return openFromTab(page, 'More', /^Settings/, /^Notifications/);
}

test('NotificationSettings', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'NotificationSettings',
    endpoint: endpoints.getNotificationPreferences,
    navigate: openSettings,
    expectedText: 'Payment reminders',
  }));

test("NotificationSettings for a board member's e-mails", async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openSettings(page);
  await openTab(page, 'By e-mail');
  await captureWithText(page, 'always e-mailed', 'NotificationSettings', 'email');
});

test('NotificationSettings with the permission denied', async ({ openApp, server }) => {
  const page = await openApp(await createResident(await createUnit(await createCommunity(server))));
  await page.evaluate(() => localStorage.setItem('isPushBlocked', 'true'));
  await openSettings(page);
  await captureWithText(page, 'Notifications are off', 'NotificationSettings', 'permission-denied');
  await captureExtremeContent(page, 'NotificationSettings', 'permission-denied');
});

test('NotificationSettings with extreme content', async ({ openApp, server }) => {
  const { resident } = await createExtremeCommunity(server);
  const page = await openApp(resident);
  await openSettings(page);
  await openTab(page, 'By e-mail');
  await getText(page, 'always e-mailed').waitFor();
  await captureExtremeContent(page, 'NotificationSettings');
});
