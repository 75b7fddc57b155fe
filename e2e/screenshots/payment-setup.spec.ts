import { endpoints } from '@hoa/contract';
import { enrollInAutopay } from '../../apps/server/dev/payment-factories';
import {
  createCommunity,
  createResident,
  createUnit,
  expect,
  getText,
  openFromTab,
  tapButton,
} from '../support';
import { chooseDeclinedCard, overrideResponse } from '../support/payments';
import {
  captureExtremeContent,
  captureQueryStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

function openAutopay(page) {
  return openFromTab(page, 'Dues', /(Set up|Manage)$/);
}

function openOnlinePayments(page) {
  return openFromTab(page, 'More', /^Community/, /^Online payments/);
}

async function openWithStatus(page, status) {
  await overrideResponse(page, '/payment-account', { status });
  await openOnlinePayments(page);
}

test('Autopay', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'Autopay',
    endpoint: endpoints.getAutopay,
    navigate: openAutopay,
    expectedText: 'What you agree to',
  }));

test('Autopay while submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openAutopay(page);
  await captureSubmitting(page, 'Autopay', endpoints.createAutopaySetup, 'Agree and continue');
});

test('Autopay turned on and off', async ({ openApp, server }) => {
  const page = await openApp(await createResident(await createUnit(await createCommunity(server))));
  await openAutopay(page);
  await tapButton(page, 'Agree and continue');
  await chooseDeclinedCard(page);
  await tapButton(page, 'Save for autopay');
  await captureWithText(page, 'Your card was declined.', 'Autopay', 'declined');
  await tapButton(page, 'Agree and continue');
  await tapButton(page, 'Save for autopay');
  await captureWithText(page, 'Agreed on', 'Autopay', 'success');
  await tapButton(page, 'Turn off autopay');
  await captureWithText(page, 'What you agree to', 'Autopay', 'turned-off');
});

test('Autopay with extreme content', async ({ openApp, server }) => {
  const { unit, resident } = await createExtremeCommunity(server);
  await enrollInAutopay(unit, resident);
  const page = await openApp(resident);
  await openAutopay(page);
  await expect(getText(page, 'Agreed on')).toBeVisible();
  await captureExtremeContent(page, 'Autopay');
});

test('OnlinePayments', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'OnlinePayments',
    endpoint: endpoints.getPaymentAccount,
    navigate: openOnlinePayments,
    expectedText: 'Online payments are on',
  }));

test('OnlinePayments before the setup', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openWithStatus(page, 'not_started');
  await captureWithText(page, 'Have these ready', 'OnlinePayments', 'not-started');
  await captureExtremeContent(page, 'OnlinePayments');
  await captureSubmitting(page, 'OnlinePayments', endpoints.createOnboardingLink, 'Connect bank account');
});

test('OnlinePayments without bank payments', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await overrideResponse(page, '/payment-account', { acceptsBankPayments: false });
  await openOnlinePayments(page);
  await captureWithText(page, 'only pay by card', 'OnlinePayments', 'cards-only');
});

for (const status of ['incomplete', 'in_review']) {
  test(`OnlinePayments with status ${status}`, async ({ openApp, demo }) => {
    const page = await openApp(demo.board);
    await openWithStatus(page, status);
    await captureWithText(page, 'Stripe takes its fee', 'OnlinePayments', status.replace('_', '-'));
  });
}
