import { endpoints, REQUEST_CATEGORIES } from '@hoa/contract';
import {
  chooseOption,
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getText,
  openTab,
  START_TIME,
  tapBackButton,
  tapButton,
} from '../support';
import { choosePhotos } from '../support/photos';
import { fillRequestForm } from '../support/requests';
import {
  captureLongList,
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
  await captureWithText(page, 'Nothing matches', 'RequestsTab', 'no-match');
});

test('RequestsTab with 1,000 requests', async ({ openApp, server }) => {
  const unit = await createUnit(await createCommunity(server));
  const rows = Array.from({ length: 1000 }, (_, index) => ({
    communityId: unit.community.id,
    ownershipId: unit.ownershipId,
    title: `Repair ${index + 1}`,
    category: REQUEST_CATEGORIES[index % REQUEST_CATEGORIES.length],
    location: '',
    description: '',
    status: index % 3 === 0 ? 'in_progress' : 'submitted',
    createdAt: START_TIME,
    updatedAt: START_TIME,
  }));
  await server.context.database.insertInto('requests').values(rows).execute();
  const page = await openRequestsTab(openApp, unit.community.board);
  await captureLongList(page, 'RequestsTab', /^Repair 8[0-4]\d$/);
});

test('a request queued offline', async ({ openApp, demo }) => {
  const page = await openRequestsTab(openApp, demo.owners['4B']);
  await page.context().setOffline(true);
  await fillRequestForm(page, 'Hallway light is out');
  await choosePhotos(page, ['hallway-light']);
  await captureScreen(page, 'NewRequest', 'offline');
  await tapButton(page, 'Send request');
  await captureWithText(page, 'Saved on this phone', 'Request', 'queued');
  await tapBackButton(page);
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
  await tapBackButton(page);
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
  await page.evaluate(() => localStorage.setItem('deniedPhotoSource', 'camera'));
  await fillFields(page, { 'What needs fixing?': 'Hallway light is out' });
  await chooseOption(page, 'Common area');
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
