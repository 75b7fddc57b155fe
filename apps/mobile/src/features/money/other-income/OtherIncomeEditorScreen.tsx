import { endpoints, formatCents, formatDate, type AccountingSetup } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import {
  amountDraftField,
  BankAccountField,
  BankDateField,
  getBankAccountName,
  getMainBankAccountId,
  LockBanner,
} from '../../../components/accounting/bank-fields';
import { findCategoryName } from '../../../components/accounting/category-text';
import { IncomeCategoryField } from '../../../components/accounting/CategoryField';
import { useBankRecordForm } from '../../../components/accounting/use-bank-record-form';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { ScreenProps, StackRoutes } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { TextField } from '../../../ui';

const formSchema = v.object({
  ...endpoints.createOtherIncome.request.entries,
  amountCents: amountDraftField,
});

interface OtherIncomeEditorProps {
  setup: AccountingSetup;
  params: StackRoutes['OtherIncomeEditor'];
}

function OtherIncomeEditor({ setup, params }: OtherIncomeEditorProps): ReactNode {
  const { today } = useMembership();
  const createIncome = useEndpointMutation(endpoints.createOtherIncome);
  const updateIncome = useEndpointMutation(endpoints.updateOtherIncome);
  const getIncome = useEndpointCall(endpoints.getOtherIncome);
  const form = useBankRecordForm({
    params,
    schema: formSchema,
    getFormValues: (income) => ({
      amountCents: income?.amountCents ?? null,
      glAccountId: income?.glAccountId ?? '',
      receivedOn: income?.receivedOn ?? today,
      bankAccountId: income?.bankAccountId ?? getMainBankAccountId(setup),
      payerName: income?.payerName ?? '',
      memo: income?.memo ?? '',
    }),
    fields: {
      amountCents: { label: 'Amount', formatValue: formatCents },
      glAccountId: {
        label: 'Category',
        formatValue: (glAccountId) => findCategoryName(setup, glAccountId) ?? 'A new category',
      },
      receivedOn: { label: 'Date', formatValue: (date) => formatDate(date, 'long') },
      bankAccountId: {
        label: 'It went into',
        formatValue: (bankAccountId) => getBankAccountName(setup, bankAccountId),
      },
      payerName: { label: 'From' },
      memo: { label: 'Memo' },
    },
    fetchRecord: (otherIncomeId) => getIncome({ otherIncomeId }),
    createRecord: (id, values) => createIncome({ ...values, id }),
    updateRecord: (otherIncomeId, changes) => updateIncome({ ...changes, otherIncomeId }),
    describeRecord: ({ amountCents }) => `${formatCents(amountCents)} of income`,
  });
  const { control } = form;
  const receivedOn = useWatch({ control, name: 'receivedOn' });

  return (
    <FormScreen form={form} submitLabel="Save income">
      <LockBanner lockMessage={params?.record?.lockMessage} />
      <AmountField control={control} name="amountCents" label="Amount" />
      <IncomeCategoryField control={control} name="glAccountId" setup={setup} receivedOn={receivedOn} />
      <BankDateField control={control} name="receivedOn" label="Date it reached the bank" setup={setup} />
      <BankAccountField control={control} name="bankAccountId" label="It went into" setup={setup} />
      <TextField
        control={control}
        name="payerName"
        label="From"
        autoCapitalize="words"
        isOptional
        onNext={() => form.setFocus('memo')}
      />
      <TextField control={control} name="memo" label="Memo" isOptional />
    </FormScreen>
  );
}

export function OtherIncomeEditorScreen({ route }: ScreenProps<'OtherIncomeEditor'>): ReactNode {
  return (
    <AccountingGate>{(setup) => <OtherIncomeEditor setup={setup} params={route.params} />}</AccountingGate>
  );
}
