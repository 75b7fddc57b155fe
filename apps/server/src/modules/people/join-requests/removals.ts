import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../../db/connection';

interface MemberKey {
  communityId: string;
  userId: string;
}

function hashEmail(email: string | RawBuilder<string>): RawBuilder<Buffer> {
  return sql`sha256(convert_to(${email}, 'UTF8'))`;
}

function selectEmailHash(userId: string | RawBuilder<string>): RawBuilder<Buffer> {
  return sql`(select ${hashEmail(sql.ref('email'))} from users as hashed where hashed.id = ${userId})`;
}

/** True when the board removed an account with this user's address and has not approved it since. */
export function selectWasRemoved(
  communityId: string,
  userId: string | RawBuilder<string>,
): RawBuilder<boolean> {
  return sql`exists (
    select from member_removals where community_id = ${communityId} and email_hash = ${selectEmailHash(userId)}
  )`;
}

/** Makes every later join with this user's address wait for the board. */
export async function recordRemoval(
  transaction: Transaction,
  { communityId, userId }: MemberKey,
): Promise<void> {
  await transaction
    .insertInto('memberRemovals')
    .values({ communityId, emailHash: selectEmailHash(userId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The removals of `oldEmail` stay too, because a roster may still list that address. */
export async function copyRemovals(
  transaction: Transaction,
  oldEmail: string,
  newEmail: string,
): Promise<void> {
  const removals = transaction
    .selectFrom('memberRemovals')
    .select(['communityId', hashEmail(newEmail).as('emailHash')])
    .where('emailHash', '=', hashEmail(oldEmail));
  await transaction
    .insertInto('memberRemovals')
    .columns(['communityId', 'emailHash'])
    .expression(removals)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns true when there was a removal. */
export async function deleteRemoval(
  transaction: Transaction,
  { communityId, userId }: MemberKey,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('memberRemovals')
    .where('communityId', '=', communityId)
    .where('emailHash', '=', selectEmailHash(userId))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
