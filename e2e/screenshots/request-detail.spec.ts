import { endpoints } from '@hoa/contract';
import {
  chooseOption,
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  openTab,
  tapBackButton,
  tapButton,
} from '../support';
import { choosePhotos } from '../support/photos';
import { fillRequestForm, openRequest } from '../support/requests';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  LONG_NAME,
  test,
} from '../support/screenshots';

const LONG_TITLE = 'Water is coming through the ceiling of the underground garage';
const LONG_TEXT = 'The last repair cost $123,456.78, and it is worse after every rain.';

async function waitForImages(page, imageCount) {
  await page.waitForFunction(
    (count) => [...document.images].filter((image) => image.naturalWidth > 0).length >= count,
    imageCount,
  );
}

test('Request', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'Request',
    endpoint: endpoints.getRequest,
    navigate: (page) => openFromTab(page, 'Requests', /Sprinkler leak/),
    expectedText: 'That zone is shut off',
  }));

test('Request with its photos full screen', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openRequest(page, 'Sprinkler leak');
  await tapButton(page, 'Open photo 2');
  await waitForImages(page, 6);
  await captureScreen(page, 'Request', 'photo-viewer');
  await page.getByRole('dialog').dblclick();
  await expect(page.getByRole('button', { name: 'Next photo' })).toBeHidden();
  await captureScreen(page, 'Request', 'photo-zoomed');
});

test('Request that is resolved', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openTab(page, 'Requests');
  await openTab(page, 'Resolved 1');
  await openRequest(page, 'Laundry sink drips');
  await waitForImages(page, 1);
  await captureScreen(page, 'Request', 'resolved');
});

test('Request for the board, and AssignRequest', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openRequest(page, 'Pool gate will not latch');
  await waitForImages(page, 1);
  await captureScreen(page, 'Request', 'board');
  await captureSubmitting(page, 'Request', endpoints.changeRequestStatus, 'Start work');
  await tapButton(page, /Assign a contractor/);
  await captureWithText(page, 'Used before', 'AssignRequest');
  await fillFields(page, { 'Who will do the work?': LONG_NAME.repeat(4) });
  await tapButton(page, 'Save');
  await captureWithText(page, 'Use at most', 'AssignRequest', 'invalid');
  await fillFields(page, { 'Who will do the work?': 'Cap' });
  await chooseOption(page, 'Capital Door and Gate');
  await captureSubmitStates(page, 'AssignRequest', endpoints.assignRequest, 'Save');
});

test('RequestReason for a duplicate', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openRequest(page, 'Pool gate will not latch');
  await tapButton(page, 'Request options');
  await captureScreen(page, 'Request', 'menu');
  await tapButton(page, 'Close as a duplicate');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'RequestReason');
  await tapButton(page, 'Close as a duplicate');
  await captureWithText(page, 'Say which request', 'RequestReason', 'invalid');
  await chooseOption(page, /^Broken fence boards/);
  await captureSubmitStates(page, 'RequestReason', endpoints.changeRequestStatus, 'Close as a duplicate');
});

test('Request that is declined, and its undoing', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openTab(page, 'Requests');
  await openTab(page, /^Closed/);
  await openRequest(page, 'Dishwasher will not drain');
  await captureWithText(page, 'The board declined this request.', 'Request', 'declined');
  await tapButton(page, 'Undo');
  await captureWithText(page, 'Reopen request', 'RequestReason', 'reopen');
});

test('RequestReason for a decline', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openRequest(page, 'Hallway light is out');
  await tapButton(page, 'Request options');
  await tapButton(page, 'Decline request');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'RequestReason', 'decline');
});

test('Request that the board resolved, and its undoing', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openTab(page, 'Requests');
  await openTab(page, /^Resolved/);
  await openRequest(page, 'Laundry sink drips');
  await waitForImages(page, 1);
  await captureScreen(page, 'Request', 'resolved-board');
  await tapButton(page, 'Undo');
  await captureWithText(page, 'Mark as not resolved', 'RequestReason', 'not-resolved');
});

test("a tenant's request", async ({ openApp, server }) => {
  const unit = await createUnit(await createCommunity(server));
  const owner = await createResident(unit);
  const tenantPage = await openApp(await createResident(unit, { name: 'Theo Park', residentType: 'tenant' }));
  await openTab(tenantPage, 'Requests');
  await fillRequestForm(tenantPage, 'Stair rail is loose');
  await captureScreen(tenantPage, 'NewRequest', 'tenant');
  await tapButton(tenantPage, 'Send request');
  await expect(getText(tenantPage, 'Your request was sent.')).toBeVisible();
  const ownerPage = await openApp(owner);
  await openRequest(ownerPage, 'Stair rail is loose');
  await captureWithText(ownerPage, 'A tenant reported this', 'Request', 'from-tenant');
});

test('a request with extreme content, from its form to its closing', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).community.board);
  await openFromTab(page, 'Requests', 'New request');
  await fillFields(page, {
    'What needs fixing?': LONG_TITLE,
    'Where is it?': LONG_ADDRESS,
    Details: LONG_TEXT,
  });
  await chooseOption(page, 'Common area');
  await chooseOption(page, 'A unit');
  await tapButton(page, /^1428/);
  await choosePhotos(page, ['puddle', 'sink', 'sprinkler']);
  await captureExtremeContent(page, 'NewRequest');
  await tapButton(page, 'Send request');
  await captureWithText(page, 'Your request was sent.', 'NewRequest', 'success');
  await tapButton(page, /Assign a contractor/);
  await fillFields(page, { 'Who will do the work?': LONG_NAME });
  await expect(getText(page, 'Your request was sent.')).toBeHidden();
  await captureExtremeContent(page, 'AssignRequest');
  await tapButton(page, 'Save');
  await captureWithText(page, 'Contractor assigned', 'AssignRequest', 'success');
  await tapButton(page, 'Start work');
  await captureWithText(page, 'Marked as in progress.', 'Request', 'success');
  await fillFields(page, { 'Add a comment': `The quote: https://example.com/${'x'.repeat(40)}` });
  await tapButton(page, 'Send comment');
  await expect(getText(page, 'The quote')).toBeInViewport();
  await expect(getText(page, 'Marked as in progress.')).toBeHidden();
  await captureExtremeContent(page, 'Request');
  await tapBackButton(page);
  await captureExtremeContent(page, 'RequestsTab');
  await openFromTab(page, 'Requests', /^Water is/, 'Request options', 'Close as a duplicate');
  await expect(page.getByRole('dialog')).toBeHidden();
  await fillFields(page, { Reason: LONG_TEXT });
  await captureExtremeContent(page, 'RequestReason');
  await tapButton(page, 'Close as a duplicate');
  await captureWithText(page, /^Closed as a duplicate$/, 'RequestReason', 'success');
});
