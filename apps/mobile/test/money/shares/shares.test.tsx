import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildUnit,
  createDevice,
  ErrorResponse,
  fillField,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  UNIT_ID,
} from '../../support';

function buildShareList(shares, revision = 0) {
  const units = shares.map((assessmentShare, index) => ({
    unitId: `unit-${index + 1}`,
    unitLabel: `${index + 1}A`,
    ownerNames: [],
    duesCents: 10000 * (index + 1),
    assessmentShare,
  }));
  return { units, revision };
}

async function openShares(shares) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getShares, buildShareList(shares));
  device.server.setResponse(endpoints.updateShares);
  await launchApp(device, 'Shares');
  return device;
}

async function saveShares(server) {
  await pressButtonAndFlush('Save shares');
  return server
    .getRequests(endpoints.updateShares)
    .at(-1)
    .units.map((unit) => unit.assessmentShare);
}

test('reads decimals that total 1 as percentages', async () => {
  const { server } = await openShares([null, null]);
  await fillField('Share of Unit 1A', '0.25');
  await fillField('Share of Unit 2A', '3/4');

  expect(await saveShares(server)).toEqual(['25', '75']);
});

test.each([
  ['All equal', ['50', '50']],
  ['Match the dues', ['33.3333', '66.6667']],
])('%j fills in every share', async (buttonName, expectedShares) => {
  const { server } = await openShares([null, null]);
  await pressButton(buttonName);

  expect(await saveShares(server)).toEqual(expectedShares);
});

test('asks before saving shares that do not total 100%', async () => {
  const { services } = await openShares(['60', '40']);
  await fillField('Share of Unit 2A', '39%');

  await pressButtonAndFlush('Save shares');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Shares add up to 99%, not 100%.' }),
  );
});

test("keeps someone else's change to another unit", async () => {
  const { server } = await openShares([null, null]);
  await fillField('Share of Unit 1A', '60%');
  server.setResponse(endpoints.getShares, buildShareList([null, '40'], 1));
  server.setResponse(endpoints.updateShares, ({ baseRevision }) => {
    if (baseRevision === 0) {
      throw new ErrorResponse(409, { code: 'edit_conflict' });
    }
  });

  await pressButtonAndFlush('Save shares');

  expect(server.getRequests(endpoints.updateShares)[1]).toMatchObject({
    baseRevision: 1,
    units: [{ unitId: 'unit-1', assessmentShare: '60' }],
  });
});

test('shows the error of a share in its row', async () => {
  await openShares([null, null]);
  await fillField('Share of Unit 1A', 'half');

  await pressButton('Save shares');

  expect(await screen.findByText('Enter a share like 8.33% or 1/12.')).toBeVisible();
});

test.each([
  ['Share', '0.0833', '8.33'],
  ['Dues', '210', undefined],
])("the unit's editor, after %s is changed to %j, sends the share %j", async (label, text, expectedShare) => {
  const device = createDevice({ role: 'board' });
  const otherShares = { total: 91.67, unitCount: 11, missingCount: 0 };
  const unit = buildUnit({ assessmentShare: '8.3333333333', otherShares });
  device.server.setResponse(endpoints.getUnit, unit);
  device.server.setResponse(endpoints.updateUnit, unit);
  await launchApp(device, 'UnitEditor', { unitId: UNIT_ID });
  await fillField(label, text);

  await pressButtonAndFlush('Save changes');

  expect(device.server.getRequests(endpoints.updateUnit)[0].assessmentShare).toBe(expectedShare);
});
