import { endpoints } from '@hoa/contract';
import { difference, isEqual } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { operations } from './expectations';
import { ANYONE, BOARD, MEMBERS_EXCEPT_TENANT } from './expectations/audiences';
import { createPopulatedCommunity } from './support/community';
import { createIsolatedRunner } from './support/isolated-runner';
import { listRoutes } from './support/routes';
import { createSharedServer } from './support/shared-server';

/** Another owner's charge gets `charges_changed` and another user's code `invalid_code`, as unknown ones do. */
const REFUSAL_CODES = ['forbidden', 'not_found', 'charges_changed', 'invalid_code'];

const server = await createSharedServer();
const { callers, records, sellerRecords } = await createPopulatedCommunity(server);
const runIsolated = await createIsolatedRunner(server);

async function expectAdmitted(callerNames, endpoint, input) {
  for (const callerName of callerNames) {
    const { statusCode, body } = await runIsolated(() => callers[callerName].send(endpoint, input));
    expect.soft(statusCode, `${callerName}: ${body?.message}`).toBeOneOf([200, 204]);
  }
}

async function expectRefused(callerNames, endpoint, input) {
  for (const callerName of callerNames) {
    const { body, changedRows } = await runIsolated(() => callers[callerName].send(endpoint, input));
    expect
      .soft(body?.code, callerName)
      .toBeOneOf(callerName === 'nobody' ? ['session_expired'] : REFUSAL_CODES);
    expect.soft(changedRows, callerName).toEqual([]);
  }
}

test('every endpoint of the contract has an expectation', () => {
  expect(operations.map(({ name }) => name).sort()).toEqual(Object.keys(endpoints).sort());
});

test('only these routes are neither an endpoint nor a page', async () => {
  const routes = (await listRoutes(server.context)).filter(({ endpoint, page }) => !endpoint && !page);

  expect(routes.map(({ url }) => url).sort()).toEqual([
    '/assets/houses.svg',
    '/assets/inter-basic.woff2',
    '/assets/inter.woff2',
    '/health',
    '/openapi.json',
    '/webhooks/payments',
  ]);
});

test('a 403 has a message that is fit to show', async () => {
  const response = await runIsolated(() =>
    callers.neighbor.send(endpoints.getLedger, { unitId: records.unitId }),
  );

  expect(response).toMatchObject({ statusCode: 403, body: { message: "You don't have access." } });
});

describe.each(operations)('$name', ({ endpoint, callerNames, buildInput }) => {
  test(`admits ${callerNames.join(', ')}`, async () => {
    await expectAdmitted(callerNames, endpoint, buildInput(records));
  });

  if (callerNames !== ANYONE) {
    test('refuses every other caller', async () => {
      await expectRefused(difference(ANYONE, callerNames), endpoint, buildInput(records));
    });
  }
});

describe.each([
  ["a seller's record", sellerRecords],
  ['a board-only document', { documentId: records.boardDocumentId }],
  ['a draft event', { eventId: records.draftEventId }],
])('on %s', (_description, replacements) => {
  const affectedOperations = operations
    .map((operation) => ({ ...operation, input: operation.buildInput({ ...records, ...replacements }) }))
    .filter(({ input, buildInput }) => !isEqual(input, buildInput(records)));
  const affectedReads = affectedOperations.filter(({ endpoint }) => endpoint.method === 'GET');

  test.each(affectedReads)('$name admits the board', async ({ endpoint, input }) => {
    await expectAdmitted(BOARD, endpoint, input);
  });

  test.each(affectedOperations)(
    '$name refuses every caller who is not on the board',
    async ({ endpoint, input }) => {
      await expectRefused(difference(ANYONE, BOARD), endpoint, input);
    },
  );
});

test.each(['getDocument', 'downloadDocument'])("%s on an owners' document admits no tenant", async (name) => {
  const input = { communityId: records.communityId, documentId: records.ownerDocumentId };

  await expectAdmitted(MEMBERS_EXCEPT_TENANT, endpoints[name], input);
  await expectRefused(['tenant'], endpoints[name], input);
});
