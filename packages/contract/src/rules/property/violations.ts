import { addCalendarDays, type CalendarDate } from '../calendar-dates';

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
  'mailed',
  'copied',
  'read',
  'acknowledged',
  'responded',
  'fined',
  'fine_waived',
  ...VIOLATION_OUTCOMES,
] as const;
export type ViolationEventKind = (typeof VIOLATION_EVENT_KINDS)[number];

export const MAILING_METHODS = ['first_class', 'certified', 'hand_delivery'] as const;
type MailingMethod = (typeof MAILING_METHODS)[number];

export const MAILING_METHOD_LABELS: Record<MailingMethod, string> = {
  first_class: 'First-class mail',
  certified: 'Certified mail',
  hand_delivery: 'Hand delivery',
};

export const TENANT_COPY_EXPLANATION =
  'The board sent this notice to the owner of your home. Only the owner can respond or ask for a hearing.';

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

/** False when a notice to `recipients` has to be mailed. */
export function isDeliverableOnline(recipients: { isOnApp: boolean; hasEmail: boolean }[]): boolean {
  return recipients.some(({ isOnApp, hasEmail }) => isOnApp || hasEmail);
}
