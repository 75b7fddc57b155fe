import {
  formatCount,
  formatDate,
  formatNames,
  formatUnitName,
  joinDetails,
  type BankSuggestion,
} from '@hoa/contract';
import { compact, groupBy, minBy, once, sortBy, uniq } from 'es-toolkit';
import { mapInSlices } from '../../../../concurrency/slices';
import type { Database } from '../../../../db/connection';
import { addPreviewHash } from '../../../../previews';
import { listBankAccountKeys, type BankAccountKey } from '../../bank-accounts';
import type { BankAccountScope } from '../../reconciliations';
import { analyzeLines, getMatchSignal, type AnalyzedLine, type MatchSignal } from '../analysis/line-analysis';
import {
  canBeRecordedPayments,
  findDepositPayments,
  listUnclearedPayments,
  type UnclearedPayment,
} from '../analysis/payments';
import {
  DATE_WINDOW_DAYS,
  listUnmatchedRecords,
  selectUnmatchedLines,
  SUGGESTION_WINDOW_DAYS,
  type UnmatchedLine,
  type UnmatchedRecord,
} from '../unmatched';
import {
  getReferenceData,
  suggestExpense,
  suggestIncome,
  type ReferenceData,
  type Suggestion,
} from './new-records';

/** A later line gets its suggestion once earlier ones are reviewed. */
const MAX_SUGGESTED_LINE_COUNT = 500;

/** Two lines cannot have the same record, payment or other side of a transfer, so each rule claims what it uses. */
interface SuggestionScope {
  recordsByAmount: Record<number, UnmatchedRecord[]>;
  payments: UnclearedPayment[];
  /** The open accounts other than that of the lines, and their unmatched lines. */
  otherBankAccounts: BankAccountKey[];
  otherLines: AnalyzedLine[];
  referenceData: ReferenceData;
  claimedIds: Set<string>;
}

type RuleResult = Suggestion | undefined;
type SuggestionRule = (line: AnalyzedLine, scope: SuggestionScope) => RuleResult;

function listUnclaimed<Item extends { id: string }>(items: Item[], { claimedIds }: SuggestionScope): Item[] {
  return items.filter(({ id }) => !claimedIds.has(id));
}

/** Returns the records that `line` can be by amount, date and check number, whatever its description says. */
function listPossibleRecords(line: AnalyzedLine, scope: SuggestionScope): UnmatchedRecord[] {
  const records = (scope.recordsByAmount[line.amountCents] ?? []).filter(
    ({ checkNumber, dayNumber, statementDate }) => {
      if (line.checkNumber !== null && checkNumber !== null) {
        return line.checkNumber === checkNumber;
      }
      const ageDays = line.dayNumber - dayNumber;
      return (
        ageDays >= -2 * DATE_WINDOW_DAYS &&
        ageDays <= SUGGESTION_WINDOW_DAYS &&
        line.postedOn <= (statementDate ?? line.postedOn)
      );
    },
  );
  return listUnclaimed(records, scope);
}

/** Equal amounts reach the bank in the order of their records, so the oldest recent record wins over a nearer one. */
function suggestMatch(line: AnalyzedLine, scope: SuggestionScope, signal: MatchSignal): RuleResult {
  const getDistance = ({ dayNumber }: UnmatchedRecord): number =>
    Math.max(dayNumber - line.dayNumber, line.dayNumber - dayNumber - DATE_WINDOW_DAYS, 0);
  const findPayments = once(() => findDepositPayments(line, scope.payments));
  const record = sortBy(listPossibleRecords(line, scope), [getDistance]).find(
    (candidate) =>
      !line.rejectedLineIds.includes(candidate.id) &&
      getMatchSignal(line, candidate, findPayments) === signal,
  );
  return (
    record && {
      label: `${joinDetails([record.title, record.detail])}, recorded for ${formatDate(record.occurredOn, 'short')}`,
      resolution: { kind: 'match', journalLineId: record.id },
      claimedIds: [record, ...record.payments].map(({ id }) => id),
    }
  );
}

function getTransferAccountId({ namedBankAccountId, previousMatch }: AnalyzedLine): string | undefined {
  return namedBankAccountId ?? previousMatch?.otherBankAccountId ?? undefined;
}

/** True unless the description, or its previous match, says that `line` is something other than a transfer to `bankAccountId`. */
function canBeTransfer(line: AnalyzedLine, bankAccountId: string): boolean {
  const transferAccountId = getTransferAccountId(line);
  if (transferAccountId !== undefined) {
    return transferAccountId === bankAccountId;
  }
  return (
    ['transfer', 'deposit', 'other'].includes(line.kind) &&
    line.payers.length === 0 &&
    line.previousMatch === undefined
  );
}

function findOtherSide(line: AnalyzedLine, scope: SuggestionScope): AnalyzedLine | undefined {
  const getDistance = (other: AnalyzedLine): number => Math.abs(other.dayNumber - line.dayNumber);
  const candidates = scope.otherLines.filter(
    (other) =>
      other.amountCents === -line.amountCents &&
      getDistance(other) <= DATE_WINDOW_DAYS &&
      canBeTransfer(line, other.bankAccountId) &&
      canBeTransfer(other, line.bankAccountId),
  );
  return minBy(listUnclaimed(candidates, scope), getDistance);
}

