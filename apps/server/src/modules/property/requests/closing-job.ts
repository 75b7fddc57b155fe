import type { Actor, Context } from '../../../context';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { applyStatusChange } from './status';

function closeExpiredRequests({ database, jobQueue }: Context, actor: Actor): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const requests = await transaction
      .selectFrom('requests')
      .selectAll()
      .where('communityId', '=', actor.communityId)
      .where('closesAt', '<', actor.now)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    for (const request of requests) {
      await applyStatusChange(transaction, jobQueue, actor, {
        request,
        event: 'expire',
        status: 'closed',
        reason: '',
        isBoardNotified: request.ownershipId === null,
      });
    }
  });
}

/** Closes each resolved request whose reopening period has ended. */
export async function runRequestClosingJob(context: Context): Promise<void> {
  const communities = await context.database
    .selectFrom('requests')
    .innerJoin('communities', 'communities.id', 'requests.communityId')
    .select(['communities.id', 'timeZone'])
    .distinct()
    .where('closesAt', '<', context.clock.getNow())
    .where('archivedAt', 'is', null)
    .execute();
  await runForCommunities(context, communities, (actor) => closeExpiredRequests(context, actor));
}
