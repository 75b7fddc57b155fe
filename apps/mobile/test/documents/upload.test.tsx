import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/stack';
import {
  buildPage,
  chooseOption,
  fillField,
  flushPendingWork,
  launchApp,
  openScreen,
  pressButton,
  pressButtonAndFlush,
  setOnline,
} from '../support';
import { buildDocument, createDeviceWithDocument } from './support';

const PICKED_FILE = { uri: 'file:///cache/upload', name: 'Reserve_study.pdf', sizeBytes: 3_000_000 };

async function openUploadForm() {
  const device = createDeviceWithDocument('board');
  device.server.setResponse(endpoints.uploadDocument, ({ id, title }) => buildDocument({ id, title }));
  await launchApp(device, 'Documents');
  await pressButton('Upload a document');
  return device;
}

async function pickFile({ services }, fields = {}) {
  services.documentPicker.pickDocument.mockResolvedValue({ ...PICKED_FILE, ...fields });
  await pressButtonAndFlush(/^File,/);
}

async function uploadToFinancial(device, fileFields) {
  await pickFile(device, fileFields);
  await chooseOption('Financial');
  await pressButtonAndFlush('Upload');
}

test('uploads to Financial as board-only, titled after the file', async () => {
  const device = await openUploadForm();

  await uploadToFinancial(device);

  expect(device.server.getRequests(endpoints.uploadDocument)).toMatchObject([
    { title: 'Reserve study', category: 'financial', visibility: 'board', fileUri: PICKED_FILE.uri },
  ]);
});

test('closes a submitted form without asking to discard it', async () => {
  const device = await openUploadForm();

  await uploadToFinancial(device);

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(device.services.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

test('keeps a chosen visibility when the category changes', async () => {
  await openUploadForm();
  await chooseOption('Board only');

  await chooseOption('Other');

  expect(screen.getByRole('radio', { name: 'Board only' })).toBeChecked();
});

test('keeps a typed title when a file is picked', async () => {
  const device = await openUploadForm();
  await fillField('Title', 'Reserves');

  await pickFile(device);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Reserves');
});

test('asks for a file when none is picked', async () => {
  await openUploadForm();

  await pressButton('Upload');

  expect(await screen.findByText('Choose a file.')).toBeOnTheScreen();
});

test('refuses a file over 25 MB before sending it', async () => {
  const device = await openUploadForm();

  await uploadToFinancial(device, { sizeBytes: 26_214_401 });

  expect(screen.getByText('This file is too large. The limit is 25 MB.')).toBeOnTheScreen();
  expect(device.services.fileTransfer.uploadFile).not.toHaveBeenCalled();
});

test('shows the progress of a running upload in the list', async () => {
  const device = await openUploadForm();
  device.server.setNoResponse(endpoints.uploadDocument);

  await uploadToFinancial(device);

  expect(screen.getByRole('progressbar', { name: 'Uploading Reserve study' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('lists a finished upload without waiting for a refresh', async () => {
  const device = await openUploadForm();
  await flushPendingWork();
  device.server.setNoResponse(endpoints.listDocuments);

  await uploadToFinancial(device);

  expect(screen.getByRole('button', { name: /^Reserve study/ })).toBeOnTheScreen();
});

test('retries a failed upload with the same id after the screen was left', async () => {
  const device = await openUploadForm();
  device.server.setNetworkError(endpoints.uploadDocument);
  await uploadToFinancial(device);
  await act(() => navigationRef.goBack());
  await openScreen('Documents');

  await pressButtonAndFlush('Retry');

  const [firstRequest, secondRequest] = device.server.getRequests(endpoints.uploadDocument);
  expect(secondRequest.id).toBe(firstRequest.id);
});

test('offers no retry when only the response was lost', async () => {
  const device = await openUploadForm();
  device.server.setResponse(endpoints.uploadDocument, ({ id, title }) => {
    device.server.setResponse(endpoints.listDocuments, buildPage([buildDocument({ id, title })]));
    throw new TypeError('Network request failed');
  });

  await uploadToFinancial(device);

  expect(screen.getByRole('button', { name: /^Reserve study/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test("shows the server's reason for a refused file", async () => {
  const device = await openUploadForm();
  device.server.setError(endpoints.uploadDocument, 415, { message: "This kind of file can't be added." });

  await uploadToFinancial(device);

  expect(screen.getByText("This kind of file can't be added.")).toBeOnTheScreen();
});

test('discards a failed upload', async () => {
  const device = await openUploadForm();
  device.server.setNetworkError(endpoints.uploadDocument);
  await uploadToFinancial(device);

  await pressButton('Discard Reserve study');

  expect(screen.queryByText('Upload did not finish')).toBeNull();
});

test('disables uploading offline and says why', async () => {
  const device = createDeviceWithDocument('board');
  await launchApp(device, 'Documents');

  await setOnline(device, false);

  expect(await screen.findByRole('button', { name: 'Upload a document' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to upload.')).toBeOnTheScreen();
});
