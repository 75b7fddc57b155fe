import { isPastCureDate, type CalendarDate, type ViolationStage, type ViolationSummary } from '@hoa/contract';
import type { BadgeProps } from '../../ui';
import { NEEDS_MAILING_BADGE } from '../letters/letter-appearance';

const STAGE_BADGES: Record<ViolationStage, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  undelivered: NEEDS_MAILING_BADGE,
  noticed: { label: 'Notice issued', tone: 'info' },
  escalated: { label: 'Escalated', tone: 'danger' },
  hearing_requested: { label: 'Needs hearing', tone: 'warning' },
  hearing_scheduled: { label: 'Hearing set', tone: 'info' },
  fined: { label: 'Fined', tone: 'danger' },
  sold: { label: 'Sold', tone: 'neutral' },
  cured: { label: 'Fixed', tone: 'primary' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export function getViolationBadge(violation: ViolationSummary, today: CalendarDate): BadgeProps {
  if (violation.needsMailing) {
    return NEEDS_MAILING_BADGE;
  }
  if (violation.stage === 'noticed' && isPastCureDate(violation.cureBy, today)) {
    return { label: 'Overdue', tone: 'danger' };
  }
  return STAGE_BADGES[violation.stage];
}
