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
