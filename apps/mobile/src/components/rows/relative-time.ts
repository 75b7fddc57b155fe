import {
  countDaysBetween,
  formatCount,
  formatRecentDate,
  getCalendarDate,
  type Instant,
} from '@hoa/contract';
import { useEffect, useState } from 'react';
import { useMembership } from '../../session/contexts';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

/** The result completes a sentence such as "Updated …". From a week on, it is the date. */
export function formatRelativeTime(instant: Instant, now: Instant, timeZone: string): string {
  const minuteCount = Math.floor((Date.parse(now) - Date.parse(instant)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (hourCount < 1) {
    return `${formatCount(minuteCount, 'minute')} ago`;
  }
  if (hourCount < HOURS_PER_DAY) {
    return `${formatCount(hourCount, 'hour')} ago`;
  }
  const date = getCalendarDate(instant, timeZone);
  const today = getCalendarDate(now, timeZone);
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 1) {
    return 'yesterday';
  }
  return dayCount < DAYS_PER_WEEK ? `${dayCount} days ago` : formatRecentDate(date, today);
}

/** Returns `formatRelativeTime` for the community's time zone, and renders again every minute. */
export function useRelativeTime(): (instant: Instant) => string {
  const { timeZone } = useMembership();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return (instant) => formatRelativeTime(instant, new Date(nowMs).toISOString(), timeZone);
}
