import { endpoints } from '@hoa/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { listOpenRequests } from '../../../src/modules/property/requests';
import { createCommunityWithResident, setClock } from '../../support';
import { createPhotoFile } from '../../support/files';
import { createRequest, listTitles, sendStatus } from './support';

/** Creates a closed and an in-progress request on March 1, and a submitted one without a unit on March 9. */
async function createThreeRequests() {
  const fixture = await createCommunityWithResident({ now: '2027-03-01T17:00:00Z' });
  const { server, board, resident } = fixture;
  const sink = await createRequest(resident, { title: 'Sink', location: 'Laundry room' });
  await sendStatus(resident, sink.id, 'closed');
  const fence = await createRequest(resident, { title: 'Fence' });
  await sendStatus(board, fence.id, 'in_progress');
  await board.call(endpoints.assignRequest, { requestId: fence.id, assignee: 'Oakline' });
  setClock(server, '2027-03-09T17:00:00Z');
  const gate = await createRequest(board, { title: 'Gate', description: 'Stuck at 50%, won’t open/shut' });
  return {
    ...fixture,
    database: server.context.database,
    communityId: fixture.community.id,
    fence,
    gate,
  };
}

describe('the request list', () => {
  test.each([
    [{}, ['Gate', 'Fence', 'Sink']],
    [{ filter: 'open' }, ['Gate', 'Fence']],
    [{ filter: 'closed' }, ['Sink']],
    [{ search: 'FENCE' }, ['Fence']],
    [{ search: 'laundry' }, ['Sink']],
    [{ search: 'oakline' }, ['Fence']],
    [{ search: 'unit 4b' }, ['Fence', 'Sink']],
    [{ search: 'reyes' }, ['Fence', 'Sink']],
    [{ search: 'grace kim' }, ['Gate']],
    [{ search: 'room sin' }, ['Sink']],
    [{ search: 'sink fence' }, []],
    [{ search: '50%' }, ['Gate']],
    [{ search: 'shut' }, ['Gate']],
    [{ search: "won't" }, ['Gate']],
    [{ search: "' & !(:*\\" }, []],
    [{ search: 'sink', filter: 'open' }, []],
  ])('with %j holds %j', async (input, expectedTitles) => {
    const { board } = await createThreeRequests();

    expect(await listTitles(board, input)).toEqual(expectedTitles);
  });

  test('continues after its cursor', async () => {
    const { board } = await createThreeRequests();
    const { nextCursor } = await board.call(endpoints.listRequests, { limit: 2 });

    expect(await listTitles(board, { cursor: nextCursor })).toEqual(['Sink']);
  });

  test('continues a search after its cursor', async () => {
    const { board } = await createThreeRequests();
    const { nextCursor } = await board.call(endpoints.listRequests, { search: '4b', limit: 1 });

    expect(await listTitles(board, { search: '4b', cursor: nextCursor })).toEqual(['Sink']);
  });

  test('finds a request behind 1,000 newer ones', async () => {
    const { board, database } = await createThreeRequests();
    await sql`
      insert into requests (community_id, title, category, location, description, status, created_at, updated_at)
      select community_id, title, category, '', '', status, created_at, updated_at
      from requests, generate_series(1, 1000) where title = 'Gate'
    `.execute(database);

    expect(await listTitles(board, { search: 'sink' })).toEqual(['Sink']);
  });

  test('searches only what the caller may see', async () => {
    const { resident } = await createThreeRequests();

    expect(await listTitles(resident, { search: 'gate' })).toEqual([]);
  });

  test('counts only what the caller may see', async () => {
    const { resident } = await createThreeRequests();

    expect((await resident.call(endpoints.listRequests)).counts).toEqual({ open: 1, resolved: 0, closed: 1 });
  });
});

describe('the open requests query', () => {
  test('returns the newest first', async () => {
    const { database, communityId } = await createThreeRequests();

    const requests = await listOpenRequests(database, communityId);

    expect(requests.map(({ title }) => title)).toEqual(['Gate', 'Fence']);
  });

  test('gives the dashboard at most 10', async () => {
    const { resident } = await createCommunityWithResident();
    await Promise.all(Array.from({ length: 11 }, () => createRequest(resident, { title: 'Leak' })));

    const { openRequests } = await resident.call(endpoints.getResidentDashboard);

    expect(openRequests).toHaveLength(10);
  });

  test("gives the dashboard each request's photos", async () => {
    const { resident, fence } = await createThreeRequests();
    const photo = await resident.call(endpoints.uploadRequestPhoto, {
      requestId: fence.id,
      file: await createPhotoFile(),
    });

    const { openRequests } = await resident.call(endpoints.getResidentDashboard);

    expect(openRequests).toMatchObject([{ title: 'Fence', photos: [photo] }]);
  });

  test.each([
    ['resident', [{ title: 'Fence', unitLabel: '4B', assignee: 'Oakline' }]],
    ['board', []],
  ])('gives the dashboard of the %s only those of their own units', async (role, expectedRequests) => {
    const fixture = await createThreeRequests();

    const { openRequests } = await fixture[role].call(endpoints.getResidentDashboard);

    expect(openRequests).toMatchObject(expectedRequests);
  });

  test('gives the board dashboard its counts by status', async () => {
    const { board } = await createThreeRequests();

    const { openRequestCounts } = await board.call(endpoints.getBoardDashboard);

    expect(openRequestCounts).toEqual({ submitted: 1, inProgress: 1 });
  });
});

describe('contractor suggestions', () => {
  test('list a name once, whatever its letter case', async () => {
    const { board, gate } = await createThreeRequests();

    await board.call(endpoints.assignRequest, { requestId: gate.id, assignee: 'OakLine' });

    expect(await board.call(endpoints.listRequestAssignees)).toEqual({ names: ['OakLine'] });
  });

  test('lose a name that a blank assignment removed', async () => {
    const { board, fence } = await createThreeRequests();

    await board.call(endpoints.assignRequest, { requestId: fence.id, assignee: ' ' });

    expect(await board.call(endpoints.listRequestAssignees)).toEqual({ names: [] });
  });
});
