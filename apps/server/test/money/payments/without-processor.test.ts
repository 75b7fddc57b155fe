import { endpoints } from '@hoa/contract';
import { expect, test, vi } from 'vitest';
import { payOnline } from '../../../dev/payment-factories';
import { runScheduledJobs } from '../../../src/jobs/schedule';
import { addRosterOwner, getSentEmails, recordCheck, setClock } from '../../support';
import { APRIL_DUE_TIME, createOwingUnit, createPaidStripeUnit } from './support';

const WITHOUT_PROCESSOR = { paymentProcessor: null };

test('tells the app that online payments are not supported', async () => {
  const { resident } = await createOwingUnit(WITHOUT_PROCESSOR);

  expect((await resident.call(endpoints.getMe)).supportsOnlinePayments).toBe(false);
});

test.each([
  ['createPayment', 'resident', { chargeIds: [] }],
  ['createAutopaySetup', 'resident', {}],
  ['getPaymentAccount', 'board', {}],
  ['createOnboardingLink', 'board', {}],
])('refuses %s', async (endpointName, callerName, input) => {
  const fixture = await createOwingUnit(WITHOUT_PROCESSOR);

  const response = await fixture[callerName].send(endpoints[endpointName], {
    unitId: fixture.unit.id,
    ...input,
  });

  expect([response.statusCode, response.body.code]).toEqual([409, 'online_payments_unavailable']);
});

test('no e-mail offers an online payment', async () => {
  const { server, board, unit } = await createOwingUnit(WITHOUT_PROCESSOR);
  await addRosterOwner(unit, { email: 'marco@example.com' });
  await board.call(endpoints.sendInvitations, {});
  await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-10' });
  setClock(server, APRIL_DUE_TIME);
  await runScheduledJobs(server.context);
  await board.call(endpoints.remindAllUnits);

  const texts = (await getSentEmails(server)).map((email) => email.text);

  expect(texts).toContainEqual(expect.stringContaining('April dues'));
  expect(texts).not.toContainEqual(expect.stringMatching(/online|autopay|by card|pay in the app/i));
});

test('the privacy policy mentions neither Stripe nor autopay', async () => {
  const { server } = await createOwingUnit(WITHOUT_PROCESSOR);

  expect((await server.app.inject('/privacy')).body).not.toMatch(/Stripe|autopay|online payment/i);
});

test('owners pay by check once the keys of a connected community are removed', async () => {
  const { server, resident, unit } = await createPaidStripeUnit();
  Object.assign(server.context, WITHOUT_PROCESSOR);

  const checkout = await resident.call(endpoints.getCheckout, { unitId: unit.id });

  expect(checkout.acceptsOnlinePayments).toBe(false);
});

test('no scheduled job fails once the keys of a connected community are removed', async () => {
  const { server } = await createPaidStripeUnit();
  Object.assign(server.context, WITHOUT_PROCESSOR);
  const logError = vi.spyOn(server.context.logger, 'error');
  setClock(server, APRIL_DUE_TIME);

  await runScheduledJobs(server.context);

  expect(logError).not.toHaveBeenCalled();
});

test('refuses the refund of an earlier online payment', async () => {
  const { server, board, resident, unit } = await createOwingUnit();
  const { entryId } = await payOnline(unit, resident);
  Object.assign(server.context, WITHOUT_PROCESSOR);

  const { body } = await board.send(endpoints.refundPayment, {
    entryId,
    amountCents: 5000,
    reason: 'Overpaid',
  });

  expect(body.code).toBe('not_refundable');
});
