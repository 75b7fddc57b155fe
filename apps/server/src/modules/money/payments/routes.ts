import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getCheckout } from './checkout';
import { getOfflinePaymentProposal, previewOfflinePayment, recordOfflinePayment } from './offline-payments';
import { previewReversal, reverseOfflinePayment } from './offline-reversals';
import { createOnboardingUrl, onboardingPages } from './onboarding';
import { getPaymentAccount, setPaymentMethods } from './processor-accounts';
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
  defineRoute(endpoints.getReceiptPdf, (context, { member, params }) =>
    createReceiptPdf(context, member, params.entryId),
  ),
  defineRoute(endpoints.refundPayment, (context, { member, params, input }) =>
    refundPayment(context, member, params.entryId, input),
  ),
  defineRoute(endpoints.getPaymentAccount, (context, { member }) =>
    getPaymentAccount(context, member.communityId),
  ),
  defineRoute(endpoints.setPaymentMethods, ({ database }, { member, input }) =>
    setPaymentMethods(database, member, input.paymentMethods),
  ),
  defineRoute(endpoints.createOnboardingLink, async (context, { member }) => ({
    onboardingUrl: await createOnboardingUrl(context, member),
  })),
  ...onboardingPages,
  defineRoute(endpoints.getOfflinePaymentProposal, ({ database }, { member, params, input }) =>
    getOfflinePaymentProposal(database, member, params.unitId, input.ownershipId),
  ),
  defineRoute(endpoints.reversePayment, (context, { member, params, input }) =>
    reverseOfflinePayment(context, member, params.entryId, input),
  ),
  defineRoute(endpoints.previewReversal, ({ database, jobQueue }, { member, params, input }) =>
    database
      .transaction()
      .execute((transaction) =>
        previewReversal(transaction, jobQueue, member, { ...input, paymentId: params.entryId }),
      ),
  ),
  defineRoute(endpoints.recordOfflinePayment, (context, { member, params, input }) =>
    recordOfflinePayment(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewOfflinePayment, (context, { member, params, input }) =>
    previewOfflinePayment(context, member, params.unitId, input),
  ),
];
