import { BANK_ACCOUNT_TYPE_LABELS, bankAccountFields, endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import {
  FUND_HINT,
  FUND_OPTIONS,
  LAST_FOUR_DIGITS_INPUT,
} from '../../../components/accounting/bank-account-options';
import { BankAccountTypeField } from '../../../components/accounting/bank-fields';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { ChoiceField, Footnote, SwitchField, TextField } from '../../../ui';

const formSchema = v.object({ ...bankAccountFields, isClosed: v.boolean() });

export function BankAccountEditorScreen({ navigation, route }: ScreenProps<'BankAccountEditor'>): ReactNode {
  const bankAccount = route.params?.bankAccount;
  const { showSuccess } = useFeedback();
  const createBankAccount = useEndpointMutation(endpoints.createBankAccount);
  const updateBankAccount = useEndpointMutation(endpoints.updateBankAccount);
  const getRegister = useEndpointCall(endpoints.getRegister);
  const newId = useCreateId();
  const id = bankAccount?.id ?? newId;
  const form = useEditorForm({
    schema: formSchema,
    record: bankAccount,
    fetchRecord: async () => (await getRegister({ bankAccountId: id, limit: 1 })).bankAccount,
    getFormValues: (record) => ({
      name: record?.name ?? '',
      fund: record?.fund ?? 'reserve',
      type: record?.type ?? 'savings',
      lastFourDigits: record?.lastFourDigits ?? '',
      isClosed: Boolean(record?.closedOn),
    }),
    fields: {
      name: { label: 'Name' },
      type: { label: 'Type', formatValue: (type) => BANK_ACCOUNT_TYPE_LABELS[type] },
      lastFourDigits: LAST_FOUR_DIGITS_INPUT,
      isClosed: { label: 'Closed' },
    },
    async onSubmit({ fund, isClosed, ...details }, baseRevision) {
      await (bankAccount
        ? updateBankAccount({ ...details, isClosed, bankAccountId: id, baseRevision })
        : createBankAccount({ ...details, fund, id }));
      showSuccess('Account saved.');
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel="Save account">
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Roof CD"
        onNext={() => form.setFocus('lastFourDigits')}
      />
      <TextField control={control} name="lastFourDigits" {...LAST_FOUR_DIGITS_INPUT} />
      <BankAccountTypeField control={control} name="type" />
      {bankAccount ? (
        <SwitchField
          control={control}
          name="isClosed"
          title="This account is closed"
          subtitle="It must be at $0.00. Its history stays."
        />
      ) : (
        <>
          <ChoiceField
            control={control}
            name="fund"
            label="Fund"
            hint={`${FUND_HINT} This can't change later.`}
            options={FUND_OPTIONS}
          />
          <Footnote>
            It starts at $0.00. Then record a transfer to it, or add it to Starting balances.
          </Footnote>
        </>
      )}
    </FormScreen>
  );
}
