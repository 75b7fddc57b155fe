import { act, screen } from '@testing-library/react-native';
import { createNetworkError } from '../../src/api/errors';
import { createDevice, launchApp, pressButtonAndFlush } from '../support';

const MEGABYTE = 1024 * 1024;

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts an export that reports `progress`, and lets a second pass. It runs until `finishDownload` or Cancel. */
async function startSlowDownload(progress = { receivedBytes: 0, totalBytes: null }) {
  const device = createDevice({ role: 'board' });
  const { fileTransfer } = device.services;
  let finishDownload;
  fileTransfer.downloadFile.mockImplementation(
    ({ url, fileName, signal, onProgress }) =>
      new Promise((resolve, reject) => {
        onProgress(progress);
        finishDownload = () => act(async () => resolve({ uri: url, name: fileName }));
        signal.addEventListener('abort', () => reject(createNetworkError()));
      }),
  );
  await launchApp(device, 'Export');
  await pressButtonAndFlush('Download everything');
  await advanceTime(1000);
  return { fileTransfer, finishDownload };
}

test.each([
  [{ receivedBytes: 0, totalBytes: null }, 'Getting it ready…'],
  [{ receivedBytes: 3 * MEGABYTE, totalBytes: null }, '3 MB so far'],
  [{ receivedBytes: 3 * MEGABYTE, totalBytes: 12 * MEGABYTE }, '3 MB of 12 MB'],
])('a download at %o shows "%s"', async (progress, expectedText) => {
  await startSlowDownload(progress);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the progress goes away when the download ends', async () => {
  const { finishDownload } = await startSlowDownload();

  await finishDownload();

  expect(screen.queryByText('Downloading')).toBeNull();
});

test('Cancel stops the download', async () => {
  const { fileTransfer } = await startSlowDownload();

  await pressButtonAndFlush('Cancel');

  const [{ signal }] = fileTransfer.downloadFile.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

test('Cancel leaves neither progress nor an error', async () => {
  await startSlowDownload();

  await pressButtonAndFlush('Cancel');
  await advanceTime(1000);

  expect(screen.queryByText(/^Downloading|^Couldn't connect/)).toBeNull();
});
