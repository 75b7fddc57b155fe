import { Keyboard } from 'react-native';
import { useServices } from '../../services';
import { useAction, type AsyncAction } from '../actions/use-action';
import type { LocalPhoto } from './photo';
import type { PhotoSourceOption } from './photo-sources';

export interface PhotoPickerOptions {
  /** At least 1. */
  remainingCount: number;
  /** Not called when the user cancels. */
  onAdd: (photos: LocalPhoto[]) => void | Promise<void>;
  onDenied: (option: PhotoSourceOption) => void;
}

/** `run` opens the camera or the library. `isRunning` also covers the compression of the picked photos. */
export function usePhotoPicker({
  remainingCount,
  onAdd,
  onDenied,
}: PhotoPickerOptions): AsyncAction<[PhotoSourceOption]> {
  const { photoPicker, generateId } = useServices();
  return useAction(async (option: PhotoSourceOption) => {
    Keyboard.dismiss();
    const result = await photoPicker.pickPhotos(option.source, remainingCount);
    if (result.status === 'denied') {
      onDenied(option);
    } else if (result.uris.length > 0) {
      await onAdd(result.uris.map((uri) => ({ id: generateId(), uri })));
    }
  });
}
