import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  centsField,
  createIntegerField,
  createNullableField,
  createRequiredTextField,
  createTextField,
  emailField,
  idField,
  monthNumberField,
  timeZoneField,
} from '../../fields';
import { JANUARY } from '../../rules/calendar-dates';
import { LIMITS } from '../../rules/limits';
import { DEFAULT_GRACE_PERIOD_DAYS, MAX_DUE_DAY, MAX_GRACE_PERIOD_DAYS } from '../../rules/money/billing';
import { ASSOCIATION_TYPES, STATE_CODES } from '../../rules/people/jurisdictions';
import { ROLES } from '../../rules/people/permissions';
import { STATE_LIMIT_KINDS } from '../../rules/people/state-limits';
import {
  APPLICATION_REVIEW_DAY_RANGE,
  DEFAULT_APPLICATION_REVIEW_DAYS,
} from '../../rules/property/applications';
import { DEFAULT_HEARING_REQUEST_DAYS, HEARING_REQUEST_DAY_RANGE } from '../../rules/property/hearings';
import { userSchema } from './auth';
import { residentTypeField } from './units';

function createDayCountField(range: { min: number; max: number }): v.GenericSchema<number> {
  return createIntegerField(range, `Enter ${range.min} to ${range.max} days.`);
}

export const dueDayField = createIntegerField(
  { min: 1, max: MAX_DUE_DAY },
  `Choose a day from 1 to ${MAX_DUE_DAY}.`,
);
export const gracePeriodDaysField = createDayCountField({ min: 0, max: MAX_GRACE_PERIOD_DAYS });

const communityNameField = createRequiredTextField(LIMITS.titleLength, "Enter your community's name.");

const jurisdictionEntries = {
  stateCode: v.nullable(v.picklist(STATE_CODES, 'Choose a state.')),
  associationType: v.nullable(v.picklist(ASSOCIATION_TYPES, 'Choose HOA or condominium.')),
};

const limitKindField = v.picklist(STATE_LIMIT_KINDS, 'Choose a limit.');

/** The `StateLimitSettings` of a response whose screen applies a limit. */
export const stateLimitEntries = {
  stateCode: v.optional(jurisdictionEntries.stateCode, null),
  associationType: v.optional(jurisdictionEntries.associationType, null),
  liftedLimits: v.optional(
    v.array(v.object({ kind: limitKindField, authority: v.string(), liftedOn: v.string() })),
    [],
  ),
};

export const roleSchema = v.picklist(ROLES);

const membershipSchema = v.object({
  id: v.string(),
  communityId: v.string(),
  communityName: v.string(),
  timeZone: v.string(),
  today: v.string(),
  role: roleSchema,
  isFounder: v.boolean(),
  /** True when the member rents a unit and owns none. */
  isTenant: v.boolean(),
  /** True once the community has set up accounting. */
  hasAccounting: v.optional(v.boolean(), false),
  /** False while the community takes only checks. The app then offers its members neither online payments nor autopay. */
  acceptsOnlinePayments: v.optional(v.boolean(), true),
  fiscalYearStartMonth: v.optional(v.number(), JANUARY),
  status: v.picklist(['pending', 'active']),
  units: v.array(
    v.object({ id: v.string(), label: v.string(), residentType: v.optional(residentTypeField, 'owner') }),
  ),
  /** The units that the user asked to join and the board has yet to approve. */
  joinRequests: v.optional(v.array(v.object({ id: v.string(), unitLabel: v.string() })), []),
});
export type Membership = v.InferOutput<typeof membershipSchema>;

const declinedJoinSchema = v.object({ communityId: v.string(), communityName: v.string() });
export type DeclinedJoin = v.InferOutput<typeof declinedJoinSchema>;

