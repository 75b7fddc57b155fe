import type { PhotoPicker } from '../../../src/interfaces/photo-picker';

export function createBrowserPhotoPicker(): PhotoPicker {
  return {};
}
