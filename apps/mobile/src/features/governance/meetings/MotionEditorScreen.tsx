import { endpoints, MOTION_RESULT_LABELS, MOTION_RESULTS } from '@hoa/contract';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { DeleteButton } from '../../../components/actions/DeleteButton';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { ChoiceField, getOptionLabel, TextField } from '../../../ui';
import { CONFIDENTIAL_FIELD, ConfidentialField } from './ConfidentialField';

const RESULT_OPTIONS = MOTION_RESULTS.map((value) => ({ value, label: MOTION_RESULT_LABELS[value] }));

const motionFields = endpoints.createMotion.request.entries;
/** `result` is empty until one is chosen. */
const formSchema = v.object({ ...motionFields, result: v.pipe(v.string(), motionFields.result) });

export function MotionEditorScreen({ navigation, route }: ScreenProps<'MotionEditor'>): ReactNode {
  const { meetingId, motion } = route.params;
  const { id, upsertRecord } = useUpsert(motion?.id);
  const getMeeting = useEndpointCall(endpoints.getMeeting);
  const { showSuccess } = useFeedback();
  const createMotion = useEndpointMutation(endpoints.createMotion);
  const updateMotion = useEndpointMutation(endpoints.updateMotion);
  const deleteMotion = useEndpointMutation(endpoints.deleteMotion);
  const form = useEditorForm({
    schema: formSchema,
    record: motion,
    fetchRecord: async () => (await getMeeting({ meetingId })).motions.find((record) => record.id === id),
    getFormValues: (record) => ({
      text: record?.text ?? '',
      result: record?.result ?? '',
      isConfidential: record?.isConfidential ?? false,
    }),
    fields: {
      text: { label: 'What was moved?' },
      result: { label: 'Result', formatValue: (result) => getOptionLabel(RESULT_OPTIONS, result) },
      isConfidential: CONFIDENTIAL_FIELD,
    },
    async onSubmit(values, baseRevision) {
      await upsertRecord({
        create: () => createMotion({ ...values, meetingId, id }),
        update: () => updateMotion({ ...values, meetingId, motionId: id, baseRevision }),
      });
      showSuccess('Motion saved.');
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel="Save motion">
      <TextField
        control={control}
        name="text"
        label="What was moved?"
        placeholder="Such as approving the last minutes"
        multiline
      />
      <ChoiceField control={control} name="result" label="Result" options={RESULT_OPTIONS} columnCount={3} />
      <ConfidentialField control={control} name="isConfidential" />
      {motion && (
        <DeleteButton
          label="Delete motion"
          title="Delete this motion?"
          message={motion.text}
          successMessage="Motion deleted."
          deleteRecord={() => deleteMotion({ meetingId, motionId: id })}
        />
      )}
    </FormScreen>
  );
}
