import {
  endpoints,
  formatCents,
  formatDate,
  joinDetails,
  MAX_PAGE_SIZE,
  type AccountingSetup,
  type ProcessorTransaction,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointPages } from '../../../api/hooks';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import { BankAccountField, getBankAccountName } from '../../../components/accounting/bank-fields';
import { getPaymentRowProps } from '../../../components/accounting/bank-rows';
import { BankChecklist } from '../../../components/accounting/BankChecklist';
import { findCategoryName } from '../../../components/accounting/category-text';
import { CategoryField } from '../../../components/accounting/CategoryField';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useAllItems } from '../../../components/screens/use-all-items';
import type { ScreenProps } from '../../../navigation/stack';
import { Footnote, Section, SwitchField, TitleBlock } from '../../../ui';

const formSchema = v.pipe(
  v.object({
    bankAccountId: v.string(),
    glAccountId: v.string(),
    paymentId: v.string(),
    isExcluded: v.boolean(),
  }),
  v.forward(
    v.check((values) => Object.values(values).some(Boolean), 'Choose a category.'),
    ['glAccountId'],
  ),
);

interface TransactionEditorProps {
  setup: AccountingSetup;
  transaction: ProcessorTransaction;
}

interface RecordedPaymentsProps {
  amountCents: number;
  /** Empty when no payment is chosen. */
  paymentId: string;
  onChange: (paymentId: string) => void;
}

/** Offers the undeposited payments of `amountCents`, except checks and cash. It renders nothing without any. */
function RecordedPayments({ amountCents, paymentId, onChange }: RecordedPaymentsProps): ReactNode {
  const query = useEndpointPages(endpoints.listUndepositedPayments, { limit: MAX_PAGE_SIZE });
  const payments = useAllItems(query).filter(
    (payment) => payment.amountCents === amountCents && payment.paymentMethod === 'other',
  );
  if (payments.length === 0) {
    return null;
  }
  return (
    <Section title="A payment that you recorded?">
      <BankChecklist
        items={payments}
        getRowProps={getPaymentRowProps}
        selectedIds={[paymentId]}
        onChange={(selectedIds) => onChange(selectedIds.find((id) => id !== paymentId) ?? '')}
      />
      <Footnote>Stripe sends it to the bank, so it will need no deposit.</Footnote>
    </Section>
  );
}

/** Edits the bank account of a payout, or else its category or recorded payment. */
function TransactionEditor({ setup, transaction }: TransactionEditorProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const getTransaction = useEndpointCall(endpoints.getProcessorTransaction);
  const updateTransaction = useEndpointMutation(endpoints.updateProcessorTransaction);
  const { id: processorTransactionId, amountCents } = transaction;
  const isPayout = transaction.bankAccountId !== null;
  const form = useEditorForm({
    schema: formSchema,
    record: transaction,
    fetchRecord: () => getTransaction({ processorTransactionId }),
    getFormValues: ({ type, bankAccountId, glAccountId, paymentId, needsReview }) => ({
      bankAccountId: bankAccountId ?? '',
      glAccountId: glAccountId ?? '',
      paymentId: '',
      isExcluded: type === 'other' && !needsReview && glAccountId === null && paymentId === null,
    }),
    fields: {
      bankAccountId: { label: 'Bank account', formatValue: (id) => getBankAccountName(setup, id) },
      glAccountId: {
        label: 'Category',
        formatValue: (id) => findCategoryName(setup, id) ?? 'A new category',
      },
    },
    async onSubmit({ bankAccountId, glAccountId, paymentId, isExcluded }, baseRevision) {
      const category = { glAccountId: isExcluded ? null : glAccountId };
      const review = paymentId === '' ? category : { paymentId };
      await updateTransaction({
        processorTransactionId,
        baseRevision,
        ...(isPayout ? { bankAccountId } : review),
      });
      showSuccess(
        isPayout
          ? `Payouts now go to ${getBankAccountName(setup, bankAccountId)} in your books.`
          : 'Your books are updated.',
      );
      navigation.goBack();
    },
  });
  const { control } = form;
  const isExcluded = useWatch({ control, name: 'isExcluded' });
  const { field: paymentField } = useController({ control, name: 'paymentId' });
  const needsCategory = !isPayout && paymentField.value === '';
  return (
    <FormScreen form={form} submitLabel="Save">
      <TitleBlock
        title={formatCents(isPayout ? -amountCents : amountCents)}
        subtitle={joinDetails([formatDate(transaction.occurredOn, 'medium'), transaction.description])}
      />
      {isPayout && (
        <BankAccountField
          control={control}
          name="bankAccountId"
          label="Bank account"
          hint="Later payouts move too. This changes your books, not where Stripe sends the money."
          setup={setup}
        />
      )}
      {!isPayout && (
        <RecordedPayments
          amountCents={amountCents}
          paymentId={paymentField.value}
          onChange={paymentField.onChange}
        />
      )}
      {needsCategory && !isExcluded && (
        <CategoryField
          control={control}
          name="glAccountId"
          label="Category"
          type={amountCents > 0 ? 'income' : 'expense'}
          setup={setup}
        />
      )}
      {needsCategory && (
        <SwitchField
          control={control}
          name="isExcluded"
          title="Leave it out"
          subtitle="It's already in the books, or Stripe will take it back"
        />
      )}
    </FormScreen>
  );
}

export function ProcessorTransactionEditorScreen({
  route,
}: ScreenProps<'ProcessorTransactionEditor'>): ReactNode {
  return (
    <AccountingGate>
      {(setup) => <TransactionEditor setup={setup} transaction={route.params.transaction} />}
    </AccountingGate>
  );
}
