import { Readable } from 'node:stream';
import { joinDetails, type CalendarDate, type Fund } from '@hoa/contract';
import { groupBy, upperFirst } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import { toDollars } from '../../../csv';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { GlAccountType } from '../../../db/schema';
import type { FileResponse } from '../../../http/file-transfer';
import { listBankAccountKeys } from '../bank-accounts';
import { describedLines, type JournalLine } from '../journal';
import { describeLine } from './general-ledger-blocks';
import { getReportScope, type ReportScope } from './scope';

const PAGE_ENTRY_COUNT = 500;

/** hledger infers an account's type from these names. */
const TOP_LEVEL_NAMES: Record<GlAccountType, string> = {
  asset: 'assets',
  equity: 'equity',
  transfer: 'equity',
  income: 'income',
  expense: 'expenses',
};

const LINE_COLUMNS = [
  'journalEntryId',
  'entryKind',
  'postedOn',
  'glAccountId',
  'bankAccountId',
  'fund',
  'amountCents',
  'title',
  'detail',
  'unitLabel',
  'checkNumber',
] as const;

type TextLine = Pick<JournalLine, (typeof LINE_COLUMNS)[number]>;

interface EntryPosition {
  id: string;
  postedOn: CalendarDate;
  sequenceNumber: number;
}

/** Maps the id of a `GlAccount` or a `BankAccount` to its name in each fund. */
type AccountNames = Map<string, Record<Fund, string>>;

/** A line break would end the entry, two spaces an account's name, and a semicolon would start a comment. */
function escapeText(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replaceAll(';', ',')
    .trim();
}

/** Names accounts as `expenses:operating:Landscaping`, with a number after a name that is taken. */
async function getAccountNames({ database, communityId }: ReportScope): Promise<AccountNames> {
  const glAccounts = await database
    .selectFrom('glAccounts')
    .select(['id', 'name', 'type'])
    .where('communityId', '=', communityId)
    .orderBy('name')
    .execute();
  const bankAccounts = await listBankAccountKeys(database, communityId);
  const namedRecords = [
    ...glAccounts.map(({ id, name, type }) => ({ id, name, topLevel: TOP_LEVEL_NAMES[type], prefix: '' })),
    ...bankAccounts.map(({ id, name }) => ({ id, name, topLevel: TOP_LEVEL_NAMES.asset, prefix: 'bank:' })),
  ];
  const accountNames: AccountNames = new Map();
  const usedNames = new Set<string>();
  for (const { id, name, topLevel, prefix } of namedRecords) {
    const baseName = prefix + escapeText(name).replaceAll(':', '-');
    let uniqueName = baseName;
    for (let number = 2; usedNames.has(uniqueName); number += 1) {
      uniqueName = `${baseName} ${number}`;
    }
    usedNames.add(uniqueName);
    accountNames.set(id, {
      operating: `${topLevel}:operating:${uniqueName}`,
      reserve: `${topLevel}:reserve:${uniqueName}`,
    });
  }
  return accountNames;
}

/** `entryNumber` is the entry's code, after which a description that starts with `*` or `(` is plain text. */
function formatEntry(entryNumber: number, lines: TextLine[], accountNames: AccountNames): string {
  const headings = lines.slice(0, 1).map((line) => {
    const kind = line.entryKind !== 'original' && upperFirst(line.entryKind);
    const description = joinDetails([kind, describeLine({ ...line, isReversal: false })]);
    return `${line.postedOn} (${entryNumber}) ${escapeText(description)}`;
  });
  const postings = lines.map(({ bankAccountId, glAccountId, fund, amountCents }) => {
    const accountName = accountNames.get(bankAccountId ?? glAccountId)?.[fund];
    return `    ${accountName}  $${toDollars(amountCents).toFixed(2)}`;
  });
  return `\n${[...headings, ...postings].join('\n')}\n`;
}

/** The condition of the partial index on (community_id, posted_on, sequence_number). */
const isInOrderIndex = sql<SqlBool>`sequence_number > 0`;

function listEntriesAfter(
  { database, communityId }: ReportScope,
  lastEntry?: EntryPosition,
): Promise<EntryPosition[]> {
  const { postedOn = '-infinity', sequenceNumber = 0 } = lastEntry ?? {};
  return database
    .selectFrom('journalEntries')
    .select(['id', 'postedOn', 'sequenceNumber'])
    .where('communityId', '=', communityId)
    .where(isInOrderIndex)
    .where('postedOn', '>=', postedOn)
    .where(sql<SqlBool>`(posted_on, sequence_number) > (${postedOn}, ${sequenceNumber})`)
    .orderBy('postedOn')
    .orderBy('sequenceNumber')
    .limit(PAGE_ENTRY_COUNT)
    .execute();
}

async function* generateText(scope: ReportScope, communityName: string): AsyncGenerator<string> {
  yield `; ${escapeText(communityName)}\n`;
  let entryCount = 0;
  let entries = await listEntriesAfter(scope);
  while (entries.length > 0) {
    const entryIds = entries.map(({ id }) => id);
    const lines = await scope.database
      .selectFrom(describedLines.as('lines'))
      .select(LINE_COLUMNS)
      .where(isAnyOf('journalEntryId', entryIds))
      .orderBy('sequenceNumber')
      .execute();
    const linesByEntry = groupBy(lines, (line) => line.journalEntryId);
    // Read for each page, because a category can be added during the download.
    const accountNames = await getAccountNames(scope);
    yield entryIds
      .map((id, index) => formatEntry(entryCount + index + 1, linesByEntry[id] ?? [], accountNames))
      .join('');
    entryCount += entries.length;
    entries = await listEntriesAfter(scope, entries.at(-1));
  }
}

/** Reads whole entries as the download reaches them. They never change, so the file balances without a snapshot. */
export async function createJournalText(database: Database, member: Member): Promise<FileResponse> {
  const scope = await getReportScope(database, member.communityId);
  return {
    fileName: `Journal ${member.today}.journal`,
    contentType: 'text/plain; charset=utf-8',
    content: Readable.from(generateText(scope, member.communityName), { objectMode: false }),
  };
}
