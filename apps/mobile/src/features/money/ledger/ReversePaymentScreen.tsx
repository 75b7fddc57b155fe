import { endpoints, formatCents, formatUnitName, type LedgerEntryDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import {
  getPreviewDisabledReason,
  LedgerPreviewSections,
  summarizePreview,
} from '../../../components/ledger-preview/LedgerPreviewSections';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { RowGroup, TextField, TitleBlock } from '../../../ui';
import { EntryRow } from './EntryRow';
import { WithdrawalFields } from './WithdrawalFields';

function ReversePaymentForm({ payment }: { payment: LedgerEntryDetail }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const reversePayment = useEndpointMutation(endpoints.reversePayment);
  const id = useCreateId();
  const form = useSubmitForm({
    schema: endpoints.reversePayment.request,
    defaultValues: {
      reason: payment.paymentMethod === 'check' ? 'Returned by the bank' : '',
      amountCents: payment.amountCents - payment.reversedCents,
      bankFeeCents: null,
    },
    async onSubmit(values) {
      const previewHash = previewState.preview?.previewHash;
      const reversal = await reversePayment({ ...values, id, entryId: payment.id, previewHash });
      showSuccess(`Recorded the return of ${formatCents(reversal.amountCents)}.`);
      navigation.goBack();
    },
  });
  const [amountCents, bankFeeCents] = useWatch({
    control: form.control,
    name: ['amountCents', 'bankFeeCents'],
  });
  const previewState = useLedgerPreview(endpoints.previewReversal, {
    entryId: payment.id,
    type: 'return',
    amountCents,
    bankFeeCents,
  });
  return (
    <FormScreen
      form={form}
      submitLabel="Record the return"
      submitVariant="destructive"
      submitNote={summarizePreview(previewState)}
      disabledReason={getPreviewDisabledReason(previewState)}
    >
      <TitleBlock title={formatUnitName(payment.unitLabel)} subtitle="A return can't be undone." />
      <RowGroup>
        <EntryRow entry={payment} />
      </RowGroup>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="We'll send the owner this reason."
        onNext={() => form.setFocus('amountCents')}
      />
      <AmountField
        control={form.control}
        name="amountCents"
        label="Amount returned"
        onNext={() => form.setFocus('bankFeeCents')}
      />
      <AmountField
        control={form.control}
        name="bankFeeCents"
        label="Bank fee"
        hint="Charged to the owner, due today."
        isOptional
      />
      <WithdrawalFields form={form} />
      <LedgerPreviewSections state={previewState} />
    </FormScreen>
  );
}

export function ReversePaymentScreen({ route }: ScreenProps<'ReversePayment'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLedgerEntry, route.params);
  return (
    <QueryGate query={query} subject="this payment">
      {(payment) => <ReversePaymentForm payment={payment} />}
    </QueryGate>
  );
}
