import { expect, test } from 'vitest';
import { createLimiter, createQuota } from '../../src/concurrency/limiter';

const ONE_AT_A_TIME = { maxCount: 1, maxCountPerKey: 1, timeoutMs: 10_000 };

const failWork = () => Promise.reject(new Error('Work failed'));

test('gives keys their turns alternately', async () => {
  const limiter = createLimiter(ONE_AT_A_TIME);
  const startedKeys = [];

  await Promise.all(
    ['a', 'a', 'a', 'b', 'b', 'c'].map((key) =>
      limiter.runWithPermit(key, async () => startedKeys.push(key)),
    ),
  );

  expect(startedKeys).toEqual(['a', 'b', 'c', 'a', 'b', 'a']);
});

test('releases the permit of work that fails', async () => {
  const limiter = createLimiter(ONE_AT_A_TIME);
  await Promise.allSettled([limiter.runWithPermit('a', failWork)]);

  expect(await limiter.runWithPermit('a', async () => 'done')).toBe('done');
});

test('refuses a caller that waits past the timeout', async () => {
  const limiter = createLimiter({ ...ONE_AT_A_TIME, timeoutMs: 1 });
  await limiter.acquirePermit('a');

  await expect(limiter.acquirePermit('a')).rejects.toMatchObject({ statusCode: 503, code: 'server_busy' });
});

test('passes on the turn of a caller that has timed out', async () => {
  const limiter = createLimiter({ ...ONE_AT_A_TIME, timeoutMs: 1 });
  const release = await limiter.acquirePermit('a');
  await Promise.allSettled([limiter.acquirePermit('a')]);

  release();

  expect(await limiter.runWithPermit('a', async () => 'done')).toBe('done');
});

test('frees the quota of work that fails', async () => {
  const quota = createQuota(10);
  await Promise.allSettled([quota.runWithAmount('a', 10, failWork)]);

  expect(await quota.runWithAmount('a', 10, async () => 'done')).toBe('done');
});

test('gives each key its own quota', async () => {
  const quota = createQuota(10);

  const result = quota.runWithAmount('a', 10, () => quota.runWithAmount('b', 10, async () => 'done'));

  expect(await result).toBe('done');
});
