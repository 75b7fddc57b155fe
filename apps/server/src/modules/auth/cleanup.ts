import type { Context } from '../../context';

/** Deletes expired refresh tokens and rate-limit windows, and the sessions that have no refresh token left. */
export async function deleteExpiredTokens({ database, clock }: Context): Promise<void> {
  const now = clock.getNow();
  await database.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('refreshTokens').where('expiresAt', '<=', now).execute();
  await database
    .deleteFrom('sessions')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('refreshTokens').whereRef('sessionId', '=', 'sessions.id'))),
    )
    .execute();
}
