import { DUPLICATE_EXPENSE_CODE, EDIT_CONFLICT_CODE, endpoints } from '@hoa/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildPage,
  chooseMenuAction,
  chooseOption,
  ErrorResponse,
  fillField,
  launchApp,
  pressButton,
  pressButtonAndFlush,
} from '../../support';
import {
  buildBankRecord,
  createAccountingDevice,
  INSURANCE_ID,
  LANDSCAPING_ID,
  RESERVE_ID,
} from '../accounting-setup/builders';

const EXPENSE = buildBankRecord({
  paidOn: '2027-03-10',
  vendorId: 'vendor-1',
  payeeName: 'GreenLine Lawn',
  lines: [{ glAccountId: LANDSCAPING_ID, name: 'Landscaping', amountCents: 18000 }],
  paymentMethod: 'check',
  checkNumber: '1041',
  purpose: 'services',
  request: null,
  attachments: [],
  isOutstandingCheck: false,
  isVoid: false,
});

const LAST_PAYMENT = { bankAccountId: RESERVE_ID, paymentMethod: 'card', purpose: 'goods' };

const VENDOR = {
  id: 'vendor-1',
  name: 'GreenLine Lawn',
  email: null,
  phone: null,
  mailingAddress: null,
  businessType: 'unknown',
  hasW9: false,
  isBoardRelated: false,
  isArchived: false,
  paidThisYearCents: 18000,
  lastExpense: { ...LAST_PAYMENT, glAccountId: LANDSCAPING_ID, paidOn: '2027-03-02', amountCents: 18000 },
  revision: 0,
};

function createExpenseDevice(expenseFields) {
  const device = createAccountingDevice();
  device.server.setResponse(endpoints.listVendors, buildPage([VENDOR]));
  device.server.setResponse(endpoints.getExpense, { ...EXPENSE, ...expenseFields });
  device.server.setResponse(endpoints.createExpense, EXPENSE);
  return device;
}

test('an expense for a known vendor takes four taps from Today, and repeats how it was last paid', async () => {
  const device = createExpenseDevice();
  await launchApp(device);

  await chooseMenuAction('Add something', 'Add an expense');
  await pressButton(/GreenLine Lawn/);
  await fillField('Amount', '1,850');
  await pressButtonAndFlush('Save expense');

  expect(device.server.getRequests(endpoints.createExpense)).toMatchObject([
    {
      ...LAST_PAYMENT,
      payeeName: 'GreenLine Lawn',
      paidOn: '2027-03-10',
      lines: [{ glAccountId: LANDSCAPING_ID, amountCents: 185000 }],
    },
  ]);
});

test('a split expense sends a line for each part', async () => {
  const device = createExpenseDevice();
  await launchApp(device, 'ExpenseEditor', { template: EXPENSE });
  await pressButton('Split between categories');
  await fireEvent.changeText(screen.getAllByLabelText('Amount')[1], '90');
  await pressButton('Category, Choose one');
  await chooseOption('Insurance');

  await pressButtonAndFlush('Save expense');

  expect(device.server.getRequests(endpoints.createExpense)[0].lines).toEqual([
    { glAccountId: LANDSCAPING_ID, amountCents: 18000 },
    { glAccountId: INSURANCE_ID, amountCents: 9000 },
  ]);
});

test.each([
  [true, 2],
  [false, 1],
])(
  'when the answer about a duplicate is %s, the server gets %i requests',
  async (isConfirmed, requestCount) => {
    const device = createExpenseDevice();
    device.services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    device.server.setResponse(endpoints.createExpense, ({ shouldRefuseDuplicate }) =>
      shouldRefuseDuplicate
        ? Promise.reject(new ErrorResponse(409, { code: DUPLICATE_EXPENSE_CODE }))
        : EXPENSE,
    );
    await launchApp(device, 'ExpenseEditor', { template: EXPENSE });

    await pressButtonAndFlush('Save expense');

    expect(device.server.getRequests(endpoints.createExpense)).toHaveLength(requestCount);
  },
);

test("an edit of the memo keeps someone else's change of the category", async () => {
  const lines = [{ glAccountId: INSURANCE_ID, name: 'Insurance', amountCents: 18000 }];
  const device = createExpenseDevice({ lines, revision: 1 });
  device.server.setResponse(endpoints.updateExpense, ({ baseRevision }) =>
    baseRevision === 0 ? Promise.reject(new ErrorResponse(409, { code: EDIT_CONFLICT_CODE })) : EXPENSE,
  );
  await launchApp(device, 'ExpenseEditor', { record: EXPENSE });
  await fillField('Memo', 'March');

  await pressButtonAndFlush('Save expense');

  expect(device.server.getRequests(endpoints.updateExpense).at(-1)).toMatchObject({
    baseRevision: 1,
    memo: 'March',
    lines: [{ glAccountId: INSURANCE_ID }],
  });
});

test('a reconciled expense says what to undo instead of offering a void', async () => {
  const lockMessage = 'Undo that reconciliation to void it.';

  await launchApp(createExpenseDevice({ clearingStatus: 'reconciled', lockMessage }), 'Expense', {
    expenseId: EXPENSE.id,
  });

  expect(await screen.findByText(lockMessage)).toBeVisible();
  expect(screen.queryByText('Void this expense')).toBeNull();
});

test('a void expense can be entered again as a new one', async () => {
  const voiding = { voidedAt: '2027-03-10T17:00:00Z', authorName: 'Grace Kim', reason: 'Mistake' };
  const device = createExpenseDevice({ voiding, isVoid: true });
  await launchApp(device, 'Expense', { expenseId: EXPENSE.id });

  await pressButton('Enter it again');
  await pressButtonAndFlush('Save expense');

  const [request] = device.server.getRequests(endpoints.createExpense);
  expect(request).toMatchObject({ payeeName: 'GreenLine Lawn', checkNumber: '1041' });
  expect(request.id).not.toBe(EXPENSE.id);
});
