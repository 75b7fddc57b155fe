import { createCommunity, fillFields, getText, openFromTab, pickDateTime, tapButton } from '../support';
import { createLedger } from '../support/ledger';
import { captureExtremeContent, captureWithText, test } from '../support/screenshots';

const RECORD_PAYMENT_PATH = ['Dues', 'Manage dues', 'Record a payment'];

test('RecordPayment while choosing the unit and its charges', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, ...RECORD_PAYMENT_PATH);
  await captureWithText(page, 'Who paid?', 'RecordPayment', 'units');
  await page.getByRole('searchbox').fill('Zelda');
  await captureWithText(page, 'Nothing matches', 'RecordPayment', 'no-match');
  await tapButton(page, 'Clear search');
  await tapButton(page, /^7A/);
  await fillFields(page, { Amount: '200' });
  await tapButton(page, 'Choose');
  await page.getByRole('checkbox', { name: /^March dues/ }).click();
  await captureWithText(page, 'Pay these first', 'RecordPayment', 'choosing');
  await captureExtremeContent(page, 'RecordPayment', 'choosing');
});

test('RecordPayment after the first check of a batch', async ({ openApp, server }) => {
  const page = await openApp((await createLedger(server)).board);
  await openFromTab(page, ...RECORD_PAYMENT_PATH, /^4B/, 'Save payment');
  await captureWithText(page, /^Paid up$/, 'RecordPayment', 'next-check');
  await captureExtremeContent(page, 'RecordPayment', 'next-check');
});

test('RecordPayment without units', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openFromTab(page, ...RECORD_PAYMENT_PATH);
  await captureWithText(page, 'Add your homes first', 'RecordPayment', 'empty');
});

test('RecordPayment of a check that predates its late fee', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Dues', /^7A/, 'Record payment');
  await pickDateTime(page, 'Date received', '2027-02-10');
  await tapButton(page, /^Date received,/);
  await captureWithText(page, 'This arrived before the late fee.', 'RecordPayment', 'on-time');
});

test('RecordPayment edited after a lost response', async ({ openApp, server }) => {
  const page = await openApp((await createLedger(server)).board);
  await openFromTab(page, 'Dues', /^4B/, 'Record payment');
  await page.route('**/offline-payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tapButton(page, 'Save payment');
  await getText(page, /^Couldn't connect/).waitFor();
  await fillFields(page, { Amount: '150' });
  await tapButton(page, 'Save payment');
  await captureWithText(page, /^Your earlier try went through/, 'RecordPayment', 'already-saved');
});
