import {
  countDaysBetween,
  formatCents,
  formatCount,
  formatInstant,
  formatRecentDate,
  formatTimeUntilDue,
  formatUndepositedTitle,
  formatUnitName,
  getCalendarDate,
  getDebtCollectionNextStep,
  getStepLabel,
  joinDetails,
  LETTER_POLICIES,
  type ApplicationSummary,
  type CalendarDate,
  type CommunityEvent,
  type DailyReport,
  type DailyReportItem,
  type DebtCollection,
  type Instant,
  type JoinRequest,
  type NoticeSummary,
  type RequestSummary,
  type UndepositedSummary,
} from '@hoa/contract';
import { lowerFirst, sumBy } from 'es-toolkit';
import type { CommunityDate, ToMailCount } from '../../platform/letters';
import type { DueDeadline } from '../deadlines';

// An item names no person, because its text is kept after they delete their account.

export interface ReportItem extends Pick<DailyReportItem, 'kind' | 'refId' | 'title' | 'detail' | 'ageDays'> {
  ownershipId?: string | null;
  formerOwnershipId?: string | null;
  recordStatus?: string;
  isDone?: boolean;
}

interface ZonedDate {
  today: CalendarDate;
  timeZone: string;
}

function countDaysSince(instant: Instant, { today, timeZone }: ZonedDate): number {
  return countDaysBetween(getCalendarDate(instant, timeZone), today);
}

const relativeDayFormat = new Intl.RelativeTimeFormat('en-US', { numeric: 'auto' });

/** Formats 2 as `2 days ago`, 0 as `today` and -1 as `tomorrow`. */
export function formatAge(ageDays: number): string {
  return relativeDayFormat.format(-ageDays, 'day');
}

/** The item counts as done while its next step is to wait. */
export function buildOverdueItem(collection: DebtCollection): ReportItem {
  const nextStep = getDebtCollectionNextStep(collection, 'board');
  return {
    kind: 'overdue_account',
    refId: collection.unitId,
    ownershipId: collection.ownershipId,
    formerOwnershipId: collection.isFormerOwner ? collection.ownershipId : null,
    title: `${formatCents(collection.overdueCents)} overdue`,
    detail: joinDetails([
      formatUnitName(collection.unitLabel),
      collection.isFormerOwner && 'former owner',
      formatCount(collection.daysOverdue, 'day'),
      nextStep && getStepLabel(nextStep),
    ]),
    ageDays: collection.daysOverdue,
    isDone: nextStep?.status === 'waiting',
  };
}

export function buildRequestItem(
  kind: 'new_request' | 'old_request',
  request: RequestSummary,
  zonedDate: ZonedDate,
): ReportItem {
  const ageDays = countDaysSince(request.createdAt, zonedDate);
  return {
    kind,
    refId: request.id,
    isDone: kind === 'new_request' && request.status !== 'submitted',
    title: request.title,
    detail: joinDetails([
      request.unitLabel === null ? 'Common area' : formatUnitName(request.unitLabel),
      kind === 'new_request' ? `reported ${formatAge(ageDays)}` : `open ${formatCount(ageDays, 'day')}`,
    ]),
    ageDays,
  };
}

/** Returns no item until the decision needs the board. */
export function buildApplicationItems(
  { id, title, unitLabel, nextStep }: ApplicationSummary,
  { today }: ZonedDate,
): ReportItem[] {
  if (nextStep === null || nextStep.status === 'waiting') {
    return [];
  }
  const detail = joinDetails([formatUnitName(unitLabel), lowerFirst(getStepLabel(nextStep))]);
  const ageDays = Math.max(countDaysBetween(nextStep.date ?? today, today), 0);
  return [{ kind: 'application', refId: id, title, detail, ageDays }];
}

