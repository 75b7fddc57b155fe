import { endpoints, formatDate, USUAL_OFFICES } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SuggestionField } from '../../../components/forms/SuggestionField';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { ScreenProps } from '../../../navigation/stack';
import { TextButton, TitleBlock } from '../../../ui';

export function OfficeEditorScreen({ navigation, route }: ScreenProps<'OfficeEditor'>): ReactNode {
  const { member } = route.params;
  const { showSuccess } = useFeedback();
  const updateBoardMember = useEndpointMutation(endpoints.updateBoardMember);
  const getBoard = useEndpointCall(endpoints.getBoard);
  const form = useEditorForm({
    schema: endpoints.updateBoardMember.request,
    record: member,
    fetchRecord: async () => (await getBoard({})).members.find(({ id }) => id === member.id),
    getFormValues: ({ office, termEndsOn }) => ({ office, termEndsOn }),
    fields: {
      office: { label: 'Office' },
      termEndsOn: { label: 'Term ends', formatValue: (date) => formatDate(date, 'long') },
    },
    async onSubmit(values, baseRevision) {
      await updateBoardMember({ ...values, membershipId: member.id, baseRevision });
      showSuccess('Changes saved.');
      navigation.goBack();
    },
  });
  const { control } = form;
  const termEndsOn = useWatch({ control, name: 'termEndsOn' });

  return (
    <FormScreen form={form} submitLabel="Save changes">
      <TitleBlock
        title={member.name}
        subtitle="Every board member can do the same things in the app, whatever their office."
      />
      <SuggestionField
        control={control}
        name="office"
        label="Office"
        placeholder="Board member"
        suggestions={USUAL_OFFICES}
        isOptional
      />
      <DateField
        control={control}
        name="termEndsOn"
        label="Term ends"
        hint="They stay on the board until you remove them."
        isOptional
      />
      {termEndsOn !== null && (
        <TextButton
          label="Remove the date"
          onPress={() => form.setValue('termEndsOn', null, { shouldDirty: true })}
        />
      )}
    </FormScreen>
  );
}
