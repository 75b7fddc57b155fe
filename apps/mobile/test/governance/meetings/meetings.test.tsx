import { endpoints, parseCalendarDate } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  chooseMenuAction,
  chooseOption,
  fillField,
  pickDate,
  pressButton,
  pressButtonAndFlush,
  selectTab,
  setFontScale,
  setOnline,
} from '../../support';
import { buildAgendaItem, buildMeeting, buildMotion, launchWithMeeting, MEETING_ID } from './support';

const MENTION = { section: 'minutes', names: ['Unit 7A'], excerpt: 'Unit 7A is behind.' };

test("creates a meeting in the community's time zone and shows its agenda", async () => {
  const { server } = await launchWithMeeting('Meetings', { agendaItems: [buildAgendaItem()] });
  server.setResponse(endpoints.createMeeting, buildMeeting());
  await pressButton('New meeting');
  await pickDate('Date', parseCalendarDate('2027-03-18'));

  await pressButton('Create meeting');

  expect(await screen.findByText('Pool gate')).toBeOnTheScreen();
  expect(server.getRequests(endpoints.createMeeting)).toMatchObject([{ date: '2027-03-18T23:00:00.000Z' }]);
});

test('creates an annual meeting with a title', async () => {
  const { server } = await launchWithMeeting('Meetings');
  server.setResponse(endpoints.createMeeting, buildMeeting());
  await pressButton('New meeting');
  await chooseOption('Annual');
  await fillField('Title', 'Spring gathering');

  await pressButtonAndFlush('Create meeting');

  expect(server.getRequests(endpoints.createMeeting)).toMatchObject([
    { type: 'annual', title: 'Spring gathering' },
  ]);
});

test('keeps the date when the location changes', async () => {
  const { server } = await launchWithMeeting('Meeting', { date: '2027-04-01T00:30:00.000Z' });
  server.setResponse(endpoints.updateMeeting);
  await chooseMenuAction('Manage meeting', 'Edit meeting');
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

test.each([1, 2])('shows the preview before publishing at a font scale of %i', async (fontScale) => {
  setFontScale(fontScale);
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

test('the preview quotes a line that names a unit from a confidential item', async () => {
  await launchWithMeeting('MinutesPreview', { confidentialMentions: [MENTION] });

  expect(await screen.findByText('“Unit 7A is behind.”')).toBeOnTheScreen();
});

test('the confirmation repeats the flagged names', async () => {
  const { services } = await launchWithMeeting('MinutesPreview', { confidentialMentions: [MENTION] });
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButtonAndFlush('Publish to residents');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('Unit 7A'), confirmLabel: 'Publish anyway' }),
  );
});

test.each([
  [['ሰ', 'ላ'], "The PDF can't print “ሰ” and “ላ”."],
  [['\uE123', '\uE124'], "The PDF can't print a symbol pasted from another app."],
])('the preview names the unprintable characters %j', async (unprintableCharacters, expectedText) => {
  await launchWithMeeting('MinutesPreview', { unprintableCharacters });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('disables publishing offline', async () => {
  const device = await launchWithMeeting('Meeting');
  await screen.findByRole('button', { name: 'Publish' });

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test.each(['Agenda', 'Minutes', 'Motions 1', 'Present 1'])('%s is read-only once published', async (name) => {
  const content = { agendaItems: [buildAgendaItem()], motions: [buildMotion()], attendees: ['Sam Okafor'] };
  await launchWithMeeting('Meeting', { ...content, status: 'published', documentId: 'document-1' });

  await selectTab(name);

  expect(screen.queryAllByRole('button', { name: /^(Add|Refresh|Note on|Remove|Renew)/ })).toEqual([]);
  expect(screen.queryByLabelText('What was discussed?')).toBeNull();
});
