import { addCalendarMonths } from '@hoa/contract';
import type { Actor, Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { selectCommunityDate } from '../../db/expressions';
import { runForCommunities } from '../../jobs/run-for-communities';
import { listOpenOwnerships, lockCommunity, lockOwnerships, setNextDueDate } from '../communities';
import { postDuesForPeriod } from './posting';

async function postScheduledDues(transaction: Transaction, actor: Actor): Promise<void> {
  const community = await lockCommunity(transaction, actor.communityId);
  const openOwnerships = await listOpenOwnerships(transaction, actor.communityId);
  const ownershipIds = openOwnerships.map((ownership) => ownership.ownershipId);
  await lockOwnerships(transaction, ownershipIds);

  let dueDate = community.nextDueDate;
  while (dueDate <= actor.today) {
    const ownerships = openOwnerships.filter((ownership) => ownership.unitAddedOn < dueDate);
    await postDuesForPeriod(transaction, actor, { community, ownerships, dueDate });
    dueDate = addCalendarMonths(dueDate, community.billingPeriodMonths);
  }
  await setNextDueDate(transaction, actor.communityId, dueDate);
}

/** Posts dues for every due date up to today, so that a run after downtime catches up. */
export async function runDuesJob(context: Context): Promise<void> {
  const communities = await context.database
    .selectFrom('communities')
    .select(['id', 'timeZone'])
    .where('archivedAt', 'is', null)
    .where('nextDueDate', '<=', selectCommunityDate(context.clock.getNow()))
    .execute();
  await runForCommunities(context, communities, (actor) =>
    context.database.transaction().execute((transaction) => postScheduledDues(transaction, actor)),
  );
}
