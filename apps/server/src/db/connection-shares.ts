import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { createLimiter, type Release } from '../concurrency/limiter';

export const POOL_SIZE = 10;
export const CONNECTION_TIMEOUT_MS = 20_000;
export const TRANSACTIONS_PER_SHARE = 3;

/** A dashboard runs six queries at once. */
const CONNECTION_LIMITS = { maxCount: POOL_SIZE, maxCountPerKey: 6, timeoutMs: CONNECTION_TIMEOUT_MS };
/** A transaction can wait long for a lock. These lower limits leave connections for reads, also the key's own. */
const TRANSACTION_LIMITS = {
  maxCount: POOL_SIZE - 2,
  maxCountPerKey: TRANSACTIONS_PER_SHARE,
  timeoutMs: CONNECTION_TIMEOUT_MS,
};

const TRANSACTION_START_PATTERN = /^(begin|start transaction)/;

/** Returns a function that gives each key a view of `pool`, through which it can hold only a share of the connections. */
export function createPoolShares(pool: PostgresPool): (key: string) => PostgresPool {
  const connectionLimiter = createLimiter(CONNECTION_LIMITS);
  const transactionLimiter = createLimiter(TRANSACTION_LIMITS);

  /** Kysely does not say what it wants a connection for, so this one connects when its first statement tells. */
  function createLazyClient(key: string): PostgresPoolClient {
    const permits: Release[] = [];
    let client: PostgresPoolClient | undefined;

    async function acquireClient(firstStatement: string): Promise<PostgresPoolClient> {
      if (TRANSACTION_START_PATTERN.test(firstStatement)) {
        permits.push(await transactionLimiter.acquirePermit(key));
      }
      permits.push(await connectionLimiter.acquirePermit(key));
      return pool.connect();
    }

    async function runQuery(text: string, values: unknown[]): Promise<unknown> {
      client ??= await acquireClient(text);
      return client.query(text, values);
    }

    // The assertion covers the cursor overload of `query`, which Kysely calls only when given a cursor class.
    return {
      query: runQuery,
      release(shouldDestroy) {
        client?.release(shouldDestroy);
        permits.forEach((release) => release());
      },
    } as PostgresPoolClient;
  }

  return (key) => ({ ...pool, connect: () => Promise.resolve(createLazyClient(key)) });
}
