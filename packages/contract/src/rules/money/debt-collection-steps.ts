import { formatCents } from '../amounts';
import { addCalendarDays, type CalendarDate } from '../calendar-dates';
import { formatRecentDate } from '../date-formats';
import { getDeadlineStatus, type Milestone, type NextStep, type ProcessReader } from '../processes';
import { formatCount, joinDetails } from '../text';
import {
  COLLECTION_STEP_KINDS,
  COLLECTION_STEP_NAMES,
  DAYS_TO_PAY,
  getActivePlan,
  getDebtCollectionStage,
  getEscalationDate,
  getPlanEndingDate,
  PAST_DUE_LETTER_DAYS,
  type CollectionHold,
  type CollectionStep,
  type CollectionStepKind,
  type DebtCollection,
  type DebtCollectionAction,
  type PlanSummary,
} from './debt-collection-process';
import { PLAN_DELINQUENCY_DAYS } from './payment-plans';

export interface DebtCollectionNextStep extends NextStep {
  /** What the board does to take the step. */
  action?: DebtCollectionAction;
  /** Set when the step is to mail this letter. */
  letterId?: string;
}

interface Escalation {
  action: DebtCollectionAction;
  label: string;
  dueTitle: string;
  dueMessage: string;
  waitingMessage: string;
  /** Says when the step comes, while its date is unknown. */
  condition: string;
}

const LIEN_ADVICE = 'Some states set a deadline for a lien, so ask an attorney now.';

const ESCALATIONS: Record<CollectionStepKind, Escalation> = {
  past_due_letter: {
    action: 'send_past_due_letter',
    label: 'Past-due letter',
    dueTitle: 'Send the past-due letter.',
    dueMessage: `It lists each charge and gives ${DAYS_TO_PAY.past_due_letter} days to pay. ${LIEN_ADVICE}`,
    waitingMessage: `Until then you can send a reminder. ${LIEN_ADVICE}`,
    condition: `At ${PAST_DUE_LETTER_DAYS} days overdue`,
  },
  final_notice: {
    action: 'send_final_notice',
    label: 'Final notice',
    dueTitle: 'Send the final notice.',
    dueMessage: `It goes by certified mail, offers a payment plan and gives ${DAYS_TO_PAY.final_notice} days.`,
    waitingMessage: `The past-due letter gave the owner ${DAYS_TO_PAY.past_due_letter} days to pay.`,
    condition: `After the letter's ${DAYS_TO_PAY.past_due_letter} days`,
  },
  referral: {
    action: 'refer',
    label: 'Referral to an attorney',
    dueTitle: 'Vote on a referral.',
    dueMessage: `The ${DAYS_TO_PAY.final_notice} days have run out. Record the board's vote to get the attorney's file.`,
    waitingMessage: `The final notice gave the owner ${DAYS_TO_PAY.final_notice} days to pay or agree on a plan.`,
    condition: `After the notice's ${DAYS_TO_PAY.final_notice} days and a board vote`,
  },
};

/** Returns undefined after the referral. */
function getNextStepKind({ steps }: DebtCollection): CollectionStepKind | undefined {
  const step = steps.at(-1);
  return COLLECTION_STEP_KINDS[step === undefined ? 0 : COLLECTION_STEP_KINDS.indexOf(step.kind) + 1];
}

function buildWaitingStep(title: string, message: string, date: CalendarDate | null = null): NextStep {
  return { title, message, date, status: 'waiting' };
}

function getHoldStep({ reason }: CollectionHold, reader: ProcessReader): DebtCollectionNextStep {
  const title = reason === 'bankruptcy' ? 'On hold for bankruptcy.' : 'On hold with an attorney.';
  const message = 'Dues still post. Late fees, bills, reminders and letters are paused';
  return reader === 'board'
    ? { ...buildWaitingStep(title, `${message} until you lift the hold.`), action: 'lift_hold' }
    : buildWaitingStep(title, `${message}. You'll be told when that ends.`);
}

function getPlanStep(plan: PlanSummary, reader: ProcessReader, today: CalendarDate): DebtCollectionNextStep {
  const { behindCents, daysBehind, nextDueDate } = plan;
  if (behindCents === 0) {
    const dueDate = nextDueDate ?? today;
    const dateText = formatRecentDate(dueDate, today);
    // Dues in their grace period are past their due date, and do not put the plan behind yet.
    const message =
      dueDate < today ? `The ${dateText} dues are still to be paid.` : `The next payment is due ${dateText}.`;
    return buildWaitingStep('The plan is on track.', message, nextDueDate);
  }
  const date = getPlanEndingDate(plan, today);
  const canEnd = daysBehind >= PLAN_DELINQUENCY_DAYS;
  const timing = canEnd ? 'now' : `from ${formatRecentDate(date, today)}`;
  const amount = formatCents(behindCents);
  if (reader === 'owner') {
    const message = `Otherwise the board can end your plan ${timing}. Talk to the board if you need other terms.`;
    return {
      title: `Please pay ${amount} to get back on track.`,
      message,
      date,
      status: canEnd ? 'late' : 'due',
    };
  }
  const delay = `${formatCount(daysBehind, 'day')} behind`;
  if (!canEnd) {
    return buildWaitingStep(`The plan is ${delay}.`, `${amount} is unpaid. You can end it ${timing}.`, date);
  }
  const message = `It is ${delay}, by ${amount}. It goes on until you end it.`;
  return { title: 'Decide whether to end the plan.', message, date, status: 'due', action: 'end_plan' };
}

