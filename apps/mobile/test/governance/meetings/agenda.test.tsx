import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { fillField, getCurrentRoute, pressButton, pressButtonAndFlush, setSwitch } from '../../support';
import { buildAgendaItem, buildMeeting, launchWithMeeting, MEETING_ID } from './support';

test.each([
  ['request', 'Request', { requestId: 'record-1' }],
  ['previous_minutes', 'Meeting', { meetingId: 'record-1' }],
  ['deadline', 'Deadline', { deadlineId: 'record-1' }],
  ['event', 'Event', { eventId: 'record-1' }],
  ['violation', 'Violation', { violationId: 'record-1' }],
  ['overdue_account', 'DebtCollection', { unitId: 'record-1', ownershipId: 'ownership-1' }],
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
])('saves a note without the summary of a generated item with %s', async (_description, summary) => {
  const { server } = await launchWithMeeting('Meeting', { agendaItems: [buildAgendaItem({ summary })] });
  server.setResponse(endpoints.updateAgendaItem);
  await pressButton(`Note on ${summary}`);
  await fillField('Note', 'Get a quote');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateAgendaItem)).toEqual([
    {
      communityId: expect.any(String),
      meetingId: MEETING_ID,
      agendaItemId: 'item-1',
      note: 'Get a quote',
      baseRevision: 0,
    },
  ]);
});

test("marks a resident's request public", async () => {
  const { server } = await launchWithMeeting('Meeting', {
    agendaItems: [buildAgendaItem({ isConfidential: true })],
  });
  server.setResponse(endpoints.updateAgendaItem);
  await pressButton('Note on Pool gate');
  await setSwitch('Confidential', false);

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateAgendaItem)).toMatchObject([{ isConfidential: false }]);
});
