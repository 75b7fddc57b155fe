import { endpoints, getCalendarDate, type EventDetail } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { useUpsert } from '../../../components/forms/use-upsert';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { ChoiceField, Footnote, NumberField, TextField, type ChoiceOption } from '../../../ui';
import { EVENT_FIELDS, eventFormSchema, NEW_EVENT_VALUES, toEventRequest, toFormValues } from './event-form';
import { EventTimeFields } from './EventTimeFields';

const PUBLISHED_OPTIONS: ChoiceOption<boolean>[] = [
  { value: true, label: 'Published', icon: Users },
  { value: false, label: 'Draft', icon: Lock },
];

function describeSave(
  wasPublished = false,
  isPublished = true,
): { submitLabel: string; successMessage: string } {
  if (!isPublished) {
    return { submitLabel: 'Save draft', successMessage: 'Draft saved.' };
  }
  return wasPublished
    ? { submitLabel: 'Save changes', successMessage: 'Changes saved.' }
    : { submitLabel: 'Publish event', successMessage: 'Event published.' };
}

function EventForm({ event }: { event?: EventDetail }): ReactNode {
  const navigation = useNavigation();
  const { timeZone, today } = useMembership();
  const { showSuccess } = useFeedback();
  const createEvent = useEndpointMutation(endpoints.createEvent);
  const updateEvent = useEndpointMutation(endpoints.updateEvent);
  const { id, upsertRecord } = useUpsert(event?.id);
  const getEvent = useEndpointCall(endpoints.getEvent);
  const form = useEditorForm({
    schema: eventFormSchema,
    record: event,
    fetchRecord: () => getEvent({ eventId: id }),
    getFormValues: (record) => (record ? toFormValues(record, timeZone) : NEW_EVENT_VALUES),
    fields: EVENT_FIELDS,
    errorFields: { start: 'startDate', end: 'endTime' },
    async onSubmit(values, baseRevision) {
      const request = toEventRequest(values, timeZone);
      await upsertRecord({
        create: () => createEvent({ ...request, id }),
        update: () => updateEvent({ ...request, eventId: id, baseRevision }),
      });
      showSuccess(describeSave(event?.published, values.published).successMessage);
      navigation.goBack();
    },
  });
  const { control } = form;
  const isPublished = useWatch({ control, name: 'published' });
  // Opening a picker moves its value into range, which would change such an event by accident.
  const hasPastStartDate = event !== undefined && getCalendarDate(event.start, timeZone) < today;

  return (
    <FormScreen form={form} submitLabel={describeSave(event?.published, isPublished).submitLabel}>
      {event?.status === 'scheduled' && event.attendeeCount > 0 && (
        <Footnote>If the time or place changes, we tell everyone who is going.</Footnote>
      )}
      <TextField control={control} name="title" label="Event name" placeholder="Such as spring clean-up" />
      <EventTimeFields form={form} minimumDate={hasPastStartDate ? undefined : today} />
      <TextField
        control={control}
        name="location"
        label="Where is it?"
        placeholder="Such as the clubhouse"
        isOptional
        onNext={() => form.setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        label="Details"
        placeholder="What to expect and what to bring"
        multiline
        isOptional
      />
      <NumberField
        control={control}
        name="capacity"
        label="How many can come?"
        hint="Leave it empty for no limit."
        isOptional
      />
      <ChoiceField
        control={control}
        name="published"
        label="Status"
        hint="Only the board sees a draft."
        options={PUBLISHED_OPTIONS}
      />
    </FormScreen>
  );
}

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactNode {
  const query = useEndpointQuery(endpoints.getEvent, route.params ?? null);
  if (route.params === undefined) {
    return <EventForm />;
  }
  return (
    <QueryGate query={query} subject="this event">
      {(event) => <EventForm event={event} />}
    </QueryGate>
  );
}
