import {
  calendarDateField,
  DEFAULT_MEETING_TIME,
  endpoints,
  formatDate,
  formatInstant,
  formatTimeOfDay,
  getCalendarDate,
  getZonedInstant,
  meetingFields,
} from '@hoa/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField, TimeField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import { IconRows } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { TextField } from '../../../ui';

const AGENDA_EXPLANATION = {
  icon: ListChecks,
  title: 'We build the agenda',
  subtitle:
    'From open requests, violations not fixed in time, accounts over 60 days overdue and unpublished events.',
};

const formSchema = v.object({ date: calendarDateField, time: v.string(), location: meetingFields.location });

export function MeetingEditorScreen({ navigation, route }: ScreenProps<'MeetingEditor'>): ReactNode {
  const meeting = route.params?.meeting;
  const { timeZone, today } = useMembership();
  const { showSuccess } = useFeedback();
  const createMeeting = useEndpointMutation(endpoints.createMeeting);
  const updateMeeting = useEndpointMutation(endpoints.updateMeeting);
  const { id, upsertRecord } = useUpsert(meeting?.id);
  const getMeeting = useEndpointCall(endpoints.getMeeting);
  const form = useEditorForm({
    schema: formSchema,
    record: meeting,
    fetchRecord: () => getMeeting({ meetingId: id }),
    getFormValues: (record) => ({
      date: record ? getCalendarDate(record.date, timeZone) : today,
      time: record ? formatInstant(record.date, timeZone, 'timeOfDay') : DEFAULT_MEETING_TIME,
      location: record?.location ?? '',
    }),
    fields: {
      date: { label: 'Date', formatValue: (date) => formatDate(date, 'full') },
      time: { label: 'Starts', formatValue: formatTimeOfDay },
      location: { label: 'Where is it?' },
    },
    async onSubmit({ date, time, location }, baseRevision) {
      const fields = { date: getZonedInstant(date, time, timeZone), location };
      await upsertRecord({
        create: () => createMeeting({ ...fields, id }),
        update: () => updateMeeting({ ...fields, meetingId: id, baseRevision }),
      });
      if (meeting) {
        showSuccess('Changes saved.');
        navigation.goBack();
      } else {
        showSuccess('Meeting created.');
        navigation.replace('Meeting', { meetingId: id });
      }
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel={meeting ? 'Save changes' : 'Create meeting'}>
      <DateField control={control} name="date" label="Date" />
      <TimeField control={control} name="time" label="Starts" />
      <TextField
        control={control}
        name="location"
        label="Where is it?"
        placeholder="Such as the clubhouse"
        isOptional
      />
      {meeting === undefined && <IconRows rows={[AGENDA_EXPLANATION]} />}
    </FormScreen>
  );
}
