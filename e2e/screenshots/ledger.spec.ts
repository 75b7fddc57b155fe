import { endpoints } from '@hoa/contract';
import { TEST_NUMBERS } from '../../apps/server/dev/fakes/test-payment-methods';
import { payOnline } from '../../apps/server/dev/payment-factories';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  openTab,
  recordCheck,
  tapButton,
} from '../support';
import { createExtremeLedger, createLedger, createLongLedger } from '../support/ledger';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureWithText,
  test,
} from '../support/screenshots';

test('MyDuesTab', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'MyDuesTab',
    endpoint: endpoints.getLedger,
    navigate: (page) => openTab(page, 'Dues'),
    expectedText: 'March dues',
  }));

for (const [routeName, endpoint, buttonNames, expectedText] of [
  ['Ledger', endpoints.getLedger, [], 'February dues'],
  ['LedgerEntry', endpoints.getLedgerEntry, [/^Payment/], 'What it paid'],
]) {
  test(routeName, ({ openApp, demo }) =>
    captureQueryStates({
      openApp,
      account: demo.board,
      routeName,
      endpoint,
      navigate: (page) => openFromTab(page, 'Money', /^4B/, ...buttonNames),
      expectedText,
    }),
  );

  test(`${routeName} with extreme content`, async ({ openApp, server }) => {
    const page = await openApp((await createExtremeLedger(server)).board);
    await openFromTab(page, 'Money', /^1428/, ...buttonNames);
    await expect(getText(page, expectedText)).toBeVisible();
    await captureExtremeContent(page, routeName);
  });
}

test('MyDuesTab with extreme content', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeLedger(server)).resident);
  await openTab(page, 'Dues');
  await expect(getText(page, 'December dues')).toBeVisible();
  await captureExtremeContent(page, 'MyDuesTab');
});

test('MyDuesTab with a processing bank payment', async ({ openApp, server }) => {
  const { unit, resident } = await createLedger(server);
  await payOnline(unit, resident, { testNumber: TEST_NUMBERS.approvedBank });
  const page = await openApp(resident);
  await openTab(page, 'Dues');
  await captureWithText(page, 'March dues', 'MyDuesTab', 'processing');
});

for (const [routeName, role, buttonNames] of [
  ['Ledger', 'board', [/^4B/]],
  ['MyDuesTab', 'resident', []],
]) {
  test(`${routeName} without entries`, async ({ openApp, server }) => {
    const unit = await createUnit(await createCommunity(server));
    const accounts = { board: unit.community.board, resident: await createResident(unit) };
    const page = await openApp(accounts[role]);
    await openFromTab(page, role === 'board' ? 'Money' : 'Dues', ...buttonNames);
    await captureWithText(page, 'No charges or payments yet.', routeName, 'empty');
  });

  test(`${routeName} with a long list`, async ({ openApp, server }) => {
    const page = await openApp((await createLongLedger(server))[role]);
    await openFromTab(page, role === 'board' ? 'Money' : 'Dues', ...buttonNames);
    await captureLongList(page, routeName, /^\w+ 2024$/);
  });
}

test('Ledger of a former owner', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openTab(page, 'Money');
  await fillFields(page, { 'Unit or name': '9B' });
  await openFromTab(page, 'Money', /^9B/, 'Unit details', /^Irene Kowalski/);
  await captureWithText(page, /^Sold \w+ \d+, \d+$/, 'Ledger', 'former-owner');
});

test('Ledger and LedgerEntry after corrections', async ({ openApp, server }) => {
  const { board, unit, resident } = await createLedger(server);
  const { entryId } = await payOnline(unit, resident);
  await board.call(endpoints.refundPayment, { entryId, amountCents: 20000, reason: 'Also paid by check' });
  const check = await recordCheck(unit, {
    amountCents: 20000,
    receivedOn: '2027-03-10',
    checkNumber: '1043',
  });
  await board.call(endpoints.reversePayment, { entryId: check.id, reason: 'Insufficient funds' });
  const fine = await createCharge(unit, { type: 'fine', amountCents: 5000 });
  await board.call(endpoints.voidLedgerEntry, { entryId: fine.id, reason: 'Fixed in time' });
  const page = await openApp(board);
  await openFromTab(page, 'Money', /^4B/);
  await captureWithText(page, 'Returned check', 'Ledger', 'corrections');
  await tapButton(page, /^Payment.*Visa/);
  await captureWithText(page, 'Related', 'LedgerEntry', 'refunded');
});

test('LedgerEntry of overdue dues', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Money', /^7A/, /^February dues/);
  await captureWithText(page, 'Related', 'LedgerEntry', 'overdue');
});
