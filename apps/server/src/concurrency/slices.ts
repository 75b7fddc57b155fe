import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';

/** Formatting or serializing this many rows takes a few milliseconds. */
export const SLICE_LENGTH = 250;

/** Like `items.map`, but other requests run before, during and after the work on a long list. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  if (items.length <= SLICE_LENGTH) {
    return items.map((item) => mapItem(item));
  }
  const results: Result[] = [];
  await setImmediate();
  for (const slice of chunk(items, SLICE_LENGTH)) {
    results.push(...slice.map((item) => mapItem(item)));
    await setImmediate();
  }
  return results;
}
