import { UNREACHABLE_REASON_LABELS } from '@hoa/contract';
import { selectSentCount } from '../../../governance/announcements';
import { defineCsvExport } from '../csv-export';
import { FILE_COLUMNS, selectAuthorship, selectLocalDate, selectLocalTime, selectUnitLabel } from './cells';

const announcementExport = defineCsvExport({
  entryPath: 'Announcements/Announcements.csv',
  table: 'announcements',
  selectRows: (database) =>
    database
      .selectFrom('announcements')
      .leftJoin('announcementDeliveries', 'announcementDeliveries.announcementId', 'announcements.id')
      .select(['id', 'title', 'text', 'pinnedUntil'])
      .select([selectSentCount('push').as('deviceCount'), selectSentCount('email').as('emailCount')])
      .select([selectLocalTime('editedAt').as('editedTime'), ...selectAuthorship('announcements')])
      .orderBy('sequenceNumber'),
  columns: {
    Announcement: (row) => row.title,
    Text: (row) => row.text,
    Posted: (row) => row.createdTime,
    'Posted by': (row) => row.authorName,
    Edited: (row) => row.editedTime,
    'Pinned until': (row) => row.pinnedUntil,
    'Sent to phones': (row) => row.deviceCount,
    'Sent by e-mail': (row) => row.emailCount,
    'Announcement ID': (row) => row.id,
  },
});

const unreachedOwnershipExport = defineCsvExport({
  entryPath: 'Announcements/Not reached.csv',
  table: 'unreachedOwnerships',
  selectRows: (database) =>
    database
      .selectFrom('unreachedOwnerships')
      .innerJoin('announcements', 'announcements.id', 'unreachedOwnerships.announcementId')
      .select(['announcementId', 'title', 'reason', selectUnitLabel('ownershipId')])
      .orderBy('sequenceNumber')
      .orderBy('unitLabel'),
  columns: {
    Announcement: (row) => row.title,
    Unit: (row) => row.unitLabel,
    Reason: (row) => UNREACHABLE_REASON_LABELS[row.reason],
    'Announcement ID': (row) => row.announcementId,
  },
});

const attachmentExport = defineCsvExport({
  entryPath: 'Announcements/Attachments.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('announcements', 'announcements.id', 'attachments.announcementId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['announcementId', 'title', 'name', ...FILE_COLUMNS])
      .select(selectLocalDate('files.createdAt').as('createdOn'))
      .orderBy('attachments.sequenceNumber'),
  columns: {
    Announcement: (row) => row.title,
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: 'Announcements/Attachments',
        title: `${row.createdOn} ${row.name}`,
        file: row,
      }),
    'Announcement ID': (row) => row.announcementId,
  },
});

export const ANNOUNCEMENT_EXPORTS = [announcementExport, attachmentExport, unreachedOwnershipExport];
