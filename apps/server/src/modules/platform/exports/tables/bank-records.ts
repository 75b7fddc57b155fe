import { formatCents, formatPaymentMethod, type ExpenseSummary } from '@hoa/contract';
import { formatBoolean, toDollars, type CsvColumns } from '../../../../csv';
import { selectBankAccountName } from '../../../money/bank-accounts';
import { namedExpenseLines } from '../../../money/expenses';
import { selectAuthorName } from '../../../people/auth';
import { defineCsvExport } from '../csv-export';
import { bankAccountName, FILE_COLUMNS, formatEnumValue, selectAuthorship, selectLocalTime } from './cells';

interface BankRecordRow {
  id: string;
  amountCents: number;
  memo: string;
  createdTime: string | null;
  authorName: string;
  voidedTime: string | null;
  voidedByName: string;
  voidReason: string;
}

const VOIDING_SELECTIONS = [
  selectLocalTime('voidedAt').as('voidedTime'),
  selectAuthorName('voidedBy').as('voidedByName'),
] as const;

const RECORD_COLUMNS: CsvColumns<BankRecordRow> = {
  Amount: (row) => toDollars(row.amountCents),
  Memo: (row) => row.memo,
  Recorded: (row) => row.createdTime,
  'Recorded by': (row) => row.authorName,
  Voided: (row) => row.voidedTime,
  'Voided by': (row) => row.voidedTime && row.voidedByName,
  'Void reason': (row) => row.voidReason,
  'Record ID': (row) => row.id,
};

function formatCategories(lines: ExpenseSummary['lines']): string {
  return lines
    .map(({ name, amountCents }) => (lines.length > 1 ? `${name} ${formatCents(amountCents)}` : name))
    .join('; ');
}

const expenseExport = defineCsvExport({
  entryPath: 'Accounting/Expenses.csv',
  table: 'expenses',
  selectRows: (database) =>
    database
      .selectFrom('expenses')
      .innerJoin('vendors', 'vendors.id', 'expenses.vendorId')
      .selectAll('expenses')
      .select(['vendors.name as payeeName', bankAccountName, namedExpenseLines.as('namedLines')])
      .select([...selectAuthorship('expenses'), ...VOIDING_SELECTIONS])
      .orderBy('paidOn')
      .orderBy('sequenceNumber'),
  columns: {
    Date: (row) => row.paidOn,
    'Paid to': (row) => row.payeeName,
    Category: (row) =>
      row.isOutstandingCheck ? 'Outstanding at the start' : formatCategories(row.namedLines),
    'Bank account': (row) => row.bankAccountName,
    Method: (row) => formatPaymentMethod(row.paymentMethod, row.checkNumber),
    'Paid for': (row) => formatEnumValue(row.purpose),
    ...RECORD_COLUMNS,
    'Request ID': (row) => row.requestId,
  },
});

const receiptExport = defineCsvExport({
  entryPath: 'Accounting/Receipts.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('expenses', 'expenses.id', 'attachments.expenseId')
      .innerJoin('vendors', 'vendors.id', 'expenses.vendorId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['expenseId', 'paidOn', 'vendors.name as payeeName', ...FILE_COLUMNS])
      .orderBy('attachments.sequenceNumber'),
  columns: {
    Date: (row) => row.paidOn,
    'Paid to': (row) => row.payeeName,
    File: (row, { addAttachment }) =>
      addAttachment({ directory: 'Accounting/Receipts', title: `${row.paidOn} ${row.payeeName}`, file: row }),
    'Record ID': (row) => row.expenseId,
  },
});

const otherIncomeExport = defineCsvExport({
  entryPath: 'Accounting/Other income.csv',
  table: 'otherIncome',
  selectRows: (database) =>
    database
      .selectFrom('otherIncome')
      .innerJoin('glAccounts', 'glAccounts.id', 'otherIncome.glAccountId')
      .selectAll('otherIncome')
      .select(['glAccounts.name as glAccountName', bankAccountName])
      .select([...selectAuthorship('otherIncome'), ...VOIDING_SELECTIONS])
      .orderBy('receivedOn')
      .orderBy('sequenceNumber'),
  columns: {
    Date: (row) => row.receivedOn,
    From: (row) => row.payerName,
    Category: (row) => row.glAccountName,
    'Bank account': (row) => row.bankAccountName,
    ...RECORD_COLUMNS,
  },
});

const depositExport = defineCsvExport({
  entryPath: 'Accounting/Deposits.csv',
  table: 'deposits',
  selectRows: (database) =>
    database
      .selectFrom('deposits')
      .selectAll()
      .select([bankAccountName, ...selectAuthorship('deposits'), ...VOIDING_SELECTIONS])
      .orderBy('depositedOn')
      .orderBy('sequenceNumber'),
  columns: {
    Date: (row) => row.depositedOn,
    'Bank account': (row) => row.bankAccountName,
    Payments: (row) => row.paymentIds.length,
    ...RECORD_COLUMNS,
  },
});

const depositItemExport = defineCsvExport({
  entryPath: 'Accounting/Payments in deposits.csv',
  table: 'depositItems',
  selectRows: (database) =>
    database.selectFrom('depositItems').selectAll().orderBy('receivedOn').orderBy('sequenceNumber'),
  columns: {
    Received: (row) => row.receivedOn,
    Amount: (row) => toDollars(row.amountCents),
    Deposited: (row) => formatBoolean(row.depositId !== null),
    'Entry ID': (row) => row.paymentId,
    'Deposit record ID': (row) => row.depositId,
  },
});

const bankTransferExport = defineCsvExport({
  entryPath: 'Accounting/Transfers.csv',
  table: 'bankTransfers',
  selectRows: (database) =>
    database
      .selectFrom('bankTransfers')
      .selectAll()
      .select(selectBankAccountName('fromBankAccountId').as('fromName'))
      .select(selectBankAccountName('toBankAccountId').as('toName'))
      .select([...selectAuthorship('bankTransfers'), ...VOIDING_SELECTIONS])
      .orderBy('transferredOn')
      .orderBy('sequenceNumber'),
  columns: {
    Date: (row) => row.transferredOn,
    From: (row) => row.fromName,
    To: (row) => row.toName,
    ...RECORD_COLUMNS,
    'Assessment ID': (row) => row.specialAssessmentId,
  },
});

export const BANK_RECORD_EXPORTS = [
  expenseExport,
  receiptExport,
  otherIncomeExport,
  depositExport,
  depositItemExport,
  bankTransferExport,
];
