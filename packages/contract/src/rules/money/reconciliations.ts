import type { BookItem, ReconciliationProposal } from '../../endpoints/money/reconciliations';
import { formatCents, sumCents } from '../amounts';
import { formatDate } from '../date-formats';
import { formatCount } from '../text';

const MAX_RECORD_CAUSE_COUNT = 3;

/** What the user has entered for a proposal. */
export interface StatementEntry {
  statementBalanceCents: number;
  clearedLineIds: string[];
}

export interface LikelyCause {
  kind:
    'typed_balance' | 'unmatched_lines' | 'excluded_line' | 'record' | 'missing_record' | 'opening_balance';
  message: string;
}

/** Returns the balance that the matched and the ticked items give. */
export function getClearedBalanceCents(proposal: ReconciliationProposal, clearedLineIds: string[]): number {
  const selectedIds = new Set(clearedLineIds);
  const selectedItems = proposal.items.filter(({ id, isMatched }) => !isMatched && selectedIds.has(id));
  return proposal.clearedBalanceCents + sumCents(selectedItems.map((item) => item.amountCents));
}

/** Positive when the statement has more money than the cleared records. */
export function getDifferenceCents(proposal: ReconciliationProposal, entry: StatementEntry): number {
  return entry.statementBalanceCents - getClearedBalanceCents(proposal, entry.clearedLineIds);
}

export function formatDifference(differenceCents: number): string {
  const direction = differenceCents > 0 ? 'more' : 'less';
  return `The statement has ${formatCents(Math.abs(differenceCents))} ${direction} than your records`;
}

/** Returns null unless `item` is the difference or half of it. */
function describeRecordCause(item: BookItem, isCleared: boolean, differenceCents: number): string | null {
  const subject = `${item.title} on ${formatDate(item.occurredOn, 'short')}`;
  if (Math.abs(item.amountCents) * 2 === Math.abs(differenceCents)) {
    return `${subject} is half of that. It may be recorded the wrong way around, or be on the statement twice.`;
  }
  if (Math.abs(item.amountCents) !== Math.abs(differenceCents)) {
    return null;
  }
  const hasSameSign = item.amountCents === differenceCents;
  if (isCleared) {
    return `${subject} is that amount. Check that the statement ${hasSameSign ? 'has it only once' : 'has it'}.`;
  }
  return `${subject} is that amount. ${hasSameSign ? 'Tick it if the statement has it' : 'It may be recorded the wrong way around'}.`;
}

function listFileCauses(proposal: ReconciliationProposal, entry: StatementEntry): LikelyCause[] {
  const { fileBalanceCents, unmatched, excludedAmountsCents } = proposal;
  const differenceCents = getDifferenceCents(proposal, entry);
  const causes: LikelyCause[] = [];
  if (unmatched.count > 0) {
    const total = unmatched.totalCents === differenceCents ? ', for exactly that amount' : '';
    const message = `The bank's file has ${formatCount(unmatched.count, 'line')} left to review${total}.`;
    causes.push({ kind: 'unmatched_lines', message });
  }
  if (fileBalanceCents !== null && fileBalanceCents !== entry.statementBalanceCents) {
    const message = `The bank's file gives ${formatCents(fileBalanceCents)}. Check what you typed, and that the file covers the whole month.`;
    causes.push({ kind: 'typed_balance', message });
  }
  if ([...excludedAmountsCents, sumCents(excludedAmountsCents)].includes(differenceCents)) {
    causes.push({ kind: 'excluded_line', message: "You left out exactly that amount from the bank's file." });
  }
  return causes;
}

/** Returns nothing without a difference, and otherwise at least one cause, the most likely first. */
export function listLikelyCauses(proposal: ReconciliationProposal, entry: StatementEntry): LikelyCause[] {
  const differenceCents = getDifferenceCents(proposal, entry);
  if (differenceCents === 0) {
    return [];
  }
  const selectedIds = new Set(entry.clearedLineIds);
  const recordMessages = proposal.items.flatMap(
    (item) => describeRecordCause(item, item.isMatched || selectedIds.has(item.id), differenceCents) ?? [],
  );
  const causes = [
    ...listFileCauses(proposal, entry),
    ...[...new Set(recordMessages)]
      .slice(0, MAX_RECORD_CAUSE_COUNT)
      .map((message): LikelyCause => ({ kind: 'record', message })),
  ];
  if (causes.length > 0) {
    return causes;
  }
  const { balanceCents, isOpeningBalance } = proposal.previous;
  const missingRecord: LikelyCause = {
    kind: 'missing_record',
    message: "Look for something on the statement that isn't ticked or recorded, such as interest or a fee.",
  };
  const message = `Check that the statement begins with your starting balance, ${formatCents(balanceCents)}.`;
  return isOpeningBalance ? [missingRecord, { kind: 'opening_balance', message }] : [missingRecord];
}
