import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import {
  chooseOption,
  createBulkCharge,
  createCommunity,
  createUnit,
  fillFields,
  getText,
  openFromTab,
  tapButton,
} from '../support';
import { createExtremeLedger, LONG_TEXT } from '../support/ledger';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureScrolledToText,
  captureSubmitStates,
  captureWithText,
  test,
} from '../support/screenshots';

const SUBMIT_LABEL = /^Void for \d/;
const LONG_LIST_LENGTH = 55;

function openList(page, ...buttonNames) {
  return openFromTab(page, 'Money', 'Manage dues', 'Undo a bill or import', ...buttonNames);
}

test('BulkCharges', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'BulkCharges',
    endpoint: endpoints.listBulkCharges,
    navigate: openList,
    expectedText: 'Balcony repair',
  }));

test('BulkCharges before anything is posted', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openList(page);
  await captureWithText(page, 'Nothing to undo', 'BulkCharges', 'empty');
});

test('BulkCharges with a long list', async ({ openApp, server }) => {
  const { community } = await createUnit(await createCommunity(server));
  for (const index of range(LONG_LIST_LENGTH)) {
    await createBulkCharge(community, { memo: `Water bill ${index + 1}`, amountCents: 4200 + index });
  }
  const page = await openApp(community.board);
  await openList(page);
  await captureLongList(page, 'BulkCharges', /^Water bill 1$/);
});

test('VoidBulkCharge while it loads', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'VoidBulkCharge',
    endpoint: endpoints.getBulkCharge,
    navigate: (page) => openList(page, /^Balcony repair/),
    expectedText: 'Charges removed',
    isForm: true,
  }));

test('VoidBulkCharge for dues, when invalid and while submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Money', /^7A/, /^February dues/, 'Void for every unit');
  await captureWithText(page, 'Say whether', 'VoidBulkCharge', 'dues');
  await chooseOption(page, 'Yes, bill them again');
  await getText(page, 'New February dues').waitFor();
  await captureScrolledToText(page, 'With your reason', 'VoidBulkCharge', 'billed-again');
  await tapButton(page, SUBMIT_LABEL);
  await captureWithText(page, 'Give a reason.', 'VoidBulkCharge', 'invalid');
  await fillFields(page, { Reason: 'Billed at the old rate' });
  await captureSubmitStates(page, 'VoidBulkCharge', endpoints.voidBulkCharge, SUBMIT_LABEL);
});

test('VoidBulkCharge for opening balances', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  const file = new File(
    ['Unit,Owner,Dues,Balance\n1A,Ana Ortiz,200,650\n1B,Luis Peña,200,-75.50'],
    'owners.csv',
  );
  await board.call(endpoints.importRoster, { file });
  const page = await openApp(board);
  await openList(page, /^Opening balances/);
  await captureWithText(page, 'Credits removed', 'VoidBulkCharge', 'opening-balances');
});

test('BulkCharges and VoidBulkCharge with extreme content', async ({ openApp, server }) => {
  const { board, unit } = await createExtremeLedger(server);
  await createBulkCharge(unit.community, { memo: LONG_TEXT, amountCents: 12345678 });
  const page = await openApp(board);
  await openList(page);
  await getText(page, LONG_TEXT).waitFor();
  await captureExtremeContent(page, 'BulkCharges');
  await tapButton(page, /^Resurface/);
  await fillFields(page, { Reason: 'The vote did not pass' });
  await getText(page, 'Charges removed').waitFor();
  await captureExtremeContent(page, 'VoidBulkCharge');
  await tapButton(page, SUBMIT_LABEL);
  await captureWithText(page, /^Void$/, 'VoidBulkCharge', 'success');
});
