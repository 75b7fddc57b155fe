import {
  isPastCureDate,
  type CalendarDate,
  type ViolationStatus,
  type ViolationSummary,
} from '@hoa/contract';
import type { BadgeProps } from '../../ui';
import { NEEDS_MAILING_BADGE } from '../letters/letter-appearance';

const STATUS_BADGES: Record<ViolationStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  noticed: { label: 'Notice issued', tone: 'info' },
  escalated: { label: 'Escalated', tone: 'danger' },
  cured: { label: 'Fixed', tone: 'primary' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export function getViolationBadge(violation: ViolationSummary, today: CalendarDate): BadgeProps {
  if (violation.needsMailing) {
    return NEEDS_MAILING_BADGE;
  }
  if (violation.status === 'noticed' && isPastCureDate(violation.cureBy, today)) {
    return { label: 'Overdue', tone: 'danger' };
  }
  return STATUS_BADGES[violation.status];
}
