import { addCalendarDays, type CalendarDate, type Instant } from '@hoa/contract';
import { uniq, uniqBy } from 'es-toolkit';
import { sql, type NotNull, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { selectCommunityDate, selectCommunityTime } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { enqueueLetters } from '../../platform/letters';
import { enqueueNotifications } from '../../platform/notifications';
import { hasOutstandingAmount, listLateFeeDecisions, selectDuesToReview } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';
import { buildLateFeeReminder, getPayee, REMINDER_LEAD_DAYS, type UnpaidDues } from './notifications';
import { buildLateFeeLetter, cancelObsoleteReminders, findPaperOwnershipIds } from './paper-reminders';
import { sendPlanReminders } from './plan-reminders';
import { findUnreachableReasons, recordLateFeeReminders, recordReminders } from './queries';

/** In the community's time zone, so that no phone rings at midnight. */
const EARLIEST_SEND_TIME = '09:00';

const hasNoReminder = sql<SqlBool>`not exists (
  select from late_fee_reminders where late_fee_reminders.dues_charge_id = ledger_entries.id
)`;

/** The open dues whose grace period is about to end. Whether they would earn a fee is decided later. */
function selectDuesNearLateFee(
  database: Database,
  now: Instant,
): SelectQueryBuilder<DB, 'ledgerEntries' | 'communities', object> {
  const today = selectCommunityDate(now);
  return selectDuesToReview(database, sql<CalendarDate>`${today} + ${sql.lit(REMINDER_LEAD_DAYS)}`)
    .innerJoin('communities', 'communities.id', 'ledgerEntries.communityId')
    .where('communities.archivedAt', 'is', null)
    .where(hasOutstandingAmount)
    .where('ledgerEntries.lateFeeDate', '>', today)
    .where(selectProcessingPaymentCents('ledgerEntries.ownershipId'), '=', 0)
    .where(selectCommunityTime(now), '>=', EARLIEST_SEND_TIME)
    .where(hasNoReminder);
}

async function listDuesNeedingReminder(
  database: Database,
  { communityId, now, today }: Actor,
): Promise<UnpaidDues[]> {
  const candidates = await selectDuesNearLateFee(database, now)
    .innerJoin('units', 'units.id', 'ledgerEntries.unitId')
    .select(['ledgerEntries.id', 'unitId', 'label as unitLabel', 'ownershipId', 'outstandingCents'])
    .select(['lateFeeDate', 'periodStart', 'periodEnd'])
    .where('ledgerEntries.communityId', '=', communityId)
    .$narrowType<{ lateFeeDate: NotNull; periodStart: NotNull; periodEnd: NotNull }>()
    .execute();
  const forecasts = await listLateFeeDecisions(
    database,
    candidates,
    addCalendarDays(today, REMINDER_LEAD_DAYS),
  );
  return forecasts
    .filter((dues) => dues.feeCents > 0)
    .map((dues) => ({ ...dues, lateFeeCents: dues.feeCents }));
}

/** Returns the dues that this run must send a reminder for. A concurrent run gets none of them. */
async function claimUnpaidDues(transaction: Transaction, actor: Actor): Promise<UnpaidDues[]> {
  const candidates = await listDuesNeedingReminder(transaction, actor);
  const candidateIds = candidates.map((dues) => dues.id);
  const claimedIds = await recordLateFeeReminders(transaction, actor, candidateIds);
  return candidates.filter((dues) => claimedIds.has(dues.id));
}

async function sendLateFeeReminders(context: Context, actor: Actor): Promise<void> {
  const payee = await getPayee(context, actor.communityId);
  await context.database.transaction().execute(async (transaction) => {
    const unpaidDues = await claimUnpaidDues(transaction, actor);
    const ownershipIds = unpaidDues.map((dues) => dues.ownershipId);
    const unreachableReasons = await findUnreachableReasons(transaction, actor, ownershipIds);
    const paperIds = await findPaperOwnershipIds(transaction, actor, ownershipIds);
    const reachableIds = uniq(ownershipIds).filter((id) => paperIds.has(id) || !unreachableReasons.has(id));
    const notificationIds = await recordReminders(transaction, actor, reachableIds);
    // An ownership's first reminder is the one whose delivery the board sees.
    const firstDues = new Set(uniqBy(unpaidDues, (dues) => dues.ownershipId));
    const reminders = unpaidDues.map((dues) => ({
      ...buildLateFeeReminder(payee, dues),
      id: firstDues.has(dues) ? notificationIds.get(dues.ownershipId) : undefined,
    }));
    await enqueueNotifications(transaction, context.jobQueue, reminders);
    const drafts = unpaidDues
      .filter((dues) => paperIds.has(dues.ownershipId))
      .map((dues) => buildLateFeeLetter(payee, dues));
    await enqueueLetters(transaction, context.jobQueue, actor, drafts);
  });
}

/** Reminds once per dues charge. After downtime it catches up, as long as the fee can still be avoided. */
export async function runReminderJob(context: Context): Promise<void> {
  const communities = await selectDuesNearLateFee(context.database, context.clock.getNow())
    .select(['communities.id', 'communities.timeZone'])
    .distinct()
    .execute();
  await runForCommunities(context, communities, (actor) => sendLateFeeReminders(context, actor));
  await sendPlanReminders(context);
  await cancelObsoleteReminders(context.database, context.clock.getNow());
}
