import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createResident, runJob, setClock } from '../support';
import { createFixtureWithRequest, sendStatus } from './support';

const RESOLVED_ON_MARCH_10 = { status: 'resolved', now: '2027-03-10T17:00:00Z' };

async function listEvents(getRequest) {
  return (await getRequest()).timeline.map((change) => change.event);
}

describe('a status change', () => {
  test.each([
    ['board', 'submitted', 'in_progress', 'start'],
    ['board', 'in_progress', 'resolved', 'resolve'],
    ['board', 'submitted', 'closed', 'close_duplicate'],
    ['board', 'in_progress', 'closed', 'close_duplicate'],
    ['resident', 'submitted', 'closed', 'withdraw'],
    ['resident', 'resolved', 'closed', 'confirm'],
    ['resident', 'resolved', 'in_progress', 'reopen'],
  ])('by the %s from %s to %s is recorded as %s', async (role, from, status, event) => {
    const fixture = await createFixtureWithRequest({ status: from });

    const { body } = await sendStatus(fixture[role], fixture.requestId, status, 'A reason');

    expect(body.status).toBe(status);
    expect(body.timeline.at(-1)).toMatchObject({ event, status, isMine: true, reason: 'A reason' });
  });

  test.each([
    ['resident', 'submitted', 'in_progress', 403],
    ['resident', 'in_progress', 'resolved', 403],
    ['resident', 'in_progress', 'closed', 403],
    ['board', 'resolved', 'closed', 403],
    ['board', 'resolved', 'in_progress', 403],
    ['board', 'submitted', 'resolved', 409],
    ['board', 'in_progress', 'submitted', 409],
    ['resident', 'closed', 'in_progress', 409],
  ])('by the %s from %s to %s is refused with %i', async (role, from, status, expectedStatusCode) => {
    const fixture = await createFixtureWithRequest({ status: from });

    const response = await sendStatus(fixture[role], fixture.requestId, status, 'A reason');

    expect(response.statusCode).toBe(expectedStatusCode);
  });

  test("is refused to the creator's co-owner", async () => {
    const { unit, requestId } = await createFixtureWithRequest();
    const coOwner = await createResident(unit, { name: 'Marco Reyes' });

    expect((await sendStatus(coOwner, requestId, 'closed')).statusCode).toBe(403);
  });

  test('needs a reason when it closes a duplicate', async () => {
    const { board, requestId } = await createFixtureWithRequest();

    const response = await sendStatus(board, requestId, 'closed', ' ');

    expect(response.body.fieldErrors).toEqual({ reason: 'Say which request this repeats.' });
  });

  test('is recorded once when it is sent twice concurrently', async () => {
    const { board, requestId, getRequest } = await createFixtureWithRequest();

    const responses = await Promise.all([
      sendStatus(board, requestId, 'in_progress'),
      sendStatus(board, requestId, 'in_progress'),
    ]);

    expect(responses).toMatchObject([{ statusCode: 200 }, { statusCode: 200 }]);
    expect(await listEvents(getRequest)).toEqual(['submit', 'start']);
  });
});

describe('a resolved request', () => {
  test.each([
    ['2027-03-24T17:00:00Z', 200],
    ['2027-03-24T17:00:01Z', 409],
  ])('that is reopened at %s answers %i', async (now, expectedStatusCode) => {
    const { server, resident, requestId } = await createFixtureWithRequest(RESOLVED_ON_MARCH_10);
    setClock(server, now);

    expect((await sendStatus(resident, requestId, 'in_progress')).statusCode).toBe(expectedStatusCode);
  });

  test('closes once after 14 days, without an author', async () => {
    const { server, getRequest } = await createFixtureWithRequest(RESOLVED_ON_MARCH_10);
    setClock(server, '2027-03-24T17:05:00Z');

    await Promise.all([runJob(server, 'request-closing'), runJob(server, 'request-closing')]);

    const { timeline } = await getRequest();
    expect(timeline.filter(({ status }) => status === 'closed')).toMatchObject([
      { event: 'expire', authorName: null },
    ]);
  });

  test('counts its 14 days from the latest resolution', async () => {
    const { server, board, resident, requestId, getRequest } =
      await createFixtureWithRequest(RESOLVED_ON_MARCH_10);
    setClock(server, '2027-03-20T17:00:00Z');
    await sendStatus(resident, requestId, 'in_progress');
    await sendStatus(board, requestId, 'resolved');

    await runJob(server, 'request-closing', '2027-04-03T17:00:00Z');

    expect((await getRequest()).status).toBe('resolved');
  });

  test('stays resolved in an archived community', async () => {
    const { server, getRequest } = await createFixtureWithRequest(RESOLVED_ON_MARCH_10);
    await server.context.database
      .updateTable('communities')
      .set({ archivedAt: '2027-03-11T00:00:00Z' })
      .execute();

    await runJob(server, 'request-closing', '2027-04-01T00:00:00Z');

    expect((await getRequest()).status).toBe('resolved');
  });

  test('cannot be assigned', async () => {
    const { board, requestId } = await createFixtureWithRequest(RESOLVED_ON_MARCH_10);

    const response = await board.send(endpoints.assignRequest, { requestId, assignee: 'Oakline Fence' });

    expect(response.body.code).toBe('request_not_open');
  });
});
