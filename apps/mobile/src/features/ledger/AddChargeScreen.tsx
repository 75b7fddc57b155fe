import {
  endpoints,
  formatCents,
  formatUnitName,
  type ChargeType,
  type EndpointResponse,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { AmountField } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { QueryGate } from '../../components/screens/QueryScreen';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { ChoiceField, TextField, TitleBlock, type ChoiceOption } from '../../ui';
import { VISIBLE_TO_OWNER_HINT } from './entry-appearance';

const TYPE_OPTIONS: ChoiceOption<ChargeType>[] = [
  { value: 'dues', label: 'Dues', icon: Receipt },
  { value: 'late_fee', label: 'Late fee', icon: Clock },
  { value: 'fine', label: 'Fine', icon: Flag },
  { value: 'other', label: 'Other', icon: Ellipsis },
];

interface AddChargeFormProps {
  unitId: string;
  proposal: EndpointResponse<typeof endpoints.getDuesProposal>;
}

function AddChargeForm({ unitId, proposal }: AddChargeFormProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const createCharge = useEndpointMutation(endpoints.createCharge);
  const id = useCreateId();
  const form = useSubmitForm({
    schema: endpoints.createCharge.request,
    values: { type: 'dues', amountCents: proposal.duesCents, dueDate: proposal.dueDate, memo: '' },
    async onSubmit(values) {
      const entry = await createCharge({ ...values, id, unitId });
      showSuccess(`${entry.title} added: ${formatCents(entry.amountCents)}.`);
      navigation.goBack();
    },
  });

  function proposeAmount(): void {
    if (!form.getFieldState('amountCents').isDirty) {
      const defaultValue = form.getValues('type') === 'dues' ? proposal.duesCents : 0;
      form.resetField('amountCents', { defaultValue });
    }
  }

  return (
    <FormScreen form={form} submitLabel="Post charge">
      <TitleBlock
        title={formatUnitName(proposal.unitLabel)}
        subtitle={proposal.duesCents > 0 ? `Regular dues are ${formatCents(proposal.duesCents)}.` : undefined}
      />
      <ChoiceField
        control={form.control}
        name="type"
        label="What is it for?"
        options={TYPE_OPTIONS}
        onSelect={proposeAmount}
      />
      <AmountField control={form.control} name="amountCents" label="Amount" />
      <DateField control={form.control} name="dueDate" label="Due date" />
      <TextField control={form.control} name="memo" label="Memo" hint={VISIBLE_TO_OWNER_HINT} isOptional />
    </FormScreen>
  );
}

export function AddChargeScreen({ route }: ScreenProps<'AddCharge'>): ReactNode {
  const { unitId } = route.params;
  const query = useEndpointQuery(endpoints.getDuesProposal, { unitId });
  return (
    <QueryGate query={query} subject="this unit">
      {(proposal) => <AddChargeForm unitId={unitId} proposal={proposal} />}
    </QueryGate>
  );
}
