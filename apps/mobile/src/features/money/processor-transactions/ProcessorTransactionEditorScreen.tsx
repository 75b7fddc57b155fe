import {
  endpoints,
  formatCents,
  formatDate,
  joinDetails,
  type AccountingSetup,
  type ProcessorTransaction,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import { BankAccountField, getBankAccountName } from '../../../components/accounting/bank-fields';
import { CategoryField, findCategoryName } from '../../../components/accounting/CategoryField';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { ScreenProps } from '../../../navigation/stack';
import { SwitchField, TitleBlock } from '../../../ui';

const formSchema = v.pipe(
  v.object({ bankAccountId: v.string(), glAccountId: v.string(), isLeftOut: v.boolean() }),
  v.forward(
    v.check(
      ({ bankAccountId, glAccountId, isLeftOut }) => bankAccountId !== '' || glAccountId !== '' || isLeftOut,
      'Choose a category.',
    ),
    ['glAccountId'],
  ),
);

interface TransactionEditorProps {
  setup: AccountingSetup;
  transaction: ProcessorTransaction;
}

/** Edits the bank account of a payout, or else the category. */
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
    getFormValues: ({ type, bankAccountId, glAccountId, needsReview }) => ({
      bankAccountId: bankAccountId ?? '',
      glAccountId: glAccountId ?? '',
      isLeftOut: type === 'other' && !needsReview && glAccountId === null,
    }),
    fields: {
      bankAccountId: { label: 'Bank account', formatValue: (id) => getBankAccountName(setup, id) },
      glAccountId: {
        label: 'Category',
        formatValue: (id) => findCategoryName(setup, id) ?? 'A new category',
      },
    },
    async onSubmit({ bankAccountId, glAccountId, isLeftOut }, baseRevision) {
      const category = { glAccountId: isLeftOut ? null : glAccountId };
      await updateTransaction({
        processorTransactionId,
        baseRevision,
        ...(isPayout ? { bankAccountId } : category),
      });
      showSuccess(
        isPayout ? `Payouts now go to ${getBankAccountName(setup, bankAccountId)} in your books.` : 'Saved.',
      );
      navigation.goBack();
    },
  });
  const { control } = form;
  const isLeftOut = useWatch({ control, name: 'isLeftOut' });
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
      {!isPayout && !isLeftOut && (
        <CategoryField
          control={control}
          name="glAccountId"
          label="Category"
          type={amountCents > 0 ? 'income' : 'expense'}
          setup={setup}
        />
      )}
      {!isPayout && (
        <SwitchField
          control={control}
          name="isLeftOut"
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
