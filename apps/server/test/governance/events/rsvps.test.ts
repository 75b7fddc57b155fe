import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { deleteRsvpsOfUser } from '../../../src/modules/governance/events';
import { createCommunityWithResident, createResident, setClock } from '../../support';
import { createAttendingRsvps, createEventId, createResidents } from './support';

test('shows each member only their own answer', async () => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board);

  await resident.call(endpoints.setRsvp, { eventId, answer: 'yes' });

  expect(await resident.call(endpoints.getEvent, { eventId })).toMatchObject({
    attendeeCount: 1,
    myAnswer: 'yes',
  });
  expect(await board.call(endpoints.getEvent, { eventId })).toMatchObject({
    attendeeCount: 1,
    myAnswer: null,
  });
});

test('refuses a yes beyond the capacity with "Event full"', async () => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board, { capacity: 1 });
  await createAttendingRsvps([board], eventId);

  const response = await resident.send(endpoints.setRsvp, { eventId, answer: 'yes' });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'event_full', message: 'Event full' } });
});

test('adds up the head counts', async () => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board);
  await board.call(endpoints.setRsvp, { eventId, answer: 'yes' });

  await resident.call(endpoints.setRsvp, { eventId, answer: 'yes', headCount: 4 });

  expect(await resident.call(endpoints.getEvent, { eventId })).toMatchObject({
    attendeeCount: 5,
    myHeadCount: 4,
  });
});

test.each([
  [3, { statusCode: 200 }],
  [4, { statusCode: 409, body: { message: 'Event full' } }],
])('with 3 spots left, answers a head count of %i with %j', async (headCount, expectedResponse) => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board, { capacity: 5 });
  await board.call(endpoints.setRsvp, { eventId, answer: 'yes', headCount: 2 });

  const response = await resident.send(endpoints.setRsvp, { eventId, answer: 'yes', headCount });

  expect(response).toMatchObject(expectedResponse);
});

test.each([
  [{ answer: 'yes', headCount: 2 }, 2],
  [{ answer: 'yes' }, 4],
  [{ answer: 'no', headCount: 4 }, 0],
])('after four fill an event, their answer %j leaves a head count of %i', async (rsvp, headCount) => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board, { capacity: 4 });
  await resident.call(endpoints.setRsvp, { eventId, answer: 'yes', headCount: 4 });

  await resident.call(endpoints.setRsvp, { eventId, ...rsvp });

  expect(await board.call(endpoints.listRsvps, { eventId })).toMatchObject({
    items: [{ headCount }],
    event: { attendeeCount: headCount },
  });
});

test.each([0, 1.5, 21])('refuses a head count of %d', async (headCount) => {
  const { board } = await createCommunityWithResident();
  const eventId = await createEventId(board);

  const { body } = await board.send(endpoints.setRsvp, { eventId, answer: 'yes', headCount });

  expect(body.fieldErrors).toEqual({ headCount: 'Enter a whole number from 1 to 20.' });
});

test('accepts a repeated yes from the member who filled the event', async () => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board, { capacity: 1 });
  await createAttendingRsvps([resident], eventId);

  expect(await resident.call(endpoints.setRsvp, { eventId, answer: 'yes' })).toMatchObject({
    attendeeCount: 1,
  });
});

test('admits exactly the capacity when answers arrive concurrently', async () => {
  const { board, unit } = await createCommunityWithResident();
  const eventId = await createEventId(board, { capacity: 3 });

  const responses = await createAttendingRsvps(await createResidents(unit, 12), eventId);

  expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(3);
  expect(await board.call(endpoints.getEvent, { eventId })).toMatchObject({ attendeeCount: 3 });
});

test('accepts the next yes after an attendee of a full event answers no', async () => {
  const { board, unit, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board, { capacity: 10 });
  const attendees = await createResidents(unit, 10);
  await createAttendingRsvps(attendees, eventId);

  const event = await attendees[0].call(endpoints.setRsvp, { eventId, answer: 'no' });

  expect(event.attendeeCount).toBe(9);
  expect(await resident.call(endpoints.setRsvp, { eventId, answer: 'yes' })).toMatchObject({
    attendeeCount: 10,
  });
});

test('refuses an answer once the event has ended', async () => {
  const { server, board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board, { end: '2027-03-13T17:00:00Z' });
  setClock(server, '2027-03-13T17:00:00Z');

  expect((await resident.send(endpoints.setRsvp, { eventId, answer: 'yes' })).body.code).toBe('event_ended');
});

test('refuses an answer to a canceled event', async () => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board);
  await board.call(endpoints.cancelEvent, { eventId });

  expect((await resident.send(endpoints.setRsvp, { eventId, answer: 'yes' })).body.code).toBe(
    'event_canceled',
  );
});

test('pages through those going, then those not going, by name', async () => {
  const { board, unit, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board);
  const neighbor = await createResident(unit, { name: 'Ana Ortiz' });
  await neighbor.call(endpoints.setRsvp, { eventId, answer: 'no' });
  await createAttendingRsvps([board, resident], eventId);

  const firstPage = await board.call(endpoints.listRsvps, { eventId, limit: 1 });
  const secondPage = await board.call(endpoints.listRsvps, { eventId, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { name: 'Dana Reyes', unitLabels: ['4B'], answer: 'yes' },
    { name: 'Grace Kim', unitLabels: [], answer: 'yes' },
    { name: 'Ana Ortiz', unitLabels: ['4B'], answer: 'no' },
  ]);
});

test("deletes a departing member's answers and nobody else's", async () => {
  const { database, community, board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board);
  await createAttendingRsvps([board, resident], eventId);

  await deleteRsvpsOfUser(database, community.id, resident.user.id);

  expect((await board.call(endpoints.listRsvps, { eventId })).items).toMatchObject([{ name: 'Grace Kim' }]);
});
