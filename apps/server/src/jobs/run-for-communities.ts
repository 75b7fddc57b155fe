import { getCalendarDate } from '@hoa/contract';
import { forEachAsync, groupBy } from 'es-toolkit';
import type { Actor, Context } from '../context';
import { TRANSACTIONS_PER_SHARE } from '../db/connection-shares';

interface DueCommunity {
  id: string;
  timeZone: string;
}

/**
 * Calls `processCommunity` for each of `communities`; entries with the same `id` run one after the other, in order.
 * A failure is logged, and the next run retries it.
 */
export function runForCommunities<Community extends DueCommunity>(
  context: Context,
  communities: Community[],
  processCommunity: (actor: Actor, community: Community) => Promise<void>,
): Promise<void> {
  async function processInOrder(entries: Community[]): Promise<void> {
    for (const community of entries) {
      const now = context.clock.getNow();
      const today = getCalendarDate(now, community.timeZone);
      try {
        await processCommunity({ communityId: community.id, userId: null, now, today }, community);
      } catch (error) {
        context.logger.error(
          { err: error, communityId: community.id },
          'Scheduled job failed for a community',
        );
      }
    }
  }

  const groups = Object.values(groupBy(communities, (community) => community.id));
  return forEachAsync(groups, processInOrder, { concurrency: TRANSACTIONS_PER_SHARE });
}
