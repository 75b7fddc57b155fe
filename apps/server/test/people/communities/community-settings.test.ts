import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { assertTimeZoneSupported } from '../../../src/modules/people/communities/communities';
import { createCommunity, createTestServer, createUser } from '../../support';

const SETTINGS = { name: 'Maple Court', timeZone: 'America/Denver', dueDay: 1, lateFeeCents: 2500 };

async function listAuditSummaries(server) {
  const events = await server.context.database.selectFrom('auditEvents').select('summary').execute();
  return events.map((event) => event.summary);
}

test('the creator of a community is its founder and on its board', async () => {
  const user = await createUser(await createTestServer());

  await user.call(endpoints.createCommunity, SETTINGS);

  expect((await user.call(endpoints.getMe)).memberships).toMatchObject([{ role: 'board', isFounder: true }]);
});

test('a repeated create returns the first community', async () => {
  const user = await createUser(await createTestServer());
  const input = { ...SETTINGS, id: randomUUID() };
  const community = await user.call(endpoints.createCommunity, input);

  expect(await user.call(endpoints.createCommunity, input)).toEqual(community);
});

test.each([
  ['name', ''],
  ['timeZone', 'Mars/Olympus'],
  ['dueDay', 29],
  ['lateFeeCents', -1],
  ['stateCode', 'ZZ'],
  ['associationType', 'cooperative'],
])('creating a community refuses %s=%j', async (fieldName, value) => {
  const user = await createUser(await createTestServer());

  const { body } = await user.send(endpoints.createCommunity, { ...SETTINGS, [fieldName]: value });

  expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
});

test.each([
  [{}, { stateCode: null, associationType: null }],
  [
    { stateCode: 'FL', associationType: 'condominium' },
    { stateCode: 'FL', associationType: 'condominium' },
  ],
])('a community created with %j has the jurisdiction %j', async (fields, expectedJurisdiction) => {
  const user = await createUser(await createTestServer());

  const community = await user.call(endpoints.createCommunity, { ...SETTINGS, ...fields });

  expect(community).toMatchObject(expectedJurisdiction);
});

test('the board can clear the state', async () => {
  const { board } = await createCommunity(await createTestServer(), { stateCode: 'CA' });

  expect(await board.call(endpoints.updateCommunity, { stateCode: null })).toMatchObject({ stateCode: null });
});

test('a time zone that PostgreSQL lacks is a field error', async () => {
  const { context } = await createTestServer();

  await expect(assertTimeZoneSupported(context.database, 'Mars/Olympus')).rejects.toMatchObject({
    fieldErrors: { timeZone: "We can't use that time zone. Choose another." },
  });
});

test('an update keeps the settings that it omits', async () => {
  const { board } = await createCommunity(await createTestServer(), SETTINGS);

  await board.call(endpoints.updateCommunity, { mailingAddress: 'PO Box 4127' });

  expect(await board.call(endpoints.getCommunity)).toMatchObject({
    ...SETTINGS,
    mailingAddress: 'PO Box 4127',
  });
});

test.each([
  [{ name: 'Maple Court', timeZone: 'America/Chicago' }, ["Changed the community's time zone"]],
  [{ stateCode: 'OH', associationType: 'hoa' }, ["Changed the community's state and type of association"]],
  [{}, []],
])('the audit log names only what %j changed', async (changes, expectedSummaries) => {
  const { server, board } = await createCommunity(await createTestServer(), SETTINGS);

  await board.call(endpoints.updateCommunity, changes);

  expect(await listAuditSummaries(server)).toEqual(expectedSummaries);
});
