import { endpoints } from '@hoa/contract';
import {
  chooseOption,
  createCommunity,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  openTab,
  tapButton,
} from '../support';
import { createLargeCommunity, LARGE_AMOUNT, LONG_MAILING_ADDRESS } from '../support/ledger';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  test,
} from '../support/screenshots';

const LINK_UNIT_PATH = ['More', /My home/, 'Link my unit'];

for (const [routeName, endpoint, buttonNames, expectedText] of [
  ['MoneyTab', endpoints.listUnits, [], 'Last paid'],
  ['Unit', endpoints.getUnit, [/^7A/, 'Unit details'], 'Residents'],
]) {
  test(routeName, ({ openApp, demo }) =>
    captureQueryStates({
      openApp,
      account: demo.board,
      routeName,
      endpoint,
      navigate: (page) => openFromTab(page, 'Money', ...buttonNames),
      expectedText,
    }),
  );
}

test('MoneyTab with a filter, a search and its menu', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openTab(page, 'Money');
  await openTab(page, /^Credit/);
  await captureWithText(page, /^credit$/, 'MoneyTab', 'credit');
  await fillFields(page, { 'Unit or name': 'Zelda' });
  await captureWithText(page, 'Nothing under', 'MoneyTab', 'no-match-in-filter');
  await tapButton(page, 'Search all units');
  await captureWithText(page, 'Nothing matches', 'MoneyTab', 'no-match');
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Manage dues');
  await captureWithText(page, 'Last paid', 'MoneyTab', 'menu');
});

test('MoneyTab with a long list', async ({ openApp, server }) => {
  const page = await openApp(await createLargeCommunity(server));
  await openTab(page, 'Money');
  await captureLongList(page, 'MoneyTab', /^1[23]\d$/);
});

test('MoneyTab, Unit and LinkUnit with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board);
  await openTab(page, 'Money');
  await expect(getText(page, 'No payments yet')).toBeVisible();
  await captureExtremeContent(page, 'MoneyTab');
  await openFromTab(page, 'Money', /^1428/, 'Unit details');
  await expect(getText(page, 'Add a resident')).toBeVisible();
  await captureExtremeContent(page, 'Unit');
  await tapButton(page, /^This is my home/);
  await expect(page.getByRole('radio')).toBeChecked();
  await captureExtremeContent(page, 'LinkUnit');
  await tapButton(page, /^Link 1428/);
  await chooseOption(page, 'Owner');
  await tapButton(page, /^Link 1428/);
  await captureWithText(page, 'is linked', 'LinkUnit', 'success');
});

test('AddUnits with one unit', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openTab(page, 'Money');
  await captureWithText(page, 'No units yet.', 'MoneyTab', 'empty');
  await tapButton(page, 'Add units');
  await captureWithText(page, 'Street address', 'AddUnits');
  await tapButton(page, 'Add unit');
  await captureWithText(page, 'Enter a unit number', 'AddUnits', 'invalid');
  await fillFields(page, {
    'Unit number or address': LONG_ADDRESS,
    Dues: LARGE_AMOUNT,
    'Street address': LONG_MAILING_ADDRESS,
  });
  await captureExtremeContent(page, 'AddUnits');
  await captureSubmitStates(page, 'AddUnits', endpoints.createUnit, 'Add unit');
});

test('AddUnits with a list, then a Unit without residents', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openFromTab(page, 'Money', 'Add units');
  await openTab(page, 'A list');
  await fillFields(page, { 'Dues for each': '200', Units: `1A, 1B\n2A $175\n${LONG_ADDRESS}` });
  await captureWithText(page, '4 units to add', 'AddUnits', 'list');
  await captureExtremeContent(page, 'AddUnits', 'list');
  await tapButton(page, 'Add these units');
  await captureWithText(page, 'No owner listed', 'AddUnits', 'success');
  await openFromTab(page, 'Money', /^1A/, 'Unit details');
  await captureWithText(page, 'Nobody gets', 'Unit', 'empty');
});

test('ResidentEditor while it loads', async ({ openApp, server }) => {
  const unit = await createUnit(await createCommunity(server));
  await captureQueryStates({
    openApp,
    account: unit.community.board,
    routeName: 'ResidentEditor',
    endpoint: endpoints.getUnit,
    navigate: (page) => openFromTab(page, 'More', /^Members/, /^4B/),
    expectedText: 'Mailing address',
    isForm: true,
  });
});

test('LinkUnit', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  for (const [label, name] of Object.entries({ '1A': 'Grace Kim', '1B': 'Luis Peña', '2A': 'Mai Nguyễn' })) {
    const unit = await createUnit(community, { label });
    await community.board.call(endpoints.createResident, { unitId: unit.id, name });
  }
  await captureQueryStates({
    openApp,
    account: community.board,
    routeName: 'LinkUnit',
    endpoint: endpoints.listUnits,
    navigate: (page) => openFromTab(page, ...LINK_UNIT_PATH),
    expectedText: 'Luis Peña',
  });
  const page = await openApp(community.board);
  await openFromTab(page, ...LINK_UNIT_PATH);
  await fillFields(page, { 'Unit or name': 'Zelda' });
  await captureWithText(page, 'Nothing matches', 'LinkUnit', 'no-match');
  await tapButton(page, 'Clear search');
  await chooseOption(page, /^Unit 1A/);
  await captureWithText(page, 'Link Unit 1A', 'LinkUnit', 'selected');
  await tapButton(page, 'Link Unit 1A');
  await chooseOption(page, /^Grace Kim/);
  await captureWithText(page, 'No e-mail on file', 'LinkUnit', 'identity');
  await captureSubmitStates(page, 'LinkUnit', endpoints.linkMyUnit, 'Link Unit 1A');
});

test('LinkUnit without units', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openFromTab(page, ...LINK_UNIT_PATH);
  await captureWithText(page, 'Add your homes first', 'LinkUnit', 'empty');
});
