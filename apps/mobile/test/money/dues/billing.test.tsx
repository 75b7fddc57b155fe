import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildBillingSettings,
  buildBulkCharge,
  buildUnit,
  buildUnitPage,
  chooseOption,
  createDevice,
  fillField,
  launchApp,
  pressAndroidBack,
  pressButton,
  pressButtonAndFlush,
  testOnAndroid,
  toggleCheckbox,
  UNIT_ID,
} from '../../support';

const SETTINGS = buildBillingSettings();

const CHARGE_PREVIEW = { unitCount: 40, totalCents: 2000000, duplicate: null, previewHash: 'hash-1' };

async function openForm(routeName, settingsFields) {
  const device = createDevice({ role: 'board' });
  const { server } = device;
  server.setResponse(endpoints.getBillingSettings, { ...SETTINGS, ...settingsFields });
  server.setResponse(endpoints.updateBillingSettings, SETTINGS);
  server.setResponse(endpoints.previewBulkCharge, CHARGE_PREVIEW);
  server.setResponse(endpoints.createBulkCharge, { id: 'bulk-1', unitCount: 40 });
  server.setResponse(endpoints.createBulkDuesChange, { id: 'bulk-1', unitCount: 40 });
  server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit()]));
  await launchApp(device, routeName);
  return device;
}

async function openAssessment() {
  const device = await openForm('BulkCharge');
  await fillField('What is it for?', 'Roof assessment');
  await fillField('Amount for each unit', '500');
  return device;
}

test('shows the amounts and months of a new period before saving', async () => {
  const { server } = await openForm('BillingSettings');
  await chooseOption('Quarterly');

  await pressButton('Review changes');

  expect(await screen.findByText('$600.00')).toBeVisible();
  expect(screen.getByText('Apr–Jun')).toBeVisible();
  expect(server.getRequests(endpoints.updateBillingSettings)).toEqual([]);
});

test("says when a new due day starts if it would give less than 10 days' notice", async () => {
  await openForm('BillingSettings', { today: '2027-01-09', dueDay: 28, nextDueDate: '2027-01-28' });
  await pressButton('Due day, 28th of the month');
  await chooseOption('10');

  await pressButton('Review changes');

  expect(await screen.findByText('The new due day starts Feb 10')).toBeVisible();
});

test('says that owners on autopay are told of a new schedule', async () => {
  await openForm('BillingSettings', { autopayUnitCount: 8 });
  await chooseOption('Quarterly');

  await pressButton('Review changes');

  expect(await screen.findByText(/We'll e-mail 8 owners on autopay/)).toBeVisible();
});

test('saves the first month that a new community chose', async () => {
  const { server } = await openForm('BillingSettings', { hasPostedDues: false });
  await chooseOption('Yearly');
  await chooseOption('Jan 2028');
  await pressButton('Review changes');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateBillingSettings)).toMatchObject([
    { billingPeriodMonths: 12, firstDueMonth: '2028-01-01' },
  ]);
});

test('keeps the chosen first month among the options of a shorter period', async () => {
  await openForm('BillingSettings', { hasPostedDues: false });
  await chooseOption('Yearly');
  await chooseOption('Jan 2028');

  await chooseOption('Monthly');

  expect(screen.getByRole('radio', { name: 'Jan 2028' })).toBeChecked();
});

test('previews the total of a bulk charge', async () => {
  await openAssessment();

  await pressButton('Review the total');

  expect(await screen.findByText('$20,000.00')).toBeVisible();
});

test('posts a bulk charge with the hash of its preview', async () => {
  const { server } = await openAssessment();
  await pressButton('Review the total');

  await pressButtonAndFlush('Charge 40 units');

  expect(server.getRequests(endpoints.createBulkCharge)).toMatchObject([
    { type: 'special_assessment', previewHash: 'hash-1' },
  ]);
});

test('cannot post a bulk charge whose preview failed', async () => {
  const { server } = await openAssessment();
  server.setError(endpoints.previewBulkCharge, 500);

  await pressButtonAndFlush('Review the total');

  expect(screen.getByRole('button', { name: 'Charge units' })).toBeDisabled();
});

