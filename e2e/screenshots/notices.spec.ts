import { endpoints, LIMITS } from '@hoa/contract';
import { renderDemoPhoto } from '../../apps/server/dev/seed/photos';
import { createNotice } from '../../apps/server/dev/violation-factories';
import { chooseOption, fillFields, getText, openFromTab, tapButton } from '../support';
import {
  captureExtremeContent,
  captureQueryStates,
  captureRevokedAccess,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';
import { buildTrashBinFields, createHousehold, createOverdueNotice, LONG_RULE } from '../support/violations';

const TRACKING_NUMBER = '9407 1000 0000 0000 0000 00';

function openNotices(page) {
  return openFromTab(page, 'More', /^Notices/);
}

async function openNotice(page) {
  await openNotices(page);
  await tapButton(page, /Trash bins/);
}

/** Opening a notice marks it read, so these tests cannot use the demo's. */
async function createRecipient(server) {
  const { unit, resident } = await createHousehold(server);
  await createNotice(unit, await buildTrashBinFields());
  return resident;
}

test('Notices', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'Notices',
    endpoint: endpoints.listLetters,
    navigate: openNotices,
    expectedText: 'Trash bins',
  }));

test('Notices when there are none', async ({ openApp, server }) => {
  const page = await openApp((await createHousehold(server)).resident);
  await openNotices(page);
  await captureWithText(page, 'You have no notices.', 'Notices', 'empty');
});

test('Letter', async ({ openApp, server }) =>
  captureQueryStates({
    openApp,
    account: await createRecipient(server),
    routeName: 'Letter',
    endpoint: endpoints.getLetter,
    navigate: openNotice,
    expectedText: 'What was observed',
  }));

test('acknowledging a notice, and LetterResponse', async ({ openApp, server }) => {
  const page = await openApp(await createRecipient(server));
  await openNotice(page);
  await tapButton(page, 'Acknowledge');
  await captureWithText(page, 'Acknowledged on', 'Letter', 'success');
  await getText(page, 'you received this').waitFor({ state: 'hidden' });
  await tapButton(page, 'Respond');
  await captureWithText(page, 'Your response', 'LetterResponse');
  await tapButton(page, 'Send response');
  await captureWithText(page, 'Write your response.', 'LetterResponse', 'invalid');
  await tapButton(page, 'I need more time.');
  await captureSubmitStates(page, 'LetterResponse', endpoints.createLetterResponse, 'Send response');
  await captureRevokedAccess(page, 'LetterResponse', endpoints.getLetter);
});

test('RecordMailing', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Violations', /Lawn care/, 'Mail notice');
  await captureWithText(page, 'Print this and mail it.', 'Letter', 'needs-mailing');
  await tapButton(page, 'Record a mailing');
  await captureWithText(page, 'How was it sent?', 'RecordMailing');
  await fillFields(page, { 'Tracking number': '9'.repeat(LIMITS.titleLength + 1) });
  await tapButton(page, 'Save mailing');
  await captureWithText(page, 'Use at most', 'RecordMailing', 'invalid');
  await fillFields(page, { 'Tracking number': TRACKING_NUMBER });
  await captureSubmitStates(page, 'RecordMailing', endpoints.createMailing, 'Save mailing');
});

test('a mailing with extreme content', async ({ openApp, server }) => {
  const { community, unit } = await createExtremeCommunity(server);
  await createOverdueNotice(unit, LONG_RULE);
  const page = await openApp(community.board);
  await openFromTab(page, 'Violations', /Unapproved/, /^Notice 1/, 'Record a mailing');
  await chooseOption(page, 'Certified mail');
  await fillFields(page, { 'Tracking number': TRACKING_NUMBER });
  await captureExtremeContent(page, 'RecordMailing');
  await tapButton(page, 'Save mailing');
  await captureWithText(page, TRACKING_NUMBER, 'RecordMailing', 'success');
});

test('a notice with extreme content', async ({ openApp, server }) => {
  const { unit, resident } = await createExtremeCommunity(server);
  const photos = Array(LIMITS.violationPhotoCount).fill(await renderDemoPhoto('fence'));
  await createNotice(unit, { ...LONG_RULE, photos });
  const page = await openApp(resident);
  await openNotices(page);
  await page.getByRole('button', { name: /^Unapproved/ }).waitFor();
  await captureExtremeContent(page, 'Notices');
  await tapButton(page, /^Unapproved/);
  await getText(page, 'Open PDF').waitFor();
  await captureExtremeContent(page, 'Letter');
  await tapButton(page, 'Respond');
  await fillFields(page, { 'Your response': 'The previous board approved this fence in writing in 2019.' });
  await tapButton(page, 'I need more time.');
  await captureExtremeContent(page, 'LetterResponse');
  await tapButton(page, 'Send response');
  await captureWithText(page, /^Responses/, 'LetterResponse', 'success');
});
