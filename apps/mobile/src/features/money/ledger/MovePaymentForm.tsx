import {
  endpoints,
  formatBalance,
  formatCents,
  formatUnitName,
  proposeSelectedChargeIds,
  type LedgerEntryDetail,
  type OfflinePaymentProposal,
  type PaymentMovePreview,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import {
  getPreviewDisabledReason,
  PreviewDetails,
} from '../../../components/ledger-preview/LedgerPreviewSections';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { formatOwnerNames } from '../../../components/units/unit-text';
import { Banner, Footnote, RowGroup, SkeletonRows, TextField, TitleBlock, VStack } from '../../../ui';
import { ChangeUnitButton } from './ChangeUnitButton';
import { ChargeSelection } from './ChargeSelection';
import { EntryRow } from './EntryRow';
import type { Payer } from './PayerList';

const formSchema = v.pick(endpoints.movePayment.request, ['reason', 'memo']);

/** The ledger that loses the payment is usually scrolled out of view. */
function summarizeMove({ source, target }: PaymentMovePreview): string {
  return `New balances: ${formatBalance(target.balanceCents)} here, ${formatBalance(source.balanceCents)} where it was`;
}

interface MovePaymentFormProps {
  payment: LedgerEntryDetail;
  target: Payer;
  /** The target's ledger. */
  proposal: OfflinePaymentProposal;
  onChangeUnit: () => void;
}

export function MovePaymentForm({
  payment,
  target,
  proposal,
  onChangeUnit,
}: MovePaymentFormProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const movePayment = useEndpointMutation(endpoints.movePayment);
  const [chosenChargeIds, setChosenChargeIds] = useState<string[]>();
  const chargeIds = chosenChargeIds ?? proposeSelectedChargeIds(proposal, payment.amountCents);
  const move = { ...target, entryId: payment.id, chargeIds };
  const previewState = useLedgerPreview(endpoints.previewPaymentMove, move);
  const duplicateMessage = previewState.preview?.duplicateMessage;
  const ownerNames = formatOwnerNames(proposal.ownerNames);
  // Between a seller and their buyer, the unit's name would not tell the two ledgers apart.
  const isSameUnit = target.unitId === payment.unitId;
  const sourceName = isSameUnit ? 'the ledger it is on' : formatUnitName(payment.unitLabel);
  const targetName = isSameUnit ? ownerNames : formatUnitName(proposal.unitLabel);
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: { reason: '', memo: payment.memo },
    getConfirmation: () =>
      duplicateMessage
        ? { title: 'Move this check anyway?', message: duplicateMessage, confirmLabel: 'Move anyway' }
        : undefined,
    async onSubmit(values) {
      await movePayment({ ...move, ...values, previewHash: previewState.preview?.previewHash });
      showSuccess(`Moved ${formatCents(payment.amountCents)} to ${targetName}.`);
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      submitLabel="Move payment"
      submitNote={previewState.preview && summarizeMove(previewState.preview)}
      disabledReason={getPreviewDisabledReason(previewState)}
      hasOtherChanges={chosenChargeIds !== undefined}
    >
      <TitleBlock
        title={`To ${formatUnitName(proposal.unitLabel)}`}
        subtitle={ownerNames}
        badge={<ChangeUnitButton control={control} onPress={onChangeUnit} />}
      />
      <VStack gap="sm">
        <RowGroup>
          <EntryRow entry={payment} />
        </RowGroup>
        <Footnote>It keeps its date and numbers. Each owner hears only about their own ledger.</Footnote>
      </VStack>
      <TextField control={control} name="reason" label="Reason" hint="Only the board sees this." />
      {payment.memo !== '' && (
        <TextField
          control={control}
          name="memo"
          label="Memo"
          hint="It moves with the payment. Remove anything about someone else."
          isOptional
        />
      )}
      <ChargeSelection proposal={proposal} selectedChargeIds={chargeIds} onChange={setChosenChargeIds} />
      {duplicateMessage ? <Banner tone="warning" title={duplicateMessage} /> : null}
      <PreviewGate state={previewState} skeleton={<SkeletonRows rowCount={3} />}>
        {(preview) => (
          <>
            <PreviewDetails title={`Added to ${targetName}`} preview={preview.target} />
            <PreviewDetails title={`Taken off ${sourceName}`} preview={preview.source} />
          </>
        )}
      </PreviewGate>
    </FormScreen>
  );
}
