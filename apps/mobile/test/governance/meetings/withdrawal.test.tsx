import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  chooseMenuAction,
  fillField,
  getCurrentRoute,
  pressButton,
  pressButtonAndFlush,
  selectTab,
} from '../../support';
import { buildMeeting, launchWithMeeting } from './support';

const DOCUMENT_ID = '00000000-0000-4000-8000-0000000000d2';
const PUBLISHED_FIELDS = { status: 'published', documentId: DOCUMENT_ID };
const WITHDRAWN_FIELDS = {
  isWithdrawn: true,
  withdrawnVersions: [
    {
      versionNumber: 1,
      documentId: DOCUMENT_ID,
      publishedAt: '2027-03-08T15:00:00.000Z',
      withdrawnAt: '2027-03-09T15:00:00.000Z',
      withdrawnByName: 'Grace Kim',
      reason: 'Names a neighbor',
    },
  ],
};

async function openWithdrawalForm() {
  const device = await launchWithMeeting('Meeting', PUBLISHED_FIELDS);
  device.server.setResponse(endpoints.withdrawMinutes, buildMeeting(WITHDRAWN_FIELDS));
  await chooseMenuAction('Manage meeting', 'Withdraw or correct the minutes');
  return device;
}

test('withdraws the version on screen, with the reason', async () => {
  const { server } = await openWithdrawalForm();
  await fillField('What was wrong?', 'Names a neighbor');

  await pressButtonAndFlush('Withdraw minutes');

  expect(server.getRequests(endpoints.withdrawMinutes)).toMatchObject([
    { documentId: DOCUMENT_ID, reason: 'Names a neighbor' },
  ]);
});

test('asks for a reason', async () => {
  await openWithdrawalForm();

  await pressButton('Withdraw minutes');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});

test.each([
  ['published', PUBLISHED_FIELDS, /^(Add an agenda item|Change date|Delete)/],
  ['withdrawn', WITHDRAWN_FIELDS, /^(Withdraw|Delete)/],
])('the menu of a %s meeting leaves out what the server would refuse', async (_description, fields, name) => {
  await launchWithMeeting('Meeting', fields);

  await pressButtonAndFlush('Manage meeting');

  expect(screen.queryAllByRole('button', { name })).toEqual([]);
});

test('opens a withdrawn version', async () => {
  await launchWithMeeting('Meeting', WITHDRAWN_FIELDS);
  await selectTab('Minutes');

  await pressButton(/^Version 1/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Document', params: { documentId: DOCUMENT_ID } });
});
