import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { AppState, Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SESSION_STORAGE_KEY } from '../../../src/session/storage-key';
import {
  buildSession,
  createDeferred,
  fillField,
  flushPendingWork,
  openScreen,
  pressButton,
  restartApp,
  selectTab,
  setOnline,
} from '../../support';
import { buildMeeting, launchWithMeeting, MEETING_ID } from './support';

const FIELD_LABEL = 'What was discussed?';
const RETRY_DELAY_MS = 5000;

function acceptSaves({ server }) {
  server.setResponse(endpoints.saveMinutes, ({ baseRevision }) => ({ minutesRevision: baseRevision + 1 }));
}

function getSaves({ server }) {
  return server.getRequests(endpoints.saveMinutes);
}

async function openEditor(fields) {
  const device = await launchWithMeeting('Meetings', fields);
  acceptSaves(device);
  await pressButton(/March board meeting/);
  await selectTab('Minutes');
  return device;
}

async function typeAndPause(text) {
  await fillField(FIELD_LABEL, text);
  await flushPendingWork();
}

async function typeOffline(text) {
  const device = await openEditor();
  await setOnline(device, false);
  await typeAndPause(text);
  return device;
}

test('saves once when typing pauses', async () => {
  const device = await openEditor({ minutesRevision: 3 });
  await fillField(FIELD_LABEL, 'Called');

  await typeAndPause('Called to order');

  expect(getSaves(device)).toMatchObject([{ text: 'Called to order', baseRevision: 3 }]);
});

test('saves without waiting for a pause when the app moves to the background', async () => {
  const device = await openEditor();
  await fillField(FIELD_LABEL, 'Called');

  await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

  expect(getSaves(device)).toMatchObject([{ text: 'Called' }]);
});

test('shows the text as saved once the server confirms it', async () => {
  await openEditor();

  await typeAndPause('Called to order');

  expect(screen.getByText(/ · Saved$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Called to order');
});

test('bases the next save on the revision of the last', async () => {
  const device = await openEditor({ minutesRevision: 3 });
  await typeAndPause('Called');

  await typeAndPause('Called to order');

  expect(getSaves(device)).toMatchObject([{ baseRevision: 3 }, { baseRevision: 4 }]);
});

test('saves text that was typed during a save', async () => {
  const device = await openEditor();
  const firstResponse = createDeferred();
  device.server.setResponse(endpoints.saveMinutes, () => firstResponse.promise);
  await typeAndPause('Called');
  await typeAndPause('Called to order');
  acceptSaves(device);

  firstResponse.resolve({ minutesRevision: 1 });

  await flushPendingWork();
  expect(getSaves(device)).toMatchObject([{ text: 'Called' }, { text: 'Called to order', baseRevision: 1 }]);
});

test('typing re-renders neither the meeting screen nor the list under it', async () => {
  await openEditor();
  const getRenderedProps = () =>
    ['Publish', /Thu 7:00 PM · Clubhouse/].map(
      (text) => screen.getByText(text, { includeHiddenElements: true }).props,
    );
  const [footerProps, rowProps] = getRenderedProps();

  await fillField(FIELD_LABEL, 'C');

  expect(getRenderedProps()[0]).toBe(footerProps);
  expect(getRenderedProps()[1]).toBe(rowProps);
});

test('offers Done above the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await useKeyboardState.withImplementation(
    (selectValue) => selectValue({ isVisible: true }),
    async () => {
      await openEditor();
      await pressButton('Done');
    },
  );

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('repeats the same save after a lost response', async () => {
  const device = await openEditor();
  device.server.setNetworkError(endpoints.saveMinutes);
  await typeAndPause('Called');
  acceptSaves(device);

  await act(() => jest.advanceTimersByTimeAsync(RETRY_DELAY_MS));

  const [firstSave] = getSaves(device);
  expect(getSaves(device)).toEqual([firstSave, firstSave]);
});

test('shows unsent text after a restart', async () => {
  const device = await typeOffline('Typed offline');

  await restartApp(device, 'Meeting', { meetingId: MEETING_ID });

  await selectTab('Minutes');
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Typed offline');
});

test('sends unsent text on reconnect while the meeting is not open', async () => {
  const device = await typeOffline('Typed offline');
  await restartApp(device);

  await setOnline(device, true);

  await flushPendingWork();
  expect(getSaves(device)).toMatchObject([{ meetingId: MEETING_ID, text: 'Typed offline' }]);
});

test("does not send one user's text as another user", async () => {
  const device = await typeOffline('Typed offline');
  const otherSession = buildSession({ id: 'user-2' });
  await device.services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(otherSession));
  await restartApp(device);

  await setOnline(device, true);

  await flushPendingWork();
  expect(getSaves(device)).toEqual([]);
});

test('asks before signing out with unsent text', async () => {
  const { services } = await typeOffline('Typed offline');
  await openScreen('Settings');

  await pressButton('Sign out');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'You would lose meeting minutes waiting on this phone.' }),
  );
});

test('offers no publishing while text is unsent', async () => {
  const device = await openEditor();
  device.server.setError(endpoints.saveMinutes, 500);
  await typeAndPause('Called');

  await pressButton('Publish');

  expect(await screen.findByText("Your latest change isn't saved yet.")).toBeOnTheScreen();
});

test('keeps text that was typed after another member published', async () => {
  const { server } = await openEditor();
  server.setResponse(endpoints.getMeeting, buildMeeting({ status: 'published', documentId: 'document-1' }));
  server.setError(endpoints.saveMinutes, 409, { code: 'meeting_published' });

  await typeAndPause('Too late');

  expect(await screen.findByText('Too late')).toBeOnTheScreen();
});

test.each([
  ['the meeting was deleted', 404, 'not_found'],
  ['the author has left the board', 403, 'forbidden'],
])('offers the text for review when %s', async (_description, status, code) => {
  const { server } = await openEditor();
  server.setError(endpoints.getMeeting, status, { code });
  server.setError(endpoints.saveMinutes, status, { code });
  await typeAndPause('Too late');

  await pressButton('Review');

  expect(await screen.findByText('Too late')).toBeOnTheScreen();
});
