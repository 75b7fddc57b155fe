import { endpoints } from '@hoa/contract';
import { createCommunity, createResident, createUnit, fillFields, openFromTab, tapButton } from '../support';
import {
  captureOnNarrowPhone,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  LONG_COMMUNITY_NAME,
  NARROW_PHONE,
  requestToJoin,
  test,
} from '../support/screenshots';

test('Settings and EditName', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openFromTab(page, 'More', /^Settings/);
  await captureWithText(page, 'My homes', 'Settings');
  await tapButton(page, /Dana Reyes/);
  await captureWithText(page, 'Save name', 'EditName');
  await fillFields(page, { 'Your name': '' });
  await tapButton(page, 'Save name');
  await captureWithText(page, 'Enter a name.', 'EditName', 'invalid');
  await fillFields(page, { 'Your name': 'Dana Reyes-Hale' });
  await captureSubmitStates(page, 'EditName', endpoints.updateMe, 'Save name');
});

test('ChangePassword', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openFromTab(page, 'More', /^Settings/, 'Password');
  await captureWithText(page, 'Current password', 'ChangePassword');
  await fillFields(page, { 'Current password': 'incorrect', 'New password': 'a new password' });
  await tapButton(page, 'Save password');
  await captureWithText(page, "That isn't your current password.", 'ChangePassword', 'invalid');
  await captureSubmitStates(page, 'ChangePassword', endpoints.setPassword, 'Save password');
});

test('Settings with several homes, and PendingJoins', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  const resident = await createResident(await createUnit(community), { email: 'dana.reyes@example.com' });
  const occupiedUnit = await createUnit(await createCommunity(server, { name: LONG_COMMUNITY_NAME }), {
    label: LONG_ADDRESS,
  });
  await createResident(occupiedUnit);
  await requestToJoin(resident, await createUnit(community, { label: '7A' }));
  await requestToJoin(resident, occupiedUnit);
  const page = await openApp(resident);
  await openFromTab(page, 'More', /^Settings/);
  await captureWithText(page, 'My homes', 'Settings', 'several-homes');
  await tapButton(page, /1 request to join/);
  await captureWithText(page, 'Cancel request', 'PendingJoins');
  await captureOnNarrowPhone(page, 'PendingJoins');
  await tapButton(page, 'Cancel request');
  await captureWithText(page, 'Nothing is waiting.', 'PendingJoins', 'empty');
});

test('DeleteAccount', async ({ openApp, server }) => {
  const community = await createCommunity(server, { founder: { email: 'grace.kim@example.com' } });
  await createResident(await createUnit(community));
  const page = await openApp(community.board);
  await openFromTab(page, 'More', /^Settings/, 'Delete account');
  await captureWithText(page, 'What stays', 'DeleteAccount');
  await tapButton(page, 'Delete my account');
  await captureWithText(page, 'needs at least one board member', 'DeleteAccount', 'error');
  await captureOnNarrowPhone(page, 'DeleteAccount');
  await captureSubmitStates(page, 'DeleteAccount', endpoints.deleteAccount, 'Delete my account');
});

test('Community', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Community',
    endpoint: endpoints.getCommunity,
    navigate: (page) => openFromTab(page, 'More', 'Community'),
    expectedText: 'On for cards',
  }));

test('CommunityEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'More', 'Community', 'Edit');
  await captureWithText(page, 'Save changes', 'CommunityEditor');
  await fillFields(page, { 'Community name': '' });
  await tapButton(page, 'Save changes');
  await captureWithText(page, "Enter your community's name.", 'CommunityEditor', 'invalid');
  await fillFields(page, { 'Community name': 'Maple Court HOA' });
  await captureSubmitStates(page, 'CommunityEditor', endpoints.updateCommunity, 'Save changes');
});

for (const [routeName, expectedText] of [
  ['Settings', 'My homes'],
  ['Community', 'Time zone'],
]) {
  test(`${routeName} with extreme content`, async ({ openApp, server }) => {
    const { community } = await createExtremeCommunity(server);
    const page = await openApp(community.board, NARROW_PHONE);
    await openFromTab(page, 'More', new RegExp(`^${routeName}`));
    await captureWithText(page, expectedText, routeName, 'extreme');
  });
}
