import type { AccountingSetup, Vendor } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { VendorSuggestions } from '../../../components/accounting/VendorSuggestions';
import { TextField, VStack } from '../../../ui';
import type { ExpenseForm } from './use-expense-form';

interface PayeeFieldProps {
  form: ExpenseForm;
  setup: AccountingSetup;
}

/** Offers the vendors that were paid last. Choosing one fills in how it was paid then, unless a category is chosen. */
export function PayeeField({ form, setup }: PayeeFieldProps): ReactNode {
  const { control } = form;
  const payeeName = useWatch({ control, name: 'payeeName' });
  const hasCategory = (): boolean => form.getValues('lines.0.glAccountId') !== '';
  const [chosenName, setChosenName] = useState(() => (hasCategory() ? payeeName : undefined));
  const [isPrefilled, setIsPrefilled] = useState(false);

  function copyLastExpense({
    glAccountId,
    bankAccountId,
    paymentMethod,
    purpose,
  }: NonNullable<Vendor['lastExpense']>): void {
    form.setValue('paymentMethod', paymentMethod);
    form.setValue('purpose', purpose);
    if (setup.glAccounts.some(({ id, isArchived }) => id === glAccountId && !isArchived)) {
      form.setValue('lines.0.glAccountId', glAccountId, { shouldValidate: true });
    }
    if (setup.bankAccounts.some(({ id, closedOn }) => id === bankAccountId && closedOn === null)) {
      form.setValue('bankAccountId', bankAccountId);
    }
    setIsPrefilled(true);
  }

  function selectVendor({ name, lastExpense }: Vendor): void {
    setChosenName(name);
    form.setValue('payeeName', name, { shouldDirty: true, shouldValidate: true });
    if (lastExpense !== null && (isPrefilled || !hasCategory())) {
      copyLastExpense(lastExpense);
    }
    form.setFocus('lines.0.amountCents');
  }

  return (
    <VStack gap="sm">
      <TextField
        control={control}
        name="payeeName"
        label="Paid to"
        placeholder="Their name"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => form.setFocus('lines.0.amountCents')}
      />
      {payeeName !== chosenName && (
        <VendorSuggestions setup={setup} search={payeeName} onSelect={selectVendor} />
      )}
    </VStack>
  );
}
