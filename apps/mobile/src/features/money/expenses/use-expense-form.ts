import {
  DUPLICATE_EXPENSE_CODE,
  endpoints,
  formatCents,
  formatDate,
  formatNames,
  joinDetails,
  type AccountingSetup,
  type CalendarDate,
  type Expense,
  type ExpensePurpose,
  type PaymentMethod,
} from '@hoa/contract';
import * as v from 'valibot';
import { getErrorMessage, hasErrorCode } from '../../../api/errors';
import { useEndpointCall, useEndpointMutation, type HookInput } from '../../../api/hooks';
import { getBankAccountName, getMainBankAccountId } from '../../../components/accounting/bank-fields';
import { findCategoryName } from '../../../components/accounting/category-text';
import { EMPTY_EXPENSE_LINE, expenseLineDraftsField } from '../../../components/accounting/ExpenseLinesField';
import { useBankRecordForm } from '../../../components/accounting/use-bank-record-form';
import { attachmentDraftsSchema, useAttachmentUpload } from '../../../components/files/attachments';
import type { RecordFields } from '../../../components/forms/use-record-merge';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import type { StackRoutes } from '../../../navigation/stack';
import { useServices } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { getOptionLabel, type ChoiceOption } from '../../../ui';

export const EXPENSE_METHOD_OPTIONS: ChoiceOption<PaymentMethod>[] = [
  { value: 'check', label: 'Check' },
  { value: 'bank', label: 'Bank' },
  { value: 'card', label: 'Card' },
  { value: 'cash', label: 'Cash' },
  { value: 'other', label: 'Other' },
];

export const PURPOSE_OPTIONS: ChoiceOption<ExpensePurpose>[] = [
  { value: 'services', label: 'Work done' },
  { value: 'goods', label: 'Things or fees' },
  { value: 'reimbursement', label: 'Paying someone back' },
];

const formSchema = v.object({
  ...v.omit(endpoints.updateExpense.request, ['requestId', 'attachmentIds', 'baseRevision']).entries,
  lines: expenseLineDraftsField,
  request: v.nullable(v.object({ id: v.string(), title: v.string() })),
  attachments: attachmentDraftsSchema,
});

type ExpenseInput = HookInput<typeof endpoints.createExpense>;
type ExpenseValues = v.InferInput<typeof formSchema>;
export type ExpenseForm = SubmitForm<ExpenseValues, v.InferOutput<typeof formSchema>>;

function getFormValues(
  setup: AccountingSetup,
  today: CalendarDate,
  expense: Partial<Expense> = {},
): ExpenseValues {
  return {
    payeeName: expense.payeeName ?? '',
    lines: expense.lines?.map(({ glAccountId, amountCents }) => ({ glAccountId, amountCents })) ?? [
      EMPTY_EXPENSE_LINE,
    ],
    paidOn: expense.paidOn ?? today,
    bankAccountId: expense.bankAccountId ?? getMainBankAccountId(setup),
    paymentMethod: expense.paymentMethod ?? 'check',
    checkNumber: expense.checkNumber ?? '',
    purpose: expense.purpose ?? 'services',
    memo: expense.memo ?? '',
    request: expense.request ?? null,
    attachments: expense.attachments?.map(({ id, name }) => ({ id, name })) ?? [],
    isOutstandingCheck: expense.isOutstandingCheck ?? false,
  };
}

function describeFields(setup: AccountingSetup): RecordFields<ExpenseValues> {
  const formatLine = ({ glAccountId, amountCents }: ExpenseValues['lines'][number]): string =>
    joinDetails([formatCents(amountCents ?? 0), findCategoryName(setup, glAccountId)]);
  return {
    payeeName: { label: 'Paid to' },
    lines: { label: 'Amount and category', formatValue: (lines) => lines.map(formatLine).join('\n') },
    paidOn: { label: 'Date paid', formatValue: (date) => formatDate(date, 'long') },
    bankAccountId: { label: 'Paid from', formatValue: (id) => getBankAccountName(setup, id) },
    paymentMethod: {
      label: 'Paid by',
      formatValue: (method) => getOptionLabel(EXPENSE_METHOD_OPTIONS, method),
    },
    checkNumber: { label: 'Check number' },
    purpose: { label: 'Paid for', formatValue: (purpose) => getOptionLabel(PURPOSE_OPTIONS, purpose) },
    memo: { label: 'Memo' },
    request: { label: 'Request', formatValue: (request) => request.title },
    attachments: {
      label: 'Receipts',
      formatValue: (files) => formatNames(files.map(({ name }) => name)) || 'None',
    },
    isOutstandingCheck: { label: "It hadn't cleared" },
  };
}

/** Returns a function that creates an expense, and asks first if the books seem to have it already. */
function useCreateExpense(): (input: ExpenseInput) => Promise<Expense> {
  const { dialogs } = useServices();
  const createExpense = useEndpointMutation(endpoints.createExpense);
  return (input) =>
    createExpense({ ...input, shouldRefuseDuplicate: true }).catch(async (error: unknown) => {
      const confirmation = {
        title: 'Add this expense again?',
        message: getErrorMessage(error),
        confirmLabel: 'Add again',
      };
      if (hasErrorCode(error, DUPLICATE_EXPENSE_CODE) && (await dialogs.requestConfirmation(confirmation))) {
        return createExpense(input);
      }
      throw error;
    });
}

export function useExpenseForm(setup: AccountingSetup, params: StackRoutes['ExpenseEditor']): ExpenseForm {
  const { today } = useMembership();
  const uploadAttachments = useAttachmentUpload();
  const createExpense = useCreateExpense();
  const updateExpense = useEndpointMutation(endpoints.updateExpense);
  const getExpense = useEndpointCall(endpoints.getExpense);

  async function buildInput({
    request,
    attachments,
    ...values
  }: v.InferOutput<typeof formSchema>): Promise<ExpenseInput> {
    return { ...values, requestId: request?.id, attachmentIds: await uploadAttachments(attachments) };
  }

  return useBankRecordForm({
    params,
    schema: formSchema,
    getFormValues: (expense) => getFormValues(setup, today, expense),
    fields: describeFields(setup),
    fetchRecord: (expenseId) => getExpense({ expenseId }),
    createRecord: async (id, values) => createExpense({ ...(await buildInput(values)), id }),
    updateRecord: async (expenseId, { baseRevision, ...values }) =>
      updateExpense({ ...(await buildInput(values)), expenseId, baseRevision }),
    describeRecord: ({ amountCents, payeeName }) => `${formatCents(amountCents)} paid to ${payeeName}`,
  });
}
