import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { createViolation } from '../../apps/server/dev/violation-factories';
import {
  createCommunity,
  fillFields,
  openFromTab,
  openTab,
  START_TIME,
  tapBackButton,
  tapButton,
} from '../support';
import { choosePhotos } from '../support/photos';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureScrolledToText,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  interceptEndpoint,
  test,
} from '../support/screenshots';
import { buildTrashBinFields, createHousehold, createOverdueNotice, LONG_RULE } from '../support/violations';

async function createCompleteDraft(server) {
  const { board, unit } = await createHousehold(server);
  await createViolation(unit, await buildTrashBinFields());
  return board;
}

for (const [routeName, endpoint, buttonNames, expectedText] of [
  ['ViolationsTab', endpoints.listViolations, [], /Needs you \d/],
  ['Violation', endpoints.getViolation, [/Fence repair/], 'CC&Rs § 5.2'],
  ['SavedRules', endpoints.listSavedRules, ['Saved rules'], 'CC&Rs § 5.2'],
]) {
  test(routeName, ({ openApp, demo }) => {
    const navigate = (page) => openFromTab(page, 'Violations', ...buttonNames);
    return captureQueryStates({ openApp, account: demo.board, routeName, endpoint, navigate, expectedText });
  });
}

test('NoticePreview', async ({ openApp, server }) =>
  captureQueryStates({
    openApp,
    account: await createCompleteDraft(server),
    routeName: 'NoticePreview',
    endpoint: endpoints.getNoticePreview,
    navigate: (page) => openFromTab(page, 'Violations', /Trash bins/, 'Issue notice'),
    expectedText: 'What was observed',
  }));

test('a community without violations or saved rules', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openTab(page, 'Violations');
  await captureWithText(page, 'No violations need action.', 'ViolationsTab', 'empty');
  await fillFields(page, { 'Unit, name or category': 'pool' });
  await captureWithText(page, 'Nothing matches', 'ViolationsTab', 'no-match');
  await tapButton(page, 'Saved rules');
  await captureWithText(page, 'No saved rules yet.', 'SavedRules', 'empty');
});

test('ViolationsTab with 1,000 violations', async ({ openApp, server }) => {
  const { board, unit } = await createHousehold(server);
  const rows = Array.from({ length: 1000 }, (_, index) => ({
    id: randomUUID(),
    communityId: unit.community.id,
    unitId: unit.id,
    ownershipId: unit.ownershipId,
    category: `Parking space ${index + 1}`,
    observedOn: '2027-03-01',
    createdAt: START_TIME,
  }));
  await server.context.database.insertInto('violations').values(rows).execute();
  const page = await openApp(board);
  await openTab(page, 'Violations');
  await captureLongList(page, 'ViolationsTab', /^Parking space 8[0-4]\d$/);
});

test('a draft, from its photos to its notice', async ({ openApp, server }) => {
  const page = await openApp(await createCompleteDraft(server));
  await openFromTab(page, 'Violations', /Trash bins/);
  await captureWithText(page, '1 of 10', 'Violation', 'draft');
  await page.route(/\/photos$/, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: "You don't have access." } }),
  );
  await choosePhotos(page, ['lawn']);
  await captureWithText(page, "wasn't sent", 'Violation', 'rejected');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Issue notice');
  await tapButton(page, 'Issue this notice');
  await captureWithText(page, 'Mark as fixed', 'Violation', 'success');
});

test('a draft while it is being sent', async ({ openApp, server }) => {
  const page = await openApp(await createCompleteDraft(server));
  await openFromTab(page, 'Violations', /Trash bins/, 'Issue notice');
  await captureSubmitting(page, 'NoticePreview', endpoints.issueNotice, 'Issue this notice');
  await tapBackButton(page);
  await interceptEndpoint(page, endpoints.uploadViolationPhoto, 'pending');
  await choosePhotos(page, ['lawn', 'fence']);
  await captureWithText(page, 'Sending photos', 'Violation', 'submitting');
});

test('Violation with its notice blocked', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Violations', /Boats and trailers/, 'Issue notice');
  await captureWithText(page, 'Add at least one photo.', 'Violation', 'invalid');
  await page.context().setOffline(true);
  await captureWithText(page, 'to issue a notice', 'Violation', 'draft-offline');
});

test('Violation with its responses and history', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, 'Violations', /Fence repair/);
  await captureScrolledToText(page, 'Responses', 'Violation', 'responses');
  await captureScrolledToText(page, 'Board replied', 'Violation', 'history');
});

test('a violation with extreme content, from its rule to its notice', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).community.board);
  await openFromTab(page, 'Violations', 'Saved rules', 'Add a rule');
  await fillFields(page, {
    Category: LONG_RULE.category,
    'Bylaw reference': LONG_RULE.bylawRef,
    'What the rule says': LONG_RULE.ruleText,
    'What the owner should do': LONG_RULE.correctiveAction,
  });
  await captureExtremeContent(page, 'SavedRuleEditor');
  await tapButton(page, 'Save rule');
  await captureWithText(page, 'Choose one of these', 'SavedRuleEditor', 'success');
  await page.getByText('Rule saved.').waitFor({ state: 'hidden' });
  await captureExtremeContent(page, 'SavedRules');
  await tapBackButton(page);
  await openFromTab(page, 'Violations', 'Log a violation', /^1428/, LONG_RULE.category);
  await choosePhotos(page, ['fence', 'lawn']);
  await captureExtremeContent(page, 'ViolationEditor');
  await tapButton(page, 'Save and review');
  await captureWithText(page, 'Issue notice', 'ViolationEditor', 'success');
  await captureExtremeContent(page, 'Violation', 'draft');
  await tapButton(page, 'Issue notice');
  await page.getByText('What was observed').waitFor();
  await captureExtremeContent(page, 'NoticePreview');
});

test('Violation with a waived fine, and the delivery of its notice', async ({ openApp, server }) => {
  const { board, unit } = await createHousehold(server);
  const { violationId } = await createOverdueNotice(unit);
  const { fine } = await board.call(endpoints.setViolationStatus, {
    violationId,
    status: 'escalated',
    fineCents: 5000,
  });
  await board.call(endpoints.voidLedgerEntry, { entryId: fine.entryId, reason: 'Lowered by the board' });
  await board.call(endpoints.addViolationFine, { violationId, amountCents: 2500 });
  const page = await openApp(board);
  await openFromTab(page, ['Violations', 'Issued 1'], /^Fence/);
  await captureScrolledToText(page, 'Fine waived', 'Violation', 'fine-waived');
  await tapButton(page, /^Notice 1/);
  await captureWithText(page, /^Sent$/, 'Letter', 'sent');
});
