import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;

/** Returns `time` in the runtime's time zone, on a date without a daylight-saving change. */
export function parseTimeOfDay(time: TimeOfDay): Date {
  return parseISO(`2025-01-15T${time}`);
}

export function toTimeOfDay(date: Date): TimeOfDay {
  return format(date, 'HH:mm');
}

export function formatTimeOfDay(time: TimeOfDay): string {
  return format(parseTimeOfDay(time), 'h:mm a');
}
