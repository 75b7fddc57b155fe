import {
  endpoints,
  formatCents,
  formatDate,
  formatNames,
  formatPaymentMethod,
  formatUnitName,
  getRefundableCents,
  type LedgerEntryDetail,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { AmountField } from '../../components/forms/AmountField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { QueryGate } from '../../components/screens/QueryScreen';
import { useToggledIds } from '../../components/toggled-ids';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import {
  EmptyState,
  Footnote,
  RowGroup,
  RowValue,
  Section,
  SelectionRow,
  TextField,
  TitleBlock,
} from '../../ui';
import { MessageLayout } from './MessageLayout';

function describeVoidedCharges({ allocations }: LedgerEntryDetail, voidChargeIds: string[]): string {
  const titles = allocations
    .filter(({ entry }) => voidChargeIds.includes(entry.id))
    .map(({ entry }) => entry.title);
  return titles.length > 0 ? `${formatNames(titles)} will be voided.` : 'No charge will be voided.';
}

function RefundForm({ payment }: { payment: LedgerEntryDetail }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const refundPayment = useEndpointMutation(endpoints.refundPayment);
  const id = useCreateId();
  const [voidChargeIds, toggleCharge] = useToggledIds();
  const method = formatPaymentMethod(payment.paymentMethod ?? 'other', payment.paymentDetail);
  const refundableCents = getRefundableCents(payment);
  const isBankPayment = payment.paymentMethod === 'bank';
  const creditCents = Math.min(payment.outstandingCents, refundableCents);
  const form = useSubmitForm({
    schema: endpoints.refundPayment.request,
    values: { amountCents: creditCents > 0 && !isBankPayment ? creditCents : refundableCents, reason: '' },
    getConfirmation: ({ amountCents }) => ({
      title: `Refund ${formatCents(amountCents)}?`,
      message: `It goes from the association's account back to ${method}. ${describeVoidedCharges(payment, voidChargeIds)} This can't be undone.`,
      confirmLabel: 'Refund',
      isDestructive: true,
    }),
    async onSubmit(values) {
      await refundPayment({ ...values, id, voidChargeIds, entryId: payment.id });
      showSuccess(`${formatCents(values.amountCents)} refunded to ${method}.`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      submitLabel="Send refund"
      hasOtherChanges={voidChargeIds.length > 0}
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
      {payment.allocations.length > 0 && (
        <Section title="Void the charge too?">
          <RowGroup>
            {payment.allocations.map(({ entry }) => (
              <SelectionRow
                key={entry.id}
                role="checkbox"
                title={entry.title}
                trailing={<RowValue value={formatCents(entry.amountCents)} />}
                isSelected={voidChargeIds.includes(entry.id)}
                onPress={() => toggleCharge(entry.id)}
              />
            ))}
          </RowGroup>
          <Footnote>
            Void a charge that was a mistake. Otherwise the owner owes the refunded amount again.
          </Footnote>
        </Section>
      )}
    </FormScreen>
  );
}

export function RefundScreen({ route }: ScreenProps<'Refund'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLedgerEntry, route.params);
  return (
    <QueryGate query={query} subject="this payment">
      {(payment) =>
        getRefundableCents(payment) > 0 ? (
          <RefundForm payment={payment} />
        ) : (
          <MessageLayout>
            <EmptyState
              icon={Undo}
              title="Nothing left to refund"
              message="This payment was already refunded or returned."
            />
          </MessageLayout>
        )
      }
    </QueryGate>
  );
}
