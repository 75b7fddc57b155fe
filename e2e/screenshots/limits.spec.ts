import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { readEmailCode } from '../../apps/server/dev/sign-in-links';
import {
  chooseOption,
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  fillFields,
  getText,
  openFromTab,
  openTab,
  tapButton,
} from '../support';
import { choosePdf, openDocuments } from '../support/documents';
import {
  captureExtremeContent,
  captureQueryStates,
  captureWithText,
  generateLongEmail,
  LONG_COMMUNITY_NAME,
  test,
} from '../support/screenshots';

const OWNER_COUNT = 32;
const HELD_TITLE = '7 e-mails are on hold';

let originalContext;

test.beforeEach(({ server: { context } }) => {
  originalContext = { ...context };
  context.settings = { ...context.settings, dailyEmailLimit: 25, verifiedDailyEmailLimit: 500 };
});

test.afterEach(({ server }) => {
  Object.assign(server.context, originalContext);
});

/** Returns the board member, who has not verified their address. */
async function createRoster(server) {
  const community = await createCommunity(server, { founder: { isEmailVerified: false } });
  for (const number of range(1, OWNER_COUNT + 1)) {
    const { id: unitId } = await createUnit(community, { label: String(number) });
    const owner = { unitId, name: `Owner ${number}`, email: `owner${number}@example.com` };
    await community.board.call(endpoints.createResident, owner);
  }
  return community.board;
}

async function createHeldInvitations(server) {
  const board = await createRoster(server);
  await board.call(endpoints.sendInvitations);
  return board;
}

function openHeldEmails(page) {
  return tapButton(page, /e-mails are on hold/);
}

test('HeldEmails', async ({ openApp, server }) =>
  captureQueryStates({
    openApp,
    account: await createHeldInvitations(server),
    routeName: 'HeldEmails',
    endpoint: endpoints.getHeldEmails,
    navigate: openHeldEmails,
    expectedText: 'Send them sooner',
  }));

test('HeldEmails, from Today to their release', async ({ openApp, server }) => {
  const board = await createHeldInvitations(server);
  const page = await openApp(board);
  await captureWithText(page, HELD_TITLE, 'TodayTab', 'held-emails');
  await openHeldEmails(page);
  await tapButton(page, /^Verify your e-mail address/);
  await getText(page, 'Check your e-mail').waitFor();
  await fillFields(page, { '6-digit code': readEmailCode(server, board.user.email) });
  await tapButton(page, 'Verify');
  await captureWithText(page, 'No e-mails are on hold.', 'HeldEmails', 'empty');
});

test('HeldEmails with extreme content', async ({ openApp, server }) => {
  const operator = { operatorName: LONG_COMMUNITY_NAME, operatorEmail: generateLongEmail() };
  Object.assign(server.context.settings, operator);
  const page = await openApp(await createHeldInvitations(server));
  await openHeldEmails(page);
  await getText(page, 'Send them sooner').waitFor();
  await captureExtremeContent(page, 'HeldEmails');
});

test('Announcement and Person with held e-mails', async ({ openApp, server }) => {
  const board = await createRoster(server);
  await board.call(endpoints.createAnnouncement, { title: 'Pool opens Saturday', text: 'Bring a towel.' });
  const page = await openApp(board);
  await openFromTab(page, 'More', /^Announcements/, /^Pool opens/);
  await captureWithText(page, '26 of 33 addresses', 'Announcement', 'held');
  const membersPage = await openApp(board);
  await openFromTab(membersPage, 'More', /^Members/, /Owner 1\b/);
  await tapButton(membersPage, 'E-mail an invitation');
  await captureWithText(membersPage, 'The invitation goes out later', 'Person', 'held');
});

test('Documents past the upload limit', async ({ openApp, server }) => {
  server.context.settings.dailyUploadLimitBytes = 50 * 1024;
  const page = await openApp((await createCommunity(server)).board);
  await openDocuments(page);
  await tapButton(page, 'Upload a document');
  await choosePdf(page, 'Reserve study.pdf');
  await chooseOption(page, 'Financial');
  await tapButton(page, 'Upload');
  await captureWithText(page, /You can upload 50 KB a day/, 'Documents', 'upload-limit');
});

test('Home, Dues and Pay without a payment processor', async ({ openApp, server }) => {
  server.context.paymentProcessor = null;
  const unit = await createUnit(await createCommunity(server));
  await createCharge(unit);
  const page = await openApp(await createResident(unit));
  await captureWithText(page, 'How to pay', 'HomeTab', 'checks-only');
  await openTab(page, 'Dues');
  await captureWithText(page, 'March dues', 'MyDuesTab', 'checks-only');
  await tapButton(page, 'How to pay');
  await captureWithText(page, 'Pay by check', 'Pay', 'checks-only');
});
