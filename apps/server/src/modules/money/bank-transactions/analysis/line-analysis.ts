import type { BankLine } from '@hoa/contract';
import { compact, groupBy, isEqual, uniq, uniqBy } from 'es-toolkit';
import { mapInSlices } from '../../../../concurrency/slices';
import type { Database } from '../../../../db/connection';
import { listAccountNumbers, type UnmatchedLine, type UnmatchedRecord } from '../unmatched';
import {
  classifyDescription,
  findAccountDigits,
  hasWord,
  isElectronic,
  listDistinctiveWords,
  listWords,
  type DescriptionKind,
} from './descriptions';
import { hasUnitLabel, listNamedPayers, listOwnersByWords, type Owner, type Payer } from './owner-names';
import type { UnclearedPayment } from './payments';
import { listPreviousMatches, selectPreviousMatch, type PreviousMatch } from './previous-matches';

/** An unmatched line, with what its description says. */
export interface AnalyzedLine extends UnmatchedLine {
  words: string[];
  kind: DescriptionKind;
  /** The owners whom money in can be from. */
  payers: Payer[];
  /** The association's other account whose last four digits the description has. */
  namedBankAccountId: string | undefined;
  previousMatch: PreviousMatch | undefined;
}

export type MatchSignal = 'supports' | 'neutral' | 'contradicts';

/** The bank writes these descriptions itself, so a name in one is the treasurer's. */
const KINDS_WITHOUT_PAYER: DescriptionKind[] = ['payout', 'interest'];

/**
 * A unit's label decides. Then come those who paid in the same words before, the least recent first, because a
 * relative who pays can have a neighbor's name. Then come the named owners, and last whoever paid in similar words.
 */
function listPayers({ description }: BankLine, owners: Owner[], previousMatches: PreviousMatch[]): Payer[] {
  const words = listWords(description);
  const previousPayers = uniqBy(
    previousMatches.flatMap(({ payer, description: previous }) =>
      payer && isEqual(listWords(previous), words) ? payer : [],
    ),
    ({ ownershipId }) => ownershipId,
  ).reverse();
  const namedPayers = listNamedPayers(description, owners);
  const labeledPayers = namedPayers.filter(({ unitLabel }) => hasUnitLabel(description, unitLabel));
  return (
    [labeledPayers, previousPayers, namedPayers].find((payers) => payers.length > 0) ??
    compact([previousMatches[0]?.payer])
  );
}

export async function analyzeLines<Line extends UnmatchedLine>(
  database: Database,
  communityId: string,
  unmatchedLines: Line[],
): Promise<(Line & AnalyzedLine)[]> {
  if (unmatchedLines.length === 0) {
    return [];
  }
  const lines = await mapInSlices(unmatchedLines, (line) => ({
    ...line,
    words: listDistinctiveWords(line.description),
    kind: classifyDescription(line),
  }));
  const canHavePayer = ({ amountCents, kind }: Pick<AnalyzedLine, 'amountCents' | 'kind'>): boolean =>
    amountCents > 0 && !KINDS_WITHOUT_PAYER.includes(kind);
  const owners = await listOwnersByWords(
    database,
    communityId,
    uniq(lines.filter(canHavePayer).flatMap(({ words }) => words)),
  );
  const previousMatches = await listPreviousMatches(
    database,
    communityId,
    uniq(compact(lines.map((line) => line.descriptionKey))),
  );
  const previousMatchesByKey = new Map(
    Object.entries(groupBy(previousMatches, (previousMatch) => previousMatch.descriptionKey)),
  );
  const accountNumbers = await listAccountNumbers(database, communityId);

  return mapInSlices(lines, (line) => {
    const keyPreviousMatches = previousMatchesByKey.get(line.descriptionKey) ?? [];
    const digits = findAccountDigits(line);
    const namedBankAccountId = accountNumbers.find(
      ({ bankAccountId, lastFourDigits }) =>
        lastFourDigits === digits && bankAccountId !== line.bankAccountId,
    )?.bankAccountId;
    const hasPayer = canHavePayer(line) && namedBankAccountId === undefined;
    const payers = hasPayer
      ? listPayers(line, owners, line.kind === 'deposit' ? [] : keyPreviousMatches)
      : [];
    return {
      ...line,
      previousMatch: selectPreviousMatch(line, keyPreviousMatches),
      namedBankAccountId,
      payers,
    };
  });
}

function toMatchSignal(isConsistent: boolean): MatchSignal {
  return isConsistent ? 'supports' : 'contradicts';
}

/**
 * Says whether `line` is about `record`, which has the same amount. The first signal decides.
 * `findPayments` returns `findDepositPayments` of `line`, which is too slow to repeat for each record.
 */
export function getMatchSignal(
  line: AnalyzedLine,
  record: UnmatchedRecord,
  findPayments: () => UnclearedPayment[] | undefined,
): MatchSignal {
  const { kind, words, payers, previousMatch } = line;
  const { recordType } = record;
  if (line.checkNumber !== null && record.checkNumber !== null) {
    return toMatchSignal(line.checkNumber === record.checkNumber);
  }
  // An owner also pays for things that are no charge on their ledger, such as the clubhouse.
  if (payers.length > 0 && recordType !== 'other_income') {
    const payerIds = payers.map((payer) => payer.ownershipId);
    return toMatchSignal(record.payments.some(({ ownershipId }) => payerIds.includes(ownershipId)));
  }
  // A bank posts no deposit before it is made, so this line is rather an earlier one that nobody recorded.
  if (recordType === 'deposit' && line.dayNumber < record.dayNumber && findPayments()) {
    return 'contradicts';
  }
  if (line.namedBankAccountId !== undefined) {
    return toMatchSignal(recordType === 'bank_transfer');
  }
  if (listDistinctiveWords(`${record.title} ${record.detail}`).some((word) => hasWord(words, word))) {
    return 'supports';
  }
  if (kind === 'return') {
    return toMatchSignal(recordType === 'ledger_entry');
  }
  if (kind === 'other' && previousMatch !== undefined) {
    return toMatchSignal(
      recordType === previousMatch.recordType &&
        record.title === (previousMatch.expense?.payeeName ?? record.title),
    );
  }
  const isAnotherPayment = record.checkNumber !== null && (words.length > 0 || kind === 'fee');
  const isAnotherDeposit = isElectronic(line) && record.payments.some(({ isCheck }) => isCheck);
  return isAnotherPayment || isAnotherDeposit ? 'contradicts' : 'neutral';
}
