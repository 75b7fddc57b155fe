import { endpoints, formatUnitName } from '@hoa/contract';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, TextField, TitleBlock } from '../../../ui';

export const REASON_WORDINGS = {
  cancel_hearing: {
    screenTitle: 'Hearing',
    warning: 'The owner has a right to be heard.',
    explanation: 'Cancel only if they withdrew, or it was set by mistake. They can ask again.',
    label: 'Why it is canceled',
    placeholder: 'Such as that they withdrew by phone',
    submitLabel: 'Cancel the hearing',
    successMessage: 'Hearing canceled.',
  },
  reject_fix: {
    screenTitle: 'Not fixed yet',
    warning: 'The violation stays open.',
    explanation: 'Its dates stay as they are, and the owner can report a fix again.',
    label: 'What is left to do',
    placeholder: 'What you saw when you checked',
    submitLabel: 'Tell the owner',
    successMessage: 'Your answer is on its way.',
  },
};

/** An action of the board that needs only a reason, which the owners are sent. */
export function ViolationReasonScreen({ navigation, route }: ScreenProps<'ViolationReason'>): ReactNode {
  const { action, recordId, category, unitLabel } = route.params;
  const { warning, explanation, label, placeholder, submitLabel, successMessage } = REASON_WORDINGS[action];
  const isCancellation = action === 'cancel_hearing';
  const { showSuccess } = useFeedback();
  const cancelHearing = useEndpointMutation(endpoints.cancelHearing);
  const rejectFixReport = useEndpointMutation(endpoints.rejectFixReport);
  const form = useSubmitForm({
    schema: isCancellation ? endpoints.cancelHearing.request : endpoints.rejectFixReport.request,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await (isCancellation
        ? cancelHearing({ hearingId: recordId, reason })
        : rejectFixReport({ fixReportId: recordId, reason }));
      showSuccess(successMessage);
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      submitLabel={submitLabel}
      submitVariant={isCancellation ? 'destructive' : 'primary'}
    >
      <TitleBlock title={category} subtitle={formatUnitName(unitLabel)} />
      <Banner tone="neutral" icon={Info} title={warning} message={explanation} />
      <TextField
        control={form.control}
        name="reason"
        label={label}
        placeholder={placeholder}
        hint="The owner sees this."
        multiline
      />
    </FormScreen>
  );
}
