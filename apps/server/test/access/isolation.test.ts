import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { difference } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { listRequestFieldNames, operations } from './expectations';
import { BOARD_ONLY_TITLE, BUYER_NAME, createPopulatedCommunity, SELLER_NAME } from './support/community';
import { listLeaves, replaceValue } from './support/input-paths';
import { createIsolatedRunner } from './support/isolated-runner';
import { callAllReadEndpoints } from './support/reads';
import { createBoardRecords, createOwnershipRecords } from './support/records';
import { createSharedServer } from './support/shared-server';

const server = await createSharedServer();
const community = await createPopulatedCommunity(server);
const { callers, records, unit, sellerRecords, buyerRecords, boardRecords } = community;
const initialBoardTexts = await callAllReadEndpoints(community, 'board');
const otherCommunity = await createPopulatedCommunity(server);
const runIsolated = await createIsolatedRunner(server);

/** Returns a case for each id in a valid input, with that id alone replaced by its counterpart in `foreignRecords`. */
function listSingleReplacements(foreignRecords) {
  return operations.flatMap((operation) => {
    const input = operation.buildInput(records);
    return listLeaves(operation.buildInput({ ...records, ...foreignRecords }))
      .filter(([path, value]) => value !== get(input, path))
      .map(([path, foreignId]) => ({ ...operation, input, path, foreignId }));
  });
}

async function expectSameAsUnknownId(caller, { endpoint, input, path, foreignId }) {
  const sendWithId = (id) => runIsolated(() => caller.send(endpoint, replaceValue(input, path, id)));
  const { statusCode, body } = await sendWithId(randomUUID());

  expect(await sendWithId(foreignId)).toMatchObject({ statusCode, body, changedRows: [] });
}

describe("with the caller's own communityId", () => {
  const foreignRecords = { ...otherCommunity.records, communityId: records.communityId };
  const cases = listSingleReplacements(foreignRecords).filter(({ input }) => 'communityId' in input);

  test.each(cases)("$name treats another community's $path as unknown", async (testCase) => {
    await expectSameAsUnknownId(callers[testCase.callerNames[0]], testCase);
  });

  test.each(operations.filter(({ name }) => cases.filter((testCase) => testCase.name === name).length > 1))(
    '$name finds nothing when every other id is from another community',
    async ({ endpoint, callerNames, buildInput }) => {
      const response = await runIsolated(() =>
        callers[callerNames[0]].send(endpoint, buildInput(foreignRecords)),
      );

      expect(response).toMatchObject({ statusCode: 404, changedRows: [] });
    },
  );

  // The id of `sendInvitations` is an idempotency key within one community, and identifies no record.
  const createOperations = operations
    .filter(({ endpoint }) => endpoint.method === 'POST' && listRequestFieldNames(endpoint).includes('id'))
    .filter(({ name }) => name !== 'sendInvitations');

  test.each(createOperations)(
    "$name refuses the id of another community's record",
    async ({ endpoint, callerNames, buildInput }) => {
      const id = randomUUID();

      const { body } = await runIsolated(async () => {
        await otherCommunity.callers[callerNames[0]].call(endpoint, {
          ...buildInput(otherCommunity.records),
          id,
        });
        return callers[callerNames[0]].send(endpoint, { ...buildInput(records), id });
      });

      expect(body).toMatchObject({ code: 'id_in_use' });
    },
  );

  test('sendInvitations neither skips nor counts what another community sent with the same id', async () => {
    const id = randomUUID();

    const { body } = await runIsolated(async () => {
      await otherCommunity.callers.board.call(endpoints.sendInvitations, { id });
      return callers.board.send(endpoints.sendInvitations, { id, residentIds: [records.inviteeId] });
    });

    expect(body).toEqual({ sentCount: 1, heldCount: 0 });
  });
});

test.each(
  listSingleReplacements(sellerRecords).filter(
    ({ callerNames, path }) => callerNames.includes('buyer') && path === 'photoId',
  ),
)("$name finds no photo of the seller under the buyer's own record", async (testCase) => {
  await expectSameAsUnknownId(callers.buyer, testCase);
});

describe('the reads that a caller is admitted to', () => {
  const sellerValues = [SELLER_NAME, ...Object.values(sellerRecords)];
  const buyerValues = [BUYER_NAME, records.email, ...Object.values(buyerRecords)];
  const boardValues = [BOARD_ONLY_TITLE, records.inviteCode, ...Object.values(boardRecords)];

  test.each([
    ['buyer', 'the seller', sellerValues],
    ['seller', 'the sold unit', [...sellerValues.filter((value) => value !== SELLER_NAME), ...buyerValues]],
    ['tenant', 'the owners', [...sellerValues, ...buyerValues, records.ownerDocumentId]],
    ['neighbor', 'another unit', [...sellerValues, ...buyerValues]],
    ['demotedBoardMember', 'another unit', [...sellerValues, ...buyerValues]],
  ])('show the %s nothing of %s or of the board', async (callerName, _subject, hiddenValues) => {
    const texts = await callAllReadEndpoints(community, callerName);

    for (const [name, text] of Object.entries(texts)) {
      expect
        .soft(
          [...hiddenValues, ...boardValues].filter((value) => text.includes(value)),
          name,
        )
        .toEqual([]);
    }
  });

  test('show the board what they hide from residents', () => {
    const text = Object.values(initialBoardTexts).join();

    expect([SELLER_NAME, BUYER_NAME, BOARD_ONLY_TITLE].filter((value) => !text.includes(value))).toEqual([]);
  });

  test("keep a neighbor's counts when another unit and the board get more records", async () => {
    const now = server.context.clock.getNow();
    const initialTexts = await callAllReadEndpoints(community, 'neighbor');

    const { texts } = await runIsolated(async () => {
      await createBoardRecords(unit, 'Another draft');
      await createOwnershipRecords(unit, callers.buyer);
      server.context.clock.freezeAt(now);
      return { texts: await callAllReadEndpoints(community, 'neighbor') };
    });

    expect(texts).toEqual(initialTexts);
  });

  test("keep the board's lists and totals when another community is added", async () => {
    expect(await callAllReadEndpoints(community, 'board')).toEqual(initialBoardTexts);
  });
});

test('an export holds nothing of another community', async () => {
  const { bytes } = await callers.board.send(endpoints.exportCommunity);

  const text = Buffer.concat(Object.values(unzipSync(bytes))).toString();
  const foreignValues = difference(Object.values(otherCommunity.records), Object.values(records));
  expect(text).toContain(records.email);
  expect(foreignValues.filter((value) => text.includes(value))).toEqual([]);
});
