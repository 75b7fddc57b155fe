// The tasks of task-pool.test.ts. A worker thread loads this file.
import { threadId } from 'node:worker_threads';
import { ValidationError } from '../../src/errors';

export function returnValue(value) {
  return value;
}

export function getThreadId() {
  return threadId;
}

export function refuseFile() {
  throw new ValidationError({ file: 'Row 2 has no unit.' });
}

export function loopForever() {
  for (;;) {}
}

export function fillHeap() {
  const arrays = [];
  for (;;) {
    arrays.push(Array(1000).fill(0));
  }
}
