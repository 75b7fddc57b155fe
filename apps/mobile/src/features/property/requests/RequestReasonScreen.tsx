import {
  createRequiredTextField,
  endpoints,
  LIMITS,
  MISSING_REQUEST_REASON_MESSAGES,
  type RequestActionWithReason,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { TextField, TitleBlock } from '../../../ui';
import { DuplicateSuggestions } from './DuplicateSuggestions';
import { STATUS_OFFLINE_REASON } from './use-status-change';

interface FormWording {
  screenTitle: string;
  explanation: string;
  placeholder: string;
  submitLabel: string;
  successMessage: string;
}

export const REASON_WORDINGS: Record<RequestActionWithReason, FormWording> = {
  close_duplicate: {
    screenTitle: 'Duplicate',
    explanation: 'Close this when another request covers the same problem.',
    placeholder: 'Which request does it repeat?',
    submitLabel: 'Close as a duplicate',
    successMessage: 'Closed as a duplicate.',
  },
  decline: {
    screenTitle: 'Decline',
    explanation: "Decline this when the association won't do the work. You can reopen it later.",
    placeholder: 'Such as who should fix it instead',
    submitLabel: 'Decline request',
    successMessage: 'Request declined.',
  },
  undo_resolve: {
    screenTitle: 'Not resolved',
    explanation: 'This puts the request back in progress.',
    placeholder: 'What is left to do?',
    submitLabel: 'Mark as not resolved',
    successMessage: 'The request is back in progress.',
  },
  undo_close: {
    screenTitle: 'Reopen',
    explanation: 'This puts the request back with the open ones.',
    placeholder: 'Such as closed by mistake',
    submitLabel: 'Reopen request',
    successMessage: 'Request reopened.',
  },
};

/** The form of each status change that requires a reason. */
export function RequestReasonScreen({ navigation, route }: ScreenProps<'RequestReason'>): ReactNode {
  const { request, action, status } = route.params;
  const wording = REASON_WORDINGS[action];
  const { showSuccess } = useFeedback();
  const changeStatus = useEndpointMutation(endpoints.changeRequestStatus);
  const form = useSubmitForm({
    schema: v.object({
      reason: createRequiredTextField(LIMITS.titleLength, MISSING_REQUEST_REASON_MESSAGES[action]),
    }),
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await changeStatus({ requestId: request.id, status, action, reason });
      showSuccess(wording.successMessage);
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      submitLabel={wording.submitLabel}
      submitVariant={status === 'closed' ? 'destructive' : 'primary'}
      offlineReason={STATUS_OFFLINE_REASON}
    >
      <TitleBlock title={request.title} subtitle={wording.explanation} />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder={wording.placeholder}
        hint="Whoever reported it sees this."
        multiline
      />
      {action === 'close_duplicate' && (
        <DuplicateSuggestions form={form} requestId={request.id} category={request.category} />
      )}
    </FormScreen>
  );
}
