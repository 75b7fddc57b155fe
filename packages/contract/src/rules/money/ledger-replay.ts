// Replays a ledger in the order of its dates. Stored allocations are not used: they follow the order of recording.

import { sumCents } from '../amounts';
import { getLatestDate, type CalendarDate } from '../calendar-dates';
import type { ChargeType, LedgerEntryKind, ReversalType } from './ledger-entries';

interface Position {
  date: CalendarDate;
  /** The order of recording, which breaks a tie between equal dates. */
  sequenceNumber: number;
}

/** A ledger entry. Its `date` is the day on which the charge posted, or the money came or went. */
export interface DatedEntry extends Position {
  id: string;
  kind: LedgerEntryKind;
  type: ChargeType;
  isVoid: boolean;
  amountCents: number;
  dueDate: CalendarDate | null;
  periodStart: CalendarDate | null;
  periodEnd: CalendarDate | null;
  /** For dues, the day after their grace period. */
  lateFeeDate: CalendarDate | null;
  /** For dues, the `sequenceNumber` of the newest entry when their fee was first decided. */
  decidedSequenceNumber: number | null;
  /** The charges that a payment or credit was meant for, or that a reversal reopened. */
  chargeIds: string[];
  reversalType: ReversalType | null;
  reversedPaymentId: string | null;
}

export interface ReplayedEntry extends DatedEntry {
  /** The result of `getDuesPriorityDate`, which takes longer than the rest of a replay. */
  priorityDate: CalendarDate | null;
}

/** From its position on, a debt takes any credit. */
interface Debt extends Position {
  chargeIds: string[];
  /** For dues, the date from which credit is reserved for them. Null for any other debt. */
  priorityDate: CalendarDate | null;
  unpaidCents: number;
}

interface ReplayState {
  /** Dues first, then the other debts, each oldest first. */
  debts: Debt[];
  creditCents: number;
}

function comparePositions(first: Position, second: Position): number {
  if (first.date === second.date) {
    return first.sequenceNumber - second.sequenceNumber;
  }
  return first.date < second.date ? -1 : 1;
}

function getDuePosition({ dueDate, date, sequenceNumber }: DatedEntry): Position {
  return { date: dueDate ?? date, sequenceNumber };
}

function isDuesDebt(debt: Debt): boolean {
  return debt.priorityDate !== null;
}

function isRefund(entry: DatedEntry): boolean {
  return entry.kind === 'reversal' && entry.reversalType === 'refund';
}

/** Pays `debts` in order, and returns what is left of `amountCents`. */
function payDebts(debts: Debt[], amountCents: number): number {
  let remainingCents = amountCents;
  for (const debt of debts) {
    const paidCents = Math.min(remainingCents, debt.unpaidCents);
    debt.unpaidCents -= paidCents;
    remainingCents -= paidCents;
  }
  return remainingCents;
}

/** The fee decisions and refunds by `endDate`. A charge that was recorded after one takes no money before it. */
function listCheckpoints(entries: DatedEntry[], endDate: CalendarDate): Position[] {
  const decisions = entries.flatMap(({ lateFeeDate: date, decidedSequenceNumber: sequenceNumber }) =>
    date !== null && sequenceNumber !== null && date <= endDate ? { date, sequenceNumber } : [],
  );
  return [...decisions, ...entries.filter(isRefund)];
}

function buildDebts(entries: ReplayedEntry[], endDate: CalendarDate): Debt[] {
  const checkpoints = listCheckpoints(entries, endDate);
  const charges = entries
    .filter((entry) => entry.kind === 'charge')
    .sort((first, second) => comparePositions(getDuePosition(first), getDuePosition(second)));
  const voidCharges = charges.filter((charge) => charge.isVoid);

  function buildDebt(charge: ReplayedEntry): Debt {
    // A charge that is voided and posted again, for no more, counts as recorded the first time.
    const original = voidCharges.find(
      ({ type, dueDate, amountCents }) =>
        type === charge.type && dueDate === charge.dueDate && amountCents >= charge.amountCents,
    );
    const sequenceNumber = Math.min(charge.sequenceNumber, original?.sequenceNumber ?? Infinity);
    const { date } = getDuePosition(charge);
    const checkpointDates = checkpoints
      .filter((checkpoint) => checkpoint.sequenceNumber < sequenceNumber && checkpoint.date > date)
      .map((checkpoint) => checkpoint.date);
    return {
      date: getLatestDate(date, ...checkpointDates),
      sequenceNumber,
      chargeIds: [charge.id],
      priorityDate: charge.priorityDate,
      unpaidCents: charge.amountCents,
    };
  }

  const debts = charges.filter((charge) => !charge.isVoid).map(buildDebt);
  return [...debts.filter(isDuesDebt), ...debts.filter((debt) => !isDuesDebt(debt))];
}

