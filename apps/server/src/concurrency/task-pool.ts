import { deserialize, serialize } from 'node:v8';
import { once } from 'es-toolkit';
import { Piscina } from 'piscina';
import type { Actor, Context } from '../context';
import { HttpError } from '../errors';
import { createLimiter } from './limiter';
import type { TaskOutcome, TaskRequest } from './task-thread';

const THREAD_COUNT = 2;
const QUEUE_TIMEOUT_MS = 45_000;
const SPARE_THREAD_IDLE_TIMEOUT_MS = 60_000;

const DEFAULT_LIMITS = {
  timeoutMs: 30_000,
  heapMegabytes: 192,
  /** Stopping a task ends its thread, so a task gets about as long to finish as a new thread takes to start. */
  cancellationDelayMs: 1000,
};

/** The community whose turn a task takes, and the signal that cancels it. */
type TaskCaller = Pick<Actor, 'communityId' | 'signal'>;

/** Runs tasks on worker threads. A community runs one at a time, so another always finds a thread. */
export interface TaskPool {
  runTask(caller: TaskCaller, request: TaskRequest): Promise<Uint8Array>;
}

type TaskFunction = (...taskArguments: never[]) => unknown;

type Task<Target extends TaskFunction> = (
  context: Pick<Context, 'taskPool'>,
  caller: TaskCaller,
  ...taskArguments: Parameters<Target>
) => Promise<Awaited<ReturnType<Target>>>;

function createTaskLimitError(limit: string): HttpError {
  const message = `This is too large to process: it needs more than ${limit}. Try a smaller part of it.`;
  return new HttpError(413, 'too_large_to_process', message);
}

/** No thread starts before the first task, and an idle thread does not keep the process running. */
export function createTaskPool(limits: Partial<typeof DEFAULT_LIMITS> = {}): TaskPool {
  const { timeoutMs, heapMegabytes, cancellationDelayMs } = { ...DEFAULT_LIMITS, ...limits };
  const limiter = createLimiter({ maxCount: THREAD_COUNT, maxCountPerKey: 1, timeoutMs: QUEUE_TIMEOUT_MS });
  const getThreads = once(
    () =>
      new Piscina<TaskRequest, Uint8Array>({
        filename: new URL('task-thread-entry.js', import.meta.url).href,
        // The entry registers its own TypeScript loader, whichever one this process uses.
        execArgv: [],
        minThreads: 1,
        maxThreads: THREAD_COUNT,
        idleTimeout: SPARE_THREAD_IDLE_TIMEOUT_MS,
        resourceLimits: { maxOldGenerationSizeMb: heapMegabytes },
        // A thread that waits in `Atomics.wait` collects no garbage.
        atomics: 'disabled',
      }),
  );

  async function runOnThread(request: TaskRequest, signal: AbortSignal | undefined): Promise<Uint8Array> {
    signal?.throwIfAborted();
    const controller = new AbortController();
    const abortForTimeout = (): void => controller.abort(createTaskLimitError(`${timeoutMs / 1000} seconds`));
    const abortAfterDelay = (): void => {
      setTimeout(() => controller.abort(signal?.reason), cancellationDelayMs).unref();
    };
    const timer = setTimeout(abortForTimeout, timeoutMs);
    signal?.addEventListener('abort', abortAfterDelay);
    try {
      return await getThreads().run(request, { signal: controller.signal });
    } catch (error) {
      controller.signal.throwIfAborted();
      const isOutOfMemory =
        error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw isOutOfMemory ? createTaskLimitError(`${heapMegabytes} MB of memory`) : error;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortAfterDelay);
    }
  }

  return {
    runTask: ({ communityId, signal }, request) =>
      limiter.runWithPermit(communityId, () => runOnThread(request, signal)),
  };
}

/**
 * Returns a function that calls the export `exportName` of `moduleUrl` on a worker thread.
 * Its arguments and result must be plain data. An `HttpError` that it throws reaches the caller.
 * The thread loads all that the module imports, so the module imports no server module's `index.ts`.
 */
export function defineTask<Target extends TaskFunction>(moduleUrl: URL, exportName: string): Task<Target> {
  return async ({ taskPool }, caller, ...taskArguments): ReturnType<Task<Target>> => {
    // Unlike `postMessage`, `serialize` keeps a Buffer a Buffer.
    const request = { moduleUrl: moduleUrl.href, exportName, serializedArguments: serialize(taskArguments) };
    const outcome = deserialize(await taskPool.runTask(caller, request)) as TaskOutcome<
      Awaited<ReturnType<Target>>
    >;
    if ('error' in outcome) {
      const { statusCode, code, message, fieldErrors } = outcome.error;
      throw new HttpError(statusCode, code, message, fieldErrors);
    }
    return outcome.result;
  };
}
