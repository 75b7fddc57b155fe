import { endpoints } from '@hoa/contract';
import { renderDemoPhoto } from '../../apps/server/dev/seed/photos';
import { expect, fillFields, getText, openFromTab, openTab, tapButton } from '../support';
import { leaveRequest, openRequest } from '../support/requests';
import {
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  LONG_NAME,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

const LONG_TITLE = 'Water is coming through the ceiling of the underground garage';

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
  await tapButton(page, /Assign a contractor/);
  await captureWithText(page, 'Used before', 'AssignRequest');
  await tapButton(page, 'Capital Door and Gate');
  await captureSubmitStates(page, 'AssignRequest', endpoints.assignRequest, 'Save');
});

test('CloseDuplicate', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openRequest(page, 'Pool gate will not latch');
  await tapButton(page, 'Request options');
  await captureScreen(page, 'Request', 'menu');
  await tapButton(page, 'Close as a duplicate');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'CloseDuplicate');
  await tapButton(page, 'Close as a duplicate');
  await captureWithText(page, 'Say which request', 'CloseDuplicate', 'invalid');
  await fillFields(page, { Reason: 'A neighbor reported this too.' });
  await captureSubmitStates(page, 'CloseDuplicate', endpoints.changeRequestStatus, 'Close as a duplicate');
});

test('request screens with extreme content', async ({ openApp, server }) => {
  const { community, resident } = await createExtremeCommunity(server);
  const { id: requestId } = await resident.call(endpoints.createRequest, {
    title: LONG_TITLE,
    category: 'common_area',
  });
  for (const sceneName of ['bins', 'lawn', 'trailer', 'branch', 'fence']) {
    await resident.call(endpoints.uploadRequestPhoto, { requestId, file: await renderDemoPhoto(sceneName) });
  }
  await resident.call(endpoints.createRequestComment, {
    requestId,
    text: `https://example.com/${'x'.repeat(60)}`,
  });
  await community.board.call(endpoints.assignRequest, { requestId, assignee: LONG_NAME });
  const page = await openApp(community.board, NARROW_PHONE);
  await openRequest(page, LONG_TITLE);
  await waitForImages(page, 5);
  await captureScreen(page, 'Request', 'extreme');
  await fillFields(page, { 'Add a comment': 'A plumber is on the way.' });
  await tapButton(page, 'Send comment');
  await expect(getText(page, 'A plumber is on the way.')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'Request', 'extreme-comments');
  await tapButton(page, 'Start work');
  await captureWithText(page, 'Marked as in progress.', 'Request', 'success');
  await leaveRequest(page);
  await captureScreen(page, 'RequestsTab', 'extreme');
  await tapButton(page, 'New request');
  await captureScreen(page, 'NewRequest', 'extreme');
});
