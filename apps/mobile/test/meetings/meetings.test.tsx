import { endpoints, parseCalendarDate } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildPerson,
  chooseMenuAction,
  chooseOption,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  pickDate,
  pressButton,
  pressButtonAndFlush,
  selectTab,
  setOnline,
  setSwitch,
  toggleCheckbox,
} from '../support';
import { buildAgendaItem, buildMeeting, launchWithMeeting, MEETING_ID } from './support';

const MOTION = { id: 'motion-1', text: 'Renew the contract', result: 'passed', isConfidential: false };

async function openAttendance() {
  const { server } = await launchWithMeeting('Meeting');
  server.setResponse(endpoints.listPeople, ({ search }) =>
    buildPage(search === '' ? [buildPerson({ name: 'Sam Okafor' })] : []),
  );
  server.setNoResponse(endpoints.setAttendance);
  await selectTab('Present');
  await pressButtonAndFlush('Add people');
  return server;
}

test("creates a meeting in the community's time zone and shows its agenda", async () => {
  const { server } = await launchWithMeeting('Meetings', { agendaItems: [buildAgendaItem()] });
  server.setResponse(endpoints.createMeeting, buildMeeting());
  await pressButton('New meeting');
  await pickDate('Date', parseCalendarDate('2027-03-18'));

  await pressButton('Create meeting');

  expect(await screen.findByText('Pool gate')).toBeOnTheScreen();
  expect(server.getRequests(endpoints.createMeeting)).toMatchObject([{ date: '2027-03-18T23:00:00.000Z' }]);
});

test('keeps the date when the location changes', async () => {
  const { server } = await launchWithMeeting('Meeting', { date: '2027-04-01T00:30:00.000Z' });
  server.setResponse(endpoints.updateMeeting);
  await chooseMenuAction('Manage meeting', 'Change date or place');
  await fillField('Where is it?', 'Library');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateMeeting)).toMatchObject([
    { date: '2027-04-01T00:30:00.000Z', location: 'Library' },
  ]);
});

test('deletes a meeting', async () => {
  const { server } = await launchWithMeeting('Meeting');
  server.setResponse(endpoints.deleteMeeting);

  await chooseMenuAction('Manage meeting', 'Delete meeting');

  expect(server.getRequests(endpoints.deleteMeeting)).toMatchObject([{ meetingId: MEETING_ID }]);
});

