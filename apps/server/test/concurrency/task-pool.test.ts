import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createTaskPool, defineTask } from '../../src/concurrency/task-pool';

const MAPLE_COURT = { communityId: 'maple-court' };
const OAK_HILL = { communityId: 'oak-hill' };

const context = { taskPool: createTaskPool({ cancellationDelayMs: 0 }) };

function getTask(exportName) {
  return defineTask(new URL('tasks-entry.ts', import.meta.url), exportName);
}

/** Maple Court's tasks run until `controller` aborts or the test ends. */
async function startEndlessTasks({ taskCount = 1, input } = {}) {
  const controller = new AbortController();
  const caller = { ...MAPLE_COURT, signal: controller.signal };
  const results = Promise.allSettled(
    range(taskCount).map(() => getTask('loopForever')(context, caller, input)),
  );
  onTestFinished(async () => {
    controller.abort();
    await results;
  });
  await setImmediate();
  return { controller, results };
}

test('passes a Buffer to a task and back', async () => {
  const value = { bytes: Buffer.from('roster') };

  expect(await getTask('returnValue')(context, MAPLE_COURT, value)).toStrictEqual(value);
});

test("rethrows a task's HttpError with its field errors", async () => {
  await expect(getTask('refuseFile')(context, MAPLE_COURT)).rejects.toMatchObject({
    statusCode: 400,
    fieldErrors: { file: 'Row 2 has no unit.' },
  });
});

test('names an export that does not exist', async () => {
  await expect(getTask('parseNothing')(context, MAPLE_COURT)).rejects.toThrow('exportName=parseNothing');
});

test('does not start a task whose client has left', async () => {
  const caller = { ...MAPLE_COURT, signal: AbortSignal.abort('disconnected') };

  await expect(getTask('returnValue')(context, caller)).rejects.toBe('disconnected');
});

test('stops a running task when its client leaves', async () => {
  const { controller, results } = await startEndlessTasks();

  controller.abort('disconnected');

  expect(await results).toEqual([{ status: 'rejected', reason: 'disconnected' }]);
});

test("runs another community's task while one community has a backlog", async () => {
  await startEndlessTasks({ taskCount: 3 });

  expect(await getTask('returnValue')(context, OAK_HILL, 'receipt')).toBe('receipt');
});

test("runs two communities' short tasks on one thread", async () => {
  const taskPool = createTaskPool();

  const [firstThreadId, secondThreadId] = await Promise.all(
    [MAPLE_COURT, OAK_HILL].map((caller) => getTask('getThreadId')({ taskPool }, caller)),
  );

  expect(secondThreadId).toBe(firstThreadId);
});

test("refuses a task while the community's unfinished tasks hold 32 MB", async () => {
  await startEndlessTasks({ input: Buffer.alloc(32 * 1024 * 1024) });

  await expect(getTask('returnValue')(context, MAPLE_COURT)).rejects.toMatchObject({ code: 'server_busy' });
});

test('stops a task at the time limit', async () => {
  const taskPool = createTaskPool({ timeoutMs: 100 });

  await expect(getTask('loopForever')({ taskPool }, MAPLE_COURT)).rejects.toThrow('more than 0.1 seconds');
});

test('stops a task at the memory limit', async () => {
  const taskPool = createTaskPool({ addedMegabytes: 150 });

  await expect(getTask('fillHeap')({ taskPool }, MAPLE_COURT)).rejects.toThrow('more than 150 MB of memory');
});
