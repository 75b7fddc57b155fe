import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  chooseMenuAction,
  chooseOption,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pickDate,
  pressButton,
  pressButtonAndFlush,
  toggleCheckbox,
} from '../../support';
import {
  createAccountingDevice,
  LANDSCAPING_ID,
  OPERATING_ID as bankAccountId,
} from '../accounting-setup/builders';

const LINE = { postedOn: '2027-03-05', amountCents: -18000, description: 'GREENLINE ACH', checkNumber: null };
const RECORD = {
  id: 'line-1',
  recordType: 'expense',
  recordId: 'expense-1',
  occurredOn: '2027-03-04',
  title: 'GreenLine',
  detail: 'Landscaping',
  checkNumber: null,
  amountCents: -18000,
};
const SUGGESTION = {
  label: 'Landscaping · GreenLine',
  previewHash: 'first-hash',
  resolution: {
    kind: 'expense',
    payeeName: 'GreenLine',
    lines: [{ glAccountId: LANDSCAPING_ID, amountCents: 18000 }],
  },
};
const AUTHORSHIP = { createdAt: '2027-03-10T17:00:00Z', authorName: 'Grace Kim' };
const COUNTS = { addedCount: 1, duplicateCount: 0, pendingCount: 0, beforeStartCount: 0, matchedCount: 0 };
const IMPORT = { id: 'import-1', createdRecordCount: 1, ...COUNTS, ...AUTHORSHIP };

function buildTransaction(fields) {
  const state = { status: 'unmatched', isInReconciledPeriod: false, suggestion: null, match: null };
  return { id: 'transaction-1', bankAccountId, ...LINE, ...state, ...fields };
}

describe('importing', () => {
  async function openImport(previewFields) {
    const device = createAccountingDevice();
    const preview = {
      transactions: [{ ...LINE, skipReason: null }],
      pendingCount: 0,
      hasColumns: true,
      accountWarning: null,
    };
    device.services.documentPicker.pickDocument.mockResolvedValue({
      uri: 'file:///march',
      name: 'March.csv',
      sizeBytes: 900,
    });
    device.server.setResponse(endpoints.previewBankImport, { ...preview, ...previewFields });
    device.server.setResponse(endpoints.importBankFile, IMPORT);
    await launchApp(device, 'BankImport', { bankAccountId });
    return device;
  }

  test('ends on the review', async () => {
    await openImport();
    await pressButton('Choose a file');

    await pressButtonAndFlush('Import 1 line');

    expect(getCurrentRoute()).toEqual({ name: 'BankReview', params: { bankAccountId } });
  });

  test('adds a duplicate that is ticked', async () => {
    const { server } = await openImport({
      transactions: ['before_start', 'duplicate'].map((skipReason) => ({ ...LINE, skipReason })),
    });
    await pressButton('Choose a file');
    await toggleCheckbox(/GREENLINE/);

    await pressButtonAndFlush('Import 1 line');

    expect(server.getRequests(endpoints.importBankFile)).toMatchObject([{ forcedIndexes: '1' }]);
  });

  test("stops when the user declines another account's file", async () => {
    const { server, services } = await openImport({ accountWarning: 'This file is for Reserves.' });
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressButton('Choose a file');

    await pressButtonAndFlush('Import 1 line');

    expect(server.getRequests(endpoints.importBankFile)).toEqual([]);
  });

  test('sends the columns that the user corrected', async () => {
    const { server } = await openImport();
    server.setResponse(endpoints.listBankFileColumns, {
      columns: [{ header: 'Value', sampleValue: '180', field: 'amount' }],
    });
    await pressButton('Choose a file');
    await pressButton(/Check the columns/);
    await pressButton(/^Value/);
    await chooseOption('Money out');
    await pressButtonAndFlush('Continue');

    await pressButtonAndFlush('Import 1 line');

    expect(server.getRequests(endpoints.importBankFile)).toMatchObject([{ columnFields: 'money_out' }]);
  });
});

describe('the review', () => {
  async function openReview() {
    const device = createAccountingDevice();
    const transactions = [
      buildTransaction({ suggestion: SUGGESTION }),
      buildTransaction({ id: 'transaction-2' }),
    ];
    device.server.setResponse(endpoints.getBankReview, {
      bankAccountName: 'Operating',
      totalCount: 2,
      unmatchedCount: 2,
      transactions,
      latestImport: IMPORT,
    });
    device.server.setResponse(endpoints.acceptBankSuggestions, { acceptedCount: 1 });
    device.server.setResponse(endpoints.undoBankImport);
    await launchApp(device, 'BankReview', { bankAccountId });
    return device;
  }

  test('accepts only the suggestions that it shows, with their hashes', async () => {
    const { server } = await openReview();

    await pressButtonAndFlush('Accept 1 suggestion');

    expect(server.getRequests(endpoints.acceptBankSuggestions)).toMatchObject([
      { suggestions: [{ bankTransactionId: 'transaction-1', previewHash: 'first-hash' }] },
    ]);
  });

  test('names what undoing the import voids', async () => {
    const { services } = await openReview();

    await chooseMenuAction('Bank files', 'Undo the last import');

    expect(services.dialogs.requestConfirmation.mock.lastCall[0].message).toBe(
      'This removes the 1 line that Grace Kim imported on Mar 10, and voids 1 record added from that file.',
    );
  });
});

