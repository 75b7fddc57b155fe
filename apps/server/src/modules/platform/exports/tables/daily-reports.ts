import { ALL_CLEAR_MESSAGE } from '@hoa/contract';
import { defineCsvExport } from '../csv-export';
import { formatEnumValue } from './cells';

/** Has one row for each item, and one for a report without items. */
const dailyReportExport = defineCsvExport({
  entryPath: 'Daily reports.csv',
  table: 'dailyReports',
  selectRows: (database) =>
    database
      .selectFrom('dailyReports')
      .leftJoin('dailyReportItems', 'dailyReportItems.reportId', 'dailyReports.id')
      .select(['date', 'kind', 'title', 'detail'])
      .orderBy('date')
      .orderBy('position'),
  columns: {
    Date: (row) => row.date,
    Kind: (row) => row.kind && formatEnumValue(row.kind),
    Item: (row) => row.title ?? ALL_CLEAR_MESSAGE,
    Details: (row) => row.detail,
  },
});

export const DAILY_REPORT_EXPORTS = [dailyReportExport];
