import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getFormDraftKey } from '../../src/api/persistence';
import { buildViolation } from '../property/violations/builders';
import {
  buildSession,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  openScreen,
  pressButtonAndFlush,
} from '../support';

function leaveApp() {
  return act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
}

async function typeAndLeaveApp(routeName, label) {
  const device = createDevice({ role: 'board' });
  AppState.addEventListener.mockClear();
  await launchApp(device, routeName);
  await fillField(label, 'Broken gate');
  await leaveApp();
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

test('asks about a restored field that someone else has changed since', async () => {
  const device = createDevice({ role: 'board' });
  const params = { violationId: 'violation-1' };
  device.server.setResponse(endpoints.getViolation, buildViolation());
  AppState.addEventListener.mockClear();
  await launchApp(device, 'ViolationEditor', params);
  await fillField('Category', 'Broken gate');
  await leaveApp();
  await terminateApp(device);
  device.server.setResponse(endpoints.getViolation, buildViolation({ category: 'Parking', revision: 1 }));
  device.server.setError(endpoints.updateViolation, 409, { code: 'edit_conflict' });
  await launchApp(device, 'Violation', params);
  await flushPendingWork();
  await openScreen('ViolationEditor', params);

  await pressButtonAndFlush('Save changes');

  expect(device.server.getRequests(endpoints.updateViolation)).toMatchObject([{ baseRevision: 0 }]);
  expect(screen.getByRole('radio', { name: /Parking/ })).toBeVisible();
});