export function buildNoticeItem(notice: NoticeSummary, { today }: ZonedDate): ReportItem {
  return {
    kind: 'notice_to_mail',
    refId: notice.id,
    title: `Notice: ${notice.category}`,
    detail: joinDetails([formatUnitName(notice.unitLabel), 'Needs mailing']),
    ageDays: countDaysBetween(notice.issuedOn, today),
  };
}

/** Returns one item for all letters to mail, apart from violation notices, which have their own. */
export function buildToMailItems(counts: ToMailCount[], { communityId, today }: CommunityDate): ReportItem[] {
  const otherCounts = counts.filter(({ kind }) => kind !== 'violation_notice');
  if (otherCounts.length === 0) {
    return [];
  }
  const letterCount = sumBy(otherCounts, (count) => count.letterCount);
  return [
    {
      kind: 'letters_to_mail',
      refId: communityId,
      title: `${formatCount(letterCount, 'letter')} to mail`,
      detail: joinDetails(otherCounts.map(({ kind }) => LETTER_POLICIES[kind].label)),
      ageDays: Math.max(...otherCounts.map(({ earliestDate }) => countDaysBetween(earliestDate, today))),
    },
  ];
}

export function buildJoinItem(joinRequest: JoinRequest, zonedDate: ZonedDate): ReportItem {
  const ageDays = countDaysSince(joinRequest.createdAt, zonedDate);
  return {
    kind: 'join_request',
    refId: joinRequest.id,
    title: 'Request to join',
    detail: joinDetails([formatUnitName(joinRequest.unitLabel), `asked ${formatAge(ageDays)}`]),
    ageDays,
  };
}

export function buildDepositItem(
  undeposited: UndepositedSummary & { oldestPaymentId: string },
  { today }: ZonedDate,
): ReportItem {
  const ageDays = countDaysBetween(undeposited.oldestReceivedOn, today);
  return {
    kind: 'undeposited_payments',
    refId: undeposited.oldestPaymentId,
    title: formatUndepositedTitle(undeposited),
    detail: joinDetails([
      formatCents(undeposited.totalCents),
      `since ${formatRecentDate(undeposited.oldestReceivedOn, today)}`,
    ]),
    ageDays,
  };
}

export function buildDeadlineItem(
  { id, title, dueOn, assigneeOffice }: DueDeadline,
  { today }: ZonedDate,
): ReportItem {
  return {
    kind: dueOn < today ? 'deadline_passed' : 'deadline_due',
    refId: id,
    title,
    detail: joinDetails([formatTimeUntilDue(dueOn, today), assigneeOffice]),
    ageDays: Math.max(countDaysBetween(dueOn, today), 0),
  };
}

export function buildEventItem(event: CommunityEvent, { timeZone }: ZonedDate): ReportItem {
  return {
    kind: 'event',
    refId: event.id,
    recordStatus: event.status,
    title: event.title,
    detail: joinDetails([
      formatInstant(event.start, timeZone, 'weekday'),
      event.published ? formatInstant(event.start, timeZone, 'time') : 'Not published yet',
    ]),
    ageDays: 0,
  };
}

/**
 * The same for one record in every build. A unit's seller and buyer are separate items. So are the steps of a
 * violation, so that one that is done does not hide the next.
 */
export function getItemId({ kind, refId, ownershipId, recordStatus }: ReportItem): string {
  const isViolationStep = kind === 'hearing' || kind === 'fix_reported';
  return isViolationStep ? `${refId}:${recordStatus ?? kind}` : (ownershipId ?? refId);
}

export function countItems(items: ReportItem[]): Pick<DailyReport, 'itemCount' | 'pendingCount'> {
  return { itemCount: items.length, pendingCount: items.filter((item) => !item.isDone).length };
}

export function toResponseItem(item: ReportItem): DailyReportItem {
  return {
    ...item,
    id: getItemId(item),
    formerOwnershipId: item.formerOwnershipId ?? null,
    summary: joinDetails([item.title, item.detail]),
    isDone: item.isDone ?? false,
  };
}
