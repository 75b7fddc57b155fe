import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/stack';
import {
  buildFormerOwnership,
  buildLedgerEntry,
  buildLedgerPreview,
  buildUnit,
  buildUnitPage,
  createDevice,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  OWNERSHIP_ID,
  pressButtonAndFlush,
  TODAY,
  toggleCheckbox,
  UNIT_ID,
} from '../../support';

const BUYER_OWNERSHIP_ID = '00000000-0000-4000-8000-0000000000b2';
const SELLER = buildFormerOwnership();
const DUES = buildLedgerEntry();
const CHECK = buildLedgerEntry({
  id: '00000000-0000-4000-8000-0000000000e2',
  kind: 'payment',
  paymentMethod: 'check',
  paymentDetail: '1042',
});

function buildSalePreview({ paymentIds = [] }) {
  const isCheckSelected = paymentIds.includes(CHECK.id);
  return {
    payments: [{ ...CHECK, isSelected: isCheckSelected }],
    charges: [{ ...DUES, isSelected: true }],
    tenants: [],
    requests: [],
    violations: [],
    applicationTitles: [],
    movedDuesCents: 20000,
    voidedLateFeeCents: 0,
    addedLateFeeCents: 0,
    sellerBalanceCents: isCheckSelected ? 12450 : -7550,
    buyerBalanceCents: isCheckSelected ? 0 : 20000,
    sellerEmails: [],
    upcomingInstallments: [],
    isAutopayEnrolled: false,
    previewHash: isCheckSelected ? 'hash-with-check' : 'hash-without-check',
  };
}

async function openSaleReview() {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getUnit, buildUnit());
  device.server.setResponse(endpoints.previewSale, buildSalePreview);
  device.server.setResponse(endpoints.transferUnit, {
    id: 'transfer-1',
    sellerOwnershipId: OWNERSHIP_ID,
    buyerOwnershipId: BUYER_OWNERSHIP_ID,
    sellerBalanceCents: -7550,
    buyerBalanceCents: 20000,
  });
  await launchApp(device, 'SellUnit', { unitId: UNIT_ID });
  await fillField("Buyer's name", 'Ines Duarte');
  await pressButtonAndFlush('Review sale');
  await flushPendingWork();
  return device;
}

async function selectCheck() {
  await toggleCheckbox(/Check 1042/);
  await flushPendingWork();
}

describe('a sale', () => {
  test('shows what stays with the seller first', async () => {
    await openSaleReview();

    expect(await screen.findByText('$75.50 credit')).toBeVisible();
  });

  test("updates the seller's balance when a payment is selected", async () => {
    await openSaleReview();

    await selectCheck();

    expect(await screen.findByText('$124.50')).toBeVisible();
  });

  test('asks nothing about tenants when there are none', async () => {
    await openSaleReview();

    expect(screen.queryByText('Which tenants are staying?')).toBeNull();
  });

  test('cannot be recorded while its preview has failed', async () => {
    const { server } = await openSaleReview();
    server.setNetworkError(endpoints.previewSale);

    await selectCheck();

    expect(await screen.findByText("Couldn't work out the new balance.")).toBeVisible();
    expect(screen.getByRole('button', { name: 'Record sale' })).toBeDisabled();
  });

  test('is recorded as it was previewed', async () => {
    const { server } = await openSaleReview();
    await selectCheck();

    await pressButtonAndFlush('Record sale');

    expect(server.getRequests(endpoints.transferUnit)).toMatchObject([
      {
        sellerOwnershipId: OWNERSHIP_ID,
        closingDate: TODAY,
        buyer: { name: 'Ines Duarte', email: null },
        paymentIds: [CHECK.id],
        chargeIds: [DUES.id],
        previewHash: 'hash-with-check',
      },
    ]);
  });

  test('keeps its selection after a return to the form', async () => {
    await openSaleReview();
    await selectCheck();

    await pressButtonAndFlush('Keep editing');
    await pressButtonAndFlush('Review sale');

    expect(await screen.findByRole('checkbox', { name: /Check 1042/ })).toBeChecked();
  });

  test('whose response was lost does not make the buyer the seller', async () => {
    const { server } = await openSaleReview();
    server.setNetworkError(endpoints.transferUnit);
    server.setResponse(endpoints.getUnit, buildUnit({ ownershipId: BUYER_OWNERSHIP_ID }));

    await pressButtonAndFlush('Record sale');
    await flushPendingWork();

    expect(server.getRequests(endpoints.previewSale).at(-1).sellerOwnershipId).toBe(OWNERSHIP_ID);
  });

  test('asks before it is discarded', async () => {
    const { services } = await openSaleReview();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await act(() => navigationRef.goBack());

    expect(services.dialogs.requestConfirmation.mock.lastCall[0].title).toBe('Discard your changes?');
  });

  test("ends with the seller's final statement", async () => {
    const { services } = await openSaleReview();
    await pressButtonAndFlush('Record sale');

    await pressButtonAndFlush("Seller's final statement");

    expect(services.fileTransfer.previewFile.mock.lastCall[0].uri).toContain(
      `/statement/pdf?ownershipId=${OWNERSHIP_ID}`,
    );
  });
});

