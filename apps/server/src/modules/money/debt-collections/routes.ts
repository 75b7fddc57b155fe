import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { liftCollectionHold, setCollectionHold } from './holds';
import { getDebtCollectionPage } from './lists';
import {
  createPaymentPlan,
  downloadPaymentPlanPreview,
  getPaymentPlan,
  getPaymentPlanPreview,
} from './payment-plans';
import { cancelPaymentPlan, endPaymentPlan, resumePaymentPlan } from './plan-endings';
import { getDebtCollectionDetail } from './queries';
import { downloadReferral } from './referral-pdf';
import {
  createReferral,
  downloadCollectionLetterPreview,
  getCollectionLetterPreview,
  issueCollectionLetter,
  withdrawCollectionStep,
} from './steps';

export const debtCollectionRoutes: Route[] = [
  defineRoute(endpoints.listDebtCollections, ({ database }, { member, input }) =>
    getDebtCollectionPage(database, member, input),
  ),
  defineRoute(endpoints.getDebtCollection, ({ database }, { member, params, input }) =>
    getDebtCollectionDetail(database, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.getCollectionLetterPreview, (context, { member, params, input }) =>
    getCollectionLetterPreview(context, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.downloadCollectionLetterPreview, (context, { member, params, input }) =>
    downloadCollectionLetterPreview(context, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.issueCollectionLetter, (context, { member, params, input }) =>
    issueCollectionLetter(context, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.createReferral, ({ database }, { member, params, input }) =>
    createReferral(database, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.downloadReferral, (context, { member, params }) =>
    downloadReferral(context, member, params.referralId),
  ),
  defineRoute(endpoints.withdrawCollectionStep, (context, { member, params, input }) =>
    withdrawCollectionStep(context, member, params.stepId, input.reason),
  ),
  defineRoute(endpoints.setCollectionHold, (context, { member, params, input }) =>
    setCollectionHold(context, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.liftCollectionHold, (context, { member, params, input }) =>
    liftCollectionHold(context, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.getPaymentPlanPreview, (context, { member, params, input }) =>
    getPaymentPlanPreview(context, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.downloadPaymentPlanPreview, (context, { member, params, input }) =>
    downloadPaymentPlanPreview(context, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.createPaymentPlan, (context, { member, params, input }) =>
    createPaymentPlan(context, member, { ...params, ...input }),
  ),
  defineRoute(endpoints.getPaymentPlan, ({ database }, { member, params }) =>
    getPaymentPlan(database, member, params.planId),
  ),
  defineRoute(endpoints.endPaymentPlan, (context, { member, params }) =>
    endPaymentPlan(context, member, params.planId),
  ),
  defineRoute(endpoints.cancelPaymentPlan, (context, { member, params, input }) =>
    cancelPaymentPlan(context, member, params.planId, input.reason),
  ),
  defineRoute(endpoints.resumePaymentPlan, (context, { member, params }) =>
    resumePaymentPlan(context, member, params.planId),
  ),
];
