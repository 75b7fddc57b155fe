import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { POOL_SIZE } from '../../src/db/connection-shares';
import { createSchedulerContext, runScheduledJobs } from '../../src/jobs/schedule';
import { createCommunity, createTestServer, createUnit, getBalanceCents, setClock } from '../support';

const COMMUNITY_COUNT = POOL_SIZE + 1;

test('posts dues and late fees within its share for more communities than the pool has connections', async () => {
  const server = await createTestServer({ now: '2027-03-10T17:00:00Z' });
  const units = await Promise.all(
    range(COMMUNITY_COUNT).map(async () =>
      createUnit(await createCommunity(server, { lateFeeCents: 2500, gracePeriodDays: 15 }), {
        duesCents: 20000,
      }),
    ),
  );

  for (const now of ['2027-04-01T17:00:00Z', '2027-04-17T17:00:00Z']) {
    setClock(server, now);
    await runScheduledJobs(createSchedulerContext(server.context));
  }

  const balances = await Promise.all(units.map((unit) => getBalanceCents(unit)));
  expect(balances).toEqual(Array(COMMUNITY_COUNT).fill(22500));
});
