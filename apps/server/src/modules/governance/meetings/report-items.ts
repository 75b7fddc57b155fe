import { formatCents, getTreasurerReportTitle, toCalendarMonth } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import type { OpenItem } from './agenda-sources';

/** A board that meets once a quarter sees each report. The latest one has the whole year so far. */
const MAX_REPORT_COUNT = 3;

/** Returns the reports that were closed by the day of the meeting, for later months than earlier agendas have. */
export async function listReportItems(
  database: Database,
  communityId: string,
  meetingId: string,
): Promise<OpenItem[]> {
  const meetingDate = sql`(select date from meetings where id = ${meetingId})`;
  const lastListedMonth = sql`(
    select max(month_start) from meetings
    join agenda_items on meeting_id = meetings.id
    join treasurer_reports as listed on listed.id = ref_id and listed.reopened_at is null
    where meetings.community_id = ${communityId} and date < ${meetingDate}
  )`;
  const reports = await database
    .selectFrom('treasurerReports')
    .select(['id', 'monthStart', 'figures'])
    .where('communityId', '=', communityId)
    .where('reopenedAt', 'is', null)
    .where(sql<SqlBool>`created_at < ${meetingDate} + interval '1 day'`)
    .where(sql<SqlBool>`(month_start > ${lastListedMonth}) is not false`)
    .orderBy('monthStart', 'desc')
    .limit(MAX_REPORT_COUNT)
    .execute();
  return reports.toReversed().map(({ id, monthStart, figures }) => ({
    kind: 'treasurer_report',
    refId: id,
    ownershipId: null,
    summary: getTreasurerReportTitle(toCalendarMonth(monthStart)),
    detail: `${formatCents(figures.bank.totalCents)} in the bank`,
    isConfidential: false,
    isAlwaysConfidential: false,
  }));
}
