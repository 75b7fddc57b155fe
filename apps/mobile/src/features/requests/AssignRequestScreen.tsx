import { endpoints } from '@hoa/contract';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm, type SubmitForm } from '../../components/forms/use-submit-form';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { IconTile, Row, RowGroup, Section, TextField, TitleBlock } from '../../ui';

const SUGGESTION_COUNT = 6;

type Assignment = { assignee: string | null };

/** Lists earlier contractors, narrowed to the typed text once the user has changed it. */
function AssigneeSuggestions({
  form,
  savedName,
}: {
  form: SubmitForm<Assignment, Assignment>;
  savedName: string;
}): ReactNode {
  const names = useEndpointQuery(endpoints.listRequestAssignees, {}).data?.names ?? [];
  const typedName = useWatch({ control: form.control, name: 'assignee' }) ?? '';
  const search = typedName === savedName ? '' : typedName.trim().toLowerCase();
  const suggestions = names.filter((name) => name !== typedName && name.toLowerCase().includes(search));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section title="Used before">
      <RowGroup>
        {suggestions.slice(0, SUGGESTION_COUNT).map((name) => (
          <Row
            key={name}
            title={name}
            leading={<IconTile icon={HardHat} />}
            trailing={null}
            onPress={() => form.setValue('assignee', name, { shouldDirty: true })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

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
      showSuccess(`${assignee ?? 'Nobody'} is assigned.`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save" offlineReason="Connect to assign a contractor.">
      <TitleBlock title={title} subtitle="The name appears on the request. The contractor isn't contacted." />
      <TextField
        control={form.control}
        name="assignee"
        label="Who will do the work?"
        placeholder="A company or a person"
        hint={savedName === '' ? undefined : 'Clear the name to assign nobody.'}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <AssigneeSuggestions form={form} savedName={savedName} />
    </FormScreen>
  );
}
