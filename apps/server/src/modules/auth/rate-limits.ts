import { addSecondsToInstant } from '@hoa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { HttpError } from '../../errors';
import { hashToken } from './tokens';

/** High enough for a room of neighbors who sign up over the clubhouse's Wi-Fi. */
export const ATTEMPTS_PER_ADDRESS = 100;
const WINDOW_MINUTES = 15;

/** Counts one attempt at `key` and throws a 429 past `maxAttemptCount`. All processes share the count. */
export async function limitAttempts(context: Context, key: string, maxAttemptCount: number): Promise<void> {
  const now = context.clock.getNow();
  const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
  const { attemptCount } = await context.database
    .insertInto('rateLimits')
    .values({
      keyHash: hashToken(key),
      attemptCount: 1,
      expiresAt: addSecondsToInstant(now, WINDOW_MINUTES * 60),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isWindowOpen} then rate_limits.attempt_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  if (attemptCount > maxAttemptCount) {
    throw new HttpError(429, 'rate_limited', `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again.`);
  }
}

export function limitAttemptsByAddress(context: Context, action: string, ipAddress: string): Promise<void> {
  return limitAttempts(context, `${action}:${ipAddress}`, context.settings.attemptsPerAddress);
}

export async function resetAttempts(database: Database, key: string): Promise<void> {
  await database.deleteFrom('rateLimits').where('keyHash', '=', hashToken(key)).execute();
}
