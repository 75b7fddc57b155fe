import type { Context } from '../../../context';

/** Deletes expired tokens, e-mailed codes and rate-limit windows, and sessions with no refresh token left. */
export async function deleteExpiredTokens({ database, clock }: Context): Promise<void> {
  const now = clock.getNow();
  await database.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('refreshTokens').where('expiresAt', '<=', now).execute();
  await database
    .deleteFrom('sessions')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('refreshTokens').whereRef('sessionId', '=', 'sessions.id'))),
    )
    .execute();
}
