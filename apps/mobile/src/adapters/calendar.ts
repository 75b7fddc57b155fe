import type { Calendar } from '../interfaces/calendar';

export function createCalendar(): Calendar {
  return {};
}
