import { randomUUID } from 'node:crypto';
import type { BankLine } from '@hoa/contract';
import { chunk, compact, groupBy, pick } from 'es-toolkit';
import { mapInSlices } from '../../../concurrency/slices';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import type { JournalScope } from '../journal';
import { getDescriptionKey } from './analysis/descriptions';
import { analyzeLines, getMatchSignal } from './analysis/line-analysis';
import { findDepositPayments, listUnclearedPayments } from './analysis/payments';
import { insertMatches } from './matches';
import {
  CHECK_WINDOW_DAYS,
  DATE_WINDOW_DAYS,
  listUnmatchedRecords,
  selectUnmatchedLines,
  type UnmatchedLine,
  type UnmatchedRecord,
} from './unmatched';

/** The amounts that are matched at once, and the lines that are inserted at once. */
const BATCH_SIZE = 1000;

type PairedLine = UnmatchedLine & { record: UnmatchedRecord };
type PairingRule = (line: UnmatchedLine, record: UnmatchedRecord) => boolean;

function isSameCheck(line: UnmatchedLine, record: UnmatchedRecord): boolean {
  return (
    line.checkNumber !== null &&
    line.checkNumber === record.checkNumber &&
    Math.abs(line.dayNumber - record.dayNumber) <= CHECK_WINDOW_DAYS
  );
}

/** A line of a statement that was reconciled by hand can only be a record that was ticked by then. */
function isNearInDate(line: UnmatchedLine, record: UnmatchedRecord): boolean {
  return (
    Math.abs(line.dayNumber - record.dayNumber) <= DATE_WINDOW_DAYS &&
    (line.checkNumber === null || record.checkNumber === null || line.checkNumber === record.checkNumber) &&
    (record.statementDate === null ? !line.isInReconciledPeriod : line.postedOn <= record.statementDate)
  );
}

/** Pairs each line with the only record of its amount that `rule` allows, unless it allows that record another line. */
async function listUniquePairs(
  lines: UnmatchedLine[],
  records: UnmatchedRecord[],
  rule: PairingRule,
): Promise<PairedLine[]> {
  const recordsByAmount = groupBy(records, (record) => record.amountCents);
  const lineCounts = new Map<UnmatchedRecord, number>();
  const pairLists = await mapInSlices(lines, (line) => {
    const candidates = (recordsByAmount[line.amountCents] ?? []).filter(
      (record) => rule(line, record) && !line.rejectedLineIds.includes(record.id),
    );
    for (const record of candidates) {
      lineCounts.set(record, (lineCounts.get(record) ?? 0) + 1);
    }
    return candidates.length === 1 ? candidates.map((record) => ({ ...line, record })) : [];
  });
  return pairLists.flat().filter(({ record }) => lineCounts.get(record) === 1);
}

async function pairLines(lines: UnmatchedLine[], records: UnmatchedRecord[]): Promise<PairedLine[]> {
  const checkPairs = await listUniquePairs(lines, records, isSameCheck);
  const pairedIds = new Set(checkPairs.flatMap(({ id, record }) => [id, record.id]));
  const isUnpaired = ({ id }: { id: string }): boolean => !pairedIds.has(id);
  return [
    ...checkPairs,
    ...(await listUniquePairs(lines.filter(isUnpaired), records.filter(isUnpaired), isNearInDate)),
  ];
}

/** A pair can be unique by chance, when the record's own line is in the next file, so a contradicted one is left. */
async function matchLines(
  journal: JournalScope,
  bankAccountId: string,
  lines: UnmatchedLine[],
): Promise<number> {
  const { transaction, actor } = journal;
  const pairs = await pairLines(lines, await listUnmatchedRecords(transaction, lines));
  const payments = await listUnclearedPayments(transaction, lines);
  const plausiblePairs = await mapInSlices(
    await analyzeLines(transaction, actor.communityId, pairs),
    (line) =>
      getMatchSignal(line, line.record, () => findDepositPayments(line, payments)) !== 'contradicts' && line,
  );
  const matches = compact(plausiblePairs).map((line) => ({
    id: randomUUID(),
    lines: [line],
    journalLineIds: [line.record.id],
    createdBy: null,
  }));
  await insertMatches(journal, bankAccountId, matches);
  return matches.length;
}

/** Matches the account's unique pairs, and returns their number. Lines of different amounts never affect each other. */
export async function matchAutomatically(journal: JournalScope, bankAccountId: string): Promise<number> {
  const query = selectUnmatchedLines(journal.transaction, [bankAccountId]);
  const rows = await query.clearSelect().clearOrderBy().select('amountCents').distinct().execute();
  const amounts = rows.map(({ amountCents }) => String(amountCents));
  let matchedCount = 0;
  for (const batch of chunk(amounts, BATCH_SIZE)) {
    matchedCount += await matchLines(
      journal,
      bankAccountId,
      await query.where(isAnyOf('amountCents', batch)).execute(),
    );
  }
  return matchedCount;
}

/** Stores `lines` as unmatched. */
export async function insertBankTransactions(
  { transaction, actor: { communityId } }: JournalScope,
  source: { bankAccountId: string; bankImportId: string },
  lines: BankLine[],
): Promise<void> {
  for (const batch of chunk(lines, BATCH_SIZE)) {
    const rows = batch.map((line) => ({
      ...pick(line, ['postedOn', 'amountCents', 'description', 'checkNumber']),
      ...source,
      communityId,
      descriptionKey: getDescriptionKey(line),
    }));
    await insertRows(transaction, 'bankTransactions', rows);
  }
}
