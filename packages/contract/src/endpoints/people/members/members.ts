import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { createTextField } from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { LIMITS } from '../../../rules/limits';
import { DELIVERY_STATUSES } from '../../../rules/platform/notification-kinds';
import { roleSchema } from '../communities';
import { residentTypeField } from '../units';

export const PERSON_FILTERS = ['all', 'board', 'on_app', 'not_on_app'] as const;
export type PersonFilter = (typeof PERSON_FILTERS)[number];

const communityMemberSchema = v.object({
  id: v.string(),
  userId: v.string(),
  name: v.string(),
  role: roleSchema,
  isFounder: v.boolean(),
});
export type CommunityMember = v.InferOutput<typeof communityMemberSchema>;

/** A resident, a member who has no unit, or a unit that has no resident. `id` is that record's. */
const personSchema = v.object({
  id: v.string(),
  /** True for a unit without residents, whose `name` is empty. */
  isEmptyUnit: v.optional(v.boolean(), false),
  name: v.string(),
  email: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  unit: v.nullable(v.object({ id: v.string(), label: v.string() })),
  /** Null for a member without a unit and for an empty unit. */
  residentType: v.optional(v.nullable(residentTypeField), null),
  /** Null for a resident who is not on the app. */
  member: v.nullable(communityMemberSchema),
  /** True for a resident who left, was removed or deleted their account. */
  isFormerMember: v.boolean(),
  isInvitable: v.boolean(),
  invitedAt: v.nullable(v.string()),
  /** That of the latest invitation to `email`. Null when no delivery is recorded. */
  invitationStatus: v.nullable(v.picklist(DELIVERY_STATUSES)),
});
export type Person = v.InferOutput<typeof personSchema>;

const memberSummarySchema = v.object({
  inviteCode: v.string(),
  joinRequestCount: v.number(),
  /** The number of e-mails that `sendInvitations` sends without `residentIds`. */
  invitableCount: v.number(),
  /** People, each counted once however many units they have. */
  counts: v.object(v.entriesFromList(PERSON_FILTERS, v.number())),
});
export type MemberSummary = v.InferOutput<typeof memberSummarySchema>;

export const memberEndpoints = defineEndpoints({
  listMembers: {
    method: 'GET',
    url: '/communities/:communityId/members',
    access: 'board',
    request: v.object({ ...pageFields, role: v.optional(roleSchema) }),
    response: v.object({ ...createPageEntries(communityMemberSchema) }),
  },
  updateMember: {
    method: 'PATCH',
    url: '/communities/:communityId/members/:membershipId',
    access: 'board',
    request: v.object({ role: roleSchema }),
    response: communityMemberSchema,
  },
  /** The board removes anyone. Any member leaves by removing their own membership. */
  removeMember: {
    method: 'DELETE',
    url: '/communities/:communityId/members/:membershipId',
    access: 'member',
  },
  /** The board unlinks anyone, and any member themselves. Off the board, a membership ends with its last unit. */
  unlinkUnit: {
    method: 'DELETE',
    url: '/communities/:communityId/members/:membershipId/units/:unitId',
    access: 'member',
  },
  listPeople: {
    method: 'GET',
    url: '/communities/:communityId/people',
    access: 'board',
    request: v.object({
      ...pageFields,
      search: v.optional(createTextField(LIMITS.titleLength), ''),
      filter: v.optional(v.picklist(PERSON_FILTERS), 'all'),
    }),
    response: v.object({ ...createPageEntries(personSchema) }),
  },
  getPerson: {
    method: 'GET',
    url: '/communities/:communityId/people/:personId',
    access: 'board',
    response: personSchema,
  },
  getMemberSummary: {
    method: 'GET',
    url: '/communities/:communityId/member-summary',
    access: 'board',
    response: memberSummarySchema,
  },
  deleteAccount: { method: 'DELETE', url: '/me', access: 'user' },
});
