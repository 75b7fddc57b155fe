import { addCalendarDays, getAmountDue, listDueItems, type CalendarDate } from '@hoa/contract';
import type { Actor, Context } from '../../../context';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { enqueueNotification } from '../../platform/notifications';
import { claimInstallmentReminder, listPlansToFollowUp, type ActivePlan } from '../debt-collections';
import { buildPlanReminder, getPayee, REMINDER_LEAD_DAYS } from './notifications';

/** Returns the number of the unpaid installment that is about to fall due, unless it has had its reminder. */
function findInstallmentToRemind({ ledger, plan }: ActivePlan, today: CalendarDate): number | undefined {
  const lastDueDate = addCalendarDays(today, REMINDER_LEAD_DAYS);
  return listDueItems(ledger, today)
    .filter(({ dueDate }) => today <= dueDate && dueDate <= lastDueDate)
    .find(({ installmentNumber = 0 }) => installmentNumber > plan.remindedInstallmentNumber)
    ?.installmentNumber;
}

async function sendPlanReminder(
  context: Context,
  { communityId, today }: Actor,
  activePlan: ActivePlan,
): Promise<void> {
  const { plan, ledger } = activePlan;
  const installmentNumber = findInstallmentToRemind(activePlan, today);
  const amountDue = getAmountDue(ledger, today);
  // On its first day, the agreement is reminder enough.
  if (installmentNumber === undefined || amountDue === null || plan.startDate === today) {
    return;
  }
  const reminder = buildPlanReminder(await getPayee(context, communityId), activePlan, amountDue);
  await context.database.transaction().execute(async (transaction) => {
    if (await claimInstallmentReminder(transaction, plan.id, installmentNumber)) {
      await enqueueNotification(transaction, context.jobQueue, reminder);
    }
  });
}

/** Reminds once per installment. An owner who gets paper has the installment on the bill and in the agreement. */
export async function sendPlanReminders(context: Context): Promise<void> {
  const activePlans = await listPlansToFollowUp(context.database, context.clock.getNow());
  await runForCommunities(context, activePlans, (actor, activePlan) =>
    sendPlanReminder(context, actor, activePlan),
  );
}
