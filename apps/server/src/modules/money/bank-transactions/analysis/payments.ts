import { addCalendarDays } from '@hoa/contract';
import { sql } from 'kysely';
import type { Database } from '../../../../db/connection';
import { CHECK_WINDOW_DAYS, selectDayNumber, SUGGESTION_WINDOW_DAYS, type UnmatchedLine } from '../unmatched';
import { isElectronic } from './descriptions';
import type { Payer } from './owner-names';

/** A check can wait this long for its deposit. */
const MAX_PAYMENT_AGE_DAYS = CHECK_WINDOW_DAYS;

/** A payment that went straight to the bank is recorded within this many days of the bank's date. */
const RECORDING_DELAY_DAYS = 10;

/** A name can mislead, so any unit's payment that went straight to the bank this near in date can be the line. */
const SAME_PAYMENT_WINDOW_DAYS = 3;

/** Bounds the search for the payments that add up to one line. */
const MAX_SEARCH_STEP_COUNT = 20_000;

type PayerLine = UnmatchedLine & { payers: Payer[] };

/** A recorded payment that no bank transaction accounts for yet. */
export interface UnclearedPayment {
  id: string;
  ownershipId: string;
  unitLabel: string;
  amountCents: number;
  dayNumber: number;
  isPaper: boolean;
  /** False when it is in a deposit, or in the starting balance. */
  isDepositable: boolean;
}

/** Returns the payments that could be part of one of `lines`, oldest first like them. */
export async function listUnclearedPayments(
  database: Database,
  lines: UnmatchedLine[],
): Promise<UnclearedPayment[]> {
  const firstLine = lines.find(({ amountCents }) => amountCents > 0);
  if (firstLine === undefined) {
    return [];
  }
  const { communityId, postedOn } = firstLine;
  const { rows } = await sql<UnclearedPayment>`
    select id, ownership_id, amount_cents, ${selectDayNumber('postedOn')}, payment_method <> 'other' as is_paper,
      is_depositable, (select label from units where units.id = unit_id) as unit_label
    from (
      select ledger_entries.*, true as is_depositable from deposit_items join ledger_entries on id = payment_id
      where deposit_items.community_id = ${communityId} and deposit_id is null
        and received_on >= ${addCalendarDays(postedOn, -MAX_PAYMENT_AGE_DAYS)}
      union all
      select ledger_entries.*, false from ledger_entries left join deposit_items on payment_id = id
      where ledger_entries.community_id = ${communityId} and kind = 'payment' and payment_ref is null
        and voided_at is null and posted_on >= ${addCalendarDays(postedOn, -SUGGESTION_WINDOW_DAYS)}
        and (payment_id is null or deposit_id is not null)
        and not exists (
          select from journal_entries
          join journal_lines on journal_entry_id = journal_entries.id
          join cleared_lines on journal_line_id = journal_lines.id
          where record_id = deposit_id
        )
    ) as payments
    order by posted_on, sequence_number
  `.execute(database);
  return rows;
}

/** Maps each sum that the search has reached to the payment that it added last. The sum 0 has none. */
type LastPaymentByTotal = Map<number, UnclearedPayment | null>;

function buildSubset(lastPaymentByTotal: LastPaymentByTotal, totalCents: number): UnclearedPayment[] {
  const payment = lastPaymentByTotal.get(totalCents);
  return payment ? [...buildSubset(lastPaymentByTotal, totalCents - payment.amountCents), payment] : [];
}

/** Returns the oldest of `payments` that add up to `totalCents`, `none` if no subset does, or `unknown` if there are too many. */
function findSubset(
  payments: UnclearedPayment[],
  totalCents: number,
): UnclearedPayment[] | 'none' | 'unknown' {
  let prefixCents = 0;
  const prefixEndIndex = payments.findIndex(({ amountCents }) => (prefixCents += amountCents) >= totalCents);
  if (prefixCents <= totalCents) {
    return prefixEndIndex < 0 ? 'none' : payments.slice(0, prefixEndIndex + 1);
  }
  const lastPaymentByTotal: LastPaymentByTotal = new Map([[0, null]]);
  let stepCount = 0;
  for (const payment of payments) {
    for (const subsetCents of [...lastPaymentByTotal.keys()]) {
      const cents = subsetCents + payment.amountCents;
      if (cents <= totalCents && !lastPaymentByTotal.has(cents)) {
        lastPaymentByTotal.set(cents, payment);
      }
    }
    if (lastPaymentByTotal.has(totalCents)) {
      return buildSubset(lastPaymentByTotal, totalCents);
    }
    stepCount += lastPaymentByTotal.size;
    if (stepCount > MAX_SEARCH_STEP_COUNT) {
      return 'unknown';
    }
  }
  return 'none';
}

function filterByDate(
  payments: UnclearedPayment[],
  line: UnmatchedLine,
  laterDayCount: number,
): UnclearedPayment[] {
  return payments.filter(
    ({ dayNumber }) =>
      dayNumber >= line.dayNumber - MAX_PAYMENT_AGE_DAYS && dayNumber <= line.dayNumber + laterDayCount,
  );
}

/** Returns undeposited payments that add up to `line`: its payer's recent ones, or else preferably checks and cash. */
export function findDepositPayments(
  line: PayerLine,
  payments: UnclearedPayment[],
): UnclearedPayment[] | undefined {
  const undeposited = payments.filter((payment) => payment.isDepositable);
  const isRecentFromPayer = ({ ownershipId, dayNumber }: UnclearedPayment): boolean =>
    line.payers.some((payer) => payer.ownershipId === ownershipId) &&
    Math.abs(dayNumber - line.dayNumber) <= RECORDING_DELAY_DAYS;
  const received = filterByDate(undeposited, line, 0);
  const isPaperLine = !isElectronic(line);
  const sameMethodPayments = received.filter(({ isPaper }) => isPaper === isPaperLine);
  const unnamedCandidateSets = isPaperLine ? [sameMethodPayments, received] : [sameMethodPayments];
  const candidateSets =
    line.payers.length > 0 ? [undeposited.filter(isRecentFromPayer)] : unnamedCandidateSets;
  return candidateSets
    .map((candidates) => findSubset(candidates, line.amountCents))
    .find((subset) => Array.isArray(subset));
}

/** True when `line` can be money that the ledger already has, which a new record would count twice. */
export function canBeRecordedPayments(line: PayerLine, payments: UnclearedPayment[]): boolean {
  const candidates = filterByDate(payments, line, RECORDING_DELAY_DAYS).filter((payment) => {
    const ageDays = line.dayNumber - payment.dayNumber;
    if (line.payers.some(({ ownershipId }) => ownershipId === payment.ownershipId)) {
      return payment.isDepositable || ageDays <= RECORDING_DELAY_DAYS;
    }
    return line.payers.length === 0 || (!payment.isPaper && Math.abs(ageDays) <= SAME_PAYMENT_WINDOW_DAYS);
  });
  return findSubset(candidates, line.amountCents) !== 'none';
}
