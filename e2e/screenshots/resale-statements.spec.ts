import { endpoints } from '@hoa/contract';
import { fillFields, getText, openFromTab, pickDateTime, tapButton } from '../support';
import { LARGE_AMOUNT } from '../support/ledger';
import {
  captureExtremeContent,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

function openStatements(page, unitName) {
  return openFromTab(page, 'Money', unitName, 'Unit details', /^Resale statements/);
}

test('ResaleStatements', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'ResaleStatements',
    endpoint: endpoints.listResaleStatements,
    navigate: (page) => openStatements(page, /^3D/),
    expectedText: 'payoff',
  }));

test('NewResaleStatement', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openStatements(page, /^4B/);
  await captureWithText(page, 'No resale statement yet.', 'ResaleStatements', 'empty');
  await tapButton(page, 'Prepare a statement');
  await captureWithText(page, 'Up to 90 days ahead.', 'NewResaleStatement');
  await tapButton(page, 'Review the statement');
  await captureWithText(page, 'Choose a date.', 'NewResaleStatement', 'invalid');
  await pickDateTime(page, 'Closing date', '2027-04-20');
  await tapButton(page, 'Review the statement');
  await captureWithText(page, 'Payoff amount', 'NewResaleStatement', 'review');
  await captureSubmitStates(
    page,
    'NewResaleStatement',
    endpoints.createResaleStatement,
    'Issue the statement',
  );
});

test('both resale screens with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board);
  await openStatements(page, /^1428/);
  await tapButton(page, 'Prepare a statement');
  await pickDateTime(page, 'Closing date', '2027-04-20');
  await fillFields(page, { 'Transfer fee': LARGE_AMOUNT, 'Reserve balance': LARGE_AMOUNT });
  await tapButton(page, 'Review the statement');
  await getText(page, 'Payoff amount').waitFor();
  await captureExtremeContent(page, 'NewResaleStatement');
  await tapButton(page, 'Issue the statement');
  await captureWithText(page, 'Statement issued', 'NewResaleStatement', 'success');
  await tapButton(page, 'Done');
  await getText(page, 'Closing Apr 20').waitFor();
  await captureExtremeContent(page, 'ResaleStatements');
});
