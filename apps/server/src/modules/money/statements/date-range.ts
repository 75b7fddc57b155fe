import type { CalendarDate, DateRange, DateRangeRequest } from '@hoa/contract';
import { ValidationError } from '../../../errors';

/** The earliest date that a request can contain, so no entry precedes it. */
const EARLIEST_DATE = '1970-01-01';

export function resolveDateRange(request: DateRangeRequest, today: CalendarDate): DateRange {
  const { startDate = EARLIEST_DATE, endDate = today } = request;
  if (startDate > endDate) {
    throw new ValidationError({ endDate: "The end date can't be before the start date." });
  }
  return { startDate, endDate };
}
