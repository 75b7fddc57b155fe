import * as v from 'valibot';
import { addCalendarDays, type CalendarDate } from '../calendar-dates';
import { formatRecentDate } from '../date-formats';
import type { Process, Refusal } from '../processes';
import { PLAN_DELINQUENCY_DAYS, PLAN_STATUSES, planProgressSchema } from './payment-plans';

/** The past-due letter is offered once the oldest charge is this many days overdue. */
export const PAST_DUE_LETTER_DAYS = 30;

export const COLLECTION_LETTER_KINDS = ['past_due_letter', 'final_notice'] as const;
export type CollectionLetterKind = (typeof COLLECTION_LETTER_KINDS)[number];

/** The days to pay that each letter gives, from its delivery. The next step is allowed on the day after. */
export const DAYS_TO_PAY: Record<CollectionLetterKind, number> = { past_due_letter: 30, final_notice: 45 };

export const COLLECTION_STEP_KINDS = [...COLLECTION_LETTER_KINDS, 'referral'] as const;
export type CollectionStepKind = (typeof COLLECTION_STEP_KINDS)[number];

export const COLLECTION_STEP_NAMES: Record<CollectionStepKind, string> = {
  past_due_letter: 'past-due letter',
  final_notice: 'final notice',
  referral: 'referral',
};

export const HOLD_REASONS = ['attorney', 'bankruptcy'] as const;
type HoldReason = (typeof HOLD_REASONS)[number];

export const HOLD_REASON_LABELS: Record<HoldReason, string> = {
  attorney: 'With an attorney',
  bankruptcy: 'Bankruptcy',
};

const collectionStepSchema = v.object({
  /** For a letter, also the letter's id. */
  id: v.string(),
  kind: v.picklist(COLLECTION_STEP_KINDS),
  takenOn: v.string(),
  /** What was overdue on `takenOn`. */
  amountCents: v.number(),
  /** For a letter, the day of its mailing. */
  deliveredOn: v.nullable(v.string()),
  /** True for a letter that an owner has responded to. */
  hasResponse: v.optional(v.boolean(), false),
  /** These two are for a referral. */
  voteDate: v.nullable(v.string()),
  attorneyName: v.string(),
});
export type CollectionStep = v.InferOutput<typeof collectionStepSchema>;

export const collectionHoldSchema = v.object({
  id: v.string(),
  reason: v.picklist(HOLD_REASONS),
  /** For a bankruptcy, the filing date. */
  startDate: v.string(),
  revision: v.number(),
});
export type CollectionHold = v.InferOutput<typeof collectionHoldSchema>;

export const planSummarySchema = v.object({
  ...planProgressSchema.entries,
  status: v.picklist(PLAN_STATUSES),
  totalCents: v.number(),
  startDate: v.string(),
  endedOn: v.nullable(v.string()),
});
export type PlanSummary = v.InferOutput<typeof planSummarySchema>;

/** All that decides the stage and the next step of one ownership's debt. Its owners may see all of it. */
export const debtCollectionSchema = v.object({
  ownershipId: v.string(),
  unitId: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  isFormerOwner: v.boolean(),
  overdueCents: v.number(),
  daysOverdue: v.number(),
  processingPaymentCents: v.number(),
  /** At most one of each kind, in order. A step lapses once all that was overdue on its day is paid. */
  steps: v.array(collectionStepSchema),
  /** The active plan, or else the latest one if it can be resumed. */
  plan: v.nullable(planSummarySchema),
  hold: v.nullable(collectionHoldSchema),
  today: v.string(),
});
export type DebtCollection = v.InferOutput<typeof debtCollectionSchema>;

export type DebtCollectionStage = 'paid_up' | 'overdue' | CollectionStepKind | 'on_plan' | 'on_hold';

export type DebtCollectionAction =
  | `send_${CollectionLetterKind}`
  | 'refer'
  | 'withdraw_step'
  | 'start_plan'
  | 'end_plan'
  | 'cancel_plan'
  | 'resume_plan'
  | 'set_hold'
  | 'lift_hold';

export function getActivePlan({ plan }: DebtCollection): PlanSummary | null {
  return plan?.status === 'active' ? plan : null;
}

export function getDebtCollectionStage(collection: DebtCollection): DebtCollectionStage {
  if (collection.hold !== null) {
    return 'on_hold';
  }
  if (getActivePlan(collection) !== null) {
    return 'on_plan';
  }
  return collection.steps.at(-1)?.kind ?? (collection.overdueCents > 0 ? 'overdue' : 'paid_up');
}

export function getOldestDueDate({ today, daysOverdue }: DebtCollection): CalendarDate {
  return addCalendarDays(today, -daysOverdue);
}

/** Returns the first day on which the next letter or the referral is allowed. It moves until a letter is mailed. */
export function getEscalationDate(collection: DebtCollection): CalendarDate {
  const step = collection.steps.at(-1);
  if (step === undefined || step.kind === 'referral') {
    return addCalendarDays(getOldestDueDate(collection), PAST_DUE_LETTER_DAYS);
  }
  return addCalendarDays(step.deliveredOn ?? collection.today, DAYS_TO_PAY[step.kind] + 1);
}

