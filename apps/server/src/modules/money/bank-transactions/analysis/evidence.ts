import { compact, groupBy, uniq } from 'es-toolkit';
import type { Database } from '../../../../db/connection';
import { listAccountNumbers, type UnmatchedLine, type UnmatchedRecord } from '../unmatched';
import {
  classifyDescription,
  findAccountDigits,
  hasWord,
  isElectronic,
  listDistinctiveWords,
  type DescriptionKind,
} from './descriptions';
import { listNamedPayers, listOwnersByWords, type Payer } from './owner-names';
import { findDepositPayments, type UnclearedPayment } from './payments';
import { listPrecedents, selectPrecedent, type Precedent } from './precedents';

/** An unmatched line, with what its description says. */
export interface AnalyzedLine extends UnmatchedLine {
  words: string[];
  kind: DescriptionKind;
  /** The owners whom money in names, or else the one who paid under this description before. */
  payers: Payer[];
  /** The association's other account whose last four digits the description has. */
  namedBankAccountId: string | undefined;
  precedent: Precedent | undefined;
}

export type Evidence = 'supports' | 'neutral' | 'contradicts';

/** The bank writes these descriptions itself, so a name in one is the treasurer's. */
const KINDS_WITHOUT_PAYER: DescriptionKind[] = ['payout', 'interest'];

export async function analyzeLines<Line extends UnmatchedLine>(
  database: Database,
  communityId: string,
  unmatchedLines: Line[],
): Promise<(Line & AnalyzedLine)[]> {
  if (unmatchedLines.length === 0) {
    return [];
  }
  const lines = unmatchedLines.map((line) => ({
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
  const precedents = await listPrecedents(
    database,
    communityId,
    uniq(compact(lines.map((line) => line.descriptionKey))),
  );
  const precedentsByKey = new Map(
    Object.entries(groupBy(precedents, (precedent) => precedent.descriptionKey)),
  );
  const accountNumbers = await listAccountNumbers(database, communityId);

  return lines.map((line) => {
    const precedent = selectPrecedent(line, precedentsByKey.get(line.descriptionKey) ?? []);
    const digits = findAccountDigits(line);
    const namedBankAccountId = accountNumbers.find(
      ({ bankAccountId, lastFourDigits }) =>
        lastFourDigits === digits && bankAccountId !== line.bankAccountId,
    )?.bankAccountId;
    const namedPayers =
      canHavePayer(line) && namedBankAccountId === undefined ? listNamedPayers(line.description, owners) : [];
    const previousPayers = line.kind === 'deposit' ? [] : compact([precedent?.payer]);
    return {
      ...line,
      precedent,
      namedBankAccountId,
      payers: namedPayers.length > 0 ? namedPayers : previousPayers,
    };
  });
}

function toEvidence(isConsistent: boolean): Evidence {
  return isConsistent ? 'supports' : 'contradicts';
}

/** Says whether `line` is about `record`, which has the same amount. The first clue decides. */
export function weighEvidence(
  line: AnalyzedLine,
  record: UnmatchedRecord,
  payments: UnclearedPayment[],
): Evidence {
  const { kind, words, payers, precedent } = line;
  const { recordType } = record;
  if (line.checkNumber !== null && record.checkNumber !== null) {
    return toEvidence(line.checkNumber === record.checkNumber);
  }
  // An owner also pays for things that are no charge on their ledger, such as the clubhouse.
  if (payers.length > 0 && recordType !== 'other_income') {
    return toEvidence(payers.some(({ ownershipId }) => record.ownershipIds.includes(ownershipId)));
  }
  // A bank posts no deposit before it is made, so this line is rather an earlier one that nobody recorded.
  if (recordType === 'deposit' && line.dayNumber < record.dayNumber && findDepositPayments(line, payments)) {
    return 'contradicts';
  }
  if (line.namedBankAccountId !== undefined) {
    return toEvidence(recordType === 'bank_transfer');
  }
  if (listDistinctiveWords(`${record.title} ${record.detail}`).some((word) => hasWord(words, word))) {
    return 'supports';
  }
  if (kind === 'return') {
    return toEvidence(recordType === 'ledger_entry');
  }
  if (kind === 'other' && precedent !== undefined) {
    return toEvidence(
      recordType === precedent.recordType && record.title === (precedent.expense?.payeeName ?? record.title),
    );
  }
  const isAnotherPayment = record.checkNumber !== null && (words.length > 0 || kind === 'fee');
  return isAnotherPayment || (record.hasDepositedCheck && isElectronic(line)) ? 'contradicts' : 'neutral';
}
