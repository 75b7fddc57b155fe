import { formatNames, formatUnitName, HEARING_OUTCOME_LABELS } from '@hoa/contract';
import { selectOwnerNames } from '../../../people/communities';
import { cureDate, violationHistory } from '../../../property/violations';
import { selectLetterAuthorName } from '../../letters';
import { defineCsvExport } from '../csv-export';
import {
  FILE_COLUMNS,
  formatEnumValue,
  selectAuthorship,
  selectLocalDate,
  selectLocalTime,
  selectUnitLabel,
  toOptionalDollars,
} from './cells';

const violationExport = defineCsvExport({
  entryPath: 'Violations/Violations.csv',
  table: 'violations',
  selectRows: (database) =>
    database
      .selectFrom('violations')
      .selectAll()
      .select([selectUnitLabel('ownershipId'), ...selectAuthorship('violations')])
      .select([selectOwnerNames('violations.ownershipId').as('ownerNames'), cureDate.as('cureDate')])
      .orderBy('sequenceNumber'),
  columns: {
    Unit: (row) => row.unitLabel,
    Owners: (row) => formatNames(row.ownerNames),
    Violation: (row) => row.category,
    Status: (row) => formatEnumValue(row.status),
    Observed: (row) => row.observedOn,
    'Fix by': (row) => row.cureDate,
    Description: (row) => row.description,
    Bylaw: (row) => row.bylawRef,
    Rule: (row) => row.ruleText,
    'What to do': (row) => row.correctiveAction,
    Logged: (row) => row.createdTime,
    'Logged by': (row) => row.authorName,
    'Violation ID': (row) => row.id,
    'Account ID': (row) => row.ownershipId,
  },
});

const violationEventExport = defineCsvExport({
  entryPath: 'Violations/History.csv',
  table: 'violationEvents',
  selectRows: (database) =>
    database
      .selectFrom(violationHistory.as('violationEvents'))
      .innerJoin('violations', 'violations.id', 'violationEvents.violationId')
      .select(['violationId', 'category', 'kind', 'detail'])
      .select([selectUnitLabel('ownershipId'), selectLetterAuthorName('violationEvents').as('authorName')])
      .select(selectLocalTime('violationEvents.createdAt').as('createdTime'))
      .orderBy('violationEvents.createdAt')
      .orderBy('violationEvents.id'),
  columns: {
    Unit: (row) => row.unitLabel,
    Violation: (row) => row.category,
    When: (row) => row.createdTime,
    Who: (row) => row.authorName,
    Change: (row) => formatEnumValue(row.kind),
    Details: (row) => row.detail,
    'Violation ID': (row) => row.violationId,
  },
});

const photoExport = defineCsvExport({
  entryPath: 'Violations/Photos.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('violations', 'violations.id', 'attachments.violationId')
      .innerJoin('units', 'units.id', 'violations.unitId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['violationId', 'label', 'category', ...FILE_COLUMNS])
      .select(selectLocalDate('files.createdAt').as('createdOn'))
      .orderBy('attachments.sequenceNumber'),
  columns: {
    Unit: (row) => row.label,
    Violation: (row) => row.category,
    Added: (row) => row.createdOn,
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: 'Violations/Photos',
        title: `${row.createdOn} ${formatUnitName(row.label)} ${row.category}`,
        file: row,
      }),
    'Violation ID': (row) => row.violationId,
  },
});

const hearingExport = defineCsvExport({
  entryPath: 'Violations/Hearings.csv',
  table: 'hearings',
  selectRows: (database) =>
    database
      .selectFrom('hearings')
      .innerJoin('violations', 'violations.id', 'hearings.violationId')
      .selectAll('hearings')
      .select(['category', selectUnitLabel('ownershipId')])
      .orderBy('hearings.sequenceNumber'),
  columns: {
    Unit: (row) => row.unitLabel,
    Violation: (row) => row.category,
    Status: (row) => formatEnumValue(row.status),
    Requested: (row) => row.requestedOn,
    'Requested through': (row) => row.requestSource && formatEnumValue(row.requestSource),
    Date: (row) => row.hearingDate,
    Time: (row) => row.hearingTime,
    Place: (row) => row.location,
    Evidence: (row) => row.evidence,
    Decided: (row) => row.decidedOn,
    Decision: (row) => row.outcome && HEARING_OUTCOME_LABELS[row.outcome],
    'Heard by': (row) => formatNames(row.heardBy ?? []),
    Reason: (row) => row.reason,
    'Fix by': (row) => row.cureBy,
    Fine: (row) => toOptionalDollars(row.fineCents),
    'Violation ID': (row) => row.violationId,
  },
});

const fixReportExport = defineCsvExport({
  entryPath: 'Violations/Fixes reported.csv',
  table: 'fixReports',
  selectRows: (database) =>
    database
      .selectFrom('fixReports')
      .innerJoin('violations', 'violations.id', 'fixReports.violationId')
      .innerJoin('letterResponses', 'letterResponses.id', 'fixReports.id')
      .select(['violationId', 'category', 'reportedOn', 'rejectedOn', 'text', selectUnitLabel('ownershipId')])
      .orderBy('fixReports.sequenceNumber'),
  columns: {
    Unit: (row) => row.unitLabel,
    Violation: (row) => row.category,
    Reported: (row) => row.reportedOn,
    Message: (row) => row.text,
    'Found not fixed': (row) => row.rejectedOn,
    'Violation ID': (row) => row.violationId,
  },
});

const fixPhotoExport = defineCsvExport({
  entryPath: 'Violations/Photos of fixes.csv',
  table: 'attachments',
  selectRows: (database) =>
    database
      .selectFrom('attachments')
      .innerJoin('fixReports', 'fixReports.id', 'attachments.fixReportId')
      .innerJoin('violations', 'violations.id', 'fixReports.violationId')
      .innerJoin('units', 'units.id', 'violations.unitId')
      .innerJoin('files', 'files.id', 'attachments.fileId')
      .select(['fixReports.violationId', 'label', 'category', 'reportedOn', ...FILE_COLUMNS])
      .orderBy('attachments.sequenceNumber'),
  columns: {
    Unit: (row) => row.label,
    Violation: (row) => row.category,
    Reported: (row) => row.reportedOn,
    File: (row, { addAttachment }) =>
      addAttachment({
        directory: 'Violations/Photos of fixes',
        title: `${row.reportedOn} ${formatUnitName(row.label)} ${row.category}`,
        file: row,
      }),
    'Violation ID': (row) => row.violationId,
  },
});

const savedRuleExport = defineCsvExport({
  entryPath: 'Violations/Saved rules.csv',
  table: 'savedRules',
  selectRows: (database) => database.selectFrom('savedRules').selectAll().orderBy('category'),
  columns: {
    Category: (row) => row.category,
    Bylaw: (row) => row.bylawRef,
    Rule: (row) => row.ruleText,
    'What to do': (row) => row.correctiveAction,
  },
});

export const VIOLATION_EXPORTS = [
  violationExport,
  violationEventExport,
  photoExport,
  hearingExport,
  fixReportExport,
  fixPhotoExport,
  savedRuleExport,
];
