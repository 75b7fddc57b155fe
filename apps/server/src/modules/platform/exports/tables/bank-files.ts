import { formatDate, toCalendarMonth } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import { formatBoolean, toDollars } from '../../../../csv';
import { defineCsvExport } from '../csv-export';
import { bankAccountName, FILE_COLUMNS, formatEnumValue, selectAuthorship } from './cells';

const matchedRecordIds = sql<string[]>`array(
  select record_id from cleared_lines
  join journal_lines on journal_lines.id = journal_line_id
  join journal_entries on journal_entries.id = journal_entry_id
  where cleared_lines.bank_match_id = bank_transactions.bank_match_id
  order by journal_lines.sequence_number
)`;

const bankTransactionExport = defineCsvExport({
  entryPath: 'Accounting/Lines from the bank.csv',
  table: 'bankTransactions',
  selectRows: (database) =>
    database
      .selectFrom('bankTransactions')
      .selectAll()
      .select([bankAccountName, matchedRecordIds.as('recordIds')])
      .orderBy('postedOn')
      .orderBy('sequenceNumber'),
  columns: {
    Date: (row) => row.postedOn,
    'Bank account': (row) => row.bankAccountName,
    Description: (row) => row.description,
    'Check number': (row) => row.checkNumber,
    Amount: (row) => toDollars(row.amountCents),
    Status: (row) => formatEnumValue(row.status),
    'Matched record IDs': (row) => row.recordIds.join(' '),
  },
});

const reconciliationExport = defineCsvExport({
  entryPath: 'Accounting/Reconciliations.csv',
  table: 'reconciliations',
  selectRows: (database) =>
    database
      .selectFrom('reconciliations')
      .selectAll()
      .select([bankAccountName, ...selectAuthorship('reconciliations')])
      .orderBy('statementDate')
      .orderBy('bankAccountId'),
  columns: {
    'Statement date': (row) => row.statementDate,
    'Bank account': (row) => row.bankAccountName,
    'Ending balance': (row) => toDollars(row.statementBalanceCents),
    'Confirmed unchanged': (row) => formatBoolean(row.isConfirmedUnchanged),
    Reconciled: (row) => row.createdTime,
    'Reconciled by': (row) => row.authorName,
  },
});

/** A closed month's report keeps a statement that its reconciliation no longer has. */
const replacedStatementExport = defineCsvExport({
  entryPath: 'Accounting/Replaced bank statements.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('treasurerReports', 'treasurerReports.id', 'attachments.treasurerReportId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['monthStart', ...FILE_COLUMNS])
      .where(
        sql<SqlBool>`not exists (select from attachments where file_id = files.id and reconciliation_id is not null)`,
      )
      .orderBy('attachments.sequenceNumber'),
  columns: {
    Report: (row) => formatDate(row.monthStart, 'monthYear'),
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: 'Accounting/Bank statements',
        title: `${toCalendarMonth(row.monthStart)} replaced`,
        file: row,
      }),
  },
});

const bankStatementExport = defineCsvExport({
  entryPath: 'Accounting/Bank statements.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('reconciliations', 'reconciliations.id', 'attachments.reconciliationId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['statementDate', bankAccountName, ...FILE_COLUMNS])
      .orderBy('attachments.sequenceNumber'),
  columns: {
    'Statement date': (row) => row.statementDate,
    'Bank account': (row) => row.bankAccountName,
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: 'Accounting/Bank statements',
        title: `${row.statementDate} ${row.bankAccountName}`,
        file: row,
      }),
  },
});

export const BANK_FILE_EXPORTS = [
  bankTransactionExport,
  reconciliationExport,
  bankStatementExport,
  replacedStatementExport,
];
