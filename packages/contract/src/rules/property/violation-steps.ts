import { addCalendarDays, countDaysBetween, type CalendarDate } from '../calendar-dates';
import { formatRecentDate } from '../date-formats';
import { getDeadlineStatus, type NextStep, type ProcessReader } from '../processes';
import {
  getDecisionDueDate,
  getHearingMailingDeadline,
  HEARING_NOTICE_DAYS,
  isHearingNoticeLate,
  type Hearing,
  type HearingSchedule,
} from './hearings';
import {
  getEarliestFineDate,
  getFinePreconditionRefusal,
  getHearingRequestDeadline,
  getPendingHearing,
  needsHearingBeforeFine,
  type NoticeFacts,
  type ViolationAction,
  type ViolationFacts,
} from './violation-process';
import { FINE_DUE_DAYS, isPastCureDate, isViolationOpen } from './violations';

interface ViolationStep extends NextStep {
  /** What the board does to take the step. */
  action?: ViolationAction;
  /** Set when the step is to mail this letter. */
  letterId?: string;
}

/** The facts of a violation that has a notice, and so a cure date. */
type NoticedFacts = ViolationFacts & { notice: NoticeFacts; cureBy: CalendarDate };

function getMailingStep({ notice, unmailedLetter, fine, status, today }: NoticedFacts): ViolationStep | null {
  if (notice.needsMailing || (notice.deliveredOn === null && isViolationOpen(status))) {
    return buildNoticeMailingStep(notice);
  }
  // The board can take a fine's letter out of To mail without delivering it.
  const letter = unmailedLetter ?? (fine?.isAwaitingDelivery ? { id: fine.entryId, mailBy: null } : null);
  if (letter === null) {
    return null;
  }
  const { id: letterId, mailBy } = letter;
  return {
    title:
      mailBy === null
        ? "Mail the fine's letter."
        : `Mail the decision by ${formatRecentDate(mailBy, today)}.`,
    message: fine?.isAwaitingDelivery
      ? `The owner's ${FINE_DUE_DAYS} days to pay start when you mail it.`
      : 'It is waiting in To mail.',
    date: mailBy,
    status: getDeadlineStatus(mailBy ?? today, today),
    letterId,
  };
}

function buildNoticeMailingStep({ id, deliveredOn }: NoticeFacts): ViolationStep {
  const message =
    deliveredOn === null
      ? "The owner's time starts when you mail it."
      : 'Nobody has opened it. A fine has to wait until it is mailed or handed over.';
  return { title: 'Mail the notice.', message, date: null, status: 'due', letterId: id };
}

function getScheduledHearingStep(
  schedule: HearingSchedule,
  origin: string,
  today: CalendarDate,
): ViolationStep {
  const { date, deliveredOn, letterId } = schedule;
  const mailBy = getHearingMailingDeadline(date);
  const mailByText = formatRecentDate(mailBy, today);
  if (isHearingNoticeLate(schedule, today)) {
    const message =
      deliveredOn === null
        ? `Its notice had to be mailed by ${mailByText}. If it was, record that mailing instead.`
        : `Its notice went out on ${formatRecentDate(deliveredOn, today)}, and the owner needs ${HEARING_NOTICE_DAYS} days.`;
    return { title: 'Move the hearing.', message, date: mailBy, status: 'late', action: 'schedule_hearing' };
  }
  if (deliveredOn === null) {
    const message = `Send it by certified mail, at least ${HEARING_NOTICE_DAYS} days before the hearing.`;
    return {
      title: `Mail the hearing notice by ${mailByText}.`,
      message,
      date: mailBy,
      status: 'due',
      letterId,
    };
  }
  if (!schedule.hasStarted) {
    const title = `Hearing on ${formatRecentDate(date, today)}.`;
    return {
      title,
      message: `No fine until then. ${origin}`,
      date,
      status: 'waiting',
      action: 'schedule_hearing',
    };
  }
  const dueDate = getDecisionDueDate(date);
  const dueDateText = formatRecentDate(dueDate, today);
  return {
    title: 'Record the decision.',
    message:
      dueDate < today
        ? `Its letter was due ${dueDateText}. Send it now.`
        : `Its letter is due by ${dueDateText}.`,
    date: dueDate,
    status: getDeadlineStatus(dueDate, today),
    action: 'decide',
  };
}

