import {
  addCalendarDays,
  calendarDateField,
  endpoints,
  formatDate,
  formatInstant,
  getZonedInstant,
  meetingFields,
} from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import VoteIcon from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField, TimeField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { IconRows } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { TextField } from '../../../ui';

const DEFAULT_DELAY_DAYS = 14;

const EFFECTS = [
  {
    icon: VoteIcon,
    title: 'Ballots and proxies still count',
    subtitle: 'Voting goes on until the new date.',
  },
  { icon: UserRoundCheck, title: 'Check-ins start over', subtitle: "Today's count goes in the minutes." },
  {
    icon: Mail,
    title: 'We tell the owners',
    subtitle: 'In the app and by e-mail. Send a new notice to reach those who get paper.',
  },
];

const formSchema = v.object({ date: calendarDateField, time: v.string(), location: meetingFields.location });

export function AdjournMeetingScreen({ navigation, route }: ScreenProps<'AdjournMeeting'>): ReactNode {
  const { meeting } = route.params;
  const { timeZone, today } = useMembership();
  const { showSuccess } = useFeedback();
  const adjournMeeting = useEndpointMutation(endpoints.adjournMeeting);
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: {
      date: addCalendarDays(today, DEFAULT_DELAY_DAYS),
      time: formatInstant(meeting.date, timeZone, 'timeOfDay'),
      location: meeting.location,
    },
    async onSubmit({ date, time, location }) {
      await adjournMeeting({ meetingId: meeting.id, date: getZonedInstant(date, time, timeZone), location });
      showSuccess(`Adjourned to ${formatDate(date, 'short')}.`);
      navigation.goBack();
    },
  });
  const { control } = form;
  return (
    <FormScreen form={form} submitLabel="Adjourn the meeting">
      <DateField control={control} name="date" label="New date" minimumDate={today} />
      <TimeField control={control} name="time" label="Starts" />
      <TextField control={control} name="location" label="Where is it?" isOptional />
      <IconRows rows={EFFECTS} tone="neutral" />
    </FormScreen>
  );
}
