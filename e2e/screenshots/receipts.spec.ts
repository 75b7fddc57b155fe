import { endpoints } from '@hoa/contract';
import { payOnline } from '../../apps/server/dev/payment-factories';
import { chooseOption, fillFields, openFromTab, tapButton } from '../support';
import { createOwingUnit, openPaymentSheet } from '../support/payments';
import {
  captureExtremeContent,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  interceptEndpoint,
  LONG_NAME,
  test,
} from '../support/screenshots';

function openReceiptLink(page, community, entryId) {
  return page.goto(`${page.url()}#/open/record/${community.id}/receipt/${entryId}`);
}

test('Receipt', async ({ openApp, server }) => {
  const { community, unit, resident } = await createOwingUnit(server);
  const { entryId } = await payOnline(unit, resident);
  await captureQueryStates({
    openApp,
    account: resident,
    routeName: 'Receipt',
    endpoint: endpoints.getReceipt,
    navigate: (page) => openReceiptLink(page, community, entryId),
    expectedText: 'Paid to',
  });
});

test('Receipt that fails to load after paying', async ({ openApp, server }) => {
  const page = await openApp((await createOwingUnit(server)).resident);
  await interceptEndpoint(page, endpoints.getReceipt, 500);
  await openPaymentSheet(page);
  await tapButton(page, /^Confirm/);
  await captureWithText(page, 'Your payment went through.', 'Receipt', 'error-after-paying');
});

test('Receipt of a refunded payment', async ({ openApp, server }) => {
  const { community, unit, resident } = await createOwingUnit(server);
  const { entryId } = await payOnline(unit, resident);
  await community.board.call(endpoints.refundPayment, { entryId, amountCents: 2500, reason: 'Fee waived' });
  const page = await openApp(resident);
  await openReceiptLink(page, community, entryId);
  await captureWithText(page, 'Payment partly refunded', 'Receipt', 'refunded');
});

test('Refund', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Money', /^4B/, /^Payment.*Visa/, /^Refund/);
  await captureWithText(page, 'Does the owner still owe', 'Refund');
  await chooseOption(page, 'Yes, the charges stand');
  await captureWithText(page, /^Balance after this/, 'Refund', 'still-owed');
  await tapButton(page, 'Send refund');
  await captureWithText(page, 'Give a reason.', 'Refund', 'invalid');
  await fillFields(page, { Reason: 'Billed by mistake' });
  await captureSubmitStates(page, 'Refund', endpoints.refundPayment, 'Send refund');
});

test('Refund with extreme content, then sent', async ({ openApp, server }) => {
  const { community, unit, resident } = await createExtremeCommunity(server);
  await payOnline(unit, resident);
  const page = await openApp(community.board);
  await openFromTab(page, 'Money', /^1428/, /^Payment.*Visa/, /^Refund/);
  await fillFields(page, { Reason: `Also paid by ${LONG_NAME}` });
  await chooseOption(page, 'Yes, the charges stand');
  await captureExtremeContent(page, 'Refund');
  await tapButton(page, 'Send refund');
  await captureWithText(page, 'refunded to', 'Refund', 'success');
});
