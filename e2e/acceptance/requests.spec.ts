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
  tapBackButton,
  tapButton,
  test,
} from '../support';
import { choosePhotos } from '../support/photos';
import { fillRequestForm, openRequest } from '../support/requests';

async function openRequestsTab(server, openApp) {
  const community = await createCommunity(server);
  const page = await openApp(await createResident(await createUnit(community)));
  await openTab(page, 'Requests');
  await expect(getText(page, 'No open requests.')).toBeVisible();
  return { board: community.board, page };
}

async function listRequests(board) {
  const { items } = await board.call(endpoints.listRequests);
  return Promise.all(items.map(({ id }) => board.call(endpoints.getRequest, { requestId: id })));
}

test('check 7: the resident sees each status of a request with two photos', async ({ server, openApp }) => {
  const { board, page } = await openRequestsTab(server, openApp);
  await fillRequestForm(page, 'Sprinkler leak');
  await choosePhotos(page, ['sprinkler', 'puddle']);
  await tapButton(page, 'Send request');
  await expect.poll(() => listRequests(board)).toMatchObject([{ photos: [{}, {}] }]);
  const boardPage = await openApp(board);
  await openRequest(boardPage, 'Sprinkler leak');

  await tapButton(boardPage, 'Start work');
  await tapButton(boardPage, 'Mark resolved');

  await expect(getText(boardPage, 'Marked as resolved.')).toBeVisible();
  await page.reload();
  await openTab(page, 'Requests');
  await openTab(page, 'Resolved 1');
  await openRequest(page, 'Sprinkler leak');
  await expect(page.getByRole('listitem')).toHaveText([
    /^Submitted.*by you/,
    /^In progress.*by Grace Kim/,
    /^Resolved.*by Grace Kim/,
  ]);
  await expect(page.getByRole('button', { name: 'Open photo' })).toHaveCount(2);
});

test('check 12: an offline request shows as queued and syncs on reconnect', async ({ server, openApp }) => {
  const { board, page } = await openRequestsTab(server, openApp);
  await page.context().setOffline(true);
  await fillRequestForm(page, 'Hallway light is out');
  await tapButton(page, 'Send request');
  await tapBackButton(page);
  const row = page.getByRole('button', { name: 'Hallway light is out' });
  await expect(row).toContainText('Queued');

  await page.context().setOffline(false);

  await expect(row).toContainText('Submitted');
  expect(await listRequests(board)).toMatchObject([{ title: 'Hallway light is out' }]);
});

test('sends a request with a photo in 4 taps', async ({ server, openApp }) => {
  const community = await createCommunity(server);
  const page = await openApp(await createResident(await createUnit(community)));

  await tapButton(page, 'Report a problem');
  await fillFields(page, { 'What needs fixing?': 'Sprinkler leak' });
  await chooseOption(page, 'Landscaping');
  await choosePhotos(page, ['sprinkler']);
  await tapButton(page, 'Send request');

  await expect.poll(() => listRequests(community.board)).toMatchObject([{ photos: [{}] }]);
});

test('queued photos survive two restarts', async ({ server, openApp }) => {
  const { board, page } = await openRequestsTab(server, openApp);
  // Offline mode would also stop the preview itself from loading, so only the API is cut off.
  await page.route(`${server.context.settings.publicUrl}/**`, (route) => route.abort());
  await fillRequestForm(page, 'Sprinkler leak');
  await choosePhotos(page, ['sprinkler', 'puddle']);
  await tapButton(page, 'Send request');
  await expect(getText(page, 'Saved on this phone')).toBeVisible();
  await page.reload();
  await page.reload();

  await page.unrouteAll();

  await expect.poll(() => listRequests(board)).toMatchObject([{ photos: [{}, {}] }]);
});

test('a response lost after the commit creates one request and one comment', async ({ server, openApp }) => {
  const { board, page } = await openRequestsTab(server, openApp);
  await page.context().setOffline(true);
  await fillRequestForm(page, 'Hallway light is out');
  await tapButton(page, 'Send request');
  await fillFields(page, { 'Add a comment': 'It is the one by the stairs.' });
  await tapButton(page, 'Send comment');
  await page.route(/\/requests$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await page.context().setOffline(false);

  const expectedRequests = [{ comments: [{ text: 'It is the one by the stairs.' }] }];
  await expect.poll(() => listRequests(board)).toMatchObject(expectedRequests);
  await expect(page.getByText('Queued')).toHaveCount(0);
  expect(await listRequests(board)).toMatchObject(expectedRequests);
});
