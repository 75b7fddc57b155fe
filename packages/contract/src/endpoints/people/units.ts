import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  centsField,
  createNullableField,
  createRequiredTextField,
  createTextField,
  emailField,
  idField,
  personNameField,
} from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { RESIDENT_TYPES } from '../../rules/people/permissions';
import { DELIVERY_PREFERENCES } from '../../rules/platform/letters';
import { formatNumber } from '../../rules/text';
import { balanceStatusSchema, duesStepSchema, ledgerSchema } from '../money/ledger';
import { assessmentShareField, shareSummarySchema } from '../money/shares';

export const UNIT_LIMIT_MESSAGE = `A community can have at most ${formatNumber(LIMITS.unitCount)} units.`;

/** Only `archived` includes archived units. */
export const UNIT_FILTERS = ['all', 'overdue', 'paid_up', 'credit', 'archived'] as const;
export type UnitFilter = (typeof UNIT_FILTERS)[number];

const addressField = createNullableField(createTextField(LIMITS.addressLength));

export const unitFields = {
  label: createRequiredTextField(LIMITS.titleLength, 'Enter a unit number or address.'),
  duesCents: centsField,
  streetAddress: v.optional(addressField),
  assessmentShare: v.optional(assessmentShareField),
};

export const residentFields = {
  name: personNameField,
  email: v.optional(createNullableField(emailField)),
  phone: v.optional(createNullableField(createTextField(LIMITS.phoneLength))),
  mailingAddress: v.optional(addressField),
};

export const residentTypeField = v.picklist(RESIDENT_TYPES, 'Choose owner or tenant.');

export const deliveryPreferenceField = v.picklist(DELIVERY_PREFERENCES, 'Choose e-mail or paper.');

const newUnitSchema = v.object({ id: v.optional(idField), ...unitFields });

export const residentSchema = v.object({
  id: v.string(),
  name: v.string(),
  email: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  mailingAddress: v.nullable(v.string()),
  residentType: residentTypeField,
  deliveryPreference: deliveryPreferenceField,
  /** Null until the resident joins the app. */
  membershipId: v.nullable(v.string()),
  revision: v.number(),
});
export type Resident = v.InferOutput<typeof residentSchema>;

/** The board's answers about a person whom it links to a unit. */
export const rosterChoiceSchema = v.object({
  /** The resident that the person is, or null for someone new. Without it, their e-mail address decides. */
  residentId: v.optional(v.nullable(idField)),
  /** The `revision` of that resident. */
  baseRevision: baseRevisionField,
  /** Defaults to that resident's type, or else to `owner`. */
  residentType: v.optional(residentTypeField),
  /** Which address gets the resident's mail. Required when the one on the roster differs from the user's. */
  emailSource: v.optional(v.picklist(['roster', 'user'])),
});
export type RosterChoice = v.InferOutput<typeof rosterChoiceSchema>;

export const EMAIL_SOURCE_MESSAGE = 'Choose which address gets the mail.';

const unitSchema = v.object({
  id: v.string(),
  ownershipId: v.string(),
  label: v.string(),
  streetAddress: v.nullable(v.string()),
  duesCents: v.number(),
  assessmentShare: v.nullable(v.string()),
  ...balanceStatusSchema.entries,
  lastPaidOn: v.nullable(v.string()),
  processingPaymentCents: v.number(),
  isAutopayEnrolled: v.boolean(),
  residents: v.array(residentSchema),
  archivedOn: v.nullable(v.string()),
  archiveReason: v.string(),
  revision: v.number(),
});
export type Unit = v.InferOutput<typeof unitSchema>;

const unitSummarySchema = v.object({
  overdueCents: v.number(),
  /** Included in `overdueCents`. */
  formerOwnerOverdueCents: v.number(),
  counts: v.object(v.entriesFromList(UNIT_FILTERS, v.number())),
});
export type UnitSummary = v.InferOutput<typeof unitSummarySchema>;

const formerOwnershipSchema = v.object({
  id: v.string(),
  closedOn: v.string(),
  unitId: v.string(),
  unitLabel: v.string(),
  /** The sale that ended it. */
  transferId: v.string(),
  ownerNames: v.array(v.string()),
  residents: v.array(residentSchema),
  ...balanceStatusSchema.entries,
});
export type FormerOwnership = v.InferOutput<typeof formerOwnershipSchema>;

const unitDetailSchema = v.object({
  ...unitSchema.entries,
  billingPeriodMonths: v.number(),
  duesSteps: v.array(duesStepSchema),
  /** The shares of the community's other units. */
  otherShares: shareSummarySchema,
  /** The latest seller first. */
  formerOwnerships: v.array(formerOwnershipSchema),
});
export type UnitDetail = v.InferOutput<typeof unitDetailSchema>;

export const unitEndpoints = defineEndpoints({
  listUnits: {
    method: 'GET',
    url: '/communities/:communityId/units',
    access: 'board',
    request: v.object({
      ...pageFields,
      search: v.optional(createTextField(LIMITS.titleLength), ''),
      filter: v.optional(v.picklist(UNIT_FILTERS), 'all'),
      sort: v.optional(v.picklist(['label', 'overdue']), 'label'),
    }),
    response: v.object({
      ...createPageEntries(unitSchema),
      summary: unitSummarySchema,
      /** The former owners whose name matches `search`. */
      formerOwnerships: v.array(formerOwnershipSchema),
    }),
  },
  getUnit: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId',
    access: 'board',
    response: unitDetailSchema,
  },
  createUnit: {
    method: 'POST',
    url: '/communities/:communityId/units',
    access: 'board',
    request: newUnitSchema,
    response: unitSchema,
  },
  createUnits: {
    method: 'POST',
    url: '/communities/:communityId/unit-batches',
    access: 'board',
    request: v.object({
      units: v.pipe(
        v.array(newUnitSchema),
        v.nonEmpty('Enter at least one unit.'),
        v.maxLength(LIMITS.unitCount, UNIT_LIMIT_MESSAGE),
      ),
    }),
  },
  updateUnit: {
    method: 'PATCH',
    url: '/communities/:communityId/units/:unitId',
    access: 'board',
    request: v.partial(v.object({ ...unitFields, baseRevision: baseRevisionField })),
    response: unitSchema,
  },
  createResident: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/residents',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      ...residentFields,
      residentType: v.optional(residentTypeField),
      deliveryPreference: v.optional(deliveryPreferenceField),
    }),
    response: residentSchema,
  },
  updateResident: {
    method: 'PATCH',
    url: '/communities/:communityId/residents/:residentId',
    access: 'board',
    request: v.object({
      ...residentFields,
      residentType: v.optional(residentTypeField),
      deliveryPreference: v.optional(deliveryPreferenceField),
      baseRevision: baseRevisionField,
    }),
    response: residentSchema,
  },
  deleteResident: {
    method: 'DELETE',
    url: '/communities/:communityId/residents/:residentId',
    access: 'board',
  },
  linkMyUnit: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/link',
    access: 'board',
    request: rosterChoiceSchema,
  },
  getLedger: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/ledger',
    access: 'member',
    request: v.object({ ...pageFields, ownershipId: v.optional(idField) }),
    response: ledgerSchema,
  },
});