function getReferredStep(reader: ProcessReader): DebtCollectionNextStep {
  const title = 'Referred to an attorney.';
  if (reader === 'owner') {
    return buildWaitingStep(title, 'You can still pay, or ask the board for a payment plan.');
  }
  const message = 'Send them the file. Place a hold if they want bills and reminders to stop.';
  return { ...buildWaitingStep(title, message), action: 'set_hold' };
}

function getBoardStep(collection: DebtCollection, nextKind: CollectionStepKind): DebtCollectionNextStep {
  const { steps, today } = collection;
  const step = steps.at(-1);
  if (step?.deliveredOn === null) {
    const title = `Mail the ${COLLECTION_STEP_NAMES[step.kind]}.`;
    const method = step.kind === 'final_notice' ? 'send it by certified mail' : 'mail it';
    const message = `The owner's time starts when you ${method} or hand it over.`;
    return { title, message, date: null, status: 'due', letterId: step.id };
  }
  const { action, label, dueTitle, dueMessage, waitingMessage } = ESCALATIONS[nextKind];
  const date = getEscalationDate(collection);
  return date <= today
    ? { title: dueTitle, message: dueMessage, date, status: 'due', action }
    : {
        ...buildWaitingStep(`${label} from ${formatRecentDate(date, today)}.`, waitingMessage, date),
        action,
      };
}

function getOwnerStep(collection: DebtCollection, nextKind: CollectionStepKind): NextStep {
  const { overdueCents, today } = collection;
  const planOffer = "If you can't pay it all at once, ask the board for a payment plan.";
  if (nextKind === 'past_due_letter') {
    return {
      title: `${formatCents(overdueCents)} is past due.`,
      message: planOffer,
      date: null,
      status: 'due',
    };
  }
  const date = addCalendarDays(getEscalationDate(collection), -1);
  const dateText = formatRecentDate(date, today);
  const consequence = nextKind === 'referral' ? 'refer it to an attorney' : 'send a final notice';
  return {
    title: date < today ? `Your time to pay ended ${dateText}.` : `Please pay by ${dateText}.`,
    message: `${date < today ? 'Now' : 'After that'} the board may ${consequence}. ${planOffer}`,
    date,
    status: getDeadlineStatus(date, today),
  };
}

/** Names the next step of a debt and its date. Returns null when there is nothing to do or wait for. */
export function getDebtCollectionNextStep(
  collection: DebtCollection,
  reader: ProcessReader,
): DebtCollectionNextStep | null {
  const { hold, processingPaymentCents, today } = collection;
  const plan = getActivePlan(collection);
  const nextKind = getNextStepKind(collection);
  if (getDebtCollectionStage(collection) === 'paid_up') {
    return null;
  }
  if (hold !== null) {
    return getHoldStep(hold, reader);
  }
  if (processingPaymentCents > 0) {
    const message = `The bank clears ${formatCents(processingPaymentCents)} in a few business days.`;
    return buildWaitingStep('A payment is on its way.', message);
  }
  if (plan !== null) {
    return getPlanStep(plan, reader, today);
  }
  if (nextKind === undefined) {
    return getReferredStep(reader);
  }
  return reader === 'board' ? getBoardStep(collection, nextKind) : getOwnerStep(collection, nextKind);
}

function describeTakenStep({ takenOn, deliveredOn, voteDate }: CollectionStep, today: CalendarDate): string {
  if (voteDate !== null) {
    return joinDetails([
      formatRecentDate(takenOn, today),
      `board voted ${formatRecentDate(voteDate, today)}`,
    ]);
  }
  return deliveredOn === null
    ? joinDetails([`Issued ${formatRecentDate(takenOn, today)}`, 'not mailed'])
    : `Mailed ${formatRecentDate(deliveredOn, today)}`;
}

function listUpcomingMilestones(collection: DebtCollection): Milestone[] {
  const { steps, hold, today } = collection;
  const nextKind = getNextStepKind(collection);
  const plan = getActivePlan(collection);
  if (hold !== null) {
    return [
      {
        title: 'Paused by a hold',
        detail: `Since ${formatRecentDate(hold.startDate, today)}`,
        status: 'current',
      },
    ];
  }
  if (plan !== null) {
    return [
      {
        title: 'Paying by plan',
        detail: `Since ${formatRecentDate(plan.startDate, today)}`,
        status: 'current',
      },
    ];
  }
  if (nextKind === undefined) {
    return [];
  }
  const isDateKnown = steps.at(-1)?.deliveredOn !== null;
  const date = getEscalationDate(collection);
  const dateText = `${date <= today ? 'Allowed since' : 'From'} ${formatRecentDate(date, today)}`;
  return COLLECTION_STEP_KINDS.slice(COLLECTION_STEP_KINDS.indexOf(nextKind)).map((kind) => ({
    title: ESCALATIONS[kind].label,
    detail: kind === nextKind && isDateKnown ? dateText : ESCALATIONS[kind].condition,
    status: kind === nextKind && isDateKnown ? 'current' : 'upcoming',
  }));
}

/** Returns the timeline of a debt, which is empty while nothing is overdue. */
export function listDebtCollectionMilestones(collection: DebtCollection): Milestone[] {
  const { steps, overdueCents, today } = collection;
  if (overdueCents === 0) {
    return [];
  }
  const letterIdToMail = getDebtCollectionNextStep(collection, 'board')?.letterId;
  const takenSteps = steps.map((step): Milestone => ({
    title: ESCALATIONS[step.kind].label,
    detail: describeTakenStep(step, today),
    status: step.id === letterIdToMail ? 'current' : 'done',
  }));
  return [...takenSteps, ...listUpcomingMilestones(collection)];
}
