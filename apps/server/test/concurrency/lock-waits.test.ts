import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { lockOwnerships } from '../../src/modules/people/communities';
import {
  createCommunity,
  createCommunityWithUnit,
  createUnit,
  getBalanceCents,
  recordCheck,
} from '../support';
import { waitForBlockedQueries } from '../support/locks';

const CHECK = { amountCents: 1000, receivedOn: '2027-03-01' };

/** Calls `runAction` while 12 checks, more than the pool has connections, wait for the lock of `unit`. */
async function runWhileChecksWait(unit, runAction) {
  const { database } = unit.community.server.context;
  let checks;
  const result = await database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [unit.ownershipId]);
    checks = Promise.all(range(12).map(() => recordCheck(unit, CHECK)));
    await waitForBlockedQueries(database, 3);
    return runAction();
  });
  await checks;
  return result;
}

test("records another community's check while 12 checks wait for a lock", async () => {
  const { server, unit } = await createCommunityWithUnit();
  const otherUnit = await createUnit(await createCommunity(server));

  const payment = await runWhileChecksWait(unit, () => recordCheck(otherUnit, CHECK));

  expect(payment.amountCents).toBe(1000);
});

test("serves the community's own dashboard while its checks wait", async () => {
  const { board, unit } = await createCommunityWithUnit();

  const response = await runWhileChecksWait(unit, () => board.send(endpoints.getBoardDashboard));

  expect(response.statusCode).toBe(200);
});

test('records every waiting check once the lock is free', async () => {
  const { unit } = await createCommunityWithUnit();

  await runWhileChecksWait(unit, () => undefined);

  expect(await getBalanceCents(unit)).toBe(-12_000);
});
