import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildLetter } from '../../platform/letters/builders';
import { buildRequest, submitRequest } from '../../property/requests/support';
import {
  createDevice,
  getCurrentRoute,
  launchApp,
  pressButton,
  restartApp,
  selectTab,
  setOnline,
  TODAY,
  UNIT_ID,
} from '../../support';
import { buildAnnouncement } from '../announcements/builders';
import { buildDocument } from '../documents/support';
import { buildEvent } from '../events/support';
import { buildBalance } from './support';

const EMPTY_MESSAGE = 'Nothing needs your attention.';

async function launchWithDashboard({ role = 'resident', balances = [buildBalance()], ...fields } = {}) {
  const units = balances.map(({ unitId, unitLabel }) => ({ id: unitId, label: unitLabel }));
  const device = createDevice({ role, units });
  device.server.setResponse(endpoints.getResidentDashboard, {
    today: TODAY,
    balances,
    pendingBallots: [],
    unreadLetters: [],
    unreadNotices: [],
    announcements: [],
    openRequests: [],
    events: [],
    documents: [],
    ...fields,
  });
  await launchApp(device, role === 'board' ? 'MyHome' : undefined);
  return device;
}

describe('Home', () => {
  test('says that nothing needs attention when it is empty', async () => {
    await launchWithDashboard();

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
  });

  test('is not empty while money is owed', async () => {
    await launchWithDashboard({ balances: [buildBalance({ balanceCents: 20000 })] });

    expect(await screen.findByRole('button', { name: 'Pay $200.00' })).toBeEnabled();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });

  test.each([
    ['Letter', /Violation notice/, { unreadLetters: [buildLetter({ isUnread: true })] }],
    ['Announcement', /Pool opens/, { announcements: [buildAnnouncement({ title: 'Pool opens' })] }],
    ['Request', /Sprinkler leak/, { openRequests: [buildRequest({ title: 'Sprinkler leak' })] }],
    ['Event', /Picnic/, { events: [buildEvent({ title: 'Picnic' })] }],
    ['Document', /Budget/, { documents: [buildDocument({ title: 'Budget' })] }],
  ])('opens the %s screen from its row', async (expectedRouteName, rowName, fields) => {
    await launchWithDashboard(fields);

    await pressButton(rowName);

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });

  test('gives a violation with two unread letters one row, with its next step', async () => {
    const letterFields = { matterId: 'violation-1', subject: 'Fence repair', isUnread: true };
    const nextStep = { title: 'Your hearing is on Mar 27.', message: '', date: '2027-03-27', status: 'due' };
    await launchWithDashboard({
      unreadLetters: [
        buildLetter({ ...letterFields, id: 'letter-2', kind: 'hearing_notice' }),
        buildLetter({ ...letterFields, id: 'letter-1' }),
      ],
      ownViolations: [
        { id: 'violation-1', category: 'Fence repair', unitLabel: '4B', letterId: 'letter-2', nextStep },
      ],
    });

    expect(await screen.findByText(/Fence repair/)).toHaveTextContent(
      'Fence repair · Your hearing is on Mar 27',
    );
  });

  test('offers no Pay while a bank payment is processing', async () => {
    await launchWithDashboard({
      balances: [buildBalance({ balanceCents: 20000, processingPaymentCents: 20000 })],
    });

    expect(await screen.findByText('Your bank payment is processing')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
  });

  test.each([
    ['Payment on its way', { processingPaymentCents: 20000 }],
    ['Autopay will pay', { scheduledDebitCents: 20000 }],
  ])('headlines "%s" and not "Amount due" for $200 with %j', async (expectedHeadline, balanceFields) => {
    await launchWithDashboard({ balances: [buildBalance({ balanceCents: 20000, ...balanceFields })] });

    expect(await screen.findByText(expectedHeadline)).toBeVisible();
    expect(screen.queryByText('Amount due')).toBeNull();
  });

  test('leaves a processing payment out of the amount due', async () => {
    await launchWithDashboard({
      balances: [buildBalance({ balanceCents: 22500, processingPaymentCents: 20000 })],
    });

    expect(await screen.findByText('$25.00')).toBeVisible();
  });

  test('offers the minimum payment for a smaller balance', async () => {
    await launchWithDashboard({ balances: [buildBalance({ balanceCents: 50 })] });

    expect(await screen.findByRole('button', { name: 'Pay $1.00' })).toBeVisible();
  });

  test('disables Pay offline', async () => {
    const device = await launchWithDashboard({ balances: [buildBalance({ balanceCents: 20000 })] });
    await screen.findByText('Amount due');

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Pay $200.00' })).toBeDisabled();
  });

  test.each([
    ['Your credit', { balanceCents: -7550 }],
    ['Due Mar 1 · Next dues Apr 1', { balanceCents: 20000, earliestDueDate: '2027-03-01' }],
    [
      'Due since Feb 1 · Next dues Apr 1',
      { balanceCents: 20000, overdueCents: 20000, earliestDueDate: '2027-02-01' },
    ],
    [
      '$0.01 overdue · Next dues Apr 1',
      { balanceCents: 150001, overdueCents: 1, earliestDueDate: '2027-02-01' },
    ],
    ['Pay $200.00', { billedDues: { title: 'April dues', dueDate: '2027-04-01', outstandingCents: 20000 } }],
    [
      'Due Apr 1 · After your $50.00 credit',
      {
        balanceCents: -5000,
        billedDues: { title: 'April dues', dueDate: '2027-04-01', outstandingCents: 15000 },
      },
    ],
    ['Autopay is on', { isAutopayEnrolled: true }],
    [
      "Due Apr 1 · Autopay won't pay this",
      {
        balanceCents: 64000,
        earliestDueDate: '2027-04-01',
        nextDebit: { date: '2027-04-01', amountCents: 21500 },
      },
    ],
    [
      'Next autopay Apr 7 · $215.00',
      { isAutopayEnrolled: true, nextDebit: { date: '2027-04-07', amountCents: 21500 } },
    ],
  ])('says "%s" for %j', async (expectedText, balanceFields) => {
    await launchWithDashboard({ balances: [buildBalance(balanceFields)] });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('switches to another own unit', async () => {
    const otherBalance = buildBalance({ unitId: 'unit-2', unitLabel: '7A', balanceCents: 42500 });
    await launchWithDashboard({ balances: [buildBalance(), otherBalance] });

    await selectTab('Unit 7A');

    expect(await screen.findByRole('button', { name: 'Pay $425.00' })).toBeVisible();
    expect(screen.getByText('Maple Court · Unit 7A')).toBeVisible();
  });

  test('shows a request that was queued offline', async () => {
    const device = await launchWithDashboard();
    await screen.findByText(EMPTY_MESSAGE);
    await setOnline(device, false);
    await submitRequest({ title: 'Hallway light' });

    await restartApp(device);

    expect(await screen.findByRole('button', { name: /Hallway light/ })).toHaveTextContent(/Queued/);
  });
});

describe('My home', () => {
  test('asks a board member without a unit to link one', async () => {
    await launchWithDashboard({ role: 'board', balances: [] });

    await pressButton('Link my unit');

    expect(getCurrentRoute().name).toBe('LinkUnit');
  });

  test.each([
    [/Dues and payments/, { name: 'Ledger', params: { unitId: UNIT_ID } }],
    [/Autopay/, { name: 'Autopay', params: { unitId: UNIT_ID } }],
    [/Notices/, { name: 'Notices' }],
  ])('%s opens %j', async (rowName, expectedRoute) => {
    await launchWithDashboard({ role: 'board' });

    await pressButton(rowName);

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });
});
