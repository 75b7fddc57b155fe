import { endpoints, LIMITS } from '@hoa/contract';
import { createCommunity, createUnit } from '../../apps/server/dev/factories';
import { createLetter } from '../../apps/server/dev/letter-factories';
import { createNotice, createViolation } from '../../apps/server/dev/violation-factories';
import { createLinkUrl } from '../../apps/server/src/modules/platform/links';
import { addRosterOwner } from '../../apps/server/test/support/units';
import { fillFields, openFromTab, tapButton } from '../support';
import { ITEMIZED_LETTER } from '../support/letters';
import {
  captureExtremeContent,
  captureQueryStates,
  captureServerPage,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  openServerPage,
  test,
} from '../support/screenshots';
import { buildTrashBinFields, createHousehold } from '../support/violations';

function openWording(page) {
  return openFromTab(page, 'More', /^Community/, /^Letter wording/, /^Violation notice/);
}

function openPreference(page) {
  return openFromTab(page, 'More', /^Settings/, /^Paper or e-mail/);
}

async function openLetterLink(page, server, { ownershipId }, letter) {
  const target = { purpose: 'letter', ownershipId, recordId: letter.id };
  await openServerPage(page, server, await createLinkUrl(server.context.database, server.context, target));
}

test('a Letter of another kind, and one that it replaced', async ({ openApp, server }) => {
  const { unit, resident } = await createHousehold(server);
  const { matterId } = await createLetter(unit, { ...ITEMIZED_LETTER, subject: 'A payment is overdue' });
  await createLetter(unit, { ...ITEMIZED_LETTER, matterId });
  const page = await openApp(resident);
  await openFromTab(page, 'More', /^Notices/, /Replaced/);
  await captureWithText(page, 'A newer letter replaces this one.', 'Letter', 'replaced');
  await tapButton(page, 'Open it');
  await captureWithText(page, 'Pay by April 9', 'Letter', 'other-kind');
  await captureExtremeContent(page, 'Letter', 'other-kind');
});

test("the board's reply", async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Violations', /Fence/, 'Reply');
  await captureWithText(page, "The board's reply", 'LetterResponse', 'reply');
});

test('a NoticePreview without an address, and with its own wording', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  const unit = await createUnit(community, { label: '8A' });
  await addRosterOwner(unit, { name: 'Doris Vance' });
  await createViolation(unit, await buildTrashBinFields());
  const page = await openApp(community.board);
  await openFromTab(page, 'Violations', /Trash bins/, 'Issue notice');
  await captureWithText(page, 'Unit 8A has no address.', 'NoticePreview', 'no-address');
  await tapButton(page, 'Edit wording');
  await fillFields(page, {
    'A note from the board': 'We know that you have been away. Call Grace if you need a hand.',
  });
  await captureExtremeContent(page, 'LetterWording');
  await tapButton(page, 'Save wording');
  await captureWithText(page, 'Wording saved.', 'LetterWording', 'success');
});

test('LetterWording while loading', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'LetterWording',
    endpoint: endpoints.getLetterWording,
    navigate: openWording,
    expectedText: 'For all future letters of this kind',
    isForm: true,
  }));

test('LetterKinds, and saving LetterWording', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'More', /^Community/, /^Letter wording/);
  await captureWithText(page, 'Payment reminder', 'LetterKinds');
  await captureExtremeContent(page, 'LetterKinds');
  await tapButton(page, /^Violation notice/);
  await fillFields(page, {
    'What may follow': ''.padEnd(LIMITS.descriptionLength + 2, 'The board may impose a fine. '),
  });
  await tapButton(page, 'Save wording');
  await captureWithText(page, 'Use at most', 'LetterWording', 'invalid');
  await fillFields(page, { 'What may follow': 'The board may fine you after a hearing.' });
  await captureSubmitStates(page, 'LetterWording', endpoints.updateLetterWording, 'Save wording');
});

test('DeliveryPreference while loading', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'DeliveryPreference',
    endpoint: endpoints.getDeliveryPreferences,
    navigate: openPreference,
    expectedText: 'Paper goes to',
  }));

test('choosing paper', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).resident);
  await openPreference(page);
  await page.getByRole('radio', { name: /^Paper too/ }).click();
  await captureWithText(page, /^Set by/, 'DeliveryPreference', 'success');
  await captureExtremeContent(page, 'DeliveryPreference');
});

test('LetterPage', async ({ page, server }) => {
  const { unit } = await createHousehold(server);
  await openLetterLink(page, server, unit, await createNotice(unit, await buildTrashBinFields()));
  await captureServerPage(page, 'What was observed', 'LetterPage');
  await fillFields(page, { 'Your response': ' ' });
  await tapButton(page, 'Send response');
  await captureServerPage(page, 'Write your response.', 'LetterPage', 'invalid');
  await fillFields(page, { 'Your response': 'They are back in the garage.' });
  await tapButton(page, 'Send response');
  await tapButton(page, 'Acknowledge');
  await captureServerPage(page, 'The board can see that you received this.', 'LetterPage', 'success');
  await openLetterLink(page, server, unit, await createLetter(unit, ITEMIZED_LETTER));
  await captureServerPage(page, 'February dues', 'LetterPage', 'other-kind');
});
