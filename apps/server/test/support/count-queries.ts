import pg from 'pg';
import { vi } from 'vitest';

export async function countQueries(runOperation) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await runOperation();
  // The job queue's background queries are not prepared statements, so they have no name.
  const queryCount = querySpy.mock.calls.filter(([query]) => query.name !== undefined).length;
  querySpy.mockRestore();
  return queryCount;
}
