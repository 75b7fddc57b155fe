import {
  BANK_ACCOUNT_TYPES,
  bankAccountFields,
  calendarDateField,
  formatDate,
  getOpeningDate,
  normalizeText,
  type CalendarDate,
} from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import {
  FUND_HINT,
  FUND_OPTIONS,
  LAST_FOUR_DIGITS_INPUT,
} from '../../../components/accounting/bank-account-options';
import {
  balanceDraftField,
  BalanceField,
  BankAccountTypeField,
} from '../../../components/accounting/bank-fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { Button, ChoiceField, Section, TextField, TitleBlock, VStack } from '../../../ui';
import { FirstMonthField } from './setup-fields';

export const bankAccountsStepSchema = v.object({
  startDate: calendarDateField,
  bankAccounts: v.array(
    v.object({
      ...bankAccountFields,
      type: v.picklist(BANK_ACCOUNT_TYPES),
      openingBalanceCents: balanceDraftField,
    }),
  ),
});
type StepInput = v.InferInput<typeof bankAccountsStepSchema>;
export type BankAccountAnswers = v.InferOutput<typeof bankAccountsStepSchema>;
type StepForm = SubmitForm<StepInput, BankAccountAnswers>;

const EMPTY_DETAILS = { lastFourDigits: '', openingBalanceCents: null };

export const DEFAULT_BANK_ACCOUNTS: StepInput['bankAccounts'] = [
  { name: 'Operating', fund: 'operating', type: 'checking', ...EMPTY_DETAILS },
  { name: 'Reserves', fund: 'reserve', type: 'savings', ...EMPTY_DETAILS },
];

function getDisabledReason(bankAccounts: StepInput['bankAccounts']): string | undefined {
  if (!bankAccounts.some(({ fund }) => fund === 'operating')) {
    return 'Add an operating account, where dues go.';
  }
  const names = bankAccounts.map(({ name }) => normalizeText(name)).filter(Boolean);
  return new Set(names).size < names.length ? 'Give each account its own name.' : undefined;
}

function BankAccountFields({
  form,
  index,
  openingDate,
}: {
  form: StepForm;
  index: number;
  openingDate: CalendarDate;
}): ReactNode {
  const { control } = form;
  const path = `bankAccounts.${index}` as const;
  return (
    <VStack gap="lg">
      <TextField
        control={control}
        name={`${path}.name`}
        label="Name"
        onNext={() => form.setFocus(`${path}.openingBalanceCents`)}
      />
      <BalanceField
        control={control}
        name={`${path}.openingBalanceCents`}
        label={`Balance on ${formatDate(openingDate, 'medium')}`}
        hint="As the bank's statement shows it."
        onNext={() => form.setFocus(`${path}.lastFourDigits`)}
      />
      <TextField control={control} name={`${path}.lastFourDigits`} {...LAST_FOUR_DIGITS_INPUT} />
      <BankAccountTypeField control={control} name={`${path}.type`} />
      <ChoiceField
        control={control}
        name={`${path}.fund`}
        label="Fund"
        hint={index === 0 ? FUND_HINT : undefined}
        options={FUND_OPTIONS}
      />
    </VStack>
  );
}

export function BankAccountsStep({ form }: { form: StepForm }): ReactNode {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'bankAccounts' });
  const [startDate, bankAccounts] = useWatch({ control, name: ['startDate', 'bankAccounts'] });
  return (
    <FormScreen
      form={form}
      submitLabel="Next"
      offlineReason={null}
      disabledReason={getDisabledReason(bankAccounts)}
    >
      <TitleBlock title="Where the money is" subtitle="Step 1 of 3" />
      <FirstMonthField
        control={control}
        name="startDate"
        hint="You'll enter bills from this month on. Dues and payments are filled in for you."
      />
      {fields.map((field, index) => (
        <Section
          key={field.id}
          title={`Account ${index + 1}`}
          action={
            fields.length > 1
              ? { label: `Remove account ${index + 1}`, onPress: () => remove(index) }
              : undefined
          }
        >
          <BankAccountFields form={form} index={index} openingDate={getOpeningDate(startDate)} />
        </Section>
      ))}
      <Button
        label="Add another account"
        icon={Plus}
        variant="secondary"
        onPress={() => append({ name: '', fund: 'reserve', type: 'savings', ...EMPTY_DETAILS })}
      />
    </FormScreen>
  );
}
