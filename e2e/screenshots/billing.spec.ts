import { endpoints } from '@hoa/contract';
import { mapValues } from 'es-toolkit';
import {
  chooseOption,
  createBulkCharge,
  createCommunity,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  tapButton,
} from '../support';
import { LARGE_AMOUNT, LONG_TEXT } from '../support/ledger';
import {
  captureExtremeContent,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

const FORMS = [
  {
    routeName: 'BillingSettings',
    menuLabel: 'Due dates and late fees',
    values: { 'Late fee': '30' },
    extremeValues: { 'Late fee': LARGE_AMOUNT },
    reviewLabel: 'Review changes',
    confirmLabel: 'Save changes',
    endpoint: endpoints.updateBillingSettings,
  },
  {
    routeName: 'BulkDues',
    menuLabel: 'Change dues',
    values: { 'New dues': '215' },
    extremeValues: { 'New dues': '234,567.89' },
    reviewLabel: 'Review the new dues',
    confirmLabel: /^Change dues for/,
    endpoint: endpoints.createBulkDuesChange,
  },
  {
    routeName: 'BulkCharge',
    menuLabel: 'Charge many units',
    values: { 'What is it for?': 'Roof assessment', 'Amount for each unit': '500' },
    extremeValues: { 'What is it for?': LONG_TEXT, 'Amount for each unit': LARGE_AMOUNT },
    reviewLabel: 'Review the total',
    confirmLabel: /^Charge \d/,
    endpoint: endpoints.createBulkCharge,
  },
];

for (const { routeName, menuLabel, values, extremeValues, reviewLabel, confirmLabel, endpoint } of FORMS) {
  const openForm = (page) => openFromTab(page, 'Money', 'Manage dues', menuLabel);

  test(routeName, ({ openApp, demo }) =>
    captureQueryStates({
      openApp,
      account: demo.board,
      routeName,
      isForm: true,
      navigate: openForm,
      endpoint: endpoints.getBillingSettings,
      expectedText: reviewLabel,
    }),
  );

  test(`${routeName} when invalid, under review and submitting`, async ({ openApp, demo }) => {
    const page = await openApp(demo.board);
    await openForm(page);
    await fillFields(
      page,
      mapValues(values, () => ''),
    );
    await tapButton(page, reviewLabel);
    await captureWithText(page, 'Enter an amount', routeName, 'invalid');
    await fillFields(page, values);
    await tapButton(page, reviewLabel);
    await captureWithText(page, confirmLabel, routeName, 'review');
    // Offline there is no preview, so the label has no count.
    await captureSubmitStates(page, routeName, endpoint, /^(Save changes|Change dues|Charge )/);
  });

  test(`${routeName} with extreme content`, async ({ openApp, server }) => {
    const { community } = await createExtremeCommunity(server);
    const page = await openApp(community.board);
    await openForm(page);
    await fillFields(page, extremeValues);
    await captureExtremeContent(page, routeName);
    await tapButton(page, reviewLabel);
    await expect(getText(page, confirmLabel)).toBeVisible();
    await captureExtremeContent(page, routeName, 'review');
    await tapButton(page, confirmLabel);
    await captureWithText(page, 'No payments yet', routeName, 'success');
  });
}

test('BillingSettings for a new community', async ({ openApp, server }) => {
  const unit = await createUnit(await createCommunity(server));
  const page = await openApp(unit.community.board);
  await openFromTab(page, 'Money', 'Manage dues', 'Due dates and late fees');
  await chooseOption(page, 'Quarterly');
  await captureWithText(page, 'When does billing start?', 'BillingSettings', 'new-community');
});

test('BulkCharge with chosen units', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Money', 'Manage dues', 'Charge many units');
  await chooseOption(page, 'Let me choose');
  await page.getByRole('checkbox', { name: /^Unit 2A/ }).click();
  await captureWithText(page, '1 unit', 'BulkCharge', 'choosing');
  await page.getByRole('searchbox').fill('Zelda');
  await captureWithText(page, 'Nothing matches', 'BulkCharge', 'no-match');
});

test('BulkDues with an increase for chosen units', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Money', 'Manage dues', 'Change dues');
  await chooseOption(page, 'Raise by %');
  await fillFields(page, { 'Percent increase': '3.5' });
  await chooseOption(page, 'Let me choose');
  await captureWithText(page, 'Unit 1A', 'BulkDues', 'increase');
  await page.getByRole('checkbox', { name: /^Unit 1A/ }).click();
  await page.getByRole('checkbox', { name: /^Unit 1D/ }).click();
  await tapButton(page, 'Review the new dues');
  await captureWithText(page, 'Change dues for 2 units', 'BulkDues', 'review-chosen');
});

test('BulkCharge that repeats another', async ({ openApp, server }) => {
  const { community } = await createUnit(await createCommunity(server));
  await createBulkCharge(community, { amountCents: 50000, dueDate: '2027-04-09' });
  const page = await openApp(community.board);
  await openFromTab(page, 'Money', 'Manage dues', 'Charge many units');
  await fillFields(page, { 'What is it for?': 'New roof', 'Amount for each unit': '500' });
  await tapButton(page, 'Review the total');
  await captureWithText(page, 'This may be posted already', 'BulkCharge', 'duplicate');
});

test('BulkCharge without units', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openFromTab(page, 'Money', 'Manage dues', 'Charge many units');
  await captureWithText(page, 'Add your homes first', 'BulkCharge', 'empty');
});
