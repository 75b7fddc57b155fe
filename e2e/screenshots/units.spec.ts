import { endpoints } from '@hoa/contract';
import { createCommunity, createUnit, fillFields, openTab, tapButton } from '../support';
import { createExtremeCommunity, NARROW_PHONE, test } from '../support/screenshots';
import { captureDuesScreenStates, captureSubmitting, captureWhenVisible, openFromDuesTab } from './dues-tab';

const UNIT_DETAILS = [/^7A/, 'Unit details'];

for (const [routeName, endpoint, buttonNames, expectedText] of [
  ['UnitsTab', endpoints.listUnits, [], 'Last paid'],
  ['Unit', endpoints.getUnit, UNIT_DETAILS, 'Residents'],
]) {
  test(routeName, ({ openApp, demo }) =>
    captureDuesScreenStates({ openApp, demo, routeName, endpoint, buttonNames, expectedText }),
  );
}

test('UnitsTab with its menu open', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openFromDuesTab(page, ['Manage dues']);
  await captureWhenVisible(page, 'Charge many units', 'UnitsTab', 'menu');
});

test('UnitsTab and Unit with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board, NARROW_PHONE);
  await openTab(page, 'Dues');
  await captureWhenVisible(page, 'No payments yet', 'UnitsTab', 'extreme');
  await openFromDuesTab(page, [/^1428/, 'Unit details']);
  await captureWhenVisible(page, 'Residents', 'Unit', 'extreme');
});

test('AddUnits with one unit', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openTab(page, 'Dues');
  await captureWhenVisible(page, 'No units yet.', 'UnitsTab', 'empty');
  await tapButton(page, 'Add units');
  await captureWhenVisible(page, 'Street address', 'AddUnits');
  await tapButton(page, 'Add unit');
  await captureWhenVisible(page, 'Enter a unit number', 'AddUnits', 'invalid');
  await fillFields(page, { 'Unit number or address': '4B', Dues: '200' });
  await captureSubmitting(page, 'AddUnits', endpoints.createUnit, 'Add unit');
});

test('AddUnits with a list', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openFromDuesTab(page, ['Add units']);
  await openTab(page, 'A list');
  await fillFields(page, { Units: '1A, 1B, 1C\n2A $175', 'Dues for each': '200' });
  await captureWhenVisible(page, '4 units to add', 'AddUnits', 'list');
  await tapButton(page, 'Add these units');
  await captureWhenVisible(page, 'No owner listed', 'AddUnits', 'success');
});

test('UnitEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openFromDuesTab(page, [...UNIT_DETAILS, 'Edit']);
  await captureWhenVisible(page, 'Street address', 'UnitEditor');
  await fillFields(page, { 'Unit number or address': '4B' });
  await tapButton(page, 'Save');
  await captureWhenVisible(page, 'already on the list', 'UnitEditor', 'invalid');
  await captureSubmitting(page, 'UnitEditor', endpoints.updateUnit, 'Save');
});

test('ResidentEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openFromDuesTab(page, [...UNIT_DETAILS, /^Ana Ortiz/]);
  await captureWhenVisible(page, 'Mailing address', 'ResidentEditor');
  await fillFields(page, { 'E-mail': 'ana@example' });
  await tapButton(page, 'Save');
  await captureWhenVisible(page, 'Enter an e-mail address', 'ResidentEditor', 'invalid');
  await fillFields(page, { 'E-mail': 'ana@example.com' });
  await captureSubmitting(page, 'ResidentEditor', endpoints.updateResident, 'Save');
});

test('LinkUnit', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  for (const [label, name] of Object.entries({ '1A': 'Grace Kim', '1B': 'Luis Peña', '2A': 'Mai Nguyễn' })) {
    const unit = await createUnit(community, { label });
    await community.board.call(endpoints.createResident, { unitId: unit.id, name });
  }
  const page = await openApp(community.board);
  await openFromDuesTab(page, [/^1A/, 'Unit details', 'This is my home']);
  await captureWhenVisible(page, 'Luis Peña', 'LinkUnit');
  await captureSubmitting(page, 'LinkUnit', endpoints.linkMyUnit, 'Link Unit 1A');
});
