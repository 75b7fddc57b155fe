import { endpoints } from '@hoa/contract';
import {
  createOverdueRepair,
  createReferral,
  mailCollectionLetter,
  placeHold,
  startPaymentPlan,
} from '../../../apps/server/dev/collection-factories';
import { createCharge, recordCheck } from '../../support';
import { captureDownload } from '../../support/screenshots';
import { runJobs, setDate, test } from '../../support/screenshots/messages';

test.beforeEach(async ({ household: { unit } }) => {
  await createOverdueRepair(unit, 60);
  await createCharge(unit);
});

test('a debt, from the first letter to the referral', async ({ server, household, captureMessages }) => {
  const { board, unit, unitId } = household;
  await captureDownload(board, 'downloadCollectionLetterPreview', { unitId, kind: 'past_due_letter' });
  await captureMessages('past-due', () => mailCollectionLetter(unit, 'past_due_letter'));
  setDate(server, '2027-04-15');
  await captureMessages('final-notice', () => mailCollectionLetter(unit, 'final_notice'));
  setDate(server, '2027-06-05');
  const { id: referralId } = await createReferral(unit);
  await captureDownload(board, 'downloadReferral', { referralId });
});

test('a payment plan that falls behind', async ({ server, household, captureMessages }) => {
  const { board, unit, unitId } = household;
  const terms = { unitId, installmentCount: 6, firstDueDate: '2027-03-20' };
  await captureDownload(board, 'downloadPaymentPlanPreview', terms);
  const { id: planId } = await captureMessages('plan', () => startPaymentPlan(unit, terms));
  await captureMessages('plan-payment', () => runJobs(server, '2027-03-15', 'reminders'));
  await captureMessages('default', () => runJobs(server, '2027-04-25', 'debt-collections'));
  await captureMessages('plan-ended', () => board.call(endpoints.endPaymentPlan, { planId }));
  await captureMessages('plan-resumed', () => board.call(endpoints.resumePaymentPlan, { planId }));
  await captureMessages('plan-canceled', () =>
    board.call(endpoints.cancelPaymentPlan, { planId, reason: 'Set up for the wrong home' }),
  );
});

test('a payment plan that is paid off', async ({ server, household: { unit }, captureMessages }) => {
  await startPaymentPlan(unit);
  await captureMessages('plan-paid', async () => {
    await recordCheck(unit, { amountCents: 110000, receivedOn: '2027-03-10' });
    await runJobs(server, '2027-03-10', 'dues');
  });
});

test('a hold that is lifted', async ({ server, household: { board, unit, unitId }, captureMessages }) => {
  await placeHold(unit);
  await runJobs(server, '2027-04-05', 'dues');
  await captureMessages('hold-lifted', () => board.call(endpoints.liftCollectionHold, { unitId }));
});
