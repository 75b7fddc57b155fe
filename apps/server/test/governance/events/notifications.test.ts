import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCommunityWithResident, createResident, getSentEmails, getSentPushes } from '../../support';
import { createAttendingRsvps, buildEvent, createEventId } from './support';

const DEVICE_TOKEN = 'ExponentPushToken[dana]';

async function createAttendedEvent() {
  const fixture = await createCommunityWithResident();
  const eventId = await createEventId(fixture.board);
  await fixture.resident.call(endpoints.registerDeviceToken, { token: DEVICE_TOKEN });
  await createAttendingRsvps([fixture.resident], eventId);
  return { ...fixture, eventId };
}

test('pushes once to an attendee when an event is canceled twice at once', async () => {
  const { server, board, eventId } = await createAttendedEvent();

  await Promise.all([
    board.call(endpoints.cancelEvent, { eventId }),
    board.call(endpoints.cancelEvent, { eventId }),
  ]);

  expect(await getSentPushes(server)).toMatchObject([
    { to: DEVICE_TOKEN, title: 'Canceled: Spring clean-up', data: { kind: 'event', refId: eventId } },
  ]);
});

test('e-mails a cancellation only to those who are going', async () => {
  const { server, board, unit, eventId } = await createAttendedEvent();
  const neighbor = await createResident(unit, { name: 'Ana Ortiz' });
  await neighbor.call(endpoints.setRsvp, { eventId, answer: 'no' });
  await createResident(unit, { name: 'Tom Ortiz' });

  await board.call(endpoints.cancelEvent, { eventId });

  expect(await getSentEmails(server)).toMatchObject([{ to: 'dana@example.com' }]);
});

test("tells attendees a new time in the community's time zone", async () => {
  const { server, board, eventId } = await createAttendedEvent();

  await board.call(
    endpoints.updateEvent,
    buildEvent({ eventId, start: '2027-03-20T13:00:00Z', end: '2027-03-20T16:00:00Z' }),
  );

  expect(await getSentPushes(server)).toMatchObject([
    { body: 'It is now on Sat, Mar 20, 9:00 AM to noon (Clubhouse).' },
  ]);
});

test('tells nobody about a new description', async () => {
  const { server, board, eventId } = await createAttendedEvent();

  await board.call(endpoints.updateEvent, buildEvent({ eventId, description: 'Bring a rake.' }));

  expect(await getSentPushes(server)).toEqual([]);
});
