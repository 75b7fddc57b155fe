import { BANK_ACCOUNT_TYPE_LABELS, formatDate, FUND_LABELS, toCalendarMonth } from '@hoa/contract';
import { formatBoolean, toDollars } from '../../../../csv';
import { describedLines, formatLineTitle } from '../../../money/journal';
import { renderTreasurerReport } from '../../../money/treasurer-reports';
import { priorVendorCents } from '../../../money/vendors';
import { selectAuthorName } from '../../../people/auth';
import { defineCsvExport } from '../csv-export';
import { bankAccountName, formatEnumValue, selectAuthorship, selectLocalTime } from './cells';

const setupExport = defineCsvExport({
  entryPath: 'Accounting/Set-up.csv',
  table: 'accountingSetups',
  selectRows: (database) =>
    database.selectFrom('accountingSetups').select(['startDate', ...selectAuthorship('accountingSetups')]),
  columns: {
    'First day': (row) => row.startDate,
    'Set up': (row) => row.createdTime,
    'Set up by': (row) => row.authorName,
  },
});

const glAccountExport = defineCsvExport({
  entryPath: 'Accounting/Chart of accounts.csv',
  table: 'glAccounts',
  selectRows: (database) => database.selectFrom('glAccounts').selectAll().orderBy('type').orderBy('name'),
  columns: {
    Name: (row) => row.name,
    Type: (row) => formatEnumValue(row.type),
    'Tax class': (row) => row.taxClass && formatEnumValue(row.taxClass),
    Archived: (row) => formatBoolean(row.isArchived),
  },
});

const bankAccountExport = defineCsvExport({
  entryPath: 'Accounting/Bank accounts.csv',
  table: 'bankAccounts',
  selectRows: (database) => database.selectFrom('bankAccounts').selectAll().orderBy('sequenceNumber'),
  columns: {
    Name: (row) => row.name,
    Fund: (row) => FUND_LABELS[row.fund],
    Type: (row) => BANK_ACCOUNT_TYPE_LABELS[row.type],
    'Last four digits': (row) => row.lastFourDigits,
    Closed: (row) => row.closedOn,
    'Bank account ID': (row) => row.id,
  },
});

const journalExport = defineCsvExport({
  entryPath: 'Accounting/Journal.csv',
  table: 'journalLines',
  selectRows: (database) =>
    database
      .selectFrom(describedLines.as('journalLines'))
      .innerJoin('glAccounts', 'glAccounts.id', 'journalLines.glAccountId')
      .selectAll('journalLines')
      .select(['glAccounts.name as glAccountName', bankAccountName])
      .orderBy('postedOn')
      .orderBy('sequenceNumber'),
  columns: {
    Date: (row) => row.postedOn,
    Description: (row) => formatLineTitle(row),
    Details: (row) => row.detail,
    Check: (row) => row.checkNumber,
    Fund: (row) => FUND_LABELS[row.fund],
    Account: (row) => row.glAccountName,
    'Bank account': (row) => row.bankAccountName,
    Debit: (row) => (row.amountCents > 0 ? toDollars(row.amountCents) : null),
    Credit: (row) => (row.amountCents < 0 ? toDollars(-row.amountCents) : null),
    Cleared: (row) => row.bankAccountId && formatEnumValue(row.clearingStatus),
    Kind: (row) => formatEnumValue(row.entryKind),
    'Record date': (row) => row.occurredOn,
    'Record type': (row) => formatEnumValue(row.recordType),
    'Record ID': (row) => row.recordId,
    'Journal entry ID': (row) => row.journalEntryId,
    'Account ID': (row) => row.ownershipId,
  },
});

const processorExport = defineCsvExport({
  entryPath: 'Accounting/Stripe activity.csv',
  table: 'processorTransactions',
  selectRows: (database) =>
    database
      .selectFrom('processorTransactions')
      .leftJoin('glAccounts', 'glAccounts.id', 'processorTransactions.glAccountId')
      .selectAll('processorTransactions')
      .select(['glAccounts.name as glAccountName', bankAccountName])
      .orderBy('occurredOn')
      .orderBy('sequenceNumber'),
  columns: {
    Date: (row) => row.occurredOn,
    Type: (row) => formatEnumValue(row.type),
    Description: (row) => row.description,
    Amount: (row) => toDollars(row.amountCents),
    Fee: (row) => toDollars(row.feeCents),
    'Bank account': (row) => row.bankAccountName,
    Category: (row) => row.glAccountName,
    Canceled: (row) => formatBoolean(row.isCanceled),
    'Stripe ID': (row) => row.transactionRef,
    'Payment or payout ID': (row) => row.sourceRef,
  },
});

const closedMonthExport = defineCsvExport({
  entryPath: 'Accounting/Closed months.csv',
  table: 'treasurerReports',
  selectRows: (database) =>
    database
      .selectFrom('treasurerReports')
      .select(['id', 'monthStart', 'reviewNote', 'reopenReason', ...selectAuthorship('treasurerReports')])
      .select([
        selectLocalTime('reviewedAt').as('reviewedTime'),
        selectAuthorName('reviewedBy').as('reviewerName'),
      ])
      .select([
        selectLocalTime('reopenedAt').as('reopenedTime'),
        selectAuthorName('reopenedBy').as('reopenerName'),
      ])
      .orderBy('monthStart')
      .orderBy('createdAt'),
  columns: {
    Month: (row) => formatDate(row.monthStart, 'monthYear'),
    Closed: (row) => row.createdTime,
    'Closed by': (row) => row.authorName,
    Reviewed: (row) => row.reviewedTime,
    'Reviewed by': (row) => row.reviewedTime && row.reviewerName,
    'Review note': (row) => row.reviewNote,
    Reopened: (row) => row.reopenedTime,
    'Reopened by': (row) => row.reopenedTime && row.reopenerName,
    'Reason for reopening': (row) => row.reopenReason,
    Report: ({ id, monthStart, reopenedTime }, { addGeneratedPdf }) =>
      addGeneratedPdf({
        directory: "Accounting/Treasurer's reports",
        title: toCalendarMonth(monthStart) + (reopenedTime === null ? '' : ' before reopening'),
        render: (context, member) => renderTreasurerReport(context, member, id),
      }),
  },
});

const vendorExport = defineCsvExport({
  entryPath: 'Accounting/Vendors.csv',
  table: 'vendors',
  selectRows: (database) =>
    database.selectFrom('vendors').selectAll().select(priorVendorCents.as('priorCents')).orderBy('name'),
  columns: {
    Name: (row) => row.name,
    'E-mail': (row) => row.email,
    Phone: (row) => row.phone,
    'Mailing address': (row) => row.mailingAddress,
    'Kind of business': (row) => formatEnumValue(row.businessType),
    'W-9 on file': (row) => formatBoolean(row.hasW9),
    'Related to the board': (row) => formatBoolean(row.isBoardRelated),
    'Paid in the first year, before the first day': (row) => toDollars(row.priorCents),
    Archived: (row) => formatBoolean(row.isArchived),
  },
});

export const ACCOUNTING_EXPORTS = [
  setupExport,
  glAccountExport,
  bankAccountExport,
  journalExport,
  processorExport,
  closedMonthExport,
  vendorExport,
];
