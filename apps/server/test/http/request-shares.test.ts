import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { runWithinShare } from '../../src/http/request-shares';

const READ_COUNT = 20;

const runRead = (runHandler) => runWithinShare(endpoints.listEvents, 'community', runHandler);

test('answers a read while earlier ones wait for a service', async () => {
  range(READ_COUNT).forEach(() => runRead(() => new Promise(() => undefined)));

  expect(await runRead(async () => 'events')).toBe('events');
});

test('answers a read after earlier ones have failed', async () => {
  const failRead = () => Promise.reject(new Error('Injected failure'));
  await Promise.allSettled(range(READ_COUNT).map(() => runRead(failRead)));

  expect(await runRead(async () => 'events')).toBe('events');
});
