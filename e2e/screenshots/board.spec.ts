import { endpoints } from '@hoa/contract';
import { fillFields, openFromTab, pickDateTime, tapButton } from '../support';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

function openBoard(page) {
  return openFromTab(page, 'More', /^Your board/);
}

test('Board query states', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.tenant,
    routeName: 'Board',
    endpoint: endpoints.getBoard,
    navigate: openBoard,
    expectedText: 'Send an e-mail',
  }));

test('Board without an address', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).resident);
  await openBoard(page);
  await captureWithText(page, 'No e-mail address yet', 'Board', 'no-address');
});

test('OfficeEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openBoard(page);
  await captureWithText(page, 'Add or remove', 'Board', 'manage');
  await tapButton(page, /Sam Okafor/);
  await captureScreen(page, 'OfficeEditor');
  await fillFields(page, { Office: 'Treasurer '.repeat(7) });
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Use at most 60 characters.', 'OfficeEditor', 'invalid');
  await fillFields(page, { Office: 'Secretary' });
  await captureSubmitStates(page, 'OfficeEditor', endpoints.updateBoardMember, 'Save changes');
});

test('OfficeEditor with extreme content, then saved', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).community.board);
  await openBoard(page);
  await tapButton(page, /Maximiliana/);
  await tapButton(page, 'Office: Vice president');
  await pickDateTime(page, 'Term ends', '2029-09-30');
  await captureExtremeContent(page, 'OfficeEditor');
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Until Sep 30, 2029', 'OfficeEditor', 'success');
  await captureExtremeContent(page, 'Board');
});
