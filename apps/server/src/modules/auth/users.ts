import { FORMER_MEMBER_NAME, type User } from '@hoa/contract';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../db/connection';
import type { Users } from '../../db/schema';
import { ConflictError, UnauthorizedError } from '../../errors';

export async function getUser(database: Database, userId: string): Promise<User> {
  const { emailVerifiedAt, passwordHash, ...user } = await database
    .selectFrom('users')
    .select(['id', 'name', 'email', 'emailVerifiedAt', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, isEmailVerified: emailVerifiedAt !== null, hasPassword: passwordHash !== null };
}

/** Returns the id of the new user. */
export async function insertUser(database: Database, user: Insertable<Users>): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError('email_in_use', 'This e-mail already has an account. Sign in instead.', 'email'),
    );
  return id;
}

/** Until the transaction ends, nothing can change the user or add a row that refers to them. */
export function lockUser(transaction: Transaction, userId: string): Promise<{ passwordHash: string | null }> {
  return transaction
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new UnauthorizedError());
}

export async function renameUser(database: Database, userId: string, name: string): Promise<User> {
  await database.updateTable('users').set({ name }).where('id', '=', userId).execute();
  return getUser(database, userId);
}

/** Foreign keys delete the user's sessions, device tokens and memberships, and clear them as an author. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}

/** The name of the user in `userIdColumn`, or "Former member" once that account is deleted. */
export function selectAuthorName(userIdColumn: string): RawBuilder<string> {
  return sql`coalesce(
    (select authors.name from users as authors where authors.id = ${sql.ref(userIdColumn)}),
    ${sql.lit(FORMER_MEMBER_NAME)}
  )`;
}
