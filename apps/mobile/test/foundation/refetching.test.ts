import { endpoints } from '@hoa/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/stack';
import { buildDocument, createDeviceWithDocument, DOCUMENT_ID } from '../governance/documents/support';
import { buildPage, flushPendingWork, launchApp, openScreen, setOnline } from '../support';

async function reconnectDevice(device) {
  await setOnline(device, false);
  await setOnline(device, true);
  await flushPendingWork();
}

async function invalidateBehindDetailScreen() {
  const device = createDeviceWithDocument('resident');
  await launchApp(device, 'Documents');
  await openScreen('Document', { documentId: DOCUMENT_ID });
  await reconnectDevice(device);
  return device.server;
}

test('a screen without the focus does not refetch', async () => {
  const server = await invalidateBehindDetailScreen();

  expect(server.getRequests(endpoints.listDocuments)).toHaveLength(1);
});

test('an outdated screen refetches when it gets the focus', async () => {
  const server = await invalidateBehindDetailScreen();

  await act(() => navigationRef.goBack());

  await flushPendingWork();
  expect(server.getRequests(endpoints.listDocuments)).toHaveLength(2);
});

test('a list with seven loaded pages refetches five', async () => {
  const device = createDeviceWithDocument('resident');
  const getPage = ({ cursor = '1' }) =>
    buildPage([buildDocument({ id: cursor, title: `Page ${cursor}` })], {
      nextCursor: cursor === '7' ? null : String(Number(cursor) + 1),
    });
  device.server.setResponse(endpoints.listDocuments, getPage);
  await launchApp(device, 'Documents');
  for (let pageNumber = 1; pageNumber < 7; pageNumber++) {
    await fireEvent(await screen.findByText(`Page ${pageNumber}`), 'endReached');
    await flushPendingWork();
  }
  await screen.findByText('Page 7');
  device.server.setResponse(endpoints.listDocuments, (input) =>
    input.cursor > '5' ? new Promise(() => undefined) : getPage(input),
  );

  await reconnectDevice(device);

  expect(screen.getAllByText(/^Page \d/)).toHaveLength(5);
});
