import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import {
  calendarDateField,
  centsField,
  createIntegerField,
  createRequiredTextField,
  createTextField,
  idField,
  positiveCentsField,
  previewHashField,
} from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { LIMITS } from '../../../rules/limits';
import { BASIS_POINTS_PER_WHOLE } from '../../../rules/money/billing';
import { UNIT_LIMIT_MESSAGE } from '../../people/units';
import { letterPreviewSchema } from '../../platform/letters/letters';
import { chargeCategoryField, reasonField } from '../ledger';
import { duesGroupSchema } from './dues';

const INCREASE_MESSAGE = 'Enter a percentage from 0.01 to 100.';

export const NO_UNITS_SELECTED_MESSAGE = 'Choose at least one unit.';

/** Text of the board's that is added to the letter of each owner. */
export const ownerNoteField = v.optional(createTextField(LIMITS.descriptionLength), '');

export const unitSelectionSchema = v.variant('type', [
  v.object({ type: v.literal('all') }),
  v.object({ type: v.literal('dues'), duesCents: centsField }),
  v.object({
    type: v.literal('units'),
    unitIds: v.pipe(v.array(idField), v.maxLength(LIMITS.unitCount, UNIT_LIMIT_MESSAGE)),
  }),
]);
export type UnitSelection = v.InferOutput<typeof unitSelectionSchema>;

export const duesChangeSchema = v.variant('type', [
  v.object({ type: v.literal('amount'), duesCents: centsField }),
  v.object({
    type: v.literal('increase'),
    basisPoints: createIntegerField({ min: 1, max: BASIS_POINTS_PER_WHOLE }, INCREASE_MESSAGE),
  }),
]);

const bulkResultSchema = v.object({ id: v.string(), unitCount: v.number() });
export type BulkResult = v.InferOutput<typeof bulkResultSchema>;

const BULK_CHARGE_KINDS = ['charge', 'dues', 'opening_balances'] as const;
export type BulkChargeKind = (typeof BULK_CHARGE_KINDS)[number];

/** The entries that one action posted to many units. Its figures are those at the time of posting. */
const bulkChargeSchema = v.object({
  ...bulkResultSchema.entries,
  kind: v.picklist(BULK_CHARGE_KINDS),
  title: v.string(),
  /** The due date, or for opening balances the last day that they include. */
  date: v.string(),
  /** Charges less credits. */
  totalCents: v.number(),
  createdAt: v.string(),
  /** Also true when each entry was voided on its own, which leaves `voidReason` empty. */
  isVoid: v.boolean(),
  voidReason: v.string(),
  /** Set for an installment. */
  specialAssessmentId: v.nullable(v.string()),
});
export type BulkCharge = v.InferOutput<typeof bulkChargeSchema>;

const bulkChargePreviewSchema = v.object({
  unitCount: v.number(),
  totalCents: v.number(),
  /** An earlier bulk charge with the same total and due date. */
  duplicate: v.nullable(bulkChargeSchema),
  previewHash: v.string(),
});
export type BulkChargePreview = v.InferOutput<typeof bulkChargePreviewSchema>;

const bulkVoidPreviewSchema = v.object({
  unitCount: v.number(),
  chargeCents: v.number(),
  creditCents: v.number(),
  /** The dues that replace the void ones. */
  newDues: v.nullable(v.object({ title: v.string(), totalCents: v.number() })),
  /** Negative when more fees are removed than added. */
  lateFeeChangeCents: v.number(),
  balanceChangeCents: v.number(),
  /** The money that had paid the charges, and that its owners keep. */
  paidCents: v.number(),
  paidUnitCount: v.number(),
  notifiesOwners: v.boolean(),
  /** The entry of an archived unit stays, and so does a credit that was refunded. */
  skippedUnits: v.array(v.object({ label: v.string(), reason: v.picklist(['archived', 'refunded']) })),
  previewHash: v.string(),
});
export type BulkVoidPreview = v.InferOutput<typeof bulkVoidPreviewSchema>;

const confirmationFields = { id: v.optional(idField), previewHash: previewHashField };

const duesChangeFields = {
  selection: unitSelectionSchema,
  change: duesChangeSchema,
  /**
   * Schedules the change for the first unbilled dues on or after this date, and sends each owner a letter.
   * Without it, the dues are corrected at once and no letter is sent.
   */
  effectiveDate: v.optional(calendarDateField),
  note: ownerNoteField,
};

const chargeFields = {
  selection: unitSelectionSchema,
  type: v.optional(v.picklist(['special_assessment', 'other'], 'Choose a type.'), 'other'),
  memo: createRequiredTextField(LIMITS.titleLength, 'Say what the charge is for.'),
  amountCents: positiveCentsField,
  dueDate: calendarDateField,
};

const voidFields = {
  /** For dues. False bills their period again, at each unit's current dues. They are forgiven by default. */
  shouldForgivePeriod: v.optional(v.boolean()),
};

export const bulkBillingEndpoints = defineEndpoints({
  previewBulkDuesChange: {
    method: 'POST',
    url: '/communities/:communityId/bulk-dues-changes/preview',
    access: 'board',
    request: v.object(duesChangeFields),
    response: v.object({
      /** The selected units, counted by their dues before the change. */
      duesGroups: v.array(duesGroupSchema),
      billingPeriodMonths: v.number(),
      /** The first due date with the new amounts. */
      nextDueDate: v.string(),
      /** The selected units that already have a change scheduled for that date. */
      sameDateUnitCount: v.number(),
      /** The date of the first change after that which is scheduled for a selected unit. */
      laterChangeDate: v.nullable(v.string()),
      /** Null without `effectiveDate`. */
      letter: v.nullable(letterPreviewSchema),
      previewHash: v.string(),
    }),
  },
  createBulkDuesChange: {
    method: 'POST',
    url: '/communities/:communityId/bulk-dues-changes',
    access: 'board',
    request: v.object({ ...confirmationFields, ...duesChangeFields }),
    response: bulkResultSchema,
  },
  previewBulkCharge: {
    method: 'POST',
    url: '/communities/:communityId/bulk-charges/preview',
    access: 'board',
    request: v.object(chargeFields),
    response: bulkChargePreviewSchema,
  },
  createBulkCharge: {
    method: 'POST',
    url: '/communities/:communityId/bulk-charges',
    access: 'board',
    request: v.object({ ...confirmationFields, ...chargeFields, glAccountId: chargeCategoryField }),
    response: bulkResultSchema,
  },
  listBulkCharges: {
    method: 'GET',
    url: '/communities/:communityId/bulk-charges',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(bulkChargeSchema) }),
  },
  getBulkCharge: {
    method: 'GET',
    url: '/communities/:communityId/bulk-charges/:bulkChargeId',
    access: 'board',
    response: bulkChargeSchema,
  },
  previewBulkVoid: {
    method: 'POST',
    url: '/communities/:communityId/bulk-charges/:bulkChargeId/void/preview',
    access: 'board',
    request: v.object(voidFields),
    response: bulkVoidPreviewSchema,
  },
  voidBulkCharge: {
    method: 'POST',
    url: '/communities/:communityId/bulk-charges/:bulkChargeId/void',
    access: 'board',
    request: v.object({ reason: reasonField, ...voidFields, previewHash: previewHashField }),
    response: bulkChargeSchema,
  },
});
