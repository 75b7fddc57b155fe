import { addSecondsToInstant, type Instant, type Session } from '@hoa/contract';
import type { Insertable } from 'kysely';
import type { AuthenticatedUser, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { Sessions } from '../../../db/schema';
import { UnauthorizedError } from '../../../errors';
import { generateToken, hashToken, signToken, verifySignedToken } from './tokens';
import { getUser } from './users';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const REFRESH_TOKEN_LIFETIME_SECONDS = 90 * 24 * 60 * 60;
/** A rotated refresh token stays valid this long, so that a client whose response was lost can retry. */
const ROTATION_GRACE_SECONDS = 2 * 60;
const ACCESS_TOKEN_PURPOSE = 'access';

export async function issueTokens(
  transaction: Transaction,
  context: Context,
  user: AuthenticatedUser,
): Promise<Session> {
  const refreshToken = generateToken();
  await transaction
    .insertInto('refreshTokens')
    .values({
      tokenHash: hashToken(refreshToken),
      sessionId: user.sessionId,
      expiresAt: addSecondsToInstant(context.clock.getNow(), REFRESH_TOKEN_LIFETIME_SECONDS),
    })
    .execute();
  const accessToken = signToken(context, {
    purpose: ACCESS_TOKEN_PURPOSE,
    subject: user.sessionId,
    lifetimeSeconds: context.settings.accessTokenLifetimeSeconds,
  });
  return { accessToken, refreshToken, user: await getUser(transaction, user.userId) };
}

export function insertSession(
  transaction: Transaction,
  session: Insertable<Sessions>,
): Promise<AuthenticatedUser> {
  return transaction
    .insertInto('sessions')
    .values(session)
    .returning(['id as sessionId', 'userId'])
    .executeTakeFirstOrThrow();
}

export async function createSession(
  transaction: Transaction,
  context: Context,
  userId: string,
): Promise<Session> {
  const user = await insertSession(transaction, { userId, createdAt: context.clock.getNow() });
  return issueTokens(transaction, context, user);
}

/**
 * The first use of `refreshToken` rotates every token of its session. A repeat rotates none, because the client may
 * keep the successor from either response.
 */
async function rotateTokens(transaction: Transaction, refreshToken: string, now: Instant): Promise<void> {
  const sessionOfUnusedToken = transaction
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashToken(refreshToken))
    .where('rotatedAt', 'is', null);
  await transaction
    .updateTable('refreshTokens')
    .set({ rotatedAt: now })
    .where('sessionId', '=', sessionOfUnusedToken)
    .where('rotatedAt', 'is', null)
    .execute();
}

/** A rotated token that is used after its grace period may be a stolen copy, so it revokes its session. */
export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const now = context.clock.getNow();
  const graceStart = addSecondsToInstant(now, -ROTATION_GRACE_SECONDS);
  const session = await context.database.transaction().execute(async (transaction) => {
    const { rotatedAt, ...user } = await transaction
      .selectFrom('refreshTokens')
      .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
      .select(['sessionId', 'userId', 'rotatedAt'])
      .where('tokenHash', '=', hashToken(refreshToken))
      .where('expiresAt', '>', now)
      .forNoKeyUpdate('sessions')
      .executeTakeFirstOrThrow(() => new UnauthorizedError());
    if (rotatedAt !== null && rotatedAt <= graceStart) {
      await revokeSession(transaction, refreshToken);
      return undefined;
    }
    await rotateTokens(transaction, refreshToken, now);
    return issueTokens(transaction, context, user);
  });
  if (session === undefined) {
    throw new UnauthorizedError();
  }
  return session;
}

export async function revokeSession(database: Database, refreshToken: string): Promise<void> {
  await database
    .deleteFrom('sessions')
    .using('refreshTokens')
    .whereRef('sessions.id', '=', 'refreshTokens.sessionId')
    .where('refreshTokens.tokenHash', '=', hashToken(refreshToken))
    .execute();
}

/** Returns the session id in `accessToken`. The caller must check that the session still exists. */
export function verifyAccessToken(context: Context, accessToken: string): string {
  const sessionId = verifySignedToken(context, ACCESS_TOKEN_PURPOSE, accessToken);
  if (sessionId === undefined) {
    throw new UnauthorizedError();
  }
  return sessionId;
}

export function getSessionUser(database: Database, sessionId: string): Promise<AuthenticatedUser> {
  return database
    .selectFrom('sessions')
    .select(['id as sessionId', 'userId'])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new UnauthorizedError());
}

/** `canResetPassword` is true while a recent link or code lets the session set a password without the current one. */
export async function getSessionState(
  database: Database,
  sessionId: string,
  now: Instant,
): Promise<{ canResetPassword: boolean; isLinkSession: boolean }> {
  const { passwordResetExpiresAt, isLinkSession } = await database
    .selectFrom('sessions')
    .select(['passwordResetExpiresAt', 'isLinkSession'])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new UnauthorizedError());
  return { canResetPassword: passwordResetExpiresAt !== null && passwordResetExpiresAt > now, isLinkSession };
}
