import { endpoints } from '@hoa/contract';
import { runDaysAgo, startPaymentPlan } from '../../apps/server/dev/collection-factories';
import { createCharge, expect, fillFields, getText, recordCheck, tapButton } from '../support';
import { createDebtor, openCollections } from '../support/debt-collections';
import {
  captureExtremeContent,
  captureQueryStates,
  captureSubmission,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

/** The plan started on January 21, and two of its six installments of $150.00 have fallen due. */
async function createPlanDebtor(server, paidCents) {
  const debtor = await createDebtor(server);
  const { unit, resident } = debtor;
  const { letterId } = await runDaysAgo(unit, 48, () =>
    startPaymentPlan(unit, { firstDueDate: '2027-02-01' }),
  );
  await resident.call(endpoints.markLetterRead, { letterId });
  await recordCheck(unit, { amountCents: paidCents, receivedOn: '2027-03-01' });
  await createCharge(unit, { dueDate: '2027-04-01' });
  return debtor;
}

function openOwnPlan(page) {
  return tapButton(page, /^Payment plan/);
}

test('PaymentPlan', async ({ openApp, server }) =>
  captureQueryStates({
    openApp,
    account: (await createPlanDebtor(server, 30000)).resident,
    routeName: 'PaymentPlan',
    endpoint: endpoints.getPaymentPlan,
    navigate: openOwnPlan,
    expectedText: '2 of 6 payments made',
  }));

test('Home and Pay during a plan', async ({ openApp, server }) => {
  const page = await openApp((await createPlanDebtor(server, 30000)).resident);
  await captureWithText(page, '$600.00 left', 'PaymentPlan', 'home');
  await tapButton(page, 'Pay $350.00');
  await captureWithText(page, 'Dues and plan payments', 'Pay', 'plan');
});

test('PaymentPlan when behind, and after ending it', async ({ openApp, server }) => {
  const { board, resident } = await createPlanDebtor(server, 10000);
  const ownerPage = await openApp(resident);
  await openOwnPlan(ownerPage);
  await captureWithText(ownerPage, 'to get back on track.', 'PaymentPlan', 'behind');
  const boardPage = await openApp(board);
  await openCollections(boardPage, /^4B/, 'View the plan');
  await captureWithText(boardPage, 'Left to catch up', 'PaymentPlan', 'board');
  await tapButton(boardPage, /^End the plan/);
  await captureWithText(boardPage, 'Resume the plan', 'PaymentPlan', 'success');
});

test('NewPaymentPlan', async ({ openApp, server }) => {
  const page = await openApp((await createDebtor(server)).board);
  await openCollections(page, /^4B/, /^Start a payment plan/);
  await captureWithText(page, 'Spread $900.00', 'NewPaymentPlan');
  await fillFields(page, { 'Number of payments': '24' });
  await tapButton(page, 'Review the agreement');
  await captureWithText(page, 'Enter a number from 2 to 18.', 'NewPaymentPlan', 'invalid');
  await fillFields(page, { 'Number of payments': '6' });
  await tapButton(page, 'Review the agreement');
  await captureWithText(page, 'Not issued yet', 'NewPaymentPlan', 'review');
  await captureSubmission(
    page,
    'NewPaymentPlan',
    endpoints.createPaymentPlan,
    'Start the plan',
    'The plan is on track.',
  );
});

test('CancelPaymentPlan', async ({ openApp, server }) => {
  const page = await openApp((await createPlanDebtor(server, 30000)).board);
  await openCollections(page, /^4B/, 'View the plan', /^Cancel the plan/);
  await captureWithText(page, 'Cancel the plan?', 'CancelPaymentPlan');
  await tapButton(page, 'Cancel the plan');
  await captureWithText(page, 'Give a reason.', 'CancelPaymentPlan', 'invalid');
  await fillFields(page, { Reason: 'We agreed on smaller payments.' });
  await captureSubmission(
    page,
    'CancelPaymentPlan',
    endpoints.cancelPaymentPlan,
    'Cancel the plan',
    'Resume the plan',
  );
});

test('a plan with extreme content', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).community.board);
  await openCollections(page, /^1428 North/, /^Start a payment plan/);
  await fillFields(page, { 'Number of payments': '18' });
  await captureExtremeContent(page, 'NewPaymentPlan');
  for (const name of ['Review the agreement', 'Start the plan', 'View the plan']) {
    await tapButton(page, name);
  }
  await expect(getText(page, 'Left to catch up')).toBeVisible();
  await captureExtremeContent(page, 'PaymentPlan');
  await tapButton(page, /^Cancel the plan/);
  await expect(getText(page, 'Cancel the plan?')).toBeVisible();
  await captureExtremeContent(page, 'CancelPaymentPlan');
});
