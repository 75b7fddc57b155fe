import { expect, test, vi } from 'vitest';
import { seedDemo } from '../../dev/seed';
import { deleteUnfinishedDemo, seedEmptyDatabase } from '../../dev/seed/first-run';
import { createTestServer, createUser, getBalanceCents } from '../support';

const SEED_TIMEOUT_MS = 600_000;

function listUsers(server) {
  return server.context.database.selectFrom('users').select('email').execute();
}

test.each([
  ['just after midnight on a due date', '2027-03-01T05:02:00.000Z', 20000],
  ['on the last evening of a year', '2028-01-01T04:30:00.000Z', 22500],
])(
  'seeds a demo resident who owes this month %s',
  async (_description, now, expectedBalanceCents) => {
    const demo = await seedDemo(await createTestServer({ now }));

    expect(await getBalanceCents(demo.getUnit('4B'))).toBe(expectedBalanceCents);
  },
  SEED_TIMEOUT_MS,
);

test('deletes what an interrupted seed wrote', async () => {
  const server = await createTestServer();
  vi.spyOn(console, 'log').mockReturnValue();
  const transport = () => Promise.reject(new Error('Interrupted'));
  await expect(seedEmptyDatabase({ ...server, transport })).rejects.toThrow('Interrupted');

  await deleteUnfinishedDemo(server.context);

  expect(await listUsers(server)).toEqual([]);
});

test('leaves a database that is already in use as it is', async () => {
  const server = await createTestServer();
  await createUser(server, { email: 'noor@example.com' });

  await deleteUnfinishedDemo(server.context);
  await seedEmptyDatabase(server);

  expect(await listUsers(server)).toEqual([{ email: 'noor@example.com' }]);
});
