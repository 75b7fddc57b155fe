import type { ReminderCandidate } from '@hoa/contract';
import { omit, pick } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import { ConflictError } from '../../../errors';
import { getOwnership } from '../../people/communities';
import type { OverdueReminder } from './notifications';
import { listReminderCandidates } from './overdue-ownerships';
import { findPayingOwnershipIds, recordReminders } from './queries';
import { overdueReminderQueue } from './queue';

const REFUSAL_MESSAGES = {
  payment_processing: "This unit's payment is on its way, so no reminder was sent.",
  on_plan: 'This unit is on a payment plan, and nothing is due yet.',
  on_hold: 'This account is on hold, so it gets no reminders.',
  no_address: 'This unit has no e-mail or mailing address. Add one to send a reminder.',
  unsubscribed: 'These owners have turned reminders off.',
};

function toReminder(candidate: ReminderCandidate, notificationId: string): OverdueReminder {
  return {
    ...omit(candidate, ['id', 'ownerNames', 'status', 'lastRemindedOn', 'deliveryStatus', 'needsMailing']),
    notificationId,
  };
}

/** Skips an ownership that was already reminded today, and returns the number reminded. */
function sendReminders(context: Context, member: Member, candidates: ReminderCandidate[]): Promise<number> {
  const readyIds = candidates.filter(({ status }) => status === 'ready').map(({ id }) => id);
  return context.database.transaction().execute(async (transaction) => {
    const notificationIds = await recordReminders(transaction, member, readyIds);
    const actor = pick(member, ['communityId', 'userId', 'now', 'today']);
    const reminders = candidates.flatMap((candidate) => {
      const notificationId = notificationIds.get(candidate.id);
      return notificationId === undefined ? [] : toReminder(candidate, notificationId);
    });
    await overdueReminderQueue.enqueue(transaction, context.jobQueue, [
      { communityId: member.communityId, reminders, actor },
    ]);
    return reminders.length;
  });
}

export async function remindAllUnits(context: Context, member: Member): Promise<number> {
  return sendReminders(context, member, await listReminderCandidates(context.database, member));
}

export async function remindUnit(
  context: Context,
  member: Member,
  ownershipKey: { unitId: string; ownershipId?: string },
): Promise<void> {
  const { ownershipId } = await getOwnership(context.database, member, ownershipKey);
  // The charges that a processing payment covers are not overdue, so its ownership may not be listed.
  if ((await findPayingOwnershipIds(context.database, [ownershipId])).has(ownershipId)) {
    throw new ConflictError('payment_processing', REFUSAL_MESSAGES.payment_processing);
  }
  const [candidate] = await listReminderCandidates(context.database, member, ownershipId);
  if (candidate === undefined) {
    throw new ConflictError('not_overdue', 'This unit has nothing overdue.');
  }
  if (candidate.status !== 'ready' && candidate.status !== 'reminded_today') {
    throw new ConflictError(candidate.status, REFUSAL_MESSAGES[candidate.status]);
  }
  await sendReminders(context, member, [candidate]);
}
