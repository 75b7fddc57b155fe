import { endpoints } from '@hoa/contract';
import {
  chooseOption,
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getText,
  openTab,
  tapButton,
} from '../support';
import { choosePhotos } from '../support/photos';
import { fillRequestForm, leaveRequest } from '../support/requests';
import {
  captureQueryStates,
  captureScreen,
  captureWithText,
  interceptEndpoint,
  test,
} from '../support/screenshots';

async function openRequestsTab(openApp, account) {
  const page = await openApp(account);
  await openTab(page, 'Requests');
  await expect(getText(page, /^Open \d|No open requests/)).toBeVisible();
  return page;
}

async function createNewResident(server) {
  return createResident(await createUnit(await createCommunity(server)));
}

test('RequestsTab', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'RequestsTab',
    endpoint: endpoints.listRequests,
    navigate: (page) => openTab(page, 'Requests'),
    expectedText: 'Resolved 1',
  }));

test('RequestsTab with a search that matches nothing', async ({ openApp, demo }) => {
  const page = await openRequestsTab(openApp, demo.owners['4B']);
  await fillFields(page, { 'Search requests': 'elevator' });
  await captureWithText(page, 'Nothing matches', 'RequestsTab', 'no-matches');
});

test('a request queued offline', async ({ openApp, demo }) => {
  const page = await openRequestsTab(openApp, demo.owners['4B']);
  await page.context().setOffline(true);
  await fillRequestForm(page, 'Hallway light is out');
  await choosePhotos(page, ['hallway-light']);
  await captureScreen(page, 'NewRequest', 'with-photo');
  await tapButton(page, 'Send request');
  await captureWithText(page, 'Saved on this phone', 'Request', 'queued');
  await leaveRequest(page);
  await captureScreen(page, 'RequestsTab', 'queued');
});

test('a rejected request', async ({ openApp, demo }) => {
  const page = await openRequestsTab(openApp, demo.owners['4B']);
  await page.route(/\/requests$/, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: "You don't have access." } }),
  );
  await fillRequestForm(page, 'Hallway light is out');
  await tapButton(page, 'Send request');
  await captureWithText(page, "wasn't sent", 'Request', 'rejected');
  await leaveRequest(page);
  await captureScreen(page, 'RequestsTab', 'rejected');
});

test('a first request whose photo fails to upload', async ({ openApp, server }) => {
  const page = await openRequestsTab(openApp, await createNewResident(server));
  await captureScreen(page, 'RequestsTab', 'empty');
  await interceptEndpoint(page, endpoints.uploadRequestPhoto, 500);
  await fillRequestForm(page, 'Hallway light is out');
  await choosePhotos(page, ['hallway-light', 'sink']);
  await tapButton(page, 'Send request');
  await expect(page.getByRole('button', { name: 'Retry photo 1' })).toBeVisible();
  await captureScreen(page, 'Request', 'upload-failed');
  await interceptEndpoint(page, endpoints.uploadRequestPhoto, 'pending');
  await expect(page.getByRole('progressbar', { name: 'Sending photo 1' })).toBeVisible();
  await captureScreen(page, 'Request', 'uploading');
});

test('NewRequest', async ({ openApp, demo }) => {
  const page = await openRequestsTab(openApp, demo.owners['4B']);
  await tapButton(page, 'New request');
  await captureScreen(page, 'NewRequest');
  await tapButton(page, 'Send request');
  await captureWithText(page, 'Say what needs fixing.', 'NewRequest', 'invalid');
});

test('NewRequest with the camera denied', async ({ openApp, demo }) => {
  const page = await openRequestsTab(openApp, demo.owners['4B']);
  await page.evaluate(() => localStorage.setItem('deniedPhotoSource', 'camera'));
  await fillRequestForm(page, 'Hallway light is out');
  await tapButton(page, 'Take photo');
  await captureWithText(page, 'Camera access is off.', 'NewRequest', 'camera-denied');
});

test('NewRequest for the board', async ({ openApp, demo }) => {
  const page = await openRequestsTab(openApp, demo.board);
  await fillRequestForm(page, 'Hallway light is out');
  await chooseOption(page, 'Another');
  await tapButton(page, /Luis Peña/);
  await captureScreen(page, 'NewRequest', 'board');
});
