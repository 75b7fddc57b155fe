import path from 'node:path';
import { endpoints } from '@hoa/contract';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  expect,
  getText,
  openFromTab,
  openTab,
  tapButton,
} from '../support';
import {
  captureExtremeContent,
  captureQueryStates,
  captureWithText,
  createExtremeCommunity,
  NARROW_PHONE,
  SCREENSHOT_DIRECTORY,
  test,
} from '../support/screenshots';

function openSettings(page) {
  return openFromTab(page, 'More', /^Settings/, /^Notifications/);
}

/** E-mails and server pages have one color scheme. */
function captureDocument(page, name, state = 'default') {
  return page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${name}--${state}--light.png`),
    fullPage: true,
  });
}

async function showEmail(page, server, account, subjectText) {
  const findEmail = () =>
    server.context.mailer.sentEmails.find(
      ({ to, subject }) => to === account.user.email && subject.includes(subjectText),
    );
  await expect.poll(findEmail).toBeDefined();
  await page.setContent(findEmail().html);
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

test('reminder e-mail and its unsubscribe pages', async ({ page, server }) => {
  const unit = await createUnit(await createCommunity(server));
  const resident = await createResident(unit);
  await createCharge(unit, { dueDate: '2027-02-01' });
  await unit.community.board.call(endpoints.remindUnit, { unitId: unit.id });
  await showEmail(page, server, resident, 'reminder');
  await captureDocument(page, 'Email', 'reminder');
  await page.getByRole('link', { name: /^Unsubscribe/ }).click();
  await expect(getText(page, 'Stop these e-mails?')).toBeVisible();
  await captureDocument(page, 'Unsubscribe');
  await tapButton(page, 'Unsubscribe');
  await expect(getText(page, "You're unsubscribed")).toBeVisible();
  await captureDocument(page, 'Unsubscribe', 'success');
});

test('late fee e-mail', async ({ page, server, request }) => {
  const unit = await createUnit(await createCommunity(server));
  const resident = await createResident(unit);
  await createCharge(unit, { dueDate: '2027-02-01' });
  await request.post(`${server.context.settings.publicUrl}/dev/jobs/late-fees`, { failOnStatusCode: true });
  await showEmail(page, server, resident, 'Late fee');
  await captureDocument(page, 'Email', 'late-fee');
});

test('announcement e-mail on a wide screen', async ({ page, server }) => {
  const { board } = await createCommunity(server);
  await board.call(endpoints.createAnnouncement, {
    title: 'Water off on Thursday morning',
    text: 'The city is replacing a valve. Water will be off from 9 to 11 AM in all buildings.\n\nRun a cold tap for a minute when it comes back.',
  });
  await page.setViewportSize({ width: 720, height: 600 });
  await showEmail(page, server, board, 'Water off');
  await captureDocument(page, 'Email', 'announcement');
});

test('e-mail with extreme content', async ({ page, server }) => {
  const { community, unit, resident } = await createExtremeCommunity(server);
  await community.board.call(endpoints.remindUnit, { unitId: unit.id });
  await page.setViewportSize(NARROW_PHONE.viewport);
  await showEmail(page, server, resident, 'reminder');
  await captureDocument(page, 'Email', 'extreme');
});
