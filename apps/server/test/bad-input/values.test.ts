import { endpoints } from '@hoa/contract';
import { union } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drainQueues } from '../../dev/context';
import { createBulkCharge } from '../../dev/factories';
import { createNotice } from '../../dev/violation-factories';
import { listRequestFieldNames, operations } from '../access/expectations';
import { createPendingJoiner, createPopulatedCommunity } from '../access/support/community';
import { listLeaves, replaceValue } from '../access/support/input-paths';
import { createIsolatedRunner } from '../access/support/isolated-runner';
import { callAllReadEndpoints } from '../access/support/reads';
import { createBoardRecords, createSharedRecords } from '../access/support/records';
import { createSharedServer } from '../access/support/shared-server';
import { generateMalformedValue } from './support/malformed-values';
import { assertProperty } from './support/property';

const RUNS_PER_FIELD = 3;
const RUNS_PER_CURSOR = 20;

/** Gives every list a second item, so that a page of one item has a cursor. */
async function extendLists({ unit, callers, records }) {
  await createPendingJoiner(unit);
  await createNotice(unit);
  await createBulkCharge(unit.community, { selection: { type: 'units', unitIds: [unit.id] } });
  await createBoardRecords(unit, 'Another draft');
  await createSharedRecords(unit.community);
  for (const caller of [callers.buyer, callers.neighbor]) {
    await caller.call(endpoints.setRsvp, { eventId: records.eventId, answer: 'yes' });
  }
}

const server = await createSharedServer();
const community = await createPopulatedCommunity(server);
await extendLists(community);
const { callers, records } = community;
const runIsolated = await createIsolatedRunner(server);

/** Generates copies of `input` in which the value at one of `paths` is malformed. */
function generateMutations(input, paths) {
  return fc
    .constantFrom(...paths)
    .chain((path) =>
      generateMalformedValue(get(input, path)).map((value) => replaceValue(input, path, value)),
    );
}

/** An unpaired surrogate has no encoding in a URL. */
function isSendable(endpoint, input) {
  return Object.entries(input).every(
    ([name, value]) =>
      String(value).isWellFormed() || (endpoint.method !== 'GET' && !endpoint.url.includes(`:${name}`)),
  );
}

async function expectNoServerErrorOrPartialWrite(caller, endpoint, input) {
  const { statusCode, changedRows } = await runIsolated(() => caller.send(endpoint, input));

  expect(statusCode).toBeLessThan(500);
  expect(statusCode >= 400 ? changedRows : []).toEqual([]);
}

const cases = operations.map((operation) => {
  const input = operation.buildInput(records);
  const leafPaths = listLeaves(input).map(([path]) => path);
  return { ...operation, input, paths: union(leafPaths, listRequestFieldNames(operation.endpoint)) };
});

test.each(cases.filter(({ paths }) => paths.length > 0))(
  '$name answers a malformed value without a 500 or a partial write',
  async ({ name, endpoint, callerNames, input, paths }) => {
    await assertProperty(
      { name, runCount: paths.length * RUNS_PER_FIELD },
      generateMutations(input, paths).filter((mutation) => isSendable(endpoint, mutation)),
      (mutation) => expectNoServerErrorOrPartialWrite(callers[callerNames[0]], endpoint, mutation),
    );
  },
);

test.each(cases.filter(({ paths }) => paths.includes('cursor')))(
  '$name answers a cursor with a malformed sort key without a 500',
  async ({ name, endpoint, input }) => {
    const caller = name === 'listNotices' ? callers.buyer : callers.board;
    const { nextCursor } = await caller.call(endpoint, { ...input, limit: 1 });
    const decodedCursor = { sortKey: JSON.parse(Buffer.from(nextCursor, 'base64url').toString()) };
    const paths = listLeaves(decodedCursor).map(([path]) => path);

    await assertProperty(
      { name, runCount: RUNS_PER_CURSOR },
      generateMutations(decodedCursor, paths),
      ({ sortKey = null }) => {
        const cursor = Buffer.from(JSON.stringify(sortKey)).toString('base64url');
        return expectNoServerErrorOrPartialWrite(caller, endpoint, { ...input, cursor });
      },
    );
  },
);

test.each([
  ['an array', 'application/json', '[]'],
  ['null', 'application/json', 'null'],
  ['deeply nested arrays', 'application/json', `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ['a prototype', 'application/json', '{"__proto__":{"name":"Dana"}}'],
  ['plain text', 'text/plain', 'name'],
  ['a form without a boundary', 'multipart/form-data', '--'],
  ['a form without an end', 'multipart/form-data; boundary=part', '--part\r\n'],
])('a body that is %s is refused', async (_description, contentType, body) => {
  const headers = { authorization: `Bearer ${callers.board.accessToken}`, 'content-type': contentType };

  for (const path of ['/auth/signup', `/communities/${records.communityId}/documents`]) {
    const { statusCode } = await server.transport({ method: 'POST', path, headers, body });
    expect(statusCode, path).toBe(400);
  }
});

test.each([
  ['text that is hard to print', /^[A-Z][a-z]/, `=\u202E\u0301\u0007👨‍👩‍👧 مرحبا 語\r\n${'W'.repeat(150)}`],
  ['the earliest date', /^\d{4}-\d\d-\d\d$/, '1970-01-01'],
  ['the latest date', /^\d{4}-\d\d-\d\d$/, '2199-12-31'],
  ['the largest amount', /^\d{4,5}$/, 99_999_999],
])('every read and notification still works after %s is stored', async (_description, pattern, value) => {
  const writes = cases.filter(({ name }) =>
    /^(create|record|save|updateCommunity|updateUnit|updateResident)/.test(name),
  );

  const { changedRows } = await runIsolated(async () => {
    for (const { endpoint, callerNames, input } of writes) {
      for (const [path] of listLeaves(input).filter(([, validValue]) => pattern.test(validValue))) {
        const { statusCode } = await callers[callerNames[0]].send(endpoint, replaceValue(input, path, value));
        expect(statusCode, `${endpoint.url} ${path}`).toBeLessThan(500);
      }
    }
    await drainQueues(server.context);
    await callAllReadEndpoints(community, 'board');
  });

  expect(changedRows.join()).toContain(String(value));
});
