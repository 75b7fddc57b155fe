import type { CalendarDate, Instant } from '../calendar-dates';
import { formatDate, formatInstant } from '../date-formats';
import { formatCount, formatNumber } from '../text';
import { isSameText } from '../text-matching';
import type { TimeOfDay } from '../times-of-day';

export const DEFAULT_MEETING_TIME: TimeOfDay = '19:00';
export const MINUTES_CONFLICT_CODE = 'minutes_conflict';
export const MEETING_PUBLISHED_CODE = 'meeting_published';

export const MEETING_TYPES = ['board', 'annual', 'special'] as const;
export type MeetingType = (typeof MEETING_TYPES)[number];

export const MEETING_TYPE_LABELS: Record<MeetingType, string> = {
  board: 'Board',
  annual: 'Annual',
  special: 'Special',
};

/** `custom` is an item that the board added. The server generates the others from open records. */
export const AGENDA_ITEM_KINDS = [
  'previous_minutes',
  'treasurer_report',
  'request',
  'application',
  'event',
  'violation',
  'overdue_account',
  'deadline',
  'custom',
] as const;
export type AgendaItemKind = (typeof AGENDA_ITEM_KINDS)[number];

export const MOTION_RESULTS = ['passed', 'failed', 'tabled'] as const;
export type MotionResult = (typeof MOTION_RESULTS)[number];

export const MOTION_RESULT_LABELS: Record<MotionResult, string> = {
  passed: 'Passed',
  failed: 'Failed',
  tabled: 'Tabled',
};

/** Formats `Moved by Ana, seconded by Tom`, without a name that is empty. */
export function formatMotionNames({
  moverName,
  seconderName,
}: {
  moverName: string;
  seconderName: string;
}): string {
  if (moverName === '') {
    return seconderName && `Seconded by ${seconderName}`;
  }
  return seconderName === '' ? `Moved by ${moverName}` : `Moved by ${moverName}, seconded by ${seconderName}`;
}

/** Formats `3 for, 1 against, 1 abstained`, without a count that is null. */
export function formatMotionCounts(
  counts: Record<'yesCount' | 'noCount' | 'abstainCount', number | null>,
): string {
  return Object.entries({ for: counts.yesCount, against: counts.noCount, abstained: counts.abstainCount })
    .flatMap(([label, count]) => (count === null ? [] : `${formatNumber(count)} ${label}`))
    .join(', ');
}

export function describeMinutesApproval({
  approvedOn,
  isCorrectedSince,
}: {
  approvedOn: CalendarDate;
  isCorrectedSince: boolean;
}): string {
  return `Approved on ${formatDate(approvedOn, 'long')}${isCorrectedSince ? ', and corrected since' : ''}.`;
}

/** An empty `title` gives `March board meeting`, `March special meeting` or `2027 annual meeting`. */
export function formatMeetingTitle(
  { title, type, date }: { title: string; type: MeetingType; date: Instant },
  timeZone: string,
): string {
  return title || `${formatInstant(date, timeZone, type === 'annual' ? 'year' : 'month')} ${type} meeting`;
}

const MIN_BOARD_NOTICE_DAYS = 4;
const MIN_OWNER_NOTICE_DAYS = 14;
const MAX_OWNER_NOTICE_DAYS = 50;

/** A meeting of the owners has a voter roll and a quorum, and can have elections. */
export function isOwnerMeeting({ type }: { type: MeetingType }): boolean {
  return type !== 'board';
}

export function getMinNoticeDays(type: MeetingType): number {
  return isOwnerMeeting({ type }) ? MIN_OWNER_NOTICE_DAYS : MIN_BOARD_NOTICE_DAYS;
}

/** Returns null when a notice that goes out `leadDays` before a meeting of `type` is in the usual period. */
export function getNoticeWarning(
  type: MeetingType,
  leadDays: number,
): { title: string; message: string } | null {
  const title =
    leadDays === 0 ? 'The meeting is today.' : `The meeting is in ${formatCount(leadDays, 'day')}.`;
  if (!isOwnerMeeting({ type })) {
    const message = `A board meeting usually needs ${MIN_BOARD_NOTICE_DAYS} days' notice. Check your bylaws.`;
    return leadDays < MIN_BOARD_NOTICE_DAYS ? { title, message } : null;
  }
  const message = `Notice usually must go out ${MIN_OWNER_NOTICE_DAYS} to ${MAX_OWNER_NOTICE_DAYS} days ahead. Check your bylaws.`;
  return leadDays < MIN_OWNER_NOTICE_DAYS || leadDays > MAX_OWNER_NOTICE_DAYS ? { title, message } : null;
}

/** A generated item is published by title at most, so only a custom item's note can reach residents. */
export function isAgendaNotePublic(item: { kind: AgendaItemKind; isConfidential: boolean }): boolean {
  return item.kind === 'custom' && !item.isConfidential;
}

export function hasAttendee(attendees: string[], name: string): boolean {
  return attendees.some((attendee) => isSameText(attendee, name));
}

export interface Attendance {
  name: string;
  isPresent: boolean;
}

export function applyAttendance(attendees: string[], { name, isPresent }: Attendance): string[] {
  if (!isPresent) {
    return attendees.filter((attendee) => !isSameText(attendee, name));
  }
  return hasAttendee(attendees, name) ? attendees : [...attendees, name];
}
