import { randomUUID } from 'node:crypto';
import { ALREADY_SAVED_CODE, EDITED_RETRY_HEADER, endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCommunity, createTestServer, createUnit, getBalanceCents } from '../support';

function sendEditedRetry({ server, board }, url, payload) {
  const headers = { authorization: `Bearer ${board.accessToken}`, [EDITED_RETRY_HEADER]: 'true' };
  return server.app.inject({ method: 'POST', url, headers, payload });
}

function retryCredit({ id, community }, credit) {
  return sendEditedRetry(community, `/communities/${community.id}/units/${id}/credits`, credit);
}

test('refuses an edited retry of a create that committed', async () => {
  const unit = await createUnit(await createCommunity(await createTestServer()));
  const credit = { id: randomUUID(), amountCents: 5000, reason: 'Gate repair' };
  await unit.community.board.call(endpoints.createCredit, { ...credit, unitId: unit.id });

  const response = await retryCredit(unit, { ...credit, amountCents: 7500 });

  expect(response.json().code).toBe(ALREADY_SAVED_CODE);
});

test('saves an edited retry of a create that never arrived', async () => {
  const unit = await createUnit(await createCommunity(await createTestServer()));

  await retryCredit(unit, { id: randomUUID(), amountCents: 7500, reason: 'Gate repair' });

  expect(await getBalanceCents(unit)).toBe(-7500);
});

test('refuses an edited retry of creating a community', async () => {
  const community = await createCommunity(await createTestServer());
  const settings = { name: 'Oak Ridge', timeZone: 'America/Denver', dueDay: 5, lateFeeCents: 0 };

  const response = await sendEditedRetry(community, '/communities', { ...settings, id: community.id });

  expect(response.json().code).toBe(ALREADY_SAVED_CODE);
});
