import {
  calendarDateField,
  createRequiredTextField,
  createTextField,
  endpoints,
  getMissingNoteMessage,
  LIMITS,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { TextField, TitleBlock } from '../../../ui';
import { getStepWording } from './step-wordings';

/** The form of each step that takes only a note. */
export function ApplicationStepScreen({ navigation, route }: ScreenProps<'ApplicationStep'>): ReactNode {
  const { application, action } = route.params;
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const takeStep = useEndpointMutation(endpoints.takeApplicationStep);
  const id = useCreateId();
  const wording = getStepWording(application, action);
  const missingNoteMessage = getMissingNoteMessage(application, action);
  const noteField =
    missingNoteMessage === null
      ? createTextField(LIMITS.descriptionLength)
      : createRequiredTextField(LIMITS.descriptionLength, missingNoteMessage);
  const form = useSubmitForm({
    schema: v.object({ text: noteField, receivedOn: calendarDateField }),
    defaultValues: { text: '', receivedOn: today },
    async onSubmit(values) {
      await takeStep({ ...values, id, action, applicationId: application.id });
      showSuccess(
        action === 'ask' && application.needsPaper ? 'Your question is in To mail.' : wording.successMessage,
      );
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      submitLabel={wording.label}
      submitVariant={action === 'withdraw' ? 'destructive' : 'primary'}
      offlineReason="Connect to the internet to send this."
    >
      <TitleBlock title={application.title} subtitle={wording.explanation} />
      <TextField
        control={form.control}
        name="text"
        label={wording.noteLabel}
        hint={application.isOwner ? undefined : 'The owner sees this.'}
        isOptional={missingNoteMessage === null}
        multiline
      />
      {action === 'request_reconsideration' && !application.isOwner && (
        <DateField
          control={form.control}
          name="receivedOn"
          label="Received on"
          hint="The board's time to decide counts from this day."
          minimumDate={application.decision?.decidedOn}
          maximumDate={today}
        />
      )}
    </FormScreen>
  );
}
