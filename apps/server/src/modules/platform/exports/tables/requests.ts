import {
  AUTOMATIC_AUTHOR_NAME,
  formatRequestStatus,
  REQUEST_CATEGORY_LABELS,
  REQUEST_EVENT_LABELS,
} from '@hoa/contract';
import { defineCsvExport } from '../csv-export';
import { FILE_COLUMNS, selectAuthorship, selectLocalDate, selectUnitLabel } from './cells';

const requestExport = defineCsvExport({
  entryPath: 'Requests/Requests.csv',
  table: 'requests',
  selectRows: (database) =>
    database
      .selectFrom('requests')
      .selectAll()
      .select([selectUnitLabel('ownershipId'), ...selectAuthorship('requests')])
      .orderBy('sequenceNumber'),
  columns: {
    Request: (row) => row.title,
    Unit: (row) => row.unitLabel,
    Category: (row) => REQUEST_CATEGORY_LABELS[row.category],
    Status: (row) => formatRequestStatus(row),
    Location: (row) => row.location,
    Description: (row) => row.description,
    'Assigned to': (row) => row.assignee,
    Sent: (row) => row.createdTime,
    'Sent by': (row) => row.authorName,
    'Request ID': (row) => row.id,
    'Account ID': (row) => row.ownershipId,
  },
});

const statusChangeExport = defineCsvExport({
  entryPath: 'Requests/History.csv',
  table: 'requestStatusChanges',
  selectRows: (database) =>
    database
      .selectFrom('requestStatusChanges')
      .innerJoin('requests', 'requests.id', 'requestStatusChanges.requestId')
      .select(['requestId', 'title', 'event', 'reason', ...selectAuthorship('requestStatusChanges')])
      .select('requestStatusChanges.assignee')
      .orderBy('requestStatusChanges.sequenceNumber'),
  columns: {
    Request: (row) => row.title,
    When: (row) => row.createdTime,
    Who: (row) => (row.event === 'expire' ? AUTOMATIC_AUTHOR_NAME : row.authorName),
    Change: (row) => REQUEST_EVENT_LABELS[row.event],
    Reason: (row) => row.reason,
    Contractor: (row) => row.assignee,
    'Request ID': (row) => row.requestId,
  },
});

const commentExport = defineCsvExport({
  entryPath: 'Requests/Comments.csv',
  table: 'comments',
  selectRows: (database) =>
    database
      .selectFrom('comments')
      .innerJoin('requests', 'requests.id', 'comments.requestId')
      .select(['requestId', 'title', 'text', ...selectAuthorship('comments')])
      .orderBy('comments.sequenceNumber'),
  columns: {
    Request: (row) => row.title,
    When: (row) => row.createdTime,
    Who: (row) => row.authorName,
    Comment: (row) => row.text,
    'Request ID': (row) => row.requestId,
  },
});

const photoExport = defineCsvExport({
  entryPath: 'Requests/Photos.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('requests', 'requests.id', 'attachments.requestId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['requestId', 'title', ...FILE_COLUMNS, selectLocalDate('files.createdAt').as('createdOn')])
      .orderBy('attachments.sequenceNumber'),
  columns: {
    Request: (row) => row.title,
    Added: (row) => row.createdOn,
    File: (row, { addAttachment }) =>
      addAttachment({ directory: 'Requests/Photos', title: `${row.createdOn} ${row.title}`, file: row }),
    'Request ID': (row) => row.requestId,
  },
});

export const REQUEST_EXPORTS = [requestExport, statusChangeExport, commentExport, photoExport];
