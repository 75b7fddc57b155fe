import { endpoints } from '@hoa/contract';
import {
  chooseOption,
  createCommunity,
  createUnit,
  createUser,
  fillFields,
  getText,
  openFromTab,
  openTab,
  tapButton,
} from '../support';
import { createNumberedUnits } from '../support/accounts';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  generateLongEmail,
  LONG_NAME,
  requestToJoin,
  test,
} from '../support/screenshots';

const OWNER_NAMES = ['Harriet Lowell', 'Omar Haddad', 'Mai Nguyễn', 'Walter Boyd', 'Priya Nair'];

const QUERY_SCREENS = [
  { routeName: 'Members', endpoint: endpoints.listPeople, buttonNames: [], expectedText: 'Invite neighbors' },
  {
    routeName: 'Person',
    endpoint: endpoints.getPerson,
    buttonNames: [/Luis Peña|1428 North/],
    expectedText: 'Promote to the board',
  },
  {
    routeName: 'JoinRequests',
    endpoint: endpoints.listJoinRequests,
    buttonNames: [/request to join/],
    expectedText: 'Owner on file',
  },
];

function openMembers(page, ...buttonNames) {
  return openFromTab(page, 'More', /^Members/, ...buttonNames);
}

/** Members would cache the response that Invite shows, so this goes through an empty list of requests. */
async function openInviteWithoutCache(page) {
  await page.route('**/join-requests', (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await tapButton(page, /^1 request to join/);
  await tapButton(page, 'Invite neighbors');
}

async function createOwnedUnits(community, unitCount) {
  const { database } = community.server.context;
  await createNumberedUnits(community, unitCount);
  const ownerships = await database
    .selectFrom('ownerships')
    .select(['id as ownershipId', 'communityId'])
    .where('communityId', '=', community.id)
    .execute();
  const residents = ownerships.map((ownership, index) => ({
    ...ownership,
    name: OWNER_NAMES[index % OWNER_NAMES.length],
  }));
  await database.insertInto('residents').values(residents).execute();
}

for (const { buttonNames, ...screen } of QUERY_SCREENS) {
  const navigate = (page) => openMembers(page, ...buttonNames);

  test(screen.routeName, ({ openApp, demo }) =>
    captureQueryStates({ ...screen, openApp, account: demo.board, navigate }),
  );

  test(`${screen.routeName} with extreme content`, async ({ openApp, server }) => {
    const { community, unit } = await createExtremeCommunity(server);
    const userFields = { name: LONG_NAME, email: generateLongEmail(), isEmailVerified: false };
    await requestToJoin(await createUser(server, userFields), unit);
    const page = await openApp(community.board);
    await navigate(page);
    await getText(page, screen.expectedText).waitFor();
    await captureExtremeContent(page, screen.routeName);
  });
}

test('Members with 1,000 units', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  await createOwnedUnits(community, 1000);
  const page = await openApp(community.board);
  await openMembers(page);
  await fillFields(page, { 'Name, unit or e-mail': 'Zed' });
  await captureWithText(page, 'Nothing matches', 'Members', 'no-match');
  await tapButton(page, 'Clear search');
  await captureLongList(page, 'Members', /^[1-9][2-9]\d$/);
});

test('Members and Invite in a new community', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openMembers(page);
  await openTab(page, 'Not on the app 0');
  await captureWithText(page, 'Everyone has the app.', 'Members', 'empty');
  await tapButton(page, /^Invite neighbors/);
  await captureWithText(page, 'nobody to invite', 'Invite', 'empty');
  await captureExtremeContent(page, 'Invite');
  await tapButton(page, /^Get a new code/);
  await captureWithText(page, 'The new code is', 'Invite', 'success');
});

test('Invite', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Invite',
    endpoint: endpoints.getMemberSummary,
    navigate: openInviteWithoutCache,
    expectedText: 'Share invite',
  }));

test('Person who is not on the app', async ({ openApp, server }) => {
  const { id: unitId, community } = await createUnit(await createCommunity(server));
  await createUnit(community, { label: '7A' });
  await community.board.call(endpoints.createResident, {
    unitId,
    name: 'Harriet Lowell',
    email: 'harriet@example.com',
    phone: '(614) 555-0102',
  });
  const page = await openApp(community.board);
  await openMembers(page);
  await captureWithText(page, 'No owner listed', 'Members', 'no-owner');
  await tapButton(page, /Harriet Lowell/);
  await captureWithText(page, 'E-mail an invitation', 'Person', 'not-on-app');
  await tapButton(page, 'E-mail an invitation');
  await captureWithText(page, 'E-mail the invitation again', 'Person', 'success');
  await getText(page, 'Sending 1 invitation.').waitFor({ state: 'hidden' });
  await captureSubmitting(page, 'Person', endpoints.sendInvitations, 'E-mail the invitation again');
});

test('JoinRequests while declining', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openMembers(page, /request to join/);
  await captureSubmitting(page, 'JoinRequests', endpoints.declineJoinRequest, /^Decline/);
});

test('ApproveJoin', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openMembers(page, /request to join/, /^Approve/);
  await captureWithText(page, 'No e-mail on file', 'ApproveJoin');
  await tapButton(page, 'Approve');
  await captureWithText(page, 'Choose one.', 'ApproveJoin', 'invalid');
  await chooseOption(page, /^Walter Boyd/);
  await captureSubmitStates(page, 'ApproveJoin', endpoints.approveJoinRequest, 'Approve');
});

test('ApproveJoin with extreme content', async ({ openApp, server }) => {
  const { community, unit } = await createExtremeCommunity(server);
  await community.board.call(endpoints.createResident, {
    unitId: unit.id,
    name: LONG_NAME,
    email: generateLongEmail(),
  });
  const userFields = { name: LONG_NAME, email: generateLongEmail(), isEmailVerified: false };
  await requestToJoin(await createUser(server, userFields), unit);
  const page = await openApp(community.board);
  await openMembers(page, /request to join/, /^Approve/);
  await chooseOption(page, /^Maximiliana/);
  await captureExtremeContent(page, 'ApproveJoin');
});

test('JoinRequests after approving the last one', async ({ openApp, server }) => {
  const unit = await createUnit(await createCommunity(server));
  await unit.community.board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Marco Reyes',
    email: 'reyes.family@example.com',
  });
  await requestToJoin(
    await createUser(server, { name: 'Marco Reyes', email: 'marco.reyes@example.com' }),
    unit,
  );
  const page = await openApp(unit.community.board);
  await openMembers(page, /request to join/, /^Approve/);
  await chooseOption(page, /^Marco Reyes/);
  await chooseOption(page, /^marco.reyes@/);
  await captureScreen(page, 'ApproveJoin', 'other-address');
  await tapButton(page, 'Approve');
  await captureWithText(page, 'Nobody is waiting', 'ApproveJoin', 'success');
  await captureScreen(page, 'JoinRequests', 'success');
  await getText(page, 'Marco Reyes joined').waitFor({ state: 'hidden' });
  await captureScreen(page, 'JoinRequests', 'empty');
});
