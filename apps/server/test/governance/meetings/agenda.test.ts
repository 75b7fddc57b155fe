import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createRequest } from '../../property/requests/support';
import {
  createCharge,
  createCommunity,
  createCommunityWithResident,
  createUnit,
  recordCheck,
} from '../../support';
import { countQueries } from '../../support/count-queries';
import { createEventId } from '../events/support';
import {
  createFixtureWithMeeting,
  createMeeting,
  createNoticedViolation,
  getMeeting,
  markPublic,
} from './support';

async function createUnitWithOpenItems(community, label) {
  const unit = await createUnit(community, { label });
  await createRequest(community.board, { unitId: unit.id });
  await createCharge(unit, { dueDate: '2026-12-01' });
  await createNoticedViolation(unit, { cureBy: '2027-03-01' });
  await createEventId(community.board, { published: false });
}

async function createMeetingWithRequest(requestFields) {
  const fixture = await createCommunityWithResident();
  const request = await createRequest(fixture.resident, requestFields);
  const { id: meetingId, agendaItems } = await createMeeting(fixture.board);
  return { ...fixture, requestId: request.id, meetingId, agendaItemId: agendaItems[0].id };
}

async function refreshAgenda(board, meetingId) {
  await board.call(endpoints.refreshAgenda, { meetingId });
  return (await getMeeting(board, meetingId)).agendaItems;
}

describe("the board's open records and deadlines", () => {
  async function createBoardWithOpenItems() {
    const { community, board } = await createCommunityWithResident();
    await createUnitWithOpenItems(community, '9A');
    await board.call(endpoints.createDeadline, { title: 'Renew the permit', dueOn: '2027-03-31' });
    return board;
  }

  test.each(['annual', 'special'])('stay off the agenda of a meeting of the type %s', async (type) => {
    const board = await createBoardWithOpenItems();

    expect((await createMeeting(board, { type })).agendaItems).toEqual([]);
  });

  test('leave the agenda when a board meeting becomes an annual one', async () => {
    const board = await createBoardWithOpenItems();
    const { id: meetingId, date } = await createMeeting(board);

    await board.call(endpoints.updateMeeting, { meetingId, date, type: 'annual' });

    expect((await getMeeting(board, meetingId)).agendaItems).toEqual([]);
  });
});

describe('building', () => {
  test('lists open requests, oldest first', async () => {
    const { board, resident } = await createCommunityWithResident();
    const firstRequest = await createRequest(resident, { title: 'Sprinkler leak' });
    const secondRequest = await createRequest(resident, { title: 'Pool gate' });

    const { agendaItems } = await createMeeting(board);

    expect(agendaItems).toMatchObject([
      { kind: 'request', refId: firstRequest.id, summary: 'Sprinkler leak' },
      { kind: 'request', refId: secondRequest.id, summary: 'Pool gate' },
    ]);
  });

  test.each([
    ['resident', 'common_area', true],
    ['resident', 'landscaping', true],
    ['resident', 'plumbing', true],
    ['resident', 'other', true],
    ['board', 'common_area', false],
    ['board', 'landscaping', false],
    ['board', 'plumbing', true],
  ])("a %s's %s request has isConfidential=%s", async (authorName, category, isConfidential) => {
    const fixture = await createCommunityWithResident();
    await createRequest(fixture[authorName], { category });

    expect((await createMeeting(fixture.board)).agendaItems).toMatchObject([{ isConfidential }]);
  });

  test('a request that the board filed for a unit is confidential', async () => {
    const { board, unit } = await createCommunityWithResident();
    await createRequest(board, { unitId: unit.id, category: 'landscaping' });

    expect((await createMeeting(board)).agendaItems).toMatchObject([{ isConfidential: true }]);
  });

  test.each([
    ['2027-03-10', []],
    [
      '2027-03-09',
      [
        {
          summary: 'Unit 4B · Fence',
          detail: '1 day past the fix-by date · Mail the notice',
          isConfidential: true,
        },
      ],
    ],
  ])('on March 10, a violation with cure date %s gives %j', async (cureBy, expectedItems) => {
    const { board, unit } = await createCommunityWithResident();
    await createNoticedViolation(unit, { category: 'Fence', cureBy });

    expect((await createMeeting(board)).agendaItems).toMatchObject(expectedItems);
  });

  test('a violation with an undelivered notice is not called late', async () => {
    const { board, community } = await createCommunityWithResident();
    await createNoticedViolation(await createUnit(community, { label: '7A' }), { cureBy: '2027-03-01' });

    expect((await createMeeting(board)).agendaItems).toMatchObject([{ detail: 'Mail the notice' }]);
  });

  test.each([
    ['2027-01-09', []],
    [
      '2027-01-08',
      [
        {
          kind: 'overdue_account',
          detail: '61 days overdue · Send the past-due letter',
          isConfidential: true,
        },
      ],
    ],
  ])('on March 10, a charge due %s gives %j', async (dueDate, expectedItems) => {
    const { board, unit } = await createCommunityWithResident();
    await createCharge(unit, { dueDate });

    expect((await createMeeting(board)).agendaItems).toMatchObject(expectedItems);
  });

  test('lists a partly paid charge with what is left of it', async () => {
    const { board, unit } = await createCommunityWithResident({ now: '2027-03-05T17:00:00Z' });
    await createCharge(unit, { amountCents: 20000, dueDate: '2027-01-01' });
    await recordCheck(unit, { amountCents: 15000, receivedOn: '2027-01-10' });

    expect((await createMeeting(board)).agendaItems).toMatchObject([
      {
        refId: unit.id,
        ownershipId: unit.ownershipId,
        summary: 'Unit 4B · $50.00',
        detail: '63 days overdue · Send the past-due letter',
      },
    ]);
  });

  test('lists draft events and no published ones', async () => {
    const { board } = await createCommunityWithResident();
    await createEventId(board, { title: 'Clean-up', published: true });
    const eventId = await createEventId(board, { title: 'Picnic', published: false });

    expect((await createMeeting(board)).agendaItems).toMatchObject([
      { kind: 'event', refId: eventId, summary: 'Picnic', isConfidential: true },
    ]);
  });

  test('lists nothing of another community', async () => {
    const { server, board } = await createCommunityWithResident();
    await createUnitWithOpenItems(await createCommunity(server), '1A');

    expect((await createMeeting(board)).agendaItems).toEqual([]);
  });

  test('runs the same number of queries for 4 items as for 20', async () => {
    const { community, board } = await createCommunityWithResident();
    await createUnitWithOpenItems(community, '1A');
    const expectedQueryCount = await countQueries(() => createMeeting(board, { id: randomUUID() }));
    for (const label of ['2A', '3A', '4A', '5A']) {
      await createUnitWithOpenItems(community, label);
    }
    const id = randomUUID();

    const queryCount = await countQueries(() => createMeeting(board, { id }));

    expect((await getMeeting(board, id)).agendaItems).toHaveLength(20);
    expect(queryCount).toBeGreaterThan(0);
    expect(queryCount).toBe(expectedQueryCount);
  });
});

