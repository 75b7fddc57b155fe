import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { createTextField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';

export const AUDIT_CATEGORIES = [
  'money',
  'members',
  'settings',
  'notices',
  'documents',
  'votes',
  'deadlines',
] as const;
export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

export const AUDIT_CATEGORY_LABELS: Record<AuditCategory, string> = {
  money: 'Money',
  members: 'Members',
  settings: 'Settings',
  notices: 'Notices',
  documents: 'Documents',
  votes: 'Votes',
  deadlines: 'Deadlines',
};

export const AUTOMATIC_AUTHOR_NAME = 'Automatic';

const auditEventSchema = v.object({
  id: v.string(),
  category: v.picklist(AUDIT_CATEGORIES),
  summary: v.string(),
  /** Null for a change that a job or the payment processor made. */
  authorName: v.nullable(v.string()),
  createdAt: v.string(),
});
export type AuditEvent = v.InferOutput<typeof auditEventSchema>;

export const auditLogEndpoints = defineEndpoints({
  listAuditEvents: {
    method: 'GET',
    url: '/communities/:communityId/audit-events',
    access: 'board',
    request: v.object({
      ...pageFields,
      category: v.optional(v.picklist(AUDIT_CATEGORIES)),
      /** Matches the summary or the author's name. */
      search: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: v.object({ ...createPageEntries(auditEventSchema) }),
  },
});
