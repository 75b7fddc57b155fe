import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildLetter } from '../../platform/letters/builders';
import {
  buildLedger,
  createDevice,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  selectTab,
  TODAY,
  UNIT_ID,
} from '../../support';

const RENTED_UNIT = { id: UNIT_ID, label: '4B', residentType: 'tenant' };
const TENANT = { residentId: 'resident-3', name: 'Theo Park', isOnApp: true, hasEmail: true, copiedAt: null };

function createTenantDevice() {
  const device = createDevice({ role: 'resident', isTenant: true, units: [RENTED_UNIT] });
  const emptyLists = {
    balances: [],
    pendingBallots: [],
    unreadLetters: [],
    unreadNotices: [],
    announcements: [],
    openRequests: [],
    events: [],
    documents: [],
  };
  device.server.setResponse(endpoints.getResidentDashboard, { ...emptyLists, today: TODAY });
  return device;
}

describe('a tenant', () => {
  test('has no Dues tab', async () => {
    await launchApp(createTenantDevice());

    expect(screen.getByLabelText('Requests')).toBeVisible();
    expect(screen.queryByLabelText('Dues')).toBeNull();
  });

  test('reports a problem from Home', async () => {
    await launchApp(createTenantDevice());

    await pressButton('Report a problem');

    expect(getCurrentRoute().name).toBe('NewRequest');
  });

  test('can only read a copy of a notice', async () => {
    const device = createTenantDevice();
    device.server.setResponse(endpoints.getLetter, buildLetter({ isRecipient: false, isTenantCopy: true }));

    await launchApp(device, 'Letter', { letterId: 'notice-1' });

    expect(await screen.findByText('This is your copy.')).toBeVisible();
    expect(screen.queryByText(/^(Respond|Acknowledge|Record a mailing|Delivery)$/)).toBeNull();
  });

  test('unlinks their home in Settings', async () => {
    const device = createTenantDevice();
    device.server.setResponse(endpoints.unlinkUnit);
    await launchApp(device, 'Settings');

    await pressButtonAndFlush(/Unit 4B isn't my home/);

    expect(device.server.getRequests(endpoints.unlinkUnit)).toMatchObject([
      { membershipId: 'membership-1', unitId: UNIT_ID },
    ]);
  });
});

describe('Dues, for a member who rents one unit and owns two,', () => {
  async function openDues() {
    const ownedUnits = ['7A', '9C'].map((label) => ({ id: `unit-${label}`, label, residentType: 'owner' }));
    const device = createDevice({ role: 'resident', units: [RENTED_UNIT, ...ownedUnits] });
    device.server.setResponse(endpoints.getLedger, buildLedger());
    await launchApp(device, 'Tabs', { screen: 'MyDuesTab' });
    await flushPendingWork();
    return device;
  }

  test('opens on an owned unit', async () => {
    const { server } = await openDues();

    expect(server.getRequests(endpoints.getLedger)).toMatchObject([{ unitId: 'unit-7A' }]);
  });

  test('switches to the other one', async () => {
    const { server } = await openDues();

    await selectTab('Unit 9C');

    expect(server.getRequests(endpoints.getLedger).at(-1)).toMatchObject({ unitId: 'unit-9C' });
  });
});

describe("the board's view of a notice", () => {
  async function openNotice(tenantFields) {
    const device = createDevice({ role: 'board' });
    const tenants = [{ ...TENANT, ...tenantFields }];
    device.server.setResponse(endpoints.getLetter, buildLetter({ isRecipient: false, tenants }));
    device.server.setResponse(endpoints.sendLetterCopy);
    await launchApp(device, 'Letter', { letterId: 'notice-1' });
    return device;
  }

  test('sends a tenant a copy', async () => {
    const { server } = await openNotice();

    await pressButtonAndFlush('Send a copy to Theo Park');

    expect(server.getRequests(endpoints.sendLetterCopy)).toMatchObject([{ residentId: TENANT.residentId }]);
  });

  test.each([
    [{ copiedAt: '2027-03-09T17:00:00Z' }, /^Copied on Mar 9/],
    [{ isOnApp: false, hasEmail: false }, /^Add their e-mail/],
  ])('offers no copy for a tenant with %j', async (tenantFields, expectedText) => {
    await openNotice(tenantFields);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.queryByText('Send a copy')).toBeNull();
  });
});
