import { addSecondsToInstant } from '@hoa/contract';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { HttpError } from '../../../errors';
import { hashToken } from './tokens';

/** High enough for a room of neighbors who sign up over the clubhouse's Wi-Fi. */
export const ATTEMPTS_PER_ADDRESS = 100;
const WINDOW_MINUTES = 15;
/** An IPv6 subscriber can choose any address in a network of this size. */
const IPV6_PREFIX_LENGTH = 56;

/** Counts one attempt at `key` and returns the count in the current window. All processes share the count. */
export async function countAttempt(context: Context, key: string, windowMinutes: number): Promise<number> {
  const now = context.clock.getNow();
  const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
  const { attemptCount } = await context.database
    .insertInto('rateLimits')
    .values({
      keyHash: hashToken(key),
      attemptCount: 1,
      expiresAt: addSecondsToInstant(now, windowMinutes * 60),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isWindowOpen} then rate_limits.attempt_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

/** Counts one attempt at `key` and throws a 429 past `maxAttemptCount`. */
export async function limitAttempts(context: Context, key: string, maxAttemptCount: number): Promise<void> {
  if ((await countAttempt(context, key, WINDOW_MINUTES)) > maxAttemptCount) {
    throw new HttpError(429, 'rate_limited', `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again.`);
  }
}

/** Forwarded values that are not IP addresses share one key, so that varying them gains no attempts. */
function getClientKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return 'invalid';
  }
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/${IPV6_PREFIX_LENGTH}`).toString();
}

export function limitAttemptsByAddress(context: Context, action: string, ipAddress: string): Promise<void> {
  return limitAttempts(context, `${action}:${getClientKey(ipAddress)}`, context.settings.attemptsPerAddress);
}

/** Takes back one attempt at `key`, for an action that failed on the server's side. */
export async function decrementAttemptCount(database: Database, key: string): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({ attemptCount: sql`attempt_count - 1` })
    .where('keyHash', '=', hashToken(key))
    .execute();
}

export async function resetAttempts(database: Database, key: string): Promise<void> {
  await database.deleteFrom('rateLimits').where('keyHash', '=', hashToken(key)).execute();
}
