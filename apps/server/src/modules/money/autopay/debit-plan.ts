import {
  addCalendarDays,
  DEBIT_NOTICE_DAYS,
  getLatestDate,
  getNextScheduledDues,
  getPaymentOrder,
  MIN_ONLINE_PAYMENT_CENTS,
  planAllocations,
  setDayOfMonth,
  sumCents,
  sumOutstandingCents,
  type BillingPeriod,
  type CalendarDate,
  type OpenCharge,
  type StateLimitSettings,
  type UnitDuesSchedule,
} from '@hoa/contract';
import { compact, sortBy } from 'es-toolkit';
import type { Announcement, DuesTerms } from './announcements';

// The rules of autopay, without I/O. The job, the e-mails and every screen read the result of `planDebits`.

const MIN_DAYS_BETWEEN_DEBITS = 20;
const RETRY_DELAY_DAYS = 1;
/** How many periods ahead to look for dues that the ownership's credit does not cover. */
const FORECAST_PERIOD_COUNT = 24;

export interface UnpaidCharge extends Pick<
  OpenCharge,
  'id' | 'type' | 'dueDate' | 'amountCents' | 'outstandingCents'
> {
  /** Null for anything but dues. */
  period: BillingPeriod | null;
  /** The day on which this charge was last reopened, or else posted by the board. Null if it was neither. */
  openedOn: CalendarDate | null;
  /** The total of the refunds that reopened this charge. */
  refundedCents: number;
  /** True when this charge is overdue because a payment of it was returned. */
  isOverdueAfterReturn: boolean;
  hasDebit: boolean;
  /** Unlike `hasDebit`, also true for dues that replace void dues of their period. */
  hasDebitForPeriod: boolean;
}

export interface DebitState extends DuesTerms, UnitDuesSchedule {
  enrolledOn: CalendarDate;
  /** Oldest first. */
  announcements: Announcement[];
  charges: UnpaidCharge[];
  creditCents: number;
  processingPayment: { amountCents: number; selectedChargeIds: string[] } | null;
  limitSettings: StateLimitSettings;
  /** The date of the last debit that reached the payer's bank. */
  lastDebitDate: CalendarDate | null;
  lastProcessorFailureDate: CalendarDate | null;
  isOnHold: boolean;
  /** Autopay takes no dues that fell due by this day, and nothing in the notice period after it. */
  holdLiftedOn: CalendarDate | null;
}

interface Dues extends BillingPeriod, Pick<UnpaidCharge, 'dueDate' | 'openedOn'> {
  /** Null for dues that are not posted yet. */
  chargeId: string | null;
}

export interface Debit extends Dues {
  amountCents: number;
  /** The date that the payer expects. */
  announcedDate: CalendarDate;
  date: CalendarDate;
}

/** The part of posted dues that exceeds what was announced. */
export interface Excess extends BillingPeriod {
  chargeId: string;
  amountCents: number;
}

interface DebitPlan {
  /** In date order: one for each open dues charge that autopay takes, and one for the next dues to be posted. */
  debits: Debit[];
  excesses: Excess[];
}

type UndatedDebit = Omit<Debit, 'date'>;

/** Limits `unpaidCents` of `dues` to what was announced. Returns null when too little is left to take. */
function buildDebit(announcements: Announcement[], dues: Dues, unpaidCents: number): UndatedDebit | null {
  const announcement = announcements.findLast(({ firstMonth }) => firstMonth <= dues.dueDate);
  if (announcement === undefined) {
    return null;
  }
  const amountCents = Math.min(unpaidCents, announcement.duesCents);
  const announcedDueDate = setDayOfMonth(dues.periodStart, announcement.dueDay);
  const announcedDate = getLatestDate(dues.dueDate, announcedDueDate, announcement.earliestDebitDate);
  return amountCents < MIN_ONLINE_PAYMENT_CENTS ? null : { ...dues, amountCents, announcedDate };
}

/** Returns the charges as they will be once the payment that is processing has cleared. */
function listChargesAfterClearing(
  { charges, processingPayment, limitSettings }: DebitState,
  today: CalendarDate,
): UnpaidCharge[] {
  const paymentOrder = getPaymentOrder(limitSettings);
  const allocations =
    processingPayment === null ? [] : planAllocations({ ...processingPayment, charges, today, paymentOrder });
  return charges.map((charge) => {
    const clearingCents = allocations.find((allocation) => allocation.charge === charge)?.amountCents ?? 0;
    return { ...charge, outstandingCents: charge.outstandingCents - clearingCents };
  });
}