/** Returns the first day on which `plan` can be ended, if nothing more is paid. */
export function getPlanEndingDate(plan: PlanSummary, today: CalendarDate): CalendarDate {
  return addCalendarDays(today, PLAN_DELINQUENCY_DAYS - plan.daysBehind);
}

/** A letter or a plan states what is overdue, which a processing payment is about to change. */
function getAmountRefusal({ processingPaymentCents, overdueCents }: DebtCollection): Refusal | null {
  if (processingPaymentCents > 0) {
    const message = 'A bank payment is on its way. Wait until it clears, in a few business days.';
    return { code: 'payment_processing', message };
  }
  return overdueCents === 0 ? { code: 'not_overdue', message: 'Nothing is overdue.' } : null;
}

function getEscalationRefusal(collection: DebtCollection): Refusal | null {
  const { steps, today } = collection;
  const step = steps.at(-1);
  if (step?.deliveredOn === null) {
    const message = `Mail the ${COLLECTION_STEP_NAMES[step.kind]} first. The owner's time starts on that day.`;
    return { code: 'letter_not_delivered', message };
  }
  const date = getEscalationDate(collection);
  if (date <= today) {
    return getAmountRefusal(collection);
  }
  const condition =
    step === undefined
      ? `the account is ${PAST_DUE_LETTER_DAYS} days overdue`
      : "the owner's time to pay has run out";
  return {
    code: 'too_early',
    message: `You can do this from ${formatRecentDate(date, today)}, once ${condition}.`,
  };
}

function getEndingRefusal({ plan, processingPaymentCents, today }: DebtCollection): Refusal | null {
  if (plan === null || plan.behindCents === 0) {
    const message = `The plan is on track. You can end it once it is ${PLAN_DELINQUENCY_DAYS} days behind.`;
    return { code: 'too_early', message };
  }
  if (plan.daysBehind < PLAN_DELINQUENCY_DAYS) {
    const date = formatRecentDate(getPlanEndingDate(plan, today), today);
    const message = `You can end the plan from ${date}, once it is ${PLAN_DELINQUENCY_DAYS} days behind.`;
    return { code: 'too_early', message };
  }
  const message = 'A bank payment is on its way, and may catch the plan up. Wait until it clears.';
  return processingPaymentCents > 0 ? { code: 'payment_processing', message } : null;
}

function getResumptionRefusal({ plan }: DebtCollection): Refusal | null {
  return plan === null ? { code: 'no_plan', message: 'There is no plan to resume.' } : null;
}

const OVERDUE_STAGES = ['overdue', ...COLLECTION_STEP_KINDS] as const;
const UNHELD_STAGES = ['paid_up', ...OVERDUE_STAGES, 'on_plan'] as const;

export const DEBT_COLLECTION_PROCESS: Process<DebtCollection, DebtCollectionStage, DebtCollectionAction> = {
  getStage: getDebtCollectionStage,
  transitions: [
    {
      action: 'send_past_due_letter',
      from: ['overdue'],
      to: 'past_due_letter',
      getRefusal: getEscalationRefusal,
    },
    {
      action: 'send_final_notice',
      from: ['past_due_letter'],
      to: 'final_notice',
      getRefusal: getEscalationRefusal,
    },
    { action: 'refer', from: ['final_notice'], to: 'referral', getRefusal: getEscalationRefusal },
    // A letter that is sent again replaces the first, and the owner's time starts again.
    { action: 'send_past_due_letter', from: ['past_due_letter'], getRefusal: getAmountRefusal },
    { action: 'send_final_notice', from: ['final_notice'], getRefusal: getAmountRefusal },
    { action: 'withdraw_step', from: COLLECTION_STEP_KINDS, to: OVERDUE_STAGES },
    { action: 'start_plan', from: OVERDUE_STAGES, to: 'on_plan', getRefusal: getAmountRefusal },
    { action: 'end_plan', from: ['on_plan'], to: OVERDUE_STAGES, getRefusal: getEndingRefusal },
    { action: 'cancel_plan', from: ['on_plan'], to: OVERDUE_STAGES },
    { action: 'resume_plan', from: OVERDUE_STAGES, to: 'on_plan', getRefusal: getResumptionRefusal },
    { action: 'set_hold', from: [...UNHELD_STAGES, 'on_hold'], to: 'on_hold' },
    { action: 'lift_hold', from: ['on_hold'], to: UNHELD_STAGES },
  ],
  stageMessages: {
    paid_up: 'Nothing is overdue.',
    overdue: 'The past-due letter comes first.',
    past_due_letter: 'The final notice comes next.',
    final_notice: 'The final notice has already been issued.',
    referral: 'This account has already been referred to an attorney.',
    on_plan: 'This account is on a payment plan. End or cancel the plan first.',
    on_hold: 'This account is on hold. Lift the hold first.',
  },
};
