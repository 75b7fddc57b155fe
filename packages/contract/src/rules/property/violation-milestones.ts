import { formatCents } from '../amounts';
import type { CalendarDate } from '../calendar-dates';
import { formatRecentDate } from '../date-formats';
import { MAILING_METHOD_LABELS } from '../platform/letters';
import type { Milestone } from '../processes';
import { formatNames, joinDetails } from '../text';
import {
  DECISION_LETTER_DAYS,
  formatHearingSchedule,
  getDecisionDueDate,
  HEARING_OUTCOME_LABELS,
  isHearingNoticeLate,
  type Hearing,
  type HearingRequest,
} from './hearings';
import { getHearingRequestDeadline, type NoticeFacts, type ViolationFacts } from './violation-process';
import { FINE_DUE_DAYS, isViolationOpen } from './violations';

function buildNoticeMilestone(notice: NoticeFacts, today: CalendarDate): Milestone {
  const { deliveredOn, isEmailed, mailingMethod } = notice;
  if (deliveredOn === null) {
    return { title: 'Notice', detail: 'Not mailed yet', status: 'upcoming' };
  }
  const channels = [
    ...(isEmailed ? ['e-mail'] : []),
    ...(mailingMethod ? [MAILING_METHOD_LABELS[mailingMethod].toLowerCase()] : []),
  ];
  const detail = joinDetails([formatRecentDate(deliveredOn, today), formatNames(channels)]);
  return { title: 'Notice delivered', detail, status: 'done' };
}

/** `lastDate` is null for a period that starts with a mailing. */
function buildPeriodMilestone(title: string, lastDate: CalendarDate | null, today: CalendarDate): Milestone {
  if (lastDate === null) {
    return { title, detail: 'Starts when the notice is mailed', status: 'upcoming' };
  }
  const dateText = formatRecentDate(lastDate, today);
  return lastDate < today
    ? { title, detail: `Ended ${dateText}`, status: 'done' }
    : { title, detail: `Through ${dateText}`, status: 'upcoming' };
}

function listPeriodMilestones(facts: ViolationFacts): Milestone[] {
  const { today } = facts;
  const requestDeadline = getHearingRequestDeadline(facts);
  const cureBy = requestDeadline && facts.cureBy;
  const curePeriod = buildPeriodMilestone('Time to fix it', cureBy, today);
  if (facts.rules.isHearingRequired && facts.fine === null) {
    return [curePeriod, { title: 'Hearing', detail: 'Before any fine', status: 'upcoming' }];
  }
  const responsePeriod = buildPeriodMilestone('Time to ask for a hearing', requestDeadline, today);
  return cureBy && requestDeadline && requestDeadline < cureBy
    ? [responsePeriod, curePeriod]
    : [curePeriod, responsePeriod];
}

function buildRequestMilestone({ date, source, authorName }: HearingRequest, today: CalendarDate): Milestone {
  const origins = {
    app: `by ${authorName}`,
    link: "by the letter's link",
    board: `recorded by ${authorName}`,
  };
  const detail = joinDetails([formatRecentDate(date, today), origins[source]]);
  return { title: 'Hearing requested', detail, status: 'done' };
}

function buildDecisionMilestone({ schedule, decision }: Hearing, today: CalendarDate): Milestone {
  if (decision === null) {
    const detail = schedule
      ? `Due by ${formatRecentDate(getDecisionDueDate(schedule.date), today)}`
      : `Within ${DECISION_LETTER_DAYS} days of the hearing`;
    return { title: 'Decision letter', detail, status: 'upcoming' };
  }
  return {
    title: `Decision: ${HEARING_OUTCOME_LABELS[decision.outcome].toLowerCase()}`,
    detail: joinDetails([
      formatRecentDate(decision.date, today),
      `heard by ${formatNames(decision.heardBy)}`,
    ]),
    status: 'done',
  };
}

function listHearingMilestones(hearing: Hearing, { cureBy, today }: ViolationFacts): Milestone[] {
  const { request, schedule, decision } = hearing;
  const isHeld =
    decision !== null || (schedule?.hasStarted === true && !isHearingNoticeLate(schedule, today));
  const detail = schedule ? formatHearingSchedule(schedule) : 'No date yet';
  return [
    ...(request ? [buildRequestMilestone(request, today)] : []),
    { title: 'Hearing', detail, status: isHeld ? 'done' : 'upcoming' },
    buildDecisionMilestone(hearing, today),
    ...(decision?.outcome === 'more_time' ? [buildPeriodMilestone('Time to fix it', cureBy, today)] : []),
  ];
}

function listFineMilestones({ fine, today }: ViolationFacts): Milestone[] {
  if (fine === null) {
    return [];
  }
  const title = `${formatCents(fine.amountCents)} fine`;
  const dueText = fine.isAwaitingDelivery
    ? `${FINE_DUE_DAYS} days after its letter is mailed`
    : formatRecentDate(fine.dueDate, today);
  return fine.outstandingCents === 0
    ? [{ title, detail: 'Paid', status: 'done' }]
    : [{ title, detail: `Due ${dueText}`, status: 'upcoming' }];
}

/** Returns the timeline of a violation, which is empty for one without a notice. */
export function listViolationMilestones(facts: ViolationFacts): Milestone[] {
  const { status, notice, hearing, today } = facts;
  if (notice === null) {
    return [];
  }
  const isEnded = !isViolationOpen(status);
  const ending: Milestone = {
    title: status === 'cured' ? 'Fixed' : 'Closed',
    detail: 'No further steps',
    status: 'done',
  };
  const steps = [
    buildNoticeMilestone(notice, today),
    ...(hearing === null ? listPeriodMilestones(facts) : listHearingMilestones(hearing, facts)),
  ];
  const milestones = [
    ...(isEnded || facts.fine !== null ? steps.filter((step) => step.status === 'done') : steps),
    ...(isEnded ? [ending] : []),
    ...listFineMilestones(facts),
  ];
  const currentMilestone = milestones.find((milestone) => milestone.status === 'upcoming');
  return milestones.map((milestone) =>
    milestone === currentMilestone ? { ...milestone, status: 'current' } : milestone,
  );
}
