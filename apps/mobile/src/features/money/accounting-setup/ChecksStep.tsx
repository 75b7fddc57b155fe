import {
  formatDate,
  getOpeningDate,
  offlineMethodFields,
  payeeNameField,
  type AccountingProposal,
} from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import type { Query } from '../../../api/query-state';
import { amountDraftField } from '../../../components/accounting/bank-fields';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { useAndroidBack } from '../../../components/screens/use-android-back';
import {
  Button,
  ChoiceField,
  Footnote,
  Section,
  TextButton,
  TextField,
  TitleBlock,
  VStack,
} from '../../../ui';
import type { BankAccountAnswers } from './BankAccountsStep';
import { OpeningPayments } from './setup-fields';

export const checksStepSchema = v.object({
  outstandingChecks: v.array(
    v.object({
      payeeName: payeeNameField,
      amountCents: amountDraftField,
      checkNumber: offlineMethodFields.checkNumber,
      bankAccountName: v.string(),
    }),
  ),
  undepositedPaymentIds: v.array(v.string()),
});
export type CheckAnswers = v.InferOutput<typeof checksStepSchema>;

interface ChecksStepProps {
  form: SubmitForm<v.InferInput<typeof checksStepSchema>, CheckAnswers>;
  answers: BankAccountAnswers;
  proposalQuery: Query<AccountingProposal>;
  onBack: () => void;
}

function OutstandingCheckFields({
  form,
  index,
  bankAccountNames,
}: Pick<ChecksStepProps, 'form'> & { index: number; bankAccountNames: string[] }): ReactNode {
  const { control } = form;
  const path = `outstandingChecks.${index}` as const;
  const options = bankAccountNames.map((name) => ({ value: name, label: name }));
  return (
    <VStack gap="lg">
      <TextField
        control={control}
        name={`${path}.payeeName`}
        label="Paid to"
        autoCapitalize="words"
        onNext={() => form.setFocus(`${path}.amountCents`)}
      />
      <AmountField
        control={control}
        name={`${path}.amountCents`}
        label="Amount"
        onNext={() => form.setFocus(`${path}.checkNumber`)}
      />
      <TextField
        control={control}
        name={`${path}.checkNumber`}
        label="Check number"
        inputMode="numeric"
        isOptional
      />
      <ChoiceField control={control} name={`${path}.bankAccountName`} label="Paid from" options={options} />
    </VStack>
  );
}

export function ChecksStep({
  form,
  answers: { startDate, bankAccounts },
  proposalQuery,
  onBack,
}: ChecksStepProps): ReactNode {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'outstandingChecks' });
  const [checks, selectedIds] = useWatch({ control, name: ['outstandingChecks', 'undepositedPaymentIds'] });
  const bankAccountNames = bankAccounts.map(({ name }) => name);
  // The user can go back, and rename or remove the account of a check.
  const hasUnknownBankAccount = checks.some((check) => !bankAccountNames.includes(check.bankAccountName));
  useAndroidBack(onBack);

  function addCheck(): void {
    append({ payeeName: '', amountCents: null, checkNumber: '', bankAccountName: bankAccountNames[0] ?? '' });
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Next"
      offlineReason={null}
      disabledReason={hasUnknownBankAccount ? 'Choose the account of each check.' : undefined}
      hasOtherChanges
    >
      <TitleBlock title="Not on the statement yet" subtitle="Step 2 of 3. If there's nothing, tap Next." />
      <Section title="Checks you wrote">
        <Footnote>{`Add any that nobody had cashed by ${formatDate(getOpeningDate(startDate), 'short')}.`}</Footnote>
        {fields.map((field, index) => (
          <Section
            key={field.id}
            title={`Check ${index + 1}`}
            action={{ label: `Remove check ${index + 1}`, onPress: () => remove(index) }}
          >
            <OutstandingCheckFields form={form} index={index} bankAccountNames={bankAccountNames} />
          </Section>
        ))}
      </Section>
      <Button label="Add a check" icon={Plus} variant="secondary" onPress={addCheck} />
      <OpeningPayments
        query={proposalQuery}
        startDate={startDate}
        selectedIds={selectedIds}
        onChange={(ids) => form.setValue('undepositedPaymentIds', ids, { shouldDirty: true })}
      />
      <TextButton label="Back to the accounts" onPress={onBack} />
    </FormScreen>
  );
}
