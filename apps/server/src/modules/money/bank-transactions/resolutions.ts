import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatCents,
  formatDate,
  getLatestDate,
  LIMITS,
  type BankLine,
  type BankRecord,
  type BankResolution,
  type BankTransaction,
  type EndpointRequest,
} from '@hoa/contract';
import { omit, uniq } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { assertPreviewCurrent, createPreviewOutdatedError } from '../../../previews';
import { getOwnership, lockOwnerships } from '../../people/communities';
import { findRosterBalanceDate } from '../accounting-setup';
import { getBankAccountKey } from '../bank-accounts';
import { insertBankRecord, type BankRecordKind } from '../bank-records';
import { BANK_TRANSFER_KIND } from '../bank-transfers';
import { DEPOSIT_KIND, listDepositPayments } from '../deposits';
import { EXPENSE_KIND } from '../expenses';
import { lockJournal, selectJournalLines, type JournalScope } from '../journal';
import { OTHER_INCOME_KIND } from '../other-income';
import { insertOfflinePayment } from '../payments';
import type { BankAccountScope } from '../reconciliations';
import { classifyDescription, getExpenseMethod } from './analysis/descriptions';
import { analyzeLines } from './analysis/line-analysis';
import { matchAutomatically } from './automatic-matching';
import {
  assertUnmatched,
  getStoredTransaction,
  insertManualMatch,
  listStoredTransactions,
  type CreatedRecord,
  type StoredBankTransaction,
} from './matches';
import { getBankTransaction } from './queries';
import { listSuggestions } from './suggestions/list-suggestions';
import { selectUnmatchedLines } from './unmatched';

interface ResolutionScope {
  journal: JournalScope;
  jobQueue: JobQueue;
  member: Member;
}

type NewRecordResolution = Exclude<BankResolution, { kind: 'match' }>;

/** Ownership locks come before the journal's. */
async function lockScope(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  ownershipIds: string[],
): Promise<ResolutionScope> {
  await lockOwnerships(transaction, ownershipIds);
  return { journal: await lockJournal(transaction, member), jobQueue, member };
}

async function insertOwnerPayment(
  { journal: { transaction, startDate }, jobQueue, member }: ResolutionScope,
  line: BankLine,
  { unitId, ownershipId }: Extract<BankResolution, { kind: 'owner_payment' }>,
): Promise<string> {
  const { postedOn: receivedOn, amountCents } = line;
  const rosterBalanceDate = await findRosterBalanceDate(transaction, member.communityId, startDate);
  if (rosterBalanceDate !== null && receivedOn <= rosterBalanceDate) {
    throw new ConflictError(
      'payment_in_imported_balance',
      `Your owners' imported balances already count what they paid through ${formatDate(rosterBalanceDate, 'medium')}. Record this as other income, under Dues.`,
    );
  }
  if (amountCents > LIMITS.amountCents) {
    throw new ConflictError(
      'payment_too_large',
      `An owner's payment can be at most ${formatCents(LIMITS.amountCents)}.`,
    );
  }
  const id = randomUUID();
  const paymentMethod = classifyDescription(line) === 'deposit' ? 'check' : 'other';
  const payment = { id, ownershipId, amountCents, receivedOn, chargeIds: [], checkNumber: null, memo: '' };
  await insertOfflinePayment(transaction, jobQueue, member, unitId, {
    ...payment,
    paymentMethod,
    shouldAllowDuplicate: true,
  });
  return id;
}

async function insertRecord(
  scope: ResolutionScope,
  line: StoredBankTransaction,
  resolution: NewRecordResolution,
): Promise<CreatedRecord> {
  const { journal, member } = scope;
  const { bankAccountId, postedOn: date, checkNumber } = line;
  const amountCents = Math.abs(line.amountCents);

  async function insertRecordOfKind<Input extends object, Saved extends BankRecord>(
    kind: BankRecordKind<Input, Saved>,
    input: NoInfer<Input>,
  ): Promise<CreatedRecord> {
    const { id } = await insertBankRecord(journal, member, kind, input);
    return { createdRecordType: kind.recordType, createdRecordId: id };
  }

  switch (resolution.kind) {
    case 'expense':
      return insertRecordOfKind(EXPENSE_KIND, {
        ...omit(resolution, ['kind']),
        bankAccountId,
        paidOn: date,
        paymentMethod: getExpenseMethod(line),
        checkNumber,
        requestId: null,
        isOutstandingCheck: false,
      });
    case 'other_income':
      return insertRecordOfKind(OTHER_INCOME_KIND, {
        ...omit(resolution, ['kind']),
        bankAccountId,
        receivedOn: date,
        amountCents,
        memo: '',
      });
    case 'deposit': {
      const { paymentIds } = resolution;
      const payments = await listDepositPayments(journal.transaction, member.communityId, paymentIds);
      // A deposit cannot precede its payments, and those are often recorded for the day on which they were typed.
      const depositedOn = getLatestDate(date, ...payments.map((payment) => payment.receivedOn));
      return insertRecordOfKind(DEPOSIT_KIND, { bankAccountId, depositedOn, paymentIds, memo: '' });
    }
    case 'owner_payment': {
      const createdPaymentId = await insertOwnerPayment(scope, line, resolution);
      const deposit = await insertRecord(scope, line, { kind: 'deposit', paymentIds: [createdPaymentId] });
      return { ...deposit, createdPaymentId };
    }
    case 'bank_transfer': {
      const { otherBankAccountId, transferredOn = date } = resolution;
      const [fromBankAccountId, toBankAccountId] =
        line.amountCents < 0 ? [bankAccountId, otherBankAccountId] : [otherBankAccountId, bankAccountId];
      const transfer = { fromBankAccountId, toBankAccountId, transferredOn, amountCents, memo: '' };
      return insertRecordOfKind(BANK_TRANSFER_KIND, transfer);
    }
  }
}

