import {
  addCalendarDays,
  addSecondsToInstant,
  DAILY_REPORT_ITEM_KINDS,
  DAILY_REPORT_TIME,
  getZonedInstant,
  LIMITS,
  type CalendarDate,
  type DebtCollection,
  type Instant,
} from '@hoa/contract';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { listDebtCollections } from '../../money/debt-collections';
import { findUndepositedSummary } from '../../money/deposits';
import { listOverdueOwnerships } from '../../money/ledger';
import { listJoinRequests } from '../../people/join-requests';
import { countLettersToMail } from '../../platform/letters';
import { listOpenApplications } from '../../property/applications';
import { listOpenRequests } from '../../property/requests';
import { listActiveViolations, listNoticesToMail, type ActiveViolation } from '../../property/violations';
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

async function listReportedCollections(database: Database, actor: Actor): Promise<DebtCollection[]> {
  const ownerships = await listOverdueOwnerships(database, actor);
  const debtors = ownerships.filter(({ daysOverdue }) => daysOverdue >= MIN_DAYS_OVERDUE);
  return listDebtCollections(database, actor.today, debtors);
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
  activeViolations: Promise<ActiveViolation[]> = listActiveViolations(database, actor),
): Promise<ReportItem[]> {
  const { communityId, now, today } = actor;
  const { timeZone } = period;
  const createdSince = getNewRequestPeriodStart(period, now);
  const createdBefore = getZonedInstant(addCalendarDays(today, -OLD_REQUEST_AGE_DAYS), '00:00', timeZone);
  const [
    violations,
    collections,
    oldRequests,
    newRequests,
    applications,
    notices,
    letterCounts,
    joinRequests,
    undeposited,
    deadlines,
    closingItems,
    events,
    votingItems,
  ] = await Promise.all([
    activeViolations,
    listReportedCollections(database, actor),
    listOpenRequests(database, { communityId, createdBefore }),
    listOpenRequests(database, { communityId, createdSince }),
    listOpenApplications(database, actor),
    listNoticesToMail(database, actor),
    countLettersToMail(database, actor),
    listJoinRequests(database, communityId, { limit: LIMITS.unitCount }),
    findUndepositedSummary(database, communityId),
    listDueDeadlines(database, communityId, today),
    listClosingItems(database, actor),
    listUpcomingEvents(database, actor, { status: 'any', withinDayCount: EVENT_LEAD_DAYS }),
    listVotingItems(database, actor, timeZone),
  ]);

  const zonedDate = { today, timeZone };
  const items = [
    ...violations.flatMap(buildViolationItems),
    ...collections.map(buildOverdueItem),
    ...oldRequests.map((request) => buildRequestItem('old_request', request, zonedDate)),
    ...newRequests.map((request) => buildRequestItem('new_request', request, zonedDate)),
    ...applications.flatMap((application) => buildApplicationItems(application, zonedDate)),
    ...notices.map((notice) => buildNoticeItem(notice, zonedDate)),
    ...buildToMailItems(letterCounts, actor),
    ...joinRequests.items.map((joinRequest) => buildJoinItem(joinRequest, zonedDate)),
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
