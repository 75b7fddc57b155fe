import { endpoints } from '@hoa/contract';
import {
  createCommunity,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  tapBackButton,
  tapButton,
} from '../support';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScreen,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  LONG_NAME,
  test,
} from '../support/screenshots';

const TITLE = 'Water off on Thursday morning';
const TEXT = 'The city is replacing a valve. Water will be off from 9 to 11 AM in all buildings.';

function openList(page) {
  return openFromTab(page, 'More', /^Announcements/);
}

async function openAnnouncement(page, title = /^North lot repaving/) {
  await openList(page);
  await tapButton(page, title);
}

async function openForm(page) {
  await openList(page);
  await tapButton(page, 'New announcement');
  await expect(getText(page, 'Pin to the top')).toBeVisible();
}

async function createUnitsWithoutEmail(community) {
  for (const [index, name] of ['Walter Boyd', 'Ruth Adler', 'Sam Okafor', 'Luis Peña', LONG_NAME].entries()) {
    const unit = await createUnit(community, { label: `${index + 1}A` });
    await community.board.call(endpoints.createResident, { unitId: unit.id, name });
  }
}

test('Announcements', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'Announcements',
    endpoint: endpoints.listAnnouncements,
    navigate: openList,
    expectedText: 'Recycling pickup',
  }));

test('Announcements when empty', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openList(page);
  await captureWithText(page, 'No announcements yet.', 'Announcements', 'empty');
});

test('Announcement', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Announcement',
    endpoint: endpoints.getAnnouncement,
    navigate: openAnnouncement,
    expectedText: 'Sent to',
  }));

test('Announcements and Announcement with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const title = `A farewell reception for ${LONG_NAME} at 1428 North Willow Creek Drive`;
  await community.board.call(endpoints.createAnnouncement, {
    title,
    text: `${TEXT}\n\n`.repeat(2),
    pinnedUntil: '2027-12-31',
  });
  const page = await openApp(community.board);
  await openList(page);
  await expect(page.getByRole('heading', { name: 'Pinned' })).toBeVisible();
  await captureExtremeContent(page, 'Announcements');
  await tapButton(page, /^A farewell/);
  await expect(getText(page, 'Sent to')).toBeVisible();
  await captureExtremeContent(page, 'Announcement');
  await tapButton(page, 'Manage announcement');
  await tapButton(page, 'Edit or unpin');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureExtremeContent(page, 'EditAnnouncement');
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Announcement saved.', 'EditAnnouncement', 'success');
  await tapButton(page, 'Manage announcement');
  await tapButton(page, 'Delete announcement');
  await captureWithText(page, 'No announcements yet.', 'Announcement', 'success');
});

test('Announcement with a link, while it is being sent', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  const { id: unitId } = await createUnit(community);
  await community.board.call(endpoints.createResident, {
    unitId,
    name: 'Ruth Adler',
    email: 'ruth@example.com',
  });
  const { id } = await community.board.call(endpoints.createAnnouncement, {
    title: TITLE,
    text: `${TEXT} See www.example.org/water for updates.`,
  });
  const page = await openApp(community.board);
  await openAnnouncement(page, /^Water off/);
  await expect(getText(page, 'Sent to')).toBeVisible();
  const deliveries = server.context.database
    .updateTable('notificationDeliveries')
    .where('notificationId', '=', id);
  await deliveries.set({ status: 'sending', sentAt: null }).execute();
  await deliveries.set({ status: 'failed' }).where('destination', '=', 'ruth@example.com').execute();
  await tapBackButton(page);
  await tapButton(page, /^Water off/);
  await captureWithText(page, 'Sending now', 'Announcement', 'sending');
});

test('NewAnnouncement', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openForm(page);
  await captureScreen(page, 'NewAnnouncement');
  await tapButton(page, 'Send to everyone');
  await captureWithText(page, 'Give it a title.', 'NewAnnouncement', 'invalid');
  await fillFields(page, { Title: TITLE, Message: TEXT });
  await captureSubmitStates(page, 'NewAnnouncement', endpoints.createAnnouncement, 'Send to everyone');
});

test('NewAnnouncement after sending', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  await createUnitsWithoutEmail(community);
  const page = await openApp(community.board);
  await openForm(page);
  await fillFields(page, { Title: TITLE, Message: TEXT });
  await page.getByRole('switch', { name: 'Pin to the top' }).click();
  await captureExtremeContent(page, 'NewAnnouncement');
  await tapButton(page, 'Send to everyone');
  await captureWithText(page, 'Pinned until Mar 17', 'NewAnnouncement', 'success');
  await tapButton(page, 'See all');
  await expect(getText(page, LONG_NAME)).toBeVisible();
  await captureExtremeContent(page, 'UnreachedUnits');
});

test('EditAnnouncement', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openAnnouncement(page);
  await tapButton(page, 'Manage announcement');
  await captureScreen(page, 'Announcement', 'menu');
  await tapButton(page, 'Edit or unpin');
  await captureWithText(page, 'Save changes', 'EditAnnouncement');
  await fillFields(page, { Title: '' });
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Give it a title.', 'EditAnnouncement', 'invalid');
  await fillFields(page, { Title: TITLE });
  await captureSubmitStates(page, 'EditAnnouncement', endpoints.updateAnnouncement, 'Save changes');
});

test('UnreachedUnits', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  await createUnitsWithoutEmail(community);
  await community.board.call(endpoints.createAnnouncement, { title: TITLE, text: TEXT });
  await captureQueryStates({
    openApp,
    account: community.board,
    routeName: 'UnreachedUnits',
    endpoint: endpoints.listUnreachedUnits,
    async navigate(page) {
      await openAnnouncement(page, /^Water off/);
      await tapButton(page, 'See all');
    },
    expectedText: LONG_NAME,
  });
});

test('UnreachedUnits when empty', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  await createUnitsWithoutEmail(community);
  const { id } = await community.board.call(endpoints.createAnnouncement, { title: TITLE, text: TEXT });
  const page = await openApp(community.board);
  await openAnnouncement(page, /^Water off/);
  await expect(getText(page, 'See all')).toBeVisible();
  await server.context.database.deleteFrom('unreachedOwnerships').where('announcementId', '=', id).execute();
  await tapButton(page, 'See all');
  await captureWithText(page, 'It went to every unit.', 'UnreachedUnits', 'empty');
});
