import { getNoticeErrors, type Violation } from '@hoa/contract';
import type { ReactNode } from 'react';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { Banner } from '../../ui';
import { UNSENT_PHOTO_MESSAGE } from './use-notice-check';
import type { ViolationPhotoState } from './use-violation-photos';
import { ViolationPhotoField } from './ViolationPhotoField';

interface ViolationPhotosProps {
  violation: Violation;
  photoState: ViolationPhotoState;
  areErrorsShown: boolean;
  onEdit: () => void;
}

/** The photos and, under them, whatever else keeps a draft from being issued. */
export function ViolationPhotos({
  violation,
  photoState,
  areErrorsShown,
  onEdit,
}: ViolationPhotosProps): ReactNode {
  const { photos, hasUnsentPhotos, isUploading } = photoState;
  if (violation.status !== 'draft' && !hasUnsentPhotos) {
    return <PhotoGrid photos={photos} />;
  }
  const errors = areErrorsShown ? getNoticeErrors({ ...violation, photos }, violation.today) : {};
  const { photos: photoError, ...fieldErrors } = errors;
  return (
    <>
      <ViolationPhotoField
        photos={photos}
        errorMessage={photoError}
        onAdd={photoState.addPhotos}
        onRetry={photoState.retryPhoto}
        onRemove={photoState.removePhoto}
      />
      {hasUnsentPhotos && !isUploading && (
        <Banner tone="danger" title={UNSENT_PHOTO_MESSAGE} message="Retry it or remove it." />
      )}
      {Object.values(fieldErrors).map((message) => (
        <Banner key={message} tone="danger" title={message} action={{ label: 'Fix', onPress: onEdit }} />
      ))}
    </>
  );
}
