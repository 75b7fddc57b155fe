import type { EndpointRequest, endpoints, Session } from '@hoa/contract';
import type { Context } from '../../../context';
import { UnauthorizedError } from '../../../errors';
import { hashPassword, verifyPassword } from './password-hashing';
import { limitAttempts, limitAttemptsByAddress, resetAttempts } from './rate-limits';
import { createSession } from './sessions';
import { insertUser, lockUser } from './users';

const SIGN_IN_ATTEMPTS_PER_EMAIL = 10;

export async function signUp(
  context: Context,
  { name, email, password }: EndpointRequest<typeof endpoints.signUp>,
  ipAddress: string,
): Promise<Session> {
  await limitAttemptsByAddress(context, 'sign-up', ipAddress);
  const passwordHash = await hashPassword(password);
  return context.database.transaction().execute(async (transaction) => {
    const userId = await insertUser(transaction, {
      name,
      email,
      passwordHash,
      createdAt: context.clock.getNow(),
    });
    return createSession(transaction, context, userId);
  });
}

async function isPasswordCorrect(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash === null) {
    // Hashing takes as long as verifying, so the response time does not reveal that there is no password.
    await hashPassword(password);
    return false;
  }
  return verifyPassword(passwordHash, password);
}

function createCredentialsError(): UnauthorizedError {
  return new UnauthorizedError('invalid_credentials', "That e-mail and password don't match.");
}

export async function signIn(
  context: Context,
  { email, password }: EndpointRequest<typeof endpoints.signIn>,
  ipAddress: string,
): Promise<Session> {
  const rateLimitKey = `sign-in:${email}`;
  await limitAttemptsByAddress(context, 'sign-in', ipAddress);
  await limitAttempts(context, rateLimitKey, SIGN_IN_ATTEMPTS_PER_EMAIL);
  const user = await context.database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isPasswordCorrect(user?.passwordHash ?? null, password)) || user === undefined) {
    throw createCredentialsError();
  }
  return context.database.transaction().execute(async (transaction) => {
    // The password may have been revoked while it was being verified.
    if ((await lockUser(transaction, user.id)).passwordHash !== user.passwordHash) {
      throw createCredentialsError();
    }
    await resetAttempts(transaction, rateLimitKey);
    return createSession(transaction, context, user.id);
  });
}
