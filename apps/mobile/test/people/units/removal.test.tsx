import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedger,
  chooseOption,
  createDevice,
  fillField,
  getCurrentRoute,
  launchApp,
  OWNERSHIP_ID,
  pressButtonAndFlush,
  UNIT_ID,
} from '../../support';

const REMOVAL_PREVIEW = {
  unitLabel: '4B',
  outcome: 'archived',
  blockers: [],
  skippedAssessmentCents: 0,
  residentNames: [],
  memberNames: [],
  previewHash: 'hash-1',
};
const RESTORATION_PREVIEW = {
  unitLabel: '4B',
  duesCents: 20000,
  nextDueDate: '2027-04-01',
  missedDues: [{ title: 'March dues', amountCents: 20000 }],
  memberNames: [],
  previewHash: 'hash-1',
};

async function openUnitScreen(routeName, responses) {
  const device = createDevice({ role: 'board' });
  for (const [endpointName, response] of Object.entries(responses)) {
    device.server.setResponse(endpoints[endpointName], response);
  }
  await launchApp(device, routeName, { unitId: UNIT_ID });
  return device;
}

test.each([
  ['deleted', 'Delete this unit'],
  ['archived', 'Archive this unit'],
])('sends the reason and the hash for a unit that is to be %s', async (outcome, buttonLabel) => {
  const { server } = await openUnitScreen('RemoveUnit', {
    previewUnitRemoval: { ...REMOVAL_PREVIEW, outcome },
    removeUnit: { outcome },
  });
  await fillField('Reason', 'Not a home');

  await pressButtonAndFlush(buttonLabel);

  expect(server.getRequests(endpoints.removeUnit)).toMatchObject([
    { reason: 'Not a home', previewHash: 'hash-1' },
  ]);
});

test('warns of the installments that an archived unit will not be billed', async () => {
  await openUnitScreen('RemoveUnit', {
    previewUnitRemoval: { ...REMOVAL_PREVIEW, skippedAssessmentCents: 100000 },
  });

  expect(await screen.findByText("$1,000.00 of special assessments won't be billed.")).toBeVisible();
});

test('leads to the ledger whose balance prevents a removal', async () => {
  const blocker = { type: 'balance', ownershipId: OWNERSHIP_ID, ownerNames: [], amountCents: 20000 };
  await openUnitScreen('RemoveUnit', { previewUnitRemoval: { ...REMOVAL_PREVIEW, blockers: [blocker] } });

  await pressButtonAndFlush(/A balance of \$200\.00/);

  expect(getCurrentRoute()).toEqual({
    name: 'Ledger',
    params: { unitId: UNIT_ID, ownershipId: OWNERSHIP_ID },
  });
});

test("offers to restore an archived unit in place of its ledger's forms", async () => {
  await openUnitScreen('Ledger', { getLedger: buildLedger({ archivedOn: '2027-03-09' }) });

  expect(await screen.findByRole('button', { name: 'Restore this unit' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Add charge|Add credit|Record payment/ })).toBeNull();
});

test('waits for an answer about the dues that a unit missed', async () => {
  await openUnitScreen('RestoreUnit', { previewUnitRestoration: RESTORATION_PREVIEW });

  expect(await screen.findByRole('button', { name: 'Put it back on the list' })).toBeDisabled();
});

test('restores a unit with the dues that it missed', async () => {
  const { server } = await openUnitScreen('RestoreUnit', {
    previewUnitRestoration: RESTORATION_PREVIEW,
    restoreUnit: null,
  });
  await chooseOption('Yes, bill $200.00 now');

  await pressButtonAndFlush('Put it back on the list');

  expect(server.getRequests(endpoints.restoreUnit)).toMatchObject([
    { shouldBillMissedDues: true, previewHash: 'hash-1' },
  ]);
});
