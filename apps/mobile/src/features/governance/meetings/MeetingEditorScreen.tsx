import {
  calendarDateField,
  DEFAULT_MEETING_TIME,
  endpoints,
  formatDate,
  formatInstant,
  formatMeetingTitle,
  formatThreshold,
  formatTimeOfDay,
  getCalendarDate,
  getZonedInstant,
  isOwnerMeeting,
  MEETING_TYPE_LABELS,
  MEETING_TYPES,
  meetingFields,
  VOTE_WEIGHTING_LABELS,
} from '@hoa/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import {
  attachmentDraftsSchema,
  AttachmentField,
  formatAttachmentDrafts,
  toAttachmentDrafts,
  useAttachmentUpload,
} from '../../../components/files/attachments';
import { DateField, TimeField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useBackgroundDraft } from '../../../components/forms/use-background-draft';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import { IconRows } from '../../../components/rows/IconRows';
import { ThresholdField, VOTE_WEIGHTING_OPTIONS } from '../../../components/voting/ThresholdField';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { ChoiceField, TextField } from '../../../ui';

const AGENDA_EXPLANATION = {
  icon: ListChecks,
  title: 'We build the agenda',
  subtitle:
    'From open requests, violations not fixed in time, accounts over 60 days overdue and unpublished events.',
};

const TYPE_OPTIONS = MEETING_TYPES.map((type) => ({ value: type, label: MEETING_TYPE_LABELS[type] }));

const formSchema = v.object({
  ...meetingFields,
  date: calendarDateField,
  time: v.string(),
  attachments: attachmentDraftsSchema,
});

export function MeetingEditorScreen({ navigation, route }: ScreenProps<'MeetingEditor'>): ReactNode {
  const meeting = route.params?.meeting;
  const { timeZone, today } = useMembership();
  const { showSuccess } = useFeedback();
  const createMeeting = useEndpointMutation(endpoints.createMeeting);
  const updateMeeting = useEndpointMutation(endpoints.updateMeeting);
  const { id, upsertRecord } = useUpsert(meeting?.id);
  const getMeeting = useEndpointCall(endpoints.getMeeting);
  const uploadAttachments = useAttachmentUpload();
  const form = useEditorForm({
    schema: formSchema,
    record: meeting,
    fetchRecord: () => getMeeting({ meetingId: id }),
    getFormValues: (record) => ({
      title: record?.title ?? '',
      type: record?.type ?? 'board',
      date: record ? getCalendarDate(record.date, timeZone) : today,
      time: record ? formatInstant(record.date, timeZone, 'timeOfDay') : DEFAULT_MEETING_TIME,
      location: record?.location ?? '',
      quorumPercent: record?.quorumPercent ?? null,
      voteWeighting: record?.voteWeighting ?? 'equal',
      attachments: toAttachmentDrafts(record?.attachments ?? []),
    }),
    fields: {
      title: { label: 'Title' },
      type: { label: 'Kind of meeting', formatValue: (type) => MEETING_TYPE_LABELS[type] },
      date: { label: 'Date', formatValue: (date) => formatDate(date, 'full') },
      time: { label: 'Starts', formatValue: formatTimeOfDay },
      location: { label: 'Where is it?' },
      quorumPercent: { label: 'Quorum', formatValue: formatThreshold },
      voteWeighting: {
        label: 'How votes count',
        formatValue: (weighting) => VOTE_WEIGHTING_LABELS[weighting],
      },
      attachments: { label: 'Files', formatValue: formatAttachmentDrafts },
    },
    async onSubmit({ date, time, attachments, ...otherFields }, baseRevision) {
      const attachmentIds = await uploadAttachments(attachments);
      const fields = { ...otherFields, attachmentIds, date: getZonedInstant(date, time, timeZone) };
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
  useBackgroundDraft(form, `meeting.${meeting?.id ?? 'new'}`);
  const { control } = form;
  const [type = 'board', date, time] = useWatch({ control, name: ['type', 'date', 'time'] });
  const untitledMeeting = { title: '', type, date: getZonedInstant(date, time, timeZone) };

  return (
    <FormScreen form={form} submitLabel={meeting ? 'Save changes' : 'Create meeting'}>
      <ChoiceField
        control={control}
        name="type"
        label="Kind of meeting"
        options={TYPE_OPTIONS}
        columnCount={3}
        hint={isOwnerMeeting({ type }) ? 'A meeting of all the owners, with a quorum and votes.' : undefined}
      />
      <DateField control={control} name="date" label="Date" />
      <TimeField control={control} name="time" label="Starts" />
      <TextField
        control={control}
        name="location"
        label="Where is it?"
        placeholder="Such as the clubhouse"
        isOptional
      />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder={formatMeetingTitle(untitledMeeting, timeZone)}
        isOptional
      />
      {isOwnerMeeting({ type }) && (
        <>
          <ThresholdField
            control={control}
            name="quorumPercent"
            label="Quorum, in percent"
            hint="Your bylaws say how many homes must take part."
          />
          <ChoiceField
            control={control}
            name="voteWeighting"
            label="How votes count"
            options={VOTE_WEIGHTING_OPTIONS}
          />
        </>
      )}
      {meeting !== undefined && (
        <AttachmentField
          control={control}
          name="attachments"
          label="Files"
          hint="They go to every owner with the notice."
        />
      )}
      {meeting === undefined && !isOwnerMeeting({ type }) && <IconRows rows={[AGENDA_EXPLANATION]} />}
    </FormScreen>
  );
}
