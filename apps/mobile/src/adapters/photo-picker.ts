import { LIMITS } from '@hoa/contract';
import { Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request as requestPermission, RESULTS } from 'react-native-permissions';
import type { PhotoPicker } from '../interfaces/photo-picker';

/** On iOS the picker shows a black preview instead of reporting a denial. Android's camera intent needs no permission. */
async function openCamera(): Promise<ImagePickerResponse> {
  if (Platform.OS === 'ios' && (await requestPermission(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
    return { errorCode: 'permission' };
  }
  return launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
}

/** `compatible` makes iOS convert HEIC, which the server cannot decode. */
function openLibrary(selectionLimit: number): Promise<ImagePickerResponse> {
  return launchImageLibrary({ mediaType: 'photo', selectionLimit, assetRepresentationMode: 'compatible' });
}

function compressPhoto({ uri, width }: Asset): Promise<string> {
  // iOS reports a failed iCloud download as an asset of width 0, on which the compressor would crash the app.
  if (uri === undefined || width === 0) {
    throw new Error(`The picked photo was not loaded: uri=${uri}, width=${width}`);
  }
  // The `manual` method would enlarge a small photo.
  return ImageCompressor.compress(uri, {
    compressionMethod: 'auto',
    maxWidth: LIMITS.photoEdgePixels,
    maxHeight: LIMITS.photoEdgePixels,
  });
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      const response = await (source === 'camera' ? openCamera() : openLibrary(maxCount));
      const { assets = [], errorCode, errorMessage } = response;
      if (errorCode === 'permission') {
        return { status: 'denied' };
      }
      if (errorCode !== undefined) {
        throw new Error(`Image picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
      }
      // Before Android 13, the system's picker ignores `selectionLimit`.
      return { status: 'picked', uris: await Promise.all(assets.slice(0, maxCount).map(compressPhoto)) };
    },
  };
}