function createDeviceWithSoldUnit() {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getUnit, buildUnit({ formerOwnerships: [SELLER] }));
  device.server.setResponse(endpoints.listUnits, ({ search }) => ({
    ...buildUnitPage([buildUnit()]),
    ...(search === 'Ruth' && { items: [], formerOwnerships: [SELLER] }),
  }));
  return device;
}

describe('an undo', () => {
  async function openUndoForm(device) {
    await launchApp(device, 'Unit', { unitId: UNIT_ID });
    await pressButtonAndFlush(/^Undo the sale/);
    await flushPendingWork();
  }

  test('sends its reason and the hash of its preview', async () => {
    const device = createDeviceWithSoldUnit();
    device.server.setResponse(endpoints.undoSale, undefined);
    device.server.setResponse(endpoints.previewSaleUndo, {
      ledger: buildLedgerPreview(),
      restoredMemberNames: [],
      wasAutopayEnrolled: false,
      addedRecordTitles: [],
      previewHash: 'undo-hash',
    });
    await openUndoForm(device);
    await fillField('Reason', 'Wrong unit');

    await pressButtonAndFlush('Undo sale');

    expect(device.server.getRequests(endpoints.undoSale)).toMatchObject([
      { transferId: SELLER.transferId, reason: 'Wrong unit', previewHash: 'undo-hash' },
    ]);
  });

  test('says why it is refused', async () => {
    const device = createDeviceWithSoldUnit();
    device.server.setError(endpoints.previewSaleUndo, 409, { message: 'Dana Reyes has joined the app.' });

    await openUndoForm(device);

    expect(await screen.findByText('Dana Reyes has joined the app.')).toBeVisible();
  });
});

describe('a former owner', () => {
  async function selectSeller() {
    await fillField('Unit or name', 'Ruth');
    await flushPendingWork();
    await pressButtonAndFlush(/Ruth Adler.*Sold/);
  }

  test('is found by name under Dues', async () => {
    await launchApp(createDeviceWithSoldUnit(), 'Tabs', { screen: 'MoneyTab' });

    await selectSeller();

    expect(getCurrentRoute()).toMatchObject({ name: 'Ledger', params: { ownershipId: SELLER.id } });
  });

  test('is found by name as a payer', async () => {
    const device = createDeviceWithSoldUnit();
    device.server.setNoResponse(endpoints.getOfflinePaymentProposal);
    await launchApp(device, 'RecordPayment');

    await selectSeller();

    expect(device.server.getRequests(endpoints.getOfflinePaymentProposal)).toMatchObject([
      { ownershipId: SELLER.id },
    ]);
  });

  test('gets a new mailing address', async () => {
    const device = createDeviceWithSoldUnit();
    device.server.setResponse(endpoints.updateResident, SELLER.residents[0]);
    await launchApp(device, 'FormerOwner', { unitId: UNIT_ID, ownershipId: SELLER.id });
    await pressButtonAndFlush(/Ruth Adler/);
    await fillField('Mailing address', '8 Harbor Road');

    await pressButtonAndFlush('Save changes');

    expect(device.server.getRequests(endpoints.updateResident)).toMatchObject([
      { residentId: 'resident-0', mailingAddress: '8 Harbor Road' },
    ]);
  });
});
