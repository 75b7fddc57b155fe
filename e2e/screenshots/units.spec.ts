import { endpoints } from '@hoa/contract';
import { createCommunity, createUnit, fillFields, openFromTab, openTab, tapButton } from '../support';
import {
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

const UNIT_DETAILS = [/^7A/, 'Unit details'];

for (const [routeName, endpoint, buttonNames, expectedText] of [
  ['UnitsTab', endpoints.listUnits, [], 'Last paid'],
  ['Unit', endpoints.getUnit, UNIT_DETAILS, 'Residents'],
]) {
  test(routeName, ({ openApp, demo }) =>
    captureQueryStates({
      openApp,
      account: demo.board,
      routeName,
      endpoint,
      navigate: (page) => openFromTab(page, 'Dues', ...buttonNames),
      expectedText,
    }),
  );
}

test('UnitsTab with its menu open', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Dues', 'Manage dues');
  await captureWithText(page, 'Charge many units', 'UnitsTab', 'menu');
});

test('UnitsTab and Unit with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board, NARROW_PHONE);
  await openTab(page, 'Dues');
  await captureWithText(page, 'No payments yet', 'UnitsTab', 'extreme');
  await openFromTab(page, 'Dues', /^1428/, 'Unit details');
  await captureWithText(page, 'Residents', 'Unit', 'extreme');
});

test('AddUnits with one unit', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openTab(page, 'Dues');
  await captureWithText(page, 'No units yet.', 'UnitsTab', 'empty');
  await tapButton(page, 'Add units');
  await captureWithText(page, 'Street address', 'AddUnits');
  await tapButton(page, 'Add unit');
  await captureWithText(page, 'Enter a unit number', 'AddUnits', 'invalid');
  await fillFields(page, { 'Unit number or address': '4B', Dues: '200' });
  await captureSubmitStates(page, 'AddUnits', endpoints.createUnit, 'Add unit');
});

test('AddUnits with a list', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openFromTab(page, 'Dues', 'Add units');
  await openTab(page, 'A list');
  await fillFields(page, { Units: '1A, 1B, 1C\n2A $175', 'Dues for each': '200' });
  await captureWithText(page, '4 units to add', 'AddUnits', 'list');
  await tapButton(page, 'Add these units');
  await captureWithText(page, 'No owner listed', 'AddUnits', 'list-success');
});

test('UnitEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Dues', ...UNIT_DETAILS, 'Edit');
  await captureWithText(page, 'Street address', 'UnitEditor');
  await fillFields(page, { 'Unit number or address': '4B' });
  await tapButton(page, 'Save');
  await captureWithText(page, 'already on the list', 'UnitEditor', 'invalid');
  await captureSubmitStates(page, 'UnitEditor', endpoints.updateUnit, 'Save');
});

test('ResidentEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Dues', ...UNIT_DETAILS, /^Ana Ortiz/);
  await captureWithText(page, 'Mailing address', 'ResidentEditor');
  await fillFields(page, { 'E-mail': 'ana@example' });
  await tapButton(page, 'Save');
  await captureWithText(page, 'Enter an e-mail address', 'ResidentEditor', 'invalid');
  await fillFields(page, { 'E-mail': 'ana@example.com' });
  await captureSubmitStates(page, 'ResidentEditor', endpoints.updateResident, 'Save');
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
    navigate: (page) => openFromTab(page, 'More', /My home/, 'Link my unit'),
    expectedText: 'Luis Peña',
  });
  const page = await openApp(community.board);
  await openFromTab(page, 'Dues', /^1A/, 'Unit details', 'This is my home');
  await captureWithText(page, 'Luis Peña', 'LinkUnit', 'selected');
  await captureSubmitStates(page, 'LinkUnit', endpoints.linkMyUnit, 'Link Unit 1A');
});

test('UnitsTab with a search that matches nothing', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openTab(page, 'Dues');
  await fillFields(page, { 'Unit or name': 'Zelda' });
  await captureWithText(page, 'Nothing matches', 'UnitsTab', 'no-matches');
});