function assertDirection({ amountCents }: BankLine, { kind }: NewRecordResolution): void {
  if (kind !== 'bank_transfer' && (kind === 'expense') !== amountCents < 0) {
    throw new ConflictError(
      'wrong_direction',
      `The bank has this as money ${amountCents < 0 ? 'out' : 'in'}.`,
    );
  }
}

/** Creates the record that `resolution` describes, if it is new, and matches `line` to it. */
async function applyResolution(
  scope: ResolutionScope,
  line: StoredBankTransaction,
  resolution: BankResolution,
  matchId: string = randomUUID(),
): Promise<void> {
  const { journal, member } = scope;
  const { bankAccountId } = line;
  const match = { id: matchId, lines: [line] };
  if (resolution.kind === 'match') {
    return insertManualMatch(journal, bankAccountId, {
      ...match,
      journalLineIds: [resolution.journalLineId],
    });
  }
  assertUnmatched(line);
  assertDirection(line, resolution);
  // Some banks date a weekend's transactions on the next business day.
  const postedOn = line.postedOn < member.today ? line.postedOn : member.today;
  const createdRecord = await insertRecord(scope, { ...line, postedOn }, resolution);
  const journalLine = await selectJournalLines(journal.transaction, member.communityId)
    .select('id')
    .where((builder) => builder.and({ recordId: createdRecord.createdRecordId, bankAccountId }))
    .executeTakeFirstOrThrow();
  await insertManualMatch(journal, bankAccountId, {
    ...match,
    ...createdRecord,
    journalLineIds: [journalLine.id],
  });
  if (resolution.kind === 'bank_transfer') {
    await matchAutomatically(journal, resolution.otherBankAccountId);
  }
}

export function resolveBankTransaction(
  { database, jobQueue }: Context,
  member: Member,
  bankTransactionId: string,
  { id, resolution }: EndpointRequest<typeof endpoints.resolveBankTransaction>,
): Promise<BankTransaction> {
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'bankMatches', id))) {
      const payer =
        resolution.kind === 'owner_payment' && (await getOwnership(transaction, member, resolution));
      const scope = await lockScope(transaction, jobQueue, member, payer ? [payer.ownershipId] : []);
      const line = await getStoredTransaction(transaction, member.communityId, bankTransactionId);
      await applyResolution(scope, line, resolution, id);
    }
    return getBankTransaction(transaction, member.communityId, bankTransactionId);
  });
}

/** Returns the ownerships for which a suggestion for one of `bankTransactionIds` could record a payment. */
async function listPayerOwnershipIds(
  transaction: Transaction,
  { communityId, bankAccountId }: BankAccountScope,
  bankTransactionIds: string[],
): Promise<string[]> {
  const lines = await selectUnmatchedLines(transaction, [bankAccountId])
    .where(isAnyOf('id', bankTransactionIds))
    .execute();
  const analyzedLines = await analyzeLines(transaction, communityId, lines);
  return uniq(analyzedLines.flatMap(({ payers }) => payers.map(({ ownershipId }) => ownershipId)));
}

function isPayerLocked(resolution: BankResolution, lockedOwnershipIds: string[]): boolean {
  return (
    resolution.kind !== 'owner_payment' || lockedOwnershipIds.some((id) => id === resolution.ownershipId)
  );
}

export function acceptBankSuggestions(
  { database, jobQueue }: Context,
  member: Member,
  bankAccountId: string,
  { suggestions: accepted }: EndpointRequest<typeof endpoints.acceptBankSuggestions>,
): Promise<{ acceptedCount: number }> {
  const bankAccount = { communityId: member.communityId, bankAccountId };
  const hashesById = new Map(
    accepted.map(({ bankTransactionId, previewHash }) => [bankTransactionId, previewHash]),
  );
  const ids = [...hashesById.keys()];
  return database.transaction().execute(async (transaction) => {
    await getBankAccountKey(transaction, member.communityId, bankAccountId);
    const ownershipIds = await listPayerOwnershipIds(transaction, bankAccount, ids);
    const scope = await lockScope(transaction, jobQueue, member, ownershipIds);
    const suggestions = await listSuggestions(transaction, bankAccount);
    const lines = (await listStoredTransactions(transaction, bankAccount, ids)).filter(
      ({ status }) => status === 'unmatched',
    );
    for (const line of lines) {
      const suggestion = suggestions.get(line.id);
      if (suggestion === undefined || !isPayerLocked(suggestion.resolution, ownershipIds)) {
        throw createPreviewOutdatedError();
      }
      assertPreviewCurrent(suggestion, hashesById.get(line.id));
      await applyResolution(scope, line, suggestion.resolution);
    }
    return { acceptedCount: lines.length };
  });
}
