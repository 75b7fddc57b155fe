import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  getLatestDate,
  getOpeningDate,
  type CalendarDate,
  type Fund,
  type GlAccountRole,
  type JournalRecordType,
} from '@hoa/contract';
import { countBy, groupBy, sumBy, uniq } from 'es-toolkit';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import type { JournalEntryKind } from '../../../db/schema';
import { ConflictError } from '../../../errors';
import { assertLinesUncleared } from './clearing';
import { isActiveLine } from './lines';
import type { JournalScope } from './scope';

export interface NewJournalLine {
  glAccountId: string;
  fund: Fund;
  /** A debit is positive. A line of zero is left out. */
  amountCents: number;
  bankAccountId?: string | null;
  ownershipId?: string | null;
}

/** What the journal should hold for one record. `lines` must sum to zero, and is empty for a void record. */
export interface Posting {
  recordId: string;
  date: CalendarDate;
  lines: NewJournalLine[];
}

/** A line that is not a reversal and has not been reversed. */
interface ActiveLine extends NewJournalLine {
  id: string;
  recordId: string;
  occurredOn: CalendarDate;
  postedOn: CalendarDate;
}

type PlannedLine = NewJournalLine & { reversedLineId?: string };

interface PlannedEntry {
  recordId: string;
  kind: JournalEntryKind;
  occurredOn: CalendarDate;
  postedOn: CalendarDate;
  lines: PlannedLine[];
}

export function buildRoleLine(
  { glAccountIds }: JournalScope,
  role: GlAccountRole,
  amountCents: number,
  fund: Fund = 'operating',
): NewJournalLine {
  return { glAccountId: glAccountIds[role], fund, amountCents };
}

export function buildBankLine(
  journal: JournalScope,
  bankAccount: { id: string; fund: Fund },
  amountCents: number,
): NewJournalLine {
  return { ...buildRoleLine(journal, 'bank', amountCents, bankAccount.fund), bankAccountId: bankAccount.id };
}

/** Adds a line of Transfers to each fund for the money that `lines` move from one to the other. */
function balanceFunds(journal: JournalScope, lines: NewJournalLine[]): NewJournalLine[] {
  const reserveCents = sumBy(lines, ({ fund, amountCents }) => (fund === 'reserve' ? amountCents : 0));
  return [
    ...lines,
    buildRoleLine(journal, 'transfers', reserveCents, 'operating'),
    buildRoleLine(journal, 'transfers', -reserveCents, 'reserve'),
  ].filter((line) => line.amountCents !== 0);
}

function getLineKey({ glAccountId, fund, bankAccountId, ownershipId, amountCents }: NewJournalLine): string {
  return [glAccountId, fund, bankAccountId, ownershipId, amountCents].join();
}

/** Returns `lines` without one equal line for each of `otherLines`. */
function subtractLines<Line extends NewJournalLine>(lines: Line[], otherLines: NewJournalLine[]): Line[] {
  const otherCounts = countBy(otherLines, getLineKey);
  return Object.entries(groupBy(lines, getLineKey)).flatMap(([key, equalLines]) =>
    equalLines.slice(otherCounts[key] ?? 0),
  );
}

function reverseLine(line: ActiveLine): PlannedLine {
  return { ...line, amountCents: -line.amountCents, reversedLineId: line.id };
}

function getOpenDate({ closedThrough }: JournalScope, date: CalendarDate): CalendarDate {
  return closedThrough !== null && date <= closedThrough ? addCalendarDays(closedThrough, 1) : date;
}

/** Returns the entries, some without lines, that turn `activeLines` (oldest first) into those of `posting`. */
function planEntries(journal: JournalScope, posting: Posting, activeLines: ActiveLine[]): PlannedEntry[] {
  const { recordId, date } = posting;
  const lines = balanceFunds(journal, posting.lines);
  const newEntry = { recordId, occurredOn: date, postedOn: getOpenDate(journal, date), lines };
  const latestLine = activeLines.at(-1);
  if (latestLine === undefined) {
    return [{ ...newEntry, kind: 'original' }];
  }
  const reversal: PlannedEntry = {
    recordId,
    kind: lines.length === 0 ? 'void' : 'correction',
    occurredOn: latestLine.occurredOn,
    postedOn: getOpenDate(journal, latestLine.postedOn),
    lines: activeLines.map(reverseLine),
  };
  if (latestLine.occurredOn !== date) {
    return [reversal, { ...newEntry, kind: 'correction' }];
  }
  const outdatedLines = subtractLines(activeLines, lines);
  return [{ ...reversal, lines: [...outdatedLines.map(reverseLine), ...subtractLines(lines, activeLines)] }];
}

