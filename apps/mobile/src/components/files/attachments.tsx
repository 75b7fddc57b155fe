import {
  endpoints,
  FILE_EXTENSIONS,
  formatFileSize,
  formatFileTooLargeMessage,
  formatNames,
  joinDetails,
  LIMITS,
  MAX_ATTACHMENT_COUNT,
  type Attachment,
} from '@hoa/contract';
import { partition } from 'es-toolkit';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { useServices } from '../../services';
import { Button, ButtonRow, Field, IconTile, Row, RowGroup, type ControlledFieldProps } from '../../ui';
import { RemoveButton } from '../actions/RemoveButton';
import { useAction } from '../actions/use-action';
import { useDenialToast } from '../actions/use-feedback';
import type { Photo } from '../photos/photo';
import { PHOTO_SOURCE_OPTIONS } from '../photos/photo-sources';
import { PhotoGrid } from '../photos/PhotoGrid';
import { usePhotoPicker } from '../photos/use-photo-picker';
import { useEndpointUpload } from './upload-file';
import { useOpenFile } from './use-remote-file';

/** A form's files. One with a `uri` is still only on the phone, and one with a `url` is saved. */
export const attachmentDraftsSchema = v.array(
  v.object({ id: v.string(), name: v.string(), uri: v.optional(v.string()), url: v.optional(v.string()) }),
);
type AttachmentDrafts = v.InferOutput<typeof attachmentDraftsSchema>;

/** Returns the form value of a saved record's `attachments`. */
export function toAttachmentDrafts(attachments: Attachment[]): AttachmentDrafts {
  return attachments.map(({ id, name, url, contentType }) => ({
    id,
    url,
    name: `${name}.${FILE_EXTENSIONS[contentType]}`,
  }));
}

/** The `formatValue` of the field in an edit conflict. */
export function formatAttachmentDrafts(drafts: AttachmentDrafts): string {
  return formatNames(drafts.map(({ name }) => name)) || 'None';
}

/** Returns a function that uploads the new ones of `drafts`, and resolves to the record's `attachmentIds`. */
export function useAttachmentUpload(): (drafts: AttachmentDrafts) => Promise<string[]> {
  const createAttachment = useEndpointUpload(endpoints.createAttachment);
  const uploadedIds = useRef(new Set<string>());
  return async (drafts) => {
    for (const { id, name, uri } of drafts) {
      if (uri !== undefined && !uploadedIds.current.has(id)) {
        await createAttachment({ id, fileName: name }, { fileUri: uri });
        uploadedIds.current.add(id);
      }
    }
    return drafts.map(({ id }) => id);
  };
}

function isPhotoDraft({ name }: AttachmentDrafts[number]): boolean {
  return /\.(jpe?g|png)$/i.test(name);
}

function toPhoto({ id, uri, url = '' }: AttachmentDrafts[number]): Photo {
  return uri === undefined ? { id, url, thumbnailUrl: url } : { id, uri };
}

/** Edits a list of photos and files, which `useAttachmentUpload` sends when the form is submitted. */
export function AttachmentField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, AttachmentDrafts>): ReactNode {
  const { documentPicker, generateId } = useServices();
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange } = field;
  const drafts: AttachmentDrafts = field.value;
  const [sizeMessage, setSizeMessage] = useState<string>();
  const showDenial = useDenialToast();
  const remainingCount = MAX_ATTACHMENT_COUNT - drafts.length;
  const photoAction = usePhotoPicker({
    remainingCount,
    onAdd: (photos) =>
      onChange([
        ...drafts,
        ...photos.map((photo, index) => ({ ...photo, name: `Photo ${drafts.length + index + 1}.jpg` })),
      ]),
    onDenied: ({ deniedMessage }) => showDenial(deniedMessage),
  });
  const fileAction = useAction(async () => {
    const file = await documentPicker.pickDocument('document');
    const isTooLarge = file !== null && file.sizeBytes > LIMITS.fileBytes;
    setSizeMessage(isTooLarge ? formatFileTooLargeMessage(LIMITS.fileBytes) : undefined);
    if (file !== null && !isTooLarge) {
      onChange([...drafts, { id: generateId(), name: file.name, uri: file.uri }]);
    }
  });
  const buttonProps = {
    shape: 'pill',
    variant: 'surface',
    isDisabled: photoAction.isRunning || fileAction.isRunning,
  } as const;
  const fileDrafts = drafts.filter((draft) => !isPhotoDraft(draft));

  function removeDraft({ id }: { id: string }): void {
    onChange(drafts.filter((draft) => draft.id !== id));
  }

  return (
    <Field label={label} hint={hint} errorMessage={sizeMessage ?? fieldState.error?.message} focusRef={ref}>
      <PhotoGrid photos={drafts.filter(isPhotoDraft).map(toPhoto)} onRemove={removeDraft} />
      {fileDrafts.length > 0 && (
        <RowGroup>
          {fileDrafts.map((draft) => (
            <Row
              key={draft.id}
              title={draft.name}
              leading={<IconTile icon={Paperclip} />}
              trailing={
                <RemoveButton label="Remove" itemName={draft.name} onPress={() => removeDraft(draft)} />
              }
            />
          ))}
        </RowGroup>
      )}
      {remainingCount > 0 && (
        <ButtonRow>
          {PHOTO_SOURCE_OPTIONS.map((option) => (
            <Button
              key={option.source}
              label={option.label}
              icon={option.icon}
              onPress={() => photoAction.run(option)}
              {...buttonProps}
            />
          ))}
          <Button label="Choose a file" icon={Paperclip} onPress={fileAction.run} {...buttonProps} />
        </ButtonRow>
      )}
    </Field>
  );
}

function AttachmentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const { name: title, url, contentType, sizeBytes } = attachment;
  const extension = FILE_EXTENSIONS[contentType];
  const openAction = useOpenFile();
  return (
    <Row
      title={title}
      subtitle={
        openAction.isRunning ? 'Opening…' : joinDetails([extension.toUpperCase(), formatFileSize(sizeBytes)])
      }
      leading={<IconTile icon={Paperclip} />}
      onPress={() => openAction.run({ url, title, extension, isImmutable: true })}
    />
  );
}

interface AttachmentListProps {
  attachments: Attachment[];
  /** Rows that follow the files in the same card. */
  children?: ReactNode;
}

/** A record's files, each of which opens in the system's viewer. It renders nothing without any. */
export function AttachmentList({ attachments, children }: AttachmentListProps): ReactNode {
  if (attachments.length === 0 && !children) {
    return null;
  }
  return (
    <RowGroup>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      {children}
    </RowGroup>
  );
}

/** Like `AttachmentList`, with the images shown as photos above the other files. */
export function AttachmentGallery({ attachments, children }: AttachmentListProps): ReactNode {
  const [images, files] = partition(attachments, ({ contentType }) => contentType.startsWith('image/'));
  return (
    <>
      <PhotoGrid photos={images.map(toPhoto)} />
      <AttachmentList attachments={files}>{children}</AttachmentList>
    </>
  );
}
