import { endpoints, formatUnitName, HEARING_NOTICE_DAYS } from '@hoa/contract';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, TextField, TitleBlock } from '../../../ui';

const OWNER_WORDING = {
  explanation: `The board sets a date and gives you at least ${HEARING_NOTICE_DAYS} days' notice. If you fix the problem before then, there is no fine at all.`,
  label: 'Message to the board',
  placeholder: 'Your side, or dates that suit you',
  hint: undefined,
  submitLabel: 'Send my request',
  successMessage: 'The board has your request for a hearing.',
};

const BOARD_WORDING = {
  explanation: 'Record this when an owner asks by letter, by phone or in person.',
  label: 'How they asked',
  placeholder: 'Such as a letter or a phone call',
  hint: 'Only the board sees this.',
  submitLabel: 'Record the request',
  successMessage: 'Request recorded.',
};

export function RequestHearingScreen({ navigation, route }: ScreenProps<'RequestHearing'>): ReactNode {
  const { noticeId, category, unitLabel, isRecordedByBoard = false } = route.params;
  const { explanation, submitLabel, successMessage, ...fieldProps } = isRecordedByBoard
    ? BOARD_WORDING
    : OWNER_WORDING;
  const { today } = useMembership();
  const { showSuccess } = useFeedback();
  const requestHearing = useEndpointMutation(endpoints.requestHearing);
  const id = useCreateId();
  const form = useSubmitForm({
    schema: endpoints.requestHearing.request,
    defaultValues: { text: '', requestedOn: today },
    async onSubmit(values) {
      await requestHearing({ ...values, id, noticeId });
      showSuccess(successMessage);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel={submitLabel} offlineReason="Connect to the internet to send this.">
      <TitleBlock title={category} subtitle={formatUnitName(unitLabel)} />
      <Banner tone="info" icon={Scale} title="No fine until the hearing." message={explanation} />
      {isRecordedByBoard && (
        <DateField control={form.control} name="requestedOn" label="When they asked" maximumDate={today} />
      )}
      <TextField control={form.control} name="text" multiline isOptional {...fieldProps} />
    </FormScreen>
  );
}
