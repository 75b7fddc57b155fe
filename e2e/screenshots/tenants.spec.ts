import { endpoints } from '@hoa/contract';
import { createNotice } from '../../apps/server/dev/violation-factories';
import { createResident, createUnit, fillFields, getText, openFromTab, openTab, tapButton } from '../support';
import { LONG_TEXT } from '../support/ledger';
import {
  captureExtremeContent,
  captureScrolledToText,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  LONG_NAME,
  requestToJoin,
  test,
} from '../support/screenshots';
import { buildTrashBinFields, createHousehold } from '../support/violations';

test("a tenant's Home, More and Documents", async ({ openApp, demo }) => {
  const page = await openApp(demo.tenant);
  await captureWithText(page, 'Need a repair?', 'HomeTab', 'tenant');
  await openTab(page, 'More');
  await captureWithText(page, 'Rules, forms and maps', 'MoreTab', 'tenant');
  await tapButton(page, /^Documents/);
  await captureWithText(page, /^Recent$/, 'Documents', 'tenant');
});

test("a tenant's Settings", async ({ openApp, demo }) => {
  const page = await openApp(demo.tenant);
  await openFromTab(page, 'More', /^Settings/);
  await captureScrolledToText(page, "isn't my home", 'Settings', 'tenant');
});

test("a tenant's Home with extreme content", async ({ openApp, server }) => {
  const { unit } = await createExtremeCommunity(server);
  const page = await openApp(await createResident(unit, { name: LONG_NAME, residentType: 'tenant' }));
  await getText(page, 'Need a repair?').waitFor();
  await captureExtremeContent(page, 'HomeTab', 'tenant');
});

test('a tenant under Members', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'More', /^Members/);
  await fillFields(page, { 'Name, unit or e-mail': '7A' });
  await captureWithText(page, 'Jordan Ellis', 'Members', 'tenant');
  await tapButton(page, /Jordan Ellis/);
  await captureScrolledToText(page, 'Remove from the community', 'Person', 'tenant');
});

test('a copy of a Notice for a tenant', async ({ openApp, server }) => {
  const { unit } = await createHousehold(server);
  const tenant = await createResident(unit, { name: 'Jordan Ellis', residentType: 'tenant' });
  const { id: noticeId } = await createNotice(unit, await buildTrashBinFields());
  const boardPage = await openApp(unit.community.board);
  await boardPage.goto(`${boardPage.url()}#/open/record/${unit.community.id}/notice/${noticeId}`);
  await captureScrolledToText(boardPage, 'Has no copy', 'Letter', 'tenant-without-copy');
  await captureExtremeContent(boardPage, 'Letter', 'tenant');
  await tapButton(boardPage, /^Send a copy/);
  await captureScrolledToText(boardPage, 'Copied on', 'Letter', 'tenant-with-copy');

  const tenantPage = await openApp(tenant);
  await tapButton(tenantPage, /Violation notice/);
  await captureWithText(tenantPage, 'This is your copy.', 'Letter', 'tenant');
});

test('notes on a Unit, and UnitNoteEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Money', /^7A/, 'Unit details');
  await captureScrolledToText(page, 'Record a sale', 'Unit', 'notes');
  await tapButton(page, /^Gave Jordan/);
  await captureWithText(page, 'Delete note', 'UnitNoteEditor');
  await fillFields(page, { Note: '' });
  await tapButton(page, 'Save note');
  await captureWithText(page, 'Write the note.', 'UnitNoteEditor', 'invalid');
  await fillFields(page, { Note: 'Jordan returned the second pool key.' });
  await captureSubmitStates(page, 'UnitNoteEditor', endpoints.updateUnitNote, 'Save note');
});

test('UnitNoteEditor with extreme content, then saved', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).community.board);
  await openFromTab(page, 'Money', /^1428/, 'Unit details', /^Add a note/);
  await fillFields(page, { Note: LONG_TEXT });
  await captureExtremeContent(page, 'UnitNoteEditor');
  await tapButton(page, 'Save note');
  await captureWithText(page, 'Note saved.', 'UnitNoteEditor', 'success');
});

test('MyDuesTab with two units', async ({ openApp, server }) => {
  const { unit, resident } = await createHousehold(server);
  await requestToJoin(resident, await createUnit(unit.community, { label: '9C' }));
  const page = await openApp(resident);
  await openTab(page, 'Dues');
  await captureWithText(page, 'No charges or payments yet.', 'MyDuesTab', 'two-units');
});