describe('refreshing', () => {
  test('adds a request submitted since', async () => {
    const { board, resident, meetingId } = await createFixtureWithMeeting();
    await createRequest(resident, { title: 'Pool gate' });

    expect(await refreshAgenda(board, meetingId)).toMatchObject([{ summary: 'Pool gate' }]);
  });

  test('keeps custom items', async () => {
    const { board, meetingId } = await createFixtureWithMeeting();
    const item = await board.call(endpoints.createAgendaItem, {
      meetingId,
      summary: 'Budget',
      note: 'Up 2%',
    });

    expect(await refreshAgenda(board, meetingId)).toEqual([item]);
  });

  test('makes a public event confidential again once it is renamed', async () => {
    const { board } = await createCommunityWithResident();
    const eventId = await createEventId(board, { title: 'Picnic', published: false });
    const { id: meetingId, agendaItems } = await createMeeting(board);
    await markPublic(board, meetingId, agendaItems[0]);
    const event = await board.call(endpoints.getEvent, { eventId });
    await board.call(endpoints.updateEvent, {
      ...event,
      eventId,
      title: 'Hearing for Dana',
      published: false,
    });

    expect(await refreshAgenda(board, meetingId)).toMatchObject([
      { summary: 'Hearing for Dana', isConfidential: true },
    ]);
  });

  test.each([true, false])(
    'keeps the id, note and isConfidential=%s of a generated item',
    async (isConfidential) => {
      const { board, meetingId, agendaItemId } = await createMeetingWithRequest({ category: 'landscaping' });
      const changes = { note: 'Get a quote', isConfidential };
      await board.call(endpoints.updateAgendaItem, { meetingId, agendaItemId, ...changes });

      expect(await refreshAgenda(board, meetingId)).toMatchObject([{ id: agendaItemId, ...changes }]);
    },
  );

  test.each([
    ['', []],
    ['Get a quote', [{ note: 'Get a quote', detail: 'No longer outstanding' }]],
  ])('a closed request with the note %j gives %j', async (note, expectedItems) => {
    const { board, resident, requestId, meetingId, agendaItemId } = await createMeetingWithRequest();
    await board.call(endpoints.updateAgendaItem, { meetingId, agendaItemId, note });
    await resident.call(endpoints.changeRequestStatus, { requestId, status: 'closed' });

    expect(await refreshAgenda(board, meetingId)).toMatchObject(expectedItems);
  });

  test('concurrent refreshes list a record once', async () => {
    const { board, meetingId } = await createMeetingWithRequest();

    await Promise.all([refreshAgenda(board, meetingId), refreshAgenda(board, meetingId)]);

    expect((await getMeeting(board, meetingId)).agendaItems).toHaveLength(1);
  });
});

describe('editing', () => {
  test('renames a custom item', async () => {
    const { board, meetingId } = await createFixtureWithMeeting();
    const { id } = await board.call(endpoints.createAgendaItem, { meetingId, summary: 'Budget' });

    await board.call(endpoints.updateAgendaItem, { meetingId, agendaItemId: id, summary: '2028 budget' });

    expect((await getMeeting(board, meetingId)).agendaItems).toMatchObject([{ summary: '2028 budget' }]);
  });

  test('deletes a custom item', async () => {
    const { board, meetingId } = await createFixtureWithMeeting();
    const { id } = await board.call(endpoints.createAgendaItem, { meetingId, summary: 'Budget' });

    await board.call(endpoints.deleteAgendaItem, { meetingId, agendaItemId: id });

    expect((await getMeeting(board, meetingId)).agendaItems).toEqual([]);
  });

  test.each([
    ['updateAgendaItem', { isConfidential: false }, 'agenda_item_confidential'],
    ['updateAgendaItem', { summary: 'Renamed' }, 'agenda_item_generated'],
    ['deleteAgendaItem', {}, 'agenda_item_generated'],
  ])('refuses %s with %j for a plumbing request', async (endpointName, fields, code) => {
    const { board, meetingId, agendaItemId } = await createMeetingWithRequest({ category: 'plumbing' });

    const response = await board.send(endpoints[endpointName], { meetingId, agendaItemId, ...fields });

    expect(response).toMatchObject({ statusCode: 409, body: { code } });
  });
});
