import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedgerEntry,
  buildPage,
  createDevice,
  flushPendingWork,
  launchApp,
  OWNERSHIP_ID,
  pickDate,
  pressButtonAndFlush,
  selectTab,
  setOnline,
  setSwitch,
  TODAY,
  UNIT_ID,
} from '../../support';

const ACCOUNT = { unitId: UNIT_ID, unitLabel: '4B', ownerNames: ['Dana Reyes'] };

describe('Reports', () => {
  const AMOUNTS = {
    currentCents: 0,
    days1To30Cents: 0,
    days31To60Cents: 18000,
    days61To90Cents: 0,
    over90DaysCents: 0,
    creditCents: 0,
    balanceCents: 18000,
  };

  async function openReports() {
    const device = createDevice({ role: 'board' });
    const account = {
      ...ACCOUNT,
      ...AMOUNTS,
      id: OWNERSHIP_ID,
      isFormerOwner: true,
      overdueCents: AMOUNTS.balanceCents,
      daysOverdue: 45,
      earliestDueDate: '2027-01-24',
    };
    const payment = buildLedgerEntry({
      ...ACCOUNT,
      kind: 'payment',
      paymentMethod: 'cash',
      receivedCents: 5000,
    });
    const methodTotals = [
      { paymentMethod: 'check', paymentCount: 2, receivedCents: 20000, returnedCents: 20000 },
      { paymentMethod: 'cash', paymentCount: 1, receivedCents: 5000, returnedCents: 0 },
    ];
    device.server.setResponse(
      endpoints.getAgingReport,
      buildPage([account], { totals: { ...AMOUNTS, owingAccountCount: 3 } }),
    );
    device.server.setResponse(endpoints.countPaperStatements, { statementCount: 1 });
    device.server.setResponse(endpoints.getPaymentReport, buildPage([payment], { methodTotals }));
    await launchApp(device, 'Reports');
    await flushPendingWork();
    return device;
  }

  test("opens a former owner's own ledger", async () => {
    const { server } = await openReports();
    server.setNetworkError(endpoints.getLedger);

    await pressButtonAndFlush(/Former owner/);

    expect(server.getRequests(endpoints.getLedger)).toMatchObject([{ ownershipId: OWNERSHIP_ID }]);
  });

  test('opens the statements of everyone who owes', async () => {
    const { services } = await openReports();

    await pressButtonAndFlush(/Print statements/);

    expect(services.fileTransfer.previewFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\/statements\/pdf\?isOneSided=false$/),
      name: 'Statements 2027-03-10.pdf',
    });
  });

  test('opens the statements without blank pages for one-sided printing', async () => {
    const { services } = await openReports();
    await setSwitch('Printing on both sides', false);

    await pressButtonAndFlush(/Print statements/);

    expect(services.fileTransfer.previewFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri: expect.stringContaining('isOneSided=true') }),
    );
  });

  test('opens the statements of paper owners alone', async () => {
    const { services } = await openReports();

    await pressButtonAndFlush(/^Print for paper owners only/);

    expect(services.fileTransfer.previewFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri: expect.stringContaining('isPaperOnly=true') }),
    );
  });

  test('totals the payments of every method', async () => {
    await openReports();

    await selectTab('Payments');

    expect(screen.getByText('$250.00')).toBeOnTheScreen();
  });

  test('shares the payments of the chosen period and method', async () => {
    const { services } = await openReports();
    await selectTab('Payments');
    await selectTab('Last month');
    await selectTab('Cash');

    await pressButtonAndFlush('Share as spreadsheet');

    expect(services.fileTransfer.shareFile.mock.lastCall[0].uri).toContain(
      '/payments/csv?startDate=2027-02-01&endDate=2027-02-28&paymentMethod=cash',
    );
  });
});

describe('Statement', () => {
  async function openStatement() {
    const device = createDevice({ role: 'resident' });
    device.server.setResponse(endpoints.getStatement, {
      ...ACCOUNT,
      closedOn: null,
      startDate: '2027-01-01',
      endDate: TODAY,
      openingBalanceCents: 0,
      chargedCents: 0,
      paidCents: 7550,
      refundedCents: 0,
      returnedCents: 0,
      closingBalanceCents: -7550,
      lines: [],
    });
    await launchApp(device, 'Statement', { unitId: UNIT_ID });
    await flushPendingWork();
    return device;
  }

  test('shows a negative balance as a credit', async () => {
    await openStatement();

    expect(screen.getByText('Ending credit')).toBeVisible();
  });

  test('opens the PDF for custom dates', async () => {
    const { services } = await openStatement();
    await selectTab('Custom');
    await pickDate('From', new Date(2026, 5, 15));

    await pressButtonAndFlush('Open PDF');

    expect(services.fileTransfer.previewFile.mock.lastCall[0].uri).toContain(
      '/statement/pdf?startDate=2026-06-15&endDate=2027-03-10',
    );
  });

  test('disables the PDF offline', async () => {
    await setOnline(await openStatement(), false);

    expect(screen.getByRole('button', { name: 'Open PDF' })).toBeDisabled();
  });
});
