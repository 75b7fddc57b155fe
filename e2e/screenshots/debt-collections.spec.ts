import { endpoints } from '@hoa/contract';
import { createExpiredFinalNotice, mailCollectionLetter } from '../../apps/server/dev/collection-factories';
import {
  chooseOption,
  createCommunity,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  pickDateTime,
  tapButton,
} from '../support';
import { createDebtor, openCollections } from '../support/debt-collections';
import { createLargeCommunity } from '../support/ledger';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureScrolledToText,
  captureSubmission,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

const DEMO_ROW_NAME = /^12C/;

async function openReferableDebt({ openApp, server }, ...buttonNames) {
  const { unit, board } = await createDebtor(server);
  await createExpiredFinalNotice(unit);
  const page = await openApp(board);
  await openCollections(page, /^4B/, ...buttonNames);
  return page;
}

test('DebtCollections', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'DebtCollections',
    endpoint: endpoints.listDebtCollections,
    navigate: (page) => openCollections(page),
    expectedText: 'Send the final notice',
  }));

test('DebtCollections when empty', async ({ openApp, server }) => {
  const unit = await createUnit(await createCommunity(server));
  const page = await openApp(unit.community.board);
  await openCollections(page);
  await captureWithText(page, 'An account that falls behind', 'DebtCollections', 'empty');
});

test('DebtCollections with a long list', async ({ openApp, server }) => {
  const page = await openApp(await createLargeCommunity(server));
  await openCollections(page);
  await captureLongList(page, 'DebtCollections', /^1[23]\d$/);
});

test('DebtCollection', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'DebtCollection',
    endpoint: endpoints.getDebtCollection,
    navigate: (page) => openCollections(page, DEMO_ROW_NAME),
    expectedText: 'Priya called.',
  }));

test('DebtCollection while the owner has time, for the board and the owner', async ({ openApp, server }) => {
  const { unit, board, resident } = await createDebtor(server);
  await mailCollectionLetter(unit, 'past_due_letter');
  const boardPage = await openApp(board);
  await openCollections(boardPage, /^4B/);
  await captureWithText(boardPage, 'Final notice from Apr 10.', 'DebtCollection', 'waiting');
  await captureScrolledToText(boardPage, 'Place a hold', 'DebtCollection', 'actions');
  const ownerPage = await openApp(resident);
  await openFromTab(ownerPage, 'Dues', /^Account status/);
  await captureWithText(ownerPage, 'Please pay by Apr 9.', 'DebtCollection', 'owner');
});

test('CollectionLetterPreview', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'CollectionLetterPreview',
    endpoint: endpoints.getCollectionLetterPreview,
    navigate: (page) => openCollections(page, DEMO_ROW_NAME, 'Review the final notice'),
    expectedText: 'Not issued yet',
  }));

test('CollectionLetterPreview while submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openCollections(page, DEMO_ROW_NAME, 'Review the final notice');
  await captureSubmitting(
    page,
    'CollectionLetterPreview',
    endpoints.issueCollectionLetter,
    'Issue the final notice',
  );
});

test('CollectionLetterPreview after issuing', async ({ openApp, server }) => {
  const page = await openApp((await createDebtor(server)).board);
  await openCollections(page, /^4B/, 'Review the past-due letter', 'Issue the past-due letter');
  await captureWithText(page, 'Mail the past-due letter.', 'CollectionLetterPreview', 'success');
});

const FORMS = [
  {
    routeName: 'NewReferral',
    endpoint: endpoints.createReferral,
    openerName: 'Record a referral',
    submitLabel: 'Save referral',
    errorText: /^Choose a date/,
    successText: 'For the attorney',
    fillForm: (page) => pickDateTime(page, "Date of the board's vote", '2027-03-09'),
  },
  {
    routeName: 'WithdrawCollectionStep',
    endpoint: endpoints.withdrawCollectionStep,
    openerName: /^Withdraw the final notice/,
    submitLabel: 'Withdraw the final notice',
    errorText: 'Give a reason.',
    successText: 'The final notice is withdrawn.',
    fillForm: (page) => fillFields(page, { Reason: 'We found your check.' }),
  },
  {
    routeName: 'CollectionHoldEditor',
    endpoint: endpoints.setCollectionHold,
    openerName: /^Place a hold/,
    submitLabel: 'Save hold',
    errorText: /^Choose a date/,
    successText: 'On hold for bankruptcy.',
    async fillForm(page) {
      await chooseOption(page, 'Bankruptcy');
      await pickDateTime(page, 'Filing date', '2027-03-02');
    },
  },
];

for (const { routeName, endpoint, openerName, submitLabel, errorText, successText, fillForm } of FORMS) {
  test(routeName, async ({ openApp, server }) => {
    const page = await openReferableDebt({ openApp, server }, openerName);
    await captureWithText(page, submitLabel, routeName);
    await captureExtremeContent(page, routeName);
    await tapButton(page, submitLabel);
    await captureWithText(page, errorText, routeName, 'invalid');
    await fillForm(page);
    await captureSubmission(page, routeName, endpoint, submitLabel, successText);
  });
}

test('a debt with extreme content', async ({ openApp, server }) => {
  const page = await openApp((await createExtremeCommunity(server)).community.board);
  await openCollections(page);
  await expect(getText(page, 'Needs you')).toBeVisible();
  await captureExtremeContent(page, 'DebtCollections');
  await tapButton(page, /^1428 North/);
  await expect(getText(page, 'Only the board sees it')).toBeVisible();
  await captureExtremeContent(page, 'DebtCollection');
  await tapButton(page, 'Review the past-due letter');
  await expect(getText(page, 'Not issued yet')).toBeVisible();
  await captureExtremeContent(page, 'CollectionLetterPreview');
});
