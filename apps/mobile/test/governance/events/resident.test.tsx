import { endpoints } from '@hoa/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildPage,
  createDeferred,
  flushPendingWork,
  openScreen,
  pressButton,
  pressButtonAndFlush,
  setOnline,
} from '../../support';
import { buildEvent, EVENT_ID, launchWithEvent } from './support';

test.each([
  ['2027-03-13T17:00:00.000Z', 'Sat 9:00 AM to noon · Clubhouse'],
  ['2027-03-14T03:00:00.000Z', 'Sat 9:00 AM to 10:00 PM · Clubhouse'],
  ['2027-03-14T19:00:00.000Z', 'Sat 9:00 AM to Sun, Mar 14, 3:00 PM · Clubhouse'],
])("shows an event that ends at %s in the community's time zone", async (end, expectedText) => {
  await launchWithEvent('resident', 'EventsTab', { start: '2027-03-13T14:00:00.000Z', end });

  expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test.each(['EventsTab', 'Event'])('%s shows a yes before the server responds', async (routeName) => {
  const { server } = await launchWithEvent('resident', routeName, { attendeeCount: 17, capacity: 30 });
  server.setNoResponse(endpoints.setRsvp);
  await flushPendingWork();

  await pressButton("I'll go");

  expect(await screen.findByRole('button', { name: 'Going' })).toBeOnTheScreen();
  expect(screen.getByText('18 of 30 going')).toBeOnTheScreen();
});

test('undoes a yes when the event has filled meanwhile', async () => {
  const { server } = await launchWithEvent('resident', 'EventsTab');
  await flushPendingWork();
  server.setError(endpoints.setRsvp, 409, { code: 'event_full', message: 'Event full' });
  server.setNoResponse(endpoints.listEvents);

  await pressButton("I'll go");

  expect(await screen.findByText('Event full')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Going' })).toBeNull();
});

test('reverts both answers when two overlapping requests fail', async () => {
  const { server } = await launchWithEvent('resident');
  server.setResponse(
    endpoints.listEvents,
    buildPage([buildEvent(), buildEvent({ id: 'event-2', myAnswer: 'yes' })]),
  );
  await openScreen('EventsTab');
  await flushPendingWork();
  const timeout = createDeferred();
  server.setResponse(endpoints.setRsvp, () =>
    timeout.promise.then(() => Promise.reject(new TypeError('Network request failed'))),
  );
  server.setNoResponse(endpoints.listEvents);
  await pressButton("I'll go");
  await fireEvent.press(screen.getAllByRole('button', { name: "Can't go" })[1]);

  timeout.resolve();

  await flushPendingWork();
  expect(screen.getAllByText('17 of 30 going')).toHaveLength(2);
});

test.each([
  ['One more person', 3],
  ['One person fewer', 1],
])('"%s" changes a head count of 2 to %i', async (buttonName, headCount) => {
  const { server } = await launchWithEvent('resident', 'Event', { myAnswer: 'yes', myHeadCount: 2 });
  server.setResponse(endpoints.setRsvp, buildEvent());

  await pressButtonAndFlush(buttonName);

  expect(server.getRequests(endpoints.setRsvp)).toMatchObject([{ answer: 'yes', headCount }]);
});

test('offers no further guest at a full event', async () => {
  await launchWithEvent('resident', 'Event', { attendeeCount: 10, capacity: 10, myAnswer: 'yes' });

  expect(await screen.findByRole('button', { name: 'One more person' })).toBeDisabled();
});

test('offers no answer to a full event', async () => {
  await launchWithEvent('resident', 'EventsTab', { attendeeCount: 10, capacity: 10 });

  expect(await screen.findByRole('button', { name: 'Event full' })).toBeDisabled();
});

test('lets an attendee leave a full event', async () => {
  const { server } = await launchWithEvent('resident', 'Event', {
    attendeeCount: 10,
    capacity: 10,
    myAnswer: 'yes',
  });
  server.setResponse(endpoints.setRsvp, buildEvent());

  await pressButtonAndFlush("Can't go");

  expect(server.getRequests(endpoints.setRsvp)).toMatchObject([{ eventId: EVENT_ID, answer: 'no' }]);
});

test('disables answering offline and says why', async () => {
  const device = await launchWithEvent('resident', 'Event');
  await flushPendingWork();

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: "I'll go" })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to answer.')).toBeOnTheScreen();
});

test('offers no answer to a canceled event', async () => {
  await launchWithEvent('resident', 'Event', { status: 'canceled' });

  expect(await screen.findByText('The board canceled this event.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: "I'll go" })).toBeNull();
});

test('adds the event to the calendar', async () => {
  const { services } = await launchWithEvent('resident', 'Event');

  await pressButton('Add to calendar');

  expect(await screen.findByText('Added to your calendar.')).toBeOnTheScreen();
  expect(services.calendar.addEntry).toHaveBeenCalledWith(buildEvent());
});

test('links to Settings when calendar access is denied', async () => {
  const { services } = await launchWithEvent('resident', 'Event');
  services.calendar.addEntry.mockResolvedValue('denied');
  await pressButton('Add to calendar');

  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});
