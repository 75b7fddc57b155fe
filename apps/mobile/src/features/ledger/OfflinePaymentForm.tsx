import {
  endpoints,
  formatCents,
  formatUnitName,
  type CalendarDate,
  type EndpointResponse,
  type OfflinePaymentProposal,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useEndpointMutation } from '../../api/hooks';
import { AmountField } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { formatOwnerNames } from '../../components/unit-text';
import { useFeedback } from '../../components/use-feedback';
import { Banner, ChoiceField, TextField, TitleBlock } from '../../ui';
import { AllocationPreview } from './AllocationPreview';
import { ChangeUnitButton } from './ChangeUnitButton';
import { METHOD_OPTIONS, VISIBLE_TO_OWNER_HINT } from './entry-appearance';
import { ProcessingPaymentBanner } from './ProcessingPaymentBanner';

export type RecordedPayment = EndpointResponse<typeof endpoints.recordOfflinePayment>;

interface OfflinePaymentFormProps {
  unitId: string;
  proposal: OfflinePaymentProposal;
  /** Defaults to today. */
  receivedOn?: CalendarDate;
  onRecorded: (payment: RecordedPayment) => void;
  onChangeUnit?: () => void;
}

function describeResult({ amountCents, voidedLateFeeCents }: RecordedPayment, unitLabel: string): string {
  const summary = `Recorded ${formatCents(amountCents)} from ${formatUnitName(unitLabel)}.`;
  return voidedLateFeeCents > 0
    ? `${summary} It arrived on time, so ${formatCents(voidedLateFeeCents)} in late fees came off.`
    : summary;
}

export function OfflinePaymentForm({
  unitId,
  proposal,
  receivedOn = proposal.today,
  onRecorded,
  onChangeUnit,
}: OfflinePaymentFormProps): ReactNode {
  const { showSuccess } = useFeedback();
  const recordPayment = useEndpointMutation(endpoints.recordOfflinePayment);
  const id = useCreateId();
  const form = useSubmitForm({
    schema: endpoints.recordOfflinePayment.request,
    values: {
      amountCents: proposal.amountCents,
      paymentMethod: 'check',
      checkNumber: '',
      receivedOn,
      memo: '',
    },
    async onSubmit(values) {
      const payment = await recordPayment({ ...values, id, unitId, ownershipId: proposal.ownershipId });
      showSuccess(describeResult(payment, proposal.unitLabel));
      onRecorded(payment);
    },
  });
  const { control } = form;
  const [amountCents, paymentMethod, selectedDate = receivedOn] = useWatch({
    control,
    name: ['amountCents', 'paymentMethod', 'receivedOn'],
  });
  const predatesLateFee = proposal.openCharges.some(
    ({ type, dueDate }) => type === 'late_fee' && selectedDate < dueDate,
  );
  const isCheck = paymentMethod === 'check';
  const { value: chargeIds, onChange: setChargeIds } = useController({ control, name: 'chargeIds' }).field;

  return (
    <FormScreen form={form} submitLabel="Save payment">
      <TitleBlock
        title={formatUnitName(proposal.unitLabel)}
        subtitle={formatOwnerNames(proposal.ownerNames)}
        badge={onChangeUnit && <ChangeUnitButton control={control} onPress={onChangeUnit} />}
      />
      <ProcessingPaymentBanner amountCents={proposal.processingPaymentCents} />
      <AmountField
        control={control}
        name="amountCents"
        label="Amount"
        onNext={isCheck ? () => form.setFocus('checkNumber') : undefined}
      />
      <ChoiceField
        control={control}
        name="paymentMethod"
        label="Paid by"
        options={METHOD_OPTIONS}
        columnCount={3}
      />
      {isCheck && (
        <TextField control={control} name="checkNumber" label="Check number" inputMode="numeric" isOptional />
      )}
      <DateField control={control} name="receivedOn" label="Date received" maximumDate={proposal.today} />
      {predatesLateFee && (
        <Banner
          tone="info"
          title="This arrived before the late fee."
          message="If it paid those dues in full and on time, the fee comes off when you save."
        />
      )}
      <AllocationPreview
        proposal={proposal}
        amountCents={amountCents}
        selectedChargeIds={chargeIds}
        onSelectionChange={setChargeIds}
      />
      <TextField control={control} name="memo" label="Memo" hint={VISIBLE_TO_OWNER_HINT} isOptional />
    </FormScreen>
  );
}
