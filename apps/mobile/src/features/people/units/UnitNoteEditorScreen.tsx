import { endpoints, type UnitNote } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { DeleteButton } from '../../../components/actions/DeleteButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { TextField } from '../../../ui';

const UNIT_NOTE_TEXTS = {
  placeholder: 'A lease, a spare key, a phone call',
  hint: 'Only the board sees it. It stays after a sale.',
};

const DEBT_NOTE_TEXTS = {
  placeholder: 'A phone call, a promise to pay',
  hint: 'Only the board sees it. It stays with this owner.',
};

function getFormValues(note: UnitNote | undefined): { text: string } {
  return { text: note?.text ?? '' };
}

export function UnitNoteEditorScreen({ navigation, route }: ScreenProps<'UnitNoteEditor'>): ReactNode {
  const { unitId, ownershipId, note } = route.params;
  const { showSuccess } = useFeedback();
  const createUnitNote = useEndpointMutation(endpoints.createUnitNote);
  const updateUnitNote = useEndpointMutation(endpoints.updateUnitNote);
  const deleteUnitNote = useEndpointMutation(endpoints.deleteUnitNote);
  const getUnitNote = useEndpointCall(endpoints.getUnitNote);
  const { id, upsertRecord } = useUpsert(note?.id);
  const form = useEditorForm({
    schema: endpoints.updateUnitNote.request,
    record: note,
    fetchRecord: () => getUnitNote({ noteId: id }),
    getFormValues,
    fields: { text: { label: 'Note' } },
    async onSubmit({ text }, baseRevision) {
      await upsertRecord({
        create: () => createUnitNote({ id, unitId, ownershipId, text }),
        update: () => updateUnitNote({ noteId: id, text, baseRevision }),
      });
      showSuccess('Note saved.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save note">
      <TextField
        control={form.control}
        name="text"
        label="Note"
        {...(ownershipId === undefined ? UNIT_NOTE_TEXTS : DEBT_NOTE_TEXTS)}
        autoFocus={note === undefined}
        multiline
      />
      {note && (
        <DeleteButton
          label="Delete note"
          title="Delete this note?"
          message="It's removed for the whole board."
          successMessage="Note deleted."
          deleteRecord={() => deleteUnitNote({ noteId: id })}
        />
      )}
    </FormScreen>
  );
}
