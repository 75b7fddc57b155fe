import { endpoints } from '@hoa/contract';
import { onTestFinished } from 'vitest';
import { createAdjustableClock } from '../../../dev/fakes/adjustable-clock';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { createStripePaymentProcessor } from '../../../src/adapters/stripe';
import { createLogger } from '../../../src/logger';
import {
  createCharge,
  createCommunityWithResident,
  createResident,
  getLedger,
  getSentEmails,
  runJob,
} from '../../support';
import { buildWebhookRequest, startStripeServer } from '../../support/stripe';
import { createUnitFixture, getNoonInstant } from '../ledger/support';

export const BOARD_EMAIL = 'grace@example.com';
export const OWNER_EMAIL = 'dana@example.com';
export const APRIL_DUE_TIME = '2027-04-01T12:00:00Z';

/** On March 10, Unit 4B owes $200.00 of March dues. */
export async function createOwingUnit(serverOptions) {
  const fixture = await createCommunityWithResident(serverOptions);
  const charge = await createCharge(fixture.unit, { amountCents: 20000, dueDate: '2027-03-01' });
  return { ...fixture, charge };
}

/** Enrolls on March 10, with March dues still open. */
export async function createEnrolledUnit(testNumber) {
  const fixture = await createOwingUnit();
  await enrollInAutopay(fixture.unit, fixture.resident, testNumber);
  return fixture;
}

/** Enrolls Unit 4B, which owes nothing, at noon on `today`. */
export async function createAutopayUnit({ today = '2027-03-10', dueDay = 1, testNumber } = {}) {
  const fixture = await createUnitFixture({ today, dueDay, founder: { email: BOARD_EMAIL } });
  const resident = await createResident(fixture.unit, { email: OWNER_EMAIL });
  await enrollInAutopay(fixture.unit, resident, testNumber);
  return { ...fixture, resident };
}

/** Runs the jobs that move money, in the scheduler's order, at noon on each of `dates`. */
export async function runMoneyJobs(server, ...dates) {
  for (const date of dates) {
    for (const jobName of ['dues', 'payment-reconciliation', 'autopay', 'late-fees']) {
      await runJob(server, jobName, getNoonInstant(date));
    }
  }
}

/** Returns the date and amount of each autopay payment in the ledger, oldest first. */
export async function listDebits(unit) {
  const payments = await listEntries(unit, 'payment');
  return payments
    .filter(({ memo }) => memo === 'Autopay')
    .map(({ postedOn, amountCents }) => ({ date: postedOn, amountCents }))
    .reverse();
}

export async function listLateFees(unit) {
  return (await listEntries(unit, 'charge')).filter(({ type }) => type === 'late_fee');
}

export function getAutopay(unit) {
  return unit.community.board.call(endpoints.getAutopay, { unitId: unit.id });
}

export async function runAprilJobs(server) {
  await runJob(server, 'dues', APRIL_DUE_TIME);
  await runJob(server, 'autopay');
}

/** Like `createOwingUnit`, with the real Stripe adapter and a community that has not started onboarding. */
export async function createUnconnectedStripeUnit() {
  const clock = createAdjustableClock();
  const stripe = await startStripeServer(clock.getNow);
  onTestFinished(stripe.close);
  const paymentProcessor = createStripePaymentProcessor(stripe.processorOptions);
  const fixture = await createOwingUnit({ paymentProcessor, clock, logger: createLogger('silent') });
  const { server, resident, unit } = fixture;
  return {
    ...fixture,
    stripe,
    async deliverEvents(events = stripe.events) {
      for (const event of [...events]) {
        await server.transport(buildWebhookRequest(event));
      }
    },
    startPayment: async () =>
      (await resident.call(endpoints.createPayment, { unitId: unit.id, chargeIds: [] })).paymentRef,
  };
}

export async function createStripeUnit() {
  const fixture = await createUnconnectedStripeUnit();
  await fixture.board.call(endpoints.createOnboardingLink);
  const accountRef = fixture.stripe.listObjects('v2.core.account')[0].id;
  fixture.stripe.setCapabilityStatus(accountRef, 'active');
  await fixture.board.call(endpoints.getPaymentAccount);
  return { ...fixture, accountRef };
}

export async function createPaidStripeUnit() {
  const fixture = await createStripeUnit();
  const paymentRef = await fixture.startPayment();
  fixture.stripe.confirmPayment(paymentRef);
  const { entryId } = await fixture.resident.call(endpoints.confirmPayment, { paymentRef });
  return { ...fixture, paymentRef, entryId };
}

/** Enrolls through the real Stripe adapter and posts April dues. */
export async function createDueStripeAutopay(testNumber) {
  const fixture = await createStripeUnit();
  const { server, stripe, resident, unit } = fixture;
  const { setupRef } = await resident.call(endpoints.createAutopaySetup, { unitId: unit.id });
  const setup = stripe.confirmSetup(setupRef, testNumber);
  await resident.call(endpoints.enableAutopay, { unitId: unit.id, setupRef });
  await runJob(server, 'dues', APRIL_DUE_TIME);
  return { ...fixture, setup };
}

export async function listEntries(unit, kind) {
  return (await getLedger(unit)).items.filter((entry) => entry.kind === kind);
}

export async function listEmails(server, subjectText) {
  return (await getSentEmails(server)).filter((email) => email.subject.includes(subjectText));
}

export async function listRecipients(server, subjectText) {
  return (await listEmails(server, subjectText)).map((email) => email.to).sort();
}
