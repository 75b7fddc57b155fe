import { formatUnitName, MAILING_METHOD_LABELS } from '@hoa/contract';
import { formatBoolean } from '../../../../csv';
import { selectAuthorName } from '../../../people/auth';
import { defineCsvExport } from '../csv-export';
import { FILE_COLUMNS, selectAuthorship, selectLocalTime, selectUnitLabel } from './cells';

const noticeExport = defineCsvExport({
  entryPath: 'Notices/Notices.csv',
  table: 'letters',
  selectRows: (database) =>
    database
      .selectFrom('letters')
      .leftJoin('notices', 'notices.id', 'letters.id')
      .innerJoin('ownerships', 'ownerships.id', 'letters.ownershipId')
      .innerJoin('units', 'units.id', 'ownerships.unitId')
      .innerJoin('files', 'files.id', 'letters.fileId')
      .select(['violationId', 'number', 'label', 'subject', 'cureBy', 'mailingAddress', 'needsMailing'])
      .select([...FILE_COLUMNS, ...selectAuthorship('letters')])
      .select(selectLocalTime('acknowledgedAt').as('acknowledgedTime'))
      .orderBy('number'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.label,
    Violation: (row) => row.subject,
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
  table: 'letterMailings',
  selectRows: (database) =>
    database
      .selectFrom('letterMailings')
      .innerJoin('letters', 'letters.id', 'letterMailings.letterId')
      .select(['number', 'mailedOn', 'method', 'trackingNumber', selectUnitLabel('ownershipId')])
      .select(selectAuthorName('letterMailings.createdBy').as('authorName'))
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
      .innerJoin('letters', 'letters.id', 'noticeCopies.noticeId')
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
  table: 'letterResponses',
  selectRows: (database) =>
    database
      .selectFrom('letterResponses')
      .innerJoin('letters', 'letters.id', 'letterResponses.letterId')
      .select(['number', 'text', selectUnitLabel('ownershipId'), ...selectAuthorship('letterResponses')])
      .orderBy('letterResponses.sequenceNumber'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.unitLabel,
    When: (row) => row.createdTime,
    Who: (row) => row.authorName,
    Response: (row) => row.text,
  },
});

export const NOTICE_EXPORTS = [noticeExport, mailingExport, copyExport, responseExport];
