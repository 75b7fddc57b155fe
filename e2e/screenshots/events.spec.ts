import { endpoints } from '@hoa/contract';
import {
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  openFromTab,
  openTab,
  pickDateTime,
  tapButton,
} from '../support';
import {
  captureOnNarrowPhone,
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

const EXTREME_EVENT = {
  title: 'Annual North Willow Creek Homeowners Appreciation Weekend Gala',
  location: 'The pavilion behind 1428 North Willow Creek Drive',
  start: '2028-09-22T22:30:00Z',
  end: '2028-09-25T02:30:00Z',
  capacity: 10_000,
};

function openBoardEvents(page) {
  return openFromTab(page, 'More', /^Events/);
}

function openResidentEvent(page) {
  return openFromTab(page, 'Events', /Grounds clean-up/);
}

async function openRsvps(page) {
  await openBoardEvents(page);
  await tapButton(page, /Grounds clean-up/);
  await tapButton(page, /of 30 going/);
}

test('EventsTab', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'EventsTab',
    endpoint: endpoints.listEvents,
    navigate: (page) => openTab(page, 'Events'),
    expectedText: 'Event full',
  }));

test('Events', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Events',
    endpoint: endpoints.listEvents,
    navigate: openBoardEvents,
    expectedText: '24 of 24 going',
  }));

test('Event', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'Event',
    endpoint: endpoints.getEvent,
    navigate: openResidentEvent,
    expectedText: 'About this event',
  }));

test('EventRsvps', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'EventRsvps',
    endpoint: endpoints.listRsvps,
    navigate: openRsvps,
    expectedText: 'Alice Thornton',
  }));

test('Event that was canceled', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openTab(page, 'Events');
  await openTab(page, 'Past');
  await captureWithText(page, 'Potluck dinner', 'EventsTab', 'past');
  await tapButton(page, /Movie night/);
  await captureWithText(page, 'The board canceled this event.', 'Event', 'canceled');
});

test('Event that is a draft', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openBoardEvents(page);
  await tapButton(page, /Neighborhood picnic/);
  await captureWithText(page, 'About this event', 'Event', 'draft');
});

test('EventsTab when empty', async ({ openApp, server }) => {
  const page = await openApp(await createResident(await createUnit(await createCommunity(server))));
  await openTab(page, 'Events');
  await captureWithText(page, 'Nothing is planned yet.', 'EventsTab', 'empty');
});

test('EventEditor for the first event', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openBoardEvents(page);
  await captureWithText(page, 'Nothing is planned yet.', 'Events', 'empty');
  await tapButton(page, 'Plan an event');
  await captureScreen(page, 'EventEditor');
  await tapButton(page, 'Publish event');
  await captureWithText(page, 'Give the event a name.', 'EventEditor', 'invalid');
  await fillFields(page, { 'Event name': 'Meet the board' });
  await pickDateTime(page, 'Date', '2027-03-18');
  await tapButton(page, 'Publish event');
  await captureWithText(page, 'Nobody has signed up yet', 'EventEditor', 'success');
  await tapButton(page, /Meet the board/);
  await tapButton(page, /Nobody has signed up yet/);
  await captureWithText(page, 'No answers yet.', 'EventRsvps', 'empty');
});

test('EventEditor while submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openBoardEvents(page);
  await tapButton(page, /Grounds clean-up/);
  await tapButton(page, 'Manage event');
  await tapButton(page, 'Edit event');
  await fillFields(page, { 'Event name': EXTREME_EVENT.title, 'Where is it?': EXTREME_EVENT.location });
  await captureOnNarrowPhone(page, 'EventEditor');
  await captureSubmitStates(page, 'EventEditor', endpoints.updateEvent, 'Save changes');
});

test('Events with extreme content', async ({ openApp, server }) => {
  const { community, resident } = await createExtremeCommunity(server);
  const { id: eventId } = await community.board.call(endpoints.createEvent, EXTREME_EVENT);
  await resident.call(endpoints.setRsvp, { eventId, answer: 'yes' });
  await community.board.call(endpoints.setRsvp, { eventId, answer: 'no' });
  const residentPage = await openApp(resident, NARROW_PHONE);
  await openTab(residentPage, 'Events');
  await captureWithText(residentPage, '1 of 10,000 going', 'EventsTab', 'extreme');

  const boardPage = await openApp(community.board, NARROW_PHONE);
  await openBoardEvents(boardPage);
  await captureWithText(boardPage, '1 of 10,000 going', 'Events', 'extreme');
  await tapButton(boardPage, /Weekend Gala/);
  await captureWithText(boardPage, '9,999 spots left', 'Event', 'extreme');
  await tapButton(boardPage, /1 of 10,000 going/);
  await expect(boardPage.getByRole('heading', { name: "Can't go" })).toBeVisible();
  await captureScreen(boardPage, 'EventRsvps', 'extreme');
});
