import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { residentSchema, rosterChoiceSchema } from './units';

const inviteSchema = v.object({
  communityName: v.string(),
  units: v.array(v.object({ id: v.string(), label: v.string() })),
});
export type Invite = v.InferOutput<typeof inviteSchema>;

const joinRequestSchema = v.object({
  id: v.string(),
  name: v.string(),
  email: v.string(),
  isEmailVerified: v.boolean(),
  /** True when the board removed this person earlier. */
  wasRemoved: v.boolean(),
  unitId: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  /** The unit's owners and tenants. The person may be one of those who are not on the app. */
  residents: v.optional(v.array(residentSchema), []),
  createdAt: v.string(),
});
export type JoinRequest = v.InferOutput<typeof joinRequestSchema>;

export const joinRequestEndpoints = defineEndpoints({
  getInvite: { method: 'GET', url: '/invites/:inviteCode', access: 'user', response: inviteSchema },
  joinCommunity: {
    method: 'POST',
    url: '/invites/:inviteCode/join',
    access: 'user',
    request: v.object({ unitId: idField }),
    response: v.object({ communityId: v.string(), status: v.picklist(['active', 'pending']) }),
  },
  cancelJoinRequest: { method: 'DELETE', url: '/me/join-requests/:joinRequestId', access: 'user' },
  listJoinRequests: {
    method: 'GET',
    url: '/communities/:communityId/join-requests',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(joinRequestSchema) }),
  },
  approveJoinRequest: {
    method: 'POST',
    url: '/communities/:communityId/join-requests/:joinRequestId/approve',
    access: 'board',
    request: rosterChoiceSchema,
  },
  declineJoinRequest: {
    method: 'POST',
    url: '/communities/:communityId/join-requests/:joinRequestId/decline',
    access: 'board',
  },
  /** Without `residentIds`, invites every resident who has an e-mail address and is not on the app. */
  sendInvitations: {
    method: 'POST',
    url: '/communities/:communityId/invitations',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      residentIds: v.optional(v.pipe(v.array(idField), v.maxLength(LIMITS.importRowCount))),
    }),
    response: v.object({
      sentCount: v.number(),
      /** The part of `sentCount` that the daily e-mail limit holds. */
      heldCount: v.number(),
    }),
  },
});
