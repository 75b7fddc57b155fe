import { formatBillingPeriod } from '@hoa/contract';
import { formatBoolean, toDollars } from '../../../../csv';
import { selectAuthorName } from '../../../people/auth';
import { defineCsvExport } from '../csv-export';
import { formatEnumValue, selectLocalTime, selectUnitLabel } from './cells';

const paymentAttemptExport = defineCsvExport({
  entryPath: 'Money/Online payment attempts.csv',
  table: 'paymentAttempts',
  selectRows: (database) =>
    database
      .selectFrom('paymentAttempts')
      .select(['ownershipId', 'amountCents', 'status', 'failureMessage', 'autopayPeriodStart', 'hostedRef'])
      .select([selectUnitLabel('ownershipId'), selectLocalTime('createdAt').as('createdTime')])
      .orderBy('createdAt'),
  columns: {
    Started: (row) => row.createdTime,
    Unit: (row) => row.unitLabel,
    Amount: (row) => toDollars(row.amountCents),
    Status: (row) => formatEnumValue(row.status),
    Problem: (row) => row.failureMessage,
    Autopay: (row) => formatBoolean(row.autopayPeriodStart !== null),
    'Pay link': (row) => formatBoolean(row.hostedRef !== null),
    'Account ID': (row) => row.ownershipId,
  },
});

const autopayExport = defineCsvExport({
  entryPath: 'Money/Autopay.csv',
  table: 'autopayEnrollments',
  selectRows: (database) =>
    database
      .selectFrom('autopayEnrollments')
      .select(['ownershipId', 'status', 'paymentDetail', 'consentText', selectUnitLabel('ownershipId')])
      .select(selectAuthorName('createdBy').as('payerName'))
      .select(selectLocalTime('consentedAt').as('consentedTime'))
      .where('consentedAt', 'is not', null)
      .orderBy('consentedAt'),
  columns: {
    Unit: (row) => row.unitLabel,
    Payer: (row) => row.payerName,
    Status: (row) => formatEnumValue(row.status),
    Method: (row) => row.paymentDetail,
    Agreed: (row) => row.consentedTime,
    Agreement: (row) => row.consentText,
    'Account ID': (row) => row.ownershipId,
  },
});

const autopayAnnouncementExport = defineCsvExport({
  entryPath: 'Money/Autopay terms.csv',
  table: 'autopayAnnouncements',
  selectRows: (database) =>
    database
      .selectFrom('autopayAnnouncements')
      .innerJoin('autopayEnrollments', 'autopayEnrollments.setupRef', 'autopayAnnouncements.setupRef')
      .select(['announcedOn', 'duesCents', 'billingPeriodMonths', 'dueDay', 'earliestDebitDate'])
      .select(['ownershipId', selectUnitLabel('ownershipId')])
      .where('consentedAt', 'is not', null)
      .orderBy('id'),
  columns: {
    Unit: (row) => row.unitLabel,
    'Payer told on': (row) => row.announcedOn,
    Dues: (row) => toDollars(row.duesCents),
    'Months covered': (row) => row.billingPeriodMonths,
    'Due day': (row) => row.dueDay,
    'Not taken before': (row) => row.earliestDebitDate,
    'Account ID': (row) => row.ownershipId,
  },
});

const billExport = defineCsvExport({
  entryPath: 'Money/Bills.csv',
  table: 'bills',
  selectRows: (database) =>
    database
      .selectFrom('bills')
      .select(['ownershipId', 'billedOn', 'periodStart', 'periodEnd', 'dueDate', 'amountCents', 'isSent'])
      .select(selectUnitLabel('ownershipId'))
      .orderBy('billedOn')
      .orderBy('unitLabel'),
  columns: {
    Billed: (row) => row.billedOn,
    Unit: (row) => row.unitLabel,
    Period: (row) => formatBillingPeriod(row),
    Dues: (row) => toDollars(row.amountCents),
    Due: (row) => row.dueDate,
    'Covered by credit': (row) => formatBoolean(!row.isSent),
    'Account ID': (row) => row.ownershipId,
  },
});

export const PAYMENT_EXPORTS = [billExport, paymentAttemptExport, autopayExport, autopayAnnouncementExport];
