import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds PostgreSQL's memory for plans per connection. Keep it above the server's number of SQL texts. */
const MAX_STATEMENT_COUNT = 2500;
const MAX_PARAMETER_COUNT = 50;

/** Names each SQL text, so that a connection plans it once. Most of our queries take longer to plan than to run. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    const hasCapacity = statementNames.size < MAX_STATEMENT_COUNT && parameterCount <= MAX_PARAMETER_COUNT;
    if (hasCapacity && !statementNames.has(text)) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: getStatementName(text, values.length), text, values });
      // The assertion covers the cursor overload of `query`, which Kysely calls only when given a cursor class.
      return {
        query: runQuery,
        release: (shouldDestroy) => client.release(shouldDestroy),
      } as PostgresPoolClient;
    },
  };
}
