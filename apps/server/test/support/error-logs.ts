import { expect } from 'vitest';
import { createLogger } from '../../src/logger';

const errorLogs = [];

/** An error that this logger receives fails the current test. */
export const testLogger = createLogger('error', { write: (line) => errorLogs.push(JSON.parse(line)) });

/** Asserts that the server has logged an error for each of `expectedCodes` and no other, and forgets them. */
export function expectErrorLogs(expectedCodes) {
  const logs = errorLogs.splice(0);
  expect(logs).toMatchObject(expectedCodes.map((code) => ({ err: { code } })));
}
