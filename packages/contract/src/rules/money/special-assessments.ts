import { formatCentsCompact } from '../amounts';
import { addCalendarDays, type CalendarDate } from '../calendar-dates';

/** How many days before its due date an installment is posted. */
export const INSTALLMENT_LEAD_DAYS = 30;

export function getInstallmentPostingDate(dueDate: CalendarDate): CalendarDate {
  return addCalendarDays(dueDate, -INSTALLMENT_LEAD_DAYS);
}

/** Formats `New roof (2 of 3)`, or `New roof` for the only installment. */
export function formatInstallmentTitle(installment: {
  memo: string;
  number: number;
  installmentCount: number;
}): string {
  const { memo, number, installmentCount } = installment;
  return installmentCount === 1 ? memo : `${memo} (${number} of ${installmentCount})`;
}

interface AssessmentAmounts {
  billedCents: number;
  paidCents: number;
  scheduledCents: number;
}

/** Returns the total without what was canceled or voided. */
export function getAssessedCents({ billedCents, scheduledCents }: AssessmentAmounts): number {
  return billedCents + scheduledCents;
}

export function getAssessmentStatus(assessment: AssessmentAmounts): 'open' | 'paid' | 'canceled' {
  const assessedCents = getAssessedCents(assessment);
  if (assessedCents === 0) {
    return 'canceled';
  }
  return assessment.paidCents === assessedCents ? 'paid' : 'open';
}

/** Formats `$4,000 of $12,000 paid`. */
export function describeAssessmentProgress(assessment: AssessmentAmounts): string {
  return `${formatCentsCompact(assessment.paidCents)} of ${formatCentsCompact(getAssessedCents(assessment))} paid`;
}
