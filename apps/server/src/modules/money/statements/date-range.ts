import { MIN_CALENDAR_DATE, type CalendarDate, type DateRange, type DateRangeRequest } from '@hoa/contract';
import { ValidationError } from '../../../errors';

export function resolveDateRange(request: DateRangeRequest, today: CalendarDate): DateRange {
  const { startDate = MIN_CALENDAR_DATE, endDate = today } = request;
  if (startDate > endDate) {
    throw new ValidationError({ endDate: "The end date can't be before the start date." });
  }
  return { startDate, endDate };
}
