import { formatMonthNumber, getFirstOfMonth } from '@hoa/contract';
import { sql } from 'kysely';
import { formatBoolean, toDollars } from '../../../../csv';
import { defineCsvExport } from '../csv-export';
import { formatEnumValue, selectAuthorship, selectLocalTime, toOptionalDollars } from './cells';

/** The lines of the joined `budgets` row, and then its reserve contribution. */
const budgetLines = sql<{ name: string; type: string; amountCents: number; months: number[] }>`lateral (
  select name, type::text, "amountCents" as amount_cents, months
  from jsonb_to_recordset(lines) as line ("glAccountId" uuid, "amountCents" bigint, months integer[])
  join gl_accounts on gl_accounts.id = "glAccountId"
  union all
  select 'Transfer to reserves', 'transfer', reserve_contribution_cents, reserve_contribution_months
)`;

const budgetExport = defineCsvExport({
  entryPath: 'Accounting/Budgets.csv',
  table: 'budgets',
  selectRows: (database) =>
    database
      .selectFrom(['budgets', budgetLines.as('budgetLines')])
      .select('fiscalYear')
      .selectAll('budgetLines')
      .orderBy('fiscalYear')
      .orderBy('type')
      .orderBy('name'),
  columns: {
    'Fiscal year': (row) => row.fiscalYear,
    Line: (row) => row.name,
    Type: (row) => formatEnumValue(row.type),
    Amount: (row) => toDollars(row.amountCents),
    Months: (row) => row.months.map((month) => formatMonthNumber(month, 'shortMonth')).join(', '),
  },
});

const adoptionExport = defineCsvExport({
  entryPath: 'Accounting/Budget adoptions.csv',
  table: 'budgetAdoptions',
  selectRows: (database) =>
    database
      .selectFrom('budgetAdoptions')
      .innerJoin('budgets', 'budgets.id', 'budgetId')
      .select(['fiscalYear', 'startMonth', 'adoptedOn', 'duesChangeId', 'billedDuesCents', 'undoReason'])
      .select([...selectAuthorship('budgetAdoptions'), selectLocalTime('undoneAt').as('undoneTime')])
      .orderBy('createdAt'),
  columns: {
    'Fiscal year': (row) => row.fiscalYear,
    'First day': (row) => getFirstOfMonth(row.fiscalYear, row.startMonth),
    Adopted: (row) => row.adoptedOn,
    'Set the dues': (row) => formatBoolean(row.duesChangeId !== null),
    'Dues for a year': (row) => toOptionalDollars(row.billedDuesCents),
    Recorded: (row) => row.createdTime,
    'Recorded by': (row) => row.authorName,
    Undone: (row) => row.undoneTime,
    'Reason for undoing': (row) => row.undoReason,
  },
});

export const BUDGET_EXPORTS = [budgetExport, adoptionExport];
