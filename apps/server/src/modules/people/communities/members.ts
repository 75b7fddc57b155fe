import {
  createTextField,
  idField,
  LIMITS,
  type CommunityMember,
  type EndpointRequest,
  type endpoints,
  type Page,
} from '@hoa/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { Database, Transaction } from '../../../db/connection';
import { createPage, decodeCursor } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';

const sortKeySchema = v.object({ name: createTextField(LIMITS.titleLength), id: idField });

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

export async function listMembers(
  database: Database,
  communityId: string,
  { cursor, limit, role }: EndpointRequest<typeof endpoints.listMembers>,
): Promise<Page<CommunityMember>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  let query = selectActiveMembers(database, communityId);
  if (role !== undefined) {
    query = query.where('role', '=', role);
  }
  if (sortKey !== undefined) {
    query = query.where(sql<SqlBool>`(users.name, memberships.id) > (${sortKey.name}, ${sortKey.id})`);
  }
  const rows = await query
    .orderBy('users.name')
    .orderBy('memberships.id')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, ({ name, id }) => ({ name, id }));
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
