import { endpoints, LIMITS } from '@hoa/contract';
import { createResident, createUnit } from '../../apps/server/dev/factories';
import { createNotice } from '../../apps/server/dev/violation-factories';
import { createCommunity, fillFields, getText, openFromTab, tapButton } from '../support';
import { choosePhotos } from '../support/photos';
import {
  captureExtremeContent,
  captureRevokedAccess,
  captureScrolledToText,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  test,
} from '../support/screenshots';
import {
  buildTrashBinFields,
  createOverdueNotice,
  createRequestedHearing,
  LONG_RULE,
} from '../support/violations';

const OVERLONG_TEXT = 'The bins are not ours. '.repeat(LIMITS.descriptionLength / 20);

async function createAddressedHousehold(server, communityFields) {
  const community = await createCommunity(server, communityFields);
  const unit = await createUnit(community, { label: '7A', streetAddress: '40 Maple Court, Unit 7A' });
  return { board: community.board, unit, resident: await createResident(unit, { name: 'Ana Ortiz' }) };
}

async function fillDecision(page, amountText) {
  await page.getByRole('radio', { name: /^Fine/ }).click();
  await fillFields(page, {
    Amount: amountText,
    'The reason': 'The fence was still broken, and no repair is booked.',
  });
  await page.getByRole('checkbox').first().click();
}

test('Violation with a hearing', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openFromTab(page, ['Violations', /^Issued/]);
  await captureWithText(page, /Hearing on/, 'ViolationsTab', 'next-steps');
  await tapButton(page, /Hearing on/);
  await captureWithText(page, 'Decision letter', 'Violation', 'hearing');
  await captureScrolledToText(page, 'Close violation', 'Violation', 'hearing-actions');
});

test('ScheduleHearing', async ({ openApp, server }) => {
  const { board, unit, resident } = await createAddressedHousehold(server, { stateCode: 'CA' });
  await resident.call(endpoints.requestHearing, { noticeId: (await createOverdueNotice(unit)).id });
  const page = await openApp(board);
  await openFromTab(page, 'Violations', /^Fence/, 'Set a hearing');
  await captureWithText(page, 'Other evidence', 'ScheduleHearing');
  await tapButton(page, 'Preview the notice');
  await captureWithText(page, 'Say where', 'ScheduleHearing', 'invalid');
  await fillFields(page, { Place: 'Clubhouse' });
  await tapButton(page, 'Preview the notice');
  await captureWithText(page, 'Notice of hearing', 'ScheduleHearing', 'review');
  await captureSubmitStates(page, 'ScheduleHearing', endpoints.scheduleHearing, 'Issue this notice');
  await captureRevokedAccess(page, 'ScheduleHearing', endpoints.getViolation);
});

test('HearingDecision', async ({ openApp, server }) => {
  const { board, unit, resident } = await createAddressedHousehold(server, { stateCode: 'CA' });
  await createRequestedHearing(unit, resident, { date: '2027-03-09' });
  const page = await openApp(board);
  await openFromTab(page, 'Violations', /^Fence/, 'Record decision');
  await captureWithText(page, /^Grace Kim$/, 'HearingDecision');
  await fillDecision(page, '150');
  await tapButton(page, 'Preview the letter');
  await captureWithText(page, 'A fine can be at most', 'HearingDecision', 'invalid');
  await fillFields(page, { Amount: '100' });
  await tapButton(page, 'Preview the letter');
  await captureWithText(page, 'Decision after your hearing', 'HearingDecision', 'review');
  await captureSubmitStates(page, 'HearingDecision', endpoints.decideHearing, 'Send and post the fine');
  await captureRevokedAccess(page, 'HearingDecision', endpoints.getViolation);
});

test('RequestHearing', async ({ openApp, server }) => {
  const { unit, resident } = await createAddressedHousehold(server);
  await createNotice(unit, await buildTrashBinFields());
  const page = await openApp(resident);
  await tapButton(page, /^Notice from the board/);
  await captureWithText(page, 'Time to fix it', 'Letter', 'progress');
  await tapButton(page, /^Ask for a hearing/);
  await captureWithText(page, 'No fine until the hearing.', 'RequestHearing');
  await fillFields(page, { 'Message to the board': OVERLONG_TEXT });
  await tapButton(page, 'Send my request');
  await captureWithText(page, 'Use at most', 'RequestHearing', 'invalid');
  await fillFields(page, { 'Message to the board': 'The bins are not ours.' });
  await captureSubmitStates(page, 'RequestHearing', endpoints.requestHearing, 'Send my request');
});