const communitySchema = v.object({
  id: v.string(),
  name: v.string(),
  timeZone: v.string(),
  currency: v.string(),
  mailingAddress: v.string(),
  /** The city, state and ZIP code that paper mail adds to a unit's `streetAddress` that has no ZIP code. */
  unitLocality: v.optional(v.string(), ''),
  /** The Reply-To of the community's e-mails. While it is null, replies go to a board member. */
  contactEmail: v.nullable(v.string()),
  checkInstructions: v.string(),
  /** The days that the board has to decide a new application. */
  applicationReviewDays: v.optional(v.number(), DEFAULT_APPLICATION_REVIEW_DAYS),
  dueDay: v.number(),
  billingPeriodMonths: v.number(),
  nextDueDate: v.string(),
  lateFeeCents: v.number(),
  gracePeriodDays: v.number(),
  ...stateLimitEntries,
  fiscalYearStartMonth: v.optional(v.number(), JANUARY),
  /** The days that a new violation notice gives to ask for a hearing. */
  hearingRequestDays: v.optional(v.number(), DEFAULT_HEARING_REQUEST_DAYS),
  inviteCode: v.string(),
  revision: v.number(),
});
export type Community = v.InferOutput<typeof communitySchema>;

export const communityEndpoints = defineEndpoints({
  getMe: {
    method: 'GET',
    url: '/me',
    access: 'user',
    response: v.object({
      user: userSchema,
      memberships: v.array(membershipSchema),
      /** The communities whose board recently declined a request of this user. */
      declinedJoins: v.optional(v.array(declinedJoinSchema), []),
      /** True while this session may set a password without the current one. */
      canResetPassword: v.optional(v.boolean(), false),
      /** True when an e-mailed link or code started this session. */
      isLinkSession: v.optional(v.boolean(), false),
      /** False on a server without a payment processor, where no board can set up online payments. */
      supportsOnlinePayments: v.optional(v.boolean(), true),
    }),
  },
  createCommunity: {
    method: 'POST',
    url: '/communities',
    access: 'user',
    request: v.object({
      id: v.optional(idField),
      name: communityNameField,
      timeZone: timeZoneField,
      dueDay: dueDayField,
      lateFeeCents: centsField,
      gracePeriodDays: v.optional(gracePeriodDaysField, DEFAULT_GRACE_PERIOD_DAYS),
      ...v.partial(v.object(jurisdictionEntries)).entries,
    }),
    response: communitySchema,
  },
  getCommunity: {
    method: 'GET',
    url: '/communities/:communityId',
    access: 'board',
    response: communitySchema,
  },
  updateCommunity: {
    method: 'PATCH',
    url: '/communities/:communityId',
    access: 'board',
    request: v.partial(
      v.object({
        name: communityNameField,
        mailingAddress: createTextField(LIMITS.addressLength),
        unitLocality: createTextField(LIMITS.addressLength),
        contactEmail: createNullableField(emailField),
        timeZone: timeZoneField,
        applicationReviewDays: createDayCountField(APPLICATION_REVIEW_DAY_RANGE),
        checkInstructions: createTextField(LIMITS.descriptionLength),
        ...jurisdictionEntries,
        fiscalYearStartMonth: monthNumberField,
        hearingRequestDays: createDayCountField(HEARING_REQUEST_DAY_RANGE),
        baseRevision: baseRevisionField,
      }),
    ),
    response: communitySchema,
  },
  liftStateLimit: {
    method: 'POST',
    url: '/communities/:communityId/lift-limit',
    access: 'board',
    request: v.object({
      kind: limitKindField,
      /** The state that the user saw. The request is refused if the community now names another. */
      stateCode: v.picklist(STATE_CODES, 'Choose a state.'),
      authority: createRequiredTextField(LIMITS.addressLength, 'Say what allows this.'),
    }),
    response: communitySchema,
  },
  restoreStateLimit: {
    method: 'POST',
    url: '/communities/:communityId/restore-limit',
    access: 'board',
    request: v.object({ kind: limitKindField }),
    response: communitySchema,
  },
  rotateInviteCode: {
    method: 'POST',
    url: '/communities/:communityId/invite-code',
    access: 'board',
    response: communitySchema,
  },
});
