import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildBalance, buildDashboard } from '../../governance/dashboards/support';
import { buildCommunity } from '../../people/auth/support';
import {
  buildCheckout,
  buildLedger,
  buildMembership,
  buildSession,
  createDevice,
  flushPendingWork,
  launchApp,
  pressButton,
  TODAY,
  UNIT_ID,
} from '../../support';
import { DUES } from './builders';

const ONLINE_PAYMENT_WORDS = /online|autopay|stripe/i;

function createDeviceWithoutProcessor(role) {
  const device = createDevice({ role });
  device.server.setResponse(endpoints.getMe, {
    user: buildSession().user,
    memberships: [buildMembership({ role, acceptsOnlinePayments: false })],
    supportsOnlinePayments: false,
  });
  return device;
}

async function openWithResponse(role, [routeName, params], endpoint, response) {
  const device = createDeviceWithoutProcessor(role);
  device.server.setResponse(endpoint, response);
  await launchApp(device, routeName, params);
  await flushPendingWork();
}

test('the setup checklist has no step for online payments', async () => {
  const setup = { hasOtherMembers: false, hasUnits: false, acceptsOnlinePayments: false, hasBylaws: false };

  await openWithResponse('board', [], endpoints.getBoardDashboard, buildDashboard({ setup }));

  expect(screen.getByText('2 of 5')).toBeVisible();
  expect(screen.queryByText(ONLINE_PAYMENT_WORDS)).toBeNull();
});

test("the community's settings have no row for online payments", async () => {
  await openWithResponse('board', ['Community'], endpoints.getCommunity, buildCommunity());

  expect(screen.getByText('Late fee')).toBeVisible();
  expect(screen.queryByText(ONLINE_PAYMENT_WORDS)).toBeNull();
});

test.each([20000, 50])('My home says how to pay a balance of %i cents', async (balanceCents) => {
  await openWithResponse('board', ['MyHome'], endpoints.getResidentDashboard, {
    today: TODAY,
    balances: [buildBalance({ balanceCents })],
    pendingBallots: [],
    unreadLetters: [],
    unreadNotices: [],
    announcements: [],
    openRequests: [],
    events: [],
    documents: [],
  });

  expect(screen.getByRole('button', { name: 'How to pay' })).toBeVisible();
  expect(screen.queryByText(ONLINE_PAYMENT_WORDS)).toBeNull();
});

test('the confirmation of leaving does not mention autopay', async () => {
  const device = createDeviceWithoutProcessor('resident');
  await launchApp(device, 'Settings');

  await pressButton('Leave Maple Court');

  const [{ message }] = device.services.dialogs.requestConfirmation.mock.lastCall;
  expect(message).toBe('Your access, RSVPs and e-mails end. An owner still owes any balance.');
});

test('deleting an account does not mention autopay', async () => {
  await launchApp(createDeviceWithoutProcessor('resident'), 'DeleteAccount');

  expect(await screen.findByText('RSVPs and e-mails')).toBeVisible();
  expect(screen.queryByText(ONLINE_PAYMENT_WORDS)).toBeNull();
});

test('a ledger offers no autopay', async () => {
  const ledger = buildLedger({ balanceCents: 20000 });

  await openWithResponse('resident', ['Ledger', { unitId: UNIT_ID }], endpoints.getLedger, ledger);

  expect(screen.getByRole('button', { name: 'How to pay' })).toBeVisible();
  expect(screen.queryByText(ONLINE_PAYMENT_WORDS)).toBeNull();
});

test('an owner can still manage autopay while the community takes no online payments', async () => {
  const ledger = buildLedger({ isAutopayEnrolled: true });

  await openWithResponse('resident', ['Ledger', { unitId: UNIT_ID }], endpoints.getLedger, ledger);

  expect(screen.getByRole('button', { name: 'Manage' })).toBeVisible();
});

test("the instructions for a check add the address that the board's own text lacks", async () => {
  const checkout = buildCheckout({
    charges: [DUES],
    acceptsOnlinePayments: false,
    checkInstructions: 'Make it out to Maple Court HOA.',
    mailingAddress: 'PO Box 7',
  });

  await openWithResponse('resident', ['Pay', { unitId: UNIT_ID }], endpoints.getCheckout, checkout);

  expect(screen.getByText('PO Box 7')).toBeVisible();
});

test('the instructions for a check promise no online payments', async () => {
  const checkout = buildCheckout({ charges: [DUES], acceptsOnlinePayments: false });
  await openWithResponse('resident', ['Pay', { unitId: UNIT_ID }], endpoints.getCheckout, checkout);

  expect(screen.getByText('Pay by check')).toBeVisible();
  expect(screen.queryByText(ONLINE_PAYMENT_WORDS)).toBeNull();
});
