import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCommunityWithResident, setClock } from '../../support';
import { createAttendingRsvps, buildEvent, createEventId } from './support';

test('publishes a new event by default', async () => {
  const { board } = await createCommunityWithResident();

  const event = await board.call(endpoints.createEvent, buildEvent());

  expect(event).toMatchObject({ published: true, status: 'scheduled', capacity: null, attendeeCount: 0 });
});

test('creates one event when the request is sent twice at once', async () => {
  const { board } = await createCommunityWithResident();
  const id = randomUUID();

  await Promise.all([createEventId(board, { id }), createEventId(board, { id })]);

  expect((await board.call(endpoints.listEvents)).items).toMatchObject([{ id }]);
});

test.each([
  [{ title: ' ' }, 'title'],
  [{ start: '2027-02-31T14:00:00Z' }, 'start'],
  [{ start: '2027-03-13T17:00:00Z', end: '2027-03-13T12:00:00-05:00' }, 'end'],
  [{ capacity: 0 }, 'capacity'],
  [{ capacity: 2.5 }, 'capacity'],
  [{ capacity: 1e12 }, 'capacity'],
])('refuses an event with %o', async (fields, fieldName) => {
  const { board } = await createCommunityWithResident();

  const { body } = await board.send(endpoints.createEvent, buildEvent(fields));

  expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
});

test('shows a draft to residents once it is published', async () => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board, { published: false });

  await board.call(endpoints.publishEvent, { eventId });

  expect(await resident.call(endpoints.getEvent, { eventId })).toMatchObject({ status: 'scheduled' });
});

test('keeps an edited draft unpublished', async () => {
  const { board } = await createCommunityWithResident();
  const eventId = await createEventId(board, { published: false });

  const event = await board.call(endpoints.updateEvent, buildEvent({ eventId, title: 'Picnic' }));

  expect(event).toMatchObject({ title: 'Picnic', status: 'draft' });
});

test.each([
  [{ capacity: 1 }, "2 people are already going, so the limit can't be lower."],
  [{ published: false }, '2 people are already going. Cancel the event instead.'],
])('refuses the change %o, which would drop attendees', async (fields, message) => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board);
  await createAttendingRsvps([board, resident], eventId);

  const response = await board.send(endpoints.updateEvent, buildEvent({ eventId, ...fields }));

  expect(response).toMatchObject({ statusCode: 409, body: { message } });
});

test.each([
  ['yesterday', '2027-03-09T14:00:00Z', '2027-03-09T17:00:00Z', { start: 'Choose today or a later date.' }],
  [
    'this morning',
    '2027-03-10T14:00:00Z',
    '2027-03-10T16:00:00Z',
    { end: 'This time has passed. Choose a later one.' },
  ],
])('refuses to move an event to %s', async (_description, start, end, expectedErrors) => {
  const { board } = await createCommunityWithResident({ now: '2027-03-10T17:00:00Z' });
  const eventId = await createEventId(board);

  const { body } = await board.send(endpoints.updateEvent, buildEvent({ eventId, start, end }));

  expect(body.fieldErrors).toEqual(expectedErrors);
});

test('renames an event that has ended', async () => {
  const { server, board } = await createCommunityWithResident();
  const eventId = await createEventId(board, { end: '2027-03-13T17:00:00Z' });
  setClock(server, '2027-03-20T17:00:00Z');

  const event = await board.call(endpoints.updateEvent, buildEvent({ eventId, title: 'Picnic' }));

  expect(event).toMatchObject({ title: 'Picnic', status: 'ended' });
});

test('refuses to publish, by an edit, a draft whose date has passed', async () => {
  const { server, board } = await createCommunityWithResident();
  const eventId = await createEventId(board, { end: '2027-03-13T17:00:00Z', published: false });
  setClock(server, '2027-03-20T17:00:00Z');

  const { body } = await board.send(endpoints.updateEvent, buildEvent({ eventId, published: true }));

  expect(body.code).toBe('event_ended');
});

test('refuses to edit a canceled event', async () => {
  const { board } = await createCommunityWithResident();
  const eventId = await createEventId(board);
  await board.call(endpoints.cancelEvent, { eventId });

  expect((await board.send(endpoints.updateEvent, buildEvent({ eventId }))).body.code).toBe('event_canceled');
});

test('refuses to delete a scheduled event', async () => {
  const { board } = await createCommunityWithResident();
  const eventId = await createEventId(board);

  expect((await board.send(endpoints.deleteEvent, { eventId })).body.code).toBe('event_scheduled');
});

test('deletes a draft', async () => {
  const { board } = await createCommunityWithResident();
  const eventId = await createEventId(board, { published: false });

  await board.call(endpoints.deleteEvent, { eventId });

  expect((await board.call(endpoints.listEvents)).items).toEqual([]);
});
