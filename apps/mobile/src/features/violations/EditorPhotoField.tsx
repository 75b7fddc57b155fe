import type { StoredPhoto } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { isStoredPhoto, type Photo } from '../../components/photos/photo';
import type { ViolationForm } from './use-violation-form';
import { ViolationPhotoField } from './ViolationPhotoField';

interface EditorPhotoFieldProps {
  control: ViolationForm['control'];
  storedPhotos: StoredPhoto[];
}

/** Keeps additions and removals in the form, so that Cancel discards them. */
export function EditorPhotoField({ control, storedPhotos }: EditorPhotoFieldProps): ReactNode {
  const { value: newPhotos, onChange: setNewPhotos } = useController({ control, name: 'newPhotos' }).field;
  const { value: removedIds, onChange: setRemovedIds } = useController({
    control,
    name: 'removedPhotoIds',
  }).field;

  function removePhoto(photo: Photo): void {
    if (isStoredPhoto(photo)) {
      setRemovedIds([...removedIds, photo.id]);
    } else {
      setNewPhotos(newPhotos.filter(({ id }) => id !== photo.id));
    }
  }

  return (
    <ViolationPhotoField
      photos={[...storedPhotos.filter(({ id }) => !removedIds.includes(id)), ...newPhotos]}
      deniedHint="You can still save this without photos."
      onAdd={(photos) => setNewPhotos([...newPhotos, ...photos])}
      onRemove={removePhoto}
    />
  );
}
