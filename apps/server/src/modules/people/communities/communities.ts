import { randomInt, randomUUID } from 'node:crypto';
import {
  getCalendarDate,
  getFirstDueDateAfter,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type CalendarDate,
  type Community,
  type EndpointRequest,
  type endpoints,
} from '@hoa/contract';
import { sql } from 'kysely';
import pg from 'pg';
import type { Actor, AuthenticatedUser, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertRetryUnedited, createIdConflictError } from '../../../db/idempotency';
import { ValidationError } from '../../../errors';

const INVALID_PARAMETER_VALUE = '22023';

/** Node accepts legacy names that PostgreSQL may lack. One such name would fail the jobs' queries for everyone. */
export async function assertTimeZoneSupported(database: Database, timeZone: string): Promise<void> {
  try {
    await sql`select timestamptz 'epoch' at time zone ${timeZone}::text`.execute(database);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE) {
      throw new ValidationError({ timeZone: "We can't use that time zone. Choose another." });
    }
    throw error;
  }
}

export function generateInviteCode(): string {
  const pickCharacter = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export function getCommunity(database: Database, communityId: string): Promise<Community> {
  return database
    .selectFrom('communities')
    .selectAll()
    .where('id', '=', communityId)
    .executeTakeFirstOrThrow();
}

/** Where replies to the community's e-mails go. It can be a board member's own address, so no page may show it. */
export async function findReplyAddress(
  database: Database,
  { id, contactEmail }: Community,
): Promise<string | undefined> {
  if (contactEmail !== null) {
    return contactEmail;
  }
  const boardMember = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('email')
    .where((builder) => builder.and({ communityId: id, role: 'board', status: 'active' }))
    // An unverified address can be mistyped, so it comes last.
    .orderBy(({ eb }) => eb('emailVerifiedAt', 'is', null))
    .orderBy('isFounder', 'desc')
    .orderBy('memberships.createdAt')
    .limit(1)
    .executeTakeFirst();
  return boardMember?.email;
}

/** Serializes changes to settings, roles and the set of units. Take this lock before any ownership lock. */
export function lockCommunity(transaction: Transaction, communityId: string): Promise<Community> {
  return transaction
    .selectFrom('communities')
    .selectAll()
    .where('id', '=', communityId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Locks each community in which `userId` has a membership, ended ones included. The id order prevents a deadlock. */
export function lockCommunitiesOfUser(transaction: Transaction, userId: string): Promise<Community[]> {
  const communityIds = transaction
    .selectFrom('memberships')
    .select('communityId')
    .where('userId', '=', userId);
  return transaction
    .selectFrom('communities')
    .selectAll()
    .where('id', 'in', communityIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function createCommunity(
  { database, clock }: Context,
  user: AuthenticatedUser,
  { id = randomUUID(), ...settings }: EndpointRequest<typeof endpoints.createCommunity>,
): Promise<Community> {
  const { userId } = user;
  const createdAt = clock.getNow();
  const nextDueDate = getFirstDueDateAfter(getCalendarDate(createdAt, settings.timeZone), settings.dueDay);
  return database.transaction().execute(async (transaction) => {
    await assertTimeZoneSupported(transaction, settings.timeZone);
    const community = await transaction
      .insertInto('communities')
      .values({
        id,
        ...settings,
        nextDueDate,
        inviteCode: generateInviteCode(),
        createdBy: userId,
        founderId: userId,
        createdAt,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (community === undefined) {
      const foundedCommunity = await getFoundedCommunity(transaction, id, userId);
      assertRetryUnedited(user);
      return foundedCommunity;
    }
    await transaction
      .insertInto('memberships')
      .values({ communityId: id, userId, role: 'board', status: 'active', isFounder: true, createdAt })
      .execute();
    return community;
  });
}

/** Answers a repeated create. The result holds the invite code, so the founder must still be on the board. */
function getFoundedCommunity(database: Database, communityId: string, userId: string): Promise<Community> {
  return database
    .selectFrom('communities')
    .innerJoin('memberships', 'memberships.communityId', 'communities.id')
    .selectAll('communities')
    .where((builder) =>
      builder.and({ communityId, userId, isFounder: true, role: 'board', status: 'active' }),
    )
    .executeTakeFirstOrThrow(createIdConflictError);
}

/** Stops billing and the invite code, and ends the memberships that are still pending. */
export async function markCommunityArchived(
  transaction: Transaction,
  { communityId, now }: Actor,
): Promise<void> {
  await transaction
    .updateTable('communities')
    .set({ archivedAt: now })
    .where('id', '=', communityId)
    .execute();
  await transaction
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where('communityId', '=', communityId)
    .execute();
}

export async function setNextDueDate(
  transaction: Transaction,
  communityId: string,
  nextDueDate: CalendarDate,
): Promise<void> {
  await transaction.updateTable('communities').set({ nextDueDate }).where('id', '=', communityId).execute();
}

/** Returns the next value of a gapless per-community sequence that starts at 1. */
export async function getNextNumber(
  transaction: Transaction,
  communityId: string,
  name: 'receipt' | 'letter',
): Promise<number> {
  const { value } = await transaction
    .insertInto('communityCounters')
    .values({ communityId, name, value: 1 })
    .onConflict((conflict) =>
      conflict.columns(['communityId', 'name']).doUpdateSet({ value: sql`community_counters.value + 1` }),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
