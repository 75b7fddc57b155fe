import { formatCents, ONLINE_PAYMENT_METHODS } from '@hoa/contract';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { NotFoundError } from '../../src/errors';
import { reconcilePaymentEvent } from '../../src/modules/money/payments';
import { definePage, type PageResponse } from '../../src/pages/page';
import { compileTemplate, renderMessagePage } from '../../src/pages/templates';
import type { DevContext } from '../context';
import { describeTestNumber, TEST_NUMBERS } from '../fakes/test-payment-methods';

const CHECKOUT_URL_PATTERN = '/dev/checkout/:processorRef';

const CHOICES = [
  { testNumber: TEST_NUMBERS.approvedCard, label: 'Pay with an approved card' },
  { testNumber: TEST_NUMBERS.declinedCard, label: 'Pay with a declined card' },
  { testNumber: TEST_NUMBERS.approvedBank, label: 'Pay with a bank account' },
  { testNumber: TEST_NUMBERS.failingBank, label: 'Pay with an empty bank account' },
];

interface CheckoutPage {
  title: string;
  amount: string;
  choices: typeof CHOICES;
  cancelUrl: string;
  errorMessage: string | undefined;
}

const renderCheckoutPage = compileTemplate<CheckoutPage>(new URL('checkout.eta', import.meta.url));

/** Without `cardNumber` it only shows the page. A payment is reported to the server, as a webhook would. */
async function respondToCheckout(
  context: DevContext,
  { processorRef, cardNumber }: { processorRef: string; cardNumber?: string },
): Promise<PageResponse> {
  const { paymentProcessor } = context;
  const intent = await paymentProcessor.getIntent(processorRef);
  const { accountRef, hostedPage, paymentMethods = ONLINE_PAYMENT_METHODS } = intent;
  if (accountRef === undefined || hostedPage === undefined) {
    throw new NotFoundError();
  }
  const { description, successUrl, cancelUrl } = hostedPage;
  if ((await paymentProcessor.findHostedUrl({ accountRef, hostedRef: processorRef })) === null) {
    const message = 'It was paid, replaced by another payment, or left for too long.';
    return renderMessagePage({
      title: 'This checkout has ended',
      message,
      action: { label: 'Back', url: cancelUrl },
    });
  }
  const state =
    cardNumber === undefined ? undefined : await paymentProcessor.confirmIntent(processorRef, cardNumber);
  if (state?.status === 'succeeded' || state?.status === 'processing') {
    await reconcilePaymentEvent(context, { type: 'payment', accountRef, paymentRef: processorRef });
    return { redirectUrl: successUrl };
  }
  return renderCheckoutPage({
    title: description,
    amount: formatCents(intent.amountCents),
    choices: CHOICES.filter(({ testNumber }) =>
      paymentMethods.includes(describeTestNumber(testNumber).paymentMethod),
    ),
    cancelUrl,
    errorMessage: state && 'message' in state ? state.message : undefined,
  });
}

/** Serves the fake processor's hosted page. */
export function registerCheckoutPage(app: FastifyInstance, context: DevContext): void {
  const referenceSchema = v.object({ processorRef: v.string() });
  const formSchema = v.object({
    processorRef: v.string(),
    cardNumber: v.picklist(Object.values(TEST_NUMBERS)),
  });
  const pages = [
    definePage(
      { method: 'GET', url: CHECKOUT_URL_PATTERN, request: referenceSchema },
      (_context, { input }) => respondToCheckout(context, input),
    ),
    definePage({ method: 'POST', url: CHECKOUT_URL_PATTERN, request: formSchema }, (_context, { input }) =>
      respondToCheckout(context, input),
    ),
  ];
  for (const registerPage of pages) {
    registerPage(app, context);
  }
}
