import type { ReactNode, Ref } from 'react';
import { Field } from '../../ui';
import { PhotoGrid, type PhotoGridProps } from './PhotoGrid';
import { PhotoPrompt, type PhotoPromptProps } from './PhotoPrompt';

interface PhotoFieldProps extends PhotoGridProps, Omit<PhotoPromptProps, 'remainingCount'> {
  maxCount: number;
  focusRef?: Ref<{ focus(): void }>;
}

export function PhotoField({
  photos,
  maxCount,
  onRemove,
  onRetry,
  focusRef,
  ...promptProps
}: PhotoFieldProps): ReactNode {
  const remainingCount = maxCount - photos.length;
  return (
    <Field label="Photos" labelDetail={`${photos.length} of ${maxCount}`} focusRef={focusRef}>
      <PhotoGrid photos={photos} onRemove={onRemove} onRetry={onRetry} />
      {remainingCount > 0 && <PhotoPrompt remainingCount={remainingCount} {...promptProps} />}
    </Field>
  );
}
