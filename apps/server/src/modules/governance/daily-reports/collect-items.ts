import {
  addCalendarDays,
  addSecondsToInstant,
  DAILY_REPORT_ITEM_KINDS,
  DAILY_REPORT_TIME,
  getZonedInstant,
  type CalendarDate,
  type Instant,
} from '@hoa/contract';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { listDebtCollections } from '../../money/debt-collections';
import { findUndepositedSummary } from '../../money/deposits';
import { countLettersToMail } from '../../platform/letters';
import { listDueDeadlines } from '../deadlines';
import { listUpcomingEvents } from '../events';
import { listClosingItems } from './closing-items';
import {
  buildApplicationItems,
  buildDeadlineItem,
  buildDepositItem,
  buildEventItem,
  buildJoinItem,
  buildNoticeItem,
  buildOverdueItem,
  buildRequestItem,
  buildToMailItems,
  getItemId,
  type ReportItem,
} from './item-builders';
import { getOpenRecords, type OpenRecords } from './open-records';
import { buildViolationItems } from './violation-items';
import { listVotingItems } from './voting-items';

const NEW_REQUEST_AGE_SECONDS = 24 * 60 * 60;
/** A request is listed once it has been open for more calendar days than this. */
const OLD_REQUEST_AGE_DAYS = 7;
/** Applies to an account's oldest charge. The item's amount is everything overdue, as on the dashboard. */
export const MIN_DAYS_OVERDUE = 31;
const EVENT_LEAD_DAYS = 7;

interface ReportPeriod {
  date: CalendarDate;
  timeZone: string;
}

/** The start does not advance during the day, so that a request stays in the report that first listed it. */
function getNewRequestPeriodStart({ date, timeZone }: ReportPeriod, now: Instant): Instant {
  const previousReportTime = getZonedInstant(addCalendarDays(date, -1), DAILY_REPORT_TIME, timeZone);
  const oneDayAgo = addSecondsToInstant(now, -NEW_REQUEST_AGE_SECONDS);
  return previousReportTime < oneDayAgo ? previousReportTime : oneDayAgo;
}

/** Sorts by urgency of kind, and then oldest first. */
export function sortItems(items: ReportItem[]): ReportItem[] {
  return sortBy(items, [(item) => DAILY_REPORT_ITEM_KINDS.indexOf(item.kind), (item) => -item.ageDays]);
}

/** Returns what needs the board's attention at `actor.now`, for the report of `period`. */
export async function collectItems(
  database: Database,
  actor: Actor,
  period: ReportPeriod,
  openRecords: Promise<OpenRecords> = getOpenRecords(database, actor),
): Promise<ReportItem[]> {
  const { communityId, now, today } = actor;
  const { timeZone } = period;
  const createdSince = getNewRequestPeriodStart(period, now);
  const createdBefore = getZonedInstant(addCalendarDays(today, -OLD_REQUEST_AGE_DAYS), '00:00', timeZone);
  const { usage, violations, overdueOwnerships, requests, applications, notices, joinRequests } =
    await openRecords;
  const oldRequests = requests.filter(({ createdAt }) => createdAt < createdBefore);
  const newRequests = requests.filter(({ createdAt }) => createdAt >= createdSince);
  const debtors = overdueOwnerships.filter(({ daysOverdue }) => daysOverdue >= MIN_DAYS_OVERDUE);
  const [collections, events, letterCounts, undeposited, closingItems, deadlines, votingItems] =
    await Promise.all([
      listDebtCollections(database, today, debtors),
      listUpcomingEvents(database, actor, { status: 'any', withinDayCount: EVENT_LEAD_DAYS }),
      usage.hasLettersToMail ? countLettersToMail(database, actor) : [],
      usage.hasAccounting ? findUndepositedSummary(database, communityId) : null,
      usage.hasAccounting ? listClosingItems(database, actor) : [],
      usage.hasDeadlines ? listDueDeadlines(database, communityId, today) : [],
      usage.hasVoting ? listVotingItems(database, actor, timeZone) : [],
    ]);

  const zonedDate = { today, timeZone };
  const violationItems = violations.flatMap(buildViolationItems);
  // A `cure_passed` item already names mailing the notice as its next step.
  const unlistedNotices = notices.filter(
    ({ violationId }) =>
      !violationItems.some(({ kind, refId }) => kind === 'cure_passed' && refId === violationId),
  );
  const items = [
    ...violationItems,
    ...collections.map(buildOverdueItem),
    ...oldRequests.map((request) => buildRequestItem('old_request', request, zonedDate)),
    ...newRequests.map((request) => buildRequestItem('new_request', request, zonedDate)),
    ...applications.flatMap((application) => buildApplicationItems(application, zonedDate)),
    ...unlistedNotices.map((notice) => buildNoticeItem(notice, zonedDate)),
    ...buildToMailItems(letterCounts, actor),
    ...joinRequests.map((joinRequest) => buildJoinItem(joinRequest, zonedDate)),
    ...(undeposited ? [buildDepositItem(undeposited, zonedDate)] : []),
    ...deadlines.map((deadline) => buildDeadlineItem(deadline, zonedDate)),
    ...closingItems,
    ...events
      .filter(({ meetingId }) => !votingItems.some(({ refId }) => refId === meetingId))
      .map((event) => buildEventItem(event, zonedDate)),
    ...votingItems,
  ];
  // After a week without a report, a request can be both old and new.
  return sortItems(uniqBy(items, getItemId));
}
