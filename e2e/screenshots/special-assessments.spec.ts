import { endpoints } from '@hoa/contract';
import { createBankTransfer, setUpAccounting } from '../../apps/server/dev/accounting-factories';
import {
  chooseOption,
  createCommunity,
  createSpecialAssessment,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  openTab,
  recordCheck,
  tapButton,
} from '../support';
import { LARGE_AMOUNT, LONG_TEXT } from '../support/ledger';
import {
  captureExtremeContent,
  captureQueryStates,
  captureRevokedAccess,
  captureScrolledToText,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

const REVIEW_LABEL = "Review each unit's part";
const CONFIRM_LABEL = /^Assess \d/;
const CANCEL_LABEL = 'Cancel the assessment';

const openList = (page, ...buttonNames) =>
  openFromTab(page, 'Money', 'Manage dues', 'Special assessments', ...buttonNames);
const openDemoAssessment = (page, ...buttonNames) =>
  openFromTab(page, 'Money', /^Elevator repair/, ...buttonNames);

/** The first of three installments is due, one of three owners has paid it, and part of that is in reserves. */
async function createPartlyPaidAssessment(server) {
  const community = await createCommunity(server);
  const units = [];
  for (const [label, assessmentShare, name] of [
    ['1', '40', 'Grace Kim'],
    ['2', '35', 'Luis Peña'],
    ['3', '25', 'Ruth Abrams'],
  ]) {
    const unit = await createUnit(community, { label, assessmentShare });
    await community.board.call(endpoints.createResident, { unitId: unit.id, name });
    units.push(unit);
  }
  const accounting = await setUpAccounting(community);
  const { id: specialAssessmentId } = await createSpecialAssessment(community, {
    totalCents: 1800000,
    allocationMethod: 'share',
    dueDates: ['2027-03-01', '2027-06-01', '2027-09-01'],
    isForReserves: true,
  });
  await recordCheck(units[0], { amountCents: 240000, receivedOn: '2027-03-05' });
  await createBankTransfer(accounting, { amountCents: 100000, specialAssessmentId });
  return community;
}

for (const screen of [
  {
    routeName: 'SpecialAssessments',
    navigate: openList,
    endpoint: endpoints.listSpecialAssessments,
    expectedText: '3 payments from',
  },
  {
    routeName: 'SpecialAssessment',
    navigate: openDemoAssessment,
    endpoint: endpoints.getSpecialAssessment,
    expectedText: 'Paid so far',
  },
  {
    routeName: 'NewAssessment',
    isForm: true,
    navigate: (page) => openList(page, 'New assessment'),
    endpoint: endpoints.getBillingSettings,
    expectedText: REVIEW_LABEL,
  },
]) {
  test(screen.routeName, ({ openApp, demo }) =>
    captureQueryStates({ openApp, account: demo.board, ...screen }),
  );
}

test('NewAssessment when invalid, under review and submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openTab(page, 'Money');
  await captureWithText(page, 'Elevator repair', 'MoneyTab', 'planned-billing');
  await openList(page, 'New assessment', REVIEW_LABEL);
  await captureWithText(page, 'Enter an amount', 'NewAssessment', 'invalid');
  await fillFields(page, {
    'What is it for?': 'New roof',
    'Total to collect': '96,000',
    'Number of payments': '3',
  });
  await chooseOption(page, 'By share');
  await captureWithText(page, 'How often?', 'NewAssessment', 'filled');
  await tapButton(page, REVIEW_LABEL);
  await captureWithText(page, CONFIRM_LABEL, 'NewAssessment', 'review');
  await captureScrolledToText(page, 'Harriet Lowell', 'NewAssessment', 'review-units');
  // Offline there is no preview, so the label has no count.
  await captureSubmitStates(page, 'NewAssessment', endpoints.createSpecialAssessment, /^Assess /);
});

test('SpecialAssessment that is partly paid, and its transfer', async ({ openApp, server }) => {
  const page = await openApp((await createPartlyPaidAssessment(server)).board);
  await openFromTab(page, 'Money', /^New roof/);
  await captureWithText(page, 'is ready to move', 'SpecialAssessment', 'partly-paid');
  await tapButton(page, /^Record a transfer/);
  await captureScrolledToText(page, 'Special assessment for reserves', 'BankTransferEditor', 'assessment');
});

test('CancelAssessment', async ({ openApp, server }) => {
  const page = await openApp((await createPartlyPaidAssessment(server)).board);
  await openFromTab(page, 'Money', /^New roof/, 'Manage assessment', 'Cancel assessment');
  await chooseOption(page, 'All of it');
  await captureWithText(page, 'Comes off their accounts', 'CancelAssessment');
  await tapButton(page, CANCEL_LABEL);
  await page.getByRole('alert').first().waitFor();
  await captureWithText(page, 'Reason', 'CancelAssessment', 'invalid');
  await fillFields(page, { Reason: 'The insurer paid' });
  await captureSubmitStates(page, 'CancelAssessment', endpoints.cancelSpecialAssessment, CANCEL_LABEL);
  await captureRevokedAccess(page, 'CancelAssessment', endpoints.getSpecialAssessment);
});

test('an assessment with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board);
  await openList(page);
  await captureWithText(page, 'No special assessments.', 'SpecialAssessments', 'empty');
  await tapButton(page, 'New assessment');
  await fillFields(page, {
    'What is it for?': LONG_TEXT,
    'Total to collect': LARGE_AMOUNT,
    'Number of payments': '4',
  });
  await chooseOption(page, 'Equally');
  await captureExtremeContent(page, 'NewAssessment');
  await tapButton(page, REVIEW_LABEL);
  await expect(getText(page, CONFIRM_LABEL)).toBeVisible();
  await captureExtremeContent(page, 'NewAssessment', 'review');
  await tapButton(page, CONFIRM_LABEL);
  await captureWithText(page, '4 payments from', 'NewAssessment', 'success');
  await captureExtremeContent(page, 'SpecialAssessments');
  await tapButton(page, /4 payments from/);
  await expect(getText(page, 'Paid so far')).toBeVisible();
  await captureExtremeContent(page, 'SpecialAssessment');
  await tapButton(page, 'Manage assessment');
  await tapButton(page, 'Cancel assessment');
  await fillFields(page, { Reason: LONG_TEXT });
  await expect(getText(page, 'What happens')).toBeVisible();
  await captureExtremeContent(page, 'CancelAssessment');
  await tapButton(page, CANCEL_LABEL);
  await captureWithText(page, 'Nobody owes any of it.', 'CancelAssessment', 'success');
});