function planPostedDues(
  state: DebitState,
  today: CalendarDate,
): { debits: UndatedDebit[]; excesses: Excess[] } {
  const debits: UndatedDebit[] = [];
  const excesses: Excess[] = [];
  const startDate = getLatestDate(state.enrolledOn, state.holdLiftedOn ?? state.enrolledOn);
  for (const charge of listChargesAfterClearing(state, today)) {
    if (charge.period === null || charge.dueDate <= startDate || charge.hasDebit) {
      continue;
    }
    const dues = {
      ...charge.period,
      chargeId: charge.id,
      dueDate: charge.dueDate,
      openedOn: charge.openedOn,
    };
    const unpaidCents = charge.outstandingCents - charge.refundedCents;
    const debit = charge.hasDebitForPeriod ? null : buildDebit(state.announcements, dues, unpaidCents);
    if (debit !== null) {
      debits.push(debit);
    }
    const excessCents = unpaidCents - (debit?.amountCents ?? 0);
    if (excessCents > 0 && unpaidCents >= MIN_ONLINE_PAYMENT_CENTS) {
      excesses.push({ ...dues, amountCents: excessCents });
    }
  }
  return { debits, excesses };
}

/** Adds what the dues job is going to announce: each scheduled change, a period before it starts. */
function listExpectedAnnouncements({
  announcements,
  scheduledChanges,
  nextDueDate,
}: DebitState): Announcement[] {
  const laterChanges = scheduledChanges.filter(({ firstMonth }) => firstMonth > nextDueDate);
  const laterAnnouncements = announcements
    .slice(-1)
    .flatMap((latest) => laterChanges.map((change) => ({ ...latest, ...change })));
  return [...announcements, ...laterAnnouncements];
}

/** Returns the debit of the first dues to be posted that credit will not cover. */
function forecastDebit(state: DebitState): UndatedDebit | null {
  const billedPeriods = [...state.billedPeriods];
  const announcements = listExpectedAnnouncements(state);
  let coveredCents = 0;
  for (let periodIndex = 0; periodIndex < FORECAST_PERIOD_COUNT; periodIndex += 1) {
    const { amountCents, ...dues } = getNextScheduledDues({ ...state, billedPeriods });
    const earlierCharges = state.charges.filter((charge) => charge.dueDate < dues.dueDate);
    const creditCents = Math.max(0, state.creditCents - coveredCents - sumOutstandingCents(earlierCharges));
    const debit = buildDebit(
      announcements,
      { ...dues, chargeId: null, openedOn: null },
      amountCents - creditCents,
    );
    if (debit !== null) {
      return debit;
    }
    billedPeriods.push(dues);
    coveredCents += amountCents;
  }
  return null;
}

/** The payer no longer expects a debit of dues that open after their announced date, so it needs new notice. */
function getNoticeEndDate({ announcedDate, openedOn }: UndatedDebit): CalendarDate {
  return openedOn !== null && openedOn > announcedDate
    ? addCalendarDays(openedOn, DEBIT_NOTICE_DAYS)
    : announcedDate;
}

/** Returns what autopay will take from one ownership and when, and what it must leave to the payer. */
export function planDebits(state: DebitState, today: CalendarDate): DebitPlan {
  const { lastDebitDate, lastProcessorFailureDate, holdLiftedOn } = state;
  if (state.isOnHold) {
    return { debits: [], excesses: [] };
  }
  const posted = planPostedDues(state, today);
  let earliestDate = getLatestDate(
    today,
    holdLiftedOn === null ? today : addCalendarDays(holdLiftedOn, DEBIT_NOTICE_DAYS),
    lastDebitDate === null ? today : addCalendarDays(lastDebitDate, MIN_DAYS_BETWEEN_DEBITS),
    lastProcessorFailureDate === null ? today : addCalendarDays(lastProcessorFailureDate, RETRY_DELAY_DAYS),
  );
  const debits: Debit[] = [];
  for (const debit of sortBy(compact([...posted.debits, forecastDebit(state)]), ['dueDate'])) {
    const date = getLatestDate(getNoticeEndDate(debit), earliestDate);
    debits.push({ ...debit, date });
    earliestDate = addCalendarDays(date, MIN_DAYS_BETWEEN_DEBITS);
  }
  return { debits, excesses: posted.excesses };
}

export type PostedDebit = Debit & { chargeId: string };

export function isPostedDebit(debit: Debit): debit is PostedDebit {
  return debit.chargeId !== null;
}

/** The part of the open charges that `plan` takes. */
export function sumScheduledCents({ debits }: DebitPlan): number {
  return sumCents(debits.filter(isPostedDebit).map((debit) => debit.amountCents));
}
