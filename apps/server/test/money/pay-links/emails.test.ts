import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { findEmailedToken } from '../../platform/links/support';
import { recordCheck, runJob, sellUnit, setClock } from '../../support';
import { reversePayment } from '../ledger/support';
import { BOARD_EMAIL, createOwingUnit, listEmails, OWNER_EMAIL } from '../payments/support';
import { getPageText, payByLink } from './support';

async function failBankPayment({ server, unit }) {
  await payByLink(unit, { testNumber: TEST_NUMBERS.failingBank });
  await runJob(server, 'payment-reconciliation', '2027-03-15T17:00:00Z');
}

function recordPartialCheck({ unit }) {
  return recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-10' });
}

test.each([
  ['April dues', ({ server }) => runJob(server, 'dues', '2027-04-01T17:00:00Z')],
  ['Reminder: March dues', ({ server }) => runJob(server, 'reminders', '2027-03-13T17:00:00Z')],
  ['Late fee', ({ server }) => runJob(server, 'late-fees', '2027-03-17T17:00:00Z')],
  [
    'A payment reminder',
    ({ server, board, unit }) => {
      setClock(server, '2027-03-20T17:00:00Z');
      return board.call(endpoints.remindUnit, { unitId: unit.id });
    },
  ],
  ['Receipt', recordPartialCheck],
  ['Payment returned', async (fixture) => reversePayment(fixture.unit, await recordPartialCheck(fixture))],
  ['Payment failed', failBankPayment],
  ['Final statement', ({ unit }) => sellUnit(unit, '2027-03-10')],
])('the e-mail "%s" leads the owner to the pay page', async (subject, causeEmail) => {
  const fixture = await createOwingUnit();

  await causeEmail(fixture);

  const email = (await listEmails(fixture.server, subject)).find(({ to }) => to === OWNER_EMAIL);
  const page = await fixture.server.app.inject(`/pay/${findEmailedToken(email)}`);
  expect(getPageText(page)).toContain('Pay $');
});

test("the board's e-mail about a failed payment has no pay link", async () => {
  const fixture = await createOwingUnit();

  await failBankPayment(fixture);

  const email = (await listEmails(fixture.server, 'Payment failed')).find(({ to }) => to === BOARD_EMAIL);
  expect(findEmailedToken(email)).toBeUndefined();
});

test('the receipt for the whole balance has no pay link', async () => {
  const { server, unit } = await createOwingUnit();

  await payByLink(unit);

  const [email] = await listEmails(server, 'Receipt');
  expect(findEmailedToken(email)).toBeUndefined();
});
