import { formatUnitName, MAILING_METHOD_LABELS } from '@hoa/contract';
import { formatBoolean } from '../../../csv';
import { selectAuthorName } from '../../auth';
import { defineCsvExport } from '../csv-export';
import { FILE_COLUMNS, selectAuthorship, selectLocalTime, selectUnitLabel } from './cells';

const noticeExport = defineCsvExport({
  entryPath: 'Notices/Notices.csv',
  table: 'notices',
  selectRows: (database) =>
    database
      .selectFrom('notices')
      .innerJoin('ownerships', 'ownerships.id', 'notices.ownershipId')
      .innerJoin('units', 'units.id', 'ownerships.unitId')
      .innerJoin('files', 'files.id', 'notices.fileId')
      .select(['violationId', 'number', 'label', 'category', 'cureBy', 'mailingAddress', 'needsMailing'])
      .select([...FILE_COLUMNS, ...selectAuthorship('notices')])
      .select(selectLocalTime('acknowledgedAt').as('acknowledgedTime'))
      .orderBy('number'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.label,
    Violation: (row) => row.category,
    'Fix by': (row) => row.cureBy,
    Issued: (row) => row.createdTime,
    'Issued by': (row) => row.authorName,
    'Mailing address': (row) => row.mailingAddress,
    'Needs mailing': (row) => formatBoolean(row.needsMailing),
    Acknowledged: (row) => row.acknowledgedTime,
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: 'Notices/Letters',
        title: `Notice ${row.number} ${formatUnitName(row.label)}`,
        file: row,
      }),
    'Violation ID': (row) => row.violationId,
  },
});

const mailingExport = defineCsvExport({
  entryPath: 'Notices/Mailings.csv',
  table: 'noticeMailings',
  selectRows: (database) =>
    database
      .selectFrom('noticeMailings')
      .innerJoin('notices', 'notices.id', 'noticeMailings.noticeId')
      .select(['number', 'mailedOn', 'method', 'trackingNumber', selectUnitLabel('ownershipId')])
      .select(selectAuthorName('noticeMailings.createdBy').as('authorName'))
      .orderBy('number')
      .orderBy('mailedOn'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.unitLabel,
    Mailed: (row) => row.mailedOn,
    Method: (row) => MAILING_METHOD_LABELS[row.method],
    // Without the prefix, a spreadsheet rounds a 22-digit tracking number to 15 digits.
    'Tracking number': (row) => row.trackingNumber && `No. ${row.trackingNumber}`,
    'Recorded by': (row) => row.authorName,
  },
});

const copyExport = defineCsvExport({
  entryPath: 'Notices/Copies to tenants.csv',
  table: 'noticeCopies',
  selectRows: (database) =>
    database
      .selectFrom('noticeCopies')
      .innerJoin('notices', 'notices.id', 'noticeCopies.noticeId')
      .innerJoin('files', 'files.id', 'noticeCopies.fileId')
      .select(['number', 'tenantName', selectUnitLabel('ownershipId')])
      .select([...FILE_COLUMNS, ...selectAuthorship('noticeCopies')])
      .orderBy('number')
      .orderBy('noticeCopies.createdAt'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.unitLabel,
    Tenant: (row) => row.tenantName,
    Sent: (row) => row.createdTime,
    'Sent by': (row) => row.authorName,
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: 'Notices/Letters',
        title: `Notice ${row.number} copy for ${row.tenantName}`,
        file: row,
      }),
  },
});

const responseExport = defineCsvExport({
  entryPath: 'Notices/Responses.csv',
  table: 'noticeResponses',
  selectRows: (database) =>
    database
      .selectFrom('noticeResponses')
      .innerJoin('notices', 'notices.id', 'noticeResponses.noticeId')
      .select(['number', 'text', selectUnitLabel('ownershipId'), ...selectAuthorship('noticeResponses')])
      .orderBy('noticeResponses.sequenceNumber'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.unitLabel,
    When: (row) => row.createdTime,
    Who: (row) => row.authorName,
    Response: (row) => row.text,
  },
});

export const NOTICE_EXPORTS = [noticeExport, mailingExport, copyExport, responseExport];
