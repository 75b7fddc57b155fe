import * as v from 'valibot';
import { addCalendarDays, getLatestDate, type CalendarDate } from '../calendar-dates';
import { formatRecentDate } from '../date-formats';
import { getStateLimits, type StateLimitSettings } from '../people/state-limits';
import { hasProofOfDelivery, MAILING_METHODS } from '../platform/letters';
import { listOfferedActions, type Process, type Refusal } from '../processes';
import { formatTimeOfDay } from '../times-of-day';
import { HEARING_NOTICE_DAYS, hearingSchema, isHearingNoticeLate, type Hearing } from './hearings';
import { isPastCureDate, isViolationOpen, VIOLATION_STATUSES } from './violations';

const UNDELIVERED_MESSAGE = "Mail the notice first. The owner's time starts on that day.";

const noticeFactsSchema = v.object({
  id: v.string(),
  issuedOn: v.string(),
  deliveredOn: v.nullable(v.string()),
  openedOn: v.nullable(v.string()),
  mailedOn: v.nullable(v.string()),
  mailingMethod: v.nullable(v.picklist(MAILING_METHODS)),
  isEmailed: v.boolean(),
  needsMailing: v.boolean(),
  /** True once it has gone by certified mail or by hand, or while it waits for that. */
  isCertified: v.boolean(),
  /** The period that the letter quotes. */
  hearingRequestDays: v.number(),
});
export type NoticeFacts = v.InferOutput<typeof noticeFactsSchema>;

/** All that decides the stage and the next step of a violation. Its owners may see all of it. */
export const violationFactsSchema = v.object({
  status: v.picklist(VIOLATION_STATUSES),
  cureBy: v.nullable(v.string()),
  isFormerOwner: v.boolean(),
  /** The latest notice. */
  notice: v.nullable(noticeFactsSchema),
  /** The latest hearing that was not canceled. */
  hearing: v.nullable(hearingSchema),
  /** The owner's latest report of a fix, until the board rejects it. */
  fixReport: v.nullable(v.object({ id: v.string(), reportedOn: v.string() })),
  fine: v.nullable(
    v.object({
      entryId: v.string(),
      amountCents: v.number(),
      outstandingCents: v.number(),
      dueDate: v.string(),
      /** True while it is unpaid and its letter is undelivered. `dueDate` is then postponed before it is reached. */
      isAwaitingDelivery: v.boolean(),
    }),
  ),
  /** The letter with a decision or a fine, while it is in To mail. */
  unmailedLetter: v.nullable(v.object({ id: v.string(), mailBy: v.nullable(v.string()) })),
  /** The state's rules that apply. */
  rules: v.object({
    isHearingRequired: v.boolean(),
    isNoticeCertified: v.boolean(),
    minCureDays: v.number(),
  }),
  today: v.string(),
});
export type ViolationFacts = v.InferOutput<typeof violationFactsSchema>;

export function getViolationRules(settings: StateLimitSettings): ViolationFacts['rules'] {
  const { hearing, fine } = getStateLimits(settings);
  return {
    isHearingRequired: hearing?.isRequired ?? false,
    isNoticeCertified: hearing?.isNoticeCertified ?? false,
    minCureDays: fine?.minCureDays ?? 0,
  };
}

export const VIOLATION_STAGES = [
  'draft',
  'undelivered',
  'noticed',
  'escalated',
  'hearing_requested',
  'hearing_scheduled',
  'fined',
  'sold',
  'cured',
  'closed',
] as const;
export type ViolationStage = (typeof VIOLATION_STAGES)[number];

export type ViolationAction =
  | 'issue_notice'
  | 'report_fix'
  | 'reject_fix'
  | 'request_hearing'
  | 'schedule_hearing'
  | 'cancel_hearing'
  | 'decide'
  | 'escalate'
  | 'fine'
  | 'mark_fixed'
  | 'close';

/** Returns the hearing that has been requested or scheduled, and not yet decided. */
export function getPendingHearing({ hearing }: ViolationFacts): Hearing | null {
  return hearing?.decision === null ? hearing : null;
}

