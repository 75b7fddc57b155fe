import { getCalendarDate, type Instant, type User } from '@hoa/contract';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { NotFoundError } from '../../../errors';
import { getUser } from '../auth';
import { isCurrentOwnership, lockCommunity } from '../communities';

/** A user and the unit that they want to join. As an `Actor`, it attributes changes to that user. */
export interface JoinAttempt extends Actor {
  userId: string;
  user: User;
  communityName: string;
  unitId: string;
  unitLabel: string;
  ownershipId: string;
}

/** Takes the community lock, which serializes joins, their decisions, removals and archiving. */
export async function lockJoinAttempt(
  transaction: Transaction,
  { communityId, userId, unitId }: Pick<JoinAttempt, 'communityId' | 'userId' | 'unitId'>,
  now: Instant,
): Promise<JoinAttempt> {
  const { name: communityName, timeZone } = await lockCommunity(transaction, communityId);
  const ownership = await transaction
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'units.communityId')
    .select(['ownerships.id as ownershipId', 'unitId', 'label as unitLabel'])
    .where('units.communityId', '=', communityId)
    .where('unitId', '=', unitId)
    .where(isCurrentOwnership)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const user = await getUser(transaction, userId);
  return {
    ...ownership,
    communityId,
    communityName,
    userId,
    user,
    now,
    today: getCalendarDate(now, timeZone),
  };
}
