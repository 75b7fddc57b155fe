import { isBoardMember } from '@hoa/contract';
import type { Member } from '../../context';
import type { Audience } from '../notifications';
import type { RequestRecord } from './access';

/** Returns the board for a change by an owner or to a common-area request, and otherwise the ownership. */
export function getAudience(author: Member, { ownershipId, createdBy }: RequestRecord): Audience {
  if (ownershipId === null || !isBoardMember(author)) {
    return { type: 'board' };
  }
  const isOwnRequest = createdBy === author.userId && author.ownershipIds.includes(ownershipId);
  return isOwnRequest ? { type: 'board' } : { type: 'ownership', ownershipId };
}
