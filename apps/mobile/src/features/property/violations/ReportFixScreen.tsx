import { endpoints, formatUnitName, MAX_ATTACHMENT_COUNT } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useAttachmentUpload } from '../../../components/files/attachments';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useBackgroundDraft } from '../../../components/forms/use-background-draft';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { localPhotosSchema } from '../../../components/photos/photo';
import { PhotoField, PICKING_PHOTOS_REASON } from '../../../components/photos/PhotoField';
import type { ScreenProps } from '../../../navigation/stack';
import { Footnote, TextField, TitleBlock } from '../../../ui';

const formSchema = v.object({ text: endpoints.reportFix.request.entries.text, photos: localPhotosSchema });

export function ReportFixScreen({ navigation, route }: ScreenProps<'ReportFix'>): ReactNode {
  const { letterId, category, unitLabel } = route.params;
  const { showSuccess } = useFeedback();
  const reportFix = useEndpointMutation(endpoints.reportFix);
  const uploadAttachments = useAttachmentUpload();
  const id = useCreateId();
  const [isPickingPhotos, setIsPickingPhotos] = useState(false);
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: { text: '', photos: [] },
    async onSubmit(values) {
      const attachmentIds = await uploadAttachments(
        values.photos.map((photo) => ({ ...photo, name: 'Photo.jpg' })),
      );
      await reportFix({ id, letterId, text: values.text, attachmentIds });
      showSuccess('Thank you. The board will take a look.');
      navigation.goBack();
    },
  });
  useBackgroundDraft(form, `fix-report.${letterId}`);
  const { value: photos, onChange: setPhotos } = useController({
    control: form.control,
    name: 'photos',
  }).field;
  return (
    <FormScreen
      form={form}
      submitLabel="Tell the board"
      disabledReason={isPickingPhotos ? PICKING_PHOTOS_REASON : undefined}
      offlineReason="Connect to the internet to send this."
    >
      <TitleBlock title={category} subtitle={formatUnitName(unitLabel)} />
      <PhotoField
        photos={photos}
        maxCount={MAX_ATTACHMENT_COUNT}
        deniedHint="You can still send this without a photo."
        onAdd={(newPhotos) => setPhotos([...photos, ...newPhotos])}
        onRemove={(photo) => setPhotos(photos.filter((other) => other.id !== photo.id))}
        onPickingChange={setIsPickingPhotos}
      />
      <TextField
        control={form.control}
        name="text"
        label="Message to the board"
        placeholder="What you did"
        multiline
        isOptional
      />
      <Footnote>A photo can save the board a visit. You’ll be told what it finds.</Footnote>
    </FormScreen>
  );
}
