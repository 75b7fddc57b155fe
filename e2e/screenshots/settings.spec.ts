import { endpoints } from '@hoa/contract';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  FACTORY_PASSWORD,
  fillFields,
  getText,
  openFromTab,
  tapButton,
} from '../support';
import { createNumberedUnits, fillEmailCode } from '../support/accounts';
import {
  captureCachedStates,
  captureExtremeContent,
  captureQueryStates,
  captureScrolledToText,
  captureSubmitStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  generateLongEmail,
  LONG_COMMUNITY_NAME,
  requestToJoin,
  test,
} from '../support/screenshots';

const EXTREME_FORMS = {
  EditName: { rowName: /Maximiliana/, submitLabel: 'Save name', successText: 'Name saved.' },
  ChangePassword: {
    rowName: 'Password',
    values: { 'Current password': FACTORY_PASSWORD, 'New password': 'a very long password '.repeat(3) },
    submitLabel: 'Save password',
    successText: 'Password changed.',
  },
  DeleteAccount: {
    rowName: 'Delete account',
    submitLabel: 'Delete my account',
    successText: 'Your account was deleted.',
  },
};

function openSettings(page, ...buttonNames) {
  return openFromTab(page, 'More', /^Settings/, ...buttonNames);
}

test('Settings', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openSettings(page);
  await captureWithText(page, 'My homes', 'Settings');
  await captureCachedStates(page, 'Settings', endpoints.getMe);
});

test('Settings with several homes, and PendingJoins', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  const resident = await createResident(await createUnit(community), {
    email: 'dana.reyes@example.com',
    isEmailVerified: false,
  });
  const occupiedUnit = await createUnit(await createCommunity(server, { name: 'Oak Ridge' }), {
    label: '12',
  });
  await createResident(occupiedUnit);
  await requestToJoin(resident, await createUnit(community, { label: '7A' }));
  await requestToJoin(resident, occupiedUnit);
  const page = await openApp(resident);
  await openSettings(page);
  await captureWithText(page, 'My homes', 'Settings', 'several-homes');
  await tapButton(page, /1 request to join/);
  await captureWithText(page, 'Cancel request', 'PendingJoins');
  await page.context().setOffline(true);
  await captureWithText(page, /^Offline/, 'PendingJoins', 'offline');
  await page.context().setOffline(false);
  await tapButton(page, 'Cancel request');
  await captureWithText(page, 'No requests are waiting.', 'PendingJoins', 'empty');
});

test('Settings and PendingJoins with extreme content', async ({ openApp, server }) => {
  const { resident } = await createExtremeCommunity(server);
  await requestToJoin(resident, (await createExtremeCommunity(server)).unit);
  const page = await openApp(resident);
  await openSettings(page);
  await getText(page, 'My homes').waitFor();
  await captureExtremeContent(page, 'Settings');
  await tapButton(page, /1 request to join/);
  await getText(page, 'Cancel request').waitFor();
  await captureExtremeContent(page, 'PendingJoins');
});

test('EditName', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openSettings(page, /Dana Reyes/);
  await captureWithText(page, 'Save name', 'EditName');
  await fillFields(page, { 'Your name': '' });
  await tapButton(page, 'Save name');
  await captureWithText(page, 'Enter a name.', 'EditName', 'invalid');
  await fillFields(page, { 'Your name': 'Dana Reyes-Hale' });
  await captureSubmitStates(page, 'EditName', endpoints.updateMe, 'Save name');
});

test('ChangePassword', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openSettings(page, 'Password');
  await captureWithText(page, 'Current password', 'ChangePassword');
  await fillFields(page, { 'Current password': 'incorrect', 'New password': 'a new password' });
  await tapButton(page, 'Save password');
  await captureWithText(page, "That isn't your current password.", 'ChangePassword', 'invalid');
  await fillFields(page, { 'Current password': FACTORY_PASSWORD });
  await captureSubmitStates(page, 'ChangePassword', endpoints.setPassword, 'Save password');
});

