import { endpoints } from '@hoa/contract';
import { runBillJob } from '../../apps/server/src/modules/money/bills';
import { createLinkUrl } from '../../apps/server/src/modules/platform/links';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  fillFields,
  getText,
  openFromTab,
  tapBackButton,
  tapButton,
} from '../support';
import { LONG_MAILING_ADDRESS } from '../support/ledger';
import { tapPay } from '../support/payments';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScreen,
  captureServerPage,
  captureWithText,
  createExtremeCommunity,
  interceptEndpoint,
  openServerPage,
  test,
} from '../support/screenshots';

async function createUnitWithDues(server) {
  const community = await createCommunity(server);
  await community.board.call(endpoints.updateCommunity, {
    mailingAddress: 'PO Box 4127\nColumbus, OH 43215',
    contactEmail: 'board@maplecourt.example.org',
  });
  const unit = await createUnit(community, { label: '9D', duesCents: 17500 });
  await createCharge(unit, { amountCents: 17500 });
  return unit;
}

async function openPayPage(page, { id: unitId, community }) {
  const { payUrl } = await community.board.call(endpoints.getPayLink, { unitId });
  await openServerPage(page, community.server, payUrl);
}

function openPayLink(page, unitName = /^9D/) {
  return openFromTab(page, 'Money', unitName, 'Pay link');
}

test('PayPage', async ({ page, server }) => {
  const unit = await createUnitWithDues(server);
  await openPayPage(page, unit);
  await captureServerPage(page, 'Prefer a check?', 'PayPage');
  await getText(page, 'Pay a different amount').click();
  await fillFields(page, { Amount: '1,750' });
  await tapButton(page, 'Pay this amount');
  await captureServerPage(page, 'The most you can pay', 'PayPage', 'invalid');
  await getText(page, 'Pay the total instead').click();
  await tapPay(page);
  await captureServerPage(page, 'Test mode', 'PayPage', 'fake-checkout');
  await tapButton(page, 'Pay with an approved card');
  await captureServerPage(page, 'Payment received', 'PayPage', 'success');
  await openPayPage(page, unit);
  await captureServerPage(page, "You're all paid up.", 'PayPage', 'empty');
});

test('PayPage beside a payment in the app, and by bank', async ({ page, server }) => {
  const unit = await createUnitWithDues(server);
  await (await createResident(unit)).call(endpoints.createPayment, { unitId: unit.id, chargeIds: [] });
  await openPayPage(page, unit);
  await tapPay(page);
  await captureServerPage(page, 'Someone is paying', 'PayPage', 'other-payer');
  await tapPay(page);
  await tapButton(page, 'Pay with a bank account');
  await captureServerPage(page, 'Payment on its way', 'PayPage', 'processing');
});

test('PayPage with extreme content, before online payments are set up', async ({ page, server }) => {
  const { community, unit } = await createExtremeCommunity(server);
  await community.board.call(endpoints.updateCommunity, { mailingAddress: LONG_MAILING_ADDRESS });
  await openPayPage(page, unit);
  await captureServerPage(page, 'Due since', 'PayPage', 'overdue');
  await community.board.call(endpoints.createOnboardingLink);
  await page.reload();
  await captureServerPage(page, 'Pay by check', 'PayPage', 'check');
});

for (const [purpose, pageName] of Object.entries({ pay: 'PayRenewalPage', letter: 'LetterRenewalPage' })) {
  test(pageName, async ({ page, server }) => {
    const { id: unitId, ownershipId, community } = await createUnitWithDues(server);
    const url = await createLinkUrl(server.context.database, server.context, { purpose, ownershipId });
    await community.board.call(endpoints.resetLinks, { unitId });
    await openServerPage(page, server, url);
    await captureServerPage(page, 'This link has ended', pageName);
    await tapButton(page, 'E-mail a new link');
    await captureServerPage(page, 'Check your e-mail', pageName, 'success');
    await openServerPage(page, server, url.slice(0, -10));
    await captureServerPage(page, "This link doesn't work", pageName, 'invalid');
  });
}

test('PayLink', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'PayLink',
    endpoint: endpoints.getPayLink,
    navigate: (page) => openPayLink(page, /^4B/),
    expectedText: 'Reset links',
  }));

test('PayLink while resetting', async ({ openApp, server }) => {
  const page = await openApp((await createUnitWithDues(server)).community.board);
  await openPayLink(page);
  await tapButton(page, /^Reset links/);
  await captureWithText(page, 'The old links no longer work.', 'PayLink', 'success');
  await interceptEndpoint(page, endpoints.resetLinks, 'pending');
  await tapButton(page, /^Reset links/);
  await captureScreen(page, 'PayLink', 'submitting');
});

test('PayLink with extreme content, before online payments are set up', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  await community.board.call(endpoints.createOnboardingLink);
  const page = await openApp(community.board);
  await openPayLink(page, /^1428/);
  await captureWithText(page, 'how to pay by check', 'PayLink', 'check');
  await captureExtremeContent(page, 'PayLink');
});

test('Home, Dues and Pay once a bill is out', async ({ openApp, server }) => {
  const community = await createCommunity(server, { dueDay: 20 });
  const resident = await createResident(await createUnit(community));
  await runBillJob(server.context);
  const page = await openApp(resident);
  await captureWithText(page, 'Due Mar 20', 'HomeTab', 'billed');
  await openFromTab(page, 'Dues');
  await captureWithText(page, 'March dues are billed', 'MyDuesTab', 'billed');
  await captureExtremeContent(page, 'MyDuesTab', 'billed');
  await tapButton(page, 'Pay early');
  await captureWithText(page, 'Open charges', 'Pay', 'billed');
});

test("the board's screens once paper bills are out", async ({ openApp, request, server }) => {
  const community = await createCommunity(server, { dueDay: 20 });
  const emailedUnit = await createUnit(community);
  await createResident(emailedUnit);
  await createCharge(emailedUnit, { type: 'fine' });
  for (const label of ['1C', '2C', '9D']) {
    const paperUnit = await createUnit(community, { label, streetAddress: `40 Maple Court, Unit ${label}` });
    await createCharge(paperUnit, { type: 'fine' });
  }
  await request.post(`${server.context.settings.publicUrl}/dev/jobs/bills`, { failOnStatusCode: true });
  const page = await openApp(community.board);
  await openFromTab(page, 'More', /^To mail/);
  await captureWithText(page, '3 homes · Dues for March', 'ToMail', 'bills');
  await tapBackButton(page);
  await openFromTab(page, ['Money', 'Reports'], /^Who owes/);
  await captureWithText(page, 'Print for paper owners only', 'Reports', 'paper-owners');
  await tapBackButton(page);
  await openFromTab(page, 'Dues', 'Manage dues', 'Due dates and late fees');
  await fillFields(page, { 'Late fee': '30' });
  await tapButton(page, 'Review changes');
  await captureWithText(page, 'The March bills are already out', 'BillingSettings', 'billed');
});
