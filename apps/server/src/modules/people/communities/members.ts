import {
  canDecideMatter,
  idField,
  isOwnUnit,
  OWN_MATTER_MESSAGE,
  type BoardMember,
  type CommunityMember,
  type EndpointRequest,
  type endpoints,
  type Page,
} from '@hoa/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { listPage, textKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';

export function selectActiveMembers(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'memberships' | 'users', CommunityMember> {
  return database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'userId', 'users.name', 'role', 'isFounder'])
    .where('memberships.communityId', '=', communityId)
    .where('status', '=', 'active');
}

export function getActiveMember(
  database: Database,
  communityId: string,
  membershipId: string,
): Promise<CommunityMember> {
  return selectActiveMembers(database, communityId)
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export function selectBoardMembers(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'memberships' | 'users', CommunityMember & BoardMember> {
  return selectActiveMembers(database, communityId)
    .select(['office', 'termEndsOn', 'memberships.revision'])
    .where('role', '=', 'board');
}

export function getBoardMember(
  database: Database,
  communityId: string,
  membershipId: string,
): Promise<BoardMember> {
  return selectBoardMembers(database, communityId)
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow(
      () => new ConflictError('not_on_board', 'That person is no longer on the board.'),
    );
}

export function listMembers(
  database: Database,
  communityId: string,
  { role, ...pageRequest }: EndpointRequest<typeof endpoints.listMembers>,
): Promise<Page<CommunityMember>> {
  const query = selectActiveMembers(database, communityId).where((builder) => builder.and({ role }));
  return listPage(database, query, pageRequest, {
    direction: 'asc',
    columns: { name: textKey, id: idField },
  });
}

/** Throws when `departingMember` is the only board member. The caller must hold the community lock. */
export async function assertBoardRemains(
  transaction: Transaction,
  community: { id: string; name: string },
  departingMember: CommunityMember,
): Promise<void> {
  const message = `${community.name} needs at least one board member. Promote someone else to the board first.`;
  await selectActiveMembers(transaction, community.id)
    .where('role', '=', 'board')
    .where('memberships.id', '!=', departingMember.id)
    .limit(1)
    .executeTakeFirstOrThrow(() => new ConflictError('last_board_member', message));
}

async function hasBoardMemberFromOtherUnit(
  database: Database,
  communityId: string,
  ownershipId: string,
): Promise<boolean> {
  const isFromOtherUnit = sql<boolean>`not exists (
    select from residents where membership_id = memberships.id and ownership_id = ${ownershipId}
  )`;
  const otherMember = await selectActiveMembers(database, communityId)
    .where('role', '=', 'board')
    .where(isFromOtherUnit)
    .limit(1)
    .executeTakeFirst();
  return otherMember !== undefined;
}

/** Applies `canDecideMatter` to a matter of `ownershipId`. It runs a query only for the member's own unit. */
export async function canMemberDecideMatter(
  database: Database,
  member: Member,
  ownershipId: string,
): Promise<boolean> {
  const isOwnMatter = isOwnUnit(member, ownershipId);
  return canDecideMatter(member, {
    isOwnUnit: isOwnMatter,
    hasBoardMemberFromOtherUnit:
      isOwnMatter && (await hasBoardMemberFromOtherUnit(database, member.communityId, ownershipId)),
  });
}

export async function assertCanDecideMatter(
  database: Database,
  member: Member,
  ownershipId: string,
): Promise<void> {
  if (!(await canMemberDecideMatter(database, member, ownershipId))) {
    throw new ConflictError('own_matter', OWN_MATTER_MESSAGE);
  }
}
