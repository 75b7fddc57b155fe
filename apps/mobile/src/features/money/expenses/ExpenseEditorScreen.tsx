import {
  formatCents,
  formatDate,
  getOpeningDate,
  sumCents,
  type AccountingSetup,
  type Vendor,
} from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import { BankAccountField, BankDateField, LockBanner } from '../../../components/accounting/bank-fields';
import { ExpenseLinesField } from '../../../components/accounting/ExpenseLinesField';
import { PayeeField } from '../../../components/accounting/PayeeField';
import { AttachmentField } from '../../../components/files/attachments';
import { FormScreen } from '../../../components/forms/FormScreen';
import { InlinePickerField } from '../../../components/forms/InlinePickerField';
import type { ScreenProps, StackRoutes } from '../../../navigation/stack';
import { ChoiceField, spacing, SwitchField, TextButton, TextField } from '../../../ui';
import { RequestPicker } from './RequestPicker';
import {
  EXPENSE_METHOD_OPTIONS,
  PURPOSE_OPTIONS,
  useExpenseForm,
  type ExpenseForm,
} from './use-expense-form';

interface ExpenseEditorProps {
  setup: AccountingSetup;
  params: StackRoutes['ExpenseEditor'];
}

function CheckNumberField({ form, setup }: { form: ExpenseForm; setup: AccountingSetup }): ReactNode {
  const { control } = form;
  const [bankAccountId, checkNumber] = useWatch({ control, name: ['bankAccountId', 'checkNumber'] });
  const nextNumber = setup.bankAccounts.find(({ id }) => id === bankAccountId)?.nextCheckNumber;
  const suggestion =
    nextNumber && checkNumber === '' ? (
      <View style={styles.suggestion}>
        <TextButton
          label={`Use ${nextNumber}`}
          onPress={() => form.setValue('checkNumber', nextNumber, { shouldDirty: true })}
        />
      </View>
    ) : undefined;
  return (
    <TextField
      control={control}
      name="checkNumber"
      label="Check number"
      inputMode="numeric"
      trailing={suggestion}
      isOptional
    />
  );
}

function ExpenseEditor({ setup, params }: ExpenseEditorProps): ReactNode {
  const form = useExpenseForm(setup, params);
  const { control } = form;
  const [lines, paidOn, paymentMethod] = useWatch({ control, name: ['lines', 'paidOn', 'paymentMethod'] });
  const totalCents = sumCents(lines.map((line) => line.amountCents || 0));

  function copyPaymentFields(lastExpense: NonNullable<Vendor['lastExpense']>): void {
    form.setValue('paymentMethod', lastExpense.paymentMethod);
    if (
      setup.bankAccounts.some(({ id, closedOn }) => id === lastExpense.bankAccountId && closedOn === null)
    ) {
      form.setValue('bankAccountId', lastExpense.bankAccountId);
    }
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Save expense"
      submitNote={lines.length > 1 ? `${formatCents(totalCents)} in all` : undefined}
    >
      <LockBanner lockMessage={params?.record?.lockMessage} />
      <FormProvider {...form}>
        <PayeeField
          setup={setup}
          onPrefill={copyPaymentFields}
          onNext={() => form.setFocus('lines.0.amountCents')}
        />
        <ExpenseLinesField setup={setup} />
      </FormProvider>
      <BankDateField control={control} name="paidOn" label="Date paid" setup={setup} />
      {paidOn < setup.startDate && (
        <SwitchField
          control={control}
          name="isOutstandingCheck"
          title={`It hadn't cleared by ${formatDate(getOpeningDate(setup.startDate), 'short')}`}
          subtitle="It then comes off your starting balance."
        />
      )}
      <BankAccountField control={control} name="bankAccountId" label="Paid from" setup={setup} />
      <ChoiceField
        control={control}
        name="paymentMethod"
        label="Paid by"
        options={EXPENSE_METHOD_OPTIONS}
        columnCount={3}
      />
      {paymentMethod === 'check' && <CheckNumberField form={form} setup={setup} />}
      <AttachmentField control={control} name="attachments" label="Receipt" />
      <TextField control={control} name="memo" label="Memo" placeholder="Invoice number" isOptional />
      <ChoiceField
        control={control}
        name="purpose"
        label="Paid for"
        hint="Only work done counts toward a vendor's 1099."
        options={PURPOSE_OPTIONS}
      />
      <InlinePickerField
        control={control}
        name="request"
        label="Request it paid for"
        icon={ChevronDown}
        formatValue={(request) => request?.title ?? 'None'}
        Picker={RequestPicker}
      />
    </FormScreen>
  );
}

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>): ReactNode {
  return <AccountingGate>{(setup) => <ExpenseEditor setup={setup} params={route.params} />}</AccountingGate>;
}

const styles = StyleSheet.create({ suggestion: { paddingHorizontal: spacing.sm } });
