import {
  endpoints,
  formatCents,
  formatDate,
  formatPaymentMethod,
  formatUnitName,
  getRefundableCents,
  REFUND_PENDING_CODE,
  type LedgerEntryDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ApiError } from '../../../api/errors';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MessageLayout } from '../../../components/forms/MessageLayout';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import {
  LedgerPreviewSections,
  summarizePreview,
} from '../../../components/ledger-preview/LedgerPreviewSections';
import { RefundQuestion, useRefundPreview } from '../../../components/ledger-preview/RefundQuestion';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, TextField, TitleBlock, useSetToast } from '../../../ui';

function RefundForm({ payment }: { payment: LedgerEntryDetail }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const refundPayment = useEndpointMutation(endpoints.refundPayment);
  const setToast = useSetToast();
  const id = useCreateId();
  const method = formatPaymentMethod(payment.paymentMethod ?? 'other', payment.paymentDetail);
  const refundableCents = getRefundableCents(payment);
  const isBankPayment = payment.paymentMethod === 'bank';
  const creditCents = Math.min(payment.outstandingCents, refundableCents);
  const form = useSubmitForm({
    schema: endpoints.refundPayment.request,
    values: { amountCents: creditCents > 0 && !isBankPayment ? creditCents : refundableCents, reason: '' },
    getConfirmation: (values) => ({
      title: `Refund ${formatCents(values.amountCents)}?`,
      message: `It goes from the association's account back to ${method}. This can't be undone.`,
      confirmLabel: 'Refund',
      isDestructive: true,
    }),
    async onSubmit(values) {
      const amount = formatCents(values.amountCents);
      try {
        await refundPayment({ ...values, ...refund.previewedFields, id, entryId: payment.id });
        showSuccess(`${amount} refunded to ${method}.`);
      } catch (error) {
        if (!(error instanceof ApiError && error.code === REFUND_PENDING_CODE)) {
          throw error;
        }
        // The server will send the refund, so an open form would offer a Discard that stops nothing.
        setToast({ message: error.message });
      }
      navigation.goBack();
    },
  });
  const [amountCents, isStillOwed] = useWatch({
    control: form.control,
    name: ['amountCents', 'isStillOwed'],
  });
  const refund = useRefundPreview(payment, { amountCents, isStillOwed });
  return (
    <FormScreen
      form={form}
      submitLabel="Send refund"
      submitNote={summarizePreview(refund.state)}
      disabledReason={refund.disabledReason}
      offlineReason="Connect to the internet to send a refund."
    >
      <TitleBlock
        title={formatUnitName(payment.unitLabel)}
        subtitle={`${formatCents(payment.amountCents)} · ${formatDate(payment.postedOn, 'medium')} · ${method}`}
      />
      <AmountField
        control={form.control}
        name="amountCents"
        label="Amount"
        readOnly={isBankPayment}
        onNext={() => form.setFocus('reason')}
        hint={
          isBankPayment
            ? 'A bank payment can only be refunded in full.'
            : `Up to ${formatCents(refundableCents)}.`
        }
      />
      <RefundQuestion control={form.control} name="isStillOwed" refund={refund} />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Such as a double payment"
        multiline
        minLineCount={2}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        hint="The owner sees this on their ledger."
      />
      <LedgerPreviewSections state={refund.state} />
    </FormScreen>
  );
}

function RefundContent({ payment }: { payment: LedgerEntryDetail }): ReactNode {
  if (payment.pendingRefundCents > 0) {
    return (
      <MessageLayout>
        <EmptyState
          icon={Undo}
          title={`A ${formatCents(payment.pendingRefundCents)} refund is being sent`}
          message="We'll keep trying until Stripe confirms it, so don't repay it another way."
        />
      </MessageLayout>
    );
  }
  return getRefundableCents(payment) > 0 ? (
    <RefundForm payment={payment} />
  ) : (
    <MessageLayout>
      <EmptyState
        icon={Undo}
        title="Nothing left to refund"
        message="This payment was already refunded or returned."
      />
    </MessageLayout>
  );
}

export function RefundScreen({ route }: ScreenProps<'Refund'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLedgerEntry, route.params);
  return (
    <QueryGate query={query} subject="this payment">
      {(payment) => <RefundContent payment={payment} />}
    </QueryGate>
  );
}
