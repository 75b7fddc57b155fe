import type { ReminderAccount } from '@hoa/contract';
import type { Context, Member } from '../../context';
import { ConflictError } from '../../errors';
import { getOwnership } from '../communities';
import { enqueueNotifications } from '../notifications';
import { listReminderAccounts } from './accounts';
import { buildOverdueReminder, getPayee } from './notifications';
import { recordReminders } from './queries';

const REFUSAL_MESSAGES = {
  payment_processing: "This unit's payment is on its way, so no reminder was sent.",
  no_address: 'This unit has no e-mail address. Add one to send a reminder.',
  unsubscribed: 'These owners have turned reminders off.',
};

/** Skips an account that was already reminded today, and returns the number reminded. */
async function sendReminders(context: Context, member: Member, accounts: ReminderAccount[]): Promise<number> {
  const payee = await getPayee(context, member.communityId);
  const readyIds = accounts.filter(({ status }) => status === 'ready').map(({ id }) => id);
  return context.database.transaction().execute(async (transaction) => {
    const remindedIds = await recordReminders(transaction, member, readyIds);
    const reminders = accounts
      .filter(({ id }) => remindedIds.has(id))
      .map((account) => buildOverdueReminder(payee, account));
    await enqueueNotifications(transaction, context.jobQueue, reminders);
    return reminders.length;
  });
}

export async function remindAllUnits(context: Context, member: Member): Promise<number> {
  return sendReminders(context, member, await listReminderAccounts(context.database, member));
}

export async function remindUnit(
  context: Context,
  member: Member,
  ownershipKey: { unitId: string; ownershipId?: string },
): Promise<void> {
  const { ownershipId } = await getOwnership(context.database, member, ownershipKey);
  const [account] = await listReminderAccounts(context.database, member, ownershipId);
  if (account === undefined) {
    throw new ConflictError('not_overdue', 'This unit has nothing overdue.');
  }
  if (account.status !== 'ready' && account.status !== 'reminded_today') {
    throw new ConflictError(account.status, REFUSAL_MESSAGES[account.status]);
  }
  await sendReminders(context, member, [account]);
}
