import { formatCents, formatDate, getCalendarDate, type CalendarDate, type DateRange } from '@hoa/contract';
import { partition, sortBy } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { Block, TableColumn, TableRow } from '../../../pdf';
import { selectAuthorName } from '../../people/auth';
import { getCommunity } from '../../people/communities';
import type { ReportScope } from '../financial-reports';
import { listBoardPayments, listCheckGaps, listNewPayees, listReserveWithdrawals } from './bank-exceptions';
import {
  listLateDeposits,
  listLatePostings,
  listOwnerCredits,
  listOwnLedgerChanges,
  listVoids,
  UNDEPOSITED_DAY_LIMIT,
} from './ledger-exceptions';

// What a second board member should look at. None of it is wrong by itself.

export interface ExceptionItem {
  date: CalendarDate;
  description: string;
  amountCents: number | null;
}

interface ExceptionGroup {
  title: string;
  items: ExceptionItem[];
}

type ListExceptions = (scope: ReportScope, range: DateRange) => Promise<ExceptionItem[]>;

const EXCEPTION_SOURCES: Record<string, ListExceptions> = {
  Voids: listVoids,
  "Owners' credits": listOwnerCredits,
  'New payees': listNewPayees,
  'Payments to board members': listBoardPayments,
  'Reserve withdrawals': listReserveWithdrawals,
  'Gaps in check numbers': listCheckGaps,
  [`Payments undeposited for ${UNDEPOSITED_DAY_LIMIT} days`]: listLateDeposits,
  "Board members' changes to their own ledger": listOwnLedgerChanges,
  'Changes to closed months': listLatePostings,
  'Reopenings of this month': listReopenings,
};

const COLUMNS: TableColumn[] = [
  { label: 'Date', width: 46 },
  { label: 'What happened' },
  { label: 'Amount', width: 82, align: 'right' },
];

async function listReopenings(
  { database, communityId }: ReportScope,
  range: DateRange,
): Promise<ExceptionItem[]> {
  const { timeZone } = await getCommunity(database, communityId);
  const reports = await database
    .selectFrom('treasurerReports')
    .select(['reopenedAt', 'reopenReason', selectAuthorName('reopenedBy').as('authorName')])
    .where((builder) => builder.and({ communityId, monthStart: range.startDate }))
    .where('reopenedAt', 'is not', null)
    .$narrowType<{ reopenedAt: NotNull }>()
    .orderBy('reopenedAt')
    .execute();
  return reports.map(({ reopenedAt, reopenReason, authorName }) => ({
    date: getCalendarDate(reopenedAt, timeZone),
    description: `${authorName} reopened it: ${reopenReason}`,
    amountCents: null,
  }));
}

/** Returns every group, also those without an item. */
export async function listExceptionGroups(scope: ReportScope, range: DateRange): Promise<ExceptionGroup[]> {
  const groups: ExceptionGroup[] = [];
  for (const [title, listItems] of Object.entries(EXCEPTION_SOURCES)) {
    groups.push({ title, items: sortBy(await listItems(scope, range), ['date']) });
  }
  return groups;
}

export function buildExceptionBlocks(groups: ExceptionGroup[]): Block[] {
  const [filledGroups, emptyGroups] = partition(groups, ({ items }) => items.length > 0);
  const rows = filledGroups.flatMap(({ title, items }): TableRow[] => [
    { style: 'heading', cells: [title] },
    ...items.map(({ date, description, amountCents }) => [
      formatDate(date, 'short'),
      description,
      amountCents === null ? '' : formatCents(amountCents),
    ]),
  ]);
  const table: Block = { type: 'table', columns: COLUMNS, rows, isCompact: true };
  const emptyBlocks: Block[] = [
    { type: 'heading', text: 'Checked, and none found' },
    { type: 'list', items: emptyGroups.map(({ title }) => ({ text: title, note: '' })) },
  ];
  return [
    { type: 'title', text: 'Exceptions', subtitle: 'Worth a second look. Most have an ordinary reason.' },
    ...(filledGroups.length > 0 ? [table] : []),
    ...(emptyGroups.length > 0 ? emptyBlocks : []),
  ];
}
