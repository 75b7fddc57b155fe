import { expect, test } from 'vitest';
import { seedDemo } from '../../dev/seed';
import { createTestServer, getBalanceCents } from '../support';

const SEED_TIMEOUT_MS = 300_000;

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
