import { endpoints, formatCents, formatDate, type AccountingSetup } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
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
  OwnerPaymentWarning,
} from '../../../components/accounting/bank-fields';
import { CategoryField, findCategoryName } from '../../../components/accounting/CategoryField';
import { useFeedback } from '../../../components/actions/use-feedback';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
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
  const navigation = useNavigation();
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const createIncome = useEndpointMutation(endpoints.createOtherIncome);
  const updateIncome = useEndpointMutation(endpoints.updateOtherIncome);
  const getIncome = useEndpointCall(endpoints.getOtherIncome);
  const { id, upsertRecord } = useUpsert(params?.record?.id);
  const form = useEditorForm({
    schema: formSchema,
    record: params?.record,
    fetchRecord: () => getIncome({ otherIncomeId: id }),
    getFormValues(record) {
      const income = record ?? params?.template;
      return {
        amountCents: income?.amountCents ?? null,
        glAccountId: income?.glAccountId ?? '',
        receivedOn: income?.receivedOn ?? today,
        bankAccountId: income?.bankAccountId ?? getMainBankAccountId(setup),
        payerName: income?.payerName ?? '',
        memo: income?.memo ?? '',
      };
    },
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
    async onSubmit(values, baseRevision) {
      await upsertRecord({
        create: () => createIncome({ ...values, id }),
        update: () => updateIncome({ ...values, otherIncomeId: id, baseRevision }),
      });
      showSuccess(`Saved ${formatCents(values.amountCents)} of income.`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const [glAccountId, receivedOn] = useWatch({ control, name: ['glAccountId', 'receivedOn'] });

  return (
    <FormScreen form={form} submitLabel="Save income">
      <LockBanner lockMessage={params?.record?.lockMessage} />
      <AmountField control={control} name="amountCents" label="Amount" />
      <CategoryField
        control={control}
        name="glAccountId"
        label="Category"
        hint="For a vendor's refund, choose the category of the expense."
        setup={setup}
        type="income"
      />
      <OwnerPaymentWarning setup={setup} glAccountId={glAccountId} date={receivedOn} />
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
