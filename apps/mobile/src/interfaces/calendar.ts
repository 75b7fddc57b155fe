import type { EventDetail } from '@hoa/contract';

export type CalendarEntry = Pick<EventDetail, 'title' | 'start' | 'end' | 'location' | 'description'>;

/** Android does not report whether the user saved, so its result is always `closed`. */
export type CalendarResult = 'saved' | 'closed' | 'denied';

export interface Calendar {
  /** Opens the system's new-event form, filled in with `entry`. */
  addEntry(entry: CalendarEntry): Promise<CalendarResult>;
}
