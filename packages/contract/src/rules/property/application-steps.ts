import { countDaysBetween } from '../calendar-dates';
import { formatRecentDate } from '../date-formats';
import { getDeadlineStatus, type Milestone, type NextStep, type ProcessReader } from '../processes';
import { formatCount, joinDetails } from '../text';
import {
  APPLICATION_EVENT_LABELS,
  hasReconsiderationPeriodEnded,
  isApplicationOpen,
  RECONSIDERATION_DAYS,
  type ApplicationCaller,
  type ApplicationEvent,
  type ApplicationFacts,
} from './applications';

/** A decision needs the board, and so is on Today, from this many days before its deadline. */
export const APPLICATION_LEAD_DAYS = 10;

function getDecisionStep({
  status,
  decisionDueDate: date,
  questionAskedOn,
  today,
}: ApplicationFacts): NextStep {
  const dateText = formatRecentDate(date, today);
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) {
    const message =
      'You can still decide, but check your declaration first: it may treat silence as approval.';
    return { title: `The decision was due ${dateText}.`, message, date, status: 'late' };
  }
  const isDue = dayCount <= APPLICATION_LEAD_DAYS;
  const sentences = [
    dayCount === 0 ? 'Today is the last day.' : `${formatCount(dayCount, 'day')} left.`,
    questionAskedOn !== null && "The owner hasn't answered yet, and the date stands.",
    isDue && 'Many declarations treat silence as approval.',
  ];
  return {
    title: `${status === 'reconsidering' ? 'Reconsider' : 'Decide'} by ${dateText}.`,
    message: sentences.filter(Boolean).join(' '),
    date,
    status: isDue ? 'due' : 'waiting',
  };
}

function getReviewStep({
  status,
  decisionDueDate: date,
  questionAskedOn,
  today,
}: ApplicationFacts): NextStep {
  const dateText = formatRecentDate(date, today);
  if (questionAskedOn !== null) {
    const message = `It was asked on ${formatRecentDate(questionAskedOn, today)}. Add a comment, or edit your application to add a file.`;
    return { title: "Answer the board's question.", message, date: null, status: 'due' };
  }
  if (date < today) {
    const message =
      'Ask the board before you start any work. Your governing documents say what a late decision means.';
    return { title: `The decision was due ${dateText}.`, message, date, status: 'waiting' };
  }
  return {
    title: `The board ${status === 'reconsidering' ? 'reconsiders' : 'decides'} by ${dateText}.`,
    message: "Please don't start the work until it's approved.",
    date,
    status: 'waiting',
  };
}

function getReconsiderationStep(facts: ApplicationFacts, reader: ProcessReader): NextStep | null {
  const { decision, today } = facts;
  if (!decision?.reconsiderBy || hasReconsiderationPeriodEnded(facts)) {
    return null;
  }
  const date = decision.deliveredOn === null ? null : decision.reconsiderBy;
  const period =
    date === null
      ? `${RECONSIDERATION_DAYS} days from the day the letter is mailed`
      : `until ${formatRecentDate(date, today)}`;
  const wording =
    reader === 'board'
      ? { title: 'The owner can ask you to reconsider.', message: `They have ${period}.` }
      : {
          title: 'You can ask the board to reconsider.',
          message: `You have ${period}. You can also apply again with a different plan.`,
        };
  return { ...wording, date, status: 'waiting' };
}

/** Names the next step of an application and its date. Returns null when `reader` has nothing to do or wait for. */
export function getApplicationNextStep(facts: ApplicationFacts, reader: ProcessReader): NextStep | null {
  const { decisionDueDate: date, today } = facts;
  if (facts.isFormerOwner) {
    return null;
  }
  if (isApplicationOpen(facts.status)) {
    return reader === 'board' ? getDecisionStep(facts) : getReviewStep(facts);
  }
  if (reader === 'board' && facts.decision?.needsMailing) {
    const message = "The owner may not know the decision until you do. It's in To mail.";
    return { title: 'Mail the decision letter.', message, date, status: getDeadlineStatus(date, today) };
  }
  return getReconsiderationStep(facts, reader);
}

/** A board member reads their own application as its owner, unless nobody else can decide it. */
export function getApplicationReader({ isOwner, canDecide }: ApplicationCaller): ProcessReader {
  return isOwner && !canDecide ? 'owner' : 'board';
}

/** Returns the timeline of an application from its `events`, oldest first. */
export function listApplicationMilestones(
  { status, decisionDueDate, today }: ApplicationFacts,
  events: ApplicationEvent[],
): Milestone[] {
  const milestones = events.map(({ kind, date, authorName }): Milestone => ({
    title: APPLICATION_EVENT_LABELS[kind],
    detail: joinDetails([formatRecentDate(date, today), authorName]),
    status: 'done',
  }));
  if (!isApplicationOpen(status)) {
    return milestones;
  }
  const detail = `${decisionDueDate < today ? 'Was due' : 'Due by'} ${formatRecentDate(decisionDueDate, today)}`;
  return [...milestones, { title: 'Decision', detail, status: 'current' }];
}