/** A transfer is seen in both accounts, or its description identifies the other account. */
function suggestTransfer(line: AnalyzedLine, scope: SuggestionScope): RuleResult {
  const otherLine = findOtherSide(line, scope);
  const otherId = otherLine?.bankAccountId ?? getTransferAccountId(line);
  const otherBankAccount = scope.otherBankAccounts.find(({ id }) => id === otherId);
  const transferredOn = otherLine && otherLine.postedOn < line.postedOn ? otherLine.postedOn : undefined;
  return (
    otherBankAccount && {
      label: `Transfer ${line.amountCents < 0 ? 'to' : 'from'} ${otherBankAccount.name}`,
      resolution: { kind: 'bank_transfer', otherBankAccountId: otherBankAccount.id, transferredOn },
      claimedIds: compact([otherLine?.id]),
    }
  );
}

function suggestDeposit(line: AnalyzedLine, scope: SuggestionScope): RuleResult {
  const isOtherMoney =
    line.kind === 'interest' ||
    (line.kind !== 'deposit' && line.payers.length === 0 && line.previousMatch?.income);
  const payments =
    line.amountCents < 0 || isOtherMoney
      ? undefined
      : findDepositPayments(line, listUnclaimed(scope.payments, scope));
  if (payments === undefined) {
    return undefined;
  }
  const paymentIds = payments.map(({ id }) => id);
  const unitNames = uniq(payments.map(({ unitLabel }) => formatUnitName(unitLabel)));
  const source = unitNames.length <= 2 ? `from ${formatNames(unitNames)}` : 'that you recorded';
  return {
    label: `Deposit of ${formatCount(payments.length, 'payment')} ${source}`,
    resolution: { kind: 'deposit', paymentIds },
    claimedIds: paymentIds,
  };
}

function suggestNewRecord(line: AnalyzedLine, scope: SuggestionScope): RuleResult {
  // Any other record of this amount may be this line under another name, so the user decides.
  const isClearlyOther = ({ recordType, checkNumber }: UnmatchedRecord): boolean =>
    recordType === 'deposit' ? line.payers.length > 0 : checkNumber !== null && line.checkNumber === null;
  if (!listPossibleRecords(line, scope).every(isClearlyOther)) {
    return undefined;
  }
  if (line.amountCents < 0) {
    return suggestExpense(line, scope.referenceData);
  }
  const canBeRecorded =
    line.kind !== 'interest' && canBeRecordedPayments(line, listUnclaimed(scope.payments, scope));
  return canBeRecorded ? undefined : suggestIncome(line, scope.referenceData, scope.claimedIds);
}

/** A reconciled balance already has the line, and the processor's own report adds a payout. */
function canNeedRecord({ isInReconciledPeriod, kind }: AnalyzedLine): boolean {
  return !isInReconciledPeriod && kind !== 'payout';
}

/** Each rule runs over all lines before the next, so that a stronger signal claims a record first. */
const RULES: { appliesTo: (line: AnalyzedLine) => boolean; suggest: SuggestionRule }[] = [
  { appliesTo: () => true, suggest: (line, scope) => suggestMatch(line, scope, 'supports') },
  { appliesTo: () => true, suggest: (line, scope) => suggestMatch(line, scope, 'neutral') },
  { appliesTo: (line) => canNeedRecord(line) && line.payers.length > 0, suggest: suggestDeposit },
  { appliesTo: (line) => canNeedRecord(line) && line.kind === 'transfer', suggest: suggestTransfer },
  { appliesTo: canNeedRecord, suggest: suggestDeposit },
  { appliesTo: canNeedRecord, suggest: suggestNewRecord },
  { appliesTo: canNeedRecord, suggest: suggestTransfer },
];

async function loadScope(
  database: Database,
  { communityId, bankAccountId }: BankAccountScope,
  lines: UnmatchedLine[],
): Promise<SuggestionScope> {
  const otherBankAccounts = (await listBankAccountKeys(database, communityId)).filter(
    ({ id, closedOn }) => id !== bankAccountId && closedOn === null,
  );
  const otherLines = await selectUnmatchedLines(
    database,
    otherBankAccounts.map(({ id }) => id),
  )
    .limit(MAX_SUGGESTED_LINE_COUNT)
    .execute();
  const [payments, records, analyzedOtherLines, referenceData] = await Promise.all([
    listUnclearedPayments(database, lines),
    listUnmatchedRecords(database, lines),
    analyzeLines(database, communityId, otherLines),
    getReferenceData(database, communityId),
  ]);
  return {
    recordsByAmount: groupBy(records, (record) => record.amountCents),
    payments,
    otherBankAccounts,
    otherLines: analyzedOtherLines.filter(canNeedRecord),
    referenceData,
    claimedIds: new Set(),
  };
}

/** Returns the suggestions for the account's unmatched transactions, by the transaction's id. It stores nothing. */
export async function listSuggestions(
  database: Database,
  bankAccount: BankAccountScope,
): Promise<Map<string, BankSuggestion>> {
  const suggestions = new Map<string, BankSuggestion>();
  const unmatchedLines = await selectUnmatchedLines(database, [bankAccount.bankAccountId])
    .limit(MAX_SUGGESTED_LINE_COUNT)
    .execute();
  if (unmatchedLines.length === 0) {
    return suggestions;
  }
  const lines = await analyzeLines(database, bankAccount.communityId, unmatchedLines);
  const scope = await loadScope(database, bankAccount, lines);
  for (const { appliesTo, suggest } of RULES) {
    const remainingLines = lines.filter((line) => !suggestions.has(line.id) && appliesTo(line));
    await mapInSlices(remainingLines, (line) => {
      const result = suggest(line, scope);
      if (result !== undefined) {
        result.claimedIds?.forEach((id) => scope.claimedIds.add(id));
        suggestions.set(line.id, {
          label: result.label,
          ...addPreviewHash({ resolution: result.resolution }),
        });
      }
    });
  }
  return suggestions;
}
