import { endpoints, parseCalendarDate, parseTimeOfDay } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  chooseMenuAction,
  chooseOption,
  fillField,
  pickDate,
  pressButton,
  pressButtonAndFlush,
  setSwitch,
} from '../../support';
import { buildEvent, EVENT_ID, launchWithEvent } from './support';

async function startEventOn(date) {
  const device = await launchWithEvent('board', 'Events');
  device.server.setResponse(endpoints.createEvent, buildEvent());
  await pressButton('New event');
  await fillField('Event name', 'Picnic');
  await pickDate('Date', parseCalendarDate(date));
  return device;
}

test("sends picked times as instants in the community's time zone", async () => {
  const { server } = await startEventOn('2027-06-12');
  await pickDate('Starts', parseTimeOfDay('12:00'));
  await pickDate('Ends', parseTimeOfDay('21:30'));

  await pressButtonAndFlush('Publish event');

  expect(server.getRequests(endpoints.createEvent)).toMatchObject([
    { title: 'Picnic', start: '2027-06-12T16:00:00.000Z', end: '2027-06-13T01:30:00.000Z', published: true },
  ]);
});

test.each([
  ['09:30', '11:30 AM'],
  ['23:00', '11:59 PM'],
])('moving the start of a two-hour event to %s moves its end to %s', async (startTime, expectedEnd) => {
  await startEventOn('2027-06-12');

  await pickDate('Starts', parseTimeOfDay(startTime));

  expect(screen.getByRole('button', { name: `Ends, ${expectedEnd}` })).toBeVisible();
});

test('ends an event on a later day', async () => {
  const { server } = await startEventOn('2027-12-31');
  await pickDate('Ends', parseTimeOfDay('01:00'));
  await setSwitch('Ends on a later day', true);
  await pickDate('Last day', parseCalendarDate('2028-01-01'));

  await pressButtonAndFlush('Publish event');

  expect(server.getRequests(endpoints.createEvent)).toMatchObject([{ end: '2028-01-01T06:00:00.000Z' }]);
});

test('refuses an end before the start', async () => {
  const { server } = await startEventOn('2027-06-12');
  await pickDate('Starts', parseTimeOfDay('12:00'));
  await pickDate('Ends', parseTimeOfDay('11:00'));

  await pressButton('Publish event');

  expect(await screen.findByText('The event must end after it starts.')).toBeOnTheScreen();
  expect(server.getRequests(endpoints.createEvent)).toEqual([]);
});

test('saves a draft', async () => {
  const { server } = await startEventOn('2027-06-12');
  await chooseOption('Draft');

  await pressButtonAndFlush('Save draft');

  expect(server.getRequests(endpoints.createEvent)).toMatchObject([{ published: false }]);
});

test('keeps the other fields when one is edited', async () => {
  const fields = { start: '2027-03-13T14:00:00.000Z', end: '2027-03-14T19:00:00.000Z', capacity: 30 };
  const { server } = await launchWithEvent('board', 'EventEditor', fields);
  server.setResponse(endpoints.updateEvent, buildEvent());
  await fillField('Where is it?', 'North lawn');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateEvent)).toMatchObject([{ ...fields, location: 'North lawn' }]);
});

test('shows the refusal of a past time under the end time', async () => {
  const { server } = await launchWithEvent('board', 'EventEditor');
  const fieldErrors = { end: 'This time has passed. Choose a later one.' };
  server.setError(endpoints.updateEvent, 400, { fieldErrors });

  await pressButton('Save changes');

  expect(await screen.findByText(fieldErrors.end)).toBeOnTheScreen();
});

test('publishes a draft from its screen', async () => {
  const { server } = await launchWithEvent('board', 'Event', { status: 'draft', published: false });
  server.setResponse(endpoints.publishEvent, buildEvent());

  await pressButtonAndFlush('Publish event');

  expect(server.getRequests(endpoints.publishEvent)).toMatchObject([{ eventId: EVENT_ID }]);
});

test('cancels an event', async () => {
  const { server } = await launchWithEvent('board', 'Event');
  server.setResponse(endpoints.cancelEvent, buildEvent({ status: 'canceled' }));

  await chooseMenuAction('Manage event', 'Cancel event');

  expect(server.getRequests(endpoints.cancelEvent)).toMatchObject([{ eventId: EVENT_ID }]);
});

test('counts the attendees in the confirmation of a cancellation', async () => {
  const { services } = await launchWithEvent('board', 'Event', { attendeeCount: 17 });

  await chooseMenuAction('Manage event', 'Cancel event');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('17 people who are going') }),
  );
});

test('opens the attendee list from the count', async () => {
  const { server } = await launchWithEvent('board', 'Event');
  const rsvp = { id: 'membership-2', name: 'Luis Peña', unitLabels: ['1B'], answer: 'yes', headCount: 4 };
  server.setResponse(endpoints.listRsvps, buildPage([rsvp], { event: buildEvent() }));

  await pressButton(/17 of 30 going/);

  expect(await screen.findByText('Luis Peña')).toBeOnTheScreen();
  expect(screen.getByText('4 people')).toBeOnTheScreen();
});
