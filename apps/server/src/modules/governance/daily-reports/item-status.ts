import {
  addCalendarDays,
  APPLICATION_LEAD_DAYS,
  type CalendarDate,
  type DailyReportItemKind,
} from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { selectOverdueCharges } from '../../money/ledger';
import { selectNeedsMailing } from '../../platform/letters';
import { isOpenApplication } from '../../property/applications';
import { isOpenRequest } from '../../property/requests';
import { selectIsCureDue } from '../../property/violations';
import { selectIsAwaitingResult } from '../elections';
import { selectDueDeadlines } from '../deadlines';
import { buildClosingConditions } from './closing-items';
import { MIN_DAYS_OVERDUE } from './collect-items';
import { CURE_LEAD_DAYS } from './violation-items';

/** Whether the record of a `daily_report_items` row has been dealt with since the report of `reportDate` was built. */
export function selectIsDone(
  database: Database,
  { communityId, now, today }: Actor,
  reportDate: CalendarDate,
): RawBuilder<boolean> {
  const isInCommunity = sql`community_id = ${communityId}`;
  const openRequests = sql`requests where ${isInCommunity} and ${isOpenRequest}`;
  const lettersToMail = sql`letters where ${isInCommunity} and ${selectNeedsMailing(today)}`;
  const overdueCharges = selectOverdueCharges(database, { communityId, today: reportDate }, MIN_DAYS_OVERDUE);
  const isCurePending = sql`(ref_id, record_status) in (
    select id, status::text from violations
    where ${isInCommunity} and ${selectIsCureDue(addCalendarDays(reportDate, CURE_LEAD_DAYS))}
  )`;
  const isDeadlinePending = sql`ref_id in ${selectDueDeadlines(database, communityId, today).select('id')}`;

  const pendingConditions: Record<DailyReportItemKind, RawBuilder<unknown>> = {
    meeting: sql`ref_id in (
      select id from meetings where ${isInCommunity} and document_id is null and (
        record_status = 'quorum' or (id, type, date, location) not in (
          select meeting_id, type, date, location from meeting_notices where meeting_id = meetings.id
        )
      )
    )`,
    election: sql`ref_id in (select id from elections where ${isInCommunity} and ${selectIsAwaitingResult(now)})`,
    hearing: sql`(ref_id, record_status) in (
      select violation_id, status::text from hearings where ${isInCommunity} and status in ('requested', 'scheduled')
    )`,
    fix_reported: sql`exists (
      select from fix_reports join violations on violations.id = violation_id
      where violation_id = ref_id and rejected_on is null and status in ('noticed', 'escalated')
    )`,
    cure_passed: isCurePending,
    cure_due: isCurePending,
    deadline_passed: isDeadlinePending,
    deadline_due: isDeadlinePending,
    overdue_account: sql`ownership_id in ${overdueCharges.select('ownershipId')}`,
    old_request: sql`ref_id in (select id from ${openRequests})`,
    new_request: sql`ref_id in (select id from ${openRequests} and status = 'submitted')`,
    application: sql`ref_id in (
      select id from applications where ${isInCommunity} and ${isOpenApplication}
        and decision_due_date <= ${addCalendarDays(reportDate, APPLICATION_LEAD_DAYS)}
    )`,
    notice_to_mail: sql`ref_id in (select id from ${lettersToMail})`,
    letters_to_mail: sql`exists (select from ${lettersToMail} and letters.kind <> 'violation_notice')`,
    undeposited_payments: sql`ref_id in (
      select payment_id from deposit_items where ${isInCommunity} and deposit_id is null
    )`,
    ...buildClosingConditions(database, communityId, reportDate),
    join_request: sql`ref_id in (select id from join_requests where ${isInCommunity})`,
    event: sql`(ref_id, record_status = 'scheduled') in (
      select id, published from events where ${isInCommunity} and canceled_at is null and ends_at > ${now}
    )`,
  };
  const branches = Object.entries(pendingConditions).map(
    ([kind, isPending]) => sql`when ${sql.lit(kind)} then ${isPending}`,
  );
  return sql`not case kind ${sql.join(branches, sql` `)} end`;
}
