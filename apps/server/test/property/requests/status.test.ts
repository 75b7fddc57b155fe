import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createCommunityWithResident, createResident, runJob, setClock } from '../../support';
import { createFixtureWithRequest, createRequest, declineRequest, sendStatus } from './support';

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
    ['board', 'resolved', 'in_progress', 'undo_resolve'],
    ['board', 'closed', 'submitted', 'undo_close'],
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
    ['resident', 'closed', 'submitted', 403],
    ['resident', 'in_progress', 'closed', 409],
    ['board', 'resolved', 'closed', 409],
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

  test.each([
    ['close_duplicate', 'submitted', 'closed', 'Say which request this repeats.'],
    ['decline', 'submitted', 'closed', 'Say why the board is declining it.'],
    ['undo_resolve', 'resolved', 'in_progress', 'Say what is left to do.'],
    ['undo_close', 'closed', 'submitted', 'Say why you are reopening it.'],
  ])('needs a reason for the action %s', async (action, from, status, expectedMessage) => {
    const { board, requestId } = await createFixtureWithRequest({ status: from });

    const response = await board.send(endpoints.changeRequestStatus, {
      requestId,
      status,
      action,
      reason: ' ',
    });

    expect(response.body.fieldErrors).toEqual({ reason: expectedMessage });
  });

  test('is refused when its action does not lead to its status', async () => {
    const { board, requestId } = await createFixtureWithRequest();

    const response = await board.send(endpoints.changeRequestStatus, {
      requestId,
      status: 'in_progress',
      action: 'decline',
      reason: 'No.',
    });

    expect(response.body.code).toBe('invalid_status_change');
  });

  test('is recorded once when it is repeated after an assignment', async () => {
    const { board, requestId, getRequest } = await createFixtureWithRequest({ status: 'in_progress' });
    await board.call(endpoints.assignRequest, { requestId, assignee: 'Oakline' });

    await board.call(endpoints.changeRequestStatus, { requestId, status: 'in_progress', action: 'start' });

    expect(await listEvents(getRequest)).toEqual(['submit', 'start', 'assign']);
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

describe('a withdrawal', () => {
  test.each([
    ['in_progress', 'Grace Kim already started work on this request.'],
    ['resolved', 'Grace Kim already marked this request as resolved.'],
  ])('of a request that has become %s says what happened', async (status, message) => {
    const { resident, requestId } = await createFixtureWithRequest({ status });

    const response = await resident.send(endpoints.changeRequestStatus, {
      requestId,
      status: 'closed',
      action: 'withdraw',
    });

    expect(response).toMatchObject({ statusCode: 409, body: { message } });
  });

  test('of a request that was just declined says so', async () => {
    const { board, resident, requestId } = await createFixtureWithRequest();
    await declineRequest(board, requestId);

    const response = await sendStatus(resident, requestId, 'closed');

    expect(response.body.message).toBe('Grace Kim already declined this request.');
  });
});

describe('a decline', () => {
  test.each(['submitted', 'in_progress'])('closes a request that is %s, with its reason', async (status) => {
    const { board, resident, requestId } = await createFixtureWithRequest({ status });

    await declineRequest(board, requestId, 'This is inside the home.');

    const request = await resident.call(endpoints.getRequest, { requestId });
    expect(request).toMatchObject({ status: 'closed', isDeclined: true });
    expect(request.timeline.at(-1)).toMatchObject({ event: 'decline', reason: 'This is inside the home.' });
  });

  test('is refused to the creator', async () => {
    const { resident, requestId } = await createFixtureWithRequest();

    expect((await declineRequest(resident, requestId)).statusCode).toBe(403);
  });

  test('can be undone by the board', async () => {
    const { board, requestId } = await createFixtureWithRequest();
    await declineRequest(board, requestId);

    const { body } = await sendStatus(board, requestId, 'submitted', 'Declined by mistake.');

    expect(body).toMatchObject({ status: 'submitted', isDeclined: false });
  });
});

describe('an assignment', () => {
  test('is a step by the board member who made it', async () => {
    const { board, resident, requestId } = await createFixtureWithRequest();

    await board.call(endpoints.assignRequest, { requestId, assignee: 'Oakline' });

    expect((await resident.call(endpoints.getRequest, { requestId })).timeline).toMatchObject([
      { event: 'submit', isMine: true, assignee: null },
      { event: 'assign', status: 'submitted', authorName: 'Grace Kim', assignee: 'Oakline' },
    ]);
  });

  test('that is removed names the former contractor', async () => {
    const { board, requestId } = await createFixtureWithRequest();
    await board.call(endpoints.assignRequest, { requestId, assignee: 'Oakline' });

    const { timeline } = await board.call(endpoints.assignRequest, { requestId, assignee: null });

    expect(timeline.at(-1)).toMatchObject({ event: 'unassign', assignee: 'Oakline' });
  });
});

describe('a request that the board filed for a unit', () => {
  test.each([
    ['closed', 'confirm'],
    ['in_progress', 'reopen'],
  ])('moves from resolved to %s by its owner, as %s', async (status, event) => {
    const { board, unit, resident } = await createCommunityWithResident();
    const { id } = await createRequest(board, { unitId: unit.id });
    await sendStatus(board, id, 'in_progress');
    await sendStatus(board, id, 'resolved');

    const { body } = await sendStatus(resident, id, status);

    expect(body.timeline.at(-1)).toMatchObject({ event, authorName: 'Dana Reyes' });
  });

  test('cannot be withdrawn by its owner', async () => {
    const { board, unit, resident } = await createCommunityWithResident();
    const { id } = await createRequest(board, { unitId: unit.id });

    expect((await sendStatus(resident, id, 'closed')).statusCode).toBe(403);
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
