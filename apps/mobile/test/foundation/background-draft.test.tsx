import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getFormDraftKey } from '../../src/api/persistence';
import {
  buildSession,
  createDevice,
  fillField,
  launchApp,
  openScreen,
  pressButtonAndFlush,
} from '../support';

async function typeAndLeaveApp(routeName, label) {
  const device = createDevice({ role: 'board' });
  AppState.addEventListener.mockClear();
  await launchApp(device, routeName);
  await fillField(label, 'Broken gate');
  await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  return device;
}

/** A terminated process runs no cleanup, so the draft is written back after the unmount. */
async function terminateApp({ services: { keyValueStorage } }) {
  const storageKey = getFormDraftKey(buildSession().user.id);
  const draft = keyValueStorage.getItem(storageKey);
  await screen.unmount();
  keyValueStorage.setItem(storageKey, draft);
}

test.each([
  ['NewRequest', 'What needs fixing?'],
  ['ViolationEditor', 'Category'],
])('%s restores its text after the system ends the app', async (routeName, label) => {
  const device = await typeAndLeaveApp(routeName, label);
  await terminateApp(device);

  await launchApp(device, routeName);

  expect(await screen.findByLabelText(label)).toHaveDisplayValue('Broken gate');
});

test('asks before discarding restored text', async () => {
  const device = await typeAndLeaveApp('NewRequest', 'What needs fixing?');
  await terminateApp(device);
  await launchApp(device, 'NewRequest');

  await pressButtonAndFlush('Cancel');

  expect(device.services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

test('does not restore a form that was discarded', async () => {
  await typeAndLeaveApp('NewRequest', 'What needs fixing?');
  await pressButtonAndFlush('Cancel');

  await openScreen('NewRequest');

  expect(await screen.findByLabelText('What needs fixing?')).toHaveDisplayValue('');
});
