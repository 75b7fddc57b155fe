import { addCalendarDays, type CalendarDate } from '../calendar-dates';
import { hasProofOfDelivery, LETTER_EVENT_KINDS } from '../platform/letters';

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
  'fined',
  'fine_waived',
  ...VIOLATION_OUTCOMES,
] as const;
export type ViolationEventKind = (typeof VIOLATION_EVENT_KINDS)[number];

export const MIN_CURE_DAYS = 7;
export const PROPOSED_CURE_DAYS = 30;
export const FINE_DUE_DAYS = 30;

const OUTCOMES_BY_STATUS: Record<ViolationStatus, ViolationOutcome[]> = {
  draft: ['closed'],
  noticed: ['cured', 'escalated', 'closed'],
  escalated: ['cured', 'closed'],
  cured: ['closed'],
  closed: [],
};

/** Escalation also requires `isPastCureDate`. */
export function isViolationTransition(status: ViolationStatus, outcome: ViolationOutcome): boolean {
  return OUTCOMES_BY_STATUS[status].includes(outcome);
}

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

interface EnforcementState {
  cureBy: CalendarDate | null;
  /** Newest first. */
  notices: Record<'deliveredOn' | 'openedOn' | 'mailedOn', CalendarDate | null>[];
}

interface Refusal {
  code: string;
  message: string;
}

/** Returns why a violation with a notice cannot be escalated `today`, or null when it can. */
export function getEscalationRefusal(
  { cureBy, notices }: EnforcementState,
  today: CalendarDate,
): Refusal | null {
  if (notices[0]?.deliveredOn === null) {
    return {
      code: 'notice_not_delivered',
      message: "Mail the notice first. The owner's time starts on that day.",
    };
  }
  return isPastCureDate(cureBy, today)
    ? null
    : { code: 'cure_date_not_passed', message: 'You can escalate once the fix-by date has passed.' };
}

/** Returns why an escalated violation cannot be fined, or null when it can. */
export function getFineRefusal({ notices: [latestNotice] }: EnforcementState): Refusal | null {
  return latestNotice !== undefined && latestNotice.deliveredOn !== null && hasProofOfDelivery(latestNotice)
    ? null
    : { code: 'notice_not_delivered', message: 'Mail the notice or hand it over before you fine.' };
}
