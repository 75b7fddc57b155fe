import * as v from 'valibot';
import type { CalendarDate } from '../calendar-dates';
import { formatRecentDate } from '../date-formats';
import type { Process, Refusal } from '../processes';

/** The days that a community can give its board to decide. */
export const APPLICATION_REVIEW_DAY_RANGE = { min: 5, max: 180 };
export const DEFAULT_APPLICATION_REVIEW_DAYS = 30;

/** The days from the delivery of a denial in which its owner can ask for reconsideration. */
export const RECONSIDERATION_DAYS = 30;

/** Only the sale of the unit leads to `closed`. */
export const APPLICATION_STATUSES = [
  'in_review',
  'reconsidering',
  'approved',
  'denied',
  'withdrawn',
  'closed',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const APPLICATION_STATUS_LABELS: Record<ApplicationStatus, string> = {
  in_review: 'In review',
  reconsidering: 'Reconsidering',
  approved: 'Approved',
  denied: 'Denied',
  withdrawn: 'Withdrawn',
  closed: 'Closed',
};

const OPEN_STATUSES: readonly ApplicationStatus[] = ['in_review', 'reconsidering'];

/** True while the board owes a decision. */
export function isApplicationOpen(status: ApplicationStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Only a correction can have `undecided`, which takes the decision back. */
export const APPLICATION_OUTCOMES = ['approved', 'denied', 'undecided'] as const;
export type ApplicationOutcome = (typeof APPLICATION_OUTCOMES)[number];

const applicationDecisionSchema = v.object({
  letterId: v.string(),
  decidedOn: v.string(),
  /** The conditions of an approval, if any, or the reason for a denial. */
  text: v.string(),
  /** Empty for an approval. */
  rule: v.string(),
  deliveredOn: v.nullable(v.string()),
  needsMailing: v.boolean(),
  /** Null for an approval. It moves later until the letter is delivered. */
  reconsiderBy: v.nullable(v.string()),
});
export type ApplicationDecision = v.InferOutput<typeof applicationDecisionSchema>;

/** With today's date, all that decides the stage and the next step of an application. */
export const applicationFactsSchema = v.object({
  status: v.picklist(APPLICATION_STATUSES),
  decisionDueDate: v.string(),
  /** Null unless the board's question is unanswered. */
  questionAskedOn: v.nullable(v.string()),
  /** The decision that stands. A denial stands while it is reconsidered. */
  decision: v.nullable(applicationDecisionSchema),
  isFormerOwner: v.boolean(),
});
export type ApplicationFacts = v.InferOutput<typeof applicationFactsSchema> & { today: CalendarDate };

/** The actions that take only a note. */
export const APPLICATION_STEP_ACTIONS = [
  'ask',
  'record_answer',
  'withdraw',
  'resubmit',
  'undo_withdrawal',
  'request_reconsideration',
  'cancel_reconsideration',
] as const;
export type ApplicationStepAction = (typeof APPLICATION_STEP_ACTIONS)[number];

export type ApplicationAction = ApplicationStepAction | 'comment' | 'edit' | 'delete' | 'decide' | 'correct';

type ApplicationStage = Exclude<ApplicationStatus, 'closed'> | 'sold';

function getApplicationStage({ status, isFormerOwner }: ApplicationFacts): ApplicationStage {
  return isFormerOwner || status === 'closed' ? 'sold' : status;
}

function getQuestionRefusal({ questionAskedOn }: ApplicationFacts): Refusal | null {
  const message = "The owner hasn't answered the board's last question. Add yours as a comment.";
  return questionAskedOn === null ? null : { code: 'question_pending', message };
}

function getAnswerRefusal({ questionAskedOn }: ApplicationFacts): Refusal | null {
  return questionAskedOn === null
    ? { code: 'no_question', message: 'No question is waiting for an answer.' }
    : null;
}

/** The period starts with the delivery of the denial. */
export function hasReconsiderationPeriodEnded({ decision, today }: ApplicationFacts): boolean {
  return decision !== null && decision.deliveredOn !== null && (decision.reconsiderBy ?? today) < today;
}

/** How a member relates to an application. */
export interface ApplicationCaller {
  isOwner: boolean;
  /** The result of `canDecideMatter`. */
  canDecide: boolean;
}

export type ApplicationState = ApplicationFacts & ApplicationCaller;

/** The board can accept a late request, such as one that was mailed in time. */
function getReconsiderationRefusal(state: ApplicationState): Refusal | null {
  if (!state.isOwner || !hasReconsiderationPeriodEnded(state)) {
    return null;
  }
  const lastDate = formatRecentDate(state.decision?.reconsiderBy ?? state.today, state.today);
  return {
    code: 'reconsideration_period_ended',
    message: `The time to ask the board to reconsider ended on ${lastDate}. You can send a new application.`,
  };
}

const OPEN_STAGES = ['in_review', 'reconsidering'] as const;
const DECIDED_STAGES = ['approved', 'denied'] as const;

export const APPLICATION_PROCESS: Process<ApplicationState, ApplicationStage, ApplicationAction> = {
  getStage: getApplicationStage,
  transitions: [
    { action: 'comment', from: [...OPEN_STAGES, ...DECIDED_STAGES, 'withdrawn'] },
    { action: 'edit', from: OPEN_STAGES },
    { action: 'ask', from: OPEN_STAGES, getRefusal: getQuestionRefusal },
    { action: 'record_answer', from: OPEN_STAGES, getRefusal: getAnswerRefusal },
    { action: 'decide', from: OPEN_STAGES, to: DECIDED_STAGES },
    { action: 'correct', from: DECIDED_STAGES, to: [...DECIDED_STAGES, 'in_review'] },
    {
      action: 'request_reconsideration',
      from: ['denied'],
      to: 'reconsidering',
      getRefusal: getReconsiderationRefusal,
    },
    { action: 'cancel_reconsideration', from: ['reconsidering'], to: 'denied' },
    { action: 'withdraw', from: ['in_review'], to: 'withdrawn' },
    { action: 'resubmit', from: ['withdrawn'], to: 'in_review' },
    { action: 'undo_withdrawal', from: ['withdrawn'], to: 'in_review' },
    { action: 'delete', from: ['in_review', 'withdrawn'] },
  ],
  stageMessages: {
    in_review: 'This application is in review.',
    reconsidering: 'The board is reconsidering this application.',
    approved: 'This application has already been approved.',
    denied: 'This application has already been denied.',
    withdrawn: 'This application has been withdrawn.',
    sold: 'This home has been sold. The new owner can send their own application.',
  },
};

/** Who may take each action. The board takes an owner's step on their word, and edits only what it entered. */
export function canTakeApplicationAction(
  { isOwner, canDecide, isEnteredByBoard }: ApplicationCaller & { isEnteredByBoard: boolean },
  action: ApplicationAction,
): boolean {
  switch (action) {
    case 'comment':
      return true;
    case 'decide':
    case 'correct':
      return canDecide;
    case 'ask':
    case 'record_answer':
    case 'undo_withdrawal':
      return canDecide && !isOwner;
    case 'resubmit':
      return isOwner;
    case 'withdraw':
    case 'request_reconsideration':
    case 'cancel_reconsideration':
      return isOwner || canDecide;
    case 'edit':
      return isOwner || (canDecide && isEnteredByBoard);
    case 'delete':
      return canDecide && isEnteredByBoard;
  }
}

/** Returns the error for a step without a note, or null when its note is optional. */
export function getMissingNoteMessage(
  { isOwner }: ApplicationCaller,
  action: ApplicationStepAction,
): string | null {
  if (isOwner) {
    return action === 'request_reconsideration' ? 'Say what the board should look at again.' : null;
  }
  const messages: Partial<Record<ApplicationStepAction, string>> = {
    ask: 'Write your question.',
    undo_withdrawal: 'Say why it is back in review.',
  };
  return messages[action] ?? 'Say what the owner told you.';
}

const APPLICATION_EVENT_KINDS = [
  'submit',
  'edit',
  ...APPLICATION_STEP_ACTIONS,
  'answer',
  'approve',
  'deny',
  'correct',
  'revoke',
  'close_by_sale',
  'undo_sale',
] as const;
export type ApplicationEventKind = (typeof APPLICATION_EVENT_KINDS)[number];

export const APPLICATION_EVENT_LABELS: Record<ApplicationEventKind, string> = {
  submit: 'Received',
  edit: 'Changed',
  ask: 'Question asked',
  record_answer: 'Answer recorded',
  answer: 'Answered',
  withdraw: 'Withdrawn',
  resubmit: 'Sent again',
  undo_withdrawal: 'Back in review',
  request_reconsideration: 'Reconsideration requested',
  cancel_reconsideration: 'Request taken back',
  approve: 'Approved',
  deny: 'Denied',
  correct: 'Decision corrected',
  revoke: 'Decision taken back',
  close_by_sale: 'Closed, as the home was sold',
  undo_sale: 'Reopened, as the sale was undone',
};

export const applicationEventSchema = v.object({
  kind: v.picklist(APPLICATION_EVENT_KINDS),
  date: v.string(),
  authorName: v.string(),
});
export type ApplicationEvent = v.InferOutput<typeof applicationEventSchema>;
