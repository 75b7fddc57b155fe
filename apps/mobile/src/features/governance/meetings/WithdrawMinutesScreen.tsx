import { endpoints, formatInstant, formatMeetingTitle } from '@hoa/contract';
import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useCacheUpdate, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { TextField, TitleBlock } from '../../../ui';

const EFFECTS = [
  {
    icon: EyeOff,
    title: 'Residents stop seeing them now',
    subtitle: "A copy that someone saved or printed can't be taken back.",
  },
  { icon: Pencil, title: 'You can correct them', subtitle: 'Make your changes, then publish again.' },
  { icon: Archive, title: 'The board keeps this version', subtitle: 'It stays with the meeting.' },
];

export function WithdrawMinutesScreen({ navigation, route }: ScreenProps<'WithdrawMinutes'>): ReactNode {
  const { meeting, documentId } = route.params;
  const { id: meetingId, date } = meeting;
  const { timeZone } = useMembership();
  const { showSuccess } = useFeedback();
  const withdrawMinutes = useEndpointMutation(endpoints.withdrawMinutes);
  const updateCachedMeeting = useCacheUpdate(endpoints.getMeeting);
  const form = useSubmitForm({
    schema: endpoints.withdrawMinutes.request,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      const withdrawnMeeting = await withdrawMinutes({ meetingId, documentId, reason });
      updateCachedMeeting({ meetingId }, () => withdrawnMeeting);
      showSuccess('Minutes withdrawn.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      submitLabel="Withdraw minutes"
      submitVariant="destructive"
      offlineReason="Connect to the internet to withdraw them."
    >
      <TitleBlock
        title={formatMeetingTitle(meeting, timeZone)}
        subtitle={formatInstant(date, timeZone, 'full')}
      />
      <TextField
        control={form.control}
        name="reason"
        label="What was wrong?"
        placeholder="Such as a vote that was left out"
        hint="Only the board sees this."
        multiline
      />
      <IconRows rows={EFFECTS} tone="neutral" />
    </FormScreen>
  );
}
