// Loads what `VIOLATION_PROCESS` and `getViolationNextStep` need. Each expression reads the enclosing `violations` row.

import {
  getViolationRules,
  type CalendarDate,
  type Instant,
  type StateLimitSettings,
  type ViolationFacts,
} from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../../context';
import { selectAuthorName } from '../../people/auth';
import { stateLimitSettings } from '../../people/communities';
import { extendedDeadline, isCurrentLetter, selectNeedsMailing } from '../../platform/letters';

export type ViolationScope = Pick<Actor, 'communityId' | 'now' | 'today'>;

export interface StoredFacts extends Omit<ViolationFacts, 'status' | 'cureBy' | 'rules' | 'today'> {
  limitSettings: StateLimitSettings;
}

/** The latest cure date that a notice or a hearing's decision has given, with the days of a late delivery. */
export const promisedCureDate = sql<CalendarDate | null>`(
  select max(${extendedDeadline}) from letters
  where matter_id = violations.id and ${isCurrentLetter} and (
    letters.kind = 'violation_notice'
    or exists (select from hearings where decision_letter_id = letters.id and outcome = 'more_time')
  )
)`;

export const cureDate = sql<CalendarDate | null>`greatest(violations.cure_by, ${promisedCureDate})`;

function selectNotice(today: CalendarDate): RawBuilder<ViolationFacts['notice']> {
  return sql`(
    select json_build_object(
      'id', letters.id, 'issuedOn', issued_on, 'deliveredOn', delivered_on, 'openedOn', opened_on,
      'mailedOn', mailed_on, 'mailingMethod', mailing_method, 'needsMailing', ${selectNeedsMailing(today)},
      'isEmailed', exists (
        select from notification_deliveries
        where notification_id = letters.id and channel = 'email' and sent_at is not null
      ),
      'isCertified', paper_rule = 'certified' or coalesce(mailing_method <> 'first_class', false),
      'hearingRequestDays', notices.hearing_request_days
    )
    from notices join letters on letters.id = notices.id
    where notices.violation_id = violations.id and ${isCurrentLetter}
  )`;
}

function selectHearing(now: Instant): RawBuilder<ViolationFacts['hearing']> {
  return sql`(
    select json_build_object(
      'id', hearings.id,
      'request', case when requested_on is not null then json_build_object(
        'date', requested_on, 'source', request_source, 'authorName', ${selectAuthorName('hearings.createdBy')}
      ) end,
      'schedule', case when hearing_date is not null then json_build_object(
        'date', hearing_date, 'time', hearing_time, 'location', location, 'evidence', evidence,
        'hasStarted', hearing_date + hearing_time::time <= ${now}::timestamptz at time zone communities.time_zone,
        'letterId', notice_letter_id, 'deliveredOn', (select delivered_on from letters where id = notice_letter_id)
      ) end,
      'decision', case when decided_on is not null then json_build_object(
        'date', decided_on, 'outcome', outcome, 'heardBy', heard_by, 'fineCents', fine_cents
      ) end
    )
    from hearings where violation_id = violations.id and hearings.status in ('requested', 'scheduled', 'decided')
    order by hearings.sequence_number desc limit 1
  )`;
}

export function selectStoredFacts({ now, today }: ViolationScope): RawBuilder<StoredFacts> {
  return sql`(
    select json_build_object(
      'limitSettings', ${stateLimitSettings},
      'isFormerOwner', (select closed_on is not null from ownerships where id = violations.ownership_id),
      'notice', ${selectNotice(today)},
      'hearing', ${selectHearing(now)},
      'fixReport', (
        select json_build_object('id', id, 'reportedOn', reported_on) from fix_reports
        where violation_id = violations.id and rejected_on is null order by sequence_number desc limit 1
      ),
      'fine', (
        select json_build_object(
          'entryId', id, 'amountCents', amount_cents, 'outstandingCents', outstanding_cents, 'dueDate', due_date,
          'isAwaitingDelivery', outstanding_cents > 0
            and exists (select from letters where letters.id = ledger_entries.id and delivered_on is null)
        )
        from ledger_entries where violation_id = violations.id and voided_at is null
      ),
      'unmailedLetter', (
        select json_build_object('id', id, 'mailBy', mail_by) from letters
        where matter_id = violations.id and kind in ('hearing_decision', 'fine_notice') and ${selectNeedsMailing(today)}
        order by number limit 1
      )
    )
    from communities where communities.id = violations.community_id
  )`;
}

export function toViolationFacts(
  { status, cureBy }: Pick<ViolationFacts, 'status' | 'cureBy'>,
  { limitSettings, ...storedFacts }: StoredFacts,
  today: CalendarDate,
): ViolationFacts {
  return { ...storedFacts, status, cureBy, rules: getViolationRules(limitSettings), today };
}
