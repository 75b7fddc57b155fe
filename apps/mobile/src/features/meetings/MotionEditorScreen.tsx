import { endpoints, MOTION_RESULT_LABELS, MOTION_RESULTS } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import { DeleteButton } from '../../components/DeleteButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { useUpsert } from '../../components/forms/use-upsert';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { ChoiceField, TextField } from '../../ui';
import { getChangedValue } from './changed-value';
import { ConfidentialField } from './ConfidentialField';

const RESULT_OPTIONS = MOTION_RESULTS.map((value) => ({ value, label: MOTION_RESULT_LABELS[value] }));

export function MotionEditorScreen({ navigation, route }: ScreenProps<'MotionEditor'>): ReactNode {
  const { meetingId, motion } = route.params;
  const { id, upsertRecord } = useUpsert(motion?.id);
  const { text = '', result, isConfidential = false } = motion ?? {};
  const { showSuccess } = useFeedback();
  const createMotion = useEndpointMutation(endpoints.createMotion);
  const updateMotion = useEndpointMutation(endpoints.updateMotion);
  const deleteMotion = useEndpointMutation(endpoints.deleteMotion);
  const form = useSubmitForm({
    schema: endpoints.createMotion.request,
    defaultValues: { text, result, isConfidential },
    async onSubmit(values) {
      await upsertRecord({
        create: () => createMotion({ ...values, meetingId, id }),
        update: () =>
          updateMotion({
            ...values,
            meetingId,
            motionId: id,
            isConfidential: getChangedValue(values.isConfidential, motion?.isConfidential),
          }),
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
          message={text}
          successMessage="Motion deleted."
          deleteRecord={() => deleteMotion({ meetingId, motionId: id })}
        />
      )}
    </FormScreen>
  );
}
