import type { BankLine } from '@hoa/contract';
import { compact, groupBy, isEqual, uniq, uniqBy } from 'es-toolkit';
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
import { findDepositPayments, type UnclearedPayment } from './payments';
import { listPrecedents, selectPrecedent, type Precedent } from './precedents';

/** An unmatched line, with what its description says. */
export interface AnalyzedLine extends UnmatchedLine {
  words: string[];
  kind: DescriptionKind;
  /** The owners whom money in can be from. */
  payers: Payer[];
  /** The association's other account whose last four digits the description has. */
  namedBankAccountId: string | undefined;
  precedent: Precedent | undefined;
}

export type Evidence = 'supports' | 'neutral' | 'contradicts';

/** The bank writes these descriptions itself, so a name in one is the treasurer's. */
const KINDS_WITHOUT_PAYER: DescriptionKind[] = ['payout', 'interest'];

/**
 * A unit's label decides. Then come those who paid in the same words before, the least recent first, because a
 * relative who pays can have a neighbor's name. Then come the named owners, and last whoever paid in similar words.
 */
function listPayers({ description }: BankLine, owners: Owner[], precedents: Precedent[]): Payer[] {
  const words = listWords(description);
  const previousPayers = uniqBy(
    precedents.flatMap(({ payer, description: previous }) =>
      payer && isEqual(listWords(previous), words) ? payer : [],
    ),
    ({ ownershipId }) => ownershipId,
  ).reverse();
  const namedPayers = listNamedPayers(description, owners);
  const labeledPayers = namedPayers.filter(({ unitLabel }) => hasUnitLabel(description, unitLabel));
  return (
    [labeledPayers, previousPayers, namedPayers].find((payers) => payers.length > 0) ??
    compact([precedents[0]?.payer])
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
    const keyPrecedents = precedentsByKey.get(line.descriptionKey) ?? [];
    const digits = findAccountDigits(line);
    const namedBankAccountId = accountNumbers.find(
      ({ bankAccountId, lastFourDigits }) =>
        lastFourDigits === digits && bankAccountId !== line.bankAccountId,
    )?.bankAccountId;
    const hasPayer = canHavePayer(line) && namedBankAccountId === undefined;
    const payers = hasPayer ? listPayers(line, owners, line.kind === 'deposit' ? [] : keyPrecedents) : [];
    return { ...line, precedent: selectPrecedent(line, keyPrecedents), namedBankAccountId, payers };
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
    const payerIds = payers.map((payer) => payer.ownershipId);
    return toEvidence(record.payments.some(({ ownershipId }) => payerIds.includes(ownershipId)));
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
  const isAnotherDeposit = isElectronic(line) && record.payments.some(({ isCheck }) => isCheck);
  return isAnotherPayment || isAnotherDeposit ? 'contradicts' : 'neutral';
}
