import { expect, test } from 'vitest';
import { splitCents } from '../src';

test.each([
  [10000, [1, 1, 1], [3334, 3333, 3333]],
  [100, [1, 2, 0], [33, 67, 0]],
  [99_999_999, [999_999_999_999, 1], [99_999_999, 0]],
])('splits %i cents by the weights %j into %j', (totalCents, weights, expectedParts) => {
  expect(splitCents(totalCents, weights)).toEqual(expectedParts);
});
