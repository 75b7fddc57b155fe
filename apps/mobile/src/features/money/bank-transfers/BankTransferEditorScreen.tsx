import {
  createNullableField,
  endpoints,
  formatCents,
  formatDate,
  getAssessmentStatus,
  idField,
  type AccountingSetup,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { AccountingGate } from '../../../components/accounting/AccountingGate';
import {
  amountDraftField,
  BankAccountField,
  BankDateField,
  getBankAccountName,
  LockBanner,
} from '../../../components/accounting/bank-fields';
import { useBankRecordForm } from '../../../components/accounting/use-bank-record-form';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { ScreenProps, StackRoutes } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { EmptyState, RadioListField, ScrollScreen, TextField } from '../../../ui';

const formSchema = v.object({
  ...endpoints.createBankTransfer.request.entries,
  amountCents: amountDraftField,
  /** Empty for a regular transfer. */
  specialAssessmentId: createNullableField(idField),
});

interface BankTransferEditorProps {
  setup: AccountingSetup;
  params: StackRoutes['BankTransferEditor'];
}

function listOpenBankAccountIds({ bankAccounts }: AccountingSetup): string[] {
  return bankAccounts.filter(({ closedOn }) => closedOn === null).map(({ id }) => id);
}

/** Offers the special assessments for reserves, and a canceled one only if it is `savedAssessmentId`. */
function useSourceOptions(
  savedAssessmentId: string | null | undefined,
): { value: string; title: string; subtitle?: string }[] {
  const assessments =
    useEndpointQuery(endpoints.listSpecialAssessments, { filter: 'reserves' }).data?.items ?? [];
  const assessmentOptions = assessments
    .filter(
      (assessment) => getAssessmentStatus(assessment) !== 'canceled' || assessment.id === savedAssessmentId,
    )
    .map(({ id, memo }) => ({ value: id, title: memo, subtitle: 'Special assessment for reserves' }));
  return [{ value: '', title: 'A regular transfer' }, ...assessmentOptions];
}

function BankTransferEditor({ setup, params }: BankTransferEditorProps): ReactNode {
  const { today } = useMembership();
  const createTransfer = useEndpointMutation(endpoints.createBankTransfer);
  const updateTransfer = useEndpointMutation(endpoints.updateBankTransfer);
  const getTransfer = useEndpointCall(endpoints.getBankTransfer);
  const openIds = listOpenBankAccountIds(setup);
  const getOtherOpenId = (bankAccountId?: string): string => openIds.find((id) => id !== bankAccountId) ?? '';
  const formatBankAccount = (bankAccountId: string): string => getBankAccountName(setup, bankAccountId);
  const sourceOptions = useSourceOptions(params?.record?.specialAssessmentId);
  const form = useBankRecordForm({
    params,
    schema: formSchema,
    getFormValues: (transfer) => ({
      amountCents: transfer?.amountCents ?? null,
      fromBankAccountId: transfer?.fromBankAccountId ?? getOtherOpenId(transfer?.toBankAccountId),
      toBankAccountId: transfer?.toBankAccountId ?? openIds[1] ?? '',
      transferredOn: transfer?.transferredOn ?? today,
      memo: transfer?.memo ?? '',
      specialAssessmentId: transfer?.specialAssessmentId ?? '',
    }),
    fields: {
      amountCents: { label: 'Amount', formatValue: formatCents },
      fromBankAccountId: { label: 'From', formatValue: formatBankAccount },
      toBankAccountId: { label: 'To', formatValue: formatBankAccount },
      transferredOn: { label: 'Date', formatValue: (date) => formatDate(date, 'long') },
      memo: { label: 'Memo' },
      specialAssessmentId: {
        label: 'Special assessment',
        formatValue: (assessmentId) =>
          sourceOptions.find(({ value }) => value === assessmentId)?.title ?? 'Another one',
      },
    },
    fetchRecord: (bankTransferId) => getTransfer({ bankTransferId }),
    createRecord: (id, values) => createTransfer({ ...values, id }),
    updateRecord: (bankTransferId, changes) => updateTransfer({ ...changes, bankTransferId }),
    describeRecord: ({ amountCents, toBankAccountName }) =>
      `${formatCents(amountCents)} moved to ${toBankAccountName}`,
  });
  const { control } = form;

  /** When both fields have the same account, gives `fieldName` another one. */
  function replaceEqualChoice(fieldName: 'fromBankAccountId' | 'toBankAccountId'): void {
    const { fromBankAccountId, toBankAccountId } = form.getValues();
    if (fromBankAccountId === toBankAccountId) {
      form.setValue(fieldName, getOtherOpenId(toBankAccountId));
    }
  }

  return (
    <FormScreen form={form} submitLabel="Save transfer">
      <LockBanner lockMessage={params?.record?.lockMessage} />
      <AmountField
        control={control}
        name="amountCents"
        label="Amount"
        hint="This only records it. Move the money at your bank."
      />
      <BankAccountField
        control={control}
        name="fromBankAccountId"
        label="From"
        setup={setup}
        onSelect={() => replaceEqualChoice('toBankAccountId')}
      />
      <BankAccountField
        control={control}
        name="toBankAccountId"
        label="To"
        setup={setup}
        onSelect={() => replaceEqualChoice('fromBankAccountId')}
      />
      <BankDateField control={control} name="transferredOn" label="Date" setup={setup} />
      {sourceOptions.length > 1 && (
        <RadioListField
          control={control}
          name="specialAssessmentId"
          label="Which money is this?"
          options={sourceOptions}
        />
      )}
      <TextField control={control} name="memo" label="Memo" isOptional />
    </FormScreen>
  );
}

function SecondAccountPrompt(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <EmptyState
        icon={ArrowRightLeft}
        title="A transfer needs two accounts."
        message="You have only one that is open."
        action={{
          label: 'Add a bank account',
          icon: Plus,
          onPress: () => navigation.dispatch(StackActions.replace('BankAccountEditor')),
        }}
      />
    </ScrollScreen>
  );
}

export function BankTransferEditorScreen({
  route: { params },
}: ScreenProps<'BankTransferEditor'>): ReactNode {
  return (
    <AccountingGate>
      {(setup) =>
        params?.record || listOpenBankAccountIds(setup).length > 1 ? (
          <BankTransferEditor setup={setup} params={params} />
        ) : (
          <SecondAccountPrompt />
        )
      }
    </AccountingGate>
  );
}
