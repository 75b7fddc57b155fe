import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createUnit, recordCheck, runJob, sellUnit } from '../../support';
import {
  APRIL_DUE_TIME,
  createEnrolledUnit,
  createStripeUnit,
  createUnconnectedStripeUnit,
  listEmails,
} from './support';

async function moveCheck({ community, board, unit }) {
  const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });
  const target = await createUnit(community, { label: '7A' });
  await board.call(endpoints.movePayment, { entryId: check.id, unitId: target.id, reason: 'Wrong unit' });
}

test.each([
  [false, 'before', createUnconnectedStripeUnit],
  [true, 'after', createStripeUnit],
])(
  'acceptsOnlinePayments is %s %s the board connects its bank',
  async (acceptsOnlinePayments, _timing, createFixture) => {
    const { resident } = await createFixture();

    const { memberships } = await resident.call(endpoints.getMe);

    expect(memberships).toMatchObject([{ acceptsOnlinePayments }]);
  },
);

test('the link in an e-mail promises no online payment', async () => {
  const { server } = await createUnconnectedStripeUnit();

  await runJob(server, 'dues', APRIL_DUE_TIME);

  const [email] = await listEmails(server, 'April dues');
  expect(email.text).toContain('See how to pay');
});

test.each([
  ['Payment corrected', moveCheck],
  ['Your access to Unit 4B has ended', ({ unit }) => sellUnit(unit, '2027-03-10')],
])('the e-mail "%s" does not mention autopay', async (subject, causeEmail) => {
  const fixture = await createUnconnectedStripeUnit();

  await causeEmail(fixture);

  const [email] = await listEmails(fixture.server, subject);
  expect(email.text).not.toMatch(/autopay/i);
});

test('a seller who had autopay is told that it has ended', async () => {
  const { server, unit } = await createEnrolledUnit();

  await sellUnit(unit, '2027-03-10');

  const [email] = await listEmails(server, 'Your access to Unit 4B has ended');
  expect(email.text).toContain('Any autopay of yours for Unit 4B has ended.');
});
