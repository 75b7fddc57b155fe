import { LIMITS } from '@hoa/contract';
import type { PhotoPicker } from '../../../src/interfaces/photo-picker';

/** Low enough that five queued photos fit in local storage. */
const JPEG_QUALITY = 0.7;

function chooseImageFiles(canChooseMany: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = canChooseMany;
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function compressToDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, LIMITS.photoEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** Both sources open the file chooser. Set `deniedPhotoSource` in local storage to see a denied permission. */
export function createBrowserPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (localStorage.getItem('deniedPhotoSource') === source) {
        return { status: 'denied' };
      }
      const files = await chooseImageFiles(source === 'library');
      return { status: 'picked', uris: await Promise.all(files.slice(0, maxCount).map(compressToDataUrl)) };
    },
  };
}
