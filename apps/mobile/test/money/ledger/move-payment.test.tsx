import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedger,
  buildLedgerEntry,
  buildLedgerPreview,
  buildUnit,
  buildUnitPage,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButtonAndFlush,
} from '../../support';

const MOVE_LABEL = 'Move to another unit or owner';
const CHECK = buildLedgerEntry({
  kind: 'payment',
  title: 'Payment',
  paymentMethod: 'check',
  dueDate: null,
  memo: "Dana's fine",
  isMovable: true,
});
const TARGET = buildUnit({
  id: '00000000-0000-4000-8000-0000000000a2',
  ownershipId: '00000000-0000-4000-8000-0000000000b2',
  label: '7A',
});

async function openPayment({ role = 'board', duplicateMessage = null } = {}) {
  const device = createDevice({ role });
  const { server } = device;
  server.setResponse(endpoints.getLedgerEntry, CHECK);
  server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit(), TARGET]));
  server.setResponse(endpoints.getOfflinePaymentProposal, {
    ...buildLedger({ ownershipId: TARGET.ownershipId, unitLabel: '7A' }),
    duesCents: 20000,
    amountCents: 20000,
    bankruptcyDate: null,
    openCharges: [],
  });
  server.setResponse(endpoints.previewPaymentMove, {
    source: buildLedgerPreview({ balanceCents: 22500 }),
    target: buildLedgerPreview({ balanceCents: 3500 }),
    duplicateMessage,
    previewHash: 'move-hash',
  });
  server.setResponse(endpoints.movePayment, CHECK);
  await launchApp(device, 'LedgerEntry', { entryId: CHECK.id });
  return device;
}

async function openMoveForm(options) {
  const device = await openPayment(options);
  await pressButtonAndFlush(MOVE_LABEL);
  await pressButtonAndFlush(/7A/);
  await fillField('Reason', 'Misread the check');
  await flushPendingWork();
  return device;
}

test('offers an owner no move', async () => {
  await openPayment({ role: 'resident' });
  await screen.findByText('View receipt');

  expect(screen.queryByText(MOVE_LABEL)).toBeNull();
});

test('shows the new balance of both ledgers', async () => {
  await openMoveForm();

  expect(await screen.findByText('$225.00')).toBeVisible();
  expect(screen.getByText('$35.00')).toBeVisible();
});

test('moves the payment as previewed, with its edited memo', async () => {
  const { server } = await openMoveForm();
  await fillField('Memo', '');

  await pressButtonAndFlush('Move payment');

  expect(server.getRequests(endpoints.movePayment)).toMatchObject([
    {
      entryId: CHECK.id,
      ownershipId: TARGET.ownershipId,
      reason: 'Misread the check',
      memo: '',
      previewHash: 'move-hash',
    },
  ]);
});

test('moves nothing when the user declines to repeat a check', async () => {
  const { server, services } = await openMoveForm({
    duplicateMessage: 'Check 1042 is already on this ledger.',
  });
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButtonAndFlush('Move payment');

  expect(server.getRequests(endpoints.movePayment)).toEqual([]);
});
