import * as v from 'valibot';
import { addCalendarDays, getLatestDate, type CalendarDate } from '../calendar-dates';
import { formatDate } from '../date-formats';
import { getStateLimits, type StateLimitSettings } from '../people/state-limits';
import { joinDetails } from '../text';
import { formatTimeOfDay } from '../times-of-day';

export const DEFAULT_HEARING_REQUEST_DAYS = 30;
export const HEARING_REQUEST_DAY_RANGE = { min: 7, max: 90 };
/** A hearing's notice must be delivered this many days ahead. */
export const HEARING_NOTICE_DAYS = 14;
/** The letter with the decision is due this many days after the hearing. */
export const DECISION_LETTER_DAYS = 7;
export const MAX_PANEL_SIZE = 15;

export const HEARING_OUTCOMES = ['dismissed', 'more_time', 'fine'] as const;
export type HearingOutcome = (typeof HEARING_OUTCOMES)[number];

export const HEARING_OUTCOME_LABELS: Record<HearingOutcome, string> = {
  dismissed: 'Dismissed',
  more_time: 'More time',
  fine: 'Fine',
};

const hearingRequestSchema = v.object({
  date: v.string(),
  /** `board` is a request that the board recorded for the owner. */
  source: v.picklist(['app', 'link', 'board']),
  authorName: v.string(),
});
export type HearingRequest = v.InferOutput<typeof hearingRequestSchema>;

const hearingScheduleSchema = v.object({
  date: v.string(),
  /** `HH:mm` in the community's time zone. */
  time: v.string(),
  location: v.string(),
  evidence: v.string(),
  hasStarted: v.boolean(),
  letterId: v.string(),
  /** Null until the hearing's notice has gone by certified mail or by hand. */
  deliveredOn: v.nullable(v.string()),
});
export type HearingSchedule = v.InferOutput<typeof hearingScheduleSchema>;

const hearingDecisionSchema = v.object({
  date: v.string(),
  outcome: v.picklist(HEARING_OUTCOMES),
  heardBy: v.array(v.string()),
  fineCents: v.nullable(v.number()),
});

export const hearingSchema = v.object({
  id: v.string(),
  /** Null for a hearing that the board set by itself. */
  request: v.nullable(hearingRequestSchema),
  schedule: v.nullable(hearingScheduleSchema),
  decision: v.nullable(hearingDecisionSchema),
});
export type Hearing = v.InferOutput<typeof hearingSchema>;

export function getEarliestHearingDate(deliveredOn: CalendarDate): CalendarDate {
  return addCalendarDays(deliveredOn, HEARING_NOTICE_DAYS);
}

/** Returns the last day on which the notice of a hearing on `hearingDate` can be delivered. */
export function getHearingMailingDeadline(hearingDate: CalendarDate): CalendarDate {
  return addCalendarDays(hearingDate, -HEARING_NOTICE_DAYS);
}

/** True when the notice was delivered too late, or would be if it were mailed `today`. */
export function isHearingNoticeLate({ date, deliveredOn }: HearingSchedule, today: CalendarDate): boolean {
  return (deliveredOn ?? today) > getHearingMailingDeadline(date);
}

export function getDecisionDueDate(hearingDate: CalendarDate): CalendarDate {
  return addCalendarDays(hearingDate, DECISION_LETTER_DAYS);
}

/** Returns the first cure date that gives the owner more time than they have. */
export function getEarliestExtendedCureDate({
  cureBy,
  today,
}: {
  cureBy: CalendarDate | null;
  today: CalendarDate;
}): CalendarDate {
  return addCalendarDays(getLatestDate(today, cureBy ?? today), 1);
}

/** Returns the message for a hearing before fewer people than the state requires, or null. */
export function getPanelSizeError(settings: StateLimitSettings, personCount: number): string | null {
  const { hearing } = getStateLimits(settings);
  return hearing?.panelSize !== undefined && personCount < hearing.panelSize
    ? `Choose at least ${hearing.panelSize} owners who are not on the board (${hearing.citation}).`
    : null;
}

/** Formats `Thu, Mar 25 · 6:30 PM · Clubhouse`. */
export function formatHearingSchedule(schedule: Pick<HearingSchedule, 'date' | 'time' | 'location'>): string {
  return joinDetails([
    formatDate(schedule.date, 'weekday'),
    formatTimeOfDay(schedule.time),
    schedule.location,
  ]);
}
