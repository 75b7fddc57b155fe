import { countDaysBetween, formatDate, type CalendarDate } from '@hoa/contract';

export function formatDayTitle(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return 'Today';
  }
  if (countDaysBetween(date, today) === 1) {
    return 'Yesterday';
  }
  const isCurrentYear = formatDate(date, 'year') === formatDate(today, 'year');
  return formatDate(date, isCurrentYear ? 'weekday' : 'medium');
}