test.each([
  ['request', 'Request', { requestId: 'record-1' }],
  ['event', 'Event', { eventId: 'record-1' }],
  ['violation', 'Violation', { violationId: 'record-1' }],
  ['overdue_account', 'Ledger', { unitId: 'record-1', ownershipId: 'ownership-1' }],
])('an item of kind %s opens %s', async (kind, name, params) => {
  const item = buildAgendaItem({ kind, refId: 'record-1', ownershipId: 'ownership-1', summary: 'Topic' });
  await launchWithMeeting('Meeting', { agendaItems: [item] });

  await pressButton(/^Topic/);

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test('shows the refreshed agenda', async () => {
  const { server } = await launchWithMeeting('Meeting');
  await screen.findByText('Nothing on the agenda.');
  server.setResponse(endpoints.refreshAgenda);
  server.setResponse(endpoints.getMeeting, buildMeeting({ agendaItems: [buildAgendaItem()] }));

  await pressButton('Refresh');

  expect(await screen.findByText('Pool gate')).toBeOnTheScreen();
});

test('adds a confidential custom item', async () => {
  const { server } = await launchWithMeeting('Meeting');
  server.setResponse(endpoints.createAgendaItem, buildAgendaItem());
  await pressButton('Add an item');
  await fillField('What is it about?', 'Lawsuit');
  await setSwitch('Confidential', true);

  await pressButtonAndFlush('Add to the agenda');

  expect(server.getRequests(endpoints.createAgendaItem)).toMatchObject([
    { summary: 'Lawsuit', isConfidential: true },
  ]);
});

test.each([
  ['a short title', 'Pool gate'],
  ['a title longer than a custom item may have', 'Fence '.repeat(50).trim()],
])('sends only the note of a generated item with %s', async (_description, summary) => {
  const { server } = await launchWithMeeting('Meeting', { agendaItems: [buildAgendaItem({ summary })] });
  server.setResponse(endpoints.updateAgendaItem);
  await pressButton(`Note on ${summary}`);
  await fillField('Note', 'Get a quote');

  await pressButtonAndFlush('Save');

  expect(server.getRequests(endpoints.updateAgendaItem)).toEqual([
    { communityId: expect.any(String), meetingId: MEETING_ID, agendaItemId: 'item-1', note: 'Get a quote' },
  ]);
});

test('asks for the result of a motion', async () => {
  await launchWithMeeting('MotionEditor');
  await fillField('What was moved?', 'Renew the contract');

  await pressButton('Save motion');

  expect(await screen.findByText('Choose how the vote went.')).toBeOnTheScreen();
});

test('changes the result of a motion', async () => {
  const { server } = await launchWithMeeting('Meeting', { motions: [MOTION] });
  server.setResponse(endpoints.updateMotion);
  await selectTab('Motions 1');
  await pressButton(/^Renew the contract/);
  await chooseOption('Tabled');

  await pressButtonAndFlush('Save motion');

  expect(server.getRequests(endpoints.updateMotion)).toMatchObject([
    { motionId: 'motion-1', result: 'tabled' },
  ]);
});

test('marks a member present before the server responds', async () => {
  await openAttendance();

  await toggleCheckbox(/Sam Okafor/);

  expect(await screen.findByRole('checkbox', { name: /Sam Okafor/, checked: true })).toBeOnTheScreen();
});

test('unmarks a member when the request fails', async () => {
  const server = await openAttendance();
  server.setNetworkError(endpoints.setAttendance);
  server.setNetworkError(endpoints.getMeeting);

  await toggleCheckbox(/Sam Okafor/);

  await flushPendingWork();
  expect(screen.getByRole('checkbox', { name: /Sam Okafor/ })).not.toBeChecked();
});

test('marks a typed name present', async () => {
  const server = await openAttendance();
  await fillField("Search, or type a guest's name", 'Pat Lee');

  await toggleCheckbox(/Pat Lee/);

  expect(server.getRequests(endpoints.setAttendance)).toMatchObject([{ name: 'Pat Lee', isPresent: true }]);
});

test('shows the preview before publishing', async () => {
  await launchWithMeeting('Meeting');

  await pressButton('Publish');

  expect(await screen.findByText('For privacy, these minutes leave out 1 violation.')).toBeOnTheScreen();
});

test('publishes the version that was previewed', async () => {
  const { server } = await launchWithMeeting('MinutesPreview');
  server.setResponse(endpoints.publishMeeting, { documentId: 'document-1' });

  await pressButtonAndFlush('Publish to residents');

  expect(server.getRequests(endpoints.publishMeeting)).toMatchObject([{ previewHash: 'hash-1' }]);
});

test('disables publishing offline', async () => {
  const device = await launchWithMeeting('Meeting');
  await screen.findByRole('button', { name: 'Publish' });

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test.each(['Agenda', 'Minutes', 'Motions 1', 'Present 1'])('%s is read-only once published', async (name) => {
  const content = { agendaItems: [buildAgendaItem()], motions: [MOTION], attendees: ['Sam Okafor'] };
  await launchWithMeeting('Meeting', { ...content, status: 'published', documentId: 'document-1' });

  await selectTab(name);

  expect(screen.queryAllByRole('button', { name: /^(Add|Refresh|Note on|Remove|Renew|Manage)/ })).toEqual([]);
  expect(screen.queryByLabelText('What was discussed?')).toBeNull();
});
