import {
  endpoints,
  formatDate,
  isSameText,
  USUAL_OFFICES,
  type Board,
  type BoardMember,
  type EndpointRequest,
} from '@hoa/contract';
import { sortBy } from 'es-toolkit';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  getBoardMember,
  getCommunity,
  lockCommunity,
  selectBoardMembers,
  setMembershipOffice,
} from '../communities';

/** Usual offices come first, in their order, then other offices, then members without one. */
function getOfficeRank({ office }: BoardMember): number {
  if (office === '') {
    return Infinity;
  }
  const index = USUAL_OFFICES.findIndex((usualOffice) => isSameText(usualOffice, office.replace('-', ' ')));
  return index === -1 ? USUAL_OFFICES.length : index;
}

export async function getBoard(database: Database, communityId: string): Promise<Board> {
  const [{ contactEmail, mailingAddress }, members] = await Promise.all([
    getCommunity(database, communityId),
    selectBoardMembers(database, communityId)
      .orderBy('users.normalizedName')
      .orderBy('memberships.id')
      .execute(),
  ]);
  return { members: sortBy(members, [getOfficeRank]), contactEmail, mailingAddress };
}

export function updateBoardMember(
  database: Database,
  member: Member,
  membershipId: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateBoardMember>,
): Promise<void> {
  const { office, termEndsOn } = changes;
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    const { name, ...previous } = await getBoardMember(transaction, member.communityId, membershipId);
    await assertNoEditConflict(transaction, 'memberships', { id: membershipId, baseRevision, changes });
    await setMembershipOffice(transaction, membershipId, changes);
    if (office !== previous.office) {
      await recordAuditEvent(
        transaction,
        member,
        'members',
        `Set the office of ${name} to ${office || 'none'}`,
        { type: 'board' },
      );
    }
    if (termEndsOn !== previous.termEndsOn) {
      const dateText = termEndsOn === null ? 'no date' : formatDate(termEndsOn, 'medium');
      await recordAuditEvent(
        transaction,
        member,
        'members',
        `Set the end of the term of ${name} to ${dateText}`,
        { type: 'board' },
      );
    }
  });
}
