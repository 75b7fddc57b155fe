import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { ScreenProps } from '../../../navigation/stack';
import { TextField, TitleBlock } from '../../../ui';
import { AssigneeSuggestions } from './AssigneeSuggestions';

export function AssignRequestScreen({ navigation, route }: ScreenProps<'AssignRequest'>): ReactNode {
  const { request } = route.params;
  const { id: requestId, title } = request;
  const { showSuccess } = useFeedback();
  const assignRequest = useEndpointMutation(endpoints.assignRequest);
  const getRequest = useEndpointCall(endpoints.getRequest);
  const form = useEditorForm({
    schema: endpoints.assignRequest.request,
    record: request,
    fetchRecord: () => getRequest({ requestId }),
    getFormValues: ({ assignee }) => ({ assignee: assignee ?? '' }),
    fields: { assignee: { label: 'Who will do the work?' } },
    async onSubmit({ assignee }, baseRevision) {
      await assignRequest({ requestId, assignee, baseRevision });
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
        hint={request.assignee === null ? undefined : 'Clear the name to remove the contractor.'}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <AssigneeSuggestions form={form} />
    </FormScreen>
  );
}
