import { Image } from 'react-native-compressor';
import { launchImageLibrary } from 'react-native-image-picker';
import { createPhotoPicker } from '../../src/adapters/photo-picker';

jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const GATE_ASSET = { uri: 'file:///gate', width: 4032 };
const FENCE_ASSET = { uri: 'file:///fence', width: 4032 };

function pickFromLibrary(response, maxCount = 5) {
  launchImageLibrary.mockResolvedValue(response);
  Image.compress.mockImplementation(async (uri) => `${uri}.jpg`);
  return createPhotoPicker().pickPhotos('library', maxCount);
}

test('returns the compressed photos in the order picked', async () => {
  const { uris } = await pickFromLibrary({ assets: [GATE_ASSET, FENCE_ASSET] });

  expect(uris).toEqual(['file:///gate.jpg', 'file:///fence.jpg']);
});

test('returns at most maxCount photos when the system ignores the limit', async () => {
  const { uris } = await pickFromLibrary({ assets: [GATE_ASSET, FENCE_ASSET] }, 1);

  expect(uris).toEqual(['file:///gate.jpg']);
});

test('returns no photos when the user cancels', async () => {
  expect(await pickFromLibrary({ didCancel: true })).toEqual({ status: 'picked', uris: [] });
});

test('rejects a photo that the system failed to load', async () => {
  await expect(pickFromLibrary({ assets: [{ ...GATE_ASSET, width: 0 }] })).rejects.toThrow('was not loaded');
});
