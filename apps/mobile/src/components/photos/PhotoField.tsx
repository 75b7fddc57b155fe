import { useEffect, useState, type ReactNode } from 'react';
import { Button, ButtonRow, Field, Footnote } from '../../ui';
import { PermissionNotice } from './PermissionNotice';
import { PHOTO_SOURCE_OPTIONS, type PhotoSourceOption } from './photo-sources';
import { PhotoGrid, type PhotoGridProps } from './PhotoGrid';
import { PhotoPrompt } from './PhotoPrompt';
import { usePhotoPicker, type PhotoPickerOptions } from './use-photo-picker';

/** Why a form cannot be submitted while its `PhotoField` is picking. */
export const PICKING_PHOTOS_REASON = 'Getting your photos ready…';

export interface PhotoFieldProps extends PhotoGridProps, Pick<PhotoPickerOptions, 'onAdd'> {
  maxCount: number;
  errorMessage?: string;
  disabledReason?: string;
  /** Follows "Camera access is off." */
  deniedHint: string;
  /** Picking lasts beyond the system's picker, until the photos are downloaded and compressed. */
  onPickingChange?: (isPicking: boolean) => void;
}

export function PhotoField({
  photos,
  maxCount,
  errorMessage,
  disabledReason,
  deniedHint,
  onAdd,
  onRemove,
  onPickingChange,
}: PhotoFieldProps): ReactNode {
  const remainingCount = maxCount - photos.length;
  const [deniedOption, setDeniedOption] = useState<PhotoSourceOption>();
  const pickAction = usePhotoPicker({ remainingCount, onAdd, onDenied: setDeniedOption });
  useEffect(() => onPickingChange?.(pickAction.isRunning), [onPickingChange, pickAction.isRunning]);

  function pickPhotos(option: PhotoSourceOption): void {
    setDeniedOption(undefined);
    pickAction.run(option);
  }

  const isPromptShown = errorMessage !== undefined || (photos.length === 0 && deniedOption === undefined);
  const buttons = (
    <>
      {disabledReason !== undefined && <Footnote align="center">{disabledReason}</Footnote>}
      <ButtonRow>
        {PHOTO_SOURCE_OPTIONS.map((option) => (
          <Button
            key={option.source}
            label={option.label}
            icon={isPromptShown ? undefined : option.icon}
            shape="pill"
            variant="surface"
            isDisabled={disabledReason !== undefined || pickAction.isRunning}
            onPress={() => pickPhotos(option)}
          />
        ))}
      </ButtonRow>
    </>
  );
  return (
    <Field label="Photos" labelDetail={`${photos.length} of ${maxCount}`}>
      <PhotoGrid photos={photos} onRemove={onRemove} />
      {deniedOption && <PermissionNotice option={deniedOption} hint={deniedHint} />}
      {isPromptShown ? (
        <PhotoPrompt errorMessage={errorMessage}>{buttons}</PhotoPrompt>
      ) : (
        remainingCount > 0 && buttons
      )}
    </Field>
  );
}
