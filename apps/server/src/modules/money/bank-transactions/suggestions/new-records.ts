import {
  countMonthsBetween,
  formatUnitName,
  joinDetails,
  LIMITS,
  type BankSuggestion,
  type CalendarDate,
  type GlAccount,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Database } from '../../../../db/connection';
import { findRosterBalanceDate, getStoredSetup } from '../../accounting-setup';
import { listCategories } from '../../gl-accounts';
import { hasWord, listDistinctiveWords } from '../analysis/descriptions';
import type { AnalyzedLine } from '../analysis/line-analysis';
import type { Payer } from '../analysis/owner-names';
import type { PreviousMatch } from '../analysis/previous-matches';

const BANK_PAYEE_NAME = 'The bank';
const VENDOR_NAME_WORD_COUNT = 2;

/** `claimedIds` are what no other line's suggestion can use. */
export type Suggestion = Omit<BankSuggestion, 'previewHash'> & { claimedIds?: string[] };

type PreviousExpense = NonNullable<PreviousMatch['expense']>;

/** What the suggestion of an expense, other income or an owner's payment depends on. */
export interface ReferenceData {
  /** Without archived ones. */
  categories: GlAccount[];
  /** Each vendor's latest expense, with the first distinctive words of its name. */
  vendors: (PreviousExpense & { words: string[] })[];
  /** Owners' money through this day is already in the imported balances. */
  rosterBalanceDate: CalendarDate | null;
}

export async function getReferenceData(database: Database, communityId: string): Promise<ReferenceData> {
  const { rows: vendors } = await sql<PreviousExpense>`
    select name as payee_name, lines, purpose from vendors
    cross join lateral (
      select lines, purpose from expenses where vendor_id = vendors.id and voided_at is null and not is_outstanding_check
      order by paid_on desc, sequence_number desc limit 1
    ) as latest
    where community_id = ${communityId} and not is_archived
  `.execute(database);
  const { startDate } = await getStoredSetup(database, communityId);
  return {
    categories: (await listCategories(database, communityId)).filter((category) => !category.isArchived),
    vendors: vendors.map((vendor) => ({
      ...vendor,
      words: listDistinctiveWords(vendor.payeeName).slice(0, VENDOR_NAME_WORD_COUNT),
    })),
    rosterBalanceDate: await findRosterBalanceDate(database, communityId, startDate),
  };
}

/** Returns `, like last month`, or nothing without a previous match. */
function describeRecurrence({ postedOn, previousMatch }: AnalyzedLine): string {
  if (previousMatch === undefined) {
    return '';
  }
  return countMonthsBetween(previousMatch.postedOn, postedOn) === 1
    ? ', like last month'
    : ', like last time';
}

function findNamedVendor(line: AnalyzedLine, { vendors }: ReferenceData): PreviousExpense | undefined {
  const namedVendors = vendors.filter(
    ({ words }) => words.length > 0 && words.every((word) => hasWord(line.words, word)),
  );
  return namedVendors.length === 1 ? namedVendors[0] : undefined;
}

/** A split expense, such as a credit card's bill, has other parts each time, so it is no guide. */
export function suggestExpense(line: AnalyzedLine, referenceData: ReferenceData): Suggestion | undefined {
  const previous =
    line.previousMatch === undefined ? findNamedVendor(line, referenceData) : line.previousMatch.expense;
  const category = referenceData.categories.find(({ id, role }) =>
    previous
      ? previous.lines.every(({ glAccountId }) => glAccountId === id)
      : line.kind === 'fee' && role === 'bank_fees',
  );
  if (category === undefined || line.kind === 'return') {
    return undefined;
  }
  const { payeeName, purpose } = previous ?? { payeeName: BANK_PAYEE_NAME, purpose: 'services' };
  const lines = [{ glAccountId: category.id, amountCents: -line.amountCents }];
  return {
    label:
      joinDetails([category.name, payeeName !== BANK_PAYEE_NAME && payeeName]) + describeRecurrence(line),
    resolution: { kind: 'expense', payeeName, lines, purpose, memo: '' },
  };
}

/** Among several payers, the amount decides by their dues. Units that paid the same dues this way before take turns. */
function selectPayer(
  { payers, amountCents, previousMatch }: AnalyzedLine,
  claimedIds: Set<string>,
): Payer | undefined {
  const getRemainder = ({ duesCents }: Payer): number =>
    duesCents === 0 ? amountCents : amountCents % duesCents;
  const minRemainder = Math.min(...payers.map(getRemainder));
  const candidates = payers.filter((payer) => getRemainder(payer) === minRemainder);
  if (candidates.length > 1 && !previousMatch?.payer) {
    return undefined;
  }
  return candidates.find(({ ownershipId }) => !claimedIds.has(ownershipId)) ?? candidates[0];
}

function suggestOwnerPayment(
  line: AnalyzedLine,
  referenceData: ReferenceData,
  claimedIds: Set<string>,
): Suggestion | undefined {
  const { postedOn, amountCents } = line;
  const payer = selectPayer(line, claimedIds);
  if (payer === undefined || amountCents > LIMITS.amountCents) {
    return undefined;
  }
  const { unitId, ownershipId } = payer;
  const payerName = formatUnitName(payer.unitLabel);
  if (referenceData.rosterBalanceDate === null || postedOn > referenceData.rosterBalanceDate) {
    return {
      label: `Payment from ${payerName}`,
      resolution: { kind: 'owner_payment', unitId, ownershipId },
      claimedIds: [ownershipId],
    };
  }
  const dues = referenceData.categories.find(({ role }) => role === 'dues');
  return (
    dues && {
      label: `${dues.name} · ${payerName}, already in its imported balance`,
      resolution: { kind: 'other_income', glAccountId: dues.id, payerName },
    }
  );
}

export function suggestIncome(
  line: AnalyzedLine,
  referenceData: ReferenceData,
  claimedIds: Set<string>,
): Suggestion | undefined {
  if (line.payers.length > 0) {
    return suggestOwnerPayment(line, referenceData, claimedIds);
  }
  const previous = line.previousMatch?.income;
  const category = referenceData.categories.find(({ id, role }) =>
    previous ? id === previous.glAccountId : line.kind === 'interest' && role === 'interest',
  );
  const payerName = previous?.payerName ?? '';
  return (
    category && {
      label: joinDetails([category.name, payerName]) + describeRecurrence(line),
      resolution: { kind: 'other_income', glAccountId: category.id, payerName },
    }
  );
}
