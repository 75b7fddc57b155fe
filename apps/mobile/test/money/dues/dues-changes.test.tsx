import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildLetter } from '../../platform/letters/builders';
import {
  buildBillingSettings,
  buildLedger,
  buildPage,
  buildUnit,
  chooseOption,
  createDevice,
  fillField,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  UNIT_ID,
} from '../../support';

const PREVIEW = {
  duesGroups: [{ duesCents: 17500, unitCount: 10 }],
  billingPeriodMonths: 1,
  nextDueDate: '2027-04-01',
  sameDateUnitCount: 0,
  laterChangeDate: null,
  letter: buildLetter({ batch: { letterCount: 10, paperCount: 0, missingAddressCount: 0 } }),
  previewHash: 'hash-1',
};

const CHANGE = buildPage([], {
  id: 'change-1',
  status: 'scheduled',
  firstMonth: '2027-04-01',
  effectiveDate: '2027-04-01',
  unitCount: 10,
  note: '',
  billingPeriodMonths: 1,
  billedPeriodName: null,
  overriddenUnitCount: 0,
  cancelReason: '',
});

async function openForm({ settings, preview, params } = {}) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getBillingSettings, buildBillingSettings(settings));
  device.server.setResponse(endpoints.previewBulkDuesChange, { ...PREVIEW, ...preview });
  device.server.setResponse(endpoints.createBulkDuesChange, { id: 'change-1', unitCount: 10 });
  await launchApp(device, 'BulkDues', params);
  return device;
}

/** Returns the request that confirming the review sends. */
async function confirmChange(server) {
  await pressButton('Review the new dues');
  await pressButtonAndFlush('Change dues for 10 units');
  return server.getRequests(endpoints.createBulkDuesChange)[0];
}

async function openCancellation(fields) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getDuesChange, { ...CHANGE, ...fields });
  device.server.setResponse(endpoints.cancelDuesChange);
  await launchApp(device, 'DuesChange', { duesChangeId: CHANGE.id });
  await pressButtonAndFlush('Cancel this change');
  return device;
}

test.each([
  ['Set an amount', 'Enter an amount, like 200.00.'],
  ['Raise by %', 'Enter a percentage from 0.01 to 100.'],
])('asks for the missing value of %j', async (option, expectedMessage) => {
  await openForm();
  await chooseOption(option);

  await pressButton('Review the new dues');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('raises the dues of one group by a percentage', async () => {
  const { server } = await openForm();
  await chooseOption('Raise by %');
  await fillField('Percent increase', '3.5%');
  await chooseOption(/Those paying \$175\.00/);

  expect(await confirmChange(server)).toMatchObject({
    selection: { type: 'dues', duesCents: 17500 },
    change: { type: 'increase', basisPoints: 350 },
    previewHash: 'hash-1',
  });
});

test("schedules one unit's dues for the chosen due date", async () => {
  const { server } = await openForm({ params: { unit: buildUnit() } });
  await fillField('New dues', '220');
  await pressButton('First due date, April 1, 2027');
  await chooseOption('Jan 2028');

  expect(await confirmChange(server)).toMatchObject({
    selection: { type: 'units', unitIds: [UNIT_ID] },
    effectiveDate: '2028-01-01',
  });
});

test('proposes the due date after the bills that are out', async () => {
  await openForm({ settings: { billedPeriod: { periodStart: '2027-04-01', periodEnd: '2027-05-01' } } });

  expect(await screen.findByRole('button', { name: 'First due date, May 1, 2027' })).toBeVisible();
});

test('sends a correction without a date', async () => {
  const { server } = await openForm();
  await fillField('New dues', '220');
  await chooseOption(/Now, to fix a mistake/);

  expect(await confirmChange(server)).not.toHaveProperty('effectiveDate');
});

test('says that a change replaces another for the same date', async () => {
  await openForm({ preview: { sameDateUnitCount: 3 } });
  await fillField('New dues', '220');

  await pressButton('Review the new dues');

  expect(await screen.findByText('3 units already have new dues from this date.')).toBeVisible();
});

test('cancels a change with a reason', async () => {
  const { server } = await openCancellation();
  await fillField('Reason', 'Voted down');

  await pressButtonAndFlush('Cancel the new dues');

  expect(server.getRequests(endpoints.cancelDuesChange)).toMatchObject([
    { duesChangeId: CHANGE.id, reason: 'Voted down' },
  ]);
});

test('warns before canceling that the bills are already out', async () => {
  await openCancellation({ billedPeriodName: 'April' });

  expect(screen.getByText('The April bills are already out.')).toBeVisible();
});

test('shows an owner what is coming up, earliest first', async () => {
  const device = createDevice({ role: 'resident' });
  const duesSteps = [{ effectiveDate: '2027-07-01', duesCents: 22000, billingPeriodMonths: 1 }];
  const upcomingInstallments = [{ title: 'New roof (2 of 2)', dueDate: '2027-06-01', amountCents: 50000 }];
  device.server.setResponse(endpoints.getLedger, buildLedger({ duesSteps, upcomingInstallments }));

  await launchApp(device, 'Ledger', { unitId: UNIT_ID });

  const dates = await screen.findAllByText(/^(Due|From) Ju/);
  expect(dates.map((date) => date.props.children)).toEqual(['Due Jun\u00A01', 'From Jul\u00A01']);
});
