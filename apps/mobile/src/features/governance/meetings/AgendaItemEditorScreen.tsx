import { agendaItemFields, endpoints, isAgendaNotePublic } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { DeleteButton } from '../../../components/actions/DeleteButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { TextField, TitleBlock } from '../../../ui';
import { CONFIDENTIAL_FIELD, ConfidentialField } from './ConfidentialField';

const customItemSchema = v.object(agendaItemFields);
/** A generated summary is not editable, and can be longer than a typed one. */
const generatedItemSchema = v.object({ ...agendaItemFields, summary: v.string() });

export function AgendaItemEditorScreen({ navigation, route }: ScreenProps<'AgendaItemEditor'>): ReactNode {
  const { meetingId, item } = route.params;
  const { id, upsertRecord } = useUpsert(item?.id);
  const { kind = 'custom', summary = '' } = item ?? {};
  const { showSuccess } = useFeedback();
  const createItem = useEndpointMutation(endpoints.createAgendaItem);
  const updateItem = useEndpointMutation(endpoints.updateAgendaItem);
  const deleteItem = useEndpointMutation(endpoints.deleteAgendaItem);
  const getMeeting = useEndpointCall(endpoints.getMeeting);
  const form = useEditorForm({
    schema: kind === 'custom' ? customItemSchema : generatedItemSchema,
    record: item,
    fetchRecord: async () => (await getMeeting({ meetingId })).agendaItems.find((record) => record.id === id),
    getFormValues: (record) => ({
      summary: record?.summary ?? '',
      note: record?.note ?? '',
      isConfidential: record?.isConfidential ?? false,
    }),
    fields: {
      summary: { label: 'What is it about?' },
      note: { label: 'Note' },
      isConfidential: CONFIDENTIAL_FIELD,
    },
    async onSubmit(values, baseRevision) {
      const changes = { ...values, summary: kind === 'custom' ? values.summary : undefined };
      await upsertRecord({
        create: () => createItem({ ...values, meetingId, id }),
        update: () => updateItem({ ...changes, meetingId, agendaItemId: id, baseRevision }),
      });
      showSuccess('Agenda saved.');
      navigation.goBack();
    },
  });
  const { control } = form;
  const isMarkedConfidential = useWatch({ control, name: 'isConfidential' }) === true;
  const isNotePublic = isAgendaNotePublic({ kind, isConfidential: isMarkedConfidential });

  return (
    <FormScreen form={form} submitLabel={item ? 'Save changes' : 'Add to the agenda'}>
      {kind === 'custom' ? (
        <TextField
          control={control}
          name="summary"
          label="What is it about?"
          placeholder="Such as next year's budget"
          onNext={() => form.setFocus('note')}
        />
      ) : (
        <TitleBlock title={summary} subtitle={item?.detail} />
      )}
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Background, or what the board decided"
        hint={
          isNotePublic ? 'Residents can read this note in the minutes.' : 'Only the board sees this note.'
        }
        multiline
        isOptional
      />
      <ConfidentialField
        control={control}
        name="isConfidential"
        isAlwaysConfidential={item?.isAlwaysConfidential}
      />
      {item?.kind === 'custom' && (
        <DeleteButton
          label="Delete item"
          title={`Delete “${summary}”?`}
          message="The item and its note leave the agenda."
          successMessage="Item deleted."
          deleteRecord={() => deleteItem({ meetingId, agendaItemId: id })}
        />
      )}
    </FormScreen>
  );
}
