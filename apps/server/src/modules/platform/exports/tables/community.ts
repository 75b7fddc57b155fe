import {
  ASSOCIATION_TYPE_LABELS,
  AUDIT_CATEGORY_LABELS,
  AUTOMATIC_AUTHOR_NAME,
  DOCUMENT_CATEGORY_LABELS,
  formatFiscalMonths,
  formatRecurrence,
  STATE_LIMIT_LABELS,
} from '@hoa/contract';
import { formatBoolean, toDollars } from '../../../../csv';
import { selectAuthorName } from '../../../people/auth';
import { defineCsvExport } from '../csv-export';
import { FILE_COLUMNS, selectAuthorship, selectLocalDate, selectLocalTime } from './cells';

const settingsExport = defineCsvExport({
  entryPath: 'Community.csv',
  table: 'communities',
  selectRows: (database) =>
    database.selectFrom('communities').selectAll().select(selectAuthorship('communities')),
  columns: {
    Name: (row) => row.name,
    'Mailing address': (row) => row.mailingAddress,
    "Homes' city, state and ZIP": (row) => row.unitLocality,
    'Contact e-mail': (row) => row.contactEmail,
    'Time zone': (row) => row.timeZone,
    State: (row) => row.stateCode,
    'Type of association': (row) => row.associationType && ASSOCIATION_TYPE_LABELS[row.associationType],
    'Lifted state limits': (row) =>
      row.liftedLimits
        .map(({ kind, liftedOn, authority }) => `${STATE_LIMIT_LABELS[kind]}, from ${liftedOn}: ${authority}`)
        .join('\n'),
    Currency: (row) => row.currency.toUpperCase(),
    'Fiscal year': (row) => formatFiscalMonths(row.fiscalYearStartMonth),
    'Months per billing period': (row) => row.billingPeriodMonths,
    'Due day': (row) => row.dueDay,
    'Next due date': (row) => row.nextDueDate,
    'Late fee': (row) => toDollars(row.lateFeeCents),
    'Grace days': (row) => row.gracePeriodDays,
    'Days to ask for a hearing': (row) => row.hearingRequestDays,
    'Paying by check': (row) => row.checkInstructions,
    'Days to decide an application': (row) => row.applicationReviewDays,
    Created: (row) => row.createdTime,
    'Created by': (row) => row.authorName,
  },
});

const auditEventExport = defineCsvExport({
  entryPath: 'Activity.csv',
  table: 'auditEvents',
  selectRows: (database) =>
    database
      .selectFrom('auditEvents')
      .select(['category', 'summary', 'authorName'])
      .select(selectLocalTime('createdAt').as('createdTime'))
      .orderBy('createdAt')
      .orderBy('id'),
  columns: {
    When: (row) => row.createdTime,
    Who: (row) => row.authorName ?? AUTOMATIC_AUTHOR_NAME,
    Category: (row) => AUDIT_CATEGORY_LABELS[row.category],
    Change: (row) => row.summary,
  },
});

const documentExport = defineCsvExport({
  entryPath: 'Documents/Documents.csv',
  table: 'documents',
  selectRows: (database) =>
    database
      .selectFrom('documents')
      .innerJoin('files', 'files.id', 'documents.fileId')
      .select(['title', 'category', 'visibility', ...FILE_COLUMNS, ...selectAuthorship('documents')])
      .select(selectLocalDate('documents.createdAt').as('createdOn'))
      .orderBy('sequenceNumber'),
  columns: {
    Title: (row) => row.title,
    Category: (row) => DOCUMENT_CATEGORY_LABELS[row.category],
    'Board only': (row) => formatBoolean(row.visibility === 'board'),
    Added: (row) => row.createdTime,
    'Added by': (row) => row.authorName,
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: `Documents/${DOCUMENT_CATEGORY_LABELS[row.category]}`,
        title: `${row.createdOn} ${row.title}`,
        file: row,
      }),
  },
});

const deadlineExport = defineCsvExport({
  entryPath: 'Deadlines.csv',
  table: 'deadlines',
  selectRows: (database) =>
    database
      .selectFrom('deadlines')
      .leftJoin('memberships', 'memberships.id', 'deadlines.assigneeMembershipId')
      .leftJoin('users', 'users.id', 'memberships.userId')
      .leftJoin('vendors', 'vendors.id', 'deadlines.vendorId')
      .leftJoin('documents', 'documents.id', 'deadlines.documentId')
      .selectAll('deadlines')
      .select([
        'users.name as assigneeName',
        'vendors.name as vendorName',
        'documents.title as documentTitle',
      ])
      .select(selectAuthorName('deadlines.completedBy').as('completedByName'))
      .orderBy('dueOn'),
  columns: {
    Deadline: (row) => row.title,
    Due: (row) => row.dueOn,
    Repeats: (row) => formatRecurrence(row.recurrenceMonths),
    'Days of notice': (row) => row.leadDays,
    'Assigned to': (row) => row.assigneeName,
    Vendor: (row) => row.vendorName,
    Document: (row) => row.documentTitle,
    Done: (row) => row.completedOn,
    'Done by': (row) => row.completedOn && row.completedByName,
    Note: (row) => row.note,
  },
});

export const COMMUNITY_EXPORTS = [settingsExport, auditEventExport, documentExport, deadlineExport];
