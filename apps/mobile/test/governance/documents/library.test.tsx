import { DOCX_CONTENT_TYPE, endpoints, XLSX_CONTENT_TYPE } from '@hoa/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { createDownloadError } from '../../../src/components/files/transfer-errors';
import {
  buildSession,
  chooseMenuAction,
  chooseOption,
  fillField,
  flushPendingWork,
  launchApp,
  openScreen,
  pressButton,
  pressButtonAndFlush,
  setOnline,
} from '../../support';
import { buildDocument, createDeviceWithDocument, DOCUMENT_ID } from './support';

async function openDocument(role, fields) {
  const device = createDeviceWithDocument(role, fields);
  await launchApp(device, 'Document', { documentId: DOCUMENT_ID });
  return device;
}

test("lists a document with its type, size and date in the community's time zone", async () => {
  await launchApp(createDeviceWithDocument('resident'), 'Documents');

  expect(await screen.findByRole('button', { name: /Pool rules/ })).toHaveTextContent(/PDF · 84 KB · Feb 19/);
});

test('offers a resident no upload', async () => {
  await launchApp(createDeviceWithDocument('resident'), 'Documents');

  await screen.findByRole('button', { name: /Pool rules/ });
  expect(screen.queryByRole('button', { name: 'Upload a document' })).toBeNull();
});

test('opens a category from its card', async () => {
  const device = createDeviceWithDocument('resident');
  await launchApp(device, 'Documents');

  await pressButtonAndFlush(/Bylaws/);

  expect(device.server.getRequests(endpoints.listDocuments).at(-1)).toMatchObject({ category: 'bylaws' });
});

test.each([
  ['Open', 'previewFile'],
  ['Save or share', 'shareFile'],
])('%s passes the download to %s under its title', async (buttonName, methodName) => {
  const { services } = await openDocument('resident');

  await pressButtonAndFlush(buttonName);

  expect(services.fileTransfer[methodName]).toHaveBeenCalledWith({
    uri: services.apiUrl + buildDocument().url,
    name: 'Pool rules.pdf',
  });
});

test.each([
  ['Pool rules.docx', DOCX_CONTENT_TYPE],
  ['Pool rules.xlsx', XLSX_CONTENT_TYPE],
  ['Pool rules.csv', 'text/csv'],
])('opens %s with the system', async (name, contentType) => {
  const { services } = await openDocument('resident', { contentType });

  await pressButtonAndFlush('Open');

  expect(services.fileTransfer.previewFile).toHaveBeenCalledWith(expect.objectContaining({ name }));
});

test('downloads again with a refreshed token after a 401', async () => {
  const { server, services } = await openDocument('resident');
  server.setResponse(endpoints.refreshSession, { ...buildSession(), accessToken: 'refreshed' });
  services.fileTransfer.downloadFile.mockRejectedValueOnce(createDownloadError(401));

  await pressButtonAndFlush('Open');

  expect(services.fileTransfer.downloadFile).toHaveBeenLastCalledWith(expect.anything(), 'refreshed');
});

test('reopens an earlier download offline', async () => {
  const device = await openDocument('resident');
  await pressButtonAndFlush('Open');
  await setOnline(device, false);

  await pressButtonAndFlush('Open');

  expect(device.services.fileTransfer.previewFile).toHaveBeenCalledTimes(2);
});

test('does not reopen an earlier download that the server now refuses', async () => {
  const { services } = await openDocument('resident');
  await pressButtonAndFlush('Open');
  services.fileTransfer.downloadFile.mockRejectedValue(createDownloadError(404));

  await pressButton('Open');

  expect(await screen.findByText('This file is no longer available.')).toBeOnTheScreen();
  expect(services.fileTransfer.previewFile).toHaveBeenCalledTimes(1);
});

test('reloads a failed image with a refreshed token under the same cache key', async () => {
  const { server } = await openDocument('resident', { contentType: 'image/jpeg' });
  const frame = await screen.findByRole('img', { name: 'Preview of Pool rules' });
  server.setError(endpoints.getMe, 401);
  server.setResponse(endpoints.refreshSession, { ...buildSession(), accessToken: 'refreshed' });

  await fireEvent(frame.children[0], 'error', { nativeEvent: { error: 'Download failed' } });

  await flushPendingWork();
  expect(frame.children[0].props.source).toMatchObject([
    { cacheKey: buildDocument().url, headers: { authorization: 'Bearer refreshed' } },
  ]);
});

test('saves the edited title, category and visibility', async () => {
  const { server } = await openDocument('board');
  server.setResponse(endpoints.updateDocument, buildDocument());
  await openScreen('EditDocument', { documentId: DOCUMENT_ID });
  await fillField('Title', 'Old pool rules');
  await chooseOption('Other');
  await chooseOption('Board only');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateDocument)).toMatchObject([
    { title: 'Old pool rules', category: 'other', visibility: 'board' },
  ]);
});

test('keeps a shared Financial document from tenants when it moves to Other', async () => {
  const { server } = await openDocument('board', { category: 'financial', visibility: 'all' });
  server.setResponse(endpoints.updateDocument, buildDocument());
  await openScreen('EditDocument', { documentId: DOCUMENT_ID });
  await chooseOption('Other');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateDocument)).toMatchObject([
    { category: 'other', isOwnersOnly: true },
  ]);
});

test('deletes a document', async () => {
  const { server } = await openDocument('board');
  server.setResponse(endpoints.deleteDocument);

  await chooseMenuAction('Manage document', 'Delete document');

  expect(server.getRequests(endpoints.deleteDocument)).toMatchObject([{ documentId: DOCUMENT_ID }]);
});

test('deletes nothing when the confirmation is declined', async () => {
  const { server, services } = await openDocument('board');
  server.setResponse(endpoints.deleteDocument);
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await chooseMenuAction('Manage document', 'Delete document');

  expect(server.getRequests(endpoints.deleteDocument)).toEqual([]);
});

test('offers no menu for published minutes', async () => {
  await openDocument('board', { isReadOnly: true });

  expect(
    await screen.findByText('Published minutes are read-only. To correct them, open their meeting.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Manage document' })).toBeNull();
});
