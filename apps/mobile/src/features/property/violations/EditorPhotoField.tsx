import type { Violation } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Photo } from '../../../components/photos/photo';
import type { PhotoFieldProps } from '../../../components/photos/PhotoField';
import { useRecordPhotos } from '../../../components/photos/use-record-photos';
import { mergeById } from '../../../outbox/items';
import type { ViolationForm } from './use-violation-form';
import { ViolationPhotoField } from './ViolationPhotos';

interface EditorPhotoFieldProps extends Pick<PhotoFieldProps, 'onPickingChange'> {
  control: ViolationForm['control'];
  violation: Violation | undefined;
}

/** Keeps additions and removals in the form, so that Cancel discards them. */
export function EditorPhotoField({ control, violation, onPickingChange }: EditorPhotoFieldProps): ReactNode {
  const savedPhotos = useRecordPhotos(violation);
  const { value: newPhotos, onChange: setNewPhotos } = useController({ control, name: 'newPhotos' }).field;
  const { value: removedIds, onChange: setRemovedIds } = useController({
    control,
    name: 'removedPhotoIds',
  }).field;
  const keptPhotos = savedPhotos.filter(({ id }) => !removedIds.includes(id));

  function removePhoto(photo: Photo): void {
    if (savedPhotos.some(({ id }) => id === photo.id)) {
      setRemovedIds([...removedIds, photo.id]);
    } else {
      setNewPhotos(newPhotos.filter(({ id }) => id !== photo.id));
    }
  }

  return (
    <ViolationPhotoField
      photos={mergeById(keptPhotos, newPhotos)}
      deniedHint="You can still save this without photos."
      onAdd={(photos) => setNewPhotos([...newPhotos, ...photos])}
      onRemove={removePhoto}
      onPickingChange={onPickingChange}
    />
  );
}
