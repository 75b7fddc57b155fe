import { formatNames } from '@hoa/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { toDollars } from '../../../../csv';
import { selectBalanceCents } from '../../../money/ledger';
import { selectOwnerNames } from '../../../people/communities';
import { defineCsvExport } from '../csv-export';
import { FILE_COLUMNS, selectAuthorship, selectUnitLabel } from './cells';

const unitExport = defineCsvExport({
  entryPath: 'Units and owners/Units.csv',
  table: 'units',
  selectRows: (database) => database.selectFrom('units').selectAll().orderBy('label'),
  columns: {
    Unit: (row) => row.label,
    'Street address': (row) => row.streetAddress,
    Dues: (row) => toDollars(row.duesCents),
    Share: (row) => row.assessmentShare,
    Added: (row) => row.addedOn,
    Archived: (row) => row.archivedOn,
    'Archive reason': (row) => row.archiveReason,
  },
});

const unitNoteExport = defineCsvExport({
  entryPath: 'Units and owners/Unit notes.csv',
  table: 'unitNotes',
  selectRows: (database) =>
    database
      .selectFrom('unitNotes')
      .innerJoin('units', 'units.id', 'unitNotes.unitId')
      .select(['label', 'text', 'ownershipId', ...selectAuthorship('unitNotes')])
      .orderBy('label')
      .orderBy('unitNotes.sequenceNumber'),
  columns: {
    Unit: (row) => row.label,
    Written: (row) => row.createdTime,
    'Written by': (row) => row.authorName,
    Note: (row) => row.text,
    'Account ID': (row) => row.ownershipId,
  },
});

const ownershipExport = defineCsvExport({
  entryPath: 'Money/Accounts.csv',
  table: 'ownerships',
  selectRows: (database) =>
    database
      .selectFrom('ownerships')
      .innerJoin('units', 'units.id', 'ownerships.unitId')
      .select(['ownerships.id', 'label', 'openedOn', 'closedOn'])
      .select(selectOwnerNames('ownerships.id').as('ownerNames'))
      .select(selectBalanceCents(sql.ref('ownerships.id')).as('balanceCents'))
      .orderBy('label')
      .orderBy('closedOn'),
  columns: {
    Unit: (row) => row.label,
    Owners: (row) => formatNames(row.ownerNames),
    Opened: (row) => row.openedOn,
    Closed: (row) => row.closedOn,
    Balance: (row) => toDollars(row.balanceCents),
    'Account ID': (row) => row.id,
  },
});

const unitTransferExport = defineCsvExport({
  entryPath: 'Units and owners/Sales.csv',
  table: 'unitTransfers',
  selectRows: (database) =>
    database
      .selectFrom('unitTransfers')
      .innerJoin('ownerships', 'ownerships.id', 'unitTransfers.sellerOwnershipId')
      .select(['closedOn', 'sellerOwnershipId', 'buyerOwnershipId'])
      .select([selectUnitLabel('sellerOwnershipId'), ...selectAuthorship('unitTransfers')])
      .select(selectOwnerNames('sellerOwnershipId').as('sellerNames'))
      .select(selectOwnerNames('buyerOwnershipId').as('buyerNames'))
      .select((builder) =>
        jsonObjectFrom(
          builder
            .selectFrom('files')
            .select(FILE_COLUMNS)
            .whereRef('files.id', '=', 'unitTransfers.statementFileId'),
        ).as('statementFile'),
      )
      .orderBy('unitTransfers.createdAt'),
  columns: {
    Unit: (row) => row.unitLabel,
    'Closing date': (row) => row.closedOn,
    Sellers: (row) => formatNames(row.sellerNames),
    Buyers: (row) => formatNames(row.buyerNames),
    Recorded: (row) => row.createdTime,
    'Recorded by': (row) => row.authorName,
    'Seller account ID': (row) => row.sellerOwnershipId,
    'Buyer account ID': (row) => row.buyerOwnershipId,
    'Final statement': ({ statementFile: file, unitLabel }, { addAttachment }) =>
      file &&
      addAttachment({ directory: 'Money/Final statements', title: `Final statement ${unitLabel}`, file }),
  },
});

const resaleStatementExport = defineCsvExport({
  entryPath: 'Units and owners/Resale statements.csv',
  table: 'resaleStatements',
  selectRows: (database) =>
    database
      .selectFrom('resaleStatements')
      .innerJoin('files', 'files.id', 'resaleStatements.fileId')
      .select(['ownershipId', 'issuedOn', 'closingDate', 'payoffCents', 'transferFeeCents', ...FILE_COLUMNS])
      .select([selectUnitLabel('ownershipId'), ...selectAuthorship('resaleStatements')])
      .orderBy('sequenceNumber'),
  columns: {
    Unit: (row) => row.unitLabel,
    Issued: (row) => row.createdTime,
    'Issued by': (row) => row.authorName,
    'Closing date': (row) => row.closingDate,
    Payoff: (row) => toDollars(row.payoffCents),
    'Transfer fee': (row) => toDollars(row.transferFeeCents),
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: 'Money/Resale statements',
        title: `${row.issuedOn} ${row.unitLabel}`,
        file: row,
      }),
    'Account ID': (row) => row.ownershipId,
  },
});

export const UNIT_EXPORTS = [
  unitExport,
  unitNoteExport,
  ownershipExport,
  unitTransferExport,
  resaleStatementExport,
];
