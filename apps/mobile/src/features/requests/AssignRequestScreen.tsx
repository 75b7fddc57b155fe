import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { TextField, TitleBlock } from '../../ui';
import { AssigneeSuggestions } from './AssigneeSuggestions';

export function AssignRequestScreen({ navigation, route }: ScreenProps<'AssignRequest'>): ReactNode {
  const { requestId, title } = route.params;
  const savedName = route.params.assignee ?? '';
  const { showSuccess } = useFeedback();
  const assignRequest = useEndpointMutation(endpoints.assignRequest);
  const form = useSubmitForm({
    schema: endpoints.assignRequest.request,
    defaultValues: { assignee: savedName },
    async onSubmit({ assignee }) {
      await assignRequest({ requestId, assignee });
      showSuccess(assignee === null ? 'Contractor removed.' : `${assignee} is assigned.`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      submitLabel="Save"
      offlineReason="Connect to the internet to assign a contractor."
    >
      <TitleBlock title={title} subtitle="The name appears on the request. The contractor isn't contacted." />
      <TextField
        control={form.control}
        name="assignee"
        label="Who will do the work?"
        placeholder="A company or a person"
        hint={savedName === '' ? undefined : 'Clear the name to remove the contractor.'}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <AssigneeSuggestions form={form} />
    </FormScreen>
  );
}
