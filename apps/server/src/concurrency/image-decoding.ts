import { createLimiter } from './limiter';
import type { TaskCaller } from './task-pool';

/** sharp runs on Node's four-thread pool, which file access and password hashing also need. */
const decodingLimiter = createLimiter({ maxCount: 2, maxCountPerKey: 1, timeoutMs: 45_000 });

/** Waits for the community's turn. Read the bytes inside `decodeImage`, so that a waiting image takes no memory. */
export function runImageDecoding<Result>(
  { communityId, signal }: TaskCaller,
  decodeImage: () => Promise<Result>,
): Promise<Result> {
  return decodingLimiter.runWithPermit(communityId, () => {
    signal?.throwIfAborted();
    return decodeImage();
  });
}
