import { endpoints } from '@hoa/contract';
import {
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  openTab,
  pickDateTime,
  tapButton,
} from '../support';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScreen,
  captureScrolledToText,
  captureSubmitStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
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

async function openEditor(page) {
  await openFromTab(page, 'More', /^Events/, /Grounds clean-up/, 'Manage event', 'Edit event');
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const [routeName, role, endpoint, navigate, expectedText] of [
  ['EventsTab', 'resident', endpoints.listEvents, (page) => openTab(page, 'Events'), 'Event full'],
  ['Events', 'board', endpoints.listEvents, openBoardEvents, '24 of 24 going'],
  ['Event', 'resident', endpoints.getEvent, openResidentEvent, 'About this event'],
  ['EventRsvps', 'board', endpoints.listRsvps, openRsvps, 'Alice Thornton'],
]) {
  test(`${routeName} query states`, ({ openApp, demo }) => {
    const account = role === 'board' ? demo.board : demo.owners['4B'];
    return captureQueryStates({ openApp, account, routeName, endpoint, navigate, expectedText });
  });
}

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
  await captureSubmitting(page, 'Event', endpoints.publishEvent, 'Publish event');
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
  await captureScrolledToText(page, 'Only the board sees a draft.', 'EventEditor', 'scrolled');
  await tapButton(page, 'Publish event');
  await captureWithText(page, 'Nobody has signed up yet', 'EventEditor', 'success');
  await tapButton(page, /Meet the board/);
  await tapButton(page, 'Manage event');
  await captureWithText(page, 'Cancel event', 'Event', 'menu');
  await tapButton(page, 'Close');
  await tapButton(page, /Nobody has signed up yet/);
  await captureWithText(page, 'No answers yet.', 'EventRsvps', 'empty');
});

test('EventEditor while submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openEditor(page);
  await fillFields(page, { 'Event name': EXTREME_EVENT.title, 'Where is it?': EXTREME_EVENT.location });
  await captureExtremeContent(page, 'EventEditor');
  await captureSubmitStates(page, 'EventEditor', endpoints.updateEvent, 'Save changes');
});

test('Events with extreme content', async ({ openApp, server }) => {
  const { community, resident } = await createExtremeCommunity(server);
  const { id: eventId } = await community.board.call(endpoints.createEvent, EXTREME_EVENT);
  await resident.call(endpoints.setRsvp, { eventId, answer: 'yes' });
  await community.board.call(endpoints.setRsvp, { eventId, answer: 'no' });
  const residentPage = await openApp(resident);
  await openTab(residentPage, 'Events');
  await expect(getText(residentPage, '1 of 10,000 going')).toBeVisible();
  await captureExtremeContent(residentPage, 'EventsTab');

  const page = await openApp(community.board);
  await openBoardEvents(page);
  await expect(getText(page, '1 of 10,000 going')).toBeVisible();
  await captureExtremeContent(page, 'Events');
  await tapButton(page, /Weekend Gala/);
  await expect(getText(page, '9,999 spots left')).toBeVisible();
  await captureExtremeContent(page, 'Event');
  await tapButton(page, /1 of 10,000 going/);
  await expect(page.getByRole('heading', { name: "Can't go" })).toBeVisible();
  await captureExtremeContent(page, 'EventRsvps');
});

test('Event after answering', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  const times = { start: '2027-03-20T21:30:00Z', end: '2027-03-21T00:30:00Z' };
  await board.call(endpoints.createEvent, { ...times, title: 'Potluck dinner', location: 'Clubhouse' });
  const page = await openApp(board);
  await openFromTab(page, 'More', /^Events/, /Potluck dinner/);
  await expect(getText(page, 'Add to calendar')).toBeVisible();
  await tapButton(page, "I'll go");
  await captureWithText(page, "You're going", 'Event', 'success');
  await tapButton(page, 'One more person');
  await captureWithText(page, '2 going', 'Event', 'with-guest');
  await tapButton(page, /2 going/);
  await captureWithText(page, '2 people', 'EventRsvps', 'with-guest');
});