export function getViolationStage(facts: ViolationFacts): ViolationStage {
  const { status, notice } = facts;
  const pendingHearing = getPendingHearing(facts);
  if (!isViolationOpen(status)) {
    return status;
  }
  if (facts.isFormerOwner) {
    return 'sold';
  }
  if (facts.fine !== null) {
    return 'fined';
  }
  if (pendingHearing !== null) {
    return pendingHearing.schedule === null ? 'hearing_requested' : 'hearing_scheduled';
  }
  return notice?.deliveredOn === null ? 'undelivered' : status;
}

/** Returns the last day of the response period, or null until the notice is delivered. */
export function getHearingRequestDeadline({ notice }: ViolationFacts): CalendarDate | null {
  return notice?.deliveredOn ? addCalendarDays(notice.deliveredOn, notice.hearingRequestDays) : null;
}

/** True when only a hearing's decision can lead to a fine. A hearing that gave more time decided on no fine. */
export function needsHearingBeforeFine({ hearing, rules }: ViolationFacts): boolean {
  return hearing === null ? rules.isHearingRequired : hearing.decision?.outcome !== 'fine';
}

/** Returns the first day after the cure date, and after the time to fix that the state requires. */
export function getFirstDateAfterCurePeriod({ cureBy, notice, rules, today }: ViolationFacts): CalendarDate {
  const minimumEnd = addCalendarDays(notice?.deliveredOn ?? today, rules.minCureDays);
  return addCalendarDays(getLatestDate(minimumEnd, cureBy ?? today), 1);
}

/** Returns the first day after all of the owner's periods. A hearing takes the place of the response period. */
export function getEarliestFineDate(facts: ViolationFacts): CalendarDate {
  const date = getFirstDateAfterCurePeriod(facts);
  const requestDeadline = facts.hearing === null ? getHearingRequestDeadline(facts) : null;
  return requestDeadline === null ? date : getLatestDate(date, addCalendarDays(requestDeadline, 1));
}

function getCureRefusal({ notice }: ViolationFacts): Refusal | null {
  return notice === null
    ? { code: 'notice_required', message: 'This never had a notice. Close it instead.' }
    : null;
}

function getEscalationRefusal({ notice, cureBy, today }: ViolationFacts): Refusal | null {
  if (notice?.deliveredOn === null) {
    return { code: 'notice_not_delivered', message: UNDELIVERED_MESSAGE };
  }
  if (isPastCureDate(cureBy, today)) {
    return null;
  }
  const date = formatRecentDate(addCalendarDays(cureBy ?? today, 1), today);
  return { code: 'cure_date_not_passed', message: `You can escalate from ${date}, after the fix-by date.` };
}

function getWaitingRefusal(facts: ViolationFacts): Refusal | null {
  const { hearing, today } = facts;
  const earliestDate = getEarliestFineDate(facts);
  if (earliestDate <= today) {
    return null;
  }
  const prefix = `You can fine from ${formatRecentDate(earliestDate, today)}, once the owner's time to`;
  return hearing === null && today <= (getHearingRequestDeadline(facts) ?? today)
    ? { code: 'response_period_open', message: `${prefix} ask for a hearing has run out.` }
    : { code: 'cure_date_not_passed', message: `${prefix} fix this has run out.` };
}

/** What every fine needs, whether or not a hearing decides on it. */
export function getFinePreconditionRefusal(facts: ViolationFacts): Refusal | null {
  const { notice, rules } = facts;
  if (!notice?.deliveredOn || !hasProofOfDelivery(notice)) {
    return { code: 'notice_not_delivered', message: 'Mail the notice or hand it over before you fine.' };
  }
  if (rules.isNoticeCertified && !notice.isCertified) {
    const message = 'Your state requires a notice by certified mail before a fine. Issue another notice.';
    return { code: 'notice_not_certified', message };
  }
  if (facts.fixReport !== null) {
    return { code: 'fix_reported', message: 'The owner says this is fixed. Answer that before you fine.' };
  }
  return getWaitingRefusal(facts);
}

function getFineRefusal(facts: ViolationFacts): Refusal | null {
  if (needsHearingBeforeFine(facts)) {
    return {
      code: 'hearing_required',
      message: "This fine needs a hearing's decision. Set a hearing first.",
    };
  }
  const escalationRefusal = {
    code: 'violation_not_escalated',
    message: 'Escalate the violation before you fine.',
  };
  return getFinePreconditionRefusal(facts) ?? (facts.status === 'escalated' ? null : escalationRefusal);
}