function listLinkedDebts({ debts }: ReplayState, entry: DatedEntry): Debt[] {
  return debts.filter((debt) => debt.chargeIds.some((chargeId) => entry.chargeIds.includes(chargeId)));
}

/** A refund comes out of the credit. The rest is owed again, but never as dues, so it earns no fee. */
function applyRefund(state: ReplayState, refund: DatedEntry): void {
  const reopenedDebts = listLinkedDebts(state, refund);
  // Money that paid dues before their due date is still credit here.
  state.creditCents = payDebts(reopenedDebts.filter(isDuesDebt), state.creditCents);
  const otherDueDates = reopenedDebts.filter((debt) => !isDuesDebt(debt)).map((debt) => debt.date);
  const debt = {
    date: getLatestDate(refund.date, ...otherDueDates),
    sequenceNumber: refund.sequenceNumber,
    chargeIds: refund.chargeIds,
    priorityDate: null,
    unpaidCents: refund.amountCents,
  };
  state.debts.push(debt);
  if (debt.date === refund.date) {
    state.creditCents = payDebts([debt], state.creditCents);
  }
}

/** Pays the dues that are due, reserves credit for those that are about to be, and pays other debts with the rest. */
function applyCredit(state: ReplayState, position: Position): void {
  const unpaidDebts = state.debts.filter((debt) => debt.unpaidCents > 0);
  const dueDebts = unpaidDebts.filter((debt) => comparePositions(debt, position) <= 0);
  const remainingCents = payDebts(dueDebts.filter(isDuesDebt), state.creditCents);
  const priorityDebts = unpaidDebts.filter(
    ({ priorityDate }) => priorityDate !== null && priorityDate <= position.date,
  );
  const reservedCents = Math.min(remainingCents, sumCents(priorityDebts.map((debt) => debt.unpaidCents)));
  state.creditCents = reservedCents + payDebts(dueDebts, remainingCents - reservedCents);
}

/** Returns what the money dated before `endDate`, and not since returned or voided, leaves unpaid of `duesId`. */
export function getUnpaidDuesCents(entries: ReplayedEntry[], duesId: string, endDate: CalendarDate): number {
  const returns = entries.filter((entry) => entry.kind === 'reversal' && !isRefund(entry));
  const earlierEntries = entries.filter((entry) => entry.date < endDate);
  const moneyEntries = earlierEntries.filter((entry) => entry.kind !== 'charge' && !entry.isVoid);
  const state = { debts: buildDebts(earlierEntries, endDate), creditCents: 0 };

  function applyMoneyEntry(entry: DatedEntry): void {
    if (isRefund(entry)) {
      applyRefund(state, entry);
    } else if (entry.kind !== 'reversal') {
      const ownReturns = returns.filter(({ reversedPaymentId }) => reversedPaymentId === entry.id);
      const keptCents = entry.amountCents - sumCents(ownReturns.map(({ amountCents }) => amountCents));
      state.creditCents += payDebts(listLinkedDebts(state, entry), keptCents);
    }
  }

  for (const step of [...state.debts, ...moneyEntries].sort(comparePositions)) {
    if ('kind' in step) {
      applyMoneyEntry(step);
    }
    if (state.creditCents > 0) {
      applyCredit(state, step);
    }
  }
  return state.debts.find((debt) => debt.chargeIds.includes(duesId))?.unpaidCents ?? 0;
}
