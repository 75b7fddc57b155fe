import type { DeclinedJoin, Instant } from '@hoa/contract';
import { subDays } from 'date-fns/subDays';
import type { Database, Transaction } from '../../../db/connection';
import type { MembershipChange } from './memberships';

const DECLINE_DISPLAY_DAYS = 14;

/** The mark lasts until the user asks again or joins. */
export async function markJoinDeclined(
  transaction: Transaction,
  { communityId, userId, now }: MembershipChange,
): Promise<void> {
  await transaction
    .updateTable('memberships')
    .set({ declinedAt: now })
    .where('communityId', '=', communityId)
    .where('userId', '=', userId)
    .execute();
}

export function listDeclinedJoins(database: Database, userId: string, now: Instant): Promise<DeclinedJoin[]> {
  return database
    .selectFrom('memberships')
    .innerJoin('communities', 'communities.id', 'memberships.communityId')
    .select(['communityId', 'name as communityName'])
    .where('userId', '=', userId)
    .where('declinedAt', '>', subDays(now, DECLINE_DISPLAY_DAYS).toISOString())
    .orderBy('declinedAt')
    .execute();
}
