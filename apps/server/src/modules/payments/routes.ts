import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { getPaymentAccount } from './accounts';
import { getCheckout } from './checkout';
import { createOnboardingUrl, onboardingPages } from './onboarding';
import { createReceiptPdf } from './receipt-pdf';
import { getReceipt } from './receipts';
import { refundPayment } from './refunds';
import { confirmPayment, createPaymentSession } from './sessions';

export const paymentRoutes: Route[] = [
  defineRoute(endpoints.getCheckout, (context, { member, params }) =>
    getCheckout(context, member, params.unitId),
  ),
  defineRoute(endpoints.createPayment, (context, { member, params, input }) =>
    createPaymentSession(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.confirmPayment, (context, { member, params }) =>
    confirmPayment(context, member, params.paymentRef),
  ),
  defineRoute(endpoints.getReceipt, ({ database }, { member, params }) =>
    getReceipt(database, member, params.entryId),
  ),
  defineRoute(endpoints.getReceiptPdf, ({ database }, { member, params }) =>
    createReceiptPdf(database, member, params.entryId),
  ),
  defineRoute(endpoints.refundPayment, (context, { member, params, input }) =>
    refundPayment(context, member, params.entryId, input),
  ),
  defineRoute(endpoints.getPaymentAccount, (context, { member }) =>
    getPaymentAccount(context, member.communityId),
  ),
  defineRoute(endpoints.createOnboardingLink, async (context, { member }) => ({
    onboardingUrl: await createOnboardingUrl(context, member),
  })),
  ...onboardingPages,
];
