import {
  addCalendarDays,
  AUTOMATIC_AUTHOR_NAME,
  formatNames,
  formatPaymentMethod,
  getLedgerEntryTitle,
} from '@hoa/contract';
import { toDollars } from '../../../../csv';
import { LEDGER_ENTRY_COLUMNS, selectVoidedByName } from '../../../money/ledger';
import { selectOwnerNames } from '../../../people/communities';
import { defineCsvExport } from '../csv-export';
import { formatEnumValue, selectAuthorship, selectLocalTime, selectUnitLabel } from './cells';

const ledgerEntryExport = defineCsvExport({
  entryPath: 'Money/Ledger.csv',
  table: 'ledgerEntries',
  selectRows: (database) =>
    database
      .selectFrom('ledgerEntries')
      .select(LEDGER_ENTRY_COLUMNS)
      .select(['balanceChangeCents', 'isAutomatic', 'voidReason', 'duesChargeId', 'reversedPaymentId'])
      .select([selectUnitLabel('ledgerEntries.ownershipId'), ...selectAuthorship('ledgerEntries')])
      .select(selectOwnerNames('ledgerEntries.ownershipId').as('ownerNames'))
      .select([selectLocalTime('voidedAt').as('voidedTime'), selectVoidedByName().as('voidedByName')])
      .orderBy('postedOn')
      .orderBy('sequenceNumber'),
  columns: {
    Date: (row) => row.postedOn,
    Unit: (row) => row.unitLabel,
    Owners: (row) => formatNames(row.ownerNames),
    Kind: (row) => formatEnumValue(row.kind),
    'Charge type': (row) => (row.kind === 'charge' ? formatEnumValue(row.type) : null),
    Description: (row) => getLedgerEntryTitle(row),
    Memo: (row) => row.memo,
    Amount: (row) => toDollars(row.amountCents),
    'Balance change': (row) => toDollars(row.balanceChangeCents),
    'Unpaid or unapplied': (row) => toDollars(row.outstandingCents),
    Status: (row) => (row.kind === 'charge' || row.status === 'void' ? formatEnumValue(row.status) : null),
    'Due date': (row) => row.dueDate,
    'Period start': (row) => row.periodStart,
    'Period end': (row) => row.periodEnd && addCalendarDays(row.periodEnd, -1),
    Method: (row) => row.paymentMethod && formatPaymentMethod(row.paymentMethod, row.paymentDetail),
    Receipt: (row) => row.receiptNumber,
    Recorded: (row) => row.createdTime,
    'Recorded by': (row) => (row.isAutomatic ? AUTOMATIC_AUTHOR_NAME : row.authorName),
    Voided: (row) => row.voidedTime,
    'Voided by': (row) => (row.status === 'void' ? row.voidedByName : null),
    'Void reason': (row) => row.voidReason,
    'Entry ID': (row) => row.id,
    'Account ID': (row) => row.ownershipId,
    'Related entry ID': (row) => row.duesChargeId ?? row.reversedPaymentId,
    'Violation ID': (row) => row.violationId,
    'Bulk charge ID': (row) => row.bulkChargeId,
  },
});

const allocationExport = defineCsvExport({
  entryPath: 'Money/Payments applied.csv',
  table: 'allocations',
  selectRows: (database) =>
    database.selectFrom('allocations').select(['amountCents', 'sourceEntryId', 'chargeId']).orderBy('id'),
  columns: {
    Amount: (row) => toDollars(row.amountCents),
    'Payment or credit entry ID': (row) => row.sourceEntryId,
    'Charge entry ID': (row) => row.chargeId,
  },
});

export const LEDGER_EXPORTS = [ledgerEntryExport, allocationExport];
