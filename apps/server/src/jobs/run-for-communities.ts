import { getCalendarDate } from '@hoa/contract';
import type { Actor, Context } from '../context';

interface DueCommunity {
  id: string;
  timeZone: string;
}

/** Calls `processCommunity` for each of `communities`. A failure is logged, and the next run retries it. */
export async function runForCommunities<Community extends DueCommunity>(
  context: Context,
  communities: Community[],
  processCommunity: (actor: Actor, community: Community) => Promise<void>,
): Promise<void> {
  for (const community of communities) {
    const now = context.clock.getNow();
    const today = getCalendarDate(now, community.timeZone);
    try {
      await processCommunity({ communityId: community.id, userId: null, now, today }, community);
    } catch (error) {
      context.logger.error({ err: error, communityId: community.id }, 'Scheduled job failed for a community');
    }
  }
}