test('ChangeEmail', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openSettings(page, 'E-mail address');
  await captureWithText(page, 'Use another address', 'ChangeEmail');
  await fillFields(page, { 'New e-mail': 'dana@example.org', 'Your password': 'incorrect' });
  await tapButton(page, 'E-mail me a code');
  await captureWithText(page, "That isn't your password.", 'ChangeEmail', 'invalid');
  await fillFields(page, { 'Your password': FACTORY_PASSWORD });
  await tapButton(page, 'E-mail me a code');
  await captureWithText(page, 'Check your e-mail', 'ChangeEmail', 'code');
  await fillFields(page, { '6-digit code': '48213' });
  await tapButton(page, 'Change my e-mail');
  await captureWithText(page, 'Enter the 6 digits', 'ChangeEmail', 'invalid-code');
  await tapButton(page, 'Correct it');
  await captureSubmitStates(page, 'ChangeEmail', endpoints.requestEmailChange, 'E-mail me a code');
});

test('ChangeEmail with extreme content', async ({ openApp, server }) => {
  const email = generateLongEmail();
  const page = await openApp((await createExtremeCommunity(server)).resident);
  await openSettings(page, 'E-mail address');
  await fillFields(page, { 'New e-mail': email, 'Your password': FACTORY_PASSWORD });
  await captureExtremeContent(page, 'ChangeEmail');
  await tapButton(page, 'E-mail me a code');
  await fillEmailCode(page, server, email);
  await captureExtremeContent(page, 'ChangeEmail', 'code');
  await tapButton(page, 'Change my e-mail');
  await captureWithText(page, 'E-mail address changed.', 'ChangeEmail', 'success');
});

test('ArchiveCommunity', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  await createNumberedUnits(community, 11);
  await createCharge(await createUnit(community));
  await captureQueryStates({
    openApp,
    account: community.board,
    routeName: 'ArchiveCommunity',
    endpoint: endpoints.getArchivePreview,
    navigate: (page) => openSettings(page, 'Archive Maple Court'),
    expectedText: 'What ends',
  });
});

test('ArchiveCommunity when someone has just joined, and while submitting', async ({ openApp, server }) => {
  const community = await createCommunity(server, { founder: { email: 'gkim@example.com' } });
  const page = await openApp(community.board);
  await openSettings(page);
  await captureScrolledToText(page, 'Archive Maple Court', 'Settings', 'only-member');
  await tapButton(page, 'Archive Maple Court');
  await captureSubmitting(page, 'ArchiveCommunity', endpoints.archiveCommunity, 'Archive community');
  await page.context().setOffline(true);
  await createResident(await createUnit(community));
  await page.context().setOffline(false);
  await captureWithText(page, 'Someone else has joined.', 'ArchiveCommunity', 'other-members');
});

test('ArchiveCommunity with extreme content', async ({ openApp, server }) => {
  const community = await createCommunity(server, { name: LONG_COMMUNITY_NAME });
  await createCharge(await createUnit(community), { type: 'other', amountCents: 12345678 });
  const page = await openApp(community.board);
  await openSettings(page, /^Archive /);
  await getText(page, 'What ends').waitFor();
  await captureExtremeContent(page, 'ArchiveCommunity');
  await tapButton(page, 'Archive community');
  await captureWithText(page, 'Join your neighbors', 'ArchiveCommunity', 'success');
});

test('DeleteAccount', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openSettings(page, 'Delete account');
  await captureWithText(page, 'What stays', 'DeleteAccount');
  await captureSubmitStates(page, 'DeleteAccount', endpoints.deleteAccount, 'Delete my account');
});

test('DeleteAccount for the last board member', async ({ openApp, server }) => {
  const community = await createCommunity(server, { founder: { email: 'grace.kim@example.com' } });
  await createResident(await createUnit(community));
  const page = await openApp(community.board);
  await openSettings(page, 'Delete account', 'Delete my account');
  await captureWithText(page, 'needs at least one board member', 'DeleteAccount', 'last-board-member');
});

for (const [routeName, { rowName, values = {}, submitLabel, successText }] of Object.entries(EXTREME_FORMS)) {
  test(`${routeName} with extreme content`, async ({ openApp, server }) => {
    const page = await openApp((await createExtremeCommunity(server)).resident);
    await openSettings(page, rowName);
    await getText(page, submitLabel).waitFor();
    await fillFields(page, values);
    await captureExtremeContent(page, routeName);
    await tapButton(page, submitLabel);
    await captureWithText(page, successText, routeName, 'success');
  });
}
