import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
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
} from '../../support';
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

async function createFailedUpload() {
  const device = await openUploadForm();
  device.server.setNetworkError(endpoints.uploadDocument);
  await uploadToFinancial(device);
  return device;
}

test('uploads to Financial as board-only, titled after the file', async () => {
  const device = await openUploadForm();

  await uploadToFinancial(device);

  expect(device.server.getRequests(endpoints.uploadDocument)).toMatchObject([
    { title: 'Reserve study', category: 'financial', visibility: 'board' },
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

test('stays board-only when Financial is changed to Other', async () => {
  const device = await openUploadForm();
  await pickFile(device);
  await chooseOption('Financial');
  await chooseOption('Other');

  await pressButtonAndFlush('Upload');

  expect(device.server.getRequests(endpoints.uploadDocument)).toMatchObject([
    { category: 'other', visibility: 'board' },
  ]);
});

test('does not add tenants when Minutes is changed to Other', async () => {
  await openUploadForm();
  await chooseOption('Minutes');

  await chooseOption('Other');

  expect(screen.getByRole('radio', { name: 'Board only' })).toBeChecked();
});

test("sends the picked file's name, which identifies a CSV file", async () => {
  const device = await openUploadForm();

  await uploadToFinancial(device, { name: 'Dues.csv' });

  expect(device.server.getRequests(endpoints.uploadDocument)).toMatchObject([{ fileName: 'Dues.csv' }]);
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

test.each([
  ['that failed', 'setNetworkError'],
  ['that was still running', 'setNoResponse'],
])('after a restart, repeats an upload %s', async (_description, methodName) => {
  const device = await openUploadForm();
  device.server[methodName](endpoints.uploadDocument);
  await uploadToFinancial(device);
  await screen.unmount();

  await launchApp(device);

  const requests = device.server.getRequests(endpoints.uploadDocument);
  expect(requests).toEqual([requests[0], requests[0]]);
});

test('Retry repeats a failed upload', async () => {
  const { server } = await createFailedUpload();

  await pressButtonAndFlush('Retry');

  expect(server.getRequests(endpoints.uploadDocument)).toHaveLength(2);
});

test('sends a durable copy of the picked file', async () => {
  const { server, services } = await createFailedUpload();

  const [{ id, fileUri }] = server.getRequests(endpoints.uploadDocument);
  expect(services.outboxFiles.saveFile).toHaveBeenCalledWith(PICKED_FILE.uri, id);
  expect(fileUri).toBe(services.outboxFiles.getFileUri(id));
});

test('offers Retry when a captive portal answers', async () => {
  const device = await openUploadForm();
  device.services.fileTransfer.uploadFile.mockResolvedValue('<html>Sign in to the Wi-Fi</html>');

  await uploadToFinancial(device);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('completes an upload of which only the response was lost', async () => {
  const device = await openUploadForm();
  device.server.setResponse(endpoints.uploadDocument, ({ id, title }) => {
    device.server.setResponse(endpoints.listDocuments, buildPage([buildDocument({ id, title })]));
    throw new TypeError('Network request failed');
  });

  await uploadToFinancial(device);

  expect(screen.getByRole('button', { name: /^Reserve study/ })).toBeOnTheScreen();
  expect(device.services.outboxFiles.fileNames.size).toBe(0);
});

test("shows the server's reason for a refused file", async () => {
  const device = await openUploadForm();
  device.server.setError(endpoints.uploadDocument, 415, { message: "This kind of file can't be added." });

  await uploadToFinancial(device);

  expect(screen.getByText("This kind of file can't be added.")).toBeOnTheScreen();
});

test('discards a failed upload', async () => {
  await createFailedUpload();

  await pressButton('Discard Reserve study');

  expect(screen.queryByText('Reserve study')).toBeNull();
});

test('reports a refused file with a toast', async () => {
  const device = await openUploadForm();
  device.server.setError(endpoints.uploadDocument, 415);

  await uploadToFinancial(device);

  expect(screen.getByText("“Reserve study” didn't upload.")).toBeOnTheScreen();
});

test.each([
  [true, 'Trying again soon'],
  [false, 'Uploads when online'],
])('says that an interrupted upload will be repeated, with isOnline=%s', async (isOnline, expectedText) => {
  const device = await createFailedUpload();

  await setOnline(device, isOnline);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('signing out deletes the file of a failed upload', async () => {
  const { services } = await createFailedUpload();
  await openScreen('Settings');

  await pressButtonAndFlush('Sign out');

  expect(services.outboxFiles.fileNames.size).toBe(0);
});

test('disables uploading offline and says why', async () => {
  const device = createDeviceWithDocument('board');
  await launchApp(device, 'Documents');

  await setOnline(device, false);

  expect(await screen.findByRole('button', { name: 'Upload a document' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to upload.')).toBeOnTheScreen();
});
