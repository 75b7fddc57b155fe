import {
  endpoints,
  formatBalance,
  formatCents,
  formatUnitName,
  type OfflinePaymentProposal,
} from '@hoa/contract';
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
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { formatOwnerNames } from '../../../components/units/unit-text';
import type { ScreenProps } from '../../../navigation/stack';
import { DetailRow, RowGroup, TextField, TitleBlock } from '../../../ui';
import { VISIBLE_TO_OWNER_HINT } from './entry-appearance';

interface AddCreditFormProps {
  unitId: string;
  proposal: OfflinePaymentProposal;
}

function AddCreditForm({ unitId, proposal }: AddCreditFormProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const createCredit = useEndpointMutation(endpoints.createCredit);
  const id = useCreateId();
  const form = useSubmitForm({
    schema: endpoints.createCredit.request,
    defaultValues: { amountCents: undefined, reason: '' },
    async onSubmit(values) {
      const credit = await createCredit({ ...values, id, unitId, ownershipId: proposal.ownershipId });
      showSuccess(`Credit added: ${formatCents(credit.amountCents)}.`);
      navigation.goBack();
    },
  });
  const amountCents = useWatch({ control: form.control, name: 'amountCents' });
  const previewState = useLedgerPreview(endpoints.previewCredit, {
    unitId,
    ownershipId: proposal.ownershipId,
    amountCents,
  });
  return (
    <FormScreen form={form} submitLabel="Post credit" submitNote={summarizePreview(previewState)}>
      <TitleBlock
        title={formatUnitName(proposal.unitLabel)}
        subtitle={formatOwnerNames(proposal.ownerNames)}
      />
      <AmountField
        control={form.control}
        name="amountCents"
        label="Amount"
        hint="A credit lowers the balance without any money coming in."
        onNext={() => form.setFocus('reason')}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Such as a repair they paid for"
        hint={VISIBLE_TO_OWNER_HINT}
      />
      {previewState.status === 'unavailable' && (
        <RowGroup>
          <DetailRow label="Balance now" value={formatBalance(proposal.balanceCents)} />
        </RowGroup>
      )}
      <LedgerPreviewSections state={previewState} />
    </FormScreen>
  );
}

export function AddCreditScreen({ route }: ScreenProps<'AddCredit'>): ReactNode {
  const query = useEndpointQuery(endpoints.getOfflinePaymentProposal, route.params);
  return (
    <QueryGate query={query} subject="this unit">
      {(proposal) => <AddCreditForm unitId={route.params.unitId} proposal={proposal} />}
    </QueryGate>
  );
}