describe("a line's form", () => {
  async function openEditor(transactionFields, records = []) {
    const device = createAccountingDevice();
    const transaction = buildTransaction(transactionFields);
    const otherTransactions = [
      { ...LINE, id: 'transaction-2', description: 'SECOND PART', amountCents: -2000 },
    ];
    device.server.setResponse(endpoints.getMatchCandidates, { transaction, records, otherTransactions });
    device.server.setResponse(endpoints.resolveBankTransaction, transaction);
    device.server.setResponse(endpoints.createBankMatch, { id: 'match-1' });
    await launchApp(device, 'BankLineEditor', { bankTransactionId: transaction.id });
    return device;
  }

  test('starts from the suggestion', async () => {
    const { server } = await openEditor({ suggestion: SUGGESTION });
    await fillField('Paid to', 'Green Acres');

    await pressButtonAndFlush('Save');

    expect(server.getRequests(endpoints.resolveBankTransaction)).toMatchObject([
      { resolution: { ...SUGGESTION.resolution, payeeName: 'Green Acres' } },
    ]);
  });

  test('cannot match while the totals differ', async () => {
    await openEditor({}, [{ ...RECORD, amountCents: -20000 }]);
    await chooseOption('Already recorded');

    await toggleCheckbox(/^GreenLine/);

    expect(screen.getByRole('button', { name: 'Match' })).toBeDisabled();
  });

  test('matches two lines to one record', async () => {
    const { server } = await openEditor({}, [{ ...RECORD, amountCents: -20000 }]);
    await chooseOption('Already recorded');
    await toggleCheckbox(/^GreenLine/);
    await pressButton('The bank split it into several lines');
    await toggleCheckbox(/^SECOND PART/);

    await pressButtonAndFlush('Match');

    expect(server.getRequests(endpoints.createBankMatch)).toMatchObject([
      { bankTransactionIds: ['transaction-1', 'transaction-2'], journalLineIds: ['line-1'] },
    ]);
  });
});

describe('reconciling', () => {
  async function openForm(fileBalancesByDate = {}) {
    const device = createAccountingDevice();
    device.server.setResponse(endpoints.getReconciliationProposal, ({ statementDate = '2027-03-09' }) => ({
      bankAccountName: 'Operating',
      statementDate,
      fileBalanceCents: fileBalancesByDate[statementDate] ?? null,
      previous: { date: '2027-02-28', balanceCents: 100000, isOpeningBalance: true },
      clearedBalanceCents: 100000,
      items: [{ ...RECORD, isMatched: false }],
      unmatched: { count: 0, totalCents: 0 },
      excludedAmountsCents: [],
      canConfirmUnchanged: false,
    }));
    device.server.setNoResponse(endpoints.createReconciliation);
    await launchApp(device, 'Reconcile', { bankAccountId });
    return device;
  }

  test("takes one tap with the file's balance", async () => {
    const { server } = await openForm({ '2027-03-09': 100000 });

    await pressButtonAndFlush('Finish');

    expect(server.getRequests(endpoints.createReconciliation)).toMatchObject([
      { statementDate: '2027-03-09', statementBalanceCents: 100000 },
    ]);
  });

  test("drops the file's balance for another date", async () => {
    await openForm({ '2027-03-09': 100000 });

    await pickDate('Statement date', new Date(2027, 2, 8));
    await flushPendingWork();

    expect(screen.getByLabelText('Ending balance')).toHaveDisplayValue('');
  });

  test('names a record of the amount of the difference', async () => {
    await openForm();

    await fillField('Ending balance', '820');

    expect(screen.getByText(/^GreenLine on Mar 4 is that amount/)).toBeOnTheScreen();
  });

  test('sends the records that were ticked', async () => {
    const { server } = await openForm();
    await fillField('Ending balance', '820');
    await pressButton('Tick all');

    await pressButtonAndFlush('Finish');

    expect(server.getRequests(endpoints.createReconciliation)).toMatchObject([
      { statementBalanceCents: 82000, clearedLineIds: ['line-1'] },
    ]);
  });
});
