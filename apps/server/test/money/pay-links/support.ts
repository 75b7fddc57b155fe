import { endpoints } from '@hoa/contract';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { runJob } from '../../support';
import { postForm } from '../../support/pages';
import { createStripeUnit } from '../payments/support';

export const CREATE_SESSION_ROUTE = 'POST /v1/checkout/sessions';

export async function getPayPath(unit, fields) {
  const { payUrl } = await unit.community.board.call(endpoints.getPayLink, { unitId: unit.id, ...fields });
  return new URL(payUrl).pathname;
}

/** Returns what a visitor reads on the page. */
export function getPageText({ body }) {
  return body
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replaceAll('&#39;', "'")
    .replace(/\s+/g, ' ');
}

export async function readPayPage(unit) {
  return getPageText(await unit.community.server.app.inject(await getPayPath(unit)));
}

export async function submitPayForm(unit, fields) {
  return postForm(unit.community.server, await getPayPath(unit), fields);
}

/** Taps Pay on the pay page, and returns the reference of the processor's page. */
export async function startLinkPayment(unit, fields) {
  const { headers } = await submitPayForm(unit, fields);
  return headers.location.split('/').at(-1);
}

/** Pays on the fake processor's page without coming back, and lets the job record it. */
export async function payByLink(unit, { testNumber = TEST_NUMBERS.approvedCard, ...fields } = {}) {
  const { server } = unit.community;
  await server.context.paymentProcessor.confirmIntent(await startLinkPayment(unit, fields), testNumber);
  await runJob(server, 'payment-reconciliation');
}

/** Unit 4B owes $200.00, and its owner is on Stripe's page. */
export async function createOpenCheckout() {
  const fixture = await createStripeUnit();
  const sessionRef = await startLinkPayment(fixture.unit);
  return { ...fixture, sessionRef, session: fixture.stripe.objects.get(sessionRef) };
}
