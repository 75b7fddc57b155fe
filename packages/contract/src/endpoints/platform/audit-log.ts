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

/** The id of a budget is its fiscal year. A ledger or a collection has its ownership's, and resale statements their unit's. */
const AUDIT_RECORD_TYPES = [
  'announcement',
  'application',
  'bank_account',
  'bank_transfer',
  'budget',
  'closed_month',
  'deadline',
  'debt_collection',
  'deposit',
  'document',
  'dues_change',
  'election',
  'expense',
  'ledger',
  'ledger_entry',
  'letter',
  'meeting',
  'other_income',
  'payment_plan',
  'processor_transaction',
  'reconciliation',
  'resale_statements',
  'special_assessment',
  'unit',
  'vendor',
  'violation',
] as const;
export type AuditRecordType = (typeof AUDIT_RECORD_TYPES)[number];

/** The lists and settings of which a community has exactly one. Their id is the community's. */
const AUDIT_SINGLETON_TYPES = [
  'billing_settings',
  'board',
  'bulk_charges',
  'community',
  'gl_accounts',
  'letter_wordings',
  'mailings',
  'members',
  'online_payments',
  'saved_rules',
  'starting_balances',
  'state_limits',
] as const;
export type AuditSingletonType = (typeof AUDIT_SINGLETON_TYPES)[number];

const auditEventSchema = v.object({
  id: v.string(),
  category: v.picklist(AUDIT_CATEGORIES),
  summary: v.string(),
  /** Null for a change that a job or the payment processor made. */
  authorName: v.nullable(v.string()),
  createdAt: v.string(),
  /** Null when the event is about no single record, or its record has been deleted. */
  record: v.nullable(
    v.object({
      type: v.picklist([...AUDIT_RECORD_TYPES, ...AUDIT_SINGLETON_TYPES]),
      id: v.string(),
      /** The unit that the record belongs to now. */
      unit: v.nullable(v.object({ id: v.string(), label: v.string() })),
    }),
  ),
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
