import { APPLICATION_EVENT_LABELS, APPLICATION_STATUS_LABELS } from '@hoa/contract';
import { defineCsvExport } from '../csv-export';
import { FILE_COLUMNS, selectAuthorship, selectLocalDate, selectUnitLabel } from './cells';

const applicationExport = defineCsvExport({
  entryPath: 'Applications/Applications.csv',
  table: 'applications',
  selectRows: (database) =>
    database
      .selectFrom('applications')
      .leftJoin('letters', 'letters.id', 'applications.decisionLetterId')
      .selectAll('applications')
      .select(['letters.issuedOn as decidedOn', 'letters.number as letterNumber'])
      .select([selectUnitLabel('applications.ownershipId'), ...selectAuthorship('applications')])
      .orderBy('applications.sequenceNumber'),
  columns: {
    Application: (row) => row.title,
    Unit: (row) => row.unitLabel,
    Status: (row) => APPLICATION_STATUS_LABELS[row.status],
    Description: (row) => row.description,
    Received: (row) => row.receivedOn,
    'Entered by': (row) => row.authorName,
    'Decision due': (row) => row.decisionDueDate,
    Decided: (row) => row.decidedOn,
    'Conditions or reason': (row) => row.decisionText,
    Rule: (row) => row.decisionRule,
    'Notice number': (row) => row.letterNumber,
    'Application ID': (row) => row.id,
    'Account ID': (row) => row.ownershipId,
  },
});

const eventExport = defineCsvExport({
  entryPath: 'Applications/History.csv',
  table: 'applicationEvents',
  selectRows: (database) =>
    database
      .selectFrom('applicationEvents')
      .innerJoin('applications', 'applications.id', 'applicationEvents.applicationId')
      .select(['applicationId', 'title', 'kind', 'date', ...selectAuthorship('applicationEvents')])
      .orderBy('applicationEvents.sequenceNumber'),
  columns: {
    Application: (row) => row.title,
    Date: (row) => row.date,
    Step: (row) => APPLICATION_EVENT_LABELS[row.kind],
    Recorded: (row) => row.createdTime,
    Who: (row) => row.authorName,
    'Application ID': (row) => row.applicationId,
  },
});

const commentExport = defineCsvExport({
  entryPath: 'Applications/Comments.csv',
  table: 'comments',
  selectRows: (database) =>
    database
      .selectFrom('comments')
      .innerJoin('applications', 'applications.id', 'comments.applicationId')
      .select(['applicationId', 'title', 'text', ...selectAuthorship('comments')])
      .orderBy('comments.sequenceNumber'),
  columns: {
    Application: (row) => row.title,
    When: (row) => row.createdTime,
    Who: (row) => row.authorName,
    Comment: (row) => row.text,
    'Application ID': (row) => row.applicationId,
  },
});

const attachmentExport = defineCsvExport({
  entryPath: 'Applications/Files.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('applications', 'applications.id', 'attachments.applicationId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['applicationId', 'title', 'name', ...FILE_COLUMNS])
      .select(selectLocalDate('files.createdAt').as('createdOn'))
      .orderBy('attachments.sequenceNumber'),
  columns: {
    Application: (row) => row.title,
    Added: (row) => row.createdOn,
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: 'Applications/Files',
        title: `${row.createdOn} ${row.title} ${row.name}`,
        file: row,
      }),
    'Application ID': (row) => row.applicationId,
  },
});

export const APPLICATION_EXPORTS = [applicationExport, eventExport, commentExport, attachmentExport];