function getHearingStep({ request, schedule }: Hearing, today: CalendarDate): ViolationStep {
  const origin = request
    ? `The owner asked for it on ${formatRecentDate(request.date, today)}.`
    : 'The board called it.';
  if (schedule !== null) {
    return getScheduledHearingStep(schedule, origin, today);
  }
  const message = `No fine until the hearing. ${origin}`;
  return { title: 'Set a hearing date.', message, date: null, status: 'due', action: 'schedule_hearing' };
}

/** Says what must happen before a fine. */
function describeFineOutlook(facts: NoticedFacts): string {
  if (needsHearingBeforeFine(facts)) {
    return `A fine would need ${facts.hearing === null ? 'a' : 'another'} hearing.`;
  }
  const earliestDate = getEarliestFineDate(facts);
  return earliestDate > facts.today
    ? `No fine before ${formatRecentDate(earliestDate, facts.today)}, and the owner can still ask for a hearing.`
    : 'The time to ask for a hearing has run out.';
}

function getEscalatedStep(facts: NoticedFacts): ViolationStep {
  const refusal = getFinePreconditionRefusal(facts);
  if (refusal === null) {
    const message =
      facts.hearing === null
        ? 'The time to ask for a hearing has run out.'
        : 'The hearing decided on a fine, which has been waived.';
    return { title: 'Add a fine, or close this.', message, date: null, status: 'due', action: 'fine' };
  }
  const { code, message } = refusal;
  if (code === 'notice_not_delivered') {
    return buildNoticeMailingStep(facts.notice);
  }
  if (code === 'notice_not_certified') {
    return { title: 'Issue another notice.', message, date: null, status: 'due' };
  }
  const date = getEarliestFineDate(facts);
  return {
    title: `No fine before ${formatRecentDate(date, facts.today)}.`,
    message,
    date,
    status: 'waiting',
  };
}

/** The step of a violation that has no pending hearing, fine or report of a fix. */
function getCureStep(facts: NoticedFacts): ViolationStep {
  const { cureBy: date, today } = facts;
  const dateText = formatRecentDate(date, today);
  if (!isPastCureDate(date, today)) {
    return { title: `Fix due ${dateText}.`, message: describeFineOutlook(facts), date, status: 'waiting' };
  }
  const needsHearing = needsHearingBeforeFine(facts);
  if (facts.status === 'escalated' && !needsHearing) {
    return getEscalatedStep(facts);
  }
  return {
    title: "Check whether it's fixed.",
    message: `The fix was due ${dateText}. ${describeFineOutlook(facts)}`,
    date,
    status: 'due',
    action: needsHearing ? 'schedule_hearing' : 'escalate',
  };
}

function getBoardStep(facts: NoticedFacts): ViolationStep | null {
  const { fixReport, fine, today } = facts;
  const pendingHearing = getPendingHearing(facts);
  if (!isViolationOpen(facts.status)) {
    return getMailingStep(facts);
  }
  if (fixReport !== null) {
    const message = `The owner reported it on ${formatRecentDate(fixReport.reportedOn, today)}, and is waiting to hear from you.`;
    return { title: "Check the owner's fix.", message, date: null, status: 'due', action: 'reject_fix' };
  }
  const hearingStep = pendingHearing && getHearingStep(pendingHearing, today);
  if (hearingStep !== null && hearingStep.status !== 'waiting') {
    return hearingStep;
  }
  return (
    getMailingStep(facts) ?? hearingStep ?? (fine ? getFinedStep(fine.dueDate, today) : getCureStep(facts))
  );
}

/** The board is asked to look again once the fine has fallen due on `date`. */
function getFinedStep(date: CalendarDate, today: CalendarDate): ViolationStep {
  return date < today
    ? {
        title: "Check whether it's fixed.",
        message: 'It has been fined, and is still open.',
        date,
        status: 'due',
      }
    : {
        title: 'Waiting for the fix.',
        message: 'The fine is on the ledger. Once the problem is gone, mark it as fixed.',
        date,
        status: 'waiting',
      };
}

