import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { createRequiredTextField, idField } from '../../fields';
import { LIMITS } from '../../rules/limits';

export const PROXY_EXPLANATION =
  'A proxy lets one person stand in and vote for your home at this meeting. Your home counts toward the quorum once they check in. If you come yourself, the proxy ends.';

export const holderNameField = createRequiredTextField(LIMITS.titleLength, 'Enter their full name.');

const ownProxySchema = v.object({
  unitId: v.string(),
  unitLabel: v.string(),
  holderName: v.nullable(v.string()),
  /** Why the caller can neither give nor revoke a proxy for the unit. */
  refusalMessage: v.nullable(v.string()),
});
export type OwnProxy = v.InferOutput<typeof ownProxySchema>;

const proxyMeetingSchema = v.object({
  id: v.string(),
  title: v.string(),
  date: v.string(),
  location: v.string(),
  units: v.array(ownProxySchema),
});
export type ProxyMeeting = v.InferOutput<typeof proxyMeetingSchema>;

export const proxyEndpoints = defineEndpoints({
  /** The coming meetings for which the caller's units can give a proxy. */
  listOwnProxies: {
    method: 'GET',
    url: '/communities/:communityId/proxies',
    access: 'member',
    response: v.object({ meetings: v.array(proxyMeetingSchema) }),
  },
  /** A repeat with the same holder changes nothing. Another holder is refused until the proxy is revoked. */
  createProxy: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/proxies',
    access: 'member',
    request: v.object({ unitId: idField, holderName: holderNameField }),
  },
  revokeProxy: {
    method: 'DELETE',
    url: '/communities/:communityId/meetings/:meetingId/proxies/:unitId',
    access: 'member',
  },
  recordPaperProxy: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/paper-proxies',
    access: 'board',
    request: v.object({
      unitId: idField,
      holderName: holderNameField,
      isHolderCheckedIn: v.optional(v.boolean(), false),
    }),
  },
  /** For any proxy with which no ballot was cast, also one whose holder has checked in. */
  removeProxy: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/proxies/:unitId/remove',
    access: 'board',
  },
});
