import { Semaphore } from 'es-toolkit';
import { HttpError } from '../errors';

interface LimiterOptions {
  maxCount: number;
  maxCountPerKey: number;
  /** How long a caller waits before it gets `createBusyError()`. */
  timeoutMs: number;
}

export type Release = () => void;

/** Bounds concurrent work, in all and for each key. A key is usually a community's id. */
interface Limiter {
  /** The caller must call the result exactly once. */
  acquirePermit(key: string): Promise<Release>;
  runWithPermit<Result>(key: string, runWork: () => Promise<Result>): Promise<Result>;
}

/** Bounds how much of a resource the unfinished work of each key holds. */
interface Quota {
  /** Throws `createBusyError()` when the key's other work already holds the maximum. */
  acquireAmount(key: string, amount: number): Release;
  runWithAmount<Result>(key: string, amount: number, runWork: () => Promise<Result>): Promise<Result>;
}

function createBusyError(): HttpError {
  return new HttpError(503, 'server_busy', 'HOA Board is busy with earlier work. Try again in a moment.');
}

/** A caller joins the shared queue only once its key has room, so a key's backlog delays nobody else. */
export function createLimiter({ maxCount, maxCountPerKey, timeoutMs }: LimiterOptions): Limiter {
  const sharedSemaphore = new Semaphore(maxCount);
  const queuesByKey = new Map<string, { semaphore: Semaphore; callerCount: number }>();

  async function waitForPermit(key: string): Promise<Release> {
    const queue = queuesByKey.get(key) ?? { semaphore: new Semaphore(maxCountPerKey), callerCount: 0 };
    queuesByKey.set(key, queue);
    queue.callerCount += 1;
    await queue.semaphore.acquire();
    await sharedSemaphore.acquire();
    return () => {
      sharedSemaphore.release();
      queue.semaphore.release();
      queue.callerCount -= 1;
      if (queue.callerCount === 0) {
        queuesByKey.delete(key);
      }
    };
  }

  function acquirePermit(key: string): Promise<Release> {
    const permit = waitForPermit(key);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(createBusyError());
        void permit.then((release) => release());
      }, timeoutMs);
      void permit.then((release) => {
        clearTimeout(timer);
        resolve(release);
      });
    });
  }

  return {
    acquirePermit,
    async runWithPermit(key, runWork) {
      const release = await acquirePermit(key);
      try {
        return await runWork();
      } finally {
        release();
      }
    },
  };
}

export function createQuota(maxAmountPerKey: number): Quota {
  const amountsByKey = new Map<string, number>();

  function addAmount(key: string, amount: number): void {
    const totalAmount = (amountsByKey.get(key) ?? 0) + amount;
    if (totalAmount === 0) {
      amountsByKey.delete(key);
    } else {
      amountsByKey.set(key, totalAmount);
    }
  }

  function acquireAmount(key: string, amount: number): Release {
    if ((amountsByKey.get(key) ?? 0) >= maxAmountPerKey) {
      throw createBusyError();
    }
    addAmount(key, amount);
    return () => addAmount(key, -amount);
  }

  return {
    acquireAmount,
    async runWithAmount(key, amount, runWork) {
      const release = acquireAmount(key, amount);
      try {
        return await runWork();
      } finally {
        release();
      }
    },
  };
}
