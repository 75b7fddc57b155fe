import { endpoints } from '@hoa/contract';
import { createCommunity, createUnit, createUser, fillFields, openFromTab, tapButton } from '../support';
import {
  captureCachedStates,
  captureOnNarrowPhone,
  captureQueryStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  LONG_NAME,
  NARROW_PHONE,
  requestToJoin,
  test,
} from '../support/screenshots';

const QUERY_SCREENS = [
  { routeName: 'Members', endpoint: endpoints.listPeople, buttonNames: [], expectedText: '1 join request' },
  {
    routeName: 'Person',
    endpoint: endpoints.getPerson,
    buttonNames: [/Luis Peña/],
    expectedText: 'Promote to the board',
  },
  {
    routeName: 'JoinRequests',
    endpoint: endpoints.listJoinRequests,
    buttonNames: [/join request/],
    expectedText: 'Approve',
  },
];

for (const { buttonNames, ...screen } of QUERY_SCREENS) {
  test(screen.routeName, ({ openApp, demo }) =>
    captureQueryStates({
      ...screen,
      openApp,
      account: demo.board,
      navigate: (page) => openFromTab(page, 'More', 'Members', ...buttonNames),
    }),
  );
}

test('Members with a search, and a Person who is not on the app', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'More', 'Members');
  await fillFields(page, { 'Name, unit or e-mail': 'Zed' });
  await captureWithText(page, 'Nothing matches', 'Members', 'no-matches');
  await tapButton(page, 'Clear search');
  await tapButton(page, /Harriet Lowell/);
  await captureWithText(page, 'E-mail an invitation', 'Person', 'not-on-app');
});

test('Members with a unit that has no owner', async ({ openApp, server }) => {
  const { community } = await createUnit(await createCommunity(server));
  const page = await openApp(community.board);
  await openFromTab(page, 'More', 'Members');
  await captureWithText(page, 'No owner listed', 'Members', 'no-owner');
});

test('Invite', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'More', 'Members', /Invite neighbors/);
  await captureWithText(page, 'Share invite', 'Invite');
  await captureCachedStates(page, 'Invite', endpoints.getMemberSummary);
});

test('Invite in a new community', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openFromTab(page, 'More', 'Members', /Invite neighbors/);
  await captureWithText(page, 'Import an owner list', 'Invite', 'empty');
  await captureOnNarrowPhone(page, 'Invite');
});

test('Members and Person with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board, NARROW_PHONE);
  await openFromTab(page, 'More', 'Members');
  await captureWithText(page, 'Invite neighbors', 'Members', 'extreme');
  await tapButton(page, /1428 North/);
  await captureWithText(page, 'Edit contact details', 'Person', 'extreme');
});

test('JoinRequests with extreme content, then empty', async ({ openApp, server }) => {
  const { community, unit } = await createExtremeCommunity(server);
  await requestToJoin(await createUser(server, { name: LONG_NAME, isEmailVerified: false }), unit);
  const page = await openApp(community.board, NARROW_PHONE);
  await openFromTab(page, 'More', 'Members', /join request/);
  await captureWithText(page, 'Owner on file', 'JoinRequests', 'extreme');
  await tapButton(page, 'Approve');
  await captureWithText(page, 'Nobody is waiting', 'JoinRequests', 'empty');
});

test('JoinRequests while approving', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'More', 'Members', /join request/);
  await captureSubmitting(page, 'JoinRequests', endpoints.approveJoinRequest, 'Approve');
});
