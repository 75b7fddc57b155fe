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
  LedgerPreviewSections,
  summarizePreview,
} from '../../../components/ledger-preview/LedgerPreviewSections';
import { RefundQuestion, useRefundPreview } from '../../../components/ledger-preview/RefundQuestion';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { ChoiceField, RowGroup, TextField, TitleBlock } from '../../../ui';
import { METHOD_OPTIONS } from './entry-appearance';
import { EntryRow } from './EntryRow';
import { WithdrawalFields } from './WithdrawalFields';

/** `payment` is a recorded payment or a credit. */
function RecordRefundForm({ payment }: { payment: LedgerEntryDetail }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const reversePayment = useEndpointMutation(endpoints.reversePayment);
  const id = useCreateId();
  const creditCents = payment.outstandingCents;
  const form = useSubmitForm({
    schema: endpoints.reversePayment.request,
    defaultValues: {
      amountCents: creditCents > 0 ? creditCents : payment.amountCents - payment.reversedCents,
      refund: { paymentMethod: 'check', checkNumber: '' },
      reason: '',
    },
    async onSubmit(values) {
      const reversal = await reversePayment({
        ...values,
        ...refund.previewedFields,
        id,
        entryId: payment.id,
      });
      showSuccess(`Recorded a ${formatCents(reversal.amountCents)} refund.`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const [amountCents, isStillOwed, paymentMethod] = useWatch({
    control,
    name: ['amountCents', 'isStillOwed', 'refund.paymentMethod'],
  });
  const refund = useRefundPreview(payment, { amountCents, isStillOwed });
  const isCheck = paymentMethod === 'check';
  return (
    <FormScreen
      form={form}
      submitLabel="Save refund"
      submitNote={summarizePreview(refund.state)}
      disabledReason={refund.disabledReason}
    >
      <TitleBlock
        title={formatUnitName(payment.unitLabel)}
        subtitle="For money you pay back outside the app. It can't be undone."
      />
      <RowGroup>
        <EntryRow entry={payment} />
      </RowGroup>
      <AmountField
        control={control}
        name="amountCents"
        label="Amount"
        onNext={() => form.setFocus(isCheck ? 'refund.checkNumber' : 'reason')}
      />
      <RefundQuestion control={control} name="isStillOwed" refund={refund} />
      <ChoiceField
        control={control}
        name="refund.paymentMethod"
        label="Paid back by"
        options={METHOD_OPTIONS}
        columnCount={3}
      />
      {isCheck && (
        <TextField
          control={control}
          name="refund.checkNumber"
          label="Check number"
          inputMode="numeric"
          isOptional
          onNext={() => form.setFocus('reason')}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Such as a double payment"
        multiline
        minLineCount={1}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        hint="We'll send the owner this reason."
      />
      <WithdrawalFields form={form} />
      <LedgerPreviewSections state={refund.state} />
    </FormScreen>
  );
}

export function RecordRefundScreen({ route }: ScreenProps<'RecordRefund'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLedgerEntry, route.params);
  return (
    <QueryGate query={query} subject="this payment">
      {(payment) => <RecordRefundForm payment={payment} />}
    </QueryGate>
  );
}
