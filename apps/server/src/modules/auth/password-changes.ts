import type { EndpointRequest, endpoints, Instant } from '@hoa/contract';
import type { AuthenticatedUser, Context } from '../../context';
import type { Database } from '../../db/connection';
import { UnauthorizedError, ValidationError } from '../../errors';
import { hashPassword, verifyPassword } from './password-hashing';
import { limitAttempts } from './rate-limits';
import { lockUser } from './users';

const PASSWORD_CHANGES_PER_USER = 10;

/** True while a recent link sign-in lets the session set a password without the current one. */
export async function canResetPassword(
  database: Database,
  sessionId: string,
  now: Instant,
): Promise<boolean> {
  const { passwordResetExpiresAt } = await database
    .selectFrom('sessions')
    .select('passwordResetExpiresAt')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new UnauthorizedError());
  return passwordResetExpiresAt !== null && passwordResetExpiresAt > now;
}

/** Also revokes the user's other sessions. */
export async function setPassword(
  context: Context,
  { userId, sessionId }: AuthenticatedUser,
  { password, currentPassword }: EndpointRequest<typeof endpoints.setPassword>,
): Promise<void> {
  await limitAttempts(context, `password-change:${userId}`, PASSWORD_CHANGES_PER_USER);
  const passwordHash = await hashPassword(password);
  await context.database.transaction().execute(async (transaction) => {
    const { passwordHash: currentHash } = await lockUser(transaction, userId);
    // Read under the lock, so that a session revoked by a first verification cannot set the password.
    const isReset = await canResetPassword(transaction, sessionId, context.clock.getNow());
    if (!isReset && currentHash !== null && !(await verifyPassword(currentHash, currentPassword))) {
      throw new ValidationError({ currentPassword: "That isn't your current password." });
    }
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await transaction
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', sessionId)
      .execute();
    await transaction
      .updateTable('sessions')
      .set({ passwordResetExpiresAt: null })
      .where('id', '=', sessionId)
      .execute();
  });
}
