import {
  countDaysBetween,
  formatCount,
  isPastCureDate,
  type CalendarDate,
  type NoticeSummary,
  type ViolationStatus,
  type ViolationSummary,
} from '@hoa/contract';
import type { BadgeProps } from '../../ui';

const STATUS_BADGES: Record<ViolationStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  noticed: { label: 'Notice issued', tone: 'info' },
  escalated: { label: 'Escalated', tone: 'danger' },
  cured: { label: 'Fixed', tone: 'primary' },
  closed: { label: 'Closed', tone: 'neutral' },
};

const NEEDS_MAILING_BADGE: BadgeProps = { label: 'Needs mailing', tone: 'warning' };

export function getViolationBadge(violation: ViolationSummary, today: CalendarDate): BadgeProps {
  if (violation.needsMailing) {
    return NEEDS_MAILING_BADGE;
  }
  if (violation.status === 'noticed' && isPastCureDate(violation.cureBy, today)) {
    return { label: 'Overdue', tone: 'danger' };
  }
  return STATUS_BADGES[violation.status];
}

/** `isUnread` is absent when the board looks at a notice to someone else. */
export function getNoticeBadge(notice: NoticeSummary & { isUnread?: boolean }): BadgeProps | undefined {
  if (notice.isUnread) {
    return { label: 'New', tone: 'warning' };
  }
  if (notice.needsMailing) {
    return NEEDS_MAILING_BADGE;
  }
  if (notice.violationStatus !== 'noticed') {
    return STATUS_BADGES[notice.violationStatus];
  }
  return notice.acknowledgedAt === null ? undefined : { label: 'Acknowledged', tone: 'info' };
}

export function describeTimeToCure(cureBy: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, cureBy);
  if (dayCount < 0) {
    return `${formatCount(-dayCount, 'day')} late`;
  }
  return dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}