function getOwnerHearingStep({ schedule }: Hearing, today: CalendarDate): NextStep {
  if (schedule === null || (schedule.deliveredOn !== null && isHearingNoticeLate(schedule, today))) {
    const title = `The board will set ${schedule === null ? 'a' : 'a new'} hearing date.`;
    const message = `No fine until the hearing. You'll get at least ${HEARING_NOTICE_DAYS} days' notice.`;
    return { title, message, date: null, status: 'waiting' };
  }
  if (schedule.hasStarted) {
    const date = getDecisionDueDate(schedule.date);
    const message = `The letter with it ${date < today ? 'was' : 'is'} due by ${formatRecentDate(date, today)}.`;
    return { title: 'Waiting for the decision.', message, date, status: 'waiting' };
  }
  const title = `Your hearing is on ${formatRecentDate(schedule.date, today)}.`;
  return {
    title,
    message: 'If you fix this before then, there is no fine.',
    date: schedule.date,
    status: 'due',
  };
}

function describeHearingRight(facts: NoticedFacts): string {
  const deadline = getHearingRequestDeadline(facts);
  if (needsHearingBeforeFine(facts)) {
    return "You can't be fined without a hearing.";
  }
  if (deadline === null) {
    return `You have ${facts.notice.hearingRequestDays} days from the day this is mailed to ask for a hearing.`;
  }
  return facts.hearing === null && facts.today <= deadline
    ? `You can ask for a hearing through ${formatRecentDate(deadline, facts.today)}. There is no fine until then.`
    : 'Leaving it can lead to a fine. Until there is one, you can still ask for a hearing.';
}

function getOwnerStep(facts: NoticedFacts): NextStep | null {
  const { cureBy, fixReport, fine, today } = facts;
  const pendingHearing = getPendingHearing(facts);
  if (!isViolationOpen(facts.status)) {
    return null;
  }
  if (fixReport !== null) {
    const message = pendingHearing?.schedule
      ? `Your hearing on ${formatRecentDate(pendingHearing.schedule.date, today)} stands until the board agrees that it's fixed.`
      : `You reported it on ${formatRecentDate(fixReport.reportedOn, today)}. You'll be told what the board finds.`;
    return { title: 'The board is checking your fix.', message, date: null, status: 'waiting' };
  }
  if (pendingHearing !== null) {
    return getOwnerHearingStep(pendingHearing, today);
  }
  if (fine !== null) {
    const { outstandingCents, dueDate: date } = fine;
    const message = 'Please fix the problem too, and tell the board once you have.';
    const title = `Pay the fine by ${formatRecentDate(date, today)}.`;
    return outstandingCents > 0
      ? { title, message, date, status: getDeadlineStatus(date, today) }
      : { title: 'Your fine is paid.', message, date: null, status: 'due' };
  }
  // Until a paper notice is mailed, its cure date moves with each day.
  const date =
    facts.notice.deliveredOn === null
      ? addCalendarDays(cureBy, countDaysBetween(facts.notice.issuedOn, today))
      : cureBy;
  const dateText = formatRecentDate(date, today);
  const title = date < today ? `The fix was due ${dateText}.` : `Please fix this by ${dateText}.`;
  return { title, message: describeHearingRight(facts), date, status: getDeadlineStatus(date, today) };
}

/** Names the next step of a violation and its date. Returns null when `reader` has nothing left to do or wait for. */
export function getViolationNextStep(facts: ViolationFacts, reader: ProcessReader): ViolationStep | null {
  const { status, notice, cureBy } = facts;
  if (facts.isFormerOwner && isViolationOpen(status)) {
    const message = 'The record stays with the seller, who can get no more notices or fines.';
    return { title: 'Close this: the home was sold.', message, date: null, status: 'due', action: 'close' };
  }
  if (status === 'draft') {
    const message = "The owner doesn't see a draft.";
    return { title: 'Issue the notice.', message, date: null, status: 'due', action: 'issue_notice' };
  }
  if (notice === null || cureBy === null) {
    return null;
  }
  const noticedFacts = { ...facts, notice, cureBy };
  return reader === 'board' ? getBoardStep(noticedFacts) : getOwnerStep(noticedFacts);
}
