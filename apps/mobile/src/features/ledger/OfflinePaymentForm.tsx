import {
  endpoints,
  formatCents,
  formatPaymentMethod,
  formatUnitName,
  OFFLINE_PAYMENT_METHODS,
  type CalendarDate,
  type EndpointResponse,
  type OfflinePaymentProposal,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useEndpointMutation } from '../../api/hooks';
import { AmountField } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { formatOwnerNames } from '../../components/unit-text';
import { useFeedback } from '../../components/use-feedback';
import { useServices } from '../../services';
import { ChoiceField, HStack, TextButton, TextField, TitleBlock, VStack } from '../../ui';
import { AllocationPreview } from './AllocationPreview';
import { ProcessingPaymentBanner } from './ProcessingPaymentBanner';

export type RecordedPayment = EndpointResponse<typeof endpoints.recordOfflinePayment>;

const METHOD_OPTIONS = OFFLINE_PAYMENT_METHODS.map((value) => ({ value, label: formatPaymentMethod(value) }));

const CHANGE_UNIT_CONFIRMATION = {
  title: 'Start over with another unit?',
  message: "What you entered for this payment won't be saved.",
  confirmLabel: 'Start over',
  isDestructive: true,
};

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
  const { dialogs } = useServices();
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
  const [amountCents, paymentMethod] = useWatch({ control, name: ['amountCents', 'paymentMethod'] });
  const { value: chargeIds, onChange: setChargeIds } = useController({ control, name: 'chargeIds' }).field;
  const hasChanges = Object.keys(useFormState({ control }).dirtyFields).length > 0;

  async function changeUnit(): Promise<void> {
    if (!hasChanges || (await dialogs.requestConfirmation(CHANGE_UNIT_CONFIRMATION))) {
      onChangeUnit?.();
    }
  }

  return (
    <FormScreen form={form} submitLabel="Save payment">
      <HStack gap="md" align="flex-start">
        <VStack flex={1}>
          <TitleBlock
            title={formatUnitName(proposal.unitLabel)}
            subtitle={formatOwnerNames(proposal.ownerNames)}
          />
        </VStack>
        {onChangeUnit && <TextButton label="Change unit" onPress={() => void changeUnit()} />}
      </HStack>
      <ProcessingPaymentBanner amountCents={proposal.processingPaymentCents} />
      <AmountField control={control} name="amountCents" label="Amount" />
      <ChoiceField
        control={control}
        name="paymentMethod"
        label="Paid by"
        options={METHOD_OPTIONS}
        columnCount={3}
      />
      {paymentMethod === 'check' && (
        <TextField control={control} name="checkNumber" label="Check number" inputMode="numeric" isOptional />
      )}
      <DateField control={control} name="receivedOn" label="Date received" maximumDate={proposal.today} />
      <AllocationPreview
        proposal={proposal}
        typedCents={amountCents}
        selectedChargeIds={chargeIds}
        onSelectionChange={setChargeIds}
      />
      <TextField
        control={control}
        name="memo"
        label="Memo"
        hint="The owner sees this on their ledger."
        isOptional
      />
    </FormScreen>
  );
}
