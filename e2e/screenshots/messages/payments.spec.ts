import { endpoints } from '@hoa/contract';
import { TEST_NUMBERS } from '../../../apps/server/dev/fakes/test-payment-methods';
import { enrollInAutopay, payOnline } from '../../../apps/server/dev/payment-factories';
import { createCharge, createUnit, recordCheck } from '../../support';
import { captureDownload } from '../../support/screenshots';
import { runJobs, test } from '../../support/screenshots/messages';

const CHECK = { amountCents: 15000, receivedOn: '2027-03-10', checkNumber: '1042' };

test('an online payment and its refund', async ({ household: { board, unit, owner }, captureMessages }) => {
  await createCharge(unit);
  const { entryId } = await captureMessages('card', () => payOnline(unit, owner));
  await captureDownload(owner, 'getReceiptPdf', { entryId });
  await captureMessages('refund', () =>
    board.call(endpoints.refundPayment, {
      entryId,
      amountCents: 20000,
      reason: 'Wrong card',
      isStillOwed: true,
    }),
  );
  await captureDownload(owner, 'getReceiptPdf', { entryId }, 'refunded');
});

test('a check that is returned', async ({ household: { board, unit }, captureMessages }) => {
  await createCharge(unit);
  const { id: entryId } = await captureMessages('check', () => recordCheck(unit, CHECK));
  await captureMessages('returned-check', () =>
    board.call(endpoints.reversePayment, { entryId, reason: 'Insufficient funds', bankFeeCents: 1500 }),
  );
});

test('a check that is moved to another home', async ({ household, captureMessages }) => {
  const { community, board, unit } = household;
  const { id: unitId } = await createUnit(community, { label: '4D' });
  await createCharge(unit);
  const { id: entryId } = await recordCheck(unit, CHECK);
  await captureMessages('moved-check', () =>
    board.call(endpoints.movePayment, { entryId, unitId, reason: 'Wrong unit' }),
  );
});

test('autopay, from on to off', async ({ server, household, captureMessages }) => {
  const { board, unit, unitId, owner } = household;
  await captureMessages('on', () => enrollInAutopay(unit, owner));
  await captureMessages('autopay-bill', () => runJobs(server, '2027-03-22', 'bills'));
  await captureMessages('dues-change', () => board.call(endpoints.updateUnit, { unitId, duesCents: 22000 }));
  await captureMessages('off', () => owner.call(endpoints.disableAutopay, { unitId }));
});

test('autopay with an expired card', async ({ server, household: { unit, owner }, captureMessages }) => {
  await enrollInAutopay(unit, owner, TEST_NUMBERS.expiredCard);
  await runJobs(server, '2027-04-01', 'dues');
  await captureMessages('expired-card', () => runJobs(server, '2027-04-01', 'autopay'));
});

test('autopay with dues above what was agreed', async ({
  server,
  household: { unit, owner },
  captureMessages,
}) => {
  await enrollInAutopay(unit, owner);
  await createCharge(unit, { amountCents: 25000, dueDate: '2027-04-01' });
  await captureMessages('autopay-excess', () => runJobs(server, '2027-04-01', 'autopay'));
});

test('autopay that is delayed', async ({ server, household: { unit, owner }, captureMessages }) => {
  await enrollInAutopay(unit, owner);
  await runJobs(server, '2027-05-10', 'dues');
  await captureMessages('delayed', () => runJobs(server, '2027-05-10', 'autopay'));
});

test('a bank payment that is returned', async ({ server, household: { unit, owner }, captureMessages }) => {
  await createCharge(unit);
  await payOnline(unit, owner, { testNumber: TEST_NUMBERS.returnedBank });
  await captureMessages('bank', async () => {
    await runJobs(server, '2027-03-16', 'payment-reconciliation');
    await runJobs(server, '2027-03-30', 'payment-reconciliation');
  });
});
