import { endpoints, formatCents, formatUnitName, type LedgerEntryDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { AmountField } from '../../components/forms/AmountField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { QueryGate } from '../../components/screens/QueryScreen';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { Banner, RowGroup, TextField, TitleBlock } from '../../ui';
import { EntryRow } from './EntryRow';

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
      const reversal = await reversePayment({ ...values, id, entryId: payment.id });
      showSuccess(
        `${reversal.title}: ${formatCents(reversal.amountCents + values.bankFeeCents)} added to the balance.`,
      );
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Record the return" submitVariant="destructive">
      <TitleBlock title={formatUnitName(payment.unitLabel)} />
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
      <Banner
        tone="warning"
        title="The owner will owe this amount again."
        message="The charges it paid reopen with their original due dates. This can't be undone."
      />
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
