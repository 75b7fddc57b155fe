import type { Member } from '../../context';
import type { Audience } from '../notifications';
import type { RequestRecord } from './access';

/** The board hears of what the household does, and the household of what the board does. */
export function getAudience(author: Member, { ownershipId, createdBy }: RequestRecord): Audience {
  if (ownershipId === null || author.role === 'resident') {
    return { type: 'board' };
  }
  const isOwnRequest = createdBy === author.userId && author.ownershipIds.includes(ownershipId);
  return isOwnRequest ? { type: 'board' } : { type: 'ownership', ownershipId };
}
