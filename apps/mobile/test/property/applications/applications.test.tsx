import { endpoints, OWN_MATTER_MESSAGE } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildLetter } from '../../platform/letters/builders';
import {
  chooseMenuAction,
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  setOnline,
  UNIT_ID,
} from '../../support';
import { createRequestDevice, openRequestsTab, submitComment } from '../requests/support';

const APPLICATION_ID = '00000000-0000-4000-8000-0000000000e1';
const BOARD_VIEW = { isOwner: false, canDecide: true };
const DENIAL = {
  letterId: '00000000-0000-4000-8000-0000000000e2',
  decidedOn: '2027-02-01',
  text: 'Too high.',
  rule: '§ 7.2',
  deliveredOn: '2027-02-01',
  needsMailing: false,
  reconsiderBy: '2027-03-03',
};

function buildApplication(fields) {
  return {
    id: APPLICATION_ID,
    title: 'Cedar fence',
    description: 'Six feet high.',
    unitId: UNIT_ID,
    unitLabel: '4B',
    status: 'in_review',
    receivedOn: '2027-03-01',
    decisionDueDate: '2027-03-31',
    questionAskedOn: null,
    decision: null,
    isFormerOwner: false,
    isEnteredByBoard: false,
    ownerNames: ['Dana Reyes'],
    isOwner: true,
    canDecide: false,
    needsPaper: false,
    attachments: [],
    events: [],
    comments: [],
    responses: [],
    earlierApplication: null,
    revision: 0,
    ...fields,
  };
}

async function openApplication(role, fields) {
  const device = createDevice({ role });
  const application = buildApplication(fields);
  device.server.setResponse(endpoints.getApplication, application);
  device.server.setResponse(endpoints.decideApplication, application);
  device.server.setResponse(
    endpoints.previewApplicationDecision,
    buildLetter({ kind: 'application_decision' }),
  );
  await launchApp(device, 'Application', { applicationId: APPLICATION_ID });
  await flushPendingWork();
  return device;
}

test("a tenant's Requests tab has no applications", async () => {
  const units = [{ id: UNIT_ID, label: '4B', residentType: 'tenant' }];
  await launchApp(createRequestDevice({ isTenant: true, units }));

  await openRequestsTab();

  expect(screen.queryByRole('tab', { name: 'Applications' })).toBeNull();
});

test('a comment that was written offline goes to its application', async () => {
  const device = await openApplication('resident');
  device.server.setNoResponse(endpoints.createApplicationComment);
  await setOnline(device, false);
  await submitComment('It would be brown.');

  await setOnline(device, true);
  await flushPendingWork();

  expect(device.server.getRequests(endpoints.createApplicationComment)).toMatchObject([
    { applicationId: APPLICATION_ID, text: 'It would be brown.' },
  ]);
});

test('a board member is told why they cannot decide their own application', async () => {
  await openApplication('board');

  expect(screen.getByText(OWN_MATTER_MESSAGE)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('an owner is told when the time to ask for reconsideration ended', async () => {
  await openApplication('resident', { status: 'denied', decision: DENIAL });

  expect(screen.getByText(/reconsider ended on Mar 3/)).toBeVisible();
});

test('a decision that needs mailing leads the board to its letter', async () => {
  const decision = { ...DENIAL, deliveredOn: null, needsMailing: true };
  const { server } = await openApplication('board', { ...BOARD_VIEW, status: 'denied', decision });
  server.setNoResponse(endpoints.getLetter);

  await pressButton('Mail letter');

  expect(getCurrentRoute()).toMatchObject({ name: 'Letter', params: { letterId: DENIAL.letterId } });
});

test('a photo that is removed in the editor leaves the application', async () => {
  const photo = {
    id: 'photo-1',
    name: 'Photo 1',
    contentType: 'image/jpeg',
    sizeBytes: 900,
    url: '/photo-1',
  };
  const { server } = await openApplication('resident', { attachments: [photo] });
  server.setResponse(endpoints.updateApplication, buildApplication());
  await chooseMenuAction('Application options', 'Edit or add files');
  await pressButton('Remove photo 1');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateApplication)).toMatchObject([{ attachmentIds: [] }]);
});

test('a decision is sent with the hash of its preview', async () => {
  const { server } = await openApplication('board', BOARD_VIEW);
  await pressButton('Approve');
  await fillField('Conditions', 'Stain it brown.');
  await pressButtonAndFlush('Preview the letter');

  await pressButtonAndFlush('Send the decision');

  expect(server.getRequests(endpoints.decideApplication)).toMatchObject([
    { outcome: 'approved', text: 'Stain it brown.', previewHash: 'hash-1' },
  ]);
});

test('correcting a denial to an approval does not turn its reason into conditions', async () => {
  const { server } = await openApplication('board', { ...BOARD_VIEW, status: 'denied', decision: DENIAL });
  await chooseMenuAction('Application options', 'Correct the decision');
  await chooseOption('Approve');
  await fillField('What was wrong?', 'The vote was to approve.');
  await pressButtonAndFlush('Preview the letter');

  await pressButtonAndFlush('Send the correction');

  expect(server.getRequests(endpoints.decideApplication)).toMatchObject([
    { outcome: 'approved', text: '', correction: { letterId: DENIAL.letterId } },
  ]);
});
