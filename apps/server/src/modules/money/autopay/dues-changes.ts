import { getFirstChangeableDues, type CalendarDate } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { enqueueNotifications } from '../../platform/notifications';
import { selectScheduledChanges } from '../scheduled-dues';
import {
  buildChangeAnnouncement,
  getDuesTerms,
  insertAnnouncements,
  type Announcement,
} from './announcements';
import { planDebits } from './debit-plan';
import { selectEnrollments, type Enrollment } from './debit-states';
import { buildChangeNotification } from './notifications';

/** Spares a unit's edit from reading the ledger of every enrolled ownership in the community. */
const mayHaveChangedTerms = sql<SqlBool>`(
  select (dues_cents, billing_period_months, due_day)
      <> (units.dues_cents, communities.billing_period_months, communities.due_day)
    or communities.next_due_date < first_month or json_array_length(${selectScheduledChanges()}) > 0
  from autopay_announcements where setup_ref = autopay_enrollments.setup_ref order by id desc limit 1
)`;

function getNewAnnouncement(enrollment: Enrollment, today: CalendarDate): Announcement | null {
  const previous = enrollment.announcements.at(-1);
  if (previous === undefined) {
    throw new Error(`Enrollment has no announcement: setupRef=${enrollment.setupRef}`);
  }
  const { dueDate } = getFirstChangeableDues(enrollment);
  return buildChangeAnnouncement(
    previous,
    { ...getDuesTerms(enrollment, dueDate), firstDueDate: dueDate },
    today,
  );
}

/**
 * E-mails each payer whose next unbilled dues differ, in amount or schedule, from what they were last told.
 * That lets autopay follow. Call it in the transaction of every such change, under the community lock.
 */
export async function notifyAutopayDuesChanges(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
): Promise<void> {
  const enrollments = await selectEnrollments(transaction)
    .where('autopayEnrollments.communityId', '=', actor.communityId)
    .where(mayHaveChangedTerms)
    .execute();
  const changes = enrollments.flatMap((enrollment) => {
    const announcement = getNewAnnouncement(enrollment, actor.today);
    return announcement === null ? [] : [{ enrollment, announcement }];
  });
  await insertAnnouncements(
    transaction,
    actor,
    changes.map(({ enrollment, announcement }) => ({ ...announcement, setupRef: enrollment.setupRef })),
  );
  const notifications = changes.map(({ enrollment, announcement }) => {
    const announcements = [...enrollment.announcements, announcement];
    const [nextDebit] = planDebits({ ...enrollment, announcements }, actor.today).debits;
    return buildChangeNotification(enrollment, announcement, nextDebit);
  });
  await enqueueNotifications(transaction, jobQueue, notifications);
}
