import { endpoints, PREVIEW_OUTDATED_CODE } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildPage, createDevice, getCurrentRoute, launchApp, pressButtonAndFlush } from '../../support';

const CLOSED_MONTH_ID = 'closed-month-1';

function buildAmounts(operatingCents, reserveCents = 0) {
  return { operatingCents, reserveCents, totalCents: operatingCents + reserveCents };
}

const FIGURES = {
  income: buildAmounts(62500, 4167),
  expenses: buildAmounts(27610, 100000),
  transfers: buildAmounts(-15000, 15000),
  leftOver: buildAmounts(19890, -80833),
  bank: buildAmounts(1017390, 4919167),
};

const CLOSED_MONTH = {
  id: CLOSED_MONTH_ID,
  month: '2027-02',
  figures: FIGURES,
  review: null,
  pdfUrl: '/board.pdf',
  ownerPdfUrl: '/owners.pdf',
  createdAt: '2027-03-05T17:00:00.000Z',
  authorName: 'Grace Kim',
  bankAccountCount: 2,
  exceptionCount: 0,
  reviewerNames: ['Sam Okafor'],
  meeting: null,
  reopening: null,
  canReview: false,
  canUndoReview: false,
  canReopen: true,
};

describe('closing a month', () => {
  async function openCloseMonth(...stepNames) {
    const device = createDevice({ role: 'board', hasAccounting: true });
    const steps = stepNames.map((step, index) => ({
      id: `bank-account-${index}`,
      name: `Account ${index}`,
      fund: 'operating',
      type: 'checking',
      step,
      unmatchedCount: 0,
      reconciledThrough: null,
    }));
    const openMonth = { month: '2027-02', hasEnded: true, processorReviewCount: 0, previewHash: 'hash-1' };
    device.server.setResponse(endpoints.getOpenMonth, { ...openMonth, steps, figures: FIGURES });
    device.server.setResponse(endpoints.closeMonth, CLOSED_MONTH);
    await launchApp(device, 'CloseMonth');
    return device;
  }

  test.each([
    ['import', "Import the bank's file", 'BankImport'],
    ['import', 'No file? Use the statement', 'Reconcile'],
    ['review', 'Review the lines', 'BankReview'],
    ['reconcile', 'Import another file', 'BankImport'],
  ])('at the %s step of the second account, "%s" opens %s', async (step, label, expectedName) => {
    await openCloseMonth('done', step);

    await pressButtonAndFlush(label);

    expect(getCurrentRoute()).toEqual({ name: expectedName, params: { bankAccountId: 'bank-account-1' } });
  });

  test('confirms the figures that it showed', async () => {
    const { server } = await openCloseMonth('done');

    await pressButtonAndFlush('Close February');

    expect(server.getRequests(endpoints.closeMonth)).toMatchObject([
      { month: '2027-02', previewHash: 'hash-1' },
    ]);
    expect(getCurrentRoute().name).toBe('ClosedMonth');
  });

  test('stays open when the figures have changed', async () => {
    const { server } = await openCloseMonth('done');
    server.setError(endpoints.closeMonth, 409, {
      code: PREVIEW_OUTDATED_CODE,
      message: 'Something just changed.',
    });

    await pressButtonAndFlush('Close February');

    expect(screen.getByText('Something just changed.')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('CloseMonth');
  });
});

test("a closed month's figure opens the records of its fund", async () => {
  const device = createDevice({ role: 'board', hasAccounting: true });
  device.server.setResponse(endpoints.getClosedMonth, CLOSED_MONTH);
  await launchApp(device, 'ClosedMonth', { closedMonthId: CLOSED_MONTH_ID });

  await pressButtonAndFlush(/^Paid from reserves/);

  expect(getCurrentRoute().params.filter).toEqual({
    startDate: '2027-02-01',
    endDate: '2027-02-28',
    group: 'expenses',
    fund: 'reserve',
  });
});

test("an owner opens the owners' copy", async () => {
  const device = createDevice({ role: 'resident', hasAccounting: true });
  const report = {
    id: CLOSED_MONTH_ID,
    month: '2027-02',
    figures: FIGURES,
    reviewerName: null,
    pdfUrl: '/owners.pdf',
  };
  device.server.setResponse(endpoints.listOwnerReports, buildPage([report]));
  device.server.setResponse(endpoints.getOwnerBudgets, { breakdown: null, adoptedBudgets: [] });
  await launchApp(device, 'OwnerReports');

  await pressButtonAndFlush(/^February 2027/);

  expect(device.services.fileTransfer.previewFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\/owners\.pdf$/),
    name: "Treasurer's report, February 2027, for owners.pdf",
  });
});