test('warns of a bulk charge that may be posted already', async () => {
  const { server } = await openAssessment();
  server.setResponse(endpoints.previewBulkCharge, { ...CHARGE_PREVIEW, duplicate: buildBulkCharge() });

  await pressButton('Review the total');

  expect(await screen.findByText('This may be posted already')).toBeVisible();
});

test('charges only the chosen units', async () => {
  const { server } = await openAssessment();
  server.setResponse(endpoints.previewBulkCharge, { ...CHARGE_PREVIEW, unitCount: 1 });
  await chooseOption('Let me choose');
  await toggleCheckbox(/Unit 4B/);
  await pressButton('Review the total');

  await pressButtonAndFlush('Charge 1 unit');

  expect(server.getRequests(endpoints.createBulkCharge)).toMatchObject([
    { selection: { type: 'units', unitIds: [UNIT_ID] } },
  ]);
});

test('asks before discarding a choice of units', async () => {
  const { services } = await openForm('BulkCharge');
  await chooseOption('Let me choose');
  await toggleCheckbox(/Unit 4B/);

  await pressButtonAndFlush('Cancel');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

testOnAndroid('the back button returns from the review to the form', async () => {
  await openAssessment();
  await pressButton('Review the total');

  await pressAndroidBack();

  expect(screen.getByLabelText('What is it for?')).toHaveDisplayValue('Roof assessment');
});

test('loads the next page of units to choose from', async () => {
  const { server } = await openAssessment();
  const firstPage = { ...buildUnitPage([buildUnit()]), nextCursor: 'second' };
  const secondPage = buildUnitPage([buildUnit({ id: 'unit-2', label: '7A' })]);
  server.setResponse(endpoints.listUnits, ({ cursor }) => (cursor ? secondPage : firstPage));
  await chooseOption('Let me choose');

  await pressButton('Show more units');

  expect(await screen.findByRole('checkbox', { name: /Unit 7A/ })).toBeVisible();
});

test('repeats the same id after a lost response', async () => {
  const { server } = await openAssessment();
  server.setNetworkError(endpoints.createBulkCharge);
  await pressButton('Review the total');
  await pressButtonAndFlush('Charge 40 units');

  await pressButtonAndFlush('Charge 40 units');

  const [firstRequest, secondRequest] = server.getRequests(endpoints.createBulkCharge);
  expect(secondRequest.id).toBe(firstRequest.id);
});

test('withdraws Retry of a failed charge when the user returns to editing', async () => {
  const { server } = await openAssessment();
  server.setNetworkError(endpoints.createBulkCharge);
  await pressButton('Review the total');
  await pressButton('Charge 40 units');
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Keep editing');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('disables editing while a charge is being posted', async () => {
  const { server } = await openAssessment();
  server.setNoResponse(endpoints.createBulkCharge);
  await pressButton('Review the total');

  await pressButton('Charge 40 units');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeDisabled();
});

test('closes without a discard confirmation after saving', async () => {
  const { services } = await openAssessment();
  await pressButton('Review the total');

  await pressButtonAndFlush('Charge 40 units');

  expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

test('keeps the typed values after a review when the user declines to discard them', async () => {
  const { services } = await openAssessment();
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await pressButton('Review the total');
  await pressButton('Keep editing');

  await pressButtonAndFlush('Cancel');

  expect(screen.getByLabelText('What is it for?')).toHaveDisplayValue('Roof assessment');
});

test('offers to add units when there are none to charge', async () => {
  await openForm('BulkCharge', { duesGroups: [] });

  expect(await screen.findByRole('button', { name: 'Add units' })).toBeVisible();
});

test('merged settings are reviewed again before they are saved', async () => {
  const { server } = await openForm('BillingSettings');
  await chooseOption('Quarterly');
  await pressButtonAndFlush('Review changes');
  server.setResponse(endpoints.getBillingSettings, { ...SETTINGS, lateFeeCents: 4000, revision: 1 });
  server.setError(endpoints.updateBillingSettings, 409, { code: 'edit_conflict' });
  await pressButtonAndFlush('Save changes');

  await pressButtonAndFlush('Review changes');

  expect(screen.getByText('$40.00 on Apr 17')).toBeVisible();
  expect(server.getRequests(endpoints.updateBillingSettings)).toHaveLength(1);
});
