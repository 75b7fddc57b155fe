import type { PhotoPicker } from '../interfaces/photo-picker';

export function createPhotoPicker(): PhotoPicker {
  return {};
}
