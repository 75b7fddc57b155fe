import { setImmediate } from 'node:timers/promises';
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

test('starts an entry only after the previous one of its community has ended', async () => {
  const steps = [];

  await runForCommunities(context, [communities[0], communities[0]], async () => {
    steps.push('start');
    await setImmediate();
    steps.push('end');
  });

  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});
