import { createRequiredTextField, DUPLICATE_REASON_MESSAGE, endpoints, LIMITS } from '@hoa/contract';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { TextField, TitleBlock } from '../../ui';
import { DuplicateSuggestions } from './DuplicateSuggestions';

const schema = v.object({ reason: createRequiredTextField(LIMITS.titleLength, DUPLICATE_REASON_MESSAGE) });

export function CloseDuplicateScreen({ navigation, route }: ScreenProps<'CloseDuplicate'>): ReactNode {
  const { requestId, title, category } = route.params;
  const { showSuccess } = useFeedback();
  const changeStatus = useEndpointMutation(endpoints.changeRequestStatus);
  const form = useSubmitForm({
    schema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await changeStatus({ requestId, status: 'closed', reason });
      showSuccess('Closed as a duplicate.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      submitLabel="Close as a duplicate"
      submitVariant="destructive"
      offlineReason="Connect to the internet to close this request."
    >
      <TitleBlock
        title={title}
        subtitle="Close this when another request covers the same problem. It can't be reopened."
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Which request does it repeat?"
        hint="Whoever reported it sees this."
        multiline
      />
      <DuplicateSuggestions form={form} requestId={requestId} category={category} />
    </FormScreen>
  );
}
