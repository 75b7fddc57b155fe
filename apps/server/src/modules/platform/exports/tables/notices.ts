import { AUTOMATIC_AUTHOR_NAME, formatUnitName, MAILING_METHOD_LABELS } from '@hoa/contract';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import { formatBoolean } from '../../../../csv';
import { selectAuthorName } from '../../../people/auth';
import { extendedDeadline, selectLetterAuthorName, type LetterDraft } from '../../letters';
import { defineCsvExport } from '../csv-export';
import {
  FILE_COLUMNS,
  formatEnumValue,
  selectAuthorship,
  selectLocalDate,
  selectLocalTime,
  selectUnitLabel,
} from './cells';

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
      .select(['violationId', 'number', 'label', 'title', 'subject', 'mailingAddress', 'isAutomatic'])
      .select([
        extendedDeadline.as('deadline'),
        'deliveredOn',
        'letters.openedOn',
        'needsMailingFrom',
        'isReplaced',
      ])
      .select([...FILE_COLUMNS, ...selectAuthorship('letters')])
      .select(selectLocalTime('acknowledgedAt').as('acknowledgedTime'))
      .orderBy('number'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.label,
    Title: (row) => row.title,
    About: (row) => row.subject,
    Deadline: (row) => row.deadline,
    Issued: (row) => row.createdTime,
    'Issued by': (row) => (row.isAutomatic ? AUTOMATIC_AUTHOR_NAME : row.authorName),
    'Mailing address': (row) => row.mailingAddress,
    'Needs mailing from': (row) => row.needsMailingFrom,
    Replaced: (row) => formatBoolean(row.isReplaced),
    Delivered: (row) => row.deliveredOn,
    Opened: (row) => row.openedOn,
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

function formatLetterText({ details, sections }: Pick<LetterDraft, 'details' | 'sections'>): string {
  const sectionLines = sections.flatMap(({ heading, text, table }) => [
    heading,
    text,
    ...(table?.rows ?? []).map((cells) => cells.join(': ')),
  ]);
  return compact([...details.map(({ label, value }) => `${label}: ${value}`), ...sectionLines]).join('\n');
}

/** These letters have no stored PDF, which would hold a pay link. */
const paymentLetterExport = defineCsvExport({
  entryPath: 'Notices/Bills and reminders.csv',
  table: 'letters',
  selectRows: (database) =>
    database
      .selectFrom('letters')
      .select([
        'number',
        'title',
        'issuedOn',
        'mailingAddress',
        'deliveredOn',
        selectUnitLabel('ownershipId'),
      ])
      .select(sql<LetterDraft['details']>`details`.as('details'))
      .select(sql<LetterDraft['sections']>`sections`.as('sections'))
      .where('fileId', 'is', null)
      .orderBy('number'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.unitLabel,
    Title: (row) => row.title,
    Issued: (row) => row.issuedOn,
    'Mailing address': (row) => row.mailingAddress,
    Delivered: (row) => row.deliveredOn,
    Text: formatLetterText,
  },
});

const mailingExport = defineCsvExport({
  entryPath: 'Notices/Mailings.csv',
  table: 'mailings',
  selectRows: (database) =>
    database
      .selectFrom('mailings')
      .innerJoin('letterMailings', 'letterMailings.mailingId', 'mailings.id')
      .innerJoin('letters', 'letters.id', 'letterMailings.letterId')
      .select(['number', 'mailings.mailedOn', 'method', 'trackingNumber', selectUnitLabel('ownershipId')])
      .select(selectAuthorName('mailings.createdBy').as('authorName'))
      .orderBy('number')
      .orderBy('mailings.mailedOn'),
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
  table: 'letterCopies',
  selectRows: (database) =>
    database
      .selectFrom('letterCopies')
      .innerJoin('letters', 'letters.id', 'letterCopies.letterId')
      .innerJoin('files', 'files.id', 'letterCopies.fileId')
      .select(['number', 'tenantName', selectUnitLabel('ownershipId')])
      .select([...FILE_COLUMNS, ...selectAuthorship('letterCopies')])
      .orderBy('number')
      .orderBy('letterCopies.createdAt'),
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
      .select(['number', 'text', 'isFromBoard', selectUnitLabel('ownershipId')])
      .select(selectLetterAuthorName('letterResponses').as('authorName'))
      .select(selectLocalTime('letterResponses.createdAt').as('createdTime'))
      .orderBy('letterResponses.sequenceNumber'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.unitLabel,
    When: (row) => row.createdTime,
    Who: (row) => row.authorName,
    Response: (row) => row.text,
    'From the board': (row) => formatBoolean(row.isFromBoard),
  },
});

const historyExport = defineCsvExport({
  entryPath: 'Notices/History.csv',
  table: 'letterEvents',
  selectRows: (database) =>
    database
      .selectFrom('letterEvents')
      .innerJoin('letters', 'letters.id', 'letterEvents.letterId')
      .select(['number', 'letterEvents.kind', 'detail', selectUnitLabel('ownershipId')])
      .select(selectLetterAuthorName('letterEvents').as('authorName'))
      .select(selectLocalTime('letterEvents.createdAt').as('createdTime'))
      .orderBy('letterEvents.id'),
  columns: {
    Notice: (row) => row.number,
    Unit: (row) => row.unitLabel,
    When: (row) => row.createdTime,
    Who: (row) => row.authorName,
    Change: (row) => formatEnumValue(row.kind),
    Details: (row) => row.detail,
  },
});

/** A file that went with many letters is exported once. */
const enclosureExport = defineCsvExport({
  entryPath: 'Notices/Enclosures.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('letters', 'letters.id', 'attachments.letterId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['name', ...FILE_COLUMNS, selectLocalDate('files.createdAt').as('createdOn')])
      .select(sql<string>`string_agg(number::text, '; ' order by number)`.as('numbers'))
      .groupBy(['files.id', 'name'])
      .orderBy(sql`min(number)`),
  columns: {
    Notices: (row) => row.numbers,
    File: (row, { addAttachment }) =>
      addAttachment({ directory: 'Notices/Enclosures', title: `${row.createdOn} ${row.name}`, file: row }),
  },
});

const wordingExport = defineCsvExport({
  entryPath: 'Notices/Wording.csv',
  table: 'letterWordings',
  selectRows: (database) =>
    database
      .selectFrom([
        'letterWordings',
        sql<{ key: string; value: string }>`jsonb_each_text(texts)`.as('passages'),
      ])
      .select(['kind', 'key', 'value'])
      .where('matterId', 'is', null)
      .orderBy('kind')
      .orderBy('key'),
  columns: {
    Letter: (row) => formatEnumValue(row.kind),
    Passage: (row) => formatEnumValue(row.key),
    Wording: (row) => row.value,
  },
});

export const NOTICE_EXPORTS = [
  noticeExport,
  paymentLetterExport,
  mailingExport,
  copyExport,
  responseExport,
  historyExport,
  enclosureExport,
  wordingExport,
];
