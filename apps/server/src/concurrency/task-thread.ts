import { deserialize, serialize } from 'node:v8';
import { parentPort } from 'node:worker_threads';
import type { HttpError } from '../errors';

export interface TaskRequest {
  moduleUrl: string;
  exportName: string;
  serializedArguments: Uint8Array;
}

/** An error loses its class and fields between threads, so an `HttpError` is returned as data. */
export type TaskOutcome<Result> =
  { result: Result } | { error: Pick<HttpError, 'statusCode' | 'code' | 'message' | 'fieldErrors'> };

type TaskModule = Partial<Record<string, (...taskArguments: unknown[]) => unknown>>;

async function callExport({ moduleUrl, exportName, serializedArguments }: TaskRequest): Promise<unknown> {
  const taskFunction = ((await import(moduleUrl)) as TaskModule)[exportName];
  if (taskFunction === undefined) {
    throw new Error(`Task module has no such export: moduleUrl=${moduleUrl}, exportName=${exportName}`);
  }
  // The pool does not count the time that loading the module took.
  parentPort?.postMessage('started');
  return taskFunction(...(deserialize(serializedArguments) as unknown[]));
}

/** Runs on a worker thread, and returns a serialized `TaskOutcome`. */
export async function executeTask(request: TaskRequest): Promise<Uint8Array> {
  try {
    return serialize({ result: await callExport(request) });
  } catch (error) {
    // A static import would load the whole contract into a thread that only draws PDFs.
    const errors = await import('../errors');
    if (!(error instanceof errors.HttpError)) {
      throw error;
    }
    const { statusCode, code, message, fieldErrors } = error;
    return serialize({ error: { statusCode, code, message, fieldErrors } });
  }
}
