import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { calendarDateField, createRequiredTextField, idField, previewHashField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { ALLOCATION_METHODS } from '../../rules/money/shares';
import { letterPreviewSchema } from '../platform/letters/letters';
import { bankAmountField } from './bank-records';
import { ownerNoteField, unitSelectionSchema } from './dues/bulk-billing';
import { reasonField } from './ledger';
import { shareSummarySchema } from './shares';

const allocationMethodField = v.picklist(ALLOCATION_METHODS, 'Choose how to split it.');

const specialAssessmentFields = {
  memo: createRequiredTextField(LIMITS.titleLength, 'Say what the assessment is for.'),
  totalCents: bankAmountField,
  allocationMethod: allocationMethodField,
  /** One for each installment, in any order. */
  dueDates: v.pipe(
    v.array(calendarDateField, 'Choose a due date.'),
    v.nonEmpty('Choose a due date.'),
    v.maxLength(LIMITS.installmentCount, `Use at most ${LIMITS.installmentCount} due dates.`),
    v.check((dates) => new Set(dates).size === dates.length, 'Give each payment its own due date.'),
    v.sortItems(),
  ),
  selection: v.optional(unitSelectionSchema, { type: 'all' }),
  isForReserves: v.optional(v.boolean(), false),
  note: ownerNoteField,
};

const specialAssessmentSchema = v.object({
  id: v.string(),
  memo: v.string(),
  totalCents: v.number(),
  allocationMethod: allocationMethodField,
  dueDates: v.array(v.string()),
  isForReserves: v.boolean(),
  /** Its charges that are not void. */
  billedCents: v.number(),
  /** The part of `billedCents` that payments and credits have settled. */
  paidCents: v.number(),
  /** What is still to be posted. */
  scheduledCents: v.number(),
});
export type SpecialAssessment = v.InferOutput<typeof specialAssessmentSchema>;

const plannedInstallmentSchema = v.object({ dueDate: v.string(), amountCents: v.number() });

const installmentSchema = v.object({
  ...plannedInstallmentSchema.entries,
  status: v.picklist(['scheduled', 'posted', 'canceled', 'void']),
});
export type AssessmentInstallment = v.InferOutput<typeof installmentSchema>;

const plannedPartSchema = v.object({
  /** The unit's. */
  id: v.string(),
  label: v.string(),
  ownerNames: v.array(v.string()),
  /** Null for an equal split. */
  assessmentShare: v.nullable(v.string()),
  /** One amount for each due date. */
  installmentsCents: v.array(v.number()),
});
export type PlannedAssessmentPart = v.InferOutput<typeof plannedPartSchema>;

const partSchema = v.object({
  ...plannedPartSchema.entries,
  ...v.pick(specialAssessmentSchema, ['billedCents', 'paidCents']).entries,
  isArchived: v.boolean(),
});
export type AssessmentPart = v.InferOutput<typeof partSchema>;

const specialAssessmentDetailSchema = v.object({
  ...specialAssessmentSchema.entries,
  ...createPageEntries(partSchema),
  note: v.string(),
  cancelReason: v.string(),
  installments: v.array(installmentSchema),
  /** Null unless it is for reserves and accounting is set up. `collectedCents` counts payments only. */
  reserves: v.nullable(v.object({ collectedCents: v.number(), movedCents: v.number() })),
});
export type SpecialAssessmentDetail = v.InferOutput<typeof specialAssessmentDetailSchema>;

const specialAssessmentPreviewSchema = v.object({
  parts: v.array(plannedPartSchema),
  installments: v.array(plannedInstallmentSchema),
  /** The shares of all the community's units. Null for an equal split. */
  shares: v.nullable(shareSummarySchema),
  /** The memo of an earlier assessment with the same total and first due date. */
  duplicateMemo: v.nullable(v.string()),
  letter: letterPreviewSchema,
  previewHash: v.string(),
});
export type SpecialAssessmentPreview = v.InferOutput<typeof specialAssessmentPreviewSchema>;

const cancellationFields = {
  /** False stops only the installments that are not posted yet. */
  shouldVoidPosted: v.optional(v.boolean(), false),
};

const cancellationPreviewSchema = v.object({
  /** What will no longer be posted. */
  scheduledCents: v.number(),
  voidedCents: v.number(),
  /** The money that had paid the voided charges, and that its owners keep. */
  paidCents: v.number(),
  paidUnitCount: v.number(),
  /** The charges that stay. */
  remainingCents: v.number(),
  letterCount: v.number(),
  previewHash: v.string(),
});
export type AssessmentCancellationPreview = v.InferOutput<typeof cancellationPreviewSchema>;

export const specialAssessmentEndpoints = defineEndpoints({
  previewSpecialAssessment: {
    method: 'POST',
    url: '/communities/:communityId/special-assessments/preview',
    access: 'board',
    request: v.object(specialAssessmentFields),
    response: specialAssessmentPreviewSchema,
  },
  createSpecialAssessment: {
    method: 'POST',
    url: '/communities/:communityId/special-assessments',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...specialAssessmentFields, previewHash: previewHashField }),
    response: specialAssessmentSchema,
  },
  listSpecialAssessments: {
    method: 'GET',
    url: '/communities/:communityId/special-assessments',
    access: 'board',
    request: v.object({
      ...pageFields,
      /** `upcoming` has an installment that is not canceled and falls due today or later. */
      filter: v.optional(v.picklist(['all', 'upcoming', 'reserves']), 'all'),
    }),
    response: v.object({ ...createPageEntries(specialAssessmentSchema) }),
  },
  getSpecialAssessment: {
    method: 'GET',
    url: '/communities/:communityId/special-assessments/:specialAssessmentId',
    access: 'board',
    request: v.object(pageFields),
    response: specialAssessmentDetailSchema,
  },
  updateSpecialAssessment: {
    method: 'PATCH',
    url: '/communities/:communityId/special-assessments/:specialAssessmentId',
    access: 'board',
    request: v.object({ isForReserves: v.boolean('Say whether it is for reserves.') }),
    response: specialAssessmentSchema,
  },
  previewAssessmentCancellation: {
    method: 'POST',
    url: '/communities/:communityId/special-assessments/:specialAssessmentId/cancel/preview',
    access: 'board',
    request: v.object(cancellationFields),
    response: cancellationPreviewSchema,
  },
  cancelSpecialAssessment: {
    method: 'POST',
    url: '/communities/:communityId/special-assessments/:specialAssessmentId/cancel',
    access: 'board',
    request: v.object({ reason: reasonField, ...cancellationFields, previewHash: previewHashField }),
    response: specialAssessmentSchema,
  },
});
