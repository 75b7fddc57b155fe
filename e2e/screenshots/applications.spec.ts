import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { createApplication, decideApplication } from '../../apps/server/dev/application-factories';
import {
  createCommunity,
  createResident,
  createUnit,
  fillFields,
  getText,
  openFromTab,
  openTab,
  START_TIME,
  tapBackButton,
  tapButton,
} from '../support';
import { LONG_TEXT } from '../support/ledger';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureScrolledToText,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

const APPLICATIONS_TAB = ['Requests', 'Applications'];

test('Application', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Application',
    endpoint: endpoints.getApplication,
    navigate: (page) => openFromTab(page, APPLICATIONS_TAB, /^Cedar fence/),
    expectedText: 'Earlier at this home',
  }));

test('UnitApplications', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'UnitApplications',
    endpoint: endpoints.listApplications,
    navigate: (page) => openFromTab(page, 'Money', /^3C/, 'Unit details', /^Applications/),
    expectedText: 'with conditions',
  }));

test('UnitApplications with 200 applications', async ({ openApp, server }) => {
  const unit = await createUnit(await createCommunity(server));
  const rows = Array.from({ length: 200 }, (_, index) => ({
    id: randomUUID(),
    communityId: unit.community.id,
    ownershipId: unit.ownershipId,
    title: `Change ${index + 1}`,
    description: 'See the plan.',
    isEnteredByBoard: true,
    status: 'withdrawn',
    receivedOn: '2027-03-01',
    decisionDueDate: '2027-03-31',
    createdAt: START_TIME,
  }));
  await server.context.database.insertInto('applications').values(rows).execute();
  const page = await openApp(unit.community.board);
  await openFromTab(page, 'Money', /^4B/, 'Unit details', /^Applications/);
  await captureLongList(page, 'UnitApplications', /^Change 1[0-3]\d$/);
});

test("the board's list, and ApplicationDecision", async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openTab(page, APPLICATIONS_TAB);
  await captureWithText(page, 'Open 2', 'RequestsTab', 'applications');
  await tapButton(page, /^Cedar fence/);
  await getText(page, 'Earlier at this home').waitFor();
  await captureScrolledToText(page, 'No comments yet', 'Application', 'comments');
  await tapButton(page, 'Deny');
  await tapButton(page, 'Preview the letter');
  await captureWithText(page, 'Give the reason.', 'ApplicationDecision', 'invalid');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Approve');
  await fillFields(page, { Conditions: 'The finished side faces out.' });
  await captureWithText(page, 'Later owners', 'ApplicationDecision');
  await tapButton(page, 'Preview the letter');
  await captureWithText(page, 'Approved with conditions', 'ApplicationDecision', 'review');
  await captureSubmitStates(page, 'ApplicationDecision', endpoints.decideApplication, 'Send the decision');
});

test("an owner's question to answer", async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['5C']);
  await captureWithText(page, 'Your applications', 'HomeTab', 'application');
  await tapButton(page, /^Solar panels/);
  await captureWithText(page, 'Question asked', 'Application', 'question');
});

test("an owner's denial, and ApplicationStep", async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['6B']);
  await openFromTab(page, APPLICATIONS_TAB, /^Garden shed/);
  await captureWithText(page, 'The rule that applies', 'Application', 'denied');
  await tapButton(page, /^Ask to reconsider/);
  await captureWithText(page, 'sends you a new decision', 'ApplicationStep');
  await tapButton(page, 'Ask to reconsider');
  await captureWithText(page, 'should look at again.', 'ApplicationStep', 'invalid');
  await fillFields(page, {
    'What should the board look at again?': 'A hedge would hide it from the street.',
  });
  await captureSubmitStates(page, 'ApplicationStep', endpoints.takeApplicationStep, 'Ask to reconsider');
});

test('ApplicationEditor', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openTab(page, APPLICATIONS_TAB);
  await captureWithText(page, 'No applications yet.', 'RequestsTab', 'no-applications');
  await tapButton(page, 'Apply for a change');
  await captureWithText(page, 'Photos and plans', 'ApplicationEditor');
  await tapButton(page, 'Send application');
  await captureWithText(page, 'Name the change.', 'ApplicationEditor', 'invalid');
  await fillFields(page, { 'The change': 'Red front door', Details: 'Barn red, in a satin finish.' });
  await captureSubmitStates(page, 'ApplicationEditor', endpoints.createApplication, 'Send application');
});

test("a buyer's list", async ({ openApp, server }) => {
  const unit = await createUnit(await createCommunity(server));
  const { board } = unit.community;
  await decideApplication(board, await createApplication(board, unit), {
    text: 'Stain it brown every three years.',
  });
  const sale = { unitId: unit.id, closingDate: '2027-03-10', buyer: { name: 'Ines Duarte' } };
  const { buyerOwnershipId } = await board.call(endpoints.transferUnit, sale);
  const buyer = await createResident({ ...unit, ownershipId: buyerOwnershipId });
  await createApplication(buyer, unit, { title: 'Red front door' });
  const page = await openApp(buyer);
  await openTab(page, APPLICATIONS_TAB);
  await captureWithText(page, 'before you bought', 'RequestsTab', 'earlier-approvals');
});

test('every application screen with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board);
  await openFromTab(page, 'Money', /^1428/, 'Unit details', /^Applications/);
  await captureWithText(page, 'No applications yet.', 'UnitApplications', 'empty');
  await tapButton(page, 'Enter one from paper');
  await fillFields(page, { 'The change': LONG_TEXT, Details: LONG_TEXT });
  await captureExtremeContent(page, 'ApplicationEditor');
  await tapButton(page, 'Enter application');
  await captureWithText(page, 'Application entered.', 'ApplicationEditor', 'success');
  await tapButton(page, /^Ask the owner/);
  await fillFields(page, { 'What does the board need to know?': LONG_TEXT });
  await captureExtremeContent(page, 'ApplicationStep');
  await tapButton(page, 'Send question');
  await captureWithText(page, 'Question sent.', 'ApplicationStep', 'success');
  await captureExtremeContent(page, 'Application');
  await tapButton(page, 'Deny');
  await fillFields(page, { 'The rule that applies': LONG_TEXT, 'The reason': LONG_TEXT });
  await captureExtremeContent(page, 'ApplicationDecision');
  await tapButton(page, 'Preview the letter');
  await tapButton(page, 'Send the decision');
  await captureWithText(page, 'The letter is on its way.', 'ApplicationDecision', 'success');
  await tapButton(page, 'Application options');
  await tapButton(page, 'Correct the decision');
  await captureWithText(page, 'The right decision', 'ApplicationDecision', 'correction');
  await tapButton(page, 'Cancel');
  await tapBackButton(page);
  await captureExtremeContent(page, 'UnitApplications');
});
