import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { mapInSlices } from '../../src/concurrency/slices';

function blockThread(durationMs) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

test('maps a long list in order', async () => {
  const results = await mapInSlices(range(1000), (number) => 2 * number);

  expect(results).toEqual(range(0, 2000, 2));
});

test('runs other work between the slow items of a short list', async () => {
  const steps = [];
  setImmediate(() => steps.push('other work'));

  await mapInSlices(['first', 'second'], (item) => {
    steps.push(item);
    blockThread(5);
  });

  expect(steps.at(-1)).toBe('second');
  expect(steps).toContain('other work');
});
