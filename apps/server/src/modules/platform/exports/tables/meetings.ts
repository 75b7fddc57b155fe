import { formatNames, MEETING_TYPE_LABELS, MOTION_RESULT_LABELS } from '@hoa/contract';
import { formatBoolean } from '../../../../csv';
import { defineCsvExport } from '../csv-export';
import { FILE_COLUMNS, formatEnumValue, selectAuthorship, selectLocalDate, selectLocalTime } from './cells';

const meetingTime = selectLocalTime('meetings.date').as('meetingTime');

const meetingExport = defineCsvExport({
  entryPath: 'Meetings/Meetings.csv',
  table: 'meetings',
  selectRows: (database) => database.selectFrom('meetings').selectAll().select(meetingTime).orderBy('date'),
  columns: {
    Meeting: (row) => row.meetingTime,
    Title: (row) => row.title,
    Type: (row) => MEETING_TYPE_LABELS[row.type],
    Location: (row) => row.location,
    'Quorum (%)': (row) => row.quorumPercent,
    Present: (row) => formatNames(row.attendees),
    Published: (row) => formatBoolean(row.documentId !== null),
    'Meeting ID': (row) => row.id,
    Minutes: (row) => row.minutesText,
  },
});

const agendaItemExport = defineCsvExport({
  entryPath: 'Meetings/Agendas.csv',
  table: 'agendaItems',
  selectRows: (database) =>
    database
      .selectFrom('agendaItems')
      .innerJoin('meetings', 'meetings.id', 'agendaItems.meetingId')
      .select(['meetingId', 'kind', 'summary', 'detail', 'note', 'isConfidential', meetingTime])
      .orderBy('date')
      .orderBy('sequenceNumber'),
  columns: {
    Meeting: (row) => row.meetingTime,
    Kind: (row) => formatEnumValue(row.kind),
    Item: (row) => row.summary,
    Details: (row) => row.detail,
    Note: (row) => row.note,
    Confidential: (row) => formatBoolean(row.isConfidential),
    'Meeting ID': (row) => row.meetingId,
  },
});

const motionExport = defineCsvExport({
  entryPath: 'Meetings/Motions.csv',
  table: 'motions',
  selectRows: (database) =>
    database
      .selectFrom('motions')
      .innerJoin('meetings', 'meetings.id', 'motions.meetingId')
      .selectAll('motions')
      .select(meetingTime)
      .orderBy('date')
      .orderBy('sequenceNumber'),
  columns: {
    Meeting: (row) => row.meetingTime,
    Motion: (row) => row.text,
    Result: (row) => MOTION_RESULT_LABELS[row.result],
    Confidential: (row) => formatBoolean(row.isConfidential),
    'Meeting ID': (row) => row.meetingId,
    'Moved by': (row) => row.moverName,
    'Seconded by': (row) => row.seconderName,
    For: (row) => row.yesCount,
    Against: (row) => row.noCount,
    Abstained: (row) => row.abstainCount,
    'To approve the minutes of meeting ID': (row) => row.minutesMeetingId,
  },
});

const withdrawnMinutesExport = defineCsvExport({
  entryPath: 'Meetings/Withdrawn minutes.csv',
  table: 'withdrawnMinutes',
  selectRows: (database) =>
    database
      .selectFrom('withdrawnMinutes')
      .innerJoin('meetings', 'meetings.id', 'withdrawnMinutes.meetingId')
      .innerJoin('documents', 'documents.id', 'withdrawnMinutes.documentId')
      .select(['meetingId', 'versionNumber', 'documents.title', 'reason', meetingTime])
      .select(selectAuthorship('withdrawnMinutes'))
      .orderBy('date')
      .orderBy('versionNumber'),
  columns: {
    Meeting: (row) => row.meetingTime,
    Version: (row) => row.versionNumber,
    Document: (row) => row.title,
    Reason: (row) => row.reason,
    Withdrawn: (row) => row.createdTime,
    'Withdrawn by': (row) => row.authorName,
    'Meeting ID': (row) => row.meetingId,
  },
});

const adjournmentExport = defineCsvExport({
  entryPath: 'Meetings/Adjournments.csv',
  table: 'meetingAdjournments',
  selectRows: (database) =>
    database
      .selectFrom('meetingAdjournments')
      .select(['meetingId', 'quorumSummary', selectLocalTime('previousDate').as('previousTime')])
      .orderBy('previousDate'),
  columns: {
    'Adjourned from': (row) => row.previousTime,
    Quorum: (row) => row.quorumSummary,
    'Meeting ID': (row) => row.meetingId,
  },
});

const attachmentExport = defineCsvExport({
  entryPath: 'Meetings/Attachments.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('meetings', 'meetings.id', 'attachments.meetingId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['meetingId', 'name', ...FILE_COLUMNS, meetingTime])
      .select(selectLocalDate('meetings.date').as('meetingDay'))
      .orderBy('attachments.sequenceNumber'),
  columns: {
    Meeting: (row) => row.meetingTime,
    File: (row, { addAttachment }) =>
      addAttachment({ directory: 'Meetings/Attachments', title: `${row.meetingDay} ${row.name}`, file: row }),
    'Meeting ID': (row) => row.meetingId,
  },
});

export const MEETING_EXPORTS = [
  meetingExport,
  agendaItemExport,
  motionExport,
  withdrawnMinutesExport,
  adjournmentExport,
  attachmentExport,
];
