import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native-compressor';
import { createDocumentPicker } from '../../src/adapters/document-picker';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { docx: 'docx', xlsx: 'xlsx', csv: ['csv'] },
}));

/** Like the Android compressor when its JPEG is larger than the source. */
async function compressImage(uri, { returnableOutputType }) {
  return returnableOutputType === 'base64' ? btoa('JPEG content') : uri;
}

async function pickFile(type, content) {
  const localCopy = new File(Paths.cache, 'upload');
  await localCopy.write(content);
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'Budget', size: null, type }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: localCopy.uri }]);
  Image.compress.mockImplementation(compressImage);
  return createDocumentPicker().pickDocument('document');
}

test('measures a file whose provider reports no size', async () => {
  expect(await pickFile('application/pdf', '%PDF-')).toMatchObject({ name: 'Budget', sizeBytes: 5 });
});

test('converts a HEIC file that is smaller than its JPEG', async () => {
  const { uri } = await pickFile('image/heic', 'HEIC');

  expect(await new File(uri).text()).toBe('JPEG content');
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });

  expect(await createDocumentPicker().pickDocument('document')).toBeNull();
});

test('offers Word, Excel and CSV files as documents', async () => {
  await pickFile('text/csv', 'Unit,Dues');

  expect(pick).toHaveBeenLastCalledWith({ type: expect.arrayContaining(['docx', 'xlsx', 'csv']) });
});
