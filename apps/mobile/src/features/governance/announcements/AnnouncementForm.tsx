import {
  addCalendarDays,
  endpoints,
  formatDate,
  type AnnouncementDetail,
  type EndpointRequest,
} from '@hoa/contract';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall } from '../../../api/hooks';
import {
  attachmentDraftsSchema,
  AttachmentField,
  formatAttachmentDrafts,
  toAttachmentDrafts,
  useAttachmentUpload,
} from '../../../components/files/attachments';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { Confirmation } from '../../../interfaces/dialogs';
import { useMembership } from '../../../session/contexts';
import { Footnote, IconTile, RowGroup, SwitchRow, TextField } from '../../../ui';

const DEFAULT_PIN_DAY_COUNT = 7;
const MESSAGE_LINE_COUNT = 8;

export type AnnouncementValues = EndpointRequest<typeof endpoints.updateAnnouncement>;

const UNPRINTABLE_FILE_PATTERN = /\.(docx|xlsx|csv)$/i;

const formSchema = v.object({
  ...endpoints.updateAnnouncement.request.entries,
  attachments: attachmentDraftsSchema,
});

function PaperField({
  control,
}: {
  control: Control<v.InferInput<typeof formSchema>, unknown, v.InferOutput<typeof formSchema>>;
}): ReactNode {
  const { value: isOnPaper = false, onChange } = useController({ control, name: 'isOnPaper' }).field;
  const attachments = useWatch({ control, name: 'attachments' });
  const hasUnprintableFile = attachments.some(({ name }) => UNPRINTABLE_FILE_PATTERN.test(name));
  return (
    <SwitchRow
      leading={<IconTile icon={Mailbox} tone="primary" />}
      title="Also on paper"
      subtitle={
        isOnPaper && hasUnprintableFile
          ? "Word, Excel and CSV files don't print. Attach a PDF instead."
          : "For homes that prefer it or can't be reached"
      }
      value={isOnPaper}
      onChange={onChange}
    />
  );
}

interface AnnouncementFormProps {
  /** Undefined for a new announcement. */
  announcement?: AnnouncementDetail;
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
  const uploadAttachments = useAttachmentUpload();
  const form = useEditorForm({
    schema: formSchema,
    record: announcement,
    fetchRecord: async () => announcement && getAnnouncement({ announcementId: announcement.id }),
    getFormValues: (record) => ({
      title: record?.title ?? '',
      text: record?.text ?? '',
      pinnedUntil: record?.pinnedUntil ?? null,
      isOnPaper: record?.isOnPaper ?? false,
      attachments: toAttachmentDrafts(record?.attachments ?? []),
    }),
    fields: {
      title: { label: 'Title' },
      text: { label: 'Message' },
      pinnedUntil: { label: 'Pinned until', formatValue: (date) => formatDate(date, 'long') },
      isOnPaper: { label: 'Also on paper', formatValue: (isOnPaper) => (isOnPaper ? 'Yes' : 'No') },
      attachments: { label: 'Attachments', formatValue: formatAttachmentDrafts },
    },
    getConfirmation,
    onSubmit: async ({ attachments, ...values }, baseRevision) =>
      onSubmit({ ...values, attachmentIds: await uploadAttachments(attachments) }, baseRevision),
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
      <AttachmentField control={control} name="attachments" label="Attachments" />
      <RowGroup>
        <PaperField control={control} />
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
