import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  buildMembership,
  buildSession,
  createDeferred,
  fillField,
  flushPendingWork,
  launchApp,
  openScreen,
  pressButton,
  pressButtonAndFlush,
  restartApp,
  setOnline,
} from '../../support';
import {
  buildRequest,
  buildRequestPage,
  createRequestDevice,
  fillRequestForm,
  listOutboxKeys,
  openRequestsTab,
  serveRequests,
  submitComment,
  submitRequest,
} from './support';

const RETRY_DELAY_MS = 2000;

async function queueRequestOffline(fields) {
  const device = createRequestDevice();
  await launchApp(device);
  await openRequestsTab();
  await setOnline(device, false);
  await submitRequest(fields);
  return device;
}

async function reconnectDevice(device) {
  await setOnline(device, true);
  await flushPendingWork();
}

async function expireSession(device) {
  device.server.setError(endpoints.createRequest, 401, { code: 'session_expired' });
  device.server.setError(endpoints.refreshSession, 401, { code: 'session_expired' });
  await reconnectDevice(device);
  serveRequests(device);
}

async function signIn({ server }, session) {
  server.setResponse(endpoints.signIn, session);
  server.setResponse(endpoints.getMe, { user: session.user, memberships: [buildMembership()] });
  await fillField('E-mail', session.user.email);
  await fillField('Password', 'maple-court');
  await pressButtonAndFlush('Sign in');
}

test('lists a queued request although no list was ever loaded', async () => {
  const device = createRequestDevice();
  await launchApp(device);
  await setOnline(device, false);
  await submitRequest({ title: 'Hallway light' });

  await openRequestsTab();

  expect(screen.getByRole('button', { name: /Hallway light/ })).toHaveTextContent(
    /Sends when online.*Queued/,
  );
});

test('sends one request and one comment after a response is lost', async () => {
  const device = await queueRequestOffline();
  await submitComment('By the stairs');
  device.server.setResponse(endpoints.createRequest, (input) => {
    device.requests.push(buildRequest(input));
    serveRequests(device);
    throw new TypeError('Network request failed');
  });

  await reconnectDevice(device);

  await act(() => jest.advanceTimersByTimeAsync(RETRY_DELAY_MS));
  expect(device.requests).toMatchObject([{ comments: [{ text: 'By the stairs' }] }]);
  expect(listOutboxKeys(device)).toEqual([]);
});

test('sends both photos from the documents directory after two restarts', async () => {
  const device = await queueRequestOffline({ photoCount: 2 });
  await restartApp(device);
  await restartApp(device);

  await reconnectDevice(device);

  const upload = { requestId: device.requests[0].id, fileUri: expect.stringContaining('/documents/') };
  expect(device.server.getRequests(endpoints.uploadRequestPhoto)).toMatchObject([upload, upload]);
});

test('deletes the files of sent photos', async () => {
  const device = await queueRequestOffline({ photoCount: 2 });

  await reconnectDevice(device);

  expect(device.services.outboxFiles.fileNames.size).toBe(0);
});

test('leaves no file behind when copying the second photo fails', async () => {
  const device = createRequestDevice();
  const { saveFile, fileNames } = device.services.outboxFiles;
  saveFile.mockImplementation(async (_sourceUri, fileName) => {
    if (fileNames.add(fileName).size === 2) {
      throw new Error('ENOSPC');
    }
  });
  await launchApp(device);
  await fillRequestForm({ photoCount: 2 });

  await pressButtonAndFlush('Send request');

  expect(saveFile).toHaveBeenCalledTimes(2);
  expect(fileNames.size).toBe(0);
});

test('sends at launch', async () => {
  const device = await queueRequestOffline();
  await screen.unmount();
  await setOnline(device, true);

  await launchApp(device);

  expect(device.requests).toHaveLength(1);
});

test('sends on a return to the foreground, without waiting for the retry delay', async () => {
  AppState.addEventListener.mockClear();
  const device = await queueRequestOffline();
  device.server.setError(endpoints.createRequest, 503);
  await reconnectDevice(device);
  serveRequests(device);

  await act(() => AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange('active')));

  expect(device.requests).toHaveLength(1);
});

test('keeps a confirmed request listed when an older list response arrives and the refetch hangs', async () => {
  const device = await queueRequestOffline({ title: 'Hallway light' });
  await openRequestsTab();
  const olderResponse = createDeferred();
  const getPage = jest.fn(() => new Promise(() => undefined)).mockReturnValueOnce(olderResponse.promise);
  device.server.setResponse(endpoints.listRequests, getPage);
  await reconnectDevice(device);

  olderResponse.resolve(buildRequestPage([]));

  await flushPendingWork();
  expect(screen.getByRole('button', { name: /Hallway light/ })).toHaveTextContent(/Submitted/);
});

test('keeps a confirmed comment and photo on screen when the refetch fails', async () => {
  const device = await queueRequestOffline({ photoCount: 1 });
  await submitComment('By the stairs');
  device.server.setNetworkError(endpoints.getRequest);

  await reconnectDevice(device);

  expect(listOutboxKeys(device)).toEqual([]);
  expect(screen.getByText('By the stairs')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open photo 1' })).toBeVisible();
});

test('sends queued items after the user of an expired session signs in again', async () => {
  const device = await queueRequestOffline({ title: 'Hallway light' });
  await expireSession(device);

  await signIn(device, buildSession());

  expect(device.requests).toMatchObject([{ title: 'Hallway light' }]);
});

test("neither shows nor sends a user's queued items for the next user", async () => {
  const device = await queueRequestOffline();
  await expireSession(device);

  await signIn(device, buildSession({ id: 'user-2', email: 'sam@example.com' }));

  await openRequestsTab();
  expect(screen.getByText('No open requests.')).toBeVisible();
  expect(device.requests).toEqual([]);
});

describe('a rejected request', () => {
  async function queueRejectedRequest() {
    const device = await queueRequestOffline({ photoCount: 1 });
    device.server.setError(endpoints.createRequest, 403, { message: "You don't have access." });
    await reconnectDevice(device);
    return device;
  }

  test('shows its reason after a restart', async () => {
    await restartApp(await queueRejectedRequest());

    await openRequestsTab();

    expect(screen.getByText("You don't have access.")).toBeVisible();
  });

  test('is sent with its photo on Retry', async () => {
    const device = await queueRejectedRequest();
    serveRequests(device);

    await pressButtonAndFlush('Retry');

    expect(device.requests).toMatchObject([{ photos: [{}] }]);
  });

  test('returns to the list on Discard', async () => {
    await queueRejectedRequest();

    await pressButton('Discard');

    expect(await screen.findByText('No open requests.')).toBeVisible();
  });

  test('is deleted with its photo on Discard', async () => {
    const device = await queueRejectedRequest();

    await pressButtonAndFlush('Discard');

    expect(listOutboxKeys(device)).toEqual([]);
    expect(device.services.outboxFiles.fileNames.size).toBe(0);
  });
});

test.each([
  ['keeps', false, 1],
  ['discards', true, 0],
])(
  'signing out %s unsent items when the confirmation result is %s',
  async (_verb, isConfirmed, expectedKeyCount) => {
    const device = await queueRequestOffline({ photoCount: 2 });
    const { requestConfirmation } = device.services.dialogs;
    requestConfirmation.mockResolvedValue(isConfirmed);
    await openScreen('Settings');

    await pressButtonAndFlush('Sign out');

    expect(requestConfirmation.mock.lastCall[0].message).toContain('1 request and 2 photos');
    expect(listOutboxKeys(device)).toHaveLength(expectedKeyCount);
  },
);
