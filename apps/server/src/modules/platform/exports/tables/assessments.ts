import { sql } from 'kysely';
import { formatBoolean, toDollars } from '../../../../csv';
import { defineCsvExport } from '../csv-export';
import { formatEnumValue, selectAuthorship, toOptionalDollars } from './cells';

const duesChangeExport = defineCsvExport({
  entryPath: 'Money/Dues changes.csv',
  table: 'duesChangeUnits',
  selectRows: (database) =>
    database
      .selectFrom('duesChangeUnits')
      .innerJoin('duesChanges', 'duesChanges.id', 'duesChangeId')
      .innerJoin('units', 'units.id', 'unitId')
      .select(['label', 'firstMonth', 'previousDuesCents', 'newDuesCents', 'status', 'note', 'cancelReason'])
      .select(selectAuthorship('duesChanges'))
      .orderBy('duesChanges.sequenceNumber')
      .orderBy('label'),
  columns: {
    'First month': (row) => row.firstMonth,
    Unit: (row) => row.label,
    'Previous dues': (row) => toOptionalDollars(row.previousDuesCents),
    'New dues': (row) => toDollars(row.newDuesCents),
    Status: (row) => formatEnumValue(row.status),
    Note: (row) => row.note,
    'Cancel reason': (row) => row.cancelReason,
    Scheduled: (row) => row.createdTime,
    'Scheduled by': (row) => row.authorName,
  },
});

const specialAssessmentExport = defineCsvExport({
  entryPath: 'Money/Special assessments.csv',
  table: 'specialAssessments',
  selectRows: (database) =>
    database
      .selectFrom('specialAssessments')
      .selectAll()
      .select(selectAuthorship('specialAssessments'))
      .orderBy('sequenceNumber'),
  columns: {
    Purpose: (row) => row.memo,
    Total: (row) => toDollars(row.totalCents),
    Split: (row) => formatEnumValue(row.allocationMethod),
    Installments: (row) => row.installmentCount,
    'For reserves': (row) => formatBoolean(row.isForReserves),
    Note: (row) => row.note,
    'Cancel reason': (row) => row.cancelReason,
    Created: (row) => row.createdTime,
    'Created by': (row) => row.authorName,
    'Assessment ID': (row) => row.id,
  },
});

const installmentExport = defineCsvExport({
  entryPath: 'Money/Assessment installments.csv',
  table: 'assessmentParts',
  selectRows: (database) =>
    database
      .selectFrom('assessmentParts')
      .innerJoin('specialAssessments', 'specialAssessments.id', 'assessmentParts.specialAssessmentId')
      .innerJoin(
        'assessmentInstallments',
        'assessmentInstallments.specialAssessmentId',
        'specialAssessments.id',
      )
      .innerJoin('units', 'units.id', 'unitId')
      .select(['specialAssessments.id', 'memo', 'label', 'assessmentParts.assessmentShare'])
      .select([
        'number',
        'dueDate',
        'status',
        'bulkChargeId',
        sql<number>`installments_cents[number]`.as('amountCents'),
      ])
      .orderBy('specialAssessments.sequenceNumber')
      .orderBy('label')
      .orderBy('number'),
  columns: {
    Purpose: (row) => row.memo,
    Unit: (row) => row.label,
    Share: (row) => row.assessmentShare,
    Installment: (row) => row.number,
    'Due date': (row) => row.dueDate,
    Amount: (row) => toDollars(row.amountCents),
    Status: (row) => formatEnumValue(row.status),
    'Assessment ID': (row) => row.id,
    'Bulk charge ID': (row) => row.bulkChargeId,
  },
});

export const ASSESSMENT_EXPORTS = [duesChangeExport, specialAssessmentExport, installmentExport];
