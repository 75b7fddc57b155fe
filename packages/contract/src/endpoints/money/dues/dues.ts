import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  centsField,
  createTextField,
  idField,
  positiveCentsField,
  previewHashField,
} from '../../../fields';
import { LIMITS } from '../../../rules/limits';
import { BILLING_PERIOD_MONTHS } from '../../../rules/money/billing';
import { CHARGE_TYPES } from '../../../rules/money/ledger-entries';
import { dueDayField, gracePeriodDaysField, stateLimitEntries } from '../../people/communities';
import { chargeCategoryField, ledgerEntrySchema, ledgerPreviewSchema, reasonField } from '../ledger';

const PERIOD_MESSAGE = 'Choose every 1, 3, 6 or 12 months.';

export const duesGroupSchema = v.object({ duesCents: v.number(), unitCount: v.number() });
export type DuesGroup = v.InferOutput<typeof duesGroupSchema>;

const billingSettingsSchema = v.object({
  dueDay: v.number(),
  billingPeriodMonths: v.number(),
  nextDueDate: v.string(),
  lateFeeCents: v.number(),
  gracePeriodDays: v.number(),
  ...stateLimitEntries,
  /** Until dues are posted, the board can choose the month in which billing starts. */
  hasPostedDues: v.boolean(),
  /** The period of the bills for `nextDueDate`, once they have gone out. */
  billedPeriod: v.nullable(v.object({ periodStart: v.string(), periodEnd: v.string() })),
  /** The units counted by their dues, largest group first. */
  duesGroups: v.array(duesGroupSchema),
  autopayUnitCount: v.number(),
  today: v.string(),
  revision: v.number(),
});
export type BillingSettings = v.InferOutput<typeof billingSettingsSchema>;

const chargeFields = {
  /** A former owner's ledger, which takes any type but dues. By default, the current owner's. */
  ownershipId: v.optional(idField),
  type: v.picklist(CHARGE_TYPES, 'Choose a type.'),
  amountCents: positiveCentsField,
  dueDate: calendarDateField,
  memo: v.optional(createTextField(LIMITS.titleLength), ''),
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
    request: v.object({ id: v.optional(idField), ...chargeFields, glAccountId: chargeCategoryField }),
    response: ledgerEntrySchema,
  },
  previewCharge: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/charges/preview',
    access: 'board',
    request: v.object(chargeFields),
    response: v.object({
      ...duesPreviewEntries,
      /** The late fees that this charge adds on the job's next run, as for dues whose grace period is over. */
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
      ...stateLimitEntries,
    }),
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
