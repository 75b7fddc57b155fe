import { endpoints } from '@hoa/contract';
import {
  createCommunity,
  createDuesChange,
  expect,
  fillFields,
  getText,
  openFromTab,
  openTab,
  tapButton,
} from '../support';
import { LONG_TEXT } from '../support/ledger';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScrolledToText,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  test,
} from '../support/screenshots';

const CANCEL_LABEL = 'Cancel the new dues';

const openChange = (page) => openFromTab(page, 'Money', /^New dues from/);
const openShares = (page) => openFromTab(page, 'More', /^Community/, /^Shares/);

test('DuesChange', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'DuesChange',
    navigate: openChange,
    endpoint: endpoints.getDuesChange,
    expectedText: 'Scheduled',
  }));

test('CancelDuesChange', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openChange(page);
  await tapButton(page, 'Cancel this change');
  await captureWithText(page, 'Owners get a letter', 'CancelDuesChange');
  await tapButton(page, CANCEL_LABEL);
  await page.getByRole('alert').first().waitFor();
  await captureWithText(page, 'Reason', 'CancelDuesChange', 'invalid');
  await fillFields(page, { Reason: 'The contract fell through' });
  await captureSubmitStates(page, 'CancelDuesChange', endpoints.cancelDuesChange, CANCEL_LABEL);
});

test('DuesChange and CancelDuesChange with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  await createDuesChange(community, { duesCents: 23456789, note: LONG_TEXT });
  const page = await openApp(community.board);
  await openChange(page);
  await expect(getText(page, 'Scheduled')).toBeVisible();
  await captureExtremeContent(page, 'DuesChange');
  await tapButton(page, 'Cancel this change');
  await fillFields(page, { Reason: LONG_TEXT });
  await captureExtremeContent(page, 'CancelDuesChange');
  await tapButton(page, CANCEL_LABEL);
  await captureWithText(page, "This change won't happen.", 'CancelDuesChange', 'success');
});

test('BulkDues for one unit, with its letter', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openChange(page);
  await tapButton(page, /Dana and Marco Reyes/);
  await captureWithText(page, 'Change its dues', 'Unit', 'scheduled-dues');
  await tapButton(page, 'Change its dues');
  await fillFields(page, { 'New dues': '205' });
  await tapButton(page, /^First due date,/);
  await captureWithText(page, 'Start with the dues of', 'BulkDues', 'choosing-date');
  await tapButton(page, 'Review the new dues');
  await captureWithText(page, 'Another change starts', 'BulkDues', 'review-one-unit');
  await tapButton(page, 'Read it');
  await captureScrolledToText(page, 'This is the letter to', 'BulkDues', 'letter');
});

test('Dues with what is coming up', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openTab(page, 'Dues');
  await captureWithText(page, 'Coming up', 'MyDuesTab', 'coming-up');
});

test('Shares', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Shares',
    isForm: true,
    navigate: openShares,
    endpoint: endpoints.getShares,
    expectedText: 'Total 100%',
  }));

test('Shares when invalid and submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openShares(page);
  await fillFields(page, { 'Share of Unit 1A': '1/32', 'Share of Unit 1B': 'two' });
  await tapButton(page, 'Save shares');
  await captureWithText(page, 'Enter a share like', 'Shares', 'invalid');
  await tapButton(page, 'All equal');
  await captureSubmitStates(page, 'Shares', endpoints.updateShares, 'Save shares');
});

test('Shares with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board);
  await openShares(page);
  await fillFields(page, { [`Share of ${LONG_ADDRESS}`]: '99.999999%' });
  await captureExtremeContent(page, 'Shares');
  await tapButton(page, 'Save shares');
  await captureWithText(page, 'Shares saved.', 'Shares', 'success');
});

test('Shares without units', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openShares(page);
  await captureWithText(page, 'Add your homes first', 'Shares', 'empty');
});
