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
  getMainBankAccountId,
  LockBanner,
} from '../../../components/accounting/bank-fields';
import { useFeedback } from '../../../components/actions/use-feedback';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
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

function BankTransferEditor({ setup, params }: BankTransferEditorProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const createTransfer = useEndpointMutation(endpoints.createBankTransfer);
  const updateTransfer = useEndpointMutation(endpoints.updateBankTransfer);
  const getTransfer = useEndpointCall(endpoints.getBankTransfer);
  const { id, upsertRecord } = useUpsert(params?.record?.id);
  const openIds = listOpenBankAccountIds(setup);
  const formatBankAccount = (bankAccountId: string): string => getBankAccountName(setup, bankAccountId);
  const assessments =
    useEndpointQuery(endpoints.listSpecialAssessments, { filter: 'reserves' }).data?.items ?? [];
  const sourceOptions = [
    { value: '', title: 'A regular transfer' },
    ...assessments
      .filter(
        (assessment) =>
          getAssessmentStatus(assessment) !== 'canceled' ||
          assessment.id === params?.record?.specialAssessmentId,
      )
      .map((assessment) => ({
        value: assessment.id,
        title: assessment.memo,
        subtitle: 'Special assessment for reserves',
      })),
  ];
  const form = useEditorForm({
    schema: formSchema,
    record: params?.record,
    fetchRecord: () => getTransfer({ bankTransferId: id }),
    getFormValues(record) {
      const transfer = record ?? params?.template;
      return {
        amountCents: transfer?.amountCents ?? null,
        fromBankAccountId: transfer?.fromBankAccountId ?? getMainBankAccountId(setup),
        toBankAccountId: transfer?.toBankAccountId ?? openIds[1] ?? '',
        transferredOn: transfer?.transferredOn ?? today,
        memo: transfer?.memo ?? '',
        specialAssessmentId: transfer?.specialAssessmentId ?? '',
      };
    },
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
    async onSubmit(values, baseRevision) {
      const transfer = await upsertRecord({
        create: () => createTransfer({ ...values, id }),
        update: () => updateTransfer({ ...values, bankTransferId: id, baseRevision }),
      });
      showSuccess(`Saved ${formatCents(transfer.amountCents)} moved to ${transfer.toBankAccountName}.`);
      navigation.goBack();
    },
  });
  const { control } = form;

  /** When both fields have the same account, gives `fieldName` another one. */
  function replaceEqualChoice(fieldName: 'fromBankAccountId' | 'toBankAccountId'): void {
    const { fromBankAccountId, toBankAccountId } = form.getValues();
    if (fromBankAccountId === toBankAccountId) {
      form.setValue(fieldName, openIds.find((openId) => openId !== toBankAccountId) ?? '');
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
