import type { Calendar } from '../../../src/interfaces/calendar';

export function createBrowserCalendar(): Calendar {
  return {};
}
