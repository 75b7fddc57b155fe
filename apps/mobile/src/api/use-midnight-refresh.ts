import { addCalendarDays, getCalendarDate, getZonedInstant, type Membership } from '@hoa/contract';
import { useEffect } from 'react';
import { invalidateQueries } from './invalidation';
import { useAppDispatch } from './store';

/** A minute late, in case the phone's clock is ahead of the server's. */
const REFRESH_TIME = '00:01';

/** Refreshes the open screens when the community's date changes, since the server computes `today` and "overdue". */
export function useMidnightRefresh(membership: Membership | null): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (membership === null) {
      return;
    }
    const { timeZone } = membership;
    const tomorrow = addCalendarDays(getCalendarDate(new Date().toISOString(), timeZone), 1);
    const delayMs = Date.parse(getZonedInstant(tomorrow, REFRESH_TIME, timeZone)) - Date.now();
    const timer = setTimeout(() => dispatch(invalidateQueries()), delayMs);
    return () => clearTimeout(timer);
  }, [dispatch, membership]);
}
