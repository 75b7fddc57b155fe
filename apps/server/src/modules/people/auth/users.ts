import { FORMER_MEMBER_NAME, type Instant, type User } from '@hoa/contract';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Database, Transaction } from '../../../db/connection';
import type { Users } from '../../../db/schema';
import { ConflictError, UnauthorizedError } from '../../../errors';

const UNIQUE_EMAIL_CONSTRAINT = 'users_email_key';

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

/** Like `lockUser`. Returns undefined when no user has `email` once the lock is held. */
export async function lockUserByEmail(transaction: Transaction, email: string): Promise<string | undefined> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .forUpdate()
    .executeTakeFirst();
  return user?.id;
}

export async function updateUserName(database: Database, userId: string, name: string): Promise<User> {
  await database.updateTable('users').set({ name }).where('id', '=', userId).execute();
  return getUser(database, userId);
}

export async function findUserIdByEmail(database: Database, email: string): Promise<string | undefined> {
  const user = await database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  return user?.id;
}

export function createEmailInUseError(): ConflictError {
  const message = 'Another account has this e-mail. If it is yours, sign in to it and delete it first.';
  return new ConflictError('email_in_use', message, 'email');
}

/** Gives `user` the verified address `email`, and ends the links and codes that were sent to either address. */
export async function setUserEmail(
  transaction: Transaction,
  user: User,
  email: string,
  now: Instant,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ email, emailVerifiedAt: now })
    .where('id', '=', user.id)
    .execute()
    .catch((error: unknown) => {
      const isEmailInUse = error instanceof pg.DatabaseError && error.constraint === UNIQUE_EMAIL_CONSTRAINT;
      throw isEmailInUse ? createEmailInUseError() : error;
    });
  await transaction.deleteFrom('emailCodes').where('email', 'in', [user.email, email]).execute();
}

/** Foreign keys delete the user's sessions, device tokens and memberships, and clear them as an author. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}

/** The name of the user in `userIdColumn`, or "Former member" once that account is deleted. */
export function selectAuthorName(userIdColumn: string): RawBuilder<string> {
  return sql`coalesce(
    (select authors.name from users as authors where authors.id = ${sql.ref(userIdColumn)}),
    ${FORMER_MEMBER_NAME}
  )`;
}
