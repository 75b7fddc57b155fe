import { addCalendarDays, type CalendarDate } from '../calendar-dates';
import { getStateLimits, limitLateFeeCents, type StateLimitSettings } from '../people/state-limits';
import { getDuesPriorityDate } from './allocation';
import { getUnpaidDuesCents, type DatedEntry, type ReplayedEntry } from './ledger-replay';

export interface LateFeeEntry extends DatedEntry {
  /** For dues, the fee that applied when they were posted; null if it was zero. */
  lateFeeCents: number | null;
  /** For a late fee, the dues that earned it; null if the board added it by hand. */
  duesChargeId: string | null;
  /** For a void late fee, false when the board waived it. */
  isVoidedAutomatically: boolean;
}

type DuesEntry = LateFeeEntry & { lateFeeDate: CalendarDate };

/** Both dates are inclusive. `endDate` is null until the range ends. */
export interface FeeFreeRange {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  /** True for a plan or a hold, which also covers earlier dues that have never had a fee. */
  coversEarlierDues?: boolean;
}

interface LateFeeInput {
  /** Every entry of one ownership, void ones included, in any order. */
  entries: LateFeeEntry[];
  /** The dues to decide. The others keep the fee that they have. */
  duesIds: string[];
  today: CalendarDate;
  isPaymentProcessing: boolean;
  /** Dues whose last day of grace is in one of these never earn a fee. */
  feeFreeRanges: FeeFreeRange[];
  limitSettings: StateLimitSettings;
}

export interface LateFeeDecision {
  duesId: string;
  /** The fee that the ledger has for these dues, unless it is void. */
  postedFee: { id: string; amountCents: number } | undefined;
  /** The fee that the ledger should have; 0 for none. */
  feeCents: number;
  /** False while the grace period lasts or a processing payment defers the fee. */
  isFinal: boolean;
}

function isActiveDues(entry: LateFeeEntry): entry is DuesEntry {
  return entry.lateFeeDate !== null && !entry.isVoid;
}

/** Money that went to an earlier fee leaves the next dues short by that fee, which must not cause another. */
function getEarnedFeeCents(dues: DuesEntry, unpaidCents: number, limitSettings: StateLimitSettings): number {
  const { amountCents } = dues;
  const limit = getStateLimits(limitSettings, dues.lateFeeDate).late_fee;
  const fullFeeCents = limitLateFeeCents(limit, dues.lateFeeCents ?? 0, { amountCents });
  const isSmallRemainder = unpaidCents < amountCents && unpaidCents <= fullFeeCents;
  return isSmallRemainder ? 0 : limitLateFeeCents(limit, fullFeeCents, { amountCents, unpaidCents });
}

function isFeeFree(dues: DuesEntry, feeFreeRanges: FeeFreeRange[], hasHadFee: boolean): boolean {
  const lastGraceDate = addCalendarDays(dues.lateFeeDate, -1);
  return feeFreeRanges
    .filter(({ endDate }) => endDate === null || lastGraceDate <= endDate)
    .some(
      ({ startDate, coversEarlierDues }) => startDate <= lastGraceDate || (coversEarlierDues && !hasHadFee),
    );
}

/** A fee takes money from the day after the grace period, on whichever day it reached the ledger. */
function buildDatedFee(dues: DuesEntry, { postedFee, feeCents }: LateFeeDecision): ReplayedEntry {
  return {
    ...dues,
    id: postedFee?.id ?? `${dues.id}:fee`,
    type: 'late_fee',
    amountCents: feeCents,
    date: dues.lateFeeDate,
    dueDate: dues.lateFeeDate,
    periodStart: null,
    periodEnd: null,
    lateFeeDate: null,
    priorityDate: null,
  };
}

/**
 * Decides the late fee of each of `duesIds`. Nothing else in the product does.
 * Each decision replays the ledger, so it is yielded before the next is made.
 */
export function* decideLateFees(input: LateFeeInput): Generator<LateFeeDecision> {
  const { entries, duesIds, today, isPaymentProcessing, feeFreeRanges, limitSettings } = input;
  const allDues = entries
    .filter(isActiveDues)
    .sort((first, second) => first.lateFeeDate.localeCompare(second.lateFeeDate));
  const activeDuesIds = new Set<string | null>(allDues.map((dues) => dues.id));
  const allFees = entries.filter((entry) => activeDuesIds.has(entry.duesChargeId));
  // A fee competes with later dues for money, so each decision adds its fee before the next is made.
  const replayedEntries: ReplayedEntry[] = entries
    .filter((entry) => !activeDuesIds.has(entry.duesChargeId))
    .map((entry) => ({ ...entry, priorityDate: getDuesPriorityDate(entry) }));

  function decideLateFee(dues: DuesEntry): LateFeeDecision {
    const fees = allFees.filter((fee) => fee.duesChargeId === dues.id);
    const postedFee = fees.find((fee) => !fee.isVoid);
    const noFee = { duesId: dues.id, postedFee, feeCents: 0, isFinal: true };
    if (!duesIds.includes(dues.id)) {
      return { ...noFee, feeCents: postedFee?.amountCents ?? 0 };
    }
    if (today < dues.lateFeeDate) {
      return { ...noFee, isFinal: false };
    }
    const isWaived = fees.some((fee) => fee.isVoid && !fee.isVoidedAutomatically);
    if (isWaived || isFeeFree(dues, feeFreeRanges, fees.length > 0)) {
      return noFee;
    }
    const unpaidCents = getUnpaidDuesCents(replayedEntries, dues.id, dues.lateFeeDate);
    const feeCents = getEarnedFeeCents(dues, unpaidCents, limitSettings);
    const isDeferred = feeCents > 0 && postedFee === undefined && isPaymentProcessing;
    return isDeferred ? { ...noFee, isFinal: false } : { ...noFee, feeCents };
  }

  for (const dues of allDues) {
    const decision = decideLateFee(dues);
    if (decision.feeCents > 0) {
      replayedEntries.push(buildDatedFee(dues, decision));
    }
    if (duesIds.includes(dues.id)) {
      yield decision;
    }
  }
}
