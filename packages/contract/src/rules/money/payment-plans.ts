// A payment plan posts nothing. These functions read the ledger as if its installments were charges.

import * as v from 'valibot';
import type { DueItem, PayableCharge } from '../../endpoints/money/ledger';
import { formatCents, splitCents } from '../amounts';
import { addCalendarDays, addCalendarMonths, countDaysBetween, type CalendarDate } from '../calendar-dates';
import { countDaysOverdue } from './ledger-entries';
import { MIN_ONLINE_PAYMENT_CENTS, sumOutstandingCents } from './payments';

export const PLAN_LIMITS = {
  minInstallmentCount: 2,
  maxInstallmentCount: 18,
  /** From the start of a plan to its first installment. */
  maxLeadDays: 90,
} as const;

/** The board is told of a plan that is this many days behind, and can then end it. */
export const PLAN_DELINQUENCY_DAYS = 30;

/** A plan is `ended` for being behind, and `canceled` for any other reason. */
export const PLAN_STATUSES = ['active', 'paid', 'ended', 'canceled'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export interface PlanSchedule {
  totalCents: number;
  installmentCount: number;
  firstDueDate: CalendarDate;
}

export interface PlanTerms extends PlanSchedule {
  id: string;
  startDate: CalendarDate;
  /** The charges that were overdue on `startDate`. */
  chargeIds: string[];
}

interface PlanInstallment {
  number: number;
  dueDate: CalendarDate;
  amountCents: number;
}

export const planProgressSchema = v.object({
  id: v.string(),
  installmentCount: v.number(),
  paidInstallmentCount: v.number(),
  remainingCents: v.number(),
  /** The overdue part of the dues and installments. */
  behindCents: v.number(),
  daysBehind: v.number(),
  /** That of the earliest unpaid dues or installment. */
  nextDueDate: v.nullable(v.string()),
});
export type PlanProgress = v.InferOutput<typeof planProgressSchema>;

/** The installments differ by at most a cent. One on the 31st falls on the last day of a shorter month. */
export function listPlanInstallments({
  totalCents,
  installmentCount,
  firstDueDate,
}: PlanSchedule): PlanInstallment[] {
  const weights = Array.from({ length: installmentCount }, () => 1);
  return splitCents(totalCents, weights).map((amountCents, index) => ({
    number: index + 1,
    dueDate: addCalendarMonths(firstDueDate, index),
    amountCents,
  }));
}

/** Returns the reason why `totalCents` cannot be split into `installmentCount` parts, or null when it can. */
export function getInstallmentAmountError(totalCents: number, installmentCount: number): string | null {
  return totalCents < installmentCount * MIN_ONLINE_PAYMENT_CENTS
    ? `Each payment must be at least ${formatCents(MIN_ONLINE_PAYMENT_CENTS)}.`
    : null;
}

export function formatPlanPaymentTitle(installmentNumber: number): string {
  return `Plan payment ${installmentNumber}`;
}

export function isPlanInstallment(item: DueItem): boolean {
  return item.installmentNumber !== undefined;
}

function isDuesOrInstallment(item: DueItem): boolean {
  return item.type === 'dues' || isPlanInstallment(item);
}

/** `reopenedCents` is what a returned payment has added to the plan's charges. It joins the first installment. */
function buildInstallmentItems(plan: PlanTerms, reopenedCents: number): DueItem[] {
  return listPlanInstallments(plan).map(({ number, dueDate, amountCents }) => ({
    id: `${plan.id}:${number}`,
    installmentNumber: number,
    type: 'other',
    title: formatPlanPaymentTitle(number),
    memo: '',
    amountCents,
    outstandingCents: number === 1 ? amountCents + reopenedCents : amountCents,
    dueDate,
    overdueOn: addCalendarDays(dueDate, 1),
  }));
}

/**
 * Returns what is left to pay, earliest first, with the charges of `plan` replaced by its installments.
 * The ledger gives money to the oldest charges, which are the plan's. That money is counted again here: toward the
 * dues and installments that are due, then toward other due charges, and then toward later dues and installments.
 */
export function applyPaymentPlan(charges: PayableCharge[], plan: PlanTerms, today: CalendarDate): DueItem[] {
  const planChargeIds = new Set(plan.chargeIds);
  const unpaidCents = sumOutstandingCents(charges.filter(({ id }) => planChargeIds.has(id)));
  const items = [
    ...buildInstallmentItems(plan, Math.max(0, unpaidCents - plan.totalCents)),
    ...charges.filter(({ id }) => !planChargeIds.has(id)).map((charge) => ({ ...charge })),
  ].sort((first, second) => first.dueDate.localeCompare(second.dueDate));

  const itemsInPaymentOrder = [
    ...items.filter((item) => item.dueDate <= today && isDuesOrInstallment(item)),
    ...items.filter((item) => item.dueDate <= today && !isDuesOrInstallment(item)),
    ...items.filter((item) => item.dueDate > today && isDuesOrInstallment(item)),
  ];
  let remainingCents = Math.max(0, plan.totalCents - unpaidCents);
  for (const item of itemsInPaymentOrder) {
    const paidCents = Math.min(remainingCents, item.outstandingCents);
    item.outstandingCents -= paidCents;
    remainingCents -= paidCents;
  }
  // On one date, an installment is paid before the dues, and listed after them.
  return items
    .filter((item) => item.outstandingCents > 0)
    .sort(
      (first, second) =>
        first.dueDate.localeCompare(second.dueDate) ||
        Number(isPlanInstallment(first)) - Number(isPlanInstallment(second)),
    );
}

/** `charges` are the ownership's open charges and billed dues. */
export function getPlanProgress(
  charges: PayableCharge[],
  plan: PlanTerms,
  today: CalendarDate,
): PlanProgress {
  const items = applyPaymentPlan(charges, plan, today).filter(isDuesOrInstallment);
  const installments = items.filter(isPlanInstallment);
  const overdueItems = items.filter((item) => countDaysOverdue(item, today) > 0);
  const daysOverdue = Math.max(0, ...overdueItems.map((item) => countDaysOverdue(item, today)));
  return {
    id: plan.id,
    installmentCount: plan.installmentCount,
    paidInstallmentCount: plan.installmentCount - installments.length,
    remainingCents: sumOutstandingCents(installments),
    behindCents: sumOutstandingCents(overdueItems),
    daysBehind: Math.min(daysOverdue, countDaysBetween(plan.startDate, today)),
    nextDueDate: items[0]?.dueDate ?? null,
  };
}
