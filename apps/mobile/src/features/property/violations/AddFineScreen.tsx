import { endpoints, formatCents, type Violation } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { FineField } from './FineField';
import { ViolationFacts } from './ViolationFacts';
import { ViolationTitle } from './ViolationTitle';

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
