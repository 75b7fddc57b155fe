import {
  addCalendarDays,
  getMonthStart,
  getYearStart,
  JANUARY,
  type CalendarDate,
  type DateRange,
  type DateRangeRequest,
} from '@hoa/contract';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useMembership } from '../../session/contexts';

export type PeriodName = 'this_month' | 'last_month' | 'this_year' | 'last_year' | 'all_time' | 'custom';

export interface Period {
  name: PeriodName;
  setName: (name: PeriodName) => void;
  /** Holds the dates of the `custom` period. */
  control: Control<DateRange>;
  range: DateRangeRequest;
}

function getPreviousRange(getStart: (date: CalendarDate) => CalendarDate, today: CalendarDate): DateRange {
  const endDate = addCalendarDays(getStart(today), -1);
  return { startDate: getStart(endDate), endDate };
}

function getPresetRange(
  name: Exclude<PeriodName, 'custom'>,
  today: CalendarDate,
  yearStartMonth: number,
): DateRangeRequest {
  switch (name) {
    case 'this_month':
      return { startDate: getMonthStart(today) };
    case 'last_month':
      return getPreviousRange(getMonthStart, today);
    case 'this_year':
      return { startDate: getYearStart(today, yearStartMonth) };
    case 'last_year':
      return getPreviousRange((date) => getYearStart(date, yearStartMonth), today);
    case 'all_time':
      return {};
  }
}

/** The state of a `PeriodPicker`. */
export function usePeriod(initialName: PeriodName, yearStartMonth = JANUARY): Period {
  const { today } = useMembership();
  const [name, setName] = useState(initialName);
  const { control } = useForm<DateRange>({
    defaultValues: { startDate: getYearStart(today, yearStartMonth), endDate: today },
  });
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  return {
    name,
    setName,
    control,
    range: name === 'custom' ? { startDate, endDate } : getPresetRange(name, today, yearStartMonth),
  };
}
