import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { createPageEntries, pageFields } from '../../pagination';
import { formatCount } from '../../rules/text';

/** In the community's time zone. */
export const DAILY_REPORT_TIME = '07:00';

export const ALL_CLEAR_MESSAGE = 'All clear.';

/** The groups of a report, most urgent first. The comment on each names the record that `refId` identifies. */
export const DAILY_REPORT_ITEM_KINDS = [
  'meeting', // meeting
  'election', // election
  'hearing', // violation
  'fix_reported', // violation
  'cure_passed', // violation
  'application', // architectural application
  'deadline_passed', // deadline
  'overdue_account', // unit
  'old_request', // request
  'notice_to_mail', // notice
  'letters_to_mail', // community
  'join_request', // join request
  'undeposited_payments', // the oldest of them
  'month_to_close', // accounting set-up
  'report_to_review', // closed month
  'processor_review', // the processor's account in the chart of accounts
  'deadline_due', // deadline
  'cure_due', // violation
  'new_request', // request
  'event', // event
] as const;
export type DailyReportItemKind = (typeof DAILY_REPORT_ITEM_KINDS)[number];

const itemSchema = v.object({
  id: v.string(),
  kind: v.picklist(DAILY_REPORT_ITEM_KINDS),
  refId: v.string(),
  /** For an overdue account whose unit has been sold, the seller's ownership. */
  formerOwnershipId: v.nullable(v.string()),
  title: v.string(),
  detail: v.string(),
  /** `title` and `detail` on one line. */
  summary: v.string(),
  /** Days from the record's creation or deadline to the report's date; 0 for what is still ahead. */
  ageDays: v.number(),
  /** True when the record has been dealt with. */
  isDone: v.boolean(),
});
export type DailyReportItem = v.InferOutput<typeof itemSchema>;

const summarySchema = v.object({
  id: v.string(),
  date: v.string(),
  builtAt: v.string(),
  itemCount: v.number(),
});
export type DailyReportSummary = v.InferOutput<typeof summarySchema>;

export const dailyReportSchema = v.object({
  ...summarySchema.entries,
  /** When the items were read from their records: now for the latest report, and `builtAt` for the others. */
  updatedAt: v.string(),
  /** The items of the whole report that are not done. */
  pendingCount: v.number(),
  items: v.array(itemSchema),
});
export type DailyReport = v.InferOutput<typeof dailyReportSchema>;

export function formatDailyReportHeadline({
  itemCount,
  pendingCount,
}: Pick<DailyReport, 'itemCount' | 'pendingCount'>): string {
  if (itemCount === 0) {
    return ALL_CLEAR_MESSAGE;
  }
  return pendingCount === 0 ? 'All done.' : `${formatCount(pendingCount, 'thing needs', 'things need')} you`;
}

export const dailyReportEndpoints = defineEndpoints({
  rebuildDailyReport: {
    method: 'POST',
    url: '/communities/:communityId/daily-reports',
    access: 'board',
    response: dailyReportSchema,
  },
  listDailyReports: {
    method: 'GET',
    url: '/communities/:communityId/daily-reports',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(summarySchema) }),
  },
  getDailyReport: {
    method: 'GET',
    url: '/communities/:communityId/daily-reports/:reportId',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...dailyReportSchema.entries, ...createPageEntries(itemSchema) }),
  },
});
