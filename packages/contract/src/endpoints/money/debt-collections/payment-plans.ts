import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { calendarDateField, createIntegerField, idField, previewHashField } from '../../../fields';
import { planSummarySchema } from '../../../rules/money/debt-collection-process';
import { PLAN_LIMITS } from '../../../rules/money/payment-plans';
import { letterPreviewSchema } from '../../platform/letters/letters';
import { amountDueSchema, reasonField } from '../ledger';
import { debtCollectionDetailSchema, debtorFields } from './debt-collections';

const COUNT_MESSAGE = `Enter a number from ${PLAN_LIMITS.minInstallmentCount} to ${PLAN_LIMITS.maxInstallmentCount}.`;

const installmentCountField = createIntegerField(
  { min: PLAN_LIMITS.minInstallmentCount, max: PLAN_LIMITS.maxInstallmentCount },
  COUNT_MESSAGE,
);

export const planScheduleRequestSchema = v.object({
  installmentCount: installmentCountField,
  firstDueDate: calendarDateField,
});

/** A query string carries the count as text. */
const planPreviewRequestSchema = v.object({
  ...debtorFields,
  ...planScheduleRequestSchema.entries,
  installmentCount: v.pipe(
    v.union([v.number(), v.string()], COUNT_MESSAGE),
    v.transform(Number),
    installmentCountField,
  ),
});

const paymentPlanSchema = v.object({
  ...planSummarySchema.entries,
  installments: v.array(
    v.object({
      number: v.number(),
      dueDate: v.string(),
      amountCents: v.number(),
      outstandingCents: v.number(),
    }),
  ),
  /** The dues and installments to pay next. Null unless the plan is active. */
  amountDue: v.nullable(amountDueSchema),
  /** True when autopay takes the dues. It never takes an installment. */
  isAutopayActive: v.boolean(),
  /** The agreement. */
  letterId: v.string(),
  collection: debtCollectionDetailSchema,
});
export type PaymentPlan = v.InferOutput<typeof paymentPlanSchema>;

export const paymentPlanEndpoints = defineEndpoints({
  getPaymentPlanPreview: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/payment-plans/preview',
    access: 'board',
    request: planPreviewRequestSchema,
    response: letterPreviewSchema,
  },
  downloadPaymentPlanPreview: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/payment-plans/preview/pdf',
    access: 'board',
    request: planPreviewRequestSchema,
    response: 'file',
  },
  createPaymentPlan: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/payment-plans',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      ...debtorFields,
      ...planScheduleRequestSchema.entries,
      previewHash: previewHashField,
    }),
    response: paymentPlanSchema,
  },
  getPaymentPlan: {
    method: 'GET',
    url: '/communities/:communityId/payment-plans/:planId',
    access: 'member',
    response: paymentPlanSchema,
  },
  endPaymentPlan: {
    method: 'POST',
    url: '/communities/:communityId/payment-plans/:planId/end',
    access: 'board',
  },
  cancelPaymentPlan: {
    method: 'POST',
    url: '/communities/:communityId/payment-plans/:planId/cancel',
    access: 'board',
    request: v.object({ reason: reasonField }),
  },
  resumePaymentPlan: {
    method: 'POST',
    url: '/communities/:communityId/payment-plans/:planId/resume',
    access: 'board',
  },
});
