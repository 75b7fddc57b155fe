import {
  DUPLICATE_CHECK_CODE,
  endpoints,
  formatCents,
  formatUnitName,
  proposeSelectedChargeIds,
  type CalendarDate,
  type EndpointResponse,
  type OfflinePaymentProposal,
} from '@hoa/contract';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { getErrorMessage, hasErrorCode } from '../../../api/errors';
import { useEndpointMutation, type HookInput } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { AmountField } from '../../../components/forms/AmountField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import {
  LedgerPreviewSections,
  summarizePreview,
} from '../../../components/ledger-preview/LedgerPreviewSections';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { formatOwnerNames } from '../../../components/units/unit-text';
import { useServices } from '../../../services';
import { Banner, ChoiceField, TextField, TitleBlock } from '../../../ui';
import { ChangeUnitButton } from './ChangeUnitButton';
import { ChargeSelection, listOptionalCharges } from './ChargeSelection';
import { METHOD_OPTIONS, VISIBLE_TO_OWNER_HINT } from './entry-appearance';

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

/** Returns a function that records a payment, and asks first if the ledger already has that check. */
function useRecordPayment(): (
  input: HookInput<typeof endpoints.recordOfflinePayment>,
) => Promise<RecordedPayment> {
  const { dialogs } = useServices();
  const recordPayment = useEndpointMutation(endpoints.recordOfflinePayment);
  return (input) =>
    recordPayment(input).catch(async (error: unknown) => {
      const confirmation = {
        title: 'Record this check again?',
        message: getErrorMessage(error),
        confirmLabel: 'Record again',
      };
      if (hasErrorCode(error, DUPLICATE_CHECK_CODE) && (await dialogs.requestConfirmation(confirmation))) {
        return recordPayment({ ...input, shouldAllowDuplicate: true });
      }
      throw error;
    });
}

export function OfflinePaymentForm({
  unitId,
  proposal,
  receivedOn = proposal.today,
  onRecorded,
  onChangeUnit,
}: OfflinePaymentFormProps): ReactNode {
  const { showSuccess } = useFeedback();
  const recordPayment = useRecordPayment();
  const id = useCreateId();
  const ownership = { unitId, ownershipId: proposal.ownershipId };
  const [chosenChargeIds, setChosenChargeIds] = useState<string[]>();
  // The selection follows the amount until the user changes it.
  const getChargeIds = (amountCents: number): string[] =>
    chosenChargeIds ?? proposeSelectedChargeIds(proposal, amountCents);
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
      const payment = await recordPayment({
        ...values,
        ...ownership,
        id,
        chargeIds: getChargeIds(values.amountCents),
      });
      showSuccess(describeResult(payment, proposal.unitLabel));
      onRecorded(payment);
    },
  });
  const { control } = form;
  const [amountCents, paymentMethod, selectedDate = receivedOn] = useWatch({
    control,
    name: ['amountCents', 'paymentMethod', 'receivedOn'],
  });
  const isCheck = paymentMethod === 'check';
  const chargeIds = getChargeIds(amountCents);
  const previewState = useLedgerPreview(endpoints.previewOfflinePayment, {
    ...ownership,
    amountCents,
    receivedOn: selectedDate,
    chargeIds,
  });
  // The selection comes first only when it is a question that the user must see.
  const hasOptionalCharge = listOptionalCharges(proposal).length > 0;
  const chargeSelection = (
    <ChargeSelection proposal={proposal} selectedChargeIds={chargeIds} onChange={setChosenChargeIds} />
  );

  return (
    <FormScreen
      form={form}
      submitLabel="Save payment"
      submitNote={summarizePreview(previewState)}
      hasOtherChanges={chosenChargeIds !== undefined}
    >
      <TitleBlock
        title={formatUnitName(proposal.unitLabel)}
        subtitle={formatOwnerNames(proposal.ownerNames)}
        badge={onChangeUnit && <ChangeUnitButton control={control} onPress={onChangeUnit} />}
      />
      {proposal.processingPaymentCents > 0 && (
        <Banner
          tone="info"
          icon={Landmark}
          title={`A ${formatCents(proposal.processingPaymentCents)} bank payment is processing.`}
          message="It is recorded by itself when it clears."
        />
      )}
      <AmountField
        control={control}
        name="amountCents"
        label="Amount"
        onNext={isCheck ? () => form.setFocus('checkNumber') : undefined}
      />
      {hasOptionalCharge && chargeSelection}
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
      <TextField control={control} name="memo" label="Memo" hint={VISIBLE_TO_OWNER_HINT} isOptional />
      {!hasOptionalCharge && chargeSelection}
      <LedgerPreviewSections state={previewState} />
    </FormScreen>
  );
}
