import { addCalendarDays, type CalendarDate } from '../calendar-dates';
import { LETTER_EVENT_KINDS } from '../platform/letters';

export const VIOLATION_STATUSES = ['draft', 'noticed', 'cured', 'escalated', 'closed'] as const;
export type ViolationStatus = (typeof VIOLATION_STATUSES)[number];

/** The statuses that the board sets. Only issuing a notice sets `noticed`. */
export const VIOLATION_OUTCOMES = ['cured', 'escalated', 'closed'] as const;
export type ViolationOutcome = (typeof VIOLATION_OUTCOMES)[number];

export const VIOLATION_FILTERS = ['awaiting_action', 'noticed', 'draft', 'done'] as const;
export type ViolationFilter = (typeof VIOLATION_FILTERS)[number];

export const VIOLATION_EVENT_KINDS = [
  'logged',
  'edited',
  'noticed',
  ...LETTER_EVENT_KINDS,
  'fix_reported',
  'fix_rejected',
  'hearing_requested',
  'hearing_scheduled',
  'hearing_canceled',
  'decided',
  'fined',
  'fine_waived',
  ...VIOLATION_OUTCOMES,
] as const;
export type ViolationEventKind = (typeof VIOLATION_EVENT_KINDS)[number];

export const MIN_CURE_DAYS = 7;
export const PROPOSED_CURE_DAYS = 30;
export const FINE_DUE_DAYS = 30;

export function isViolationOpen(status: ViolationStatus): boolean {
  return status !== 'cured' && status !== 'closed';
}

/** False for a draft, whose cure date binds nobody until a notice is issued. */
export function isViolationAwaitingCure(status: ViolationStatus): boolean {
  return status === 'noticed' || status === 'escalated';
}

/** The owner has all of the day `cureBy`. */
export function isPastCureDate(cureBy: CalendarDate | null, today: CalendarDate): boolean {
  return cureBy !== null && cureBy < today;
}

export function getEarliestCureDate(issuedOn: CalendarDate): CalendarDate {
  return addCalendarDays(issuedOn, MIN_CURE_DAYS);
}

type NoticeErrors = Partial<Record<'photos' | 'bylawRef' | 'cureBy', string>>;

/** Returns a message for each field that keeps a notice from being issued `today`, the photo first. */
export function getNoticeErrors(
  { photos, bylawRef, cureBy }: { photos: unknown[]; bylawRef: string; cureBy: CalendarDate | null },
  today: CalendarDate,
): NoticeErrors {
  const errors: NoticeErrors = {};
  if (photos.length === 0) {
    errors.photos = 'Add at least one photo.';
  }
  if (bylawRef === '') {
    errors.bylawRef = 'Add the bylaw reference.';
  }
  if (cureBy === null || cureBy < getEarliestCureDate(today)) {
    errors.cureBy = `Choose a fix-by date at least ${MIN_CURE_DAYS} days from today.`;
  }
  return errors;
}
