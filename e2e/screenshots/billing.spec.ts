import { endpoints } from '@hoa/contract';
import { mapValues } from 'es-toolkit';
import { chooseOption, createCommunity, createUnit, fillFields, tapButton } from '../support';
import { createExtremeCommunity, NARROW_PHONE, test } from '../support/screenshots';
import { captureDuesScreenStates, captureSubmitting, captureWhenVisible, openFromDuesTab } from './dues-tab';

const FORMS = [
  {
    routeName: 'BillingSettings',
    menuLabel: 'Due dates and late fees',
    values: { 'Late fee': '30' },
    reviewLabel: 'Review changes',
    confirmLabel: 'Save changes',
    endpoint: endpoints.updateBillingSettings,
  },
  {
    routeName: 'BulkDues',
    menuLabel: 'Change dues',
    values: { 'New dues': '215' },
    reviewLabel: 'Review the new dues',
    confirmLabel: /^Change dues for/,
    endpoint: endpoints.createBulkDuesChange,
  },
  {
    routeName: 'BulkCharge',
    menuLabel: 'Charge many units',
    values: { 'What is it for?': 'Roof assessment', 'Amount for each unit': '500' },
    reviewLabel: 'Review the total',
    confirmLabel: /^Charge \d/,
    endpoint: endpoints.createBulkCharge,
  },
];

for (const { routeName, menuLabel, values, reviewLabel, confirmLabel, endpoint } of FORMS) {
  const buttonNames = ['Manage dues', menuLabel];

  test(routeName, ({ openApp, demo }) =>
    captureDuesScreenStates({
      openApp,
      demo,
      routeName,
      buttonNames,
      endpoint: endpoints.getBillingSettings,
      expectedText: reviewLabel,
    }),
  );

  test(`${routeName} when invalid, under review and submitting`, async ({ openApp, demo }) => {
    const page = await openApp(demo.community.board);
    await openFromDuesTab(page, buttonNames);
    await fillFields(
      page,
      mapValues(values, () => ''),
    );
    await tapButton(page, reviewLabel);
    await captureWhenVisible(page, 'Enter an amount', routeName, 'invalid');
    await fillFields(page, values);
    await tapButton(page, reviewLabel);
    await captureWhenVisible(page, 'Go back and edit', routeName, 'review');
    await captureSubmitting(page, routeName, endpoint, confirmLabel);
  });

  test(`${routeName} with extreme content`, async ({ openApp, server }) => {
    const { community } = await createExtremeCommunity(server);
    const page = await openApp(community.board, NARROW_PHONE);
    await openFromDuesTab(page, buttonNames);
    await fillFields(page, values);
    await captureWhenVisible(page, reviewLabel, routeName, 'extreme');
    await tapButton(page, reviewLabel);
    await captureWhenVisible(page, 'Go back and edit', routeName, 'extreme-review');
  });
}

test('BillingSettings for a new community', async ({ openApp, server }) => {
  const unit = await createUnit(await createCommunity(server));
  const page = await openApp(unit.community.board);
  await openFromDuesTab(page, ['Manage dues', 'Due dates and late fees']);
  await chooseOption(page, 'Quarterly');
  await captureWhenVisible(page, 'When does billing start?', 'BillingSettings', 'new-community');
});

test('BulkCharge with chosen units', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openFromDuesTab(page, ['Manage dues', 'Charge many units']);
  await chooseOption(page, 'Let me choose');
  await page.getByRole('checkbox', { name: /^Unit 2A/ }).click();
  await captureWhenVisible(page, '1 unit', 'BulkCharge', 'choosing');
});

test('BulkCharge without units', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openFromDuesTab(page, ['Manage dues', 'Charge many units']);
  await captureWhenVisible(page, 'Add your homes first', 'BulkCharge', 'empty');
});
