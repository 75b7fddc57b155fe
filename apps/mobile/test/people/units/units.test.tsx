import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildFormerOwnership,
  buildUnit,
  buildUnitPage,
  chooseOption,
  createDevice,
  fillField,
  getCurrentRoute,
  launchApp,
  pressButtonAndFlush,
  selectTab,
  UNIT_ID,
} from '../../support';

const WALTER = {
  id: 'resident-2',
  revision: 0,
  name: 'Walter Boyd',
  email: null,
  phone: null,
  mailingAddress: null,
  residentType: 'owner',
  deliveryPreference: 'electronic',
  membershipId: null,
};

async function openUnitScreen(routeName, params, unitFields) {
  const device = createDevice({ role: 'board', units: [] });
  const unit = buildUnit({ residents: [WALTER], ...unitFields });
  const responses = {
    listUnits: buildUnitPage([unit]),
    getUnit: unit,
    createUnit: unit,
    updateUnit: unit,
    createUnits: null,
    linkMyUnit: null,
    createResident: WALTER,
    updateResident: WALTER,
    deleteResident: null,
    unlinkUnit: null,
  };
  for (const [endpointName, response] of Object.entries(responses)) {
    device.server.setResponse(endpoints[endpointName], response);
  }
  await launchApp(device, routeName, params);
  return device;
}

async function openUnitList(text) {
  const device = await openUnitScreen('AddUnits');
  await selectTab('A list');
  await fillField('Units', text);
  return device;
}

test('adds one unit', async () => {
  const { server } = await openUnitScreen('AddUnits');
  await fillField('Unit number or address', '7A');
  await fillField('Dues', '175');

  await pressButtonAndFlush('Add unit');

  expect(server.getRequests(endpoints.createUnit)).toMatchObject([{ label: '7A', duesCents: 17500 }]);
});

test('gives the default dues to listed units without their own', async () => {
  const { server } = await openUnitList('1A\n\n1B $175');
  await fillField('Dues for each', '200');

  await pressButtonAndFlush('Add these units');

  expect(server.getRequests(endpoints.createUnits)).toMatchObject([
    {
      units: [
        { label: '1A', duesCents: 20000 },
        { label: '1B', duesCents: 17500 },
      ],
    },
  ]);
});

test.each([
  ['1A, 1B', 'Enter the dues, or 0 for none.'],
  ['1A, 1a', 'Unit 1A is on the list twice.'],
])('refuses the list %j with %j', async (text, expectedMessage) => {
  await openUnitList(text);

  await pressButtonAndFlush('Add these units');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('shows which listed unit already exists', async () => {
  const { server } = await openUnitList('4B $200');
  const message = 'Unit 4B is already on the list.';
  server.setError(endpoints.createUnits, 409, { message, fieldErrors: { label: message } });

  await pressButtonAndFlush('Add these units');

  expect(screen.getByText(message)).toBeVisible();
});

test('asks before discarding a typed list while the other form is visible', async () => {
  const { services } = await openUnitList('1A, 1B');
  await selectTab('One unit');

  await pressButtonAndFlush('Cancel');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

test('shows the dues with their period', async () => {
  await openUnitScreen('Unit', { unitId: UNIT_ID }, { duesCents: 60000, billingPeriodMonths: 3 });

  expect(await screen.findByText('$600.00 every 3 months')).toBeVisible();
});

test("opens a former owner's ledger", async () => {
  const seller = buildFormerOwnership();
  await openUnitScreen('Unit', { unitId: UNIT_ID }, { formerOwnerships: [seller] });

  await pressButtonAndFlush(/Ruth Adler.*owes \$50\.00/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Ledger',
    params: { ownershipId: seller.id },
  });
});

test("changes a unit's dues", async () => {
  const { server } = await openUnitScreen('UnitEditor', { unitId: UNIT_ID });
  await fillField('Dues', '210');

  await pressButtonAndFlush('Save changes');

  expect(server.getRequests(endpoints.updateUnit)).toMatchObject([{ label: '4B', duesCents: 21000 }]);
});

test.each([
  ['createResident', undefined, 'Add resident'],
  ['updateResident', WALTER.id, 'Save changes'],
])('calls %s when the editor is opened with residentId %j', async (endpointName, residentId, submitLabel) => {
  const { server } = await openUnitScreen('ResidentEditor', { unitId: UNIT_ID, residentId });
  await fillField('Name', 'Walt Boyd');

  await pressButtonAndFlush(submitLabel);

  expect(server.getRequests(endpoints[endpointName])).toMatchObject([{ name: 'Walt Boyd', email: null }]);
});

test.each([
  [true, 1],
  [false, 0],
])('with confirmation %j, removing a resident sends %i requests', async (isConfirmed, expectedCount) => {
  const { server, services } = await openUnitScreen('ResidentEditor', {
    unitId: UNIT_ID,
    residentId: WALTER.id,
  });
  services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

  await pressButtonAndFlush('Remove from this unit');

  expect(server.getRequests(endpoints.deleteResident)).toHaveLength(expectedCount);
});

test('adds a tenant', async () => {
  const { server } = await openUnitScreen('ResidentEditor', { unitId: UNIT_ID });
  await chooseOption('Tenant');
  await fillField('Name', 'Theo Park');

  await pressButtonAndFlush('Add resident');

  expect(server.getRequests(endpoints.createResident)).toMatchObject([{ residentType: 'tenant' }]);
});

test('warns of a unit that lists only a tenant', async () => {
  await openUnitScreen('Unit', { unitId: UNIT_ID }, { residents: [{ ...WALTER, residentType: 'tenant' }] });

  expect(await screen.findByText('No owner is listed.')).toBeVisible();
});

test('removes a resident who is on the app, also when unlinking has deleted their row', async () => {
  const residents = [{ ...WALTER, membershipId: 'membership-2' }];
  const { server } = await openUnitScreen(
    'ResidentEditor',
    { unitId: UNIT_ID, residentId: WALTER.id },
    { residents },
  );
  server.setError(endpoints.deleteResident, 404, { code: 'not_found' });

  await pressButtonAndFlush('Remove from this unit');

  expect(server.getRequests(endpoints.unlinkUnit)).toMatchObject([{ membershipId: 'membership-2' }]);
  expect(screen.getByText('Walter Boyd removed.')).toBeVisible();
});

test("asks who the user is when their address is not on the chosen unit's roster", async () => {
  const { server } = await openUnitScreen('LinkUnit', { unitId: UNIT_ID, label: '4B' });
  await pressButtonAndFlush('Link Unit 4B');
  await chooseOption(/Walter Boyd/);

  await pressButtonAndFlush('Link Unit 4B');

  expect(server.getRequests(endpoints.linkMyUnit)).toMatchObject([
    { residentId: WALTER.id, residentType: 'owner' },
  ]);
});

test("links a chosen unit that lists the user's address", async () => {
  const residents = [{ ...WALTER, email: 'dana@example.com' }];
  const { server } = await openUnitScreen('LinkUnit', undefined, { residents });
  await chooseOption(/Unit 4B/);

  await pressButtonAndFlush('Link Unit 4B');

  expect(server.getRequests(endpoints.linkMyUnit)).toMatchObject([{ unitId: UNIT_ID }]);
});
