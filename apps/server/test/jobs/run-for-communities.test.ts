import { expect, test, vi } from 'vitest';
import { runForCommunities } from '../../src/jobs/run-for-communities';
import { createLogger } from '../../src/logger';

const context = { clock: { getNow: () => '2027-03-01T02:00:00.000Z' }, logger: createLogger('silent') };
const communities = [
  { id: 'denver', timeZone: 'America/Denver' },
  { id: 'guam', timeZone: 'Pacific/Guam' },
];

test('gives each community its own local date', async () => {
  const processCommunity = vi.fn();

  await runForCommunities(context, communities, processCommunity);

  expect(processCommunity.mock.calls.map(([actor]) => actor.today)).toEqual(['2027-02-28', '2027-03-01']);
});

test('continues after one community fails', async () => {
  const processCommunity = vi.fn().mockRejectedValueOnce(new Error('Injected failure'));

  await runForCommunities(context, communities, processCommunity);

  expect(processCommunity).toHaveBeenCalledTimes(2);
});
