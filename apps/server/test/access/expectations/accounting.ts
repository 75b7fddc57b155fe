import { ACCOUNTING_SETUP } from '../support/accounting-records';
import { allowCallers, BOARD } from './audiences';

const amountCents = 1000;
const memo = 'For March';

const buildVoid = () => ({ reason: 'Entered twice' });
const buildVendor = () => ({
  name: 'Ace Plumbing',
  email: 'office@example.com',
  phone: '614-555-0100',
  mailingAddress: 'Box 12',
  businessType: 'unincorporated',
  hasW9: true,
  isBoardRelated: false,
});
const buildExpense = ({ bankAccountId, glAccountId, requestId, today }) => ({
  bankAccountId,
  paidOn: today,
  payeeName: 'Ace Plumbing',
  lines: [{ glAccountId, amountCents }],
  paymentMethod: 'check',
  checkNumber: '1041',
  purpose: 'goods',
  memo,
  requestId,
  isOutstandingCheck: true,
});
const buildOtherIncome = ({ bankAccountId, glAccountId, today }) => ({
  bankAccountId,
  receivedOn: today,
  glAccountId,
  amountCents,
  payerName: 'Ace Plumbing',
  memo,
});
const buildDeposit = ({ bankAccountId, undepositedPaymentId, today }) => ({
  bankAccountId,
  depositedOn: today,
  paymentIds: [undepositedPaymentId],
  memo,
});
const buildBankTransfer = ({ bankAccountId, reserveBankAccountId, specialAssessmentId, today }) => ({
  specialAssessmentId,
  fromBankAccountId: bankAccountId,
  toBankAccountId: reserveBankAccountId,
  transferredOn: today,
  amountCents,
  memo,
});

export const accountingExpectations = {
  getAccountingProposal: allowCallers(BOARD, () => ({ startDate: '2027-03-01' })),
  createAccountingSetup: allowCallers(BOARD, () => ACCOUNTING_SETUP),
  getAccountingSetup: allowCallers(BOARD),
  updateAccountingSetup: allowCallers(
    BOARD,
    ({ bankAccountId, reserveBankAccountId, glAccountId, undepositedPaymentId }) => ({
      startDate: ACCOUNTING_SETUP.startDate,
      openingBalances: [
        { bankAccountId, balanceCents: 1000000 },
        { bankAccountId: reserveBankAccountId, balanceCents: 5000000 },
      ],
      undepositedPaymentIds: [undepositedPaymentId],
      categoryTotals: [{ glAccountId, fund: 'operating', amountCents }],
      vendorTotals: [{ payeeName: 'Ace Plumbing', amountCents }],
      reserveTransferCents: amountCents,
    }),
  ),
  updateEntryAccounting: allowCallers(BOARD, ({ returnId, reserveBankAccountId, today }) => ({
    entryId: returnId,
    bankAccountId: reserveBankAccountId,
    bankDate: today,
  })),

  listGlAccounts: allowCallers(BOARD),
  createGlAccount: allowCallers(BOARD, () => ({ name: 'Gate', type: 'expense', taxClass: 'other_expense' })),
  updateGlAccount: allowCallers(BOARD, () => ({ name: 'Lawn', taxClass: 'other_expense', isArchived: true })),

  getBankOverview: allowCallers(BOARD),
  getRegister: allowCallers(BOARD),
  createBankAccount: allowCallers(BOARD, () => ({
    name: 'Roof CD',
    fund: 'reserve',
    type: 'cd',
    lastFourDigits: '7730',
  })),
  updateBankAccount: allowCallers(BOARD, () => ({
    name: 'Main',
    type: 'savings',
    lastFourDigits: '7730',
    isClosed: false,
  })),

  listVendors: allowCallers(BOARD),
  getVendor: allowCallers(BOARD),
  createVendor: allowCallers(BOARD, buildVendor),
  updateVendor: allowCallers(BOARD, () => ({ ...buildVendor(), isArchived: true })),

  listExpenses: allowCallers(BOARD, () => ({ search: '180' })),
  getExpense: allowCallers(BOARD),
  createExpense: allowCallers(BOARD, (records) => ({
    ...buildExpense(records),
    shouldRefuseDuplicate: true,
  })),
  updateExpense: allowCallers(BOARD, buildExpense),
  voidExpense: allowCallers(BOARD, buildVoid),
  downloadExpenseAttachment: allowCallers(BOARD, ({ expenseAttachmentId }) => ({
    attachmentId: expenseAttachmentId,
  })),

  getOtherIncome: allowCallers(BOARD),
  createOtherIncome: allowCallers(BOARD, buildOtherIncome),
  updateOtherIncome: allowCallers(BOARD, buildOtherIncome),
  voidOtherIncome: allowCallers(BOARD, buildVoid),

  listUndepositedPayments: allowCallers(BOARD),
  getDeposit: allowCallers(BOARD),
  createDeposit: allowCallers(BOARD, buildDeposit),
  updateDeposit: allowCallers(BOARD, buildDeposit),
  voidDeposit: allowCallers(BOARD, buildVoid),

  getBankTransfer: allowCallers(BOARD),
  createBankTransfer: allowCallers(BOARD, buildBankTransfer),
  updateBankTransfer: allowCallers(BOARD, buildBankTransfer),
  voidBankTransfer: allowCallers(BOARD, buildVoid),
};