function listActiveLines(
  { transaction, actor }: JournalScope,
  recordType: JournalRecordType,
  recordIds: string[],
): Promise<ActiveLine[]> {
  return transaction
    .selectFrom('journalEntries')
    .innerJoin('journalLines', 'journalLines.journalEntryId', 'journalEntries.id')
    .select(['journalLines.id', 'journalLines.postedOn', 'recordId', 'occurredOn'])
    .select(['glAccountId', 'fund', 'amountCents', 'bankAccountId', 'ownershipId'])
    .where(isAnyOf('recordId', recordIds))
    .where('recordType', '=', recordType)
    .where('journalEntries.communityId', '=', actor.communityId)
    .where(isActiveLine)
    .orderBy('journalLines.sequenceNumber')
    .execute();
}

async function assertBankAccountsOpen(transaction: Transaction, bankAccountIds: string[]): Promise<void> {
  const closedBankAccount = await transaction
    .selectFrom('bankAccounts')
    .select('name')
    .where(isAnyOf('id', bankAccountIds))
    .where('closedOn', 'is not', null)
    .executeTakeFirst();
  if (closedBankAccount !== undefined) {
    throw new ConflictError('bank_account_closed', `${closedBankAccount.name} is closed. Reopen it first.`);
  }
}

async function insertJournalEntries(
  { transaction, actor }: JournalScope,
  recordType: JournalRecordType,
  plannedEntries: PlannedEntry[],
): Promise<void> {
  const { communityId, userId: createdBy, now: createdAt } = actor;
  const entries = plannedEntries.map((entry) => ({ ...entry, id: randomUUID() }));
  const entryRows = entries.map(({ lines, ...entry }) => ({
    ...entry,
    communityId,
    recordType,
    createdBy,
    createdAt,
  }));
  const lineRows = entries.flatMap(({ id: journalEntryId, postedOn, lines }) =>
    lines.map(({ glAccountId, fund, amountCents, bankAccountId, ownershipId, reversedLineId }) => ({
      communityId,
      journalEntryId,
      postedOn,
      glAccountId,
      fund,
      amountCents,
      bankAccountId,
      ownershipId,
      reversedLineId,
    })),
  );
  await insertRows(transaction, 'journalEntries', entryRows);
  await insertRows(transaction, 'journalLines', lineRows);
}

/** Makes the journal agree with `postings`, with a fixed number of statements. Each record may appear once. */
export async function postRecords(
  journal: JournalScope,
  recordType: JournalRecordType,
  postings: Posting[],
): Promise<void> {
  const openingDate = getOpeningDate(journal.startDate);
  const recordIds = postings.map((posting) => posting.recordId);
  const linesByRecord = groupBy(
    await listActiveLines(journal, recordType, recordIds),
    (line) => line.recordId,
  );
  const entries = postings
    .map((posting) => ({ ...posting, date: getLatestDate(posting.date, openingDate) }))
    .flatMap((posting) => planEntries(journal, posting, linesByRecord[posting.recordId] ?? []))
    .filter((entry) => entry.lines.length > 0);

  const lines = entries.flatMap((entry) => entry.lines);
  const bankAccountIds = uniq(lines.flatMap((line) => line.bankAccountId ?? []));
  if (bankAccountIds.length > 0) {
    const reversedLineIds = lines.flatMap((line) => line.reversedLineId ?? []);
    await assertLinesUncleared(journal, reversedLineIds);
    await assertBankAccountsOpen(journal.transaction, bankAccountIds);
  }
  await insertJournalEntries(journal, recordType, entries);
}
