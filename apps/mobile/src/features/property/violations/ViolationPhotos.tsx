import { getNoticeErrors, LIMITS, type Violation } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { isStoredPhoto, type Photo } from '../../../components/photos/photo';
import { PhotoField, type PhotoFieldProps } from '../../../components/photos/PhotoField';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { useRecordPhotos } from '../../../components/photos/use-record-photos';
import type { Confirmation } from '../../../interfaces/dialogs';
import { useIsOnline } from '../../../services';
import { Banner, Section } from '../../../ui';
import { UNSENT_PHOTO_MESSAGE } from './use-notice-check';
import { usePhotoChanges } from './use-photo-changes';

export function ViolationPhotoField(props: Omit<PhotoFieldProps, 'maxCount'>): ReactNode {
  const isOnline = useIsOnline();
  return (
    <PhotoField
      maxCount={LIMITS.violationPhotoCount}
      disabledReason={isOnline ? undefined : 'Connect to the internet to add photos.'}
      {...props}
    />
  );
}

const REMOVAL_CONFIRMATION: Confirmation = {
  title: 'Remove this photo?',
  message: 'It will no longer be part of this violation.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

interface ViolationPhotosProps {
  violation: Violation;
  areErrorsShown: boolean;
  onEdit: () => void;
}

/** The photos and, under them, whatever else keeps a draft from being issued. */
export function ViolationPhotos({ violation, areErrorsShown, onEdit }: ViolationPhotosProps): ReactNode {
  const photos = useRecordPhotos(violation);
  const { addPhotos, removePhoto } = usePhotoChanges();
  const removeAction = useConfirmedAction(REMOVAL_CONFIRMATION, ({ id }: Photo) =>
    removePhoto(violation, id),
  );
  if (violation.status !== 'draft') {
    return (
      <Section title="What was observed">
        <PhotoGrid photos={photos} />
      </Section>
    );
  }
  const errors = areErrorsShown ? getNoticeErrors({ ...violation, photos }, violation.today) : {};
  const { photos: photoError, ...fieldErrors } = errors;
  return (
    <>
      <ViolationPhotoField
        photos={photos}
        errorMessage={photoError}
        deniedHint="Turn it on to add photos this way."
        onAdd={(newPhotos) => addPhotos(violation, newPhotos)}
        onRemove={removeAction.run}
      />
      {areErrorsShown && !photos.every(isStoredPhoto) && (
        <Banner tone="danger" title={UNSENT_PHOTO_MESSAGE} message="Wait for it, or remove it." />
      )}
      {Object.values(fieldErrors).map((message) => (
        <Banner key={message} tone="danger" title={message} action={{ label: 'Fix', onPress: onEdit }} />
      ))}
    </>
  );
}
