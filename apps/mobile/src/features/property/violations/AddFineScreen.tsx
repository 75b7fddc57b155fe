import {
  addCalendarDays,
  endpoints,
  FINE_DUE_DAYS,
  formatCents,
  formatDate,
  type Violation,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import type { NumberFieldProps } from '../../../ui';
import { ViolationFacts } from './ViolationFacts';
import { ViolationTitle } from './ViolationTitle';

export function FineField<Values extends FieldValues>(
  props: Omit<NumberFieldProps<Values>, 'label'>,
): ReactNode {
  const dueDate = addCalendarDays(useMembership().today, FINE_DUE_DAYS);
  return (
    <AmountField
      label="Fine"
      hint={`It goes on the owner's ledger, due ${formatDate(dueDate, 'long')}.`}
      {...props}
    />
  );
}

function AddFineForm({ violation }: { violation: Violation }): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const addFine = useEndpointMutation(endpoints.addViolationFine);
  const form = useSubmitForm({
    schema: endpoints.addViolationFine.request,
    async onSubmit({ amountCents }) {
      await addFine({ violationId: violation.id, amountCents });
      showSuccess(`Fine added: ${formatCents(amountCents)}.`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Post fine" offlineReason="Connect to the internet to post a fine.">
      <ViolationTitle violation={violation} />
      <FineField control={form.control} name="amountCents" />
      <ViolationFacts violation={violation} />
    </FormScreen>
  );
}

export function AddFineScreen({ route }: ScreenProps<'AddFine'>): ReactNode {
  const query = useEndpointQuery(endpoints.getViolation, route.params);
  return (
    <QueryGate query={query} subject="this violation">
      {(violation) => <AddFineForm violation={violation} />}
    </QueryGate>
  );
}