function getDecisionRefusal({ hearing, today }: ViolationFacts): Refusal | null {
  const schedule = hearing?.schedule;
  if (!schedule?.deliveredOn) {
    const message = `The hearing notice must go by certified mail or by hand, ${HEARING_NOTICE_DAYS} days ahead.`;
    return { code: 'hearing_notice_not_delivered', message };
  }
  if (isHearingNoticeLate(schedule, today)) {
    const message = `The hearing notice went out less than ${HEARING_NOTICE_DAYS} days ahead. Move the hearing.`;
    return { code: 'hearing_notice_late', message };
  }
  const start = `${formatTimeOfDay(schedule.time)} on ${formatRecentDate(schedule.date, today)}`;
  return schedule.hasStarted
    ? null
    : { code: 'hearing_not_held', message: `You can record it once the hearing starts, at ${start}.` };
}

const DELIVERED_STAGES = ['noticed', 'escalated'] as const;
const HEARING_STAGES = ['hearing_requested', 'hearing_scheduled'] as const;
const ACTIVE_STAGES = ['undelivered', ...DELIVERED_STAGES, ...HEARING_STAGES, 'fined'] as const;

export const VIOLATION_PROCESS: Process<ViolationFacts, ViolationStage, ViolationAction> = {
  getStage: getViolationStage,
  transitions: [
    { action: 'issue_notice', from: ['draft'], to: 'noticed' },
    { action: 'issue_notice', from: ACTIVE_STAGES },
    { action: 'report_fix', from: ACTIVE_STAGES },
    { action: 'reject_fix', from: ACTIVE_STAGES },
    { action: 'request_hearing', from: ['undelivered', ...DELIVERED_STAGES], to: 'hearing_requested' },
    { action: 'request_hearing', from: HEARING_STAGES },
    { action: 'schedule_hearing', from: [...DELIVERED_STAGES, ...HEARING_STAGES], to: 'hearing_scheduled' },
    { action: 'cancel_hearing', from: HEARING_STAGES, to: DELIVERED_STAGES },
    {
      action: 'decide',
      from: ['hearing_scheduled'],
      to: ['closed', 'noticed', 'fined'],
      getRefusal: getDecisionRefusal,
    },
    { action: 'escalate', from: ['noticed'], to: 'escalated', getRefusal: getEscalationRefusal },
    { action: 'escalate', from: HEARING_STAGES, getRefusal: getEscalationRefusal },
    { action: 'fine', from: DELIVERED_STAGES, to: 'fined', getRefusal: getFineRefusal },
    { action: 'mark_fixed', from: [...ACTIVE_STAGES, 'sold'], to: 'cured', getRefusal: getCureRefusal },
    { action: 'close', from: ['draft', ...ACTIVE_STAGES, 'sold', 'cured'], to: 'closed' },
  ],
  stageMessages: {
    draft: 'Issue a notice first.',
    undelivered: UNDELIVERED_MESSAGE,
    noticed: 'No hearing is set.',
    escalated: 'No hearing is set.',
    hearing_requested: 'The owner has asked for a hearing. Set its date first.',
    hearing_scheduled: 'A hearing is set, so only its decision can lead to a fine.',
    fined: 'This violation already has a fine. The board would have to waive it first.',
    sold: 'This home has been sold. Log a new violation for the new owner.',
    cured: 'This violation is already marked as fixed.',
    closed: 'This violation is already closed.',
  },
  stageCodes: {
    draft: 'notice_required',
    undelivered: 'notice_not_delivered',
    hearing_requested: 'hearing_required',
    hearing_scheduled: 'hearing_required',
    fined: 'violation_already_fined',
    sold: 'unit_sold',
    cured: 'violation_finished',
    closed: 'violation_finished',
  },
};

/** What the owner's screen and the letter's page offer. Neither offers what the owner has just done. */
export function getOwnerOptions(facts: ViolationFacts): {
  canReportFix: boolean;
  canRequestHearing: boolean;
} {
  const actions = listOfferedActions(VIOLATION_PROCESS, facts);
  return {
    canReportFix: actions.includes('report_fix') && facts.fixReport === null,
    canRequestHearing: actions.includes('request_hearing') && getPendingHearing(facts) === null,
  };
}
