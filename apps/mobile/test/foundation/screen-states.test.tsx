import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import {
  buildUnit,
  buildUnitPage,
  createDevice,
  ErrorResponse,
  flushPendingWork,
  launchApp,
  pressButton,
  restartApp,
  setOnline,
} from '../support';

const UNITS_TAB = ['Tabs', { screen: 'MoneyTab' }];

async function launchWithCachedUnits() {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit({ label: '4B' })]));
  await launchApp(device, ...UNITS_TAB);
  await screen.findByText('4B');
  return device;
}

test('shows a skeleton during the first load', async () => {
  const device = createDevice({ role: 'board' });
  device.server.setNoResponse(endpoints.listUnits);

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

test("refreshes the open screen after the community's midnight", async () => {
  jest.setSystemTime(new Date('2027-03-10T23:59:00-05:00'));
  const device = await launchWithCachedUnits();
  device.server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit({ label: '7A' })]));

  await act(() => jest.advanceTimersByTimeAsync(120_000));

  expect(await screen.findByText('7A')).toBeOnTheScreen();
});

test('recovers with Retry from a cached response that cannot be rendered', async () => {
  const device = createDevice({ role: 'board' });
  jest.spyOn(device.server, 'fetch').mockResolvedValueOnce({ status: 200, text: async () => '{}' });
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  await launchApp(device);
  await screen.findByText('Something went wrong.');
  errorLog.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByLabelText('More')).toBeVisible();
});

describe('a list with a second page', () => {
  async function launchWithSecondPage(getSecondPage) {
    const device = createDevice({ role: 'board' });
    const firstPage = { ...buildUnitPage([buildUnit({ label: '4B' })]), nextCursor: 'second' };
    device.server.setResponse(endpoints.listUnits, ({ cursor }) => (cursor ? getSecondPage() : firstPage));
    await launchApp(device, ...UNITS_TAB);
    await screen.findByText('4B');
    await flushPendingWork();
  }

  function createHandlerThatFailsOnce() {
    const secondPage = buildUnitPage([buildUnit({ id: 'unit-2', label: '7A' })]);
    return jest.fn().mockRejectedValueOnce(new ErrorResponse(500)).mockResolvedValue(secondPage);
  }

  test('does not repeat a failed request by itself', async () => {
    const getSecondPage = createHandlerThatFailsOnce();

    await launchWithSecondPage(getSecondPage);

    expect(getSecondPage).toHaveBeenCalledTimes(1);
  });

  test('resumes paging after Retry', async () => {
    await launchWithSecondPage(createHandlerThatFailsOnce());

    await pressButton('Retry');

    expect(await screen.findByText('7A')).toBeOnTheScreen();
  });
});
