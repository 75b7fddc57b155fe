import {
  addCalendarDays,
  endpoints,
  formatDate,
  type Announcement,
  type EndpointRequest,
} from '@hoa/contract';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useEndpointCall } from '../../../api/hooks';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { Confirmation } from '../../../interfaces/dialogs';
import { useMembership } from '../../../session/contexts';
import { Footnote, IconTile, RowGroup, SwitchRow, TextField } from '../../../ui';

const DEFAULT_PIN_DAY_COUNT = 7;
const MESSAGE_LINE_COUNT = 8;

export type AnnouncementValues = EndpointRequest<typeof endpoints.updateAnnouncement>;

interface AnnouncementFormProps {
  /** Undefined for a new announcement. */
  announcement?: Announcement;
  /** Says who is notified. */
  note: string;
  submitLabel: string;
  getConfirmation?: (values: AnnouncementValues) => Confirmation;
  onSubmit: (values: AnnouncementValues, baseRevision: number) => Promise<void>;
}

export function AnnouncementForm({
  announcement,
  note,
  submitLabel,
  getConfirmation,
  onSubmit,
}: AnnouncementFormProps): ReactNode {
  const { today } = useMembership();
  const getAnnouncement = useEndpointCall(endpoints.getAnnouncement);
  const form = useEditorForm({
    schema: endpoints.updateAnnouncement.request,
    record: announcement,
    fetchRecord: async () => announcement && getAnnouncement({ announcementId: announcement.id }),
    getFormValues: (record) => ({
      title: record?.title ?? '',
      text: record?.text ?? '',
      pinnedUntil: record?.pinnedUntil ?? null,
    }),
    fields: {
      title: { label: 'Title' },
      text: { label: 'Message' },
      pinnedUntil: { label: 'Pinned until', formatValue: (date) => formatDate(date, 'long') },
    },
    getConfirmation,
    onSubmit,
  });
  const { control } = form;
  const { value: pinnedUntil, onChange: setPinnedUntil } = useController({
    control,
    name: 'pinnedUntil',
  }).field;
  return (
    <FormScreen
      form={form}
      submitLabel={submitLabel}
      offlineReason="You're offline. Keep writing, and finish when you're back online."
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What's it about?"
        onNext={() => form.setFocus('text')}
      />
      <TextField
        control={control}
        name="text"
        label="Message"
        placeholder="What should your neighbors know?"
        multiline
        minLineCount={MESSAGE_LINE_COUNT}
      />
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon={Pin} tone="warning" />}
          title="Pin to the top"
          subtitle="Stays on everyone's Home"
          value={pinnedUntil !== null}
          onChange={(isPinned) =>
            setPinnedUntil(isPinned ? addCalendarDays(today, DEFAULT_PIN_DAY_COUNT) : null)
          }
        />
      </RowGroup>
      {pinnedUntil !== null && (
        <DateField control={control} name="pinnedUntil" label="Pinned until" minimumDate={today} />
      )}
      <Footnote>{note}</Footnote>
    </FormScreen>
  );
}
