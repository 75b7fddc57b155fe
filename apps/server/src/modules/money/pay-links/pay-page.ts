import { getAmountDue, getMaxPaymentCents, idField, parseCents, selectChargesForAmount } from '@hoa/contract';
import * as v from 'valibot';
import type { Context } from '../../../context';
import { ConflictError, ValidationError } from '../../../errors';
import type { Route } from '../../../http/route';
import { definePage, type PageResponse } from '../../../pages/page';
import { limitAttemptsByAddress } from '../../people/auth';
import { getLinkUrlPattern, respondToLink, type Link } from '../../platform/links';
import { getPayableLedger } from '../billed-dues';
import { createHostedPayment, findHostedPaymentResult } from '../payments';
import { renderPayPage, renderResultPage } from './pay-views';

const PAY_URL_PATTERN = getLinkUrlPattern('pay');

const paymentFormSchema = v.object({
  token: v.string(),
  /** In dollars, as typed. Without it, the amount due is paid. */
  amount: v.optional(v.pipe(v.string(), v.trim()), ''),
  shouldReplaceOtherPayment: v.optional(v.string()),
});

type PaymentForm = v.InferOutput<typeof paymentFormSchema>;

/** Returns the URL of the processor's page. */
async function startPayment(context: Context, link: Link, form: PaymentForm): Promise<string> {
  const { actor, ownershipId, unitLabel } = link;
  const ledger = await getPayableLedger(context.database, ownershipId);
  const amountCents =
    form.amount === ''
      ? getMaxPaymentCents(getAmountDue(ledger, actor.today)?.amountCents ?? 0)
      : parseCents(form.amount);
  if (amountCents === null) {
    throw new ValidationError({ amountCents: 'Enter an amount like 175.00.' });
  }
  return createHostedPayment(context, actor, {
    ownershipId,
    unitLabel,
    amountCents,
    chargeIds: selectChargesForAmount(ledger, amountCents, actor.today),
    shouldReplaceOtherPayment: form.shouldReplaceOtherPayment !== undefined,
    returnUrl: context.settings.publicUrl + link.path,
  });
}

async function submitPaymentForm(context: Context, link: Link, form: PaymentForm): Promise<PageResponse> {
  try {
    return { redirectUrl: await startPayment(context, link, form) };
  } catch (error) {
    if (!(error instanceof ValidationError || error instanceof ConflictError)) {
      throw error;
    }
    const page = await renderPayPage(context, link, { error, typedAmount: form.amount });
    return { ...page, statusCode: error.statusCode };
  }
}

export const payPages: Route[] = [
  definePage(
    {
      method: 'GET',
      url: PAY_URL_PATTERN,
      request: v.object({ token: v.string(), attemptId: v.fallback(v.optional(idField), undefined) }),
    },
    (context, { input: { token, attemptId } }) =>
      respondToLink(context, 'pay', token, async (link) => {
        const result = attemptId && (await findHostedPaymentResult(context, link.ownershipId, attemptId));
        return result ? renderResultPage(link, result) : renderPayPage(context, link);
      }),
  ),
  definePage(
    { method: 'POST', url: PAY_URL_PATTERN, request: paymentFormSchema },
    (context, { input, ipAddress }) =>
      respondToLink(context, 'pay', input.token, async (link) => {
        await limitAttemptsByAddress(context, 'pay-link', ipAddress);
        return submitPaymentForm(context, link, input);
      }),
  ),
];
