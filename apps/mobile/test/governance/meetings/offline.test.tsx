import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import {
  chooseOption,
  fillField,
  flushPendingWork,
  openScreen,
  pressButton,
  pressButtonAndFlush,
  restartApp,
  selectTab,
  setOnline,
} from '../../support';
import { buildAgendaItem, buildMeeting, buildMotion, launchWithMeeting, MEETING_ID } from './support';

const RETRY_DELAY_MS = 5000;

/** Opens a meeting and goes offline. The fake server applies updates to the returned `savedMeeting`. */
async function launchOffline() {
  const savedMeeting = buildMeeting({ agendaItems: [buildAgendaItem()], motions: [buildMotion()] });
  const device = await launchWithMeeting('Meeting', savedMeeting);
  const { server } = device;
  server.setResponse(endpoints.getMeeting, () => savedMeeting);
  server.setResponse(endpoints.updateAgendaItem, (input) =>
    Object.assign(savedMeeting.agendaItems[0], input),
  );
  server.setResponse(endpoints.updateMotion, (input) =>
    Object.assign(
      savedMeeting.motions.find(({ id }) => id === input.motionId),
      input,
    ),
  );
  server.setResponse(endpoints.createMotion, (input) => {
    savedMeeting.motions.push(buildMotion(input));
    return buildMotion(input);
  });
  server.setResponse(endpoints.deleteMotion);
  await flushPendingWork();
  await setOnline(device, false);
  return { ...device, savedMeeting };
}

async function restoreConnection(device) {
  await setOnline(device, true);
  await flushPendingWork();
}

async function saveNote(note) {
  await pressButton('Note on Pool gate');
  await fillField('Note', note);
  await pressButtonAndFlush('Save changes');
}

async function addMotion(text) {
  await selectTab(/^Motions/);
  await pressButton('Add a motion');
  await fillField('What was moved?', text);
  await chooseOption('Passed');
  await pressButtonAndFlush('Save motion');
}

async function tableMotion(name) {
  await selectTab(/^Motions/);
  await pressButton(name);
  await chooseOption('Tabled');
  await pressButtonAndFlush('Save motion');
}

test('shows an unsent note after a restart', async () => {
  const device = await launchOffline();
  await saveNote('Get a quote');

  await restartApp(device, 'Meeting', { meetingId: MEETING_ID });

  expect(await screen.findByRole('button', { name: /Get a quote.*Not sent yet/ })).toBeOnTheScreen();
});

test('sends a motion and its later edit in order', async () => {
  const device = await launchOffline();
  await addMotion('Hire a roofer');
  await tableMotion(/^Hire a roofer/);

  await restoreConnection(device);

  expect(device.savedMeeting.motions).toMatchObject([
    { result: 'passed' },
    { text: 'Hire a roofer', result: 'tabled' },
  ]);
});

test("keeps someone else's change to another field", async () => {
  const device = await launchOffline();
  await tableMotion(/^Renew/);
  device.savedMeeting.motions[0].text = 'Renew for two years';

  await restoreConnection(device);

  expect(device.savedMeeting.motions).toMatchObject([{ text: 'Renew for two years', result: 'tabled' }]);
});

test('finds no conflict with its own change after a lost response', async () => {
  const device = await launchOffline();
  await saveNote('Get a quote');
  device.server.setNetworkError(endpoints.updateAgendaItem);
  await restoreConnection(device);
  device.savedMeeting.agendaItems[0].note = 'Get a quote';

  await act(() => jest.advanceTimersByTimeAsync(RETRY_DELAY_MS));

  expect(screen.getByText(/ · Saved$/)).toBeOnTheScreen();
});

test.each([
  [/Their change/, 'Call the city'],
  [/Your change/, 'Get a quote'],
])('choosing %s for a note that both changed saves "%s"', async (optionName, expectedNote) => {
  const device = await launchOffline();
  await saveNote('Get a quote');
  device.savedMeeting.agendaItems[0].note = 'Call the city';
  await restoreConnection(device);
  await openScreen('UnsavedChanges');
  await chooseOption(optionName);

  await pressButtonAndFlush('Save my choice');

  expect(device.savedMeeting.agendaItems[0].note).toBe(expectedNote);
  expect(screen.getByText('Nothing left to review.')).toBeOnTheScreen();
});

test('a conflict holds back only the changes to its own record', async () => {
  const device = await launchOffline();
  await saveNote('Get a quote');
  await saveNote('Get two quotes');
  await tableMotion(/^Renew/);
  device.savedMeeting.agendaItems[0].note = 'Call the city';

  await restoreConnection(device);

  expect(device.savedMeeting).toMatchObject({
    agendaItems: [{ note: 'Call the city' }],
    motions: [{ result: 'tabled' }],
  });
  expect(screen.getByText("1 change isn't saved.")).toBeOnTheScreen();
});

test('asks before deleting a motion that someone changed meanwhile', async () => {
  const device = await launchOffline();
  await selectTab('Motions 1');
  await pressButton(/^Renew/);
  await pressButtonAndFlush('Delete motion');
  device.savedMeeting.motions[0].yesCount = 3;

  await restoreConnection(device);

  await openScreen('UnsavedChanges');
  expect(await screen.findByRole('button', { name: 'Keep it' })).toBeOnTheScreen();
  expect(device.server.getRequests(endpoints.deleteMotion)).toEqual([]);
});

test.each([
  [409, 'meeting_published'],
  [403, 'forbidden'],
])('keeps a motion to share after status %i %s', async (status, code) => {
  const device = await launchOffline();
  await addMotion('Hire a roofer');
  device.server.setError(endpoints.createMotion, status, { code });
  await restoreConnection(device);
  await openScreen('UnsavedChanges');

  await pressButton('Share');

  expect(device.services.dialogs.shareText).toHaveBeenCalledWith('Hire a roofer\nPassed');
});

test('discarding a rejected motion replaces the rejection toast', async () => {
  const device = await launchOffline();
  await addMotion('Hire a roofer');
  device.server.setError(endpoints.createMotion, 409, { code: 'meeting_published' });
  await restoreConnection(device);
  await openScreen('UnsavedChanges');

  await pressButtonAndFlush('Discard');

  expect(screen.getByText('Discarded.')).toBeOnTheScreen();
  expect(screen.queryByText(/kept on this phone/)).not.toBeOnTheScreen();
});

test('offers no publishing while a motion is unsent', async () => {
  const device = await launchOffline();
  await addMotion('Hire a roofer');
  device.server.setError(endpoints.createMotion, 500);
  await restoreConnection(device);

  await pressButton('Publish');

  expect(await screen.findByText("Your latest change isn't saved yet.")).toBeOnTheScreen();
});
