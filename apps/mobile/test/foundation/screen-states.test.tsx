import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildUnit,
  buildUnitPage,
  createDevice,
  launchApp,
  pressButton,
  restartApp,
  setOnline,
} from '../support';

const UNITS_TAB = ['Tabs', { screen: 'UnitsTab' }];

async function launchWithCachedUnits() {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit({ label: '4B' })]));
  await launchApp(device, ...UNITS_TAB);
  await screen.findByText('4B');
  return device;
}

test('shows a skeleton during the first load', async () => {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.listUnits, () => new Promise(() => undefined));

  await launchApp(device, ...UNITS_TAB);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('loads the data when Retry is pressed after an error', async () => {
  const device = createDevice({ role: 'board' });
  device.server.setError(endpoints.listUnits, 500);
  await launchApp(device, ...UNITS_TAB);
  await screen.findByText("Couldn't load the units.");
  device.server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit({ label: '4B' })]));

  await pressButton('Retry');

  expect(await screen.findByText('4B')).toBeOnTheScreen();
});

test('shows cached data under the Offline banner after a restart', async () => {
  const device = await launchWithCachedUnits();
  await setOnline(device, false);

  await restartApp(device, ...UNITS_TAB);

  expect(await screen.findByText('4B')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /Offline/ })).toBeVisible();
});

test('keeps cached data and offers Retry when a refresh fails', async () => {
  const device = await launchWithCachedUnits();
  device.server.setError(endpoints.listUnits, 500);

  await restartApp(device, ...UNITS_TAB);

  expect(await screen.findByText("Couldn't refresh the units.")).toBeVisible();
  expect(screen.getByText('4B')).toBeOnTheScreen();
});

test('hides cached data once the server refuses access', async () => {
  const device = await launchWithCachedUnits();
  device.server.setError(endpoints.listUnits, 403);

  await restartApp(device, ...UNITS_TAB);

  expect(await screen.findByText("You don't have access.")).toBeVisible();
  expect(screen.queryByText('4B')).toBeNull();
});

test('refreshes the open screen on reconnect', async () => {
  const device = await launchWithCachedUnits();
  await setOnline(device, false);
  device.server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit({ label: '7A' })]));

  await setOnline(device, true);

  expect(await screen.findByText('7A')).toBeOnTheScreen();
});
