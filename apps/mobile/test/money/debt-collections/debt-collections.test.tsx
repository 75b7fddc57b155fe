import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildLetter } from '../../platform/letters/builders';
import {
  buildPage,
  chooseOption,
  createDevice,
  fillField,
  getCurrentRoute,
  launchApp,
  OWNERSHIP_ID,
  pressButton,
  pressButtonAndFlush,
  TODAY,
  UNIT_ID,
} from '../../support';

const PAST_DUE_LETTER = {
  id: 'letter-1',
  kind: 'past_due_letter',
  takenOn: '2027-03-01',
  amountCents: 90000,
  deliveredOn: '2027-03-01',
  voteDate: null,
  attorneyName: '',
};
const HOLD = { id: 'hold-1', reason: 'attorney', startDate: '2027-03-01', revision: 3 };

async function openDebt(fields = {}, role = 'board') {
  const device = createDevice({ role });
  device.server.setResponse(endpoints.listUnitNotes, buildPage([]));
  device.server.setResponse(endpoints.getDebtCollection, {
    ownershipId: OWNERSHIP_ID,
    unitId: UNIT_ID,
    unitLabel: '4B',
    ownerNames: ['Dana Reyes'],
    isFormerOwner: false,
    overdueCents: 90000,
    daysOverdue: 68,
    processingPaymentCents: 0,
    steps: [PAST_DUE_LETTER],
    plan: null,
    hold: null,
    today: TODAY,
    dueDay: 1,
    canDecide: role === 'board',
    ...fields,
  });
  await launchApp(device, 'DebtCollection', { unitId: UNIT_ID });
  await screen.findByText('Unit 4B');
  return device.server;
}

test('a step that is not allowed yet says from when it is', async () => {
  await openDebt();

  expect(screen.getByText('Review the final notice')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Review the final notice/ })).toBeNull();
  expect(screen.getByText(/^You can do this from Apr 1/)).toBeVisible();
});

test("an owner sees their deadline, and none of the board's notes or actions", async () => {
  await openDebt({}, 'resident');

  expect(screen.getByText('Please pay by Mar 31.')).toBeVisible();
  expect(screen.queryByText(/Board notes|Place a hold/)).toBeNull();
});

test('a past-due letter leads its owner to their account', async () => {
  const device = createDevice({ role: 'resident' });
  device.server.setResponse(
    endpoints.getLetter,
    buildLetter({ kind: 'past_due_letter', matterId: OWNERSHIP_ID }),
  );
  device.server.setNoResponse(endpoints.getDebtCollection);
  await launchApp(device, 'Letter', { letterId: 'letter-1' });

  await pressButton(/^Open the account/);

  expect(getCurrentRoute()).toMatchObject({ name: 'DebtCollection', params: { ownershipId: OWNERSHIP_ID } });
});

test('a note is saved for the ownership', async () => {
  const server = await openDebt();
  server.setNoResponse(endpoints.createUnitNote);
  await pressButton(/^Add a note/);
  await fillField('Note', 'Will pay on Friday.');

  await pressButtonAndFlush('Save note');

  expect(server.getRequests(endpoints.createUnitNote)).toMatchObject([{ ownershipId: OWNERSHIP_ID }]);
});

test('the plan form shows the monthly amount for the typed count', async () => {
  await openDebt();
  await pressButton(/^Start a payment plan/);

  await fillField('Number of payments', '4');

  expect(await screen.findByText('$225.00')).toBeVisible();
});

test('a correction of a hold has its revision', async () => {
  const server = await openDebt({ hold: HOLD });
  server.setResponse(endpoints.setCollectionHold, { ...HOLD, lateFeeChangeCents: 0 });
  await pressButton(/^Correct the hold/);
  await chooseOption('Bankruptcy');

  await pressButtonAndFlush('Save hold');

  expect(server.getRequests(endpoints.setCollectionHold)).toMatchObject([
    { reason: 'bankruptcy', startDate: '2027-03-01', baseRevision: 3 },
  ]);
});
