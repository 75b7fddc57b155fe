import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  centsField,
  createTextField,
  idField,
  positiveCentsField,
  previewHashField,
} from '../fields';
import { BILLING_PERIOD_MONTHS } from '../rules/billing';
import { CHARGE_TYPES } from '../rules/ledger-entries';
import { LIMITS } from '../rules/limits';
import { dueDayField, gracePeriodDaysField } from './communities';
import {
  chargeIdsField,
  ledgerEntrySchema,
  ledgerPreviewSchema,
  offlineMethodFields,
  openChargeSchema,
  reasonField,
} from './ledger';

const PERIOD_MESSAGE = 'Choose every 1, 3, 6 or 12 months.';

export const DUPLICATE_CHECK_CODE = 'duplicate_check';

export const duesGroupSchema = v.object({ duesCents: v.number(), unitCount: v.number() });
export type DuesGroup = v.InferOutput<typeof duesGroupSchema>;

const billingSettingsSchema = v.object({
  dueDay: v.number(),
  billingPeriodMonths: v.number(),
  nextDueDate: v.string(),
  lateFeeCents: v.number(),
  gracePeriodDays: v.number(),
  /** Until dues are posted, the board can choose the month in which billing starts. */
  hasPostedDues: v.boolean(),
  /** The units counted by their dues, largest group first. */
  duesGroups: v.array(duesGroupSchema),
  autopayUnitCount: v.number(),
  today: v.string(),
  revision: v.number(),
});
export type BillingSettings = v.InferOutput<typeof billingSettingsSchema>;

const offlinePaymentProposalSchema = v.object({
  ownershipId: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  balanceCents: v.number(),
  processingPaymentCents: v.number(),
  duesCents: v.number(),
  /** What is owed now, or else `duesCents`. */
  amountCents: v.number(),
  openCharges: v.array(openChargeSchema),
  today: v.string(),
});
export type OfflinePaymentProposal = v.InferOutput<typeof offlinePaymentProposalSchema>;

const chargeFields = {
  type: v.picklist(CHARGE_TYPES, 'Choose a type.'),
  amountCents: positiveCentsField,
  dueDate: calendarDateField,
  memo: v.optional(createTextField(LIMITS.titleLength), ''),
};

const offlinePaymentFields = {
  ownershipId: v.optional(idField),
  amountCents: positiveCentsField,
  receivedOn: calendarDateField,
  chargeIds: v.optional(chargeIdsField, []),
};

const voidFields = {
  shouldVoidLateFee: v.optional(v.boolean(), false),
  /** For dues. False has their period billed normally. By default, dues are forgiven from their due date on. */
  shouldForgivePeriod: v.optional(v.boolean()),
};

const duesPreviewEntries = {
  ...ledgerPreviewSchema.entries,
  /** For dues, the bill that the schedule gives their period; null if it gives none. */
  regularBill: v.nullable(v.object({ periodName: v.string(), dueDate: v.string(), amountCents: v.number() })),
};
export type RegularBill = NonNullable<v.InferOutput<typeof duesPreviewEntries.regularBill>>;

export const duesEndpoints = defineEndpoints({
  createCharge: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/charges',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...chargeFields }),
    response: ledgerEntrySchema,
  },
  previewCharge: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/charges/preview',
    access: 'board',
    request: v.object(chargeFields),
    response: v.object({
      ...duesPreviewEntries,
      /** The late fees that the job then adds on its next run, as for dues whose grace period is over. */
      pendingLateFeeCents: v.number(),
    }),
  },
  voidLedgerEntry: {
    method: 'POST',
    url: '/communities/:communityId/ledger-entries/:entryId/void',
    access: 'board',
    request: v.object({ reason: reasonField, ...voidFields, previewHash: previewHashField }),
    response: ledgerEntrySchema,
  },
  previewVoid: {
    method: 'POST',
    url: '/communities/:communityId/ledger-entries/:entryId/void/preview',
    access: 'board',
    request: v.object(voidFields),
    response: v.object(duesPreviewEntries),
  },
  getDuesProposal: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/dues-proposal',
    access: 'board',
    response: v.object({
      unitLabel: v.string(),
      duesCents: v.number(),
      dueDate: v.string(),
      today: v.string(),
    }),
  },
  getOfflinePaymentProposal: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/offline-payment-proposal',
    access: 'board',
    request: v.object({ ownershipId: v.optional(idField) }),
    response: offlinePaymentProposalSchema,
  },
  recordOfflinePayment: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/offline-payments',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      ...offlinePaymentFields,
      ...offlineMethodFields,
      memo: v.optional(createTextField(LIMITS.titleLength), ''),
      /** Unless true, a check whose number and amount the ledger already has gets `DUPLICATE_CHECK_CODE`. */
      shouldAllowDuplicate: v.optional(v.boolean(), false),
    }),
    response: v.object({ ...ledgerEntrySchema.entries, voidedLateFeeCents: v.number() }),
  },
  previewOfflinePayment: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/offline-payments/preview',
    access: 'board',
    request: v.object(offlinePaymentFields),
    response: ledgerPreviewSchema,
  },
  getBillingSettings: {
    method: 'GET',
    url: '/communities/:communityId/billing-settings',
    access: 'board',
    response: billingSettingsSchema,
  },
  updateBillingSettings: {
    method: 'PUT',
    url: '/communities/:communityId/billing-settings',
    access: 'board',
    request: v.object({
      dueDay: dueDayField,
      billingPeriodMonths: v.pipe(v.number(PERIOD_MESSAGE), v.values(BILLING_PERIOD_MONTHS, PERIOD_MESSAGE)),
      lateFeeCents: centsField,
      gracePeriodDays: gracePeriodDaysField,
      /** Whether a change of period converts each unit's dues, so that a year costs the same. */
      shouldProrateDues: v.optional(v.boolean(), true),
      /** Any date in the month in which billing starts. */
      firstDueMonth: v.optional(calendarDateField),
      baseRevision: baseRevisionField,
    }),
    response: billingSettingsSchema,
  },
});
