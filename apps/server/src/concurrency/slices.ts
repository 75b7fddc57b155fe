import { setImmediate, setTimeout } from 'node:timers/promises';

/** Formatting or serializing this many rows takes a few milliseconds. */
export const SLICE_LENGTH = 250;

const SLICE_DURATION_MS = 2;
const TURN_INTERVAL_MS = 1;

/** Like `items.map`, but other requests run every `SLICE_DURATION_MS`, and before and after the work on a long list. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const isLongList = items.length > SLICE_LENGTH;
  const results: Result[] = [];
  let sliceEndMs = isLongList ? 0 : performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (performance.now() >= sliceEndMs) {
      await setImmediate();
      sliceEndMs = performance.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item));
  }
  if (isLongList) {
    await setImmediate();
  }
  return results;
}

let lastTurn = Promise.resolve();

/** Resolves for one caller every `TURN_INTERVAL_MS`, so that all callers together take a small part of the event loop. */
export function waitForTurn(): Promise<void> {
  lastTurn = lastTurn.then(() => setTimeout(TURN_INTERVAL_MS));
  return lastTurn;
}