test('ReportFix', async ({ openApp, server }) => {
  const { unit, resident } = await createAddressedHousehold(server);
  await createNotice(unit, await buildTrashBinFields());
  const page = await openApp(resident);
  await tapButton(page, /^Notice from the board/);
  await tapButton(page, /^I fixed it/);
  await choosePhotos(page, ['lawn']);
  await captureWithText(page, '1 of 10', 'ReportFix');
  await fillFields(page, { 'Message to the board': OVERLONG_TEXT });
  await tapButton(page, 'Tell the board');
  await captureWithText(page, 'Use at most', 'ReportFix', 'invalid');
  await fillFields(page, { 'Message to the board': 'They are in the garage now.' });
  await captureSubmitStates(page, 'ReportFix', endpoints.reportFix, 'Tell the board');
});

test('ViolationReason', async ({ openApp, server }) => {
  const { board, unit, resident } = await createAddressedHousehold(server);
  await createRequestedHearing(unit, resident, { date: '2027-03-09' });
  const page = await openApp(board);
  await openFromTab(page, 'Violations', /^Fence/, /^Cancel the hearing/);
  await captureWithText(page, 'Why it is canceled', 'ViolationReason');
  await tapButton(page, 'Cancel the hearing');
  await captureWithText(page, 'Say why', 'ViolationReason', 'invalid');
  await fillFields(page, { 'Why it is canceled': 'You withdrew your request by phone.' });
  await captureSubmitStates(page, 'ViolationReason', endpoints.cancelHearing, 'Cancel the hearing');
});

test('from a reported fix to a hearing notice, with extreme content', async ({ openApp, server }) => {
  const { community, unit, resident } = await createExtremeCommunity(server);
  await createOverdueNotice(unit, LONG_RULE);
  const ownerPage = await openApp(resident);
  await tapButton(ownerPage, /^Notice from the board/);
  await tapButton(ownerPage, /^Ask for a hearing/);
  await captureExtremeContent(ownerPage, 'RequestHearing');
  await tapButton(ownerPage, 'Send my request');
  await captureWithText(ownerPage, 'The board will set a hearing date.', 'RequestHearing', 'success');
  await tapButton(ownerPage, /^I fixed it/);
  await choosePhotos(ownerPage, ['lawn']);
  await captureExtremeContent(ownerPage, 'ReportFix');
  await tapButton(ownerPage, 'Tell the board');
  await captureWithText(ownerPage, 'The board is checking your fix.', 'ReportFix', 'success');

  const page = await openApp(community.board);
  await openFromTab(page, 'Violations', /Unapproved/);
  await getText(page, 'Not fixed yet').waitFor();
  await captureExtremeContent(page, 'Violation', 'fix-reported');
  await tapButton(page, 'Not fixed yet');
  await fillFields(page, {
    'What is left to do': 'The two panels beside the gate are still the wrong color.',
  });
  await captureExtremeContent(page, 'ViolationReason');
  await tapButton(page, 'Tell the owner');
  await captureWithText(page, 'Set a hearing date.', 'ViolationReason', 'success');
  await tapButton(page, 'Set a hearing');
  await fillFields(page, { Place: `The community room at ${LONG_ADDRESS}` });
  await captureExtremeContent(page, 'ScheduleHearing');
  await tapButton(page, 'Preview the notice');
  await tapButton(page, 'Issue it to hand over');
  await captureWithText(page, 'Mail the hearing notice by', 'ScheduleHearing', 'success');
});

test('HearingDecision with extreme content', async ({ openApp, server }) => {
  const { community, unit, resident } = await createExtremeCommunity(server);
  await createRequestedHearing(unit, resident, { rule: LONG_RULE, date: '2027-03-09' });
  const page = await openApp(community.board);
  await openFromTab(page, 'Violations', /Unapproved/, 'Record decision');
  await fillDecision(page, '123,456.78');
  await captureExtremeContent(page, 'HearingDecision');
  await tapButton(page, 'Preview the letter');
  await tapButton(page, 'Send and post the fine');
  await captureWithText(page, 'Decision: fine', 'HearingDecision', 'success');
});
