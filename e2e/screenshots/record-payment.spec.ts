import { endpoints } from '@hoa/contract';
import { createCommunity, fillFields, getText, openFromTab, pickDateTime, tapButton } from '../support';
import { createLedger } from '../support/ledger';
import {
  captureExtremeContent,
  captureScrolledToText,
  captureWithText,
  interceptEndpoint,
  test,
} from '../support/screenshots';

const RECORD_PAYMENT_PATH = ['Money', 'Manage dues', 'Record a payment'];

test('RecordPayment while choosing the unit and its charges', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, ...RECORD_PAYMENT_PATH);
  await captureWithText(page, 'Who paid?', 'RecordPayment', 'units');
  await page.getByRole('searchbox').fill('Zelda');
  await captureWithText(page, 'Nothing matches', 'RecordPayment', 'no-match');
  await tapButton(page, 'Clear search');
  await tapButton(page, /^7A/);
  await fillFields(page, { Amount: '200' });
  await tapButton(page, 'Choose what it pays first');
  await page.getByRole('checkbox', { name: /^March dues/ }).click();
  await captureWithText(page, /^Balance after this/, 'RecordPayment', 'choosing');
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
  await openFromTab(page, 'Money', /^7A/, 'Record payment');
  await pickDateTime(page, 'Date received', '2027-02-10');
  await tapButton(page, /^Date received,/);
  await getText(page, 'Late fee for February dues removed').waitFor();
  await captureScrolledToText(page, 'in full', 'RecordPayment', 'on-time');
});

test('RecordPayment of an assessment that is not due', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, ...RECORD_PAYMENT_PATH);
  await page.getByRole('searchbox').fill('8C');
  await tapButton(page, /^8C/);
  await fillFields(page, { Amount: '1,500' });
  await captureWithText(page, 'Balance after this: $0.00', 'RecordPayment', 'later-charge');
});

test('RecordPayment when its preview fails', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await interceptEndpoint(page, endpoints.previewOfflinePayment, 500);
  await openFromTab(page, 'Money', /^7A/, 'Record payment');
  await captureScrolledToText(page, 'Retry', 'RecordPayment', 'preview-error');
});

test('RecordPayment edited after a lost response', async ({ openApp, server }) => {
  const page = await openApp((await createLedger(server)).board);
  await openFromTab(page, 'Money', /^4B/, 'Record payment');
  await page.route('**/offline-payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tapButton(page, 'Save payment');
  await getText(page, /^Couldn't connect/).waitFor();
  await fillFields(page, { Amount: '150' });
  await tapButton(page, 'Save payment');
  await captureWithText(page, /^Your earlier try went through/, 'RecordPayment', 'already-saved');
});
