import type { EndpointRequest, endpoints } from '@hoa/contract';
import type { AuthenticatedUser, Context } from '../../../context';
import { UnauthorizedError, ValidationError } from '../../../errors';
import { hashPassword, verifyPassword } from './password-hashing';
import { limitAttempts } from './rate-limits';
import { getSessionState } from './sessions';
import { lockUser } from './users';

const PASSWORD_ATTEMPTS_PER_USER = 10;

function limitPasswordAttempts(context: Context, userId: string): Promise<void> {
  return limitAttempts(context, `password-change:${userId}`, PASSWORD_ATTEMPTS_PER_USER);
}

/** Throws an error for the field `password` unless it is the current password of `userId`. */
export async function assertCurrentPassword(
  context: Context,
  userId: string,
  password: string,
): Promise<void> {
  await limitPasswordAttempts(context, userId);
  const { passwordHash } = await context.database
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new UnauthorizedError());
  if (passwordHash === null || !(await verifyPassword(passwordHash, password))) {
    throw new ValidationError({ password: "That isn't your password." });
  }
}

/** Also revokes the user's other sessions. */
export async function setPassword(
  context: Context,
  { userId, sessionId }: AuthenticatedUser,
  { password, currentPassword }: EndpointRequest<typeof endpoints.setPassword>,
): Promise<void> {
  await limitPasswordAttempts(context, userId);
  const passwordHash = await hashPassword(password);
  await context.database.transaction().execute(async (transaction) => {
    const { passwordHash: currentHash } = await lockUser(transaction, userId);
    // Read under the lock, so that a session revoked by a first verification cannot set the password.
    const { canResetPassword } = await getSessionState(transaction, sessionId, context.clock.getNow());
    if (!canResetPassword && currentHash !== null && !(await verifyPassword(currentHash, currentPassword))) {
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
