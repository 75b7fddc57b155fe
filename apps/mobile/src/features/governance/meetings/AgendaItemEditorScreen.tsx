import { agendaItemFields, isAgendaNotePublic } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { DeleteButton } from '../../../components/actions/DeleteButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FORCED_GO_BACK } from '../../../components/forms/use-discard-confirmation';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { agendaItemValuesSchema } from '../../../outbox/items';
import { useIsOnline } from '../../../services';
import { TextField, TitleBlock } from '../../../ui';
import { FIELD_LABELS } from './change-texts';
import { ConfidentialField } from './ConfidentialField';
import { useMeetingChangeQueue } from './use-meeting';

const customItemSchema = v.object(agendaItemFields);
/** A generated summary is not editable, and can be longer than a typed one. */
const generatedItemSchema = v.object({ ...agendaItemFields, summary: v.string() });

export function AgendaItemEditorScreen({ navigation, route }: ScreenProps<'AgendaItemEditor'>): ReactNode {
  const { meetingId, item } = route.params;
  const { kind = 'custom', summary = '' } = item ?? {};
  const newId = useCreateId();
  const target = { type: 'agendaItem', targetId: item?.id ?? newId } as const;
  const baseValues = item && v.parse(agendaItemValuesSchema, item);
  const enqueueChange = useMeetingChangeQueue(meetingId);
  const { showSuccess } = useFeedback();
  const isOnline = useIsOnline();
  const form = useSubmitForm({
    schema: kind === 'custom' ? customItemSchema : generatedItemSchema,
    defaultValues: baseValues ?? { summary: '', note: '', isConfidential: false },
    onSubmit(fields) {
      const values = v.parse(agendaItemValuesSchema, fields);
      enqueueChange({
        ...target,
        action: item ? 'update' : 'create',
        baseValues: baseValues ?? values,
        values,
      });
      showSuccess(isOnline ? 'Agenda saved.' : 'Agenda saved on this phone.');
      navigation.dispatch(FORCED_GO_BACK);
    },
  });
  const { control } = form;
  const isMarkedConfidential = useWatch({ control, name: 'isConfidential' }) === true;
  const isNotePublic = isAgendaNotePublic({ kind, isConfidential: isMarkedConfidential });

  return (
    <FormScreen form={form} submitLabel={item ? 'Save changes' : 'Add to the agenda'} offlineReason={null}>
      {kind === 'custom' ? (
        <TextField
          control={control}
          name="summary"
          label={FIELD_LABELS.summary}
          placeholder="Such as next year's budget"
          onNext={() => form.setFocus('note')}
        />
      ) : (
        <TitleBlock title={summary} subtitle={item?.detail} />
      )}
      <TextField
        control={control}
        name="note"
        label={FIELD_LABELS.note}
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
      {baseValues && kind === 'custom' && (
        <DeleteButton
          label="Delete item"
          title={`Delete “${summary}”?`}
          message="The item and its note leave the agenda."
          successMessage="Item deleted."
          isQueued
          deleteRecord={() => enqueueChange({ ...target, action: 'delete', baseValues, values: baseValues })}
        />
      )}
    </FormScreen>
  );
}
