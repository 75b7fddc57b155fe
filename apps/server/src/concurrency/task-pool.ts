import { deserialize, serialize } from 'node:v8';
import { Mutex, once } from 'es-toolkit';
import { Piscina } from 'piscina';
import type { Actor, Context } from '../context';
import { HttpError } from '../errors';
import { createLimiter, createQuota } from './limiter';
import type { TaskOutcome, TaskRequest } from './task-thread';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const THREAD_COUNT = 2;
const QUEUE_TIMEOUT_MS = 45_000;
const MAX_QUEUED_BYTES_PER_COMMUNITY = 32 * BYTES_PER_MEGABYTE;
/** Each thread has its own heap, so the second is used only beside a task that has run for this long. */
const SPARE_THREAD_DELAY_MS = 1000;
const SPARE_THREAD_IDLE_TIMEOUT_MS = 60_000;
const MEMORY_CHECK_INTERVAL_MS = 50;

/** These make V8 collect early. A thread that filled its heap could abort the process, so `watchTask` acts far sooner. */
const HEAP_SIZES = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1024 };

const DEFAULT_LIMITS = {
  timeoutMs: 30_000,
  /** How much the process may grow during one task. Node 20 cannot read the heap size of a busy thread. */
  addedMegabytes: 320,
  /** Stopping a task ends its thread, so a task gets about as long to finish as a new thread takes to start. */
  cancellationDelayMs: 1000,
};

/** The community whose turn a task takes, and the signal that cancels it. */
export type TaskCaller = Pick<Actor, 'communityId' | 'signal'>;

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

/** Returns a signal that aborts when the task exceeds one of `limits`, or soon after `callerSignal` does. */
function watchTask(
  { timeoutMs, addedMegabytes, cancellationDelayMs }: typeof DEFAULT_LIMITS,
  callerSignal: AbortSignal | undefined,
): { signal: AbortSignal; stopWatching: () => void } {
  const controller = new AbortController();
  const maxResidentBytes = process.memoryUsage.rss() + addedMegabytes * BYTES_PER_MEGABYTE;

  function checkMemory(): void {
    if (process.memoryUsage.rss() > maxResidentBytes) {
      controller.abort(createTaskLimitError(`${addedMegabytes} MB of memory`));
    }
  }

  function abortAfterDelay(): void {
    setTimeout(() => controller.abort(callerSignal?.reason), cancellationDelayMs).unref();
  }

  const memoryTimer = setInterval(checkMemory, MEMORY_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(
    () => controller.abort(createTaskLimitError(`${timeoutMs / 1000} seconds`)),
    timeoutMs,
  );
  callerSignal?.addEventListener('abort', abortAfterDelay);
  return {
    signal: controller.signal,
    stopWatching() {
      clearInterval(memoryTimer);
      clearTimeout(deadlineTimer);
      callerSignal?.removeEventListener('abort', abortAfterDelay);
    },
  };
}

/** No thread starts before the first task, and an idle thread does not keep the process running. */
export function createTaskPool(limits: Partial<typeof DEFAULT_LIMITS> = {}): TaskPool {
  const limiter = createLimiter({ maxCount: THREAD_COUNT, maxCountPerKey: 1, timeoutMs: QUEUE_TIMEOUT_MS });
  const memoryQuota = createQuota(MAX_QUEUED_BYTES_PER_COMMUNITY);
  const shortTaskMutex = new Mutex();
  const getThreads = once(
    () =>
      new Piscina<TaskRequest, Uint8Array>({
        filename: new URL('task-thread-entry.js', import.meta.url).href,
        // The entry registers its own TypeScript loader, whichever one this process uses.
        execArgv: [],
        minThreads: 1,
        maxThreads: THREAD_COUNT,
        idleTimeout: SPARE_THREAD_IDLE_TIMEOUT_MS,
        resourceLimits: HEAP_SIZES,
        // A thread that waits in `Atomics.wait` collects no garbage.
        atomics: 'disabled',
      }),
  );

  async function runOnThread(
    request: TaskRequest,
    callerSignal: AbortSignal | undefined,
  ): Promise<Uint8Array> {
    callerSignal?.throwIfAborted();
    const { signal, stopWatching } = watchTask({ ...DEFAULT_LIMITS, ...limits }, callerSignal);
    try {
      return await getThreads().run(request, { signal });
    } catch (error) {
      signal.throwIfAborted();
      throw error;
    } finally {
      stopWatching();
    }
  }

  /** Runs `request` once the previous task has ended or has run for `SPARE_THREAD_DELAY_MS`. */
  async function runAfterShortTasks(
    request: TaskRequest,
    signal: AbortSignal | undefined,
  ): Promise<Uint8Array> {
    const releaseMutex = once(() => shortTaskMutex.release());
    function releaseMutexAfterDelay(): void {
      setTimeout(releaseMutex, SPARE_THREAD_DELAY_MS).unref();
    }

    const threads = getThreads();
    await shortTaskMutex.acquire();
    threads.once('message', releaseMutexAfterDelay);
    try {
      return await runOnThread(request, signal);
    } finally {
      threads.off('message', releaseMutexAfterDelay);
      releaseMutex();
    }
  }

  return {
    runTask: ({ communityId, signal }, request) =>
      memoryQuota.runWithAmount(communityId, request.serializedArguments.length, () =>
        limiter.runWithPermit(communityId, () => runAfterShortTasks(request, signal)),
      ),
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
