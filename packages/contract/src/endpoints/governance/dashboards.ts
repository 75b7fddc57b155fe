import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { planProgressSchema } from '../../rules/money/payment-plans';
import {
  amountDueSchema,
  balanceStatusSchema,
  billedDuesSchema,
  monthlyCollectionSchema,
  overdueOwnershipSchema,
} from '../money/ledger';
import { autopayDebitSchema } from '../money/payments/activity';
import { letterSummarySchema } from '../platform/letters/letters';
import { heldEmailSummarySchema } from '../platform/notifications';
import { applicationSummarySchema } from '../property/applications';
import { openRequestCountsSchema, requestListItemSchema } from '../property/requests';
import { noticeSummarySchema, receivedNoticeSchema } from '../property/violations/notices';
import { ownViolationSchema } from '../property/violations/owner-view';
import { violationSummarySchema } from '../property/violations/violations';
import { announcementSchema } from './announcements';
import { dailyReportSchema } from './daily-reports';
import { documentSchema } from './documents';
import { pendingBallotSchema } from './elections/elections';
import { eventSchema } from './events';

const ownBalanceSchema = v.object({
  unitId: v.string(),
  unitLabel: v.string(),
  ...balanceStatusSchema.entries,
  amountDue: v.nullable(v.pick(amountDueSchema, ['amountCents', 'overdueCents', 'dueDate'])),
  paymentPlan: v.nullable(planProgressSchema),
  isOnHold: v.boolean(),
  /** A bank payment that has not cleared, and so is not in `balanceCents`; 0 if there is none. */
  processingPaymentCents: v.number(),
  isAutopayEnrolled: v.boolean(),
  nextDebit: v.nullable(autopayDebitSchema),
  /** The part of the open charges that autopay is going to take. */
  scheduledDebitCents: v.number(),
  /** Dues that are billed but not posted, and so are not in `balanceCents`. */
  billedDues: v.nullable(billedDuesSchema),
  /** The first dues that are not posted yet; null for a unit without dues. */
  nextDues: v.nullable(v.object({ dueDate: v.string(), amountCents: v.number() })),
});
export type OwnBalance = v.InferOutput<typeof ownBalanceSchema>;

/** What both dashboards show of the caller's own units. */
const ownUnitEntries = {
  openApplications: v.optional(v.array(applicationSummarySchema), []),
  balances: v.array(ownBalanceSchema),
  pendingBallots: v.array(pendingBallotSchema),
  unreadLetters: v.array(letterSummarySchema),
  /** The violation notices among `unreadLetters`. */
  unreadNotices: v.array(receivedNoticeSchema),
  ownViolations: v.optional(v.array(ownViolationSchema), []),
};

const residentDashboardSchema = v.object({
  ...ownUnitEntries,
  today: v.string(),
  announcements: v.array(announcementSchema),
  openRequests: v.array(requestListItemSchema),
  events: v.array(eventSchema),
  documents: v.array(documentSchema),
});
export type ResidentDashboard = v.InferOutput<typeof residentDashboardSchema>;

const setupProgressSchema = v.object({
  hasOtherMembers: v.boolean(),
  hasUnits: v.boolean(),
  acceptsOnlinePayments: v.boolean(),
  hasBylaws: v.boolean(),
  hasState: v.optional(v.boolean(), false),
  hasMailingAddress: v.optional(v.boolean(), false),
});
export type SetupProgress = v.InferOutput<typeof setupProgressSchema>;

const boardDashboardSchema = v.object({
  ...ownUnitEntries,
  today: v.string(),
  inviteCode: v.string(),
  /** Null once the board has dismissed the checklist or the community is no longer new. */
  setup: v.nullable(setupProgressSchema),
  /** The latest report with its top items; null before the first is built. */
  dailyReport: v.nullable(dailyReportSchema),
  overdue: v.object({
    accountCount: v.number(),
    overdueCents: v.number(),
    accounts: v.array(overdueOwnershipSchema),
  }),
  collections: v.array(monthlyCollectionSchema),
  openRequestCounts: openRequestCountsSchema,
  /** Counts the whole community's. `openApplications` lists only the caller's own. */
  openApplicationCount: v.optional(v.number(), 0),
  violationsAwaitingAction: v.object({ count: v.number(), items: v.array(violationSummarySchema) }),
  noticesToMail: v.object({ count: v.number(), items: v.array(noticeSummarySchema) }),
  joinRequestCount: v.number(),
  /** Null while no e-mail is held. */
  heldEmails: v.nullable(heldEmailSummarySchema),
});
export type BoardDashboard = v.InferOutput<typeof boardDashboardSchema>;

export const dashboardEndpoints = defineEndpoints({
  getResidentDashboard: {
    method: 'GET',
    url: '/communities/:communityId/dashboards/resident',
    access: 'member',
    response: residentDashboardSchema,
  },
  getBoardDashboard: {
    method: 'GET',
    url: '/communities/:communityId/dashboards/board',
    access: 'board',
    response: boardDashboardSchema,
  },
  dismissSetup: {
    method: 'DELETE',
    url: '/communities/:communityId/dashboards/board/setup',
    access: 'board',
  },
});
